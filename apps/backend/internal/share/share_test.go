package share_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/app"
	"tidelle/backend/internal/httpapi/oapi"
)

func TestURLEndsWithA21CharacterToken(t *testing.T) {
	t.Parallel()
	_, link := createUserWithShare(t)

	require.Regexp(t, `^https://tidelle\.example/v/[0-9A-Za-z]{21}$`, link.URL)
}

func TestTokenIsStoredAsAHash(t *testing.T) {
	t.Parallel()
	user, link := createUserWithShare(t)

	require.Equal(t, 1, user.Server.CountRows("shares WHERE token_hash = sha256($1)", []byte(getToken(link))))
}

func TestTokenIsNotLogged(t *testing.T) {
	t.Parallel()
	var logBuffer bytes.Buffer
	user, link := createUserWithShare(t, func(deps *app.Dependencies) {
		deps.Logger = slog.New(slog.NewTextHandler(&logBuffer, nil))
	})

	// A direct call returns after the log entry is written.
	user.Server.App.Router.ServeHTTP(httptest.NewRecorder(), httptest.NewRequest(http.MethodGet, "/v/"+getToken(link), nil))

	require.Contains(t, logBuffer.String(), "/v/:token")
	require.NotContains(t, logBuffer.String(), getToken(link))
}

func TestListContainsOnlyOwnShares(t *testing.T) {
	t.Parallel()
	user, link := createUserWithShare(t)
	createShare(user.Server.CreatePremiumUser())

	shares := listShares(user).Shares

	require.Len(t, shares, 1)
	require.Equal(t, link.Share.ID, shares[0].ID)
}

func TestBlankLabelIsRejected(t *testing.T) {
	t.Parallel()
	postShare(apitest.NewServer(t).CreatePremiumUser(), "  ").RequireError(http.StatusBadRequest, "share_label_blank")
}

func TestLabelLimitIs40CodePoints(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreatePremiumUser()

	postShare(user, strings.Repeat("💜", 40)).RequireStatus(http.StatusCreated)
	postShare(user, strings.Repeat("a", 41)).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestSixthShareIsRejected(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreatePremiumUser()
	for range 5 {
		createShare(user)
	}

	postShare(user, "Sixth").RequireError(http.StatusConflict, "share_limit_reached")
}

func TestParallelRequestsCreateAtMostFiveShares(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreatePremiumUser()
	creation := oapi.ShareCreation{Label: "My partner", Snapshot: buildSnapshot(user)}

	var requestGroup sync.WaitGroup
	for range 20 {
		requestGroup.Go(func() { user.Post("/shares", creation) })
	}
	requestGroup.Wait()

	require.Len(t, listShares(user).Shares, 5)
}

func TestRevokedLinkExpiresImmediately(t *testing.T) {
	t.Parallel()
	user, link := createUserWithShare(t)

	revokeShare(user, link)

	openLink(user.Server, link).RequireStatus(http.StatusGone)
	require.Contains(t, readPageBody(user.Server, link), "Link expired")
}

func TestRevokingOneLinkKeepsAnother(t *testing.T) {
	t.Parallel()
	user, link := createUserWithShare(t)

	revokeShare(user, createShare(user))

	require.Contains(t, readPageBody(user.Server, link), "Follicular phase")
}

func TestAnotherUserCannotRevokeALink(t *testing.T) {
	t.Parallel()
	user, link := createUserWithShare(t)

	revokeShare(user.Server.CreateUser(), link)

	openLink(user.Server, link).RequireStatus(http.StatusOK)
}

func TestAccountDeletionRemovesSharesAndSnapshot(t *testing.T) {
	t.Parallel()
	user, _ := createUserWithShare(t)

	user.Delete("/account").RequireStatus(http.StatusNoContent)

	require.Zero(t, user.Server.CountRows("shares"))
	require.Zero(t, user.Server.CountRows("share_snapshots"))
}
