// Package clock provides the current time and the time zone of every schedule.
package clock

import (
	"time"
	_ "time/tzdata" // Europe/Athens must load on hosts without a time zone database.
)

// Athens is the time zone in which schedules are entered and shown.
var Athens = mustLoadLocation("Europe/Athens")

// Clock is the source of the current time for every rule.
type Clock interface {
	Now() time.Time
}

// System is the Clock of the operating system.
type System struct{}

// Now returns the current UTC time at PostgreSQL's precision.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

// GetAthensMidnight returns 00:00 in Athens on the year, month and day of date.
func GetAthensMidnight(date time.Time) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), 0, 0, 0, 0, Athens)
}

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}
