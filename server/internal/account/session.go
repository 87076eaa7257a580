package account

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"gotjang/server/internal/api"
	"gotjang/server/internal/auth"
)

// MaxDeviceCount is the number of devices that one account keeps signed in.
const MaxDeviceCount = 20

// Session is a signed-in device.
type Session struct {
	ID          uuid.UUID
	AccountID   uuid.UUID
	DeviceID    uuid.UUID
	Entitlement api.Entitlement
}

// SignIn creates the account on first use and starts a new session for device. The result has no
// Entitlement.
func (s *Store) SignIn(ctx context.Context, googleSubject string, device api.Device) (Session, error) {
	var session Session
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		// The update changes no value; it takes the lock that RunLocked takes.
		err := tx.QueryRow(ctx, `
			INSERT INTO accounts (google_subject) VALUES ($1)
			ON CONFLICT (google_subject) DO UPDATE SET failed_join_count = accounts.failed_join_count
			RETURNING id`, googleSubject).Scan(&session.AccountID)
		if err != nil {
			return err
		}
		if err := deleteReplacedDevices(ctx, tx, session.AccountID, device); err != nil {
			return err
		}
		return tx.QueryRow(ctx, `
			INSERT INTO devices (account_id, client_id, name, public_key) VALUES ($1, $2, $3, $4)
			ON CONFLICT (account_id, client_id) DO UPDATE
			SET name = excluded.name, session_id = excluded.session_id, session_renewed_at = now()
			RETURNING id, session_id`,
			session.AccountID, device.ID, device.Name, device.PublicKey,
		).Scan(&session.DeviceID, &session.ID)
	})
	return session, err
}

// deleteReplacedDevices deletes the devices beyond MaxDeviceCount. It also deletes device's own
// row if its key changed, because the partner's copy of the key is then useless.
func deleteReplacedDevices(ctx context.Context, tx pgx.Tx, accountID uuid.UUID, device api.Device) error {
	_, err := tx.Exec(ctx, `
		DELETE FROM devices
		WHERE account_id = $1 AND (
			(client_id = $2 AND public_key <> $3)
			OR id IN (
				SELECT id FROM devices LEFT JOIN pairings ON pairings.device_id = devices.id
				WHERE account_id = $1 AND client_id <> $2
				ORDER BY partner_id IS NULL, session_renewed_at DESC
				OFFSET $4
			)
		)`, accountID, device.ID, device.PublicKey, MaxDeviceCount-1)
	return err
}

// GetSession returns the session, or ErrSessionRevoked.
func (s *Store) GetSession(ctx context.Context, sessionID uuid.UUID) (Session, error) {
	session := Session{ID: sessionID}
	err := s.pool.QueryRow(ctx, `
		SELECT account_id, devices.id, (premium_expires_at > now()) IS TRUE, premium_expires_at
		FROM devices JOIN accounts ON accounts.id = devices.account_id
		WHERE session_id = $1`, sessionID,
	).Scan(&session.AccountID, &session.DeviceID, &session.Entitlement.Premium, &session.Entitlement.ExpiresAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return Session{}, ErrSessionRevoked
	}
	return session, err
}

// RenewSession records that session received a new token.
func (s *Store) RenewSession(ctx context.Context, session Session) error {
	_, err := s.pool.Exec(ctx, `UPDATE devices SET session_renewed_at = now() WHERE id = $1`, session.DeviceID)
	return err
}

// SignOut deletes session's device with its pairing and pending jobs.
func (s *Store) SignOut(ctx context.Context, session Session) error {
	return RunLocked(ctx, s.pool, session, func(tx pgx.Tx) error {
		_, err := tx.Exec(ctx, `DELETE FROM devices WHERE id = $1`, session.DeviceID)
		return err
	})
}

// DeleteExpiredSessions deletes the devices whose last token expired over a month ago. Until then,
// signing in again keeps the pairing.
func (s *Store) DeleteExpiredSessions(ctx context.Context) error {
	const gracePeriod = 30 * 24 * time.Hour
	_, err := s.pool.Exec(ctx, `DELETE FROM devices WHERE session_renewed_at < now() - $1::interval`,
		auth.TokenLifetime+gracePeriod)
	return err
}
