package httpapi

import (
	"net/http"
	"net/http/httptest"
	"regexp"
	"strconv"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thenly/server/internal/api"
)

func TestEveryErrorCodeHasItsDocumentedStatus(t *testing.T) {
	t.Parallel()
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	schema := spec.Components.Schemas["ApiError"].Value.Properties["code"].Value
	for _, value := range schema.Enum {
		code := value.(string)
		// The description lists "status `code`, `code`" groups, separated by semicolons.
		match := regexp.MustCompile("(\\d{3}) [^;]*`" + code + "`").FindStringSubmatch(strings.TrimSpace(schema.Description))
		require.NotNil(t, match, code)
		assert.Equal(t, match[1], strconv.Itoa(getStatus(api.APIErrorCode(code))), code)
	}
}

func TestPanicAnswersAnInternalError(t *testing.T) {
	t.Parallel()
	router := gin.New()
	router.GET("/", recoverPanics(), func(*gin.Context) { panic("private detail") })
	recorder := httptest.NewRecorder()
	router.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", nil))

	assert.Equal(t, http.StatusInternalServerError, recorder.Code)
	assert.Contains(t, recorder.Body.String(), `"code":"internal"`)
	assert.NotContains(t, recorder.Body.String(), "private detail")
}
