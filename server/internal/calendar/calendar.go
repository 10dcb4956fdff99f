// Package calendar converts instants to local calendar dates. A calendar date is a time.Time at
// midnight UTC, which is also how PostgreSQL's date type is read and written.
package calendar

import (
	"fmt"
	"path"
	"sync"
	"time"
	_ "time/tzdata" // Makes every IANA zone available whatever the host has installed.
)

// DaysPerWeek is the length of a week, which runs from Monday to Sunday.
const DaysPerWeek = 7

// The years that a date or an instant of the API may lie in.
const (
	MinYear = 2000
	MaxYear = 2100
)

var locationsByName sync.Map

// LoadLocation returns the IANA time zone with that name. It caches what it has loaded.
func LoadLocation(name string) (*time.Location, error) {
	if cached, isCached := locationsByName.Load(name); isCached {
		return cached.(*time.Location), nil
	}
	// The time package also accepts "", "Local" and any path that leads to a zone file.
	if name == "Local" || name != path.Clean(name) {
		return nil, fmt.Errorf("unknown time zone %q", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, err
	}
	locationsByName.Store(name, location)
	return location, nil
}

// ToDate returns the calendar date that instant falls on in location.
func ToDate(instant time.Time, location *time.Location) time.Time {
	year, month, day := instant.In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// FindMonday returns the Monday of date's week.
func FindMonday(date time.Time) time.Time {
	daysSinceMonday := (int(date.Weekday()-time.Monday) + DaysPerWeek) % DaysPerWeek
	return date.AddDate(0, 0, -daysSinceMonday)
}

// KeepWallClock returns the instant at which a clock in target shows what a clock in source shows
// at instant.
func KeepWallClock(instant time.Time, source, target *time.Location) time.Time {
	local := instant.In(source)
	return time.Date(local.Year(), local.Month(), local.Day(), local.Hour(), local.Minute(), local.Second(), 0, target)
}
