package googlecalendar

import (
	"tidelle/backend/internal/config"
)

type Endpoints struct{}

var ProductionEndpoints = Endpoints{}

type Client struct{}

func NewClient(config.Google, Endpoints, string) *Client { return &Client{} }
