package main

import (
	"context"

	"buvard/server/internal/generator"
)

const pointsPerQuestion = 4

// fakeGenerator replies the same five-question test for every chapter. Study sets stay real.
type fakeGenerator struct {
	generator.Generator
}

func (fakeGenerator) GeneratePredictiveTest(context.Context, generator.PredictiveTestRequest) (generator.PredictiveTest, error) {
	questions := []generator.PredictiveQuestion{
		newQuestion("Simplifie 12/18.", "12 et 18 sont divisibles par 6.\n12/18 = 2/3"),
		newQuestion("Calcule 1/4 + 3/8.", "1/4 = 2/8\n2/8 + 3/8 = 5/8"),
		newQuestion("Calcule 2/3 × 9/10.", "2/3 × 9/10 = 18/30\n18/30 = 3/5"),
		newQuestion("Compare 5/6 et 7/9.", "5/6 = 15/18 et 7/9 = 14/18\nDonc 5/6 > 7/9."),
		newQuestion("Les 3/5 des 30 élèves d’une classe sont externes. Combien sont-ils ?", "30 ÷ 5 = 6\n6 × 3 = 18\nIl y a 18 externes."),
	}
	return generator.PredictiveTest{
		Questions:       questions,
		TotalPoints:     float64(len(questions) * pointsPerQuestion),
		DurationMinutes: 30,
		StyleNotes:      []string{"Des calculs courts, puis un petit problème."},
	}, nil
}

func newQuestion(prompt, workedAnswer string) generator.PredictiveQuestion {
	return generator.PredictiveQuestion{
		Prompt:        prompt,
		Points:        pointsPerQuestion,
		WorkedAnswer:  workedAnswer,
		MarkingScheme: []string{"Méthode : 2 points", "Résultat : 2 points"},
	}
}
