package socket

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"gotjang/server/internal/api"
	"gotjang/server/internal/logging"
)

const (
	authenticationTimeout = 10 * time.Second
	databaseTimeout       = 10 * time.Second
	writeTimeout          = 10 * time.Second
	pingInterval          = 25 * time.Second
	readTimeout           = 60 * time.Second
	maxMessageBytes       = 2048
)

// connection is one socket. readMessages is its only reader and writeMessages its only writer.
type connection struct {
	hub          *Hub
	conn         *websocket.Conn
	credentials  chan string
	pongRequests chan struct{}

	// The remaining fields belong to the writer.
	subscriber     *subscriber
	sessionID      uuid.UUID
	tokenExpiresAt time.Time
	sent           sentState
}

func newConnection(hub *Hub, conn *websocket.Conn) *connection {
	return &connection{
		hub:          hub,
		conn:         conn,
		credentials:  make(chan string, 1),
		pongRequests: make(chan struct{}, 1),
	}
}

func (c *connection) serve(hubContext context.Context) {
	ctx, cancel := context.WithCancelCause(hubContext)
	go func() { cancel(c.recoverPanic(c.readMessages)) }()
	cancel(c.recoverPanic(func() error { return c.writeMessages(ctx, cancel) }))

	c.sendCloseFrame(context.Cause(ctx))
	_ = c.conn.Close()
	if c.subscriber != nil {
		c.unsubscribe()
	}
}

func (c *connection) recoverPanic(run func() error) (err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			logging.LogPanic(c.hub.Logger, recovered)
			err = errInternal
		}
	}()
	return run()
}

func (c *connection) readMessages() error {
	c.conn.SetReadLimit(maxMessageBytes)
	c.conn.SetPongHandler(func(string) error { return c.extendReadDeadline() })

	first, err := c.readMessage()
	if err != nil {
		return err
	}
	if first.Type != api.ClientMessageTypeAuthenticate {
		return errProtocolViolation
	}
	if first.Token == nil {
		return errUnauthorized
	}
	c.credentials <- *first.Token

	for {
		message, err := c.readMessage()
		if err != nil {
			return err
		}
		if message.Type != api.ClientMessageTypePing {
			return errProtocolViolation
		}
		select {
		case c.pongRequests <- struct{}{}:
		default:
		}
	}
}

func (c *connection) readMessage() (api.ClientMessage, error) {
	var message api.ClientMessage
	if c.extendReadDeadline() != nil {
		return message, errDisconnected
	}
	_, data, err := c.conn.ReadMessage()
	if err != nil {
		return message, errDisconnected
	}
	if json.Unmarshal(data, &message) != nil {
		return message, errProtocolViolation
	}
	return message, nil
}

func (c *connection) extendReadDeadline() error {
	return c.conn.SetReadDeadline(time.Now().Add(readTimeout))
}

func (c *connection) writeMessages(ctx context.Context, cancel context.CancelCauseFunc) error {
	err := c.authenticate(ctx, cancel)
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	for err == nil {
		select {
		case <-ctx.Done():
			err = context.Cause(ctx)
		case <-c.subscriber.syncRequests:
			err = c.syncState(ctx)
		case received := <-c.subscriber.events:
			err = c.forwardEvent(ctx, received)
		case <-c.pongRequests:
			err = c.sendMessage(api.SignalMessage{Type: api.SignalMessageTypePong})
		case <-pingTicker.C:
			err = c.sendPing()
		}
	}
	return err
}

func (c *connection) authenticate(ctx context.Context, cancel context.CancelCauseFunc) error {
	select {
	case <-ctx.Done():
		return context.Cause(ctx)
	case <-time.After(authenticationTimeout):
		return errProtocolViolation
	case token := <-c.credentials:
		return c.subscribe(ctx, token, cancel)
	}
}

// subscribe registers before the first sync, so that no change falls between the two.
func (c *connection) subscribe(ctx context.Context, token string, cancel context.CancelCauseFunc) error {
	claims, err := c.hub.Tokens.VerifyToken(token)
	if err != nil {
		return err
	}
	queryContext, cancelQuery := context.WithTimeout(ctx, databaseTimeout)
	defer cancelQuery()
	session, err := c.hub.Accounts.GetSession(queryContext, claims.SessionID)
	if err != nil {
		return err
	}

	c.sessionID = session.ID
	c.tokenExpiresAt = claims.ExpiresAt.Time
	c.subscriber = newSubscriber(session.DeviceID, cancel)
	c.hub.registry.add(c.subscriber)
	return c.syncState(ctx)
}

func (c *connection) unsubscribe() {
	c.hub.registry.remove(c.subscriber)
	ctx, cancel := context.WithTimeout(context.Background(), databaseTimeout)
	defer cancel()
	if err := c.hub.deleteLease(ctx, c.subscriber); err != nil {
		c.hub.Logger.Warn("socket lease not deleted; it will expire", logging.DescribeError(err))
	}
}

func (c *connection) sendPing() error {
	if time.Now().After(c.tokenExpiresAt) {
		return errUnauthorized
	}
	if c.conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)) != nil {
		return errDisconnected
	}
	return nil
}

func (c *connection) sendMessage(message any) error {
	if c.conn.SetWriteDeadline(time.Now().Add(writeTimeout)) != nil || c.conn.WriteJSON(message) != nil {
		return errDisconnected
	}
	return nil
}
