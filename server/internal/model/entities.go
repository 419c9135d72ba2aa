package model

import "github.com/google/uuid"

// Record holds the columns that every synced entity has. An id is unique within its owner's data,
// so one user's ids mean nothing in another user's requests.
//
// The entities' JSON names are those of openapi.yaml.
type Record struct {
	ID uuid.UUID `gorm:"primaryKey" json:"id"`
	// Version is the owner's version at the row's last change. No two of their rows share one.
	Version         int64           `json:"-"`
	FieldTimestamps FieldTimestamps `json:"-"`
}

// GetRecord returns the entity's common columns.
func (r *Record) GetRecord() *Record { return r }

// Project groups tasks.
type Project struct {
	Record
	OwnerID   uuid.UUID `gorm:"primaryKey" json:"ownerId"`
	Name      string    `json:"name"`
	Color     string    `json:"color"`
	CreatedAt Instant   `gorm:"autoCreateTime:false" json:"createdAt"`
	UpdatedAt Instant   `gorm:"autoUpdateTime:false" json:"updatedAt"`
	// TaskCount lets a push check the task limits without counting rows.
	TaskCount int `json:"-"`
}

// Task is a step of a project.
type Task struct {
	Record
	OwnerID     uuid.UUID  `gorm:"primaryKey" json:"-"`
	ProjectID   uuid.UUID  `json:"projectId"`
	Title       string     `json:"title"`
	Notes       string     `json:"notes"`
	Color       *string    `json:"color"`
	TagIDs      UUIDArray  `json:"tagIds"`
	DueAt       *Instant   `json:"dueAt"`
	StartAt     *Instant   `json:"startAt"`
	Status      string     `json:"status"`
	Delegated   bool       `json:"delegated"`
	DelegatedTo *string    `json:"delegatedTo"`
	PlaceID     *uuid.UUID `json:"placeId"`
	Recurrence  *RawJSON   `json:"recurrence"`
	CompletedAt *Instant   `json:"completedAt"`
	Position    *RawJSON   `json:"position"`
	SortIndex   float64    `json:"sortIndex"`
	CreatedAt   Instant    `gorm:"autoCreateTime:false" json:"createdAt"`
	UpdatedAt   Instant    `gorm:"autoUpdateTime:false" json:"updatedAt"`
}

// Dependency links a prerequisite to its dependent.
type Dependency struct {
	Record
	OwnerID    uuid.UUID `gorm:"primaryKey" json:"-"`
	ProjectID  uuid.UUID `json:"projectId"`
	FromTaskID uuid.UUID `json:"fromTaskId"`
	ToTaskID   uuid.UUID `json:"toTaskId"`
	CreatedAt  Instant   `gorm:"autoCreateTime:false" json:"createdAt"`
}

// Tag labels tasks.
type Tag struct {
	Record
	OwnerID uuid.UUID `gorm:"primaryKey" json:"ownerId"`
	Name    string    `json:"name"`
	Color   string    `json:"color"`
}

// Place is a circular region that tasks can be tied to.
type Place struct {
	Record
	OwnerID uuid.UUID `gorm:"primaryKey" json:"ownerId"`
	Name    string    `json:"name"`
	Lat     float64   `json:"lat"`
	Lng     float64   `json:"lng"`
	RadiusM int       `json:"radiusM"`
}

// Tombstone is all that remains of a deleted entity.
type Tombstone struct {
	OwnerID    uuid.UUID `gorm:"primaryKey" json:"-"`
	EntityID   uuid.UUID `gorm:"primaryKey" json:"entityId"`
	EntityType string    `gorm:"primaryKey" json:"entityType"`
	Version    int64     `json:"-"`
}
