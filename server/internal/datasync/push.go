package datasync

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thenly/server/internal/api"
	"thenly/server/internal/model"
)

// PushEdits applies all of the edits, in order, and returns the user's version. If any is refused,
// it applies none and returns a *RejectionError.
func (s *Service) PushEdits(ctx context.Context, userID uuid.UUID, edits []api.Edit) (int64, error) {
	parsedEdits := s.parseEdits(edits)
	var oldVersion, newVersion int64
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := model.LockUser(tx, userID)
		if err != nil {
			return err
		}
		oldVersion = user.Version
		err = s.applyNewEdits(tx, user, parsedEdits)
		newVersion = user.Version
		return err
	})
	if err != nil {
		return 0, fmt.Errorf("push %d edits for user %s: %w", len(edits), userID, err)
	}
	if newVersion > oldVersion {
		s.publisher.PublishVersion(userID, newVersion)
	}
	return newVersion, nil
}

func (s *Service) parseEdits(edits []api.Edit) []pendingEdit {
	parsedEdits := make([]pendingEdit, len(edits))
	for index, edit := range edits {
		values, err := s.schemas[edit.EntityType].parseFields(edit)
		parsedEdits[index] = pendingEdit{Edit: edit, values: values, parseError: err}
	}
	return parsedEdits
}

// applyNewEdits requires the user's row lock.
func (s *Service) applyNewEdits(tx *gorm.DB, user *model.User, parsedEdits []pendingEdit) error {
	edits, err := recordNewEdits(tx, user.ID, parsedEdits)
	if err != nil || len(edits) == 0 {
		return err
	}
	now := s.clock.Now().Truncate(time.Millisecond)
	for index := range edits {
		edits[index].Timestamp = min(edits[index].Timestamp, now.UnixMilli())
	}
	if err := checkEntitlement(user, edits, now); err != nil {
		return err
	}
	b := newBatch(s.schemas, user, now)
	if err := b.load(tx, edits); err != nil {
		return err
	}
	if err := b.applyEdits(edits); err != nil {
		return err
	}
	return b.save(tx)
}
