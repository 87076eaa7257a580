package apiclient

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"gotjang/server/internal/api"
)

// Message is the union of the server's socket messages.
type Message struct {
	Type    string       `json:"type"`
	ID      uuid.UUID    `json:"id"`
	Job     api.Job      `json:"job"`
	Partner *api.Partner `json:"partner"`
}

// Socket is an open relay socket.
type Socket struct {
	*websocket.Conn
}

// DialSocket opens a socket without authenticating.
func (c Client) DialSocket(ctx context.Context) (Socket, error) {
	dialer := websocket.Dialer{HandshakeTimeout: c.HTTP.Timeout}
	conn, response, err := dialer.DialContext(ctx, strings.Replace(c.BaseURL, "http", "ws", 1)+"/relay/socket", nil)
	if err != nil {
		return Socket{}, err
	}
	return Socket{conn}, response.Body.Close()
}

// OpenSocket opens a socket and sends the authenticate message.
func (c Client) OpenSocket(ctx context.Context) (Socket, error) {
	socket, err := c.DialSocket(ctx)
	if err != nil {
		return socket, err
	}
	return socket, socket.WriteJSON(api.ClientMessage{Type: api.ClientMessageTypeAuthenticate, Token: &c.Token})
}

// ReadNext returns the next message. The socket is unusable after an error.
func (s Socket) ReadNext(timeout time.Duration) (Message, error) {
	var message Message
	if err := s.SetReadDeadline(time.Now().Add(timeout)); err != nil {
		return message, err
	}
	err := s.ReadJSON(&message)
	return message, err
}

// ReadUntil skips messages until one has messageType.
func (s Socket) ReadUntil(messageType string, timeout time.Duration) (Message, error) {
	for {
		message, err := s.ReadNext(timeout)
		if err != nil || message.Type == messageType {
			return message, err
		}
	}
}
