package circle_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/app"
	"tidelle/backend/internal/httpapi/oapi"
)

func setBlockedTerms(deps *app.Dependencies) {
	deps.Config.BlockedTerms = []string{" Miracle cure", "scam", ""}
}

func TestPostRequiresPremium(t *testing.T) {
	t.Parallel()
	createReader(apitest.NewServer(t)).Post("/posts", buildPost("post")).RequireError(http.StatusForbidden, "premium_required")
}

func TestReplyRequiresPremium(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post := createPost(createAuthor(server), "post")

	createReader(server).Post("/posts", buildReply(post, "reply")).RequireError(http.StatusForbidden, "premium_required")
}

func TestBodyIsStoredAsTyped(t *testing.T) {
	t.Parallel()
	author := createAuthor(apitest.NewServer(t))
	body := "<b>bold</b> &amp; **stars**\n\n👩‍👩‍👧 שלום مرحبا '; --"

	createPost(author, body)

	require.Equal(t, []string{body}, listBodies(author, feedPath))
}

func TestBodyLimitCountsCodePoints(t *testing.T) {
	t.Parallel()
	author := createAuthor(apitest.NewServer(t))

	author.Post("/posts", buildPost(strings.Repeat("🌊", 2000))).RequireStatus(http.StatusCreated)
	author.Post("/posts", buildPost(strings.Repeat("a", 2001))).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestWhitespaceBodyIsRejected(t *testing.T) {
	t.Parallel()
	createAuthor(apitest.NewServer(t)).Post("/posts", buildPost(" \n\t")).RequireError(http.StatusBadRequest, "post_empty")
}

func TestNamedPostShowsDisplayName(t *testing.T) {
	t.Parallel()
	require.Equal(t, "Marguerite", *createPost(createAuthor(apitest.NewServer(t)), "post").AuthorName)
}

func TestOnlyNamedPostRequiresDisplayName(t *testing.T) {
	t.Parallel()
	author := acceptRules(apitest.NewServer(t).CreatePremiumUser())

	createAnonymousPost(author, "anonymous")
	author.Post("/posts", buildPost("named")).RequireError(http.StatusConflict, "display_name_required")
}

func TestBlockedTermIsRejectedDespiteCaseAccentsAndSeparators(t *testing.T) {
	t.Parallel()
	author := createAuthor(apitest.NewServer(t, setBlockedTerms))

	for _, body := range []string{"A MIRACLE CURE!", "miracle-cure", "mírácle\n cure", "mira\u200bcle cure", "ｓｃａｍ"} {
		author.Post("/posts", buildPost(body)).RequireError(http.StatusBadRequest, "post_blocked_term")
	}
}

func TestBodyWithoutWholeBlockedTermIsAccepted(t *testing.T) {
	t.Parallel()
	author := createAuthor(apitest.NewServer(t, setBlockedTerms))

	for _, body := range []string{"Craving scampi", "💜"} {
		author.Post("/posts", buildPost(body)).RequireStatus(http.StatusCreated)
	}
}

func TestParallelRequestsWithOneIdempotencyKeyStoreOnePost(t *testing.T) {
	t.Parallel()
	author := createAuthor(apitest.NewServer(t))
	newPost := buildPost("post")

	var requests sync.WaitGroup
	for range 12 {
		requests.Go(func() { author.Post("/posts", newPost).RequireStatus(http.StatusCreated) })
	}
	requests.Wait()

	require.Equal(t, []string{"post"}, listBodies(author, feedPath))
}

func TestIdempotencyKeyIsScopedToAuthor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	newPost := buildPost("post")

	firstPost := submitPost(createAuthor(server), newPost)

	require.NotEqual(t, firstPost.ID, submitPost(createAuthor(server), newPost).ID)
}

func TestReplyToReplyIsRejected(t *testing.T) {
	t.Parallel()
	author := createAuthor(apitest.NewServer(t))
	reply := createReply(author, createPost(author, "post"), "reply")

	author.Post("/posts", buildReply(reply, "nested")).RequireError(http.StatusBadRequest, "invalid_parent")
}

func TestReplyInOtherGroupIsRejected(t *testing.T) {
	t.Parallel()
	author := createAuthor(apitest.NewServer(t))
	reply := buildReply(createPost(author, "post"), "reply")
	reply.Group = oapi.GroupSlugTtc

	author.Post("/posts", reply).RequireError(http.StatusBadRequest, "invalid_parent")
}
