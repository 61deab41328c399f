package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/httpapi/oapi"
)

func updateDisplayName(user *apitest.Client, displayName string) apitest.Response {
	return user.Send(http.MethodPatch, "/account", oapi.AccountUpdate{DisplayName: displayName}, nil)
}

func TestDisplayNameIsStoredWithCollapsedWhitespace(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()

	updateDisplayName(user, "  Zoë \n Li ")

	require.Equal(t, "Zoë Li", *apitest.Decode[oapi.Account](user.Get("/account")).DisplayName)
}

func TestReservedDisplayNamesAreRejected(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()

	for _, displayName := range []string{"Anonymous", "ÁNONYMOUS 2", "m.o.d.e.r.a.t.o.r", "Team Tidelle"} {
		updateDisplayName(user, displayName).RequireError(http.StatusBadRequest, "display_name_reserved")
	}
}
