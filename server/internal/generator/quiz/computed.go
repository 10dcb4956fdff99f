package quiz

import (
	"strings"

	"buvard/server/internal/generator/computed"
)

// FormatSolution returns the steps of exercise, one per line, then its result.
func FormatSolution(exercise computed.Exercise) string {
	return strings.Join(exercise.Steps, "\n") + "\nRéponse : " + exercise.Result
}
