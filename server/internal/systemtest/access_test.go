package systemtest

import (
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/servertest"
)

// sharedOperations may name what another student has made public.
var sharedOperations = []string{"POST /comments/{id}/report", "PUT /me/blocks/{id}"}

func buildAnyPath(op operation) string {
	return strings.Replace(op.path, "{id}", uuid.NewString(), 1)
}

func TestServerHasExactlyTheRoutesOfTheContract(t *testing.T) {
	t.Parallel()
	var declared, served []string
	for _, op := range listOperations(t) {
		declared = append(declared, op.String())
	}
	for _, route := range servertest.Start(t).Router.Routes() {
		served = append(served, route.Method+" "+strings.Replace(route.Path, ":id", "{id}", 1))
	}

	assert.ElementsMatch(t, declared, served)
}

func TestEveryOperationButThePublicOnesNeedsAToken(t *testing.T) {
	t.Parallel()
	anonymous := servertest.Start(t).NewClient("")

	for _, op := range listOperations(t) {
		isRefused := anonymous.Send(op.method, buildAnyPath(op), nil).Status == http.StatusUnauthorized
		assert.Equal(t, len(op.roles) > 0, isRefused, op.String())
	}
}

func TestEveryOperationAdmitsExactlyItsRoles(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	for _, account := range []*servertest.Client{server.CreateStudent(), server.CreateParent(), server.CreateModerator()} {
		for _, op := range listOperations(t) {
			// Each call has a session of its own, since one of the operations signs out.
			status := server.SignIn(account.Profile).Send(op.method, buildAnyPath(op), nil).Status

			isAdmitted := len(op.roles) == 0 || slices.Contains(op.roles, account.Profile.Role)
			assert.Equal(t, !isAdmitted, status == http.StatusForbidden, "%s as %s replied %d", op, account.Profile.Role, status)
		}
	}
}

func TestParentReachesOnlyTheirAccountAndTheAggregates(t *testing.T) {
	t.Parallel()
	var paths []string
	for _, op := range listOperations(t) {
		if slices.Contains(op.roles, apitypes.RoleParent) {
			paths = append(paths, op.path)
		}
	}

	assert.Equal(t,
		[]string{"/auth/logout", "/linked-students", "/me", "/me/deletion", "/me/export", "/me/password", "/parent-links/redeem", "/parent-links/{id}"},
		slices.Compact(paths))
}

func TestNoOperationReadsOrChangesAnotherOwnersRows(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	examples, before := exampleBuilder{fixture: f, t: t}, exportTables(f.owner)

	for _, op := range listOperations(t) {
		if !slices.Contains(op.roles, apitypes.RoleStudent) || slices.Contains(sharedOperations, op.String()) {
			continue
		}
		// The refusal of an optional id in the full body could hide that the path's id is accepted.
		for _, body := range []any{examples.buildBody(op), examples.buildMinimalBody(op)} {
			if target := examples.buildTarget(op); f.namesOwnersRow(t, target, body) {
				assertRefusedAsForeign(t, op, f.CreateStudent().Send(op.method, target, body))
			}
		}
		require.Equal(t, before, exportTables(f.owner), op.String())
	}
}

func TestNoCreationTakesOverAnotherOwnersID(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	examples, before := exampleBuilder{fixture: f, t: t}, exportTables(f.owner)

	for _, op := range listOperations(t) {
		body, hasBody := examples.buildMinimalBody(op).(object)
		if !hasBody || body["id"] == nil || f.ids[op.getCollection()] == "" {
			continue
		}
		body["id"] = f.ids[op.getCollection()]

		assertClientError(t, f.CreateStudent().Send(op.method, op.path, body), op.String())
		require.Equal(t, before, exportTables(f.owner), op.String())
	}
}

func (f *fixture) namesOwnersRow(t *testing.T, target string, body any) bool {
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	for _, id := range f.ids {
		if strings.Contains(target+string(encoded), id) {
			return true
		}
	}
	return false
}

func assertRefusedAsForeign(t *testing.T, op operation, response *servertest.Response) {
	t.Helper()
	// An idempotent DELETE may succeed without deleting anything.
	if op.method != http.MethodDelete || response.Status != http.StatusNoContent {
		assert.Contains(t, []string{"not_found", "media_not_found", "forbidden"}, getErrorCode(response), "%s replied %s", op, response.Body)
	}
}

// getErrorCode returns "" for a response that is not an error.
func getErrorCode(response *servertest.Response) string {
	if response.Status < http.StatusBadRequest {
		return ""
	}
	return servertest.Decode[apitypes.Error](response, response.Status).Code
}

func assertClientError(t *testing.T, response *servertest.Response, description string) {
	t.Helper()
	isClientError := response.Status >= http.StatusBadRequest && response.Status < http.StatusInternalServerError
	assert.True(t, isClientError, "%s replied %d %.200s", description, response.Status, response.Body)
}
