package datasync_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/api"
	"thenly/server/internal/apptest"
	"thenly/server/internal/datasync/synctest"
)

func TestPushRejectsAnotherUsersIDs(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	owner, d := newDevice(t, server), newDevice(t, server)
	deletedTask := owner.createTask(nil)
	owner.apply(t, deletedTask, synctest.Delete(deletedTask))
	expectedPage := owner.pull(t, 0)
	unknownIDRejection := d.getRejection(t, synctest.Delete(d.createTask(nil)))
	require.Equal(t, api.RejectedEditCodeUnknownEntity, unknownIDRejection.Code)
	name := synctest.Fields{"name": "Changed"}
	tagIDs := synctest.Fields{"tagIds": []uuid.UUID{d.tag.EntityID, owner.tag.EntityID}}
	placeID := synctest.Fields{"placeId": owner.place.EntityID}

	for testName, edit := range map[string]api.Edit{
		"update user":           synctest.Update(owner.user, synctest.Fields{"reminderLeadMinutes": 1}),
		"update project":        synctest.Update(owner.project, name),
		"update task":           synctest.Update(owner.task, synctest.Fields{"title": "Changed"}),
		"update deleted task":   synctest.Update(deletedTask, synctest.Fields{"title": "Changed"}),
		"update tag":            synctest.Update(owner.tag, name),
		"update place":          synctest.Update(owner.place, name),
		"delete project":        synctest.Delete(owner.project),
		"delete task":           synctest.Delete(owner.task),
		"delete dependency":     synctest.Delete(owner.dependency),
		"delete tag":            synctest.Delete(owner.tag),
		"delete place":          synctest.Delete(owner.place),
		"new task projectId":    owner.createTask(nil),
		"new task tagIds":       d.createTask(tagIDs),
		"new task placeId":      d.createTask(placeID),
		"updated task tagIds":   synctest.Update(d.task, tagIDs),
		"updated task placeId":  synctest.Update(d.task, placeID),
		"dependency projectId":  owner.createDependency(d.task, d.otherTask),
		"dependency fromTaskId": d.createDependency(owner.task, d.task),
		"dependency toTaskId":   d.createDependency(d.task, owner.task),
	} {
		t.Run(testName, func(t *testing.T) {
			expected := unknownIDRejection
			expected.EditID = edit.ID

			assert.Equal(t, expected, d.getRejection(t, edit))
			assert.Equal(t, expectedPage, owner.pull(t, 0))
		})
	}
}

func TestCreatingAnotherUsersIDsMakesSeparateEntities(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	owner, d := newDevice(t, server), newDevice(t, server)
	owner.apply(t, synctest.Update(owner.task, synctest.Fields{"tagIds": []uuid.UUID{owner.tag.EntityID}}))
	expectedPage := owner.pull(t, 0)

	// These repeat the owner's edit ids as well as the entity ids.
	page := d.applyAndPull(t, owner.project, owner.tag, owner.task, owner.otherTask, owner.dependency)
	d.apply(t, synctest.Delete(owner.tag), synctest.Delete(owner.task), synctest.Delete(owner.project))

	assert.Len(t, page.Tasks, 2)
	assert.Equal(t, expectedPage, owner.pull(t, 0))
}

func TestDeletingTheAccountDeletesItsRows(t *testing.T) {
	t.Parallel()
	d := newDevice(t, apptest.Start(t))
	deletedTask := d.createTask(nil)
	d.apply(t, deletedTask, synctest.Delete(deletedTask))

	response := d.server.SendJSON(t, http.MethodDelete, "/account", d.session.Tokens.AccessToken, nil)

	require.Equal(t, http.StatusNoContent, response.Status)
	for _, tableName := range []string{"projects", "tasks", "dependencies", "tags", "places", "tombstones", "applied_edits"} {
		var rowCount int64
		require.NoError(t, d.server.DB.Table(tableName).Count(&rowCount).Error)
		assert.Zero(t, rowCount, tableName)
	}
}
