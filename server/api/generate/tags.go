package main

import (
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

const extraTagsExtension = "x-oapi-codegen-extra-tags"

// patternEscaper protects the characters that a struct tag or the validator's tag syntax reserves.
var patternEscaper = strings.NewReplacer(`\`, `\\`, `"`, `\"`, ",", "0x2C", "|", "0x7C")

// addValidationTags turns the limits of every request body and query parameter into
// go-playground/validator tags, so that each limit is declared once, in the contract.
func addValidationTags(document *openapi3.T) {
	visited := map[*openapi3.Schema]bool{}
	for _, pathItem := range document.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			for _, parameter := range operation.Parameters {
				tagQueryParameter(parameter.Value)
			}
			if operation.RequestBody == nil {
				continue
			}
			if body := operation.RequestBody.Value.Content.Get("application/json"); body != nil {
				tagProperties(body.Schema.Value, visited)
			}
		}
	}
}

func tagQueryParameter(parameter *openapi3.Parameter) {
	if parameter.In != openapi3.ParameterInQuery {
		return
	}
	parameter.Extensions = map[string]any{extraTagsExtension: map[string]any{
		"query":    parameter.Name,
		"validate": buildTag(parameter.Schema.Value, parameter.Required),
	}}
}

func tagProperties(schema *openapi3.Schema, visited map[*openapi3.Schema]bool) {
	if visited[schema] {
		return
	}
	visited[schema] = true
	for _, part := range schema.AllOf {
		tagProperties(part.Value, visited)
	}
	if schema.Items != nil {
		tagProperties(schema.Items.Value, visited)
	}
	for name, property := range schema.Properties {
		tagProperties(property.Value, visited)
		tags := map[string]any{"validate": buildTag(property.Value, slices.Contains(schema.Required, name))}
		// The tag of a reference goes beside it, because other properties share the referenced schema.
		extensions := &property.Extensions
		if property.Ref == "" {
			extensions = &property.Value.Extensions
		}
		if *extensions == nil {
			*extensions = map[string]any{}
		}
		(*extensions)[extraTagsExtension] = tags
	}
}

func buildTag(schema *openapi3.Schema, isRequired bool) string {
	rules := listRules(schema)
	switch {
	case !isRequired || schema.Nullable:
		rules = slices.Insert(rules, 0, "omitnil")
	case schema.Format == "uuid" || schema.Type.Is(openapi3.TypeArray):
		rules = slices.Insert(rules, 0, "required")
	}
	return strings.Join(rules, ",")
}

func listRules(schema *openapi3.Schema) []string {
	switch {
	case len(schema.AllOf) == 1:
		return listRules(schema.AllOf[0].Value)
	case len(schema.Enum) > 0:
		return []string{"oneof=" + joinEnum(schema.Enum)}
	case schema.Type.Is(openapi3.TypeString):
		return listStringRules(schema)
	case schema.Type.Is(openapi3.TypeArray):
		return listArrayRules(schema)
	default:
		return listNumberRules(schema)
	}
}

func joinEnum(values []any) string {
	var names []string
	for _, value := range values {
		if value != nil {
			names = append(names, fmt.Sprint(value))
		}
	}
	return strings.Join(names, " ")
}

func listStringRules(schema *openapi3.Schema) []string {
	rules := listLengthRules(schema.MinLength, schema.MaxLength)
	switch schema.Format {
	case "date", "date-time":
		rules = append(rules, "supported_year")
	case "email":
		rules = append(rules, "email")
	}
	if schema.Pattern != "" {
		rules = append(rules, "pattern="+patternEscaper.Replace(schema.Pattern))
	}
	return rules
}

func listArrayRules(schema *openapi3.Schema) []string {
	rules := listLengthRules(schema.MinItems, schema.MaxItems)
	if schema.UniqueItems {
		rules = append(rules, "unique")
	}
	return slices.Concat(rules, []string{"dive"}, listRules(schema.Items.Value))
}

func listLengthRules(minimum uint64, maximum *uint64) []string {
	var rules []string
	if minimum > 0 {
		rules = append(rules, fmt.Sprintf("min=%d", minimum))
	}
	if maximum != nil {
		rules = append(rules, fmt.Sprintf("max=%d", *maximum))
	}
	return rules
}

func listNumberRules(schema *openapi3.Schema) []string {
	var rules []string
	if schema.Min != nil {
		rules = append(rules, "min="+strconv.FormatFloat(*schema.Min, 'f', -1, 64))
	}
	if schema.Max != nil {
		rules = append(rules, "max="+strconv.FormatFloat(*schema.Max, 'f', -1, 64))
	}
	return rules
}
