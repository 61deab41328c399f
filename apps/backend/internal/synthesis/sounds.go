package synthesis

import "math"

func addRain(m *mixer) {
	intensity := m.newRandomSpline(7)
	m.addNoise(noiseBand{centerHz: newConstant(140), quality: 0.6, gain: m.newRandomSpline(5).mapRange(0.7, 1.1)})
	m.addNoise(noiseBand{centerHz: newConstant(900), quality: 0.5, gain: intensity.mapRange(0.28, 0.36)})
	m.addNoise(noiseBand{centerHz: intensity.mapRange(3200, 4200), quality: 0.8, gain: intensity.mapRange(0.1, 0.15)})
	// Distant drops.
	for _, startSeconds := range m.sampleEventTimes(220) {
		m.addResonance(resonance{
			startSeconds: startSeconds, frequencyHz: m.sampleLogUniform(1400, 7500),
			attackSeconds: 0.0001, decaySeconds: m.sampleLogUniform(0.0003, 0.0012),
			gain: m.sampleLogUniform(0.05, 0.55), pan: m.sampleUniform(-1, 1),
		})
	}
	// Drops that fall into water.
	for _, startSeconds := range m.sampleEventTimes(3) {
		addBubble(m, startSeconds, m.sampleLogUniform(800, 2400), m.sampleLogUniform(0.06, 0.28))
	}
}

// addBubble adds an air bubble in water: a smaller one is higher and shorter, and each rises in pitch.
func addBubble(m *mixer, startSeconds, frequencyHz, gain float64) {
	decaySeconds := 9 / frequencyHz
	m.addResonance(resonance{
		startSeconds: startSeconds, frequencyHz: frequencyHz, sweepHzPerSecond: 0.1 * frequencyHz / decaySeconds,
		attackSeconds: 0.0008, decaySeconds: decaySeconds, gain: gain, pan: m.sampleUniform(-0.9, 0.9),
	})
}

func addWaves(m *mixer) {
	// Each row is one wave that rises, breaks and recedes.
	swell := newSpline(
		0.25, 0.6, 1, 0.7, 0.42, 0.22, 0.1, 0.03, 0.05,
		0.18, 0.45, 0.72, 0.5, 0.27, 0.12, 0.04, 0,
		0.1, 0.3, 0.62, 0.95, 0.74, 0.46, 0.26, 0.12, 0.04, 0.02,
		0.14, 0.42, 0.8, 0.58, 0.34, 0.17, 0.07, 0.03, 0.08,
	)
	foam := swell.delayPhase(1.4 / m.loopSeconds)
	m.addNoise(noiseBand{centerHz: newConstant(95), quality: 0.6, gain: swell.mapRange(0.8, 1.9)})
	m.addNoise(noiseBand{centerHz: swell.mapRange(280, 950), quality: 0.55, gain: swell.mapRange(0.16, 0.85)})
	m.addNoise(noiseBand{centerHz: foam.mapRange(4200, 2400), quality: 0.8, gain: foam.mapRange(0.01, 0.2)})
}

func addFire(m *mixer) {
	flicker := m.newRandomSpline(140)
	m.addNoise(noiseBand{centerHz: newConstant(85), quality: 0.9, gain: m.newRandomSpline(45).mapRange(1.5, 2.4)})
	m.addNoise(noiseBand{centerHz: flicker.mapRange(200, 380), quality: 0.9, gain: flicker.mapRange(0.35, 0.7)})
	m.addNoise(noiseBand{centerHz: newConstant(4800), quality: 1.2, gain: m.newRandomSpline(60).mapRange(0.005, 0.04)})
	// A crackle is a cluster of clicks from one position.
	for _, startSeconds := range m.sampleEventTimes(9) {
		gain, pan := m.sampleLogUniform(0.2, 1.7), m.sampleUniform(-0.6, 0.6)
		for range 1 + m.random.IntN(6) {
			startSeconds += m.sampleLogUniform(0.002, 0.025)
			m.addResonance(resonance{
				startSeconds: startSeconds, frequencyHz: m.sampleLogUniform(1000, 6500),
				attackSeconds: 0.00003, decaySeconds: m.sampleLogUniform(0.0002, 0.0009),
				gain: gain * m.sampleUniform(0.4, 1), pan: pan,
			})
		}
	}
}

func addStream(m *mixer) {
	m.addNoise(noiseBand{centerHz: m.newRandomSpline(260).mapRange(380, 820), quality: 2.5, gain: m.newRandomSpline(190).mapRange(0.3, 0.8)})
	m.addNoise(noiseBand{centerHz: newConstant(2200), quality: 0.8, gain: m.newRandomSpline(70).mapRange(0.07, 0.12)})
	for _, startSeconds := range m.sampleEventTimes(95) {
		addBubble(m, startSeconds, m.sampleLogUniform(480, 3600), m.sampleLogUniform(0.04, 0.36))
	}
}

func addWind(m *mixer) {
	gust := newSpline(0.35, 0.7, 0.5, 1, 0.6, 0.2, 0.05, 0.4, 0.85, 0.55, 0.65, 0.15)
	lateGust := gust.delayPhase(0.8 / m.loopSeconds)
	m.addNoise(noiseBand{centerHz: newConstant(110), quality: 0.8, gain: gust.mapRange(0.45, 0.8)})
	m.addNoise(noiseBand{centerHz: gust.mapRange(240, 560), quality: 3, gain: gust.mapRange(0.5, 1.2)})
	m.addNoise(noiseBand{centerHz: lateGust.mapRange(620, 1150), quality: 16, gain: lateGust.mapRange(0.08, 0.65)})
	m.addNoise(noiseBand{centerHz: newConstant(3400), quality: 1, gain: lateGust.mapRange(0.004, 0.04)})
}

func addCrickets(m *mixer) {
	const pulseCount, pulseIntervalSeconds = 4, 0.028
	breeze := m.newRandomSpline(8)
	m.addNoise(noiseBand{centerHz: breeze.mapRange(150, 260), quality: 1.1, gain: breeze.mapRange(0.2, 0.32)})
	crickets := []struct {
		frequencyHz, gain, pan float64
		chirpCount             int
	}{
		{frequencyHz: 2900, gain: 0.26, pan: -0.5, chirpCount: 37},
		{frequencyHz: 3700, gain: 0.14, pan: 0.7, chirpCount: 46},
		{frequencyHz: 4400, gain: 0.07, pan: 0.1, chirpCount: 59},
		{frequencyHz: 3300, gain: 0.05, pan: -0.9, chirpCount: 71},
	}
	for _, cricket := range crickets {
		gain := m.newRandomSpline(6).mapRange(0.3*cricket.gain, cricket.gain)
		for chirpIndex := range cricket.chirpCount {
			phase := (float64(chirpIndex) + m.sampleUniform(0, 0.15)) / float64(cricket.chirpCount)
			for pulseIndex := range pulseCount {
				m.addResonance(resonance{
					startSeconds: phase*m.loopSeconds + float64(pulseIndex)*pulseIntervalSeconds,
					frequencyHz:  cricket.frequencyHz, sweepHzPerSecond: -4000,
					attackSeconds: 0.006, decaySeconds: 0.007, gain: gain(phase), pan: cricket.pan,
				})
			}
		}
	}
}

// addBrownNoise falls by 6 dB per octave above the center of its bands.
func addBrownNoise(m *mixer) {
	m.addNoise(noiseBand{centerHz: newConstant(55), quality: 0.7, gain: newConstant(1)})
	m.addNoise(noiseBand{centerHz: newConstant(120), quality: 0.7, gain: newSine(2, 0).mapRange(0.5, 0.58)})
}

// addPinkNoise falls by 3 dB per octave: bands two octaves apart carry equal power.
func addPinkNoise(m *mixer) {
	for _, centerHz := range []float64{40, 160, 640, 2560, 9000} {
		m.addNoise(noiseBand{centerHz: newConstant(centerHz), quality: 0.5, gain: newConstant(1 / math.Sqrt(centerHz))})
	}
}
