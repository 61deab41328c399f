package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func deleteAppleAccount(t *testing.T) *appleFixture {
	fixture := newAppleFixture(t)
	fixture.signInWithApple(nil).Delete("/account").RequireStatus(http.StatusNoContent)
	return fixture
}

func TestDeletionRevokesTheAppleToken(t *testing.T) {
	t.Parallel()
	fixture := deleteAppleAccount(t)

	require.NoError(t, fixture.RunJob("revoke_apple_tokens"))

	require.Empty(t, fixture.apple.ListRefreshTokens())
}

func TestFailedAppleRevocationIsRetried(t *testing.T) {
	t.Parallel()
	fixture := deleteAppleAccount(t)
	fixture.apple.SetUnavailablePaths("/auth/revoke")
	require.Error(t, fixture.RunJob("revoke_apple_tokens"))
	fixture.apple.SetUnavailablePaths()

	fixture.AdvanceTime(15 * time.Minute)
	require.NoError(t, fixture.RunJob("revoke_apple_tokens"))

	require.Empty(t, fixture.apple.ListRefreshTokens())
}

func TestRevokedAppleTokenIsRemovedFromTheQueue(t *testing.T) {
	t.Parallel()
	fixture := deleteAppleAccount(t)

	require.NoError(t, fixture.RunJob("revoke_apple_tokens"))

	require.Empty(t, dumpTables(t, fixture.Server)["apple_revocations"])
}

func TestUnrevokedAppleTokenIsDiscardedWithinThirtyDays(t *testing.T) {
	t.Parallel()
	fixture := deleteAppleAccount(t)

	fixture.AdvanceTime(29 * 24 * time.Hour)
	require.NoError(t, fixture.RunJob("delete_expired_credentials"))

	require.Empty(t, dumpTables(t, fixture.Server)["apple_revocations"])
}
