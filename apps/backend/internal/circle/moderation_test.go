package circle_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/httpapi/oapi"
)

type moderationFixture struct {
	server    *apitest.Server
	author    *apitest.Client
	moderator *apitest.Client
	post      oapi.Post
}

func createModerationFixture(t *testing.T, reportCount int) moderationFixture {
	server := apitest.NewServer(t)
	author := createAuthor(server)
	post := createPost(author, "reported")
	addReports(server, post, reportCount)
	return moderationFixture{server: server, author: author, moderator: createModerator(server), post: post}
}

func (f moderationFixture) applyAction(action oapi.ModerationAction) {
	moderatePost(f.moderator, f.post, action).RequireStatus(http.StatusNoContent)
}

func TestModeratorRoleIsCheckedOnEveryCall(t *testing.T) {
	t.Parallel()
	fixture := createModerationFixture(t, 1)

	fixture.server.ExecuteSQL("UPDATE users SET is_moderator = false")

	fixture.moderator.Get("/moderation/posts").RequireError(http.StatusForbidden, "moderator_required")
	moderatePost(fixture.moderator, fixture.post, oapi.ModerationActionHide).RequireError(http.StatusForbidden, "moderator_required")
}

func TestQueueListsHiddenPostsFirst(t *testing.T) {
	t.Parallel()
	fixture := createModerationFixture(t, 1)
	addReports(fixture.server, createPost(fixture.author, "hidden"), 3)

	queue := listQueue(fixture.moderator)

	require.Equal(t, []string{"hidden", "reported"}, []string{queue[0].Body, queue[1].Body})
}

func TestQueueOmitsAuthorOfNamedPost(t *testing.T) {
	t.Parallel()
	fixture := createModerationFixture(t, 1)

	require.NotContains(t, string(fixture.moderator.Get("/moderation/posts").Body), "Marguerite")
}

func TestHideRemovesPostFromFeed(t *testing.T) {
	t.Parallel()
	fixture := createModerationFixture(t, 1)

	fixture.applyAction(oapi.ModerationActionHide)

	require.Empty(t, listBodies(fixture.author, feedPath))
}

func TestHideMovesPostFromQueueToRemovedList(t *testing.T) {
	t.Parallel()
	fixture := createModerationFixture(t, 3)

	fixture.applyAction(oapi.ModerationActionHide)

	require.Empty(t, listQueue(fixture.moderator))
	require.Len(t, apitest.Decode[oapi.ReportedPostList](fixture.moderator.Get("/moderation/posts?removed=true")).Posts, 1)
}

func TestRestoreMovesPostFromQueueToFeed(t *testing.T) {
	t.Parallel()
	fixture := createModerationFixture(t, 3)

	fixture.applyAction(oapi.ModerationActionRestore)

	require.Empty(t, listQueue(fixture.moderator))
	require.Equal(t, []string{"reported"}, listBodies(fixture.author, feedPath))
}

func TestNewReportsQueueRestoredPostWithoutHidingIt(t *testing.T) {
	t.Parallel()
	fixture := createModerationFixture(t, 3)
	fixture.applyAction(oapi.ModerationActionRestore)

	addReports(fixture.server, fixture.post, 3)

	require.False(t, listQueue(fixture.moderator)[0].IsHidden)
}

func TestSuspendedAuthorCannotPost(t *testing.T) {
	t.Parallel()
	fixture := createModerationFixture(t, 1)

	fixture.applyAction(oapi.ModerationActionSuspend)

	fixture.author.Post("/posts", buildPost("post")).RequireError(http.StatusForbidden, "circle_suspended")
}

func TestAcceptingRulesAgainKeepsSuspension(t *testing.T) {
	t.Parallel()
	fixture := createModerationFixture(t, 1)
	fixture.applyAction(oapi.ModerationActionSuspend)

	membership := getMembership(acceptRules(fixture.author))

	require.Equal(t, apitest.StartTime.AddDate(0, 0, 30), membership.SuspendedUntil.UTC())
}

func TestSuspensionHidesOnlyModeratedPost(t *testing.T) {
	t.Parallel()
	fixture := createModerationFixture(t, 1)
	createPost(fixture.author, "other")

	fixture.applyAction(oapi.ModerationActionSuspend)

	require.Equal(t, []string{"other"}, listBodies(fixture.author, feedPath))
}

func TestSuspensionEndsAfterThirtyDays(t *testing.T) {
	t.Parallel()
	fixture := createModerationFixture(t, 1)
	fixture.applyAction(oapi.ModerationActionSuspend)

	fixture.server.AdvanceTime(30 * 24 * time.Hour)

	fixture.author.Post("/posts", buildPost("post")).RequireStatus(http.StatusCreated)
}

func TestModerationActionIsLogged(t *testing.T) {
	t.Parallel()
	fixture := createModerationFixture(t, 1)

	fixture.applyAction(oapi.ModerationActionHide)

	fromClause := "moderation_actions WHERE moderator_id = $1 AND post_id = $2 AND action = 'hide'"
	require.Equal(t, 1, fixture.server.CountRows(fromClause, fixture.moderator.UserID, fixture.post.ID))
}
