package httpapi

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/go-playground/validator/v10"

	"tidelle/backend/internal/apperror"
	"tidelle/backend/internal/httpapi/oapi"
)

var (
	errRouteNotFound    = apperror.New(apperror.NotFound, "not_found", "route does not exist")
	errInvalidParameter = apperror.New(apperror.Invalid, "invalid_request", "a path, query or header parameter is missing or malformed")
	errMalformedBody    = apperror.New(apperror.Invalid, "invalid_request", "request body is not JSON of the documented type")
	errBodyTooLarge     = apperror.New(apperror.TooLarge, "body_too_large", "request body exceeds the size limit")
	errRequestCanceled  = apperror.New(apperror.Invalid, "request_canceled", "client closed the connection")
	errInternal         = apperror.New(apperror.Internal, "internal", "internal server error")
)

var statusByKind = map[apperror.Kind]int{
	apperror.Invalid:         http.StatusBadRequest,
	apperror.Unauthenticated: http.StatusUnauthorized,
	apperror.Forbidden:       http.StatusForbidden,
	apperror.NotFound:        http.StatusNotFound,
	apperror.Conflict:        http.StatusConflict,
	apperror.TooLarge:        http.StatusRequestEntityTooLarge,
	apperror.RateLimited:     http.StatusTooManyRequests,
	apperror.Unavailable:     http.StatusServiceUnavailable,
	apperror.Internal:        http.StatusInternalServerError,
}

func toAppError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if errors.Is(err, context.Canceled) {
		return errRequestCanceled
	}
	return errInternal
}

// writeError aborts the request. Only the text of an *apperror.Error reaches the client.
func writeError(c *gin.Context, err error) {
	_ = c.Error(err)
	appError := toAppError(err)
	body := oapi.ErrorBody{Code: appError.Code, Message: appError.Message}
	if appError.RetryAfter > 0 {
		seconds := int(math.Ceil(appError.RetryAfter.Seconds()))
		body.RetryAfterSeconds = &seconds
		c.Header("Retry-After", strconv.Itoa(seconds))
	}
	c.AbortWithStatusJSON(statusByKind[appError.Kind], body)
}

func writeBindingError(c *gin.Context, err error) {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		writeError(c, errBodyTooLarge)
		return
	}
	if fieldErrors, ok := errors.AsType[validator.ValidationErrors](err); ok {
		fieldError := fieldErrors[0]
		message := fmt.Sprintf("%s violates rule %s %s", fieldError.Field(), fieldError.Tag(), fieldError.Param())
		writeError(c, apperror.New(apperror.Invalid, "invalid_request", strings.TrimSpace(message)))
		return
	}
	writeError(c, errMalformedBody)
}
