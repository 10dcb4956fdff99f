package grammar

import (
	"regexp"
	"strings"
)

// shorthandPattern matches the signs of note-taking, markup, and references to a page or a line.
var shorthandPattern = regexp.MustCompile(`[→↗↘⇒➔#\[\]{}|<>=*_]| [+/&] |\( ?\?|\b(?:[lp]|doc|cf)\. ?\d|\bs/o\b|\bP ?\d\d`)

// HasShorthand reports whether text holds signs that only make sense in a notebook: arrows, "=", "l. 12".
func HasShorthand(text string) bool { return shorthandPattern.MatchString(text) }

// interruptionPattern matches "ex :", and a stop or a suspension in mid-sentence.
var interruptionPattern = regexp.MustCompile(`(?i:\bex\b ?[.:])|\.\.\. ?\pL|\p{Ll}{4}\. \p{Ll}`)

// IsWellFormed reports whether text reads as edited prose: no shorthand, no sentence run into the
// next, and no determiner that disagrees with its noun.
func IsWellFormed(text string) bool {
	if HasShorthand(text) || interruptionPattern.MatchString(RemoveAsides(text)) || !IsBalanced(text) || countClauses(text).hasStrayVerb {
		return false
	}
	tokens := Tokenize(quotationPattern.ReplaceAllString(text, "Citation"))
	for index := range tokens {
		if startsRunOnSentence(tokens, index) || disagreesWithNoun(tokens, index) || isMisspeltVerb(tokens, index) {
			return false
		}
	}
	return true
}

// startsRunOnSentence reports a capitalised function word in mid-sentence that opens no title.
func startsRunOnSentence(tokens []Token, index int) bool {
	token, previous, next := tokens[index], GetToken(tokens, index-1), GetToken(tokens, index+1)
	return token.IsCapitalized() && !token.IsContentWord() && len(token.Text) > 1 && token.Text != strings.ToUpper(token.Text) &&
		next.IsWord() && !next.IsCapitalized() && (previous.IsContentWord() && !IsFiniteVerb(tokens, index-1) || previous.Text == ")")
}

var (
	singularOnlyDeterminers = NewWordSet("un une du au cet cette chaque")
	pluralOnlyDeterminers   = NewWordSet("des aux ces ses leurs nos plusieurs")
	masculineOnlyArticles   = NewWordSet("un du au")
)

// disagreesWithNoun reports a determiner before a listed noun of another number or gender: "des concept".
func disagreesWithNoun(tokens []Token, index int) bool {
	determiner, noun := tokens[index].Lower, GetToken(tokens, index+1).Text
	isMasculine, isFeminine := masculineNouns.HasNoun(noun), feminineNouns.HasNoun(noun)
	if !isMasculine && !isFeminine || IsAdjective(noun) || strings.Contains(noun, "-") || strings.HasSuffix(noun, "z") {
		return false
	}
	return pluralOnlyDeterminers[determiner] && ToSingular(noun) == noun ||
		singularOnlyDeterminers[determiner] && IsPluralNoun(noun) && !finiteVerbs[noun] ||
		masculineOnlyArticles[determiner] && isFeminine && !isMasculine && !finiteVerbs[noun]
}

// isMisspeltVerb reports an infinitive or a present for a participle ("ils ont crée"), or "a" for "à" before an infinitive.
func isMisspeltVerb(tokens []Token, index int) bool {
	token, next := tokens[index], GetToken(tokens, index+1)
	isAuxiliary := token.Text == "a" || token.Text == "ont" || token.Text == "sont" || token.Text == "été"
	isPresentForPast := (token.Text == "ont" || token.Text == "été") && strings.HasSuffix(next.Text, "e") && finiteVerbs[next.Text] &&
		!IsNoun(next.Text) && !IsAdjective(next.Text)
	return isAuxiliary && IsInfinitive(next) && strings.HasSuffix(next.Text, "er") || isPresentForPast
}

// clauseCount is what the first part of a text, up to a colon or a semicolon, holds.
type clauseCount struct {
	mainVerbCount int
	// openClauseCount counts the subordinate clauses that still lack their verb.
	openClauseCount int
	// hasStrayVerb reports a second main verb that nothing links to the first.
	hasStrayVerb bool
}

func countClauses(text string) clauseCount {
	tokens := Tokenize(quotationPattern.ReplaceAllString(RemoveAsides(text), "Citation"))
	var count clauseCount
	isLinked := true
	for index, token := range tokens {
		switch {
		case token.Text == ":" || token.Text == ";":
			return count
		case opensClause(tokens, index):
			count.openClauseCount++
		case token.Text == "," || token.Text == "-" || token.Text == "." || conjunctions[token.Lower] || token.IsSubordinator():
			isLinked = true
		case !IsFiniteVerb(tokens, index):
		case count.openClauseCount > 0:
			count.openClauseCount--
		case GetToken(tokens, index-1).Lower != "et" || count.mainVerbCount > 0:
			count.mainVerbCount++
			count.hasStrayVerb = count.hasStrayVerb || !isLinked && (auxiliaries[token.Lower] || !IsNoun(token.Lower) && !IsAdjective(token.Lower))
			isLinked = false
		}
	}
	return count
}

// opensClause tells a subordinator from the "que" or the "comme" of a comparison or a restriction.
func opensClause(tokens []Token, index int) bool {
	word, previous := tokens[index].Lower, GetToken(tokens, index-1)
	if word == "que" || word == "qu'" || word == "comme" || word == "si" {
		isGoverned := word != "comme" && word != "si" && IsFiniteVerb(tokens, index-1) && !strings.HasPrefix(GetToken(tokens, index-2).Lower, "n")
		return index == 0 || isGoverned || previous.Lower == "parce" || startsClause(tokens, index+1)
	}
	return tokens[index].IsSubordinator() && word != "parce" && word != "tandis"
}

// IsSentence reports whether text has a conjugated verb outside its subordinate clauses.
func IsSentence(text string) bool { return countClauses(text).mainVerbCount > 0 }

// HasUnfinishedClause reports whether text stops inside a subordinate clause: "Marx prévoit qu'une société".
func HasUnfinishedClause(text string) bool { return countClauses(text).openClauseCount > 0 }
