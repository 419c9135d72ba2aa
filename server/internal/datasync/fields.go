package datasync

import (
	"maps"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"gorm.io/gorm/schema"

	"thenly/server/internal/api"
)

// fieldValues maps JSON names to checked values: those of encoding/json, and model.Instant,
// uuid.UUID and model.UUIDArray.
type fieldValues map[string]any

// getID returns uuid.Nil if the field is absent or null.
func (f fieldValues) getID(name string) uuid.UUID {
	id, _ := f[name].(uuid.UUID)
	return id
}

// entitySchema describes an entity type's writable fields, by JSON name.
type entitySchema struct {
	// properties holds the fields that each operation may carry.
	properties  map[api.EditOperation]openapi3.Schemas
	columnNames map[string]string
	// fieldNames is sorted, so that an edit with several invalid fields always gets the same message.
	fieldNames []string
}

var schemaNames = map[api.EntityType]string{
	api.EntityTypeUser:       "User",
	api.EntityTypeProject:    "Project",
	api.EntityTypeTask:       "Task",
	api.EntityTypeDependency: "Dependency",
	api.EntityTypeTag:        "Tag",
	api.EntityTypePlace:      "Place",
}

func buildEntitySchemas(spec *openapi3.T) map[api.EntityType]entitySchema {
	schemas := map[api.EntityType]entitySchema{}
	for entityType, schemaName := range schemaNames {
		creatable, updatable, columnNames := openapi3.Schemas{}, openapi3.Schemas{}, map[string]string{}
		for name, property := range spec.Components.Schemas[schemaName].Value.Properties {
			if property.Value.ReadOnly {
				continue
			}
			creatable[name] = property
			if property.Value.Extensions["x-create-only"] == nil {
				updatable[name] = property
			}
			columnNames[name] = schema.NamingStrategy{}.ColumnName("", name)
		}
		schemas[entityType] = entitySchema{
			properties:  map[api.EditOperation]openapi3.Schemas{api.EditOperationCreate: creatable, api.EditOperationUpdate: updatable},
			columnNames: columnNames,
			fieldNames:  slices.Sorted(maps.Keys(creatable)),
		}
	}
	return schemas
}

// parseFields checks an edit's fields against the entity's schema.
func (s entitySchema) parseFields(edit api.Edit) (fieldValues, error) {
	if edit.EntityType == api.EntityTypeUser && edit.Operation != api.EditOperationUpdate {
		return nil, errUserOperation
	}
	properties := s.properties[edit.Operation]
	if edit.Operation == api.EditOperationCreate && len(edit.Fields) < len(properties) {
		return nil, errInvalidFields
	}
	for name := range edit.Fields {
		if properties[name] == nil {
			return nil, errInvalidFields
		}
	}
	values := make(fieldValues, len(edit.Fields))
	for _, name := range s.fieldNames {
		value, isSet := edit.Fields[name]
		if !isSet {
			continue
		}
		parsed, err := parseField(name, properties[name].Value, value)
		if err != nil {
			return nil, err
		}
		values[name] = parsed
	}
	return values, nil
}
