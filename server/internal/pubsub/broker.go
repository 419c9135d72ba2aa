// Package pubsub carries change signals between server instances, through Redis.
package pubsub

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

// queueCapacity bounds the events that wait for Redis. Further events are dropped.
const queueCapacity = 4096

// event announces either a user's new version or the end of one of their sessions.
type event struct {
	UserID       uuid.UUID `json:"userId"`
	Version      int64     `json:"version,omitzero"`
	IsSessionEnd bool      `json:"isSessionEnd,omitzero"`
}

// message is what one instance sends to the others.
type message struct {
	SenderID uuid.UUID `json:"senderId"`
	Events   []event   `json:"events"`
}

// Broker delivers events to subscribers on every instance. Delivery to other instances is best
// effort: publishing never waits for Redis, and an event that Redis does not take is lost.
type Broker struct {
	id       uuid.UUID
	client   *redis.Client
	channel  string
	logger   *slog.Logger
	queue    chan event
	registry registry
}

// NewBroker returns a broker that reaches other instances while Run is running.
func NewBroker(client *redis.Client, redisPrefix string, logger *slog.Logger) *Broker {
	return &Broker{
		id:       uuid.New(),
		client:   client,
		channel:  redisPrefix + ":events",
		logger:   logger,
		queue:    make(chan event, queueCapacity),
		registry: registry{subscriptions: map[uuid.UUID]map[*Subscription]struct{}{}},
	}
}

// PublishVersion announces the user's new version. Call it after the commit.
func (b *Broker) PublishVersion(userID uuid.UUID, version int64) {
	b.publish(event{UserID: userID, Version: version})
}

// PublishSessionEnd announces that some of the user's sessions have ended. Call it after the commit.
func (b *Broker) PublishSessionEnd(userID uuid.UUID) {
	b.publish(event{UserID: userID, IsSessionEnd: true})
}

// Subscribe returns a subscription to the user's events, or ErrTooManySubscriptions.
func (b *Broker) Subscribe(userID uuid.UUID) (*Subscription, error) {
	return b.registry.add(userID)
}

// Unsubscribe ends the subscription.
func (b *Broker) Unsubscribe(subscription *Subscription) {
	b.registry.remove(subscription)
}

// Run exchanges events with Redis until ctx is done. It reconnects by itself.
func (b *Broker) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { b.sendEvents(ctx) })
	group.Go(func() { b.receiveEvents(ctx) })
	group.Wait()
}

func (b *Broker) publish(published event) {
	b.registry.deliver(published)
	select {
	case b.queue <- published:
	default:
	}
}

func (b *Broker) sendEvents(ctx context.Context) {
	isFailing := false
	for {
		select {
		case <-ctx.Done():
			return
		case first := <-b.queue:
			err := b.sendBatch(ctx, first)
			if err != nil && !isFailing && ctx.Err() == nil {
				b.logger.WarnContext(ctx, "change signals do not reach other instances", "error", err)
			}
			isFailing = err != nil
		}
	}
}

// sendBatch sends first and everything queued behind it in one message.
func (b *Broker) sendBatch(ctx context.Context, first event) error {
	events := []event{first}
	for range len(b.queue) {
		events = append(events, <-b.queue)
	}
	payload, err := json.Marshal(message{SenderID: b.id, Events: events})
	if err != nil {
		return err
	}
	return b.client.Publish(ctx, b.channel, payload).Err()
}

func (b *Broker) receiveEvents(ctx context.Context) {
	subscriber := b.client.Subscribe(ctx, b.channel)
	// Closing the subscriber closes its channel, which ends the loop.
	context.AfterFunc(ctx, func() { _ = subscriber.Close() })
	for received := range subscriber.Channel() {
		var decoded message
		if err := json.Unmarshal([]byte(received.Payload), &decoded); err != nil {
			b.logger.WarnContext(ctx, "invalid change signal", "error", err)
			continue
		}
		if decoded.SenderID == b.id {
			continue
		}
		for _, remoteEvent := range decoded.Events {
			b.registry.deliver(remoteEvent)
		}
	}
}
