package synthesis

// addBinauralBeat plays carrierHz on the left and carrierHz + beatHz on the right, over a quiet
// drone an octave lower and a noise band.
func addBinauralBeat(m *mixer, carrierHz, beatHz float64) {
	m.addTone(leftChannel, carrierHz, newConstant(1))
	m.addTone(rightChannel, carrierHz+beatHz, newConstant(1))
	for channelIndex := range m.channels {
		m.addTone(channelIndex, carrierHz/2, newSine(2, 0).mapRange(0.15, 0.35))
	}
	swell := m.newRandomSpline(4)
	m.addNoise(noiseBand{centerHz: swell.mapRange(2*carrierHz, 3*carrierHz), quality: 0.9, gain: swell.mapRange(0.7, 1.2)})
}

// addSustainedChord holds rootHz while just intervals around it swell in turn.
func addSustainedChord(m *mixer, rootHz float64) {
	partials := []struct {
		ratio, gain float64
		swellCount  int
	}{
		{ratio: 0.5, gain: 0.6, swellCount: 1},
		{ratio: 0.75, gain: 0.4, swellCount: 2},
		{ratio: 1.25, gain: 0.16, swellCount: 1},
		{ratio: 1.5, gain: 0.14, swellCount: 3},
	}
	for channelIndex := range m.channels {
		m.addTone(channelIndex, rootHz, newSine(2, 0).mapRange(0.75, 1))
		for _, partial := range partials {
			swell := newSine(partial.swellCount, m.random.Float64())
			m.addTone(channelIndex, rootHz*partial.ratio, swell.mapRange(0.2*partial.gain, partial.gain))
		}
	}
}

// addSingingBowl strikes a bowl with the fundamental rootHz twice per loop, over a quiet drone.
func addSingingBowl(m *mixer, rootHz float64) {
	// A bowl's modes are inharmonic, and nearly equal pairs of modes beat slowly.
	modes := []struct{ ratio, gain, decaySeconds float64 }{
		{ratio: 1, gain: 1, decaySeconds: 3.2},
		{ratio: 1.003, gain: 0.25, decaySeconds: 2.4},
		{ratio: 2.71, gain: 0.2, decaySeconds: 1.4},
		{ratio: 5.15, gain: 0.05, decaySeconds: 0.5},
	}
	for strikeIndex, pan := range []float64{-0.25, 0.25} {
		for _, mode := range modes {
			m.addResonance(resonance{
				startSeconds: 0.5 + float64(strikeIndex)*m.loopSeconds/2, frequencyHz: rootHz * mode.ratio,
				attackSeconds: 0.03, decaySeconds: mode.decaySeconds, gain: mode.gain, pan: pan,
			})
		}
	}
	for channelIndex := range m.channels {
		m.addTone(channelIndex, rootHz/4, newSine(1, m.random.Float64()).mapRange(0.06, 0.1))
		m.addTone(channelIndex, rootHz/2, newSine(3, m.random.Float64()).mapRange(0.05, 0.12))
	}
}

// addChime plays notesHz in sequence. It is silent after 2 seconds for up to three notes.
func addChime(m *mixer, notesHz []float64) {
	const noteIntervalSeconds = 0.18
	for noteIndex, noteHz := range notesHz {
		startSeconds := float64(noteIndex) * noteIntervalSeconds
		m.addResonance(resonance{startSeconds: startSeconds, frequencyHz: noteHz, attackSeconds: 0.04, decaySeconds: 0.2, gain: 0.4})
		m.addResonance(resonance{startSeconds: startSeconds, frequencyHz: 2 * noteHz, attackSeconds: 0.03, decaySeconds: 0.12, gain: 0.06})
	}
}
