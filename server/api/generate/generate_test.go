package main

import (
	"testing"
	"testing/fstest"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func joinTexts(common, feature string) (string, error) {
	joined, err := joinFeatures(fstest.MapFS{"common.yaml": {Data: []byte(common)}, "account.yaml": {Data: []byte(feature)}})
	return string(joined), err
}

func TestFeaturesShareSectionsAndPaths(t *testing.T) {
	joined, err := joinTexts(
		"{paths: {/me: {get: a}}, components: {schemas: {Error: b}}}",
		"{paths: {/me: {patch: c}}, components: {schemas: {Profile: d}}}",
	)

	require.NoError(t, err)
	assert.YAMLEq(t, "{paths: {/me: {get: a, patch: c}}, components: {schemas: {Error: b, Profile: d}}}", joined)
}

func TestDuplicateDefinitionNamesItsFile(t *testing.T) {
	_, err := joinTexts("components: {schemas: {Error: {type: object}}}", "components: {schemas: {Error: {required: []}}}")

	assert.EqualError(t, err, "account.yaml: duplicate definition of components.schemas.Error")
}

func TestLimitsOfASchemaBecomeValidatorRules(t *testing.T) {
	names := openapi3.NewArraySchema().WithMaxItems(3).WithItems(openapi3.NewStringSchema().WithMinLength(1).WithPattern("a|b"))

	assert.Equal(t, "required,max=3,dive,min=1,pattern=a0x7Cb", buildTag(names, true))
	assert.Equal(t, "omitnil,min=0,max=1000000", buildTag(openapi3.NewIntegerSchema().WithMin(0).WithMax(1e6), false))
}
