// Package fakegoogle imitates the documented behavior of Google's OAuth and Calendar endpoints.
package fakegoogle

import (
	"encoding/json"
	"net/http"
	"net/url"
	"slices"
	"sync"

	"tidelle/backend/internal/config"
	"tidelle/backend/internal/googlecalendar"
)

// The paths of the endpoints.
const (
	ConsentPath    = "/consent"
	TokenPath      = "/token"
	RevocationPath = "/revoke"
	EventsPath     = "/calendar/v3/calendars/primary/events"
)

// Credentials identify the only OAuth client that a Server accepts.
var Credentials = config.Google{ClientID: "fake-client-id", ClientSecret: "fake-client-secret"}

// Failure is an error response. Reason is the OAuth error code or the Calendar error reason.
type Failure struct {
	Status int
	Reason string
}

// Server keeps its grants in memory and handles one request at a time.
type Server struct {
	mux   *http.ServeMux
	mutex sync.Mutex
	// consents holds the submitted consent form of each unused authorization code.
	consents map[string]url.Values
	// accounts holds the Google account of each valid access and refresh token.
	accounts map[string]string
	failures map[string][]Failure
	requests map[string][]url.Values
	pages    [][]Event
}

// NewServer returns a Server that lists sample events.
func NewServer() *Server {
	server := &Server{
		mux:      http.NewServeMux(),
		consents: map[string]url.Values{},
		accounts: map[string]string{},
		failures: map[string][]Failure{},
		requests: map[string][]url.Values{},
	}
	server.mux.HandleFunc("GET "+ConsentPath, serveConsentPage)
	server.mux.HandleFunc("POST "+ConsentPath, server.submitConsent)
	server.mux.HandleFunc("POST "+TokenPath, server.issueToken)
	server.mux.HandleFunc("POST "+RevocationPath, server.revokeToken)
	server.mux.HandleFunc("GET "+EventsPath, server.listEvents)
	return server
}

// BuildEndpoints returns the endpoints of a Server at baseURL.
func BuildEndpoints(baseURL string) googlecalendar.Endpoints {
	return googlecalendar.Endpoints{
		AuthorizationURL: baseURL + ConsentPath,
		TokenURL:         baseURL + TokenPath,
		RevocationURL:    baseURL + RevocationPath,
		EventsURL:        baseURL + EventsPath,
	}
}

func (s *Server) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	if err := r.ParseForm(); err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
		return
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	path := r.URL.Path
	s.requests[path] = append(s.requests[path], r.Form)
	if failures := s.failures[path]; len(failures) > 0 {
		s.failures[path] = failures[1:]
		writeFailure(w, r, failures[0])
		return
	}
	s.mux.ServeHTTP(w, r)
}

// QueueFailures makes the next requests to path fail, one failure each.
func (s *Server) QueueFailures(path string, failures ...Failure) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failures[path] = append(s.failures[path], failures...)
}

// ListRequests returns the parameters of each request to path.
func (s *Server) ListRequests(path string) []url.Values {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.requests[path])
}

// HasGrant reports whether any token is valid.
func (s *Server) HasGrant() bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return len(s.accounts) > 0
}

// RevokeGrants has the effect of removing the app in every Google account's settings.
func (s *Server) RevokeGrants() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	clear(s.accounts)
}

func writeFailure(w http.ResponseWriter, r *http.Request, failure Failure) {
	var errorValue any = failure.Reason
	if r.URL.Path == EventsPath {
		errorValue = map[string]any{"code": failure.Status, "errors": []map[string]string{{"reason": failure.Reason}}}
	}
	writeJSON(w, failure.Status, map[string]any{"error": errorValue})
}

func writeJSON(w http.ResponseWriter, status int, body map[string]any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body)
}
