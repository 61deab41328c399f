package subscription_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidelle/backend/dev/fakestore"
	"tidelle/backend/internal/httpapi/oapi"
	"tidelle/backend/internal/subscription"
)

func TestRefreshIsDueAtRenewal(t *testing.T) {
	f := newFixture(t)
	f.purchasePlan(subscription.PlanMonthly)
	f.server.SetTime(f.getSubscription().PremiumUntil.Add(-time.Minute))
	require.NoError(t, f.runRefreshJob())
	f.server.AdvanceTime(time.Minute)

	require.NoError(t, f.runRefreshJob())

	require.True(t, f.hasPremiumAccess(f.user))
}

func TestRefreshSkipsRecentlyVerifiedPurchase(t *testing.T) {
	f := newFixture(t)
	f.purchasePlan(subscription.PlanMonthly)
	f.store.setError(errStoreTimeout)
	f.server.AdvanceTime(refreshInterval - time.Second)

	require.NoError(t, f.runRefreshJob())
}

func TestFailedRefreshIsRetried(t *testing.T) {
	f := newFixture(t)
	f.purchasePlan(subscription.PlanMonthly)
	f.server.AdvanceTime(31 * dayDuration)
	f.store.setError(errStoreTimeout)
	require.ErrorIs(t, f.runRefreshJob(), errStoreTimeout)
	f.store.setError(nil)
	f.server.AdvanceTime(10 * time.Minute)

	require.NoError(t, f.runRefreshJob())

	require.True(t, f.hasPremiumAccess(f.user))
}

func TestFailedRefreshDoesNotBlockOtherPurchases(t *testing.T) {
	f := newFixture(t)
	submitReceipt(f.server.CreateUser(), f.createReceipt("failing", subscription.PlanMonthly)).RequireStatus(http.StatusOK)
	f.server.AdvanceTime(time.Hour)
	f.purchasePlan(subscription.PlanMonthly)
	f.server.AdvanceTime(31 * dayDuration)
	f.store.beforeResponse = func(purchase subscription.Purchase) error {
		if purchase.OriginalTransactionID == "failing" {
			return errStoreTimeout
		}
		return nil
	}

	require.ErrorIs(t, f.runRefreshJob(), errStoreTimeout)

	require.True(t, f.hasPremiumAccess(f.user))
}

func TestRefreshStopsAfterRecoveryPeriod(t *testing.T) {
	f := newFixture(t)
	f.purchasePlan(subscription.PlanMonthly)
	f.applyStoreEvent(fakestore.EventExpire)
	f.server.AdvanceTime(61 * dayDuration)
	require.NoError(t, f.runRefreshJob())
	f.store.setError(errStoreTimeout)
	f.server.AdvanceTime(dayDuration)

	require.NoError(t, f.runRefreshJob())
}

func TestPurchaseRemovedFromStoreStopsRenewing(t *testing.T) {
	f := newFixture(t)
	f.purchasePlan(subscription.PlanMonthly)
	f.store.setError(subscription.ErrReceiptInvalid)
	f.server.AdvanceTime(refreshInterval)

	require.NoError(t, f.runRefreshJob())

	require.Equal(t, oapi.SubscriptionStatusCanceled, f.getSubscription().Status)
}
