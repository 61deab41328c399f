package httpapi

import (
	"context"

	"tidelle/backend/internal/calendar"
	"tidelle/backend/internal/httpapi/oapi"
)

func (s *Server) GetCalendarOverview(ctx context.Context, request oapi.GetCalendarOverviewRequestObject) (oapi.GetCalendarOverviewResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	overview, err := s.Calendar.GetOverview(ctx, caller.UserID, request.Params.Date, request.Params.TimeZone)
	if err != nil {
		return nil, err
	}
	if overview.FetchError != nil {
		s.Logger.WarnContext(ctx, "calendar fetch failed", "error", overview.FetchError)
	}
	response := oapi.GetCalendarOverview200JSONResponse{Status: oapi.CalendarStatus(overview.Status)}
	if agenda := overview.Agenda; agenda != nil {
		response.Agenda = &oapi.Agenda{FetchedAt: agenda.FetchedAt, TimeZone: agenda.TimeZone, Days: mapSlice(agenda.Days, toAPIAgendaDay)}
	}
	return response, nil
}

func (s *Server) StartCalendarAuthorization(ctx context.Context, _ oapi.StartCalendarAuthorizationRequestObject) (oapi.StartCalendarAuthorizationResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	consentURL, err := s.Calendar.StartAuthorization(ctx, caller.UserID)
	if err != nil {
		return nil, err
	}
	return oapi.StartCalendarAuthorization200JSONResponse{URL: consentURL, ReturnURL: calendarReturnURL}, nil
}

func (s *Server) ConnectCalendar(ctx context.Context, request oapi.ConnectCalendarRequestObject) (oapi.ConnectCalendarResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	return oapi.ConnectCalendar204Response{}, s.Calendar.ConnectCalendar(ctx, caller.UserID, request.Body.State, request.Body.Code)
}

func (s *Server) DisconnectCalendar(ctx context.Context, _ oapi.DisconnectCalendarRequestObject) (oapi.DisconnectCalendarResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	return oapi.DisconnectCalendar204Response{}, s.Calendar.DisconnectCalendar(ctx, caller.UserID)
}

func toAPIAgendaDay(source calendar.Day) oapi.AgendaDay {
	return oapi.AgendaDay{Date: source.Date, Events: mapSlice(source.Events, toAPIAgendaEvent)}
}

func toAPIAgendaEvent(source calendar.Event) oapi.AgendaEvent {
	return oapi.AgendaEvent{Title: source.Title, StartTime: source.StartTime, EndTime: source.EndTime}
}
