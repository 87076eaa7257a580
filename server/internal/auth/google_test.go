package auth

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	clientID    = "gotjang.apps.googleusercontent.com"
	googleKeyID = "test-key"
)

// certificateTransport answers the certificate request without a network. It fails without a key.
type certificateTransport struct {
	key *rsa.PrivateKey
}

func (c certificateTransport) RoundTrip(*http.Request) (*http.Response, error) {
	if c.key == nil {
		return nil, errors.New("network unreachable")
	}
	body := fmt.Sprintf(`{"keys":[{"kid":%q,"kty":"RSA","alg":"RS256","e":"AQAB","n":%q}]}`,
		googleKeyID, base64.RawURLEncoding.EncodeToString(c.key.N.Bytes()))
	return &http.Response{StatusCode: http.StatusOK, Body: io.NopCloser(strings.NewReader(body))}, nil
}

func generateRSAKey(t *testing.T) *rsa.PrivateKey {
	t.Helper()
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	return key
}

func createVerifier(t *testing.T, key *rsa.PrivateKey) *GoogleVerifier {
	t.Helper()
	verifier, err := NewGoogleVerifier(t.Context(), clientID, &http.Client{Transport: certificateTransport{key}})
	require.NoError(t, err)
	return verifier
}

func createGoogleClaims(overrides jwt.MapClaims) jwt.MapClaims {
	claims := jwt.MapClaims{
		"iss": "https://accounts.google.com", "aud": clientID, "sub": "1234", "exp": time.Now().Add(time.Hour).Unix(),
	}
	maps.Copy(claims, overrides)
	return claims
}

func TestGoogleTokenYieldsItsSubject(t *testing.T) {
	key := generateRSAKey(t)

	for _, issuer := range []string{"https://accounts.google.com", "accounts.google.com"} {
		idToken := signClaims(t, jwt.SigningMethodRS256, key, createGoogleClaims(jwt.MapClaims{"iss": issuer}))
		subject, err := createVerifier(t, key).VerifyIDToken(t.Context(), idToken)

		require.NoError(t, err)
		assert.Equal(t, "1234", subject)
	}
}

func TestInvalidGoogleTokensAreRefused(t *testing.T) {
	key := generateRSAKey(t)
	signWithOverrides := func(overrides jwt.MapClaims) string {
		return signClaims(t, jwt.SigningMethodRS256, key, createGoogleClaims(overrides))
	}

	for name, idToken := range map[string]string{
		"test login":      "dev:rider-a",
		"other audience":  signWithOverrides(jwt.MapClaims{"aud": "other-app"}),
		"other issuer":    signWithOverrides(jwt.MapClaims{"iss": "https://example.com"}),
		"empty subject":   signWithOverrides(jwt.MapClaims{"sub": ""}),
		"expired":         signWithOverrides(jwt.MapClaims{"exp": time.Now().Add(-time.Minute).Unix()}),
		"other key":       signClaims(t, jwt.SigningMethodRS256, generateRSAKey(t), createGoogleClaims(nil)),
		"algorithm HS256": signClaims(t, jwt.SigningMethodHS256, key.N.Bytes(), createGoogleClaims(nil)),
		"algorithm none":  signClaims(t, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, createGoogleClaims(nil)),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := createVerifier(t, key).VerifyIDToken(t.Context(), idToken)
			assert.ErrorIs(t, err, ErrInvalidIDToken)
		})
	}
}

func TestUnreachableCertificatesAreNotAnInvalidToken(t *testing.T) {
	idToken := signClaims(t, jwt.SigningMethodRS256, generateRSAKey(t), createGoogleClaims(nil))

	_, err := createVerifier(t, nil).VerifyIDToken(t.Context(), idToken)

	assert.ErrorContains(t, err, "fetch Google certificates")
}

func TestVerifierNeedsAClientID(t *testing.T) {
	_, err := NewGoogleVerifier(t.Context(), "", &http.Client{Transport: certificateTransport{}})

	assert.ErrorContains(t, err, "clientID is empty")
}
