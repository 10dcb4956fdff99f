package grammar

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

// Token is a word, a number or a punctuation mark. An elided word keeps its apostrophe.
type Token struct {
	Text  string
	Lower string
	// Start and End are byte offsets in the tokenized text.
	Start, End int
	// isNominalized reports an adverb or a pronoun spelt like the noun that it is here: "le bien", "le classement".
	isNominalized bool
}

var (
	nominalizableWords = NewWordSet("bien mal moi ça")
	singularArticles   = NewWordSet("le l' un du au")
)

// Tokenize splits text, whose apostrophes are straight, into tokens.
func Tokenize(text string) []Token {
	const averageTokenLength = 4
	tokens := make([]Token, 0, len(text)/averageTokenLength+1)
	for start := 0; start < len(text); {
		token := readToken(text, start)
		if token.Text == "" {
			break
		}
		isNominalizable := nominalizableWords[token.Lower] || strings.HasSuffix(token.Lower, "ment")
		token.isNominalized = isNominalizable && singularArticles[GetToken(tokens, len(tokens)-1).Lower]
		tokens, start = append(tokens, token), token.End
	}
	return tokens
}

var (
	elidedWords     = NewWordSet("c d j l m n s t qu jusqu lorsqu puisqu")
	apostropheWords = []string{"aujourd'hui", "c'est-à-dire"}
)

// readToken returns the first token at or after the byte offset start, or the zero Token.
func readToken(text string, start int) Token {
	rest := strings.TrimLeftFunc(text[start:], unicode.IsSpace)
	if rest == "" {
		return Token{}
	}
	length := measureWord(rest)
	switch {
	case length == 0:
		_, length = utf8.DecodeRuneInString(rest)
	case strings.HasPrefix(rest[length:], "'"):
		if elidedWords[strings.ToLower(rest[:length])] {
			length++
		}
		for _, word := range apostropheWords {
			if len(rest) >= len(word) && strings.EqualFold(rest[:len(word)], word) {
				length = len(word)
			}
		}
	}
	start = len(text) - len(rest)
	return Token{Text: rest[:length], Lower: strings.ToLower(rest[:length]), Start: start, End: start + length}
}

// measureWord returns the byte length of the word that starts text, which may be a compound
// ("sans-culotte", "km/h"), a decimal ("2,5") or an ion ("H⁺").
func measureWord(text string) int {
	var previous rune
	for offset, character := range text {
		next, _ := utf8.DecodeRuneInString(text[min(offset+1, len(text)):])
		isJoiner := (character == '-' || character == '/') && isAlphanumeric(next) ||
			(character == ',' || character == '.') && unicode.IsDigit(previous) && unicode.IsDigit(next) ||
			character == '⁺' || character == '⁻'
		if !isAlphanumeric(character) && (!isJoiner || offset == 0) {
			return offset
		}
		previous = character
	}
	return len(text)
}

func isAlphanumeric(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsNumber(character)
}

// GetFirstToken returns the first token of text, or the zero Token.
func GetFirstToken(text string) Token { return readToken(text, 0) }

// GetToken returns tokens[index], or the zero Token when index is out of range.
func GetToken(tokens []Token, index int) Token {
	if index < 0 || index >= len(tokens) {
		return Token{}
	}
	return tokens[index]
}

func (token Token) getFirstRune() rune {
	character, _ := utf8.DecodeRuneInString(token.Text)
	return character
}

// IsWord reports whether the token starts with a letter.
func (token Token) IsWord() bool { return unicode.IsLetter(token.getFirstRune()) }

// IsCapitalized reports whether the token starts with a capital letter.
func (token Token) IsCapitalized() bool { return unicode.IsUpper(token.getFirstRune()) }

// IsNumber reports whether the token is a number, in digits or in letters.
func (token Token) IsNumber() bool {
	return unicode.IsDigit(token.getFirstRune()) || numberWords[token.Lower]
}

// IsDeterminer reports whether the token is an article or a possessive, demonstrative or indefinite determiner.
func (token Token) IsDeterminer() bool { return determiners[token.Lower] }

var demonstratives = NewWordSet("ce cet cette ces")

// IsDemonstrative reports whether the token is "ce", "cet", "cette" or "ces".
func (token Token) IsDemonstrative() bool { return demonstratives[token.Lower] }

// IsPreposition reports whether the token is a preposition, contracted or not.
func (token Token) IsPreposition() bool {
	return prepositions[token.Lower] || token.Lower == "au" || token.Lower == "aux" || token.Lower == "du"
}

// IsSubordinator reports whether the token opens a relative, subordinate or interrogative clause.
func (token Token) IsSubordinator() bool { return subordinators[token.Lower] }

var mannerAdverbPattern = regexp.MustCompile(`(?:amment|emment|(?:iqu|al|ell|iv|eus|air|abl|ibl|èr|èt|ct|nt|rt|pid|mpl|ibr|arg|ur|in|st|il|ut|ss)ement|[^l]ément|ument|aiment)$`)

var mannerAdverbHomographs = NewWordSet(`document monument argument instrument complément supplément
	département comportement appartement établissement investissement accroissement vieillissement
	élargissement affaiblissement enrichissement refroidissement ralentissement glissement classement
	dépassement abaissement étalement soulèvement mouvement renouvellement affrontement consentement
	déclassement réinvestissement endettement harcèlement encerclement recrutement raisonnement enracinement confinement ajustement tremblement rassemblement avertissement`)

// IsAdverb reports whether the token is an adverb.
func (token Token) IsAdverb() bool {
	return !token.isNominalized && (adverbs[token.Lower] ||
		strings.HasSuffix(token.Lower, "ment") && mannerAdverbPattern.MatchString(token.Lower) &&
			!mannerAdverbHomographs[token.Lower] && !finiteVerbs[token.Lower])
}

// IsContentWord reports whether the token is a noun, an adjective or a verb.
func (token Token) IsContentWord() bool {
	word := token.Lower
	return token.isNominalized || token.IsWord() && !determiners[word] && !prepositions[word] && !conjunctions[word] &&
		!subordinators[word] && !pronouns[word] && !token.IsAdverb()
}
