package datasync

import (
	"errors"

	"github.com/google/uuid"

	"thenly/server/internal/api"
	"thenly/server/internal/model"
)

// allFieldsKey holds the creation's timestamp, which stands for every field without its own.
const allFieldsKey = "*"

// applyEdits applies the edits in order. A rejected edit changes nothing, so the edits that depend
// on it are rejected too.
func (b *batch) applyEdits(edits []pendingEdit, schemas map[api.EntityType]entitySchema) error {
	var rejections []api.RejectedEdit
	for _, edit := range edits {
		err := b.applyEdit(edit, schemas[edit.EntityType])
		if rejection, isRejected := errors.AsType[*editError](err); isRejected {
			rejections = append(rejections, api.RejectedEdit{EditID: edit.ID, Code: rejection.code, Message: rejection.message})
		} else if err != nil {
			return err
		}
	}
	if len(rejections) > 0 {
		return &RejectionError{Rejections: rejections}
	}
	return nil
}

func (b *batch) applyEdit(edit pendingEdit, schema entitySchema) error {
	if edit.parseError != nil {
		return edit.parseError
	}
	if edit.EntityType == api.EntityTypeUser {
		return b.updateUser(edit)
	}
	key := entityKey{edit.EntityType, edit.EntityID}
	existing, err := getEntity[entity](b, key.entityType, key.id)
	isNew := errors.Is(err, errUnknownEntity) && edit.Operation == api.EditOperationCreate
	if existing == nil && !isNew {
		return err
	}
	if err := b.dropDeletedReferences(edit.values); err != nil {
		return err
	}
	switch {
	case isNew:
		return b.createEntity(key, edit)
	case edit.Operation == api.EditOperationDelete:
		b.deleteEntity(key, existing)
		return nil
	default:
		return b.updateEntity(key, existing, edit, schema)
	}
}

func (b *batch) dropDeletedReferences(values fieldValues) error {
	if tagIDs, isSet := values["tagIds"].(model.UUIDArray); isSet {
		remainingIDs := make(model.UUIDArray, 0, len(tagIDs))
		for _, tagID := range tagIDs {
			tag, err := getEntity[*model.Tag](b, api.EntityTypeTag, tagID)
			if err != nil {
				return err
			}
			if tag != nil {
				remainingIDs = append(remainingIDs, tagID)
			}
		}
		values["tagIds"] = remainingIDs
	}
	if placeID, isSet := values["placeId"].(uuid.UUID); isSet {
		place, err := getEntity[*model.Place](b, api.EntityTypePlace, placeID)
		if err != nil {
			return err
		}
		if place == nil {
			values["placeId"] = nil
		}
	}
	return nil
}

// claimFields removes from values the fields that a later edit has set, and records timestamp for
// the others. On a tie the new edit wins.
func claimFields(timestamps model.FieldTimestamps, values fieldValues, timestamp int64) {
	for name := range values {
		if timestamp >= max(timestamps[name], timestamps[allFieldsKey]) {
			timestamps[name] = timestamp
		} else {
			delete(values, name)
		}
	}
}

// updateEntity also takes a create whose entity exists, and ignores its create-only fields.
func (b *batch) updateEntity(key entityKey, existing entity, edit pendingEdit, schema entitySchema) error {
	for name := range edit.values {
		if schema[api.EditOperationUpdate][name] == nil {
			delete(edit.values, name)
		}
	}
	claimFields(existing.GetRecord().FieldTimestamps, edit.values, edit.Timestamp)
	if len(edit.values) == 0 {
		return nil
	}
	b.putEntity(key, existing)
	return edit.values.assignTo(existing)
}

func (b *batch) updateUser(edit pendingEdit) error {
	if edit.EntityID != b.user.ID {
		return errUnknownEntity
	}
	claimFields(b.user.FieldTimestamps, edit.values, edit.Timestamp)
	if minutes, isSet := edit.values["reminderLeadMinutes"].(float64); isSet {
		b.user.ReminderLeadMinutes = int(minutes)
		b.takeNextVersion()
	}
	return nil
}

// deleteEntity updates the counts and graphs that later edits are checked against.
func (b *batch) deleteEntity(key entityKey, existing entity) {
	switch typed := existing.(type) {
	case *model.Project:
		b.accountTaskCount -= typed.TaskCount
	case *model.Task:
		b.addToTaskCount(b.entities[entityKey{api.EntityTypeProject, typed.ProjectID}].(*model.Project), -1)
		if graph := b.graphs[typed.ProjectID]; graph != nil {
			graph.removeTask(typed.ID)
		}
	case *model.Dependency:
		if graph := b.graphs[typed.ProjectID]; graph != nil {
			graph.removeEdge(typed.FromTaskID, typed.ToTaskID)
		}
	}
	b.putTombstone(key)
}
