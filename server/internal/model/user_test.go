package model_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"thenly/server/internal/model"
	"thenly/server/internal/testenv"
)

func TestLockUserSerializesWriters(t *testing.T) {
	const writerCount = 20
	db := testenv.OpenDatabase(t)
	user := model.NewUser("mia@thenly.example", "", time.Now())
	require.NoError(t, db.Create(user).Error)

	var group errgroup.Group
	for range writerCount {
		group.Go(func() error {
			return db.Transaction(func(tx *gorm.DB) error {
				locked, err := model.LockUser(tx, user.ID)
				if err != nil {
					return err
				}
				return tx.Model(locked).Update("version", locked.Version+1).Error
			})
		})
	}
	require.NoError(t, group.Wait())

	actual, err := model.FindUser(db, user.ID)
	require.NoError(t, err)
	assert.EqualValues(t, writerCount, actual.Version)
}

func TestFindUserReportsAMissingUser(t *testing.T) {
	_, err := model.FindUser(testenv.OpenDatabase(t), uuid.New())
	assert.ErrorIs(t, err, model.ErrUserNotFound)
}

func TestCreateStoresAZeroLeadTime(t *testing.T) {
	db := testenv.OpenDatabase(t)
	user := model.NewUser("mia@thenly.example", "", time.Now())
	user.ReminderLeadMinutes = 0
	require.NoError(t, db.Create(user).Error)

	actual, err := model.FindUser(db, user.ID)
	require.NoError(t, err)
	assert.Zero(t, actual.ReminderLeadMinutes)
}

func TestFindUserSurvivesAnAddedColumn(t *testing.T) {
	db := testenv.OpenDatabase(t)
	user := model.NewUser("mia@thenly.example", "", time.Now())
	require.NoError(t, db.Create(user).Error)
	_, err := model.FindUser(db, user.ID)
	require.NoError(t, err)
	require.NoError(t, db.Exec("ALTER TABLE users ADD COLUMN added text").Error)

	_, err = model.FindUser(db, user.ID)

	assert.NoError(t, err)
}
