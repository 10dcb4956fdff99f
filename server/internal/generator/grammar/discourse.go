package grammar

import (
	"regexp"
	"slices"
	"strings"
)

// MayReferBack reports a word that the sentence before explains more often than not, even though
// IsSelfContained finds no fault with it: a connector, a comparison, or an object pronoun before any colon.
func MayReferBack(sentence string) bool {
	sentence = quotationPattern.ReplaceAllString(RemoveAsides(sentence), "Citation")
	if linkingOpeningPattern.MatchString(sentence) || linkingPhrasePattern.MatchString(sentence) ||
		yearlessDatePattern.MatchString(sentence) && len(FindDates(sentence)) == 0 {
		return true
	}
	tokens := Tokenize(sentence)
	firstClauseLength := countFirstClauseTokens(tokens)
	colonIndex := len(Tokenize(SplitOutsideNesting(sentence, ClauseSeparators)[0]))
	for index := range tokens {
		isInFirstClause := index < firstClauseLength
		if comparesImplicitly(tokens, index) || index < colonIndex && isObliquePronoun(tokens, index) ||
			isInFirstClause && (isLinkingAdverb(tokens, index) || isNounlessSubject(tokens, index)) {
			return true
		}
	}
	return false
}

var (
	linkingOpeningPattern = regexp.MustCompile(`^(?:(?:Depuis|Avant|Après|Ailleurs|Là|Oui|Non|Au-dess\pL+|En (?:amont|aval|face)|Plus \pL+|Faute de mieux|Juste [^,]+|En (?:réponse|réaction|échange|retour)|Dans les \pL+ qui sui\pL+),|(?:Au |À l')(?:nord|sud|est|ouest|centre|cœur)(?:,| [^d])|S'\pL+(?:e|a|ent) l|Tout change|` +
		`(?:En amont|Aussi|Ainsi|Alors|Encore|Puis|Ensuite|Or|D'où|De là|Reste|Restent|Vient|Viennent|Voilà|Tel est|Telle est|Lui-même|Elle-même|Ou|Que) |Qu'|L(?:es une?s|'une?) [^d]|L[ea]s? voilà)`)
	linkingPhrasePattern = regexp.MustCompile(`\b(?:(?:plus|si|aussi) loin|un pas de plus|à nouveau|justement|encore (?:deux|trois|quelques|\d+)|au contraire|en amont|malgré tout|en conséquence|pour autant|de même|d'alors|le contraire|autrement \pL+|` +
		`(?:est|sont) (?:bien|beaucoup) (?:plus|moins) \pL+)(?: [^qd]|,|$)`)
	yearlessDatePattern = regexp.MustCompile(`(?:\d|1er|[Ee]n|[Ff]in|[Dd]ébut) ` + monthExpression + `\b`)
)

// findMainClauseVerb returns the index of the first finite verb that no subordinate clause holds, or -1.
func findMainClauseVerb(tokens []Token) int {
	openClauseCount := 0
	for index := range tokens {
		switch {
		case opensClause(tokens, index):
			openClauseCount++
		case !IsFiniteVerb(tokens, index):
		case openClauseCount == 0:
			return index
		default:
			openClauseCount--
		}
	}
	return -1
}

// countFirstClauseTokens returns how many tokens come before the clause that follows the main one.
func countFirstClauseTokens(tokens []Token) int {
	verbIndex := findMainClauseVerb(tokens)
	for index := verbIndex + 1; verbIndex >= 0 && index < len(tokens); index++ {
		token := tokens[index]
		isAfterObject := index > verbIndex+1
		if ClauseSeparators[token.Text] || isAfterObject && (token.IsSubordinator() || conjunctions[token.Lower]) {
			return index
		}
	}
	return len(tokens)
}

var linkingAdverbs = NewWordSet("alors ainsi aussi également ensuite autour ailleurs depuis lors même désormais déjà")

// isLinkingAdverb reports an adverb that adds to, or follows from, an earlier sentence. With a complement, it does neither.
func isLinkingAdverb(tokens []Token, index int) bool {
	word, next := tokens[index].Lower, GetToken(tokens, index+1)
	if isConjunction := isQue(next) && !IsFiniteVerb(tokens, index-1); !linkingAdverbs[word] || isConjunction {
		return false
	}
	switch word {
	case "depuis":
		return !next.IsWord() && !next.IsNumber() || IsParticiple(next)
	case "même":
		return IsFiniteVerb(tokens, index-1)
	case "désormais", "déjà":
		return !slices.ContainsFunc(tokens, Token.IsNumber)
	case "autour", "lors":
		return !strings.HasPrefix(next.Lower, "d")
	case "aussi":
		return GetToken(tokens, index-1).Lower != "mais" && (IsInfinitive(next) || !hasComparisonTerm(tokens, index)) && !strings.HasPrefix(next.Lower, "appel") && !strings.HasPrefix(GetToken(tokens, index-1).Lower, "appel")
	}
	return true
}

var (
	comparatives      = NewWordSet("plus moins davantage plutôt mieux pire")
	ordinals          = NewWordSet("premier première second seconde deuxième troisième quatrième dernier dernière")
	complementOpeners = NewWordSet("à au aux de d' du des que qu'")
)

// comparesImplicitly reports a comparison or a rank whose other term the sentence leaves out: "la même fièvre", "le second défi".
func comparesImplicitly(tokens []Token, index int) bool {
	token, previous, next := tokens[index], GetToken(tokens, index-1), GetToken(tokens, index+1)
	isIndefinite := previous.Lower == "un" || previous.Lower == "une" || previous.Lower == "de" || previous.Lower == "d'"
	switch word := ToSingular(token.Text); {
	case word == "même":
		return definiteArticles[previous.Lower] && !hasComparisonTerm(tokens, index) && !hasPluralOrPair(tokens[:index])
	case word == "autre":
		isNounRepeated := slices.ContainsFunc(tokens[:index], func(earlier Token) bool { return ToSingular(earlier.Lower) == ToSingular(next.Lower) })
		isContrast := previous.Lower == "tout" || next.Lower == "chose" || isIndefinite && next.IsContentWord() && !IsFiniteVerb(tokens, index+1)
		return isContrast && !isNounRepeated && !hasComparisonTerm(tokens, index)
	case word == "tel", word == "telle":
		return isIndefinite && next.IsContentWord()
	case comparatives[token.Text]:
		return isBareComparative(tokens, index) || isBareSuperlative(tokens, index)
	case isRelationalAdjective(token.Text):
		isAfterNoun := previous.IsContentWord() && (IsNoun(previous.Lower) || GetToken(tokens, index-2).IsDeterminer()) && !IsFiniteVerb(tokens, index-1)
		hasComplement := next.IsPreposition() && (next.Lower != "en" || IsParticiple(token)) || next.IsDeterminer() || hasComparisonTerm(tokens, index)
		return isAfterNoun && !IsFiniteVerb(tokens, index) && !hasComplement
	case ordinals[token.Text], index == 0 && ordinals[token.Lower]:
		return !next.IsContentWord() || IsFiniteVerb(tokens, index+1) || pointNouns.HasNoun(next.Lower)
	}
	return false
}

// isBareComparative reports, in the first clause, a comparative that no "que" completes: "Freud est plus indulgent".
func isBareComparative(tokens []Token, index int) bool {
	previous, next := GetToken(tokens, index-1), GetToken(tokens, index+1)
	isSuperlativeOrAmount := previous.IsDeterminer() || previous.Lower == "en" || previous.Lower == "de" || complementOpeners[next.Lower] && !IsNoun(GetToken(tokens, index+2).Lower) || next.Lower == "en" ||
		previous.Lower == "ou" || next.Lower == "ou" || previous.Lower == "au"
	isNegation := slices.ContainsFunc(tokens[:index], func(token Token) bool { return token.Lower == "ne" || token.Lower == "n'" })
	hasTerm := slices.ContainsFunc(tokens[index:], isQue)
	return index > 0 && index < countFirstClauseTokens(tokens) && !isSuperlativeOrAmount && !isNegation && !hasTerm
}

// isBareSuperlative reports a superlative without a noun or a complement: "Uruk, la plus grande, domine".
func isBareSuperlative(tokens []Token, index int) bool {
	before, after := GetToken(tokens, index-2), GetToken(tokens, index+2)
	isNounless := index < 2 || before.Text == "," || IsFiniteVerb(tokens, index-2)
	return definiteArticles[GetToken(tokens, index-1).Lower] && isNounless && (!after.IsWord() || IsFiniteVerb(tokens, index+2)) && !strings.HasSuffix(GetToken(tokens, index+1).Lower, "és")
}

// pointNouns name the points that a lesson goes through one after the other.
var pointNouns = NewWordSet(`argument aspect atout cas catégorie cause conception condition conséquence critère critique défi difficulté effet élément enjeu
	étape explication facteur fonction forme hypothèse idée limite logique moyen objection obstacle phase point problème raison réponse sens solution temps thèse type voie`)

// hasComparisonTerm reports a "que" soon after the word at index.
func hasComparisonTerm(tokens []Token, index int) bool {
	const maxDistance = 6
	return slices.ContainsFunc(tokens[index:min(len(tokens), index+maxDistance)], isQue)
}

func isQue(token Token) bool { return token.Lower == "que" || token.Lower == "qu'" }

// hasPluralOrPair reports several referents in an earlier clause, which "le même" then compares with each other.
func hasPluralOrPair(tokens []Token) bool {
	return slices.ContainsFunc(tokens, func(token Token) bool {
		return token.Lower == "qui" || token.Lower == "tous" || token.Lower == "toutes" || token.Lower == "deux" || token.Lower == "chacun"
	})
}

var (
	// prepositionalNouns are spelt like verbs, and follow the preposition "en".
	prepositionalNouns = NewWordSet("place cause compte charge doute marche forme lutte baisse hausse vente partie échange garde œuvre scène question relève ruine règle réserve ligne masse classe pratique danse prise phase présence cours")
	objectPronouns     = NewWordSet("le la l' les leur")
)

// isObliquePronoun reports a pronoun other than a subject before its verb.
func isObliquePronoun(tokens []Token, index int) bool {
	token, previous, next := tokens[index], GetToken(tokens, index-1), GetToken(tokens, index+1)
	isBeforeVerb := IsInfinitive(next) && !IsNoun(next.Lower) || IsFiniteVerb(tokens, index+1) || isVerbOnly(next)
	switch {
	case token.Lower == "y":
		return previous.Lower != "il" && previous.Lower != "n'" && next.Lower != "compris" && next.Lower != "avoir" && !opensWithPlace(tokens)
	case token.Lower == "en":
		return isBeforeVerb || finiteVerbs[next.Text] && !prepositionalNouns[next.Text] && !hasVerbBefore(tokens, index)
	case objectPronouns[token.Lower]:
		isVerbMissing := finiteVerbs[next.Text] && previous.IsWord() && !previous.IsPreposition() && !conjunctions[previous.Lower] && findMainClauseVerb(tokens) < 0
		return isBeforeVerb || isVerbMissing
	case token.Lower == "lui", token.Lower == "eux":
		return previous.Lower != "entre"
	}
	return personalInversionPattern.MatchString(token.Text)
}

var (
	personalInversionPattern = regexp.MustCompile(`-(?:ils?|elles?)$`)
	locativePrepositions     = NewWordSet("dans en à au aux sur chez")
)

// opensWithPlace reports an opening phrase that "y" can stand for: "Dans les villes,".
func opensWithPlace(tokens []Token) bool {
	return locativePrepositions[tokens[0].Lower] && !GetToken(tokens, 1).IsNumber()
}

func hasVerbBefore(tokens []Token, index int) bool {
	for earlierIndex := range index {
		if IsFiniteVerb(tokens, earlierIndex) {
			return true
		}
	}
	return false
}

var quantifiers = NewWordSet("tous toutes tout certains certaines aucun aucune quelques-uns quelques-unes beaucoup plupart plusieurs celle celles")

// isNounlessSubject reports a quantifier whose noun is in an earlier sentence: "La plupart étaient…".
func isNounlessSubject(tokens []Token, index int) bool {
	next := GetToken(tokens, index+1)
	isBeforeVerb := finiteVerbs[next.Text] && !IsNoun(next.Text) || auxiliaries[next.Text] || verbOnlyClitic[next.Lower] || next.Lower == "en"
	return quantifiers[tokens[index].Lower] && isBeforeVerb && !hasVerbBefore(tokens, index)
}

// addressPattern matches an opening imperative: "N'oublions pas", "Ne confondez pas".
var addressPattern = regexp.MustCompile(`^(?:Ne (?:l[ea]s? |l')?|N')?\pL+(?:ez|ons)[ ,-]`)

var firstPersonPronouns = NewWordSet("nous notre nos je j' me m' moi mon ma mes")

// InvolvesReader reports a sentence that speaks for its writer or to its reader, outside quotations.
func InvolvesReader(sentence string) bool {
	return slices.ContainsFunc(Tokenize(quotationPattern.ReplaceAllString(sentence, "")), func(token Token) bool { return firstPersonPronouns[token.Lower] })
}

// IsImperative reports a sentence that opens with a command to the class.
func IsImperative(sentence string) bool {
	first := GetFirstToken(sentence)
	_, isName := MatchLeadingPerson(sentence)
	return addressPattern.MatchString(sentence) && !isName && !first.IsPreposition() && !IsNoun(first.Lower)
}
