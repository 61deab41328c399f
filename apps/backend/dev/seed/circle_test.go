package seed

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tidelle/backend/dev/fakestore"
	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/app"
)

func TestSeedingCircleTwiceCreatesEachThreadOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(deps *app.Dependencies) {
		store, err := fakestore.Open(t.Context(), deps.Pool, deps.Now)
		require.NoError(t, err)
		deps.PurchaseVerifier = store
	})
	seeder := Seeder{Pool: server.Pool, Server: server.App.Server}

	require.NoError(t, seeder.seedCircle(t.Context()))
	require.NoError(t, seeder.seedCircle(t.Context()))

	require.Equal(t, len(sampleThreads), server.CountRows("posts WHERE parent_id IS NULL"))
}
