package socket

import (
	"context"
	"reflect"

	"github.com/google/uuid"

	"gotjang/server/internal/api"
)

// sentState is what the phone has been told on this socket.
type sentState struct {
	isReady        bool
	partner        *api.Partner
	deliveredID    uuid.UUID
	sequenceNumber int64
}

// deviceState is what the database holds for the socket's device.
type deviceState struct {
	partner     *api.Partner
	deliveredID uuid.UUID
	jobs        []api.Job
}

// forwardEvent syncs first if the partner may have changed, or if the notification of an earlier job
// is late or lost. Sending this event first would move the cursor past that job.
func (c *connection) forwardEvent(ctx context.Context, received *event) error {
	if c.subscriber.takeSyncRequest() || received.PreviousSequenceNumber > c.sent.sequenceNumber {
		if err := c.syncState(ctx); err != nil {
			return err
		}
	}
	if received.Job != nil {
		return c.sendJob(*received.Job)
	}
	return c.sendDelivered(received.DeliveredID)
}

func (c *connection) syncState(ctx context.Context) error {
	state, err := c.loadState(ctx)
	if err != nil {
		return err
	}
	if err := c.sendPartner(state.partner); err != nil {
		return err
	}
	if err := c.sendDelivered(state.deliveredID); err != nil {
		return err
	}
	for _, job := range state.jobs {
		if err := c.sendJob(job); err != nil {
			return err
		}
	}
	return nil
}

// loadState reads the jobs first. The partner, whose key decrypts them, is then at least as new as
// they are, and a session that passes the last check was valid when they were read.
func (c *connection) loadState(ctx context.Context) (state deviceState, err error) {
	// Cancelling a query destroys its connection, which a closing socket must not cause.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), databaseTimeout)
	defer cancel()

	deviceID := c.subscriber.deviceID
	if err = c.hub.createLease(ctx, c.subscriber); err != nil {
		return state, err
	}
	if state.jobs, err = c.hub.Relay.ListJobs(ctx, deviceID, c.sent.sequenceNumber); err != nil {
		return state, err
	}
	if state.deliveredID, err = c.hub.Relay.GetLastDeliveredID(ctx, deviceID); err != nil {
		return state, err
	}
	if state.partner, err = c.hub.Pairings.GetPartner(ctx, deviceID); err != nil {
		return state, err
	}
	_, err = c.hub.Accounts.GetSession(ctx, c.sessionID)
	return state, err
}

func (c *connection) sendPartner(partner *api.Partner) error {
	if !c.sent.isReady {
		if err := c.sendMessage(api.SignalMessage{Type: api.SignalMessageTypeReady}); err != nil {
			return err
		}
	} else if reflect.DeepEqual(partner, c.sent.partner) {
		return nil
	}
	c.sent.isReady, c.sent.partner = true, partner
	return c.sendMessage(api.PairingMessage{Type: api.PairingMessageTypePairing, Partner: partner})
}

func (c *connection) sendDelivered(jobID uuid.UUID) error {
	if jobID == uuid.Nil || jobID == c.sent.deliveredID {
		return nil
	}
	c.sent.deliveredID = jobID
	return c.sendMessage(api.DeliveredMessage{Type: api.DeliveredMessageTypeDelivered, ID: jobID})
}

func (c *connection) sendJob(job api.Job) error {
	if job.SequenceNumber <= c.sent.sequenceNumber {
		return nil
	}
	c.sent.sequenceNumber = job.SequenceNumber
	return c.sendMessage(api.JobMessage{Type: api.JobMessageTypeJob, Job: job})
}
