package quiz

import (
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
	return float64(sharedCount) > maxSharedRatio*float64(stemCount) ||
		left.Source == right.Source && grammar.Mentions(left.Answer, right.Term)
}

// draftTermQuestion gives a meaning and asks for its term.
func (writer *Writer) draftTermQuestion(current fact.Fact) draft {
	answer := formatTerm(current.Term)
	if grammar.Mentions(current.Answer, answer) || leaksOwnWord(current) ||
		grammar.CountWords(current.Answer) < minDefinitionWordCount {
		return draft{}
	}
	isAnswerAbstract := isAbstract(answer)
	var candidates []candidate
	for _, other := range writer.factsByKind[fact.Definition] {
		term := formatTerm(other.Term)
		candidates = append(candidates, candidate{
			text:     term,
			distance: computeLengthRatio(answer, term) + penalize(other.Heading != current.Heading) + penalize(isAbstract(term) != isAnswerAbstract),
			isSafe: func() bool {
				return !couldBeSynonyms(current, other) && !grammar.Mentions(current.Answer, term) &&
					!grammar.Mentions(answer, term) && !grammar.Mentions(term, answer)
			},
		})
	}
	const undefinedPenalty = 3
	for _, phrase := range writer.analysis.KeyPhrases {
		if phrase.IsNotion && !phrase.IsProper {
			candidates = append(candidates, candidate{
				text:     grammar.Capitalize(phrase.Core),
				distance: undefinedPenalty + computeLengthRatio(answer, phrase.Core) + penalize(isAbstract(phrase.Core) != isAnswerAbstract),
				isSafe:   func() bool { return !grammar.SharesStem(phrase.Core, current.Source+" "+answer) },
			})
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
		if len(meaning) > maxMeaningLength || ratio > maxLengthRatio {
			continue
		}
		candidates = append(candidates, candidate{text: meaning, distance: ratio + penalize(other.Heading != current.Heading), isSafe: func() bool {
			isNarrowerOrBroader := grammar.Mentions(current.Term, other.Term) || grammar.Mentions(other.Term, current.Term) ||
				grammar.Mentions(current.Answer, other.Term)
			return !isNarrowerOrBroader && !couldBeSynonyms(current, other) && !grammar.Mentions(meaning, other.Term) &&
				isClause(meaning) == isClause(answer)
		}})
	}
	return draft{current.Question, answer, writer.rankCandidates(candidates)}
}

func isClause(text string) bool {
	_, isParsed := grammar.ParseClause(text)
	return isParsed || grammar.HasMainVerb(text) || grammar.GetFirstToken(text).IsSubordinator()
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
		strings.Contains(current.Question, "exemple") || current.Term == strings.ToUpper(current.Term) || current.Priority <= fact.LowPriority ||
		!grammar.GetFirstToken(current.Answer).IsContentWord() && !grammar.GetFirstToken(current.Answer).IsDeterminer() {
		return draft{}
	}
	var candidates []candidate
	for _, other := range slices.Concat(writer.factsByKind[fact.Note], writer.factsByKind[fact.Definition]) {
		if other.Heading == current.Heading && other.Priority > fact.LowPriority && !strings.Contains(other.Answer, "\n") &&
			!couldBeSynonyms(current, other) && !grammar.SharesStem(other.Term, current.Answer) &&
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

var abstractEndings = strings.Fields("isme tion sion té ance ence ment ie ure age")

func isAbstract(phrase string) bool {
	head := strings.TrimSuffix(grammar.GetHeadNoun(phrase), "s")
	return slices.ContainsFunc(abstractEndings, func(ending string) bool { return strings.HasSuffix(head, ending) })
}

// draftComplementQuestion offers the complements that the same kind of verb has about other subjects.
func (writer *Writer) draftComplementQuestion(current fact.Fact) draft {
	answer := grammar.Capitalize(current.Answer)
	var candidates []candidate
	for _, other := range writer.factsByKind[current.Kind] {
		ratio := computeLengthRatio(current.Answer, other.Answer)
		if other.Term == current.Term && ratio <= maxLengthRatio && max(len(answer), len(other.Answer)) <= maxMeaningLength &&
			hasEarlyInfinitive(other.Answer) == hasEarlyInfinitive(current.Answer) &&
			!grammar.SharesStem(other.Question, current.Question) &&
			grammar.IsSelfContained(other.Answer) {
			candidates = append(candidates, candidate{text: grammar.Capitalize(other.Answer), distance: ratio})
		}
	}
	return draft{current.Question, answer, writer.rankCandidates(candidates)}
}

func hasEarlyInfinitive(complement string) bool {
	return grammar.IsInfinitive(grammar.GetToken(grammar.Tokenize(complement), 1))
}
