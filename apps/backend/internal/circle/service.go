// Package circle implements the support groups: posts, blocks, reports, moderation and live events.
package circle

import (
	"context"
	"slices"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"tidelle/backend/internal/apperror"
	"tidelle/backend/internal/clock"
	"tidelle/backend/internal/jobs"
	"tidelle/backend/internal/postgres/db"
	"tidelle/backend/internal/ratelimit"
	"tidelle/backend/internal/subscription"
)

const anonymousGroup = "venting"

var (
	groups = []string{"relationships", "pms_sos", "mental_health", "ttc", "motherhood", anonymousGroup}

	errGroupNotFound = apperror.New(apperror.NotFound, "group_not_found", "group does not exist")
)

// Service implements the Circle operations.
type Service struct {
	pool          *pgxpool.Pool
	queries       *db.Queries
	now           clock.Clock
	subscriptions *subscription.Service
	limiter       *ratelimit.Limiter
	termFilter    termFilter
	broker        *broker
}

// NewService returns a Service that rejects posts containing one of blockedTerms.
func NewService(pool *pgxpool.Pool, now clock.Clock, subscriptions *subscription.Service, blockedTerms []string) *Service {
	return &Service{
		pool:          pool,
		queries:       db.New(pool),
		now:           now,
		subscriptions: subscriptions,
		limiter:       ratelimit.NewLimiter(pool, now),
		termFilter:    newTermFilter(blockedTerms),
		broker:        newBroker(),
	}
}

// Jobs returns the service's background work.
func (s *Service) Jobs() []jobs.Job {
	return []jobs.Job{
		{Name: "listen_for_post_events", Interval: time.Second, Run: s.listenForEvents},
		{Name: "delete_expired_post_submissions", Interval: 10 * time.Minute, Run: s.deleteExpiredSubmissions},
	}
}

func (s *Service) deleteExpiredSubmissions(ctx context.Context) error {
	return s.queries.DeleteExpiredPostSubmissions(ctx, s.now().Add(-postLimitWindow))
}

func validateGroup(group string) error {
	if !slices.Contains(groups, group) {
		return errGroupNotFound
	}
	return nil
}
