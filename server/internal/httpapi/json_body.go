package httpapi

import (
	"encoding/json"
	"io"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
)

func init() {
	openapi3filter.RegisterBodyDecoder("application/json", decodeJSONBody)
}

// decodeJSONBody reads a number beyond float64 as infinity, like JavaScript. No schema accepts that,
// so such a field rejects its own edit, where a decoding error would fail the whole push.
func decodeJSONBody(body io.Reader, header http.Header, schema *openapi3.SchemaRef, getEncoding openapi3filter.EncodingFn) (any, error) {
	value, err := openapi3filter.JSONBodyDecoder(body, header, schema, getEncoding)
	return replaceOverflows(value), err
}

func replaceOverflows(value any) any {
	switch typed := value.(type) {
	case json.Number:
		if infinity, err := typed.Float64(); err != nil {
			return infinity
		}
	case []any:
		for index, item := range typed {
			typed[index] = replaceOverflows(item)
		}
	case map[string]any:
		for key, member := range typed {
			typed[key] = replaceOverflows(member)
		}
	}
	return value
}
