package datasync

import (
	"fmt"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"thenly/server/internal/api"
)

// RejectionError reports that a push applied nothing, because of the listed edits.
type RejectionError struct {
	Rejections []api.RejectedEdit
}

func (e *RejectionError) Error() string {
	return fmt.Sprintf("%d edits rejected", len(e.Rejections))
}

// editError refuses one edit. Its message is written for the user.
type editError struct {
	code    api.RejectedEditCode
	message string
}

func (e *editError) Error() string { return e.message }

var (
	errInvalidFields    = newEditError(api.RejectedEditCodeInvalidField, "This change could not be saved.")
	errCrossProjectLink = newEditError(api.RejectedEditCodeInvalidField, "Only tasks in the same project can be linked.")
	errUserOperation    = newEditError(api.RejectedEditCodeInvalidOperation, "This change cannot be made to an account.")
	errUnknownEntity    = newEditError(api.RejectedEditCodeUnknownEntity, "This change refers to an item that does not exist.")
	errDependencyCycle  = newEditError(api.RejectedEditCodeDependencyCycle, "This link would create a loop.")

	errProjectTaskLimit = newEditError(api.RejectedEditCodeLimitExceeded, "A project can have at most %d tasks.", maxTasksPerProject)
	errAccountTaskLimit = newEditError(api.RejectedEditCodeLimitExceeded, "An account can have at most %d tasks.", maxTasksPerAccount)
	errDependencyLimit  = newEditError(api.RejectedEditCodeLimitExceeded, "A project can have at most %d links.", maxDependenciesPerProject)
)

// newEditError formats numbers with thousands separators.
func newEditError(code api.RejectedEditCode, format string, arguments ...any) error {
	return &editError{code: code, message: message.NewPrinter(language.English).Sprintf(format, arguments...)}
}
