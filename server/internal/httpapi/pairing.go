package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"gotjang/server/internal/account"
	"gotjang/server/internal/api"
)

func (h *handler) CreatePairingCode(c *gin.Context) {
	h.respondWithPremium(c, func(ctx context.Context, session account.Session) (any, error) {
		if err := checkRateLimit(h.pairingCodeLimiter, session.AccountID.String()); err != nil {
			return nil, err
		}
		return h.Pairings.CreateCode(ctx, session)
	})
}

func (h *handler) JoinPairing(c *gin.Context) {
	h.respondWithPremium(c, func(ctx context.Context, session account.Session) (any, error) {
		request, err := decodeBody[api.JoinRequest](c)
		if err != nil {
			return nil, err
		}
		if err := h.Pairings.Join(ctx, session, request.Code); err != nil {
			return nil, err
		}
		return h.loadPairing(ctx, session)
	})
}

func (h *handler) GetPairing(c *gin.Context) {
	h.respondWithSession(c, h.loadPairing)
}

func (h *handler) DeletePairing(c *gin.Context) {
	h.respondWithSession(c, func(ctx context.Context, session account.Session) (any, error) {
		return nil, h.Pairings.DeletePairing(ctx, session)
	})
}

func (h *handler) loadPairing(ctx context.Context, session account.Session) (any, error) {
	partner, err := h.Pairings.GetPartner(ctx, session.DeviceID)
	return api.Pairing{Partner: partner}, err
}
