package circle_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/httpapi/oapi"
)

func getMembership(user *apitest.Client) oapi.CircleMembership {
	return apitest.Decode[oapi.CircleMembership](user.Get("/circle/membership"))
}

func TestSupportContactIsPublic(t *testing.T) {
	t.Parallel()
	contact := apitest.Decode[oapi.SupportContact](apitest.NewServer(t).NewAnonymousClient().Get("/support"))

	require.Equal(t, "support@tidelle.example", contact.Email)
}

func TestNewUserHasNotAcceptedRules(t *testing.T) {
	t.Parallel()
	require.False(t, getMembership(apitest.NewServer(t).CreateUser()).RulesAccepted)
}

func TestAcceptingRulesIsIdempotent(t *testing.T) {
	t.Parallel()
	reader := createReader(apitest.NewServer(t))

	require.True(t, getMembership(acceptRules(reader)).RulesAccepted)
}

func TestOperationsRequireAcceptedRules(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	post := createPost(createAuthor(server), "post")
	user := server.CreatePremiumUser()

	for _, response := range []apitest.Response{
		user.Get(feedPath),
		user.Get(getPostPath(post)),
		user.Get(getPostPath(post) + "/replies"),
		user.Post("/posts", buildPost("post")),
		user.Post(getPostPath(post)+"/block", nil),
		reportPost(user, post),
	} {
		response.RequireError(http.StatusForbidden, "rules_not_accepted")
	}
}
