package datasync

import (
	"bytes"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thenly/server/internal/model"
)

// These statements take any number of rows as one JSON parameter. GORM's own batch insert binds a
// parameter per value, and it has no batch update with different values per row.
const (
	insertRowsSQL = `INSERT INTO %[1]s SELECT * FROM json_populate_recordset(NULL::%[1]s, ?)`
	updateRowsSQL = `
		UPDATE %[1]s SET (%[2]s) = (SELECT %[2]s FROM jsonb_populate_record(%[1]s, ?::jsonb -> %[1]s.id::text))
		WHERE ` + ownedIDsCondition
)

// columnValues maps column names to values that encoding/json can write.
type columnValues map[string]any

// encodeRows returns a JSON array of new rows, without their null columns. json.Marshal would copy
// and sort every row's keys.
func encodeRows(rows []columnValues) (string, error) {
	var buffer bytes.Buffer
	encoder := json.NewEncoder(&buffer)
	buffer.WriteByte('[')
	for index, row := range rows {
		if index > 0 {
			buffer.WriteByte(',')
		}
		separator := `{"`
		for name, value := range row {
			if value == nil {
				continue
			}
			buffer.WriteString(separator)
			buffer.WriteString(name)
			buffer.WriteString(`":`)
			if err := encoder.Encode(value); err != nil {
				return "", fmt.Errorf("encode column %s: %w", name, err)
			}
			separator = `,"`
		}
		buffer.WriteByte('}')
	}
	buffer.WriteByte(']')
	return buffer.String(), nil
}

func insertRows(tx *gorm.DB, tableName string, rows []columnValues) error {
	if len(rows) == 0 {
		return nil
	}
	encoded, err := encodeRows(rows)
	if err != nil {
		return err
	}
	return tx.Exec(fmt.Sprintf(insertRowsSQL, tableName), encoded).Error
}

// updateRows sets each row's given columns, and leaves its others as they are.
func updateRows(tx *gorm.DB, tableName string, ownerID uuid.UUID, rows map[uuid.UUID]columnValues) error {
	if len(rows) == 0 {
		return nil
	}
	encoded, err := json.Marshal(rows)
	if err != nil {
		return err
	}
	allColumns := columnValues{}
	for _, values := range rows {
		maps.Copy(allColumns, values)
	}
	columnList := strings.Join(slices.Sorted(maps.Keys(allColumns)), ", ")
	ids := model.UUIDArray(slices.Collect(maps.Keys(rows)))
	return tx.Exec(fmt.Sprintf(updateRowsSQL, tableName, columnList), string(encoded), ownerID, ids).Error
}
