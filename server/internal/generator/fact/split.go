package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/grammar"
)

var coordinationPattern = regexp.MustCompile(`^,? (?:et|mais|puis|tandis que|alors que) (.+)$`)

var secondClausePattern = regexp.MustCompile(`^(?:,? (?:et|puis|tandis que|alors que)|,? mais(?: aussi)?|,) (.+)$`)

// cutSecondClause returns the complement without a clause that follows it with a verb of its own.
func cutSecondClause(clause grammar.Clause) string {
	mainComplement := clause.CutComplement()
	remainder, isPrefix := strings.CutPrefix(clause.Complement, mainComplement)
	match := secondClausePattern.FindStringSubmatch(remainder)
	if !isPrefix || match == nil {
		return clause.Complement
	}
	if _, isClause := grammar.ParseClause(match[1]); isClause || grammar.IsVerbForm(grammar.GetFirstToken(match[1])) {
		return mainComplement
	}
	return clause.Complement
}

// splitClauses cuts a statement at its colons and semicolons, or before a coordinated clause.
func splitClauses(current statement) []string {
	parts := grammar.SplitOutsideNesting(current.text, clauseSeparators)
	if len(parts) > 1 || !current.hasClause {
		return parts
	}
	remainder, isPrefix := strings.CutPrefix(current.clause.Complement, current.clause.CutComplement())
	match := coordinationPattern.FindStringSubmatch(remainder)
	if !isPrefix || match == nil {
		return parts
	}
	// A second verb with the same subject is worth a question of its own when it has a date.
	if _, isClause := grammar.ParseClause(match[1]); !isClause && len(grammar.FindDates(match[1])) > 0 {
		match[1] = current.clause.Subject + " " + match[1]
	}
	return []string{strings.TrimSuffix(current.text, remainder), match[1]}
}

var clauseSeparators = grammar.NewWordSet(": ;")
