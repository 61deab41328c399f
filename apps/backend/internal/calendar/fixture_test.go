package calendar_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"tidelle/backend/dev/fakegoogle"
	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/app"
	"tidelle/backend/internal/httpapi/oapi"
)

const readOnlyScope = "https://www.googleapis.com/auth/calendar.events.owned.readonly"

var (
	fullConsent  = url.Values{"decision": {"allow"}, "granted_scope": {readOnlyScope}}
	backendError = fakegoogle.Failure{Status: http.StatusInternalServerError, Reason: "backendError"}
)

// fixture is one user on a server whose Google client calls a fake.
type fixture struct {
	t            *testing.T
	server       *apitest.Server
	user         *apitest.Client
	google       *fakegoogle.Server
	googleServer *httptest.Server
}

func newFixture(t *testing.T) *fixture {
	google := fakegoogle.NewServer()
	googleServer := httptest.NewServer(google)
	t.Cleanup(googleServer.Close)
	googleServer.Client().CheckRedirect = func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
	server := apitest.NewServer(t, func(deps *app.Dependencies) {
		deps.Config.Google = fakegoogle.Credentials
		deps.GoogleEndpoints = fakegoogle.BuildEndpoints(googleServer.URL)
	})
	return &fixture{t: t, server: server, user: server.CreateUser(), google: google, googleServer: googleServer}
}

func newConnectedFixture(t *testing.T) *fixture {
	f := newFixture(t)
	f.connectCalendar()
	return f
}

func (f *fixture) startAuthorization() string {
	return apitest.Decode[oapi.CalendarAuthorization](f.user.Post("/calendar/authorization", nil)).URL
}

func (f *fixture) submitConsent(consentURL string, choices url.Values) oapi.CalendarAuthorizationResult {
	response, err := f.googleServer.Client().PostForm(consentURL, choices)
	require.NoError(f.t, err)
	defer response.Body.Close()
	location, err := response.Location()
	require.NoError(f.t, err)
	return oapi.CalendarAuthorizationResult{State: location.Query().Get("state"), Code: location.Query().Get("code")}
}

func (f *fixture) completeAuthorization(choices url.Values) apitest.Response {
	return f.user.Post("/calendar/connection", f.submitConsent(f.startAuthorization(), choices))
}

func (f *fixture) connectCalendar() {
	f.completeAuthorization(fullConsent).RequireStatus(http.StatusNoContent)
}

func (f *fixture) disconnectCalendar() {
	f.user.Delete("/calendar/connection").RequireStatus(http.StatusNoContent)
}

func (f *fixture) getOverviewOn(date, timeZone string) oapi.CalendarOverview {
	return apitest.Decode[oapi.CalendarOverview](f.user.Get("/calendar?date=" + date + "&timeZone=" + timeZone))
}

func (f *fixture) getOverview() oapi.CalendarOverview {
	return f.getOverviewOn("2026-11-10", "Europe/Berlin")
}

func (f *fixture) deleteUser() {
	f.user.Delete("/account").RequireStatus(http.StatusNoContent)
}
