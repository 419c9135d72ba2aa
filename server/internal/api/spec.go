package api

import (
	"errors"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

const canonicalUUIDLength = 36

var errNotUUID = errors.New("expected a UUID with hyphens")

// validateUUID refuses the forms with braces, a prefix or no hyphens, which uuid.Validate accepts.
func validateUUID(text string) error {
	if len(text) != canonicalUUIDLength || uuid.Validate(text) != nil {
		return errNotUUID
	}
	return nil
}

// LoadSpec returns the embedded OpenAPI document, which callers share and must not modify. It also
// defines the `uuid` format, which kin-openapi otherwise leaves unchecked.
var LoadSpec = sync.OnceValues(func() (*openapi3.T, error) {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(validateUUID))
	spec, err := GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load the embedded OpenAPI document: %w", err)
	}
	return spec, nil
})
