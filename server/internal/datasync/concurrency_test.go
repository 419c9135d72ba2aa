package datasync_test

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"thenly/server/internal/api"
	"thenly/server/internal/apptest"
	"thenly/server/internal/datasync"
	"thenly/server/internal/datasync/synctest"
	"thenly/server/internal/testenv"
)

// pushConcurrently sends each edit in its own push, and returns the statuses.
func (d *device) pushConcurrently(t *testing.T, edits ...api.Edit) []int {
	t.Helper()
	statuses := make([]int, len(edits))
	var group sync.WaitGroup
	for index, edit := range edits {
		group.Go(func() { statuses[index] = d.push(t, edit).Status })
	}
	group.Wait()
	return statuses
}

func TestPullReadsOneSnapshot(t *testing.T) {
	t.Parallel()
	d := newDevice(t, apptest.Start(t))
	expected := d.pull(t, 0)
	db := testenv.Connect(t, d.server.Config.DatabaseURL)
	var hasPushed atomic.Bool
	pushAfterFirstQuery := func(*gorm.DB) {
		if !hasPushed.Swap(true) {
			d.apply(t, synctest.Update(d.project, synctest.Fields{"name": "Renamed"}), synctest.Delete(d.task))
		}
	}
	require.NoError(t, db.Callback().Query().After("gorm:query").Register("test:push", pushAfterFirstQuery))
	service, err := datasync.NewService(db, d.server.Clock, nil)
	require.NoError(t, err)

	actual, err := service.PullChanges(t.Context(), d.user.EntityID, 0, 1000)

	require.NoError(t, err)
	assert.Equal(t, expected.Cursor, actual.Cursor)
	assert.Len(t, actual.Projects, len(expected.Projects))
	assert.Len(t, actual.Tasks, len(expected.Tasks))
	assert.Len(t, d.pull(t, actual.Cursor).Tombstones, 2)
}

func TestConcurrentPushesGetDistinctVersions(t *testing.T) {
	t.Parallel()
	d := newDevice(t, apptest.Start(t))
	cursor := d.pull(t, 0).Cursor
	// More requests than PostgreSQL's default of 100 connections, so the pool must be bounded.
	const pushCount = 150

	d.pushConcurrently(t, synctest.CreateTasks(d.project.EntityID, pushCount)...)

	page := d.pull(t, cursor)
	assert.Len(t, page.Tasks, pushCount)
	assert.Equal(t, cursor+pushCount, page.Cursor)
}

func TestConcurrentOppositeLinksLeaveOne(t *testing.T) {
	t.Parallel()
	d := newDevice(t, apptest.Start(t))
	for range 10 {
		task := d.createTask(nil)
		d.apply(t, task)

		statuses := d.pushConcurrently(t, d.createDependency(d.task, task), d.createDependency(task, d.task))

		assert.ElementsMatch(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, statuses)
	}
}

func TestConcurrentRetriesApplyOnce(t *testing.T) {
	t.Parallel()
	d := newDevice(t, apptest.Start(t))
	cursor := d.pull(t, 0).Cursor
	edit := synctest.Update(d.task, synctest.Fields{"title": "Renamed"})

	statuses := d.pushConcurrently(t, edit, edit)

	assert.Equal(t, []int{http.StatusOK, http.StatusOK}, statuses)
	assert.Equal(t, cursor+1, d.pull(t, cursor).Cursor)
}

func TestPushMergesEditsOfOneRow(t *testing.T) {
	t.Parallel()
	d := newDevice(t, apptest.Start(t))
	task := d.createTask(nil)
	rename := synctest.Update(task, synctest.Fields{"title": "Renamed"})

	page := d.applyAndPull(t, task, rename, synctest.Update(task, synctest.Fields{"title": "Last"}), rename)

	require.Len(t, page.Tasks, 1)
	assert.Equal(t, "Last", page.Tasks[0].Title)
}
