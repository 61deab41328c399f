package account_test

import (
	"encoding/hex"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/httpapi/oapi"
)

func TestAppleSubjectIdentifiesTheAccountAfterAnEmailChange(t *testing.T) {
	t.Parallel()
	fixture := newAppleFixture(t)
	firstDevice := fixture.signInWithApple(jwt.MapClaims{"email": "old@example.com", "email_verified": true})

	secondDevice := fixture.signInWithApple(jwt.MapClaims{"email": "new@example.com", "email_verified": true})

	require.Equal(t, firstDevice.UserID, secondDevice.UserID)
}

func TestConcurrentFirstAppleSignInsCreateOneAccount(t *testing.T) {
	t.Parallel()
	fixture := newAppleFixture(t)
	var allCredentials []oapi.AppleCredentials
	for range 6 {
		allCredentials = append(allCredentials, fixture.issueCredentials(nil))
	}

	userIDs := make([]uuid.UUID, len(allCredentials))
	var group sync.WaitGroup
	for index, credentials := range allCredentials {
		group.Go(func() {
			userIDs[index] = apitest.Decode[oapi.Session](fixture.submitCredentials(credentials)).Account.ID
		})
	}
	group.Wait()

	require.Len(t, slices.Compact(userIDs), 1)
}

func TestAppleSignInJoinsAnEmailAccountOnlyWithAVerifiedDirectAddress(t *testing.T) {
	t.Parallel()
	fixture := newAppleFixture(t)

	for name, testCase := range map[string]struct {
		isVerified, isPrivate any
		expectedSameAccount   bool
	}{
		"verified as boolean":  {true, nil, true},
		"verified as string":   {"true", "false", true},
		"unverified as string": {"false", nil, false},
		"claim absent":         {nil, nil, false},
		"relay as string":      {true, "true", false},
	} {
		emailUser := fixture.CreateUser()
		appleUser := fixture.signInWithApple(jwt.MapClaims{
			"sub": name, "email": emailUser.Email, "email_verified": testCase.isVerified, "is_private_email": testCase.isPrivate,
		})
		require.Equal(t, testCase.expectedSameAccount, appleUser.UserID == emailUser.UserID, name)
	}
}

func TestLaterAppleSignInKeepsTheFirstName(t *testing.T) {
	t.Parallel()
	fixture := newAppleFixture(t)
	fixture.signInWithName(new("Maya"))

	for _, givenName := range []*string{nil, new("Other")} {
		require.Equal(t, new("Maya"), fixture.signInWithName(givenName).DisplayName)
	}
}

func TestInvalidAppleNameIsIgnored(t *testing.T) {
	t.Parallel()
	fixture := newAppleFixture(t)

	for _, givenName := range []string{"", "Moderator", strings.Repeat("a", 31)} {
		require.Nil(t, fixture.signInWithName(&givenName).DisplayName, givenName)
	}
}

func TestAppleRefreshTokenIsStoredEncrypted(t *testing.T) {
	t.Parallel()
	fixture := newAppleFixture(t)

	fixture.signInWithApple(nil)

	refreshToken := fixture.apple.ListRefreshTokens()[0]
	require.Empty(t, listTablesContaining(t, fixture.Server, refreshToken, hex.EncodeToString([]byte(refreshToken))))
}

func TestAppleRoutesAreUnavailableWithoutConfiguration(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewAnonymousClient()

	for _, path := range []string{"/auth/apple/nonce", "/auth/apple"} {
		response := client.Post(path, oapi.AppleCredentials{IdentityToken: "token", AuthorizationCode: "code"})
		response.RequireError(http.StatusServiceUnavailable, "apple_unavailable")
	}
}
