package computed

import (
	"math/big"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/unicode/norm"
)

// oracle decides whether result answers statement, from their text alone.
type oracle func(statement, result string) bool

var (
	numberPattern = regexp.MustCompile(`−?\d[\d\x{a0}]*(,\d+)?(/[\d\x{a0}]+| × 10⁻?[⁰¹²³⁴⁵⁶⁷⁸⁹]+)?`)
	// Matches the maths after the last word of a statement's instruction.
	expressionPattern = regexp.MustCompile(`(?:Calcule|Développe|Exprime|réduite de|fraction|scientifique de) (.+?)(?:, | sous|\.$)`)
	equationPattern   = regexp.MustCompile(`l’équation (.+)\.$`)
	functionPattern   = regexp.MustCompile(`\(x\) = ([^.]+)\.`)
	subscriptPattern  = regexp.MustCompile(`u([₀-₉]+)\.$`)
)

func extractNumbers(text string) []*big.Rat {
	var values []*big.Rat
	for _, match := range numberPattern.FindAllString(text, -1) {
		values = append(values, mustEvaluate(match, nil))
	}
	return values
}

// bindNumbers names the numbers of statement a, b, c…, those of result r and s, and the index of
// the requested sequence term n.
func bindNumbers(statement, result string) variables {
	values := variables{}
	for index, value := range extractNumbers(statement) {
		values['a'+rune(index)] = value
	}
	for index, value := range extractNumbers(result) {
		values['r'+rune(index)] = value
	}
	if match := subscriptPattern.FindStringSubmatch(statement); match != nil {
		values['n'] = mustEvaluate(norm.NFKC.String(match[1]), nil)
	}
	return values
}

func isEqualityTrue(equality string, values variables) bool {
	left, right, _ := strings.Cut(equality, "=")
	return mustEvaluate(left, values).Cmp(mustEvaluate(right, values)) == 0
}

// isIdentityTrue tries more values of x than the degree of any polynomial in the exercises.
func isIdentityTrue(equality string, values variables) bool {
	for x := range int64(8) {
		values['x'] = big.NewRat(x+1, 1)
		if !isEqualityTrue(equality, values) {
			return false
		}
	}
	return true
}

// requireEqualities checks equalities between the variables of bindNumbers.
func requireEqualities(equalities ...string) oracle {
	return func(statement, result string) bool {
		values := bindNumbers(statement, result)
		return !slices.ContainsFunc(equalities, func(equality string) bool { return !isEqualityTrue(equality, values) })
	}
}

func getRightSide(equality string) string {
	return equality[strings.LastIndex(equality, "=")+1:]
}

// requireFunction checks that the result is the given function of x and of the statement's numbers.
func requireFunction(expected string) oracle {
	return func(statement, result string) bool {
		return isIdentityTrue(expected+"="+getRightSide(result), bindNumbers(statement, ""))
	}
}

// checkSameValue gives e a rational value: the laws of exponents hold for any base.
func checkSameValue(statement, result string) bool {
	return isIdentityTrue(expressionPattern.FindStringSubmatch(statement)[1]+"="+result, variables{'e': big.NewRat(3, 1)})
}

func checkSolutions(statement, result string) bool {
	equation := strings.ReplaceAll(equationPattern.FindStringSubmatch(statement)[1], "exp", "")
	solutions := extractNumbers(result)
	isRepeated := len(solutions) == 2 && solutions[0].Cmp(solutions[1]) == 0
	return !isRepeated && !slices.ContainsFunc(solutions, func(x *big.Rat) bool { return !isEqualityTrue(equation, variables{'x': x}) })
}

// applyFunction returns the statement's function, as an expression, at argument. A factor eˣ is dropped.
func applyFunction(statement, argument string) string {
	function := strings.ReplaceAll(functionPattern.FindStringSubmatch(statement)[1], "eˣ", "")
	return "(" + strings.ReplaceAll(function, "x", "("+argument+")") + ")"
}

// applyDerivative uses the seven-point central difference, which is exact up to degree 6.
func applyDerivative(statement, argument string) string {
	getDifference := func(step string) string {
		return "(" + applyFunction(statement, argument+"+"+step) + "−" + applyFunction(statement, argument+"−"+step) + ")"
	}
	return "((45" + getDifference("1") + "−9" + getDifference("2") + "+" + getDifference("3") + ")/60)"
}

// bindPoint names the last number of statement p, and those of result r and s.
func bindPoint(statement, result string) variables {
	values, givens := bindNumbers("", result), extractNumbers(statement)
	values['p'] = givens[len(givens)-1]
	return values
}

func checkImage(statement, result string) bool {
	return isEqualityTrue(applyFunction(statement, "p")+"=r", bindPoint(statement, result))
}

func checkPreimage(statement, result string) bool {
	return isEqualityTrue(applyFunction(statement, "r")+"=p", bindPoint(statement, result))
}

func checkStationaryPoint(statement, result string) bool {
	return isEqualityTrue(applyDerivative(statement, "r")+"=0", bindNumbers("", result))
}

func checkVertex(statement, result string) bool {
	return checkStationaryPoint(statement, result) && isEqualityTrue(applyFunction(statement, "r")+"=s", bindNumbers("", result))
}

func checkDerivative(statement, result string) bool {
	return isIdentityTrue(applyDerivative(statement, "x")+"="+getRightSide(result), variables{})
}

func checkExponentialDerivative(statement, result string) bool {
	factor := strings.ReplaceAll(getRightSide(result), "eˣ", "")
	return isIdentityTrue(applyDerivative(statement, "x")+"+"+applyFunction(statement, "x")+"="+factor, variables{})
}

func checkTangent(statement, result string) bool {
	tangent := applyDerivative(statement, "p") + "(x−p)+" + applyFunction(statement, "p")
	return isIdentityTrue(tangent+"="+getRightSide(result), bindPoint(statement, ""))
}

func extractIntegers(text string) []int64 {
	var integers []int64
	for _, value := range extractNumbers(text) {
		integers = append(integers, value.Num().Int64())
	}
	return integers
}

func checkEuclideanDivision(statement, result string) bool {
	givens := extractIntegers(statement)
	return slices.Equal(extractIntegers(result), []int64{givens[0] / givens[1], givens[0] % givens[1]})
}

func checkCoachCount(statement, result string) bool {
	givens, count := extractIntegers(statement), extractIntegers(result)[0]
	return count*givens[1] >= givens[0] && (count-1)*givens[1] < givens[0]
}

func checkPrimeFactors(statement, result string) bool {
	isComposite := func(factor int64) bool { return !big.NewInt(factor).ProbablyPrime(0) }
	return isEqualityTrue("a="+result, bindNumbers(statement, "")) && !slices.ContainsFunc(extractIntegers(result), isComposite)
}

func checkGreatestDivisor(statement, result string) bool {
	givens := extractNumbers(statement)
	return new(big.Int).GCD(nil, nil, givens[0].Num(), givens[1].Num()).Int64() == extractIntegers(result)[0]
}

func checkMean(statement, result string) bool {
	deviations, mean := new(big.Rat), extractNumbers(result)[0]
	for _, value := range extractNumbers(statement) {
		deviations.Add(deviations, value.Sub(value, mean))
	}
	return deviations.Sign() == 0
}

func checkMedian(statement, result string) bool {
	balance := 0
	for _, value := range extractNumbers(statement) {
		balance += value.Cmp(extractNumbers(result)[0])
	}
	return balance == 0
}

func checkMultipleProbability(statement, result string) bool {
	givens := extractIntegers(statement)
	return big.NewRat(givens[1]/givens[2], givens[1]).Cmp(extractNumbers(result)[0]) == 0
}

// requireRounded checks that the result is expression rounded to a tenth, where C and S are the
// cosine and sine of b degrees. Their Taylor series are accurate to 10⁻⁹ below a right angle.
func requireRounded(expression string) oracle {
	return func(statement, result string) bool {
		values := bindNumbers(statement, result)
		values['t'] = mustEvaluate("b × 3,14159265358979 ÷ 180", values)
		values['C'] = mustEvaluate("1−t²/2(1−t²/12(1−t²/30(1−t²/56(1−t²/90(1−t²/132(1−t²/182))))))", values)
		values['S'] = mustEvaluate("t(1−t²/6(1−t²/20(1−t²/42(1−t²/72(1−t²/110(1−t²/156))))))", values)
		difference := mustEvaluate(expression+"−r", values)
		return difference.Abs(difference).Cmp(mustEvaluate("0,05 + 10⁻⁷", nil)) < 0
	}
}

func checkRecurrence(statement, result string) bool {
	rule, _, _ := strings.Cut(getRightSide(statement), ".")
	values := bindNumbers(statement, result)
	values['u'] = values['a']
	for range values['n'].Num().Int64() {
		values['u'] = mustEvaluate(strings.ReplaceAll(rule, "uₙ", "u"), values)
	}
	return isEqualityTrue("u=r", values)
}
