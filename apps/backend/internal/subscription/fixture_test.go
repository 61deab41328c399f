package subscription_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidelle/backend/dev/fakestore"
	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/app"
	"tidelle/backend/internal/httpapi/oapi"
	"tidelle/backend/internal/subscription"
)

const (
	storeAccountID  = "store-account"
	refreshInterval = 6 * time.Hour
	dayDuration     = 24 * time.Hour
)

var errStoreTimeout = errors.New("store request timed out")

// interceptedStore is a fake store whose responses a test can delay or replace with an error.
type interceptedStore struct {
	*fakestore.Store
	beforeResponse func(subscription.Purchase) error
}

func (s *interceptedStore) VerifyReceipt(ctx context.Context, receipt string) (subscription.Purchase, error) {
	return s.interceptResponse(s.Store.VerifyReceipt(ctx, receipt))
}

func (s *interceptedStore) GetPurchase(ctx context.Context, originalTransactionID string) (subscription.Purchase, error) {
	return s.interceptResponse(s.Store.GetPurchase(ctx, originalTransactionID))
}

func (s *interceptedStore) interceptResponse(purchase subscription.Purchase, err error) (subscription.Purchase, error) {
	if err == nil && s.beforeResponse != nil {
		err = s.beforeResponse(purchase)
	}
	return purchase, err
}

func (s *interceptedStore) setError(err error) {
	s.beforeResponse = func(subscription.Purchase) error { return err }
}

type fixture struct {
	t      *testing.T
	server *apitest.Server
	store  *interceptedStore
	user   *apitest.Client
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	store := &interceptedStore{}
	server := apitest.NewServer(t, func(deps *app.Dependencies) {
		var err error
		store.Store, err = fakestore.Open(t.Context(), deps.Pool, deps.Now)
		require.NoError(t, err)
		deps.PurchaseVerifier = store
	})
	return &fixture{t: t, server: server, store: store, user: server.CreateUser()}
}

func submitReceipt(client *apitest.Client, receipt string) apitest.Response {
	return client.Post("/subscription/receipts", oapi.ReceiptSubmission{Receipt: receipt})
}

// createReceipt pays in the store without informing the server.
func (f *fixture) createReceipt(accountID string, planID subscription.PlanID) string {
	receipt, err := f.store.PurchasePlan(f.t.Context(), accountID, planID)
	require.NoError(f.t, err)
	return receipt
}

func (f *fixture) purchasePlan(planID subscription.PlanID) (receipt string) {
	receipt = f.createReceipt(storeAccountID, planID)
	apitest.Decode[oapi.Subscription](submitReceipt(f.user, receipt))
	return receipt
}

// applyStoreEvent applies event and runs the refresh that follows it.
func (f *fixture) applyStoreEvent(event fakestore.Event) {
	f.server.AdvanceTime(refreshInterval)
	require.NoError(f.t, f.store.ApplyEvent(f.t.Context(), storeAccountID, event))
	require.NoError(f.t, f.runRefreshJob())
}

func (f *fixture) runRefreshJob() error { return f.server.RunJob("refresh_purchases") }

func (f *fixture) getSubscription() oapi.Subscription {
	return apitest.Decode[oapi.Subscription](f.user.Get("/subscription"))
}

func (f *fixture) hasPremiumAccess(client *apitest.Client) bool {
	err := f.server.App.Server.Subscriptions.RequirePremium(f.t.Context(), client.UserID)
	if err != nil {
		require.ErrorContains(f.t, err, "premium_required")
	}
	return err == nil
}
