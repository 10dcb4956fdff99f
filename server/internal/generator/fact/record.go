package fact

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/grammar"
)

// rankedPhrasePattern captures the noun of a phrase that has a single referent: "le premier port du monde".
var rankedPhrasePattern = regexp.MustCompile(`^l(?:e|a) (?:(?:premier|première|plus \pL+) (\p{Ll}+)|(\p{Ll}+) l(?:e|a) plus \pL+) \S+`)

// extractRecord asks what holds the first rank: "Shanghai est le premier port du monde".
func (reader *extractor) extractRecord(current statement) (Fact, bool) {
	const maxHolderWordCount, minRankStemCount = 4, 3
	clause := current.clause
	if !current.hasClause || !current.isSelfContained || !reader.isHistory || !clause.HasCopula() || clause.Clitics != "" || clause.Lead != "" {
		return Fact{}, false
	}
	holder, rank := clause.Subject, clause.CutComplement()
	isHolderPrecise := holder != strings.ToLower(holder)
	if rankedPhrasePattern.MatchString(holder) {
		holder, rank = rank, holder
		isHolderPrecise = definiteOpeningPattern.MatchString(grammar.Capitalize(holder)) || holder != strings.ToLower(holder)
	}
	match := rankedPhrasePattern.FindStringSubmatch(rank)
	if match == nil || !isHolderPrecise || strings.Contains(rank, " et ") || current.isRestated || !grammar.IsNounPhrase(holder) || grammar.CountWords(holder) > maxHolderWordCount {
		return Fact{}, false
	}
	noun := match[1] + match[2]
	question := grammar.GetAgreement(rank).Inflect("Quel", "Quelle") + " " + clause.Verb + " " + rank + " ?"
	found := Fact{Kind: Relation, Term: "Quel", Question: question, Answer: holder, Priority: MediumPriority}
	return found, grammar.IsNoun(noun) && !grammar.VagueNouns.HasNoun(noun) && !grammar.EvaluationNouns.HasNoun(noun) &&
		!grammar.PersonNouns.HasNoun(noun) && len(grammar.ListStems(rank)) >= minRankStemCount
}
