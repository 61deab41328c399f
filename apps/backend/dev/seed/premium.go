package seed

import (
	"context"

	"github.com/google/uuid"

	"tidelle/backend/dev/fakestore"
	"tidelle/backend/internal/subscription"
)

// grantPremium purchases the yearly plan with the store account whose id is userID.
func (s *Seeder) grantPremium(ctx context.Context, userID uuid.UUID) error {
	store, err := fakestore.Open(ctx, s.Pool, s.Server.Now)
	if err != nil {
		return err
	}
	receipt, err := store.PurchasePlan(ctx, userID.String(), subscription.PlanYearly)
	if err != nil {
		return err
	}
	_, err = s.Server.Subscriptions.SubmitReceipt(ctx, userID, receipt)
	return err
}
