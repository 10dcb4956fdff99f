//go:build faults

package systemtest

import (
	"context"
	"fmt"
	"io"
	"math/rand/v2"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"slices"
	"strconv"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/servertest"
)

const (
	throughputClientCount = 8
	throughputRoundCount  = 5
	throughputRoundTime   = 3 * time.Second
)

var (
	uuidLiteralPattern       = regexp.MustCompile(`'[0-9a-f-]{36}'`)
	pgbenchThroughputPattern = regexp.MustCompile(`tps = ([0-9.]+)`)
)

// BenchmarkPlannerThroughput compares GET /items, from "buvard serve" over loopback HTTP, with pgbench
// on that request's planner statement. Both read the year of a random student, in alternating rounds.
func BenchmarkPlannerThroughput(b *testing.B) {
	seeded := startSeededServer(b, buildSchoolYearSize(smallStudentCount))
	databaseURL, scriptPath := seeded.Config.Database.URL, writePgbenchScript(b, seeded)
	server := startServerProcess(b, databaseURL)
	tokens := make([]string, smallStudentCount)
	for student := range tokens {
		credentials := object{"login": formatStudentLogin(student), "password": servertest.Password}
		tokens[student] = requestJSON[apitypes.AuthReply](server, httpRequest{method: http.MethodPost, path: "/auth/login", body: credentials}).Token
	}

	var requestRates, statementRates []float64
	for b.Loop() {
		for range throughputRoundCount {
			requestRates = append(requestRates, measureRequestRate(b, server, tokens))
			statementRates = append(statementRates, measureStatementRate(b, databaseURL, scriptPath))
		}
	}
	b.ReportMetric(0, "ns/op")
	b.ReportMetric(findMedian(requestRates), "requests/s")
	b.ReportMetric(findMedian(statementRates), "pgbench-statements/s")
	b.ReportMetric(findMedian(requestRates)/findMedian(statementRates), "ratio")
}

// writePgbenchScript records the last statement of GET /items, and makes its owner a random student.
func writePgbenchScript(b *testing.B, seeded *seededServer) string {
	operations := listOperations(b)
	plannerRead := operations[slices.IndexFunc(operations, func(op operation) bool { return op.String() == "GET /items" })]
	statements := seeded.recordStatements(b, plannerRead, 1)
	statement := uuidLiteralPattern.ReplaceAllString(statements[len(statements)-1], "(SELECT seed_id('student', :student))")
	require.Regexp(b, `(?s)planner_items.*:student`, statement)

	path := filepath.Join(b.TempDir(), "planner.sql")
	script := fmt.Sprintf("\\set student random(0, %d)\n%s;\n", seeded.studentCount-1, statement)
	require.NoError(b, os.WriteFile(path, []byte(script), 0o600))
	return path
}

func measureStatementRate(b *testing.B, databaseURL, scriptPath string) float64 {
	clientCount := strconv.Itoa(throughputClientCount)
	output, err := exec.Command("pgbench", "--no-vacuum", "--protocol=prepared", "--client="+clientCount, "--jobs="+clientCount,
		fmt.Sprint("--time=", throughputRoundTime.Seconds()), "--file="+scriptPath, databaseURL).CombinedOutput()
	require.NoError(b, err, "this benchmark needs pgbench on PATH: %s", output)
	match := pgbenchThroughputPattern.FindSubmatch(output)
	require.NotNil(b, match, "pgbench printed no tps: %s", output)
	rate, err := strconv.ParseFloat(string(match[1]), 64)
	require.NoError(b, err)
	return rate
}

func measureRequestRate(b *testing.B, server *serverProcess, tokens []string) float64 {
	var requestCount atomic.Int64
	var clients errgroup.Group
	start := time.Now()
	for range throughputClientCount {
		clients.Go(func() error {
			client := &http.Client{Transport: &http.Transport{}}
			defer client.CloseIdleConnections()
			for time.Since(start) < throughputRoundTime {
				if err := readPlanner(b.Context(), client, server.address, tokens[rand.IntN(len(tokens))]); err != nil {
					return err
				}
				requestCount.Add(1)
			}
			return nil
		})
	}
	require.NoError(b, clients.Wait())
	return float64(requestCount.Load()) / time.Since(start).Seconds()
}

// readPlanner discards the reply as it arrives, since the client shares the server's processors.
func readPlanner(ctx context.Context, client *http.Client, address, token string) error {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, "http://"+address+"/items", nil)
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+token)
	response, err := client.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("GET /items replied %d", response.StatusCode)
	}
	_, err = io.Copy(io.Discard, response.Body)
	return err
}

func findMedian(values []float64) float64 {
	return slices.Sorted(slices.Values(values))[len(values)/2]
}
