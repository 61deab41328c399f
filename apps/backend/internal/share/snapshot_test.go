package share_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/httpapi/oapi"
)

func TestSnapshotIsNotStoredWithoutAShare(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreatePremiumUser()

	putSnapshot(user, buildSnapshot(user)).RequireStatus(http.StatusNoContent)

	require.Zero(t, user.Server.CountRows("share_snapshots"))
}

func TestSnapshotIsDeletedWithTheLastShare(t *testing.T) {
	t.Parallel()
	user, link := createUserWithShare(t)

	revokeShare(user, link)

	require.Zero(t, user.Server.CountRows("share_snapshots"))
}

func TestSnapshotWithTheLatestCursorWins(t *testing.T) {
	t.Parallel()
	user, link := createUserWithShare(t)
	earlierSnapshot := buildSnapshot(user)
	pushTombstone(t, user, "cycle")
	laterSnapshot := buildSnapshot(user)
	laterSnapshot.Prediction.NextPeriodStart = "2026-12-03"

	putSnapshot(user, laterSnapshot).RequireStatus(http.StatusNoContent)
	putSnapshot(user, earlierSnapshot).RequireStatus(http.StatusNoContent)

	require.Contains(t, readPageBody(user.Server, link), "Around 3 December")
}

func TestCycleChangeOutdatesTheSnapshot(t *testing.T) {
	t.Parallel()
	user, link := createUserWithShare(t)

	pushTombstone(t, user, "cycle")

	require.Contains(t, readPageBody(user.Server, link), "No prediction right now")
}

func TestDayEntryChangeKeepsTheSnapshotCurrent(t *testing.T) {
	t.Parallel()
	user, link := createUserWithShare(t)

	pushTombstone(t, user, "dayEntry")

	require.Contains(t, readPageBody(user.Server, link), "Follicular phase")
}

func TestMalformedSnapshotIsRejected(t *testing.T) {
	t.Parallel()
	modifiers := map[string]func(*oapi.ShareSnapshot){
		"time zone":    func(snapshot *oapi.ShareSnapshot) { snapshot.TimeZone = "Nowhere" },
		"phase":        func(snapshot *oapi.ShareSnapshot) { snapshot.Prediction.PhaseRanges[0].Phase = "late" },
		"phase date":   func(snapshot *oapi.ShareSnapshot) { snapshot.Prediction.PhaseRanges[0].Dates.EndDate = "" },
		"next period":  func(snapshot *oapi.ShareSnapshot) { snapshot.Prediction.NextPeriodStart = "tomorrow" },
		"fertile date": func(snapshot *oapi.ShareSnapshot) { snapshot.Prediction.FertileWindow.EndDate = "2026-02-30" },
	}
	for name, modifySnapshot := range modifiers {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			user := apitest.NewServer(t).CreateUser()
			snapshot := buildSnapshot(user)

			modifySnapshot(&snapshot)

			putSnapshot(user, snapshot).RequireError(http.StatusBadRequest, "invalid_request")
		})
	}
}
