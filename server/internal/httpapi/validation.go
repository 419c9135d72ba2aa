package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	ginmiddleware "github.com/oapi-codegen/gin-middleware"
)

// newValidator checks requests against spec. Authentication has already happened.
func newValidator(spec *openapi3.T) gin.HandlerFunc {
	filterOptions := openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc}
	filterOptions.WithCustomSchemaErrorFunc(formatSchemaError)
	return ginmiddleware.OapiRequestValidatorWithOptions(spec, &ginmiddleware.Options{
		Options: filterOptions,
		ErrorHandler: func(c *gin.Context, message string, _ int) {
			// The middleware passes only the error's text.
			if strings.HasSuffix(message, new(http.MaxBytesError).Error()) {
				writeError(c, errBodyTooLarge)
				return
			}
			writeRequestError(c, errors.New(strings.TrimPrefix(message, "error in openapi3filter.RequestError: ")))
		},
	})
}

// formatSchemaError names the location and the rule. The default text also prints the value.
func formatSchemaError(err *openapi3.SchemaError) string {
	return fmt.Sprintf("/%s: %s", strings.Join(err.JSONPointer(), "/"), err.Reason)
}
