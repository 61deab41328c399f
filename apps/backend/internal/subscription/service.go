// Package subscription verifies purchases and decides premium access.
package subscription

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"tidelle/backend/internal/clock"
	"tidelle/backend/internal/jobs"
	"tidelle/backend/internal/postgres/db"
	"tidelle/backend/internal/ratelimit"
)

// Service implements the subscription operations.
type Service struct {
	pool     *pgxpool.Pool
	queries  *db.Queries
	now      clock.Clock
	limiter  *ratelimit.Limiter
	verifier PurchaseVerifier
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, now clock.Clock, verifier PurchaseVerifier) *Service {
	return &Service{
		pool:     pool,
		queries:  db.New(pool),
		now:      now,
		limiter:  ratelimit.NewLimiter(pool, now),
		verifier: verifier,
	}
}

// Jobs returns the service's background work.
func (s *Service) Jobs() []jobs.Job {
	return []jobs.Job{{Name: "refresh_purchases", Interval: time.Minute, Run: s.refreshDuePurchases}}
}
