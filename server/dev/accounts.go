package main

import (
	"context"
	"time"

	"gorm.io/gorm/clause"

	"thenly/server/internal/app"
	"thenly/server/internal/auth"
	"thenly/server/internal/model"
)

type accountRequest struct {
	Email          string     `json:"email"`
	Password       string     `json:"password"`
	TrialStartedAt *time.Time `json:"trialStartedAt"`
	Purchased      *bool      `json:"purchased"`
}

// upsertAccount creates or updates a verified account. Omitted fields keep their stored values.
func upsertAccount(ctx context.Context, instance *app.App, request accountRequest) (*model.User, error) {
	email, err := auth.ParseEmail(request.Email)
	if err != nil {
		return nil, err
	}
	passwordHash, err := instance.Auth.HashPassword(request.Password)
	if err != nil {
		return nil, err
	}
	user := model.NewUser(email, passwordHash, instance.Clock.Now())
	columns := []string{"password_hash"}
	if request.TrialStartedAt != nil {
		user.TrialStartedAt = request.TrialStartedAt
		columns = append(columns, "trial_started_at")
	}
	if request.Purchased != nil {
		user.Purchased = *request.Purchased
		columns = append(columns, "purchased")
	}
	onConflict := clause.OnConflict{Columns: []clause.Column{{Name: "email"}}, DoUpdates: clause.AssignmentColumns(columns)}
	return user, instance.DB.WithContext(ctx).Clauses(onConflict, clause.Returning{}).Create(user).Error
}
