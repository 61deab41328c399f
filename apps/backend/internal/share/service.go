// Package share manages read-only links to a user's cycle summary.
package share

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"tidelle/backend/internal/clock"
	"tidelle/backend/internal/jobs"
	"tidelle/backend/internal/postgres"
	"tidelle/backend/internal/postgres/db"
	"tidelle/backend/internal/subscription"
)

// maxPauseDuration is the time from the end of premium until the user's links are revoked.
const maxPauseDuration = 30 * 24 * time.Hour

// Service implements the share operations.
type Service struct {
	pool          *pgxpool.Pool
	queries       *db.Queries
	now           clock.Clock
	subscriptions *subscription.Service
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, now clock.Clock, subscriptions *subscription.Service) *Service {
	return &Service{pool: pool, queries: db.New(pool), now: now, subscriptions: subscriptions}
}

// Jobs returns the service's background work.
func (s *Service) Jobs() []jobs.Job {
	return []jobs.Job{{Name: "revoke_paused_shares", Interval: time.Hour, Run: s.revokePausedShares}}
}

func (s *Service) revokePausedShares(ctx context.Context) error {
	return s.queries.DeleteSharesWithExpiredPremium(ctx, s.now().Add(-maxPauseDuration))
}

// runWithOwnerLock serializes one user's writes. That enforces maxShareCount under parallel
// requests, and ensures that a snapshot exists exactly while a share does.
func (s *Service) runWithOwnerLock(ctx context.Context, userID uuid.UUID, operation func(*db.Queries) error) error {
	return postgres.RunInTransaction(ctx, s.pool, func(queries *db.Queries) error {
		if err := queries.LockUser(ctx, userID); err != nil {
			return err
		}
		return operation(queries)
	})
}
