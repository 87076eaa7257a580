// Package devdb creates the databases of the dev server, the tests and the benchmarks.
package devdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"gotjang/server/internal/database"
)

const (
	defaultURL          = "postgres://127.0.0.1:5432/gotjang_dev"
	maintenanceDatabase = "postgres"
)

// GetURL returns DATABASE_URL, or the URL of a local gotjang_dev.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// Prepare creates the database of databaseURL if it is missing, migrates it and returns a pool.
func Prepare(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	pool, err := database.Open(ctx, databaseURL)
	if hasErrorCode(err, pgerrcode.InvalidCatalogName) {
		if err = createDatabase(ctx, config); err == nil {
			pool, err = database.Open(ctx, databaseURL)
		}
	}
	if err != nil {
		return nil, explainConnectionError(config, err)
	}
	if err := database.Migrate(ctx, pool); err != nil {
		pool.Close()
		return nil, fmt.Errorf("migrate database %q: %w", config.Database, err)
	}
	return pool, nil
}

// Temporary is a migrated database with a random name on the server of GetURL.
type Temporary struct {
	URL  string
	Pool *pgxpool.Pool
}

// CreateTemporary creates a Temporary. The caller must call Drop.
func CreateTemporary(ctx context.Context) (*Temporary, error) {
	databaseURL, err := url.Parse(GetURL())
	if err != nil || databaseURL.Scheme == "" {
		return nil, errors.New("DATABASE_URL is not a postgres:// URL")
	}
	databaseURL.Path = "/gotjang_test_" + strings.ToLower(rand.Text())
	// A dbname parameter would override the path, and Drop would then drop that database.
	parameters := databaseURL.Query()
	parameters.Del("dbname")
	parameters.Del("database")
	databaseURL.RawQuery = parameters.Encode()

	pool, err := Prepare(ctx, databaseURL.String())
	if err != nil {
		return nil, err
	}
	return &Temporary{URL: databaseURL.String(), Pool: pool}, nil
}

// Drop closes the pool and drops the database.
func (t *Temporary) Drop() error {
	config := t.Pool.Config().ConnConfig
	t.Pool.Close()
	return executeMaintenance(context.Background(), config, "DROP DATABASE %s WITH (FORCE)")
}

func createDatabase(ctx context.Context, config *pgx.ConnConfig) error {
	err := executeMaintenance(ctx, config, "CREATE DATABASE %s TEMPLATE template0 ENCODING 'UTF8'")
	// Another process can create the database first.
	if hasErrorCode(err, pgerrcode.DuplicateDatabase) || hasErrorCode(err, pgerrcode.UniqueViolation) {
		return nil
	}
	return err
}

// executeMaintenance runs statementFormat, whose %s is config's database, from another database.
func executeMaintenance(ctx context.Context, config *pgx.ConnConfig, statementFormat string) error {
	maintenanceConfig := config.Copy()
	maintenanceConfig.Database = maintenanceDatabase
	conn, err := pgx.ConnectConfig(ctx, maintenanceConfig)
	if err != nil {
		return err
	}
	_, err = conn.Exec(ctx, fmt.Sprintf(statementFormat, pgx.Identifier{config.Database}.Sanitize()))
	return errors.Join(err, conn.Close(ctx))
}

// explainConnectionError returns one line that says what to do.
func explainConnectionError(config *pgx.ConnConfig, err error) error {
	if sqlError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return fmt.Errorf("PostgreSQL at %s:%d refused user %q (%s); set DATABASE_URL to "+
			"postgres://user:password@host:port/gotjang_dev with a user that may create databases",
			config.Host, config.Port, config.User, sqlError.Message)
	}
	return fmt.Errorf("PostgreSQL does not answer at %s:%d; install and start it, or set DATABASE_URL",
		config.Host, config.Port)
}

func hasErrorCode(err error, code string) bool {
	sqlError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && sqlError.Code == code
}
