package fact

import (
	"regexp"
	"slices"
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
var numericExamplePattern = regexp.MustCompile(`^(?:Si |Quand |Lorsqu)|^Une? .* ans|par exemple`)

// worldPattern matches the words that give a figure its scope without a name.
var worldPattern = regexp.MustCompile(`mond(?:e|ial)|planète|humanité|français|% d(?:e la population|es habitants)`)

var countOpeningPattern = regexp.MustCompile(`^(?:(?:Près|Plus|Moins) de |Environ |On compte )?\d[\d ]* (?:milli|\pL)`)

// hasScope reports whether sentence says where or of what its figure is true.
func hasScope(sentence statement) bool {
	isPlaced := namesSomething(grammar.Decapitalize(sentence.text)) || worldPattern.MatchString(sentence.text) || slices.ContainsFunc(sentence.mentions, mention.isNotion)
	// A count that opens its sentence is that of an event, which only a date identifies.
	isOfEvent := countOpeningPattern.MatchString(sentence.text) && !worldPattern.MatchString(sentence.text) || isImperfect(sentence.clause.Verb)
	return isPlaced && (!isOfEvent || len(grammar.FindDates(sentence.text)) > 0)
}

// extractFigure leaves a quantity out of its sentence.
func (reader *extractor) extractFigure(current statement) (Fact, bool) {
	figure := figurePattern.FindString(current.text)
	if figure == "" || !current.hasClause || reader.isQuantitative || unanchoredPattern.MatchString(current.text) ||
		commentPattern.MatchString(current.clause.GetPredicate()) || !reader.isHistory && numericExamplePattern.MatchString(current.text) {
		return Fact{}, false
	}
	current.isSelfContained = current.isSelfContained && hasScope(current)
	if len(grammar.FindDates(current.antecedent)) == 0 && reader.isHistory {
		current.antecedent = ""
	}
	current.parts = slices.DeleteFunc(slices.Clone(current.parts), func(part statement) bool { return !hasScope(part) })
	text, isFound := selectPassage(current, figure)
	offset := strings.LastIndex(text, figure)
	if !isFound || offset < 0 {
		return Fact{}, false
	}
	match := figurePattern.FindStringSubmatchIndex(figure)
	start, end := offset+match[2], offset+match[3]
	if match[4] >= 0 {
		end = offset + match[5]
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
