package calendar_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidelle/backend/dev/fakegoogle"
	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/httpapi/oapi"
)

func TestCacheIsServedWithin15Minutes(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	f.getOverview()

	f.server.AdvanceTime(14 * time.Minute)

	require.Equal(t, apitest.StartTime, f.getOverview().Agenda.FetchedAt)
}

func TestCacheIsRefreshedAfter15Minutes(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	f.getOverview()

	f.server.AdvanceTime(15 * time.Minute)

	require.Equal(t, f.server.Now(), f.getOverview().Agenda.FetchedAt)
}

func TestCacheOfAnotherTimeZoneIsNotServed(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)

	f.getOverview()

	require.Equal(t, "Asia/Tokyo", f.getOverviewOn("2026-11-10", "Asia/Tokyo").Agenda.TimeZone)
}

func TestTemporaryFailureServesTheCache(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		path    string
		failure fakegoogle.Failure
	}{
		"403 rate limit":     {fakegoogle.EventsPath, fakegoogle.Failure{Status: http.StatusForbidden, Reason: "userRateLimitExceeded"}},
		"429 rate limit":     {fakegoogle.EventsPath, fakegoogle.Failure{Status: http.StatusTooManyRequests, Reason: "rateLimitExceeded"}},
		"500 from events":    {fakegoogle.EventsPath, backendError},
		"500 from token":     {fakegoogle.TokenPath, backendError},
		"401 invalid_client": {fakegoogle.TokenPath, fakegoogle.Failure{Status: http.StatusUnauthorized, Reason: "invalid_client"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newConnectedFixture(t)
			cachedOverview := f.getOverview()

			f.server.AdvanceTime(time.Hour)
			f.google.QueueFailures(testCase.path, testCase.failure)

			require.Equal(t, cachedOverview, f.getOverview())
		})
	}
}

func TestCacheIsNotServedAfter24Hours(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	f.getOverview()

	f.server.AdvanceTime(24 * time.Hour)
	f.google.QueueFailures(fakegoogle.EventsPath, backendError)

	require.Equal(t, oapi.CalendarOverview{Status: oapi.CalendarStatusConnected}, f.getOverview())
}

func TestJobErasesEventsBeforeTheyAre24HoursOld(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	f.getOverview()

	f.server.AdvanceTime(24*time.Hour - 10*time.Minute)
	require.NoError(t, f.server.RunJob("delete_expired_calendar_data"))

	require.Zero(t, f.server.CountRows("calendar_links WHERE encrypted_agenda IS NOT NULL"))
}

func TestRetryDelayDoublesAfterEachFailure(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	f.google.QueueFailures(fakegoogle.EventsPath, backendError, backendError)
	f.getOverview()
	f.server.AdvanceTime(30 * time.Second)
	f.getOverview()

	f.server.AdvanceTime(59 * time.Second)
	require.Nil(t, f.getOverview().Agenda)
	f.server.AdvanceTime(time.Second)
	require.NotNil(t, f.getOverview().Agenda)
}

func TestRejectedAccessTokenIsRefreshed(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)

	f.google.QueueFailures(fakegoogle.EventsPath, fakegoogle.Failure{Status: http.StatusUnauthorized, Reason: "authError"})

	require.NotNil(t, f.getOverview().Agenda)
}

func TestInvalidGrantDisconnects(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)

	f.google.RevokeGrants()

	require.Equal(t, oapi.CalendarStatusDisconnected, f.getOverview().Status)
}

func TestInvalidGrantErasesTokenAndEvents(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	f.getOverview()
	f.google.RevokeGrants()

	f.server.AdvanceTime(time.Hour)
	f.getOverview()

	require.Zero(t, f.server.CountRows("calendar_links WHERE encrypted_refresh_token IS NOT NULL OR encrypted_agenda IS NOT NULL"))
}

func TestWithdrawnScopeDisconnects(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)

	f.google.QueueFailures(fakegoogle.EventsPath, fakegoogle.Failure{Status: http.StatusForbidden, Reason: "insufficientPermissions"})

	require.Equal(t, oapi.CalendarStatusDisconnected, f.getOverview().Status)
}

func TestReconnectRestoresADisconnectedCalendar(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	f.google.RevokeGrants()
	f.getOverview()

	f.connectCalendar()

	require.NotNil(t, f.getOverview().Agenda)
}
