package timetable

import (
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

func TestTimesAreReadInEveryUsualFormat(t *testing.T) {
	for text, expected := range map[string]string{
		"8h": "[08:00]", "08:30": "[08:30]", "8 H 05": "[08:05]", "8h-9h25": "[08:00 09:25]",
		"8-9h": "[08:00 09:00]", "de 13h30 à 14h25": "[13:30 14:25]", "14 00 - 16 00": "[14:00 16:00]",
	} {
		assert.Equal(t, expected, fmt.Sprint(parseTimes(text)), text)
	}
}

func TestRangeThatLostItsDashIsTwoTimes(t *testing.T) {
	assert.Equal(t, "[09:00 10:00]", fmt.Sprint(parseTimes("9h10h")))
}

func TestRoomsAndDatesAreNotTimes(t *testing.T) {
	for _, text := range []string{"S107", "Salle 12", "11/01", "2026-2027", "25h00", "8h75"} {
		assert.Empty(t, parseTimes(text), text)
	}
}

func TestMisreadAxisLabelsAreRepaired(t *testing.T) {
	for text, expected := range map[string]string{"12n25": "[12:25]", "l0hO5": "[10:05]", "1600": "[16:00]"} {
		assert.Equal(t, expected, fmt.Sprint(parseTimeLabel(text)), text)
	}
}

func TestFormattedTimeParsesToItself(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		time := clockTime(rapid.IntRange(earliestHour*minutesPerHour, latestHour*minutesPerHour).Draw(t, "minutes"))
		assert.Equal(t, []clockTime{time}, parseTimes(time.String()))
	})
}

func FuzzParsedTimesLieInTheSchoolDay(f *testing.F) {
	for _, seed := range []string{"8h-9h", "08:00 - 08:55", "9h10h", "12n25 -", "99h99", "h:.", "\xff8h"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		for _, time := range slices.Concat(parseTimes(text), parseTimeLabel(text)) {
			assert.True(t, time/minutesPerHour >= earliestHour && time/minutesPerHour <= latestHour, time.String())
		}
	})
}
