package quiz

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/fact"
	"buvard/server/internal/generator/grammar"
)

// termFormatter writes a term as an option, and reports whether it fits the question.
type termFormatter func(core string, agreement grammar.Agreement) (string, bool)

// listWrongTerms returns terms of the kind of current's that clue cannot describe: its siblings in
// the curriculum, those of the lesson first, then the other terms of that kind that the lesson defines.
func (writer *Writer) listWrongTerms(current fact.Fact, clue string, format termFormatter) []string {
	const unrelatedPenalty, otherHeadPenalty = 1.5, 0.7
	_, answer := grammar.SplitArticle(current.Term)
	var candidates []candidate
	add := func(core string, agreement grammar.Agreement, distance float64, isSafe func() bool) {
		if text, isFitting := format(core, agreement); isFitting && isNamedAlike(current, core) {
			distance += computeLengthRatio(answer, core) + otherHeadPenalty*penalize(grammar.GetHeadNoun(core) != grammar.GetHeadNoun(answer))
			candidates = append(candidates, candidate{text: text, distance: distance, isSafe: func() bool {
				return !grammar.Mentions(clue, core) && !grammar.Mentions(answer, core) && !grammar.Mentions(core, answer) && isSafe()
			}})
		}
	}
	for _, sibling := range current.ListedTerm.ListSiblings() {
		add(sibling.Core, sibling.Agreement, writer.penalizeAbsence(sibling), func() bool { return true })
	}
	if current.Kind == fact.Gap && !current.IsExplained {
		return writer.rankCandidates(candidates)
	}
	for _, other := range writer.factsByKind[fact.Definition] {
		// Ideas are of every sort, which the first noun of their reference definitions tells apart.
		isOtherSort := !writer.analysis.IsQuantitative && current.ListedTerm.Definition != "" && other.ListedTerm.Definition != "" &&
			grammar.GetHeadNoun(current.ListedTerm.Definition) != grammar.GetHeadNoun(other.ListedTerm.Definition)
		if _, core := grammar.SplitArticle(other.Term); isSameKind(current, other) && !isOtherSort && !other.ListedTerm.IsSynonymOf(current.ListedTerm) {
			distance := unrelatedPenalty*penalize(current.ListedTerm.IsListed()) + penalize(other.Heading != current.Heading)
			add(core, grammar.GetAgreement(other.Term), distance, func() bool {
				return !couldBeSynonyms(current, other) && !grammar.Mentions(other.Answer, answer)
			})
		}
	}
	return writer.rankCandidates(candidates)
}

// penalizeAbsence ranks a term that the lesson does not use after those that it does.
func (writer *Writer) penalizeAbsence(term curriculum.Term) float64 {
	const absentPenalty = 0.8
	return absentPenalty * penalize(!slices.ContainsFunc(writer.analysis.Notions, term.IsSynonymOf))
}

// isNamedAlike reports whether core is a proper name just when current's term is. The name of a
// place or of a structure must also say that it is of the same sort: two dams, two straits.
func isNamedAlike(current fact.Fact, core string) bool {
	_, answer := grammar.SplitArticle(current.Term)
	kind, isProper := current.ListedTerm.Kind, answer != strings.ToLower(answer)
	if kind != curriculum.Place && kind != curriculum.Object || !isProper {
		return !digitPattern.MatchString(core) || digitPattern.MatchString(answer)
	}
	return grammar.GetHeadNoun(core) == grammar.GetHeadNoun(answer) || grammar.GetFirstToken(core).IsCapitalized() && grammar.GetFirstToken(answer).IsCapitalized()
}

var (
	digitPattern       = regexp.MustCompile(`\d`)
	abstractionPattern = regexp.MustCompile(`(?:isme|tion|ité|ence|ance|ment)s?$`)
)

// getKind returns the kind of a listed term, or else what the form of the term and of its meaning show. It may be "".
func getKind(current fact.Fact) curriculum.Kind {
	switch {
	case current.ListedTerm.IsListed():
		return current.ListedTerm.Kind
	case strings.HasPrefix(current.Question, "Qui "), strings.HasPrefix(current.Question, "De qui "), fact.DescribesPerson(current.Answer):
		return curriculum.People
	case abstractionPattern.MatchString(grammar.GetHeadNoun(current.Term)) && !isName(current.Term):
		return curriculum.Idea
	}
	return ""
}

// isSameKind compares the kinds of two terms. One of an unknown kind matches the terms of its own glossary or table.
func isSameKind(left, right fact.Fact) bool {
	leftKind, rightKind := getKind(left), getKind(right)
	isUnknown := (leftKind == "" || rightKind == "") && leftKind != curriculum.People && rightKind != curriculum.People
	return isName(left.Term) == isName(right.Term) && isVerb(left.Term) == isVerb(right.Term) && (leftKind == rightKind || isUnknown && left.Heading == right.Heading)
}

func isName(term string) bool {
	article, core := grammar.SplitArticle(term)
	return article != "" && grammar.GetFirstToken(core).IsCapitalized()
}

func isVerb(term string) bool { return grammar.IsInfinitive(grammar.GetFirstToken(term)) }
