package grammar

import "strings"

var (
	referringWordSections = readLexiconSections("referring-words.txt")
	genericSingularNouns  = NewWordSet(referringWordSections["generic-singular"])
	anaphoricPluralNouns  = NewWordSet(referringWordSections["anaphoric-plural"])
	relationalAdjectives  = NewWordSet(referringWordSections["relational-adjectives"])

	definiteArticles = NewWordSet("le la l' les du au aux")
	// nounComplementOpeners say which instance of the noun before them is meant.
	nounComplementOpeners = NewWordSet(`de d' du des qui que qu' dont où selon entre contre « "`)
)

// FindBareDefiniteNouns returns the nouns of text whose definite article may point at an earlier
// sentence: they have no complement, and are not known to be generic. Quotations and attributes are left out.
func FindBareDefiniteNouns(text string) []Token {
	var nouns []Token
	var tracker nestingTracker
	tokens := Tokenize(text)
	for index, token := range tokens {
		if tracker.advance(token); tracker.isNested() || !definiteArticles[token.Lower] || introducesName(GetToken(tokens, index-1)) {
			continue
		}
		nounIndex := index + 1
		if startsNounPhrase(tokens, nounIndex) && GetToken(tokens, nounIndex+1).IsContentWord() {
			nounIndex++
		}
		if isCommonNoun(tokens, nounIndex) && !isIdentified(tokens, index, nounIndex) && mayBeAnaphoric(token, tokens[nounIndex]) {
			nouns = append(nouns, tokens[nounIndex])
		}
	}
	return nouns
}

// introducesName reports a word after which a definite phrase says what something is: "est le chien", "appelée la garenne".
func introducesName(token Token) bool {
	return copulas[token.Text] || namingVerbPattern.MatchString(token.Lower)
}

func isCommonNoun(tokens []Token, index int) bool {
	token := GetToken(tokens, index)
	isVerb := IsFiniteVerb(tokens, index) || (IsInfinitive(token) || IsVerbForm(token)) && !IsNoun(token.Lower)
	return token.IsContentWord() && !token.IsCapitalized() && !token.IsNumber() && !isVerb
}

// isIdentified reports a name, a superlative or a complement after the noun. Outside the subject, an adjective is enough.
func isIdentified(tokens []Token, articleIndex, nounIndex int) bool {
	index := nounIndex + 1
	for isModifier(tokens, index) && !tokens[index].IsCapitalized() {
		index++
	}
	next, afterNext := GetToken(tokens, index), GetToken(tokens, index+1)
	isSuperlative := next.IsDeterminer() && (afterNext.Lower == "plus" || afterNext.Lower == "moins") && GetToken(tokens, index+3).IsPreposition()
	isDescribed := index > nounIndex+1 && hasVerbBefore(tokens, articleIndex) || IsParticiple(next) && afterNext.IsPreposition()
	isRestriction := strings.HasPrefix(next.Lower, "qu") && afterNext.IsPreposition()
	return next.IsCapitalized() || next.IsNumber() || nounComplementOpeners[next.Lower] && !isRestriction || strings.Contains(afterNext.Lower, "quel") || isSuperlative || isDescribed
}

func mayBeAnaphoric(article, noun Token) bool {
	if pluralDeterminers[article.Lower] {
		return anaphoricPluralNouns.HasNoun(noun.Lower)
	}
	return !genericSingularNouns[noun.Lower]
}

// isRelationalAdjective reports whether the lower-case word is a form of an adjective such as "voisin" or "concerné".
func isRelationalAdjective(word string) bool {
	singular := strings.TrimSuffix(word, "s")
	return relationalAdjectives[word] || relationalAdjectives[singular] || relationalAdjectives[strings.TrimSuffix(singular, "e")]
}
