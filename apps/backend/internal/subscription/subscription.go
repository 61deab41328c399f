package subscription

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// Subscription describes the purchase whose access ends last. With StatusFree, the other fields are zero.
type Subscription struct {
	Status       Status
	PlanID       PlanID
	PremiumUntil time.Time
}

// GetSubscription returns the subscription of userID. It queries the store only when a renewal
// is due, so that a renewal which the refresh job has not read yet is never reported as an expiry.
func (s *Service) GetSubscription(ctx context.Context, userID uuid.UUID) (Subscription, error) {
	purchase, err := s.queries.GetLatestPurchase(ctx, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return Subscription{Status: StatusFree}, nil
	}
	if err != nil {
		return Subscription{}, fmt.Errorf("get latest purchase of user_id %s: %w", userID, err)
	}

	status := Status(purchase.Status)
	hasEnded := !purchase.PremiumUntil.After(s.now())
	if hasEnded && status == StatusActive {
		if err := s.refreshPurchase(ctx, purchase); err != nil {
			return Subscription{}, err
		}
		if purchase, err = s.queries.GetLatestPurchase(ctx, userID); err != nil {
			return Subscription{}, fmt.Errorf("get refreshed purchase of user_id %s: %w", userID, err)
		}
		status = Status(purchase.Status)
	} else if hasEnded && status != StatusRefunded {
		status = StatusExpired
	}
	return Subscription{Status: status, PlanID: PlanID(purchase.PlanID), PremiumUntil: purchase.PremiumUntil.UTC()}, nil
}
