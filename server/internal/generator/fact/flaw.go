package fact

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/generator/grammar"
)

// Lengths past which a question or an answer no longer fits a card, in bytes.
const (
	maxQuestionLength = 360
	maxAnswerLength   = 340
)

// markupPattern matches LaTeX and wiki markup, which a card would show as it is.
var markupPattern = regexp.MustCompile(`\\\pL|\$\$|\(\(\pL{2}|~~|//`)

// removeFlawedFacts drops the flawed facts. A flawed definition of a listed term still shows that the lesson teaches it.
func (reader *extractor) removeFlawedFacts(facts []Fact) []Fact {
	var kept []Fact
	for _, current := range facts {
		isFlawed := reader.isFlawed(current)
		if isFlawed && current.Kind == Definition && current.ListedTerm.Definition != "" {
			current = convertToTermUse(current)
			isFlawed = reader.isFlawed(current)
		}
		if !isFlawed {
			kept = append(kept, current)
		}
	}
	return kept
}

// isFlawed reports a fact that is oversized, holds markup, gives its answer away or quotes a faulty sentence.
func (reader *extractor) isFlawed(current Fact) bool {
	if current.Kind == termUse {
		return markupPattern.MatchString(current.Source)
	}
	return len(current.Question) > maxQuestionLength || len(current.Answer) > maxAnswerLength || current.Answer == "" ||
		!grammar.IsBalanced(current.Question) || markupPattern.MatchString(current.Question+current.Answer) ||
		givesAnswerAway(current) || isAnswerIncomplete(current) || reader.hasFalseTerm(current) || reader.hasFaultyMeaning(current) ||
		reader.title != "" && getPhraseKey(current.Source) == getPhraseKey(reader.title) || reader.isIllFormed(current)
}

// isIllFormed reports shorthand where prose is expected, and a sentence with a grammar mistake.
// A definition is worth its card despite a mistake.
func (reader *extractor) isIllFormed(current Fact) bool {
	switch {
	case reader.isQuantitative || reader.language != "" || current.Kind == Property && current.Term != "":
		return false
	case current.Kind == Definition, current.Kind == Note, current.Kind == Enumeration:
		return grammar.HasShorthand(current.Term + " " + current.Answer)
	}
	return !grammar.IsWellFormed(strings.ReplaceAll(current.Question, Blank, "x")) || !grammar.IsWellFormed(current.Answer)
}

// removeRepeatedFacts keeps the first card of each question, and the first definition of each term.
func removeRepeatedFacts(facts []Fact) []Fact {
	seenKeys := map[string]bool{}
	return slices.DeleteFunc(facts, func(current Fact) bool {
		key := frenchtext.Fold(current.Question)
		if current.Kind == Definition || current.Kind == Description {
			key = getPhraseKey(current.Term)
		}
		isRepeated := seenKeys[key]
		seenKeys[key] = true
		return isRepeated
	})
}

func givesAnswerAway(current Fact) bool {
	if current.Kind == Translation || current.Kind == Property {
		return frenchtext.Fold(current.Term) == frenchtext.Fold(current.Answer)
	}
	return grammar.Mentions(current.Question, current.Answer)
}

var (
	echoPattern = regexp.MustCompile(`^(?i:l[ea]s? mêmes? |au contraire |quelque chose de )`)
	// openingWords cannot end a phrase.
	openingWords   = grammar.NewWordSet("à de d' du des que qu' qui dont par pour dans sur et ou le la les l' une aux au ont")
	numeralPattern = regexp.MustCompile(`^[IVX]+$`)
)

// hasFalseTerm reports a definition of a section number, of a part of the page, of a verb with its object, or of "le mot".
func (reader *extractor) hasFalseTerm(current Fact) bool {
	const maxVerbWordCount = 2
	if current.Kind != Definition && current.Kind != Note {
		return false
	}
	_, core := grammar.SplitArticle(current.Term)
	first := grammar.GetFirstToken(core)
	isVerbPhrase := grammar.IsInfinitive(first) && !grammar.IsFrequentNoun(first.Lower) && !current.ListedTerm.IsListed() && !reader.isQuantitative &&
		(core != current.Term || grammar.CountWords(core) > maxVerbWordCount)
	isPageLabel := pageLabelPattern.MatchString(core) || numeralPattern.MatchString(core)
	return isPageLabel || isVerbPhrase || !current.ListedTerm.IsListed() && reader.hasSummaryNoun(current.Term)
}

// hasFaultyMeaning reports a definition that stops inside a clause, or whose pronoun stands for nothing in it.
func (reader *extractor) hasFaultyMeaning(current Fact) bool {
	if current.Kind != Definition || reader.isQuantitative || reader.language != "" {
		return false
	}
	const maxKindStemCount = 2
	// In "X est un arbitrage : …", a bare kind leads to a comment.
	opening, comment, _ := grammar.CutAtColon(current.Answer)
	if current.isFromProse && len(grammar.ListStems(opening)) <= maxKindStemCount && grammar.HasFiniteVerb(comment) {
		return true
	}
	if grammar.IsSentence(current.Answer) {
		return false
	}
	isCut := cutRelativeClausePattern.MatchString(current.Answer) && grammar.HasUnfinishedClause(current.Answer) && !strings.Contains(current.Source, current.Answer+".")
	return isCut || current.isFromProse && danglingWordPattern.MatchString(current.Answer) || secondSubjectPattern.MatchString(current.Answer) || hasUnboundPronoun(cutAtClause(current.Answer))
}

var (
	cutRelativeClausePattern = regexp.MustCompile(` (?:l(?:e|a|es)quel\pL*|où|dont|que) [^,]+, `)
	// danglingWordPattern matches "ainsi", or a pronoun or a possessive that comes too early in a meaning to have an antecedent there.
	danglingWordPattern = regexp.MustCompile(` ainsi [^q]|^(?:\S+ ){2,8}qui (?:lui|leur|l[ea]s?) |^(?:\S+ ){2,4}à (?:son|sa|ses|leurs?) `)
	// secondSubjectPattern matches a second subject that shares the verb: "un flux et la dette un stock".
	secondSubjectPattern = regexp.MustCompile(`^(?:\S+ ){2,4}et l(?:[ea]s? |')\pL+,? (?:une?|l[ea]) `)
)

var pageLabelPattern = regexp.MustCompile(`^(?:texte|extrait|citation|document) d(?:e |')\p{Lu}| (?:exemple|leçon)$`)

// isAnswerIncomplete reports an answer that stops before its list, or that leans on the sentence before.
func isAnswerIncomplete(current Fact) bool {
	tokens := grammar.Tokenize(current.Answer)
	last := grammar.GetToken(tokens, len(tokens)-1)
	isCut := len(tokens) > 1 && openingWords[last.Text]
	// A relative clause alone can only define an adjective.
	isDangling := grammar.GetToken(tokens, 0).Lower == "qui" && current.Kind != Definition
	return current.Kind != Translation && current.Kind != Enumeration && (isCut || isDangling || echoPattern.MatchString(current.Answer))
}
