package server_test

import (
	"bytes"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gotjang/server/dev/apiclient"
	"gotjang/server/dev/testdb"
	"gotjang/server/internal/api"
	"gotjang/server/internal/relay"
)

func TestSinceReturnsOnlyLaterJobsOldestFirst(t *testing.T) {
	delivery, navigation := createPairedPhones(t, startInstance(t).Client)
	first, err := delivery.PushJob(t.Context(), createJob())
	require.NoError(t, err)
	second, third := pushJob(t, delivery), pushJob(t, delivery)

	assert.Equal(t, []uuid.UUID{first.ID, second.ID, third.ID}, listJobIDs(t, navigation, 0))
	assert.Equal(t, []uuid.UUID{second.ID, third.ID}, listJobIDs(t, navigation, first.SequenceNumber))
}

func TestRepeatedIDKeepsTheFirstCiphertext(t *testing.T) {
	delivery, navigation := createPairedPhones(t, startInstance(t).Client)
	job := pushJob(t, delivery)

	result, err := delivery.PushJob(t.Context(), api.PushRequest{ID: job.ID, Ciphertext: []byte("re-encrypted")})

	require.NoError(t, err)
	jobs, err := navigation.ListJobs(t.Context(), 0)
	require.NoError(t, err)
	require.Len(t, jobs, 1)
	assert.Equal(t, job.Ciphertext, jobs[0].Ciphertext)
	assert.Equal(t, api.PushResult{ID: job.ID, SequenceNumber: jobs[0].SequenceNumber}, result)
}

func TestAcknowledgementDeletesTheRow(t *testing.T) {
	delivery, navigation := createPairedPhones(t, startInstance(t).Client)
	job := pushJob(t, delivery)

	require.NoError(t, navigation.AcknowledgeJob(t.Context(), job.ID))
	require.NoError(t, navigation.AcknowledgeJob(t.Context(), job.ID))

	assert.Zero(t, countRows(t, sharedDatabase, "relay_jobs WHERE id = $1", job.ID))
}

func TestRetryAfterAcknowledgementIsNotDeliveredAgain(t *testing.T) {
	delivery, navigation := createPairedPhones(t, startInstance(t).Client)
	job := pushJob(t, delivery)
	require.NoError(t, navigation.AcknowledgeJob(t.Context(), job.ID))

	result, err := delivery.PushJob(t.Context(), job)

	require.NoError(t, err)
	assert.True(t, result.IsDelivered)
	assert.Empty(t, listJobIDs(t, navigation, 0))
}

func TestOnlyTheRecipientCanReadOrAcknowledgeAJob(t *testing.T) {
	server := startInstance(t)
	delivery, navigation := createPairedPhones(t, server.Client)
	_, pairedInOtherAccount := createPairedPhones(t, server.Client)
	withCopiedDeviceID, err := server.SignIn(t.Context(), createPremiumSubject(), navigation.Device)
	require.NoError(t, err)
	job := pushJob(t, delivery)

	for name, phone := range map[string]apiclient.Phone{
		"sender":                                 delivery,
		"unpaired device of the account":         signIn(t, server.Client, delivery.Subject),
		"other account":                          pairedInOtherAccount,
		"other account with the same ID and key": withCopiedDeviceID,
	} {
		t.Run(name, func(t *testing.T) {
			assert.Empty(t, listJobIDs(t, phone, 0))
			require.NoError(t, phone.AcknowledgeJob(t.Context(), job.ID))
			assert.Equal(t, []uuid.UUID{job.ID}, listJobIDs(t, navigation, 0))
		})
	}
}

func TestUnpairedDeviceCannotSend(t *testing.T) {
	server := startInstance(t)
	delivery, _ := createPairedPhones(t, server.Client)
	withCopiedDeviceID, err := server.SignIn(t.Context(), createPremiumSubject(), delivery.Device)
	require.NoError(t, err)

	for _, phone := range []apiclient.Phone{signIn(t, server.Client, delivery.Subject), withCopiedDeviceID} {
		_, err := phone.PushJob(t.Context(), createJob())
		requireRefusal(t, err, http.StatusConflict, api.ErrorCodeNotPaired)
	}
}

func TestAnotherAccountCannotPreemptAJobID(t *testing.T) {
	server := startInstance(t)
	delivery, navigation := createPairedPhones(t, server.Client)
	otherDelivery, _ := createPairedPhones(t, server.Client)
	job := api.PushRequest{ID: pushJob(t, otherDelivery).ID, Ciphertext: []byte("own")}

	_, err := delivery.PushJob(t.Context(), job)

	require.NoError(t, err)
	jobs, err := navigation.ListJobs(t.Context(), 0)
	require.NoError(t, err)
	require.Len(t, jobs, 1)
	assert.Equal(t, job.Ciphertext, jobs[0].Ciphertext)
}

func TestFullQueueRefusesNewJobsUntilOneIsAcknowledged(t *testing.T) {
	delivery, navigation := createPairedPhones(t, startInstance(t).Client)
	var lastJob api.PushRequest
	for range relay.MaxPendingJobCount {
		lastJob = pushJob(t, delivery)
	}

	_, err := delivery.PushJob(t.Context(), createJob())
	refusal := requireRefusal(t, err, http.StatusTooManyRequests, api.ErrorCodeQueueFull)
	assert.Equal(t, "5", refusal.Header.Get("Retry-After"))

	_, err = delivery.PushJob(t.Context(), lastJob)
	require.NoError(t, err, "a retry of a stored job succeeds")

	require.NoError(t, navigation.AcknowledgeJob(t.Context(), lastJob.ID))
	pushJob(t, delivery)
}

func TestLargestCiphertextFitsANotification(t *testing.T) {
	delivery, navigation := createPairedPhones(t, startInstance(t).Client)
	socket := openSocket(t, navigation)
	job := api.PushRequest{ID: uuid.New(), Ciphertext: bytes.Repeat([]byte{0xff}, 3072)}

	_, err := delivery.PushJob(t.Context(), job)

	require.NoError(t, err)
	assert.Equal(t, job.Ciphertext, readUntil(t, socket, "job").Job.Ciphertext)
}

func TestCursorNeverSkipsAJobThatCommitsLate(t *testing.T) {
	database := testdb.Create(t)
	delivery, navigation := createPairedPhones(t, startInstance(t, useDatabase(database)).Client)
	slowJob, laterJob := createJob(), createJob()
	slowTx, err := database.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { _ = slowTx.Rollback(t.Context()) }()
	_, err = slowTx.Exec(t.Context(), `SELECT store_relay_job(session_id, $2, $3, 10) FROM devices WHERE client_id = $1`,
		delivery.Device.ID, slowJob.ID, slowJob.Ciphertext)
	require.NoError(t, err)

	var laterPush sync.WaitGroup
	laterPush.Go(func() {
		_, err := delivery.PushJob(t.Context(), laterJob)
		assert.NoError(t, err)
	})
	require.Eventually(t, func() bool {
		return countRows(t, database, "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") == 1
	}, waitTimeout, pollInterval)

	assert.Empty(t, listJobIDs(t, navigation, 0))
	require.NoError(t, slowTx.Commit(t.Context()))
	laterPush.Wait()
	assert.Equal(t, []uuid.UUID{slowJob.ID, laterJob.ID}, listJobIDs(t, navigation, 0))
}

func TestJobOlderThanThirtyMinutesIsNotReturned(t *testing.T) {
	delivery, navigation := createPairedPhones(t, startInstance(t).Client)
	job := pushJob(t, delivery)

	executeSQL(t, sharedDatabase, `UPDATE relay_jobs SET created_at = now() - interval '30 minutes' WHERE id = $1`, job.ID)

	assert.Empty(t, listJobIDs(t, navigation, 0))
}
