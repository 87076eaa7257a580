// Package logging describes failures without their messages, which can quote request values.
package logging

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"runtime"

	"github.com/jackc/pgx/v5/pgconn"
)

const maxStackDepth = 32

// NewLogger returns a logger that writes one JSON object a line.
func NewLogger(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: level}))
}

// DescribeError returns an attribute that identifies the kind of err.
func DescribeError(err error) slog.Attr {
	return slog.String("error", classifyError(err))
}

func classifyError(err error) string {
	// A connection is established before any request value is sent, so this message is safe.
	if connectError, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return connectError.Error()
	}
	if sqlError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return "SQLSTATE " + sqlError.Code
	}
	for _, knownError := range []error{context.DeadlineExceeded, context.Canceled, io.ErrUnexpectedEOF} {
		if errors.Is(err, knownError) {
			return knownError.Error()
		}
	}
	for errors.Unwrap(err) != nil {
		err = errors.Unwrap(err)
	}
	return fmt.Sprintf("%T", err)
}

// LogPanic logs the type of a recovered value and the stack. It does not use debug.Stack, which
// prints function arguments.
func LogPanic(logger *slog.Logger, recovered any) {
	programCounters := make([]uintptr, maxStackDepth)
	frames := runtime.CallersFrames(programCounters[:runtime.Callers(2, programCounters)])
	var stack []string
	for hasMore := true; hasMore; {
		var frame runtime.Frame
		frame, hasMore = frames.Next()
		stack = append(stack, fmt.Sprintf("%s:%d", frame.Function, frame.Line))
	}
	logger.Error("panic", "type", fmt.Sprintf("%T", recovered), "stack", stack)
}
