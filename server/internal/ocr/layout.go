package ocr

import (
	"image"
	"slices"
)

const (
	// minColumnLineCount is the number of full lines that each side of a gutter must have.
	minColumnLineCount = 3
	// minColumnLineShare is the width of a full line, as a share of the text's width. Subjects in a
	// margin and right-aligned points are narrower, so they stay on their row.
	minColumnLineShare = 0.25
	// gutterCandidateCount is the number of positions tried across the middle third of the text.
	gutterCandidateCount = 80
)

// GroupRows returns the fragments in rows from top to bottom, each row from left to right. A row
// follows its fragments from one to the next, so it may slope as handwriting does.
func GroupRows(fragments []Fragment) [][]Fragment {
	sorted := slices.Clone(fragments)
	slices.SortStableFunc(sorted, func(left, right Fragment) int {
		return left.Bounds.Min.X + left.Bounds.Max.X - right.Bounds.Min.X - right.Bounds.Max.X
	})
	var rows [][]Fragment
	for _, fragment := range sorted {
		best, bestOffset := -1, 0
		for index, row := range rows {
			last := row[len(row)-1]
			if offset := measureStep(last, fragment); canFollow(last, fragment) && (best < 0 || offset < bestOffset) {
				best, bestOffset = index, offset
			}
		}
		if best < 0 {
			rows = append(rows, []Fragment{fragment})
		} else {
			rows[best] = append(rows[best], fragment)
		}
	}
	slices.SortStableFunc(rows, func(left, right []Fragment) int {
		return left[0].Centre - left[0].Drop/2 - right[0].Centre + right[0].Drop/2
	})
	return rows
}

// canFollow reports whether next may come after last on one row.
func canFollow(last, next Fragment) bool {
	height := max(last.TextHeight, next.TextHeight)
	overlap := min(last.Bounds.Max.X, next.Bounds.Max.X) - max(last.Bounds.Min.X, next.Bounds.Min.X)
	if isStacked := 2*overlap > min(last.Bounds.Dx(), next.Bounds.Dx()); isStacked {
		return 2*max(last.Centre-next.Centre, next.Centre-last.Centre) <= height
	}
	return 4*measureStep(last, next) <= 5*height
}

// measureStep returns the vertical distance from the end of last to the start of next.
func measureStep(last, next Fragment) int {
	step := next.Centre - next.Drop/2 - (last.Centre + last.Drop/2)
	return max(step, -step)
}

// IsLevelWith reports whether two fragments sit on the same line of the page.
func (fragment Fragment) IsLevelWith(other Fragment) bool {
	return max(fragment.Centre-other.Centre, other.Centre-fragment.Centre) <= max(fragment.TextHeight, other.TextHeight)
}

// splitColumns returns blocks of fragments in reading order. A line that crosses the gutter, such
// as a title, ends the two columns above it. fragments is sorted from top to bottom.
func splitColumns(fragments []Fragment) [][]Fragment {
	gutter, hasGutter := findGutter(fragments)
	if !hasGutter {
		return [][]Fragment{fragments}
	}
	var blocks [][]Fragment
	var left, right []Fragment
	for _, row := range GroupRows(fragments) {
		if slices.ContainsFunc(row, func(fragment Fragment) bool { return crossesColumn(fragment, gutter) }) {
			blocks, left, right = append(blocks, left, right, row), nil, nil
			continue
		}
		for _, fragment := range row {
			if fragment.Bounds.Min.X < gutter {
				left = append(left, fragment)
			} else {
				right = append(right, fragment)
			}
		}
	}
	return append(blocks, left, right)
}

func crossesColumn(fragment Fragment, x int) bool {
	return fragment.Bounds.Min.X < x && x < fragment.Bounds.Max.X
}

// findGutter returns a page column that has full lines on both sides and that few lines cross.
func findGutter(fragments []Fragment) (gutter int, hasGutter bool) {
	var text image.Rectangle
	for _, fragment := range fragments {
		text = text.Union(fragment.Bounds)
	}
	bestScore := 0
	for index := range gutterCandidateCount {
		x := text.Min.X + text.Dx()*(gutterCandidateCount+index)/(3*gutterCandidateCount)
		var leftCount, rightCount, crossingCount int
		for _, fragment := range fragments {
			switch {
			case crossesColumn(fragment, x):
				crossingCount++
			case float64(fragment.Bounds.Dx()) < minColumnLineShare*float64(text.Dx()):
			case fragment.Bounds.Min.X < x:
				leftCount++
			default:
				rightCount++
			}
		}
		sideCount := min(leftCount, rightCount)
		if score := sideCount - crossingCount; sideCount >= minColumnLineCount && score > bestScore {
			gutter, bestScore = x, score
		}
	}
	return gutter, bestScore > 0
}
