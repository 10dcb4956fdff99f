package contentfilter

import (
	"regexp"
	"strings"
	"unicode"
)

// Every list is folded: lower case, without accents or punctuation.
var (
	insults = []string{
		"abruti", "asshole", "batard", "bitch", "bouffonne", "bougnoule", "branleur", "connard", "connasse",
		"conasse", "conard", "conne", "couillon", "cretin", "debile", "encule", "enculer", "enfoire", "fdp",
		"ferme ta bouche", "fuck", "fucking", "gouine", "gros con", "grosse vache", "imbecile", "negro",
		"nigga", "nigger", "nique", "niquer", "ntm", "pauvre con", "pede", "petasse", "petit con",
		"pouffiasse", "putain", "pute", "salaud", "sale arabe", "sale con", "sale juif", "sale noir",
		"salopard", "salope", "suicide toi", "t es con", "t es moche", "t es nul", "ta gueule", "tafiole",
		"tarlouze", "tes con", "trou du cul", "tu es con", "tu es moche", "tu es nul", "va crever", "youpin",
	}
	// nicknameWords are refused in a nickname only, since a lesson may hold them.
	nicknameWords = []string{
		"admin", "bite", "bouffon", "con", "couille", "cul", "idiot", "merde", "moderateur", "moderatrice",
		"mongol", "nazi", "negre", "pd", "penis", "porn", "sex", "sexe", "sexy", "shit", "suce", "tg",
	}
	// nicknameFragments occur in no harmless name, so they are refused even inside a word.
	nicknameFragments = []string{
		"batard", "bitch", "bougnoul", "connard", "connass", "encul", "enfoire", "fdp", "filsdepute", "fuck",
		"hitler", "nigger", "niqueta", "petasse", "porno", "putain", "salepute", "tagueule", "tarlouz",
	}

	insultPattern           = regexp.MustCompile(`\b` + buildAlternation(insults) + `e?s?\b`)
	nicknameWordPattern     = regexp.MustCompile(`\b` + buildAlternation(nicknameWords) + `s?\b`)
	nicknameFragmentPattern = regexp.MustCompile(buildAlternation(nicknameFragments))

	// disguisedLetterPattern matches digits and symbols between two letters, as in "s4lope".
	disguisedLetterPattern = regexp.MustCompile(`[a-z][013457@$]+[a-z]`)
	disguiseReplacer       = strings.NewReplacer("0", "o", "1", "i", "3", "e", "4", "a", "5", "s", "7", "t", "@", "a", "$", "s")
	nonLetterPattern       = regexp.MustCompile(`[^a-z]+`)
	// harmlessPattern matches ordinary expressions that hold a listed word.
	harmlessPattern = regexp.MustCompile(`\bpique nique`)
)

// buildAlternation returns a pattern for any of phrases, in which each letter may be repeated.
func buildAlternation(phrases []string) string {
	patterns := make([]string, len(phrases))
	for index, phrase := range phrases {
		patterns[index] = strings.Join(strings.Split(phrase, ""), "+") + "+"
	}
	return "(" + strings.Join(patterns, "|") + ")"
}

// normalizeWords reduces text to folded words, separated by single spaces.
func normalizeWords(text string) string {
	undisguised := foldVisible(text)
	// Two neighbouring matches share a letter, so one pass leaves every second one.
	for range 2 {
		undisguised = disguisedLetterPattern.ReplaceAllStringFunc(undisguised, disguiseReplacer.Replace)
	}
	return harmlessPattern.ReplaceAllString(nonLetterPattern.ReplaceAllString(undisguised, " "), "")
}

// dropFormatCharacter removes invisible characters, such as a zero-width space inside a word.
func dropFormatCharacter(character rune) rune {
	if unicode.Is(unicode.Cf, character) {
		return -1
	}
	return character
}
