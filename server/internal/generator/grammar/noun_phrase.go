package grammar

import (
	"regexp"
	"strings"
)

// Gender is a grammatical gender.
type Gender int

// Genders. The zero value means that the text and the lexicon do not tell.
const (
	UnknownGender Gender = iota
	Masculine
	Feminine
)

// Agreement is the gender and number that a phrase imposes on its pronoun and adjectives.
type Agreement struct {
	Gender   Gender
	IsPlural bool
}

// GetPronoun returns the subject pronoun, or "" when the gender is unknown.
func (agreement Agreement) GetPronoun() string {
	return agreement.Inflect("il", "elle")
}

// Inflect returns the masculine or feminine form, with an "s" in the plural, or "" when the gender is unknown.
func (agreement Agreement) Inflect(masculine, feminine string) string {
	form := map[Gender]string{Masculine: masculine, Feminine: feminine}[agreement.Gender]
	if form != "" && agreement.IsPlural {
		return form + "s"
	}
	return form
}

var (
	masculineDeterminers = NewWordSet("le un du au ce cet tout tous aucun certains")
	feminineDeterminers  = NewWordSet("la une cette sa toute toutes aucune certaines")
	pluralDeterminers    = NewWordSet("les des aux ces ses leurs nos plusieurs certains certaines quelques tous toutes")
	articles             = NewWordSet("le la l' les un une des du au aux")

	feminineEndingPattern  = regexp.MustCompile(`(?:[tsx]ion|té|ie|[ae]nce|ure|ette|ise|ade|ine|esse|euse|ée|ude|elle|ive|trice|enne)$`)
	masculineEndingPattern = regexp.MustCompile(`(?:isme|age|eau|[^e]u|er|in|en|an|[^s]on|[cdfglmpt]|oir|ais|ois|eur|[^t]é)$`)
)

// GuessGender returns the gender of a lower-case noun, from the lexicon or from its ending.
func GuessGender(noun string) Gender {
	singular := ToSingular(noun)
	switch {
	case masculineNouns.HasNoun(noun), masculinePlaces[noun], pluralPlaces[noun]:
		return Masculine
	case feminineNouns.HasNoun(noun), femininePlaces[noun], feminineEndingPattern.MatchString(singular):
		return Feminine
	case masculineEndingPattern.MatchString(singular), masculineEndingPattern.MatchString(noun):
		return Masculine
	}
	return UnknownGender
}

// GetHeadNoun returns the main noun of phrase in lower case: "villes" in "les deux grandes villes du pays".
func GetHeadNoun(phrase string) string {
	tokens := Tokenize(phrase)
	for index, token := range tokens {
		isModifier := token.IsNumber() || prenominalAdjectives[token.Lower] && GetToken(tokens, index+1).IsContentWord()
		if token.IsContentWord() && !isModifier {
			return token.Lower
		}
	}
	return ""
}

// GetAgreement returns the gender and number of a noun phrase or of a person's name.
func GetAgreement(phrase string) Agreement {
	if person, isPerson := MatchLeadingPerson(phrase); isPerson {
		return Agreement{Gender: person.Gender}
	}
	first, head := GetFirstToken(phrase), GetHeadNoun(phrase)
	agreement := Agreement{IsPlural: pluralDeterminers[first.Lower] || first.IsNumber()}
	switch {
	case masculineDeterminers[first.Lower]:
		agreement.Gender = Masculine
	case feminineDeterminers[first.Lower]:
		agreement.Gender = Feminine
	case first.IsDeterminer() || first.Lower == "de" || numberWords[first.Lower]:
		agreement.Gender = GuessGender(head)
	}
	return agreement
}

// SplitArticle separates the leading article of phrase, in lower case, from the rest.
func SplitArticle(phrase string) (article, rest string) {
	first := GetFirstToken(phrase)
	if _, isName := MatchLeadingPerson(phrase); !articles[first.Lower] || isName {
		return "", phrase
	}
	return first.Lower, strings.TrimSpace(phrase[first.End:])
}

// JoinArticle is the inverse of SplitArticle.
func JoinArticle(article, rest string) string {
	if article == "" || article == "l'" {
		return article + rest
	}
	return article + " " + rest
}

// NounPhrase is an article, a noun and the modifiers that make one term with it.
type NounPhrase struct {
	Article string
	// Core is the phrase without its article.
	Core string
	// Start and End are the byte offsets of Core.
	Start, End int
	Agreement  Agreement
	// IsProper reports a capital letter in Core.
	IsProper bool
}

// FindNounPhrases returns the noun phrases of text that start with an article, in order.
func FindNounPhrases(text string) []NounPhrase {
	var phrases []NounPhrase
	tokens := Tokenize(text)
	for index := 0; index < len(tokens); index++ {
		first := GetToken(tokens, index+1)
		if !articles[tokens[index].Lower] || !first.IsContentWord() || first.IsNumber() || invertedVerbPattern.MatchString(first.Text) ||
			IsFiniteVerb(tokens, index+1) || IsInfinitive(first) && !CategoryNouns[first.Lower] {
			continue
		}
		lastIndex := FindNounPhraseEnd(tokens, index+1)
		end := tokens[lastIndex].End
		core := text[first.Start:end]
		phrases = append(phrases, NounPhrase{
			Article: tokens[index].Lower, Core: core, Start: first.Start, End: end,
			Agreement: GetAgreement(text[tokens[index].Start:end]), IsProper: core != strings.ToLower(core),
		})
		index = lastIndex
	}
	return phrases
}

// FindNounPhraseEnd returns the index of the last token of the phrase that goes on at least to index.
func FindNounPhraseEnd(tokens []Token, index int) int {
	for {
		next, afterNext := GetToken(tokens, index+1), GetToken(tokens, index+2)
		switch {
		case isModifier(tokens, index+1):
			index++
		case (next.Lower == "de" || next.Lower == "d'") && afterNext.IsContentWord() && !afterNext.IsNumber() &&
			!IsInfinitive(afterNext),
			(next.Lower == "du" || next.Lower == "des") && afterNext.IsCapitalized() && !isRomanOrdinal(afterNext):
			index += 2
		case next.Lower == "de" && articles[afterNext.Lower] && GetToken(tokens, index+3).IsCapitalized():
			index += 3
		default:
			return index
		}
	}
}

// isModifier reports whether tokens[index], which follows a noun, describes it and governs nothing.
func isModifier(tokens []Token, index int) bool {
	token, next := GetToken(tokens, index), GetToken(tokens, index+1)
	if !token.IsContentWord() || token.IsNumber() || IsFiniteVerb(tokens, index) || IsInfinitive(token) ||
		invertedVerbPattern.MatchString(token.Text) || nonModifierPattern.MatchString(token.Text) {
		return false
	}
	if prenominalAdjectives[GetToken(tokens, index-1).Lower] && GetToken(tokens, index-2).IsDeterminer() {
		return true
	}
	governsComplement := next.IsPreposition() || next.IsDeterminer() || next.IsAdverb() || next.Lower == "comme"
	return token.IsCapitalized() || !governsComplement || !IsParticiple(token) && !complementAdjectives.HasNoun(token.Lower)
}

var (
	invertedVerbPattern = regexp.MustCompile(`-(?:ils?|elles?|on|ce|nous|je|tu|vous)$`)
	// nonModifierPattern matches a word that follows a noun and opens another phrase.
	nonModifierPattern = regexp.MustCompile(`^(?:tel|telle|(?:appel|nomm|surnomm)ée?)s?$`)
)

var complementAdjectives = NewWordSet(`capable susceptible propre proche nécessaire commun commune supérieur supérieure
	inférieur inférieure égal égale favorable hostile responsable disponible présent présente riche contraire`)

var nounPhraseMarks = NewWordSet(`« » " % . '`)

// IsNounPhrase reports whether text is one noun phrase with its complements, and nothing more.
func IsNounPhrase(text string) bool {
	tokens := Tokenize(text)
	if len(tokens) == 0 || tokens[0].IsPreposition() && tokens[0].Lower != "de" || tokens[0].IsAdverb() || tokens[0].Text == "." {
		return false
	}
	for index, token := range tokens {
		previous := GetToken(tokens, index-1)
		// An article after a noun betrays a verb that the lexicon lacks.
		isStrayArticle := articles[token.Lower] && !token.IsPreposition() && token.Lower != "des" &&
			previous.IsContentWord() && !IsInfinitive(previous) && !IsParticiple(previous) && !token.IsCapitalized() &&
			!previous.IsCapitalized()
		isPunctuation := !token.IsWord() && !token.IsNumber() && !nounPhraseMarks[token.Text]
		if isStrayArticle || isPunctuation || token.IsSubordinator() ||
			pronouns[token.Lower] && !previous.IsPreposition() && !previous.IsDeterminer() ||
			IsFiniteVerb(tokens, index) {
			return false
		}
	}
	last := tokens[len(tokens)-1]
	return !last.IsPreposition() && !last.IsDeterminer() && !last.IsAdverb() && !conjunctions[last.Lower] && IsBalanced(text)
}
