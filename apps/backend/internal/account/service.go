// Package account implements sign-in, sessions and the account record.
package account

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"tidelle/backend/internal/appleid"
	"tidelle/backend/internal/clock"
	"tidelle/backend/internal/jobs"
	"tidelle/backend/internal/postgres/db"
	"tidelle/backend/internal/ratelimit"
	"tidelle/backend/internal/secrets"
)

// Mailer delivers sign-in codes. Its errors must not contain the address or the code.
type Mailer interface {
	SendSignInCode(ctx context.Context, email, code string) error
}

// Service implements the account operations.
type Service struct {
	pool    *pgxpool.Pool
	queries *db.Queries
	now     clock.Clock
	keyring *secrets.Keyring
	limiter *ratelimit.Limiter
	mailer  Mailer
	apple   *appleid.Client
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, now clock.Clock, keyring *secrets.Keyring, mailer Mailer, apple *appleid.Client) *Service {
	return &Service{
		pool:    pool,
		queries: db.New(pool),
		now:     now,
		keyring: keyring,
		limiter: ratelimit.NewLimiter(pool, now),
		mailer:  mailer,
		apple:   apple,
	}
}

// Jobs returns the service's background work.
func (s *Service) Jobs() []jobs.Job {
	return []jobs.Job{
		{Name: "delete_expired_credentials", Interval: time.Hour, Run: s.deleteExpiredCredentials},
		{Name: "revoke_apple_tokens", Interval: time.Minute, Run: s.revokeAppleTokens},
	}
}

func (s *Service) deleteExpiredCredentials(ctx context.Context) error {
	return errors.Join(
		s.queries.DeleteExpiredEmailCodes(ctx, s.now()),
		s.queries.DeleteExpiredAppleNonces(ctx, s.now()),
		s.queries.DeleteExpiredAppleRevocations(ctx, s.now()),
		s.queries.DeleteIdleSessions(ctx, s.now().Add(-sessionIdleTimeout)),
		s.limiter.DeleteExpired(ctx),
	)
}
