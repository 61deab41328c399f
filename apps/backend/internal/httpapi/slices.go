package httpapi

// mapSlice never returns nil, so an empty result is encoded as [] and not as null.
func mapSlice[Source, Target any](sources []Source, convert func(Source) Target) []Target {
	targets := make([]Target, len(sources))
	for index, source := range sources {
		targets[index] = convert(source)
	}
	return targets
}
