package account_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// A new table that references users fails this test until populatedFixture writes to it.
func TestPopulatedUserOccursInEveryTableThatReferencesUsers(t *testing.T) {
	t.Parallel()
	fixture := newPopulatedFixture(t)

	referencingTables := queryStrings(t, fixture.Server, "SELECT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'users'::regclass")

	require.Subset(t, listTablesContaining(t, fixture.Server, fixture.user.UserID.String()), referencingTables)
}

func TestDeletionLeavesOnlyTheTombstoneInAnyTable(t *testing.T) {
	t.Parallel()
	fixture := newPopulatedFixture(t)

	fixture.user.Delete("/account").RequireStatus(http.StatusNoContent)

	require.Equal(t, []string{"deleted_users"}, listTablesContaining(t, fixture.Server, fixture.user.UserID.String(), userMarker))
}

// Unlike a search for values, this also finds hashed and encrypted rows.
func TestDeletingEveryUserEmptiesAllTablesWithUserData(t *testing.T) {
	t.Parallel()
	fixture := newPopulatedFixture(t)

	fixture.user.Delete("/account").RequireStatus(http.StatusNoContent)
	fixture.otherUser.Delete("/account").RequireStatus(http.StatusNoContent)
	require.NoError(t, fixture.RunJob("revoke_apple_tokens"))
	require.NoError(t, fixture.RunJob("revoke_google_grants"))

	rowsByTable := dumpTables(t, fixture.Server)
	isIPLimit := func(row string) bool { return strings.Contains(row, `_ip"`) }
	rowsByTable["rate_limits"] = slices.DeleteFunc(rowsByTable["rate_limits"], isIPLimit)
	maps.DeleteFunc(rowsByTable, func(_ string, rows []string) bool { return len(rows) == 0 })
	expectedTables := []string{"deleted_users", "moderation_actions", "schema_migrations", "sync_epoch"}
	require.Equal(t, expectedTables, slices.Sorted(maps.Keys(rowsByTable)), "rows: %v", rowsByTable)
}
