package main

import (
	"cmp"
	"fmt"
	"net/http"

	"github.com/golang-jwt/jwt/v5"

	"tidelle/backend/dev/fakeapple"
	"tidelle/backend/internal/app"
	"tidelle/backend/internal/appleid"
)

const fakeApplePath = "/dev/apple"

// installFakeApple points the real Apple adapter at a fake that this server hosts.
func installFakeApple(deps *app.Dependencies, mux *http.ServeMux) error {
	apple, err := fakeapple.NewServer(deps.Now)
	if err != nil {
		return fmt.Errorf("create fake Apple server: %w", err)
	}
	deps.Config.Apple = apple.Config
	deps.AppleEndpoints = appleid.NewEndpoints(deps.Config.PublicURL + fakeApplePath)
	mux.Handle(fakeApplePath+"/", http.StripPrefix(fakeApplePath, apple))

	// Replaces the authorization sheet in the browser preview, with a relay address unless
	// the form has an email.
	mux.HandleFunc("POST "+fakeApplePath+"/credentials", func(w http.ResponseWriter, r *http.Request) {
		if !isLoopbackRequest(r) {
			http.Error(w, "Apple credentials are served on loopback only", http.StatusForbidden)
			return
		}
		credentials, err := apple.IssueCredentials(jwt.MapClaims{
			"sub":              r.PostFormValue("subject"),
			"nonce":            r.PostFormValue("nonce"),
			"email":            cmp.Or(r.PostFormValue("email"), r.PostFormValue("subject")+"@relay.example"),
			"email_verified":   true,
			"is_private_email": r.PostFormValue("email") == "",
		})
		if err != nil {
			http.Error(w, err.Error(), http.StatusInternalServerError)
			return
		}
		writeJSON(w, credentials)
	})
	return nil
}
