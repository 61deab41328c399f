package seed

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
)

func TestSeedingCircleTwiceCreatesEachThreadOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	seeder := Seeder{Pool: server.Pool, Server: server.App.Server}

	require.NoError(t, seeder.seedCircle(t.Context()))
	require.NoError(t, seeder.seedCircle(t.Context()))

	var threadCount int
	require.NoError(t, server.Pool.QueryRow(t.Context(), "SELECT count(*) FROM posts WHERE parent_id IS NULL").Scan(&threadCount))
	require.Equal(t, len(sampleThreads), threadCount)
}
