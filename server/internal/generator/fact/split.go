package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/grammar"
)

var secondClausePattern = regexp.MustCompile(`^(?:,? (?:et|puis|tandis que|alors que)|,? mais(?: aussi)?|,) (.+)$`)

// verbClitics only come before a verb.
var verbClitics = grammar.NewWordSet("ne n' se s' y lui")

// cutSecondClause returns the complement without a clause that follows it with a verb of its own.
func cutSecondClause(clause grammar.Clause) string {
	mainComplement := clause.CutComplement()
	remainder, isPrefix := strings.CutPrefix(clause.Complement, mainComplement)
	match := secondClausePattern.FindStringSubmatch(remainder)
	if !isPrefix || match == nil {
		return clause.Complement
	}
	// After a relative clause, a second verb is that clause's.
	first := grammar.GetFirstToken(match[1])
	if isClause(match[1]) || grammar.IsVerbForm(first) || verbClitics[first.Lower] && !hasSubordinateClause(mainComplement) {
		return mainComplement
	}
	return clause.Complement
}

func isClause(text string) bool {
	_, isParsed := grammar.ParseClause(text)
	return isParsed
}

var (
	coordinatorPattern = regexp.MustCompile(`(?:, (?:et c'est pourquoi |et |car |puis |or )|,? (?:mais |(?:tandis|alors) qu(?:e |'))| et )`)
	contrastPattern    = regexp.MustCompile(`^(?:Alors|Tandis) qu(?:e |')([^,]+), (.+)$`)
)

// splitClauses cuts a sentence into the clauses that it asserts one after the other.
func splitClauses(text string) []string {
	var clauses []string
	for _, part := range grammar.SplitOutsideNesting(text, grammar.ClauseSeparators) {
		if match := contrastPattern.FindStringSubmatch(part); match != nil && isClause(match[1]) && isClause(match[2]) {
			clauses, part = append(clauses, match[1]), match[2]
		}
		clauses = append(clauses, splitCoordination(part)...)
	}
	return clauses
}

func splitCoordination(text string) []string {
	for _, match := range coordinatorPattern.FindAllStringIndex(text, -1) {
		left, right := text[:match[0]], text[match[1]:]
		leftClause, isLeftClause := grammar.ParseClause(left)
		// Without a comma, the second clause may be part of what a subordinator opens.
		if !isLeftClause || !grammar.IsBalanced(left) || text[match[0]] != ',' && hasSubordinateClause(leftClause.Complement) {
			continue
		}
		// A second verb with the same subject is worth a question of its own when it has a date.
		if grammar.IsVerbForm(grammar.GetFirstToken(right)) && len(grammar.FindDates(right)) > 0 && !isClause(right) {
			right = leftClause.Subject + " " + right
		}
		if rightClause, isRightClause := grammar.ParseClause(right); isRightClause && (text[match[0]] == ',' || rightClause.Apposition == "") {
			return append([]string{left}, splitCoordination(right)...)
		}
	}
	return []string{text}
}

var (
	commaSeparator = grammar.NewWordSet(",")
	// resumptionPattern matches the words with which a sentence goes on after an aside between commas.
	resumptionPattern = regexp.MustCompile(`^(?:mais|car|puis|or|ni |tandis|alors|puisqu|parce|si bien|de sorte|ce qu|c'est|ce sont|afin|soit|même si|bien qu|ne |n'|se |s'|y |à l'image|ou (?:encore|bien|vers|à|aux?|de|du|des|d'|par|sur|dans|en) |en (?:s'|se )?\pL+ant )`)
	// contrastedModifierPattern matches a second modifier, which the first is wrong without.
	contrastedModifierPattern = regexp.MustCompile(`^mais (?:dont|qui|où|sans) `)
)

// cutModifier returns the start of text, which describes the noun before it, up to where the sentence resumes.
func cutModifier(text string) string {
	parts := grammar.SplitOutsideNesting(cutAtClause(text), commaSeparator)
	partCount := 1
	for ; partCount < len(parts); partCount++ {
		part, previous := parts[partCount], parts[partCount-1]
		first := grammar.GetFirstToken(part)
		// A relative pronoun waits for its verb: "qui, d'après la légende, était esclave".
		isVerbAwaited := partCount > 1 && strings.HasSuffix(parts[partCount-2], "qui") && !grammar.HasFiniteVerb(previous)
		rest, isCoordinated := strings.CutPrefix(part, "et ")
		resumes := resumptionPattern.MatchString(part) && !contrastedModifierPattern.MatchString(part) || isCoordinated && !grammar.IsParticiple(grammar.GetFirstToken(rest)) ||
			grammar.IsVerbForm(first) && first.IsContentWord() && (!grammar.IsNoun(first.Lower) || grammar.HasMainVerb("il "+part) && partCount == len(parts)-1) ||
			grammar.HasMainVerb(part)
		// A second relative clause, after another noun, shows that the sentence has moved on to that noun.
		hasMovedOn := first.IsPreposition() && partCount+1 < len(parts) && strings.HasPrefix(parts[partCount+1], "qui ") && strings.HasPrefix(parts[0], "qui ")
		if part == "" || hasMovedOn || resumes && !isVerbAwaited {
			break
		}
	}
	return strings.Join(parts[:partCount], ", ")
}
