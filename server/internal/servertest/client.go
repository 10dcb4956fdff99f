package servertest

import (
	"bytes"
	"encoding/json"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/edit"
	"buvard/server/internal/model"
)

// Object is a JSON object in a request body.
type Object = map[string]any

// Client sends requests as one account. It is safe for concurrent use.
type Client struct {
	// Profile is the account as it was created. See LoadProfile.
	Profile model.Profile
	Token   string

	server *Server
}

// RequestOption changes a request before it is sent.
type RequestOption func(request *http.Request)

// WithHeader sets a request header.
func WithHeader(name, value string) RequestOption {
	return func(request *http.Request) { request.Header.Set(name, value) }
}

// WithEditID sets the Edit-Id header.
func WithEditID(id uuid.UUID) RequestOption {
	return WithHeader(edit.HeaderEditID, id.String())
}

// WithEditedAt sets the Edited-At header.
func WithEditedAt(editedAt time.Time) RequestOption {
	return WithHeader(edit.HeaderEditedAt, editedAt.Format(time.RFC3339Nano))
}

// Get sends a GET request.
func (client *Client) Get(path string, options ...RequestOption) *Response {
	client.server.t.Helper()
	return client.Send(http.MethodGet, path, nil, options...)
}

// Post sends a POST request. See Send for body.
func (client *Client) Post(path string, body any, options ...RequestOption) *Response {
	client.server.t.Helper()
	return client.Send(http.MethodPost, path, body, options...)
}

// Patch sends a PATCH request. See Send for body.
func (client *Client) Patch(path string, body any, options ...RequestOption) *Response {
	client.server.t.Helper()
	return client.Send(http.MethodPatch, path, body, options...)
}

// Delete sends a DELETE request.
func (client *Client) Delete(path string, options ...RequestOption) *Response {
	client.server.t.Helper()
	return client.Send(http.MethodDelete, path, nil, options...)
}

// Send sends body as JSON, or unchanged when it is a []byte, or not at all when it is nil.
// The test fails if the response breaks the contract.
func (client *Client) Send(method, path string, body any, options ...RequestOption) *Response {
	t := client.server.t
	t.Helper()
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(t, err)
	}

	request := httptest.NewRequestWithContext(t.Context(), method, path, bytes.NewReader(content))
	request.Header.Set(echo.HeaderContentType, echo.MIMEApplicationJSON)
	if client.Token != "" {
		request.Header.Set(echo.HeaderAuthorization, "Bearer "+client.Token)
	}
	for _, option := range options {
		option(request)
	}

	recorder := httptest.NewRecorder()
	start := time.Now()
	client.server.Router.ServeHTTP(recorder, request)
	response := &Response{Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes(), Latency: time.Since(start), t: t}
	if err := checkContract(request, response); err != nil {
		t.Errorf("%s %s breaks the contract: %v", method, path, err)
	}
	return response
}

// PostFile sends content to POST /media.
func (client *Client) PostFile(content []byte) *Response {
	client.server.t.Helper()
	body, contentType := EncodeUpload(client.server.t, content)
	return client.Post("/media", body, WithHeader(echo.HeaderContentType, contentType))
}

// EncodeUpload returns the multipart body of POST /media, and its content type.
func EncodeUpload(t testing.TB, content []byte) ([]byte, string) {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "upload")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return body.Bytes(), form.FormDataContentType()
}

// UploadFile stores content and returns its media URL.
func (client *Client) UploadFile(content []byte) string {
	client.server.t.Helper()
	return Decode[apitypes.UploadedMedia](client.PostFile(content), http.StatusCreated).URL
}

// UploadPhoto stores a small blank JPEG photo and returns its media URL.
func (client *Client) UploadPhoto() string {
	client.server.t.Helper()
	return client.UploadFile(EncodeBlankPhoto(client.server.t))
}

// EncodeBlankPhoto returns a blank JPEG image of 64 by 48 pixels.
func EncodeBlankPhoto(t testing.TB) []byte {
	t.Helper()
	var photo bytes.Buffer
	require.NoError(t, jpeg.Encode(&photo, image.NewGray(image.Rect(0, 0, 64, 48)), nil))
	return photo.Bytes()
}
