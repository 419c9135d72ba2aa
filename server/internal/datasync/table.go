package datasync

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"thenly/server/internal/api"
	"thenly/server/internal/model"
)

// entity is a pointer to a project, task, dependency, tag or place.
type entity interface {
	GetRecord() *model.Record
}

// table stores the entities of one type.
type table interface {
	newEntity(ownerID uuid.UUID) entity
	findEntities(tx *gorm.DB, ownerID uuid.UUID, ids model.UUIDArray) ([]entity, error)
	saveEntities(tx *gorm.DB, entities []entity) error
	deleteEntities(tx *gorm.DB, ownerID uuid.UUID, ids model.UUIDArray) error
}

var tables = map[api.EntityType]table{
	api.EntityTypeProject:    newTable(func(id uuid.UUID) *model.Project { return &model.Project{OwnerID: id} }),
	api.EntityTypeTask:       newTable(func(id uuid.UUID) *model.Task { return &model.Task{OwnerID: id} }),
	api.EntityTypeDependency: newTable(func(id uuid.UUID) *model.Dependency { return &model.Dependency{OwnerID: id} }),
	api.EntityTypeTag:        newTable(func(id uuid.UUID) *model.Tag { return &model.Tag{OwnerID: id} }),
	api.EntityTypePlace:      newTable(func(id uuid.UUID) *model.Place { return &model.Place{OwnerID: id} }),
}

const ownedIDsCondition = "owner_id = ? AND id = ANY(?)"

type gormTable[E entity] struct {
	newRow func(ownerID uuid.UUID) E
}

func newTable[E entity](newRow func(ownerID uuid.UUID) E) table {
	return gormTable[E]{newRow: newRow}
}

func (t gormTable[E]) newEntity(ownerID uuid.UUID) entity { return t.newRow(ownerID) }

func (t gormTable[E]) findEntities(tx *gorm.DB, ownerID uuid.UUID, ids model.UUIDArray) ([]entity, error) {
	var rows []E
	if err := tx.Where(ownedIDsCondition, ownerID, ids).Find(&rows).Error; err != nil {
		return nil, err
	}
	entities := make([]entity, len(rows))
	for index, row := range rows {
		entities[index] = row
	}
	return entities, nil
}

// saveEntities writes whole rows. A push holds at most 500 edits, which keeps the statement below
// PostgreSQL's 65,535 parameters.
func (t gormTable[E]) saveEntities(tx *gorm.DB, entities []entity) error {
	rows := make([]E, len(entities))
	for index, row := range entities {
		rows[index] = row.(E)
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(rows).Error
}

func (t gormTable[E]) deleteEntities(tx *gorm.DB, ownerID uuid.UUID, ids model.UUIDArray) error {
	return tx.Where(ownedIDsCondition, ownerID, ids).Delete(t.newRow(uuid.Nil)).Error
}
