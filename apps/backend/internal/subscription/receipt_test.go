package subscription_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidelle/backend/dev/fakestore"
	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/app"
	"tidelle/backend/internal/httpapi/oapi"
	"tidelle/backend/internal/subscription"
)

func TestPurchaseGrantsPremiumAccess(t *testing.T) {
	f := newFixture(t)

	f.purchasePlan(subscription.PlanMonthly)

	require.True(t, f.hasPremiumAccess(f.user))
}

func TestReceiptOfAnActivePurchaseGrantsAccess(t *testing.T) {
	f := newFixture(t)

	response := submitReceipt(f.user, f.createReceipt(storeAccountID, subscription.PlanMonthly))

	require.True(t, apitest.Decode[oapi.ReceiptConfirmation](response).ReceiptGrantsAccess)
}

func TestExpiredReceiptGrantsNoAccessBesideAnActivePurchase(t *testing.T) {
	f := newFixture(t)
	expiredReceipt := f.purchasePlan(subscription.PlanMonthly)
	f.applyStoreEvent(fakestore.EventExpire)
	submitReceipt(f.user, f.createReceipt("other-store-account", subscription.PlanYearly))

	confirmation := apitest.Decode[oapi.ReceiptConfirmation](submitReceipt(f.user, expiredReceipt))

	require.Equal(t, oapi.SubscriptionStatusActive, confirmation.Status)
	require.False(t, confirmation.ReceiptGrantsAccess)
}

func TestPurchaseLastsOneCalendarPeriod(t *testing.T) {
	testCases := []struct {
		planID                        subscription.PlanID
		purchaseDate, expectedEndDate string
	}{
		{subscription.PlanMonthly, "2026-11-10", "2026-12-10"},
		{subscription.PlanYearly, "2026-11-10", "2027-11-10"},
		{subscription.PlanMonthly, "2027-01-31", "2027-02-28"},
		{subscription.PlanMonthly, "2028-01-31", "2028-02-29"},
		{subscription.PlanMonthly, "2028-02-29", "2028-03-29"},
		{subscription.PlanYearly, "2028-02-29", "2029-02-28"},
	}
	for _, testCase := range testCases {
		t.Run(string(testCase.planID)+" from "+testCase.purchaseDate, func(t *testing.T) {
			f := newFixture(t)
			purchasedAt, err := time.Parse(time.DateOnly, testCase.purchaseDate)
			require.NoError(t, err)
			f.server.SetTime(purchasedAt)
			f.user = f.server.CreateUser()

			f.purchasePlan(testCase.planID)

			require.Equal(t, testCase.expectedEndDate, f.getSubscription().PremiumUntil.Format(time.DateOnly))
		})
	}
}

func TestProductionVerifierGrantsNothingForFakeReceipt(t *testing.T) {
	f := newFixture(t)
	productionServer := apitest.NewServerOnDatabase(t, f.server.Pool.Config().ConnString(), func(deps *app.Dependencies) {
		deps.PurchaseVerifier = subscription.RejectingVerifier{}
	})
	user := productionServer.CreateUser()

	response := submitReceipt(user, f.createReceipt(storeAccountID, subscription.PlanYearly))

	response.RequireError(http.StatusBadRequest, "receipt_invalid")
	require.False(t, f.hasPremiumAccess(user))
}

func TestUnknownReceiptIsRejected(t *testing.T) {
	f := newFixture(t)

	submitReceipt(f.user, "fake-receipt:unknown").RequireError(http.StatusBadRequest, "receipt_invalid")
}

func TestReceiptLengthIsValidated(t *testing.T) {
	f := newFixture(t)

	for _, length := range []int{0, 16385} {
		submitReceipt(f.user, strings.Repeat("a", length)).RequireError(http.StatusBadRequest, "invalid_request")
	}
}

func TestReplayedReceiptChangesNothing(t *testing.T) {
	f := newFixture(t)
	receipt := f.purchasePlan(subscription.PlanMonthly)
	expected := f.getSubscription()
	f.server.AdvanceTime(10 * dayDuration)

	require.Equal(t, expected, apitest.Decode[oapi.Subscription](submitReceipt(f.user, receipt)))
}

func TestReplayedReceiptDoesNotUndoRefund(t *testing.T) {
	f := newFixture(t)
	receipt := f.purchasePlan(subscription.PlanYearly)
	f.applyStoreEvent(fakestore.EventRefund)

	submitReceipt(f.user, receipt).RequireStatus(http.StatusOK)

	require.False(t, f.hasPremiumAccess(f.user))
}

func TestDelayedStoreResponseDoesNotUndoRefund(t *testing.T) {
	f := newFixture(t)
	receipt := f.purchasePlan(subscription.PlanYearly)
	f.store.beforeResponse = func(subscription.Purchase) error {
		f.store.beforeResponse = nil
		f.applyStoreEvent(fakestore.EventRefund)
		return nil
	}

	submitReceipt(f.user, receipt).RequireStatus(http.StatusOK)

	require.False(t, f.hasPremiumAccess(f.user))
}

func TestReceiptOfAnotherAccountIsRejected(t *testing.T) {
	f := newFixture(t)
	receipt := f.purchasePlan(subscription.PlanYearly)
	otherUser := f.server.CreateUser()

	submitReceipt(otherUser, receipt).RequireError(http.StatusConflict, "receipt_already_claimed")

	require.False(t, f.hasPremiumAccess(otherUser))
	require.True(t, f.hasPremiumAccess(f.user))
}

func TestConcurrentSubmissionsAssignPurchaseToOneAccount(t *testing.T) {
	f := newFixture(t)
	receipt := f.createReceipt(storeAccountID, subscription.PlanYearly)
	users := []*apitest.Client{f.user, f.server.CreateUser(), f.server.CreateUser()}
	statuses := make([]int, len(users))

	var waitGroup sync.WaitGroup
	for index, user := range users {
		waitGroup.Go(func() { statuses[index] = submitReceipt(user, receipt).Status })
	}
	waitGroup.Wait()

	require.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict, http.StatusConflict}, statuses)
}

func TestPurchaseOfDeletedAccountCanBeRestored(t *testing.T) {
	f := newFixture(t)
	receipt := f.purchasePlan(subscription.PlanYearly)
	f.user.Delete("/account").RequireStatus(http.StatusNoContent)
	newUser := f.server.CreateUser()

	submitReceipt(newUser, receipt).RequireStatus(http.StatusOK)

	require.True(t, f.hasPremiumAccess(newUser))
}

func TestPlanChangeReplacesExpiry(t *testing.T) {
	f := newFixture(t)
	f.purchasePlan(subscription.PlanYearly)
	f.server.AdvanceTime(5 * dayDuration)

	f.purchasePlan(subscription.PlanMonthly)

	require.Equal(t, oapi.Subscription{
		Status:       oapi.SubscriptionStatusActive,
		PlanID:       new(oapi.PlanIDMonthly),
		PremiumUntil: new(f.server.Now().AddDate(0, 1, 0)),
	}, f.getSubscription())
}

func TestStoreFailureIsReportedAsTemporary(t *testing.T) {
	f := newFixture(t)
	f.store.setError(errStoreTimeout)

	response := submitReceipt(f.user, f.createReceipt(storeAccountID, subscription.PlanYearly))

	response.RequireError(http.StatusServiceUnavailable, "store_unavailable")
}

func TestReceiptSubmissionsAreRateLimited(t *testing.T) {
	f := newFixture(t)
	for range 60 {
		submitReceipt(f.user, "invalid").RequireStatus(http.StatusBadRequest)
	}

	submitReceipt(f.user, "invalid").RequireError(http.StatusTooManyRequests, "rate_limited")
}
