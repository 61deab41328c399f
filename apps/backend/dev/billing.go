package main

import (
	"net/http"
	"tidelle/backend/internal/app"
)

func installFakeBilling(*app.Dependencies, *http.ServeMux) error { return nil }
