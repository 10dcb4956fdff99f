package ratelimit

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// newLimiter returns a limiter of 3 actions a minute, and its clock.
func newLimiter(multiplier int) (*Limiter, *time.Time) {
	now := time.Date(2027, time.January, 11, 9, 0, 0, 0, time.UTC)
	factory := Factory{Multiplier: multiplier, Now: func() time.Time { return now }}
	return factory.NewLimiter(Rule{Count: 3, Window: time.Minute}), &now
}

func countAllowed(limiter *Limiter, key string) (allowedCount int) {
	for limiter.Allow(key) == nil {
		allowedCount++
	}
	return allowedCount
}

func TestEachKeyHasItsOwnAllowance(t *testing.T) {
	limiter, _ := newLimiter(1)

	assert.Equal(t, 3, countAllowed(limiter, "first"))
	assert.Equal(t, 3, countAllowed(limiter, "second"))
}

func TestAllowanceReturnsEvenlyOverTheWindow(t *testing.T) {
	limiter, now := newLimiter(1)
	countAllowed(limiter, "key")

	*now = now.Add(45 * time.Second)

	assert.Equal(t, 2, countAllowed(limiter, "key"))
}

func TestMultiplierRaisesTheLimit(t *testing.T) {
	limiter, _ := newLimiter(10)

	assert.Equal(t, 30, countAllowed(limiter, "key"))
}

func TestOnlyIdleKeysAreEvicted(t *testing.T) {
	limiter, now := newLimiter(1)
	countAllowed(limiter, "idle")
	*now = now.Add(59 * time.Second)
	countAllowed(limiter, "busy")

	*now = now.Add(2 * time.Second)

	require.Error(t, limiter.Allow("busy"))
	assert.Len(t, limiter.buckets, 1)
}
