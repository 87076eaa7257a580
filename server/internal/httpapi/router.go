// Package httpapi implements the routes of openapi.yaml. Its handlers contain no SQL.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"gotjang/server/internal/account"
	"gotjang/server/internal/api"
	"gotjang/server/internal/auth"
	"gotjang/server/internal/geocode"
	"gotjang/server/internal/pairing"
	"gotjang/server/internal/ratelimit"
	"gotjang/server/internal/relay"
	"gotjang/server/internal/socket"
)

const (
	rateLimitBurstSeconds = 20

	// Each code costs a bcrypt hash, so codes have a limit of their own.
	pairingCodesPerSecond = 0.2
	pairingCodeBurst      = 30
)

// Options are the settings and services of the router.
type Options struct {
	TrustedProxies     []string
	RateLimitPerSecond int
	// Middleware runs before the routes' own middleware.
	Middleware []gin.HandlerFunc

	Logger   *slog.Logger
	Database Pinger
	Verifier auth.IdentityVerifier
	Tokens   *auth.TokenSigner
	Streets  *geocode.Store
	Accounts *account.Store
	Pairings *pairing.Store
	Relay    *relay.Store
	Hub      *socket.Hub
}

// handler implements api.ServerInterface.
type handler struct {
	Options
	routes             routeTable
	requestLimiter     *ratelimit.Limiter
	pairingCodeLimiter *ratelimit.Limiter
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the HTTP handler of the API.
func NewRouter(options Options) (http.Handler, error) {
	routes, err := loadRouteTable()
	if err != nil {
		return nil, fmt.Errorf("load the OpenAPI document: %w", err)
	}
	h := &handler{
		Options: options,
		routes:  routes,
		requestLimiter: ratelimit.NewLimiter(
			float64(options.RateLimitPerSecond), options.RateLimitPerSecond*rateLimitBurstSeconds),
		pairingCodeLimiter: ratelimit.NewLimiter(pairingCodesPerSecond, pairingCodeBurst),
	}

	engine := gin.New()
	engine.RedirectTrailingSlash = false
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(h.logRequest, h.recoverPanic, limitRequest)
	engine.Use(options.Middleware...)
	engine.NoRoute(func(c *gin.Context) { h.writeError(c, errNotFound) })

	api.RegisterHandlersWithOptions(engine.Group("", h.admitRequest), h, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { h.writeError(c, newValidationError(err)) },
	})
	return compressStreets(engine)
}
