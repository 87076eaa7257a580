package server_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gotjang/server/dev/testdb"
	"gotjang/server/internal/api"
	"gotjang/server/internal/server"
)

const (
	canaryStreet = "카나리아로"
	canaryWord   = "CANARY"
	canaryQuery  = `{"type":"road","street":"카나리아로CANARY","district":"카나리아로","approximateLocation":{"lat":33.3,"lng":126.6}}`
)

// requireLogWithoutCanary stops instance, so that its log is complete.
func requireLogWithoutCanary(t *testing.T, instance *instance, expectedText string) {
	t.Helper()
	require.NoError(t, instance.stop())
	log := instance.log.String()
	require.Contains(t, log, expectedText)
	for _, canary := range []string{canaryStreet, url.PathEscape(canaryStreet), canaryWord, "126.6"} {
		assert.NotContains(t, log, canary)
	}
}

func TestLogOmitsTheBodyAndQueryString(t *testing.T) {
	instance := startInstance(t)

	require.NoError(t, instance.Call(t.Context(), http.MethodPost, "/geocode/streets?street="+canaryWord, canaryQuery, nil))

	requireLogWithoutCanary(t, instance, `"route":"POST /geocode/streets","status":200`)
}

func TestLogOmitsUnknownMethodsAndPaths(t *testing.T) {
	instance := startInstance(t)

	require.Error(t, instance.Call(t.Context(), canaryWord, "/"+canaryStreet, nil, nil))

	requireLogWithoutCanary(t, instance, `"status":404`)
}

func TestValidationErrorsRepeatNoValue(t *testing.T) {
	instance := startInstance(t)
	phone := signIn(t, instance.Client, createPremiumSubject())

	for _, err := range []error{
		phone.Call(t.Context(), http.MethodPost, "/geocode/streets", `{"type":"CANARY","street":"카나리아로"}`, nil),
		phone.Call(t.Context(), http.MethodPost, "/geocode/streets", `{"type":"road","street":"a","CANARY":1}`, nil),
		phone.Call(t.Context(), http.MethodPost, "/geocode/streets", canaryWord, nil),
		phone.Call(t.Context(), http.MethodGet, "/relay/jobs?since="+canaryWord, nil, nil),
		phone.Call(t.Context(), http.MethodDelete, "/relay/jobs/"+canaryWord, nil, nil),
	} {
		refusal := requireRefusal(t, err, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		assert.NotContains(t, refusal.Body.Message, canaryWord)
	}
	requireLogWithoutCanary(t, instance, `"status":400`)
}

func TestPanicIsLoggedWithoutItsValue(t *testing.T) {
	instance := startInstance(t, func(options *server.Options) {
		options.Middleware = []gin.HandlerFunc{func(*gin.Context) { panic(canaryQuery) }}
	})

	err := instance.Call(t.Context(), http.MethodPost, "/geocode/streets", canaryQuery, nil)

	requireRefusal(t, err, http.StatusInternalServerError, api.ErrorCodeInternalError)
	requireLogWithoutCanary(t, instance, "TestPanicIsLoggedWithoutItsValue")
}

func TestSQLErrorIsLoggedWithoutItsMessage(t *testing.T) {
	database := testdb.Create(t)
	instance := startInstance(t, useDatabase(database))
	// The view's cast fails with a message that quotes the street name.
	executeSQL(t, database, `
		ALTER TABLE streets RENAME TO stored_streets;
		INSERT INTO stored_streets VALUES (DEFAULT, 'road', '카나리아로CANARY', '', '', '', NULL, 0, 0, 0, 0, '');
		CREATE VIEW streets AS SELECT * FROM stored_streets WHERE lookup_name::integer > 0`)

	err := instance.Call(t.Context(), http.MethodPost, "/geocode/streets", canaryQuery, nil)

	refusal := requireRefusal(t, err, http.StatusInternalServerError, api.ErrorCodeInternalError)
	assert.NotContains(t, refusal.Body.Message, canaryWord)
	requireLogWithoutCanary(t, instance, "SQLSTATE 22P02")
}

func TestLogOmitsTokensAndIdentifiers(t *testing.T) {
	instance := startInstance(t)
	delivery, navigation := createPairedPhones(t, instance.Client)
	openSocket(t, navigation)
	job := pushJob(t, delivery)
	require.NoError(t, navigation.AcknowledgeJob(t.Context(), job.ID))

	requireLogWithoutCanary(t, instance, "DELETE /relay/jobs/:id")
	for _, secret := range []string{
		delivery.Token, navigation.Token, delivery.Subject, delivery.Device.Name, delivery.AccountID.String(), job.ID.String(),
	} {
		assert.NotContains(t, instance.log.String(), secret)
	}
}
