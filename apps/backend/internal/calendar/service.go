// Package calendar holds each user's read-only Google Calendar link and its cached events.
package calendar

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"tidelle/backend/internal/clock"
	"tidelle/backend/internal/googlecalendar"
	"tidelle/backend/internal/jobs"
	"tidelle/backend/internal/postgres/db"
	"tidelle/backend/internal/secrets"
)

const cleanupInterval = 10 * time.Minute

// The values of Overview.Status. All but statusUnavailable are stored in calendar_links.status.
const (
	statusUnavailable  = "unavailable"
	statusNotConnected = "not_connected"
	statusConnected    = "connected"
	statusDisconnected = "disconnected"
)

// Service implements the calendar operations.
type Service struct {
	pool    *pgxpool.Pool
	queries *db.Queries
	now     clock.Clock
	keyring *secrets.Keyring
	google  *googlecalendar.Client
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, now clock.Clock, keyring *secrets.Keyring, google *googlecalendar.Client) *Service {
	return &Service{pool: pool, queries: db.New(pool), now: now, keyring: keyring, google: google}
}

// Jobs returns the service's background work.
func (s *Service) Jobs() []jobs.Job {
	return []jobs.Job{
		{Name: "revoke_google_grants", Interval: time.Minute, Run: s.processDueRevocations},
		{Name: "delete_expired_calendar_data", Interval: cleanupInterval, Run: s.deleteExpiredData},
	}
}

func (s *Service) deleteExpiredData(ctx context.Context) error {
	now := s.now()
	return errors.Join(
		s.queries.DeleteExpiredCalendarAuthorizations(ctx, now),
		// This includes the agendas that would exceed maxAgendaAge before the next run.
		s.queries.EraseExpiredCalendarAgendas(ctx, now.Add(cleanupInterval-maxAgendaAge)),
	)
}
