package auth

import (
	"crypto/hkdf"
	"crypto/sha256"
	"errors"
)

// Keys are independent keys that are derived from the one configured secret.
type Keys struct {
	SessionToken []byte
	PairingCode  []byte
}

// DeriveKeys derives Keys from secret with HKDF-SHA256.
func DeriveKeys(secret string) (Keys, error) {
	tokenKey, tokenErr := hkdf.Key(sha256.New, []byte(secret), nil, "session token", sha256.Size)
	codeKey, codeErr := hkdf.Key(sha256.New, []byte(secret), nil, "pairing code", sha256.Size)
	return Keys{SessionToken: tokenKey, PairingCode: codeKey}, errors.Join(tokenErr, codeErr)
}
