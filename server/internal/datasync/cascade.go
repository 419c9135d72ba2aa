package datasync

import (
	"fmt"

	"gorm.io/gorm"

	"thenly/server/internal/api"
	"thenly/server/internal/model"
)

// A cascade can reach every row of an account, so each is one statement that loads nothing. It
// gives its rows consecutive versions above @version.

const deleteWithTombstonesSQL = `
	WITH deleted AS (DELETE FROM %s WHERE owner_id = @owner AND (%s) RETURNING owner_id, id)
	INSERT INTO tombstones (owner_id, entity_id, entity_type, version)
	SELECT owner_id, id, '%s', @version + row_number() OVER () FROM deleted`

const clearTagsAndPlacesSQL = `
	WITH affected AS MATERIALIZED (
		SELECT owner_id, id, @version + row_number() OVER () AS version FROM tasks
		WHERE owner_id = @owner AND (tag_ids && @tags OR place_id = ANY(@places))
	)
	UPDATE tasks SET
		tag_ids = ARRAY(
			SELECT tag.id FROM unnest(tag_ids) WITH ORDINALITY AS tag (id, index)
			WHERE tag.id <> ALL(@tags) ORDER BY tag.index
		),
		place_id = CASE WHEN place_id <> ALL(@places) THEN place_id END,
		updated_at = @now,
		version = affected.version
	FROM affected WHERE tasks.owner_id = affected.owner_id AND tasks.id = affected.id`

var cascades = []struct {
	triggerTypes []api.EntityType
	sql          string
}{
	{
		[]api.EntityType{api.EntityTypeProject, api.EntityTypeTask},
		fmt.Sprintf(deleteWithTombstonesSQL, "dependencies",
			"project_id = ANY(@projects) OR from_task_id = ANY(@tasks) OR to_task_id = ANY(@tasks)",
			api.EntityTypeDependency),
	},
	{
		[]api.EntityType{api.EntityTypeProject},
		fmt.Sprintf(deleteWithTombstonesSQL, "tasks", "project_id = ANY(@projects)", api.EntityTypeTask),
	},
	{
		[]api.EntityType{api.EntityTypeTag, api.EntityTypePlace},
		clearTagsAndPlacesSQL,
	},
}

func (b *batch) runCascades(tx *gorm.DB, deletedIDs map[api.EntityType]model.UUIDArray) error {
	for _, cascade := range cascades {
		triggerCount := 0
		for _, entityType := range cascade.triggerTypes {
			triggerCount += len(deletedIDs[entityType])
		}
		if triggerCount == 0 {
			continue
		}
		result := tx.Exec(cascade.sql, map[string]any{
			"owner":    b.user.ID,
			"version":  b.user.Version,
			"now":      b.now,
			"projects": deletedIDs[api.EntityTypeProject],
			"tasks":    deletedIDs[api.EntityTypeTask],
			"tags":     deletedIDs[api.EntityTypeTag],
			"places":   deletedIDs[api.EntityTypePlace],
		})
		if result.Error != nil {
			return result.Error
		}
		b.user.Version += result.RowsAffected
	}
	return nil
}
