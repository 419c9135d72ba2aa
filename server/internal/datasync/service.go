// Package datasync applies the edits that devices push and pages the changes that they pull.
// docs/sync.md describes the protocol.
package datasync

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thenly/server/internal/api"
	"thenly/server/internal/clock"
	"thenly/server/internal/model"
)

// VersionPublisher tells a user's devices that their data has changed.
type VersionPublisher interface {
	// PublishVersion is called after commit and must not block.
	PublishVersion(userID uuid.UUID, version int64)
}

// Service holds the dependencies of the sync operations.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	publisher VersionPublisher
	schemas   map[api.EntityType]entitySchema
}

// NewService returns a service that checks edits against the entity schemas of openapi.yaml.
func NewService(db *gorm.DB, clock clock.Clock, publisher VersionPublisher) (*Service, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	return &Service{db: db, clock: clock, publisher: publisher, schemas: buildEntitySchemas(spec)}, nil
}

// GetVersion returns the version of the user's latest change.
func (s *Service) GetVersion(ctx context.Context, userID uuid.UUID) (int64, error) {
	user, err := model.FindUser(s.db.WithContext(ctx), userID)
	if err != nil {
		return 0, err
	}
	return user.Version, nil
}
