// Package pairing links two devices of one account with a six-digit code.
package pairing

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"gotjang/server/internal/account"
	"gotjang/server/internal/api"
)

// Store reads and writes pairings and pairing codes.
type Store struct {
	pool       *pgxpool.Pool
	lookupKey  []byte
	bcryptCost int
}

// NewStore returns a Store that indexes codes by their HMAC under lookupKey.
func NewStore(pool *pgxpool.Pool, lookupKey []byte, bcryptCost int) *Store {
	return &Store{pool: pool, lookupKey: lookupKey, bcryptCost: bcryptCost}
}

// GetPartner returns the device's partner, or nil if it is unpaired.
func (s *Store) GetPartner(ctx context.Context, deviceID uuid.UUID) (*api.Partner, error) {
	var partner api.Partner
	err := s.pool.QueryRow(ctx, `
		SELECT client_id, name, public_key, role,
			EXISTS (SELECT FROM socket_leases WHERE socket_leases.device_id = devices.id)
		FROM pairings JOIN devices ON devices.id = pairings.device_id
		WHERE partner_id = $1`, deviceID,
	).Scan(&partner.ID, &partner.Name, &partner.PublicKey, &partner.Role, &partner.IsConnected)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	return &partner, nil
}

// DeletePairing unpairs session's device and its partner.
func (s *Store) DeletePairing(ctx context.Context, session account.Session) error {
	return account.RunLocked(ctx, s.pool, session, func(tx pgx.Tx) error {
		_, err := tx.Exec(ctx, `DELETE FROM pairings WHERE device_id = $1`, session.DeviceID)
		return err
	})
}

func replacePairings(ctx context.Context, tx pgx.Tx, deliveryID, navigationID uuid.UUID) error {
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM pairing_codes WHERE device_id IN ($1, $2)`, deliveryID, navigationID)
	batch.Queue(`DELETE FROM pairings WHERE device_id IN ($1, $2)`, deliveryID, navigationID)
	batch.Queue(`INSERT INTO pairings (device_id, partner_id, role) VALUES ($1, $2, $3), ($2, $1, $4)`,
		deliveryID, navigationID, api.PartnerRoleDelivery, api.PartnerRoleNav)
	return tx.SendBatch(ctx, batch).Close()
}
