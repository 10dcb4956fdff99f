package systemtest

import (
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// collectionsByField names the collection that each id field of a request refers to.
var collectionsByField = map[string]string{
	"chapter_id":  "chapters",
	"page_id":     "chapter-pages",
	"question_id": "quiz-questions",
	"sheet_id":    "sheets",
	"test_id":     "items",
}

// exampleBuilder makes valid requests from the contract. Every id and URL in them is the owner's.
type exampleBuilder struct {
	*fixture
	t testing.TB
	// arrayLength is the length of each array whose schema allows it. Zero counts as one.
	arrayLength int
}

func (builder exampleBuilder) buildPath(op operation) string {
	if !strings.Contains(op.path, "{id}") {
		return op.path
	}
	return strings.Replace(op.path, "{id}", builder.getID(builder.t, op.getCollection()), 1)
}

// buildQuery holds the required parameters only.
func (builder exampleBuilder) buildQuery(op operation) url.Values {
	query := url.Values{}
	for _, parameter := range op.Parameters {
		if parameter.Value.In == openapi3.ParameterInQuery && parameter.Value.Required {
			query.Set(parameter.Value.Name, fmt.Sprint(builder.buildValue(parameter.Value.Name, parameter.Value.Schema.Value)))
		}
	}
	return query
}

func (builder exampleBuilder) buildTarget(op operation) string {
	return builder.buildPath(op) + "?" + builder.buildQuery(op).Encode()
}

// buildBody holds every property. It is nil for an operation without a JSON body.
func (builder exampleBuilder) buildBody(op operation) any {
	if op.getBodySchema() == nil {
		return nil
	}
	return builder.buildValue("", op.getBodySchema())
}

// buildMinimalBody is buildBody without the optional properties.
func (builder exampleBuilder) buildMinimalBody(op operation) any {
	body := builder.buildBody(op)
	if properties, isObject := body.(object); isObject {
		maps.DeleteFunc(properties, func(name string, _ any) bool { return !slices.Contains(op.getBodySchema().Required, name) })
	}
	return body
}

func (builder exampleBuilder) buildValue(field string, schema *openapi3.Schema) any {
	schema = resolveSchema(schema)
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is(openapi3.TypeObject):
		value := object{}
		for name, property := range schema.Properties {
			value[name] = builder.buildValue(name, property.Value)
		}
		return value
	case schema.Type.Is(openapi3.TypeArray):
		length := max(1, uint64(builder.arrayLength), schema.MinItems)
		if schema.MaxItems != nil {
			length = min(length, *schema.MaxItems)
		}
		values := make([]any, length)
		for index := range values {
			values[index] = builder.buildValue(fmt.Sprint(field, index), schema.Items.Value)
		}
		return values
	case schema.Type.Is(openapi3.TypeBoolean):
		return false
	case schema.Type.Is(openapi3.TypeString):
		return builder.buildString(field, schema)
	case schema.Min != nil:
		return *schema.Min
	default:
		return 1
	}
}

func (builder exampleBuilder) buildString(field string, schema *openapi3.Schema) string {
	example, hasExample := schema.Example.(string)
	switch {
	case collectionsByField[field] != "":
		return builder.getID(builder.t, collectionsByField[field])
	case strings.HasPrefix(example, "/media/"):
		return builder.mediaURL
	case field == "end_time":
		return "23:00"
	case hasExample:
		return example
	}
	switch schema.Format {
	case "uuid":
		return uuid.NewString()
	case "date":
		return "2027-01-18"
	case "date-time":
		return "2027-01-11T17:00:00Z"
	case "email":
		return "parent@family.test"
	default:
		return "Exemple." + field
	}
}

// resolveSchema looks through the allOf that makes a reference nullable or describes it.
func resolveSchema(schema *openapi3.Schema) *openapi3.Schema {
	if len(schema.AllOf) == 1 {
		return schema.AllOf[0].Value
	}
	return schema
}
