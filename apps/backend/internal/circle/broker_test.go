package circle

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestFullQueueDisconnectsOnlyItsSubscriber(t *testing.T) {
	t.Parallel()
	eventBroker := newBroker()
	eventBroker.acceptSubscribers()
	slowSubscription, err := eventBroker.addSubscriber("ttc")
	require.NoError(t, err)
	fastSubscription, err := eventBroker.addSubscriber("ttc")
	require.NoError(t, err)
	event := Event{Type: eventPostCreated, Group: "ttc"}

	for range 2 * subscriberQueueSize {
		eventBroker.publishEvent(event)
		require.Equal(t, event, <-fastSubscription.Events)
	}

	receivedCount := 0
	for range slowSubscription.Events {
		receivedCount++
	}
	require.Equal(t, subscriberQueueSize, receivedCount)
}
