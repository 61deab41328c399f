package circle_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
)

// insertPosts stores posts with the bodies "1" to postCount, bypassing the hourly limit.
func insertPosts(author *apitest.Client, parentID *uuid.UUID, postCount int) {
	author.Server.ExecuteSQL(`
		INSERT INTO posts (group_slug, parent_id, author_id, is_anonymous, body, created_at)
		SELECT 'pms_sos', $1, $2, false, post_number::text, now() FROM generate_series(1, $3) AS post_number`,
		parentID, author.UserID, postCount)
}

func TestFreeUserReadsFeedNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := createAuthor(server)
	createPost(author, "first")
	createPost(author, "second")

	require.Equal(t, []string{"second", "first"}, listBodies(createReader(server), feedPath))
}

func TestFeedOmitsOtherGroups(t *testing.T) {
	t.Parallel()
	author := createAuthor(apitest.NewServer(t))
	createPost(author, "post")

	require.Empty(t, listBodies(author, "/groups/ttc/posts"))
}

func TestEveryGroupInContractHasFeed(t *testing.T) {
	t.Parallel()
	reader := createReader(apitest.NewServer(t))
	contract, err := apitest.LoadContract()
	require.NoError(t, err)

	for _, slug := range contract.Components.Schemas["GroupSlug"].Value.Enum {
		reader.Get(fmt.Sprintf("/groups/%s/posts", slug)).RequireStatus(http.StatusOK)
	}
}

func TestUnknownGroupIsNotFound(t *testing.T) {
	t.Parallel()
	createReader(apitest.NewServer(t)).Get("/groups/unknown/posts").RequireError(http.StatusNotFound, "group_not_found")
}

func TestNewPostDoesNotShiftNextPage(t *testing.T) {
	t.Parallel()
	author := createAuthor(apitest.NewServer(t))
	insertPosts(author, nil, 22)
	cursor := *getPage(author, feedPath).NextCursor

	createPost(author, "new")

	require.Equal(t, []string{"2", "1"}, listBodies(author, fmt.Sprintf("%s?cursor=%d", feedPath, cursor)))
}

func TestFullLastPageHasNoCursor(t *testing.T) {
	t.Parallel()
	author := createAuthor(apitest.NewServer(t))
	insertPosts(author, nil, 20)

	require.Nil(t, getPage(author, feedPath).NextCursor)
}

func TestRepliesArePagedOldestFirst(t *testing.T) {
	t.Parallel()
	author := createAuthor(apitest.NewServer(t))
	post := createPost(author, "post")
	insertPosts(author, &post.ID, 102)
	repliesPath := getPostPath(post) + "/replies"

	cursor := *getPage(author, repliesPath).NextCursor

	require.Equal(t, []string{"101", "102"}, listBodies(author, fmt.Sprintf("%s?cursor=%d", repliesPath, cursor)))
}

func TestFeedOmitsReplies(t *testing.T) {
	t.Parallel()
	author := createAuthor(apitest.NewServer(t))
	createReply(author, createPost(author, "post"), "reply")

	require.Equal(t, []string{"post"}, listBodies(author, feedPath))
}

func TestFeedCountsReplies(t *testing.T) {
	t.Parallel()
	author := createAuthor(apitest.NewServer(t))
	createReply(author, createPost(author, "post"), "reply")

	require.Equal(t, 1, getPage(author, feedPath).Posts[0].ReplyCount)
}

func TestIsMineDependsOnReader(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := createAuthor(server)
	createAnonymousPost(author, "post")

	require.True(t, getPage(author, feedPath).Posts[0].IsMine)
	require.False(t, getPage(createReader(server), feedPath).Posts[0].IsMine)
}
