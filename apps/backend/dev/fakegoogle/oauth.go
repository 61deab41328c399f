package fakegoogle

import (
	"crypto/rand"
	_ "embed"
	"html/template"
	"maps"
	"net/http"
	"net/url"

	"golang.org/x/oauth2"
)

//go:embed consent.gohtml
var consentHTML string

var consentTemplates = template.Must(template.New("consent").Parse(consentHTML))

var invalidGrant = Failure{Status: http.StatusBadRequest, Reason: "invalid_grant"}

func serveConsentPage(w http.ResponseWriter, r *http.Request) {
	_ = consentTemplates.ExecuteTemplate(w, "form", r.Form.Get("scope"))
}

// submitConsent receives the authorization request in the query and the user's choices in the body.
func (s *Server) submitConsent(w http.ResponseWriter, r *http.Request) {
	result := url.Values{"state": {r.Form.Get("state")}}
	if r.Form.Get("decision") == "allow" {
		code := "4/" + rand.Text()
		s.consents[code] = r.Form
		result.Set("code", code)
	} else {
		result.Set("error", "access_denied")
	}
	// The browser preview cannot receive a redirect to the app's URL scheme.
	if r.Form.Get("response_mode") == "web_message" {
		_ = consentTemplates.ExecuteTemplate(w, "message", result.Encode())
		return
	}
	http.Redirect(w, r, r.Form.Get("redirect_uri")+"?"+result.Encode(), http.StatusFound)
}

func (s *Server) issueToken(w http.ResponseWriter, r *http.Request) {
	switch {
	case r.Form.Get("client_id") != Credentials.ClientID || r.Form.Get("client_secret") != Credentials.ClientSecret:
		writeFailure(w, r, Failure{Status: http.StatusUnauthorized, Reason: "invalid_client"})
	case r.Form.Get("grant_type") == "authorization_code":
		s.exchangeCode(w, r)
	default:
		s.refreshAccessToken(w, r)
	}
}

func (s *Server) exchangeCode(w http.ResponseWriter, r *http.Request) {
	consent := s.consents[r.Form.Get("code")]
	delete(s.consents, r.Form.Get("code"))
	challenge := oauth2.S256ChallengeFromVerifier(r.Form.Get("code_verifier"))
	if consent.Get("code_challenge") != challenge || consent.Get("redirect_uri") != r.Form.Get("redirect_uri") {
		writeFailure(w, r, invalidGrant)
		return
	}
	body := s.buildTokenResponse(consent.Get("account"))
	body["scope"] = consent.Get("granted_scope")
	if consent.Get("access_type") == "offline" && consent.Get("prompt") == "consent" {
		body["refresh_token"] = s.createToken(consent.Get("account"))
	}
	writeJSON(w, http.StatusOK, body)
}

func (s *Server) refreshAccessToken(w http.ResponseWriter, r *http.Request) {
	account, isValid := s.accounts[r.Form.Get("refresh_token")]
	if !isValid {
		writeFailure(w, r, invalidGrant)
		return
	}
	writeJSON(w, http.StatusOK, s.buildTokenResponse(account))
}

// revokeToken ends every token of the account, as Google does.
func (s *Server) revokeToken(w http.ResponseWriter, r *http.Request) {
	revokedAccount, isValid := s.accounts[r.Form.Get("token")]
	if !isValid {
		writeFailure(w, r, Failure{Status: http.StatusBadRequest, Reason: "invalid_token"})
		return
	}
	maps.DeleteFunc(s.accounts, func(_, account string) bool { return account == revokedAccount })
}

func (s *Server) buildTokenResponse(account string) map[string]any {
	return map[string]any{"access_token": s.createToken(account), "token_type": "Bearer", "expires_in": 3599}
}

func (s *Server) createToken(account string) string {
	token := rand.Text()
	s.accounts[token] = account
	return token
}
