package pairing

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"gotjang/server/internal/account"
)

const (
	maxFailedAttemptCount = 5
	lockDuration          = 10 * time.Minute
)

// The reasons of a JoinError.
var (
	ErrInvalidCode      = errors.New("the code is wrong, expired or already used")
	ErrDifferentAccount = errors.New("the code belongs to a different account")
	ErrLocked           = errors.New("code entry is locked after too many failed attempts")
)

// JoinError is a refused attempt to join.
type JoinError struct {
	Reason                error
	RemainingAttemptCount int
	// RetryAfter is the remaining time of the lock, or 0 if entry is not locked.
	RetryAfter time.Duration
}

func (e *JoinError) Error() string { return e.Reason.Error() }

func (e *JoinError) Unwrap() error { return e.Reason }

// Join pairs session's device with the device that issued code, or returns a *JoinError.
func (s *Store) Join(ctx context.Context, session account.Session, code string) error {
	var refusal *JoinError
	err := account.RunLocked(ctx, s.pool, session, func(tx pgx.Tx) (err error) {
		// A refusal is not returned here, because the failed attempt must be committed.
		refusal, err = s.attemptJoin(ctx, tx, session, code)
		return err
	})
	if err == nil && refusal != nil {
		return refusal
	}
	return err
}

func (s *Store) attemptJoin(ctx context.Context, tx pgx.Tx, session account.Session, code string) (*JoinError, error) {
	failedCount, timeUntilReset, err := getFailedAttempts(ctx, tx, session.AccountID)
	if err != nil {
		return nil, err
	}
	if failedCount >= maxFailedAttemptCount {
		return &JoinError{Reason: ErrLocked, RetryAfter: timeUntilReset}, nil
	}

	issuerID, err := s.findIssuer(ctx, tx, session, code)
	if errors.Is(err, ErrInvalidCode) || errors.Is(err, ErrDifferentAccount) {
		return newRefusal(err, failedCount+1), setFailedAttempts(ctx, tx, session.AccountID, failedCount+1)
	}
	if err != nil {
		return nil, err
	}
	if err := replacePairings(ctx, tx, issuerID, session.DeviceID); err != nil {
		return nil, err
	}
	return nil, setFailedAttempts(ctx, tx, session.AccountID, 0)
}

func newRefusal(reason error, failedCount int) *JoinError {
	refusal := &JoinError{Reason: reason, RemainingAttemptCount: maxFailedAttemptCount - failedCount}
	if refusal.RemainingAttemptCount == 0 {
		refusal.RetryAfter = lockDuration
	}
	return refusal
}

func (s *Store) findIssuer(ctx context.Context, tx pgx.Tx, session account.Session, code string) (uuid.UUID, error) {
	var issuerID, issuerAccountID uuid.UUID
	var bcryptHash []byte
	err := tx.QueryRow(ctx, `
		SELECT devices.id, account_id, bcrypt_hash
		FROM pairing_codes JOIN devices ON devices.id = pairing_codes.device_id
		WHERE lookup_hash = $1 AND expires_at > now() AND devices.id <> $2`,
		s.computeLookupHash(code), session.DeviceID,
	).Scan(&issuerID, &issuerAccountID, &bcryptHash)

	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return uuid.Nil, ErrInvalidCode
	case err != nil:
		return uuid.Nil, err
	case issuerAccountID != session.AccountID:
		return uuid.Nil, ErrDifferentAccount
	case bcrypt.CompareHashAndPassword(bcryptHash, []byte(code)) != nil:
		return uuid.Nil, ErrInvalidCode
	}
	return issuerID, nil
}

// getFailedAttempts counts per account, because a phone can choose a new device ID at will.
func getFailedAttempts(ctx context.Context, tx pgx.Tx, accountID uuid.UUID) (count int, timeUntilReset time.Duration, err error) {
	err = tx.QueryRow(ctx, `
		SELECT failed_join_count, coalesce(last_failed_join_at + $2::interval - clock_timestamp(), '0')
		FROM accounts WHERE id = $1`, accountID, lockDuration).Scan(&count, &timeUntilReset)
	if timeUntilReset <= 0 {
		return 0, 0, err
	}
	return count, timeUntilReset, err
}

func setFailedAttempts(ctx context.Context, tx pgx.Tx, accountID uuid.UUID, count int) error {
	_, err := tx.Exec(ctx, `
		UPDATE accounts
		SET failed_join_count = $2, last_failed_join_at = CASE WHEN $2 > 0 THEN clock_timestamp() END
		WHERE id = $1`, accountID, count)
	return err
}
