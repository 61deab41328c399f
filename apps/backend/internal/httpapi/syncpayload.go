package httpapi

import (
	"encoding/json"
	"fmt"

	"github.com/gin-gonic/gin/binding"

	"tidelle/backend/internal/datasync"
	"tidelle/backend/internal/httpapi/oapi"
)

// parsedPayload holds canonical JSON and the values that are checked across fields.
type parsedPayload struct {
	json       []byte
	expectedID string
	date       string
	endDate    *string
}

var payloadParsers = map[oapi.SyncEntity]func([]byte) (parsedPayload, error){
	oapi.SyncEntityProfile: newPayloadParser(func(oapi.ProfilePayload) parsedPayload {
		return parsedPayload{expectedID: "profile"}
	}),
	oapi.SyncEntityCycle: newPayloadParser(func(cycle oapi.CyclePayload) parsedPayload {
		return parsedPayload{expectedID: cycle.StartDate, date: cycle.StartDate, endDate: cycle.EndDate}
	}),
	oapi.SyncEntityDayEntry: newPayloadParser(func(entry oapi.DayEntryPayload) parsedPayload {
		return parsedPayload{expectedID: entry.Date, date: entry.Date}
	}),
	oapi.SyncEntityHabit: newPayloadParser(func(habit oapi.HabitPayload) parsedPayload {
		return parsedPayload{expectedID: habit.ID.String()}
	}),
	oapi.SyncEntityHabitCheck: newPayloadParser(func(check oapi.HabitCheckPayload) parsedPayload {
		return parsedPayload{expectedID: fmt.Sprintf("%s:%s:%s", check.HabitID, check.StepID, check.Date), date: check.Date}
	}),
	oapi.SyncEntityAchievement: newPayloadParser(func(achievement oapi.AchievementPayload) parsedPayload {
		return parsedPayload{expectedID: string(achievement.Code)}
	}),
}

func newPayloadParser[Payload any](describePayload func(Payload) parsedPayload) func([]byte) (parsedPayload, error) {
	return func(rawJSON []byte) (parsedPayload, error) {
		var payload Payload
		err := binding.JSON.BindBody(rawJSON, &payload)
		if err != nil {
			return parsedPayload{}, err
		}
		parsed := describePayload(payload)
		// Encoding again drops unknown keys and replaces unpaired surrogates, which jsonb rejects.
		parsed.json, err = json.Marshal(payload)
		return parsed, err
	}
}

// parseSyncRecord validates one pushed record. rejectionCode is empty when the record is valid.
func parseSyncRecord(source oapi.SyncRecord, maxDate string) (record datasync.Record, rejectionCode string) {
	record = datasync.Record{
		Key:        datasync.Key{Entity: string(source.Entity), ID: source.ID},
		UpdatedAt:  source.UpdatedAt,
		MutationID: source.MutationID,
	}
	if source.Payload == nil {
		return record, ""
	}
	payload, err := payloadParsers[source.Entity](source.Payload)
	switch {
	case err != nil:
		return record, "invalid_payload"
	case payload.expectedID != source.ID:
		return record, "id_mismatch"
	case payload.date > maxDate, payload.endDate != nil && *payload.endDate > maxDate:
		return record, "future_date"
	case payload.endDate != nil && *payload.endDate < payload.date:
		return record, "end_before_start"
	}
	record.Payload = payload.json
	return record, ""
}
