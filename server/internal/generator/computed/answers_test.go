package computed

import (
	"math/rand/v2"
	"reflect"
	"regexp"
	"runtime"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const seedCount = 60

// oracles is keyed by the name of each shape's draw function.
var oracles = map[string]oracle{
	"drawDecimalSum":             checkSameValue,
	"drawDecimalProduct":         checkSameValue,
	"drawChangeProblem":          requireEqualities("ab + r = c"),
	"drawFractionSimplification": checkSameValue,
	"drawFractionOfQuantity":     requireEqualities("r = ab"),
	"drawFractionSum":            checkSameValue,
	"drawFractionQuotient":       checkSameValue,
	"drawSignedSum":              checkSameValue,
	"drawTemperatureProblem":     requireEqualities("a + r = b"),
	"drawSignedProduct":          checkSameValue,
	"drawUnitPriceProblem":       requireEqualities("r/c = b/a"),
	"drawProportionTable":        requireEqualities("r/c = b/a"),
	"drawMapScaleProblem":        requireEqualities("r × 1000 × 100 × a = b"),
	"drawPercentageOfQuantity":   requireEqualities("r/b = a/100"),
	"drawDiscountProblem":        requireEqualities("r = a(1 − b/100)"),
	"drawShareProblem":           requireEqualities("r/100 = b/a"),
	"drawSuccessiveChanges":      requireEqualities("100 + r = (100 + a)(100 − b)/100"),
	"drawPowerValue":             checkSameValue,
	"drawScientificNotation":     checkSameValue,
	"drawBacteriaProblem":        requireEqualities("r = a × 2^b"),
	"drawPowerRules":             checkSameValue,
	"drawEuclideanDivision":      checkEuclideanDivision,
	"drawCoachProblem":           checkCoachCount,
	"drawPrimeFactorization":     checkPrimeFactors,
	"drawBouquetProblem":         checkGreatestDivisor,
	"drawSubstitution":           requireEqualities("r = ac + b"),
	"drawCalculationProgram":     requireFunction("(x + a)b"),
	"drawSimpleExpansion":        checkSameValue,
	"drawDoubleExpansion":        checkSameValue,
	"drawLinearEquation":         checkSolutions,
	"drawTicketProblem":          requireEqualities("ar + b = c"),
	"drawTwoSidedEquation":       checkSolutions,
	"drawProductEquation":        checkSolutions,
	"drawFenceProblem":           requireEqualities("r = a + b + a + b"),
	"drawCircumference":          requireEqualities("r = 2ab"),
	"drawSupplementaryAngle":     requireEqualities("a + r = 180"),
	"drawThirdAngle":             requireEqualities("a + b + r = 180"),
	"drawRoofProblem":            requireEqualities("a + 2r = 180"),
	"drawTriangleArea":           requireEqualities("2r = ab"),
	"drawAquariumProblem":        requireEqualities("r = (a/10)(b/10)(c/10)"),
	"drawCylinderVolume":         requireEqualities("r = a²b"),
	"drawPyramidVolume":          requireEqualities("3r = ab²"),
	"drawHypotenuse":             requireEqualities("r² = a² + b²"),
	"drawRightTriangleLeg":       requireEqualities("a² = b² + r²"),
	"drawDiagonalProblem":        requireEqualities("r² = a² + b²"),
	"drawNestedTriangles":        requireEqualities("a/b = c/r"),
	"drawCrossedTriangles":       requireEqualities("a/b = c/r"),
	"drawShadowProblem":          requireEqualities("a/b = r/c"),
	"drawCosine":                 requireEqualities("rc = a", "c² = a² + b²"),
	"drawLadderProblem":          requireRounded("aC"),
	"drawOppositeSide":           requireRounded("aS/C"),
	"drawMean":                   checkMean,
	"drawWeightedMeanProblem":    requireEqualities("a(b − r) + c(d − r) + e(f − r) = 0"),
	"drawMedian":                 checkMedian,
	"drawUrnProblem":             requireEqualities("r(a + b + c) = a"),
	"drawDieProblem":             checkMultipleProbability,
	"drawUnionProbability":       requireEqualities("r = (a − c) + (b − c) + c"),
	"drawTotalProbability":       requireEqualities("10000r = ab + (100 − a)c"),
	"drawAffineImage":            checkImage,
	"drawAffinePreimage":         checkPreimage,
	"drawTaxiProblem":            requireFunction("a + bx"),
	"drawAffineExpression":       requireFunction("b(x − c)/(a − c) + d(x − a)/(c − a)"),
	"drawVectorCoordinates":      requireEqualities("a + r = c", "b + s = d"),
	"drawVectorNorm":             requireEqualities("r² = a² + b²"),
	"drawDotProduct":             requireEqualities("2r = (a + c)² + (b + d)² − a² − b² − c² − d²"),
	"drawQuadraticEquation":      checkSolutions,
	"drawParabolaVertex":         checkVertex,
	"drawGardenProblem":          requireEqualities("r(r + b) = a"),
	"drawPolynomialDerivative":   checkDerivative,
	"drawTangentLine":            checkTangent,
	"drawProfitProblem":          checkStationaryPoint,
	"drawChainRule":              checkDerivative,
	"drawArithmeticTerm":         requireEqualities("(r − a)/n = b"),
	"drawGeometricTerm":          requireEqualities("r/a = b^n"),
	"drawRecurrence":             checkRecurrence,
	"drawTheaterProblem":         requireEqualities("r = ab + ca(a − 1)/2"),
	"drawExponentialProduct":     checkSameValue,
	"drawExponentialEquation":    checkSolutions,
	"drawExponentialDerivative":  checkExponentialDerivative,
	"drawAverageSpeed":           requireEqualities("rb = a"),
	"drawDistanceProblem":        requireEqualities("r/b = a/60"),
	"drawDurationProblem":        requireEqualities("a/r = b/60"),
	"drawSpeedConversion":        requireEqualities("1000r = 3600a"),
	"drawDensity":                requireEqualities("rb = a"),
	"drawLiquidMassProblem":      requireEqualities("r/a = b"),
	"drawMetalVolumeProblem":     requireEqualities("rb = a"),
	"drawVoltage":                requireEqualities("r/b = a"),
	"drawResistanceProblem":      requireEqualities("a = rb/1000"),
	"drawCurrent":                requireEqualities("a = br/1000"),
	"drawWeight":                 requireEqualities("r/a = b"),
	"drawDynamometerProblem":     requireEqualities("ra = b"),
	"drawElectricPower":          requireEqualities("r/a = b"),
	"drawConsumptionProblem":     requireEqualities("3600000r = a × 60b"),
	"drawKineticEnergy":          requireEqualities("2r = ab²"),
	"drawScooterProblem":         requireEqualities("2r = a(1000b/3600)²"),
	"drawPotentialEnergy":        requireEqualities("r = abc"),
	"drawMassConcentration":      requireEqualities("rb/1000 = a"),
	"drawSoluteMassProblem":      requireEqualities("r/a = b/1000"),
	"drawDilutionProblem":        requireEqualities("ar = bc"),
	"drawEntityCount":            requireEqualities("r/a = b"),
	"drawAmountFromEntities":     requireEqualities("rb = a"),
	"drawAmountFromMass":         requireEqualities("rb = a"),
	"drawWeighingProblem":        requireEqualities("r/b = a"),
}

func getShapeName(current shape) string {
	name := runtime.FuncForPC(reflect.ValueOf(current.draw).Pointer()).Name()
	return name[strings.LastIndex(name, ".")+1:]
}

// checkEveryShape runs property on seedCount random exercises of each shape.
func checkEveryShape(t *testing.T, property func(t *testing.T, exercise Exercise, isAnswer oracle)) {
	for _, definition := range slices.Concat(mathsTopics, physicsTopics) {
		for _, current := range definition.shapes {
			t.Run(getShapeName(current), func(t *testing.T) {
				isAnswer := oracles[getShapeName(current)]
				require.NotNil(t, isAnswer, "every shape needs an oracle")
				for seed := range uint64(seedCount) {
					exercise := current.generateExercise(rand.New(rand.NewPCG(seed, 0)))
					property(t, exercise, isAnswer)
					if t.Failed() {
						t.Fatalf("seed %d: %+v", seed, exercise)
					}
				}
			})
		}
	}
}

func TestResultAnswersTheStatement(t *testing.T) {
	checkEveryShape(t, func(t *testing.T, exercise Exercise, isAnswer oracle) {
		assert.True(t, isAnswer(exercise.Statement(), exercise.Result))
	})
}

func TestNoWrongResultAnswersTheStatement(t *testing.T) {
	checkEveryShape(t, func(t *testing.T, exercise Exercise, isAnswer oracle) {
		for _, wrongResult := range exercise.WrongResults {
			assert.False(t, isAnswer(exercise.Statement(), wrongResult), wrongResult)
		}
	})
}

func TestThereAreThreeDistinctWrongResults(t *testing.T) {
	checkEveryShape(t, func(t *testing.T, exercise Exercise, _ oracle) {
		assert.Len(t, slices.Compact(slices.Sorted(slices.Values(exercise.WrongResults))), 3)
	})
}

// listNumericMembers returns the values of the members of step's chain of equalities that hold
// only numbers. A label before the chain and a unit after it are ignored.
func listNumericMembers(step string) []string {
	var values []string
	for member := range strings.SplitSeq(step[strings.LastIndex(step, ":")+1:], " = ") {
		if value, err := evaluateExpression(unitPattern.ReplaceAllString(member, ""), nil); err == nil {
			values = append(values, value.RatString())
		}
	}
	return values
}

// A conversion from mA or mL is left alone: its members have different units.
var unitPattern = regexp.MustCompile(` (€|Ω|[ghmAJLNVW]|cm|km|kg|kWh|min|mol)([²³/,].*)?$|, soit .*`)

func TestNumericEqualitiesInStepsAreTrue(t *testing.T) {
	checkEveryShape(t, func(t *testing.T, exercise Exercise, _ oracle) {
		for _, step := range exercise.Steps {
			assert.LessOrEqual(t, len(slices.Compact(listNumericMembers(step))), 1, step)
		}
	})
}

func TestTextUsesFrenchMathsNotation(t *testing.T) {
	// A decimal point, an ASCII operator, a format error, two signs in a row, or a coefficient of 1.
	defectPattern := regexp.MustCompile(`\d\.\d|-\d|[*^']|%!|[+−×÷] [+−]|(^|[ (−])1x|  `)
	checkEveryShape(t, func(t *testing.T, exercise Exercise, _ oracle) {
		for _, text := range slices.Concat([]string{exercise.Statement(), exercise.Result}, exercise.Steps, exercise.WrongResults) {
			assert.NotRegexp(t, defectPattern, text)
		}
	})
}
