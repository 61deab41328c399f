package synthesis

import (
	"encoding/binary"
	"math"
	"slices"
	"sync"
	"testing"
)

// renderedTrack is a track as a player decodes it.
type renderedTrack struct {
	sizeBytes int
	channels  [][]float32
}

// trackRenderers renders each track of library at most once for all tests.
var trackRenderers = createTrackRenderers()

func createTrackRenderers() map[string]func() renderedTrack {
	renderers := map[string]func() renderedTrack{}
	for _, definition := range library {
		renderers[definition.id] = sync.OnceValue(func() renderedTrack {
			file := definition.renderWAV()
			return renderedTrack{sizeBytes: len(file), channels: decodeWAV(file)}
		})
	}
	return renderers
}

func findDefinition(id string) trackDefinition {
	return library[slices.IndexFunc(library, func(definition trackDefinition) bool { return definition.id == id })]
}

func checkEveryTrack(t *testing.T, checkTrack func(*testing.T, renderedTrack)) {
	for id, renderTrack := range trackRenderers {
		t.Run(id, func(t *testing.T) {
			t.Parallel()
			checkTrack(t, renderTrack())
		})
	}
}

func decodeWAV(file []byte) [][]float32 {
	const channelCountOffset = 22
	channels := make([][]float32, binary.LittleEndian.Uint16(file[channelCountOffset:]))
	data, frameSize := file[wavHeaderSize:], len(channels)*bytesPerSample
	for channelIndex := range channels {
		samples := make([]float32, len(data)/frameSize)
		for frameIndex := range samples {
			value := binary.LittleEndian.Uint16(data[frameIndex*frameSize+channelIndex*bytesPerSample:])
			samples[frameIndex] = float32(int16(value)) / math.MaxInt16
		}
		channels[channelIndex] = samples
	}
	return channels
}

// measurePower returns the power of samples at frequencyHz with the Goertzel algorithm.
func measurePower(samples []float32, frequencyHz float64) float64 {
	coefficient := 2 * math.Cos(2*math.Pi*frequencyHz/sampleRate)
	var current, previous float64
	for _, sample := range samples {
		current, previous = float64(sample)+coefficient*current-previous, current
	}
	squaredMagnitude := current*current + previous*previous - coefficient*current*previous
	return 2 * squaredMagnitude / math.Pow(float64(len(samples)), 2)
}

// measurePowerFraction returns the fraction of the second second's power that is at frequencyHz.
// A window of one second has no response to a tone that is 1 Hz away.
func measurePowerFraction(samples []float32, frequencyHz float64) float64 {
	window := samples[sampleRate : 2*sampleRate]
	var energy float64
	for _, sample := range window {
		energy += float64(sample * sample)
	}
	return measurePower(window, frequencyHz) / (energy / sampleRate)
}

// measureDensityDecibels returns the relative spectral density at frequencyHz.
func measureDensityDecibels(samples []float32, frequencyHz float64) float64 {
	const segmentFrameCount = 1000
	var power float64
	for segment := range slices.Chunk(samples, segmentFrameCount) {
		power += measurePower(segment, frequencyHz)
	}
	return 10 * math.Log10(power)
}

// measureMaxCurvature returns the largest second difference, which a discontinuity makes large.
func measureMaxCurvature(samples []float32) float64 {
	var maxCurvature float64
	for index := 2; index < len(samples); index++ {
		maxCurvature = max(maxCurvature, math.Abs(float64(samples[index]-2*samples[index-1]+samples[index-2])))
	}
	return maxCurvature
}

// hasLoopClick compares the loop point with the 50 ms on either side of it.
func hasLoopClick(samples []float32) bool {
	const contextFrameCount = sampleRate / 20
	head, tail := samples[:contextFrameCount], samples[len(samples)-contextFrameCount:]
	loopPoint := slices.Concat(tail[contextFrameCount-2:], head[:2])
	return measureMaxCurvature(loopPoint) > max(measureMaxCurvature(head), measureMaxCurvature(tail))
}
