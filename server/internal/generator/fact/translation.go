package fact

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/generator/grammar"
)

const maxExpressionWordCount = 9

var (
	languageHeaders = grammar.NewWordSet(`francais french frances francese franzosisch traduction anglais english espagnol espanol
		allemand deutsch italien italiano latin mot word expression number ordinal infinitif base verbe`)
	frenchHeaders = grammar.NewWordSet("francais french frances francese franzosisch traduction sens")

	pairPattern        = regexp.MustCompile(`^(.+?) (?:=|:|→|->|=>|-) (.+)$`)
	frenchSignPattern  = regexp.MustCompile(`(?i)[èêàçùœâîô]|(?:^| )(?:le|les|une|des|du|je|est|vous|au|[ldjcs]'\pL+)(?: |$)|(?:eau|eux|oir|ée)(?: |$)`)
	foreignSignPattern = regexp.MustCompile(`(?i)[ñ¿¡ßäöáíóúwk]|(?:ing|ly|ity|ness|th)\b|(?:^| )(?:to|the|an|is|you|el|los|las|una|der|die|das|ein|eine|gli)(?: |$)`)
	grammarNotePattern = regexp.MustCompile(`(?i)\+|^(?:forme|emploi|structure|formation|construction|usage|en anglais|on )`)
)

// scoreFrench is positive for text that looks French and negative for text that looks foreign.
func scoreFrench(text string) int {
	return len(frenchSignPattern.FindAllString(text, -1)) - len(foreignSignPattern.FindAllString(text, -1))
}

// newTranslation asks for the French of a foreign expression, or for a number in the foreign language.
func (reader *extractor) newTranslation(foreign, french string) Fact {
	found := Fact{
		Kind: Translation, Term: foreign, Answer: french, Source: foreign + " : " + french, Priority: HighPriority,
		Question: "Que signifie " + grammar.Quote(foreign) + " en français ?",
	}
	switch {
	case found.AsksForNumber():
		found.Question = "Comment dit-on " + grammar.Quote(foreign) + " en " + reader.language + " ?"
		found.Priority = LowPriority
	case grammar.CountWords(strings.Split(foreign, " / ")[0]) > 1:
		found.Priority = TopPriority // Expressions are harder to guess than single words.
	}
	return found
}

// AsksForNumber reports a Translation from digits into the language taught. Others are into French.
func (current Fact) AsksForNumber() bool {
	return current.Term != "" && current.Term[0] >= '0' && current.Term[0] <= '9'
}

// extractTranslationLine reads "light blue = bleu clair" in a language lesson.
func (reader *extractor) extractTranslationLine(line string) []Fact {
	if reader.language == "" {
		return nil
	}
	pairs := []string{line}
	if strings.Count(line, " = ") > 1 {
		pairs = grammar.SplitOutsideNesting(line, grammar.NewWordSet(", ;"))
	}
	var facts []Fact
	for _, pair := range pairs {
		match := pairPattern.FindStringSubmatch(pair)
		if match == nil || grammarNotePattern.MatchString(pair) ||
			max(grammar.CountWords(match[1]), grammar.CountWords(match[2])) > maxExpressionWordCount {
			return nil
		}
		foreign, french := match[1], strings.TrimSuffix(match[2], ".")
		if scoreFrench(foreign) > scoreFrench(french) {
			foreign, french = french, foreign
		}
		facts = append(facts, reader.newTranslation(foreign, french))
	}
	return facts
}

func (reader *extractor) extractTranslationTable(rows [][]string) []Fact {
	header := rows[0]
	isFrenchHeader := func(cell string) bool { return frenchHeaders[frenchtext.Fold(cell)] }
	frenchIndex := slices.IndexFunc(header, isFrenchHeader)
	if frenchIndex >= 0 || slices.ContainsFunc(header, func(cell string) bool { return isHeaderIn(languageHeaders, cell) }) {
		rows = rows[1:]
	}
	if frenchIndex < 0 {
		frenchIndex = findFrenchColumn(rows)
	}
	// A wide table may repeat its two columns.
	isRepeated := len(header) == 4 && header[0] == header[2]
	var facts []Fact
	for _, row := range rows {
		groups := [][]string{row}
		if isRepeated {
			groups = slices.Collect(slices.Chunk(row, 2))
		}
		for _, cells := range groups {
			if len(cells) >= 2 && frenchIndex < len(cells) && !slices.Contains(cells, "") {
				facts = append(facts, reader.readTranslationRow(cells, frenchIndex))
			}
		}
	}
	return facts
}

// readTranslationRow shows the other cells, such as the forms of an irregular verb, under the answer.
func (reader *extractor) readTranslationRow(cells []string, frenchIndex int) Fact {
	foreignCells := slices.Delete(slices.Clone(cells), frenchIndex, frenchIndex+1)
	found := reader.newTranslation(foreignCells[0], cells[frenchIndex])
	if len(foreignCells) > 1 {
		found = withDetail(found, strings.Join(foreignCells, ", "))
	}
	return found
}

// findFrenchColumn returns the column that looks most French, the second one on a tie.
func findFrenchColumn(rows [][]string) int {
	scores := map[int]int{}
	bestIndex := 1
	for _, row := range rows {
		for index, cell := range row {
			scores[index] += scoreFrench(cell)
		}
	}
	for index := range len(scores) {
		if scores[index] > max(scores[bestIndex], 0) {
			bestIndex = index
		}
	}
	return bestIndex
}

// removeFalseTranslations drops the pairs of a lesson written wholly in the foreign language,
// whose "term : comment" lines only look like vocabulary.
func removeFalseTranslations(facts []Fact) []Fact {
	const maxForeignAnswerShare = 0.2
	pairCount, foreignAnswerCount := 0.0, 0.0
	for _, current := range facts {
		if current.Kind == Translation && !current.AsksForNumber() {
			pairCount++
			if scoreFrench(current.Answer) < 0 {
				foreignAnswerCount++
			}
		}
	}
	if foreignAnswerCount <= max(1, maxForeignAnswerShare*pairCount) {
		return facts
	}
	return slices.DeleteFunc(facts, func(current Fact) bool { return current.Kind == Translation })
}
