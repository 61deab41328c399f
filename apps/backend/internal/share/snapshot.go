package share

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"tidelle/backend/internal/datasync"
	"tidelle/backend/internal/postgres/db"
)

// Snapshot is what the app calculated from the user's records at SyncCursor.
type Snapshot struct {
	SyncCursor string
	TimeZone   string
	// Prediction is nil when the user has no cycle or has paused predictions.
	Prediction *Prediction
}

// Prediction covers the current cycle through its predicted end.
type Prediction struct {
	PhaseRanges     []PhaseRange `json:"phaseRanges"`
	NextPeriodStart string       `json:"nextPeriodStart"`
	// FertileWindow is nil when the user hides fertile days.
	FertileWindow *DateRange `json:"fertileWindow"`
}

// PhaseRange is a run of days with one phase.
type PhaseRange struct {
	Phase string    `json:"phase"`
	Dates DateRange `json:"dates"`
}

// DateRange has two inclusive YYYY-MM-DD dates.
type DateRange struct {
	StartDate string `json:"startDate"`
	EndDate   string `json:"endDate"`
}

// SaveSnapshot does nothing when userID has no share or the stored snapshot has a later revision.
func (s *Service) SaveSnapshot(ctx context.Context, userID uuid.UUID, snapshot Snapshot) error {
	return s.runWithOwnerLock(ctx, userID, func(queries *db.Queries) error {
		return upsertSnapshot(ctx, queries, userID, snapshot)
	})
}

func upsertSnapshot(ctx context.Context, queries *db.Queries, userID uuid.UUID, snapshot Snapshot) error {
	epoch, err := queries.GetSyncEpoch(ctx)
	if err != nil {
		return fmt.Errorf("get sync epoch: %w", err)
	}
	revision, err := datasync.ParseCursor(snapshot.SyncCursor, epoch)
	if err != nil {
		return err
	}
	prediction, err := json.Marshal(snapshot.Prediction)
	if err != nil {
		return fmt.Errorf("encode prediction: %w", err)
	}
	return queries.UpsertShareSnapshot(ctx, db.UpsertShareSnapshotParams{
		UserID: userID, Revision: revision, TimeZone: snapshot.TimeZone, Prediction: prediction,
	})
}
