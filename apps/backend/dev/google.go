package main

import (
	"net"
	"net/http"

	"tidelle/backend/dev/fakegoogle"
	"tidelle/backend/internal/app"
)

const fakeGooglePath = "/dev/google"

// installFakeGoogle points the real Google client at a fake that this server hosts.
func installFakeGoogle(deps *app.Dependencies, mux *http.ServeMux) error {
	host, port, err := net.SplitHostPort(deps.Config.ListenAddress)
	if err != nil {
		return err
	}
	if host == "" {
		host = "localhost"
	}
	mux.Handle(fakeGooglePath+"/", http.StripPrefix(fakeGooglePath, fakegoogle.NewServer()))
	deps.Config.Google = fakegoogle.Credentials
	deps.GoogleEndpoints = fakegoogle.BuildEndpoints("http://" + net.JoinHostPort(host, port) + fakeGooglePath)
	// The browser opens the consent page, so it needs the public address.
	deps.GoogleEndpoints.AuthorizationURL = deps.Config.PublicURL + fakeGooglePath + fakegoogle.ConsentPath
	return nil
}
