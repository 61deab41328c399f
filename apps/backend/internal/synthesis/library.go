package synthesis

import (
	"hash/crc32"

	"tidelle/backend/internal/media"
)

type trackDefinition struct {
	id          string
	loopSeconds int
	addLayers   func(*mixer)
	// metadata omits SortOrder and AudioFile, which are derived when it is written.
	metadata media.Metadata
}

func (d trackDefinition) renderWAV() []byte {
	m := newMixer(d.loopSeconds, uint64(crc32.ChecksumIEEE([]byte(d.id))))
	d.addLayers(m)
	return encodeWAV(m.channels[:], calculateNormalizationGain(m.channels[:]))
}

// library is in display order.
var library = []trackDefinition{
	{id: "night-rain", loopSeconds: 30, addLayers: addRain, metadata: media.Metadata{
		Title: "Night rain", Description: "Steady rain outside the window, with drops falling into puddles.",
		Kind: "sound", Category: "sleep", Artwork: "rain", DurationSec: 30 * 60,
	}},
	{id: "slow-tide", loopSeconds: 36, addLayers: addWaves, metadata: media.Metadata{
		Title: "Slow tide", Description: "Long waves that roll in, break and slide back over the sand.",
		Kind: "sound", Category: "relax", Artwork: "waves", DurationSec: 20 * 60,
	}},
	{id: "pink-noise", loopSeconds: 16, addLayers: addPinkNoise, metadata: media.Metadata{
		Title: "Pink noise", Description: "An even hush that softens the sounds around you.",
		Kind: "sound", Category: "focus", Artwork: "noise", DurationSec: 45 * 60,
	}},
	{id: "embers", loopSeconds: 30, addLayers: addFire, metadata: media.Metadata{
		Title: "Embers", Description: "A low fire that murmurs and crackles.",
		Kind: "sound", Category: "rest", Artwork: "fire", DurationSec: 20 * 60, Premium: true,
	}},
	{id: "forest-stream", loopSeconds: 24, addLayers: addStream, metadata: media.Metadata{
		Title: "Forest stream", Description: "Shallow water bubbling over stones.",
		Kind: "sound", Category: "focus", Artwork: "forest", DurationSec: 25 * 60, Premium: true,
	}},
	{id: "hilltop-wind", loopSeconds: 32, addLayers: addWind, metadata: media.Metadata{
		Title: "Hilltop wind", Description: "Slow gusts moving through long grass.",
		Kind: "sound", Category: "relax", Artwork: "wind", DurationSec: 20 * 60, Premium: true,
	}},
	{id: "summer-night", loopSeconds: 28, addLayers: addCrickets, metadata: media.Metadata{
		Title: "Summer night", Description: "Crickets near and far, and a warm breeze.",
		Kind: "sound", Category: "sleep", Artwork: "stars", DurationSec: 30 * 60, Premium: true,
	}},
	{id: "brown-noise", loopSeconds: 20, addLayers: addBrownNoise, metadata: media.Metadata{
		Title: "Brown noise", Description: "A deep, soft rumble, like a distant waterfall.",
		Kind: "sound", Category: "sleep", Artwork: "earth", DurationSec: 60 * 60, Premium: true,
	}},
	{id: "warm-glow", loopSeconds: 20, addLayers: func(m *mixer) { addSustainedChord(m, 432) }, metadata: media.Metadata{
		Title: "Warm glow · 432 Hz", Description: "One soft, held tone inside a chord that slowly swells.",
		Kind: "frequency", Category: "rest", Artwork: "sun", DurationSec: 15 * 60,
	}},
	{id: "deep-night", loopSeconds: 16, addLayers: func(m *mixer) { addBinauralBeat(m, 140, 2) }, metadata: media.Metadata{
		Title: "Deep night · 2 Hz", Description: "A low tone in each ear. Together they make a very slow pulse.",
		Kind: "frequency", Category: "sleep", Artwork: "moon", DurationSec: 45 * 60, Premium: true, Binaural: true,
	}},
	{id: "daydream", loopSeconds: 16, addLayers: func(m *mixer) { addBinauralBeat(m, 174, 6) }, metadata: media.Metadata{
		Title: "Daydream · 6 Hz", Description: "A mellow tone in each ear. Together they make a gentle ripple.",
		Kind: "frequency", Category: "rest", Artwork: "pulse", DurationSec: 20 * 60, Premium: true, Binaural: true,
	}},
	{id: "still-water", loopSeconds: 16, addLayers: func(m *mixer) { addBinauralBeat(m, 210, 10) }, metadata: media.Metadata{
		Title: "Still water · 10 Hz", Description: "A round tone in each ear. Together they make a light shimmer.",
		Kind: "frequency", Category: "relax", Artwork: "ripple", DurationSec: 20 * 60, Premium: true, Binaural: true,
	}},
	{id: "clear-sky", loopSeconds: 16, addLayers: func(m *mixer) { addBinauralBeat(m, 264, 16) }, metadata: media.Metadata{
		Title: "Clear sky · 16 Hz", Description: "A bright tone in each ear. Together they make a quick, even flutter.",
		Kind: "frequency", Category: "focus", Artwork: "sky", DurationSec: 25 * 60, Premium: true, Binaural: true,
	}},
	{id: "singing-bowl", loopSeconds: 20, addLayers: func(m *mixer) { addSingingBowl(m, 528) }, metadata: media.Metadata{
		Title: "Soft bowl · 528 Hz", Description: "A singing bowl, struck gently and left to ring.",
		Kind: "frequency", Category: "relax", Artwork: "flower", DurationSec: 10 * 60, Premium: true,
	}},
}
