package datasync_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/api"
	"thenly/server/internal/apptest"
	"thenly/server/internal/datasync/synctest"
	"thenly/server/internal/model"
)

func assertLimitRejection(t *testing.T, actual api.RejectedEdit, edit api.Edit, expectedMessage string) {
	t.Helper()
	assert.Equal(t, api.RejectedEdit{EditID: edit.ID, Code: api.RejectedEditCodeLimitExceeded, Message: expectedMessage}, actual)
}

func TestPushSizeLimits(t *testing.T) {
	t.Parallel()
	d := newDevice(t, apptest.Start(t))
	testCases := []struct {
		name           string
		edits          []api.Edit
		expectedStatus int
		expectedLimit  string
	}{
		{"501 edits", synctest.CreateTasks(d.project.EntityID, 501), http.StatusBadRequest, "500"},
		{"1 MiB", []api.Edit{d.createTask(synctest.Fields{"notes": strings.Repeat("a", 1<<20)})}, http.StatusRequestEntityTooLarge, "1 MiB"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			body := apptest.DecodeJSON[api.APIError](t, d.push(t, testCase.edits...), testCase.expectedStatus)

			assert.Contains(t, body.Message, testCase.expectedLimit)
		})
	}
}

func TestFullProject(t *testing.T) {
	t.Parallel()
	d := newDevice(t, apptest.Start(t))
	const taggedCount = 4997
	tagged := d.createTask(synctest.Fields{"tagIds": []uuid.UUID{d.tag.EntityID}})
	version := d.apply(t, tagged)
	const copyTaskSQL = `
		INSERT INTO tasks SELECT copy.* FROM tasks, generate_series(2, ?) AS series (index),
			jsonb_populate_record(tasks, jsonb_build_object('id', md5(index::text))) AS copy
		WHERE tasks.id = ?`
	require.NoError(t, d.server.DB.Exec(copyTaskSQL, taggedCount, tagged.EntityID).Error)
	require.NoError(t, d.server.DB.Exec("UPDATE projects SET task_count = (SELECT count(*) FROM tasks)").Error)

	t.Run("refuses task 5,001", func(t *testing.T) {
		excess := d.createTask(nil)
		assertLimitRejection(t, d.getRejection(t, d.createTask(nil), excess), excess, "A project can have at most 5,000 tasks.")
	})
	t.Run("has room after a delete", func(t *testing.T) {
		d.apply(t, d.createTask(nil), synctest.Delete(d.otherTask))
		version = d.apply(t, d.createTask(nil))
	})
	// As parameters of one upsert, these rows would exceed PostgreSQL's limit of 65,535.
	t.Run("clears a tag from every task", func(t *testing.T) {
		assert.Equal(t, version+1+taggedCount, d.apply(t, synctest.Delete(d.tag)))
	})
	t.Run("is deleted with every task", func(t *testing.T) {
		version = d.apply(t, synctest.Update(d.project, synctest.Fields{}))
		assert.Equal(t, version+1+5000, d.apply(t, synctest.Delete(d.project)))
	})
}

func TestDependencyLimit(t *testing.T) {
	t.Parallel()
	d := newDevice(t, apptest.Start(t))
	const insertLinksSQL = `
		INSERT INTO dependencies (owner_id, id, version, field_timestamps, project_id, from_task_id, to_task_id, created_at)
		SELECT ?, gen_random_uuid(), 0, '{}', ?, gen_random_uuid(), gen_random_uuid(), now() FROM generate_series(1, 19998)`
	require.NoError(t, d.server.DB.Exec(insertLinksSQL, d.user.EntityID, d.project.EntityID).Error)
	task := d.createTask(nil)
	d.apply(t, task, d.createDependency(d.task, task))
	excess := d.createDependency(d.otherTask, task)

	t.Run("refuses link 20,001", func(t *testing.T) {
		assertLimitRejection(t, d.getRejection(t, excess), excess, "A project can have at most 20,000 links.")
	})
	t.Run("has room after a cascade in the same push", func(t *testing.T) {
		d.apply(t, synctest.Delete(d.task), excess)
	})
}

func TestAccountTaskLimit(t *testing.T) {
	t.Parallel()
	d := newDevice(t, apptest.Start(t))
	largeProject := synctest.CreateProject()
	d.apply(t, largeProject)
	setCount := d.server.DB.Model(&model.Project{}).Where("id = ?", largeProject.EntityID).Update("task_count", 99_997)
	require.NoError(t, setCount.Error)
	d.apply(t, d.createTask(nil))
	excess := d.createTask(nil)

	t.Run("refuses task 100,001", func(t *testing.T) {
		assertLimitRejection(t, d.getRejection(t, excess), excess, "An account can have at most 100,000 tasks.")
	})
	t.Run("has room after a cascade in the same push", func(t *testing.T) {
		d.apply(t, synctest.Delete(largeProject), excess)
	})
}
