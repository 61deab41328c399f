package fakestore

import (
	"fmt"
	"time"

	"tidelle/backend/internal/subscription"
)

const gracePeriod = 16 * 24 * time.Hour

var monthCountByPlan = map[subscription.PlanID]int{subscription.PlanMonthly: 1, subscription.PlanYearly: 12}

// Event is a change that happens in the store, outside the app.
type Event string

// The events. Each takes effect immediately.
const (
	EventCancel      Event = "cancel"
	EventFailPayment Event = "fail_payment"
	EventExpire      Event = "expire"
	EventRefund      Event = "refund"
)

type accountState struct {
	subscription.Purchase
	StartedAt time.Time
}

func (a *accountState) applyEvent(event Event, now time.Time) error {
	switch event {
	case EventCancel:
		a.AutoRenews = false
	case EventFailPayment:
		a.ExpiresAt, a.GracePeriodEndsAt = now, new(now.Add(gracePeriod))
	case EventExpire:
		a.AutoRenews, a.ExpiresAt, a.GracePeriodEndsAt = false, now, nil
	case EventRefund:
		a.AutoRenews, a.RefundedAt = false, &now
	default:
		return fmt.Errorf("event %q is unknown", event)
	}
	return nil
}

// applyRenewals counts periods from StartedAt, so a start on day 31 returns to day 31 after February.
func (a *accountState) applyRenewals(now time.Time) {
	if !a.AutoRenews || a.GracePeriodEndsAt != nil {
		return
	}
	for periodCount := 1; !a.ExpiresAt.After(now); periodCount++ {
		a.ExpiresAt = addMonths(a.StartedAt, periodCount*monthCountByPlan[a.PlanID])
	}
}

// addMonths clamps to the last day of the resulting month, where time.AddDate overflows into the next.
func addMonths(start time.Time, monthCount int) time.Time {
	result := start.AddDate(0, monthCount, 0)
	if result.Day() != start.Day() {
		return result.AddDate(0, 0, -result.Day())
	}
	return result
}
