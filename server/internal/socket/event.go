package socket

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"

	"gotjang/server/internal/api"
	"gotjang/server/internal/logging"
)

const (
	eventChannel         = "device_events"
	listenReconnectDelay = 250 * time.Millisecond
)

// event is the payload of the SQL function notify_device. With neither Job nor DeliveredID, it
// means that the device's session or partner changed.
type event struct {
	DeviceID    uuid.UUID `json:"deviceId"`
	Job         *api.Job  `json:"job"`
	DeliveredID uuid.UUID `json:"deliveredId"`
	// PreviousSequenceNumber is that of the pending job before Job, or 0.
	PreviousSequenceNumber int64 `json:"previousSequenceNumber"`
}

// eventHandler routes PostgreSQL notifications to this instance's sockets.
type eventHandler struct {
	registry *registry
}

func (h eventHandler) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	var received event
	if err := json.Unmarshal([]byte(notification.Payload), &received); err != nil {
		return err
	}
	for _, subscriber := range h.registry.listByDevice(received.DeviceID) {
		subscriber.enqueueEvent(&received)
	}
	return nil
}

// HandleBacklog runs after each LISTEN. Notifications sent while the listener was disconnected are
// lost, so every socket reloads its state.
func (h eventHandler) HandleBacklog(context.Context, string, *pgx.Conn) error {
	for _, subscriber := range h.registry.listAll() {
		subscriber.requestSync()
	}
	return nil
}

// listenForEvents reconnects as needed and returns when ctx ends.
func (h *Hub) listenForEvents(ctx context.Context) {
	logError := func(ctx context.Context, err error) {
		if ctx.Err() == nil {
			h.Logger.Warn("notification listener failed", logging.DescribeError(err))
		}
	}
	listener := pgxlisten.Listener{
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			return pgx.ConnectConfig(ctx, h.Pool.Config().ConnConfig)
		},
		LogError:       logError,
		ReconnectDelay: listenReconnectDelay,
	}
	listener.Handle(eventChannel, eventHandler{registry: h.registry})
	logError(ctx, listener.Listen(ctx))
}
