package calendar

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"tidelle/backend/internal/googlecalendar"
)

const (
	// agendaDayCount includes the next day, so that an offline phone has events after midnight.
	agendaDayCount = 2
	timeLayout     = "15:04"
)

// Agenda is the result of one fetch from Google.
type Agenda struct {
	FetchedAt time.Time `json:"fetchedAt"`
	TimeZone  string    `json:"timeZone"`
	Days      []Day     `json:"days"`
}

// Day lists the events that overlap one date, ordered by start time.
type Day struct {
	Date   string  `json:"date"`
	Events []Event `json:"events"`
}

// Event is the part of an event on one day. A time is nil when it falls on another day, and
// both are nil when the event covers the day.
type Event struct {
	Title     string  `json:"title"`
	StartTime *string `json:"startTime"`
	EndTime   *string `json:"endTime"`
}

// fetchAgenda starts at firstDate, which is midnight in UTC.
func (s *Service) fetchAgenda(ctx context.Context, encryptedRefreshToken []byte, firstDate time.Time, location *time.Location) (*Agenda, error) {
	refreshToken, err := s.keyring.Decrypt(encryptedRefreshToken)
	if err != nil {
		// SECRET_KEY has changed, so only a new authorization can restore the link.
		return nil, fmt.Errorf("decrypt refresh token: %w", googlecalendar.ErrGrantInvalid)
	}
	getDayStart := func(dayIndex int) time.Time {
		return googlecalendar.GetDayStart(firstDate.AddDate(0, 0, dayIndex), location)
	}
	events, err := s.google.ListEvents(ctx, refreshToken, getDayStart(0), getDayStart(agendaDayCount))
	if err != nil {
		return nil, err
	}
	agenda := &Agenda{FetchedAt: s.now(), TimeZone: location.String()}
	for dayIndex := range agendaDayCount {
		agenda.Days = append(agenda.Days, buildDay(events, getDayStart(dayIndex), getDayStart(dayIndex+1)))
	}
	return agenda, nil
}

func buildDay(events []googlecalendar.Event, dayStart, dayEnd time.Time) Day {
	day := Day{Date: dayStart.Format(time.DateOnly)}
	for _, event := range events {
		isEarlier := event.Start.Before(dayStart) && !event.End.After(dayStart)
		if !isEarlier && event.Start.Before(dayEnd) {
			day.Events = append(day.Events, clipEvent(event, dayStart, dayEnd))
		}
	}
	slices.SortStableFunc(day.Events, func(first, second Event) int {
		return cmp.Compare(getSortKey(first), getSortKey(second))
	})
	return day
}

func clipEvent(source googlecalendar.Event, dayStart, dayEnd time.Time) Event {
	event := Event{Title: source.Title}
	if coversDay := !source.Start.After(dayStart) && !source.End.Before(dayEnd); coversDay {
		return event
	}
	if !source.Start.Before(dayStart) {
		event.StartTime = new(source.Start.Format(timeLayout))
	}
	if !source.End.After(dayEnd) {
		event.EndTime = new(source.End.Format(timeLayout))
	}
	return event
}

func getSortKey(event Event) string {
	if event.StartTime == nil {
		return ""
	}
	return *event.StartTime
}
