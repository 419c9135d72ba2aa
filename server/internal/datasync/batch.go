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
	user *model.User
	now  model.Instant

	entities  map[entityKey]entity
	isDeleted map[entityKey]bool
	// graphs holds the projects that the push adds links to.
	graphs map[uuid.UUID]*dependencyGraph
	// accountTaskCount is loaded only if the push creates a task.
	accountTaskCount int

	changedEntities map[entityKey]entity
	newTombstones   []model.Tombstone
}

func newBatch(user *model.User, now time.Time) *batch {
	return &batch{
		user:            user,
		now:             model.Instant{Time: now},
		entities:        map[entityKey]entity{},
		isDeleted:       map[entityKey]bool{},
		graphs:          map[uuid.UUID]*dependencyGraph{},
		changedEntities: map[entityKey]entity{},
	}
}

// getEntity returns the entity, or nil if it is deleted. It rejects an id that the user never had.
func getEntity[E entity](b *batch, entityType api.EntityType, id uuid.UUID) (E, error) {
	var none E
	key := entityKey{entityType, id}
	if b.isDeleted[key] {
		return none, nil
	}
	found, isFound := b.entities[key]
	if !isFound {
		return none, errUnknownEntity
	}
	// The cascade from a project that this push deletes runs only when the batch is saved.
	if task, isTask := found.(*model.Task); isTask && b.isDeleted[entityKey{api.EntityTypeProject, task.ProjectID}] {
		return none, nil
	}
	return found.(E), nil
}

func (b *batch) takeNextVersion() int64 {
	b.user.Version++
	return b.user.Version
}

// putEntity stores a new or edited entity under the user's next version.
func (b *batch) putEntity(key entityKey, changed entity) {
	changed.GetRecord().Version = b.takeNextVersion()
	switch typed := changed.(type) {
	case *model.Project:
		typed.UpdatedAt = b.now
	case *model.Task:
		typed.UpdatedAt = b.now
	}
	b.entities[key] = changed
	b.changedEntities[key] = changed
}

func (b *batch) putTombstone(key entityKey) {
	delete(b.entities, key)
	delete(b.changedEntities, key)
	b.isDeleted[key] = true
	b.newTombstones = append(b.newTombstones, model.Tombstone{
		OwnerID:    b.user.ID,
		EntityID:   key.id,
		EntityType: string(key.entityType),
		Version:    b.takeNextVersion(),
	})
}

// addToTaskCount keeps the project's version, because clients do not see the count.
func (b *batch) addToTaskCount(project *model.Project, delta int) {
	project.TaskCount += delta
	b.accountTaskCount += delta
	b.changedEntities[entityKey{api.EntityTypeProject, project.ID}] = project
}
