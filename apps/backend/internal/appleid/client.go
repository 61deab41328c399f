package appleid

import (
	"tidelle/backend/internal/clock"
	"tidelle/backend/internal/config"
)

type Endpoints struct{}

var ProductionEndpoints = Endpoints{}

type Client struct{}

func NewClient(config.Apple, Endpoints, clock.Clock) (*Client, error) { return &Client{}, nil }
