package purchase

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thenly/server/internal/model"
)

// recordStatement stores the purchase's status, unless a later statement is already stored. That
// order keeps a receipt from before a refund from undoing the refund.
func (s *Service) recordStatement(ctx context.Context, statement Statement) error {
	_, err := s.updatePurchase(ctx, statement.PurchaseID, func(tx *gorm.DB, purchase *model.Purchase) (*model.User, error) {
		isLater := statement.StatedAt.After(purchase.StatedAt)
		isSimultaneousRefund := statement.IsRevoked && statement.StatedAt.Equal(purchase.StatedAt)
		if !isLater && !isSimultaneousRefund {
			return nil, nil
		}
		owner, err := lockOwner(tx, purchase)
		if err != nil {
			return nil, err
		}
		return owner, tx.Model(purchase).Updates(map[string]any{"is_revoked": statement.IsRevoked, "stated_at": statement.StatedAt}).Error
	})
	return err
}

// claimPurchase makes the user the owner of a recorded purchase.
func (s *Service) claimPurchase(ctx context.Context, userID uuid.UUID, statement Statement) (*model.User, error) {
	return s.updatePurchase(ctx, statement.PurchaseID, func(tx *gorm.DB, purchase *model.Purchase) (*model.User, error) {
		if purchase.IsRevoked {
			return nil, fmt.Errorf("%w: the purchase is revoked", ErrInvalidReceipt)
		}
		// Until it is claimed, a purchase is reserved for its buyer's account, if that exists.
		holderID := statement.BuyerID
		if purchase.UserID != nil {
			holderID = *purchase.UserID
		}
		if holderID != userID {
			if _, err := model.FindUser(tx, holderID); err == nil {
				return nil, ErrInUse
			} else if !errors.Is(err, model.ErrUserNotFound) {
				return nil, err
			}
		}
		user, err := model.LockUser(tx, userID)
		if err != nil {
			return nil, err
		}
		return user, tx.Model(purchase).Update("user_id", userID).Error
	})
}

// updatePurchase runs update in a transaction that excludes the purchase's other writers. When
// update returns the purchase's locked owner, that user's entitlement is recomputed.
func (s *Service) updatePurchase(ctx context.Context, purchaseID string, update func(*gorm.DB, *model.Purchase) (*model.User, error)) (*model.User, error) {
	var owner *model.User
	var isOwnerChanged bool
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		// Deleting an account locks the user and then the purchase's row, so a row lock taken here,
		// before the user's, could deadlock.
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('purchase:' || ?))", purchaseID).Error; err != nil {
			return err
		}
		purchase := model.Purchase{ID: purchaseID}
		if err := tx.Attrs(model.Purchase{CreatedAt: s.Clock.Now()}).FirstOrCreate(&purchase).Error; err != nil {
			return err
		}
		if owner, err = update(tx, &purchase); err != nil || owner == nil {
			return err
		}
		isOwnerChanged, err = updateEntitlement(tx, owner)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("update purchase %s: %w", purchaseID, err)
	}
	if isOwnerChanged {
		s.Publisher.PublishVersion(owner.ID, owner.Version)
	}
	return owner, nil
}

// lockOwner returns nil when the purchase has no owner, or the owner has just been deleted.
func lockOwner(tx *gorm.DB, purchase *model.Purchase) (*model.User, error) {
	if purchase.UserID == nil {
		return nil, nil
	}
	owner, err := model.LockUser(tx, *purchase.UserID)
	if errors.Is(err, model.ErrUserNotFound) {
		return nil, nil
	}
	return owner, err
}

// updateEntitlement points the locked user at the oldest purchase that is not revoked, since a user
// can have paid in both stores. It reports whether the user changed.
func updateEntitlement(tx *gorm.DB, user *model.User) (bool, error) {
	var purchaseID *string
	err := tx.Raw("SELECT (SELECT id FROM purchases WHERE user_id = ? AND NOT is_revoked ORDER BY created_at, id LIMIT 1)", user.ID).
		Row().Scan(&purchaseID)
	if err != nil {
		return false, err
	}
	isUnchanged := purchaseID == user.PurchaseID || (purchaseID != nil && user.PurchaseID != nil && *purchaseID == *user.PurchaseID)
	if isUnchanged {
		return false, nil
	}
	user.Purchased, user.PurchaseID = purchaseID != nil, purchaseID
	user.Version++
	return true, tx.Model(user).Select("purchased", "purchase_id", "version").Updates(user).Error
}
