package app

import (
	"os"
	"runtime/debug"

	"github.com/gin-gonic/gin"
)

// defaultGCPercent suits a heap of a few megabytes, which Go's default of 100 collects during every
// large push or pull.
const defaultGCPercent = 300

func init() {
	// Gin's debug mode, its default, prints unstructured lines to standard output.
	gin.SetMode(gin.ReleaseMode)
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
}
