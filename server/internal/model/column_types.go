package model

import (
	"context"
	"database/sql/driver"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Instant is a time whose JSON form is that of JavaScript's toISOString: UTC, with milliseconds.
type Instant struct{ time.Time }

// MarshalJSON implements json.Marshaler.
func (i Instant) MarshalJSON() ([]byte, error) {
	const layout = `"2006-01-02T15:04:05.000Z"`
	return i.UTC().AppendFormat(make([]byte, 0, len(layout)), layout), nil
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
func (a UUIDArray) Value() (driver.Value, error) { return a.formatLiteral(), nil }

// GormValue implements gorm.Valuer. PostgreSQL plans a statement with an array parameter anew at
// every execution, because it does not know the length. With ARRAY[…] it keeps the plan.
func (a UUIDArray) GormValue(context.Context, *gorm.DB) clause.Expr {
	if len(a) == 1 {
		return gorm.Expr("ARRAY[?::uuid]", a[0])
	}
	return gorm.Expr("?", a.formatLiteral())
}

func (a UUIDArray) formatLiteral() string {
	return "{" + strings.Join(uuid.UUIDs(a).Strings(), ",") + "}"
}

// Scan implements sql.Scanner.
func (a *UUIDArray) Scan(source any) error {
	text, ok := source.(string)
	if !ok {
		return fmt.Errorf("scan UUIDArray: source is a %T", source)
	}
	*a = UUIDArray{}
	if text == "{}" {
		return nil
	}
	for element := range strings.SplitSeq(strings.Trim(text, "{}"), ",") {
		id, err := uuid.Parse(element)
		if err != nil {
			return fmt.Errorf("scan UUIDArray: %w", err)
		}
		*a = append(*a, id)
	}
	return nil
}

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
