package paper

import (
	"cmp"
	"math/rand/v2"
	"slices"

	"buvard/server/internal/generator/examformat"
	"buvard/server/internal/generator/fact"
	"buvard/server/internal/generator/quiz"
)

// itemSource writes the questions of one paper, and asks about each sentence of the lesson once.
type itemSource struct {
	material Material
	format   examformat.ExamFormat
	random   *rand.Rand
	quiz     *quiz.Writer
	// facts are shuffled, with the important ones more likely first.
	facts  []fact.Fact
	themes []fact.Theme
	// usedKeys holds the sources of the facts and the statements of the exercises already asked.
	usedKeys map[string]bool
}

// maxFactCount bounds the facts that each question searches.
const maxFactCount = 150

func newItemSource(material Material, format examformat.ExamFormat, random *rand.Rand) *itemSource {
	type rankedFact struct {
		fact.Fact
		rank float64
	}
	const noise = 2.5
	var ranked []rankedFact
	for _, current := range material.Analysis.Facts {
		ranked = append(ranked, rankedFact{current, float64(current.Priority) + noise*random.Float64()})
	}
	slices.SortStableFunc(ranked, func(left, right rankedFact) int { return cmp.Compare(right.rank, left.rank) })
	source := &itemSource{
		material: material, format: format, random: random, quiz: quiz.NewWriter(material.Analysis, random),
		themes: material.Analysis.ListThemes(), usedKeys: map[string]bool{},
	}
	for _, current := range ranked[:min(len(ranked), maxFactCount)] {
		source.facts = append(source.facts, current.Fact)
	}
	random.Shuffle(len(source.themes), func(left, right int) {
		source.themes[left], source.themes[right] = source.themes[right], source.themes[left]
	})
	return source
}

// substituteKinds are tried in order when the chapter has nothing for a planned kind.
var substituteKinds = map[examformat.Kind][]examformat.Kind{
	examformat.CourseQuestion: {examformat.Calculation, examformat.GapFill},
	examformat.MultipleChoice: {examformat.TrueOrFalse, examformat.CourseQuestion, examformat.GapFill},
	examformat.TrueOrFalse:    {examformat.MultipleChoice, examformat.CourseQuestion, examformat.GapFill},
	examformat.GapFill:        {examformat.CourseQuestion, examformat.Calculation},
	examformat.Ordering:       {examformat.CourseQuestion, examformat.Calculation, examformat.GapFill},
	examformat.Calculation:    {examformat.Problem, examformat.CourseQuestion, examformat.GapFill},
	examformat.Problem:        {examformat.Calculation, examformat.CourseQuestion, examformat.GapFill},
	examformat.Explanation:    {examformat.Problem, examformat.CourseQuestion, examformat.Calculation, examformat.GapFill},
	examformat.WrittenAnswer:  {examformat.Problem, examformat.CourseQuestion, examformat.Calculation, examformat.GapFill},
}

func (source *itemSource) writeItem(planned examformat.Question) (item, bool) {
	for _, kind := range slices.Concat([]examformat.Kind{planned.Kind}, substituteKinds[planned.Kind]) {
		if written, isWritten := source.writeItemOfKind(kind, planned.Verb); isWritten {
			written.kind = kind
			return written, true
		}
	}
	return item{}, false
}

func (source *itemSource) writeItemOfKind(kind examformat.Kind, verb string) (item, bool) {
	switch kind {
	case examformat.CourseQuestion:
		return source.writeCourseQuestion(verb)
	case examformat.MultipleChoice:
		return source.chooseEither(source.writeComputedChoice, func() (item, bool) { return source.takeFact(source.writeFactChoice) })
	case examformat.TrueOrFalse:
		return source.chooseEither(source.writeComputedClaim, func() (item, bool) { return source.takeFact(source.writeFactClaim) })
	case examformat.GapFill:
		return source.takeFact(source.writeGap)
	case examformat.Ordering:
		return source.writeChronology()
	case examformat.Explanation:
		return source.writeExplanation()
	case examformat.WrittenAnswer:
		return source.writeEssay(verb)
	}
	return source.writeComputation(kind, verb)
}

// chooseEither tries the two writers in a random order.
func (source *itemSource) chooseEither(first, second func() (item, bool)) (item, bool) {
	if source.random.IntN(2) == 0 {
		first, second = second, first
	}
	if written, isWritten := first(); isWritten {
		return written, true
	}
	return second()
}

// takeFact returns the item that write makes of the first unused fact that suits it.
func (source *itemSource) takeFact(write func(fact.Fact) (item, bool)) (item, bool) {
	for _, current := range source.facts {
		if source.usedKeys[current.Source] {
			continue
		}
		if written, isWritten := write(current); isWritten {
			source.usedKeys[current.Source] = true
			return written, true
		}
	}
	return item{}, false
}

func (source *itemSource) conjugate(infinitive string) string {
	return source.format.Mood.Conjugate(infinitive)
}

// chooseVerb returns plannedVerb when it is one of allowedVerbs, else the one that the teacher
// uses most, else the first.
func (source *itemSource) chooseVerb(plannedVerb string, allowedVerbs ...string) string {
	for _, verb := range slices.Concat([]string{plannedVerb}, source.format.Verbs) {
		if slices.Contains(allowedVerbs, verb) {
			return verb
		}
	}
	return allowedVerbs[0]
}

// formatJustificationRequest returns a sentence with its leading space, or "" for a teacher who never asks for one.
func (source *itemSource) formatJustificationRequest() string {
	if !source.format.AsksForJustification {
		return ""
	}
	return " " + source.conjugate("justifier") + source.format.Mood.Choose(" ta réponse.", " votre réponse.", " la réponse.")
}
