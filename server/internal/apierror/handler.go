package apierror

import (
	"errors"
	"log/slog"
	"math"
	"net/http"
	"strconv"

	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"buvard/server/internal/apitypes"
)

// HandleError is Echo's error handler. An unexpected error is logged and never sent.
func HandleError(err error, c echo.Context) {
	apiError := convertError(err)
	isClientGone := c.Request().Context().Err() != nil
	if apiError.Status == http.StatusInternalServerError && !isClientGone {
		slog.Error("request failed", "method", c.Request().Method, "route", c.Path(), "error", err)
	}
	if c.Response().Committed {
		return
	}

	if apiError.RetryAfter > 0 {
		seconds := int(math.Ceil(apiError.RetryAfter.Seconds()))
		c.Response().Header().Set(echo.HeaderRetryAfter, strconv.Itoa(seconds))
	}
	body := apitypes.Error{Code: apiError.Code, Message: apiError.Message}
	if apiError.Field != "" {
		body.Field = &apiError.Field
	}
	if err := c.JSON(apiError.Status, body); err != nil {
		slog.Debug("error reply not sent", "error", err)
	}
}

func convertError(err error) *Error {
	if apiError, isMatch := errors.AsType[*Error](err); isMatch {
		return apiError
	}
	if sizeError, isMatch := errors.AsType[*http.MaxBytesError](err); isMatch {
		return TooLarge(sizeError.Limit)
	}
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound), errors.Is(err, echo.ErrNotFound):
		return NotFound("the resource does not exist")
	case errors.Is(err, echo.ErrMethodNotAllowed):
		return New(http.StatusMethodNotAllowed, "method_not_allowed", "the path does not accept this method")
	default:
		return New(http.StatusInternalServerError, "internal_error", "internal server error")
	}
}
