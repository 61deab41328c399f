package circle_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/httpapi/oapi"
)

func getNewestBlock(reader *apitest.Client) oapi.Block {
	return apitest.Decode[oapi.BlockList](reader.Get("/blocks")).Blocks[0]
}

func TestBlockFromAnonymousPostHidesOnlyAnonymousPosts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, reader := createAuthor(server), createReader(server)
	createPost(author, "named")
	createAnonymousPost(author, "anonymous")

	blockAuthor(reader, createAnonymousPost(author, "source"))

	require.Equal(t, []string{"named"}, listBodies(reader, feedPath))
}

func TestBlockFromNamedPostHidesOnlyNamedPosts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, reader := createAuthor(server), createReader(server)
	createPost(author, "named")
	createAnonymousPost(author, "anonymous")

	blockAuthor(reader, createPost(author, "source"))

	require.Equal(t, []string{"anonymous"}, listBodies(reader, feedPath))
}

func TestBlockDoesNotAffectOtherReaders(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	blockAuthor(createReader(server), createPost(createAuthor(server), "post"))

	require.Equal(t, []string{"post"}, listBodies(createReader(server), feedPath))
}

func TestBlockedReplyIsNotListed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := createAuthor(server)
	post := createPost(author, "post")

	blockAuthor(author, createReply(createAuthor(server), post, "reply"))

	require.Empty(t, listBodies(author, getPostPath(post)+"/replies"))
}

func TestBlockedReplyIsNotCounted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := createAuthor(server)
	post := createPost(author, "post")

	blockAuthor(author, createReply(createAuthor(server), post, "reply"))

	require.Zero(t, getPage(author, feedPath).Posts[0].ReplyCount)
}

func TestNamedBlockListsDisplayName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reader := createReader(server)

	blockAuthor(reader, createPost(createAuthor(server), "post"))

	require.Equal(t, "Marguerite", *getNewestBlock(reader).AuthorName)
}

func TestUnblockingRestoresPosts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	reader := createReader(server)
	blockAuthor(reader, createPost(createAuthor(server), "post"))

	reader.Delete("/blocks/" + getNewestBlock(reader).ID.String())

	require.Equal(t, []string{"post"}, listBodies(reader, feedPath))
}

func TestOtherUserCannotDeleteBlock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, reader := createAuthor(server), createReader(server)
	blockAuthor(reader, createPost(author, "post"))

	author.Delete("/blocks/" + getNewestBlock(reader).ID.String())

	require.Empty(t, listBodies(reader, feedPath))
}

func TestBlockingOwnPostIsRejected(t *testing.T) {
	t.Parallel()
	author := createAuthor(apitest.NewServer(t))

	author.Post(getPostPath(createPost(author, "post"))+"/block", nil).RequireError(http.StatusBadRequest, "own_post")
}
