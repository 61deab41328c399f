package datasync

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tidelle/backend/internal/postgres"
	"tidelle/backend/internal/postgres/db"
)

// Push stores each record that is newer than the stored version. Keys must be distinct.
// It returns the stored version for each superseded record; a replay is not superseded.
func (s *Service) Push(ctx context.Context, userID uuid.UUID, records []Record) (map[Key]Record, error) {
	var storedRows []db.ListRecordsByEntityAndIDRow
	err := postgres.RunInTransaction(ctx, s.pool, func(queries *db.Queries) error {
		recordCount := int64(len(records))
		// The counter's row lock is held until commit, so a user's revisions become visible in order.
		lastRevision, err := queries.ReserveRevisions(ctx, db.ReserveRevisionsParams{UserID: userID, RevisionCount: recordCount})
		if err != nil {
			return err
		}
		params := buildUpsertParams(userID, records, lastRevision-recordCount+1)
		appliedCount, err := queries.UpsertNewerRecords(ctx, params)
		if err != nil || appliedCount == recordCount {
			return err
		}
		// Duplicate entities would inflate the estimated cost of the primary key lookups.
		entities := slices.Compact(slices.Sorted(slices.Values(params.Entities)))
		storedRows, err = queries.ListRecordsByEntityAndID(ctx, db.ListRecordsByEntityAndIDParams{
			UserID: userID, Entities: entities, Ids: params.Ids,
		})
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("push %d records for user_id %s: %w", len(records), userID, err)
	}
	return findWinners(records, storedRows), nil
}

func buildUpsertParams(userID uuid.UUID, records []Record, firstRevision int64) db.UpsertNewerRecordsParams {
	params := db.UpsertNewerRecordsParams{UserID: userID}
	for index, record := range records {
		params.Entities = append(params.Entities, record.Entity)
		params.Ids = append(params.Ids, record.ID)
		params.Revisions = append(params.Revisions, firstRevision+int64(index))
		params.UpdatedAts = append(params.UpdatedAts, record.UpdatedAt)
		params.MutationIds = append(params.MutationIds, record.MutationID)
		params.Payloads = append(params.Payloads, record.Payload)
	}
	return params
}

func findWinners(pushedRecords []Record, storedRows []db.ListRecordsByEntityAndIDRow) map[Key]Record {
	storedRecords := make(map[Key]Record, len(storedRows))
	for _, row := range storedRows {
		key := Key{Entity: row.Entity, ID: row.ID}
		storedRecords[key] = Record{Key: key, UpdatedAt: row.UpdatedAt, MutationID: row.MutationID, Payload: row.Payload}
	}
	winners := map[Key]Record{}
	for _, pushed := range pushedRecords {
		if stored, isListed := storedRecords[pushed.Key]; isListed && stored.MutationID != pushed.MutationID {
			winners[pushed.Key] = stored
		}
	}
	return winners
}
