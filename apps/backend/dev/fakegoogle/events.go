package fakegoogle

import (
	"cmp"
	"net/http"
	"strconv"
	"strings"
	"time"
)

// Event is a subset of the Calendar v3 event resource.
type Event struct {
	Status    string    `json:"status,omitempty"`
	EventType string    `json:"eventType,omitempty"`
	Summary   string    `json:"summary,omitempty"`
	Start     EventTime `json:"start,omitzero"`
	End       EventTime `json:"end,omitzero"`
}

// EventTime has Date in an all-day event and DateTime otherwise.
type EventTime struct {
	Date     string `json:"date,omitempty"`
	DateTime string `json:"dateTime,omitempty"`
}

// NewTimedEvent takes two RFC 3339 timestamps.
func NewTimedEvent(summary, start, end string) Event {
	return Event{Status: "confirmed", Summary: summary, Start: EventTime{DateTime: start}, End: EventTime{DateTime: end}}
}

// NewAllDayEvent takes two YYYY-MM-DD dates. endDate is exclusive.
func NewAllDayEvent(summary, startDate, endDate string) Event {
	return Event{Status: "confirmed", Summary: summary, Start: EventTime{Date: startDate}, End: EventTime{Date: endDate}}
}

// SetEventPages replaces the sample events. The pages are served for any time range.
func (s *Server) SetEventPages(pages ...[]Event) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.pages = pages
}

func (s *Server) listEvents(w http.ResponseWriter, r *http.Request) {
	if _, isValid := s.accounts[strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer ")]; !isValid {
		writeFailure(w, r, Failure{Status: http.StatusUnauthorized, Reason: "authError"})
		return
	}
	timeMin, timeErr := time.Parse(time.RFC3339, r.Form.Get("timeMin"))
	pageIndex, pageErr := strconv.Atoi(cmp.Or(r.Form.Get("pageToken"), "0"))
	pages := s.pages
	if pages == nil {
		pages = buildSamplePages(timeMin)
	}
	if timeErr != nil || pageErr != nil || pageIndex < 0 || pageIndex >= len(pages) {
		writeFailure(w, r, Failure{Status: http.StatusBadRequest, Reason: "badRequest"})
		return
	}
	body := map[string]any{"items": pages[pageIndex]}
	if pageIndex+1 < len(pages) {
		body["nextPageToken"] = strconv.Itoa(pageIndex + 1)
	}
	writeJSON(w, http.StatusOK, body)
}

func buildSamplePages(dayStart time.Time) [][]Event {
	formatDate := func(dayOffset int) string { return dayStart.AddDate(0, 0, dayOffset).Format(time.DateOnly) }
	formatTime := func(clockTime string) string {
		return formatDate(0) + "T" + clockTime + ":00" + dayStart.Format("Z07:00")
	}
	return [][]Event{
		{
			NewAllDayEvent("Priya’s birthday", formatDate(0), formatDate(1)),
			NewTimedEvent("Team stand-up", formatTime("09:30"), formatTime("10:00")),
		},
		{},
		{
			{Status: "cancelled"},
			NewTimedEvent("", formatTime("13:00"), formatTime("13:45")),
			NewTimedEvent("Yoga with Noor", formatTime("18:30"), formatTime("19:30")),
		},
	}
}
