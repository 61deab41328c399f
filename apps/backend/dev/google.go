package main

import (
	"net/http"
	"tidelle/backend/internal/app"
)

func installFakeGoogle(*app.Dependencies, *http.ServeMux) error { return nil }
