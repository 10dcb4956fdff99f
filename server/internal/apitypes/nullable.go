package apitypes

import (
	"time"

	"github.com/oapi-codegen/nullable"
	"github.com/oapi-codegen/runtime/types"
)

// ToNullable returns null for a nil pointer. A reply's nullable field must always be set, because
// an unset Nullable is encoded as its type's zero value.
func ToNullable[T any](value *T) nullable.Nullable[T] {
	if value == nil {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(*value)
}

// ToNullableDate is ToNullable for a calendar date.
func ToNullableDate(date *time.Time) nullable.Nullable[types.Date] {
	if date == nil {
		return nullable.NewNullNullable[types.Date]()
	}
	return nullable.NewNullableWithValue(types.Date{Time: *date})
}

// ToPointer returns nil for a null or absent value.
func ToPointer[T any](value nullable.Nullable[T]) *T {
	content, err := value.Get()
	if err != nil {
		return nil
	}
	return &content
}
