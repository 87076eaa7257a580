package main

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"gotjang/server/internal/account"
	"gotjang/server/internal/addressimport"
	"gotjang/server/internal/config"
	"gotjang/server/internal/database"
)

var koreaTimeZone = time.FixedZone("KST", 9*60*60)

type poolOpener func(ctx context.Context, databaseURL string) (*pgxpool.Pool, error)

func usePool(ctx context.Context, call invocation, open poolOpener, use func(*pgxpool.Pool) error) error {
	databaseConfig, err := config.ParseDatabase(call.environment)
	if err != nil {
		return err
	}
	pool, err := open(ctx, databaseConfig.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	return use(pool)
}

func migrateDatabase(ctx context.Context, call invocation) error {
	return usePool(ctx, call, database.Open, func(pool *pgxpool.Pool) error {
		if err := database.Migrate(ctx, pool); err != nil {
			return err
		}
		fmt.Fprintln(call.output, "the schema is current")
		return nil
	})
}

func importAddresses(ctx context.Context, call invocation) error {
	return usePool(ctx, call, database.OpenMigrated, func(pool *pgxpool.Pool) error {
		summary, err := addressimport.ImportDirectory(ctx, pool, call.arguments[0], call.output)
		if err != nil {
			return fmt.Errorf("nothing was imported: %w", err)
		}
		fmt.Fprintf(call.output, "imported %d streets with %d address points; dropped %d far from their street\n",
			summary.StreetCount, summary.PointCount, summary.OutlierCount)
		return nil
	})
}

func setEntitlement(ctx context.Context, call invocation) error {
	accountReference := call.arguments[0]
	expiresAt, err := parseExpiry(call.arguments[1])
	if err != nil {
		return err
	}
	return usePool(ctx, call, database.OpenMigrated, func(pool *pgxpool.Pool) error {
		if err := account.NewStore(pool).SetEntitlement(ctx, accountReference, expiresAt); err != nil {
			return fmt.Errorf("set the entitlement of %q: %w", accountReference, err)
		}
		if expiresAt == nil {
			fmt.Fprintln(call.output, "premium removed")
		} else {
			fmt.Fprintln(call.output, "premium expires at", expiresAt.Format(time.RFC3339))
		}
		return nil
	})
}

// parseExpiry returns nil for "none". A date means the last second of that day in Korea.
func parseExpiry(text string) (*time.Time, error) {
	if text == "none" {
		return nil, nil
	}
	if day, err := time.ParseInLocation(time.DateOnly, text, koreaTimeZone); err == nil {
		return new(day.AddDate(0, 0, 1).Add(-time.Second)), nil
	}
	expiresAt, err := time.Parse(time.RFC3339, text)
	if err != nil {
		return nil, fmt.Errorf(`the expiry is %q, expected YYYY-MM-DD, an RFC 3339 time or "none"`, text)
	}
	return &expiresAt, nil
}
