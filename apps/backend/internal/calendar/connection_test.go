package calendar_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidelle/backend/dev/fakegoogle"
	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/httpapi/oapi"
)

func TestNewUserIsNotConnected(t *testing.T) {
	t.Parallel()
	require.Equal(t, oapi.CalendarOverview{Status: oapi.CalendarStatusNotConnected}, newFixture(t).getOverview())
}

func TestServerWithoutCredentialsReportsUnavailable(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).CreateUser().Get("/calendar?date=2026-11-10&timeZone=UTC")

	require.Equal(t, oapi.CalendarStatusUnavailable, apitest.Decode[oapi.CalendarOverview](response).Status)
}

func TestServerWithoutCredentialsRejectsAuthorization(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).CreateUser().Post("/calendar/authorization", nil)

	response.RequireError(http.StatusServiceUnavailable, "calendar_unavailable")
}

func TestAuthorizationRequestsOnlyTheReadOnlyScope(t *testing.T) {
	t.Parallel()
	consentURL, err := url.Parse(newFixture(t).startAuthorization())

	require.NoError(t, err)
	require.Equal(t, readOnlyScope, consentURL.Query().Get("scope"))
}

func TestCallbackForwardsOnlyOAuthParametersToTheApp(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewAnonymousClient().Get("/calendar/callback?state=abc&code=4%2Fxyz&authuser=0")

	require.Equal(t, "tidelle://calendar-callback?code=4%2Fxyz&state=abc", response.Header.Get("Location"))
}

func TestCallbackForwardsDeniedConsent(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewAnonymousClient().Get("/calendar/callback?state=abc&error=access_denied")

	require.Equal(t, "tidelle://calendar-callback?error=access_denied&state=abc", response.Header.Get("Location"))
}

func TestConsentConnectsTheCalendar(t *testing.T) {
	t.Parallel()
	require.Equal(t, oapi.CalendarStatusConnected, newConnectedFixture(t).getOverview().Status)
}

func TestPartialConsentStoresNoLink(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.completeAuthorization(url.Values{"decision": {"allow"}, "granted_scope": {"openid"}})

	response.RequireError(http.StatusForbidden, "calendar_scope_missing")
	require.Equal(t, oapi.CalendarStatusNotConnected, f.getOverview().Status)
}

func TestAnotherUserCannotCompleteAnAuthorization(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	result := f.submitConsent(f.startAuthorization(), fullConsent)

	response := f.server.CreateUser().Post("/calendar/connection", result)

	response.RequireError(http.StatusBadRequest, "calendar_authorization_invalid")
}

func TestStateIsSingleUse(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	consentURL := f.startAuthorization()
	f.user.Post("/calendar/connection", f.submitConsent(consentURL, fullConsent)).RequireStatus(http.StatusNoContent)

	response := f.user.Post("/calendar/connection", f.submitConsent(consentURL, fullConsent))

	response.RequireError(http.StatusBadRequest, "calendar_authorization_invalid")
}

func TestStateExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	result := f.submitConsent(f.startAuthorization(), fullConsent)

	f.server.AdvanceTime(15 * time.Minute)

	f.user.Post("/calendar/connection", result).RequireError(http.StatusBadRequest, "calendar_authorization_invalid")
}

func TestCodeOfAnotherAuthorizationIsRejected(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	earlierResult := f.submitConsent(f.startAuthorization(), fullConsent)
	result := f.submitConsent(f.startAuthorization(), fullConsent)

	result.Code = earlierResult.Code

	f.user.Post("/calendar/connection", result).RequireError(http.StatusBadRequest, "calendar_authorization_invalid")
}

func TestFailedExchangeReportsGoogleAsUnreachable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.google.QueueFailures(fakegoogle.TokenPath, backendError)

	f.completeAuthorization(fullConsent).RequireError(http.StatusServiceUnavailable, "google_unreachable")
}

func TestResponseWithoutRefreshTokenKeepsTheStoredToken(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	onlineConsentURL := strings.Replace(f.startAuthorization(), "access_type=offline", "access_type=online", 1)

	f.user.Post("/calendar/connection", f.submitConsent(onlineConsentURL, fullConsent)).RequireStatus(http.StatusBadRequest)

	require.NotNil(t, f.getOverview().Agenda)
}

func TestTokenAndEventsAreStoredEncrypted(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	f.getOverview()
	refreshToken := f.google.ListRequests(fakegoogle.TokenPath)[1].Get("refresh_token")

	encryptedRowCount := f.server.CountRows(`calendar_links
		WHERE position($1 IN encrypted_refresh_token) = 0 AND position('Yoga' IN encrypted_agenda) = 0`, []byte(refreshToken))

	require.Equal(t, 1, encryptedRowCount)
}
