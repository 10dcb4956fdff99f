package outline

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"buvard/server/internal/generator/grammar"
)

type markerKind int

const (
	noMarker markerKind = iota
	bulletMarker
	numberMarker
	headingMarker
)

// line is a logical line: a marker and the text that follows it, wrapped lines rejoined.
type line struct {
	marker markerKind
	text   string
	// isAfterBlank reports an empty line before this one.
	isAfterBlank bool
}

func (current line) isTableRow() bool { return strings.Contains(current.text, "\t") }

var markerPatterns = []struct {
	kind    markerKind
	pattern *regexp.Regexp
}{
	{headingMarker, regexp.MustCompile(`^(?:#+|[IVX]+ ?[-./)\]]|[A-H] ?-?[./)\]]|[A-H] -|\d+(?:\.\d+)+\.?)\s+`)},
	{headingMarker, regexp.MustCompile(`^(?i:chapitre|module|thème|partie|leçon|séance|séquence|document|doc\.?|activité) ?(?:n° ?)?[\dIVX][\d.]* ?[-:.]\s*`)},
	{numberMarker, regexp.MustCompile(`^(?:\d{1,2}(?:\.|°?\)|°|/)|\d{1,2} -|[a-h][.)])\s+(?:\pL|[«"])`)},
	{bulletMarker, regexp.MustCompile(`^(?:[-*>oèØ§ü]\s+|\[\d+\]\s+|[•●○◦▪■□►▶➢➤➔➡→⇒✓✔·]\s*|[-=]>\s*)`)},
}

func parseLine(text string) line {
	for _, candidate := range markerPatterns {
		marker := candidate.pattern.FindString(text)
		if candidate.kind == numberMarker {
			marker = marker[:strings.LastIndexAny(marker, " \t")+1]
		}
		if marker != "" {
			// A second marker follows in "## I. Titre".
			return line{marker: candidate.kind, text: stripMarker(text[len(marker):])}
		}
	}
	return line{text: text}
}

func stripMarker(text string) string {
	for _, candidate := range markerPatterns {
		if marker := candidate.pattern.FindString(text); marker != "" && candidate.kind != bulletMarker {
			return text[strings.LastIndexAny(marker, " \t")+1:]
		}
	}
	return text
}

var (
	pageFurniturePattern = regexp.MustCompile(`^(?i)(?:(?:page|p\.) ?\d+(?: ?(?:/|sur) ?\d+)?|-? ?\d{1,2} ?-?|\d+ ?/ ?\d+|(?:https?://|www\.)\S+)$`)
	runningHeaderPattern = regexp.MustCompile(`(?i)\b(?:chapitre|lycée|collège|classe|première|seconde|terminale|[3-6] ?(?:e|ème)|20\d\d)\b`)
)

// readLines drops page numbers and running headers, then rejoins wrapped lines.
func readLines(text string) []line {
	rawLines := splitLines(text)
	wrapWidth := estimateWrapWidth(rawLines)
	occurrenceCounts := map[string]int{}
	for _, rawLine := range rawLines {
		occurrenceCounts[rawLine]++
	}
	var lines []line
	var fragments []string
	isAfterBlank := false
	for _, rawLine := range rawLines {
		isRunningHeader := occurrenceCounts[rawLine] > 1 && !endsSentence(rawLine) && runningHeaderPattern.MatchString(rawLine)
		if rawLine == "" || isRunningHeader || pageFurniturePattern.MatchString(rawLine) {
			isAfterBlank = true
			continue
		}
		current := parseLine(rawLine)
		current.isAfterBlank, isAfterBlank = isAfterBlank, false
		if len(lines) == 0 || !continuesLine(lines[len(lines)-1], fragments[len(fragments)-1], current, wrapWidth) {
			lines, fragments = append(completeLastLine(lines, fragments), current), nil
		}
		fragments = append(fragments, current.text)
	}
	return completeLastLine(lines, fragments)
}

var hyphenationPattern = regexp.MustCompile(`(\p{Ll})-\n(\p{Ll})`)

func completeLastLine(lines []line, fragments []string) []line {
	if len(fragments) > 1 {
		text := hyphenationPattern.ReplaceAllString(strings.Join(fragments, "\n"), "$1$2")
		lines[len(lines)-1].text = strings.NewReplacer("'\n", "'", "\n", " ").Replace(text)
	}
	return lines
}

const (
	// maxWrapWidth is the longest line that a page holds. A text with longer lines is not wrapped.
	maxWrapWidth = 135
	minWrapWidth = 25
	// A line that ends mid-sentence is wrapped if it reaches this share of the wrap width.
	lowerCaseWrapRatio = 0.55
	upperCaseWrapRatio = 0.85
	// minUnwrappedBreakLength is the same threshold, in runes, for a text that is not wrapped.
	minUnwrappedBreakLength = 50
	wrapWidthPercentile     = 90
)

// estimateWrapWidth returns 0 for a text whose paragraphs are each on one line.
func estimateWrapWidth(rawLines []string) int {
	var lengths []int
	for index := 1; index < len(rawLines); index++ {
		if previous := rawLines[index-1]; startsInLowerCase(rawLines[index]) && previous != "" && !endsSentence(previous) {
			lengths = append(lengths, utf8.RuneCountInString(previous))
		}
	}
	const minWrappedLineShare = 8
	if len(lengths) == 0 || len(lengths)*minWrappedLineShare < len(rawLines) {
		return 0
	}
	slices.Sort(lengths)
	width := lengths[len(lengths)*wrapWidthPercentile/100]
	if width > maxWrapWidth || width < minWrapWidth {
		return 0
	}
	return width
}

var (
	entryPattern   = regexp.MustCompile(`^[^\s:=]+(?: [^\s:=]+){0,2} [:=] `)
	formulaPattern = regexp.MustCompile(`[=<>≤≥→]`)
)

// continuesLine reports whether current is the rest of previous, whose last fragment is lastFragment.
func continuesLine(previous line, lastFragment string, current line, wrapWidth int) bool {
	if isMeaningOfLabel(previous, current) {
		return true
	}
	if current.marker != noMarker || current.isTableRow() || previous.isTableRow() || endsSentence(lastFragment) {
		return false
	}
	lastWord := grammar.GetFirstToken(lastFragment[strings.LastIndex(lastFragment, " ")+1:])
	isCutMidPhrase := lastWord.End == len(lastFragment)-strings.LastIndex(lastFragment, " ")-1 &&
		(lastWord.IsPreposition() || lastWord.IsDeterminer() || lastWord.IsSubordinator() || lastWord.Text == "et")
	if strings.Count(lastFragment, " ") > 2 && (isCutMidPhrase || strings.HasSuffix(lastFragment, ",")) {
		return !current.isAfterBlank || startsInLowerCase(current.text)
	}
	if entryPattern.MatchString(current.text) && entryPattern.MatchString(previous.text) || isFormula(current.text) ||
		isFormula(lastFragment) {
		return false
	}
	length := float64(utf8.RuneCountInString(lastFragment))
	switch {
	case wrapWidth == 0:
		return startsInLowerCase(current.text) && !current.isAfterBlank && length >= minUnwrappedBreakLength
	case startsInLowerCase(current.text):
		return length >= lowerCaseWrapRatio*float64(wrapWidth)
	}
	first := grammar.GetFirstToken(current.text)
	opensSentence := first.IsCapitalized() && !first.IsContentWord() || parseRubric(current.text).isFound
	return !current.isAfterBlank && !opensSentence && previous.marker != headingMarker &&
		length >= upperCaseWrapRatio*float64(wrapWidth)
}

// isMeaningOfLabel reports whether current completes a line such as "Le secteur primaire :".
func isMeaningOfLabel(previous, current line) bool {
	const maxLabelWordCount = 7
	label, isLabel := strings.CutSuffix(previous.text, " :")
	if !isLabel || grammar.CountWords(label) > maxLabelWordCount || !grammar.IsNounPhrase(grammar.RemoveAsides(label)) ||
		parseRubric(label).isFound || current.isAfterBlank || !startsInLowerCase(current.text) && !opensMeaning(current.text) {
		return false
	}
	isNestedItem := previous.marker == bulletMarker && current.marker == bulletMarker && strings.HasSuffix(current.text, ".")
	return current.marker == noMarker || isNestedItem
}

// opensMeaning reports a capitalised line that can only be a definition: "C'est…", "Ensemble des…".
func opensMeaning(text string) bool {
	return strings.HasPrefix(text, "C'est ") || grammar.CategoryNouns[grammar.GetFirstToken(text).Lower] && !entryPattern.MatchString(text)
}

func isFormula(text string) bool {
	return formulaPattern.MatchString(text) && !grammar.HasFiniteVerb(text)
}

func startsInLowerCase(text string) bool {
	first, _ := utf8.DecodeRuneInString(strings.TrimPrefix(text, "("))
	return unicode.IsLower(first)
}

func endsSentence(text string) bool {
	last, _ := utf8.DecodeLastRuneInString(strings.TrimRight(text, ` »"`))
	return strings.ContainsRune(".!?:;", last) && !strings.HasSuffix(text, " av.")
}
