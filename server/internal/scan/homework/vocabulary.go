package homework

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/scan"
)

const separators = " \t:;,-–—=>→|•·*«»"

// testPhrases announce a test. The words are folded.
var testPhrases = splitPhrases("controle, ctrl, eval, evaluation, interro, interrogation, ds, dst, ie, bilan, test, examen, " +
	"devoir surveille, surveille, devoir sur table, devoir commun, brevet blanc, bac blanc, oral blanc")

// followUpWords make a task about a test plain homework: "corriger le contrôle", "DM bilan".
var followUpWords = strings.Fields("corriger correction corrige signer signature refaire recopier rapporter ramener rendre " +
	"coller finir terminer dm maison fiche schema")

// revisionWords say that the test that follows them is still to come.
var revisionWords = strings.Fields("reviser revision revisions revoir apprendre preparer")

// taskWords are the other words that show a line to be a task.
var taskWords = strings.Fields("ex exo exos exercice exercices page pages lecon lecons lire relire faire apporter amener prendre " +
	"ecrire rediger redaction repondre questions chap chapitre vocabulaire voc poesie dictee expose cahier manuel livre " +
	"activite tenue affaires verbes completer chercher regarder ecouter acheter imprimer traduire reciter learn")

// negationPattern matches folded text which says that a test will not take place.
var negationPattern = regexp.MustCompile(`\b(pas|plus) d(e |')|\bannulee?\b`)

// pageNumberPattern matches a title that is mostly a reference to a textbook: "12 et 13 p. 45".
var pageNumberPattern = regexp.MustCompile(`(?i)^.{0,20}\b(p|pp|page)\.? ?\d`)

func splitPhrases(list string) [][]string {
	var phrases [][]string
	for phrase := range strings.SplitSeq(list, ",") {
		phrases = append(phrases, strings.Fields(phrase))
	}
	return phrases
}

// isSimilarWord reports whether a folded word is expected, its plural, or a misreading of it. Short
// words must match exactly.
func isSimilarWord(word, expected string) bool {
	const minFuzzyLength, lettersPerError = 6, 4
	if word == expected || (len(expected) >= lettersPerError && word == expected+"s") {
		return true
	}
	maxErrorCount := (len(expected) - 1) / lettersPerError
	return len(expected) >= minFuzzyLength && frenchtext.ComputeEditDistance(word, expected) <= maxErrorCount
}

func containsSimilarWord(list []string, word string) bool {
	return slices.ContainsFunc(list, func(expected string) bool { return isSimilarWord(word, expected) })
}

// testLookalikes are real words within a misreading of a test word.
var testLookalikes = strings.Fields("contre controler evolution evaporation elevation integration interne interroger evacuation")

func isTestWord(word string) bool {
	return startsWithTest([]token{{folded: word}})
}

func startsWithTest(tokens []token) bool {
	return !slices.Contains(testLookalikes, tokens[0].folded) &&
		slices.ContainsFunc(testPhrases, func(phrase []string) bool { return hasPrefixWords(tokens, phrase) })
}

func isFollowUpWord(word string) bool {
	return containsSimilarWord(followUpWords, word)
}

func isTaskWord(word string) bool {
	return isTestWord(word) || isFollowUpWord(word) || containsSimilarWord(revisionWords, word) || containsSimilarWord(taskWords, word)
}

// hasTaskWord reports whether text uses the vocabulary of homework.
func hasTaskWord(text string) bool {
	return pageNumberPattern.MatchString(text) ||
		slices.ContainsFunc(tokenize(text), func(word token) bool { return isTaskWord(word.folded) })
}

// startsWithTaskWord reports whether text opens like an instruction.
func startsWithTaskWord(text string) bool {
	tokens := tokenize(text)
	return len(tokens) > 0 && (isTaskWord(tokens[0].folded) || startsWithTest(tokens))
}

var (
	clausePattern = regexp.MustCompile(`[+;!]|[.,] `)
	// dottedAcronymPattern matches "D.S." and "D.S.T".
	dottedAcronymPattern = regexp.MustCompile(`\b([A-Z])\.([A-Z])\b(?:\.([A-Z])\b)?\.?`)
)

// classifyTitle tells a test from homework. One clause that announces a test is enough.
func classifyTitle(title string) scan.RowType {
	title = dottedAcronymPattern.ReplaceAllString(title, "$1$2$3")
	if slices.ContainsFunc(clausePattern.Split(title, -1), announcesTest) {
		return scan.RowTest
	}
	return scan.RowHomework
}

func announcesTest(clause string) bool {
	tokens := tokenize(clause)
	for index := range tokens {
		if !startsWithTest(tokens[index:]) {
			continue
		}
		before, after := tokens[:index], tokens[index+1:]
		if negationPattern.MatchString(frenchtext.Fold(clause[:tokens[index].end])) || hasWord(after, "annule") {
			return false
		}
		if index > 0 && (hasWord(before[max(0, index-3):], "pour") || hasWord(before, "vue")) {
			return true
		}
		isToHandIn := hasPrefixWords(after, []string{"maison"}) || hasWord(after, "signer") || hasWord(after, "signe") ||
			hasPrefixWords(after, []string{"a", "corriger"}) || hasPrefixWords(after, []string{"a", "rendre"})
		return !isToHandIn && !isTopic(before, tokens[index]) &&
			!slices.ContainsFunc(before, func(word token) bool { return isFollowUpWord(word.folded) })
	}
	return false
}

// isTopic reports whether a test word names what is studied: "apprendre le bilan", "lire le texte
// sur le contrôle des naissances".
func isTopic(before []token, word token) bool {
	isInstruction := len(before) > 0 && isTaskWord(before[0].folded)
	isAmbiguous := word.folded == "bilan" || (word.folded == "test" && !hasWord(before, "reviser"))
	return isInstruction && (isAmbiguous || hasWord(before[max(0, len(before)-2):], "sur"))
}

func hasWord(tokens []token, expected string) bool {
	return slices.ContainsFunc(tokens, func(word token) bool { return isSimilarWord(word.folded, expected) })
}

func trimSeparators(text string) string {
	return strings.TrimRight(strings.TrimLeft(text, separators+".)]"), " ")
}
