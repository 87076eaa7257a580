package server_test

import (
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gotjang/server/dev/apiclient"
	"gotjang/server/dev/testdb"
	"gotjang/server/internal/api"
	"gotjang/server/internal/socket"
)

func TestSocketStartsWithReadyPartnerAndBacklog(t *testing.T) {
	delivery, navigation := createPairedPhones(t, startInstance(t).Client)
	first, second := pushJob(t, delivery), pushJob(t, delivery)

	navigationSocket, err := navigation.OpenSocket(t.Context())
	require.NoError(t, err)

	messages := make([]apiclient.Message, 4)
	for index := range messages {
		messages[index], err = navigationSocket.ReadNext(waitTimeout)
		require.NoError(t, err)
	}
	assert.Equal(t, "ready", messages[0].Type)
	assert.Equal(t, delivery.Device.ID, messages[1].Partner.ID)
	assert.Equal(t, first.ID, messages[2].Job.ID)
	assert.Equal(t, second.ID, messages[3].Job.ID)
}

func TestJobAndDeliveryNoticeCrossInstances(t *testing.T) {
	delivery, navigation := createPairedPhones(t, startInstance(t).Client)
	navigation = navigation.UseInstance(startInstance(t).BaseURL)
	deliverySocket, navigationSocket := openSocket(t, delivery), openSocket(t, navigation)

	job := pushJob(t, delivery)
	received := readUntil(t, navigationSocket, "job").Job
	require.NoError(t, navigation.AcknowledgeJob(t.Context(), received.ID))

	assert.Equal(t, job.Ciphertext, received.Ciphertext)
	assert.Equal(t, job.ID, readUntil(t, deliverySocket, "delivered").ID)
}

func TestSocketReceivesNoJobOfAnotherPairing(t *testing.T) {
	server := startInstance(t)
	delivery, navigation := createPairedPhones(t, server.Client)
	otherDelivery, _ := createPairedPhones(t, server.Client)
	pushJob(t, otherDelivery)
	navigationSocket := openSocket(t, navigation)

	pushJob(t, otherDelivery)
	ownJob := pushJob(t, delivery)

	assert.Equal(t, ownJob.ID, readUntil(t, navigationSocket, "job").Job.ID)
}

func TestSenderLearnsOfADeliveryThatItMissed(t *testing.T) {
	delivery, navigation := createPairedPhones(t, startInstance(t).Client)
	job := pushJob(t, delivery)
	require.NoError(t, navigation.AcknowledgeJob(t.Context(), job.ID))

	assert.Equal(t, job.ID, readUntil(t, openSocket(t, delivery), "delivered").ID)
}

func TestSocketReportsPairingAndUnpairing(t *testing.T) {
	delivery, navigation := signInTwoPhones(t, startInstance(t).Client)
	deliverySocket := openSocket(t, delivery)

	pairPhones(t, delivery, navigation)
	assert.Equal(t, navigation.Device.Name, readUntil(t, deliverySocket, "pairing").Partner.Name)

	callDelete(t, navigation, "/pairing")
	assert.Nil(t, readUntil(t, deliverySocket, "pairing").Partner)
}

func TestSocketReportsThePartnersConnection(t *testing.T) {
	delivery, navigation := createPairedPhones(t, startInstance(t).Client)
	deliverySocket := openSocket(t, delivery)

	navigationSocket := openSocket(t, navigation.UseInstance(startInstance(t).BaseURL))
	assert.True(t, readUntil(t, deliverySocket, "pairing").Partner.IsConnected)

	require.NoError(t, navigationSocket.Close())
	assert.False(t, readUntil(t, deliverySocket, "pairing").Partner.IsConnected)
}

func TestJobPushedWhileTheListenerIsDisconnectedArrivesInOrder(t *testing.T) {
	database := testdb.Create(t)
	delivery, navigation := createPairedPhones(t, startInstance(t, useDatabase(database)).Client)
	navigationSocket := openSocket(t, navigation)

	terminateListeners(t, database)
	first, second := pushJob(t, delivery), pushJob(t, delivery)

	assert.Equal(t, first.ID, readUntil(t, navigationSocket, "job").Job.ID)
	assert.Equal(t, second.ID, readUntil(t, navigationSocket, "job").Job.ID)
}

func TestRevocationWhileTheListenerIsDisconnectedClosesTheSocket(t *testing.T) {
	database := testdb.Create(t)
	phone := signIn(t, startInstance(t, useDatabase(database)).Client, createPremiumSubject())
	phoneSocket := openSocket(t, phone)

	terminateListeners(t, database)
	callDelete(t, phone, "/auth/session")

	requireCloseCode(t, phoneSocket, socket.CloseUnauthorized)
}

func TestBurstLargerThanTheEventQueueArrivesInOrder(t *testing.T) {
	const jobCount = 150
	delivery, navigation := createPairedPhones(t, startInstance(t).Client)
	navigationSocket := openSocket(t, navigation)

	executeSQL(t, sharedDatabase, `
		SELECT notify_device(recipient_device_id, notification)
		FROM devices, generate_series(1, $2) AS number, store_relay_job(session_id, md5(number::text)::uuid, 'ciphertext', $2)
		WHERE client_id = $1`, delivery.Device.ID, jobCount)

	expectedIDs := listJobIDs(t, navigation, 0)
	require.Len(t, expectedIDs, jobCount)
	for _, expectedID := range expectedIDs {
		require.Equal(t, expectedID, readUntil(t, navigationSocket, "job").Job.ID)
	}
}

// storeWithoutNotification is a push whose connection failed right after the commit.
func storeWithoutNotification(t *testing.T, sender apiclient.Phone) api.PushRequest {
	t.Helper()
	job := createJob()
	executeSQL(t, sharedDatabase, `SELECT store_relay_job(session_id, $2, $3, 10) FROM devices WHERE client_id = $1`,
		sender.Device.ID, job.ID, job.Ciphertext)
	return job
}

func TestJobWithoutANotificationArrivesBeforeTheNextJob(t *testing.T) {
	delivery, navigation := createPairedPhones(t, startInstance(t).Client)
	navigationSocket := openSocket(t, navigation)

	first, second := storeWithoutNotification(t, delivery), pushJob(t, delivery)

	assert.Equal(t, first.ID, readUntil(t, navigationSocket, "job").Job.ID)
	assert.Equal(t, second.ID, readUntil(t, navigationSocket, "job").Job.ID)
}

func TestJobWithoutANotificationArrivesAfterARetry(t *testing.T) {
	delivery, navigation := createPairedPhones(t, startInstance(t).Client)
	navigationSocket := openSocket(t, navigation)
	job := storeWithoutNotification(t, delivery)

	_, err := delivery.PushJob(t.Context(), job)

	require.NoError(t, err)
	assert.Equal(t, job.ID, readUntil(t, navigationSocket, "job").Job.ID)
}

func TestPingIsAnswered(t *testing.T) {
	phoneSocket := openSocket(t, signIn(t, startInstance(t).Client, createPremiumSubject()))

	require.NoError(t, phoneSocket.WriteJSON(api.ClientMessage{Type: api.ClientMessageTypePing}))

	assert.Equal(t, "pong", readUntil(t, phoneSocket, "pong").Type)
}

func TestInvalidFirstMessageClosesTheSocket(t *testing.T) {
	server := startInstance(t)
	for name, testCase := range map[string]struct {
		message   string
		closeCode int
	}{
		"not JSON":       {"hello", socket.CloseProtocolViolation},
		"ping":           {`{"type":"ping"}`, socket.CloseProtocolViolation},
		"without token":  {`{"type":"authenticate"}`, socket.CloseUnauthorized},
		"over the limit": {strings.Repeat(" ", 2049), websocket.CloseMessageTooBig},
	} {
		t.Run(name, func(t *testing.T) {
			phoneSocket, err := server.DialSocket(t.Context())
			require.NoError(t, err)

			require.NoError(t, phoneSocket.WriteMessage(websocket.TextMessage, []byte(testCase.message)))

			requireCloseCode(t, phoneSocket, testCase.closeCode)
		})
	}
}

func TestSocketLimitClosesTheOldest(t *testing.T) {
	phone := signIn(t, startInstance(t).Client, createPremiumSubject())
	oldestSocket := openSocket(t, phone)

	for range socket.MaxSocketsPerDevice {
		openSocket(t, phone)
	}

	requireCloseCode(t, oldestSocket, socket.CloseReplaced)
}

func TestShutdownClosesSocketsAndReleasesTheirLeases(t *testing.T) {
	delivery, navigation := createPairedPhones(t, startInstance(t).Client)
	stoppedServer := startInstance(t)
	navigationSocket := openSocket(t, navigation.UseInstance(stoppedServer.BaseURL))

	require.NoError(t, stoppedServer.stop())

	requireCloseCode(t, navigationSocket, websocket.CloseServiceRestart)
	assert.False(t, getPartner(t, delivery).IsConnected)
}
