package testenv

import (
	"cmp"
	"context"
	"net"
	"os"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

const defaultRedisURL = "redis://127.0.0.1:6379"

// GetRedisURL returns the address of the Redis server that tests share.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("TEST_REDIS_URL"), defaultRedisURL)
}

// OpenRedis returns a client and a unique prefix. Keys that contain the prefix are deleted after
// the test.
func OpenRedis(t testing.TB) (client *redis.Client, prefix string) {
	t.Helper()
	options, err := redis.ParseURL(GetRedisURL())
	require.NoError(t, err, "parse TEST_REDIS_URL")
	client = redis.NewClient(options)
	require.NoError(t, client.Ping(t.Context()).Err(), "the tests need Redis at TEST_REDIS_URL")

	prefix = generateName()
	t.Cleanup(func() {
		ctx := context.WithoutCancel(t.Context())
		keys, err := client.Keys(ctx, "*"+prefix+"*").Result()
		require.NoError(t, err)
		for _, key := range keys {
			require.NoError(t, client.Del(ctx, key).Err())
		}
		require.NoError(t, client.SRem(ctx, "asynq:queues", prefix).Err())
		require.NoError(t, client.Close())
	})
	return client, prefix
}

// StartFailingRedis returns the URL of a server that drops every connection.
func StartFailingRedis(t testing.TB) string {
	t.Helper()
	listener := Listen(t)
	go func() {
		for connection, err := listener.Accept(); err == nil; connection, err = listener.Accept() {
			_ = connection.Close()
		}
	}()
	return "redis://" + listener.Addr().String()
}

// Listen opens a free loopback port, which is closed after the test at the latest.
func Listen(t testing.TB) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}
