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
	slices.Sort(durations)
	b.ReportMetric(durations[len(durations)/2].Seconds()*1000, "p50-ms")
	b.ReportMetric(durations[len(durations)*95/100].Seconds()*1000, "p95-ms")
}
