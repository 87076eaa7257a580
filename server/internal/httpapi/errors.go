package httpapi

import (
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"gotjang/server/internal/account"
	"gotjang/server/internal/api"
	"gotjang/server/internal/auth"
	"gotjang/server/internal/logging"
	"gotjang/server/internal/pairing"
	"gotjang/server/internal/relay"
)

const queueFullRetryDelay = 5 * time.Second

// apiError is an error response.
type apiError struct {
	status int
	body   api.Error
}

func (e *apiError) Error() string { return e.body.Message }

func newAPIError(status int, code api.ErrorCode, message string) *apiError {
	return &apiError{status: status, body: api.Error{Code: code, Message: message}}
}

var (
	errNotFound     = newAPIError(http.StatusNotFound, api.ErrorCodeNotFound, "no route has this method and path")
	errInternal     = newAPIError(http.StatusInternalServerError, api.ErrorCodeInternalError, "internal server error")
	errNotWebSocket = newAPIError(http.StatusBadRequest, api.ErrorCodeInvalidRequest, "expected a WebSocket handshake")
	errBodyTooLarge = newAPIError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge,
		fmt.Sprintf("the body exceeds %d bytes", maxBodyBytes))
	errDatabaseUnavailable = newAPIError(http.StatusServiceUnavailable, api.ErrorCodeDatabaseUnavailable,
		"the database does not answer")
)

// domainErrors maps the errors of the other packages to responses.
var domainErrors = []struct {
	err    error
	status int
	code   api.ErrorCode
}{
	{auth.ErrInvalidIDToken, http.StatusUnauthorized, api.ErrorCodeInvalidIDToken},
	{auth.ErrInvalidToken, http.StatusUnauthorized, api.ErrorCodeUnauthorized},
	{account.ErrSessionRevoked, http.StatusUnauthorized, api.ErrorCodeUnauthorized},
	{account.ErrPremiumRequired, http.StatusPaymentRequired, api.ErrorCodePremiumRequired},
	{pairing.ErrDifferentAccount, http.StatusForbidden, api.ErrorCodeDifferentAccount},
	{pairing.ErrInvalidCode, http.StatusUnprocessableEntity, api.ErrorCodeInvalidCode},
	{pairing.ErrLocked, http.StatusTooManyRequests, api.ErrorCodePairingLocked},
	{relay.ErrNotPaired, http.StatusConflict, api.ErrorCodeNotPaired},
	{relay.ErrQueueFull, http.StatusTooManyRequests, api.ErrorCodeQueueFull},
}

func newRateLimitError(delay time.Duration) *apiError {
	response := newAPIError(http.StatusTooManyRequests, api.ErrorCodeRateLimited, "too many requests")
	response.setRetryAfter(delay)
	return response
}

func (e *apiError) setRetryAfter(delay time.Duration) {
	if delay > 0 {
		e.body.RetryAfterSeconds = new(int(math.Ceil(delay.Seconds())))
	}
}

// convertError returns the response for err, or false if err is unexpected.
func convertError(err error) (*apiError, bool) {
	if response, ok := errors.AsType[*apiError](err); ok {
		return response, true
	}
	for _, known := range domainErrors {
		if !errors.Is(err, known.err) {
			continue
		}
		response := newAPIError(known.status, known.code, known.err.Error())
		if refusal, ok := errors.AsType[*pairing.JoinError](err); ok {
			response.body.RemainingAttemptCount = &refusal.RemainingAttemptCount
			response.setRetryAfter(refusal.RetryAfter)
		}
		if errors.Is(err, relay.ErrQueueFull) {
			response.setRetryAfter(queueFullRetryDelay)
		}
		return response, true
	}
	return nil, false
}

func (h *handler) writeError(c *gin.Context, err error) {
	response, isExpected := convertError(err)
	if !isExpected {
		h.Logger.Error("request failed", "route", getRouteName(c), logging.DescribeError(err))
		response = errInternal
	}
	if seconds := response.body.RetryAfterSeconds; seconds != nil {
		c.Header("Retry-After", strconv.Itoa(*seconds))
	}
	c.AbortWithStatusJSON(response.status, response.body)
}
