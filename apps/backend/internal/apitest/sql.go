package apitest

import "github.com/stretchr/testify/require"

// ExecuteSQL runs statement on the server's database.
func (s *Server) ExecuteSQL(statement string, arguments ...any) {
	s.t.Helper()
	_, err := s.Pool.Exec(s.t.Context(), statement, arguments...)
	require.NoError(s.t, err)
}

// CountRows returns the row count of fromClause, a table name with an optional WHERE clause.
func (s *Server) CountRows(fromClause string, arguments ...any) int {
	s.t.Helper()
	var rowCount int
	require.NoError(s.t, s.Pool.QueryRow(s.t.Context(), "SELECT count(*) FROM "+fromClause, arguments...).Scan(&rowCount))
	return rowCount
}
