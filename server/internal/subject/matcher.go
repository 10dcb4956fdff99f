// Package subject recognises school subjects in text read from a photo.
package subject

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

const (
	// maxPrefixWordCount is the word count of the longest alias.
	maxPrefixWordCount = 8
	// fragmentFactor lowers the score of a subject that covers only part of the text.
	fragmentFactor = 0.75
	// ambiguousScore is the score of text that fits two subjects equally well.
	ambiguousScore = 0.5
	// minStudentScore is the score from which a student's subject is a spelling of a known one.
	minStudentScore = clippedScore
	// prefixLengthBonus, per letter, makes a long misread alias beat a short exact one.
	prefixLengthBonus = 0.02
	// minExtensionSimilarity is the score that an alias of several words needs at the start of a
	// line, where the words after a subject could otherwise pass for reading errors.
	minExtensionSimilarity = 0.82
	separators             = " \t:;,.-–—=>→/|"
)

var wordPattern = regexp.MustCompile(`[\p{L}\p{N}\p{Mn}]+`)

// Match is a recognised subject.
type Match struct {
	// Name is the student's own spelling when the subject is on their list, else the canonical name.
	Name string
	// Score is 1 for an exact alias, about 0.7 to 0.9 for a misread or clipped one, and 0.5 when
	// another subject fits as well.
	Score float64
	// IsLesson is false for lunch, breaks, permanence and étude.
	IsLesson bool
}

// Spelling is one way to write a subject by hand.
type Spelling struct {
	Text  string
	Match Match
	// IsExpected is true for a subject of the student's list or, without a list, a common one.
	IsExpected bool
}

type alias struct {
	phrase phrase
	match  Match
}

// Matcher recognises the known subjects and those of one student. It is safe for concurrent use.
type Matcher struct {
	aliases   []alias
	spellings []Spelling
}

// NewMatcher returns a Matcher for a student's subject list, which may be empty.
func NewMatcher(studentSubjects []string) *Matcher {
	matcher := &Matcher{}
	for _, lesson := range slices.Concat(commonDefinitions, rareDefinitions) {
		matcher.addDefinition(lesson, true)
	}
	for _, nonLesson := range nonLessonDefinitions {
		matcher.addDefinition(nonLesson, false)
	}
	renamed := map[string]bool{}
	for _, name := range studentSubjects {
		match, isKnown := matcher.MatchWhole(name)
		if isKnown && match.IsLesson && match.Score >= minStudentScore && !renamed[match.Name] {
			matcher.renameSubject(match.Name, name)
		}
		renamed[name] = true
		matcher.addStudentSubject(name)
	}
	for index, spelling := range matcher.spellings {
		matcher.spellings[index].IsExpected = isExpected(spelling.Match, studentSubjects)
	}
	return matcher
}

func isExpected(match Match, studentSubjects []string) bool {
	if len(studentSubjects) > 0 {
		return !match.IsLesson || slices.Contains(studentSubjects, match.Name)
	}
	return !slices.ContainsFunc(rareDefinitions, func(rare definition) bool { return rare.name == match.Name })
}

func (matcher *Matcher) addDefinition(entry definition, isLesson bool) {
	match := Match{Name: entry.name, Score: 1, IsLesson: isLesson}
	written := splitSpellings(entry.name + "|" + entry.written)
	for _, text := range written {
		matcher.spellings = append(matcher.spellings, Spelling{Text: text, Match: match})
	}
	for _, text := range slices.Concat(written, splitSpellings(entry.printed)) {
		matcher.aliases = append(matcher.aliases, alias{phrase: parsePhrase(text), match: match})
	}
}

func splitSpellings(spellings string) []string {
	return strings.FieldsFunc(spellings, func(character rune) bool { return character == '|' })
}

func (matcher *Matcher) renameSubject(oldName, newName string) {
	for index := range matcher.aliases {
		if matcher.aliases[index].match.Name == oldName {
			matcher.aliases[index].match.Name = newName
		}
	}
	for index := range matcher.spellings {
		if matcher.spellings[index].Match.Name == oldName {
			matcher.spellings[index].Match.Name = newName
		}
	}
}

// addStudentSubject makes name its own alias, in place of any known alias with that spelling.
func (matcher *Matcher) addStudentSubject(name string) {
	key := parsePhrase(name).key
	if key == "" {
		return
	}
	matcher.aliases = slices.DeleteFunc(matcher.aliases, func(known alias) bool { return known.phrase.key == key })
	matcher.spellings = slices.DeleteFunc(matcher.spellings, func(known Spelling) bool { return known.Text == name })
	matcher.addDefinition(definition{name: name}, true)
}

// ListSpellings returns the handwritten spellings of every subject, for closed-list recognition.
func (matcher *Matcher) ListSpellings() []Spelling {
	return slices.Clone(matcher.spellings)
}

// MatchWhole recognises text that is a subject and nothing else, qualifiers such as "LV2" aside.
func (matcher *Matcher) MatchWhole(text string) (Match, bool) {
	textPhrase := parsePhrase(text)
	if textPhrase.key == "" {
		return Match{}, false
	}
	var best Match
	isAmbiguous := false
	for _, candidate := range matcher.aliases {
		score := scorePhrase(textPhrase, candidate.phrase)
		if score > best.Score {
			best, isAmbiguous = candidate.match, false
			best.Score = score
		} else if score == best.Score && candidate.match.Name != best.Name {
			isAmbiguous = true
		}
	}
	if best.Score == 0 {
		return Match{}, false
	}
	if isAmbiguous {
		best.Score = ambiguousScore
	}
	return best, true
}

// MatchPrefix recognises the subject that starts line, and returns the rest of line as written,
// without the separator: "Hist-géo : p. 12" gives Histoire-Géographie and "p. 12".
func (matcher *Matcher) MatchPrefix(line string) (match Match, rest string, isFound bool) {
	bestRank := 0.0
	for index, bounds := range wordPattern.FindAllStringIndex(line, maxPrefixWordCount) {
		prefix := line[:bounds[1]]
		if strings.Contains(prefix, ":") {
			break
		}
		candidate, isKnown := matcher.MatchWhole(prefix)
		if !isKnown || (index > 0 && candidate.Score < minExtensionSimilarity && isFound) {
			continue
		}
		rank := candidate.Score + prefixLengthBonus*float64(len(parsePhrase(prefix).key))
		// "LV2" belongs to the subject, but another qualifier ("TP") starts the rest.
		isLanguageLevel := strings.HasPrefix(strings.ToLower(line[bounds[0]:bounds[1]]), "lv")
		// A short word after an exact alias ("Mathématiques DM") is not a misreading of that alias.
		isOtherWord := candidate.Name == match.Name && candidate.Score < match.Score && match.Score == 1 &&
			len(parsePhrase(line[bounds[0]:bounds[1]]).key) < minClippedLength
		if (rank > bestRank && !isOtherWord) || (rank == bestRank && isLanguageLevel) {
			match, rest, isFound, bestRank = candidate, strings.TrimLeft(line[bounds[1]:], separators), true, rank
		}
	}
	return match, rest, isFound
}

// Match recognises text as a whole alias or, failing that and with a lower score, finds an alias
// among its words ("Soutien maths").
func (matcher *Matcher) Match(text string) (Match, bool) {
	if match, isKnown := matcher.MatchWhole(text); isKnown {
		return match, true
	}
	for _, bounds := range wordPattern.FindAllStringIndex(text, maxPrefixWordCount) {
		match, _, isFound := matcher.MatchPrefix(text[bounds[0]:])
		if isFound && match.Score >= lookalikeScore {
			match.Score *= fragmentFactor
			return match, true
		}
	}
	return Match{}, false
}

// FormatUnknown tidies the text of a subject that no alias matches. Text printed in capitals
// becomes a capitalised phrase, unless it is short enough to be an acronym.
func FormatUnknown(text string) string {
	const maxAcronymLength = 5
	letters := []rune(strings.Trim(strings.Join(strings.Fields(text), " "), separators))
	if len(letters) <= maxAcronymLength || slices.ContainsFunc(letters, unicode.IsLower) {
		return string(letters)
	}
	return string(letters[0]) + strings.ToLower(string(letters[1:]))
}
