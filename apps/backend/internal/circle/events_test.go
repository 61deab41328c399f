package circle_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/app"
	"tidelle/backend/internal/httpapi/oapi"
)

func createListeningServer(t testing.TB) *apitest.Server {
	server := apitest.NewServer(t)
	startJobs(t, server)
	return server
}

func buildEvent(eventType oapi.FeedEventType, post oapi.Post) oapi.FeedEvent {
	return oapi.FeedEvent{Type: eventType, Group: post.Group, PostID: &post.ID}
}

func readCloseError(t *testing.T, socket *websocket.Conn) *websocket.CloseError {
	t.Helper()
	_, _, err := socket.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	return closeError
}

func TestPostReachesReaderOnOtherInstance(t *testing.T) {
	t.Parallel()
	databaseURL := apitest.CreateDatabase(t)
	authorServer, readerServer := apitest.NewServerOnDatabase(t, databaseURL), apitest.NewServerOnDatabase(t, databaseURL)
	startJobs(t, readerServer)
	socket := openFeedSocket(t, createReader(readerServer))

	post := createPost(createAuthor(authorServer), "post")

	require.Equal(t, buildEvent(oapi.FeedEventTypePostCreated, post), readEvent(t, socket))
}

func TestSocketOmitsEventsOfOtherGroups(t *testing.T) {
	t.Parallel()
	author := createAuthor(createListeningServer(t))
	socket := openFeedSocket(t, author)
	otherPost := buildPost("other group")
	otherPost.Group = oapi.GroupSlugTtc

	submitPost(author, otherPost)
	post := createPost(author, "post")

	require.Equal(t, post.ID, *readEvent(t, socket).PostID)
}

func TestEveryRemovalPublishesHiddenEvent(t *testing.T) {
	t.Parallel()
	server := createListeningServer(t)
	socket := openFeedSocket(t, createReader(server))
	removals := map[string]func(author *apitest.Client, post oapi.Post){
		"post deletion": deletePost,
		"third report":  func(_ *apitest.Client, post oapi.Post) { addReports(server, post, 3) },
		"moderator action": func(_ *apitest.Client, post oapi.Post) {
			moderatePost(createModerator(server), post, oapi.ModerationActionHide)
		},
		"user deletion": func(author *apitest.Client, _ oapi.Post) {
			author.Delete("/account").RequireStatus(http.StatusNoContent)
		},
	}

	for name, removePost := range removals {
		author := createAuthor(server)
		post := createPost(author, "post")
		readEvent(t, socket)

		removePost(author, post)

		require.Equal(t, buildEvent(oapi.FeedEventTypePostHidden, post), readEvent(t, socket), name)
	}
}

func TestSocketRequiresToken(t *testing.T) {
	t.Parallel()
	socket := sendSubscription(t, apitest.NewServer(t).NewAnonymousClient(), defaultGroup)

	require.Equal(t, "unauthenticated", readCloseError(t, socket).Text)
}

func TestSocketRequiresAcceptedRules(t *testing.T) {
	t.Parallel()
	socket := sendSubscription(t, apitest.NewServer(t).CreateUser(), defaultGroup)

	require.Equal(t, "rules_not_accepted", readCloseError(t, socket).Text)
}

func TestSocketRejectsUnknownGroup(t *testing.T) {
	t.Parallel()
	socket := sendSubscription(t, createReader(apitest.NewServer(t)), "unknown")

	require.Equal(t, "group_not_found", readCloseError(t, socket).Text)
}

func TestSocketIsRejectedWithoutListener(t *testing.T) {
	t.Parallel()
	socket := sendSubscription(t, createReader(apitest.NewServer(t)), defaultGroup)

	require.Equal(t, "events_unavailable", readCloseError(t, socket).Text)
}

func TestSocketAcceptsOnlyOwnAndConfiguredOrigins(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(deps *app.Dependencies) { deps.Config.AllowedOrigins = []string{"https://allowed.example"} })
	statusByOrigin := map[string]int{
		server.URL:                http.StatusSwitchingProtocols,
		"https://allowed.example": http.StatusSwitchingProtocols,
		"https://other.example":   http.StatusForbidden,
	}

	for origin, expectedStatus := range statusByOrigin {
		socket, response, err := new(websocket.Dialer).Dial(getSocketURL(server), http.Header{"Origin": {origin}})
		if err == nil {
			socket.Close()
		}
		require.Equal(t, expectedStatus, response.StatusCode, origin)
	}
}

func TestShutdownClosesSockets(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	stopJobs := startJobs(t, server)
	socket := openFeedSocket(t, createReader(server))

	stopJobs()

	require.Equal(t, websocket.CloseTryAgainLater, readCloseError(t, socket).Code)
}

func TestEventsResumeAfterListenerConnectionFails(t *testing.T) {
	t.Parallel()
	server := createListeningServer(t)
	author := createAuthor(server)
	socket := openFeedSocket(t, author)

	server.ExecuteSQL(`
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND query = 'LISTEN post_events'`)
	require.Equal(t, websocket.CloseTryAgainLater, readCloseError(t, socket).Code)
	waitUntilListening(t, server)
	socket = openFeedSocket(t, author)
	post := createPost(author, "post")

	require.Equal(t, post.ID, *readEvent(t, socket).PostID)
}
