package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/grammar"
)

// rangeOpeningPattern matches the first bound of a range, whose second bound is no answer alone.
var rangeOpeningPattern = regexp.MustCompile(`\d (?:(?:à|et|ou|-) )?$| \d{1,2}, $|[IVX]e (?:et )?$`)

// figurePattern captures a quantity: a number, then the unit that makes it one.
var figurePattern = regexp.MustCompile(
	`(?:^|[ (])((?:\d{1,3}(?: \d{3})+|\d+(?:,\d+)?)(?: ?%| millions?| milliards?)|\d{1,3}(?: \d{3})+|(\d+(?:,\d+)?) (?:km|m |mètres|kilomètres|ans|jours|heures|°C|habitants|hab|États|pays|euros|€|membres|régions|départements|syllabes|vers |chromosomes))`)

// unanchoredPattern matches a sentence that does not say what, or when, its figure counts.
var unanchoredPattern = regexp.MustCompile(`^(?:Certain|D'autres|Quelques)| - `)

// numericExamplePattern matches a sentence whose figures are made up for an example.
var numericExamplePattern = regexp.MustCompile(`^(?:Si |Quand |Lorsqu)|^Une? .*(?:€|euros| ans)|\d €|par exemple`)

// isNumericExample reports made-up figures. A real sum of money comes with a name or a year.
func (reader *extractor) isNumericExample(text string) bool {
	isBareSum := strings.Contains(text, " euros") && !anchorPattern.MatchString(text)
	return !reader.isHistory && (isBareSum || numericExamplePattern.MatchString(text))
}

// extractFigure leaves a quantity out of its sentence.
func (reader *extractor) extractFigure(current statement) (Fact, bool) {
	text, isUsable := reader.selectGapSentence(current)
	match := figurePattern.FindStringSubmatchIndex(text)
	if !isUsable || match == nil || reader.isQuantitative || unanchoredPattern.MatchString(text) ||
		commentPattern.MatchString(current.clause.GetPredicate()) || reader.isNumericExample(text) {
		return Fact{}, false
	}
	start, end := match[2], match[3]
	if match[4] >= 0 {
		end = match[5]
	}
	const minFigureClueCount = 3
	isUnitOmitted := strings.Contains(text[start:end], " milli") && !strings.HasPrefix(text[end:], " d")
	if isUnitOmitted || len(grammar.ListStems(text[:start]+text[end:])) < minFigureClueCount ||
		isInsideAside(text[:start]) && !strings.HasPrefix(text[end-1:], "% d") ||
		rangeOpeningPattern.MatchString(text[:start]) || strings.HasSuffix(text[:start], "depuis ") ||
		strings.HasSuffix(text[:start], " de ") && strings.HasPrefix(text[end:], " ans") && len(grammar.FindPeople(text)) > 0 {
		return Fact{}, false
	}
	for _, date := range grammar.FindDates(text) {
		if date.Start <= start && start < date.End {
			return Fact{}, false
		}
	}
	sentence := grammar.FormatSentence(text[:start] + Blank + text[end:])
	question := CompletionVerb + " avec le bon chiffre : " + grammar.Quote(sentence)
	return Fact{Kind: Figure, Question: question, GapSentence: sentence, Answer: text[start:end], Priority: HighPriority}, true
}
