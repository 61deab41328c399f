// Command synthesize writes the built-in audio library, or the app's breathing cues, to a directory.
package main

import (
	"errors"
	"fmt"
	"os"

	"tidelle/backend/internal/synthesis"
)

var errUsage = errors.New("usage: synthesize (tracks | cues) OUTPUT_DIRECTORY")

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(args []string) error {
	switch {
	case len(args) == 2 && args[0] == "tracks":
		trackCount, err := synthesis.WriteMissingTracks(args[1])
		if err == nil {
			fmt.Printf("Synthesized %d missing tracks into %s\n", trackCount, args[1])
		}
		return err
	case len(args) == 2 && args[0] == "cues":
		return synthesis.WriteBreathingCues(args[1])
	default:
		return errUsage
	}
}
