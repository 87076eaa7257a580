package auth

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var signingKey = []byte("a-signing-key-of-at-least-32-bytes")

func signClaims(t *testing.T, method jwt.SigningMethod, key any, claims jwt.MapClaims) string {
	t.Helper()
	token := jwt.NewWithClaims(method, claims)
	token.Header["kid"] = googleKeyID
	signed, err := token.SignedString(key)
	require.NoError(t, err)
	return signed
}

func TestSessionTokenCarriesItsAccountAndSession(t *testing.T) {
	signer := NewTokenSigner(signingKey)
	accountID, sessionID := uuid.New(), uuid.New()
	token, err := signer.SignToken(accountID, sessionID, time.Now())
	require.NoError(t, err)

	claims, err := signer.VerifyToken(token)

	require.NoError(t, err)
	assert.Equal(t, accountID.String(), claims.Subject)
	assert.Equal(t, sessionID, claims.SessionID)
}

func TestInvalidSessionTokensAreRefused(t *testing.T) {
	future, past := time.Now().Add(time.Hour).Unix(), time.Now().Add(-time.Minute).Unix()
	validClaims := jwt.MapClaims{"iss": tokenIssuer, "exp": future}
	signer := NewTokenSigner(signingKey)
	_, err := signer.VerifyToken(signClaims(t, jwt.SigningMethodHS256, signingKey, validClaims))
	require.NoError(t, err)

	for name, token := range map[string]string{
		"malformed":       "a.b.c",
		"other key":       signClaims(t, jwt.SigningMethodHS256, []byte("another key"), validClaims),
		"algorithm none":  signClaims(t, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, validClaims),
		"algorithm HS512": signClaims(t, jwt.SigningMethodHS512, signingKey, validClaims),
		"algorithm RS256": signClaims(t, jwt.SigningMethodRS256, generateRSAKey(t), validClaims),
		"expired":         signClaims(t, jwt.SigningMethodHS256, signingKey, jwt.MapClaims{"iss": tokenIssuer, "exp": past}),
		"without expiry":  signClaims(t, jwt.SigningMethodHS256, signingKey, jwt.MapClaims{"iss": tokenIssuer}),
		"other issuer":    signClaims(t, jwt.SigningMethodHS256, signingKey, jwt.MapClaims{"iss": "other", "exp": future}),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := signer.VerifyToken(token)
			assert.ErrorIs(t, err, ErrInvalidToken)
		})
	}
}
