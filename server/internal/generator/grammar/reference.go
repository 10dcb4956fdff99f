package grammar

import (
	"regexp"
	"slices"
	"strings"
)

var (
	// deicticWords always point outside the sentence, to the text before or to the classroom.
	deicticWords = NewWordSet(`cela celà ceci ça celui-ci celle-ci ceux-ci celles-ci celui-là ici là
		ci-dessus ci-dessous ci-contre précédent précédente précédents précédemment suivant suivante suivants suivantes
		doc je j' tu vous votre vos mon ma mes ton ta tes`)
	// anaphoricWords need a noun earlier in the sentence.
	anaphoricWords = NewWordSet(`il elle ils elles lui eux son sa ses leur leurs y c' ce celui celle ceux celles
		autre autres tel telle tels telles chacun chacune`)
	firstPersonWords = NewWordSet("je mon ma mes")
	demonstratives   = NewWordSet("ce cet cette ces")
	relativePronouns = NewWordSet("qui que qu' dont")

	impersonalPattern = regexp.MustCompile(`^(?i)il (?:ne |n')?(?:y a|faut|existe|suffit|convient|arrive qu|(?:doit|peut)(?: pas)? y avoir|` +
		`est (?:pas )?(?:donc )?(?:possible|impossible|nécessaire|interdit|important|difficile|facile|essentiel) (?:de|d'|qu))`)
	quotationPattern     = regexp.MustCompile(`«[^»]*»|"[^"]*"`)
	backReferencePattern = regexp.MustCompile(`(?i)la même année|le même jour|le lendemain|la veille|plus tard|plus tôt|ans après|après quelques|(?:semaines|jours|années|mois) suivante?s|l'année d'après`)
)

// IsSelfContained reports whether text can be read without the sentences around it: it has no
// demonstrative, and no pronoun or possessive ahead of every noun that it could stand for.
func IsSelfContained(text string) bool {
	text = quotationPattern.ReplaceAllString(text, "Citation")
	if backReferencePattern.MatchString(text) {
		return false
	}
	tokens := Tokenize(text)
	seenNouns := WordSet{}
	hasSeenVerb := false
	// An object pronoun cannot stand for the subject: "Staline parvient à le chasser".
	isSubjectOnlyNoun := false
	for index, token := range tokens {
		next := GetToken(tokens, index+1)
		isImpersonal := token.Lower == "il" && impersonalPattern.MatchString(text[token.Start:]) ||
			token.Lower == "y" && (next.Lower == "a" || next.Lower == "avoir")
		// The "je" of "ce que je dois faire" is anyone.
		isGeneric := firstPersonWords[token.Lower] && strings.Contains(text[:token.End], "ce que je")
		switch {
		case token.isNominalized, isImpersonal, isGeneric, token.Lower == "suivant" && next.IsDeterminer(), strings.HasPrefix(token.Lower, "ce") && relativePronouns[next.Lower]:
		case demonstratives[token.Lower] && next.IsContentWord() && next.Lower != "sont":
			if !seenNouns[next.Lower] && !strings.HasPrefix(text[token.Start:], "ce jour ") {
				return false
			}
		case deicticWords[token.Lower], isNounOmitted(tokens, index):
			return false
		case isObjectPronoun(tokens, index) && isSubjectOnlyNoun:
			return false
		case anaphoricWords[token.Lower], isObjectPronoun(tokens, index):
			if len(seenNouns) == 0 || !hasSeenVerb && isUnboundBeforeVerb(tokens, index) {
				return false
			}
		case IsFiniteVerb(tokens, index):
			isSubjectOnlyNoun = !hasSeenVerb && !strings.Contains(text[:token.Start], ",")
			hasSeenVerb = true
		case token.Text == ":":
			hasSeenVerb = len(seenNouns) > 0
		case token.IsContentWord() && !IsInfinitive(token) && !slices.Contains(monthNames, token.Lower):
			seenNouns[token.Lower], isSubjectOnlyNoun = true, false
		}
	}
	return true
}

// isUnboundBeforeVerb reports whether the anaphoric word at index, ahead of the main verb, is a
// pronoun or opens the subject. Neither can stand for a noun of an opening phrase.
func isUnboundBeforeVerb(tokens []Token, index int) bool {
	token, previous := tokens[index], GetToken(tokens, index-1)
	switch {
	case token.Lower == "c'" || token.Lower == "ce":
		return tokens[0].IsPreposition()
	case pronouns[token.Lower] || objectArticles[token.Lower] && token.Lower != "leur":
		return !previous.IsSubordinator() && !previous.IsPreposition()
	}
	const firstComplementIndex = 3
	// A possessive is bound in "le roi et ses ministres", and not in "l'étude de ses os".
	return previous.Text == "," || previous.IsDeterminer() ||
		previous.Lower == "de" && tokens[0].IsDeterminer() && index == firstComplementIndex
}

// isObjectPronoun tells the "le" of "il le voit" and of "pour le voir" from the article.
func isObjectPronoun(tokens []Token, index int) bool {
	next := GetToken(tokens, index+1)
	return objectArticles[tokens[index].Lower] &&
		(IsFiniteVerb(tokens, index+1) || IsInfinitive(next) && !CategoryNouns[next.Lower])
}

// isNounOmitted reports the "deux" of "entre les deux".
func isNounOmitted(tokens []Token, index int) bool {
	next := GetToken(tokens, index+1)
	return tokens[index].Lower == "deux" && GetToken(tokens, index-1).IsDeterminer() &&
		(!next.IsContentWord() && next.Lower != "plus" || IsFiniteVerb(tokens, index+1))
}
