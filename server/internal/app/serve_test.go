package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/apptest"
	"thenly/server/internal/model"
	"thenly/server/internal/testenv"
)

func TestShutdownFinishesARequestInProgress(t *testing.T) {
	server := apptest.Start(t)
	session := server.CreateAccount(t)
	tx := server.DB.Begin()
	_, err := model.LockUser(tx, *session.User.ID)
	require.NoError(t, err)

	status := make(chan int, 1)
	go func() {
		status <- server.SendJSON(t, http.MethodDelete, "/account", session.Tokens.AccessToken, nil).Status
	}()
	require.Eventually(t, func() bool {
		var isBlocked bool
		tx.Raw("SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid)))").Scan(&isBlocked)
		return isBlocked
	}, testenv.Timeout, testenv.PollInterval)

	go server.Stop()
	require.Eventually(t, func() bool { return !apptest.IsHealthy(t, server.URL) }, testenv.Timeout, testenv.PollInterval)
	require.NoError(t, tx.Commit().Error)
	assert.Equal(t, http.StatusNoContent, testenv.Receive(t, status))
}
