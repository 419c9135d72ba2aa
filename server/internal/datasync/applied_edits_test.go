package datasync_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/apptest"
	"thenly/server/internal/datasync"
)

func TestEditIDsAreKeptFor180Days(t *testing.T) {
	t.Parallel()
	d := newDevice(t, apptest.Start(t))
	service, err := datasync.NewService(d.server.DB, d.server.Clock, nil)
	require.NoError(t, err)
	countRemainingIDs := func(age time.Duration) (rowCount int64) {
		d.server.Clock.SetOffset(age)
		require.NoError(t, service.DeleteExpiredEditIDs(t.Context()))
		require.NoError(t, d.server.DB.Table("applied_edits").Count(&rowCount).Error)
		return rowCount
	}

	assert.Positive(t, countRemainingIDs(179*day))
	assert.Zero(t, countRemainingIDs(181*day))
}
