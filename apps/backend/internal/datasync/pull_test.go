package datasync_test

import (
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/httpapi/oapi"
	"tidelle/backend/internal/postgres/db"
)

func buildEntries(firstIndex, recordCount int) []oapi.SyncRecord {
	records := make([]oapi.SyncRecord, recordCount)
	for offset := range records {
		records[offset] = buildEntry(apitest.StartTime.AddDate(0, 0, -firstIndex-offset).Format(time.DateOnly), 1, "")
	}
	return records
}

func TestPullReturnsPagesOfFiveHundredRecords(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()
	for batchIndex := range 3 {
		pushRecords(user, buildEntries(batchIndex*200, 200)...)
	}

	firstPage := pullPage(user, "")
	secondPage := pullPage(user, firstPage.Cursor)

	require.Equal(t, []int{500, 100}, []int{len(firstPage.Records), len(secondPage.Records)})
	require.Equal(t, []bool{true, false}, []bool{firstPage.HasMore, secondPage.HasMore})
}

func TestPageQueryReadsOnlyItsRowsWithoutTableStatistics(t *testing.T) {
	t.Parallel()
	const rowLimit = 501
	user := apitest.NewServer(t).CreateUser()
	user.Server.ExecuteSQL("ALTER TABLE sync_records SET (autovacuum_enabled = false)")
	user.Server.ExecuteSQL(`
		INSERT INTO sync_records (user_id, entity, id, revision, updated_at, mutation_id)
		SELECT $1, 'habit', revision::text, revision, 1, gen_random_uuid() FROM generate_series(1, 20000) AS revision`, user.UserID)
	tx, err := user.Server.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { _ = tx.Rollback(t.Context()) }()

	_, err = db.New(tx).ListRecordsAfterRevision(t.Context(), db.ListRecordsAfterRevisionParams{UserID: user.UserID, RowLimit: rowLimit})

	require.NoError(t, err)
	var readRowCount int
	row := tx.QueryRow(t.Context(), "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = 'sync_records'")
	require.NoError(t, row.Scan(&readRowCount))
	require.Equal(t, rowLimit, readRowCount)
}

func TestPagedPullsMissNoRecordDuringConcurrentPushes(t *testing.T) {
	t.Parallel()
	const writerCount, batchCount, batchSize = 8, 30, 5
	user := apitest.NewServer(t).CreateUser()
	var finishedWriterCount atomic.Int32
	for writerIndex := range writerCount {
		go func() {
			defer finishedWriterCount.Add(1)
			for batchIndex := range batchCount {
				pushRecords(user, buildEntries((writerIndex*batchCount+batchIndex)*batchSize, batchSize)...)
			}
		}()
	}

	pulledIDs := map[string]bool{}
	var page oapi.PullPage
	for isWriting := true; isWriting || page.HasMore; {
		isWriting = finishedWriterCount.Load() < writerCount
		page = pullPage(user, page.Cursor)
		for _, record := range page.Records {
			pulledIDs[record.ID] = true
		}
	}

	require.Len(t, pulledIDs, writerCount*batchCount*batchSize)
}

func TestCursorOfEarlierEpochIsRejected(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()
	cursor := pullPage(user, "").Cursor

	require.NoError(t, db.New(user.Server.Pool).RotateSyncEpoch(t.Context()))

	user.Get("/sync/pull?since="+cursor).RequireError(http.StatusConflict, "sync_epoch_changed")
}

func TestMalformedCursorIsRejected(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()

	user.Get("/sync/pull?since=yesterday").RequireError(http.StatusBadRequest, "invalid_cursor")
}
