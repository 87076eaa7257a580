package socket

import (
	"errors"
	"time"

	"github.com/gorilla/websocket"

	"gotjang/server/internal/account"
	"gotjang/server/internal/auth"
	"gotjang/server/internal/logging"
)

// The application's close codes, as openapi.yaml defines them.
const (
	CloseProtocolViolation = 4400
	CloseUnauthorized      = 4401
	CloseReplaced          = 4409
)

const closeTimeout = time.Second

// closeError is an expected reason to close a socket.
type closeError struct {
	code   int
	reason string
}

func (e *closeError) Error() string { return e.reason }

var (
	errProtocolViolation = &closeError{CloseProtocolViolation, "malformed or missing message"}
	errUnauthorized      = &closeError{CloseUnauthorized, "unauthorized"}
	errReplaced          = &closeError{CloseReplaced, "replaced by a newer socket"}
	errDisconnected      = &closeError{websocket.CloseGoingAway, "connection lost"}
	errShutdown          = &closeError{websocket.CloseServiceRestart, "server shutting down"}
	errInternal          = &closeError{websocket.CloseInternalServerErr, "internal error"}
)

func (c *connection) sendCloseFrame(cause error) {
	if errors.Is(cause, auth.ErrInvalidToken) || errors.Is(cause, account.ErrSessionRevoked) {
		cause = errUnauthorized
	}
	expected, isExpected := errors.AsType[*closeError](cause)
	if !isExpected {
		c.hub.Logger.Error("socket failed", logging.DescribeError(cause))
		expected = errInternal
	}
	// The write fails if the peer is gone, and the socket closes either way.
	_ = c.conn.WriteControl(websocket.CloseMessage,
		websocket.FormatCloseMessage(expected.code, expected.reason), time.Now().Add(closeTimeout))
}
