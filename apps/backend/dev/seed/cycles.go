package seed

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"tidelle/backend/internal/datasync"
	"tidelle/backend/internal/httpapi/oapi"
)

type entryTemplate struct {
	cycleDay int
	// cycleInterval is n for an entry that occurs in every nth cycle.
	cycleInterval int
	flow          oapi.DayEntryPayloadFlow
	mood          oapi.DayEntryPayloadMood
	symptoms      []string
}

var (
	// Both lists are ordered newest first and repeat.
	cycleLengths  = []int{29, 29, 30, 27, 31, 28}
	periodLengths = []int{5, 5, 4, 5, 6}

	entryTemplates = []entryTemplate{
		{1, 1, "medium", "tired", []string{"cramps", "fatigue"}},
		{2, 1, "heavy", "sensitive", []string{"cramps", "back_pain"}},
		{3, 1, "medium", "calm", []string{}},
		{4, 1, "light", "calm", []string{}},
		{7, 2, "", "happy", []string{}},
		{9, 1, "", "energetic", []string{}},
		{11, 3, "", "calm", []string{"bloating", "headache"}},
		{19, 2, "", "happy", []string{"acne"}},
		{25, 2, "", "anxious", []string{"tender_breasts", "cravings"}},
		{27, 1, "", "irritable", []string{"headache", "bloating"}},
	}
)

func newRecord(entity oapi.SyncEntity, id string, payload any) datasync.Record {
	payloadJSON, err := json.Marshal(payload)
	if err != nil {
		panic(err)
	}
	// The lowest updatedAt lets any edit supersede a sample record, whatever the device's clock.
	return datasync.Record{Key: datasync.Key{Entity: string(entity), ID: id}, UpdatedAt: 1, MutationID: uuid.New(), Payload: payloadJSON}
}

func formatDate(base time.Time, dayOffset int) string {
	return base.AddDate(0, 0, dayOffset).Format(time.DateOnly)
}

func buildProfileRecord(now time.Time) datasync.Record {
	return newRecord(oapi.SyncEntityProfile, "profile", oapi.ProfilePayload{
		TimeZone: "UTC", PastPauses: []oapi.DateRange{}, DisclaimerVersion: 1, DisclaimerAcceptedAt: &now, LateNoticeEnabled: true,
	})
}

// buildCycleRecords returns cycles with day entries, and their start offsets from today, newest first.
func buildCycleRecords(today time.Time, cycleCount, cycleDay int) (records []datasync.Record, startOffsets []int) {
	startOffset := 1 - cycleDay
	for cycleIndex := range cycleCount {
		startDate := formatDate(today, startOffset)
		cycle := oapi.CyclePayload{StartDate: startDate, LoggedOn: startDate}
		if endOffset := startOffset + periodLengths[cycleIndex%len(periodLengths)] - 1; endOffset < 0 {
			cycle.EndDate = new(formatDate(today, endOffset))
		}
		records = append(records, newRecord(oapi.SyncEntityCycle, startDate, cycle))

		for _, template := range entryTemplates {
			entryOffset := startOffset + template.cycleDay - 1
			if entryOffset > 0 || cycleIndex%template.cycleInterval != 0 {
				continue
			}
			entry := oapi.DayEntryPayload{Date: formatDate(today, entryOffset), Mood: &template.mood, Symptoms: template.symptoms}
			if template.flow != "" {
				entry.Flow = &template.flow
			}
			records = append(records, newRecord(oapi.SyncEntityDayEntry, entry.Date, entry))
		}
		startOffsets = append(startOffsets, startOffset)
		startOffset -= cycleLengths[cycleIndex%len(cycleLengths)]
	}
	return records, startOffsets
}
