package calendar

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/oauth2"

	"tidelle/backend/internal/apperror"
	"tidelle/backend/internal/googlecalendar"
	"tidelle/backend/internal/postgres"
	"tidelle/backend/internal/postgres/db"
)

const authorizationLifetime = 15 * time.Minute

var (
	errUnavailable          = apperror.New(apperror.Unavailable, "calendar_unavailable", "GOOGLE_CLIENT_ID is not set")
	errAuthorizationInvalid = apperror.New(apperror.Invalid, "calendar_authorization_invalid", "state or code is unknown, expired, used or belongs to another user")
	errScopeMissing         = apperror.New(apperror.Forbidden, "calendar_scope_missing", "user did not grant the calendar scope")
	errGoogleUnreachable    = apperror.New(apperror.Unavailable, "google_unreachable", "authorization code exchange failed")
)

// StartAuthorization returns the URL of Google's consent page and replaces any unfinished attempt.
func (s *Service) StartAuthorization(ctx context.Context, userID uuid.UUID) (string, error) {
	if !s.google.IsConfigured() {
		return "", errUnavailable
	}
	state, verifier := rand.Text(), oauth2.GenerateVerifier()
	err := s.queries.UpsertCalendarAuthorization(ctx, db.UpsertCalendarAuthorizationParams{
		UserID:            userID,
		StateHash:         s.keyring.Hash(state),
		EncryptedVerifier: s.keyring.Encrypt(verifier),
		ExpiresAt:         s.now().Add(authorizationLifetime),
	})
	if err != nil {
		return "", fmt.Errorf("store calendar authorization for user_id %s: %w", userID, err)
	}
	return s.google.BuildConsentURL(state, verifier), nil
}

// ConnectCalendar completes the authorization that userID started. state is single-use.
func (s *Service) ConnectCalendar(ctx context.Context, userID uuid.UUID, state, code string) error {
	verifier, err := s.consumeAuthorization(ctx, userID, state)
	if err != nil {
		return err
	}
	refreshToken, err := s.google.ExchangeCode(ctx, code, verifier)
	switch {
	case errors.Is(err, googlecalendar.ErrScopeMissing):
		return errScopeMissing
	case errors.Is(err, googlecalendar.ErrGrantInvalid):
		return errAuthorizationInvalid
	case err != nil:
		return fmt.Errorf("%w: %w", errGoogleUnreachable, err)
	}
	return postgres.RunInTransaction(ctx, s.pool, func(queries *db.Queries) error {
		linkID, err := queries.UpsertCalendarLink(ctx, db.UpsertCalendarLinkParams{
			UserID: userID, EncryptedRefreshToken: s.keyring.Encrypt(refreshToken), ConnectedAt: s.now(),
		})
		if err != nil {
			return fmt.Errorf("store calendar link for user_id %s: %w", userID, err)
		}
		// Revoking an earlier token would end the new one too.
		return queries.DeleteCalendarRevocation(ctx, linkID)
	})
}

// DisconnectCalendar erases the link's token and events and revokes the grant. It is idempotent.
func (s *Service) DisconnectCalendar(ctx context.Context, userID uuid.UUID) error {
	var revocation *db.CalendarRevocation
	err := postgres.RunInTransaction(ctx, s.pool, func(queries *db.Queries) error {
		link, err := queries.LockCalendarLink(ctx, userID)
		if err != nil {
			return err
		}
		if link.Status == statusConnected {
			row, err := queries.CreateCalendarRevocation(ctx, db.CreateCalendarRevocationParams{
				LinkID: link.ID, EncryptedRefreshToken: link.EncryptedRefreshToken,
			})
			if err != nil {
				return err
			}
			revocation = &row
		}
		return clearLink(ctx, queries, link, statusNotConnected)
	})
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("disconnect calendar of user_id %s: %w", userID, err)
	}
	if revocation != nil {
		// After a failure the row stays queued, and the job retries it and logs the error.
		_ = s.processRevocation(ctx, *revocation)
	}
	return nil
}

// consumeAuthorization returns the PKCE code verifier that was stored with state.
func (s *Service) consumeAuthorization(ctx context.Context, userID uuid.UUID, state string) (string, error) {
	encryptedVerifier, err := s.queries.ConsumeCalendarAuthorization(ctx, db.ConsumeCalendarAuthorizationParams{
		UserID: userID, StateHash: s.keyring.Hash(state), Now: s.now(),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return "", errAuthorizationInvalid
	}
	if err != nil {
		return "", fmt.Errorf("consume calendar authorization of user_id %s: %w", userID, err)
	}
	return s.keyring.Decrypt(encryptedVerifier)
}

// clearLink erases the token and the agenda, unless the token has changed since link was read.
func clearLink(ctx context.Context, queries *db.Queries, link db.CalendarLink, status string) error {
	return queries.ClearCalendarLink(ctx, db.ClearCalendarLinkParams{
		ID: link.ID, EncryptedRefreshToken: link.EncryptedRefreshToken, Status: status,
	})
}
