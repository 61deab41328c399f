package share_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
)

const maxPauseDuration = 30 * 24 * time.Hour

func TestFreeUserCannotCreateAShare(t *testing.T) {
	t.Parallel()
	postShare(apitest.NewServer(t).CreateUser(), "My partner").RequireError(http.StatusForbidden, "premium_required")
}

func TestActiveLinksHaveNoRevocationTime(t *testing.T) {
	t.Parallel()
	user, _ := createUserWithShare(t)

	require.Nil(t, listShares(user).RevokesAt)
}

func TestPausedLinkIsIdenticalToAnUnknownLink(t *testing.T) {
	t.Parallel()
	user, link := createUserWithShare(t)

	user.SetPremiumUntil(apitest.StartTime)

	response := openLink(user.Server, link)
	response.RequireStatus(http.StatusGone)
	require.Equal(t, user.Server.NewAnonymousClient().Get("/v/unknown").Body, response.Body)
}

func TestListReportsWhenPausedLinksAreRevoked(t *testing.T) {
	t.Parallel()
	user, _ := createUserWithShare(t)

	user.SetPremiumUntil(apitest.StartTime)

	require.Equal(t, apitest.StartTime.Add(maxPauseDuration), listShares(user).RevokesAt.UTC())
}

func TestRevokingNeedsNoPremium(t *testing.T) {
	t.Parallel()
	user, link := createUserWithShare(t)
	user.SetPremiumUntil(apitest.StartTime)

	revokeShare(user, link)

	require.Empty(t, listShares(user).Shares)
}

func TestRenewalWithin30DaysResumesALink(t *testing.T) {
	t.Parallel()
	user, link := createUserWithShare(t)
	user.SetPremiumUntil(apitest.StartTime)
	user.Server.AdvanceTime(maxPauseDuration - time.Second)
	require.NoError(t, user.Server.RunJob("revoke_paused_shares"))

	user.SetPremiumUntil(apitest.StartTime.AddDate(1, 0, 0))

	openLink(user.Server, link).RequireStatus(http.StatusOK)
}

func TestLinksAndSnapshotAreDeleted30DaysAfterPremiumEnds(t *testing.T) {
	t.Parallel()
	user, _ := createUserWithShare(t)
	user.SetPremiumUntil(apitest.StartTime)

	user.Server.AdvanceTime(maxPauseDuration)
	require.NoError(t, user.Server.RunJob("revoke_paused_shares"))

	require.Empty(t, listShares(user).Shares)
	require.Zero(t, user.Server.CountRows("share_snapshots"))
}
