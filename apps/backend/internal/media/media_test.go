package media_test

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/app"
	"tidelle/backend/internal/httpapi/oapi"
	"tidelle/backend/internal/media"
)

const audioContent = "0123456789"

func newMetadata(audioFile string) media.Metadata {
	return media.Metadata{
		Title: "Rain", Description: "Steady rain.", Kind: "sound", Category: "sleep",
		Artwork: "rain", DurationSec: 1800, AudioFile: audioFile,
	}
}

func writeFile(t *testing.T, directory, fileName, content string) {
	t.Helper()
	require.NoError(t, os.WriteFile(filepath.Join(directory, fileName), []byte(content), 0o600))
}

func writeTrack(t *testing.T, directory, id string, metadata media.Metadata) {
	t.Helper()
	content, err := json.Marshal(metadata)
	require.NoError(t, err)
	writeFile(t, directory, id+".json", string(content))
	writeFile(t, directory, metadata.AudioFile, audioContent)
}

// newMediaServer serves the free track "rain", followed by the premium track "fire".
func newMediaServer(t *testing.T) *apitest.Server {
	return apitest.NewServer(t, func(deps *app.Dependencies) {
		premiumMetadata := newMetadata("fire.m4a")
		premiumMetadata.Premium, premiumMetadata.SortOrder = true, 1
		writeTrack(t, deps.Config.MediaDirectory, "rain", newMetadata("rain.wav"))
		writeTrack(t, deps.Config.MediaDirectory, "fire", premiumMetadata)
	})
}

func TestEmptyMediaDirectoryListsNoTracks(t *testing.T) {
	t.Parallel()
	require.JSONEq(t, `{"tracks":[]}`, string(apitest.NewServer(t).CreateUser().Get("/tracks").Body))
}

func TestListDescribesTrackAndFile(t *testing.T) {
	t.Parallel()
	tracks := apitest.Decode[oapi.TrackList](newMediaServer(t).CreateUser().Get("/tracks")).Tracks

	require.Equal(t, oapi.Track{
		ID: "rain", Title: "Rain", Description: "Steady rain.", Kind: "sound", Category: "sleep",
		Artwork: "rain", DurationSec: 1800, FileName: "rain-84d89877f0d4041e.wav", SizeBytes: 10,
	}, tracks[0])
}

func TestListShowsPremiumTracksToFreeUser(t *testing.T) {
	t.Parallel()
	tracks := apitest.Decode[oapi.TrackList](newMediaServer(t).CreateUser().Get("/tracks")).Tracks

	require.True(t, tracks[1].Premium)
}

func TestFreeUserReceivesFreeTrack(t *testing.T) {
	t.Parallel()
	response := newMediaServer(t).CreateUser().Get("/tracks/rain/file")

	require.Equal(t, audioContent, string(response.Body))
	require.Equal(t, "audio/wav", response.Header.Get("Content-Type"))
}

func TestPremiumTrackRequiresSubscription(t *testing.T) {
	t.Parallel()
	newMediaServer(t).CreateUser().Get("/tracks/fire/file").RequireError(http.StatusForbidden, "premium_required")
}

func TestSubscriberReceivesPremiumTrack(t *testing.T) {
	t.Parallel()
	response := newMediaServer(t).CreatePremiumUser().Get("/tracks/fire/file")

	require.Equal(t, audioContent, string(response.Body))
	require.Equal(t, "audio/mp4", response.Header.Get("Content-Type"))
}

func TestRevalidationIsDeniedAfterPremiumExpires(t *testing.T) {
	t.Parallel()
	user := newMediaServer(t).CreatePremiumUser()
	headers := map[string]string{"If-None-Match": user.Get("/tracks/fire/file").Header.Get("ETag")}

	user.SetPremiumUntil(user.Server.Now())

	user.Send(http.MethodGet, "/tracks/fire/file", nil, headers).RequireError(http.StatusForbidden, "premium_required")
}

func TestRangeRequestReturnsPartialContent(t *testing.T) {
	t.Parallel()
	response := newMediaServer(t).CreateUser().Send(http.MethodGet, "/tracks/rain/file", nil, map[string]string{"Range": "bytes=2-4"})

	response.RequireStatus(http.StatusPartialContent)
	require.Equal(t, "234", string(response.Body))
}

func TestRangeOutsideFileIsRejected(t *testing.T) {
	t.Parallel()
	response := newMediaServer(t).CreateUser().Send(http.MethodGet, "/tracks/rain/file", nil, map[string]string{"Range": "bytes=50-"})

	response.RequireStatus(http.StatusRequestedRangeNotSatisfiable)
}

func TestMatchingETagReturnsNotModified(t *testing.T) {
	t.Parallel()
	user := newMediaServer(t).CreateUser()
	headers := map[string]string{"If-None-Match": user.Get("/tracks/rain/file").Header.Get("ETag")}

	user.Send(http.MethodGet, "/tracks/rain/file", nil, headers).RequireStatus(http.StatusNotModified)
}

func TestFileNameIsNotATrackID(t *testing.T) {
	t.Parallel()
	newMediaServer(t).CreateUser().Get("/tracks/fire.m4a/file").RequireError(http.StatusNotFound, "track_not_found")
}

func TestFileResponseOverridesServerWriteTimeout(t *testing.T) {
	t.Parallel()
	user := newMediaServer(t).CreateUser()
	httpServer := httptest.NewUnstartedServer(user.Server.App.Router)
	httpServer.Config.WriteTimeout = time.Nanosecond
	httpServer.Start()
	t.Cleanup(httpServer.Close)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, httpServer.URL+"/tracks/rain/file", nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+user.Token)

	response, err := httpServer.Client().Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.Equal(t, audioContent, string(body))
}
