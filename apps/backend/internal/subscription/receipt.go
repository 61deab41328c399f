package subscription

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tidelle/backend/internal/apperror"
	"tidelle/backend/internal/postgres"
	"tidelle/backend/internal/postgres/db"
	"tidelle/backend/internal/ratelimit"
)

var errReceiptAlreadyClaimed = apperror.New(apperror.Conflict, "receipt_already_claimed", "purchase belongs to another account")

// Each submission costs one request of the store's API quota.
var receiptLimit = ratelimit.Limit{Name: "receipt_per_user", MaxCount: 60, Window: time.Hour}

// Confirmation is the result of an accepted receipt.
type Confirmation struct {
	Subscription Subscription
	// ReceiptGrantsAccess is false for an ended purchase, even while another purchase grants access.
	ReceiptGrantsAccess bool
}

// SubmitReceipt verifies receipt and assigns its purchase to userID.
func (s *Service) SubmitReceipt(ctx context.Context, userID uuid.UUID, receipt string) (Confirmation, error) {
	if err := s.limiter.Consume(ctx, receiptLimit, userID.String()); err != nil {
		return Confirmation{}, err
	}
	verifiedAt := s.now()
	purchase, err := s.verifier.VerifyReceipt(ctx, receipt)
	if errors.Is(err, ErrReceiptInvalid) {
		return Confirmation{}, err
	}
	if err != nil {
		return Confirmation{}, fmt.Errorf("verify receipt of user_id %s: %w: %w", userID, errStoreUnavailable, err)
	}
	if err := s.savePurchase(ctx, userID, purchase, verifiedAt); err != nil {
		return Confirmation{}, err
	}
	subscription, err := s.GetSubscription(ctx, userID)
	if err != nil {
		return Confirmation{}, err
	}
	return Confirmation{Subscription: subscription, ReceiptGrantsAccess: purchase.getPremiumUntil().After(s.now())}, nil
}

// savePurchase stores purchase and derives users.premium_until. verifiedAt is the start of the
// store request; a delayed response does not overwrite the response to a later request.
func (s *Service) savePurchase(ctx context.Context, userID uuid.UUID, purchase Purchase, verifiedAt time.Time) error {
	return postgres.RunInTransaction(ctx, s.pool, func(queries *db.Queries) error {
		// The lock makes the derivation include a concurrently saved purchase of the same user.
		if err := queries.LockUser(ctx, userID); err != nil {
			return fmt.Errorf("lock user_id %s: %w", userID, err)
		}
		premiumUntil := purchase.getPremiumUntil()
		err := queries.UpsertPurchase(ctx, db.UpsertPurchaseParams{
			OriginalTransactionID: purchase.OriginalTransactionID,
			UserID:                userID,
			PlanID:                string(purchase.PlanID),
			Status:                string(purchase.getStatus(verifiedAt)),
			PremiumUntil:          premiumUntil,
			VerifiedAt:            verifiedAt,
			NextRefreshAt:         calculateNextRefresh(premiumUntil, verifiedAt),
		})
		if err != nil {
			return fmt.Errorf("upsert purchase of user_id %s: %w", userID, err)
		}
		ownerID, err := queries.GetPurchaseOwner(ctx, purchase.OriginalTransactionID)
		if err != nil {
			return fmt.Errorf("get owner of purchase submitted by user_id %s: %w", userID, err)
		}
		if ownerID != userID {
			return errReceiptAlreadyClaimed
		}
		return queries.DerivePremiumUntil(ctx, userID)
	})
}
