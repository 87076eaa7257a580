// Package ratelimit keeps one in-memory token bucket per key.
package ratelimit

import (
	"maps"
	"sync"
	"time"

	"golang.org/x/time/rate"
)

const evictionInterval = time.Minute

// Limiter is safe for concurrent use.
type Limiter struct {
	limit rate.Limit
	burst int

	mutex     sync.Mutex
	buckets   map[string]*rate.Limiter
	evictedAt time.Time
}

// NewLimiter returns a Limiter that allows each key burst requests at once and then
// requestsPerSecond.
func NewLimiter(requestsPerSecond float64, burst int) *Limiter {
	return &Limiter{
		limit:   rate.Limit(requestsPerSecond),
		burst:   burst,
		buckets: make(map[string]*rate.Limiter),
	}
}

// TakeToken returns 0 if key may proceed at now, and otherwise the time until it may.
func (l *Limiter) TakeToken(key string, now time.Time) time.Duration {
	l.mutex.Lock()
	defer l.mutex.Unlock()

	if now.Sub(l.evictedAt) >= evictionInterval {
		l.evictFullBuckets(now)
	}
	bucket, exists := l.buckets[key]
	if !exists {
		bucket = rate.NewLimiter(l.limit, l.burst)
		l.buckets[key] = bucket
	}
	reservation := bucket.ReserveN(now, 1)
	delay := reservation.DelayFrom(now)
	if delay > 0 {
		reservation.CancelAt(now)
	}
	return delay
}

// evictFullBuckets bounds memory: a full bucket behaves like a new one.
func (l *Limiter) evictFullBuckets(now time.Time) {
	maps.DeleteFunc(l.buckets, func(_ string, bucket *rate.Limiter) bool {
		return bucket.TokensAt(now) >= float64(l.burst)
	})
	l.evictedAt = now
}
