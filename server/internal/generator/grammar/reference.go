package grammar

import (
	"regexp"
	"slices"
	"strings"
)

var (
	// demonstrativePronouns always point to the text before.
	demonstrativePronouns = NewWordSet("cela celà ceci ça celui-ci celle-ci ceux-ci celles-ci celui-là là")
	// deicticWords point to the page or to the classroom.
	deicticWords = NewWordSet(`ici ci-dessus ci-dessous ci-contre précédent précédente précédents précédemment
		suivant suivante suivants suivantes doc je j' tu vous votre vos mon ma mes ton ta tes te t' tien tienne vôtre`)
	// anaphoricWords need a noun earlier in the sentence.
	anaphoricWords = NewWordSet(`il elle ils elles lui eux son sa ses leur leurs y c' ce celui celle ceux celles
		autre autres tel telle tels telles chacun chacune sien sienne siens siennes`)
	firstPersonWords = NewWordSet("je mon ma mes")
	modalVerbs       = NewWordSet("peut peuvent doit doivent faut veut veulent pour de")
	relativePronouns = NewWordSet("qui que qu' dont")

	impersonalPattern = regexp.MustCompile(`^(?i)il (?:ne |n')?(?:y (?:a|ait|avait)|peut exister|faut|fallait|existe|suffit|convient|arrive (?:même |aussi )?qu|(?:doit|peut)(?: pas)? y avoir|` +
		`est (?:pas )?(?:donc )?(?:possible|impossible|nécessaire|interdit|important|difficile|facile|essentiel) (?:de|d'|qu))`)
	// genericPhrasePattern matches an anaphoric word that stands for anyone, or for a phrase that follows.
	genericPhrasePattern = regexp.MustCompile(`^(?i:chacun (?:de nous|contre|doit|peut)|(?:les |aux |d')?autres(?:$|[,.])|(?:celui|celle|ceux|celles) (?:qui|que|qu')|elle seule|lui seul|autre chose|suivant l)`)
	// cleftPattern matches the "c'est" that only stresses a phrase: "c'est la connaissance qui libère".
	cleftPattern = regexp.MustCompile(`^(?i:c'est|ce sont) (?:donc )?l(?:[ea]s? |')\p{Ll}+ (?:\p{Ll}+ )?qui |^[Cc]e n'est qu'en \d+ qu`)
	// describedPronounPattern matches the pronoun that an opening participle describes: "Persuadé que…, il".
	describedPronounPattern     = regexp.MustCompile(`^[^,]+, (?:il|elle)s? `)
	quotationPattern            = regexp.MustCompile(`«[^»]*»|"[^"]*"`)
	backReferringOpeningPattern = regexp.MustCompile(`^(?:au-delà,? (?:[^d]|d[^eu])|tout autour|de là |d'autres |le reste |tous les deux|il en va de même|` +
		`quant aux? |face à (?:lui|elle|eux)|à ce(?:tte)? |même |autre )`)
	// bareOrdinalPattern matches a rank without its noun: "le second est".
	bareOrdinalPattern   = regexp.MustCompile(`l(?:e|a|es) (?:premi|deuxi|troisi|second|derni)\pL*(?:,|$| (?:du|est|sont) )`)
	backReferringPhrases = []string{
		"à ses yeux", "à leurs yeux", "nos amis", "notre ami", "notre exemple", "nos deux ", "nos trois ", "ce même ", "cette même ", "ces mêmes ",
		"encore plus ", "plus encore", "ensuite,", "en sens inverse", "le premier de ",
		"ces derni", "ce dernier", "cette dernière", "à son tour", "à leur tour", "tout autant",
		"lui aussi", "elle aussi", "eux aussi", "elles aussi", "la même année", "le même jour", "le lendemain", "la veille", "plus tard", "plus tôt",
		"ans après", "après quelques", "l'année suivante", "l'année d'après", "semaines suivantes", "années suivantes", "jours suivants",
		"mois suivants", "plus loin en ", "à l'avenir",
	}
)

// referent is a noun that a later pronoun may stand for.
type referent struct {
	noun      string
	agreement Agreement
	// isNumberKnown is false for a name.
	isNumberKnown bool
	hasDeterminer bool
}

// IsSelfContained reports whether text can be read without the sentences around it: it has no
// demonstrative, and no pronoun or possessive ahead of every noun that it could stand for.
func IsSelfContained(text string) bool {
	text = quotationPattern.ReplaceAllString(text, "Citation")
	if hasBackReferringPhrase(strings.ToLower(text)) || IsParticiple(GetFirstToken(text)) && describedPronounPattern.MatchString(text) {
		return false
	}
	tokens := Tokenize(text)
	var referents []referent
	hasSeenVerb := false
	// An object pronoun cannot stand for the subject: "Staline parvient à le chasser".
	isSubjectOnlyNoun := false
	for index, token := range tokens {
		next := GetToken(tokens, index+1)
		switch {
		case isNonReferring(text, token, next):
		case token.IsDemonstrative() && next.IsContentWord() && next.Lower != "sont":
			isRepeated := slices.ContainsFunc(referents, func(seen referent) bool { return seen.noun == next.Lower })
			// An apposition says what it points at.
			isApposition := GetToken(tokens, index-1).Text == "," && hasSeenVerb && !startsClause(tokens, index)
			if !isRepeated && !isApposition {
				return false
			}
		case deicticWords[token.Lower], demonstrativePronouns[token.Lower], isNounOmitted(tokens, index):
			return false
		case isObjectPronoun(tokens, index) && isSubjectOnlyNoun:
			return false
		case anaphoricWords[token.Lower], isObjectPronoun(tokens, index):
			if !hasAntecedent(tokens, index, referents) || !hasSeenVerb && isUnboundBeforeVerb(tokens, index) {
				return false
			}
		case IsFiniteVerb(tokens, index):
			isSubjectOnlyNoun = !hasSeenVerb && !strings.Contains(text[:token.Start], ",")
			hasSeenVerb = true
		case token.Text == ":":
			hasSeenVerb = len(referents) > 0
		case token.IsContentWord() && (!IsInfinitive(token) || GetToken(tokens, index-1).IsDeterminer()) && !isTimeOrMeasure(token.Lower):
			referents, isSubjectOnlyNoun = appendReferent(referents, tokens, index), false
		}
	}
	return true
}

func hasBackReferringPhrase(lowerText string) bool {
	return backReferringOpeningPattern.MatchString(lowerText) || bareOrdinalPattern.MatchString(lowerText) ||
		slices.ContainsFunc(backReferringPhrases, func(phrase string) bool { return strings.Contains(lowerText, phrase) })
}

var measureNouns = NewWordSet("ans années siècles mois jours millions milliards kilomètres mètres")

// isTimeOrMeasure reports a word that no pronoun stands for.
func isTimeOrMeasure(word string) bool {
	return measureNouns[word] || slices.Contains(monthNames, word)
}

// isNonReferring reports a pronoun or a demonstrative that stands for nothing earlier: "il faut", "ce qui".
func isNonReferring(text string, token, next Token) bool {
	if !anaphoricWords[token.Lower] && !deicticWords[token.Lower] && !token.isNominalized {
		return false
	}
	isImpersonal := token.Lower == "il" && impersonalPattern.MatchString(text[token.Start:]) ||
		token.Lower == "y" && (next.Lower == "a" || next.Lower == "avoir" || next.Lower == "ait" || next.Lower == "avait")
	// The "je" of "ce que je dois faire" is anyone.
	isGeneric := firstPersonWords[token.Lower] && strings.Contains(text[:token.End], "ce que je") ||
		genericPhrasePattern.MatchString(text[token.Start:]) || strings.HasPrefix(text[token.Start:], "ce jour ")
	isRankOrder := strings.HasPrefix(token.Lower, "suivant") && strings.HasSuffix(text[:token.Start], "vers ")
	isCleft := (token.Lower == "c'" || token.Lower == "ce") && cleftPattern.MatchString(text[token.Start:])
	return token.isNominalized || isCleft || isImpersonal || isGeneric || isRankOrder || token.Lower == "ce" && relativePronouns[next.Lower]
}

// appendReferent appends the word at index, unless it is an adjective.
func appendReferent(referents []referent, tokens []Token, index int) []referent {
	token, previous := tokens[index], GetToken(tokens, index-1)
	added := referent{noun: token.Lower, hasDeterminer: previous.IsDeterminer() || startsNounPhrase(tokens, index-1)}
	switch {
	case token.IsCapitalized() && !previous.IsDeterminer() && (index > 0 || !IsNoun(token.Lower) && !IsAdjective(token.Lower) && !IsParticiple(token)):
		added.hasDeterminer = true
	case startsNounPhrase(tokens, index) && GetToken(tokens, index+1).IsContentWord(),
		!IsNoun(token.Lower) && (IsAdjective(token.Lower) || IsParticiple(token)) && !previous.IsDeterminer():
		return referents
	default:
		added.isNumberKnown, added.agreement.IsPlural = true, IsPluralNoun(token.Lower) || pluralDeterminers[previous.Lower]
		if _, isPlace := FindPlaceAgreement(token.Text); isPlace || IsNoun(token.Lower) && !PersonNouns.HasNoun(token.Lower) {
			added.agreement.Gender = GuessGender(token.Lower)
		}
	}
	return append(referents, added)
}

var pronounAgreements = map[string]Agreement{
	"il": {Gender: Masculine}, "elle": {Gender: Feminine}, "ils": {IsPlural: true}, "elles": {Gender: Feminine, IsPlural: true},
	"eux": {IsPlural: true}, "lui": {}, "le": {Gender: Masculine}, "la": {Gender: Feminine}, "les": {IsPlural: true}, "leur": {IsPlural: true}, "leurs": {IsPlural: true},
}

// hasAntecedent reports whether one of referents agrees with the anaphoric word at index. The noun
// that a relative clause describes is not one: "un domaine sur lequel il règne".
func hasAntecedent(tokens []Token, index int, referents []referent) bool {
	expected, isPersonal := pronounAgreements[tokens[index].Lower]
	commonNounCount := len(slices.DeleteFunc(slices.Clone(referents), func(candidate referent) bool { return !candidate.isNumberKnown }))
	switch word := tokens[index].Lower; {
	case word == "en" || word == "y":
		return commonNounCount > 1 // Neither stands for the subject, nor for a person.
	case strings.HasPrefix(word, "sien"):
		return commonNounCount > 0
	case !isPersonal:
		return len(referents) > 0
	}
	previous := GetToken(tokens, index-1)
	isCoordinated := slices.ContainsFunc(tokens[:index], func(token Token) bool { return token.Lower == "et" })
	beforePrevious := GetToken(tokens, index-2)
	isRelative := previous.IsSubordinator() && strings.Contains(previous.Lower, "quel") || previous.Lower == "où" || previous.Lower == "dont" ||
		relativePronouns[previous.Lower] && beforePrevious.IsContentWord() && !IsVerbForm(beforePrevious) && !IsInfinitive(beforePrevious)
	if isRelative {
		referents = referents[:findDescribedIndex(referents)]
	}
	return slices.ContainsFunc(referents, func(candidate referent) bool {
		gender := candidate.agreement.Gender
		agreesInNumber := candidate.agreement.IsPlural == expected.IsPlural || expected.IsPlural && isCoordinated
		return agreesInNumber && (gender == UnknownGender || expected.Gender == UnknownGender || gender == expected.Gender)
	})
}

// findDescribedIndex returns the index of the last noun that has a determiner, which a relative clause would describe.
func findDescribedIndex(referents []referent) int {
	for index, candidate := range slices.Backward(referents) {
		if candidate.hasDeterminer {
			return index
		}
	}
	return 0
}

// isUnboundBeforeVerb reports whether the anaphoric word at index, ahead of the main verb, is a
// pronoun or opens the subject. Neither can stand for a noun of an opening phrase.
func isUnboundBeforeVerb(tokens []Token, index int) bool {
	token, previous := tokens[index], GetToken(tokens, index-1)
	switch {
	case token.Lower == "c'" || token.Lower == "ce":
		return tokens[0].IsPreposition()
	case pronouns[token.Lower] || objectArticles[token.Lower] && isObjectPronoun(tokens, index):
		return !previous.IsSubordinator() && !previous.IsPreposition()
	}
	const firstComplementIndex = 3
	// A possessive is bound in "le roi et ses ministres", and not in "l'étude de ses os".
	return previous.Text == "," || previous.IsDeterminer() ||
		previous.Lower == "de" && tokens[0].IsDeterminer() && index == firstComplementIndex
}

// isObjectPronoun tells the "le" of "il le voit" and of "pour le voir" from the article.
func isObjectPronoun(tokens []Token, index int) bool {
	token, next := tokens[index], GetToken(tokens, index+1)
	isUnlistedInfinitive := modalVerbs[GetToken(tokens, index-1).Lower] && strings.HasSuffix(next.Lower, "iser")
	isGerund := GetToken(tokens, index-1).Lower == "en" && isPresentParticiple(next.Lower)
	return objectArticles[token.Lower] && (IsFiniteVerb(tokens, index+1) || isUnlistedInfinitive || isGerund || IsInfinitive(next) && !IsFrequentNoun(next.Lower))
}

// isNounOmitted reports the "deux" of "entre les deux".
func isNounOmitted(tokens []Token, index int) bool {
	next := GetToken(tokens, index+1)
	return tokens[index].Lower == "deux" && GetToken(tokens, index-1).IsDeterminer() &&
		(!next.IsContentWord() && next.Lower != "plus" || next.Lower == "ensemble" || IsFiniteVerb(tokens, index+1))
}

// PointsOutsideLesson reports whether text addresses the reader or refers to the page, which no earlier sentence explains.
func PointsOutsideLesson(text string) bool {
	return slices.ContainsFunc(Tokenize(quotationPattern.ReplaceAllString(text, "")), func(token Token) bool { return deicticWords[token.Lower] })
}
