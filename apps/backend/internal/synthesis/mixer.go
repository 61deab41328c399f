// Package synthesis generates the built-in audio library from fixed seeds.
//
// Every layer is periodic in the loop length, so a loop needs no crossfade: noise and events wrap
// around the end, and tones and modulations complete a whole number of cycles.
package synthesis

import (
	"math"
	"math/cmplx"
	"math/rand/v2"
)

const (
	sampleRate = 32_000
	// blockFrameCount is the number of frames between evaluations of a curve. It divides sampleRate.
	blockFrameCount = 128
	// filterWarmupFrameCount frames of the loop's end bring a filter to its state at frame 0.
	filterWarmupFrameCount = 64 * blockFrameCount
	// decayTimeConstantCount time constants attenuate a resonance by 69 dB.
	decayTimeConstantCount = 8

	leftChannel  = 0
	rightChannel = 1
)

// mixer accumulates the layers of one stereo loop.
type mixer struct {
	channels    [2][]float32
	loopSeconds float64
	random      *rand.Rand
	// whiteNoise is shared by the noise layers, each of which reads it from a random offset.
	whiteNoise []float32
}

func newMixer(loopSeconds int, seed uint64) *mixer {
	frameCount := loopSeconds * sampleRate
	random := rand.New(rand.NewPCG(seed, 0))
	whiteNoise := make([]float32, frameCount)
	for index := range whiteNoise {
		whiteNoise[index] = 2*random.Float32() - 1
	}
	return &mixer{
		channels:    [2][]float32{make([]float32, frameCount), make([]float32, frameCount)},
		loopSeconds: float64(loopSeconds),
		random:      random,
		whiteNoise:  whiteNoise,
	}
}

// noiseBand is band-pass filtered noise that is uncorrelated between the channels.
type noiseBand struct {
	centerHz curve
	// quality is the center frequency divided by the bandwidth.
	quality float64
	gain    curve
}

// addNoise uses a trapezoidal state-variable filter, which stays stable while centerHz changes.
func (m *mixer) addNoise(band noiseBand) {
	noise := m.whiteNoise
	frameCount := len(noise)
	damping := 1 / band.quality
	for _, samples := range m.channels {
		noiseOffset := m.random.IntN(frameCount/blockFrameCount) * blockFrameCount
		var bandState, lowState float64
		for blockStart := -filterWarmupFrameCount; blockStart < frameCount; blockStart += blockFrameCount {
			gain, gainStep := m.interpolateBlock(band.gain, blockStart)
			coefficient := math.Tan(math.Pi * band.centerHz(m.getPhase(blockStart)) / sampleRate)
			scale := 1 / (1 + coefficient*(coefficient+damping))
			noiseStart := (blockStart + noiseOffset + frameCount) % frameCount
			for index, input := range noise[noiseStart : noiseStart+blockFrameCount] {
				bandOutput := scale * (bandState + coefficient*(float64(input)-lowState))
				bandState = 2*bandOutput - bandState
				lowState += 2 * coefficient * bandOutput
				if blockStart >= 0 {
					samples[blockStart+index] += float32(gain * damping * bandOutput)
				}
				gain += gainStep
			}
		}
	}
}

// addTone adds a sustained sine, rounding frequencyHz to a whole number of cycles per loop.
func (m *mixer) addTone(channelIndex int, frequencyHz float64, gainCurve curve) {
	samples := m.channels[channelIndex]
	cycleCount := math.Round(frequencyHz * m.loopSeconds)
	rotation := cmplx.Rect(1, 2*math.Pi*cycleCount/float64(len(samples)))
	phasor := complex(1, 0)
	for blockStart := 0; blockStart < len(samples); blockStart += blockFrameCount {
		gain, gainStep := m.interpolateBlock(gainCurve, blockStart)
		for index := range blockFrameCount {
			samples[blockStart+index] += float32(gain * imag(phasor))
			phasor *= rotation
			gain += gainStep
		}
	}
}

// resonance is a decaying sine, such as a raindrop, a bubble or one partial of a bell.
type resonance struct {
	startSeconds float64
	frequencyHz  float64
	// sweepHzPerSecond changes the frequency linearly.
	sweepHzPerSecond float64
	// attackSeconds and decaySeconds are the time constants of the exponential envelope.
	attackSeconds float64
	decaySeconds  float64
	gain          float64
	// pan ranges from -1 (left) to 1 (right).
	pan float64
}

func (m *mixer) addResonance(event resonance) {
	left, right := m.channels[leftChannel], m.channels[rightChannel]
	rightGain, leftGain := math.Sincos((event.pan + 1) * math.Pi / 4)
	rotation := cmplx.Rect(math.Exp(-1/(event.decaySeconds*sampleRate)), 2*math.Pi*event.frequencyHz/sampleRate)
	sweep := cmplx.Rect(1, 2*math.Pi*event.sweepHzPerSecond/(sampleRate*sampleRate))
	attackFactor := math.Exp(-1 / (event.attackSeconds * sampleRate))
	phasor, attenuation := complex(event.gain, 0), 1.0
	startFrame := int(event.startSeconds * sampleRate)
	for offset := range int(decayTimeConstantCount * event.decaySeconds * sampleRate) {
		sample := (1 - attenuation) * imag(phasor)
		index := (startFrame + offset) % len(left)
		left[index] += float32(leftGain * sample)
		right[index] += float32(rightGain * sample)
		phasor *= rotation
		rotation *= sweep
		// The lower bound avoids subnormal arithmetic, which is slow.
		attenuation = max(attenuation*attackFactor, 1e-9)
	}
}

func (m *mixer) getPhase(frameIndex int) float64 {
	return float64(frameIndex) / (m.loopSeconds * sampleRate)
}

// interpolateBlock returns the value of source at blockStart and its change per frame.
func (m *mixer) interpolateBlock(source curve, blockStart int) (value, step float64) {
	value = source(m.getPhase(blockStart))
	return value, (source(m.getPhase(blockStart+blockFrameCount)) - value) / blockFrameCount
}

func (m *mixer) sampleUniform(minimum, maximum float64) float64 {
	return minimum + (maximum-minimum)*m.random.Float64()
}

func (m *mixer) sampleLogUniform(minimum, maximum float64) float64 {
	return minimum * math.Pow(maximum/minimum, m.random.Float64())
}

// sampleEventTimes returns uniformly distributed start times in seconds.
func (m *mixer) sampleEventTimes(eventsPerSecond float64) []float64 {
	times := make([]float64, int(eventsPerSecond*m.loopSeconds))
	for index := range times {
		times[index] = m.sampleUniform(0, m.loopSeconds)
	}
	return times
}
