package grammar

import (
	"regexp"
	"strings"
)

// finiteVerbs holds third-person forms, which are all that a lesson's statements use.
var finiteVerbs, infinitives = conjugateLexicon()

func conjugateLexicon() (finiteForms, infinitiveForms WordSet) {
	finiteForms = WordSet{}
	infinitiveForms = NewWordSet(strings.Join(readLexiconLines("regular-verbs.txt"), " "))
	for infinitive := range infinitiveForms {
		for _, form := range conjugateRegularVerb(infinitive) {
			finiteForms[form] = true
		}
	}
	for _, line := range readLexiconLines("irregular-verbs.txt") {
		family, endings, _ := strings.Cut(line, ":")
		fields := strings.Fields(family)
		for _, prefix := range fields[1:] {
			prefix = strings.TrimPrefix(prefix, "-")
			infinitiveForms[prefix+fields[0]] = true
			for ending := range strings.FieldsSeq(endings) {
				finiteForms[prefix+ending] = true
			}
		}
	}
	return finiteForms, infinitiveForms
}

var mutableStemVowelPattern = regexp.MustCompile(`[eé]([bcdfgjlmnprstv]|br|gr|tr|gl|gn|ch|gu)$`)

// conjugateRegularVerb also returns misspelt forms ("appèle" beside "appelle"), which no text holds.
func conjugateRegularVerb(infinitive string) []string {
	if stem, isSecondGroup := strings.CutSuffix(infinitive, "ir"); isSecondGroup {
		return appendEndings(nil, stem, "it issent issait issaient irent ira iront")
	}
	stem := strings.TrimSuffix(infinitive, "er")
	forms := appendEndings(nil, stem, "e ent èrent era eront erait")
	switch {
	case strings.HasSuffix(stem, "c"):
		forms = appendEndings(forms, strings.TrimSuffix(stem, "c")+"ç", "a ait aient")
	case strings.HasSuffix(stem, "g"):
		forms = appendEndings(forms, stem+"e", "a ait aient")
	default:
		forms = appendEndings(forms, stem, "a ait aient")
	}
	if strings.HasSuffix(stem, "el") || strings.HasSuffix(stem, "et") {
		forms = appendEndings(forms, stem+stem[len(stem)-1:], "e ent")
	}
	if beforeY, endsWithY := strings.CutSuffix(stem, "y"); endsWithY {
		forms = appendEndings(forms, beforeY+"i", "e ent")
	}
	return appendEndings(forms, mutableStemVowelPattern.ReplaceAllString(stem, "è$1"), "e ent")
}

func appendEndings(forms []string, stem, endings string) []string {
	for ending := range strings.FieldsSeq(endings) {
		forms = append(forms, stem+ending)
	}
	return forms
}

var (
	auxiliaries          = NewWordSet("est sont était étaient fut furent a ont avait avaient sera seront")
	verbOnlyClitic       = NewWordSet("ne n' se s' on il elle ils elles qui y c'")
	nounsAfterEn         = NewWordSet("place cause compte charge doute marche forme")
	directObjectArticles = NewWordSet("le la l' les un une son sa ses leur leurs")
	objectArticles       = NewWordSet("le la l' les leur en")
)

// IsFiniteVerb reports whether tokens[index] is a conjugated verb, given its neighbours.
func IsFiniteVerb(tokens []Token, index int) bool {
	token, previous, next := GetToken(tokens, index), GetToken(tokens, index-1), GetToken(tokens, index+1)
	if !finiteVerbs[token.Text] {
		return isUnlistedVerb(token, previous, next)
	}
	switch {
	case verbOnlyClitic[previous.Lower]:
		return true
	case objectArticles[previous.Lower]:
		return verbOnlyClitic[GetToken(tokens, index-2).Lower] || isVerbAfterObjectPronoun(tokens, index) ||
			previous.Lower == "en" && isVerbOnly(token) && IsNoun(GetToken(tokens, index-2).Lower) ||
			previous.Lower == "en" && (next.Lower == "un" || next.Lower == "une") && !nounsAfterEn[token.Text]
	case token.Text == "entre":
		return next.Lower == "en" || next.Lower == "dans" || next.Lower == "à"
	case !token.IsContentWord():
		return false
	case token.Text == "a":
		// In mathematics, "a" is a variable.
		return next.IsWord() && !finiteVerbs[next.Text] && next.Lower != "et" && len(next.Text) > 1
	case previous.IsDeterminer() || previous.IsPreposition() || auxiliaries[previous.Text]:
		return false
	case auxiliaries[token.Text]:
		return true
	case previous.Text == "," && isVerbOnly(token):
		return true
	case index == 0 || previous.IsNumber() && !next.IsDeterminer() || startsNounPhrase(tokens, index-1):
		return false
	case (!previous.IsWord() && previous.Text != ")" && previous.Text != "»" || conjunctions[previous.Lower]) && IsFrequentNoun(token.Text) && !verbHomographs[token.Text]:
		// A noun also follows a comma or "et", and has no object.
		return next.IsDeterminer() && !next.IsPreposition() && next.Lower != "des" || verbComplementOpeners[next.Lower] || next.IsNumber() || next.IsAdverb() || next.Lower == "contre"
	case verbHomographs[token.Text], adjectives[token.Text]:
		return isHomographUsedAsVerb(token, next)
	}
	return !auxiliaries[next.Text]
}

// isVerbAfterObjectPronoun recognises "Rousseau l'affirme" and "la mode en est lancée" by a form that no noun has.
func isVerbAfterObjectPronoun(tokens []Token, index int) bool {
	word, subject := tokens[index].Text, GetToken(tokens, index-2)
	if auxiliaries[word] {
		return tokens[index-1].Lower == "en" || word != "est" && word != "a" || word == "a" && GetToken(tokens, index+1).IsWord() && subject.IsWord()
	}
	if tokens[index-1].Lower != "en" && (subject.Text == "," || subject.Lower == "et") && isVerbOnly(tokens[index]) && GetToken(tokens, index+1).IsPreposition() {
		return true
	}
	isAfterSubject := subject.IsContentWord() && (subject.IsCapitalized() || IsNoun(subject.Lower) && !finiteVerbs[subject.Lower])
	return index > 1 && !IsNoun(word) && !IsAdjective(word) &&
		(unambiguousVerbEndingPattern.MatchString(word) || isAfterSubject && tokens[index-1].Lower != "en")
}

var unambiguousVerbEndingPattern = regexp.MustCompile(`(?:ait|aient|[^m]ent|era|eront|[^a]ient|^peut|^doit)$`)

// startsNounPhrase reports whether tokens[index] is an adjective between a determiner and its noun.
func startsNounPhrase(tokens []Token, index int) bool {
	previous := GetToken(tokens, index-1)
	isPronoun := GetToken(tokens, index).Lower == "autres" && strings.HasSuffix(GetToken(tokens, index+1).Text, "ent")
	return !isPronoun && prenominalAdjectives[GetToken(tokens, index).Lower] && (index == 0 || previous.IsDeterminer() || previous.IsPreposition())
}

var verbComplementOpeners = NewWordSet("que qu' partie face appel référence alors donc ainsi aussi souvent également")

func isHomographUsedAsVerb(token, next Token) bool {
	isObjectNext := next.IsDeterminer() && (!next.IsPreposition() || token.Text == "fait")
	return isObjectNext || verbComplementOpeners[next.Lower] || token.Text == "produit" && (next.Lower == "environ" || next.Lower == "près" || next.IsNumber()) || token.Text == "fait" && (IsInfinitive(next) || next.IsNumber() || next.Lower == "environ" || next.Lower == "à" || next.Lower == "plus") ||
		token.Text == "interdit" && (next.Lower == "de" || next.Lower == "d'") ||
		(token.Text == "part" || token.Text == "sort") && (next.Lower == "en" || next.Lower == "pour" || next.Lower == "vers") ||
		token.Text == "conduit" && next.IsPreposition() && next.Lower != "par"
}

// derivedVerbPattern matches the endings that no noun or adjective has: "purifie", "diabolisent".
var derivedVerbPattern = regexp.MustCompile(`\pL{2}(?:ifie|ifient|alise|isent)$`)

// isUnlistedVerb recognises a verb that the lexicon lacks by the pronoun before it or by its ending.
func isUnlistedVerb(token, previous, next Token) bool {
	if !token.IsContentWord() || token.IsCapitalized() || IsInfinitive(token) || strings.HasSuffix(token.Text, "ant") {
		return false
	}
	switch previous.Lower {
	case "se", "s'", "ne", "n'", "on", "il", "ils", "je", "j'":
		return true
	case "nous":
		return strings.HasSuffix(token.Text, "ons") || token.Text == "sommes"
	}
	if previous.Lower == "et" && directObjectArticles[next.Lower] {
		isInfinitive := strings.HasSuffix(token.Text, "uire") || strings.HasSuffix(token.Text, "dre")
		return strings.HasSuffix(token.Text, "e") && !isInfinitive || strings.HasSuffix(token.Text, "ent")
	}
	if previous.IsContentWord() && derivedVerbPattern.MatchString(token.Text) {
		return true
	}
	isPluralEnding := strings.HasSuffix(token.Text, "ent") && !strings.HasSuffix(token.Text, "ment")
	return isPluralEnding && previous.IsContentWord() && strings.HasSuffix(previous.Text, "s") && next.IsDeterminer()
}

// IsVerbForm reports whether token, out of context, could be a conjugated verb.
func IsVerbForm(token Token) bool { return finiteVerbs[token.Lower] }

// HasFiniteVerb reports whether text holds a conjugated verb.
func HasFiniteVerb(text string) bool {
	tokens := Tokenize(text)
	for index := range tokens {
		if IsFiniteVerb(tokens, index) {
			return true
		}
	}
	return false
}

// HasMainVerb reports whether a conjugated verb comes before every subordinate clause and aside of text.
func HasMainVerb(text string) bool {
	tokens := Tokenize(RemoveAsides(text))
	for index, token := range tokens {
		if token.IsSubordinator() || token.Text == ":" {
			break
		}
		if IsFiniteVerb(tokens, index) {
			return true
		}
	}
	return false
}

// IsInfinitive reports whether token is the infinitive of a listed verb.
func IsInfinitive(token Token) bool {
	return infinitives[token.Lower] && !nonInfinitives[token.Lower] || token.Lower == "être"
}

var (
	participleEndingPattern = regexp.MustCompile(`^(.+)(?:ée?s?|ant)$|^(.+i)e?s?$`)
	irregularParticiples    = regexp.MustCompile(
		`^(?:.*(?:mis|pris|duit|struit|crit|venu|tenu|connu|paru|perdu|vendu|rendu|battu|prévu|couvert|ouvert)|fait|dit|élu|né|issu|dû|du|vu|reçu|conçu|perçu|vaincu|détruit|ayant)e?s?$`)
)

// IsParticiple reports whether token is a past or present participle.
func IsParticiple(token Token) bool {
	if !token.IsContentWord() {
		return false
	}
	match := participleEndingPattern.FindStringSubmatch(token.Lower)
	return match != nil && (infinitives[match[1]+"er"] || infinitives[match[2]+"r"]) ||
		irregularParticiples.MatchString(token.Lower) || isPresentParticiple(token.Lower)
}

// isPresentParticiple relies on the participle sharing its stem with the imperfect.
func isPresentParticiple(word string) bool {
	stem, hasEnding := strings.CutSuffix(word, "ant")
	return hasEnding && finiteVerbs[stem+"ait"]
}

// IsPluralVerb reports whether the third-person verb form is plural.
func IsPluralVerb(form string) bool {
	if strings.HasSuffix(form, "ient") {
		return !strings.HasSuffix(form, "vient") && !strings.HasSuffix(form, "tient")
	}
	return strings.HasSuffix(form, "ent") || strings.HasSuffix(form, "ont")
}

// isVerbOnly reports a conjugated form that is neither a noun nor an adjective.
func isVerbOnly(token Token) bool {
	return finiteVerbs[token.Text] && !IsNoun(token.Text) && !IsAdjective(token.Text) && !verbHomographs[token.Text]
}
