package model

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
)

// Instant is a time whose JSON form is that of JavaScript's toISOString: UTC, with milliseconds.
type Instant struct{ time.Time }

// MarshalJSON implements json.Marshaler.
func (i Instant) MarshalJSON() ([]byte, error) {
	return i.UTC().AppendFormat(nil, `"2006-01-02T15:04:05.000Z"`), nil
}

// Value implements driver.Valuer.
func (i Instant) Value() (driver.Value, error) { return i.Time, nil }

// Scan implements sql.Scanner.
func (i *Instant) Scan(source any) error {
	value, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("scan Instant: source is a %T", source)
	}
	i.Time = value
	return nil
}

// UUIDArray is a uuid[] value. GORM binds it as one parameter, where it would expand a slice.
type UUIDArray []uuid.UUID

// Value implements driver.Valuer.
func (a UUIDArray) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(a).Strings(), ",") + "}", nil
}

// Scan implements sql.Scanner.
func (a *UUIDArray) Scan(source any) error {
	text, ok := source.(string)
	if !ok {
		return fmt.Errorf("scan UUIDArray: source is a %T", source)
	}
	*a = UUIDArray{}
	for element := range strings.FieldsFuncSeq(text, isArrayDelimiter) {
		id, err := uuid.Parse(element)
		if err != nil {
			return fmt.Errorf("scan UUIDArray: %w", err)
		}
		*a = append(*a, id)
	}
	return nil
}

func isArrayDelimiter(character rune) bool { return strings.ContainsRune("{,}", character) }

// RawJSON is a jsonb value that the server stores and returns without reading it.
type RawJSON struct{ json.RawMessage }

// Value implements driver.Valuer.
func (r RawJSON) Value() (driver.Value, error) { return string(r.RawMessage), nil }

// Scan implements sql.Scanner.
func (r *RawJSON) Scan(source any) error { return scanJSON(source, &r.RawMessage) }

// FieldTimestamps maps a field's JSON name to the timestamp of the edit that last set it.
type FieldTimestamps map[string]int64

// Value implements driver.Valuer.
func (f FieldTimestamps) Value() (driver.Value, error) {
	if f == nil {
		return "{}", nil
	}
	encoded, err := json.Marshal(map[string]int64(f))
	return string(encoded), err
}

// Scan implements sql.Scanner.
func (f *FieldTimestamps) Scan(source any) error {
	*f = FieldTimestamps{}
	return scanJSON(source, f)
}

func scanJSON(source, destination any) error {
	encoded, ok := source.([]byte)
	if !ok {
		return fmt.Errorf("scan %T: source is a %T", destination, source)
	}
	return json.Unmarshal(encoded, destination)
}
