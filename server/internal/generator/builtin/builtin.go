// Package builtin is the generator that needs no language model.
package builtin

import (
	"context"
	"math/rand/v2"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/fact"
	"buvard/server/internal/generator/studyset"
)

type ruleBasedGenerator struct{}

// NewGenerator returns the built-in generator, with its output validated. It is safe for concurrent use.
func NewGenerator() generator.Generator {
	return generator.WithValidation(ruleBasedGenerator{})
}

func newRandom(seed uint64) *rand.Rand { return rand.New(rand.NewPCG(seed, seed)) }

func (ruleBasedGenerator) GenerateStudySet(ctx context.Context, lesson generator.Lesson) (generator.StudySet, error) {
	if err := ctx.Err(); err != nil {
		return generator.StudySet{}, err
	}
	return studyset.Build(fact.Analyze(lesson), newRandom(lesson.Seed)), nil
}

func (ruleBasedGenerator) GeneratePredictiveTest(context.Context, generator.PredictiveTestRequest) (generator.PredictiveTest, error) {
	return generator.PredictiveTest{}, generator.ErrPastTestsUnreadable
}
