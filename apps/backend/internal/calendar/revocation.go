package calendar

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"tidelle/backend/internal/postgres/db"
)

const (
	revocationRetryDelay = time.Hour
	// maxRevocationAttempts limits the retention of a deleted account's token to about a week.
	maxRevocationAttempts = 7 * 24
)

func (s *Service) processDueRevocations(ctx context.Context) error {
	now := s.now()
	var errs []error
	for {
		revocation, err := s.queries.ClaimCalendarRevocation(ctx, db.ClaimCalendarRevocationParams{
			Now: now, NextAttemptAt: now.Add(revocationRetryDelay),
		})
		if errors.Is(err, pgx.ErrNoRows) {
			return errors.Join(errs...)
		}
		if err != nil {
			return fmt.Errorf("claim calendar revocation: %w", err)
		}
		errs = append(errs, s.processRevocation(ctx, revocation))
	}
}

// processRevocation deletes the queue row after a success or after the last attempt.
func (s *Service) processRevocation(ctx context.Context, revocation db.CalendarRevocation) error {
	err := s.revokeGrant(ctx, revocation.EncryptedRefreshToken)
	if err != nil && revocation.AttemptCount < maxRevocationAttempts {
		return err
	}
	return errors.Join(err, s.queries.DeleteCalendarRevocation(ctx, revocation.LinkID))
}

func (s *Service) revokeGrant(ctx context.Context, encryptedRefreshToken []byte) error {
	refreshToken, err := s.keyring.Decrypt(encryptedRefreshToken)
	if err != nil {
		return fmt.Errorf("decrypt refresh token: %w", err)
	}
	return s.google.RevokeGrant(ctx, refreshToken)
}
