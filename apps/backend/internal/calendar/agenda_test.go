package calendar_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidelle/backend/dev/fakegoogle"
	"tidelle/backend/internal/httpapi/oapi"
)

func TestEventIsConvertedToTheRequestedDay(t *testing.T) {
	t.Parallel()
	workingLocation := fakegoogle.NewAllDayEvent("Home", "2026-11-10", "2026-11-11")
	workingLocation.EventType = "workingLocation"
	testCases := map[string]struct {
		event    fakegoogle.Event
		expected []oapi.AgendaEvent
	}{
		"times use the requested zone": {
			fakegoogle.NewTimedEvent("Dentist", "2026-11-10T08:00:00Z", "2026-11-10T08:45:00Z"),
			[]oapi.AgendaEvent{{Title: "Dentist", StartTime: new("09:00"), EndTime: new("09:45")}},
		},
		"all-day event has no times": {
			fakegoogle.NewAllDayEvent("Birthday", "2026-11-10", "2026-11-11"),
			[]oapi.AgendaEvent{{Title: "Birthday"}},
		},
		"multi-day event covers a middle day": {
			fakegoogle.NewTimedEvent("Trip", "2026-11-09T15:00:00+01:00", "2026-11-12T10:00:00+01:00"),
			[]oapi.AgendaEvent{{Title: "Trip"}},
		},
		"event from the previous day has no start time": {
			fakegoogle.NewTimedEvent("Shift", "2026-11-09T22:00:00+01:00", "2026-11-10T06:00:00+01:00"),
			[]oapi.AgendaEvent{{Title: "Shift", EndTime: new("06:00")}},
		},
		"event into the next day has no end time": {
			fakegoogle.NewTimedEvent("Shift", "2026-11-10T22:00:00+01:00", "2026-11-11T06:00:00+01:00"),
			[]oapi.AgendaEvent{{Title: "Shift", StartTime: new("22:00")}},
		},
		"untitled event has an empty title": {
			fakegoogle.NewAllDayEvent("", "2026-11-10", "2026-11-11"),
			[]oapi.AgendaEvent{{}},
		},
		"NUL is removed from the title": {
			fakegoogle.NewAllDayEvent("Yo\x00ga", "2026-11-10", "2026-11-11"),
			[]oapi.AgendaEvent{{Title: "Yoga"}},
		},
		"end date is exclusive":       {event: fakegoogle.NewAllDayEvent("Trip", "2026-11-08", "2026-11-10")},
		"cancelled event is omitted":  {event: fakegoogle.Event{Status: "cancelled"}},
		"working location is omitted": {event: workingLocation},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newConnectedFixture(t)

			f.google.SetEventPages([]fakegoogle.Event{testCase.event})

			require.ElementsMatch(t, testCase.expected, f.getOverview().Agenda.Days[0].Events)
		})
	}
}

func TestAgendaIncludesTheNextDay(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)

	f.google.SetEventPages([]fakegoogle.Event{fakegoogle.NewAllDayEvent("Birthday", "2026-11-11", "2026-11-12")})

	require.Equal(t, []oapi.AgendaDay{
		{Date: "2026-11-10", Events: []oapi.AgendaEvent{}},
		{Date: "2026-11-11", Events: []oapi.AgendaEvent{{Title: "Birthday"}}},
	}, f.getOverview().Agenda.Days)
}

func TestAllDayEventsAreListedFirst(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)

	f.google.SetEventPages([]fakegoogle.Event{
		fakegoogle.NewTimedEvent("Dentist", "2026-11-10T08:00:00Z", "2026-11-10T08:45:00Z"),
		fakegoogle.NewAllDayEvent("Birthday", "2026-11-10", "2026-11-11"),
	})

	require.Equal(t, "Birthday", f.getOverview().Agenda.Days[0].Events[0].Title)
}

func TestPagingContinuesAfterAnEmptyPage(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	page := []fakegoogle.Event{fakegoogle.NewAllDayEvent("Birthday", "2026-11-10", "2026-11-11")}

	f.google.SetEventPages(page, []fakegoogle.Event{}, page)

	require.Len(t, f.getOverview().Agenda.Days[0].Events, 2)
}

func TestPagingStopsAfter20Pages(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)
	f.google.SetEventPages(make([][]fakegoogle.Event, 30)...)

	f.getOverview()

	require.Len(t, f.google.ListRequests(fakegoogle.EventsPath), 20)
}

func TestRequestExpandsRecurringEvents(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)

	f.getOverview()

	require.Equal(t, "true", f.google.ListRequests(fakegoogle.EventsPath)[0].Get("singleEvents"))
}

func TestTimeRangeFollowsDaylightSavingTime(t *testing.T) {
	t.Parallel()
	f := newConnectedFixture(t)

	f.getOverviewOn("2026-10-25", "Europe/Berlin")

	request := f.google.ListRequests(fakegoogle.EventsPath)[0]
	require.Equal(t, "2026-10-25T00:00:00+02:00", request.Get("timeMin"))
	require.Equal(t, "2026-10-27T00:00:00+01:00", request.Get("timeMax"))
}

func TestDayWithoutMidnightKeepsItsDate(t *testing.T) {
	t.Parallel()
	overview := newConnectedFixture(t).getOverviewOn("2026-09-06", "America/Santiago")

	require.Equal(t, "2026-09-06", overview.Agenda.Days[0].Date)
}

func TestMalformedDateIsRejected(t *testing.T) {
	t.Parallel()
	newFixture(t).user.Get("/calendar?date=tomorrow&timeZone=UTC").RequireError(http.StatusBadRequest, "invalid_date")
}

func TestUnknownTimeZoneIsRejected(t *testing.T) {
	t.Parallel()
	newFixture(t).user.Get("/calendar?date=2026-11-10&timeZone=Nowhere").RequireError(http.StatusBadRequest, "invalid_time_zone")
}
