// Package subscription verifies purchases and decides premium access.
package subscription

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"tidelle/backend/internal/clock"
	"tidelle/backend/internal/jobs"
	"tidelle/backend/internal/postgres/db"
)

// PurchaseVerifier checks a receipt with the store that issued it.
type PurchaseVerifier interface{}

// RejectingVerifier rejects every receipt.
type RejectingVerifier struct{}

// Service implements the subscription operations.
type Service struct {
	queries *db.Queries
	now     clock.Clock
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, now clock.Clock, _ PurchaseVerifier) *Service {
	return &Service{queries: db.New(pool), now: now}
}

// Jobs returns the service's background work.
func (s *Service) Jobs() []jobs.Job { return nil }
