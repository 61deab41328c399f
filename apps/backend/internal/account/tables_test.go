package account_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
)

func queryStrings(t *testing.T, server *apitest.Server, statement string) []string {
	rows, err := server.Pool.Query(t.Context(), statement)
	require.NoError(t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return values
}

// dumpTables returns the rows of every table as JSON text, keyed by table name.
func dumpTables(t *testing.T, server *apitest.Server) map[string][]string {
	rowsByTable := map[string][]string{}
	for _, table := range queryStrings(t, server, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'") {
		rowsByTable[table] = queryStrings(t, server, "SELECT to_jsonb(stored)::text FROM "+pgx.Identifier{table}.Sanitize()+" AS stored ORDER BY 1")
	}
	return rowsByTable
}

// listTablesContaining returns the sorted names of the tables in which any of values occurs.
func listTablesContaining(t *testing.T, server *apitest.Server, values ...string) []string {
	var tables []string
	for table, rows := range dumpTables(t, server) {
		content := strings.Join(rows, "\n")
		if slices.ContainsFunc(values, func(value string) bool { return strings.Contains(content, value) }) {
			tables = append(tables, table)
		}
	}
	slices.Sort(tables)
	return tables
}
