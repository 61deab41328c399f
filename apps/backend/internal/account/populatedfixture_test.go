package account_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidelle/backend/dev/fakegoogle"
	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/app"
	"tidelle/backend/internal/httpapi/oapi"
	"tidelle/backend/internal/subscription"
)

// userMarker is part of every text that the populated user submits.
const userMarker = "populated-user"

// populatedFixture has a user who has used every feature, and another who interacted with her.
type populatedFixture struct {
	*appleFixture
	user      *apitest.Client
	otherUser *apitest.Client
}

// acceptingVerifier treats a receipt as the transaction id of an active yearly purchase.
type acceptingVerifier struct{ subscription.RejectingVerifier }

func (acceptingVerifier) VerifyReceipt(_ context.Context, receipt string) (subscription.Purchase, error) {
	return subscription.Purchase{
		OriginalTransactionID: receipt, PlanID: subscription.PlanYearly, ExpiresAt: apitest.StartTime.AddDate(1, 0, 0),
	}, nil
}

func newPopulatedFixture(t *testing.T, options ...apitest.Option) *populatedFixture {
	googleServer := httptest.NewServer(fakegoogle.NewServer())
	t.Cleanup(googleServer.Close)
	installFakes := func(deps *app.Dependencies) {
		deps.PurchaseVerifier = acceptingVerifier{}
		deps.Config.Google = fakegoogle.Credentials
		deps.GoogleEndpoints = fakegoogle.BuildEndpoints(googleServer.URL)
	}
	f := &populatedFixture{appleFixture: newAppleFixture(t, append(options, installFakes)...)}
	email := userMarker + "@example.com"
	f.user = f.signInWithApple(jwt.MapClaims{"sub": userMarker, "email": email, "email_verified": true})
	f.otherUser = f.CreatePremiumUser()

	f.RequestCode(email)
	updateDisplayName(f.user, userMarker).RequireStatus(http.StatusOK)
	pushNote(f.user, "2026-11-01", userMarker).RequireStatus(http.StatusOK)
	f.user.Post("/subscription/receipts", oapi.ReceiptSubmission{Receipt: userMarker}).RequireStatus(http.StatusOK)
	f.populateShares()
	f.populateCircle()
	f.populateCalendar(googleServer.Client())
	return f
}

func (f *populatedFixture) populateShares() {
	snapshot := oapi.ShareSnapshot{SyncCursor: apitest.Decode[oapi.PullPage](f.user.Get("/sync/pull")).Cursor, TimeZone: "Europe/Berlin"}
	apitest.Decode[oapi.CreatedShare](f.user.Post("/shares", oapi.ShareCreation{Label: userMarker, Snapshot: snapshot}))
}

func createPost(author *apitest.Client, parentID *uuid.UUID, body string) uuid.UUID {
	newPost := oapi.NewPost{Group: oapi.GroupSlugPmsSos, ParentID: parentID, Body: body, IsAnonymous: true, IdempotencyKey: uuid.New()}
	return apitest.Decode[oapi.Post](author.Post("/posts", newPost)).ID
}

func (f *populatedFixture) populateCircle() {
	for _, member := range []*apitest.Client{f.user, f.otherUser} {
		member.Post("/circle/membership", nil).RequireStatus(http.StatusNoContent)
	}
	f.user.GrantModeratorRole()
	ownPostID, otherPostID := createPost(f.user, nil, userMarker), createPost(f.otherUser, nil, "post")
	createPost(f.otherUser, &ownPostID, "reply")
	createPost(f.user, &otherPostID, userMarker)

	ownPostPath, otherPostPath := "/posts/"+ownPostID.String(), "/posts/"+otherPostID.String()
	for _, response := range []apitest.Response{
		f.user.Post(otherPostPath+"/report", oapi.PostReport{Reason: oapi.ReportReasonSpam}),
		f.user.Post(otherPostPath+"/block", nil),
		f.otherUser.Post(ownPostPath+"/block", nil),
		f.user.Post("/moderation"+otherPostPath+"/actions", oapi.ModerationRequest{Action: oapi.ModerationActionHide}),
	} {
		response.RequireStatus(http.StatusNoContent)
	}
}

// populateCalendar leaves a connected calendar and an unfinished authorization.
func (f *populatedFixture) populateCalendar(googleClient *http.Client) {
	startAuthorization := func() *url.URL {
		consentURL, err := url.Parse(apitest.Decode[oapi.CalendarAuthorization](f.user.Post("/calendar/authorization", nil)).URL)
		require.NoError(f.t, err)
		return consentURL
	}
	consentURL := startAuthorization()
	googleClient.CheckRedirect = func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
	response, err := googleClient.PostForm(consentURL.String(), url.Values{"decision": {"allow"}, "granted_scope": consentURL.Query()["scope"]})
	require.NoError(f.t, err)
	defer response.Body.Close()
	callbackURL, err := response.Location()
	require.NoError(f.t, err)
	result := oapi.CalendarAuthorizationResult{State: callbackURL.Query().Get("state"), Code: callbackURL.Query().Get("code")}
	f.user.Post("/calendar/connection", result).RequireStatus(http.StatusNoContent)
	startAuthorization()
}
