// Package account stores accounts, their entitlements and their devices' sessions.
package account

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

var (
	// ErrSessionRevoked means that the device signed out or in again, or the account was deleted.
	ErrSessionRevoked = errors.New("the session was revoked")
	// ErrPremiumRequired means that the account has no current entitlement.
	ErrPremiumRequired = errors.New("the account has no premium entitlement")
	// ErrNotFound means that no account has the given ID or Google subject.
	ErrNotFound = errors.New("no account has this ID or Google subject")
)

// Store reads and writes the accounts and devices tables.
type Store struct {
	pool *pgxpool.Pool
}

// NewStore returns a Store that uses pool.
func NewStore(pool *pgxpool.Pool) *Store {
	return &Store{pool: pool}
}

// SetEntitlement sets when premium ends; nil removes it. accountReference is the account's ID or
// its Google subject.
func (s *Store) SetEntitlement(ctx context.Context, accountReference string, expiresAt *time.Time) error {
	result, err := s.pool.Exec(ctx,
		`UPDATE accounts SET premium_expires_at = $2 WHERE id::text = lower($1) OR google_subject = $1`,
		accountReference, expiresAt)
	if err == nil && result.RowsAffected() == 0 {
		return ErrNotFound
	}
	return err
}

// DeleteAccount deletes the account and everything that references it.
func (s *Store) DeleteAccount(ctx context.Context, accountID uuid.UUID) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM accounts WHERE id = $1`, accountID)
	return err
}

// RunLocked runs update in a transaction that holds the lock on session's account. The lock
// serializes changes to an account's devices and pairings across all instances.
func RunLocked(ctx context.Context, pool *pgxpool.Pool, session Session, update func(pgx.Tx) error) error {
	return pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		_, err := tx.Exec(ctx, `SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE`, session.AccountID)
		if err != nil {
			return err
		}
		// The session can be revoked while this transaction waits for the lock.
		result, err := tx.Exec(ctx, `SELECT FROM devices WHERE session_id = $1`, session.ID)
		if err != nil {
			return err
		}
		if result.RowsAffected() == 0 {
			return ErrSessionRevoked
		}
		return update(tx)
	})
}
