package computed

import (
	"errors"
	"fmt"
	"math/big"
	"regexp"
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// variables gives values to the letters of an expression.
type variables map[rune]*big.Rat

var (
	literalPattern  = regexp.MustCompile(`^\d+(\x{a0}\d{3})*(,\d+)?`)
	exponentPattern = regexp.MustCompile(`^⁻?[⁰¹²³⁴⁵⁶⁷⁸⁹]+`)
)

// evaluator reads printed maths as a student would, and shares no code with the generator.
type evaluator struct {
	remaining string
	variables variables
	err       error
}

// evaluateExpression computes expression exactly. "^" takes a computed integer exponent.
func evaluateExpression(expression string, values variables) (*big.Rat, error) {
	e := evaluator{remaining: strings.ReplaceAll(expression, " ", ""), variables: values}
	value := e.parseSum()
	if e.remaining != "" {
		e.err = errors.Join(e.err, fmt.Errorf("unexpected %q in %q", e.remaining, expression))
	}
	return value, e.err
}

func mustEvaluate(expression string, values variables) *big.Rat {
	value, err := evaluateExpression(expression, values)
	if err != nil {
		panic(err)
	}
	return value
}

func (e *evaluator) acceptToken(token string) bool {
	var isFound bool
	e.remaining, isFound = strings.CutPrefix(e.remaining, token)
	return isFound
}

func (e *evaluator) acceptPattern(pattern *regexp.Regexp) string {
	match := pattern.FindString(e.remaining)
	e.remaining = e.remaining[len(match):]
	return match
}

func (e *evaluator) parseSum() *big.Rat {
	sum := new(big.Rat)
	if !strings.HasPrefix(e.remaining, "−") {
		sum = e.parseProduct()
	}
	for {
		switch {
		case e.acceptToken("+"):
			sum.Add(sum, e.parseProduct())
		case e.acceptToken("−"):
			sum.Sub(sum, e.parseProduct())
		default:
			return sum
		}
	}
}

func (e *evaluator) parseProduct() *big.Rat {
	product := e.parsePower()
	for {
		switch {
		case e.acceptToken("÷") || e.acceptToken("/"):
			product.Quo(product, e.parsePower())
		case e.acceptToken("×") || e.isAtImplicitFactor():
			product.Mul(product, e.parsePower())
		default:
			return product
		}
	}
}

func (e *evaluator) isAtImplicitFactor() bool {
	return e.remaining != "" && (e.remaining[0] == '(' || e.variables[rune(e.remaining[0])] != nil)
}

func (e *evaluator) parsePower() *big.Rat {
	base := e.parseAtom()
	if e.acceptToken("^") {
		return raiseToPower(base, e.parseAtom().Num().Int64())
	}
	if superscript := e.acceptPattern(exponentPattern); superscript != "" {
		exponent, _ := strconv.ParseInt(strings.ReplaceAll(norm.NFKC.String(superscript), "−", "-"), 10, 64)
		return raiseToPower(base, exponent)
	}
	return base
}

func raiseToPower(base *big.Rat, exponent int64) *big.Rat {
	if exponent < 0 {
		return raiseToPower(new(big.Rat).Inv(base), -exponent)
	}
	power := big.NewInt(exponent)
	return new(big.Rat).SetFrac(new(big.Int).Exp(base.Num(), power, nil), new(big.Int).Exp(base.Denom(), power, nil))
}

func (e *evaluator) parseAtom() *big.Rat {
	if literal := e.acceptPattern(literalPattern); literal != "" {
		value, _ := new(big.Rat).SetString(strings.NewReplacer(",", ".", "\u00a0", "").Replace(literal))
		return value
	}
	switch {
	case e.acceptToken("("):
		value := e.parseSum()
		if !e.acceptToken(")") {
			e.err = errors.New("missing closing parenthesis")
		}
		return value
	case e.acceptToken("√"):
		// A root that is not exact is truncated, so the equality that contains it fails.
		square := e.parseAtom()
		return new(big.Rat).SetFrac(new(big.Int).Sqrt(square.Num()), new(big.Int).Sqrt(square.Denom()))
	case e.isAtImplicitFactor() && unicode.IsLetter(rune(e.remaining[0])):
		value := e.variables[rune(e.remaining[0])]
		e.remaining = e.remaining[1:]
		return new(big.Rat).Set(value)
	default:
		e.err = fmt.Errorf("expected a value at %q", e.remaining)
		return big.NewRat(1, 1)
	}
}
