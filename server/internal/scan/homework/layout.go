package homework

import (
	"image"
	"slices"

	"buvard/server/internal/ocr"
)

// joinHeadingParts joins the parts of a heading that an agenda sets apart, such as a large "12"
// beside "lundi" above "janvier".
func joinHeadingParts(fragments []ocr.Fragment) []ocr.Fragment {
	fragments = slices.Clone(fragments)
	for first := 0; first < len(fragments); first++ {
		for second := first + 1; second < len(fragments); second++ {
			if joined, isJoined := joinDateParts(fragments[first], fragments[second]); isJoined {
				fragments[first] = joined
				fragments = slices.Delete(fragments, second, second+1)
				second = first
			}
		}
	}
	return fragments
}

// joinDateParts joins two neighbours that hold different parts of one date and nothing else.
func joinDateParts(first, second ocr.Fragment) (ocr.Fragment, bool) {
	height := max(first.Bounds.Dy(), second.Bounds.Dy())
	reach := image.Rectangle{Min: first.Bounds.Min.Sub(image.Pt(3*height, height)), Max: first.Bounds.Max.Add(image.Pt(3*height, height))}
	if !reach.Overlaps(second.Bounds) {
		return ocr.Fragment{}, false
	}
	firstDate, isFirstDate := parseOnlyDate(first.Text)
	secondDate, isSecondDate := parseOnlyDate(second.Text)
	// "Janvier 2027" above "Lundi 29" is the title of a week, which may span two months.
	hasYear := firstDate.year != 0 && firstDate.day == 0 && secondDate.isComplete()
	if !isFirstDate || !isSecondDate || hasYear {
		return ocr.Fragment{}, false
	}
	joined := ocr.JoinFragments([]ocr.Fragment{first, second})
	_, isOneDate := parseOnlyDate(joined.Text)
	return joined, isOneDate
}

func parseOnlyDate(text string) (writtenDate, bool) {
	tokens := tokenize(text)
	date, tokenCount := parseDate(tokens)
	return date, tokenCount > 0 && tokenCount == len(tokens)
}

// splitDayColumns splits a week laid over two pages, or over several columns, from left to right.
func splitDayColumns(fragments []ocr.Fragment, pageWidth int) [][]ocr.Fragment {
	headings := findColumnHeadings(fragments, pageWidth)
	var columns [][]ocr.Fragment
	for index := 1; index < len(headings); index++ {
		boundary := findBoundary(fragments, headings[index-1], headings[index], pageWidth)
		isBefore := func(fragment ocr.Fragment) bool { return fragment.Bounds.Min.X+fragment.Bounds.Dx()/2 < boundary }
		columns = append(columns, slices.DeleteFunc(slices.Clone(fragments), func(fragment ocr.Fragment) bool { return !isBefore(fragment) }))
		fragments = slices.DeleteFunc(slices.Clone(fragments), isBefore)
	}
	return append(columns, fragments)
}

// findColumnHeadings returns one day heading for each column, from left to right. A further column
// shows by a heading that is level with one of the previous column.
func findColumnHeadings(fragments []ocr.Fragment, pageWidth int) []ocr.Fragment {
	const maxColumnCount = 8
	headings := slices.DeleteFunc(slices.Clone(fragments), func(fragment ocr.Fragment) bool {
		parsed, isHeading := parseHeading(fragment.Text)
		return !isHeading || !parsed.date.hasWeekday
	})
	slices.SortStableFunc(headings, func(left, right ocr.Fragment) int { return left.Bounds.Min.X - right.Bounds.Min.X })
	var columnHeadings []ocr.Fragment
	for index, candidate := range headings {
		if index == 0 {
			columnHeadings = append(columnHeadings, candidate)
			continue
		}
		previous := columnHeadings[len(columnHeadings)-1]
		isApart := candidate.Bounds.Min.X > max(previous.Bounds.Max.X, previous.Bounds.Min.X+pageWidth/maxColumnCount)
		if isApart && startsColumn(candidate, headings[:index], fragments) {
			columnHeadings = append(columnHeadings, candidate)
		}
	}
	return columnHeadings
}

// startsColumn tells the heading of a new column from a due date at the end of an entry's line.
func startsColumn(candidate ocr.Fragment, headingsOnLeft, fragments []ocr.Fragment) bool {
	isBeside := func(other ocr.Fragment) bool {
		return other.Bounds.Max.X < candidate.Bounds.Min.X && other.Bounds.Max.Y > candidate.Bounds.Min.Y && other.Bounds.Min.Y < candidate.Bounds.Max.Y
	}
	if slices.ContainsFunc(headingsOnLeft, isBeside) {
		return true
	}
	parsed, _ := parseHeading(candidate.Text)
	hasEntryBelow := slices.ContainsFunc(fragments, func(other ocr.Fragment) bool {
		return other.Centre > candidate.Centre && other.Bounds.Max.X > candidate.Bounds.Min.X &&
			other.Bounds.Min.X > candidate.Bounds.Min.X-candidate.Bounds.Dx()/2 && hasTaskWord(other.Text)
	})
	return hasEntryBelow && (!parsed.hasPreposition || !slices.ContainsFunc(fragments, isBeside))
}

// findBoundary returns the page column between two headings that the fewest fragments cross. Among
// equals it prefers the fold of the agenda, then the place where both columns have the same margin.
func findBoundary(fragments []ocr.Fragment, leftHeading, rightHeading ocr.Fragment, pageWidth int) int {
	contentLeft := leftHeading.Bounds.Min.X
	for _, fragment := range fragments {
		contentLeft = min(contentLeft, fragment.Bounds.Min.X)
	}
	expected := rightHeading.Bounds.Min.X - (leftHeading.Bounds.Min.X - contentLeft) - 2*rightHeading.TextHeight
	if isMirrored := expected-contentLeft > 3*pageWidth/5; isMirrored {
		expected = pageWidth / 2
	}
	boundary, lowestCost := rightHeading.Bounds.Min.X, -1
	for x := leftHeading.Bounds.Max.X; x < rightHeading.Bounds.Min.X; x++ {
		cost := max(x-expected, expected-x)
		for _, fragment := range fragments {
			if fragment.Bounds.Min.X <= x && x < fragment.Bounds.Max.X {
				cost += pageWidth / 10
			}
		}
		if lowestCost < 0 || cost < lowestCost {
			boundary, lowestCost = x, cost
		}
	}
	return boundary
}

func computeBounds(fragments []ocr.Fragment) image.Rectangle {
	var bounds image.Rectangle
	for _, fragment := range fragments {
		bounds = bounds.Union(fragment.Bounds)
	}
	return bounds
}
