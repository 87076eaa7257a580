package server_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// runMaintenance starts another instance, which runs every task before it answers a request.
func runMaintenance(t *testing.T) {
	t.Helper()
	require.NoError(t, startInstance(t).Call(t.Context(), http.MethodGet, "/healthz", nil, nil))
}

func TestMaintenanceDeletesOnlyExpiredJobsAndReceipts(t *testing.T) {
	delivery, navigation := createPairedPhones(t, startInstance(t).Client)
	expiredJob, acknowledgedJob, recentJob := pushJob(t, delivery), pushJob(t, delivery), pushJob(t, delivery)
	require.NoError(t, navigation.AcknowledgeJob(t.Context(), acknowledgedJob.ID))
	const backdate = " SET created_at = now() - make_interval(mins => $2) WHERE id = $1"
	executeSQL(t, sharedDatabase, "UPDATE relay_jobs"+backdate, expiredJob.ID, 30)
	executeSQL(t, sharedDatabase, "UPDATE relay_jobs"+backdate, recentJob.ID, 29)
	executeSQL(t, sharedDatabase, "UPDATE relay_receipts"+backdate, acknowledgedJob.ID, 30)

	runMaintenance(t)

	assert.Zero(t, countRows(t, sharedDatabase, "relay_jobs WHERE id = $1", expiredJob.ID))
	assert.Zero(t, countRows(t, sharedDatabase, "relay_receipts WHERE id = $1", acknowledgedJob.ID))
	assert.Equal(t, []uuid.UUID{recentJob.ID}, listJobIDs(t, navigation, 0))
}

func TestMaintenanceDeletesOnlyExpiredCodes(t *testing.T) {
	withExpiredCode, withLiveCode := signInTwoPhones(t, startInstance(t).Client)
	createCode(t, withExpiredCode)
	createCode(t, withLiveCode)
	executeSQL(t, sharedDatabase, "UPDATE pairing_codes SET expires_at = now() WHERE "+belongsToDevice, withExpiredCode.Device.ID)

	runMaintenance(t)

	assert.Zero(t, countRows(t, sharedDatabase, "pairing_codes WHERE "+belongsToDevice, withExpiredCode.Device.ID))
	assert.Equal(t, 1, countRows(t, sharedDatabase, "pairing_codes WHERE "+belongsToDevice, withLiveCode.Device.ID))
}

func TestMaintenanceDeletesAbandonedDevices(t *testing.T) {
	delivery, navigation := createPairedPhones(t, startInstance(t).Client)
	executeSQL(t, sharedDatabase,
		`UPDATE devices SET session_renewed_at = now() - interval '121 days' WHERE client_id = $1`, navigation.Device.ID)

	runMaintenance(t)

	requireSignedOut(t, navigation)
	assert.Nil(t, getPartner(t, delivery))
}

func TestLeaseOfAKilledInstanceExpires(t *testing.T) {
	delivery, navigation := createPairedPhones(t, startInstance(t).Client)
	executeSQL(t, sharedDatabase, `
		INSERT INTO socket_leases (id, device_id, expires_at)
		SELECT gen_random_uuid(), id, now() FROM devices WHERE client_id = $1`, navigation.Device.ID)
	deliverySocket := openSocket(t, delivery)

	runMaintenance(t)

	assert.False(t, readUntil(t, deliverySocket, "pairing").Partner.IsConnected)
}
