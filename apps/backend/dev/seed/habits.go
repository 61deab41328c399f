package seed

import (
	"time"

	"tidelle/backend/internal/datasync"
)

// buildHabitRecords returns habitCount habits with checks over the dayCount days before today.
func buildHabitRecords(today time.Time, habitCount int, startOffsets []int) []datasync.Record { return nil }
