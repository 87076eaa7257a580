package socket

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// A device counts as connected while one of its sockets holds a lease. The leases of an instance
// that was killed expire, and their deletion notifies the partners.
const (
	// LeaseRenewalInterval is how often RenewLeases and DeleteExpiredLeases must run.
	LeaseRenewalInterval = 20 * time.Second

	leaseDuration = 3 * LeaseRenewalInterval
)

// RenewLeases extends the leases of this instance's sockets. A socket whose lease is gone, as after
// a database outage, syncs and thereby creates it again.
func (h *Hub) RenewLeases(ctx context.Context) error {
	subscribers := make(map[uuid.UUID]*subscriber)
	leaseIDs := []uuid.UUID{}
	for _, subscriber := range h.registry.listAll() {
		subscribers[subscriber.leaseID] = subscriber
		leaseIDs = append(leaseIDs, subscriber.leaseID)
	}

	// SKIP LOCKED avoids a deadlock with deletes that lock several leases in another order.
	rows, _ := h.Pool.Query(ctx, `
		WITH renewed AS (
			UPDATE socket_leases SET expires_at = now() + $2::interval
			WHERE id IN (SELECT id FROM socket_leases WHERE id = ANY($1) FOR UPDATE SKIP LOCKED)
			RETURNING id
		)
		SELECT unnest($1::uuid[]) EXCEPT SELECT id FROM renewed`, leaseIDs, leaseDuration)
	missingIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	for _, leaseID := range missingIDs {
		subscribers[leaseID].requestSync()
	}
	return err
}

// DeleteExpiredLeases deletes the leases that no instance renewed.
func (h *Hub) DeleteExpiredLeases(ctx context.Context) error {
	_, err := h.Pool.Exec(ctx, `
		DELETE FROM socket_leases
		WHERE id IN (SELECT id FROM socket_leases WHERE expires_at < now() FOR UPDATE SKIP LOCKED)`)
	return err
}

// createLease does nothing if the lease exists or the device was deleted.
func (h *Hub) createLease(ctx context.Context, holder *subscriber) error {
	_, err := h.Pool.Exec(ctx, `
		INSERT INTO socket_leases (id, device_id, expires_at)
		SELECT $1, id, now() + $3::interval FROM devices
		WHERE id = $2 AND NOT EXISTS (SELECT FROM socket_leases WHERE id = $1)
		FOR KEY SHARE`, holder.leaseID, holder.deviceID, leaseDuration)
	return err
}

func (h *Hub) deleteLease(ctx context.Context, holder *subscriber) error {
	_, err := h.Pool.Exec(ctx, `DELETE FROM socket_leases WHERE id = $1`, holder.leaseID)
	return err
}
