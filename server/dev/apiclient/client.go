// Package apiclient calls the API as a phone does, for the tests and the benchmarks.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"time"

	"gotjang/server/internal/api"
)

// Client calls one instance, with a session if Token is set.
type Client struct {
	HTTP    *http.Client
	BaseURL string
	Token   string
}

// NewClient returns a Client with a phone's timeout and enough idle connections for a benchmark.
func NewClient(baseURL string) Client {
	transport := &http.Transport{MaxIdleConnsPerHost: 256}
	return Client{HTTP: &http.Client{Transport: transport, Timeout: 10 * time.Second}, BaseURL: baseURL}
}

// StatusError is a response with a status of 300 or above.
type StatusError struct {
	Status int
	Header http.Header
	Body   api.Error
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("status %d, code %q: %s", e.Status, e.Body.Code, e.Body.Message)
}

// NewRequest sends body unchanged if it is a string, and as JSON unless it is nil.
func (c Client) NewRequest(ctx context.Context, method, path string, body any) (*http.Request, error) {
	var encoded []byte
	if text, isText := body.(string); isText {
		encoded = []byte(text)
	} else if body != nil {
		var err error
		if encoded, err = json.Marshal(body); err != nil {
			return nil, err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, bytes.NewReader(encoded))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request, nil
}

// Send decodes the response into result unless result is nil. A refusal is a *StatusError.
func (c Client) Send(request *http.Request, result any) error {
	response, err := c.HTTP.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()

	if response.StatusCode >= http.StatusMultipleChoices {
		refusal := &StatusError{Status: response.StatusCode, Header: response.Header}
		if err := json.NewDecoder(response.Body).Decode(&refusal.Body); err != nil {
			return fmt.Errorf("decode the body of status %d: %w", response.StatusCode, err)
		}
		return refusal
	}
	if result != nil {
		if err := json.NewDecoder(response.Body).Decode(result); err != nil {
			return err
		}
	}
	_, err = io.Copy(io.Discard, response.Body)
	return err
}

// Call combines NewRequest and Send.
func (c Client) Call(ctx context.Context, method, path string, body, result any) error {
	request, err := c.NewRequest(ctx, method, path, body)
	if err != nil {
		return err
	}
	return c.Send(request, result)
}
