package grammar

import (
	"regexp"
	"slices"
	"strings"
)

var (
	// deicticWords always point outside the sentence, to the text before or to the classroom.
	deicticWords = NewWordSet(`cet cette ces cela ceci ça celui-ci celle-ci ceux-ci celles-ci celui-là ici là
		ci-dessus ci-dessous ci-contre précédent précédente précédents précédemment suivant suivante suivants suivantes
		doc je j' tu vous votre vos mon ma mes ton ta tes`)
	// anaphoricWords need a noun earlier in the sentence.
	anaphoricWords = NewWordSet(`il elle ils elles lui eux son sa ses leur leurs y c' celui celle ceux celles
		autre autres tel telle tels telles chacun chacune`)
	relativePronouns = NewWordSet("qui que qu' dont")

	impersonalPattern = regexp.MustCompile(`^(?i)il (?:ne |n')?(?:y a|faut|existe|suffit|convient|` +
		`est (?:pas )?(?:donc )?(?:possible|impossible|nécessaire|interdit|important|difficile|facile|essentiel) (?:de|d'|qu))`)
	quotationPattern    = regexp.MustCompile(`«[^»]*»|"[^"]*"`)
	relativeTimePattern = regexp.MustCompile(`(?i)la même année|le même jour|le lendemain|la veille|plus tard|plus tôt|ans après|l'année d'après`)
)

// IsSelfContained reports whether text can be read without the sentences around it: it has no
// demonstrative, and no pronoun or possessive ahead of every noun that it could stand for.
func IsSelfContained(text string) bool {
	text = quotationPattern.ReplaceAllString(text, "Citation")
	if relativeTimePattern.MatchString(text) {
		return false
	}
	tokens := Tokenize(text)
	hasAntecedent, hasSeenVerb := false, false
	for index, token := range tokens {
		next := GetToken(tokens, index+1)
		isImpersonal := impersonalPattern.MatchString(text[token.Start:]) || token.Lower == "y" && next.Lower == "a"
		switch {
		case deicticWords[token.Lower], token.Lower == "ce" && next.IsContentWord() && next.Lower != "sont":
			return false
		case isImpersonal, strings.HasPrefix(token.Lower, "ce") && relativePronouns[next.Lower]:
		case anaphoricWords[token.Lower] || token.Lower == "ce":
			if !hasAntecedent || !hasSeenVerb && isUnboundBeforeVerb(tokens, index) {
				return false
			}
		case IsFiniteVerb(tokens, index):
			if !hasSeenVerb && isObjectPronoun(tokens, index-1) {
				return false
			}
			hasSeenVerb = true
		case token.Text == ":":
			hasSeenVerb = hasAntecedent
		case token.IsContentWord() && !slices.Contains(monthNames, token.Lower):
			hasAntecedent = true
		}
	}
	return true
}

// isUnboundBeforeVerb reports whether the anaphoric word at index, ahead of the main verb, is a
// pronoun or opens the subject. Neither can stand for a noun of an opening phrase.
func isUnboundBeforeVerb(tokens []Token, index int) bool {
	previous := GetToken(tokens, index-1)
	if tokens[index].Lower == "c'" || tokens[index].Lower == "ce" {
		return GetToken(tokens, 0).IsPreposition()
	}
	return pronouns[tokens[index].Lower] && !previous.IsSubordinator() && !previous.IsPreposition() ||
		previous.Text == "," || previous.IsDeterminer()
}

func isObjectPronoun(tokens []Token, index int) bool {
	return objectArticles[GetToken(tokens, index).Lower]
}
