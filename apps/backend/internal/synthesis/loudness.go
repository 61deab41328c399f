package synthesis

import "math"

// targetLoudnessLUFS leaves headroom for the peaks of crackles and raindrops.
const targetLoudnessLUFS = -23

// biquad holds the coefficients of a second-order filter, with a0 normalized to 1.
type biquad struct{ b0, b1, b2, a1, a2 float64 }

// newKWeightingFilters returns the two ITU-R BS.1770 filter stages, derived for sampleRate.
func newKWeightingFilters() (shelf, highPass biquad) {
	const shelfHz, shelfQuality, shelfGain = 1681.97, 0.70718, 1.58486
	k := math.Tan(math.Pi * shelfHz / sampleRate)
	a0 := 1 + k/shelfQuality + k*k
	bandTerm := math.Sqrt(shelfGain) * k / shelfQuality
	shelf = biquad{
		b0: (shelfGain + bandTerm + k*k) / a0, b1: 2 * (k*k - shelfGain) / a0, b2: (shelfGain - bandTerm + k*k) / a0,
		a1: 2 * (k*k - 1) / a0, a2: (1 - k/shelfQuality + k*k) / a0,
	}

	const highPassHz, highPassQuality = 38.135, 0.50033
	k = math.Tan(math.Pi * highPassHz / sampleRate)
	a0 = 1 + k/highPassQuality + k*k
	highPass = biquad{b0: 1, b1: -2, b2: 1, a1: 2 * (k*k - 1) / a0, a2: (1 - k/highPassQuality + k*k) / a0}
	return shelf, highPass
}

// measureLoudness returns the ungated ITU-R BS.1770 loudness of channels in LUFS.
func measureLoudness(channels [][]float32) float64 {
	shelf, highPass := newKWeightingFilters()
	var energy float64
	for _, samples := range channels {
		// x is the input, y the shelf output and z the high-pass output; a suffix is a delay in frames.
		var x1, x2, y1, y2, z1, z2 float64
		for _, sample := range samples {
			x := float64(sample)
			y := shelf.b0*x + shelf.b1*x1 + shelf.b2*x2 - shelf.a1*y1 - shelf.a2*y2
			z := highPass.b0*y + highPass.b1*y1 + highPass.b2*y2 - highPass.a1*z1 - highPass.a2*z2
			x1, x2, y1, y2, z1, z2 = x, x1, y, y1, z, z1
			energy += z * z
		}
	}
	return -0.691 + 10*math.Log10(energy/float64(len(channels[0])))
}

func calculateNormalizationGain(channels [][]float32) float64 {
	return math.Pow(10, (targetLoudnessLUFS-measureLoudness(channels))/20)
}
