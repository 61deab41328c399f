package appleid_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/appleid"
	"tidelle/backend/internal/config"
)

func TestMalformedPrivateKeyIsRejectedAtStartup(t *testing.T) {
	_, err := appleid.NewClient(config.Apple{ClientID: "app.tidelle.mobile", PrivateKey: "not PEM"}, appleid.Endpoints{}, time.Now)

	require.ErrorContains(t, err, "APPLE_PRIVATE_KEY")
}
