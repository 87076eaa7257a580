package socket

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gotjang/server/dev/apiclient"
	"gotjang/server/dev/testdb"
	"gotjang/server/internal/account"
)

// createHubWithExpiredLease returns a hub with one subscriber, whose lease has just expired.
func createHubWithExpiredLease(t *testing.T) (*Hub, *subscriber) {
	t.Helper()
	pool := testdb.Create(t).Pool
	session, err := account.NewStore(pool).SignIn(t.Context(), uuid.NewString(), apiclient.NewDevice("Galaxy"))
	require.NoError(t, err)
	hub := &Hub{Dependencies: Dependencies{Pool: pool}, registry: newRegistry()}
	holder := newSubscriber(session.DeviceID, nil)
	hub.registry.add(holder)
	require.NoError(t, hub.createLease(t.Context(), holder))
	_, err = pool.Exec(t.Context(), `UPDATE socket_leases SET expires_at = now()`)
	require.NoError(t, err)
	return hub, holder
}

func TestRenewedLeaseIsNotDeleted(t *testing.T) {
	hub, holder := createHubWithExpiredLease(t)

	require.NoError(t, hub.RenewLeases(t.Context()))
	require.NoError(t, hub.DeleteExpiredLeases(t.Context()))

	var leaseCount int
	require.NoError(t, hub.Pool.QueryRow(t.Context(), `SELECT count(*) FROM socket_leases`).Scan(&leaseCount))
	assert.Equal(t, 1, leaseCount)
	assert.False(t, holder.takeSyncRequest())
}

func TestSocketWhoseLeaseWasDeletedSyncs(t *testing.T) {
	hub, holder := createHubWithExpiredLease(t)

	require.NoError(t, hub.DeleteExpiredLeases(t.Context()))
	require.NoError(t, hub.RenewLeases(t.Context()))

	assert.True(t, holder.takeSyncRequest())
}
