// Package database opens the connection pool and applies the migrations.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"

	"gotjang/server/migrations"
)

const defaultConnectTimeout = 5 * time.Second

// ErrPendingMigrations means that the schema is older than this binary.
var ErrPendingMigrations = errors.New(`the database has pending migrations; run "gotjang migrate"`)

// Open returns a pool after checking that the database answers.
func Open(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if config.ConnConfig.ConnectTimeout == 0 {
		config.ConnConfig.ConnectTimeout = defaultConnectTimeout
	}
	// Without this codec, pgx encodes a uuid.UUID as text after failing to encode it as binary.
	config.AfterConnect = func(_ context.Context, conn *pgx.Conn) error {
		pgxuuid.Register(conn.TypeMap())
		return nil
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}

// OpenMigrated is Open for callers that need the current schema.
func OpenMigrated(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	pool, err := Open(ctx, databaseURL)
	if err != nil {
		return nil, err
	}
	err = useMigrationProvider(pool, func(provider *goose.Provider) error {
		hasPending, err := provider.HasPending(ctx)
		if hasPending {
			return ErrPendingMigrations
		}
		return err
	})
	if err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}

// Migrate applies the pending migrations. Concurrent callers wait for each other.
func Migrate(ctx context.Context, pool *pgxpool.Pool) error {
	return useMigrationProvider(pool, func(provider *goose.Provider) error {
		_, err := provider.Up(ctx)
		return err
	})
}

func useMigrationProvider(pool *pgxpool.Pool, use func(*goose.Provider) error) error {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, stdlib.OpenDBFromPool(pool),
		migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	return errors.Join(use(provider), provider.Close())
}
