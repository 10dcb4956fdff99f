package quiz

import (
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator/fact"
	"buvard/server/internal/generator/grammar"
)

func (writer *Writer) draftTranslationQuestion(current fact.Fact) draft {
	const otherTopicPenalty = 2
	var candidates []candidate
	for _, other := range writer.factsByKind[fact.Translation] {
		ratio := computeLengthRatio(current.Answer, other.Answer)
		if other.AsksForNumber() == current.AsksForNumber() && ratio <= maxLengthRatio {
			candidates = append(candidates, candidate{
				text: other.Answer, distance: ratio + otherTopicPenalty*penalize(other.Heading != current.Heading),
				isSafe: func() bool {
					return !sharesAlternative(current.Answer, other.Answer) && !sharesAlternative(current.Term, other.Term)
				},
			})
		}
	}
	return draft{current.Question, current.Answer, writer.rankCandidates(candidates)}
}

var alternativeSeparators = regexp.MustCompile(` ?[/,;] ?`)

// sharesAlternative reports whether two lists such as "Bonjour / Salut" have an entry in common.
func sharesAlternative(left, right string) bool {
	split := func(text string) []string {
		return alternativeSeparators.Split(strings.ToLower(grammar.RemoveAsides(text)), -1)
	}
	rightAlternatives := split(right)
	return slices.ContainsFunc(split(left), func(alternative string) bool { return slices.Contains(rightAlternatives, alternative) })
}

// listWrongForeignWords offers the answers of other gaps. A shared ending suggests a shared part of speech.
func (writer *Writer) listWrongForeignWords(current fact.Fact) []string {
	const endingLength = 2
	ending := current.Answer[len(current.Answer)-endingLength:]
	var candidates []candidate
	for _, other := range writer.factsByKind[fact.ForeignGap] {
		isAlike := isName(other.Answer) == isName(current.Answer) &&
			grammar.GetFirstToken(other.Answer).IsNumber() == grammar.GetFirstToken(current.Answer).IsNumber()
		if isAlike && !grammar.SharesStem(other.Answer, current.Source) {
			candidates = append(candidates, candidate{text: other.Answer, distance: penalize(!strings.HasSuffix(other.Answer, ending))})
		}
	}
	return writer.rankCandidates(candidates)
}
