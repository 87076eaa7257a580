package main

import (
	"context"
	"net/http"
	"time"

	"gotjang/server/internal/auth"
	"gotjang/server/internal/config"
	"gotjang/server/internal/database"
	"gotjang/server/internal/logging"
	"gotjang/server/internal/server"
)

const certificateTimeout = 5 * time.Second

func serveAPI(ctx context.Context, call invocation) error {
	serverConfig, err := config.ParseServer(call.environment)
	if err != nil {
		return err
	}
	verifier, err := auth.NewGoogleVerifier(ctx, serverConfig.GoogleClientID, &http.Client{Timeout: certificateTimeout})
	if err != nil {
		return err
	}
	pool, err := database.OpenMigrated(ctx, serverConfig.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	return server.ListenAndServe(ctx, server.Options{
		Config:   serverConfig,
		Pool:     pool,
		Logger:   logging.NewLogger(call.output, serverConfig.LogLevel),
		Verifier: verifier,
	})
}
