// Package clock defines the injected time source.
package clock

import "time"

// Clock returns the current time. Production passes time.Now.
type Clock func() time.Time
