package datasync_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/api"
	"thenly/server/internal/apptest"
	"thenly/server/internal/datasync/synctest"
)

func TestPushKeepsDoublePrecision(t *testing.T) {
	t.Parallel()
	d := newDevice(t, apptest.Start(t))
	const sortIndex, latitude = 1.0000000000000002, 52.52000812345678

	page := d.applyAndPull(t,
		synctest.Update(d.task, synctest.Fields{"sortIndex": sortIndex}),
		synctest.Update(d.place, synctest.Fields{"lat": latitude}))

	assert.InDelta(t, sortIndex, page.Tasks[0].SortIndex, 0)
	assert.InDelta(t, latitude, page.Places[0].Lat, 0)
}

func TestPushTellsNullFromAbsent(t *testing.T) {
	t.Parallel()
	d := newDevice(t, apptest.Start(t))
	d.apply(t, synctest.Update(d.task, synctest.Fields{"dueAt": "2027-02-01T10:00:00Z", "startAt": "2027-02-01T08:00:00Z"}))

	task := d.applyAndPull(t, synctest.Update(d.task, synctest.Fields{"dueAt": nil})).Tasks[0]

	assert.Nil(t, task.DueAt)
	assert.NotNil(t, task.StartAt)
}

func TestPushStoresZeroValues(t *testing.T) {
	t.Parallel()
	d := newDevice(t, apptest.Start(t))
	d.apply(t, synctest.Update(d.task, synctest.Fields{"delegated": true, "notes": "Fragile"}))

	page := d.applyAndPull(t,
		synctest.Update(d.task, synctest.Fields{"delegated": false, "notes": "", "sortIndex": 0}),
		synctest.Update(d.user, synctest.Fields{"reminderLeadMinutes": 0}))

	assert.False(t, page.Tasks[0].Delegated)
	assert.Empty(t, page.Tasks[0].Notes)
	assert.Zero(t, page.Tasks[0].SortIndex)
	assert.Zero(t, page.User.ReminderLeadMinutes)
}

func TestUpdatedAtFollowsTheServiceClock(t *testing.T) {
	t.Parallel()
	d := newDevice(t, apptest.Start(t))
	d.server.Clock.Advance(10 * time.Minute)
	earliest := d.server.Clock.Now().Truncate(time.Millisecond)

	task := d.applyAndPull(t, synctest.Update(d.task, synctest.Fields{"title": "Renamed"})).Tasks[0]

	assert.WithinRange(t, task.UpdatedAt.Time, earliest, d.server.Clock.Now())
}

func TestPushRejectsInvalidFields(t *testing.T) {
	t.Parallel()
	d := newDevice(t, apptest.Start(t))
	testCases := []struct {
		name   string
		target api.Edit
		fields string
	}{
		{"number beyond float64", d.task, `{"sortIndex": 1e999}`},
		{"nested number beyond float64", d.task, `{"position": {"x": -1e999, "y": 0}}`},
		{"integer beyond int64", d.user, `{"reminderLeadMinutes": 99999999999999999999}`},
		{"fraction for an integer", d.place, `{"radiusM": 50.5}`},
		{"radius below the minimum", d.place, `{"radiusM": 49}`},
		{"NUL in a title", d.task, `{"title": "a\u0000"}`},
		{"NUL in a field name", d.task, `{"\u0000": 1}`},
		{"NUL in a nested field name", d.task, `{"position": {"x": 0, "y": 0, "\u0000": 0}}`},
		{"field name in another case", d.task, `{"Title": "a"}`},
		{"id that is no UUID", d.task, `{"placeId": "home"}`},
		{"id without hyphens", d.task, fmt.Sprintf(`{"placeId": "%x"}`, d.place.EntityID[:])},
		{"tag id that is no UUID", d.task, `{"tagIds": ["errands"]}`},
		{"null tag id", d.task, `{"tagIds": [null]}`},
		{"five-digit year", d.task, `{"dueAt": "10000-01-01T00:00:00Z"}`},
		{"year 0 in UTC", d.task, `{"dueAt": "0001-01-01T00:00:00+01:00"}`},
		{"colour with a trailing newline", d.tag, `{"color": "#112233\n"}`},
		{"81-character project name", d.project, fmt.Sprintf(`{"name": %q}`, strings.Repeat("é", 81))},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			edit := synctest.Update(testCase.target, nil)
			decoder := json.NewDecoder(strings.NewReader(testCase.fields))
			decoder.UseNumber()
			require.NoError(t, decoder.Decode(&edit.Fields))

			assert.Equal(t, api.RejectedEditCodeInvalidField, d.getRejection(t, edit).Code)
		})
	}
}

func TestNoFieldValueFailsTheRequest(t *testing.T) {
	t.Parallel()
	d := newDevice(t, apptest.Start(t))
	values := []string{
		`null`, `true`, `-0`, `1e2`, `5e-324`, `1.7976931348623157e308`, `""`, `"\ud800"`, "\"\xff\"",
		`"2016-12-31T23:59:60Z"`, `"2027-01-01T00:00:00.9999999999+23:59"`, `"00000000-0000-0000-0000-000000000000"`,
		`[]`, `[[]]`, `{}`, `{"x": 5e-324, "y": 1e7}`, strings.Repeat("[", 1000) + strings.Repeat("]", 1000),
	}
	user := synctest.Update(d.user, synctest.Fields{"reminderLeadMinutes": 0})
	for _, template := range []api.Edit{user, d.project, d.task, d.dependency, d.tag, d.place} {
		for name := range template.Fields {
			edits := make([]api.Edit, len(values))
			for index, value := range values {
				edit := synctest.Update(template, maps.Clone(template.Fields))
				edit.Fields[name] = json.RawMessage(value)
				if edit.Operation = template.Operation; edit.Operation == api.EditOperationCreate {
					edit.EntityID = edit.ID
				}
				edits[index] = edit
			}
			t.Run(string(template.EntityType)+"."+name, func(t *testing.T) {
				for _, rejection := range apptest.DecodeJSON[api.PushRejection](t, d.push(t, edits...), http.StatusUnprocessableEntity).Rejections {
					edits = slices.DeleteFunc(edits, func(edit api.Edit) bool { return edit.ID == rejection.EditID })
				}
				for _, edit := range edits {
					d.apply(t, edit)
				}
			})
		}
	}
	assert.NotEmpty(t, d.pull(t, 0).Tasks)
}

func TestPushIgnoresEnvelopeKeysInAnotherCase(t *testing.T) {
	t.Parallel()
	d := newDevice(t, apptest.Start(t))
	encoded, err := json.Marshal(synctest.CreateTag())
	require.NoError(t, err)
	body := fmt.Appendf(nil, `{"edits": [%s, "ENTITYTYPE": "note"}]}`, encoded[:len(encoded)-1])

	response := d.server.SendJSON(t, http.MethodPost, "/sync", d.session.Tokens.AccessToken, json.RawMessage(body))

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestPullReturnsEveryFieldOfATaskAsPushed(t *testing.T) {
	t.Parallel()
	d := newDevice(t, apptest.Start(t))
	task := d.createTask(synctest.Fields{
		"notes": "Fragile", "color": "#112233", "tagIds": []any{d.tag.EntityID}, "placeId": d.place.EntityID,
		"dueAt": "2027-02-03T10:00:00.001Z", "startAt": "2027-02-01T08:00:00.020Z", "completedAt": "2027-02-02T09:00:00.300Z",
		"status": "done", "delegated": true, "delegatedTo": "Leo", "position": synctest.Fields{"x": 1, "y": 2},
		"recurrence": synctest.Fields{"freq": "daily", "interval": 2, "byWeekday": nil, "until": nil, "anchor": "2027-02-03T10:00"},
	})

	pulled := d.applyAndPull(t, task).Tasks[0]

	task.Fields["id"], task.Fields["updatedAt"] = task.EntityID, pulled.UpdatedAt
	expected, err := json.Marshal(task.Fields)
	require.NoError(t, err)
	actual, err := json.Marshal(pulled)
	require.NoError(t, err)
	assert.JSONEq(t, string(expected), string(actual))
}
