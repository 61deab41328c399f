package media_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/media"
)

func requireLoadError(t *testing.T, directory, expectedText string) {
	t.Helper()
	_, err := media.NewService(directory, nil)
	require.ErrorContains(t, err, expectedText)
}

func TestMissingMediaDirectoryHasNoTracks(t *testing.T) {
	service, err := media.NewService(filepath.Join(t.TempDir(), "missing"), nil)

	require.NoError(t, err)
	require.Empty(t, service.ListTracks())
}

func TestCatalogRejectsUnknownField(t *testing.T) {
	directory := t.TempDir()
	writeFile(t, directory, "rain.json", `{"isPremium": true}`)

	requireLoadError(t, directory, `rain.json: json: unknown field "isPremium"`)
}

func TestCatalogRejectsUnknownCategory(t *testing.T) {
	directory := t.TempDir()
	metadata := newMetadata("rain.wav")
	metadata.Category = "workout"
	writeTrack(t, directory, "rain", metadata)

	requireLoadError(t, directory, "Category")
}

func TestCatalogRejectsUnsupportedFormat(t *testing.T) {
	directory := t.TempDir()
	writeTrack(t, directory, "rain", newMetadata("rain.ogg"))

	requireLoadError(t, directory, `audioFile "rain.ogg"`)
}

func TestCatalogRejectsIDThatNeedsURLEscaping(t *testing.T) {
	directory := t.TempDir()
	writeTrack(t, directory, "night rain", newMetadata("rain.wav"))

	requireLoadError(t, directory, `track id "night rain"`)
}

func TestCatalogRejectsMissingAudioFile(t *testing.T) {
	directory := t.TempDir()
	writeTrack(t, directory, "rain", newMetadata("rain.wav"))
	require.NoError(t, os.Remove(filepath.Join(directory, "rain.wav")))

	requireLoadError(t, directory, "rain.wav")
}
