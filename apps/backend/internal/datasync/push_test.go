package datasync_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/httpapi/oapi"
)

const entryDate = "2026-11-01"

func buildRecord(entity oapi.SyncEntity, id string, updatedAt int64, payload []byte) oapi.SyncRecord {
	return oapi.SyncRecord{Entity: entity, ID: id, UpdatedAt: updatedAt, MutationID: uuid.New(), Payload: payload}
}

// buildEntry inserts noteJSON between quotes without escaping it.
func buildEntry(date string, updatedAt int64, noteJSON string) oapi.SyncRecord {
	payload := fmt.Appendf(nil, `{"date":%q,"flow":null,"mood":null,"symptoms":[],"note":"%s"}`, date, noteJSON)
	return buildRecord(oapi.SyncEntityDayEntry, date, updatedAt, payload)
}

func pushRecords(user *apitest.Client, records ...oapi.SyncRecord) []oapi.PushResult {
	return apitest.Decode[oapi.PushResults](user.Post("/sync/push", oapi.PushBatch{Records: records})).Results
}

func pullPage(user *apitest.Client, cursor string) oapi.PullPage {
	return apitest.Decode[oapi.PullPage](user.Get("/sync/pull?since=" + cursor))
}

func pullOnlyNote(t *testing.T, user *apitest.Client) string {
	records := pullPage(user, "").Records
	require.Len(t, records, 1)
	var entry oapi.DayEntryPayload
	require.NoError(t, json.Unmarshal(records[0].Payload, &entry))
	return *entry.Note
}

func TestNewerVersionReplacesStoredRecord(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()
	pushRecords(user, buildEntry(entryDate, 1, "older"))

	pushRecords(user, buildEntry(entryDate, 2, "newer"))

	require.Equal(t, "newer", pullOnlyNote(t, user))
}

func TestOlderVersionIsSupersededByTombstone(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()
	tombstone := buildRecord(oapi.SyncEntityDayEntry, entryDate, 2, nil)
	pushRecords(user, tombstone)

	results := pushRecords(user, buildEntry(entryDate, 1, "older"))

	require.Equal(t, oapi.PushResult{Status: oapi.PushResultStatusSuperseded, Winner: &tombstone}, results[0])
}

func TestMutationIDOrdersEqualTimestamps(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()
	highest := buildEntry(entryDate, 1, "highest")
	highest.MutationID = uuid.Max

	for _, record := range []oapi.SyncRecord{buildEntry(entryDate, 1, "first"), highest, buildEntry(entryDate, 1, "last")} {
		pushRecords(user, record)
	}

	require.Equal(t, "highest", pullOnlyNote(t, user))
}

func TestReplayIsReportedAsApplied(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()
	record := buildEntry(entryDate, 1, "note")
	pushRecords(user, record)

	results := pushRecords(user, record)

	require.Equal(t, oapi.PushResultStatusApplied, results[0].Status)
}

func TestReplayCreatesNoRevision(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()
	record := buildEntry(entryDate, 1, "note")
	pushRecords(user, record)
	cursor := pullPage(user, "").Cursor

	pushRecords(user, record)

	require.Empty(t, pullPage(user, cursor).Records)
}

func TestRecordOfAnotherEntityWithAnEqualIDIsNotAWinner(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()
	replayedEntry := buildEntry("2026-10-01", 1, "replayed")
	pushRecords(user, replayedEntry, buildEntry(entryDate, 2, "equal id"))

	results := pushRecords(user, replayedEntry, buildRecord(oapi.SyncEntityCycle, entryDate, 1, nil))

	require.Equal(t, []oapi.PushResult{{Status: oapi.PushResultStatusApplied}, {Status: oapi.PushResultStatusApplied}}, results)
}

func TestInvalidRecordIsRejectedWithoutBlockingTheBatch(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()
	validRecord := buildEntry("2026-10-01", 1, "valid")
	reversedCycle := []byte(`{"startDate":"2026-11-01","endDate":"2026-10-30","loggedOn":"2026-11-01"}`)
	testCases := []struct {
		expectedCode string
		record       oapi.SyncRecord
	}{
		{"future_date", buildEntry("2026-11-12", 1, "")},
		{"invalid_payload", buildEntry("2026-02-30", 1, "")},
		{"invalid_payload", buildEntry(entryDate, 1, strings.Repeat("x", 501))},
		{"invalid_payload", buildEntry(entryDate, 1, `\u0000`)},
		{"id_mismatch", buildRecord(oapi.SyncEntityDayEntry, entryDate, 1, validRecord.Payload)},
		{"end_before_start", buildRecord(oapi.SyncEntityCycle, entryDate, 1, reversedCycle)},
		{"duplicate_record", validRecord},
	}

	for _, testCase := range testCases {
		require.Equal(t, []oapi.PushResult{
			{Status: oapi.PushResultStatusApplied},
			{Status: oapi.PushResultStatusRejected, Code: &testCase.expectedCode},
		}, pushRecords(user, validRecord, testCase.record))
	}
}

func TestDateOneDayAfterUTCIsAccepted(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()

	require.Equal(t, oapi.PushResultStatusApplied, pushRecords(user, buildEntry("2026-11-11", 1, ""))[0].Status)
}

func TestNoteLimitCountsCodePoints(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()
	note := strings.Repeat("🌙", 500)

	pushRecords(user, buildEntry(entryDate, 1, note))

	require.Equal(t, note, pullOnlyNote(t, user))
}

func TestUnpairedSurrogateIsReplaced(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()

	pushRecords(user, buildEntry(entryDate, 1, `a\ud83c`))

	require.Equal(t, "a\ufffd", pullOnlyNote(t, user))
}

func TestBatchAboveLimitIsRejected(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()
	batch := oapi.PushBatch{Records: slices.Repeat([]oapi.SyncRecord{buildEntry(entryDate, 1, "")}, 201)}

	user.Post("/sync/push", batch).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestRecordsWithEqualKeysAreIsolatedByUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firstUser, secondUser := server.CreateUser(), server.CreateUser()

	pushRecords(firstUser, buildEntry(entryDate, 1, "first user"))
	pushRecords(secondUser, buildEntry(entryDate, 2, "second user"))

	require.Equal(t, "first user", pullOnlyNote(t, firstUser))
	require.Equal(t, "second user", pullOnlyNote(t, secondUser))
}
