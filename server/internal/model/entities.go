package model

import "github.com/google/uuid"

// The entities are the rows as a pull reads them, with the JSON names of openapi.yaml. An id is
// unique within its owner's data, so one user's ids mean nothing in another user's requests.

// Project groups tasks.
type Project struct {
	ID        uuid.UUID `json:"id"`
	OwnerID   uuid.UUID `json:"ownerId"`
	Name      string    `json:"name"`
	Color     string    `json:"color"`
	CreatedAt Instant   `json:"createdAt"`
	UpdatedAt Instant   `json:"updatedAt"`
}

// Task is a step of a project.
type Task struct {
	ID          uuid.UUID  `json:"id"`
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
	CreatedAt   Instant    `json:"createdAt"`
	UpdatedAt   Instant    `json:"updatedAt"`
}

// Dependency links a prerequisite to its dependent.
type Dependency struct {
	ID         uuid.UUID `json:"id"`
	ProjectID  uuid.UUID `json:"projectId"`
	FromTaskID uuid.UUID `json:"fromTaskId"`
	ToTaskID   uuid.UUID `json:"toTaskId"`
	CreatedAt  Instant   `json:"createdAt"`
}

// Tag labels tasks.
type Tag struct {
	ID      uuid.UUID `json:"id"`
	OwnerID uuid.UUID `json:"ownerId"`
	Name    string    `json:"name"`
	Color   string    `json:"color"`
}

// Place is a circular region that tasks can be tied to.
type Place struct {
	ID      uuid.UUID `json:"id"`
	OwnerID uuid.UUID `json:"ownerId"`
	Name    string    `json:"name"`
	Lat     float64   `json:"lat"`
	Lng     float64   `json:"lng"`
	RadiusM int       `json:"radiusM"`
}

// Tombstone is all that remains of a deleted entity.
type Tombstone struct {
	OwnerID    uuid.UUID `json:"-"`
	EntityID   uuid.UUID `json:"entityId"`
	EntityType string    `json:"entityType"`
	Version    int64     `json:"-"`
}
