package timetable

import (
	"image"
	"regexp"
	"slices"
	"strings"
	"time"
	"unicode"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/scan/timetable/grid"
)

const (
	// maxHeaderWordCount allows "lundi 11 janvier 2027".
	maxHeaderWordCount = 4
	// minCertainHeaderCount is how many headers must be read for the others to follow from them.
	minCertainHeaderCount = 2
	// minDayWidth is the narrowest plausible column, in page pixels.
	minDayWidth = 60
)

var datePattern = regexp.MustCompile(`\pL\W*\d`)

// dayHeader is the label of one day.
type dayHeader struct {
	weekday time.Weekday
	area    image.Rectangle
	// isDated is true for "lundi 11", which belongs to one given week.
	isDated bool
	// isMissing is true when nothing is written there, and the day follows from its neighbours.
	isMissing bool
}

// dayColumn is the part of the table that belongs to one day.
type dayColumn struct {
	weekday time.Weekday
	area    image.Rectangle
	// isGuessed is true when no header names the day.
	isGuessed bool
}

// readWeekday reads a line as the header of a school day.
func readWeekday(header line) (time.Weekday, bool) {
	if weekday, isHeader := readPrintedWeekday(header.Text); isHeader {
		return weekday, true
	}
	return readHandwrittenWeekday(header)
}

func readPrintedWeekday(text string) (time.Weekday, bool) {
	words := frenchtext.FoldWords(text)
	if len(words) == 0 || len(words) > maxHeaderWordCount {
		return time.Sunday, false
	}
	weekday, score := frenchtext.MatchWeekday(strings.TrimRightFunc(words[0], unicode.IsDigit))
	return weekday, score > 0 && weekday != time.Sunday
}

// findDayHeaders returns the longest row of day names that are in order from left to right.
func findDayHeaders(lines []line) []dayHeader {
	var candidates, best []dayHeader
	for _, candidate := range lines {
		if weekday, isHeader := readWeekday(candidate); isHeader {
			candidates = append(candidates, dayHeader{weekday: weekday, area: candidate.area, isDated: datePattern.MatchString(candidate.Text)})
		}
	}
	slices.SortStableFunc(candidates, func(left, right dayHeader) int { return left.area.Min.X - right.area.Min.X })
	for index, first := range candidates {
		row := []dayHeader{first}
		for _, next := range candidates[index+1:] {
			last := row[len(row)-1]
			spacing := findCentre(next.area).X - findCentre(last.area).X
			if next.weekday > last.weekday && isOnSameRow(last.area, next.area) &&
				spacing >= minDayWidth*int(next.weekday-last.weekday) {
				row = append(row, next)
			}
		}
		if len(row) > len(best) || len(row) == len(best) && first.area.Min.Y < best[0].area.Min.Y {
			best = row
		}
	}
	return best
}

func isOnSameRow(left, right image.Rectangle) bool {
	return left.Min.Y < right.Max.Y && right.Min.Y < left.Max.Y
}

// measureDayPitch returns the typical distance between two days. It needs two headers.
func measureDayPitch(headers []dayHeader) int {
	var pitches []int
	for index, next := range headers[1:] {
		previous := headers[index]
		pitches = append(pitches, (findCentre(next.area).X-findCentre(previous.area).X)/int(next.weekday-previous.weekday))
	}
	return computeMedian(pitches)
}

// completeHeaders adds the days that lie between two read headers, and those beyond them whose
// header is unreadable or cropped.
func completeHeaders(headers []dayHeader, lines []line) []dayHeader {
	pitch := measureDayPitch(headers)
	var completed []dayHeader
	for weekday := time.Monday; weekday <= time.Saturday; weekday++ {
		nearest := slices.MinFunc(headers, func(left, right dayHeader) int {
			return int(computeDistance(left.weekday, weekday) - computeDistance(right.weekday, weekday))
		})
		area := nearest.area.Add(image.Pt(pitch*int(weekday-nearest.weekday), 0))
		isBetween := weekday >= headers[0].weekday && weekday <= headers[len(headers)-1].weekday
		hasHeader := isBetween || slices.ContainsFunc(lines, func(other line) bool { return other.area.Overlaps(area) })
		if hasHeader || hasWordsBelow(area, lines) {
			completed = append(completed, dayHeader{weekday: weekday, area: area, isMissing: !hasHeader})
		}
	}
	return completed
}

// hasWordsBelow reports whether enough is written under header for it to be a day.
func hasWordsBelow(header image.Rectangle, lines []line) bool {
	const minLineCount, minLetterCount = 3, 5
	count := 0
	for _, other := range lines {
		if other.area.Min.Y > header.Max.Y && other.area.Min.X < header.Max.X && other.area.Max.X > header.Min.X &&
			countLetters(other.Text) >= minLetterCount && other.Confidence >= minSureProbability {
			count++
		}
	}
	return count >= minLineCount
}

// findDayColumns cuts the page below headers into one column for each day.
func (t *table) findDayColumns(headers []dayHeader) []dayColumn {
	if len(headers) < minCertainHeaderCount {
		return t.findColumnsWithoutHeaderRow(headers)
	}
	headers = completeHeaders(headers, t.lines)
	pitch := measureDayPitch(headers)
	var tops, bottoms []int
	for _, header := range headers {
		tops, bottoms = append(tops, header.area.Min.Y), append(bottoms, header.area.Max.Y)
	}
	top := computeMedian(bottoms)
	dividers := t.borders.Transpose().ListRows(computeMedian(tops), top)
	if len(dividers) < len(headers)-1 {
		dividers = t.borders.Transpose().ListRows(top, t.bounds.Max.Y)
	}

	sides := make([]int, len(headers)+1)
	for index := 1; index < len(headers); index++ {
		left, right := headers[index-1].area, headers[index].area
		middle := (findCentre(left).X + findCentre(right).X) / 2
		sides[index] = snapToDivider(dividers, middle, left.Max.X, right.Min.X)
	}
	first, last := headers[0].area, headers[len(headers)-1].area
	sides[0] = snapToDivider(dividers, sides[1]-pitch, first.Min.X-2*pitch/3, first.Min.X)
	sides[len(headers)] = snapToDivider(dividers, sides[len(headers)-1]+pitch, last.Max.X, last.Max.X+pitch)

	columns := make([]dayColumn, len(headers))
	for index, header := range headers {
		columns[index] = dayColumn{
			weekday:   header.weekday,
			area:      image.Rect(sides[index], top, sides[index+1], t.bounds.Max.Y),
			isGuessed: header.isMissing,
		}
	}
	return columns
}

// snapToDivider returns the divider between left and right that is nearest to x, or else x.
func snapToDivider(dividers []int, x, left, right int) int {
	between := slices.DeleteFunc(slices.Clone(dividers), func(divider int) bool { return divider < left || divider > right })
	if nearest, isFound := findNearest(between, x, right-left); isFound {
		return nearest
	}
	return x
}

// findColumnsWithoutHeaderRow handles a view of a single day, and a week whose headers are cropped
// or unreadable. Both need a column of times on their left.
func (t *table) findColumnsWithoutHeaderRow(headers []dayHeader) []dayColumn {
	const minWeekLength, maxWeekLength = 5, 6
	var labelRights []int
	for _, candidate := range t.lines {
		if len(parseTimes(candidate.Text)) > 0 && findCentre(candidate.area).X < t.bounds.Dx()/3 {
			labelRights = append(labelRights, candidate.area.Max.X)
		}
	}
	if len(labelRights) < minLabelCount {
		return nil
	}
	left := computeMedian(labelRights)
	sides := listEvenDividers(t.borders, image.Rect(left-borderTolerance, 0, t.bounds.Max.X, t.bounds.Max.Y))
	if dayCount := len(sides) - 1; dayCount >= minWeekLength && dayCount <= maxWeekLength {
		columns := make([]dayColumn, dayCount)
		for index := range columns {
			area := image.Rect(sides[index], 0, sides[index+1], t.bounds.Max.Y)
			columns[index] = dayColumn{weekday: time.Monday + time.Weekday(index), area: area, isGuessed: true}
		}
		return columns
	}
	if len(headers) == 0 {
		return nil
	}
	return []dayColumn{{weekday: headers[0].weekday, area: image.Rect(left, headers[0].area.Max.Y, t.bounds.Max.X, t.bounds.Max.Y)}}
}

// listEvenDividers returns the full-height borders of area that are about one day apart.
func listEvenDividers(borders *grid.Borders, area image.Rectangle) []int {
	const maxDayCount = 8
	var sides []int
	for _, divider := range borders.Transpose().ListRows(area.Min.Y, area.Max.Y) {
		if divider >= area.Min.X && (len(sides) == 0 || divider-sides[len(sides)-1] > area.Dx()/maxDayCount) {
			sides = append(sides, divider)
		}
	}
	return sides
}
