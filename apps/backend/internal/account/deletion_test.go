package account_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/httpapi/oapi"
)

func pushNote(user *apitest.Client, date, note string) apitest.Response {
	payload := fmt.Appendf(nil, `{"date":%q,"flow":null,"mood":null,"symptoms":[],"note":%q}`, date, note)
	record := oapi.SyncRecord{Entity: oapi.SyncEntityDayEntry, ID: date, UpdatedAt: 1, MutationID: uuid.New(), Payload: payload}
	return user.Post("/sync/push", oapi.PushBatch{Records: []oapi.SyncRecord{record}})
}

func TestOtherDeviceReceivesAccountDeleted(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()
	otherDevice := user.Server.SignIn(user.Email)

	user.Delete("/account").RequireStatus(http.StatusNoContent)

	otherDevice.Get("/sync/pull").RequireError(http.StatusUnauthorized, "account_deleted")
}

func TestDeletedAddressCreatesANewAccount(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()

	user.Delete("/account").RequireStatus(http.StatusNoContent)

	require.NotEqual(t, user.UserID, user.Server.SignIn(user.Email).UserID)
}

func TestDeletionKeepsOtherUsersRecords(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherUser := server.CreateUser()
	pushNote(otherUser, "2026-11-01", "note").RequireStatus(http.StatusOK)

	server.CreateUser().Delete("/account").RequireStatus(http.StatusNoContent)

	require.Len(t, apitest.Decode[oapi.PullPage](otherUser.Get("/sync/pull")).Records, 1)
}

func TestFailedDeletionChangesNothing(t *testing.T) {
	t.Parallel()
	fixture := newAppleFixture(t)
	user := fixture.signInWithApple(nil)
	pushNote(user, "2026-11-01", "note").RequireStatus(http.StatusOK)
	fixture.ExecuteSQL(`
		CREATE TABLE restricting_references (user_id uuid REFERENCES users);
		INSERT INTO restricting_references SELECT id FROM users`)
	expectedRows := dumpTables(t, fixture.Server)

	user.Delete("/account").RequireStatus(http.StatusInternalServerError)

	require.Equal(t, expectedRows, dumpTables(t, fixture.Server))
}

func TestPushesDuringDeletionLeaveNoRecord(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()
	pushNote(user, "2026-11-01", "note").RequireStatus(http.StatusOK)

	var group sync.WaitGroup
	for dayIndex := range 20 {
		group.Go(func() { pushNote(user, fmt.Sprintf("2026-10-%02d", dayIndex+1), "note") })
	}
	response := user.Delete("/account")
	group.Wait()

	response.RequireStatus(http.StatusNoContent)
	require.Equal(t, []string{"deleted_users"}, listTablesContaining(t, user.Server, user.UserID.String()))
}
