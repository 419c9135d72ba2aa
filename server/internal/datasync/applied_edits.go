package datasync

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thenly/server/internal/model"
)

// appliedEditRetention is how long a repeated push is recognized. A device that repeats one later
// has its edits merged again by their timestamps.
const appliedEditRetention = 180 * 24 * time.Hour

// insertAppliedEditsSQL returns one row, which costs the driver less than a row per edit.
const insertAppliedEditsSQL = `
	WITH inserted AS (
		INSERT INTO applied_edits (owner_id, id) SELECT ?::uuid, unnest(?::uuid[]) ON CONFLICT DO NOTHING RETURNING id
	)
	SELECT ARRAY(SELECT id FROM inserted)`

// recordNewEdits stores the edits' ids and returns the edits whose id was not yet stored.
func recordNewEdits(tx *gorm.DB, userID uuid.UUID, edits []pendingEdit) ([]pendingEdit, error) {
	ids := make(model.UUIDArray, len(edits))
	for index, edit := range edits {
		ids[index] = edit.ID
	}
	var insertedIDs model.UUIDArray
	if err := tx.Raw(insertAppliedEditsSQL, userID, ids).Row().Scan(&insertedIDs); err != nil {
		return nil, err
	}
	isNew := make(map[uuid.UUID]bool, len(insertedIDs))
	for _, id := range insertedIDs {
		isNew[id] = true
	}
	newEdits := make([]pendingEdit, 0, len(insertedIDs))
	for _, edit := range edits {
		if isNew[edit.ID] {
			newEdits = append(newEdits, edit)
			delete(isNew, edit.ID)
		}
	}
	return newEdits, nil
}

// DeleteExpiredEditIDs deletes the ids of the edits that are older than the retention period.
func (s *Service) DeleteExpiredEditIDs(ctx context.Context) error {
	return s.db.WithContext(ctx).Exec("DELETE FROM applied_edits WHERE applied_at < ?", s.clock.Now().Add(-appliedEditRetention)).Error
}
