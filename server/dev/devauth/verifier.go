// Package devauth replaces Google sign-in with test logins. The production binary does not link it.
package devauth

import (
	"context"
	"regexp"
	"strings"

	"github.com/jackc/pgx/v5/pgxpool"

	"gotjang/server/internal/auth"
)

const premiumSubjectPrefix = "rider-"

var idTokenPattern = regexp.MustCompile(`^dev:([[:graph:]]{1,255})$`)

// Verifier accepts the ID token "dev:<subject>". A subject that starts with "rider-" receives a
// year of premium with its account; any other subject receives none.
type Verifier struct {
	Pool *pgxpool.Pool
}

// VerifyIDToken implements auth.IdentityVerifier.
func (v Verifier) VerifyIDToken(ctx context.Context, idToken string) (string, error) {
	match := idTokenPattern.FindStringSubmatch(idToken)
	if match == nil {
		return "", auth.ErrInvalidIDToken
	}
	subject := match[1]
	if !strings.HasPrefix(subject, premiumSubjectPrefix) {
		return subject, nil
	}
	_, err := v.Pool.Exec(ctx, `
		INSERT INTO accounts (google_subject, premium_expires_at) VALUES ($1, now() + interval '1 year')
		ON CONFLICT DO NOTHING`, subject)
	return subject, err
}
