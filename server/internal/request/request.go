// Package request decodes and validates what a client sends.
package request

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"buvard/server/internal/apierror"
)

// MaxJSONBytes bounds a JSON request body.
const MaxJSONBytes = 1 << 20

// BindJSON decodes the request body as T, and checks it against the limits of the contract.
func BindJSON[T any](c echo.Context) (T, error) {
	var body T
	content, err := io.ReadAll(http.MaxBytesReader(c.Response(), c.Request().Body, MaxJSONBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return body, err
	}
	if err != nil {
		return body, apierror.Malformed("read the request body: %v", err)
	}
	if err := json.Unmarshal(content, &body); err != nil {
		return body, convertDecodingError(err)
	}
	if containsNUL(content) {
		return body, apierror.Malformed("the request body contains a NUL character")
	}
	return body, validateStruct(&body)
}

// BindQuery decodes the query string as T, a generated apitypes.<Operation>Params, and checks it.
func BindQuery[T any](c echo.Context) (T, error) {
	var parameters T
	for name, values := range c.QueryParams() {
		if text := strings.Join(values, " "); !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
			return parameters, apierror.Malformed("query parameter %q is not valid text", name)
		}
	}
	if err := new(echo.DefaultBinder).BindQueryParams(c, &parameters); err != nil {
		return parameters, apierror.Malformed("invalid query string: %v", errors.Unwrap(err))
	}
	return parameters, validateStruct(&parameters)
}

// ParseID returns the UUID in the path parameter with that name.
func ParseID(c echo.Context, name string) (uuid.UUID, error) {
	id, err := uuid.Parse(c.Param(name))
	if err != nil {
		return uuid.Nil, apierror.Malformed("path parameter %s is not a UUID", name).WithField(name)
	}
	return id, nil
}

func convertDecodingError(err error) error {
	if typeError, isMatch := errors.AsType[*json.UnmarshalTypeError](err); isMatch {
		return apierror.Malformed("unexpected JSON %s", typeError.Value).WithField(typeError.Field)
	}
	return apierror.Malformed("invalid JSON body: %v", err)
}

// containsNUL reports whether a string of a valid JSON document holds U+0000, which PostgreSQL
// cannot store.
func containsNUL(document []byte) bool {
	withoutEscapedBackslashes := bytes.ReplaceAll(document, []byte(`\\`), nil)
	return bytes.Contains(withoutEscapedBackslashes, []byte(`\u0000`))
}
