package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"tidelle/backend/internal/postgres/db"
)

const (
	revocationRetryDelay = 15 * time.Minute
	// revocationLifetime limits how long a deleted account's token is kept while revocation fails.
	revocationLifetime = 29 * 24 * time.Hour
)

// revokeAppleTokens processes due revocations until none is left or one fails. A claim postpones
// its row, so other instances skip it and a crash or failure leads to a retry.
func (s *Service) revokeAppleTokens(ctx context.Context) error {
	if !s.apple.IsConfigured() {
		return nil
	}
	for {
		revocation, err := s.queries.ClaimAppleRevocation(ctx, db.ClaimAppleRevocationParams{
			Now: s.now(), RetryAt: s.now().Add(revocationRetryDelay),
		})
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("claim Apple revocation: %w", err)
		}
		if err := s.revokeAppleToken(ctx, revocation); err != nil {
			return fmt.Errorf("process Apple revocation %s: %w", revocation.ID, err)
		}
	}
}

func (s *Service) revokeAppleToken(ctx context.Context, revocation db.AppleRevocation) error {
	refreshToken, err := s.keyring.Decrypt(revocation.EncryptedRefreshToken)
	if err != nil {
		return err
	}
	if err := s.apple.RevokeToken(ctx, refreshToken); err != nil {
		return err
	}
	return s.queries.DeleteAppleRevocation(ctx, revocation.ID)
}
