package subscription

import "time"

// PlanID identifies a billing period.
type PlanID string

// The plans.
const (
	PlanMonthly PlanID = "monthly"
	PlanYearly  PlanID = "yearly"
)

// Status is the state of a subscription.
type Status string

// The statuses. Active, canceled and grace period include premium access.
const (
	StatusFree        Status = "free"
	StatusActive      Status = "active"
	StatusCanceled    Status = "canceled"
	StatusGracePeriod Status = "grace_period"
	StatusExpired     Status = "expired"
	StatusRefunded    Status = "refunded"
)

// Purchase is a store's state of one subscription.
type Purchase struct {
	// OriginalTransactionID is constant across renewals and plan changes.
	OriginalTransactionID string
	PlanID                PlanID
	// ExpiresAt is the end of the last paid period.
	ExpiresAt  time.Time
	AutoRenews bool
	// GracePeriodEndsAt is set after a failed renewal payment.
	GracePeriodEndsAt *time.Time
	RefundedAt        *time.Time
}

func (p Purchase) getPremiumUntil() time.Time {
	premiumUntil := p.ExpiresAt
	if p.GracePeriodEndsAt != nil {
		premiumUntil = *p.GracePeriodEndsAt
	}
	if p.RefundedAt != nil && p.RefundedAt.Before(premiumUntil) {
		return *p.RefundedAt
	}
	return premiumUntil
}

func (p Purchase) getStatus(now time.Time) Status {
	switch {
	case p.RefundedAt != nil:
		return StatusRefunded
	case !p.getPremiumUntil().After(now):
		return StatusExpired
	case p.GracePeriodEndsAt != nil:
		return StatusGracePeriod
	case p.AutoRenews:
		return StatusActive
	default:
		return StatusCanceled
	}
}
