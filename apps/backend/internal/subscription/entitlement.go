package subscription

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tidelle/backend/internal/apperror"
)

var errPremiumRequired = apperror.New(apperror.Forbidden, "premium_required", "operation requires an active subscription")

// RequirePremium returns a premium_required error unless userID has premium access now.
func (s *Service) RequirePremium(ctx context.Context, userID uuid.UUID) error {
	premiumUntil, err := s.queries.GetPremiumUntil(ctx, userID)
	if err != nil {
		return fmt.Errorf("get premium_until of user_id %s: %w", userID, err)
	}
	if premiumUntil == nil || !premiumUntil.After(s.now()) {
		return errPremiumRequired
	}
	return nil
}
