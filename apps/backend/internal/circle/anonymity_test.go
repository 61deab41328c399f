package circle_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/httpapi/oapi"
)

func createVentingPost(author *apitest.Client) oapi.Post {
	newPost := buildPost("post")
	newPost.Group = oapi.GroupSlugVenting
	return submitPost(author, newPost)
}

func TestVentingForcesAnonymityOnPosts(t *testing.T) {
	t.Parallel()
	require.Nil(t, createVentingPost(createAuthor(apitest.NewServer(t))).AuthorName)
}

func TestVentingForcesAnonymityOnReplies(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post := createVentingPost(createAuthor(server))

	require.Nil(t, createReply(createAuthor(server), post, "reply").AuthorName)
}

func TestReplyToOwnAnonymousPostIsAnonymous(t *testing.T) {
	t.Parallel()
	author := createAuthor(apitest.NewServer(t))

	require.Nil(t, createReply(author, createAnonymousPost(author, "post"), "reply").AuthorName)
}

func TestReplyToOtherAuthorsAnonymousPostCanBeNamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post := createAnonymousPost(createAuthor(server), "post")

	require.NotNil(t, createReply(createAuthor(server), post, "reply").AuthorName)
}

func TestNoResponseOrEventIdentifiesAnonymousAuthor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	startJobs(t, server)
	author, reader, moderator := createAuthor(server), createReader(server), createModerator(server)
	socket := openFeedSocket(t, reader)
	var outputs []string
	recordResponse := func(response apitest.Response) {
		require.Less(t, response.Status, http.StatusBadRequest)
		outputs = append(outputs, fmt.Sprint(response.Header), string(response.Body))
	}

	post := createAnonymousPost(author, "post")
	recordResponse(author.Post("/posts", buildReply(post, "reply")))
	recordResponse(author.Get("/account/posts"))
	for _, client := range []*apitest.Client{author, reader, moderator} {
		recordResponse(client.Get(feedPath))
		recordResponse(client.Get(getPostPath(post)))
		recordResponse(client.Get(getPostPath(post) + "/replies"))
	}
	recordResponse(reportPost(reader, post))
	recordResponse(reader.Post(getPostPath(post)+"/block", nil))
	recordResponse(reader.Get("/blocks"))
	recordResponse(moderator.Get("/moderation/posts"))
	recordResponse(moderatePost(moderator, post, oapi.ModerationActionHide))
	recordResponse(moderator.Get("/moderation/posts?removed=true"))
	recordResponse(moderatePost(moderator, post, oapi.ModerationActionSuspend))
	recordResponse(moderatePost(moderator, post, oapi.ModerationActionRestore))
	recordResponse(author.Delete(getPostPath(post)))
	recordResponse(moderator.Get(feedPath))
	const eventCount = 5 // The post, the reply, hide, suspend and delete.
	for range eventCount {
		_, message, err := socket.ReadMessage()
		require.NoError(t, err)
		outputs = append(outputs, string(message))
	}

	for _, output := range outputs {
		for _, identifier := range []string{author.UserID.String(), author.Email, "Marguerite"} {
			require.NotContains(t, output, identifier)
		}
	}
}
