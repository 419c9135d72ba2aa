package datasync_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/apptest"
	"thenly/server/internal/datasync/synctest"
	"thenly/server/internal/model"
)

const day = 24 * time.Hour

// setTrialAge moves the trial's start to age ago, and returns it.
func (d *device) setTrialAge(t *testing.T, age time.Duration, purchased bool) time.Time {
	t.Helper()
	startedAt := d.server.Clock.Now().Add(-age)
	columns := map[string]any{"trial_started_at": startedAt, "purchased": purchased}
	require.NoError(t, d.server.DB.Model(&model.User{ID: d.user.EntityID}).Updates(columns).Error)
	return startedAt
}

func TestPushChecksEntitlement(t *testing.T) {
	t.Parallel()
	d := newDevice(t, apptest.Start(t))
	testCases := []struct {
		name           string
		editedAfter    time.Duration
		sentAfter      time.Duration
		purchased      bool
		expectedStatus int
	}{
		{"made on day 13, sent on day 15", 13 * day, 15 * day, false, http.StatusOK},
		{"made in the last millisecond", 14*day - time.Millisecond, 15 * day, false, http.StatusOK},
		{"made at the end", 14 * day, 15 * day, false, http.StatusForbidden},
		{"sent within the grace period", 13 * day, 21*day - time.Hour, false, http.StatusOK},
		{"sent after the grace period", 13 * day, 21*day + time.Second, false, http.StatusForbidden},
		{"device clock beyond the end", 15 * day, 13 * day, false, http.StatusOK},
		{"purchased", 30 * day, 30 * day, true, http.StatusOK},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			edit := synctest.CreateProject()
			edit.Timestamp = d.setTrialAge(t, testCase.sentAfter, testCase.purchased).Add(testCase.editedAfter).UnixMilli()

			assert.Equal(t, testCase.expectedStatus, d.push(t, edit).Status)
		})
	}
}

func TestAppliedBatchIsAcceptedAfterTheTrial(t *testing.T) {
	t.Parallel()
	d := newDevice(t, apptest.Start(t))
	d.setTrialAge(t, 30*day, false)

	assert.Equal(t, http.StatusOK, d.push(t, d.project, d.task).Status)
}

func TestRefusedBatchIsAppliedAfterPurchase(t *testing.T) {
	t.Parallel()
	d := newDevice(t, apptest.Start(t))
	edit := synctest.CreateProject()
	d.setTrialAge(t, 30*day, false)
	require.Equal(t, http.StatusForbidden, d.push(t, edit).Status)

	d.setTrialAge(t, 30*day, true)

	assert.Len(t, d.applyAndPull(t, edit).Projects, 1)
}
