package datasync_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"thenly/server/internal/api"
	"thenly/server/internal/apptest"
	"thenly/server/internal/datasync"
	"thenly/server/internal/datasync/synctest"
)

const maxEditsPerPush = 500

// device is a signed-in client whose account has one of each entity, and a second task.
type device struct {
	server  *apptest.Server
	session api.Session

	user, project, task, otherTask, dependency, tag, place api.Edit
}

func newDevice(t testing.TB, server *apptest.Server) *device {
	t.Helper()
	d := &device{server: server, session: server.CreateAccount(t)}
	d.user = api.Edit{EntityType: api.EntityTypeUser, EntityID: *d.session.User.ID}
	d.project, d.tag, d.place = synctest.CreateProject(), synctest.CreateTag(), synctest.CreatePlace()
	d.task, d.otherTask = d.createTask(nil), d.createTask(nil)
	d.dependency = d.createDependency(d.task, d.otherTask)
	d.apply(t, d.project, d.tag, d.place, d.task, d.otherTask, d.dependency)
	return d
}

func (d *device) createTask(overrides synctest.Fields) api.Edit {
	return synctest.CreateTask(d.project.EntityID, overrides)
}

func (d *device) createDependency(prerequisite, dependent api.Edit) api.Edit {
	return synctest.CreateDependency(d.project.EntityID, prerequisite.EntityID, dependent.EntityID)
}

func (d *device) push(t testing.TB, edits ...api.Edit) apptest.Response {
	t.Helper()
	return d.server.SendJSON(t, http.MethodPost, "/sync", d.session.Tokens.AccessToken, api.PushRequest{Edits: edits})
}

// apply pushes edits that must be accepted, in as many pushes as they need, and returns the version.
func (d *device) apply(t testing.TB, edits ...api.Edit) (version int64) {
	t.Helper()
	for chunk := range slices.Chunk(edits, maxEditsPerPush) {
		version = apptest.DecodeJSON[api.PushResult](t, d.push(t, chunk...), http.StatusOK).Version
	}
	return version
}

// getRejection pushes edits of which exactly one must be refused.
func (d *device) getRejection(t testing.TB, edits ...api.Edit) api.RejectedEdit {
	t.Helper()
	body := apptest.DecodeJSON[api.PushRejection](t, d.push(t, edits...), http.StatusUnprocessableEntity)
	require.Len(t, body.Rejections, 1)
	return body.Rejections[0]
}

func (d *device) pull(t testing.TB, since int64) datasync.Page {
	t.Helper()
	response := d.server.SendJSON(t, http.MethodGet, fmt.Sprintf("/sync?since=%d", since), d.session.Tokens.AccessToken, nil)
	page := apptest.DecodeJSON[datasync.Page](t, response, http.StatusOK)
	page.ServerTime = 0
	return page
}

// applyAndPull returns the page of what edits changed.
func (d *device) applyAndPull(t testing.TB, edits ...api.Edit) datasync.Page {
	t.Helper()
	cursor := d.pull(t, 0).Cursor
	d.apply(t, edits...)
	return d.pull(t, cursor)
}
