package pairing

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"golang.org/x/crypto/bcrypt"

	"gotjang/server/internal/account"
	"gotjang/server/internal/api"
)

const (
	codeLifetime      = 5 * time.Minute
	possibleCodeCount = 1_000_000
)

// CreateCode issues a code for session's device and invalidates its earlier one.
func (s *Store) CreateCode(ctx context.Context, session account.Session) (api.PairingCode, error) {
	for {
		number, err := rand.Int(rand.Reader, big.NewInt(possibleCodeCount))
		if err != nil {
			return api.PairingCode{}, err
		}
		code := fmt.Sprintf("%06d", number)
		expiresAt, err := s.saveCode(ctx, session, code)
		if !isUniqueViolation(err) {
			return api.PairingCode{Code: code, ExpiresAt: expiresAt}, err
		}
	}
}

// saveCode fails with a unique violation if another device holds code.
func (s *Store) saveCode(ctx context.Context, session account.Session, code string) (time.Time, error) {
	var expiresAt time.Time
	bcryptHash, err := bcrypt.GenerateFromPassword([]byte(code), s.bcryptCost)
	if err != nil {
		return expiresAt, err
	}
	err = account.RunLocked(ctx, s.pool, session, func(tx pgx.Tx) error {
		return tx.QueryRow(ctx, `
			INSERT INTO pairing_codes (device_id, lookup_hash, bcrypt_hash, expires_at)
			VALUES ($1, $2, $3, now() + $4::interval)
			ON CONFLICT (device_id) DO UPDATE
			SET lookup_hash = excluded.lookup_hash, bcrypt_hash = excluded.bcrypt_hash,
				expires_at = excluded.expires_at
			RETURNING expires_at`,
			session.DeviceID, s.computeLookupHash(code), bcryptHash, codeLifetime).Scan(&expiresAt)
	})
	return expiresAt, err
}

// DeleteExpiredCodes deletes the codes that can no longer be used.
func (s *Store) DeleteExpiredCodes(ctx context.Context) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM pairing_codes WHERE expires_at <= now()`)
	return err
}

func (s *Store) computeLookupHash(code string) []byte {
	mac := hmac.New(sha256.New, s.lookupKey)
	mac.Write([]byte(code))
	return mac.Sum(nil)
}

func isUniqueViolation(err error) bool {
	sqlError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && sqlError.Code == pgerrcode.UniqueViolation
}
