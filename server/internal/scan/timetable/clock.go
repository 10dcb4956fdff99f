package timetable

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"buvard/server/internal/frenchtext"
)

// clockTime is a wall-clock time in minutes after midnight.
type clockTime int

// noTime is a time that is absent or unreadable.
const noTime clockTime = 0

const (
	minutesPerHour = 60
	// Times outside the school day are reading errors or room numbers.
	earliestHour = 6
	latestHour   = 20
)

var (
	// timePattern ends with an optional "h", which shows that the minutes were the next hour ("8h10h").
	timePattern = regexp.MustCompile(`(\d{1,2}) ?([h:.])(?: ?(\d\d)(h?))?`)
	// sharedUnitPattern matches a range that writes the unit once: "8-9h".
	sharedUnitPattern = regexp.MustCompile(`^(\d{1,2})( ?[-/a] ?\d{1,2}h)`)
	// lostSeparatorPattern matches "8h30" with its "h" dropped or read as another character.
	lostSeparatorPattern = regexp.MustCompile(`\b(1\d|0?[6-9])[^\-/]?([0-5][05])\b`)
	// digitRangePattern matches a range of two full times, whatever became of its separators.
	digitRangePattern = regexp.MustCompile(`^\W*(\d{1,2})[^\d]{0,2}([0-5]\d)[^\d]{0,4}(\d{1,2})[^\d]{0,2}([0-5]\d)\W*$`)
	// digitLookalikes undoes the usual misreadings in a text that is known to hold only times.
	digitLookalikes = strings.NewReplacer(
		"o", "0", "d", "0", "q", "0", "l", "1", "i", "1", "t", "1", "|", "1", "s", "5", "z", "2", "g", "9",
		"n", "h", "k", "h", "r", "h", ";", ":", ",", ":",
	)
)

func (time clockTime) String() string {
	return fmt.Sprintf("%02d:%02d", time/minutesPerHour, time%minutesPerHour)
}

// parseTimes returns the times of the school day in text, in order: "8h", "08:30", "8h-9h25".
func parseTimes(text string) []clockTime {
	folded := frenchtext.Fold(text)
	if groups := digitRangePattern.FindStringSubmatch(folded); groups != nil {
		start, end := newClockTime(groups[1], groups[2]), newClockTime(groups[3], groups[4])
		if start != noTime && end-start >= minLessonDuration && end-start <= maxLessonDuration {
			return []clockTime{start, end}
		}
	}
	rest := sharedUnitPattern.ReplaceAllString(folded, "${1}h$2")
	var times []clockTime
	for {
		groups := timePattern.FindStringSubmatchIndex(rest)
		if groups == nil {
			return times
		}
		hours, separator, minutes, end := rest[groups[2]:groups[3]], rest[groups[4]:groups[5]], "", groups[5]
		if hasMinutes := groups[6] >= 0 && groups[8] == groups[9]; hasMinutes {
			minutes, end = rest[groups[6]:groups[7]], groups[7]
		}
		if time := newClockTime(hours, minutes); time != noTime && (separator == "h" || minutes != "") {
			times = append(times, time)
		}
		rest = rest[end:]
	}
}

// parseTimeLabel is parseTimes for a label of the time axis, where a letter is a misread digit.
func parseTimeLabel(text string) []clockTime {
	folded := frenchtext.Fold(text)
	if !strings.ContainsAny(folded, "0123456789") {
		return nil
	}
	best := parseTimes(folded)
	repaired := digitLookalikes.Replace(strings.TrimPrefix(folded, "de "))
	if strings.HasPrefix(repaired, "b") {
		repaired = "8" + repaired[1:]
	}
	for _, candidate := range []string{lostSeparatorPattern.ReplaceAllString(repaired, "${1}h$2"), repaired} {
		if times := parseTimes(candidate); len(times) > 0 && len(times) >= len(best) {
			best = times
		}
	}
	return best
}

func newClockTime(hourDigits, minuteDigits string) clockTime {
	// The pattern admits only digits, and absent minutes count as 0.
	hours, _ := strconv.Atoi(hourDigits)
	minutes, _ := strconv.Atoi(minuteDigits)
	if hours < earliestHour || hours > latestHour || minutes >= minutesPerHour {
		return noTime
	}
	return clockTime(hours*minutesPerHour + minutes)
}
