package paper

import (
	"slices"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/examformat"
)

// kindDescription is how a kind of question is named and how much it usually weighs.
type kindDescription struct {
	title string
	// plural names the kind in a style note.
	plural string
	weight float64
}

var kindDescriptions = map[examformat.Kind]kindDescription{
	examformat.CourseQuestion: {"Questions de cours", "des questions de cours", 2},
	examformat.MultipleChoice: {"QCM", "des QCM", 1},
	examformat.TrueOrFalse:    {"Vrai ou faux", "des vrai ou faux", 1},
	examformat.GapFill:        {"Phrases à compléter", "des phrases à compléter", 1.5},
	examformat.Ordering:       {"Repères", "des éléments à remettre dans l'ordre", 2},
	examformat.Calculation:    {"Calculs", "des calculs", 2},
	examformat.Problem:        {"Problème", "des problèmes", 3},
	examformat.Explanation:    {"Explications", "des explications à rédiger", 3},
	examformat.WrittenAnswer:  {"Réponse rédigée", "des réponses rédigées", 6},
}

const maxExerciseCount = 8

// planExercises returns the teacher's exercises with a question count that a paper allows, and
// with Points set on every exercise and question, as relative weights.
func planExercises(format examformat.ExamFormat) []examformat.Exercise {
	exercises := slices.Clone(format.Exercises[:min(len(format.Exercises), maxExerciseCount)])
	for index := range exercises {
		exercises[index].Questions = weighQuestions(exercises[index].Questions)
	}
	// Each question needs at least the smallest mark.
	maxCount := min(generator.MaxPredictiveQuestionCount, int(format.TotalPoints/generator.PointStep))
	for countQuestions(exercises) > maxCount {
		longest := findLongestExercise(exercises)
		longest.Questions = removeCommonestKind(longest.Questions)
	}
	for index := 0; countQuestions(exercises) < generator.MinPredictiveQuestionCount; index++ {
		addQuestion(exercises, index)
	}
	weighExercises(exercises, format.TotalPoints)
	return exercises
}

// weighQuestions keeps the teacher's points when every question has some.
func weighQuestions(questions []examformat.Question) []examformat.Question {
	questions = slices.Clone(questions)
	if slices.ContainsFunc(questions, func(question examformat.Question) bool { return question.Points == 0 }) {
		for index := range questions {
			questions[index].Points = kindDescriptions[questions[index].Kind].weight
		}
	}
	return questions
}

// weighExercises shares what the teacher's scale leaves of totalPoints between the exercises that have none.
func weighExercises(exercises []examformat.Exercise, totalPoints float64) {
	remainingPoints, unmarkedWeight := totalPoints, 0.0
	for _, current := range exercises {
		remainingPoints -= current.Points
		if current.Points == 0 {
			unmarkedWeight += sumPoints(current.Questions)
		}
	}
	for index, current := range exercises {
		if current.Points > 0 {
			continue
		}
		exercises[index].Points = sumPoints(current.Questions)
		if remainingPoints > 0 {
			exercises[index].Points *= remainingPoints / unmarkedWeight
		}
	}
}

func sumPoints(questions []examformat.Question) float64 {
	total := 0.0
	for _, question := range questions {
		total += question.Points
	}
	return total
}

func countQuestions(exercises []examformat.Exercise) int {
	count := 0
	for _, current := range exercises {
		count += len(current.Questions)
	}
	return count
}

func findLongestExercise(exercises []examformat.Exercise) *examformat.Exercise {
	longest := &exercises[0]
	for index := range exercises {
		if len(exercises[index].Questions) > len(longest.Questions) {
			longest = &exercises[index]
		}
	}
	return longest
}

// removeCommonestKind removes the last question of the most frequent kind, so that rare kinds survive.
func removeCommonestKind(questions []examformat.Question) []examformat.Question {
	counts := map[examformat.Kind]int{}
	removedIndex := 0
	for index, question := range questions {
		counts[question.Kind]++
		if counts[question.Kind] >= counts[questions[removedIndex].Kind] {
			removedIndex = index
		}
	}
	return slices.Delete(questions, removedIndex, removedIndex+1)
}

// addQuestion repeats a question of one exercise, each in turn. A written answer is not repeated:
// a course question prepares it.
func addQuestion(exercises []examformat.Exercise, turn int) {
	current := &exercises[turn%len(exercises)]
	added := current.Questions[0]
	if added.Kind == examformat.WrittenAnswer {
		const weightRatio = 6
		added = examformat.Question{Kind: examformat.CourseQuestion, Points: added.Points / weightRatio}
	}
	current.Questions = slices.Insert(current.Questions, 0, added)
}
