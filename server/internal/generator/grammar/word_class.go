package grammar

import (
	"regexp"
	"strings"
)

// adjectives holds the masculine and the feminine singular of each listed adjective.
var adjectives = inflectAdjectives()

var feminineEndings = [][2]string{{"teur", "trice"}, {"eux", "euse"}, {"el", "elle"}, {"en", "enne"}, {"on", "onne"}, {"er", "ère"}, {"if", "ive"}, {"e", "e"}, {"", "e"}}

func inflectAdjectives() WordSet {
	sections := readLexiconSections("adjectives.txt")
	forms := NewWordSet(sections["irregular-feminine"])
	for masculine := range strings.FieldsSeq(sections["masculine"]) {
		forms[masculine] = true
		for _, endings := range feminineEndings {
			if stem, hasEnding := strings.CutSuffix(masculine, endings[0]); hasEnding {
				forms[stem+endings[1]] = true
				break
			}
		}
	}
	return forms
}

var (
	adjectiveEndingPattern = regexp.MustCompile(`\pL{2}(?:ique|[ai]ble|iste)s?$`)
	nounEndingPattern      = regexp.MustCompile(`(?:[ts]ion|isme|ité|ement)s?$`)
)

// IsAdjective reports whether the lower-case word can be an adjective.
func IsAdjective(word string) bool {
	return adjectives.HasNoun(word) || adjectiveEndingPattern.MatchString(word)
}

// IsNoun reports whether the lower-case word can be a common noun.
func IsNoun(word string) bool {
	return IsFrequentNoun(word) || nounEndingPattern.MatchString(word)
}

// IsFrequentNoun reports whether the lexicon, which holds the usual nouns of lessons, lists the lower-case word.
func IsFrequentNoun(word string) bool {
	return masculineNouns.HasNoun(word) || feminineNouns.HasNoun(word) || CategoryNouns.HasNoun(word)
}

// IsPluralNoun reports whether the lower-case noun has a plural mark, unlike "prix" or "processus".
func IsPluralNoun(noun string) bool {
	return ToSingular(noun) != noun && !masculineNouns[noun] && !feminineNouns[noun] && !CategoryNouns[noun]
}

// FindPlaceAgreement returns the gender and number of a listed country, continent or region.
func FindPlaceAgreement(name string) (Agreement, bool) {
	word := GetFirstToken(name).Lower
	return Agreement{Gender: GuessGender(word), IsPlural: pluralPlaces[word]}, masculinePlaces[word] || pluralPlaces[word] || femininePlaces[word]
}

var namingVerbPattern = regexp.MustCompile(`^(?:appel|nomm|surnomm|baptis)`)

// CanStartNoun reports whether the neighbours of tokens[index] allow it to be a noun rather than a verb or an adjective.
func CanStartNoun(tokens []Token, index int) bool {
	token, previous := tokens[index], GetToken(tokens, index-1)
	switch {
	case IsFiniteVerb(tokens, index), token.IsDeterminer():
		return false
	case previous.IsDeterminer(), previous.IsPreposition(), previous.IsNumber(), index == 0, previous.Text == "«", previous.Text == `"`,
		namingVerbPattern.MatchString(previous.Lower), startsNounPhrase(tokens, index-1),
		IsAdjective(previous.Lower) && !IsNoun(previous.Lower) && GetToken(tokens, index-2).IsDeterminer():
		return true
	}
	return !previous.IsContentWord() && !previous.IsAdverb() && !IsAdjective(token.Lower)
}

// AddDefiniteArticle writes core after the article that agreement requires. It reports false when the gender is unknown.
func AddDefiniteArticle(core string, agreement Agreement) (string, bool) {
	if agreement.IsPlural {
		return "les " + core, true
	}
	article := agreement.Inflect("le", "la")
	if article == "" {
		return core, false
	}
	return PrependWord(article, core), true
}

var (
	alEndingPattern = regexp.MustCompile(`al$`)
	massNounPattern = regexp.MustCompile(`(?:isme|té|isation|ulation|ition|ance|ence)$`)
)

// IsCountable reports whether core can follow "un" or "une", unlike "féodalité" or "sacré".
func IsCountable(core string) bool {
	head := GetFirstToken(core)
	return !massNounPattern.MatchString(head.Lower) && !head.IsCapitalized() && (IsFrequentNoun(head.Lower) && !strings.HasSuffix(head.Lower, "é") || !IsAdjective(head.Lower))
}

// Pluralize inflects a singular noun and the adjectives after it. It reports false for a compound, a proper noun or an abstraction.
func Pluralize(core string) (string, bool) {
	words := strings.Fields(core)
	for index, word := range words {
		if token := GetFirstToken(word); token.IsPreposition() {
			break
		}
		switch {
		case index == 0 && massNounPattern.MatchString(word), strings.Contains(word, "-") || word != strings.ToLower(word) || index > 0 && !IsAdjective(word) && !IsParticiple(GetFirstToken(word)):
			return core, false
		case alEndingPattern.MatchString(word):
			words[index] = alEndingPattern.ReplaceAllString(word, "aux")
		case strings.HasSuffix(word, "au"), strings.HasSuffix(word, "eu"):
			words[index] = word + "x"
		case !strings.ContainsAny(word[len(word)-1:], "sxz"):
			words[index] = word + "s"
		}
	}
	return strings.Join(words, " "), true
}
