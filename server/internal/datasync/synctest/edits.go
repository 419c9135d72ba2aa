// Package synctest builds edits for tests and benchmarks.
package synctest

import (
	"maps"
	"time"

	"github.com/google/uuid"

	"thenly/server/internal/api"
)

const createdAt = "2027-01-04T09:00:00.000Z"

// Fields holds an edit's fields by their JSON names.
type Fields map[string]any

// CreateProject returns an edit that creates a project.
func CreateProject() api.Edit {
	return buildCreate(api.EntityTypeProject, Fields{"name": "Move house", "color": "#3366FF", "createdAt": createdAt})
}

// CreateTask returns an edit that creates an open task, with overrides in place of the defaults.
func CreateTask(projectID uuid.UUID, overrides Fields) api.Edit {
	fields := Fields{
		"projectId": projectID, "title": "Pack the kitchen", "notes": "", "color": nil, "tagIds": []uuid.UUID{},
		"dueAt": nil, "startAt": nil, "status": "open", "delegated": false, "delegatedTo": nil, "placeId": nil,
		"recurrence": nil, "completedAt": nil, "position": nil, "sortIndex": 1, "createdAt": createdAt,
	}
	maps.Copy(fields, overrides)
	return buildCreate(api.EntityTypeTask, fields)
}

// CreateTasks returns count edits that each create a task.
func CreateTasks(projectID uuid.UUID, count int) []api.Edit {
	edits := make([]api.Edit, count)
	for index := range edits {
		edits[index] = CreateTask(projectID, Fields{"sortIndex": index})
	}
	return edits
}

// CreateDependency returns an edit that links two tasks.
func CreateDependency(projectID, fromTaskID, toTaskID uuid.UUID) api.Edit {
	return buildCreate(api.EntityTypeDependency, Fields{
		"projectId": projectID, "fromTaskId": fromTaskID, "toTaskId": toTaskID, "createdAt": createdAt,
	})
}

// CreateTag returns an edit that creates a tag.
func CreateTag() api.Edit {
	return buildCreate(api.EntityTypeTag, Fields{"name": "Errands", "color": "#22AA66"})
}

// CreatePlace returns an edit that creates a place.
func CreatePlace() api.Edit {
	return buildCreate(api.EntityTypePlace, Fields{"name": "Home", "lat": 52.52, "lng": 13.405, "radiusM": 150})
}

// Update returns an edit that updates the entity of target.
func Update(target api.Edit, fields Fields) api.Edit {
	return buildEdit(target.EntityType, target.EntityID, api.EditOperationUpdate, fields)
}

// Delete returns an edit that deletes the entity of target.
func Delete(target api.Edit) api.Edit {
	return buildEdit(target.EntityType, target.EntityID, api.EditOperationDelete, Fields{})
}

func buildCreate(entityType api.EntityType, fields Fields) api.Edit {
	return buildEdit(entityType, uuid.New(), api.EditOperationCreate, fields)
}

func buildEdit(entityType api.EntityType, entityID uuid.UUID, operation api.EditOperation, fields Fields) api.Edit {
	return api.Edit{
		ID: uuid.New(), EntityType: entityType, EntityID: entityID,
		Operation: operation, Fields: fields, Timestamp: time.Now().UnixMilli(),
	}
}
