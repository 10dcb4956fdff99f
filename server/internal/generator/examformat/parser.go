package examformat

import (
	"math"
	"strings"

	"buvard/server/internal/frenchtext"
)

// entry is a numbered item, a lettered item or a run of unnumbered lines.
type entry struct {
	level  entryLevel
	text   string
	points float64
}

type entryLevel int

const (
	proseLevel entryLevel = iota
	numberLevel
	letterLevel
)

// exerciseText is an exercise before its questions are told apart.
type exerciseText struct {
	heading heading
	points  float64
	entries []entry
}

type paperParser struct {
	paper     *paper
	exercises []*exerciseText
}

func newPaperParser() *paperParser {
	return &paperParser{paper: &paper{verbCounts: map[string]int{}, moodCounts: map[Mood]int{}}}
}

// Bounds on what one photo can hold.
const (
	maxLineCount  = 300
	maxLineLength = 400
)

func splitPage(page string) []string {
	var lines []string
	for line := range strings.Lines(page) {
		if folded := frenchtext.Fold(line); folded != "" && len(folded) <= maxLineLength && len(lines) < maxLineCount {
			lines = append(lines, folded)
		}
	}
	return lines
}

func parsePapers(pages []string) []*paper {
	var papers []*paper
	parser := newPaperParser()
	for _, page := range pages {
		lines := splitPage(page)
		if len(parser.exercises) > 0 && startsPaper(lines, parser.paper.headingWord != "") {
			papers, parser = append(papers, parser.finish()), newPaperParser()
		}
		for _, line := range lines {
			parser.addLine(line)
		}
	}
	return append(papers, parser.finish())
}

// startsPaper tells the first page of a test from the next page of the previous one.
func startsPaper(lines []string, previousHasHeadings bool) bool {
	hasHeader := false
	for _, line := range lines {
		text, points := cutPoints(line)
		if found, isHeading := readHeading(text, points > 0); isHeading {
			return found.isFirst || hasHeader && found.word == ""
		}
		if match := numberPattern.FindStringSubmatch(text); match != nil {
			return firstNumerals[match[1]+match[2]] && (hasHeader || !previousHasHeadings)
		}
		hasHeader = hasHeader || testHeaderPattern.MatchString(line)
	}
	return hasHeader
}

func (parser *paperParser) addLine(line string) {
	text, points := cutPoints(line)
	if found, isHeading := readHeading(text, points > 0); isHeading {
		parser.exercises = append(parser.exercises, &exerciseText{heading: found, points: points})
		if found.word != "" && !found.isBonus {
			parser.paper.headingWord = found.word
		}
		return
	}
	current := readEntry(text)
	current.points = points
	if len(parser.exercises) == 0 && current.level != numberLevel && parser.readHeaderLine(line) {
		return
	}
	if strings.HasPrefix(line, "total") || strings.HasPrefix(line, "note") {
		parser.paper.statedTotal = math.Max(parser.paper.statedTotal, readTotal(line))
		return
	}
	if len(parser.exercises) == 0 {
		parser.exercises = append(parser.exercises, &exerciseText{})
	}
	parser.exercises[len(parser.exercises)-1].addEntry(current)
}

// readHeaderLine reads a line above the first question. It reports false for the first question itself.
func (parser *paperParser) readHeaderLine(line string) bool {
	current := parser.paper
	isHeader := testHeaderPattern.MatchString(line)
	if !isHeader && (isPrompt(line) && !generalAdvicePattern.MatchString(line) || subjectPattern.MatchString(line)) {
		return false
	}
	current.hasTestHeader = current.hasTestHeader || isHeader
	if current.statedTotal == 0 {
		current.statedTotal = readTotal(line)
	}
	if current.durationMinutes == 0 {
		current.durationMinutes = readDuration(line)
	}
	return true
}

func readEntry(text string) entry {
	if match := numberPattern.FindStringSubmatch(text); match != nil {
		return entry{level: numberLevel, text: match[3]}
	}
	if match := letterPattern.FindStringSubmatch(text); match != nil && !inlineOptionsPattern.MatchString(text) {
		return entry{level: letterLevel, text: match[1]}
	}
	return entry{level: proseLevel, text: text}
}

// addEntry appends current, or joins it to the entry that it continues or gives the scale of.
func (exercise *exerciseText) addEntry(current entry) {
	if len(exercise.entries) == 0 {
		if current.text == "" && current.level == proseLevel {
			exercise.points = math.Max(exercise.points, current.points)
			return
		}
		exercise.entries = append(exercise.entries, current)
		return
	}
	last := &exercise.entries[len(exercise.entries)-1]
	// A second instruction on a line of its own is another question, unless it only asks for a justification.
	isNewPrompt := isPrompt(current.text) && isPrompt(last.text) && !strings.HasPrefix(current.text, "justifi") &&
		(last.points > 0 || strings.ContainsAny(last.text[len(last.text)-1:], ".?")) && last.level == proseLevel
	if current.level != proseLevel || isNewPrompt {
		exercise.entries = append(exercise.entries, current)
		return
	}
	last.text = strings.TrimSpace(last.text + " " + current.text)
	if last.points == 0 {
		last.points = current.points
	}
}

func (parser *paperParser) finish() *paper {
	current := parser.paper
	for _, text := range parser.exercises {
		current.countStyle(text)
		if text.heading.isBonus {
			current.hasBonus = true
			continue
		}
		if exercise := text.readQuestions(); len(exercise.Questions) > 0 {
			current.exercises = append(current.exercises, exercise)
		}
	}
	return current
}

func (current *paper) countStyle(exercise *exerciseText) {
	for _, item := range append([]entry{{text: exercise.heading.title, points: exercise.points}}, exercise.entries...) {
		for _, found := range findInstructions(item.text) {
			current.verbCounts[found.infinitive]++
			current.moodCounts[found.mood]++
		}
		current.usesHalfPoints = current.usesHalfPoints || item.points != math.Trunc(item.points)
		current.isNumbered = current.isNumbered || item.level == numberLevel && isPrompt(item.text)
		current.hasBonus = current.hasBonus || isBonus(item)
	}
}

func isBonus(item entry) bool { return strings.Contains(item.text, "bonus") }
