package calendar

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestWeekStartsOnTheLatestMonday(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		date := time.Date(MinYear, time.January, rapid.IntRange(1, 36_500).Draw(t, "day"), 0, 0, 0, 0, time.UTC)

		monday := FindMonday(date)

		require.Equal(t, time.Monday, monday.Weekday())
		require.WithinRange(t, date, monday, monday.AddDate(0, 0, 6))
	})
}

func TestOnlyIANANamesAreTimeZones(t *testing.T) {
	for _, name := range []string{"", "Local", "Paris", "Europe", "+01:00", "../UTC", "Europe//Paris"} {
		_, err := LoadLocation(name)
		assert.Error(t, err, name)
	}
}
