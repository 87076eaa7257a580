package server_test

import (
	"crypto/rand"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"gotjang/server/dev/apiclient"
	"gotjang/server/dev/devdb"
	"gotjang/server/internal/account"
	"gotjang/server/internal/api"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 10 * time.Millisecond

	// belongsToDevice is a SQL condition whose parameter is the ID that the phone chose.
	belongsToDevice = "device_id = (SELECT id FROM devices WHERE client_id = $1)"
)

func createPremiumSubject() string {
	return "rider-" + rand.Text()
}

func signIn(t *testing.T, client apiclient.Client, subject string) apiclient.Phone {
	t.Helper()
	phone, err := client.SignIn(t.Context(), subject, apiclient.NewDevice("Galaxy "+rand.Text()))
	require.NoError(t, err)
	return phone
}

// signInTwoPhones returns two unpaired phones of a new premium account.
func signInTwoPhones(t *testing.T, client apiclient.Client) (delivery, navigation apiclient.Phone) {
	t.Helper()
	subject := createPremiumSubject()
	return signIn(t, client, subject), signIn(t, client, subject)
}

func createCode(t *testing.T, phone apiclient.Phone) string {
	t.Helper()
	code, err := phone.CreateCode(t.Context())
	require.NoError(t, err)
	return code.Code
}

func pairPhones(t *testing.T, delivery, navigation apiclient.Phone) {
	t.Helper()
	_, err := navigation.Join(t.Context(), createCode(t, delivery))
	require.NoError(t, err)
}

func createPairedPhones(t *testing.T, client apiclient.Client) (delivery, navigation apiclient.Phone) {
	t.Helper()
	delivery, navigation = signInTwoPhones(t, client)
	pairPhones(t, delivery, navigation)
	return delivery, navigation
}

func getPartner(t *testing.T, phone apiclient.Phone) *api.Partner {
	t.Helper()
	var pairing api.Pairing
	require.NoError(t, phone.Call(t.Context(), http.MethodGet, "/pairing", nil, &pairing))
	return pairing.Partner
}

func callDelete(t *testing.T, phone apiclient.Phone, path string) {
	t.Helper()
	require.NoError(t, phone.Call(t.Context(), http.MethodDelete, path, nil, nil))
}

func createJob() api.PushRequest {
	return api.PushRequest{ID: uuid.New(), Ciphertext: []byte(rand.Text())}
}

func pushJob(t *testing.T, phone apiclient.Phone) api.PushRequest {
	t.Helper()
	job := createJob()
	_, err := phone.PushJob(t.Context(), job)
	require.NoError(t, err)
	return job
}

func listJobIDs(t *testing.T, phone apiclient.Phone, since int64) []uuid.UUID {
	t.Helper()
	jobs, err := phone.ListJobs(t.Context(), since)
	require.NoError(t, err)
	var ids []uuid.UUID
	for _, job := range jobs {
		ids = append(ids, job.ID)
	}
	return ids
}

// openSocket returns a socket whose ready and first pairing messages have been read.
func openSocket(t *testing.T, phone apiclient.Phone) apiclient.Socket {
	t.Helper()
	socket, err := phone.OpenSocket(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { _ = socket.Close() })
	readUntil(t, socket, "pairing")
	return socket
}

func readUntil(t *testing.T, socket apiclient.Socket, messageType string) apiclient.Message {
	t.Helper()
	message, err := socket.ReadUntil(messageType, waitTimeout)
	require.NoError(t, err)
	return message
}

func requireCloseCode(t *testing.T, socket apiclient.Socket, expectedCode int) {
	t.Helper()
	_, err := socket.ReadUntil("", waitTimeout)
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	require.Equal(t, expectedCode, closeError.Code)
}

func requireRefusal(t *testing.T, err error, status int, code api.ErrorCode) apiclient.StatusError {
	t.Helper()
	var refusal *apiclient.StatusError
	require.ErrorAs(t, err, &refusal)
	require.Equal(t, status, refusal.Status)
	require.Equal(t, code, refusal.Body.Code)
	return *refusal
}

func executeSQL(t *testing.T, database *devdb.Temporary, statement string, arguments ...any) {
	t.Helper()
	_, err := database.Pool.Exec(t.Context(), statement, arguments...)
	require.NoError(t, err)
}

func countRows(t *testing.T, database *devdb.Temporary, fromClause string, arguments ...any) int {
	t.Helper()
	var rowCount int
	require.NoError(t, database.Pool.QueryRow(t.Context(), "SELECT count(*) FROM "+fromClause, arguments...).Scan(&rowCount))
	return rowCount
}

func expirePremium(t *testing.T, phone apiclient.Phone) {
	t.Helper()
	expiresAt := time.Now().Add(-time.Hour)
	require.NoError(t, account.NewStore(sharedDatabase.Pool).SetEntitlement(t.Context(), phone.Subject, &expiresAt))
}

// terminateListeners drops the connections that receive notifications.
func terminateListeners(t *testing.T, database *devdb.Temporary) {
	t.Helper()
	const listeners = "pg_stat_activity WHERE datname = current_database() AND query LIKE 'listen %'"
	require.Eventually(t, func() bool { return countRows(t, database, listeners) > 0 }, waitTimeout, pollInterval)
	executeSQL(t, database, "SELECT pg_terminate_backend(pid, 5000) FROM "+listeners)
}
