package quiz

import (
	"regexp"
	"strings"

	"buvard/server/internal/generator/fact"
	"buvard/server/internal/generator/grammar"
)

var negationPattern = regexp.MustCompile(` n(?:e |')\S+ (?:pas|jamais|plus) [^,:;]*` + fact.Blank)

var (
	elidingArticles = grammar.NewWordSet("le la l' du au")
	epiceneArticles = grammar.NewWordSet("l' les des aux")
)

// listWrongPhrases returns phrases of the lesson that fit the grammar of a blank and are not in its sentence.
func (writer *Writer) listWrongPhrases(current fact.Fact) []string {
	// What is denied of one phrase can be denied of many.
	if negationPattern.MatchString(current.GapSentence) {
		return nil
	}
	answer := current.Phrase
	isGenderShown := !epiceneArticles[answer.Article] || !strings.HasSuffix(current.GapSentence, fact.Blank+".")
	answerHead := grammar.GetHeadNoun(answer.Core)
	var candidates []candidate
	for _, phrase := range writer.analysis.KeyPhrases {
		fitsArticle := !elidingArticles[answer.Article] || grammar.StartsWithVowelSound(phrase.Core) == (answer.Article == "l'")
		fitsGender := phrase.Agreement.Gender == answer.Agreement.Gender || !isGenderShown
		if phrase.Agreement.IsPlural != answer.Agreement.IsPlural || !fitsGender || !fitsArticle ||
			isName(phrase.Core) != isName(answer.Core) ||
			computeLengthRatio(answer.Core, phrase.Core) > maxLengthRatio || phrase.Salience < minDistractorSalience {
			continue
		}
		hasSameHead := grammar.GetHeadNoun(phrase.Core) == answerHead
		distance := computeLengthRatio(answer.Core, phrase.Core) + penalize(!hasSameHead) + penalize(isAbstract(phrase.Core) != isAbstract(answer.Core)) +
			penalize(phrase.IsProper != answer.IsProper) + penalize(phrase.Salience < fact.MinKeyPhraseSalience) +
			penalize(phrase.Heading == current.Heading && !hasSameHead) // A neighbour might fit the sentence too.
		candidates = append(candidates, candidate{text: phrase.Core, distance: distance, isSafe: func() bool {
			return !grammar.Mentions(current.Source+" "+current.Question, phrase.Core) &&
				!grammar.Mentions(phrase.Core, answer.Core) &&
				(hasSameHead || !grammar.SharesStem(phrase.Core, answer.Core))
		}})
	}
	return writer.rankCandidates(candidates)
}

const minDistractorSalience = 2

func isName(phrase string) bool { return grammar.GetFirstToken(phrase).IsCapitalized() }
