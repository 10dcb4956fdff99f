package fact

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/generator/grammar"
)

var (
	// meaningHeaders and attributeHeaders, folded, title a column that describes the first one.
	meaningHeaders   = grammar.NewWordSet("definition signification sens description explication")
	attributeHeaders = grammar.NewWordSet(`role fonction domaine caracteristique effet exemple date epoque periode evenement
		debut fin auteur oeuvre unite symbole formule capitale lieu consequence these idee mode`)
	// identifierPattern matches a column name of a database, whose rows are example data.
	identifierPattern = regexp.MustCompile(`_|\p{Ll}\p{Lu}`)
)

func isHeaderIn(headers grammar.WordSet, cell string) bool {
	words := frenchtext.FoldWords(cell)
	return len(words) > 0 && len(words) <= 3 && headers.HasNoun(words[0])
}

func (reader *extractor) extractTable(rows [][]string) []Fact {
	if reader.language != "" {
		return reader.extractTranslationTable(rows)
	}
	header := rows[0]
	if len(rows) > 1 && len(rows[1]) == len(header)+1 {
		header = slices.Concat([]string{""}, header) // The empty corner cell was trimmed with the line.
	}
	_, isDated := grammar.ParseDate(header[0])
	hasKeyColumn := header[0] == "" || isHeaderIn(meaningHeaders, header[1]) || isHeaderIn(attributeHeaders, header[1])
	switch {
	case identifierPattern.MatchString(strings.Join(header, " ")):
		return nil
	case len(header) == 2 && !hasKeyColumn && (isDated || grammar.CountWords(header[1]) > 2*grammar.CountWords(header[0])+1):
		return reader.extractRows([]string{"", ""}, rows)
	case len(header) == 2 && !hasKeyColumn:
		return reader.extractComparison(header, rows[1:])
	}
	return reader.extractRows(header, rows[1:])
}

func (reader *extractor) extractRows(header []string, rows [][]string) []Fact {
	var facts []Fact
	for _, row := range rows {
		if len(row) != len(header) || slices.Contains(row, "") {
			continue
		}
		if found, isFound := reader.readRow(header, row); isFound {
			found.Source = row[0] + " : " + strings.Join(row[1:], " ; ")
			facts = append(facts, found)
		}
	}
	return facts
}

func (reader *extractor) readRow(header, row []string) (Fact, bool) {
	_, isDated := grammar.ParseDate(row[0])
	isMeaning := isHeaderIn(meaningHeaders, header[1])
	if len(row) == 2 || isDated || isMeaning {
		isGlossary := isMeaning && frenchtext.Fold(header[1]) != "description" && frenchtext.Fold(header[1]) != "signification"
		found, isFound := reader.readEntry(row[0], row[1], isGlossary)
		if found.Kind == Note && isHeaderIn(attributeHeaders, header[1]) {
			found.Answer = header[1] + " : " + found.Answer
		}
		if len(row) > 2 {
			found = withDetail(found, formatCells(header[2:], row[2:]))
		}
		return found, isFound
	}
	found := Fact{Kind: Note, Term: row[0], Question: reader.askForNote(row[0]), Answer: formatCells(header[1:], row[1:]), Priority: HighPriority}
	if header[0] == "" {
		found.Question = grammar.Capitalize(row[0]) + " : compare " + grammar.JoinList(quoteAll(header[1:])) + "."
	}
	return found, isTerm(row[0])
}

func formatCells(header, cells []string) string {
	lines := make([]string, len(cells))
	for index, cell := range cells {
		lines[index] = header[index] + " : " + cell
	}
	return strings.Join(lines, "\n")
}

func quoteAll(texts []string) []string {
	quoted := make([]string, len(texts))
	for index, text := range texts {
		quoted[index] = grammar.Quote(text)
	}
	return quoted
}

// extractComparison reads two lists set side by side, such as rights and duties.
func (reader *extractor) extractComparison(header []string, rows [][]string) []Fact {
	columns := make([][]string, len(header))
	for _, row := range rows {
		if len(row) != len(header) {
			return nil
		}
		for index, cell := range row {
			columns[index] = append(columns[index], cell)
		}
	}
	if len(rows) < minItemCount {
		return nil
	}
	answer := formatCells(header, []string{strings.Join(columns[0], " ; "), strings.Join(columns[1], " ; ")})
	return []Fact{{
		Kind: Enumeration, Answer: answer, Source: strings.ReplaceAll(answer, "\n", ". "), Priority: MediumPriority,
		Question: reader.addContext("compare " + grammar.JoinList(quoteAll(header)) + "."),
	}}
}
