package share

import (
	"github.com/jackc/pgx/v5/pgxpool"
	"tidelle/backend/internal/clock"
	"tidelle/backend/internal/jobs"
	"tidelle/backend/internal/subscription"
)

type Service struct{}

func NewService(*pgxpool.Pool, clock.Clock, *subscription.Service) *Service { return &Service{} }

func (s *Service) Jobs() []jobs.Job { return nil }
