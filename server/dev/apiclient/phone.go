package apiclient

import (
	"context"
	"crypto/rand"
	"encoding/base64"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"gotjang/server/internal/api"
)

// Phone is a signed-in device.
type Phone struct {
	Client
	Subject   string
	AccountID uuid.UUID
	Device    api.Device
}

// NewDevice returns a device with a random ID and public key.
func NewDevice(name string) api.Device {
	publicKey := make([]byte, 32)
	rand.Read(publicKey)
	return api.Device{ID: uuid.New(), Name: name, PublicKey: base64.StdEncoding.EncodeToString(publicKey)}
}

// SignIn uses the test login of subject.
func (c Client) SignIn(ctx context.Context, subject string, device api.Device) (Phone, error) {
	var session api.Session
	request := api.SignInRequest{IDToken: "dev:" + subject, Device: device}
	err := c.Call(ctx, http.MethodPost, "/auth/google", request, &session)
	c.Token = session.Token
	return Phone{Client: c, Subject: subject, AccountID: session.AccountID, Device: device}, err
}

// UseInstance returns the same phone, talking to the instance at baseURL.
func (p Phone) UseInstance(baseURL string) Phone {
	p.BaseURL = baseURL
	return p
}

// CreateCode calls POST /pairing/code.
func (p Phone) CreateCode(ctx context.Context) (code api.PairingCode, err error) {
	err = p.Call(ctx, http.MethodPost, "/pairing/code", nil, &code)
	return code, err
}

// Join calls POST /pairing/join.
func (p Phone) Join(ctx context.Context, code string) (*api.Partner, error) {
	var pairing api.Pairing
	err := p.Call(ctx, http.MethodPost, "/pairing/join", api.JoinRequest{Code: code}, &pairing)
	return pairing.Partner, err
}

// PushJob calls POST /relay/jobs.
func (p Phone) PushJob(ctx context.Context, job api.PushRequest) (result api.PushResult, err error) {
	err = p.Call(ctx, http.MethodPost, "/relay/jobs", job, &result)
	return result, err
}

// ListJobs calls GET /relay/jobs.
func (p Phone) ListJobs(ctx context.Context, since int64) ([]api.Job, error) {
	var list api.JobList
	err := p.Call(ctx, http.MethodGet, fmt.Sprintf("/relay/jobs?since=%d", since), nil, &list)
	return list.Jobs, err
}

// AcknowledgeJob calls DELETE /relay/jobs/{id}.
func (p Phone) AcknowledgeJob(ctx context.Context, jobID uuid.UUID) error {
	return p.Call(ctx, http.MethodDelete, "/relay/jobs/"+jobID.String(), nil, nil)
}
