package datasync

import (
	"gorm.io/gorm"

	"thenly/server/internal/api"
	"thenly/server/internal/model"
)

// save writes the batch's changes, runs their cascades and stores the user's new version.
func (b *batch) save(tx *gorm.DB) error {
	// Deletions go first, so that a link can be deleted and made again in one push.
	deletedIDs, err := b.saveDeletions(tx)
	if err != nil {
		return err
	}
	if err := b.saveChangedEntities(tx); err != nil {
		return err
	}
	if err := b.runCascades(tx, deletedIDs); err != nil {
		return err
	}
	return tx.Model(b.user).UpdateColumns(map[string]any{
		"version":               b.user.Version,
		"reminder_lead_minutes": b.user.ReminderLeadMinutes,
		"field_timestamps":      b.user.FieldTimestamps,
	}).Error
}

func (b *batch) saveDeletions(tx *gorm.DB) (map[api.EntityType]model.UUIDArray, error) {
	deletedIDs := map[api.EntityType]model.UUIDArray{}
	if len(b.newTombstones) == 0 {
		return deletedIDs, nil
	}
	for _, tombstone := range b.newTombstones {
		entityType := api.EntityType(tombstone.EntityType)
		deletedIDs[entityType] = append(deletedIDs[entityType], tombstone.EntityID)
	}
	for entityType, ids := range deletedIDs {
		if err := tables[entityType].deleteEntities(tx, b.user.ID, ids); err != nil {
			return nil, err
		}
	}
	return deletedIDs, tx.Create(b.newTombstones).Error
}

func (b *batch) saveChangedEntities(tx *gorm.DB) error {
	entitiesByType := map[api.EntityType][]entity{}
	for key, changed := range b.changedEntities {
		entitiesByType[key.entityType] = append(entitiesByType[key.entityType], changed)
	}
	for entityType, entities := range entitiesByType {
		if err := tables[entityType].saveEntities(tx, entities); err != nil {
			return err
		}
	}
	return nil
}
