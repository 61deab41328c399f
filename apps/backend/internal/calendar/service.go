package calendar

import (
	"github.com/jackc/pgx/v5/pgxpool"
	"tidelle/backend/internal/clock"
	"tidelle/backend/internal/googlecalendar"
	"tidelle/backend/internal/jobs"
	"tidelle/backend/internal/secrets"
)

type Service struct{}

func NewService(*pgxpool.Pool, clock.Clock, *secrets.Keyring, *googlecalendar.Client) *Service {
	return &Service{}
}

func (s *Service) Jobs() []jobs.Job { return nil }
