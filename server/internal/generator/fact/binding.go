package fact

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/grammar"
)

var (
	// comparingPattern matches words that compare with something said before.
	comparingPattern = regexp.MustCompile(`^(?:Depuis|Avant|Après|Ailleurs|Là|Plus \pL+),|^L(?:es une?s|'une?) [^d]|, \pL+(?:-t)?-(?:il|elle)s?,|` +
		`mêmes? (?:époque|période|façon|manière|raison|logique|idée|esprit|sens|voie|chemin|sort|rôle|effet|fonction|question|conclusion|phénomène|problème)|` +
		`\b(?:semblables?|pareil(?:le)?s?|analogues?|plus loin|à nouveau|justement|inverse|effet voisin)(?: |,|$)|` +
		`d'une? autre (?:nature|ordre|genre|sorte|type|façon|manière)|(?:est|sont) (?:bien|beaucoup) (?:plus|moins) `)
	// comparisonTermPattern matches what a comparison is completed with, which makes it explicit.
	comparisonTermPattern = regexp.MustCompile(`(?:mêmes?|autre|plus|moins) [^,]* qu[e']|(?:semblables?|pareil(?:le)?s?|analogues?) (?:à|aux?) `)

	stressedPronouns    = grammar.NewWordSet("lui elle eux elles")
	subjectPronouns     = grammar.NewWordSet("il elle ils elles")
	singularPossessives = grammar.NewWordSet("son sa ses")
	pluralPossessives   = grammar.NewWordSet("leur leurs")
)

// mayReferBack reports a word that a noun of the sentence could explain, but that the sentence
// before explains as often. Only a word that agrees with the subject is taken to be bound.
func mayReferBack(current statement) bool {
	current.text = quotationPattern.ReplaceAllString(grammar.RemoveAsides(current.text), "x")
	if comparesWithEarlierText(current.text) {
		return true
	}
	if current.previous == "" && !current.isRestated {
		return false
	}
	tokens := grammar.Tokenize(current.text)
	for index := range tokens {
		if isLooselyBound(tokens, index, current) {
			return true
		}
	}
	return false
}

func comparesWithEarlierText(text string) bool {
	return comparingPattern.MatchString(text) && !comparisonTermPattern.MatchString(strings.ReplaceAll(cutAtClause(text), "parce qu", ""))
}

// isLooselyBound reports a pronoun or a possessive, at index, that the subject of current does not explain.
func isLooselyBound(tokens []grammar.Token, index int, current statement) bool {
	word, previous := tokens[index].Lower, grammar.GetToken(tokens, index-1)
	isSubjectPlural := grammar.IsPluralVerb(current.clause.Verb)
	switch {
	case word == "y":
		return previous.Lower != "il" && previous.Lower != "n'" && isInMainClause(current.text, tokens[index]) && !current.isRestated && !opensWithPlace(current)
	case stressedPronouns[word] && (previous.IsPreposition() || previous.Lower == "d'"):
		return current.isRestated || word != "eux" && current.clause.GetSubjectAgreement().GetPronoun() != strings.Replace(word, "lui", "il", 1)
	case subjectPronouns[word]:
		disagrees := current.hasClause && previous.Lower == "qu'" && strings.HasSuffix(word, "s") != isSubjectPlural
		return (current.isRestated || disagrees) && !impersonalPredicatePattern.MatchString(strings.TrimSpace(current.text[tokens[index].End:]))
	case singularPossessives[word]:
		return current.hasClause && isInMainClause(current.text, tokens[index]) && (isSubjectPlural || current.isRestated && previous.IsPreposition())
	case pluralPossessives[word]:
		return current.hasClause && isInMainClause(current.text, tokens[index]) && !isSubjectPlural && !hasPluralNoun(tokens[:index])
	}
	return false
}

// isInMainClause reports false past a relative pronoun or with a colon, where token may have a subject of its own.
func isInMainClause(text string, token grammar.Token) bool {
	return !strings.Contains(text, ":") && !hasSubordinateClause(text[:token.Start])
}

// opensWithPlace reports an opening phrase that "y" can stand for: "Dans les villes,".
func opensWithPlace(current statement) bool {
	return placePrepositions[grammar.GetFirstToken(current.clause.Lead).Lower] && len(grammar.FindDates(current.clause.Lead)) == 0
}

func hasPluralNoun(tokens []grammar.Token) bool {
	return slices.ContainsFunc(tokens, func(token grammar.Token) bool {
		return token.IsContentWord() && grammar.IsPluralNoun(token.Lower)
	})
}

// hasUnboundPronoun reports a pronoun in the relative clause of meaning that no person and no
// indefinite noun comes before: "l'aspect du sujet qu'il traite".
func hasUnboundPronoun(meaning string) bool {
	tokens := grammar.Tokenize(meaning)
	for index, token := range tokens {
		switch {
		case grammar.PersonNouns.HasNoun(token.Lower), token.IsCapitalized() && index > 0, indefiniteArticles[token.Lower], token.Lower == "chaque", token.Lower == "chacun":
			return false
		case singularPossessives[token.Lower] && grammar.GetToken(tokens, index-1).Lower == "que":
			return !strings.Contains(meaning[:token.Start], "même")
		case stressedPronouns[token.Lower] && grammar.GetToken(tokens, index-1).IsPreposition():
			return token.Lower != grammar.GetAgreement(meaning).GetPronoun()
		case subjectPronouns[token.Lower] && !impersonalPredicatePattern.MatchString(strings.TrimSpace(meaning[token.End:])):
			previous := grammar.GetToken(tokens, index-1).Lower
			return previous == "dont" || previous == "où" || strings.Contains(previous, "quel") || previous == "qu'" && grammar.GetToken(tokens, index-2).IsContentWord()
		}
	}
	return false
}
