package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tidelle/backend/internal/postgres"
	"tidelle/backend/internal/postgres/db"
)

// DeleteAccount removes every row of userID in one transaction and leaves a tombstone.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	err := postgres.RunInTransaction(ctx, s.pool, func(queries *db.Queries) error {
		// An existing tombstone means that a concurrent request has deleted the account.
		tombstoneCount, err := queries.CreateUserTombstone(ctx, userID)
		if err != nil || tombstoneCount == 0 {
			return err
		}
		// A push locks the counter before the user row; the same order here prevents a deadlock.
		if err := queries.DeleteSyncCounter(ctx, userID); err != nil {
			return err
		}
		err = queries.EnqueueAppleRevocations(ctx, db.EnqueueAppleRevocationsParams{
			UserID: userID, Now: s.now(), ExpiresAt: s.now().Add(revocationLifetime),
		})
		if err != nil {
			return err
		}
		if err := s.deleteRowsWithoutForeignKey(ctx, queries, userID); err != nil {
			return err
		}
		// Every other table follows through ON DELETE CASCADE or a trigger.
		return queries.DeleteUser(ctx, userID)
	})
	if err != nil {
		return fmt.Errorf("delete user_id %s: %w", userID, err)
	}
	return nil
}

func (s *Service) deleteRowsWithoutForeignKey(ctx context.Context, queries *db.Queries, userID uuid.UUID) error {
	user, err := queries.GetUser(ctx, userID)
	if err != nil {
		return err
	}
	rateLimitSubjects := []string{userID.String()}
	if user.Email != nil {
		emailHash := s.keyring.Hash(*user.Email)
		if err := queries.DeleteEmailCode(ctx, emailHash); err != nil {
			return err
		}
		rateLimitSubjects = append(rateLimitSubjects, emailHash)
	}
	return queries.DeleteSubjectRateLimits(ctx, rateLimitSubjects)
}
