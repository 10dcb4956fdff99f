package quiz

import (
	"slices"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/fact"
	"buvard/server/internal/generator/grammar"
)

// termFormatter writes a term as an option, and reports whether it fits the question.
type termFormatter func(core string, agreement grammar.Agreement) (string, bool)

// listWrongTerms returns terms of the kind of current's that clue cannot describe: its siblings in
// the curriculum, those of the lesson first, then the other terms that the lesson defines or uses.
func (writer *Writer) listWrongTerms(current fact.Fact, clue string, format termFormatter) []string {
	const absentPenalty, unrelatedPenalty = 0.8, 1.5
	_, answer := grammar.SplitArticle(current.Term)
	var candidates []candidate
	add := func(core string, agreement grammar.Agreement, distance float64, isSafe func() bool) {
		if text, isFitting := format(core, agreement); isFitting {
			candidates = append(candidates, candidate{text: text, distance: distance + computeLengthRatio(answer, core), isSafe: func() bool {
				return !grammar.Mentions(clue, core) && !grammar.Mentions(answer, core) && !grammar.Mentions(core, answer) && isSafe()
			}})
		}
	}
	for _, sibling := range current.ListedTerm.ListSiblings() {
		isInLesson := slices.ContainsFunc(writer.analysis.Notions, sibling.IsSynonymOf)
		add(sibling.Core, sibling.Agreement, absentPenalty*penalize(!isInLesson), func() bool { return true })
	}
	for _, other := range writer.factsByKind[fact.Definition] {
		_, core := grammar.SplitArticle(other.Term)
		if isSameKind(current, other) && !other.ListedTerm.IsSynonymOf(current.ListedTerm) && (current.Kind != fact.Gap || current.IsExplained) {
			distance := unrelatedPenalty*penalize(current.ListedTerm.IsListed()) + penalize(other.Heading != current.Heading)
			add(core, grammar.GetAgreement(other.Term), distance, func() bool {
				return !couldBeSynonyms(current, other) && !grammar.Mentions(other.Answer, answer)
			})
		}
	}
	if len(current.ListedTerm.ListSiblings()) == 0 && !isName(current.Term) && !isVerb(current.Term) {
		for _, notion := range writer.analysis.Notions {
			if notion.Kind == curriculum.Idea && (current.Kind != fact.Gap || current.IsExplained) {
				add(notion.Core, notion.Agreement, unrelatedPenalty, func() bool { return !grammar.SharesStem(notion.Core, current.Source) })
			}
		}
	}
	return writer.rankCandidates(candidates)
}

// isSameKind compares the kinds of two listed terms, and otherwise their forms.
func isSameKind(left, right fact.Fact) bool {
	if left.ListedTerm.IsListed() && right.ListedTerm.IsListed() {
		return left.ListedTerm.Kind == right.ListedTerm.Kind
	}
	return isName(left.Term) == isName(right.Term) && isPeople(left) == isPeople(right) && isVerb(left.Term) == isVerb(right.Term)
}

func isName(term string) bool {
	article, core := grammar.SplitArticle(term)
	return article != "" && grammar.GetFirstToken(core).IsCapitalized()
}

func isPeople(current fact.Fact) bool {
	return current.ListedTerm.Kind == curriculum.People || strings.HasPrefix(current.Question, "Qui ")
}

func isVerb(term string) bool { return grammar.IsInfinitive(grammar.GetFirstToken(term)) }
