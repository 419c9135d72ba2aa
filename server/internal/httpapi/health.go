package httpapi

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"thenly/server/internal/api"
	"thenly/server/internal/apierror"
)

const healthTimeout = 2 * time.Second

type healthHandler struct {
	db *gorm.DB
}

// GetHealth checks PostgreSQL only, because sign-in and sync work without Redis.
func (h *healthHandler) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	ctx, cancel := context.WithTimeout(getRequestContext(ctx), healthTimeout)
	defer cancel()
	if err := h.db.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, errors.Join(apierror.New(api.APIErrorCodeUnavailable, "The database is unreachable."), err)
	}
	return api.GetHealth204Response{}, nil
}
