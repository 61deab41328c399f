package main

import (
	"fmt"

	"tidelle/backend/internal/synthesis"
)

func generateMissingMedia(mediaDirectory string) error {
	trackCount, err := synthesis.WriteMissingTracks(mediaDirectory)
	if trackCount > 0 {
		fmt.Printf("Synthesized %d audio tracks into %s\n", trackCount, mediaDirectory)
	}
	return err
}
