// Package quiz turns facts into multiple-choice questions whose wrong options are of the same
// kind as the right one.
package quiz

import (
	"cmp"
	"math/rand/v2"
	"regexp"
	"slices"
	"strings"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/fact"
	"buvard/server/internal/generator/grammar"
)

const distractorCount = generator.OptionCount - 1

// Writer writes the questions of one lesson.
type Writer struct {
	analysis    fact.Analysis
	factsByKind map[fact.Kind][]fact.Fact
	// meanings are the options that the definitions of factsByKind give.
	meanings []meaningOption
	random   *rand.Rand
}

// maxPeerCount bounds the facts searched for wrong options, which keeps a long lesson linear.
const maxPeerCount = 300

// NewWriter returns a Writer that draws its wrong options from analysis.
func NewWriter(analysis fact.Analysis, random *rand.Rand) *Writer {
	factsByKind := map[fact.Kind][]fact.Fact{}
	for _, current := range analysis.Facts {
		if len(factsByKind[current.Kind]) < maxPeerCount {
			factsByKind[current.Kind] = append(factsByKind[current.Kind], current)
		}
	}
	return &Writer{analysis: analysis, factsByKind: factsByKind, meanings: listMeaningOptions(factsByKind[fact.Definition]), random: random}
}

// draft is a question before its options are shuffled. distractors are best first.
type draft struct {
	prompt      string
	answer      string
	distractors []string
}

// WriteQuestions returns the questions that current allows, best first. A fact for which three
// safe wrong options cannot be found gives none.
func (writer *Writer) WriteQuestions(current fact.Fact) []generator.QuizQuestion {
	var questions []generator.QuizQuestion
	for _, candidate := range writer.listDrafts(current) {
		if question, isComplete := NewQuestion(candidate.prompt, candidate.answer, candidate.distractors, writer.random); isComplete {
			question.Prompt = writer.analysis.FormatPrompt(current, question.Prompt, candidate.answer)
			question.Explanation = grammar.Quote(current.Source)
			questions = append(questions, question)
		}
	}
	return questions
}

func (writer *Writer) listDrafts(current fact.Fact) []draft {
	switch current.Kind {
	case fact.Definition:
		drafts := []draft{writer.draftTermQuestion(current), writer.draftMeaningQuestion(current)}
		if writer.random.IntN(2) == 0 {
			slices.Reverse(drafts)
		}
		return drafts
	case fact.Description:
		return []draft{writer.draftDescriptionQuestion(current)}
	case fact.Note:
		return []draft{writer.draftLabelQuestion(current)}
	case fact.Event:
		return []draft{{current.Question, current.Date.Text, writer.listWrongDates(current)}}
	case fact.Actor:
		return []draft{writer.draftPersonQuestion(current.Question, current)}
	case fact.Biography:
		return []draft{writer.draftPersonQuestion(fact.AskForName("De qui", current.Answer), current)}
	case fact.Thesis:
		return []draft{writer.draftPersonQuestion(fact.AskForAuthor(current.Answer), current)}
	case fact.Cause, fact.Relation:
		return []draft{writer.draftComplementQuestion(current)}
	case fact.Property:
		if !writer.analysis.IsQuantitative {
			return []draft{draftFormulaQuestion(current)}
		}
		return []draft{draftFormulaQuestion(current), draftContrastQuestion(current)}
	case fact.Procedure:
		return draftStepQuestions(current)
	case fact.Translation:
		return []draft{writer.draftTranslationQuestion(current)}
	case fact.Figure:
		return []draft{{current.Question, current.Answer, writer.listWrongFigures(current)}}
	case fact.ForeignGap:
		return []draft{{current.Question, current.Answer, writer.listWrongForeignWords(current)}}
	case fact.Gap:
		return []draft{writer.draftGapQuestion(current)}
	}
	return nil
}

// NewQuestion shuffles answer with the first three distractors that differ from it and from each
// other. It leaves Explanation empty, and reports false when fewer than three differ.
func NewQuestion(prompt, answer string, distractors []string, random *rand.Rand) (generator.QuizQuestion, bool) {
	options, foldedOptions := []string{answer}, []string{foldOption(answer)}
	for _, distractor := range distractors {
		if folded := foldOption(distractor); len(options) < generator.OptionCount && !slices.Contains(foldedOptions, folded) {
			options, foldedOptions = append(options, distractor), append(foldedOptions, folded)
		}
	}
	if len(options) < generator.OptionCount || strings.TrimSpace(prompt) == "" {
		return generator.QuizQuestion{}, false
	}
	random.Shuffle(len(options), func(left, right int) { options[left], options[right] = options[right], options[left] })
	return generator.QuizQuestion{Prompt: prompt, Options: options, CorrectIndex: slices.Index(options, answer)}, true
}

var (
	pluralMarkPattern  = regexp.MustCompile(`(\pL{3})s\b`)
	innerHyphenPattern = regexp.MustCompile(`(\pL{2})-(\pL{2})`)
)

// foldOption makes options that differ only by case, number or hyphens compare equal.
func foldOption(option string) string {
	return pluralMarkPattern.ReplaceAllString(innerHyphenPattern.ReplaceAllString(strings.ToLower(option), "$1$2"), "$1")
}

// candidate is a wrong option and how unlike the right one it is.
type candidate struct {
	text     string
	distance float64
	// isSafe, when set, reports that text cannot be right too. It is costly, so only the nearest candidates are checked.
	isSafe func() bool
}

// rankCandidates returns the safe texts, nearest first. A little noise varies the options between questions.
func (writer *Writer) rankCandidates(candidates []candidate) []string {
	const noise = 0.6
	for index := range candidates {
		candidates[index].distance += noise * writer.random.Float64()
	}
	slices.SortStableFunc(candidates, func(left, right candidate) int {
		return cmp.Compare(left.distance, right.distance)
	})
	// Spare ones replace those that turn out to repeat another option.
	const spareCount = 2
	var texts []string
	for _, nearest := range candidates {
		if len(texts) < distractorCount+spareCount && !slices.Contains(texts, nearest.text) &&
			(nearest.isSafe == nil || nearest.isSafe()) {
			texts = append(texts, nearest.text)
		}
	}
	return texts
}

// maxLengthRatio keeps the right option from standing out by its length.
const maxLengthRatio = 2.2

// computeLengthRatio returns the longer length over the shorter one. Very short texts count as alike.
func computeLengthRatio(left, right string) float64 {
	const padding = 8
	return float64(max(len(left), len(right))+padding) / float64(min(len(left), len(right))+padding)
}

// penalize returns 1 when isUnlike, to be added to a candidate's distance.
func penalize(isUnlike bool) float64 {
	if isUnlike {
		return 1
	}
	return 0
}
