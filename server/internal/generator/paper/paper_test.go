package paper_test

import (
	"math"
	"math/rand/v2"
	"regexp"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/computed"
	"buvard/server/internal/generator/examformat"
	"buvard/server/internal/generator/paper"
)

// composePaper draws any format, and composes on a chapter whose computed exercises never run out.
func composePaper(t *rapid.T) (generator.PredictiveTest, examformat.ExamFormat) {
	drawPoints := func(t *rapid.T) float64 { return float64(rapid.IntRange(0, 24).Draw(t, "halfPoints")) / 2 }
	questions := rapid.SliceOfN(rapid.Custom(func(t *rapid.T) examformat.Question {
		return examformat.Question{Kind: examformat.Kind(rapid.IntRange(0, int(examformat.WrittenAnswer)).Draw(t, "kind")), Points: drawPoints(t)}
	}), 1, 8)
	format := examformat.ExamFormat{
		Exercises: rapid.SliceOfN(rapid.Custom(func(t *rapid.T) examformat.Exercise {
			return examformat.Exercise{Points: drawPoints(t), Questions: questions.Draw(t, "questions")}
		}), 1, 10).Draw(t, "exercises"),
		TotalPoints:    float64(rapid.IntRange(5, 100).Draw(t, "totalPoints")),
		UsesHalfPoints: rapid.Bool().Draw(t, "usesHalfPoints"),
	}
	material := paper.Material{Topics: computed.DetectTopics("Maths", "4e", "Les fractions", ""), Grade: "4e"}
	test, err := paper.Compose(material, format, rand.New(rand.NewPCG(rapid.Uint64().Draw(t, "seed"), 0)))
	require.NoError(t, err)
	return test, format
}

func TestAnyFormatGivesFiveToTwelveQuestionsThatAddUpToItsTotal(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		test, format := composePaper(t)

		require.NoError(t, generator.ValidatePredictiveTest(test))
		require.Equal(t, format.TotalPoints, test.TotalPoints)
	})
}

func TestTeacherWithoutHalfPointsGetsWholePointsWhenTheTotalAllows(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		test, format := composePaper(t)

		needsHalves := format.UsesHalfPoints || format.TotalPoints < float64(len(test.Questions))
		for _, question := range test.Questions {
			require.True(t, needsHalves || question.Points == math.Trunc(question.Points), question.Points)
		}
	})
}

var criterionPointsPattern = regexp.MustCompile(`\(([\d,]+) points?\)$`)

func TestMarkingSchemeAddsUpToItsQuestion(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		test, _ := composePaper(t)

		for _, question := range test.Questions {
			pointSum := 0.0
			for _, criterion := range question.MarkingScheme {
				points, err := strconv.ParseFloat(strings.Replace(criterionPointsPattern.FindStringSubmatch(criterion)[1], ",", ".", 1), 64)
				require.NoError(t, err)
				pointSum += points
			}
			require.Equal(t, question.Points, pointSum)
		}
	})
}
