// Package relay stores encrypted jobs until the paired device acknowledges them.
package relay

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"gotjang/server/internal/account"
	"gotjang/server/internal/api"
)

// MaxPendingJobCount is the number of unacknowledged jobs that one device can have.
const MaxPendingJobCount = 200

const jobLifetime = 30 * time.Minute

var (
	// ErrNotPaired means that the sender has no partner.
	ErrNotPaired = errors.New("the device is not paired")
	// ErrQueueFull means that the partner has MaxPendingJobCount unacknowledged jobs.
	ErrQueueFull = errors.New("the partner has too many unacknowledged jobs")
)

// errorsByOutcome maps the refusals of the SQL function store_relay_job.
var errorsByOutcome = map[string]error{
	"revoked":          account.ErrSessionRevoked,
	"premium_required": account.ErrPremiumRequired,
	"not_paired":       ErrNotPaired,
	"queue_full":       ErrQueueFull,
}

// Store reads and writes relay jobs and their receipts.
type Store struct {
	pool *pgxpool.Pool
}

// NewStore returns a Store that uses pool.
func NewStore(pool *pgxpool.Pool) *Store {
	return &Store{pool: pool}
}

// PushJob stores job for the partner of the session's device. It checks the session and the
// entitlement itself, which saves a round trip on the latency-critical path.
func (s *Store) PushJob(ctx context.Context, sessionID uuid.UUID, job api.PushRequest) (api.PushResult, error) {
	result := api.PushResult{ID: job.ID}
	var outcome string
	err := s.pool.QueryRow(ctx, `CALL send_relay_job($1, $2, $3, $4, NULL, NULL)`,
		sessionID, job.ID, job.Ciphertext, MaxPendingJobCount).Scan(&outcome, &result.SequenceNumber)
	if err != nil {
		return result, err
	}
	result.IsDelivered = outcome == "delivered"
	return result, errorsByOutcome[outcome]
}

// ListJobs returns the recipient's pending jobs with a sequence number above since, oldest first.
func (s *Store) ListJobs(ctx context.Context, recipientID uuid.UUID, since int64) ([]api.Job, error) {
	rows, _ := s.pool.Query(ctx, `
		SELECT id, sequence_number, ciphertext, created_at FROM relay_jobs
		WHERE recipient_id = $1 AND sequence_number > $2 AND created_at > now() - $3::interval
		ORDER BY sequence_number`, recipientID, since, jobLifetime)
	return pgx.CollectRows(rows, pgx.RowToStructByName[api.Job])
}

// AcknowledgeJob deletes the recipient's job and notifies its sender. An unknown jobID is ignored.
func (s *Store) AcknowledgeJob(ctx context.Context, recipientID, jobID uuid.UUID) error {
	_, err := s.pool.Exec(ctx, `SELECT acknowledge_relay_job($1, $2)`, recipientID, jobID)
	return err
}

// GetLastDeliveredID returns the ID of the sender's newest acknowledged job, or uuid.Nil.
func (s *Store) GetLastDeliveredID(ctx context.Context, senderID uuid.UUID) (uuid.UUID, error) {
	var jobID uuid.UUID
	err := s.pool.QueryRow(ctx, `
		SELECT id FROM relay_receipts JOIN pairings ON partner_id = recipient_id
		WHERE device_id = $1 ORDER BY sequence_number DESC LIMIT 1`, senderID).Scan(&jobID)
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, nil
	}
	return jobID, err
}

// DeleteExpiredJobs deletes the jobs and receipts that are older than 30 minutes.
func (s *Store) DeleteExpiredJobs(ctx context.Context) error {
	_, err := s.pool.Exec(ctx, `
		WITH deleted_jobs AS (DELETE FROM relay_jobs WHERE created_at <= now() - $1::interval)
		DELETE FROM relay_receipts WHERE created_at <= now() - $1::interval`, jobLifetime)
	return err
}
