package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidelle/backend/dev/fakegoogle"
	"tidelle/backend/internal/httpapi/oapi"
)

const revocationJob = "revoke_google_grants"

func TestDisconnectRevokesTheGrant(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)

	f.disconnectCalendar()

	require.False(t, f.google.HasGrant())
}

func TestDisconnectErasesTheEvents(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	f.getOverview()

	f.disconnectCalendar()

	require.Equal(t, oapi.CalendarOverview{Status: oapi.CalendarStatusNotConnected}, f.getOverview())
}

func TestDisconnectWithoutALinkSucceeds(t *testing.T) {
	t.Parallel()
	newFixture(t).disconnectCalendar()
}

func TestFailedRevocationIsRetried(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	f.google.QueueFailures(fakegoogle.RevocationPath, backendError, backendError)
	f.disconnectCalendar()
	require.Error(t, f.server.RunJob(revocationJob))

	f.server.AdvanceTime(time.Hour)
	require.NoError(t, f.server.RunJob(revocationJob))

	require.False(t, f.google.HasGrant())
}

func TestRevocationIsDroppedAfterAWeekOfFailures(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	f.deleteUser()

	for range 7 * 24 {
		f.google.QueueFailures(fakegoogle.RevocationPath, backendError)
		require.Error(t, f.server.RunJob(revocationJob))
		f.server.AdvanceTime(time.Hour)
	}

	require.Zero(t, f.server.CountRows("calendar_revocations"))
}

func TestReconnectCancelsAQueuedRevocation(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	f.google.QueueFailures(fakegoogle.RevocationPath, backendError)
	f.disconnectCalendar()

	f.connectCalendar()
	require.NoError(t, f.server.RunJob(revocationJob))

	require.Equal(t, oapi.CalendarStatusConnected, f.getOverview().Status)
}

func TestReplacedTokenIsNotRevoked(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)

	f.connectCalendar()
	require.NoError(t, f.server.RunJob(revocationJob))

	require.Empty(t, f.google.ListRequests(fakegoogle.RevocationPath))
}

func TestAccountDeletionRevokesTheGrant(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)

	f.deleteUser()
	require.NoError(t, f.server.RunJob(revocationJob))

	require.False(t, f.google.HasGrant())
}

func TestQueuedRevocationHasNoUserID(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)

	f.deleteUser()

	require.Equal(t, 1, f.server.CountRows("calendar_revocations WHERE strpos(calendar_revocations::text, $1) = 0", f.user.UserID.String()))
}

func TestRevocationOfAnInvalidTokenIsRemovedFromTheQueue(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	f.google.RevokeGrants()

	f.deleteUser()
	require.NoError(t, f.server.RunJob(revocationJob))

	require.Zero(t, f.server.CountRows("calendar_revocations"))
}
