// Package llm calls the operator's own OpenAI-compatible model server.
package llm

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"buvard/server/internal/config"
)

const (
	maxReplyBytes = 1 << 20
	// A 503 means that the model is loading or busy. The wait doubles between attempts.
	maxAttemptCount = 4
	firstRetryDelay = 250 * time.Millisecond
)

var errBusy = errors.New("the model server is loading or busy")

// Client sends prompts to one model. It is safe for concurrent use.
type Client struct {
	settings config.LLM
	endpoint string
}

// NewClient checks settings, whose BaseURL is the part before "/chat/completions".
func NewClient(settings config.LLM) (*Client, error) {
	baseURL, err := url.Parse(settings.BaseURL)
	if err != nil || (baseURL.Scheme != "http" && baseURL.Scheme != "https") || baseURL.Host == "" {
		return nil, errors.New("LLM_BASE_URL must be an http:// or https:// address")
	}
	if settings.Model == "" {
		return nil, errors.New("LLM_MODEL is required when LLM_BASE_URL is set")
	}
	return &Client{settings: settings, endpoint: baseURL.JoinPath("chat/completions").String()}, nil
}

// Complete sends prompt and decodes the model's JSON, once it fits the prompt's schema, into reply.
// Its errors hold none of the student's text.
func (client *Client) Complete(ctx context.Context, prompt Prompt, reply any) error {
	ctx, cancel := context.WithTimeout(ctx, client.settings.Timeout)
	defer cancel()

	body, err := prompt.encodeRequest(client.settings.Model)
	if err != nil {
		return err
	}
	content, err := client.postWithRetries(ctx, body)
	if err != nil {
		return fmt.Errorf("model server: %w", err)
	}
	return prompt.decodeReply(content, reply)
}

// ReserveFallbackTime returns a context that ends halfway to the deadline of ctx, or after limit,
// so that a slow model leaves the built-in implementation time to run.
func ReserveFallbackTime(ctx context.Context, limit time.Duration) (context.Context, context.CancelFunc) {
	if deadline, hasDeadline := ctx.Deadline(); hasDeadline {
		limit = min(limit, time.Until(deadline)/2)
	}
	return context.WithTimeout(ctx, limit)
}

func (client *Client) postWithRetries(ctx context.Context, body []byte) (string, error) {
	for attempt, delay := 1, firstRetryDelay; ; attempt, delay = attempt+1, 2*delay {
		content, err := client.post(ctx, body)
		if !errors.Is(err, errBusy) || attempt == maxAttemptCount {
			return content, err
		}
		select {
		case <-ctx.Done():
			return "", errors.Join(err, ctx.Err())
		case <-time.After(delay):
		}
	}
}

func (client *Client) post(ctx context.Context, body []byte) (string, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, client.endpoint, bytes.NewReader(body))
	if err != nil {
		return "", err
	}
	request.Header.Set("Content-Type", "application/json")
	if client.settings.APIKey != "" {
		request.Header.Set("Authorization", "Bearer "+client.settings.APIKey)
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return "", err
	}
	defer response.Body.Close()

	switch response.StatusCode {
	case http.StatusOK:
		return readContent(response.Body)
	case http.StatusServiceUnavailable:
		return "", errBusy
	default:
		return "", fmt.Errorf("unexpected status %d", response.StatusCode)
	}
}

func readContent(body io.Reader) (string, error) {
	var completion struct {
		Choices []struct {
			FinishReason string `json:"finish_reason"`
			Message      struct {
				Content string `json:"content"`
			} `json:"message"`
		} `json:"choices"`
	}
	err := json.NewDecoder(io.LimitReader(body, maxReplyBytes)).Decode(&completion)
	switch {
	case err != nil:
		return "", fmt.Errorf("decode the completion: %w", err)
	case len(completion.Choices) == 0 || strings.TrimSpace(completion.Choices[0].Message.Content) == "":
		return "", errors.New("the completion has no content")
	case completion.Choices[0].FinishReason == "length":
		return "", errors.New(`the completion was cut: finish_reason is "length"`)
	default:
		return completion.Choices[0].Message.Content, nil
	}
}
