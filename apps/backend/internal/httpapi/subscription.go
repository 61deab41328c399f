package httpapi

import (
	"context"

	"tidelle/backend/internal/httpapi/oapi"
	"tidelle/backend/internal/subscription"
)

func (s *Server) GetSubscription(ctx context.Context, _ oapi.GetSubscriptionRequestObject) (oapi.GetSubscriptionResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	userSubscription, err := s.Subscriptions.GetSubscription(ctx, caller.UserID)
	if err != nil {
		return nil, err
	}
	return oapi.GetSubscription200JSONResponse(toAPISubscription(userSubscription)), nil
}

func (s *Server) SubmitReceipt(ctx context.Context, request oapi.SubmitReceiptRequestObject) (oapi.SubmitReceiptResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	confirmation, err := s.Subscriptions.SubmitReceipt(ctx, caller.UserID, request.Body.Receipt)
	if err != nil {
		return nil, err
	}
	userSubscription := toAPISubscription(confirmation.Subscription)
	return oapi.SubmitReceipt200JSONResponse{
		Status:              userSubscription.Status,
		PlanID:              userSubscription.PlanID,
		PremiumUntil:        userSubscription.PremiumUntil,
		ReceiptGrantsAccess: confirmation.ReceiptGrantsAccess,
	}, nil
}

func toAPISubscription(source subscription.Subscription) oapi.Subscription {
	if source.Status == subscription.StatusFree {
		return oapi.Subscription{Status: oapi.SubscriptionStatusFree}
	}
	return oapi.Subscription{
		Status:       oapi.SubscriptionStatus(source.Status),
		PlanID:       new(oapi.PlanID(source.PlanID)),
		PremiumUntil: &source.PremiumUntil,
	}
}
