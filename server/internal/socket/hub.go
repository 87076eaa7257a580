// Package socket serves the WebSocket that carries jobs and pairing changes to the phones.
//
// PostgreSQL holds all state. A notification is only a shortcut: whenever one may have been missed,
// the socket syncs, which means that it reloads its device's state and sends what is new.
package socket

import (
	"context"
	"log/slog"
	"net/http"
	"sync"

	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5/pgxpool"

	"gotjang/server/internal/account"
	"gotjang/server/internal/auth"
	"gotjang/server/internal/pairing"
	"gotjang/server/internal/relay"
)

// Dependencies are the services that a Hub uses.
type Dependencies struct {
	Pool     *pgxpool.Pool
	Logger   *slog.Logger
	Tokens   *auth.TokenSigner
	Accounts *account.Store
	Pairings *pairing.Store
	Relay    *relay.Store
}

// Hub owns the sockets of one instance.
type Hub struct {
	Dependencies
	registry *registry
	upgrader websocket.Upgrader

	ctx        context.Context
	cancel     context.CancelCauseFunc
	goroutines sync.WaitGroup
}

// StartHub returns a Hub that listens for notifications until Close is called.
func StartHub(dependencies Dependencies) *Hub {
	hub := &Hub{
		Dependencies: dependencies,
		registry:     newRegistry(),
		upgrader: websocket.Upgrader{
			// A socket is idle almost always, so it holds a small read buffer and no write buffer.
			ReadBufferSize:  512,
			WriteBufferSize: 2048,
			WriteBufferPool: &sync.Pool{},
			// No cookie authenticates a socket, so a foreign origin gains nothing.
			CheckOrigin: func(*http.Request) bool { return true },
			// The caller of AcceptSocket writes the error response.
			Error: func(http.ResponseWriter, *http.Request, int, error) {},
		},
	}
	hub.ctx, hub.cancel = context.WithCancelCause(context.Background())
	hub.goroutines.Go(func() { hub.listenForEvents(hub.ctx) })
	return hub
}

// AcceptSocket upgrades request and serves the socket in the background, which lets net/http free
// the buffers of the request. It writes no response for a websocket.HandshakeError.
func (h *Hub) AcceptSocket(writer http.ResponseWriter, request *http.Request) error {
	// Counted before the upgrade, after which http.Server.Shutdown no longer waits for the request.
	h.goroutines.Add(1)
	defer h.goroutines.Done()

	conn, err := h.upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return err
	}
	h.goroutines.Go(func() { newConnection(h, conn).serve(h.ctx) })
	return nil
}

// Close closes every socket and waits for its cleanup. Call it after the HTTP server has stopped.
func (h *Hub) Close() {
	h.cancel(errShutdown)
	h.goroutines.Wait()
}
