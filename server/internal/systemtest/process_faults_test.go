//go:build faults

package systemtest

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/database"
	"buvard/server/internal/servertest"
)

const retryDelay = 50 * time.Millisecond

// serverProcess is "buvard serve", built from this module and run outside it.
type serverProcess struct {
	t           testing.TB
	binaryPath  string
	address     string
	environment []string
	command     *exec.Cmd
}

// startServerProcess migrates the database. settings are further variables, such as "JOB_TIMEOUT=5s".
func startServerProcess(t testing.TB, databaseURL string, settings ...string) *serverProcess {
	require.NoError(t, database.Migrate(t.Context(), databaseURL))
	process := &serverProcess{t: t, binaryPath: filepath.Join(t.TempDir(), "buvard"), address: findFreeAddress(t)}
	output, err := exec.Command("go", "build", "-o", process.binaryPath, "buvard/server/cmd/buvard").CombinedOutput()
	require.NoError(t, err, "%s", output)

	process.environment = slices.Concat(os.Environ(), []string{
		"SMTP_HOST=",
		"LLM_BASE_URL=",
		"DATABASE_URL=" + databaseURL,
		"LISTEN_ADDRESS=" + process.address,
		"MEDIA_DIRECTORY=" + t.TempDir(),
		"JWT_SECRET=a-secret-of-32-bytes-for-the-tests",
		"BCRYPT_COST=4",
		"RATE_LIMIT_MULTIPLIER=1000",
	}, settings)
	process.start()
	t.Cleanup(process.kill)
	return process
}

func findFreeAddress(t testing.TB) string {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return listener.Addr().String()
}

func (process *serverProcess) start() {
	process.command = exec.Command(process.binaryPath, "serve")
	process.command.Dir, process.command.Env = filepath.Dir(process.binaryPath), process.environment
	require.NoError(process.t, process.command.Start())
	servertest.WaitUntil(process.t, "the server is healthy", func() bool {
		status, _, _ := process.send(process.t.Context(), httpRequest{method: http.MethodGet, path: "/healthz"})
		return status == http.StatusNoContent
	})
}

func (process *serverProcess) kill() {
	// Both calls fail for a process that has already ended, which is the goal.
	_ = process.command.Process.Kill()
	_ = process.command.Wait()
}

// httpRequest is sent as JSON, unless body is a []byte.
type httpRequest struct {
	method, path, token string
	body                any
	headers             map[string]string
}

func (process *serverProcess) send(ctx context.Context, request httpRequest) (status int, body []byte, err error) {
	content, isRaw := request.body.([]byte)
	if !isRaw && request.body != nil {
		if content, err = json.Marshal(request.body); err != nil {
			return 0, nil, err
		}
	}
	outgoing, err := http.NewRequestWithContext(ctx, request.method, "http://"+process.address+request.path, bytes.NewReader(content))
	if err != nil {
		return 0, nil, err
	}
	outgoing.Header.Set("Authorization", "Bearer "+request.token)
	for name, value := range request.headers {
		outgoing.Header.Set(name, value)
	}
	response, err := http.DefaultClient.Do(outgoing)
	if err != nil {
		return 0, nil, err
	}
	defer response.Body.Close()
	body, err = io.ReadAll(response.Body)
	return response.StatusCode, body, err
}

// sendUntilAcknowledged repeats request after a lost connection or a 5xx, as the app's queue does.
func (process *serverProcess) sendUntilAcknowledged(ctx context.Context, request httpRequest) ([]byte, error) {
	for ctx.Err() == nil {
		status, body, err := process.send(ctx, request)
		switch {
		case err != nil || status >= http.StatusInternalServerError:
			time.Sleep(retryDelay)
		case status >= http.StatusBadRequest:
			return nil, fmt.Errorf("%s %s replied %d %s", request.method, request.path, status, body)
		default:
			return body, nil
		}
	}
	return nil, ctx.Err()
}

// requestJSON sends request, and decodes its successful reply.
func requestJSON[T any](process *serverProcess, request httpRequest) (reply T) {
	body, err := process.sendUntilAcknowledged(process.t.Context(), request)
	require.NoError(process.t, err)
	require.NoError(process.t, json.Unmarshal(body, &reply))
	return reply
}

// signUp returns the token of a new student.
func (process *serverProcess) signUp(index int) string {
	return requestJSON[apitypes.AuthReply](process, httpRequest{method: http.MethodPost, path: "/auth/signup", body: object{
		"role": "student", "login": fmt.Sprint("eleve", index), "password": servertest.Password,
		"display_name": "Renard", "grade": "4e", "time_zone": "UTC",
	}}).Token
}

// uploadPhoto returns the photo's media URL.
func (process *serverProcess) uploadPhoto(token string, photo []byte) string {
	body, contentType := servertest.EncodeUpload(process.t, photo)
	upload := httpRequest{method: http.MethodPost, path: "/media", token: token, body: body, headers: map[string]string{"Content-Type": contentType}}
	return requestJSON[apitypes.UploadedMedia](process, upload).URL
}
