package datasync

import (
	"time"

	"github.com/google/uuid"

	"thenly/server/internal/api"
	"thenly/server/internal/model"
)

// pendingEdit is an edit that no earlier push applied.
type pendingEdit struct {
	api.Edit
	values fieldValues
	// parseError is set when the fields are invalid.
	parseError error
}

type entityKey struct {
	entityType api.EntityType
	id         uuid.UUID
}

// batch is the part of a user's data that one push refers to. A push loads it, applies the edits
// in memory and saves it, so the number of statements does not depend on the number of edits.
type batch struct {
	schemas map[api.EntityType]entitySchema
	user    *model.User
	now     model.Instant

	entities  map[entityKey]*entityState
	isDeleted map[entityKey]bool
	// graphs holds the projects that the push adds links to.
	graphs map[uuid.UUID]*dependencyGraph
	// accountTaskCount is loaded only if the push creates a task.
	accountTaskCount int

	newTombstones         []model.Tombstone
	hasUserSettingChanged bool
}

func newBatch(schemas map[api.EntityType]entitySchema, user *model.User, now time.Time) *batch {
	return &batch{
		schemas:   schemas,
		user:      user,
		now:       model.Instant{Time: now},
		entities:  map[entityKey]*entityState{},
		isDeleted: map[entityKey]bool{},
		graphs:    map[uuid.UUID]*dependencyGraph{},
	}
}

// getEntity returns the entity, or nil if it is deleted. It rejects an id that the user never had.
func (b *batch) getEntity(entityType api.EntityType, id uuid.UUID) (*entityState, error) {
	key := entityKey{entityType, id}
	found := b.entities[key]
	switch {
	case b.isDeleted[key]:
		return nil, nil
	case found == nil:
		return nil, errUnknownEntity
	case entityType == api.EntityTypeTask && b.isDeleted[entityKey{api.EntityTypeProject, found.ProjectID}]:
		// The cascade from a project that this push deletes runs only when the batch is saved.
		return nil, nil
	default:
		return found, nil
	}
}

func (b *batch) takeNextVersion() int64 {
	b.user.Version++
	return b.user.Version
}

// putFields changes a new or existing entity, under the user's next version.
func (b *batch) putFields(key entityKey, entity *entityState, values fieldValues) {
	columnNames := b.schemas[key.entityType].columnNames
	for name, value := range values {
		entity.setColumn(columnNames[name], value)
	}
	entity.setColumn("field_timestamps", entity.FieldTimestamps)
	entity.setColumn("version", b.takeNextVersion())
	if tables[key.entityType].hasUpdatedAt {
		entity.setColumn("updated_at", b.now)
	}
	b.entities[key] = entity
}

func (b *batch) putTombstone(key entityKey) {
	delete(b.entities, key)
	b.isDeleted[key] = true
	b.newTombstones = append(b.newTombstones, model.Tombstone{
		OwnerID:    b.user.ID,
		EntityID:   key.id,
		EntityType: string(key.entityType),
		Version:    b.takeNextVersion(),
	})
}

// addToTaskCount keeps the project's version, because clients do not see the count.
func (b *batch) addToTaskCount(project *entityState, delta int) {
	project.TaskCount += delta
	b.accountTaskCount += delta
	project.setColumn("task_count", project.TaskCount)
}
