package circle_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/httpapi/oapi"
)

func TestTwoReportsLeavePostReadable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	addReports(server, createPost(createAuthor(server), "post"), 2)

	require.Equal(t, []string{"post"}, listBodies(createReader(server), feedPath))
}

func TestThreeParallelReportsHidePost(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post := createPost(createAuthor(server), "post")
	reporters := []*apitest.Client{createReader(server), createReader(server), createReader(server)}

	var requests sync.WaitGroup
	for _, reporter := range reporters {
		requests.Go(func() { reportPost(reporter, post) })
	}
	requests.Wait()

	require.Empty(t, listBodies(createReader(server), feedPath))
}

func TestHiddenPostHidesItsThread(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author := createAuthor(server)
	post := createPost(author, "post")
	reply := createReply(author, post, "reply")

	addReports(server, post, 3)

	for _, response := range []apitest.Response{
		author.Get(getPostPath(post)),
		author.Get(getPostPath(post) + "/replies"),
		author.Get(getPostPath(reply)),
		author.Post("/posts", buildReply(post, "reply")),
	} {
		response.RequireError(http.StatusNotFound, "post_not_found")
	}
}

func TestRepeatedReportsByOneUserCountOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post := createPost(createAuthor(server), "post")
	reporter := createReader(server)

	for range 3 {
		reportPost(reporter, post).RequireStatus(http.StatusNoContent)
	}

	expectedPost := oapi.ReportedPost{
		ID: post.ID, Group: defaultGroup, Body: "post", Reasons: []oapi.ReportReason{oapi.ReportReasonSpam}, CreatedAt: post.CreatedAt,
	}
	require.Equal(t, []oapi.ReportedPost{expectedPost}, listQueue(createModerator(server)))
}

func TestReportingOwnPostIsRejected(t *testing.T) {
	t.Parallel()
	author := createAuthor(apitest.NewServer(t))

	reportPost(author, createPost(author, "post")).RequireError(http.StatusBadRequest, "own_post")
}

func TestUnknownReportReasonIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post := createPost(createAuthor(server), "post")

	response := createReader(server).Post(getPostPath(post)+"/report", oapi.PostReport{Reason: "unknown"})

	response.RequireError(http.StatusBadRequest, "invalid_request")
}
