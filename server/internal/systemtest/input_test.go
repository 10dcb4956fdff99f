package systemtest

import (
	"bytes"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/request"
	"buvard/server/internal/servertest"
)

var inputErrorCodes = []string{"invalid_request", "validation_failed", "body_too_large"}

// getCaller returns an account that may call op.
func (f *fixture) getCaller(op operation) *servertest.Client {
	switch {
	case len(op.roles) == 0 || slices.Contains(op.roles, apitypes.RoleStudent):
		return f.owner
	case slices.Contains(op.roles, apitypes.RoleParent):
		return f.parent
	default:
		return f.moderator
	}
}

func assertVariantReply(t *testing.T, op operation, sent variant, response *servertest.Response) {
	t.Helper()
	if sent.isInvalid {
		assert.Contains(t, inputErrorCodes, getErrorCode(response), "%s where %s replied %d", op, sent.description, response.Status)
	}
	assert.Less(t, response.Status, http.StatusInternalServerError, "%s where %s", op, sent.description)
}

func TestEveryOperationRefusesAMalformedOrOversizedBody(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	examples := exampleBuilder{fixture: f, t: t}
	oversized := append([]byte("{}"), bytes.Repeat([]byte(" "), request.MaxJSONBytes)...)

	for _, op := range listOperations(t) {
		if op.getBodySchema() == nil {
			continue
		}
		for _, body := range []string{"", "{", "{}{}", "\xff\xfe", "{\x00}", strings.Repeat("[", 20_000)} {
			response := f.getCaller(op).Send(op.method, examples.buildTarget(op), []byte(body))
			assert.Equal(t, "invalid_request", getErrorCode(response), "%s with %.10q", op, body)
		}
		assert.Equal(t, "body_too_large", getErrorCode(f.getCaller(op).Send(op.method, examples.buildTarget(op), oversized)), op.String())
	}
}

func TestEveryBodyFieldRefusesBadValuesAndSurvivesExtremeOnes(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	examples := exampleBuilder{fixture: f, t: t}

	for _, op := range listOperations(t) {
		if op.getBodySchema() == nil {
			continue
		}
		variantCount := len(listVariants(op.getBodySchema(), examples.buildBody(op)))
		for index := range variantCount {
			// Each variant has new ids, or all but the first creation would be a replay.
			sent := listVariants(op.getBodySchema(), examples.buildBody(op))[index]
			assertVariantReply(t, op, sent, f.getCaller(op).Send(op.method, examples.buildTarget(op), sent.value))
		}
	}
}

func TestEveryQueryParameterRefusesBadValuesAndSurvivesExtremeOnes(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	examples := exampleBuilder{fixture: f, t: t}

	for _, op := range listOperations(t) {
		for _, parameter := range op.Parameters {
			if parameter.Value.In != openapi3.ParameterInQuery {
				continue
			}
			for _, sent := range append(listTextVariants(resolveSchema(parameter.Value.Schema.Value)), variant{"is not UTF-8", "\xff", true}) {
				query := examples.buildQuery(op)
				query.Set(parameter.Value.Name, fmt.Sprint(sent.value))
				sent.description = parameter.Value.Name + " " + sent.description
				assertVariantReply(t, op, sent, f.getCaller(op).Send(op.method, examples.buildPath(op)+"?"+query.Encode(), nil))
			}
		}
	}
}

func TestEveryOperationRefusesAMalformedPathID(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	examples := exampleBuilder{fixture: f, t: t}

	for _, op := range listOperations(t) {
		if !strings.Contains(op.path, "{id}") {
			continue
		}
		for _, id := range []string{"undefined", "%00", "1%27%20OR%201=1"} {
			response := f.getCaller(op).Send(op.method, strings.Replace(op.path, "{id}", id, 1), examples.buildBody(op))
			assert.Equal(t, "invalid_request", getErrorCode(response), "%s with %s", op, id)
		}
	}
}
