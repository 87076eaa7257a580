// Package config reads and validates the environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretLength = 32

	minBcryptCost = 10
	// Each step doubles the time of a hash, which must fit in a request.
	maxBcryptCost = 14
)

// Database is the configuration of the commands that only use the database.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Server is the configuration of the HTTP server.
type Server struct {
	Database
	ListenAddress      string     `env:"LISTEN_ADDRESS" envDefault:":8080"`
	ServerSecret       string     `env:"SERVER_SECRET,notEmpty"`
	GoogleClientID     string     `env:"GOOGLE_CLIENT_ID,notEmpty"`
	TrustedProxies     []string   `env:"TRUSTED_PROXIES"`
	RateLimitPerSecond int        `env:"RATE_LIMIT_PER_SECOND" envDefault:"100"`
	BcryptCost         int        `env:"BCRYPT_COST" envDefault:"10"`
	LogLevel           slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// ParseDatabase reads the database configuration from environment.
func ParseDatabase(environment map[string]string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: environment})
}

// ParseServer reads the server configuration from environment.
func ParseServer(environment map[string]string) (Server, error) {
	server, err := env.ParseAsWithOptions[Server](env.Options{Environment: environment})
	if err != nil {
		return Server{}, err
	}
	return server, server.validate()
}

func (s Server) validate() error {
	var errs []error
	if len(s.ServerSecret) < minSecretLength {
		errs = append(errs, fmt.Errorf("SERVER_SECRET has %d bytes, expected at least %d",
			len(s.ServerSecret), minSecretLength))
	}
	if _, _, err := net.SplitHostPort(s.ListenAddress); err != nil {
		errs = append(errs, fmt.Errorf("LISTEN_ADDRESS is %q, expected host:port", s.ListenAddress))
	}
	if s.RateLimitPerSecond < 1 {
		errs = append(errs, fmt.Errorf("RATE_LIMIT_PER_SECOND is %d, expected at least 1",
			s.RateLimitPerSecond))
	}
	if s.BcryptCost < minBcryptCost || s.BcryptCost > maxBcryptCost {
		errs = append(errs, fmt.Errorf("BCRYPT_COST is %d, expected %d to %d",
			s.BcryptCost, minBcryptCost, maxBcryptCost))
	}
	return errors.Join(errs...)
}
