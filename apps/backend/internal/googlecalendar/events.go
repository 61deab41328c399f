package googlecalendar

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"golang.org/x/oauth2"
)

const (
	maxPageCount = 20
	maxPageBytes = 2 << 20
	// eventFields keeps guests, locations and descriptions out of Google's response.
	eventFields = "nextPageToken,items(status,eventType,summary,start,end)"
)

var errAccessTokenRejected = errors.New("events endpoint returned status 401")

// Event has times in the requested location. An all-day event runs from midnight to midnight.
type Event struct {
	Title string
	Start time.Time
	// End is exclusive.
	End time.Time
}

type eventPage struct {
	Items         []eventResource `json:"items"`
	NextPageToken string          `json:"nextPageToken"`
	Error         struct {
		Errors []struct {
			Reason string `json:"reason"`
		} `json:"errors"`
	} `json:"error"`
}

type eventResource struct {
	Status    string    `json:"status"`
	EventType string    `json:"eventType"`
	Summary   string    `json:"summary"`
	Start     eventTime `json:"start"`
	End       eventTime `json:"end"`
}

type eventTime struct {
	Date     string `json:"date"`
	DateTime string `json:"dateTime"`
}

// ListEvents returns the primary calendar's events between start and end, in the location of start.
func (c *Client) ListEvents(ctx context.Context, refreshToken string, start, end time.Time) ([]Event, error) {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	events, err := c.listWithNewAccessToken(ctx, refreshToken, start, end)
	if errors.Is(err, errAccessTokenRejected) {
		return c.listWithNewAccessToken(ctx, refreshToken, start, end)
	}
	return events, err
}

func (c *Client) listWithNewAccessToken(ctx context.Context, refreshToken string, start, end time.Time) ([]Event, error) {
	token, err := c.oauth.TokenSource(ctx, &oauth2.Token{RefreshToken: refreshToken}).Token()
	if err != nil {
		return nil, convertTokenError(err)
	}
	query := url.Values{
		"timeMin":      {start.Format(time.RFC3339)},
		"timeMax":      {end.Format(time.RFC3339)},
		"timeZone":     {start.Location().String()},
		"singleEvents": {"true"},
		"orderBy":      {"startTime"},
		"fields":       {eventFields},
	}
	var resources []eventResource
	for range maxPageCount {
		page, err := c.fetchEventPage(ctx, token, query)
		if err != nil {
			return nil, err
		}
		resources = append(resources, page.Items...)
		// A page can be empty while later pages are not.
		if page.NextPageToken == "" {
			return convertEvents(resources, start.Location())
		}
		query.Set("pageToken", page.NextPageToken)
	}
	return nil, fmt.Errorf("event list exceeds %d pages", maxPageCount)
}

func (c *Client) fetchEventPage(ctx context.Context, token *oauth2.Token, query url.Values) (eventPage, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, c.endpoints.EventsURL+"?"+query.Encode(), nil)
	if err != nil {
		return eventPage{}, fmt.Errorf("build events request: %w", err)
	}
	token.SetAuthHeader(request)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return eventPage{}, fmt.Errorf("send events request: %w", err)
	}
	defer response.Body.Close()

	var page eventPage
	err = json.NewDecoder(io.LimitReader(response.Body, maxPageBytes)).Decode(&page)
	if response.StatusCode != http.StatusOK {
		return eventPage{}, convertEventsError(response.StatusCode, page)
	}
	if err != nil {
		return eventPage{}, fmt.Errorf("decode events response: %w", err)
	}
	return page, nil
}

// convertEventsError reads the reason, because status 403 also reports a rate limit.
func convertEventsError(status int, page eventPage) error {
	reason := ""
	if len(page.Error.Errors) > 0 {
		reason = page.Error.Errors[0].Reason
	}
	switch {
	case status == http.StatusUnauthorized:
		return errAccessTokenRejected
	case status == http.StatusForbidden && reason == "insufficientPermissions":
		return ErrScopeMissing
	default:
		return fmt.Errorf("events endpoint returned status %d with reason %q", status, reason)
	}
}

func convertEvents(resources []eventResource, location *time.Location) ([]Event, error) {
	var events []Event
	for index, resource := range resources {
		// A cancelled event can lack start and end.
		if resource.Status == "cancelled" || resource.EventType == "workingLocation" {
			continue
		}
		start, startErr := parseEventTime(resource.Start, location)
		end, endErr := parseEventTime(resource.End, location)
		if startErr != nil || endErr != nil {
			return nil, fmt.Errorf("event at index %d has a malformed start or end", index)
		}
		title := strings.TrimSpace(strings.ReplaceAll(resource.Summary, "\x00", ""))
		events = append(events, Event{Title: title, Start: start, End: end})
	}
	return events, nil
}

func parseEventTime(source eventTime, location *time.Location) (time.Time, error) {
	if source.Date != "" {
		date, err := time.Parse(time.DateOnly, source.Date)
		return GetDayStart(date, location), err
	}
	instant, err := time.Parse(time.RFC3339, source.DateTime)
	return instant.In(location), err
}

// GetDayStart returns the first instant in location that has the year, month and day of date.
func GetDayStart(date time.Time, location *time.Location) time.Time {
	dayStart := time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, location)
	// Where daylight saving time skips midnight, time.Date can return 23:00 on the previous day.
	if dayStart.Day() != date.Day() {
		_, dayStart = dayStart.ZoneBounds()
	}
	return dayStart
}
