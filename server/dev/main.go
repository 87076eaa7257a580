// Command dev runs the server for development: it creates, migrates and seeds its database, accepts
// test logins instead of Google sign-in, and allows requests from the browser preview.
package main

import (
	"context"
	"fmt"
	"maps"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"gotjang/server/dev/devauth"
	"gotjang/server/dev/devdb"
	"gotjang/server/internal/config"
	"gotjang/server/internal/logging"
	"gotjang/server/internal/server"
)

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	serverConfig, err := config.ParseServer(getEnvironment())
	if err != nil {
		return err
	}
	pool, err := devdb.Prepare(ctx, serverConfig.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := seedStreets(ctx, pool); err != nil {
		return fmt.Errorf("seed streets: %w", err)
	}

	return server.ListenAndServe(ctx, server.Options{
		Config:     serverConfig,
		Pool:       pool,
		Logger:     logging.NewLogger(os.Stdout, serverConfig.LogLevel),
		Verifier:   devauth.Verifier{Pool: pool},
		Middleware: []gin.HandlerFunc{allowPreviewOrigin()},
	})
}

// getEnvironment returns the process environment with a default for each empty required variable.
func getEnvironment() map[string]string {
	environment := map[string]string{
		"DATABASE_URL":     devdb.GetURL(),
		"LISTEN_ADDRESS":   "127.0.0.1:8080",
		"SERVER_SECRET":    "development-secret-that-protects-nothing",
		"GOOGLE_CLIENT_ID": "unused",
	}
	overrides := env.ToMap(os.Environ())
	maps.DeleteFunc(overrides, func(_, value string) bool { return value == "" })
	maps.Copy(environment, overrides)
	return environment
}

func allowPreviewOrigin() gin.HandlerFunc {
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowAllOrigins = true
	corsConfig.AddAllowHeaders("Authorization")
	corsConfig.AddExposeHeaders("Retry-After")
	return cors.New(corsConfig)
}
