package servertest

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"buvard/server/api"
	"buvard/server/internal/apitypes"
)

// LoadContract returns the parsed openapi.yaml, which callers share and must not change.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(api.Specification)
})

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

// Response is what the server replied.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	// Latency is the time that the server took, without the check against the contract.
	Latency time.Duration

	t testing.TB
}

// RequireStatus ends the test unless the response has the expected status.
func (response *Response) RequireStatus(expected int) {
	response.t.Helper()
	require.Equal(response.t, expected, response.Status, "response body: %.500s", response.Body)
}

// RequireError ends the test unless the response is that error, and returns it.
func (response *Response) RequireError(expectedStatus int, expectedCode string) apitypes.Error {
	response.t.Helper()
	body := Decode[apitypes.Error](response, expectedStatus)
	require.Equal(response.t, expectedCode, body.Code, body.Message)
	return body
}

// Decode returns the JSON body of a response that has the expected status.
func Decode[T any](response *Response, expectedStatus int) T {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

func checkContract(request *http.Request, response *Response) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		return err
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
