package config

import (
	"errors"
	"fmt"
	"reflect"

	"github.com/caarlos0/env/v11"
)

// Parse reads the struct T from environment by its `env` tags. Errors name the variable, where the
// library's own would name the Go field.
func Parse[T any](environment map[string]string) (T, error) {
	settings, err := env.ParseAsWithOptions[T](env.Options{Environment: environment})
	if parseError, isParseError := errors.AsType[env.ParseError](err); isParseError {
		field, _ := reflect.TypeFor[T]().FieldByName(parseError.Name)
		err = fmt.Errorf("parse %s: %w", field.Tag.Get("env"), parseError.Err)
	}
	return settings, err
}
