package api

import (
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

const uuidPattern = `^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$`

// LoadSpec returns the embedded OpenAPI document, which callers share and must not modify. It also
// defines the `uuid` format, which kin-openapi otherwise leaves unchecked.
var LoadSpec = sync.OnceValues(func() (*openapi3.T, error) {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewRegexpFormatValidator(uuidPattern))
	spec, err := GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load the embedded OpenAPI document: %w", err)
	}
	return spec, nil
})
