package homework

import (
	"slices"
	"strings"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/ocr"
	"buvard/server/internal/subject"
)

// columnKind is what a column of a table holds.
type columnKind int

const (
	otherColumn columnKind = iota
	subjectColumn
	dateColumn
	taskColumn
	typeColumn
)

// columnKindsByWord gives the kind of a column from the first word of its header.
var columnKindsByWord = map[string]columnKind{
	"matiere": subjectColumn, "matieres": subjectColumn, "discipline": subjectColumn, "disciplines": subjectColumn, "cours": subjectColumn,
	"date": dateColumn, "dates": dateColumn, "pour": dateColumn, "jour": dateColumn, "echeance": dateColumn,
	"travail": taskColumn, "devoir": taskColumn, "devoirs": taskColumn, "consigne": taskColumn, "consignes": taskColumn,
	"description": taskColumn, "lecons": taskColumn, "contenu": taskColumn, "tache": taskColumn, "faire": taskColumn,
	"rendre": dateColumn, "type": typeColumn, "nature": typeColumn,
}

type tableColumn struct {
	kind   columnKind
	header ocr.Fragment
	cells  []ocr.Fragment
}

// table is a homework list with a header row that names a subject, a task and a date column.
type table struct {
	columns []*tableColumn
}

func findTable(fragments []ocr.Fragment) (table, bool) {
	rows := ocr.GroupRows(fragments)
	for index, row := range rows {
		if !isHeaderRow(row) {
			continue
		}
		var found table
		for _, header := range row {
			found.columns = append(found.columns, &tableColumn{kind: classifyHeader(header.Text), header: header})
		}
		for _, fragment := range slices.Concat(rows[index+1:]...) {
			found.addCell(fragment)
		}
		// Without a date column, the table is a list under day headings, with subjects in the margin.
		return found, found.getColumn(dateColumn) != nil
	}
	return table{}, false
}

func classifyHeader(text string) columnKind {
	const maxHeaderWordCount = 4
	words := slices.DeleteFunc(frenchtext.FoldWords(text), func(word string) bool { return len(word) == 1 })
	if len(words) == 0 || len(words) > maxHeaderWordCount || strings.ContainsAny(text, "0123456789") {
		return otherColumn
	}
	if words[len(words)-1] == "le" && words[0] != "donne" {
		return dateColumn
	}
	return columnKindsByWord[words[0]]
}

// isHeaderRow reports whether a row holds the headers of a subject and a task column.
func isHeaderRow(row []ocr.Fragment) bool {
	hasKind := func(kind columnKind) bool {
		return slices.ContainsFunc(row, func(header ocr.Fragment) bool { return classifyHeader(header.Text) == kind })
	}
	return hasKind(subjectColumn) && hasKind(taskColumn)
}

func (t table) getColumn(kind columnKind) *tableColumn {
	if index := slices.IndexFunc(t.columns, func(column *tableColumn) bool { return column.kind == kind }); index >= 0 {
		return t.columns[index]
	}
	return nil
}

// addCell puts a fragment under the header that it overlaps most. A short line that overlaps none,
// left-aligned under a centred header, goes to the next header on its right.
func (t table) addCell(fragment ocr.Fragment) {
	measureOverlap := func(column *tableColumn) int {
		header := column.header.Bounds
		return min(header.Max.X, fragment.Bounds.Max.X) - max(header.Min.X, fragment.Bounds.Min.X)
	}
	column := slices.MaxFunc(t.columns, func(left, right *tableColumn) int { return measureOverlap(left) - measureOverlap(right) })
	next := slices.IndexFunc(t.columns, func(other *tableColumn) bool { return other.header.Bounds.Min.X > fragment.Bounds.Min.X })
	if measureOverlap(column) <= 0 && next >= 0 {
		column = t.columns[next]
	}
	column.cells = append(column.cells, fragment)
}

// parseEntries returns one entry for each subject cell.
func (t table) parseEntries(finder subjectFinder) []*entry {
	subjects := joinWrappedCells(t.getColumn(subjectColumn).cells, func(text string) bool {
		match, isKnown := finder.MatchWhole(text)
		return isKnown && match.Score > minUnmarkedScore
	})
	dates := joinWrappedCells(t.getColumn(dateColumn).cells, func(text string) bool {
		_, isDate := parseOnlyDate(text)
		return isDate
	})
	var entries []*entry
	for index, taskRows := range splitAmongCells(ocr.GroupRows(t.getColumn(taskColumn).cells), subjects) {
		cell := subjects[index]
		match, isKnown := finder.Match(cell.Text)
		if !isKnown {
			match = subject.Match{Name: subject.FormatUnknown(cell.Text), Score: unknownSubjectScore}
		}
		current := &entry{subject: match, lines: []textLine{newTextLine([]ocr.Fragment{cell})}}
		for _, row := range taskRows {
			current.appendLine(newTextLine(row))
		}
		current.heading = findRowDate(dates, current, len(dates) < len(subjects) && !isTopAligned(dates, subjects))
		if types := t.getColumn(typeColumn); types != nil {
			current.isLabelledTest = slices.ContainsFunc(types.cells, func(typeCell ocr.Fragment) bool {
				return typeCell.IsLevelWith(cell) && announcesTest(typeCell.Text)
			})
		}
		entries = append(entries, current)
	}
	return entries
}

// joinWrappedCells joins each line to the one above when they read as one value together.
func joinWrappedCells(lines []ocr.Fragment, isOneValue func(text string) bool) []ocr.Fragment {
	const maxWrapPitch = 3.5 // In text heights.
	var cells []ocr.Fragment
	for _, line := range lines {
		last := len(cells) - 1
		if last >= 0 && float64(line.Centre-cells[last].Centre) <= maxWrapPitch*float64(min(line.TextHeight, cells[last].TextHeight)) {
			if joined := ocr.JoinFragments([]ocr.Fragment{cells[last], line}); isOneValue(joined.Text) {
				joined.Centre = (cells[last].Centre + line.Centre) / 2
				cells[last] = joined
				continue
			}
		}
		cells = append(cells, line)
	}
	return cells
}

// splitAmongCells gives each cell the rows beside it. The cut between two cells is the widest gap
// between rows, which suits both top-aligned and vertically centred cells.
func splitAmongCells(rows [][]ocr.Fragment, cells []ocr.Fragment) [][][]ocr.Fragment {
	groups := make([][][]ocr.Fragment, len(cells))
	for index, cell := range cells {
		cut, widestGap := len(rows), 0
		for rowIndex := 0; index+1 < len(cells) && rowIndex < len(rows); rowIndex++ {
			above := cell.Centre - cell.TextHeight
			if rowIndex > 0 {
				above = rows[rowIndex-1][0].Centre
			}
			below := rows[rowIndex][0].Centre
			isBetweenCells := below > cell.Centre+cell.TextHeight && above < cells[index+1].Centre-cell.TextHeight
			if gap := below - above; isBetweenCells && gap >= widestGap-1 {
				cut, widestGap = rowIndex, gap
			}
		}
		groups[index], rows = rows[:cut], rows[cut:]
	}
	return groups
}

// isTopAligned reports whether a date that spans several rows is written beside the first of them.
func isTopAligned(dates, subjects []ocr.Fragment) bool {
	return len(dates) == 0 || dates[0].Bounds.Min.Y <= subjects[0].Bounds.Max.Y && !slices.ContainsFunc(dates, func(date ocr.Fragment) bool {
		return !slices.ContainsFunc(subjects, date.IsLevelWith)
	})
}

// findRowDate returns the date beside an entry or, in a merged cell, the one that covers it.
func findRowDate(dates []ocr.Fragment, row *entry, isCentred bool) writtenHeading {
	cell := row.lines[0].Fragment
	measureDistance := func(date ocr.Fragment) int { return max(date.Centre-cell.Centre, cell.Centre-date.Centre) }
	if !isCentred {
		dates = slices.DeleteFunc(slices.Clone(dates), func(date ocr.Fragment) bool { return date.Bounds.Min.Y > cell.Bounds.Max.Y })
	}
	if len(dates) == 0 {
		return writtenHeading{}
	}
	nearest := slices.MinFunc(dates, func(left, right ocr.Fragment) int { return measureDistance(left) - measureDistance(right) })
	parsed, isDate := parseHeading(nearest.Text)
	if _, afterWeekday, _ := strings.Cut(nearest.Text, " "); !isDate {
		parsed, isDate = parseHeading(afterWeekday) // The weekday is misread.
	}
	if !isDate {
		return writtenHeading{}
	}
	heading := writtenHeading{date: parsed.date, confidence: measureDateConfidence(newTextLine([]ocr.Fragment{nearest}), parsed)}
	if isCentred && !nearest.IsLevelWith(cell) {
		heading.confidence = min(heading.confidence, guessConfidence)
	}
	return heading
}
