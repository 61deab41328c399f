package apitest

import (
	"cmp"
	"context"
	"database/sql"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"tidelle/backend/dev/devdb"
	"tidelle/backend/internal/postgres"
	"tidelle/backend/migrations"
)

type migrator struct{}

func (migrator) Hash() (string, error) { return common.HashDirs(migrations.Files, "*.sql", ".") }

func (migrator) Migrate(_ context.Context, _ *sql.DB, config pgtestdb.Config) error {
	return postgres.Migrate(config.URL())
}

// CreateDatabase returns the URL of a new migrated database on the server at DATABASE_URL.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	serverURL, err := devdb.GetURL()
	require.NoError(t, err)
	password, _ := serverURL.User.Password()
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      serverURL.Hostname(),
		Port:                      cmp.Or(serverURL.Port(), "5432"),
		User:                      serverURL.User.Username(),
		Password:                  password,
		Database:                  "postgres",
		Options:                   serverURL.RawQuery,
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}
