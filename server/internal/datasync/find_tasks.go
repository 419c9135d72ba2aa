package datasync

import (
	"gorm.io/gorm"

	"thenly/server/internal/model"
)

const taskColumns = `id, project_id, title, notes, color, tag_ids, due_at, start_at, status, delegated, delegated_to,
	place_id, recurrence, completed_at, position, sort_index, created_at, updated_at`

// findTasks scans without GORM's reflection, which would be the largest cost of a first pull.
func findTasks(query *gorm.DB) ([]model.Task, error) {
	rows, err := query.Table("tasks").Select(taskColumns).Rows()
	if err != nil {
		return nil, err
	}
	defer func() { _ = rows.Close() }()
	tasks := []model.Task{}
	for rows.Next() {
		tasks = append(tasks, model.Task{})
		task := &tasks[len(tasks)-1]
		err := rows.Scan(&task.ID, &task.ProjectID, &task.Title, &task.Notes, &task.Color, &task.TagIDs, &task.DueAt,
			&task.StartAt, &task.Status, &task.Delegated, &task.DelegatedTo, &task.PlaceID, &task.Recurrence,
			&task.CompletedAt, &task.Position, &task.SortIndex, &task.CreatedAt, &task.UpdatedAt)
		if err != nil {
			return nil, err
		}
	}
	return tasks, rows.Err()
}
