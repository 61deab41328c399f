package circle

import (
	"sync"

	"tidelle/backend/internal/apperror"
)

const subscriberQueueSize = 64

var errEventsUnavailable = apperror.New(apperror.Unavailable, "events_unavailable", "server is not listening for post events")

// broker distributes events to the subscribers on this server instance.
type broker struct {
	mutex        sync.Mutex
	isOpen       bool
	groupByQueue map[chan Event]string
}

func newBroker() *broker { return &broker{groupByQueue: map[chan Event]string{}} }

func (b *broker) acceptSubscribers() {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.isOpen = true
}

// disconnectSubscribers closes every queue and rejects subscribers until acceptSubscribers is called.
func (b *broker) disconnectSubscribers() {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.isOpen = false
	for queue := range b.groupByQueue {
		b.closeQueue(queue)
	}
}

func (b *broker) addSubscriber(group string) (Subscription, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if !b.isOpen {
		return Subscription{}, errEventsUnavailable
	}
	queue := make(chan Event, subscriberQueueSize)
	b.groupByQueue[queue] = group
	return Subscription{Events: queue, Close: func() { b.removeSubscriber(queue) }}, nil
}

func (b *broker) removeSubscriber(queue chan Event) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if _, isSubscribed := b.groupByQueue[queue]; isSubscribed {
		b.closeQueue(queue)
	}
}

// publishEvent never blocks: it disconnects a subscriber whose queue is full.
func (b *broker) publishEvent(event Event) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for queue, group := range b.groupByQueue {
		if group != event.Group {
			continue
		}
		select {
		case queue <- event:
		default:
			b.closeQueue(queue)
		}
	}
}

// closeQueue requires the caller to hold b.mutex.
func (b *broker) closeQueue(queue chan Event) {
	delete(b.groupByQueue, queue)
	close(queue)
}
