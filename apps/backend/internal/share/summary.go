package share

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"tidelle/backend/internal/postgres/db"
)

// ErrLinkExpired is the one error for unknown, revoked and paused tokens.
var ErrLinkExpired = errors.New("token is unknown, revoked or paused")

// Summary is everything that a viewer sees. Dates have the form YYYY-MM-DD.
type Summary struct {
	Today           string
	Phase           string
	NextPeriodStart string
	FertileWindow   *DateRange
}

// GetSummary selects today's part of the snapshot in the owner's time zone. It returns nil
// alike for a late period, paused predictions and an outdated snapshot.
func (s *Service) GetSummary(ctx context.Context, token string) (*Summary, error) {
	now := s.now()
	row, err := s.queries.GetShareSnapshotByTokenHash(ctx, db.GetShareSnapshotByTokenHashParams{
		TokenHash: hashToken(token), Now: now,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, ErrLinkExpired
	}
	if err != nil {
		return nil, fmt.Errorf("get share snapshot: %w", err)
	}
	location, err := time.LoadLocation(row.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("load snapshot time_zone: %w", err)
	}
	var prediction *Prediction
	if err := json.Unmarshal(row.Prediction, &prediction); err != nil {
		return nil, fmt.Errorf("decode prediction: %w", err)
	}
	if prediction == nil || row.IsOutdated {
		return nil, nil
	}
	return prediction.selectSummary(now.In(location).Format(time.DateOnly)), nil
}

func (p *Prediction) selectSummary(today string) *Summary {
	for _, phaseRange := range p.PhaseRanges {
		if phaseRange.Dates.StartDate <= today && today <= phaseRange.Dates.EndDate {
			return &Summary{Today: today, Phase: phaseRange.Phase, NextPeriodStart: p.NextPeriodStart, FertileWindow: p.FertileWindow}
		}
	}
	return nil
}
