package socket

import (
	"context"

	"github.com/google/uuid"
)

const eventQueueLength = 16

// subscriber is the inbox of one socket. None of its methods blocks, so a slow phone delays no
// other phone.
type subscriber struct {
	leaseID  uuid.UUID
	deviceID uuid.UUID
	// cancel closes the socket with the close code of the given cause.
	cancel context.CancelCauseFunc

	events       chan *event
	syncRequests chan struct{}
}

func newSubscriber(deviceID uuid.UUID, cancel context.CancelCauseFunc) *subscriber {
	return &subscriber{
		leaseID:      uuid.New(),
		deviceID:     deviceID,
		cancel:       cancel,
		events:       make(chan *event, eventQueueLength),
		syncRequests: make(chan struct{}, 1),
	}
}

// enqueueEvent replaces an event that does not fit with a sync, which reads it from the database.
func (s *subscriber) enqueueEvent(received *event) {
	if received.Job == nil && received.DeliveredID == uuid.Nil {
		s.requestSync()
		return
	}
	select {
	case s.events <- received:
	default:
		s.requestSync()
	}
}

func (s *subscriber) requestSync() {
	select {
	case s.syncRequests <- struct{}{}:
	default:
	}
}

// takeSyncRequest reports whether a sync was requested, and clears the request.
func (s *subscriber) takeSyncRequest() bool {
	select {
	case <-s.syncRequests:
		return true
	default:
		return false
	}
}
