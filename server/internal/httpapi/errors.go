package httpapi

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"thenly/server/internal/api"
	"thenly/server/internal/apierror"
)

var (
	errInternal       = apierror.New(api.APIErrorCodeInternal, "Something went wrong on our side. Try again.")
	errInvalidRequest = errors.New("request does not match openapi.yaml")
)

func getStatus(code api.APIErrorCode) int {
	switch code {
	case api.APIErrorCodeInvalidRequest, api.APIErrorCodeInvalidGrant:
		return http.StatusBadRequest
	case api.APIErrorCodeUnauthorized:
		return http.StatusUnauthorized
	case api.APIErrorCodeTrialExpired:
		return http.StatusForbidden
	case api.APIErrorCodeNotFound:
		return http.StatusNotFound
	case api.APIErrorCodePurchaseInUse, api.APIErrorCodePurchasePending:
		return http.StatusConflict
	case api.APIErrorCodeRequestTooLarge:
		return http.StatusRequestEntityTooLarge
	case api.APIErrorCodeInvalidReceipt:
		return http.StatusUnprocessableEntity
	case api.APIErrorCodeRateLimited:
		return http.StatusTooManyRequests
	case api.APIErrorCodeUnavailable:
		return http.StatusServiceUnavailable
	default:
		return http.StatusInternalServerError
	}
}

// writeError answers with the apierror.Error in err's chain, or with `internal`. The full text of
// err goes to the request log only.
func writeError(c *gin.Context, err error) {
	_ = c.Error(err)
	public, isPublic := errors.AsType[*apierror.Error](err)
	if !isPublic {
		public = errInternal
	}
	if public.Code == api.APIErrorCodeUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	c.AbortWithStatusJSON(getStatus(public.Code), api.APIError{Code: public.Code, Message: public.Message})
}

// writeRequestError answers a request that could not be decoded or failed validation.
func writeRequestError(c *gin.Context, err error) {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		writeError(c, errBodyTooLarge)
		return
	}
	// The message can quote the request, so it goes to the client only.
	_ = c.Error(errInvalidRequest)
	c.AbortWithStatusJSON(http.StatusBadRequest, api.APIError{Code: api.APIErrorCodeInvalidRequest, Message: err.Error()})
}
