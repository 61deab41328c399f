package circle

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tidelle/backend/internal/apperror"
	"tidelle/backend/internal/postgres/db"
)

var errRulesNotAccepted = apperror.New(apperror.Forbidden, "rules_not_accepted", "operation requires acceptance of the community rules")

// Membership is a user's state in the Circle.
type Membership struct {
	RulesAccepted bool
	// SuspendedUntil is nil unless a suspension is in effect.
	SuspendedUntil *time.Time
}

// GetMembership returns the membership of userID.
func (s *Service) GetMembership(ctx context.Context, userID uuid.UUID) (Membership, error) {
	member, err := s.queries.GetCircleMember(ctx, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return Membership{}, nil
	}
	if err != nil {
		return Membership{}, fmt.Errorf("get membership of user_id %s: %w", userID, err)
	}
	membership := Membership{RulesAccepted: true}
	if s.isSuspended(member) {
		membership.SuspendedUntil = member.SuspendedUntil
	}
	return membership, nil
}

// AcceptRules records the first acceptance of the community rules by userID.
func (s *Service) AcceptRules(ctx context.Context, userID uuid.UUID) error {
	return s.queries.CreateCircleMember(ctx, db.CreateCircleMemberParams{UserID: userID, RulesAcceptedAt: s.now()})
}

func (s *Service) requireMembership(ctx context.Context, userID uuid.UUID) error {
	membership, err := s.GetMembership(ctx, userID)
	if err != nil {
		return err
	}
	if !membership.RulesAccepted {
		return errRulesNotAccepted
	}
	return nil
}

func (s *Service) isSuspended(member db.CircleMember) bool {
	return member.SuspendedUntil != nil && member.SuspendedUntil.After(s.now())
}
