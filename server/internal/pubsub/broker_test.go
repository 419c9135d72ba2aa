package pubsub

import (
	"context"
	"sync"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/testenv"
)

// newIdleBroker returns a broker that never drains its queue, as when Redis does not answer.
func newIdleBroker(t *testing.T) *Broker {
	t.Helper()
	return NewBroker(nil, "test", testenv.NewLogger(t))
}

func startBroker(t *testing.T, redisAddress string) *Broker {
	t.Helper()
	client := redis.NewClient(&redis.Options{Addr: redisAddress})
	broker := NewBroker(client, "test", testenv.NewLogger(t))
	ctx, cancel := context.WithCancel(t.Context())
	var group sync.WaitGroup
	group.Go(func() { broker.Run(ctx) })
	t.Cleanup(func() {
		cancel()
		group.Wait()
		assert.NoError(t, client.Close())
	})
	return broker
}

func TestPublishDoesNotWaitForRedisOrSubscribers(t *testing.T) {
	broker, userID := newIdleBroker(t), uuid.New()
	subscription, _ := broker.Subscribe(userID)

	for version := range int64(queueCapacity + 1) {
		broker.PublishVersion(userID, version)
		broker.PublishSessionEnd(userID)
	}

	assert.Equal(t, int64(queueCapacity), <-subscription.Versions())
	assert.Len(t, subscription.SessionEnds(), 1)
}

func TestSubscriptionKeepsTheHighestUnreadVersion(t *testing.T) {
	broker, userID := newIdleBroker(t), uuid.New()
	subscription, _ := broker.Subscribe(userID)

	broker.PublishVersion(userID, 2)
	broker.PublishVersion(userID, 1)

	assert.Equal(t, int64(2), <-subscription.Versions())
}

func TestSubscriptionIgnoresOtherUsers(t *testing.T) {
	broker := newIdleBroker(t)
	subscription, _ := broker.Subscribe(uuid.New())

	broker.PublishVersion(uuid.New(), 1)

	assert.Empty(t, subscription.Versions())
}

func TestUnsubscribeReleasesTheUser(t *testing.T) {
	broker := newIdleBroker(t)
	subscription, _ := broker.Subscribe(uuid.New())

	broker.Unsubscribe(subscription)

	assert.Empty(t, broker.registry.subscriptions)
}

// This test stops its Redis, so it cannot use the shared one.
func TestBrokersRecoverFromARedisRestart(t *testing.T) {
	redisServer, userID := miniredis.RunT(t), uuid.New()
	sender, receiver := startBroker(t, redisServer.Addr()), startBroker(t, redisServer.Addr())
	subscription, _ := receiver.Subscribe(userID)
	waitForDelivery := func(version int64) {
		require.Eventually(t, func() bool {
			sender.PublishVersion(userID, version)
			return len(subscription.Versions()) > 0 && <-subscription.Versions() == version
		}, testenv.Timeout, testenv.PollInterval)
	}
	waitForDelivery(1)

	redisServer.Close()
	require.NoError(t, redisServer.Restart())

	waitForDelivery(2)
}
