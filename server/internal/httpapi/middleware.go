package httpapi

import (
	"context"
	"net/http"
	"net/netip"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"gotjang/server/internal/auth"
	"gotjang/server/internal/logging"
	"gotjang/server/internal/ratelimit"
)

const (
	maxBodyBytes = 16 << 10
	// Shorter than the phone's 10 seconds, so that the phone receives an answer.
	requestTimeout = 8 * time.Second
	// One subscriber usually controls a whole IPv6 network of this size.
	ipv6PrefixLength = 64
)

type claimsKey struct{}

// logRequest logs the route's pattern. The URL, the body and the client's address are not logged.
func (h *handler) logRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	h.Logger.Info("request",
		"route", getRouteName(c),
		"status", c.Writer.Status(),
		"durationMs", time.Since(startedAt).Milliseconds())
}

// getRouteName returns "" for an unknown route, whose method and path are arbitrary text.
func getRouteName(c *gin.Context) string {
	if c.FullPath() == "" {
		return ""
	}
	return c.Request.Method + " " + c.FullPath()
}

// recoverPanic replaces gin.Recovery, which logs the panic value and the request.
func (h *handler) recoverPanic(c *gin.Context) {
	defer func() {
		if recovered := recover(); recovered != nil {
			logging.LogPanic(h.Logger, recovered)
			h.writeError(c, errInternal)
		}
	}()
	c.Next()
}

// limitRequest bounds the body size and the handling time.
func limitRequest(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
	c.Header("Cache-Control", "no-store")
	c.Next()
}

// admitRequest applies the route's security requirement, the rate limit and the request schema.
func (h *handler) admitRequest(c *gin.Context) {
	if err := h.checkRequest(c); err != nil {
		h.writeError(c, err)
	}
}

func (h *handler) checkRequest(c *gin.Context) error {
	routeName := getRouteName(c)
	route := h.routes[routeName]

	// Each public route has its own bucket, so that heavy geocoding behind a carrier's address
	// blocks no sign-in or socket.
	limiterKey := routeName + " " + getClientNetwork(c)
	if requiresSession(route) {
		token, _ := strings.CutPrefix(c.GetHeader("Authorization"), "Bearer ")
		claims, err := h.Tokens.VerifyToken(token)
		if err != nil {
			return err
		}
		c.Set(claimsKey{}, claims)
		limiterKey = claims.Subject
	}
	if err := checkRateLimit(h.requestLimiter, limiterKey); err != nil {
		return err
	}
	return validateRequest(c, route)
}

// getClaims returns the verified claims of a route that requires a session.
func getClaims(c *gin.Context) auth.Claims {
	return c.MustGet(claimsKey{}).(auth.Claims)
}

func getClientNetwork(c *gin.Context) string {
	clientIP := c.ClientIP()
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6PrefixLength).Masked().String()
	}
	return clientIP
}

func checkRateLimit(limiter *ratelimit.Limiter, key string) error {
	if delay := limiter.TakeToken(key, time.Now()); delay > 0 {
		return newRateLimitError(delay)
	}
	return nil
}
