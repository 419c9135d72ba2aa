package datasync

import (
	"encoding/json"
	"maps"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"

	"thenly/server/internal/api"
)

// fieldValues maps JSON names to checked values: those of encoding/json, and model.Instant,
// uuid.UUID and model.UUIDArray.
type fieldValues map[string]any

// entitySchema holds the schemas of the fields that each operation may carry.
type entitySchema map[api.EditOperation]map[string]*openapi3.Schema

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
		schema := entitySchema{api.EditOperationCreate: {}, api.EditOperationUpdate: {}}
		for name, property := range spec.Components.Schemas[schemaName].Value.Properties {
			if property.Value.ReadOnly {
				continue
			}
			schema[api.EditOperationCreate][name] = property.Value
			if property.Value.Extensions["x-create-only"] == nil {
				schema[api.EditOperationUpdate][name] = property.Value
			}
		}
		schemas[entityType] = schema
	}
	return schemas
}

// parseFields checks an edit's fields against the entity's schema.
func (s entitySchema) parseFields(edit api.Edit) (fieldValues, error) {
	if edit.EntityType == api.EntityTypeUser && edit.Operation != api.EditOperationUpdate {
		return nil, errUserOperation
	}
	var fields fieldValues
	if err := json.Unmarshal(edit.Fields, &fields); err != nil {
		return nil, errInvalidFields
	}
	properties := s[edit.Operation]
	// Sorted, so that an edit with several invalid fields always gets the same message.
	names := slices.Sorted(maps.Keys(fields))
	isIncomplete := edit.Operation == api.EditOperationCreate && len(names) < len(properties)
	if isIncomplete || slices.ContainsFunc(names, func(name string) bool { return properties[name] == nil }) {
		return nil, errInvalidFields
	}
	for _, name := range names {
		value, err := parseField(name, properties[name], fields[name])
		if err != nil {
			return nil, err
		}
		fields[name] = value
	}
	return fields, nil
}

// assignTo sets the struct fields of destination that have these JSON names, and no others.
func (f fieldValues) assignTo(destination any) error {
	encoded, err := json.Marshal(f)
	if err != nil {
		return err
	}
	return json.Unmarshal(encoded, destination)
}
