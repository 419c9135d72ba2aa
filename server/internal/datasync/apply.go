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
func (b *batch) applyEdits(edits []pendingEdit) error {
	var rejections []api.RejectedEdit
	for _, edit := range edits {
		err := b.applyEdit(edit)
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

func (b *batch) applyEdit(edit pendingEdit) error {
	if edit.parseError != nil {
		return edit.parseError
	}
	if edit.EntityType == api.EntityTypeUser {
		return b.updateUser(edit)
	}
	key := entityKey{edit.EntityType, edit.EntityID}
	existing, err := b.getEntity(key.entityType, key.id)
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
	default:
		b.updateEntity(key, existing, edit)
	}
	return nil
}

func (b *batch) dropDeletedReferences(values fieldValues) error {
	if tagIDs, isSet := values["tagIds"].(model.UUIDArray); isSet {
		remainingIDs := make(model.UUIDArray, 0, len(tagIDs))
		for _, tagID := range tagIDs {
			tag, err := b.getEntity(api.EntityTypeTag, tagID)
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
		place, err := b.getEntity(api.EntityTypePlace, placeID)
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
func (b *batch) updateEntity(key entityKey, existing *entityState, edit pendingEdit) {
	for name := range edit.values {
		if b.schemas[key.entityType].properties[api.EditOperationUpdate][name] == nil {
			delete(edit.values, name)
		}
	}
	claimFields(existing.FieldTimestamps, edit.values, edit.Timestamp)
	if len(edit.values) > 0 {
		b.putFields(key, existing, edit.values)
	}
}

func (b *batch) updateUser(edit pendingEdit) error {
	if edit.EntityID != b.user.ID {
		return errUnknownEntity
	}
	claimFields(b.user.FieldTimestamps, edit.values, edit.Timestamp)
	if minutes, isSet := edit.values["reminderLeadMinutes"].(float64); isSet {
		b.user.ReminderLeadMinutes = int(minutes)
		b.hasUserSettingChanged = true
		b.takeNextVersion()
	}
	return nil
}

// deleteEntity updates the counts and graphs that later edits are checked against.
func (b *batch) deleteEntity(key entityKey, existing *entityState) {
	graph := b.graphs[existing.ProjectID]
	switch key.entityType {
	case api.EntityTypeProject:
		b.accountTaskCount -= existing.TaskCount
	case api.EntityTypeTask:
		b.addToTaskCount(b.entities[entityKey{api.EntityTypeProject, existing.ProjectID}], -1)
		if graph != nil {
			graph.removeTask(existing.ID)
		}
	case api.EntityTypeDependency:
		if graph != nil {
			graph.removeEdge(existing.FromTaskID, existing.ToTaskID)
		}
	}
	b.putTombstone(key)
}
