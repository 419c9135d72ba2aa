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

func (b *batch) createEntity(key entityKey, edit pendingEdit) error {
	created := tables[key.entityType].newEntity(b.user.ID)
	*created.GetRecord() = model.Record{
		ID:              key.id,
		FieldTimestamps: model.FieldTimestamps{allFieldsKey: edit.Timestamp},
	}
	err := edit.values.assignTo(created)
	if err != nil {
		return err
	}
	isAdded := true
	switch typed := created.(type) {
	case *model.Task:
		isAdded, err = b.addTaskToProject(typed)
	case *model.Dependency:
		isAdded, err = b.addDependencyToGraph(typed)
	}
	if err != nil {
		return err
	}
	if isAdded {
		b.putEntity(key, created)
	} else {
		// The tombstone makes the device's later edits of this entity no-ops too.
		b.putTombstone(key)
	}
	return nil
}

// addTaskToProject returns false if the project is deleted.
func (b *batch) addTaskToProject(task *model.Task) (bool, error) {
	project, err := getEntity[*model.Project](b, api.EntityTypeProject, task.ProjectID)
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
func (b *batch) addDependencyToGraph(dependency *model.Dependency) (bool, error) {
	project, projectErr := getEntity[*model.Project](b, api.EntityTypeProject, dependency.ProjectID)
	prerequisite, prerequisiteErr := getEntity[*model.Task](b, api.EntityTypeTask, dependency.FromTaskID)
	dependent, dependentErr := getEntity[*model.Task](b, api.EntityTypeTask, dependency.ToTaskID)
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
