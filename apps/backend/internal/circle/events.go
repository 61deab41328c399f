package circle

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const (
	eventPostCreated = "post.created"
	eventPostHidden  = "post.hidden"
)

// Event is the payload of the SQL function publish_post_event.
type Event struct {
	Type   string    `json:"type"`
	Group  string    `json:"group"`
	PostID uuid.UUID `json:"postId"`
}

// Subscription delivers the events of one group.
type Subscription struct {
	// Events is closed as soon as an event may have been lost.
	Events <-chan Event
	Close  func()
}

// SubscribeToGroup starts a subscription, which the caller must close.
func (s *Service) SubscribeToGroup(ctx context.Context, readerID uuid.UUID, group string) (Subscription, error) {
	if err := validateGroup(group); err != nil {
		return Subscription{}, err
	}
	if err := s.requireMembership(ctx, readerID); err != nil {
		return Subscription{}, err
	}
	return s.broker.addSubscriber(group)
}

// listenForEvents forwards notifications from every server instance until ctx is canceled or its
// connection fails. The connection is outside the pool, so it takes no capacity from requests.
func (s *Service) listenForEvents(ctx context.Context) error {
	connection, err := pgx.ConnectConfig(ctx, s.pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("open listener connection: %w", err)
	}
	defer connection.Close(context.WithoutCancel(ctx))
	if _, err := connection.Exec(ctx, "LISTEN post_events"); err != nil {
		return fmt.Errorf("listen on channel post_events: %w", err)
	}
	s.broker.acceptSubscribers()
	defer s.broker.disconnectSubscribers()

	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return fmt.Errorf("wait for notification: %w", err)
		}
		var event Event
		if err := json.Unmarshal([]byte(notification.Payload), &event); err != nil {
			return fmt.Errorf("decode notification payload %q: %w", notification.Payload, err)
		}
		s.broker.publishEvent(event)
	}
}
