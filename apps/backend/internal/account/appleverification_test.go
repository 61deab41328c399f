package account_test

import (
	"encoding/base64"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/httpapi/oapi"
)

func requireInvalidCredentials(response apitest.Response) {
	response.RequireError(http.StatusUnauthorized, "apple_credentials_invalid")
}

func TestAppleTokenWithAnInvalidClaimIsRejected(t *testing.T) {
	t.Parallel()
	fixture := newAppleFixture(t)

	for name, claims := range map[string]jwt.MapClaims{
		"other issuer":   {"iss": "https://issuer.example"},
		"other audience": {"aud": "example.other.app"},
		"expired":        {"exp": fixture.Now().Unix() - 1},
		"no expiry":      {"exp": nil},
		"no subject":     {"sub": nil},
		"no nonce":       {"nonce": nil},
		"unknown nonce":  {"nonce": "unknown"},
	} {
		require.Equal(t, http.StatusUnauthorized, fixture.submitCredentials(fixture.issueCredentials(claims)).Status, name)
	}
}

func TestAppleTokenWithAnotherTokensSignatureIsRejected(t *testing.T) {
	t.Parallel()
	fixture := newAppleFixture(t)
	credentials := fixture.issueCredentials(nil)
	segments := strings.Split(credentials.IdentityToken, ".")
	segments[2] = strings.Split(fixture.issueCredentials(nil).IdentityToken, ".")[2]
	credentials.IdentityToken = strings.Join(segments, ".")

	requireInvalidCredentials(fixture.submitCredentials(credentials))
}

func TestUnsignedAppleTokenIsRejected(t *testing.T) {
	t.Parallel()
	fixture := newAppleFixture(t)
	credentials := fixture.issueCredentials(nil)
	header := base64.RawURLEncoding.EncodeToString([]byte(`{"alg":"none"}`))
	credentials.IdentityToken = header + "." + strings.Split(credentials.IdentityToken, ".")[1] + "."

	requireInvalidCredentials(fixture.submitCredentials(credentials))
}

func TestAppleNonceIsSingleUse(t *testing.T) {
	t.Parallel()
	fixture := newAppleFixture(t)
	nonce := apitest.Decode[oapi.AppleNonce](fixture.NewAnonymousClient().Post("/auth/apple/nonce", nil)).Nonce
	fixture.signInWithApple(jwt.MapClaims{"nonce": nonce})

	requireInvalidCredentials(fixture.submitCredentials(fixture.issueCredentials(jwt.MapClaims{"nonce": nonce})))
}

func TestAppleNonceExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	fixture := newAppleFixture(t)
	credentials := fixture.issueCredentials(jwt.MapClaims{"exp": fixture.Now().Add(time.Hour).Unix()})

	fixture.AdvanceTime(10 * time.Minute)

	requireInvalidCredentials(fixture.submitCredentials(credentials))
}

func TestUnknownAuthorizationCodeIsRejected(t *testing.T) {
	t.Parallel()
	fixture := newAppleFixture(t)
	credentials := fixture.issueCredentials(nil)
	credentials.AuthorizationCode = "unknown"

	requireInvalidCredentials(fixture.submitCredentials(credentials))
}

func TestAuthorizationCodeOfAnotherSubjectIsRejected(t *testing.T) {
	t.Parallel()
	fixture := newAppleFixture(t)
	credentials := fixture.issueCredentials(nil)
	credentials.AuthorizationCode = fixture.issueCredentials(jwt.MapClaims{"sub": "other"}).AuthorizationCode

	requireInvalidCredentials(fixture.submitCredentials(credentials))
}

func TestRotatedAppleKeyIsFetched(t *testing.T) {
	t.Parallel()
	fixture := newAppleFixture(t)
	fixture.signInWithApple(nil)

	require.NoError(t, fixture.apple.RotateSigningKey())
	fixture.AdvanceTime(time.Minute)

	fixture.submitCredentials(fixture.issueCredentials(nil)).RequireStatus(http.StatusOK)
}

func TestUnknownKeyIDCausesAtMostOneFetchPerMinute(t *testing.T) {
	t.Parallel()
	fixture := newAppleFixture(t)
	credentials := fixture.issueCredentials(nil)
	require.NoError(t, fixture.apple.RotateSigningKey())

	for range 3 {
		requireInvalidCredentials(fixture.submitCredentials(credentials))
	}

	require.Equal(t, 1, fixture.apple.CountRequests("/auth/keys"))
}

func TestWithdrawnAppleKeyIsRejectedAfterOneDay(t *testing.T) {
	t.Parallel()
	fixture := newAppleFixture(t)
	fixture.signInWithApple(nil)
	fixture.AdvanceTime(24 * time.Hour)
	credentials := fixture.issueCredentials(nil)

	require.NoError(t, fixture.apple.RotateSigningKey())

	requireInvalidCredentials(fixture.submitCredentials(credentials))
}

func TestCachedAppleKeysAreUsedDuringAnOutage(t *testing.T) {
	t.Parallel()
	fixture := newAppleFixture(t)
	fixture.signInWithApple(nil)

	fixture.apple.SetUnavailablePaths("/auth/keys")
	fixture.AdvanceTime(48 * time.Hour)

	fixture.submitCredentials(fixture.issueCredentials(nil)).RequireStatus(http.StatusOK)
}

func TestAppleOutageIsReportedAsUnavailable(t *testing.T) {
	t.Parallel()
	for _, path := range []string{"/auth/keys", "/auth/token"} {
		fixture := newAppleFixture(t)
		fixture.apple.SetUnavailablePaths(path)

		fixture.submitCredentials(fixture.issueCredentials(nil)).RequireError(http.StatusServiceUnavailable, "apple_unavailable")
	}
}
