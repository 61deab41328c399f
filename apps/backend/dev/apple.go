package main

import (
	"net/http"
	"tidelle/backend/internal/app"
)

func installFakeApple(*app.Dependencies, *http.ServeMux) error { return nil }
