// Package server assembles the services and runs one instance.
package server

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"

	"gotjang/server/internal/account"
	"gotjang/server/internal/auth"
	"gotjang/server/internal/config"
	"gotjang/server/internal/geocode"
	"gotjang/server/internal/httpapi"
	"gotjang/server/internal/pairing"
	"gotjang/server/internal/relay"
	"gotjang/server/internal/socket"
)

const shutdownTimeout = 10 * time.Second

// Options are what an entry point supplies.
type Options struct {
	Config   config.Server
	Pool     *pgxpool.Pool
	Logger   *slog.Logger
	Verifier auth.IdentityVerifier
	// Middleware runs before the routes' own middleware.
	Middleware []gin.HandlerFunc
}

// ListenAndServe is Serve on the configured address.
func ListenAndServe(ctx context.Context, options Options) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", options.Config.ListenAddress)
	if err != nil {
		return fmt.Errorf("open LISTEN_ADDRESS: %w", err)
	}
	return Serve(ctx, listener, options)
}

// Serve runs until ctx ends. It then finishes the requests in progress and closes the sockets.
func Serve(ctx context.Context, listener net.Listener, options Options) error {
	keys, err := auth.DeriveKeys(options.Config.ServerSecret)
	if err != nil {
		return fmt.Errorf("derive keys from SERVER_SECRET: %w", err)
	}
	hub := socket.StartHub(socket.Dependencies{
		Pool:     options.Pool,
		Logger:   options.Logger,
		Tokens:   auth.NewTokenSigner(keys.SessionToken),
		Accounts: account.NewStore(options.Pool),
		Pairings: pairing.NewStore(options.Pool, keys.PairingCode, options.Config.BcryptCost),
		Relay:    relay.NewStore(options.Pool),
	})
	defer hub.Close()

	router, err := httpapi.NewRouter(httpapi.Options{
		TrustedProxies:     options.Config.TrustedProxies,
		RateLimitPerSecond: options.Config.RateLimitPerSecond,
		Middleware:         options.Middleware,
		Logger:             options.Logger,
		Database:           options.Pool,
		Verifier:           options.Verifier,
		Streets:            geocode.NewStore(options.Pool),
		Tokens:             hub.Tokens,
		Accounts:           hub.Accounts,
		Pairings:           hub.Pairings,
		Relay:              hub.Relay,
		Hub:                hub,
	})
	if err != nil {
		return err
	}

	stopMaintenance := startMaintenance(ctx, options.Logger, listMaintenanceTasks(hub))
	defer stopMaintenance()
	return serveHTTP(ctx, listener, router, options.Logger)
}

func serveHTTP(ctx context.Context, listener net.Listener, router http.Handler, logger *slog.Logger) error {
	httpServer := &http.Server{
		Handler:           router,
		ReadHeaderTimeout: 5 * time.Second,
		ReadTimeout:       10 * time.Second,
		WriteTimeout:      30 * time.Second,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    16 << 10,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelError),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- httpServer.Serve(listener) }()
	logger.Info("listening", "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
	}

	logger.Info("shutting down")
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return httpServer.Shutdown(shutdownContext)
}
