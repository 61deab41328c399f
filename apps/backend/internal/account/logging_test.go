package account_test

import (
	"errors"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/app"
	"tidelle/backend/internal/httpapi/oapi"
	"tidelle/backend/internal/smtpmail"
)

const logMarker = "private-marker"

// logAudit records a server's log at every level, and checks it after the server has stopped.
type logAudit struct {
	logger          *slog.Logger
	forbiddenValues []string
}

// newLogAudit must be called before the server is created, because cleanups run in reverse order.
func newLogAudit(t *testing.T) *logAudit {
	file, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	audit := &logAudit{logger: slog.New(slog.NewTextHandler(file, &slog.HandlerOptions{Level: slog.LevelDebug}))}
	t.Cleanup(func() {
		content, err := os.ReadFile(file.Name())
		require.NoError(t, errors.Join(err, file.Close()))
		require.Contains(t, string(content), "msg=request")
		for _, value := range audit.forbiddenValues {
			require.NotContains(t, string(content), value)
		}
	})
	return audit
}

func (a *logAudit) installLogger(deps *app.Dependencies) { deps.Logger = a.logger }

func (a *logAudit) requireAbsent(values ...string) {
	a.forbiddenValues = append(a.forbiddenValues, values...)
}

func TestLogOmitsEmailCodeAndToken(t *testing.T) {
	t.Parallel()
	audit := newLogAudit(t)
	server := apitest.NewServer(t, audit.installLogger)
	user := server.SignIn(logMarker + "@example.com")
	usedCredentials := oapi.EmailCredentials{Email: user.Email, Code: server.Mailer.GetLastCode(user.Email)}

	user.Post("/auth/email/verify", usedCredentials).RequireStatus(http.StatusBadRequest)
	user.Delete("/account").RequireStatus(http.StatusNoContent)
	user.Get("/account").RequireStatus(http.StatusUnauthorized)

	audit.requireAbsent(logMarker, usedCredentials.Code, user.Token)
}

func TestLogOmitsStoredRejectedAndMalformedNotes(t *testing.T) {
	t.Parallel()
	audit := newLogAudit(t)
	user := apitest.NewServer(t, audit.installLogger).CreateUser()

	pushNote(user, "2026-11-01", logMarker).RequireStatus(http.StatusOK)
	pushNote(user, "2026-11-02", strings.Repeat(logMarker, 50)).RequireStatus(http.StatusOK)
	user.Post("/sync/push", map[string]string{"records": logMarker}).RequireStatus(http.StatusBadRequest)

	audit.requireAbsent(logMarker)
}

func TestLogOmitsTheRowOfAConstraintViolation(t *testing.T) {
	t.Parallel()
	audit := newLogAudit(t)
	user := apitest.NewServer(t, audit.installLogger).CreateUser()
	user.Server.ExecuteSQL("ALTER TABLE sync_records ADD CHECK (false)")

	pushNote(user, "2026-11-01", logMarker).RequireStatus(http.StatusInternalServerError)

	audit.requireAbsent(logMarker, "Failing row")
}

func TestLogOmitsPathsAndQueries(t *testing.T) {
	t.Parallel()
	audit := newLogAudit(t)
	user := apitest.NewServer(t, audit.installLogger).CreateUser()

	for _, prefix := range []string{"/", "/v/", "/sync/pull?since=", "/calendar/callback?code="} {
		user.Get(prefix + logMarker)
	}

	audit.requireAbsent(logMarker)
}

func TestLogOmitsTheRecipientOfUndeliverableMail(t *testing.T) {
	t.Parallel()
	audit := newLogAudit(t)
	smtpConfig, _ := apitest.StartSMTPServer(t)
	mailer, err := smtpmail.NewMailer(smtpConfig)
	require.NoError(t, err)
	server := apitest.NewServer(t, audit.installLogger, func(deps *app.Dependencies) { deps.Mailer = mailer })

	response := server.NewAnonymousClient().Post("/auth/email/code", oapi.EmailCodeRequest{Email: apitest.UndeliverableEmail})

	response.RequireStatus(http.StatusServiceUnavailable)
	audit.requireAbsent(apitest.UndeliverableEmail)
}

func TestLogOmitsAppleCredentialsDuringAnOutage(t *testing.T) {
	t.Parallel()
	audit := newLogAudit(t)
	fixture := newAppleFixture(t, audit.installLogger)
	credentials := fixture.issueCredentials(nil)
	fixture.apple.SetUnavailablePaths("/auth/token")

	fixture.submitCredentials(credentials).RequireStatus(http.StatusServiceUnavailable)

	audit.requireAbsent(credentials.IdentityToken, credentials.AuthorizationCode, appleSubject)
}

func TestLogOmitsTheTextOfEveryFeature(t *testing.T) {
	t.Parallel()
	audit := newLogAudit(t)

	newPopulatedFixture(t, audit.installLogger)

	audit.requireAbsent(userMarker)
}
