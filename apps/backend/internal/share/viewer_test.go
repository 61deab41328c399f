package share_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func getNovemberNoon(day int) time.Time {
	return time.Date(2026, time.November, day, 12, 0, 0, 0, time.UTC)
}

func TestPageShowsTheNextPeriod(t *testing.T) {
	t.Parallel()
	user, link := createUserWithShare(t)

	require.Contains(t, readPageBody(user.Server, link), "Around 1 December")
}

func TestPageShowsTheFertileWindow(t *testing.T) {
	t.Parallel()
	user, link := createUserWithShare(t)

	require.Contains(t, readPageBody(user.Server, link), "11 Nov – 17 Nov")
}

func TestPhaseAdvancesWithoutANewSnapshot(t *testing.T) {
	t.Parallel()
	user, link := createUserWithShare(t)
	expectedHeadings := map[int]string{
		5: "Period", 6: "Follicular phase", 11: "Fertile (estimate)", 16: "Ovulation (estimate)", 18: "Luteal phase", 26: "PMS",
	}

	for day, expectedHeading := range expectedHeadings {
		user.Server.SetTime(getNovemberNoon(day))
		require.Contains(t, readPageBody(user.Server, link), "<h1>"+expectedHeading+"</h1>")
	}
}

func TestPageCountsTheDaysUntilTheNextPeriod(t *testing.T) {
	t.Parallel()
	user, link := createUserWithShare(t)

	for dayOffset, expectedText := range []string{"Expected in 2 days", "Expected tomorrow", "Expected today"} {
		user.Server.SetTime(getNovemberNoon(29).AddDate(0, 0, dayOffset))
		require.Contains(t, readPageBody(user.Server, link), expectedText)
	}
}

func TestDayChangesAtMidnightInTheOwnersTimeZone(t *testing.T) {
	t.Parallel()
	user, link := createUserWithShare(t)

	user.Server.SetTime(time.Date(2026, time.November, 10, 23, 0, 0, 0, time.UTC))

	require.Contains(t, readPageBody(user.Server, link), "Wed 11 November")
}

func TestLatePausedAndOutdatedPagesAreIdentical(t *testing.T) {
	t.Parallel()
	lateUser, lateLink := createUserWithShare(t)
	server := lateUser.Server
	pausedUser, outdatedUser := server.CreatePremiumUser(), server.CreatePremiumUser()
	pausedLink, outdatedLink := createShare(pausedUser), createShare(outdatedUser)
	pausedSnapshot := buildSnapshot(pausedUser)
	pausedSnapshot.Prediction = nil

	putSnapshot(pausedUser, pausedSnapshot).RequireStatus(http.StatusNoContent)
	pausedBody := readPageBody(server, pausedLink)
	pushTombstone(t, outdatedUser, "cycle")
	outdatedBody := readPageBody(server, outdatedLink)
	server.SetTime(time.Date(2026, time.December, 2, 12, 0, 0, 0, time.UTC))
	lateBody := readPageBody(server, lateLink)

	require.Contains(t, lateBody, "No prediction right now")
	require.Equal(t, lateBody, pausedBody)
	require.Equal(t, lateBody, outdatedBody)
}

func TestPageOmitsAHiddenFertileWindow(t *testing.T) {
	t.Parallel()
	user, link := createUserWithShare(t)
	snapshot := buildSnapshot(user)
	snapshot.Prediction.FertileWindow = nil

	putSnapshot(user, snapshot).RequireStatus(http.StatusNoContent)

	require.NotRegexp(t, "(?i)fertile", readPageBody(user.Server, link))
}

func TestPageOmitsLabelAndEmail(t *testing.T) {
	t.Parallel()
	user, link := createUserWithShare(t)

	page := string(openLink(user.Server, link).Body)

	require.NotContains(t, page, link.Share.Label)
	require.NotContains(t, page, user.Email)
}

func TestPageHasNoScriptOrExternalResource(t *testing.T) {
	t.Parallel()
	user, link := createUserWithShare(t)

	require.NotRegexp(t, "<script|https?:", string(openLink(user.Server, link).Body))
}

func TestPageHasPrivacyHeaders(t *testing.T) {
	t.Parallel()
	user, link := createUserWithShare(t)

	header := openLink(user.Server, link).Header

	require.Equal(t, "no-store", header.Get("Cache-Control"))
	require.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
	require.Contains(t, header.Get("X-Robots-Tag"), "noindex")
	require.Contains(t, header.Get("Content-Security-Policy"), "default-src 'none'")
}

func TestDatabaseFailureIsNotReportedAsAnExpiredLink(t *testing.T) {
	t.Parallel()
	user, link := createUserWithShare(t)

	user.Server.Pool.Close()

	require.Contains(t, readPageBody(user.Server, link), "This didn’t load")
}
