package edit

import (
	"database/sql/driver"
	"encoding/json"

	"github.com/oapi-codegen/nullable"
	"github.com/oapi-codegen/runtime/types"

	"buvard/server/internal/apitypes"
)

// Changes maps the columns that an edit sets to their new values.
type Changes map[string]any

// Has reports whether the changes set column.
func (changes Changes) Has(column string) bool {
	_, isSet := changes[column]
	return isSet
}

// Set adds an optional field of a request to changes, if the request holds it.
func Set[T any](changes Changes, column string, value *T) {
	if value == nil {
		return
	}
	if date, isDate := any(value).(*types.Date); isDate {
		changes[column] = date.Time
		return
	}
	changes[column] = *value
}

// SetNullable is Set for a field that may be null.
func SetNullable[T any](changes Changes, column string, value nullable.Nullable[T]) {
	if value.IsNull() {
		changes[column] = nil
		return
	}
	Set(changes, column, apitypes.ToPointer(value))
}

// SetJSON is Set for a jsonb column.
func SetJSON[T any](changes Changes, column string, value *T) {
	if value != nil {
		changes[column] = jsonValue{content: value}
	}
}

// jsonValue encodes itself, because GORM applies no serializer to the values of a map.
type jsonValue struct {
	content any
}

func (value jsonValue) Value() (driver.Value, error) {
	encoded, err := json.Marshal(value.content)
	return string(encoded), err
}
