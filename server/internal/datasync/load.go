package datasync

import (
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thenly/server/internal/api"
	"thenly/server/internal/model"
)

// referenceFields maps each field that holds one id to the type of entity it refers to.
var referenceFields = map[string]api.EntityType{
	"projectId":  api.EntityTypeProject,
	"fromTaskId": api.EntityTypeTask,
	"toTaskId":   api.EntityTypeTask,
	"placeId":    api.EntityTypePlace,
}

type keySet map[entityKey]struct{}

func (s keySet) add(entityType api.EntityType, id uuid.UUID) {
	s[entityKey{entityType, id}] = struct{}{}
}

func (s keySet) listIDs(entityType api.EntityType) model.UUIDArray {
	var ids model.UUIDArray
	for key := range s {
		if key.entityType == entityType {
			ids = append(ids, key.id)
		}
	}
	return ids
}

func collectReferencedKeys(edits []pendingEdit) keySet {
	keys := keySet{}
	for _, edit := range edits {
		if edit.EntityType != api.EntityTypeUser {
			keys.add(edit.EntityType, edit.EntityID)
		}
		for name, value := range edit.values {
			switch typed := value.(type) {
			case uuid.UUID:
				keys.add(referenceFields[name], typed)
			case model.UUIDArray:
				for _, tagID := range typed {
					keys.add(api.EntityTypeTag, tagID)
				}
			}
		}
	}
	return keys
}

// load reads everything that applying the edits needs.
func (b *batch) load(tx *gorm.DB, edits []pendingEdit) error {
	keys := collectReferencedKeys(edits)
	err := b.loadEntities(tx, keys, api.EntityTypeTask, api.EntityTypeDependency, api.EntityTypeTag, api.EntityTypePlace)
	if err != nil {
		return err
	}
	// Deleting a task changes its project's task count.
	for _, edit := range edits {
		task := b.entities[entityKey{api.EntityTypeTask, edit.EntityID}]
		if task != nil && edit.Operation == api.EditOperationDelete {
			keys.add(api.EntityTypeProject, task.ProjectID)
		}
	}
	if err := b.loadEntities(tx, keys, api.EntityTypeProject); err != nil {
		return err
	}
	if err := b.loadTombstones(tx, keys); err != nil {
		return err
	}
	if err := b.loadGraphs(tx, edits); err != nil {
		return err
	}
	return b.loadAccountTaskCount(tx, edits)
}

func (b *batch) loadEntities(tx *gorm.DB, keys keySet, entityTypes ...api.EntityType) error {
	for _, entityType := range entityTypes {
		ids := keys.listIDs(entityType)
		if len(ids) == 0 {
			continue
		}
		var entities []*entityState
		source := tables[entityType]
		if err := tx.Table(source.name).Select(source.stateColumns).Where(ownedIDsCondition, b.user.ID, ids).Find(&entities).Error; err != nil {
			return err
		}
		for _, found := range entities {
			b.entities[entityKey{entityType, found.ID}] = found
		}
	}
	return nil
}

func (b *batch) loadTombstones(tx *gorm.DB, keys keySet) error {
	var missingIDs model.UUIDArray
	for key := range keys {
		if b.entities[key] == nil {
			missingIDs = append(missingIDs, key.id)
		}
	}
	if len(missingIDs) == 0 {
		return nil
	}
	var tombstones []model.Tombstone
	err := tx.Where("owner_id = ? AND entity_id = ANY(?)", b.user.ID, missingIDs).Find(&tombstones).Error
	for _, tombstone := range tombstones {
		b.isDeleted[entityKey{api.EntityType(tombstone.EntityType), tombstone.EntityID}] = true
	}
	return err
}

func (b *batch) loadGraphs(tx *gorm.DB, edits []pendingEdit) error {
	for _, edit := range edits {
		if projectID, isSet := edit.values["projectId"].(uuid.UUID); isSet && edit.EntityType == api.EntityTypeDependency {
			b.graphs[projectID] = newDependencyGraph()
		}
	}
	if len(b.graphs) == 0 {
		return nil
	}
	projectIDs := model.UUIDArray(slices.Collect(maps.Keys(b.graphs)))
	var dependencies []model.Dependency
	err := tx.Select("project_id", "from_task_id", "to_task_id").
		Where("owner_id = ? AND project_id = ANY(?)", b.user.ID, projectIDs).Find(&dependencies).Error
	for _, dependency := range dependencies {
		b.graphs[dependency.ProjectID].addEdge(dependency.FromTaskID, dependency.ToTaskID)
	}
	return err
}

func (b *batch) loadAccountTaskCount(tx *gorm.DB, edits []pendingEdit) error {
	createsTask := slices.ContainsFunc(edits, func(edit pendingEdit) bool {
		return edit.EntityType == api.EntityTypeTask && edit.Operation == api.EditOperationCreate
	})
	if !createsTask {
		return nil
	}
	return tx.Model(&model.Project{}).Select("coalesce(sum(task_count), 0)").
		Where("owner_id = ?", b.user.ID).Find(&b.accountTaskCount).Error
}
