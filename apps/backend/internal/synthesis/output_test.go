package synthesis

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/media"
)

// writeShortLibrary writes the built-in tracks as one-second loops.
func writeShortLibrary(t *testing.T, outputDirectory string) (trackCount int) {
	t.Helper()
	definitions := make([]trackDefinition, len(library))
	for index, definition := range library {
		definitions[index] = trackDefinition{id: definition.id, loopSeconds: 1, addLayers: addBrownNoise, metadata: definition.metadata}
	}
	trackCount, err := writeMissingDefinitions(outputDirectory, definitions)
	require.NoError(t, err)
	return trackCount
}

func TestOutputIsValidMediaDirectory(t *testing.T) {
	outputDirectory := filepath.Join(t.TempDir(), "media")
	writeShortLibrary(t, outputDirectory)

	service, err := media.NewService(outputDirectory, nil)

	require.NoError(t, err)
	require.Len(t, service.ListTracks(), 14)
}

func TestOnlyMissingTracksAreWritten(t *testing.T) {
	outputDirectory := t.TempDir()
	writeShortLibrary(t, outputDirectory)
	require.NoError(t, os.Remove(filepath.Join(outputDirectory, "embers.wav")))

	require.Equal(t, 1, writeShortLibrary(t, outputDirectory))
}

func TestBreathingCuesStartAndEndInSilence(t *testing.T) {
	outputDirectory := t.TempDir()
	require.NoError(t, WriteBreathingCues(outputDirectory))

	for cueName := range notesHzByCueName {
		file, err := os.ReadFile(filepath.Join(outputDirectory, cueName+audioExtension))
		require.NoError(t, err)
		samples := decodeWAV(file)[0]
		require.Equal(t, []float32{0, 0}, []float32{samples[0], samples[len(samples)-1]}, cueName)
	}
}

func BenchmarkWriteLibrary(b *testing.B) {
	for b.Loop() {
		_, err := WriteMissingTracks(b.TempDir())
		require.NoError(b, err)
	}
}
