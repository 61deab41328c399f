package subscription

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"tidelle/backend/internal/postgres/db"
)

const (
	refreshInterval   = 6 * time.Hour
	refreshRetryDelay = 10 * time.Minute
	refreshBatchSize  = 1000
	// A store can recover a failed payment or reverse a refund after access has ended.
	recoveryPeriod = 60 * 24 * time.Hour
)

// calculateNextRefresh returns nil when the recovery period after premiumUntil has ended.
func calculateNextRefresh(premiumUntil, now time.Time) *time.Time {
	if now.Sub(premiumUntil) > recoveryPeriod {
		return nil
	}
	nextRefreshAt := now.Add(refreshInterval)
	if premiumUntil.After(now) && premiumUntil.Before(nextRefreshAt) {
		return &premiumUntil
	}
	return &nextRefreshAt
}

// refreshDuePurchases reads renewals, cancellations and refunds. Claiming a purchase postpones it
// by refreshRetryDelay, so instances share the work and a failing purchase blocks no other.
func (s *Service) refreshDuePurchases(ctx context.Context) error {
	var refreshErrors []error
	for range refreshBatchSize {
		now := s.now()
		purchase, err := s.queries.ClaimDuePurchase(ctx, db.ClaimDuePurchaseParams{Now: now, RetryAt: now.Add(refreshRetryDelay)})
		if errors.Is(err, pgx.ErrNoRows) {
			break
		}
		if err != nil {
			return fmt.Errorf("claim due purchase: %w", err)
		}
		refreshErrors = append(refreshErrors, s.refreshPurchase(ctx, purchase))
	}
	return errors.Join(refreshErrors...)
}

func (s *Service) refreshPurchase(ctx context.Context, storedPurchase db.Purchase) error {
	verifiedAt := s.now()
	purchase, err := s.verifier.GetPurchase(ctx, storedPurchase.OriginalTransactionID)
	if errors.Is(err, ErrReceiptInvalid) {
		// A purchase that the store has removed cannot renew. Its verified period stays valid.
		purchase = Purchase{
			OriginalTransactionID: storedPurchase.OriginalTransactionID,
			PlanID:                PlanID(storedPurchase.PlanID),
			ExpiresAt:             storedPurchase.PremiumUntil,
		}
	} else if err != nil {
		return fmt.Errorf("refresh purchase of user_id %s: %w: %w", storedPurchase.UserID, errStoreUnavailable, err)
	}
	return s.savePurchase(ctx, storedPurchase.UserID, purchase, verifiedAt)
}
