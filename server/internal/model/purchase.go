package model

import (
	"time"

	"github.com/google/uuid"
)

// Purchase is one sale in a store. It outlives its account and its refund, so that it can be
// restored after the first and not after the second.
type Purchase struct {
	// ID is the store's name and its identifier of the sale.
	ID string
	// UserID is nil until the purchase is claimed, and after its account is deleted.
	UserID    *uuid.UUID
	IsRevoked bool
	// StatedAt is the store's time of the statement that IsRevoked comes from.
	StatedAt  time.Time
	CreatedAt time.Time
}
