package servertest

import (
	"slices"
	"testing"
	"time"
)

// ReportLatency runs a benchmark's loop over send, and reports its median and 95th percentile.
func ReportLatency(b *testing.B, send func()) {
	var durations []time.Duration
	for b.Loop() {
		start := time.Now()
		send()
		durations = append(durations, time.Since(start))
	}
	b.ReportMetric(ComputePercentile(durations, 50), "p50-ms")
	b.ReportMetric(ComputePercentile(durations, 95), "p95-ms")
}

// ComputePercentile returns a percentile of durations, in milliseconds.
func ComputePercentile(durations []time.Duration, percent int) float64 {
	sorted := slices.Sorted(slices.Values(durations))
	return sorted[len(sorted)*percent/100].Seconds() * 1000
}
