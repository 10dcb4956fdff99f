package chapter

import (
	"buvard/server/internal/frenchtext"
	"buvard/server/internal/generator"
)

// typesetStudySet gives the output of any generator the typography of the app's own text.
func typesetStudySet(studySet generator.StudySet) generator.StudySet {
	return generator.StudySet{
		Flashcards:    convertAll(studySet.Flashcards, typesetFlashcard),
		QuizQuestions: convertAll(studySet.QuizQuestions, typesetQuestion),
		Exercises:     convertAll(studySet.Exercises, typesetExercise),
	}
}

func typesetFlashcard(card generator.Flashcard) generator.Flashcard {
	card.Front = frenchtext.ApplyTypography(card.Front)
	card.Back = frenchtext.ApplyTypography(card.Back)
	return card
}

func typesetQuestion(question generator.QuizQuestion) generator.QuizQuestion {
	question.Prompt = frenchtext.ApplyTypography(question.Prompt)
	question.Options = convertAll(question.Options, frenchtext.ApplyTypography)
	question.Explanation = frenchtext.ApplyTypography(question.Explanation)
	return question
}

func typesetExercise(exercise generator.Exercise) generator.Exercise {
	exercise.Statement = frenchtext.ApplyTypography(exercise.Statement)
	exercise.Answer = frenchtext.ApplyTypography(exercise.Answer)
	return exercise
}
