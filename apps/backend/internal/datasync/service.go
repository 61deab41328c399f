// Package datasync stores each user's records without interpreting their payloads.
package datasync

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"tidelle/backend/internal/postgres/db"
)

// Key identifies a record within one user's data.
type Key struct {
	Entity string
	ID     string
}

// Record is one version of a row. Versions compare by (UpdatedAt, MutationID).
type Record struct {
	Key
	UpdatedAt  int64
	MutationID uuid.UUID
	// Payload is JSON, or nil in a tombstone.
	Payload []byte
}

// Service implements push and pull.
type Service struct {
	pool    *pgxpool.Pool
	queries *db.Queries
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool) *Service {
	return &Service{pool: pool, queries: db.New(pool)}
}
