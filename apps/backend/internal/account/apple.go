package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"tidelle/backend/internal/apperror"
	"tidelle/backend/internal/appleid"
	"tidelle/backend/internal/postgres"
	"tidelle/backend/internal/postgres/db"
	"tidelle/backend/internal/ratelimit"
)

const nonceLifetime = 10 * time.Minute

var (
	ipNonceLimit = ratelimit.Limit{Name: "apple_nonce_ip", MaxCount: 200, Window: time.Hour}

	errAppleCredentialsInvalid = apperror.New(apperror.Unauthenticated, "apple_credentials_invalid", "identityToken, its nonce or authorizationCode is invalid")
	errAppleUnavailable        = apperror.New(apperror.Unavailable, "apple_unavailable", "Sign in with Apple is not configured or not reachable")
)

// AppleCredentials is the result of Apple's authorization sheet.
type AppleCredentials struct {
	IdentityToken     string
	AuthorizationCode string
	// GivenName is unverified user input, present on the first authorization only.
	GivenName *string
}

// CreateAppleNonce returns a single-use value that the identity token must contain.
func (s *Service) CreateAppleNonce(ctx context.Context, clientIP string) (string, error) {
	if !s.apple.IsConfigured() {
		return "", errAppleUnavailable
	}
	if err := s.limiter.Consume(ctx, ipNonceLimit, s.keyring.Hash(clientIP)); err != nil {
		return "", err
	}
	nonce := rand.Text()
	err := s.queries.CreateAppleNonce(ctx, db.CreateAppleNonceParams{NonceHash: s.keyring.Hash(nonce), ExpiresAt: s.now().Add(nonceLifetime)})
	if err != nil {
		return "", fmt.Errorf("store Apple nonce: %w", err)
	}
	return nonce, nil
}

// SignInWithApple verifies credentials and starts a session, creating the account on first use.
func (s *Service) SignInWithApple(ctx context.Context, credentials AppleCredentials) (Session, error) {
	if !s.apple.IsConfigured() {
		return Session{}, errAppleUnavailable
	}
	identity, err := s.apple.VerifyIdentityToken(ctx, credentials.IdentityToken)
	if err != nil {
		return Session{}, classifyAppleError(err)
	}
	nonceCount, err := s.queries.ConsumeAppleNonce(ctx, db.ConsumeAppleNonceParams{NonceHash: s.keyring.Hash(identity.Nonce), Now: s.now()})
	if err != nil {
		return Session{}, fmt.Errorf("consume Apple nonce: %w", err)
	}
	if nonceCount == 0 {
		return Session{}, errAppleCredentialsInvalid
	}
	// The code is valid for 5 minutes, and account deletion needs the refresh token to revoke access.
	refreshToken, err := s.apple.ExchangeCode(ctx, credentials.AuthorizationCode, identity.Subject)
	if err != nil {
		return Session{}, classifyAppleError(err)
	}
	user, err := s.upsertAppleUser(ctx, identity, refreshToken)
	if err != nil {
		return Session{}, fmt.Errorf("upsert Apple user: %w", err)
	}
	if displayName := toDisplayName(credentials.GivenName); displayName != nil && user.DisplayName == nil {
		user, err = s.queries.UpdateDisplayName(ctx, db.UpdateDisplayNameParams{ID: user.ID, DisplayName: displayName})
		if err != nil {
			return Session{}, fmt.Errorf("store givenName: %w", err)
		}
	}
	return s.CreateSession(ctx, user)
}

func (s *Service) upsertAppleUser(ctx context.Context, identity appleid.Identity, refreshToken string) (db.User, error) {
	var user db.User
	err := postgres.RunInTransaction(ctx, s.pool, func(queries *db.Queries) error {
		// Concurrent first sign-ins of one subject must not create two users.
		err := queries.LockAppleSubject(ctx, identity.Subject)
		if err != nil {
			return err
		}
		user, err = queries.GetUserByAppleSubject(ctx, identity.Subject)
		if errors.Is(err, pgx.ErrNoRows) {
			// A NULL email never conflicts, so it creates a user.
			user, err = queries.UpsertUserByEmail(ctx, db.UpsertUserByEmailParams{Email: getSignInEmail(identity), CreatedAt: s.now()})
		}
		if err != nil {
			return err
		}
		return queries.UpsertAppleIdentity(ctx, db.UpsertAppleIdentityParams{
			Subject: identity.Subject, UserID: user.ID, EncryptedRefreshToken: s.keyring.Encrypt(refreshToken),
		})
	})
	return user, err
}

// getSignInEmail returns nil unless Apple verified the address and it is not a relay, which is
// randomly generated and whose forwarding the user can disable.
func getSignInEmail(identity appleid.Identity) *string {
	email, err := normalizeEmail(identity.Email)
	if err != nil || !identity.IsEmailVerified || identity.IsRelayEmail {
		return nil
	}
	return &email
}

// toDisplayName returns nil when givenName is absent or not a valid display name.
func toDisplayName(givenName *string) *string {
	if givenName == nil {
		return nil
	}
	displayName, err := normalizeDisplayName(*givenName)
	if err != nil {
		return nil
	}
	return &displayName
}

func classifyAppleError(err error) error {
	if errors.Is(err, appleid.ErrInvalidCredentials) {
		return errAppleCredentialsInvalid
	}
	return errors.Join(errAppleUnavailable, err)
}
