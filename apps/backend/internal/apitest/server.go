// Package apitest runs the real server on its own PostgreSQL database for tests.
package apitest

import (
	"io"
	"log/slog"
	"net/http/httptest"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"tidelle/backend/dev/fakemail"
	"tidelle/backend/internal/app"
	"tidelle/backend/internal/config"
	"tidelle/backend/internal/jobs"
	"tidelle/backend/internal/subscription"
)

// StartTime is the initial value of every test server's clock.
var StartTime = time.Date(2026, time.November, 10, 12, 0, 0, 0, time.UTC)

// Option changes the dependencies before the server is assembled.
type Option func(*app.Dependencies)

// Server is a running server with a manual clock. Its background jobs run only through RunJob.
type Server struct {
	URL    string
	App    *app.App
	Pool   *pgxpool.Pool
	Mailer *fakemail.Mailer

	t           testing.TB
	httpServer  *httptest.Server
	currentTime atomic.Pointer[time.Time]
}

// NewServer starts a server on a new database.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	return NewServerOnDatabase(t, CreateDatabase(t), options...)
}

// NewServerOnDatabase starts a server on databaseURL, which other instances may share.
func NewServerOnDatabase(t testing.TB, databaseURL string, options ...Option) *Server {
	t.Helper()
	pool, err := pgxpool.New(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)

	server := &Server{Pool: pool, Mailer: fakemail.NewMailer(io.Discard), t: t}
	server.SetTime(StartTime)
	deps := app.Dependencies{
		Config: config.Config{
			PublicURL:      "https://tidelle.example",
			SecretKey:      "test-secret-key-0123456789-0123456789",
			ContactEmail:   "support@tidelle.example",
			MediaDirectory: t.TempDir(),
		},
		Logger:           slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
		Now:              server.Now,
		Pool:             pool,
		Mailer:           server.Mailer,
		PurchaseVerifier: subscription.RejectingVerifier{},
	}
	for _, applyOption := range options {
		applyOption(&deps)
	}
	server.App, err = app.New(deps)
	require.NoError(t, err)
	server.httpServer = httptest.NewServer(server.App.Router)
	t.Cleanup(server.httpServer.Close)
	server.URL = server.httpServer.URL
	return server
}

// Now returns the server's current time.
func (s *Server) Now() time.Time { return *s.currentTime.Load() }

// SetTime sets the server's clock.
func (s *Server) SetTime(now time.Time) { s.currentTime.Store(&now) }

// AdvanceTime moves the server's clock forward by duration.
func (s *Server) AdvanceTime(duration time.Duration) { s.SetTime(s.Now().Add(duration)) }

// RunJob runs the background job called name once.
func (s *Server) RunJob(name string) error {
	index := slices.IndexFunc(s.App.Jobs, func(job jobs.Job) bool { return job.Name == name })
	require.NotEqual(s.t, -1, index, "no job has name %q", name)
	return s.App.Jobs[index].Run(s.t.Context())
}
