package datasync

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"tidelle/backend/internal/apperror"
	"tidelle/backend/internal/postgres/db"
)

const pageSize = 500

var (
	errInvalidCursor = apperror.New(apperror.Invalid, "invalid_cursor", "since is not a cursor")
	errEpochChanged  = apperror.New(apperror.Conflict, "sync_epoch_changed", "since belongs to an earlier epoch; push all records and pull without it")
)

// Page is one pull response.
type Page struct {
	Records []Record
	Cursor  string
	HasMore bool
}

// Pull returns the records changed after cursor. An empty cursor starts from the first record.
func (s *Service) Pull(ctx context.Context, userID uuid.UUID, cursor string) (Page, error) {
	epoch, err := s.queries.GetSyncEpoch(ctx)
	if err != nil {
		return Page{}, fmt.Errorf("get sync epoch: %w", err)
	}
	revision, err := ParseCursor(cursor, epoch)
	if err != nil {
		return Page{}, err
	}
	rows, err := s.queries.ListRecordsAfterRevision(ctx, db.ListRecordsAfterRevisionParams{
		UserID: userID, Revision: revision, RowLimit: pageSize + 1,
	})
	if err != nil {
		return Page{}, fmt.Errorf("list records after revision %d for user_id %s: %w", revision, userID, err)
	}
	page := Page{HasMore: len(rows) > pageSize}
	for _, row := range rows[:min(len(rows), pageSize)] {
		page.Records = append(page.Records, Record{
			Key: Key{Entity: row.Entity, ID: row.ID}, UpdatedAt: row.UpdatedAt, MutationID: row.MutationID, Payload: row.Payload,
		})
		revision = row.Revision
	}
	page.Cursor = fmt.Sprintf("%s.%d", epoch, revision)
	return page, nil
}

// ParseCursor returns the revision in cursor, which must belong to currentEpoch.
func ParseCursor(cursor string, currentEpoch uuid.UUID) (int64, error) {
	if cursor == "" {
		return 0, nil
	}
	epoch, revisionText, _ := strings.Cut(cursor, ".")
	revision, err := strconv.ParseInt(revisionText, 10, 64)
	if err != nil {
		return 0, errInvalidCursor
	}
	if epoch != currentEpoch.String() {
		return 0, errEpochChanged
	}
	return revision, nil
}
