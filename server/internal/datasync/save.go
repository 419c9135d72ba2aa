package datasync

import (
	"github.com/google/uuid"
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
	return b.saveUser(tx)
}

func (b *batch) saveUser(tx *gorm.DB) error {
	if b.hasUserSettingChanged {
		return tx.Model(b.user).Select("version", "reminder_lead_minutes", "field_timestamps").Updates(b.user).Error
	}
	return tx.Exec("UPDATE users SET version = ? WHERE id = ?", b.user.Version, b.user.ID).Error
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
		if err := tx.Table(tables[entityType].name).Where(ownedIDsCondition, b.user.ID, ids).Delete(nil).Error; err != nil {
			return nil, err
		}
	}
	return deletedIDs, tx.Create(b.newTombstones).Error
}

func (b *batch) saveChangedEntities(tx *gorm.DB) error {
	for entityType, destination := range tables {
		var newRows []columnValues
		changedRows := map[uuid.UUID]columnValues{}
		for key, entity := range b.entities {
			if key.entityType != entityType || entity.changes == nil {
				continue
			}
			if entity.isNew {
				newRows = append(newRows, entity.changes)
			} else {
				changedRows[key.id] = entity.changes
			}
		}
		if err := insertRows(tx, destination.name, newRows); err != nil {
			return err
		}
		if err := updateRows(tx, destination.name, b.user.ID, changedRows); err != nil {
			return err
		}
	}
	return nil
}
