package account_test

import (
	"net/http"
	"testing"
	"time"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/app"
)

const dayDuration = 24 * time.Hour

func TestSignOutRevokesOnlyTheCallingSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firstDevice, secondDevice := server.SignIn(testEmail), server.SignIn(testEmail)

	firstDevice.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	firstDevice.Get("/account").RequireError(http.StatusUnauthorized, "unauthenticated")
	secondDevice.Get("/account").RequireStatus(http.StatusOK)
}

func TestRevokingAllSessionsSignsOutOtherDevices(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firstDevice, secondDevice := server.SignIn(testEmail), server.SignIn(testEmail)

	firstDevice.Delete("/auth/sessions").RequireStatus(http.StatusNoContent)

	secondDevice.Get("/account").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestSessionExpiresAfterNinetyIdleDays(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()

	user.Server.AdvanceTime(91 * dayDuration)

	user.Get("/account").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestUseExtendsSession(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()

	for range 3 {
		user.Server.AdvanceTime(80 * dayDuration)
		user.Get("/account").RequireStatus(http.StatusOK)
	}
}

func TestTokenSignedWithAnotherKeyIsRejected(t *testing.T) {
	t.Parallel()
	databaseURL := apitest.CreateDatabase(t)
	user := apitest.NewServerOnDatabase(t, databaseURL).CreateUser()

	user.Server = apitest.NewServerOnDatabase(t, databaseURL, func(deps *app.Dependencies) { deps.Config.SecretKey = "another key" })

	user.Get("/account").RequireError(http.StatusUnauthorized, "unauthenticated")
}
