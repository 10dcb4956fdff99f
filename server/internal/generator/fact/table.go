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
	meaningHeaders    = grammar.NewWordSet("definition signification sens description explication")
	definitionHeaders = grammar.NewWordSet("definition sens")
	// aspectHeaders title a first column whose cells are aspects of one notion, not terms to define.
	aspectHeaders    = grammar.NewWordSet("type etape condition caracteristique critere domaine symbole valeur")
	attributeHeaders = grammar.NewWordSet(`role fonction domaine caracteristique effet exemple date epoque periode evenement
		debut fin auteur oeuvre unite symbole formule capitale lieu consequence these idee mode`)
	// criterionHeaders title the first column of a table that compares its other columns.
	criterionHeaders = grammar.NewWordSet("critere aspect")
	// identifierPattern matches a column name of a database, whose rows are example data.
	identifierPattern = regexp.MustCompile(`_|\p{Ll}\p{Lu}`)
)

// documentHeaderPattern matches the header of a table that analyses a document seen in class.
var documentHeaderPattern = regexp.MustCompile(`(?i)^titre\t|\bdoc(?:ument)?s?\b`)

// shareCellPattern matches a percentage, which means nothing without the caption of its table.
var shareCellPattern = regexp.MustCompile(`^[\d,]+ ?%$`)

// minutesPattern matches a cell of a table that times the phases of a class.
var minutesPattern = regexp.MustCompile(`^\d+ ?min$`)

const maxHeaderWordCount = 5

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
	case identifierPattern.MatchString(strings.Join(header, " ")), documentHeaderPattern.MatchString(strings.Join(header, "\t")),
		slices.ContainsFunc(rows[len(rows)-1], minutesPattern.MatchString):
		return nil
	case len(header) == 2 && !hasKeyColumn && (isDated || grammar.CountWords(header[1]) > 2*grammar.CountWords(header[0])+1):
		return reader.extractRows([]string{"", ""}, rows)
	case slices.ContainsFunc(header, func(cell string) bool { return grammar.CountWords(cell) > maxHeaderWordCount }):
		return nil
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
	if len(row) > 2 && !isDated && !isHeaderIn(meaningHeaders, header[1]) {
		term := grammar.RemoveAsides(row[0])
		found := Fact{Kind: Note, Term: term, Question: reader.askForNote(term), Answer: formatCells(header[1:], row[1:]), Priority: HighPriority}
		if header[0] == "" || isHeaderIn(criterionHeaders, header[0]) {
			found.Question = grammar.Capitalize(row[0]) + " : compare " + grammar.JoinList(quoteAll(header[1:])) + "."
			if isAdjectival(row[0]) && isAdjectival(header[1]) {
				return Fact{}, false // The cells of a table of two criteria have no label of their own.
			}
		}
		return found, isTerm(term) && !strings.HasPrefix(term, "Exemple") && !digitPattern.MatchString(term) && !isNestedLabel(term) && !judgementPattern.MatchString(term) &&
			!strings.Contains(found.Answer, " ?") && !slices.Contains(row, "-") && !shareCellPattern.MatchString(row[1])
	}
	found, isFound := reader.readEntry(row[0], row[1], isHeaderIn(definitionHeaders, header[1]))
	// A header says what the cell is, so that a terse one is clear too.
	if !isFound && header[1] != "" && (isTerm(row[0]) || dayPattern.MatchString(row[0])) && !isClassroomLabel(row[0]) && !isNestedLabel(row[0]) && !reader.isWorkedExample(row[1]) &&
		isHeaderIn(meaningHeaders, header[1]) != isHeaderIn(attributeHeaders, header[1]) && !strings.Contains(row[1], "?") {
		found, isFound = Fact{Kind: Note, Term: row[0], Answer: row[1]}, true
	}
	if found.Kind == Note || found.Kind == Definition && isHeaderIn(aspectHeaders, header[0]) {
		found.Kind, found.Priority, found.Question = Note, MediumPriority, reader.askForCell(header, row[0])
	}
	if len(row) > 2 {
		found = withDetail(found, formatCells(header[2:], row[2:]))
	}
	return found, isFound
}

func isAdjectival(label string) bool { return grammar.IsAdjective(grammar.GetHeadNoun(label)) }

// askForCell asks for the second cell of the row whose first cell is key, in the words of the header.
func (reader *extractor) askForCell(header []string, key string) string {
	topic, attribute := reader.formatTopic(key), lowerFirstWord(header[1])
	keyName := lowerFirstWord(header[0])
	if article := getNounAgreement(keyName).Inflect("le", "la"); isHeaderIn(aspectHeaders, keyName) &&
		len(article) == len("le") && grammar.CountWords(keyName) == 1 {
		topic = grammar.PrependWord(article, keyName) + " " + grammar.Quote(key)
	}
	which := getNounAgreement(attribute).Inflect("quel", "quelle")
	switch {
	case attribute == "signification" && grammar.GetAgreement(topic).IsPlural:
		return reader.addContext("que signifient " + topic + " ?")
	case attribute == "signification":
		return reader.addContext("que signifie " + topic + " ?")
	case isHeaderIn(attributeHeaders, attribute) && which != "":
		return reader.addContext(which + " " + attribute + " associe-t-on " + grammar.PrependWord("à", topic) + " ?")
	}
	return reader.addContext("que faut-il retenir sur " + topic + " ?")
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
	answer := formatCells(header, []string{strings.Join(columns[0], " ; "), strings.Join(columns[1], " ; ")})
	isResultTable := slices.ContainsFunc(columns[0], func(cell string) bool { return len(cell) <= 2 })
	if len(rows) < minItemCount || strings.Contains(answer, " ?") || isResultTable {
		return nil
	}
	return []Fact{{
		Kind: Enumeration, Answer: answer, Source: strings.ReplaceAll(answer, "\n", ". "), Priority: MediumPriority,
		Question: reader.addContext("compare " + grammar.JoinList(quoteAll(header)) + "."),
	}}
}
