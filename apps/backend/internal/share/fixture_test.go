package share_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/httpapi/oapi"
)

func buildPhaseRange(phase oapi.SharedPhaseRangePhase, startDate, endDate string) oapi.SharedPhaseRange {
	return oapi.SharedPhaseRange{Phase: phase, Dates: oapi.DateRange{StartDate: startDate, EndDate: endDate}}
}

// buildSnapshot describes a 30-day cycle in which apitest.StartTime is the last follicular day.
func buildSnapshot(user *apitest.Client) oapi.ShareSnapshot {
	return oapi.ShareSnapshot{
		SyncCursor: apitest.Decode[oapi.PullPage](user.Get("/sync/pull")).Cursor,
		TimeZone:   "Europe/Berlin",
		Prediction: &oapi.SharedPrediction{
			PhaseRanges: []oapi.SharedPhaseRange{
				buildPhaseRange("menstruation", "2026-11-01", "2026-11-05"),
				buildPhaseRange("follicular", "2026-11-06", "2026-11-10"),
				buildPhaseRange("fertile", "2026-11-11", "2026-11-15"),
				buildPhaseRange("ovulation", "2026-11-16", "2026-11-16"),
				buildPhaseRange("fertile", "2026-11-17", "2026-11-17"),
				buildPhaseRange("luteal", "2026-11-18", "2026-11-25"),
				buildPhaseRange("pms", "2026-11-26", "2026-12-01"),
			},
			NextPeriodStart: "2026-12-01",
			FertileWindow:   &oapi.DateRange{StartDate: "2026-11-11", EndDate: "2026-11-17"},
		},
	}
}

func postShare(user *apitest.Client, label string) apitest.Response {
	return user.Post("/shares", oapi.ShareCreation{Label: label, Snapshot: buildSnapshot(user)})
}

func createShare(user *apitest.Client) oapi.CreatedShare {
	return apitest.Decode[oapi.CreatedShare](postShare(user, "My partner"))
}

func createUserWithShare(t *testing.T, options ...apitest.Option) (*apitest.Client, oapi.CreatedShare) {
	user := apitest.NewServer(t, options...).CreatePremiumUser()
	return user, createShare(user)
}

func listShares(user *apitest.Client) oapi.ShareList {
	return apitest.Decode[oapi.ShareList](user.Get("/shares"))
}

func revokeShare(user *apitest.Client, link oapi.CreatedShare) {
	user.Delete("/shares/" + link.Share.ID.String()).RequireStatus(http.StatusNoContent)
}

func putSnapshot(user *apitest.Client, snapshot oapi.ShareSnapshot) apitest.Response {
	return user.Send(http.MethodPut, "/share-snapshot", snapshot, nil)
}

func getToken(link oapi.CreatedShare) string {
	return strings.TrimPrefix(link.URL, "https://tidelle.example/v/")
}

func openLink(server *apitest.Server, link oapi.CreatedShare) apitest.Response {
	return server.NewAnonymousClient().Get("/v/" + getToken(link))
}

// readPageBody omits the head, whose inline fonts can contain any short string.
func readPageBody(server *apitest.Server, link oapi.CreatedShare) string {
	_, body, _ := strings.Cut(string(openLink(server, link).Body), "<body>")
	return body
}

func pushTombstone(t *testing.T, user *apitest.Client, entity string) {
	record := map[string]any{"entity": entity, "id": "2026-11-01", "updatedAt": user.Server.Now().UnixMilli(), "mutationId": uuid.New()}
	response := apitest.Decode[json.RawMessage](user.Post("/sync/push", map[string]any{"records": []any{record}}))
	require.JSONEq(t, `{"results":[{"status":"applied"}]}`, string(response))
}
