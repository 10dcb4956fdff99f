// Package apierror defines the errors that the API replies, and maps every other error to them.
package apierror

import (
	"fmt"
	"net/http"
	"time"
)

// Error is a refusal that the client may see. The app shows the French text for Code.
type Error struct {
	Status  int
	Code    string
	Message string
	// Field is the path of the request field at fault, or empty.
	Field string
	// RetryAfter is sent as the Retry-After header when it is positive.
	RetryAfter time.Duration
}

func (err *Error) Error() string {
	return err.Code + ": " + err.Message
}

// WithField returns a copy of the error that names the request field at fault.
func (err *Error) WithField(field string) *Error {
	copied := *err
	copied.Field = field
	return &copied
}

// New returns an error with a code of the feature's own.
func New(status int, code, format string, arguments ...any) *Error {
	return &Error{Status: status, Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// Malformed reports a request that cannot be parsed.
func Malformed(format string, arguments ...any) *Error {
	return New(http.StatusBadRequest, "invalid_request", format, arguments...)
}

// Invalid reports a field whose value breaks a rule.
func Invalid(field, format string, arguments ...any) *Error {
	return New(http.StatusUnprocessableEntity, "validation_failed", format, arguments...).WithField(field)
}

// Forbidden reports a signed-in caller who may not do what they asked.
func Forbidden(format string, arguments ...any) *Error {
	return New(http.StatusForbidden, "forbidden", format, arguments...)
}

// NotFound reports a resource that does not exist, or that the caller may not know about.
func NotFound(format string, arguments ...any) *Error {
	return New(http.StatusNotFound, "not_found", format, arguments...)
}

// LimitReached reports an account that already has the most resources of a kind that it may have.
func LimitReached(resources string, limit int) *Error {
	return New(http.StatusConflict, "limit_reached", "the limit of %d %s is reached", limit, resources)
}

// TooLarge reports a request body or a file of more than limitBytes.
func TooLarge(limitBytes int64) *Error {
	return New(http.StatusRequestEntityTooLarge, "body_too_large", "the content exceeds %d bytes", limitBytes)
}
