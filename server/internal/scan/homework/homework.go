// Package homework reads the homework and tests of an agenda page, a printed list or a screenshot.
package homework

import (
	"context"
	"image"
	"math"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/ocr"
	"buvard/server/internal/scan"
)

// maxTitleLength is the longest title of a planner item, in characters.
const maxTitleLength = 120

// ExtractRows returns the homework and tests of the photo in request, in reading order.
func ExtractRows(ctx context.Context, reader *ocr.Reader, request scan.Request) ([]scan.Row, error) {
	page, fragments, err := reader.ReadFragments(ctx, request.Photo)
	if err != nil {
		return nil, err
	}
	locate := func(area image.Rectangle) scan.BoundingBox { return scan.BoundingBox(page.LocateInPhoto(area)) }
	return parseRows(fragments, page.Ink.Rect.Dx(), request, locate), nil
}

// parseRows turns the fragments of a page into rows. locate maps an area of the page to the photo.
func parseRows(fragments []ocr.Fragment, pageWidth int, request scan.Request, locate func(image.Rectangle) scan.BoundingBox) []scan.Row {
	finder := newSubjectFinder(request.Subjects)
	dates := calendar{today: request.ReferenceDate, upcomingClasses: renameClasses(finder, request.UpcomingClasses)}
	for index, fragment := range fragments {
		fragments[index] = finder.correctWords(correctHeading(fragment, request.ReferenceDate))
	}
	fragments = slices.DeleteFunc(joinHeadingParts(fragments), func(fragment ocr.Fragment) bool {
		return dates.readPageTitle(fragment.Text)
	})
	entries := slices.DeleteFunc(parseEntries(finder, fragments, pageWidth), isDecoration)
	rows := []scan.Row{}
	if !isHomeworkPage(entries) {
		return rows
	}
	for _, current := range entries {
		row := current.buildRow(dates)
		row.BoundingBox = locate(current.computeBounds())
		rows = append(rows, row)
	}
	return rows
}

// renameClasses spells the subjects of the timetable as the rows do, so that the two compare equal.
func renameClasses(finder subjectFinder, classes []scan.UpcomingClass) []scan.UpcomingClass {
	renamed := slices.Clone(classes)
	for index, class := range renamed {
		if match, isKnown := finder.MatchWhole(class.Subject); isKnown {
			renamed[index].Subject = match.Name
		}
	}
	return renamed
}

func parseEntries(finder subjectFinder, fragments []ocr.Fragment, pageWidth int) []*entry {
	if found, isTable := findTable(fragments); isTable {
		return found.parseEntries(finder)
	}
	var entries []*entry
	var heading writtenHeading
	for _, column := range splitDayColumns(fragments, pageWidth) {
		var columnEntries []*entry
		columnEntries, heading = parseColumn(finder, removeBoilerplate(finder, column), heading)
		entries = append(entries, columnEntries...)
		// The last day of a page may run over to the next one, but that is only a guess.
		heading.confidence = min(heading.confidence, guessConfidence)
	}
	return entries
}

// isDecoration reports whether an entry is a stain, a printed title, quotation or footer, or a subject of a
// pre-printed list with nothing beside it.
func isDecoration(candidate *entry) bool {
	isHandwritten := slices.ContainsFunc(candidate.lines, func(line textLine) bool { return line.IsHandwritten })
	isQuotation := strings.HasPrefix(candidate.lines[0].Text, "«") && candidate.subject.Name == ""
	if isQuotation || noHomeworkPattern.MatchString(frenchtext.Fold(candidate.title)) {
		return true
	}
	// A stain reads as two or three doubtful letters, which is not a line of writing.
	const maxStainLength = 3
	if first := candidate.lines[0]; len(candidate.lines) == 1 && utf8.RuneCountInString(first.Text) <= maxStainLength &&
		first.Confidence < scan.FlagThreshold && first.Bounds.Dx() < maxStainLength*first.Bounds.Dy() {
		return true
	}
	if candidate.title == "" {
		return !isHandwritten
	}
	if candidate.subject.IsLesson || startsWithTaskWord(candidate.title) {
		return false
	}
	isDated := candidate.heading != writtenHeading{}
	looksLikeTask := hasTaskWord(candidate.title) || candidate.lines[0].hasBullet
	if candidate.subject.Name != "" {
		return !isDated && !hasTaskWord(candidate.title)
	}
	return !isHandwritten && (!isDated || !looksLikeTask)
}

// isHomeworkPage reports whether one entry at least has two signs of homework among a subject, a
// date and an instruction. Handwriting under a date is enough, however unreadable.
func isHomeworkPage(entries []*entry) bool {
	// Many printed subjects without a single instruction are a timetable or a school report.
	const maxSubjectOnlyCount = 4
	if len(entries) > maxSubjectOnlyCount && !slices.ContainsFunc(entries, func(candidate *entry) bool {
		return hasTaskWord(candidate.title) || candidate.getLastLine().IsHandwritten
	}) {
		return false
	}
	return slices.ContainsFunc(entries, func(candidate *entry) bool {
		_, _, hasOwnDate := cutDueDate(candidate.title)
		isDated := hasOwnDate || candidate.heading != writtenHeading{}
		if candidate.subject.IsLesson {
			isInstruction := startsWithTaskWord(candidate.title) || pageNumberPattern.MatchString(candidate.title)
			return candidate.title != "" && (isDated || isInstruction)
		}
		return isDated && (startsWithTaskWord(candidate.title) || candidate.lines[0].IsHandwritten)
	})
}

func (e *entry) buildRow(dates calendar) scan.Row {
	title, heading := e.title, e.heading
	if date, rest, hasOwnDate := cutDueDate(title); hasOwnDate {
		title, heading = rest, writtenHeading{date: date, confidence: measureTextConfidence(e.lines, e.title)}
	}
	row := scan.Row{Type: classifyTitle(title)}
	if e.isLabelledTest {
		row.Type = scan.RowTest
	}
	confidence := min(e.subject.Score, heading.confidence, measureTextConfidence(e.lines, title))
	if e.subject.Name != "" {
		row.Subject = &e.subject.Name
	}
	if title != "" {
		row.Title = new(truncateTitle(title))
	}
	due := dates.resolve(heading.date, e.subject.Name)
	if !due.date.IsZero() {
		row.DueDate = new(due.date.Format(time.DateOnly))
	}
	if due.isGuessed {
		confidence = min(confidence, guessConfidence)
	}
	if row.Subject == nil || row.Title == nil || row.DueDate == nil {
		confidence = missingConfidence
	}
	// Rounding down never lifts a row over the flag threshold.
	row.Confidence = math.Floor(100*confidence) / 100
	return row
}

func (e *entry) computeBounds() image.Rectangle {
	var bounds image.Rectangle
	for _, line := range e.lines {
		bounds = bounds.Union(line.Bounds)
	}
	return bounds
}

// truncateTitle cuts a title that is too long after a whole word, and marks the cut.
func truncateTitle(title string) string {
	characters := []rune(title)
	if len(characters) <= maxTitleLength {
		return title
	}
	kept := string(characters[:maxTitleLength-1])
	if lastSpace := strings.LastIndexByte(kept, ' '); lastSpace > 0 {
		kept = kept[:lastSpace]
	}
	return kept + "…"
}
