package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/curriculum"
	"buvard/server/internal/generator/grammar"
)

// innerCapitalPattern matches a name, which is an example rather than a meaning.
var innerCapitalPattern = regexp.MustCompile(`[ ']\p{Lu}`)

// AskForTerm words the question that gives the meaning of a Definition and asks for its term. It
// reports false when the meaning is too short to tell, or gives the term away.
func (current Fact) AskForTerm() (string, bool) {
	const minWordCount, minStemCount = 4, 3
	stemCount := len(grammar.ListStems(current.Answer))
	isShortGloss := current.ListedTerm.IsKey() && stemCount > 1 && !innerCapitalPattern.MatchString(current.Answer)
	isTelling := (grammar.CountWords(current.Answer) >= minWordCount || isShortGloss) && (stemCount >= minStemCount || !judgementPattern.MatchString(current.Answer))
	if current.Kind != Definition || !isTelling || len(current.Answer) > maxPassageLength || current.RevealsTerm() {
		return "", false
	}
	if current.IsMeaningSentence() && current.ListedTerm.Kind != curriculum.Idea && current.ListedTerm.IsListed() {
		return "", false // A sentence about a people or an event tells of it, and does not identify it.
	}
	quotedMeaning := grammar.Quote(grammar.FormatSentence(current.Answer))
	switch {
	case conditionOpeningPattern.MatchString(current.Answer) && !grammar.IsSentence(current.Answer):
		condition, _, _ := strings.Cut(cutAtClause(current.Answer), ", ce qu")
		return "De quoi parle-t-on " + condition + " ?", true
	case current.IsMeaningSentence():
		return "Quel terme correspond à la description suivante ? " + quotedMeaning, true
	}
	return "Quel terme correspond à la définition suivante ? " + quotedMeaning, true
}

// IsMeaningSentence reports a Definition whose meaning is a clause rather than a phrase.
func (current Fact) IsMeaningSentence() bool {
	return !current.IsReference && (grammar.IsSentence(current.Answer) || grammar.GetFirstToken(current.Answer).IsSubordinator())
}

// RevealsTerm reports whether the meaning of a Definition repeats the word that sets its term apart, the last one.
func (current Fact) RevealsTerm() bool {
	return grammar.Mentions(current.Answer, getLastWord(current.Term)) || current.isMeaningExpansion()
}

func getLastWord(phrase string) string { return phrase[strings.LastIndexAny(phrase, " '")+1:] }

// isMeaningExpansion reports a meaning that spells out its acronym.
func (current Fact) isMeaningExpansion() bool {
	_, core := grammar.SplitArticle(current.Term)
	if !acronymPattern.MatchString(core) {
		return false
	}
	_, isSpeltOut := readAcronym(core, current.Answer)
	return isSpeltOut
}
