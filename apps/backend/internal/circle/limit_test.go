package circle_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
)

func createPosts(author *apitest.Client, postCount int) {
	for range postCount {
		createPost(author, "post")
	}
}

func TestTwentyParallelPostsStoreExactlyTen(t *testing.T) {
	t.Parallel()
	author := createAuthor(apitest.NewServer(t))

	var requests sync.WaitGroup
	for range 20 {
		requests.Go(func() { author.Post("/posts", buildPost("post")) })
	}
	requests.Wait()

	require.Len(t, listBodies(author, feedPath), 10)
}

func TestRetryAfterIsTimeUntilOldestPostLeavesWindow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := createAuthor(server)
	createPosts(author, 1)
	server.AdvanceTime(20 * time.Minute)
	createPosts(author, 9)

	response := author.Post("/posts", buildPost("post"))

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	require.Equal(t, "2400", response.Header.Get("Retry-After"))
}

func TestPostLimitWindowIsRolling(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := createAuthor(server)
	createPosts(author, 1)
	server.AdvanceTime(20 * time.Minute)
	createPosts(author, 9)

	server.AdvanceTime(40 * time.Minute)

	author.Post("/posts", buildPost("post")).RequireStatus(http.StatusCreated)
	author.Post("/posts", buildPost("post")).RequireStatus(http.StatusTooManyRequests)
}

func TestRepliesAndDeletedPostsCountTowardLimit(t *testing.T) {
	t.Parallel()
	author := createAuthor(apitest.NewServer(t))
	createPosts(author, 8)
	reply := createReply(author, createPost(author, "post"), "reply")

	author.Delete(getPostPath(reply)).RequireStatus(http.StatusNoContent)

	author.Post("/posts", buildPost("post")).RequireStatus(http.StatusTooManyRequests)
}

func TestJobDeletesOnlyExpiredSubmissions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := createAuthor(server)
	createPosts(author, 2)
	server.AdvanceTime(time.Hour)
	createPosts(author, 1)

	require.NoError(t, server.RunJob("delete_expired_post_submissions"))

	require.Equal(t, 1, server.CountRows("post_submissions"))
}

func TestReportsAreRateLimited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post := createPost(createAuthor(server), "post")
	reporter := createReader(server)
	for range 30 {
		reportPost(reporter, post).RequireStatus(http.StatusNoContent)
	}

	reportPost(reporter, post).RequireError(http.StatusTooManyRequests, "rate_limited")
}
