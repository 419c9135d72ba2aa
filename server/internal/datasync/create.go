package datasync

import (
	"cmp"

	"thenly/server/internal/api"
	"thenly/server/internal/model"
)

const (
	maxTasksPerProject        = 5_000
	maxDependenciesPerProject = 20_000
	maxTasksPerAccount        = 100_000
)

// maxBookkeepingColumnCount is the most columns that a row has beside its writable fields.
const maxBookkeepingColumnCount = 6

func (b *batch) createEntity(key entityKey, edit pendingEdit) (err error) {
	created := &entityState{
		ID:              key.id,
		FieldTimestamps: model.FieldTimestamps{allFieldsKey: edit.Timestamp},
		ProjectID:       edit.values.getID("projectId"),
		FromTaskID:      edit.values.getID("fromTaskId"),
		ToTaskID:        edit.values.getID("toTaskId"),
		isNew:           true,
		changes:         make(columnValues, len(edit.values)+maxBookkeepingColumnCount),
	}
	created.setColumn("owner_id", b.user.ID)
	created.setColumn("id", key.id)
	isAdded := true
	switch key.entityType {
	case api.EntityTypeProject:
		created.setColumn("task_count", 0)
	case api.EntityTypeTask:
		isAdded, err = b.addTaskToProject(created)
	case api.EntityTypeDependency:
		isAdded, err = b.addDependencyToGraph(created)
	}
	if err != nil {
		return err
	}
	if isAdded {
		b.putFields(key, created, edit.values)
	} else {
		// The tombstone makes the device's later edits of this entity no-ops too.
		b.putTombstone(key)
	}
	return nil
}

// addTaskToProject returns false if the project is deleted.
func (b *batch) addTaskToProject(task *entityState) (bool, error) {
	project, err := b.getEntity(api.EntityTypeProject, task.ProjectID)
	switch {
	case project == nil:
		return false, err
	case project.TaskCount >= maxTasksPerProject:
		return false, errProjectTaskLimit
	case b.accountTaskCount >= maxTasksPerAccount:
		return false, errAccountTaskLimit
	}
	b.addToTaskCount(project, 1)
	return true, nil
}

// addDependencyToGraph returns false if the link exists, or if something it refers to is deleted.
func (b *batch) addDependencyToGraph(dependency *entityState) (bool, error) {
	project, projectErr := b.getEntity(api.EntityTypeProject, dependency.ProjectID)
	prerequisite, prerequisiteErr := b.getEntity(api.EntityTypeTask, dependency.FromTaskID)
	dependent, dependentErr := b.getEntity(api.EntityTypeTask, dependency.ToTaskID)
	graph := b.graphs[dependency.ProjectID]
	switch {
	case project == nil || prerequisite == nil || dependent == nil:
		return false, cmp.Or(projectErr, prerequisiteErr, dependentErr)
	case prerequisite.ProjectID != project.ID || dependent.ProjectID != project.ID:
		return false, errCrossProjectLink
	case graph.hasEdge(prerequisite.ID, dependent.ID):
		return false, nil
	case graph.canReach(dependent.ID, prerequisite.ID):
		return false, errDependencyCycle
	case graph.edgeCount >= maxDependenciesPerProject:
		return false, errDependencyLimit
	}
	graph.addEdge(prerequisite.ID, dependent.ID)
	return true, nil
}
