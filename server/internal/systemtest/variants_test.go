package systemtest

import (
	"encoding/json"
	"fmt"
	"maps"
	"math"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// variant is a valid value with one part changed.
type variant struct {
	description string
	value       any
	// isInvalid is false for an extreme that the contract allows.
	isInvalid bool
}

var invalidTextsByFormat = map[string][]string{
	"uuid":      {"", "1' OR '1'='1"},
	"date":      {"", "2027-02-30", "0000-01-01", "9999-12-31", "18/01/2027"},
	"date-time": {"", "2027-01-18", "0000-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"},
	"email":     {"", "parent", "a@family.test\r\nBcc: b@family.test"},
}

// listVariants changes each part of example in turn.
func listVariants(schema *openapi3.Schema, example any) []variant {
	schema = resolveSchema(schema)
	switch {
	case schema.Type.Is(openapi3.TypeObject):
		return listObjectVariants(schema, example.(object))
	case schema.Type.Is(openapi3.TypeArray):
		return listArrayVariants(schema, example.([]any))
	case schema.Type.Is(openapi3.TypeString):
		return append(listTextVariants(schema), variant{"is a number", 7, true})
	case schema.Type.Is(openapi3.TypeBoolean):
		return []variant{{"is text", "true", true}, {"is true", true, false}}
	default:
		return listNumberVariants(schema)
	}
}

func listObjectVariants(schema *openapi3.Schema, example object) []variant {
	variants := []variant{{"is an array", []any{1}, true}}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		for _, inner := range append(listVariants(schema.Properties[name].Value, example[name]), variant{"is null", nil, false}) {
			changed := maps.Clone(example)
			changed[name] = inner.value
			variants = append(variants, variant{name + " " + inner.description, changed, inner.isInvalid})
		}
	}
	return variants
}

func listArrayVariants(schema *openapi3.Schema, example []any) []variant {
	variants := []variant{
		{"is text", "[]", true},
		{"is empty", []any{}, schema.MinItems > 0},
		{"repeats an element", append(slices.Clone(example), example[0]), schema.UniqueItems},
	}
	if schema.MaxItems != nil {
		variants = append(variants, variant{"has too many elements", slices.Repeat(example[:1], int(*schema.MaxItems)+1), true})
	}
	for _, inner := range append(listVariants(schema.Items.Value, example[0]), variant{"is null", nil, false}) {
		variants = append(variants, variant{"[0] " + inner.description, append([]any{inner.value}, example[1:]...), inner.isInvalid})
	}
	return variants
}

func listTextVariants(schema *openapi3.Schema) []variant {
	variants := []variant{
		{"holds NUL", "Exemple\x00texte", true},
		{"holds syntax", `'%_\ "<b>&:*! ?@x`, len(schema.Enum) > 0},
		{"is blank", " \u00a0", false},
		{"is empty", "", schema.MinLength > 0 || len(schema.Enum) > 0},
	}
	if schema.MaxLength != nil {
		variants = append(variants,
			variant{"is too long", strings.Repeat("a", int(*schema.MaxLength)+1), true},
			variant{"has the most bytes", strings.Repeat("🦊", int(*schema.MaxLength)), false},
		)
	}
	for _, text := range invalidTextsByFormat[schema.Format] {
		variants = append(variants, variant{fmt.Sprintf("is %q", text), text, true})
	}
	return variants
}

func listNumberVariants(schema *openapi3.Schema) []variant {
	variants := []variant{
		{"is text", "one", true},
		{"overflows", json.Number("1e999"), true},
		{"is the largest integer", math.MaxInt64, schema.Max != nil},
		{"is the smallest integer", math.MinInt64, schema.Min != nil},
	}
	if schema.Min != nil {
		variants = append(variants, variant{"is below its minimum", *schema.Min - 1, true})
	}
	if schema.Max != nil {
		variants = append(variants, variant{"is above its maximum", *schema.Max + 1, true})
	}
	return variants
}
