package httpapi

import (
	"context"
	"time"

	"github.com/gin-gonic/gin"

	"gotjang/server/internal/api"
	"gotjang/server/internal/logging"
)

const healthTimeout = 2 * time.Second

// Pinger checks that the database answers.
type Pinger interface {
	Ping(ctx context.Context) error
}

func (h *handler) CheckHealth(c *gin.Context) {
	h.respond(c, func(ctx context.Context) (any, error) {
		ctx, cancel := context.WithTimeout(ctx, healthTimeout)
		defer cancel()
		if err := h.Database.Ping(ctx); err != nil {
			h.Logger.Error("health check failed", logging.DescribeError(err))
			return nil, errDatabaseUnavailable
		}
		return api.Health{Status: api.HealthStatusOk}, nil
	})
}
