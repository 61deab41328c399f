package main

import (
	"encoding/json"
	"net/http"
	"net/netip"
	"slices"

	"tidelle/backend/dev/fakemail"
	"tidelle/backend/dev/seed"
)

func registerDevRoutes(mux *http.ServeMux, mailer *fakemail.Mailer, seeder *seed.Seeder) {
	mux.HandleFunc("GET /dev/email-code", func(w http.ResponseWriter, r *http.Request) {
		if !isLoopbackRequest(r) {
			http.Error(w, "email codes are served on loopback only", http.StatusForbidden)
			return
		}
		writeJSON(w, map[string]string{"code": mailer.GetLastCode(r.URL.Query().Get("email"))})
	})
	mux.HandleFunc("GET /dev/accounts", func(w http.ResponseWriter, _ *http.Request) {
		writeJSON(w, seed.SampleAccounts)
	})
	// Creates the described account unless its address exists, and returns a token for it.
	mux.HandleFunc("POST /dev/sessions", func(w http.ResponseWriter, r *http.Request) {
		var spec seed.AccountSpec
		if err := json.NewDecoder(r.Body).Decode(&spec); err != nil {
			http.Error(w, err.Error(), http.StatusBadRequest)
			return
		}
		if !isLoopbackRequest(r) && !slices.Contains(seed.SampleAccounts, spec) {
			http.Error(w, "remote clients can use sample accounts only", http.StatusForbidden)
			return
		}
		token, err := seeder.CreateToken(r.Context(), spec)
		if err != nil {
			http.Error(w, err.Error(), http.StatusInternalServerError)
			return
		}
		writeJSON(w, map[string]string{"token": token})
	})
}

func isLoopbackRequest(r *http.Request) bool {
	address, err := netip.ParseAddrPort(r.RemoteAddr)
	return err == nil && address.Addr().IsLoopback()
}

func writeJSON(w http.ResponseWriter, body any) {
	w.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(w).Encode(body)
}

// allowOrigin adds CORS headers for the browser preview. Phones need none.
func allowOrigin(origin string, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Access-Control-Allow-Origin", origin)
		w.Header().Set("Access-Control-Allow-Methods", "*")
		w.Header().Set("Access-Control-Allow-Headers", "Authorization, *")
		w.Header().Set("Access-Control-Expose-Headers", "*")
		if r.Method == http.MethodOptions {
			w.WriteHeader(http.StatusNoContent)
			return
		}
		next.ServeHTTP(w, r)
	})
}
