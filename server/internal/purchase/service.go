// Package purchase verifies store receipts, binds each purchase to one account, and applies refunds.
package purchase

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thenly/server/internal/api"
	"thenly/server/internal/clock"
	"thenly/server/internal/model"
)

// VersionPublisher tells a user's devices that the user's data has changed.
type VersionPublisher interface {
	PublishVersion(userID uuid.UUID, version int64)
}

// Service keeps each user's `purchased` flag in line with the stores.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Publisher VersionPublisher
	Stores    Stores
}

// VerifyPurchase binds the receipt's purchase to the user, and returns the user. It is idempotent.
func (s *Service) VerifyPurchase(ctx context.Context, userID uuid.UUID, request api.PurchaseRequest) (*model.User, error) {
	statement, err := s.verifyReceipt(ctx, request)
	if err != nil {
		return nil, err
	}
	if err := s.recordStatement(ctx, statement); err != nil {
		return nil, err
	}
	user, err := s.claimPurchase(ctx, userID, statement)
	if err != nil {
		return nil, err
	}
	// Google refunds a purchase that stays unacknowledged for three days, which is right for one
	// that unlocked nothing. After a failure here, the app sends the receipt again.
	if statement.NeedsAcknowledgement {
		if err := s.Stores.Google.AcknowledgePurchase(ctx, request.Receipt); err != nil {
			return nil, err
		}
	}
	return user, nil
}

// ApplyAppleNotification applies a refund or its reversal. Apple may repeat or reorder them.
func (s *Service) ApplyAppleNotification(ctx context.Context, signedPayload string) error {
	if s.Stores.Apple == nil {
		return ErrStoreUnavailable
	}
	statements, err := s.Stores.Apple.ReadNotification(signedPayload)
	if err != nil {
		return err
	}
	return s.recordStatements(ctx, statements)
}

// RevokeVoidedPurchases applies Google Play's recent refunds. It is idempotent.
func (s *Service) RevokeVoidedPurchases(ctx context.Context) error {
	if s.Stores.Google == nil {
		return nil
	}
	statements, err := s.Stores.Google.ListVoidedPurchases(ctx)
	if err != nil {
		return err
	}
	return s.recordStatements(ctx, statements)
}

func (s *Service) verifyReceipt(ctx context.Context, request api.PurchaseRequest) (Statement, error) {
	switch {
	case request.Store == api.PurchaseRequestStoreApple && s.Stores.Apple != nil:
		return s.Stores.Apple.VerifyReceipt(ctx, request.Receipt)
	case request.Store == api.PurchaseRequestStoreGoogle && s.Stores.Google != nil:
		return s.Stores.Google.VerifyReceipt(ctx, request.Receipt)
	default:
		return Statement{}, ErrStoreUnavailable
	}
}

func (s *Service) recordStatements(ctx context.Context, statements []Statement) error {
	var errs []error
	for _, statement := range statements {
		errs = append(errs, s.recordStatement(ctx, statement))
	}
	return errors.Join(errs...)
}
