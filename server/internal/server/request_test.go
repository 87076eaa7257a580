package server_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gotjang/server/dev/apiclient"
	"gotjang/server/dev/testdb"
	"gotjang/server/internal/api"
	"gotjang/server/internal/geocode"
	"gotjang/server/internal/server"
)

const streetQuery = `{"type":"road","street":"테헤란로"}`

func TestHealthFollowsTheDatabase(t *testing.T) {
	database := testdb.Create(t)
	instance := startInstance(t, useDatabase(database))
	require.NoError(t, instance.Call(t.Context(), http.MethodGet, "/healthz", nil, nil))

	database.Pool.Close()

	err := instance.Call(t.Context(), http.MethodGet, "/healthz", nil, nil)
	requireRefusal(t, err, http.StatusServiceUnavailable, api.ErrorCodeDatabaseUnavailable)
}

func TestGeocodingNeedsNoSessionAndCompressesLongStreets(t *testing.T) {
	points := make([]api.AddressPoint, 100)
	for index := range points {
		points[index] = api.AddressPoint{MainNumber: index + 1, Lat: 37.49981, Lng: 127.036629}
	}
	_, err := geocode.NewStore(sharedDatabase.Pool).ReplaceStreets(t.Context(), func(yield func(geocode.Street, error) bool) {
		yield(geocode.Street{Type: api.StreetTypeRoad, Name: "테헤란로", Province: "서울특별시", District: "강남구", Points: points}, nil)
	})
	require.NoError(t, err)
	instance := startInstance(t)

	var list api.StreetList
	require.NoError(t, instance.Call(t.Context(), http.MethodPost, "/geocode/streets", streetQuery, &list))
	request, err := instance.NewRequest(t.Context(), http.MethodPost, "/geocode/streets", streetQuery)
	require.NoError(t, err)
	response, err := instance.HTTP.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()

	assert.Equal(t, []api.Street{{Province: "서울특별시", District: "강남구", Street: "테헤란로", AddressPoints: points}}, list.Streets)
	assert.True(t, response.Uncompressed)
}

func TestMalformedRequestsAreRefused(t *testing.T) {
	phone, _ := createPairedPhones(t, startInstance(t).Client)
	formatJob := func(id, ciphertext string) string { return fmt.Sprintf(`{"id":%q,"ciphertext":%q}`, id, ciphertext) }
	formatSignIn := func(name, publicKey string) api.SignInRequest {
		return api.SignInRequest{IDToken: "dev:rider-a", Device: api.Device{ID: uuid.New(), Name: name, PublicKey: publicKey}}
	}

	for name, request := range map[string]struct {
		method, path string
		body         any
	}{
		"no body":                {"POST", "/geocode/streets", nil},
		"truncated JSON":         {"POST", "/geocode/streets", `{"type":`},
		"unknown street type":    {"POST", "/geocode/streets", `{"type":"path","street":"a"}`},
		"building number":        {"POST", "/geocode/streets", `{"type":"road","street":"a","mainNumber":152}`},
		"NUL in street":          {"POST", "/geocode/streets", `{"type":"road","street":"a\u0000"}`},
		"latitude out of range":  {"POST", "/geocode/streets", `{"type":"road","street":"a","approximateLocation":{"lat":127,"lng":37}}`},
		"NUL in device name":     {"POST", "/auth/google", formatSignIn("a\x00", phone.Device.PublicKey)},
		"short public key":       {"POST", "/auth/google", formatSignIn("Galaxy", "AAAA")},
		"five-digit code":        {"POST", "/pairing/join", `{"code":"12345"}`},
		"job ID is no UUID":      {"POST", "/relay/jobs", formatJob("1", "AAAA")},
		"plain text job":         {"POST", "/relay/jobs", formatJob(uuid.NewString(), "테헤란로 152")},
		"long ciphertext":        {"POST", "/relay/jobs", formatJob(uuid.NewString(), strings.Repeat("A", 4100))},
		"negative cursor":        {"GET", "/relay/jobs?since=-1", nil},
		"cursor over int64":      {"GET", "/relay/jobs?since=9223372036854775808", nil},
		"path ID is no UUID":     {"DELETE", "/relay/jobs/1", nil},
		"socket without upgrade": {"GET", "/relay/socket", nil},
	} {
		t.Run(name, func(t *testing.T) {
			err := phone.Call(t.Context(), request.method, request.path, request.body, nil)
			requireRefusal(t, err, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		})
	}
}

func TestOversizedBodiesAreRefused(t *testing.T) {
	phone := signIn(t, startInstance(t).Client, createPremiumSubject())

	for _, path := range []string{"/geocode/streets", "/auth/google", "/pairing/join", "/relay/jobs"} {
		err := phone.Call(t.Context(), http.MethodPost, path, strings.Repeat(" ", 16<<10)+"{}", nil)
		requireRefusal(t, err, http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
	}
}

func TestUnknownRouteAnswersWithAnErrorBody(t *testing.T) {
	err := startInstance(t).Call(t.Context(), http.MethodGet, "/unknown", nil, nil)

	requireRefusal(t, err, http.StatusNotFound, api.ErrorCodeNotFound)
}

func limitRate(trustedProxies ...string) optionOverride {
	return func(options *server.Options) {
		options.Config.RateLimitPerSecond = 1
		options.Config.TrustedProxies = trustedProxies
	}
}

// geocodeRepeatedly exceeds the burst of limitRate and returns the first error.
func geocodeRepeatedly(t *testing.T, client apiclient.Client, forwardedForFormat string) error {
	t.Helper()
	for index := range 100 {
		request, err := client.NewRequest(t.Context(), http.MethodPost, "/geocode/streets", streetQuery)
		require.NoError(t, err)
		request.Header.Set("X-Forwarded-For", fmt.Sprintf(forwardedForFormat, index))
		if err := client.Send(request, nil); err != nil {
			return err
		}
	}
	return nil
}

func TestRateLimitIgnoresForwardedAddressesByDefault(t *testing.T) {
	err := geocodeRepeatedly(t, startInstance(t, limitRate()).Client, "203.0.113.%d")

	refusal := requireRefusal(t, err, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "1", refusal.Header.Get("Retry-After"))
}

func TestRateLimitUsesTheAddressFromATrustedProxy(t *testing.T) {
	assert.NoError(t, geocodeRepeatedly(t, startInstance(t, limitRate("127.0.0.1")).Client, "203.0.113.%d"))
}

func TestRateLimitTreatsAnIPv6NetworkAsOneClient(t *testing.T) {
	err := geocodeRepeatedly(t, startInstance(t, limitRate("127.0.0.1")).Client, "2001:db8::%x")

	requireRefusal(t, err, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestGeocodingLimitDoesNotBlockSignIn(t *testing.T) {
	instance := startInstance(t, limitRate())
	require.Error(t, geocodeRepeatedly(t, instance.Client, "203.0.113.%d"))

	assert.NotEmpty(t, signIn(t, instance.Client, createPremiumSubject()).Token)
}

func TestShutdownFinishesTheRequestInProgress(t *testing.T) {
	requestStarted, resumeRequest := make(chan struct{}), make(chan struct{})
	instance := startInstance(t, func(options *server.Options) {
		options.Middleware = []gin.HandlerFunc{func(*gin.Context) {
			close(requestStarted)
			<-resumeRequest
		}}
	})
	errs := make(chan error, 2)
	go func() {
		errs <- instance.Call(context.WithoutCancel(t.Context()), http.MethodGet, "/healthz", nil, nil)
	}()
	<-requestStarted

	go func() { errs <- instance.stop() }()
	require.Eventually(t, func() bool { return strings.Contains(instance.log.String(), "shutting down") }, waitTimeout, pollInterval)
	close(resumeRequest)

	assert.NoError(t, errors.Join(<-errs, <-errs))
}
