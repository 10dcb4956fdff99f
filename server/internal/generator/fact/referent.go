package fact

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/grammar"
)

// ellipsisPattern matches a subject whose noun is in an earlier sentence: "l'une des plus connues".
var ellipsisPattern = regexp.MustCompile(`^(?:l'une?|une?) d(?:es|'entre) |^l(?:e|a|es) (?:plus|moins) \pL+$`)

// isVagueSubject reports a subject such as "le problème", which only its context identifies.
func isVagueSubject(subject string) bool {
	article, core := grammar.SplitArticle(subject)
	head := grammar.GetHeadNoun(subject)
	isOrdinal := strings.HasPrefix(core, "premi") || strings.HasPrefix(core, "second") || strings.HasPrefix(core, "derni") ||
		strings.HasPrefix(core, "deuxi")
	// "L'homme" and "les hommes" are mankind.
	if core == "homme" || core == "hommes" {
		return false
	}
	return head == "" && subject != "on" && subject != "il" || ellipsisPattern.MatchString(subject) ||
		strings.HasPrefix(article, "l") && (grammar.CountWords(core) == 1 && (grammar.VagueNouns.HasNoun(head) || isOrdinal) ||
			isOrdinal && grammar.VagueNouns.HasNoun(head) && grammar.CountWords(core) == 2)
}

// hasUnexplainedNoun reports a phrase of current, such as "la crise", that may stand for something named
// earlier, unless it is a notion or the title or shown, the text before current, has its noun.
func (reader *extractor) hasUnexplainedNoun(current statement, shown string) bool {
	// A sentence that defines a notion is about any instance of its nouns.
	if reader.isAboutNotion(current) && definingPredicatePattern.MatchString(current.clause.GetPredicate()) {
		return false
	}
	return slices.ContainsFunc(grammar.FindBareDefiniteNouns(current.text), func(noun grammar.Token) bool {
		isTerm := slices.ContainsFunc(current.mentions, func(named mention) bool {
			return named.isNotion() && named.phrase.Start <= noun.Start && noun.Start < named.phrase.End
		})
		return !isTerm && !grammar.Mentions(reader.title+" "+shown+" "+current.text[:noun.Start], noun.Text)
	})
}

var definingPredicatePattern = regexp.MustCompile(`^(?:(?:est|sont) (?:une? |des |l[ea]s? |l'|ce )|désign|correspond|consist|se défini|signifie)`)

// summaryNouns, without a modifier, stand for something named earlier even inside a definition.
var summaryNouns = grammar.NewWordSet("île archipel terme mot expression formule thèse phénomène affaire argument objection dispositif épisode doctrine paradoxe")

// hasSummaryNoun reports a phrase of text such as "le phénomène" that neither text nor the title explains.
func (reader *extractor) hasSummaryNoun(text string) bool {
	return !reader.isQuantitative && slices.ContainsFunc(grammar.FindBareDefiniteNouns(text), func(noun grammar.Token) bool {
		return summaryNouns[noun.Lower] && !grammar.Mentions(reader.title+" "+text[:noun.Start], noun.Text)
	})
}
