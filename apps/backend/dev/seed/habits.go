package seed

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"tidelle/backend/internal/datasync"
	"tidelle/backend/internal/httpapi/oapi"
)

// missIntervals are the scheduled days between consecutive misses. They keep streaks below 30.
var missIntervals = []int{6, 22, 1, 4, 9, 3, 13, 2, 5, 8, 1, 17, 4, 7}

// buildHabitRecords returns habitCount habits with checks since the first cycle, and the
// achievements that the account has earned. startOffsets are the cycle starts, newest first.
func buildHabitRecords(today time.Time, habitCount int, startOffsets []int) []datasync.Record {
	var records []datasync.Record
	var doneOffsets, weekStreakOffsets []int
	for habitIndex, template := range habitTemplates[:min(habitCount, len(habitTemplates))] {
		habit := buildHabit(template, today.AddDate(0, 0, slices.Min(startOffsets)), habitIndex)
		records = append(records, newRecord(oapi.SyncEntityHabit, habit.ID.String(), habit))

		streak := 0
		for _, day := range listHabitDays(template, today, startOffsets, habitIndex) {
			records = append(records, buildCheckRecords(habit, formatDate(today, day.offset), day.checkCount)...)
			if day.checkCount < template.countChecks() {
				streak = 0
				continue
			}
			doneOffsets = append(doneOffsets, day.offset)
			if streak++; streak == 7 {
				weekStreakOffsets = append(weekStreakOffsets, day.offset)
			}
		}
	}
	return append(records, buildAchievementRecords(today, startOffsets, doneOffsets, weekStreakOffsets)...)
}

func buildHabit(template habitTemplate, startTime time.Time, habitIndex int) oapi.HabitPayload {
	schedule := oapi.HabitSchedulePayload{
		EffectiveFrom: formatDate(startTime, 0),
		Weekdays:      template.weekdays,
		Phases:        []oapi.HabitSchedulePayloadPhases{},
		Steps:         []oapi.HabitStepPayload{},
	}
	if template.isPMSOnly {
		schedule.Phases = append(schedule.Phases, "pms")
	}
	for _, title := range template.steps {
		schedule.Steps = append(schedule.Steps, oapi.HabitStepPayload{ID: uuid.New(), Title: title})
	}
	habit := oapi.HabitPayload{
		ID: uuid.New(), Name: template.name, Emoji: template.emoji, Color: habitColors[habitIndex%len(habitColors)],
		// The app lists habits by CreatedAt.
		CreatedAt: startTime.Truncate(time.Second).Add(time.Duration(habitIndex) * time.Second),
		Schedules: []oapi.HabitSchedulePayload{schedule},
	}
	if template.reminderTime != "" {
		habit.ReminderTime = &template.reminderTime
	}
	return habit
}

type habitDay struct {
	// offset is 0 for today and negative for the past.
	offset     int
	checkCount int
}

// listHabitDays returns the scheduled days through today, oldest first.
func listHabitDays(template habitTemplate, today time.Time, startOffsets []int, habitIndex int) []habitDay {
	var days []habitDay
	firstOffset := slices.Min(startOffsets)
	remainingStreak, missCount := template.streak, 0
	for offset := 0; offset >= firstOffset; offset-- {
		weekday := int(today.AddDate(0, 0, offset).Weekday())
		if !slices.Contains(template.weekdays, weekday) || (template.isPMSOnly && !isPMSDay(startOffsets, offset)) {
			continue
		}
		day := habitDay{offset: offset}
		switch {
		case offset == 0:
			day.checkCount = template.todayCheckCount
		case remainingStreak > 0:
			day.checkCount = template.countChecks()
			remainingStreak--
		default:
			day.checkCount = missCount % template.countChecks()
			remainingStreak = missIntervals[(habitIndex+missCount)%len(missIntervals)]
			missCount++
		}
		days = append(days, day)
	}
	slices.Reverse(days)
	return days
}

// isPMSDay reports whether offset is a PMS day when the predicted cycle length is 29.
func isPMSDay(startOffsets []int, offset int) bool {
	index := slices.IndexFunc(startOffsets, func(startOffset int) bool { return startOffset <= offset })
	cycleDay := offset - startOffsets[index] + 1
	return cycleDay >= 25 && cycleDay <= 30
}

func buildCheckRecords(habit oapi.HabitPayload, date string, checkCount int) []datasync.Record {
	records := make([]datasync.Record, checkCount)
	for index := range records {
		check := oapi.HabitCheckPayload{HabitID: habit.ID, StepID: "habit", Date: date, Done: true}
		if steps := habit.Schedules[0].Steps; len(steps) > 0 {
			check.StepID = steps[index].ID.String()
		}
		records[index] = newRecord(oapi.SyncEntityHabitCheck, fmt.Sprintf("%s:%s:%s", habit.ID, check.StepID, date), check)
	}
	return records
}

func buildAchievementRecords(today time.Time, startOffsets, doneOffsets, weekStreakOffsets []int) []datasync.Record {
	earnedOffsets := map[oapi.AchievementPayloadCode]int{"first_log": slices.Min(startOffsets)}
	if len(startOffsets) >= 3 {
		earnedOffsets["cycles_3"] = startOffsets[len(startOffsets)-3]
	}
	if len(weekStreakOffsets) > 0 {
		earnedOffsets["streak_7"] = slices.Min(weekStreakOffsets)
	}
	if len(doneOffsets) >= 100 {
		earnedOffsets["checks_100"] = slices.Sorted(slices.Values(doneOffsets))[99]
	}
	var records []datasync.Record
	for code, offset := range earnedOffsets {
		achievement := oapi.AchievementPayload{Code: code, EarnedAt: today.AddDate(0, 0, offset)}
		records = append(records, newRecord(oapi.SyncEntityAchievement, string(code), achievement))
	}
	return records
}
