// Package builtin is the generator that needs no language model.
package builtin

import (
	"context"
	"math/rand/v2"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/computed"
	"buvard/server/internal/generator/examformat"
	"buvard/server/internal/generator/fact"
	"buvard/server/internal/generator/outline"
	"buvard/server/internal/generator/paper"
	"buvard/server/internal/generator/studyset"
)

type ruleBasedGenerator struct{}

// NewGenerator returns the built-in generator, with its output validated. It is safe for concurrent use.
func NewGenerator() generator.Generator {
	return generator.WithValidation(ruleBasedGenerator{})
}

func (ruleBasedGenerator) GenerateStudySet(ctx context.Context, lesson generator.Lesson) (generator.StudySet, error) {
	if err := ctx.Err(); err != nil {
		return generator.StudySet{}, err
	}
	return studyset.Build(fact.Analyze(lesson), detectTopics(lesson), lesson.Grade, newRandom(lesson.Seed)), nil
}

func (ruleBasedGenerator) GeneratePredictiveTest(
	ctx context.Context, request generator.PredictiveTestRequest,
) (generator.PredictiveTest, error) {
	if err := ctx.Err(); err != nil {
		return generator.PredictiveTest{}, err
	}
	format, err := examformat.Read(request.PastTests)
	if err != nil {
		return generator.PredictiveTest{}, err
	}
	lesson := request.Lesson
	material := paper.Material{Analysis: fact.Analyze(lesson), Topics: detectTopics(lesson), Grade: lesson.Grade}
	return paper.Compose(material, format, newRandom(lesson.Seed))
}

func detectTopics(lesson generator.Lesson) []computed.Topic {
	return computed.DetectTopics(lesson.Subject, lesson.Grade, outline.NormalizeText(lesson.Title), outline.NormalizeText(lesson.Text))
}

func newRandom(seed uint64) *rand.Rand { return rand.New(rand.NewPCG(seed, seed)) }
