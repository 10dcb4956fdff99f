//go:build faults

package systemtest

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/servertest"
)

const (
	simultaneousScanCount = 20
	plannerItemCount      = 300
	samplingInterval      = 50 * time.Millisecond
	sampleDirectory       = "../../../dev/samples"
)

// BenchmarkTwentyScans sends twenty scans of two photos at once to "buvard serve". Until they end it
// samples the resident memory of the server and its subprocesses, and times a 300-item planner read.
func BenchmarkTwentyScans(b *testing.B) {
	server := startServerProcess(b, servertest.CreateDatabase(b))
	scans := make([]httpRequest, simultaneousScanCount)
	for index := range scans {
		token := server.signUp(index)
		scans[index] = httpRequest{method: http.MethodPost, path: "/scan", token: token, body: object{
			"timetable_url": uploadSample(b, server, token, "timetable.jpg"),
			"homework_urls": []string{uploadSample(b, server, token, "homework.jpg")},
		}}
	}
	plannerRead := httpRequest{method: http.MethodGet, path: "/items", token: scans[0].token}
	fillPlanner(server, plannerRead.token)

	var peakKilobytes int
	var latencies []time.Duration
	for b.Loop() {
		scansRunning, group := startRequests(b.Context(), server, scans)
		for scansRunning.Err() == nil {
			start := time.Now()
			status, _, err := server.send(b.Context(), plannerRead)
			latencies = append(latencies, time.Since(start))
			require.Equal(b, http.StatusOK, status, err)
			peakKilobytes = max(peakKilobytes, measureResidentKilobytes(b, server.command.Process.Pid))
			time.Sleep(samplingInterval)
		}
		require.NoError(b, group.Wait())
	}
	b.ReportMetric(float64(peakKilobytes)/1024, "peak-MiB")
	b.ReportMetric(servertest.ComputePercentile(latencies, 95), "planner-p95-ms")
}

// startRequests sends requests at once. The context ends when all of them have succeeded, or one fails.
func startRequests(ctx context.Context, server *serverProcess, requests []httpRequest) (context.Context, *errgroup.Group) {
	group, running := errgroup.WithContext(ctx)
	for _, request := range requests {
		group.Go(func() error {
			if status, body, err := server.send(running, request); status != http.StatusOK {
				return errors.Join(err, fmt.Errorf("%s replied %d %s", request.path, status, body))
			}
			return nil
		})
	}
	go func() { _ = group.Wait() }() // Wait ends the context. The caller reads the error.
	return running, group
}

func uploadSample(b *testing.B, server *serverProcess, token, name string) string {
	photo, err := os.ReadFile(filepath.Join(sampleDirectory, name))
	require.NoError(b, err)
	return server.uploadPhoto(token, photo)
}

func fillPlanner(server *serverProcess, token string) {
	items := make([]object, plannerItemCount)
	for index := range items {
		items[index] = object{"id": uuid.New(), "type": "homework", "subject": "Maths", "title": "Exercices 3 et 4 page 52", "due_date": "2027-01-18"}
	}
	body := object{"id": uuid.New(), "timetable_mode": "merge", "slots": []object{}, "items": items}
	requestJSON[apitypes.ScanConfirmReply](server, httpRequest{method: http.MethodPost, path: "/scan/confirm", token: token, body: body})
}

// measureResidentKilobytes sums a process and its children.
func measureResidentKilobytes(b *testing.B, processID int) (total int) {
	table, err := exec.Command("ps", "-A", "-o", "pid=,ppid=,rss=").Output()
	require.NoError(b, err)
	for line := range strings.Lines(string(table)) {
		var id, parentID, kilobytes int
		_, err := fmt.Sscan(line, &id, &parentID, &kilobytes)
		require.NoError(b, err)
		if id == processID || parentID == processID {
			total += kilobytes
		}
	}
	return total
}
