// Package llmtest runs a local stand-in for an OpenAI-compatible model server.
package llmtest

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"buvard/server/internal/config"
	"buvard/server/internal/llm"
)

// FailureTimeout is an LLM_TIMEOUT for the Failures, so that a server that hangs fails quickly.
const FailureTimeout = 300 * time.Millisecond

// Failures holds each way in which a model server fails.
var Failures = map[string]http.HandlerFunc{
	"loading":        func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusServiceUnavailable) },
	"timeout":        waitForDisconnection,
	"cut":            ReplyCompletion(`{}`, "length"),
	"empty content":  ReplyCompletion("", "stop"),
	"invalid JSON":   ReplyCompletion(`{"rows": [`, "stop"),
	"outside schema": ReplyCompletion(`{"answer": 42}`, "stop"),
}

func waitForDisconnection(_ http.ResponseWriter, request *http.Request) {
	// The server notices a disconnection only once the body is read.
	_, _ = io.Copy(io.Discard, request.Body)
	<-request.Context().Done()
}

// ReplyCompletion returns a handler that replies one chat completion.
func ReplyCompletion(content, finishReason string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		choice := map[string]any{"finish_reason": finishReason, "message": map[string]any{"role": "assistant", "content": content}}
		_ = json.NewEncoder(writer).Encode(map[string]any{"choices": []any{choice}})
	}
}

// StartServer serves handler until the test ends, and returns the settings that reach it.
func StartServer(t *testing.T, handler http.HandlerFunc, timeout time.Duration) config.LLM {
	routes := http.NewServeMux()
	routes.Handle("POST /v1/chat/completions", handler)
	server := httptest.NewServer(routes)
	t.Cleanup(server.Close)
	return config.LLM{BaseURL: server.URL + "/v1", Model: "test-model", Timeout: timeout}
}

// StartClient is StartServer, and returns a client for it.
func StartClient(t *testing.T, handler http.HandlerFunc, timeout time.Duration) *llm.Client {
	client, err := llm.NewClient(StartServer(t, handler, timeout))
	require.NoError(t, err)
	return client
}
