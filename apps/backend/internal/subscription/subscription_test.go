package subscription_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidelle/backend/dev/fakestore"
	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/httpapi/oapi"
	"tidelle/backend/internal/subscription"
)

func TestNewUserIsFree(t *testing.T) {
	f := newFixture(t)

	require.Equal(t, oapi.Subscription{Status: oapi.SubscriptionStatusFree}, f.getSubscription())
	require.False(t, f.hasPremiumAccess(f.user))
}

func TestSubscriptionIsSharedBetweenSessions(t *testing.T) {
	f := newFixture(t)
	f.purchasePlan(subscription.PlanYearly)
	f.server.AdvanceTime(time.Hour)

	otherSession := f.server.SignIn(f.user.Email)

	require.Equal(t, oapi.SubscriptionStatusActive, apitest.Decode[oapi.Subscription](otherSession.Get("/subscription")).Status)
}

func TestStoreEventDeterminesAccess(t *testing.T) {
	testCases := []struct {
		event          fakestore.Event
		expectedStatus oapi.SubscriptionStatus
		expectedAccess bool
	}{
		{fakestore.EventCancel, oapi.SubscriptionStatusCanceled, true},
		{fakestore.EventFailPayment, oapi.SubscriptionStatusGracePeriod, true},
		{fakestore.EventExpire, oapi.SubscriptionStatusExpired, false},
		{fakestore.EventRefund, oapi.SubscriptionStatusRefunded, false},
	}
	for _, testCase := range testCases {
		t.Run(string(testCase.event), func(t *testing.T) {
			f := newFixture(t)
			f.purchasePlan(subscription.PlanMonthly)

			f.applyStoreEvent(testCase.event)

			require.Equal(t, testCase.expectedStatus, f.getSubscription().Status)
			require.Equal(t, testCase.expectedAccess, f.hasPremiumAccess(f.user))
		})
	}
}

func TestUnpaidSubscriptionExpiresAtPremiumUntil(t *testing.T) {
	for _, event := range []fakestore.Event{fakestore.EventCancel, fakestore.EventFailPayment} {
		t.Run(string(event), func(t *testing.T) {
			f := newFixture(t)
			f.purchasePlan(subscription.PlanMonthly)
			f.applyStoreEvent(event)

			f.server.SetTime(*f.getSubscription().PremiumUntil)

			require.Equal(t, oapi.SubscriptionStatusExpired, f.getSubscription().Status)
			require.False(t, f.hasPremiumAccess(f.user))
		})
	}
}

func TestRefundKeepsAccessFromAnotherPurchase(t *testing.T) {
	f := newFixture(t)
	f.purchasePlan(subscription.PlanYearly)
	submitReceipt(f.user, f.createReceipt("other-store-account", subscription.PlanMonthly)).RequireStatus(http.StatusOK)

	f.applyStoreEvent(fakestore.EventRefund)

	require.Equal(t, oapi.PlanIDMonthly, *f.getSubscription().PlanID)
	require.True(t, f.hasPremiumAccess(f.user))
}

func TestDueRenewalIsReadFromStore(t *testing.T) {
	f := newFixture(t)
	f.server.SetTime(time.Date(2027, time.January, 31, 12, 0, 0, 0, time.UTC))
	f.purchasePlan(subscription.PlanMonthly)

	f.server.SetTime(*f.getSubscription().PremiumUntil)

	require.Equal(t, "2027-03-31", f.getSubscription().PremiumUntil.Format(time.DateOnly))
}

func TestStoreFailureAtRenewalIsNotReportedAsExpiry(t *testing.T) {
	f := newFixture(t)
	f.purchasePlan(subscription.PlanMonthly)
	f.server.SetTime(*f.getSubscription().PremiumUntil)
	f.store.setError(errStoreTimeout)

	f.user.Get("/subscription").RequireError(http.StatusServiceUnavailable, "store_unavailable")
}
