package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"gotjang/server/internal/api"
)

func (h *handler) FindStreets(c *gin.Context) {
	h.respond(c, func(ctx context.Context) (any, error) {
		query, err := decodeBody[api.StreetQuery](c)
		if err != nil {
			return nil, err
		}
		streets, err := h.Streets.FindStreets(ctx, query)
		return api.StreetList{Streets: streets}, err
	})
}
