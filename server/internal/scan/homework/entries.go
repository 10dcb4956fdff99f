package homework

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/ocr"
	"buvard/server/internal/subject"
)

// These lengths are multiples of the text height.
const (
	// maxLinePitch is the largest distance between two lines of one entry.
	maxLinePitch = 6.5
	// maxPrintedPitch is the largest distance between two lines of one printed paragraph.
	maxPrintedPitch = 4.0
	// minIndent is the offset from which a line counts as indented.
	minIndent = 1.2
)

// danglingPattern matches folded text that ends in the middle of a phrase.
var danglingPattern = regexp.MustCompile(`(\b(le|la|les|l'|de|du|des|d'|un|une|et|ou|a|au|aux|en|sur|pour|avec|dans|p|page|ex|n°)|[+,(&-])$`)

// writtenHeading is a date on the page, with the confidence of its reading.
type writtenHeading struct {
	date       writtenDate
	confidence float64
}

// entry is one task as laid out on the page.
type entry struct {
	// subject has no name when the entry has no subject.
	subject subject.Match
	// heading is the date under which the entry stands. It is zero without one.
	heading writtenHeading
	title   string
	lines   []textLine
	// hasSubjectLine is true when the subject stands alone above its tasks.
	hasSubjectLine bool
	// isLabelledTest is true when a table's type column says that the entry is a test.
	isLabelledTest bool
}

// entryParser reads the lines of one column from top to bottom.
type entryParser struct {
	finder subjectFinder
	// right is the right edge of the column's text.
	right   int
	heading writtenHeading
	entries []*entry
	// current is the entry that the next line may continue, or nil.
	current *entry
}

// parseColumn returns the entries of a column. heading dates those above the column's first heading.
func parseColumn(finder subjectFinder, fragments []ocr.Fragment, heading writtenHeading) ([]*entry, writtenHeading) {
	parser := entryParser{finder: finder, right: computeBounds(fragments).Max.X, heading: heading}
	for _, row := range ocr.GroupRows(fragments) {
		parser.readLine(newTextLine(row))
	}
	return parser.entries, parser.heading
}

func (parser *entryParser) readLine(line textLine) {
	if parsed, isHeading := parseHeading(line.text); isHeading && !parser.isMidSentence(line) {
		parser.readDatedLine(line, parsed)
		return
	}
	found, hasLabel := findLabel(parser.finder, line)
	switch {
	case hasLabel && parser.opensEntry(line, found):
		parser.openEntry(line, found.Match, found.rest)
	case !parser.isBelowCurrent(line):
		parser.openUnlabelledEntry(line)
	case parser.continuesCurrent(line):
		parser.current.appendLine(line)
	case parser.sharesSubject(line):
		parser.openSiblingEntry(line)
	default:
		parser.openUnlabelledEntry(line)
	}
}

// readDatedLine handles a heading, a date that belongs to the entry above, and a whole entry that
// starts with its date.
func (parser *entryParser) readDatedLine(line textLine, parsed heading) {
	date := writtenHeading{date: parsed.date, confidence: measureDateConfidence(line, parsed)}
	line.text = parsed.rest
	found, hasLabel := findLabel(parser.finder, line)
	hasTask := hasTaskWord(parsed.rest)
	switch {
	case hasLabel && (found.isKnown || hasTask):
		parser.heading = date
		parser.openEntry(line, found.Match, found.rest)
	case parser.ownsDate(line, parsed):
		if hasTask && parser.current.title != "" {
			parser.openSiblingEntry(line)
		} else {
			parser.current.appendLine(line)
		}
		parser.current.heading = date
	default:
		parser.heading, parser.current = date, nil
		if hasTask {
			parser.openUnlabelledEntry(line)
		}
	}
}

// ownsDate reports whether a line that starts with a date dates the current entry, and not the
// entries below.
func (parser *entryParser) ownsDate(line textLine, parsed heading) bool {
	if !parser.isBelowCurrent(line) {
		return false
	}
	current := parser.current
	hasNoHeading := parser.heading == writtenHeading{}
	if current.hasSubjectLine && (hasNoHeading || (parsed.hasPreposition && current.title == "")) {
		return true
	}
	const maxHeadingScale = 1.3
	isBodyText := float64(line.TextHeight) <= maxHeadingScale*float64(current.getLastLine().TextHeight)
	return parsed.hasPreposition && parsed.rest == "" && (hasNoHeading || (parser.isIndented(line) && isBodyText))
}

// opensEntry tells a subject from the first word of a wrapped line, such as "sport" after "tenue de".
func (parser *entryParser) opensEntry(line textLine, found label) bool {
	if !parser.isBelowCurrent(line) || line.hasBullet {
		return true
	}
	isWrapped := parser.isMidSentence(line) || parser.isIndented(line)
	if found.isKnown && found.isMarked && found.rest != "" && (!found.isGuessed || !isWrapped) {
		return true
	}
	if found.isGuessed && parser.current.title == "" {
		return false
	}
	if found.isKnown {
		looksLikeLabel := startsWithCapital(line.text) || strings.HasSuffix(line.text, ":") || (!found.isGuessed && startsWithTaskWord(found.rest))
		return !isWrapped && (looksLikeLabel || !parser.continuesCurrent(line))
	}
	return !isWrapped && parser.current.title != "" && (!parser.current.hasSubjectLine || found.rest == "")
}

func (parser *entryParser) isBelowCurrent(line textLine) bool {
	if parser.current == nil {
		return false
	}
	last := parser.current.getLastLine()
	maxDistance := maxLinePitch * float64(max(line.TextHeight, last.TextHeight))
	if parser.current.title == "" {
		maxDistance *= 2
	}
	return float64(line.Centre-last.Centre) <= maxDistance
}

func (parser *entryParser) isIndented(line textLine) bool {
	first := parser.current.lines[0]
	return float64(line.Bounds.Min.X-first.Bounds.Min.X) >= minIndent*float64(first.TextHeight)
}

// isMidSentence reports whether the line above stops in the middle of a phrase, for lack of room.
func (parser *entryParser) isMidSentence(line textLine) bool {
	return parser.isBelowCurrent(line) && parser.isAfterFullLine(line) && danglingPattern.MatchString(frenchtext.Fold(parser.current.title))
}

// isAfterFullLine reports whether the first word of line would not have fitted on the line above.
func (parser *entryParser) isAfterFullLine(line textLine) bool {
	const slack = 4 // In text heights: people break a line before the very edge.
	firstWordWidth := line.Bounds.Dx()
	if len(line.Words) > 0 {
		firstWordWidth = line.Words[0].Right - line.Words[0].Left
	}
	return parser.current.getLastLine().Bounds.Max.X+firstWordWidth+slack*line.TextHeight > parser.right
}

func (parser *entryParser) continuesCurrent(line textLine) bool {
	current := parser.current
	if current.title == "" && len(current.lines) == 1 && current.hasSubjectLine {
		return true
	}
	// School software prints a test's badge beside the subject, and its description below.
	if words := tokenize(current.title); len(words) == 1 && isTestWord(words[0].folded) && !line.IsHandwritten && !line.hasBullet &&
		!current.hasSubjectLine {
		return true
	}
	isSum := strings.HasPrefix(line.Text, "+")
	if line.hasBullet && !isSum {
		return false
	}
	if danglingPattern.MatchString(frenchtext.Fold(current.title)) && (parser.isIndented(line) || parser.isAfterFullLine(line)) {
		return true
	}
	if tokens := tokenize(line.text); len(tokens) > 0 && startsWithTest(tokens) && !parser.isAfterFullLine(line) {
		return false
	}
	endsList := current.getLastLine().hasBullet && !line.IsHandwritten && !parser.isIndented(line) && !parser.isAfterFullLine(line)
	if (endsList || parser.isNewParagraph(line)) && !hasTaskWord(line.text) {
		return false
	}
	if current.hasSubjectLine || parser.isIndented(line) || isSum {
		return true
	}
	mayOpenWithSubject := startsWithCapital(line.text) && len(line.Words) > 1
	return parser.isAfterFullLine(line) && !mayOpenWithSubject && !startsWithTaskWord(line.text)
}

func (parser *entryParser) isNewParagraph(line textLine) bool {
	last := parser.current.getLastLine()
	pitch := float64(line.Centre-last.Centre) / float64(max(line.TextHeight, last.TextHeight))
	return !line.IsHandwritten && !last.IsHandwritten && pitch > maxPrintedPitch
}

// sharesSubject reports whether line is a further task of the current subject.
func (parser *entryParser) sharesSubject(line textLine) bool {
	isTask := line.hasBullet || line.IsHandwritten || hasTaskWord(line.text)
	return isTask && parser.current.subject.Name != "" && (parser.current.hasSubjectLine || parser.isIndented(line))
}

func (parser *entryParser) openEntry(line textLine, match subject.Match, title string) {
	parser.current = &entry{subject: match, heading: parser.heading, title: title, lines: []textLine{line}, hasSubjectLine: title == ""}
	parser.entries = append(parser.entries, parser.current)
}

func (parser *entryParser) openSiblingEntry(line textLine) {
	previous := parser.current
	parser.openEntry(line, previous.subject, line.text)
	parser.current.hasSubjectLine = previous.hasSubjectLine
}

func (parser *entryParser) openUnlabelledEntry(line textLine) {
	match, _ := findMentionedSubject(parser.finder, line.text)
	parser.openEntry(line, match, line.text)
	parser.current.hasSubjectLine = false
}

func (e *entry) appendLine(line textLine) {
	text := line.text
	if e.title != "" && strings.HasPrefix(line.Text, "+") {
		text = line.Text
	}
	e.title = strings.TrimSpace(e.title + " " + text)
	e.lines = append(e.lines, line)
}

func (e *entry) getLastLine() textLine {
	return e.lines[len(e.lines)-1]
}

func startsWithCapital(text string) bool {
	first, _ := utf8.DecodeRuneInString(text)
	return unicode.IsUpper(first)
}
