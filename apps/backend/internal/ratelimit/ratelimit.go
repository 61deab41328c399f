// Package ratelimit counts events in fixed windows stored in PostgreSQL.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"tidelle/backend/internal/apperror"
	"tidelle/backend/internal/clock"
	"tidelle/backend/internal/postgres/db"
)

// Limit allows MaxCount events per subject in each Window.
type Limit struct {
	Name     string
	MaxCount int32
	Window   time.Duration
}

// Limiter enforces limits across server instances.
type Limiter struct {
	queries *db.Queries
	now     clock.Clock
}

// NewLimiter returns a Limiter.
func NewLimiter(pool *pgxpool.Pool, now clock.Clock) *Limiter {
	return &Limiter{queries: db.New(pool), now: now}
}

// Consume records one event and returns a rate_limited error when it exceeds limit.
// subject is stored, so callers pass a hash of any personal data.
func (l *Limiter) Consume(ctx context.Context, limit Limit, subject string) error {
	now := l.now()
	counter, err := l.queries.IncrementRateLimit(ctx, db.IncrementRateLimitParams{
		Name: limit.Name, Subject: subject, Now: now, ExpiresAt: now.Add(limit.Window),
	})
	if err != nil {
		return fmt.Errorf("increment rate limit %s: %w", limit.Name, err)
	}
	if counter.EventCount > limit.MaxCount {
		return apperror.NewRateLimited(counter.ExpiresAt.Sub(now))
	}
	return nil
}

// Release reverses one Consume call.
func (l *Limiter) Release(ctx context.Context, limit Limit, subject string) error {
	return l.queries.DecrementRateLimit(ctx, db.DecrementRateLimitParams{Name: limit.Name, Subject: subject})
}

// DeleteExpired removes the counters whose window has ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.queries.DeleteExpiredRateLimits(ctx, l.now())
}
