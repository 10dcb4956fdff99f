package modelserver

import (
	"context"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/examformat"
	"buvard/server/internal/generator/paper"
	"buvard/server/internal/llm"
)

const (
	minLessonWordCount = 40
	maxQuestionPoints  = 100
)

const predictiveTestInstructions = `Write a practice test of 5 to 12 questions on the lesson, in the style of the teacher's past tests: the same kinds of
question, instruction verbs, and "tu", "vous" or infinitive. Take no content from the past tests. The points add up to total_points.
heading is the title of the exercise that a question opens, else "". worked_answer gives one step on each line.
marking_scheme says what earns the marks, without numbers. style_notes are up to four short sentences that tell the pupil ("tu") what this teacher does.` + writingGuidelines

var predictiveTestSchema = llm.NewObjectSchema(llm.Fields{
	"style_notes": llm.NewListSchema(textSchema),
	"questions": llm.NewListSchema(llm.NewObjectSchema(llm.Fields{
		"heading":        textSchema,
		"prompt":         textSchema,
		"points":         openapi3.NewFloat64Schema().WithMin(generator.PointStep).WithMax(maxQuestionPoints),
		"worked_answer":  textSchema,
		"marking_scheme": llm.NewListSchema(textSchema),
	})).WithMinItems(generator.MinPredictiveQuestionCount).WithMaxItems(generator.MaxPredictiveQuestionCount),
})

type modelPaper struct {
	StyleNotes []string `json:"style_notes"`
	Questions  []struct {
		Heading       string   `json:"heading"`
		Prompt        string   `json:"prompt"`
		Points        float64  `json:"points"`
		WorkedAnswer  string   `json:"worked_answer"`
		MarkingScheme []string `json:"marking_scheme"`
	} `json:"questions"`
}

// GeneratePredictiveTest sends one chunk of the lesson, which the seed selects, and the start of
// the past tests. The total and the duration are read from the past tests, not left to the model.
func (g modelGenerator) GeneratePredictiveTest(ctx context.Context, request generator.PredictiveTestRequest) (generator.PredictiveTest, error) {
	format, err := examformat.Read(request.PastTests)
	if err != nil {
		return generator.PredictiveTest{}, err
	}
	chunks := splitChunks(request.Lesson.Text)
	if len(chunks) > 1 && len(strings.Fields(chunks[len(chunks)-1])) < minLessonWordCount {
		chunks = chunks[:len(chunks)-1]
	}
	if len(strings.Fields(request.Lesson.Text)) < minLessonWordCount {
		return generator.PredictiveTest{}, generator.ErrMaterialTooThin
	}

	data := describeLesson(request.Lesson, chunks[request.Lesson.Seed%uint64(len(chunks))])
	data["past_tests"] = splitChunks(strings.Join(request.PastTests, "\n\n"))[0]
	data["total_points"] = format.TotalPoints
	var reply modelPaper
	prompt := llm.Prompt{Instructions: predictiveTestInstructions, Data: data, Schema: predictiveTestSchema}
	if err := g.client.Complete(ctx, prompt, &reply); err != nil {
		return generator.PredictiveTest{}, err
	}
	return reply.convert(format), nil
}

func (reply modelPaper) convert(format examformat.ExamFormat) generator.PredictiveTest {
	test := generator.PredictiveTest{TotalPoints: format.TotalPoints, DurationMinutes: format.DurationMinutes, StyleNotes: reply.StyleNotes}
	weights := make([]float64, len(reply.Questions))
	for index, question := range reply.Questions {
		weights[index] = question.Points
	}
	for index, points := range paper.ScalePoints(format.TotalPoints, weights) {
		question := generator.PredictiveQuestion(reply.Questions[index])
		question.Points = points
		test.Questions = append(test.Questions, question)
	}
	return test
}
