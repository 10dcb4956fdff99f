package computed

import (
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

func listShapeNames(topic Topic, grade string) []string {
	definition, _ := findDefinition(topic)
	var names []string
	for _, current := range definition.selectShapes(parseGrade(grade)) {
		names = append(names, getShapeName(current))
	}
	return names
}

func TestSameSeedGivesTheSameExercise(t *testing.T) {
	generate := func() Exercise { return GenerateExercise("fractions", "4e", rand.New(rand.NewPCG(7, 0))) }
	expected := generate()
	assert.Equal(t, expected, generate())
}

func TestEveryTopicGivesVariedStatements(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 0))
	for _, definition := range slices.Concat(mathsTopics, physicsTopics) {
		statements := map[string]bool{}
		for range 30 {
			statements[GenerateExercise(definition.topic, "3e", random).Statement()] = true
		}
		assert.GreaterOrEqual(t, len(statements), 15, definition.topic)
	}
}

func TestGradeGetsNoShapeOfALaterGrade(t *testing.T) {
	assert.Equal(t, []string{"drawSignedSum", "drawTemperatureProblem"}, listShapeNames("signed-numbers", "5e"))
}

func TestLaterGradeLeavesOutTheEasiestShapes(t *testing.T) {
	definition := topicDefinition{shapes: []shape{{grade: sixieme}, {grade: cinquieme}, {grade: quatrieme}, {grade: troisieme}}}
	assert.Equal(t, cinquieme, definition.selectShapes(seconde)[0].grade)
}

func TestGradeBeforeATopicGetsItsEasiestShapes(t *testing.T) {
	assert.Equal(t, []string{"drawLinearEquation", "drawTicketProblem"}, listShapeNames("equations", "5e"))
}

func TestShapesAreSortedByGrade(t *testing.T) {
	for _, definition := range slices.Concat(mathsTopics, physicsTopics) {
		assert.True(t, slices.IsSortedFunc(definition.shapes, func(left, right shape) int { return int(left.grade - right.grade) }), definition.topic)
	}
}

func TestGradeIsReadInAnySpelling(t *testing.T) {
	for grade, expected := range map[string]gradeLevel{
		"6e": sixieme, "Troisième": troisieme, "2nde": seconde, "Première": premiere, "Tle": terminale, "": troisieme,
	} {
		assert.Equal(t, expected, parseGrade(grade), grade)
	}
}

func TestStatementPutsTheImperativeAfterTheGivens(t *testing.T) {
	exercise := Exercise{Context: "On donne AB = 3 cm.", Verb: "déterminer", Object: "BC"}
	assert.Equal(t, "On donne AB = 3 cm. Détermine BC.", exercise.Statement())
}

func TestStatementConjugatesResoudre(t *testing.T) {
	assert.Equal(t, "Résous l’équation.", Exercise{Verb: "résoudre", Object: "l’équation"}.Statement())
}

func TestNumbersHaveADecimalCommaAndGroupedThousands(t *testing.T) {
	assert.Equal(t, "−1\u00a0250,5", newRatio(-2501, 2).String())
}

func TestPricesHaveTwoDigitsOfCents(t *testing.T) {
	assert.Equal(t, "4,50 €", newRatio(9, 2).formatPrice())
}

func TestParseTopicAcceptsAKnownIdentifier(t *testing.T) {
	topic, _ := ParseTopic("thales")
	assert.Equal(t, Topic("thales"), topic)
}

func TestParseTopicRefusesAnUnknownIdentifier(t *testing.T) {
	_, isKnown := ParseTopic("astrology")
	assert.False(t, isKnown)
}
