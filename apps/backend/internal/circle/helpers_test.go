package circle_test

import (
	"context"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/httpapi/oapi"
	"tidelle/backend/internal/jobs"
)

const (
	defaultGroup = oapi.GroupSlugPmsSos
	feedPath     = "/groups/pms_sos/posts"
	waitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

func acceptRules(user *apitest.Client) *apitest.Client {
	user.Post("/circle/membership", nil).RequireStatus(http.StatusNoContent)
	return user
}

// createReader returns a free user who has accepted the rules.
func createReader(server *apitest.Server) *apitest.Client { return acceptRules(server.CreateUser()) }

// createAuthor returns a premium user with the display name Marguerite who has accepted the rules.
func createAuthor(server *apitest.Server) *apitest.Client {
	author := acceptRules(server.CreatePremiumUser())
	author.Send(http.MethodPatch, "/account", oapi.AccountUpdate{DisplayName: "Marguerite"}, nil).RequireStatus(http.StatusOK)
	return author
}

func createModerator(server *apitest.Server) *apitest.Client {
	moderator := createReader(server)
	moderator.GrantModeratorRole()
	return moderator
}

func buildPost(body string) oapi.NewPost {
	return oapi.NewPost{Group: defaultGroup, Body: body, IdempotencyKey: uuid.New()}
}

func buildReply(parent oapi.Post, body string) oapi.NewPost {
	return oapi.NewPost{Group: parent.Group, ParentID: &parent.ID, Body: body, IdempotencyKey: uuid.New()}
}

func submitPost(author *apitest.Client, newPost oapi.NewPost) oapi.Post {
	return apitest.Decode[oapi.Post](author.Post("/posts", newPost))
}

func createPost(author *apitest.Client, body string) oapi.Post {
	return submitPost(author, buildPost(body))
}

func createAnonymousPost(author *apitest.Client, body string) oapi.Post {
	newPost := buildPost(body)
	newPost.IsAnonymous = true
	return submitPost(author, newPost)
}

func createReply(author *apitest.Client, parent oapi.Post, body string) oapi.Post {
	return submitPost(author, buildReply(parent, body))
}

func getPostPath(post oapi.Post) string { return "/posts/" + post.ID.String() }

func getPage(reader *apitest.Client, path string) oapi.PostPage {
	return apitest.Decode[oapi.PostPage](reader.Get(path))
}

func listBodies(reader *apitest.Client, path string) []string {
	var bodies []string
	for _, post := range getPage(reader, path).Posts {
		bodies = append(bodies, post.Body)
	}
	return bodies
}

func reportPost(reporter *apitest.Client, post oapi.Post) apitest.Response {
	return reporter.Post(getPostPath(post)+"/report", oapi.PostReport{Reason: oapi.ReportReasonSpam})
}

func addReports(server *apitest.Server, post oapi.Post, reportCount int) {
	for range reportCount {
		reportPost(createReader(server), post).RequireStatus(http.StatusNoContent)
	}
}

func blockAuthor(reader *apitest.Client, post oapi.Post) {
	reader.Post(getPostPath(post)+"/block", nil).RequireStatus(http.StatusNoContent)
}

func moderatePost(moderator *apitest.Client, post oapi.Post, action oapi.ModerationAction) apitest.Response {
	return moderator.Post("/moderation"+getPostPath(post)+"/actions", oapi.ModerationRequest{Action: action})
}

func listQueue(moderator *apitest.Client) []oapi.ReportedPost {
	return apitest.Decode[oapi.ReportedPostList](moderator.Get("/moderation/posts")).Posts
}

// startJobs runs the Circle's jobs and waits for the listener. The result stops the jobs.
func startJobs(t testing.TB, server *apitest.Server) context.CancelFunc {
	ctx, cancel := context.WithCancel(t.Context())
	var jobGroup sync.WaitGroup
	for _, job := range server.App.Server.Circle.Jobs() {
		jobGroup.Go(func() { jobs.RunPeriodically(ctx, server.App.Server.Logger, job) })
	}
	t.Cleanup(jobGroup.Wait)
	waitUntilListening(t, server)
	return cancel
}

func waitUntilListening(t testing.TB, server *apitest.Server) {
	reader := createReader(server)
	require.Eventually(t, func() bool {
		subscription, err := server.App.Server.Circle.SubscribeToGroup(t.Context(), reader.UserID, string(defaultGroup))
		if err == nil {
			subscription.Close()
		}
		return err == nil
	}, waitTimeout, pollInterval)
}

func getSocketURL(server *apitest.Server) string {
	return "ws" + strings.TrimPrefix(server.URL, "http") + "/ws"
}

func sendSubscription(t testing.TB, reader *apitest.Client, group oapi.GroupSlug) *websocket.Conn {
	t.Helper()
	socket, _, err := new(websocket.Dialer).Dial(getSocketURL(reader.Server), nil)
	require.NoError(t, err)
	t.Cleanup(func() { socket.Close() })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	require.NoError(t, socket.WriteJSON(oapi.FeedSubscription{Token: reader.Token, Group: group}))
	return socket
}

func openFeedSocket(t testing.TB, reader *apitest.Client) *websocket.Conn {
	t.Helper()
	socket := sendSubscription(t, reader, defaultGroup)
	require.Equal(t, oapi.FeedEventTypeSubscribed, readEvent(t, socket).Type)
	return socket
}

func readEvent(t testing.TB, socket *websocket.Conn) oapi.FeedEvent {
	t.Helper()
	var event oapi.FeedEvent
	require.NoError(t, socket.ReadJSON(&event))
	return event
}
