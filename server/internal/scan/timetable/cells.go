package timetable

import (
	"image"
	"slices"
)

// cell is one box of a day's column, with the lines written in it in reading order.
type cell struct {
	area  image.Rectangle
	lines []line
}

// findCells groups the lines of one day by the borders around them.
func (t *table) findCells(column dayColumn) []cell {
	var cells []cell
	for _, written := range t.lines {
		centre := findCentre(written.area)
		if !centre.In(column.area) || written.isSpeck() {
			continue
		}
		area := t.borders.FindCell(written.area, column.area)
		if min(area.Dx(), area.Dy()) < borderTolerance {
			continue // The gap between two blocks is no cell.
		}
		index := slices.IndexFunc(cells, func(other cell) bool {
			return centre.In(other.area) && findCentre(other.lines[0].area).In(area)
		})
		if index < 0 {
			cells = append(cells, cell{area: area})
			index = len(cells) - 1
		}
		cells[index].lines = append(cells[index].lines, written)
	}
	for _, found := range cells {
		slices.SortStableFunc(found.lines, compareReadingOrder)
	}
	slices.SortStableFunc(cells, func(left, right cell) int {
		if computeDistance(left.area.Min.Y, right.area.Min.Y) <= borderTolerance {
			return left.area.Min.X - right.area.Min.X
		}
		return left.area.Min.Y - right.area.Min.Y
	})
	return cells
}

func compareReadingOrder(left, right line) int {
	offset := findCentre(left.Bounds).Y - findCentre(right.Bounds).Y
	if 2*computeDistance(offset, 0) < min(left.Bounds.Dy(), right.Bounds.Dy()) {
		return left.Bounds.Min.X - right.Bounds.Min.X
	}
	return offset
}

// mergeBanners joins to the cell below it each strip that only introduces that cell: the times of
// the lesson, or a notice such as "Prof. absent".
func mergeBanners(cells []cell) []cell {
	const maxBannerLineHeights = 2
	for index := 0; index < len(cells); index++ {
		banner := cells[index]
		textIndex := slices.IndexFunc(banner.lines, func(written line) bool {
			return banner.area.Dy() <= maxBannerLineHeights*written.area.Dy() && isBannerText(written.Text)
		})
		if textIndex < 0 {
			continue
		}
		below := image.Pt(findCentre(banner.area).X, banner.area.Max.Y+2*borderTolerance)
		if host := slices.IndexFunc(cells, func(other cell) bool { return below.In(other.area) }); host > index {
			cells[host].area.Min.Y = banner.area.Min.Y
			cells[host].lines = slices.Insert(cells[host].lines, 0, banner.lines[textIndex])
			cells = slices.Delete(cells, index, index+1)
			index--
		}
	}
	return cells
}
