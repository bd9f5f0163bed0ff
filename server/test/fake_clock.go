package test

import (
	"sync/atomic"
	"time"
)

// StartTime is the initial time of every test server: Saturday 9 January 2027, 12:00 in Athens.
var StartTime = time.Date(2027, time.January, 9, 10, 0, 0, 0, time.UTC)

// FakeClock is a clock.Clock that moves only through Set and Advance.
type FakeClock struct {
	unixMicroseconds atomic.Int64
}

// Now implements clock.Clock.
func (c *FakeClock) Now() time.Time {
	return time.UnixMicro(c.unixMicroseconds.Load()).UTC()
}

// Set makes now the current time.
func (c *FakeClock) Set(now time.Time) {
	c.unixMicroseconds.Store(now.UnixMicro())
}

// Advance adds duration to the current time.
func (c *FakeClock) Advance(duration time.Duration) {
	c.unixMicroseconds.Add(duration.Microseconds())
}
