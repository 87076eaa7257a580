package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"gotjang/server/internal/account"
)

// sessionOperation returns the response body, or nil for 204.
type sessionOperation func(ctx context.Context, session account.Session) (any, error)

// respond writes the result of operation: an error, 204 for a nil body, or 200.
func (h *handler) respond(c *gin.Context, operation func(ctx context.Context) (any, error)) {
	body, err := operation(c.Request.Context())
	encodedBody, isEncoded := body.(render.Data)
	switch {
	case err != nil:
		h.writeError(c, err)
	case body == nil:
		c.Status(http.StatusNoContent)
	case isEncoded:
		c.Render(http.StatusOK, encodedBody)
	default:
		c.JSON(http.StatusOK, body)
	}
}

// respondWithSession runs operation unless the token's session was revoked.
func (h *handler) respondWithSession(c *gin.Context, operation sessionOperation) {
	h.respond(c, func(ctx context.Context) (any, error) {
		session, err := h.Accounts.GetSession(ctx, getClaims(c).SessionID)
		if err != nil {
			return nil, err
		}
		return operation(ctx, session)
	})
}

// respondWithPremium is respondWithSession for premium features.
func (h *handler) respondWithPremium(c *gin.Context, operation sessionOperation) {
	h.respondWithSession(c, func(ctx context.Context, session account.Session) (any, error) {
		if !session.Entitlement.Premium {
			return nil, account.ErrPremiumRequired
		}
		return operation(ctx, session)
	})
}
