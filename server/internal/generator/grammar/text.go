package grammar

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"buvard/server/internal/frenchtext"
)

// CountWords returns the number of runs of non-space characters in text.
func CountWords(text string) int { return len(strings.Fields(text)) }

// Capitalize upper-cases the first letter of text, unless text starts with a symbol such as "f(x)".
func Capitalize(text string) string {
	first := GetFirstToken(text)
	isSymbol := utf8.RuneCountInString(first.Text) == 1 && first.Text != "à" || strings.ContainsAny(first.Text, "0123456789₀₁₂")
	if !first.IsWord() || isSymbol || first.Text != first.Lower {
		return text
	}
	character, size := utf8.DecodeRuneInString(text)
	return string(unicode.ToUpper(character)) + text[size:]
}

// Decapitalize lower-cases the first letter of text when its first word cannot be a proper noun.
func Decapitalize(text string) string {
	first := GetFirstToken(text)
	isCommonWord := first.IsWord() && !first.IsContentWord() || first.IsNumber() || IsInfinitive(first) ||
		IsParticiple(first) || prenominalAdjectives[first.Lower]
	if _, isName := MatchLeadingPerson(text); !isCommonWord || isName || first.Start != 0 {
		return text
	}
	return first.Lower + text[first.End:]
}

// TrimPunctuation removes the spaces and separators around text, and keeps a final ellipsis.
func TrimPunctuation(text string) string {
	text = strings.Trim(text, " ,;:")
	if strings.HasSuffix(text, "...") || strings.HasSuffix(text, "J.-C.") || strings.HasSuffix(text, "etc.") {
		return text
	}
	return strings.TrimRight(text, " .!")
}

// FormatSentence returns text with a capital letter and a final stop.
func FormatSentence(text string) string {
	text = Capitalize(strings.Trim(text, " ,;:"))
	if last, _ := utf8.DecodeLastRuneInString(text); strings.ContainsRune(".!?…", last) || strings.HasSuffix(text, `."`) ||
		strings.HasSuffix(text, ". »") {
		return text
	}
	return text + "."
}

// Quote puts text between French quotation marks. Those inside it become English ones.
func Quote(text string) string {
	if inner := strings.Trim(text, `«»" `); !strings.ContainsAny(inner, `«»"`) {
		return "« " + inner + " »"
	}
	return "« " + nestedQuoteReplacer.Replace(text) + " »"
}

var nestedQuoteReplacer = strings.NewReplacer("« ", "“", " »", "”", "«", "“", "»", "”")

var (
	asidePattern = regexp.MustCompile(` \([^()]*\pL{2}[^()]*\)| \([\pL\d ,.°-]{4,}\)`)
	vowelPattern = regexp.MustCompile(`^[aeiouh]`)
	// spokenConsonantPattern matches a numeral or an acronym that is spelt with a vowel but said without one: "IVe", "HCR".
	spokenConsonantPattern = regexp.MustCompile(`^(?:I[IVX]*(?:e|er|re|ème)?|H\p{Lu}+|onz\pL+|U-Boot|e muet)(?: |$)|^une$`)
	aspirateHPattern       = regexp.MustCompile(`^(?:hard|high|hauss[^m]|haut|herse|harem|hach|hama[ds]|hezb|hoov|haga|haub|heau|hiera|hiero|hiat|huis|holi|hara|hertz|hain|halo|harp|hanse|haik|hadi|hajj|hammam|hack|hub$|huer|hugue|huk|hark|hasard|harc|hall(?:e|$)|hameau|handi|heros$|holl|hong|hont|hors|hou|hugo|hume$|hobbes|hegel|huit)`)
)

// RemoveAsides removes parenthesised words and dates, and keeps the parentheses of a formula.
func RemoveAsides(text string) string { return asidePattern.ReplaceAllString(text, "") }

// StartsWithVowelSound reports whether a word before text elides.
func StartsWithVowelSound(text string) bool {
	if spokenConsonantPattern.MatchString(text) {
		return false
	}
	word := frenchtext.Fold(GetFirstToken(text).Text)
	return vowelPattern.MatchString(word) && !aspirateHPattern.MatchString(word)
}

// PrependWord joins word and text with the elision or contraction that French requires:
// "de" and "le roi" give "du roi", "que" and "un roi" give "qu'un roi".
func PrependWord(word, text string) string {
	article, noun, _ := strings.Cut(text, " ")
	if contraction, isContracted := contractions[word+" "+article]; isContracted {
		return contraction + " " + noun
	}
	isElidable := strings.HasSuffix(strings.ToLower(word), "que") || word == "de" || word == "le" || word == "la"
	if isElidable && StartsWithVowelSound(text) {
		return word[:len(word)-1] + "'" + text
	}
	return word + " " + text
}

var contractions = map[string]string{
	"de le": "du", "de les": "des", "de des": "des", "à le": "au", "à les": "aux",
}

// JoinList joins items as "a, b et c".
func JoinList(items []string) string {
	if len(items) < 2 {
		return strings.Join(items, "")
	}
	return strings.Join(items[:len(items)-1], ", ") + " et " + items[len(items)-1]
}

const stemLength = 6

// ListStems returns a crude stem for each content word and number of text, so that "socialiser"
// and "socialisation" compare equal.
func ListStems(text string) []string {
	var stems []string
	for _, token := range Tokenize(text) {
		if !token.IsNumber() && (!token.IsContentWord() || auxiliaries[token.Lower]) {
			continue
		}
		for _, word := range frenchtext.FoldWords(token.Lower) {
			if len(word) > len("les") {
				word = strings.TrimSuffix(ToSingular(word), "e")
			}
			stems = append(stems, word[:min(len(word), stemLength)])
		}
	}
	return stems
}

// CountSharedStems returns how many stems of phrase occur in text, and how many phrase has.
func CountSharedStems(phrase, text string) (sharedCount, stemCount int) {
	textStems := ListStems(text)
	stems := ListStems(phrase)
	for _, stem := range stems {
		if slices.Contains(textStems, stem) {
			sharedCount++
		}
	}
	return sharedCount, len(stems)
}

// Mentions reports whether text holds every content word of phrase, in any inflection.
func Mentions(text, phrase string) bool {
	sharedCount, stemCount := CountSharedStems(phrase, text)
	return stemCount > 0 && sharedCount == stemCount
}

// SharesStem reports whether left and right have a content word in common.
func SharesStem(left, right string) bool {
	sharedCount, _ := CountSharedStems(left, right)
	return sharedCount > 0
}
