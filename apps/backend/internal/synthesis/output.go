package synthesis

import (
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"runtime"

	"golang.org/x/sync/errgroup"

	"tidelle/backend/internal/media"
)

const (
	audioExtension = ".wav"
	// sortOrderStep reserves sortOrder values between the built-in tracks for an operator's recordings.
	sortOrderStep = 10
	cueSeconds    = 2
)

var notesHzByCueName = map[string][]float64{
	"inhale": {392, 523.25},
	"hold":   {440},
	"exhale": {392, 293.66},
	"finish": {392, 523.25, 659.25},
}

// WriteMissingTracks writes each built-in track that lacks its audio or metadata file in
// outputDirectory, and returns the number of tracks written.
func WriteMissingTracks(outputDirectory string) (int, error) {
	return writeMissingDefinitions(outputDirectory, library)
}

func writeMissingDefinitions(outputDirectory string, definitions []trackDefinition) (int, error) {
	if err := os.MkdirAll(outputDirectory, 0o755); err != nil {
		return 0, err
	}
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	trackCount := 0
	for index, definition := range definitions {
		basePath := filepath.Join(outputDirectory, definition.id)
		if isExistingFile(basePath+audioExtension) && isExistingFile(basePath+media.MetadataExtension) {
			continue
		}
		trackCount++
		group.Go(func() error { return writeTrack(basePath, definition, (index+1)*sortOrderStep) })
	}
	if err := group.Wait(); err != nil {
		return 0, fmt.Errorf("synthesize tracks into %q: %w", outputDirectory, err)
	}
	return trackCount, nil
}

// WriteBreathingCues writes the mono chimes that the app bundles for guided breathing.
func WriteBreathingCues(outputDirectory string) error {
	if err := os.MkdirAll(outputDirectory, 0o755); err != nil {
		return err
	}
	for cueName, notesHz := range notesHzByCueName {
		m := newMixer(cueSeconds, 0)
		addChime(m, notesHz)
		content := encodeWAV([][]float32{m.channels[leftChannel]}, 1)
		if err := writeFileAtomically(filepath.Join(outputDirectory, cueName+audioExtension), content); err != nil {
			return err
		}
	}
	return nil
}

func writeTrack(basePath string, definition trackDefinition, sortOrder int) error {
	metadata := definition.metadata
	metadata.SortOrder = sortOrder
	metadata.AudioFile = definition.id + audioExtension
	metadataJSON, err := json.MarshalIndent(metadata, "", "  ")
	if err != nil {
		return err
	}
	if err := writeFileAtomically(basePath+audioExtension, definition.renderWAV()); err != nil {
		return err
	}
	return writeFileAtomically(basePath+media.MetadataExtension, append(metadataJSON, '\n'))
}

// writeFileAtomically prevents an interrupted run from leaving a truncated file at path.
func writeFileAtomically(path string, content []byte) error {
	temporaryPath := fmt.Sprintf("%s.%d.tmp", path, os.Getpid())
	defer os.Remove(temporaryPath)
	if err := os.WriteFile(temporaryPath, content, 0o644); err != nil {
		return err
	}
	return os.Rename(temporaryPath, path)
}

func isExistingFile(path string) bool {
	_, err := os.Stat(path)
	return err == nil
}
