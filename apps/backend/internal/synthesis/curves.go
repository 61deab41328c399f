package synthesis

import "math"

// curve is a parameter as a function of the position in the loop. Its period is 1.
type curve func(phase float64) float64

func newConstant(value float64) curve {
	return func(float64) float64 { return value }
}

// newSine oscillates between 0 and 1, cycleCount times per loop.
func newSine(cycleCount int, phaseOffset float64) curve {
	return func(phase float64) float64 {
		return 0.5 + 0.5*math.Sin(2*math.Pi*(float64(cycleCount)*phase+phaseOffset))
	}
}

// newSpline passes smoothly through values, which are evenly spaced over the loop.
func newSpline(values ...float64) curve {
	return func(phase float64) float64 {
		position := (phase - math.Floor(phase)) * float64(len(values))
		index := int(position)
		fraction := position - float64(index)
		start, end := values[index%len(values)], values[(index+1)%len(values)]
		return start + (end-start)*fraction*fraction*(3-2*fraction)
	}
}

// newRandomSpline passes through pointCount random values between 0 and 1.
func (m *mixer) newRandomSpline(pointCount int) curve {
	values := make([]float64, pointCount)
	for index := range values {
		values[index] = m.random.Float64()
	}
	return newSpline(values...)
}

// mapRange maps the values 0 and 1 to minimum and maximum.
func (c curve) mapRange(minimum, maximum float64) curve {
	return func(phase float64) float64 { return minimum + (maximum-minimum)*c(phase) }
}

func (c curve) delayPhase(phaseDelay float64) curve {
	return func(phase float64) float64 { return c(phase - phaseDelay) }
}
