// Package ratelimit bounds how often a key, such as an account or an address, may act.
// Each replica counts on its own.
package ratelimit

import (
	"net/http"
	"sync"
	"time"

	"golang.org/x/time/rate"

	"buvard/server/internal/apierror"
)

// Rule allows a burst of Count actions, and restores that allowance evenly over Window.
type Rule struct {
	Count  int
	Window time.Duration
}

// Factory creates the limiters of one server.
type Factory struct {
	// Multiplier multiplies the count of every rule.
	Multiplier int
	Now        func() time.Time
}

// NewLimiter returns a limiter that applies rule to each key separately.
func (factory Factory) NewLimiter(rule Rule) *Limiter {
	rule.Count *= factory.Multiplier
	return &Limiter{rule: rule, now: factory.Now, buckets: map[string]*rate.Limiter{}}
}

// Limiter keeps a token bucket for each key. It is safe for concurrent use.
type Limiter struct {
	rule Rule
	now  func() time.Time

	mutex     sync.Mutex
	buckets   map[string]*rate.Limiter
	evictedAt time.Time
}

// Allow counts one action of key. Past the limit it returns a rate_limited API error.
func (limiter *Limiter) Allow(key string) error {
	limiter.mutex.Lock()
	defer limiter.mutex.Unlock()

	now := limiter.now()
	limiter.evictFullBuckets(now)
	refillInterval := limiter.rule.Window / time.Duration(limiter.rule.Count)
	bucket, exists := limiter.buckets[key]
	if !exists {
		bucket = rate.NewLimiter(rate.Every(refillInterval), limiter.rule.Count)
		limiter.buckets[key] = bucket
	}
	if bucket.AllowN(now, 1) {
		return nil
	}
	err := apierror.New(http.StatusTooManyRequests, "rate_limited", "the limit is %d requests in %s", limiter.rule.Count, limiter.rule.Window)
	err.RetryAfter = refillInterval
	return err
}

// Reset restores the whole allowance of key.
func (limiter *Limiter) Reset(key string) {
	limiter.mutex.Lock()
	defer limiter.mutex.Unlock()
	delete(limiter.buckets, key)
}

// evictFullBuckets bounds memory: once per window it drops the buckets that equal a new one.
func (limiter *Limiter) evictFullBuckets(now time.Time) {
	if now.Sub(limiter.evictedAt) < limiter.rule.Window {
		return
	}
	limiter.evictedAt = now
	for key, bucket := range limiter.buckets {
		if bucket.TokensAt(now) >= float64(limiter.rule.Count) {
			delete(limiter.buckets, key)
		}
	}
}
