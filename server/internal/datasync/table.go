package datasync

import (
	"github.com/google/uuid"

	"thenly/server/internal/api"
	"thenly/server/internal/model"
)

const ownedIDsCondition = "owner_id = ? AND id = ANY(?)"

// table describes the storage of one entity type.
type table struct {
	name string
	// stateColumns are the columns of entityState that the table has.
	stateColumns string
	hasUpdatedAt bool
}

var tables = map[api.EntityType]table{
	api.EntityTypeProject:    {name: "projects", stateColumns: "id, field_timestamps, task_count", hasUpdatedAt: true},
	api.EntityTypeTask:       {name: "tasks", stateColumns: "id, field_timestamps, project_id", hasUpdatedAt: true},
	api.EntityTypeDependency: {name: "dependencies", stateColumns: "id, field_timestamps, project_id, from_task_id, to_task_id"},
	api.EntityTypeTag:        {name: "tags", stateColumns: "id, field_timestamps"},
	api.EntityTypePlace:      {name: "places", stateColumns: "id, field_timestamps"},
}

// entityState is what a push needs to know of an entity. Its content, such as notes, is never read.
type entityState struct {
	ID              uuid.UUID
	FieldTimestamps model.FieldTimestamps
	ProjectID       uuid.UUID
	FromTaskID      uuid.UUID
	ToTaskID        uuid.UUID
	// TaskCount lets a push check the task limits without counting rows.
	TaskCount int

	isNew bool
	// changes holds the columns to write.
	changes columnValues
}

func (e *entityState) setColumn(name string, value any) {
	if e.changes == nil {
		e.changes = columnValues{}
	}
	e.changes[name] = value
}
