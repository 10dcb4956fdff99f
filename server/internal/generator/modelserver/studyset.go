package modelserver

import (
	"context"
	"math/rand/v2"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/generator"
	"buvard/server/internal/llm"
)

const studySetInstructions = `From this part of a lesson, write up to 10 flashcards, 6 quiz questions and 2 exercises. Fewer good ones beat more bad ones.
A card's front is one question that makes sense alone and does not hold its answer.
A quiz question has one right answer and three wrong ones of the same kind and length. Its quote is the lesson's sentence that proves it, word for word.
An exercise's answer gives one step on each line.` + writingGuidelines

var studySetSchema = llm.NewObjectSchema(llm.Fields{
	"flashcards": llm.NewListSchema(llm.NewObjectSchema(llm.Fields{"front": textSchema, "back": textSchema})),
	"exercises":  llm.NewListSchema(llm.NewObjectSchema(llm.Fields{"statement": textSchema, "answer": textSchema})),
	"questions": llm.NewListSchema(llm.NewObjectSchema(llm.Fields{
		"prompt": textSchema, "right_answer": textSchema, "wrong_answers": llm.NewListSchema(textSchema), "quote": textSchema,
	})),
})

var textSchema = openapi3.NewStringSchema()

type modelQuestion struct {
	Prompt       string   `json:"prompt"`
	RightAnswer  string   `json:"right_answer"`
	WrongAnswers []string `json:"wrong_answers"`
	Quote        string   `json:"quote"`
}

func (g modelGenerator) askForStudySet(ctx context.Context, lesson generator.Lesson) (generator.StudySet, error) {
	var studySet generator.StudySet
	random := rand.New(rand.NewPCG(lesson.Seed, lesson.Seed))
	for _, chunk := range splitChunks(lesson.Text) {
		var reply struct {
			Flashcards []generator.Flashcard
			Questions  []modelQuestion
			Exercises  []generator.Exercise
		}
		prompt := llm.Prompt{Instructions: studySetInstructions, Data: describeLesson(lesson, chunk), Schema: studySetSchema}
		if err := g.client.Complete(ctx, prompt, &reply); err != nil {
			return generator.StudySet{}, err
		}
		studySet.Flashcards = append(studySet.Flashcards, reply.Flashcards...)
		studySet.Exercises = append(studySet.Exercises, reply.Exercises...)
		for _, question := range reply.Questions {
			if isQuotedFrom(chunk, question.Quote) {
				studySet.QuizQuestions = append(studySet.QuizQuestions, question.convert(random))
			}
		}
	}
	return generator.ValidateStudySet(studySet)
}

func isQuotedFrom(text, quote string) bool {
	quotedWords := strings.Join(frenchtext.FoldWords(quote), " ")
	return quotedWords != "" && strings.Contains(strings.Join(frenchtext.FoldWords(text), " "), quotedWords)
}

// convert places the right answer itself, since models favour the first position.
func (question modelQuestion) convert(random *rand.Rand) generator.QuizQuestion {
	correctIndex := random.IntN(len(question.WrongAnswers) + 1)
	return generator.QuizQuestion{
		Prompt:       question.Prompt,
		Options:      slices.Insert(question.WrongAnswers, correctIndex, question.RightAnswer),
		CorrectIndex: correctIndex,
		Explanation:  "«\u00a0" + strings.Join(strings.Fields(question.Quote), " ") + "\u00a0»",
	}
}
