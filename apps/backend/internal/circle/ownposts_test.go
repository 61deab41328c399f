package circle_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/httpapi/oapi"
)

func deletePost(author *apitest.Client, post oapi.Post) {
	author.Delete(getPostPath(post)).RequireStatus(http.StatusNoContent)
}

func buildPlaceholder(post oapi.Post) oapi.Post {
	return oapi.Post{ID: post.ID, Group: post.Group, IsDeleted: true, ReplyCount: 1, CreatedAt: post.CreatedAt}
}

func TestOwnPostsIncludeRepliesAndHiddenPosts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := createAuthor(server)
	post := createAnonymousPost(author, "post")
	reply := createReply(author, createPost(createAuthor(server), "other post"), "reply")
	addReports(server, post, 3)

	ownPosts := apitest.Decode[oapi.OwnPostList](author.Get("/account/posts")).Posts

	require.Equal(t, []oapi.OwnPost{
		{ID: post.ID, Group: defaultGroup, Body: "post", IsAnonymous: true, IsHidden: true, CreatedAt: post.CreatedAt},
		{ID: reply.ID, Group: defaultGroup, ParentID: reply.ParentID, Body: "reply", CreatedAt: reply.CreatedAt},
	}, ownPosts)
}

func TestDeletingPostWithoutRepliesRemovesRow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := createAuthor(server)

	deletePost(author, createPost(author, "post"))

	require.Zero(t, server.CountRows("posts"))
}

func TestDeletingPostWithRepliesLeavesPlaceholder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := createAuthor(server)
	post := createPost(author, "post")
	createReply(createAuthor(server), post, "reply")

	deletePost(author, post)

	require.Equal(t, []oapi.Post{buildPlaceholder(post)}, getPage(author, feedPath).Posts)
}

func TestPlaceholderRejectsNewReplies(t *testing.T) {
	t.Parallel()
	author := createAuthor(apitest.NewServer(t))
	post := createPost(author, "post")
	createReply(author, post, "reply")

	deletePost(author, post)

	author.Post("/posts", buildReply(post, "reply")).RequireError(http.StatusNotFound, "post_not_found")
}

func TestDeletingLastReplyRemovesPlaceholder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := createAuthor(server)
	post := createPost(author, "post")
	reply := createReply(author, post, "reply")
	deletePost(author, post)

	deletePost(author, reply)

	require.Zero(t, server.CountRows("posts"))
}

func TestDeletingHiddenPostKeepsThreadHidden(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := createAuthor(server)
	post := createPost(author, "post")
	createReply(author, post, "reply")
	addReports(server, post, 3)

	deletePost(author, post)

	require.Empty(t, getPage(author, feedPath).Posts)
}

func TestDeletingDoesNotRequirePremium(t *testing.T) {
	t.Parallel()
	author := createAuthor(apitest.NewServer(t))
	post := createPost(author, "post")

	author.SetPremiumUntil(apitest.StartTime)

	author.Delete(getPostPath(post)).RequireStatus(http.StatusNoContent)
}

func TestOtherUserCannotDeletePost(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post := createPost(createAuthor(server), "post")

	createAuthor(server).Delete(getPostPath(post)).RequireError(http.StatusNotFound, "post_not_found")
}

func TestDeletingUserLeavesPlaceholderOnlyWhereOthersReplied(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, otherAuthor := createAuthor(server), createAuthor(server)
	createReply(author, createPost(author, "post with own reply"), "own reply")
	post := createPost(author, "post with other reply")
	createReply(otherAuthor, post, "other reply")

	author.Delete("/account").RequireStatus(http.StatusNoContent)

	require.Equal(t, []oapi.Post{buildPlaceholder(post)}, getPage(otherAuthor, feedPath).Posts)
	require.Equal(t, 2, server.CountRows("posts"))
}
