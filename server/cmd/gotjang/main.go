// Command gotjang runs and administers the server.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"slices"
	"syscall"

	"github.com/caarlos0/env/v11"
)

const usage = `usage:
  gotjang serve
  gotjang migrate
  gotjang import-addresses <directory>
  gotjang set-entitlement <account ID | Google subject> <YYYY-MM-DD | RFC 3339 time | none>

required environment:
  DATABASE_URL; for serve, also SERVER_SECRET and GOOGLE_CLIENT_ID`

var errUsage = errors.New(usage)

// invocation is the input and output of one command.
type invocation struct {
	arguments   []string
	environment map[string]string
	output      io.Writer
}

var commands = map[string]struct {
	argumentCount int
	run           func(context.Context, invocation) error
}{
	"serve":            {0, serveAPI},
	"migrate":          {0, migrateDatabase},
	"import-addresses": {1, importAddresses},
	"set-entitlement":  {2, setEntitlement},
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, environment map[string]string, output io.Writer) error {
	if len(arguments) == 0 {
		return errUsage
	}
	if arguments[0] == "help" || slices.Contains(arguments, "-h") || slices.Contains(arguments, "--help") {
		_, err := fmt.Fprintln(output, usage)
		return err
	}
	command, exists := commands[arguments[0]]
	if !exists || len(arguments)-1 != command.argumentCount {
		return errUsage
	}
	return command.run(ctx, invocation{arguments: arguments[1:], environment: environment, output: output})
}
