package account_test

import (
	"maps"
	"net/http/httptest"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"tidelle/backend/dev/fakeapple"
	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/app"
	"tidelle/backend/internal/appleid"
	"tidelle/backend/internal/httpapi/oapi"
)

const appleSubject = "001234.apple-subject.5678"

// appleFixture is a server whose real Apple adapter calls a local fake.
type appleFixture struct {
	*apitest.Server
	apple *fakeapple.Server
	t     *testing.T
}

func newAppleFixture(t *testing.T, options ...apitest.Option) *appleFixture {
	fixture := &appleFixture{t: t}
	installFakeApple := func(deps *app.Dependencies) {
		var err error
		fixture.apple, err = fakeapple.NewServer(deps.Now)
		require.NoError(t, err)
		httpServer := httptest.NewServer(fixture.apple)
		t.Cleanup(httpServer.Close)
		deps.Config.Apple = fixture.apple.Config
		deps.AppleEndpoints = appleid.NewEndpoints(httpServer.URL)
	}
	fixture.Server = apitest.NewServer(t, append(options, installFakeApple)...)
	return fixture
}

// issueCredentials applies claims over appleSubject and a new nonce.
func (f *appleFixture) issueCredentials(claims jwt.MapClaims) oapi.AppleCredentials {
	nonce := apitest.Decode[oapi.AppleNonce](f.NewAnonymousClient().Post("/auth/apple/nonce", nil)).Nonce
	allClaims := jwt.MapClaims{"sub": appleSubject, "nonce": nonce}
	maps.Copy(allClaims, claims)
	credentials, err := f.apple.IssueCredentials(allClaims)
	require.NoError(f.t, err)
	return oapi.AppleCredentials{IdentityToken: credentials.IdentityToken, AuthorizationCode: credentials.AuthorizationCode}
}

func (f *appleFixture) submitCredentials(credentials oapi.AppleCredentials) apitest.Response {
	return f.NewAnonymousClient().Post("/auth/apple", credentials)
}

func (f *appleFixture) signInWithApple(claims jwt.MapClaims) *apitest.Client {
	session := apitest.Decode[oapi.Session](f.submitCredentials(f.issueCredentials(claims)))
	return &apitest.Client{Token: session.Token, UserID: session.Account.ID, Server: f.Server}
}

func (f *appleFixture) signInWithName(givenName *string) oapi.Account {
	credentials := f.issueCredentials(nil)
	credentials.GivenName = givenName
	return apitest.Decode[oapi.Session](f.submitCredentials(credentials)).Account
}
