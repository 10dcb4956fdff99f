// Package examformat reads a teacher's habits in the recognised text of past tests.
package examformat

import (
	"cmp"
	"maps"
	"math"
	"slices"

	"buvard/server/internal/generator"
)

// Kind is a kind of question.
type Kind int

// Kinds of questions.
const (
	CourseQuestion Kind = iota
	MultipleChoice
	TrueOrFalse
	GapFill
	Ordering
	Calculation
	Problem
	// Explanation asks for a few sentences, and WrittenAnswer for a paragraph or more.
	Explanation
	WrittenAnswer
)

// ExamFormat is what past tests have in common.
type ExamFormat struct {
	// Exercises are those of the most typical paper, bonus aside.
	Exercises []Exercise
	// HeadingWord is "Exercice" or "Partie". It is empty when papers have no headings.
	HeadingWord string
	// TotalPoints is DefaultTotalPoints when HasPoints is false.
	TotalPoints    float64
	HasPoints      bool
	UsesHalfPoints bool
	// DurationMinutes is 0 when no paper states one.
	DurationMinutes int
	// Mood is how instructions are conjugated. It is NoMood when papers only ask direct questions.
	Mood Mood
	// Verbs are the infinitives of the instructions, most frequent first.
	Verbs []string
	// KindCounts counts the questions of all papers.
	KindCounts           map[Kind]int
	AsksForJustification bool
	HasBonus             bool
	PaperCount           int
}

// Exercise is a group of questions. Points is 0 when the paper gives none.
type Exercise struct {
	Points    float64
	HasTitle  bool
	Questions []Question
}

// Question is the form of one question of a past test.
type Question struct {
	Kind Kind
	// Verb is the infinitive of the instruction. It is empty for a direct question.
	Verb string
	// Points is 0 when the paper gives none.
	Points float64
}

// DefaultTotalPoints is the usual total of a French test.
const DefaultTotalPoints = 20

// Read returns the format of the tests whose photos were recognised as pages, one string per
// photo. Consecutive photos may be pages of one test. The error is generator.ErrPastTestsUnreadable
// when no page reads as a test.
func Read(pages []string) (ExamFormat, error) {
	papers := slices.DeleteFunc(parsePapers(pages), func(candidate *paper) bool { return !candidate.isTest() })
	if len(papers) == 0 {
		return ExamFormat{}, generator.ErrPastTestsUnreadable
	}
	format := ExamFormat{KindCounts: map[Kind]int{}, PaperCount: len(papers)}
	verbCounts, moodCounts, durationCounts := map[string]int{}, map[Mood]int{}, map[int]int{}
	for _, current := range papers {
		addCounts(format.KindCounts, current.countKinds())
		addCounts(verbCounts, current.verbCounts)
		addCounts(moodCounts, current.moodCounts)
		if current.durationMinutes > 0 {
			durationCounts[current.durationMinutes]++
		}
		format.UsesHalfPoints = format.UsesHalfPoints || current.usesHalfPoints
		format.HasBonus = format.HasBonus || current.hasBonus
	}
	format.Verbs = sortByCount(verbCounts)
	format.Mood = cmp.Or(sortByCount(moodCounts)...)
	format.DurationMinutes = cmp.Or(sortByCount(durationCounts)...)
	format.AsksForJustification = verbCounts["justifier"] > 0

	typical := slices.MinFunc(papers, func(left, right *paper) int {
		return cmp.Compare(left.measureAtypicality(format.KindCounts), right.measureAtypicality(format.KindCounts))
	})
	format.Exercises, format.HeadingWord = typical.exercises, typical.headingWord
	format.TotalPoints, format.HasPoints = typical.computeTotalPoints()
	return format, nil
}

// ListKinds returns the kinds of questions that the papers hold, most frequent first.
func (format ExamFormat) ListKinds() []Kind { return sortByCount(format.KindCounts) }

func addCounts[Key comparable](totals, counts map[Key]int) {
	for key, count := range counts {
		totals[key] += count
	}
}

// sortByCount returns the keys of counts, highest count first, in key order on a tie.
func sortByCount[Key cmp.Ordered](counts map[Key]int) []Key {
	keys := slices.Sorted(maps.Keys(counts))
	slices.SortStableFunc(keys, func(left, right Key) int { return counts[right] - counts[left] })
	return keys
}

// paper is one past test.
type paper struct {
	exercises       []Exercise
	headingWord     string
	statedTotal     float64
	durationMinutes int
	usesHalfPoints  bool
	hasBonus        bool
	hasTestHeader   bool
	// isNumbered reports numbered questions.
	isNumbered bool
	verbCounts map[string]int
	moodCounts map[Mood]int
}

func (current *paper) countKinds() map[Kind]int {
	counts := map[Kind]int{}
	for _, exercise := range current.exercises {
		for _, question := range exercise.Questions {
			counts[question.Kind]++
		}
	}
	return counts
}

func sumCounts(counts map[Kind]int) int {
	total := 0
	for _, count := range counts {
		total += count
	}
	return total
}

// isTest tells a test from a lesson or an agenda page, which may hold a question or an instruction too.
func (current *paper) isTest() bool {
	const minUnmarkedQuestionCount = 3
	questionCount := sumCounts(current.countKinds())
	_, hasPoints := current.computeTotalPoints()
	if current.hasTestHeader && (hasPoints || current.durationMinutes > 0) {
		return questionCount > 0
	}
	if current.hasTestHeader || hasPoints || current.headingWord == "Exercice" {
		return questionCount > 1
	}
	return current.isNumbered && questionCount >= minUnmarkedQuestionCount
}

// measureAtypicality is the distance between the paper's mix of kinds and that of all papers. A
// short paper, which may be one page of a longer one, counts as less typical.
func (current *paper) measureAtypicality(allCounts map[Kind]int) float64 {
	counts := current.countKinds()
	questionCount, allCount := float64(sumCounts(counts)), float64(sumCounts(allCounts))
	distance := 1 / questionCount
	for kind := range WrittenAnswer + 1 {
		distance += math.Abs(float64(counts[kind])/questionCount - float64(allCounts[kind])/allCount)
	}
	return distance
}

// Bounds on a believable total.
const (
	minTotalPoints = 5
	maxTotalPoints = 100
)

// computeTotalPoints prefers the stated total, then the sum of a complete scale.
func (current *paper) computeTotalPoints() (total float64, hasPoints bool) {
	if current.statedTotal > 0 {
		return current.statedTotal, true
	}
	isComplete := true
	for _, exercise := range current.exercises {
		total += exercise.Points
		isComplete = isComplete && exercise.Points > 0
		hasPoints = hasPoints || exercise.Points > 0 || slices.ContainsFunc(exercise.Questions, func(question Question) bool { return question.Points > 0 })
	}
	if !isComplete || total < minTotalPoints || total > maxTotalPoints || total != math.Trunc(total) {
		total = DefaultTotalPoints
	}
	return total, hasPoints
}
