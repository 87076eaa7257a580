package server_test

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"os"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"gotjang/server/dev/apiclient"
	"gotjang/server/dev/devauth"
	"gotjang/server/dev/devdb"
	"gotjang/server/internal/api"
	"gotjang/server/internal/config"
	"gotjang/server/internal/logging"
	"gotjang/server/internal/server"
)

const serverSecret = "a-test-secret-of-at-least-32-bytes"

var (
	// sharedDatabase serves every test that touches only its own accounts.
	sharedDatabase *devdb.Temporary
	specRouter     routers.Router
)

func TestMain(m *testing.M) {
	if err := runTests(m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runTests(m *testing.M) error {
	spec, err := api.GetSpec()
	if err != nil {
		return err
	}
	if specRouter, err = legacy.NewRouter(spec); err != nil {
		return err
	}
	if sharedDatabase, err = devdb.CreateTemporary(context.Background()); err != nil {
		return err
	}
	m.Run()
	return sharedDatabase.Drop()
}

// instance is a real server inside the test process.
type instance struct {
	apiclient.Client
	log  *lockedBuffer
	stop func() error
}

type optionOverride func(*server.Options)

func useDatabase(database *devdb.Temporary) optionOverride {
	return func(options *server.Options) {
		options.Pool = database.Pool
		options.Verifier = devauth.Verifier{Pool: database.Pool}
	}
}

func startInstance(t *testing.T, overrides ...optionOverride) *instance {
	t.Helper()
	log := &lockedBuffer{}
	options := server.Options{
		Config: config.Server{ServerSecret: serverSecret, RateLimitPerSecond: 1000, BcryptCost: bcrypt.MinCost},
		Logger: logging.NewLogger(log, slog.LevelDebug),
	}
	useDatabase(sharedDatabase)(&options)
	for _, override := range overrides {
		override(&options)
	}

	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	client := apiclient.NewClient("http://" + listener.Addr().String())
	transport := client.HTTP.Transport.(*http.Transport)
	client.HTTP.Transport = validatingTransport{transport}

	ctx, cancel := context.WithCancel(context.Background())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(ctx, listener, options) }()
	stop := sync.OnceValue(func() error {
		transport.CloseIdleConnections()
		cancel()
		return <-serveErrors
	})
	t.Cleanup(func() { assert.NoError(t, stop()) })
	return &instance{Client: client, log: log, stop: stop}
}

// validatingTransport fails every response that does not conform to openapi.yaml.
type validatingTransport struct {
	next http.RoundTripper
}

func (v validatingTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := v.next.RoundTrip(request)
	route, _, routeErr := specRouter.FindRoute(request)
	if err != nil || routeErr != nil {
		return response, err
	}
	body, err := io.ReadAll(response.Body)
	if err := errors.Join(err, response.Body.Close()); err != nil {
		return nil, err
	}
	response.Body = io.NopCloser(bytes.NewReader(body))

	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
	}
	if err := openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(body)); err != nil {
		return nil, err
	}
	return response, nil
}

type lockedBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *lockedBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}

func (b *lockedBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
