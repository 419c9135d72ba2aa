package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"regexp"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"thenly/server/internal/model"
)

const (
	// CodeLifetime is how long a mailed code is accepted.
	CodeLifetime = 15 * time.Minute

	maxAttemptCount = 5
	// maxVerificationCount per address and verificationWindow bounds both mail and guesses. It is
	// counted in PostgreSQL, so it holds whatever happens to Redis.
	maxVerificationCount = 10
	verificationWindow   = 24 * time.Hour
)

// Errors of the operations on mailed codes. None depends on whether the address has an account.
var (
	ErrVerificationNotFound = errors.New("no email verification has this token")
	ErrTooManyVerifications = fmt.Errorf("email has had %d verifications in %s", maxVerificationCount, verificationWindow)
	ErrMailUnavailable      = errors.New("mail was not accepted for delivery")
	ErrCodeMalformed        = errors.New("code is not 6 digits")
	ErrCodeMismatch         = errors.New("code does not match")
	ErrCodeExpired          = errors.New("code has expired or has no attempts left")
)

var codePattern = regexp.MustCompile(`^\d{6}$`)

// ParseCode returns the code without the spaces that typing or pasting can add.
func ParseCode(input string) (string, error) {
	code := strings.Join(strings.Fields(input), "")
	if !codePattern.MatchString(code) {
		return "", ErrCodeMalformed
	}
	return code, nil
}

// FindVerification returns the verification that token was issued for.
func (s *Service) FindVerification(ctx context.Context, purpose model.VerificationPurpose, token string) (*model.EmailVerification, error) {
	var verification model.EmailVerification
	err := s.DB.WithContext(ctx).Take(&verification, "token_hash = ? AND purpose = ?", hashToken(token), purpose).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, ErrVerificationNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("read email verification: %w", err)
	}
	return &verification, nil
}

// ResendCode repeats a verification with a new code, and returns the new token.
func (s *Service) ResendCode(ctx context.Context, previous *model.EmailVerification) (token string, err error) {
	return s.startVerification(ctx, previous.Purpose, previous.Email, previous.PasswordHash)
}

// startVerification does the same work and sends one mail whether or not email has an account.
// Only the mail's text differs.
func (s *Service) startVerification(ctx context.Context, purpose model.VerificationPurpose, email, passwordHash string) (token string, err error) {
	var userCount int64
	if err := s.DB.WithContext(ctx).Model(&model.User{}).Where("email = ?", email).Count(&userCount).Error; err != nil {
		return "", fmt.Errorf("count users by email: %w", err)
	}
	code, err := generateCode()
	if err != nil {
		return "", err
	}
	token = rand.Text()
	now := s.Clock.Now()
	verification := &model.EmailVerification{
		TokenHash:    hashToken(token),
		Purpose:      purpose,
		Email:        email,
		PasswordHash: passwordHash,
		CreatedAt:    now,
		ExpiresAt:    now.Add(CodeLifetime),
	}
	message, hasCode := composeMessage(purpose, email, code, userCount > 0)
	if hasCode {
		verification.CodeHash = s.hashCode(verification, code)
	}
	if err := s.insertVerification(ctx, verification); err != nil {
		return "", err
	}
	if err := s.Mail.Send(ctx, message); err != nil {
		// An unsent code does not count towards the address's limit.
		deletion := s.DB.WithContext(context.WithoutCancel(ctx)).Delete(&model.EmailVerification{}, "token_hash = ?", verification.TokenHash)
		return "", errors.Join(ErrMailUnavailable, err, deletion.Error)
	}
	return token, nil
}

func (s *Service) insertVerification(ctx context.Context, verification *model.EmailVerification) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", verification.Email).Error; err != nil {
			return fmt.Errorf("lock email: %w", err)
		}
		var recentCount int64
		err := tx.Model(&model.EmailVerification{}).
			Where("email = ? AND created_at > ?", verification.Email, verification.CreatedAt.Add(-verificationWindow)).
			Count(&recentCount).Error
		if err != nil {
			return fmt.Errorf("count email verifications: %w", err)
		}
		if recentCount >= maxVerificationCount {
			return ErrTooManyVerifications
		}
		return tx.Create(verification).Error
	})
}

// checkCode spends the attempt before comparing, so that concurrent guesses cannot share one.
func (s *Service) checkCode(ctx context.Context, verification *model.EmailVerification, code string) error {
	var updated model.EmailVerification
	update := s.DB.WithContext(ctx).Model(&updated).Clauses(clause.Returning{}).
		Where("token_hash = ? AND attempt_count < ? AND expires_at > ?", verification.TokenHash, maxAttemptCount, s.Clock.Now()).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	switch {
	case update.Error != nil:
		return fmt.Errorf("count code attempt: %w", update.Error)
	case update.RowsAffected == 0:
		return ErrCodeExpired
	case hmac.Equal(updated.CodeHash, s.hashCode(verification, code)):
		return nil
	case updated.AttemptCount == maxAttemptCount:
		return ErrCodeExpired
	default:
		return ErrCodeMismatch
	}
}

// consumeVerification deletes every verification of the address, so that no other code outlives it.
func consumeVerification(tx *gorm.DB, verification *model.EmailVerification) error {
	deletion := tx.Delete(&model.EmailVerification{}, "token_hash = ?", verification.TokenHash)
	if deletion.Error != nil {
		return deletion.Error
	}
	if deletion.RowsAffected == 0 {
		return ErrCodeExpired
	}
	return tx.Delete(&model.EmailVerification{}, "email = ?", verification.Email).Error
}

// hashCode is keyed, because a plain hash of six digits is reversed by trying them all.
func (s *Service) hashCode(verification *model.EmailVerification, code string) []byte {
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write(verification.TokenHash)
	mac.Write([]byte(code))
	return mac.Sum(nil)
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}
