package httpapi

import (
	"context"
	"time"

	"github.com/gin-gonic/gin"

	"gotjang/server/internal/account"
	"gotjang/server/internal/api"
)

func (h *handler) SignIn(c *gin.Context) {
	h.respond(c, func(ctx context.Context) (any, error) {
		request, err := decodeBody[api.SignInRequest](c)
		if err != nil {
			return nil, err
		}
		googleSubject, err := h.Verifier.VerifyIDToken(ctx, request.IDToken)
		if err != nil {
			return nil, err
		}
		session, err := h.Accounts.SignIn(ctx, googleSubject, request.Device)
		if err != nil {
			return nil, err
		}
		return h.issueToken(session)
	})
}

func (h *handler) RenewSession(c *gin.Context) {
	h.respondWithSession(c, func(ctx context.Context, session account.Session) (any, error) {
		if err := h.Accounts.RenewSession(ctx, session); err != nil {
			return nil, err
		}
		return h.issueToken(session)
	})
}

func (h *handler) SignOut(c *gin.Context) {
	h.respondWithSession(c, func(ctx context.Context, session account.Session) (any, error) {
		return nil, h.Accounts.SignOut(ctx, session)
	})
}

func (h *handler) DeleteAccount(c *gin.Context) {
	h.respondWithSession(c, func(ctx context.Context, session account.Session) (any, error) {
		return nil, h.Accounts.DeleteAccount(ctx, session.AccountID)
	})
}

func (h *handler) GetEntitlement(c *gin.Context) {
	h.respondWithSession(c, func(_ context.Context, session account.Session) (any, error) {
		return session.Entitlement, nil
	})
}

func (h *handler) issueToken(session account.Session) (api.Session, error) {
	token, err := h.Tokens.SignToken(session.AccountID, session.ID, time.Now())
	return api.Session{Token: token, AccountID: session.AccountID}, err
}
