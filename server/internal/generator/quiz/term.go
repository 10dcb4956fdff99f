package quiz

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/fact"
	"buvard/server/internal/generator/grammar"
)

// maxMeaningLength, in bytes, is the longest option that a phone shows comfortably.
const maxMeaningLength = 150

// minDefinitionWordCount keeps out a meaning such as "le paramètre b", which needs its page.
const minDefinitionWordCount = 4

func formatTerm(term string) string {
	_, core := grammar.SplitArticle(term)
	return grammar.Capitalize(core)
}

// couldBeSynonyms reports whether the source of either fact names the other's term, or both say the same.
func couldBeSynonyms(left, right fact.Fact) bool {
	sharedCount, stemCount := grammar.CountSharedStems(left.Answer, right.Answer)
	const maxSharedRatio = 0.8
	return float64(sharedCount) > maxSharedRatio*float64(stemCount) || left.Source == right.Source && grammar.Mentions(left.Answer, right.Term)
}

// draftTermQuestion gives a meaning and asks for its term.
func (writer *Writer) draftTermQuestion(current fact.Fact) draft {
	answer := formatTerm(current.Term)
	if grammar.Mentions(current.Answer, answer) || leaksOwnWord(current) || grammar.CountWords(current.Answer) < minDefinitionWordCount {
		return draft{}
	}
	var candidates []candidate
	for _, other := range writer.factsByKind[fact.Definition] {
		term := formatTerm(other.Term)
		if !couldBeSynonyms(current, other) && !grammar.Mentions(current.Answer, term) && !grammar.Mentions(answer, term) {
			distance := computeLengthRatio(answer, term) + penalize(other.Heading != current.Heading) + penalize(isAbstract(term) != isAbstract(answer))
			candidates = append(candidates, candidate{term, distance})
		}
	}
	const undefinedPenalty = 3
	for _, phrase := range writer.analysis.KeyPhrases {
		term := grammar.Capitalize(phrase.Core)
		if phrase.Salience >= fact.MinKeyPhraseSalience && !phrase.IsProper && !grammar.SharesStem(term, current.Source+" "+answer) {
			distance := undefinedPenalty + computeLengthRatio(answer, term) + penalize(isAbstract(term) != isAbstract(answer))
			candidates = append(candidates, candidate{term, distance})
		}
	}
	prompt := "Quel terme correspond à la définition suivante ? " + grammar.Quote(grammar.FormatSentence(current.Answer))
	if isClause(current.Answer) {
		prompt = strings.Replace(prompt, "définition", "description", 1)
	}
	return draft{prompt, answer, writer.rankCandidates(candidates)}
}

// leaksOwnWord reports whether a meaning repeats the word that sets its term apart, the last one.
func leaksOwnWord(current fact.Fact) bool {
	return grammar.Mentions(current.Answer, current.Term[strings.LastIndex(current.Term, " ")+1:])
}

// draftMeaningQuestion gives a term and asks for its meaning.
func (writer *Writer) draftMeaningQuestion(current fact.Fact) draft {
	answer := formatMeaning(current.Answer)
	if len(answer) > maxMeaningLength || leaksOwnWord(current) {
		return draft{}
	}
	var candidates []candidate
	for _, other := range writer.factsByKind[fact.Definition] {
		meaning := formatMeaning(other.Answer)
		ratio := computeLengthRatio(answer, meaning)
		isSafe := !couldBeSynonyms(current, other) && !grammar.Mentions(meaning, other.Term) && !grammar.Mentions(current.Term, other.Term) &&
			!grammar.Mentions(other.Term, current.Term) && !grammar.Mentions(current.Answer, other.Term)
		if isSafe && len(meaning) <= maxMeaningLength && ratio <= maxLengthRatio && isClause(meaning) == isClause(answer) {
			candidates = append(candidates, candidate{meaning, ratio + penalize(other.Heading != current.Heading)})
		}
	}
	return draft{current.Question, answer, writer.rankCandidates(candidates)}
}

func isClause(text string) bool {
	_, isParsed := grammar.ParseClause(text)
	return isParsed || grammar.GetFirstToken(text).IsSubordinator()
}

func formatMeaning(meaning string) string {
	opening, _, _ := grammar.CutAtColon(meaning)
	const minOpeningWordCount = 5
	if grammar.CountWords(opening) >= minOpeningWordCount {
		meaning = opening
	}
	if len(meaning) > maxMeaningLength {
		meaning = grammar.RemoveAsides(meaning)
	}
	return grammar.Capitalize(meaning)
}

// draftLabelQuestion gives a note and asks for its label among those of the same table or list.
func (writer *Writer) draftLabelQuestion(current fact.Fact) draft {
	if strings.Contains(current.Answer, "\n") || grammar.SharesStem(current.Term, current.Answer) || current.Heading == "" ||
		strings.Contains(current.Question, "exemple") || !grammar.GetFirstToken(current.Answer).IsContentWord() && !grammar.GetFirstToken(current.Answer).IsDeterminer() {
		return draft{}
	}
	var candidates []candidate
	for _, other := range slices.Concat(writer.factsByKind[fact.Note], writer.factsByKind[fact.Definition]) {
		if other.Heading == current.Heading && !couldBeSynonyms(current, other) && !grammar.SharesStem(other.Term, current.Answer) &&
			!grammar.Mentions(current.Heading, other.Term) {
			candidates = append(candidates, candidate{text: formatTerm(other.Term)})
		}
	}
	prompt := "à quoi le cours associe-t-il " + grammar.Quote(current.Answer) + " ?"
	if strings.ContainsAny(current.Heading, "?:") {
		prompt = grammar.Capitalize(prompt)
	} else {
		prompt = current.Heading + " : " + prompt
	}
	return draft{prompt, formatTerm(current.Term), writer.rankCandidates(candidates)}
}

var abstractNounPattern = regexp.MustCompile(`(?:isme|[ts]ion|té|[ae]nce|ment|ie|ure|age)s?$`)

func isAbstract(phrase string) bool {
	return abstractNounPattern.MatchString(grammar.GetHeadNoun(phrase))
}

var negationPattern = regexp.MustCompile(` n(?:e |')\S+ (?:pas|jamais|plus) [^,:;]*` + fact.Blank)

var elidingArticles = grammar.NewWordSet("le la l' du au")

// listWrongPhrases returns phrases of the lesson that fit the grammar of a blank and are not in its sentence.
func (writer *Writer) listWrongPhrases(current fact.Fact) []string {
	// What is denied of one phrase can be denied of many.
	if negationPattern.MatchString(current.GapSentence) {
		return nil
	}
	answer := current.Phrase
	answerHead := grammar.GetHeadNoun(answer.Core)
	var candidates []candidate
	for _, phrase := range writer.analysis.KeyPhrases {
		fitsArticle := !elidingArticles[answer.Article] || grammar.StartsWithVowelSound(phrase.Core) == (answer.Article == "l'")
		if phrase.Agreement != answer.Agreement || !fitsArticle || isName(phrase.Core) != isName(answer.Core) ||
			computeLengthRatio(answer.Core, phrase.Core) > maxLengthRatio || phrase.Salience < minDistractorSalience {
			continue
		}
		hasSameHead := grammar.GetHeadNoun(phrase.Core) == answerHead
		if grammar.Mentions(current.Source+" "+current.Question, phrase.Core) || grammar.Mentions(phrase.Core, answer.Core) ||
			!hasSameHead && grammar.SharesStem(phrase.Core, answer.Core) {
			continue
		}
		distance := computeLengthRatio(answer.Core, phrase.Core) + penalize(!hasSameHead) + penalize(isAbstract(phrase.Core) != isAbstract(answer.Core)) +
			penalize(phrase.IsProper != answer.IsProper) + penalize(phrase.Salience < fact.MinKeyPhraseSalience) +
			penalize(phrase.Heading == current.Heading && !hasSameHead) // A neighbour might fit the sentence too.
		candidates = append(candidates, candidate{phrase.Core, distance})
	}
	return writer.rankCandidates(candidates)
}

const minDistractorSalience = 2

func isName(phrase string) bool { return grammar.GetFirstToken(phrase).IsCapitalized() }

// draftComplementQuestion offers the complements that the same kind of verb has about other subjects.
func (writer *Writer) draftComplementQuestion(current fact.Fact) draft {
	answer := grammar.Capitalize(current.Answer)
	var candidates []candidate
	for _, other := range writer.factsByKind[current.Kind] {
		ratio := computeLengthRatio(current.Answer, other.Answer)
		if other.Term == current.Term && ratio <= maxLengthRatio && max(len(answer), len(other.Answer)) <= maxMeaningLength &&
			hasEarlyInfinitive(other.Answer) == hasEarlyInfinitive(current.Answer) && !grammar.SharesStem(other.Question, current.Question) &&
			grammar.IsSelfContained(other.Answer) {
			candidates = append(candidates, candidate{grammar.Capitalize(other.Answer), ratio})
		}
	}
	return draft{current.Question, answer, writer.rankCandidates(candidates)}
}

func hasEarlyInfinitive(complement string) bool {
	return grammar.IsInfinitive(grammar.GetToken(grammar.Tokenize(complement), 1))
}
