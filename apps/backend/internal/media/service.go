package media

import (
	"tidelle/backend/internal/subscription"
)

type Service struct{}

func NewService(string, *subscription.Service) (*Service, error) { return &Service{}, nil }
