// Package grammar analyses French sentences with word lists and rules: enough to find a subject,
// a verb, a date or a name, and to turn a statement into a question.
package grammar

import (
	"embed"
	"strings"
)

//go:embed lexicon/*.txt
var lexiconFiles embed.FS

// WordSet is a set of words.
type WordSet map[string]bool

// NewWordSet returns the set of the words that white space separates in words.
func NewWordSet(words string) WordSet {
	set := WordSet{}
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}

// HasNoun reports whether the set holds the lower-case noun or its singular.
func (set WordSet) HasNoun(noun string) bool {
	return set[noun] || set[ToSingular(noun)]
}

// ToSingular removes the plural mark of a lower-case word, and the same letter from an invariable one.
func ToSingular(noun string) string {
	if stem, isPlural := strings.CutSuffix(noun, "aux"); isPlural && !strings.HasSuffix(stem, "e") {
		return stem + "al"
	}
	return strings.TrimSuffix(strings.TrimSuffix(noun, "s"), "x")
}

// readLexiconLines returns the lines of an embedded file, comments and empty lines aside.
func readLexiconLines(fileName string) []string {
	content, err := lexiconFiles.ReadFile("lexicon/" + fileName)
	if err != nil {
		panic(err) // The files are embedded at build time.
	}
	var lines []string
	for line := range strings.Lines(string(content)) {
		if line = strings.TrimSpace(line); line != "" && !strings.HasPrefix(line, "#") {
			lines = append(lines, line)
		}
	}
	return lines
}

// readLexiconSections returns the words under each "[name]" line of an embedded file.
func readLexiconSections(fileName string) map[string]string {
	sections := map[string]string{}
	name := ""
	for _, line := range readLexiconLines(fileName) {
		if strings.HasPrefix(line, "[") {
			name = strings.Trim(line, "[]")
			continue
		}
		sections[name] += line + " "
	}
	return sections
}

var (
	functionWordSections = readLexiconSections("function-words.txt")
	determiners          = NewWordSet(functionWordSections["determiners"])
	prepositions         = NewWordSet(functionWordSections["prepositions"])
	conjunctions         = NewWordSet(functionWordSections["conjunctions"])
	subordinators        = NewWordSet(functionWordSections["subordinators"])
	pronouns             = NewWordSet(functionWordSections["pronouns"])
	adverbs              = NewWordSet(functionWordSections["adverbs"])
	prenominalAdjectives = NewWordSet(functionWordSections["prenominal-adjectives"])
	numberWords          = NewWordSet(functionWordSections["number-words"])
	// verbHomographs are verb forms that also follow a noun as an adjective, a participle or a noun.
	verbHomographs = NewWordSet(functionWordSections["verb-homographs"])
	nonInfinitives = NewWordSet(functionWordSections["non-infinitives"])

	nounSections   = readLexiconSections("nouns.txt")
	masculineNouns = NewWordSet(nounSections["masculine"])
	feminineNouns  = NewWordSet(nounSections["feminine"])

	placeSections   = readLexiconSections("places.txt")
	masculinePlaces = NewWordSet(placeSections["masculine"])
	pluralPlaces    = NewWordSet(placeSections["masculine-plural"])
	femininePlaces  = NewWordSet(placeSections["feminine"])

	nounClassSections = readLexiconSections("noun-classes.txt")
)

// Classes of nouns, in the singular.
var (
	// CategoryNouns open a definition: "l'ensemble des…", "un processus par lequel…".
	CategoryNouns = NewWordSet(nounClassSections["categories"])
	// EvaluationNouns open a judgement that only looks like a definition: "un enjeu majeur".
	EvaluationNouns = NewWordSet(nounClassSections["evaluations"])
	// VagueNouns mean too little to be an answer or a subject on their own.
	VagueNouns = NewWordSet(nounClassSections["vague"])
	// PersonNouns are titles and occupations.
	PersonNouns = NewWordSet(nounClassSections["people"])
)
