package pubsub

import (
	"context"
	"net"
	"sync"
	"testing"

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

// startBroker stores each of the broker's Redis connections as a key of connections.
func startBroker(t *testing.T, prefix string, connections *sync.Map) *Broker {
	t.Helper()
	options, err := redis.ParseURL(testenv.GetRedisURL())
	require.NoError(t, err)
	dial := redis.NewDialer(options)
	options.Dialer = func(ctx context.Context, network, address string) (net.Conn, error) {
		connection, err := dial(ctx, network, address)
		if err == nil {
			connections.Store(connection, nil)
		}
		return connection, err
	}
	client := redis.NewClient(options)
	broker := NewBroker(client, prefix, testenv.NewLogger(t))
	ctx, cancel := context.WithCancel(t.Context())
	var group sync.WaitGroup
	group.Go(func() { broker.Run(ctx) })
	t.Cleanup(func() {
		cancel()
		group.Wait()
		// The test has closed some of the client's connections already.
		_ = client.Close()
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

func TestBrokersRecoverFromLostConnections(t *testing.T) {
	_, prefix := testenv.OpenRedis(t)
	userID, connections := uuid.New(), &sync.Map{}
	sender, receiver := startBroker(t, prefix, connections), startBroker(t, prefix, connections)
	subscription, _ := receiver.Subscribe(userID)
	waitForDelivery := func(version int64) {
		require.Eventually(t, func() bool {
			sender.PublishVersion(userID, version)
			return len(subscription.Versions()) > 0 && <-subscription.Versions() == version
		}, testenv.Timeout, testenv.PollInterval)
	}
	waitForDelivery(1)

	for connection := range connections.Range {
		_ = connection.(net.Conn).Close()
	}

	waitForDelivery(2)
}
