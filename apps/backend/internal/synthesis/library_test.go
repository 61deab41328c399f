package synthesis

import (
	"bytes"
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestEachCategoryHasOneFreeTrack(t *testing.T) {
	var freeCategories []string
	for _, definition := range library {
		if !definition.metadata.Premium {
			freeCategories = append(freeCategories, definition.metadata.Category)
		}
	}

	require.ElementsMatch(t, []string{"relax", "sleep", "focus", "rest"}, freeCategories)
}

func TestTracksAreAtMostSixMegabytes(t *testing.T) {
	checkEveryTrack(t, func(t *testing.T, track renderedTrack) {
		require.LessOrEqual(t, track.sizeBytes, 6_000_000)
	})
}

func TestLoudnessMeterMatchesReferenceTone(t *testing.T) {
	m := newMixer(1, 0)
	m.addTone(leftChannel, 997, newConstant(1))

	require.InDelta(t, -3.01, measureLoudness(m.channels[:]), 0.05)
}

func TestTracksHaveEqualLoudness(t *testing.T) {
	checkEveryTrack(t, func(t *testing.T, track renderedTrack) {
		require.InDelta(t, targetLoudnessLUFS, measureLoudness(track.channels), 0.1)
	})
}

func TestPeaksHaveThreeDecibelsOfHeadroom(t *testing.T) {
	checkEveryTrack(t, func(t *testing.T, track renderedTrack) {
		for _, samples := range track.channels {
			require.Less(t, max(slices.Max(samples), -slices.Min(samples)), float32(0.707))
		}
	})
}

func TestLoopPointHasNoClick(t *testing.T) {
	checkEveryTrack(t, func(t *testing.T, track renderedTrack) {
		require.False(t, slices.ContainsFunc(track.channels, hasLoopClick))
	})
}

func TestTruncatedLoopHasClick(t *testing.T) {
	require.True(t, hasLoopClick(trackRenderers["warm-glow"]().channels[leftChannel][20:]))
}

func TestSustainedTonesHaveStatedFrequency(t *testing.T) {
	for id, frequencyHz := range map[string]float64{"warm-glow": 432, "singing-bowl": 528} {
		t.Run(id, func(t *testing.T) {
			require.Contains(t, findDefinition(id).metadata.Title, fmt.Sprintf(" %g Hz", frequencyHz))
			for _, samples := range trackRenderers[id]().channels {
				require.Greater(t, measurePowerFraction(samples, frequencyHz), 0.5)
			}
		})
	}
}

func TestBinauralChannelsDifferByStatedFrequency(t *testing.T) {
	testCases := map[string]struct{ leftHz, rightHz float64 }{
		"deep-night":  {140, 142},
		"daydream":    {174, 180},
		"still-water": {210, 220},
		"clear-sky":   {264, 280},
	}
	for id, expected := range testCases {
		t.Run(id, func(t *testing.T) {
			channels := trackRenderers[id]().channels

			require.Contains(t, findDefinition(id).metadata.Title, fmt.Sprintf(" %g Hz", expected.rightHz-expected.leftHz))
			require.Greater(t, measurePowerFraction(channels[leftChannel], expected.leftHz), 0.5)
			require.Greater(t, measurePowerFraction(channels[rightChannel], expected.rightHz), 0.5)
		})
	}
}

func TestNoiseHasSpectralSlopeOfItsColor(t *testing.T) {
	const lowHz, highHz, octaveCount = 250, 4000, 4
	for id, expectedDecibelsPerOctave := range map[string]float64{"pink-noise": -3, "brown-noise": -6} {
		t.Run(id, func(t *testing.T) {
			samples := trackRenderers[id]().channels[leftChannel]

			slope := (measureDensityDecibels(samples, highHz) - measureDensityDecibels(samples, lowHz)) / octaveCount

			require.InDelta(t, expectedDecibelsPerOctave, slope, 0.3)
		})
	}
}

func TestRenderingIsDeterministic(t *testing.T) {
	definition := trackDefinition{id: "rain", loopSeconds: 1, addLayers: addRain}

	require.True(t, bytes.Equal(definition.renderWAV(), definition.renderWAV()))
}
