package httpapi

import (
	"context"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"gotjang/server/internal/account"
	"gotjang/server/internal/api"
)

func (h *handler) PushJob(c *gin.Context) {
	h.respond(c, func(ctx context.Context) (any, error) {
		job, err := decodeBody[api.PushRequest](c)
		if err != nil {
			return nil, err
		}
		return h.Relay.PushJob(ctx, getClaims(c).SessionID, job)
	})
}

func (h *handler) ListJobs(c *gin.Context, params api.ListJobsParams) {
	h.respondWithPremium(c, func(ctx context.Context, session account.Session) (any, error) {
		var since int64
		if params.Since != nil {
			since = *params.Since
		}
		jobs, err := h.Relay.ListJobs(ctx, session.DeviceID, since)
		return api.JobList{Jobs: jobs}, err
	})
}

func (h *handler) AcknowledgeJob(c *gin.Context, jobID uuid.UUID) {
	h.respondWithSession(c, func(ctx context.Context, session account.Session) (any, error) {
		return nil, h.Relay.AcknowledgeJob(ctx, session.DeviceID, jobID)
	})
}

func (h *handler) OpenSocket(c *gin.Context) {
	// The upgrader writes to the connection directly; this status is for the request log.
	c.Status(http.StatusSwitchingProtocols)
	err := h.Hub.AcceptSocket(c.Writer, c.Request)
	// After any other error, the connection is already closed.
	if _, isHandshakeError := errors.AsType[websocket.HandshakeError](err); isHandshakeError {
		h.writeError(c, errNotWebSocket)
	}
}
