package quiz

import (
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"buvard/server/internal/generator/fact"
	"buvard/server/internal/generator/grammar"
)

// latestYear keeps a shifted date from falling in the future, where it would be plainly wrong.
const latestYear = 2024

// listWrongDates returns nearby dates of the lesson, then the right date shifted in time.
func (writer *Writer) listWrongDates(current fact.Fact) []string {
	const maxYearGap, shiftPenalty = 60, 0.5
	answer := current.Date
	// The neighbours of an approximate date are right too.
	isApproximate := answer.Preposition == "vers"
	var candidates []candidate
	for _, other := range writer.factsByKind[fact.Event] {
		yearGap := math.Abs(float64(other.Date.Year - answer.Year))
		isAlike := !isApproximate && other.Date.Precision == answer.Precision && answer.Precision < grammar.CenturyPrecision && yearGap <= maxYearGap &&
			twoDayPattern.MatchString(other.Date.Text) == twoDayPattern.MatchString(answer.Text)
		if isAlike && other.Date.Compare(answer) != 0 && !strings.Contains(current.Source+current.Question, other.Date.Text) &&
			!grammar.SharesStem(other.Term, current.Term) {
			candidates = append(candidates, candidate{text: other.Date.Text, distance: yearGap / maxYearGap})
		}
	}
	for _, stepCount := range []int{-7, -5, -3, -2, 2, 3, 4, 6} {
		if isApproximate && answer.Precision != grammar.CenturyPrecision {
			stepCount *= computeApproximationFactor(answer.Year)
		}
		if shifted, isValid := shiftDate(answer, stepCount); isValid && !strings.Contains(current.Question, shifted) {
			candidates = append(candidates, candidate{text: shifted, distance: shiftPenalty})
		}
	}
	return writer.rankCandidates(candidates)
}

var (
	yearPattern    = regexp.MustCompile(`\d{1,3}(?: \d{3})+\b|\d{3,5}|(?:^| )-\d{2}(?: \d{3})*\b|\d+ a(?:v[^r]|p)`)
	integerPattern = regexp.MustCompile(`\d+(?: \d{3})*`)
	twoDayPattern  = regexp.MustCompile(`^\d{1,2}(?:-| et )`)
	centuryPattern = regexp.MustCompile(`^[IVX]+e`)
)

func shiftDate(date grammar.Date, stepCount int) (string, bool) {
	if date.Precision == grammar.CenturyPrecision {
		numeral := centuryPattern.FindString(date.Text)
		index := slices.Index(grammar.RomanNumerals, strings.TrimSuffix(numeral, "e")) + stepCount
		if numeral == "" || strings.HasPrefix(date.Text, "Ier") || index < 1 || index >= len(grammar.RomanNumerals) {
			return "", false
		}
		return grammar.RomanNumerals[index] + strings.TrimPrefix(date.Text, strings.TrimSuffix(numeral, "e")), true
	}
	isValid := true
	shifted := yearPattern.ReplaceAllStringFunc(date.Text, func(year string) string {
		return integerPattern.ReplaceAllStringFunc(year, func(digits string) string {
			value := int(parseNumber(digits)) + stepCount*computeYearStep(date.Year)
			isValid = isValid && value > 0 && (date.Year < 0 || value <= max(latestYear, date.Year))
			if strings.Contains(digits, " ") {
				return formatNumber(float64(value))
			}
			return strconv.Itoa(value)
		})
	})
	return shifted, isValid && shifted != date.Text
}

// computeApproximationFactor widens the steps around an approximate year, and keeps them round.
func computeApproximationFactor(year int) int {
	const modernFactor, ancientFactor = 20, 5
	switch {
	case year >= modernEraStart:
		return modernFactor
	case year <= prehistoryEnd:
		return 1
	}
	return ancientFactor
}

// Years that bound the periods whose dates have the same precision.
const modernEraStart, prehistoryEnd = 1700, -10000

// computeYearStep grows with the age of a date, and keeps a round date round.
func computeYearStep(year int) int {
	const earlyStep, roundStep, stepsPerAge = 7, 100, 8
	switch {
	case year >= modernEraStart:
		return 1
	case year <= prehistoryEnd:
		// A prehistoric date is an estimate, with an error in proportion to its age.
		step := float64(-year) / stepsPerAge
		unit := math.Pow10(int(math.Log10(step)))
		return int(math.Round(step/unit) * unit)
	case year%roundStep == 0:
		return roundStep
	}
	return earlyStep
}

var numberPattern = regexp.MustCompile(`\d+(?: \d{3})*(?:,\d+)?`)

// listWrongFigures scales a quantity, keeping its unit and its number of significant digits.
func (writer *Writer) listWrongFigures(current fact.Fact) []string {
	const maxPercentage = 100
	answer := current.Answer
	digits := numberPattern.FindString(answer)
	value := parseNumber(digits)
	unit := computeRoundingUnit(digits)
	var candidates []candidate
	for _, factor := range listFigureFactors(current.GapSentence) {
		scaled := math.Round(value*factor/unit) * unit
		changesPlural := (scaled >= 2) != (value >= 2) && !strings.Contains(answer, "%")
		if scaled > 0 && !changesPlural && (!strings.Contains(answer, "%") || scaled < max(maxPercentage, value)) {
			candidates = append(candidates, candidate{text: strings.Replace(answer, digits, formatNumber(scaled), 1)})
		}
	}
	return writer.rankCandidates(candidates)
}

var (
	lowerBoundPattern = regexp.MustCompile(`(?i)(?:plus de|au moins|dépass\pL+(?: les)?|supérieure?s? à|au-delà de) ` + fact.Blank)
	upperBoundPattern = regexp.MustCompile(`(?i)(?:moins de|au plus|jusqu'à|inférieure?s? à) ` + fact.Blank)
)

// listFigureFactors leaves out the factors that would keep true a sentence with a bound: "plus de 100" is also "plus de 50".
func listFigureFactors(gapSentence string) []float64 {
	smallerFactors, largerFactors := []float64{0.25, 0.4, 0.55, 0.7}, []float64{1.4, 1.7, 2, 3}
	switch {
	case lowerBoundPattern.MatchString(gapSentence):
		return largerFactors
	case upperBoundPattern.MatchString(gapSentence):
		return smallerFactors
	}
	return append(smallerFactors, largerFactors...)
}

// computeRoundingUnit returns the place of the last significant digit, halved for a round number.
func computeRoundingUnit(digits string) float64 {
	if _, decimals, hasDecimals := strings.Cut(digits, ","); hasDecimals {
		return math.Pow10(-len(decimals))
	}
	digits = strings.ReplaceAll(digits, " ", "")
	return max(1, math.Pow10(len(digits)-len(strings.TrimRight(digits, "0")))/2)
}

var decimalReplacer = strings.NewReplacer(" ", "", ",", ".")

func parseNumber(digits string) float64 {
	value, _ := strconv.ParseFloat(decimalReplacer.Replace(digits), 64)
	return value
}

func formatNumber(value float64) string {
	const maxDecimalCount, groupSize = 3, 3
	integer, decimals, _ := strings.Cut(strconv.FormatFloat(value, 'f', maxDecimalCount, 64), ".")
	for index := len(integer) - groupSize; index > 0; index -= groupSize {
		integer = integer[:index] + " " + integer[index:]
	}
	return strings.TrimRight(integer+","+strings.TrimRight(decimals, "0"), ",")
}
