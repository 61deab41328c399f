package calendar

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tidelle/backend/internal/apperror"
	"tidelle/backend/internal/googlecalendar"
	"tidelle/backend/internal/postgres/db"
)

const (
	refreshInterval    = 15 * time.Minute
	maxAgendaAge       = 24 * time.Hour
	initialRetryDelay  = 30 * time.Second
	maxBackoffExponent = 5
)

var (
	errInvalidDate     = apperror.New(apperror.Invalid, "invalid_date", "date does not have the form YYYY-MM-DD")
	errInvalidTimeZone = apperror.New(apperror.Invalid, "invalid_time_zone", "timeZone is not an IANA zone name")
)

// Overview is the state of one user's calendar.
type Overview struct {
	Status string
	Agenda *Agenda
	// FetchError is the failure of this call's request to Google. Agenda is then cached or nil.
	FetchError error
}

// GetOverview returns the events of date in timeZone, from the cache while it is fresh.
func (s *Service) GetOverview(ctx context.Context, userID uuid.UUID, date, timeZone string) (Overview, error) {
	firstDate, err := time.Parse(time.DateOnly, date)
	if err != nil {
		return Overview{}, errInvalidDate
	}
	location, err := time.LoadLocation(timeZone)
	if err != nil || timeZone == "" || timeZone == "Local" {
		return Overview{}, errInvalidTimeZone
	}
	if !s.google.IsConfigured() {
		return Overview{Status: statusUnavailable}, nil
	}
	link, err := s.queries.GetCalendarLink(ctx, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return Overview{Status: statusNotConnected}, nil
	}
	if err != nil {
		return Overview{}, fmt.Errorf("get calendar link of user_id %s: %w", userID, err)
	}

	cachedAgenda := s.readCachedAgenda(link, date, timeZone)
	isFresh := cachedAgenda != nil && s.now().Sub(cachedAgenda.FetchedAt) < refreshInterval
	isBackingOff := link.RetryAt != nil && s.now().Before(*link.RetryAt)
	if link.Status != statusConnected || isFresh || isBackingOff {
		return Overview{Status: link.Status, Agenda: cachedAgenda}, nil
	}

	// Each write below matches the token, so it has no effect after a concurrent disconnect or reconnect.
	agenda, err := s.fetchAgenda(ctx, link.EncryptedRefreshToken, firstDate, location)
	switch {
	case errors.Is(err, googlecalendar.ErrGrantInvalid), errors.Is(err, googlecalendar.ErrScopeMissing):
		return Overview{Status: statusDisconnected}, clearLink(ctx, s.queries, link, statusDisconnected)
	case err != nil:
		return Overview{Status: statusConnected, Agenda: cachedAgenda, FetchError: err}, s.recordFetchFailure(ctx, link)
	default:
		return Overview{Status: statusConnected, Agenda: agenda}, s.saveAgenda(ctx, link, agenda)
	}
}

// readCachedAgenda returns nil unless the cache is readable, unexpired and covers date in timeZone.
func (s *Service) readCachedAgenda(link db.CalendarLink, date, timeZone string) *Agenda {
	var agenda Agenda
	agendaJSON, err := s.keyring.Decrypt(link.EncryptedAgenda)
	if err != nil || json.Unmarshal([]byte(agendaJSON), &agenda) != nil {
		return nil
	}
	coversDate := slices.ContainsFunc(agenda.Days, func(day Day) bool { return day.Date == date })
	if !coversDate || agenda.TimeZone != timeZone || s.now().Sub(agenda.FetchedAt) >= maxAgendaAge {
		return nil
	}
	return &agenda
}

func (s *Service) saveAgenda(ctx context.Context, link db.CalendarLink, agenda *Agenda) error {
	agendaJSON, err := json.Marshal(agenda)
	if err != nil {
		return fmt.Errorf("encode agenda: %w", err)
	}
	return s.queries.SaveCalendarAgenda(ctx, db.SaveCalendarAgendaParams{
		ID:                    link.ID,
		EncryptedRefreshToken: link.EncryptedRefreshToken,
		EncryptedAgenda:       s.keyring.Encrypt(string(agendaJSON)),
		AgendaFetchedAt:       agenda.FetchedAt,
	})
}

func (s *Service) recordFetchFailure(ctx context.Context, link db.CalendarLink) error {
	retryDelay := initialRetryDelay << min(link.FailureCount, maxBackoffExponent)
	return s.queries.RecordCalendarFetchFailure(ctx, db.RecordCalendarFetchFailureParams{
		ID: link.ID, EncryptedRefreshToken: link.EncryptedRefreshToken, RetryAt: s.now().Add(retryDelay),
	})
}
