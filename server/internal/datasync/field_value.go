package datasync

import (
	"slices"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"thenly/server/internal/api"
	"thenly/server/internal/model"
)

const anchorLayout = "2006-01-02T15:04"

// fieldLabels holds the words that messages use for the fields.
var fieldLabels = map[string]string{
	"color":               "colour",
	"completedAt":         "completion date",
	"createdAt":           "creation date",
	"delegated":           "delegation",
	"delegatedTo":         "delegate’s name",
	"dueAt":               "due date",
	"fromTaskId":          "link",
	"lat":                 "location",
	"lng":                 "location",
	"name":                "name",
	"notes":               "notes",
	"placeId":             "place",
	"position":            "position",
	"projectId":           "project",
	"radiusM":             "radius",
	"recurrence":          "repeat rule",
	"reminderLeadMinutes": "reminder time",
	"sortIndex":           "order",
	"startAt":             "start date",
	"status":              "status",
	"tagIds":              "tags",
	"title":               "title",
	"toTaskId":            "link",
}

// parseField returns the value to store for a decoded JSON value.
func parseField(name string, schema *openapi3.Schema, value any) (any, error) {
	if text, isText := value.(string); isText && isTrimmedField(name) {
		value = strings.TrimFunc(text, isWhitespace)
	}
	if schema.VisitJSON(value) == nil {
		if converted, isValid := convertValue(name, schema, value); isValid {
			return converted, nil
		}
	}
	return nil, newFieldError(name, schema, value)
}

func isTrimmedField(name string) bool { return name == "name" || name == "title" }

// isWhitespace matches what JavaScript's trim removes, so that the app and the server agree.
func isWhitespace(character rune) bool {
	return character == '\uFEFF' || (unicode.IsSpace(character) && character != '\u0085')
}

// convertValue takes a value that matches schema, and makes the checks that a schema cannot express.
func convertValue(name string, schema *openapi3.Schema, value any) (converted any, isValid bool) {
	switch typed := value.(type) {
	case string:
		switch schema.Format {
		case "uuid":
			return parseID(typed)
		case "date-time":
			parsed, isValid := parseTime(time.RFC3339, typed)
			return model.Instant{Time: parsed}, isValid
		default:
			return typed, !strings.ContainsRune(typed, 0)
		}
	case []any:
		return parseIDs(typed)
	case map[string]any:
		return typed, name != "recurrence" || isValidRecurrence(typed)
	default:
		return value, true
	}
}

func parseID(text string) (uuid.UUID, bool) {
	id, err := uuid.Parse(text)
	return id, err == nil
}

func parseIDs(values []any) (model.UUIDArray, bool) {
	ids := make(model.UUIDArray, 0, len(values))
	for _, value := range values {
		text, _ := value.(string)
		id, isValid := parseID(text)
		if !isValid {
			return nil, false
		}
		if !slices.Contains(ids, id) {
			ids = append(ids, id)
		}
	}
	return ids, true
}

// parseTime accepts the years that both PostgreSQL and RFC 3339 can represent.
func parseTime(layout, text string) (time.Time, bool) {
	parsed, err := time.Parse(layout, text)
	parsed = parsed.UTC()
	return parsed, err == nil && parsed.Year() >= 1 && parsed.Year() <= 9999
}

func isValidRecurrence(recurrence map[string]any) bool {
	if recurrence["byWeekday"] != nil && recurrence["freq"] != "weekly" {
		return false
	}
	if until, isSet := recurrence["until"].(string); isSet {
		if _, isValid := parseTime(time.DateOnly, until); !isValid {
			return false
		}
	}
	anchor, _ := recurrence["anchor"].(string)
	_, isValid := parseTime(anchorLayout, anchor)
	return isValid
}

func newFieldError(name string, schema *openapi3.Schema, value any) error {
	const code = api.RejectedEditCodeInvalidField
	label := fieldLabels[name]
	text, _ := value.(string)
	items, _ := value.([]any)
	switch {
	case exceedsLimit(utf8.RuneCountInString(text), schema.MaxLength):
		return newEditError(code, "The %s can have at most %d characters.", label, *schema.MaxLength)
	case exceedsLimit(len(items), schema.MaxItems):
		return newEditError(code, "A task can have at most %d %s.", *schema.MaxItems, label)
	case value == "" && isTrimmedField(name):
		return newEditError(code, "The %s cannot be empty.", label)
	default:
		return newEditError(code, "The %s could not be saved.", label)
	}
}

func exceedsLimit(count int, limit *uint64) bool {
	return limit != nil && count > 0 && uint64(count) > *limit
}
