package auth

import (
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

// TokenLifetime is how long a session token is valid after it was signed.
const TokenLifetime = 90 * 24 * time.Hour

const tokenIssuer = "gotjang"

// ErrInvalidToken means that a session token is missing, malformed, forged or expired.
var ErrInvalidToken = errors.New("the session token is missing, invalid or expired")

// Claims are the contents of a session token. Only the database knows whether it was revoked.
type Claims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

// TokenSigner signs and verifies session tokens with HS256.
type TokenSigner struct {
	key    []byte
	parser *jwt.Parser
}

// NewTokenSigner returns a TokenSigner for key.
func NewTokenSigner(key []byte) *TokenSigner {
	return &TokenSigner{key: key, parser: jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithIssuer(tokenIssuer),
		jwt.WithExpirationRequired(),
	)}
}

// SignToken returns a token that expires TokenLifetime after issuedAt.
func (s *TokenSigner) SignToken(accountID, sessionID uuid.UUID, issuedAt time.Time) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, Claims{
		RegisteredClaims: jwt.RegisteredClaims{
			Issuer:    tokenIssuer,
			Subject:   accountID.String(),
			IssuedAt:  jwt.NewNumericDate(issuedAt),
			ExpiresAt: jwt.NewNumericDate(issuedAt.Add(TokenLifetime)),
		},
		SessionID: sessionID,
	}).SignedString(s.key)
}

// VerifyToken returns the claims of token, or ErrInvalidToken.
func (s *TokenSigner) VerifyToken(token string) (Claims, error) {
	var claims Claims
	_, err := s.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) {
		return s.key, nil
	})
	if err != nil {
		return Claims{}, ErrInvalidToken
	}
	return claims, nil
}
