// Package auth verifies Google ID tokens and signs session tokens.
package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"

	"google.golang.org/api/idtoken"
)

// ErrInvalidIDToken means that an ID token does not prove a Google identity for this app.
var ErrInvalidIDToken = errors.New("idToken is not a valid Google ID token for this app")

var googleIssuers = []string{"accounts.google.com", "https://accounts.google.com"}

// IdentityVerifier returns the subject that an ID token proves, or ErrInvalidIDToken.
type IdentityVerifier interface {
	VerifyIDToken(ctx context.Context, idToken string) (subject string, err error)
}

// GoogleVerifier is the IdentityVerifier for Google sign-in.
type GoogleVerifier struct {
	validator *idtoken.Validator
	clientID  string
}

// NewGoogleVerifier returns a verifier for tokens whose audience is clientID. It fetches Google's
// certificates with httpClient.
func NewGoogleVerifier(ctx context.Context, clientID string, httpClient *http.Client) (*GoogleVerifier, error) {
	// idtoken skips the audience check when the audience is empty.
	if clientID == "" {
		return nil, errors.New("clientID is empty")
	}
	validator, err := idtoken.NewValidator(ctx, idtoken.WithHTTPClient(httpClient))
	if err != nil {
		return nil, fmt.Errorf("create ID token validator: %w", err)
	}
	return &GoogleVerifier{validator: validator, clientID: clientID}, nil
}

// VerifyIDToken checks the signature, expiry, audience, issuer and subject.
func (v *GoogleVerifier) VerifyIDToken(ctx context.Context, idToken string) (string, error) {
	payload, err := v.validator.Validate(ctx, idToken, v.clientID)
	if _, isNetworkError := errors.AsType[*url.Error](err); isNetworkError {
		return "", fmt.Errorf("fetch Google certificates: %w", err)
	}
	if err != nil || !slices.Contains(googleIssuers, payload.Issuer) || payload.Subject == "" {
		return "", ErrInvalidIDToken
	}
	return payload.Subject, nil
}
