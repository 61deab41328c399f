package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/httpapi/oapi"
)

func addEmail(user *apitest.Client, email string) apitest.Response {
	return user.Send(http.MethodPut, "/account/email", oapi.EmailCredentials{Email: email, Code: user.Server.RequestCode(email)}, nil)
}

func TestAddedEmailSignsInToTheAppleAccount(t *testing.T) {
	t.Parallel()
	fixture := newAppleFixture(t)
	appleUser := fixture.signInWithApple(nil)

	addEmail(appleUser, "maya@example.com").RequireStatus(http.StatusOK)

	require.Equal(t, appleUser.UserID, fixture.SignIn("maya@example.com").UserID)
}

func TestAddingAnotherAccountsEmailConflicts(t *testing.T) {
	t.Parallel()
	fixture := newAppleFixture(t)

	addEmail(fixture.signInWithApple(nil), fixture.CreateUser().Email).RequireError(http.StatusConflict, "email_in_use")
}

func TestIncorrectCodeDoesNotRevealThatAnEmailIsInUse(t *testing.T) {
	t.Parallel()
	fixture := newAppleFixture(t)
	usedEmail := fixture.CreateUser().Email
	fixture.RequestCode(usedEmail)

	response := fixture.signInWithApple(nil).Send(http.MethodPut, "/account/email", oapi.EmailCredentials{Email: usedEmail, Code: "mismatch"}, nil)

	response.RequireError(http.StatusBadRequest, "code_incorrect")
}

func TestExistingEmailIsNotReplaced(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser()

	addEmail(user, "other@example.com").RequireError(http.StatusConflict, "email_already_set")
}
