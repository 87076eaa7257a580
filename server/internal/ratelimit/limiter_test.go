package ratelimit

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

var startTime = time.Date(2027, time.January, 10, 12, 0, 0, 0, time.UTC)

func TestRefusedRequestsDoNotExtendTheDelay(t *testing.T) {
	limiter := NewLimiter(0.5, 1)

	assert.Zero(t, limiter.TakeToken("a", startTime))
	assert.Equal(t, 2*time.Second, limiter.TakeToken("a", startTime))
	assert.Equal(t, time.Second, limiter.TakeToken("a", startTime.Add(time.Second)))
	assert.Zero(t, limiter.TakeToken("a", startTime.Add(2*time.Second)))
}

func TestKeysHaveSeparateBuckets(t *testing.T) {
	limiter := NewLimiter(1, 1)
	limiter.TakeToken("a", startTime)

	assert.Zero(t, limiter.TakeToken("b", startTime))
}

func TestOnlyFullBucketsAreEvicted(t *testing.T) {
	limiter := NewLimiter(0.1, 1)
	limiter.TakeToken("idle", startTime)
	limiter.TakeToken("active", startTime.Add(evictionInterval-time.Second))

	assert.Positive(t, limiter.TakeToken("active", startTime.Add(evictionInterval)))
	assert.NotContains(t, limiter.buckets, "idle")
}
