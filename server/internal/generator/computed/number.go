package computed

import (
	"fmt"
	"math/big"
	"math/rand/v2"
	"strings"
)

const (
	minusSign        = "−"
	groupSeparator   = "\u00a0"
	groupLength      = 3
	maxDecimalPlaces = 9
)

// number is an immutable exact rational, printed the French way.
type number struct{ value *big.Rat }

func newInteger(value int) number { return newRatio(value, 1) }

func newRatio(numerator, denominator int) number {
	return number{big.NewRat(int64(numerator), int64(denominator))}
}

var (
	one      = newInteger(1)
	two      = newInteger(2)
	three    = newInteger(3)
	four     = newInteger(4)
	ten      = newInteger(10)
	sixty    = newInteger(60)
	hundred  = newInteger(100)
	thousand = newInteger(1000)
)

func (n number) add(other number) number { return number{new(big.Rat).Add(n.value, other.value)} }
func (n number) sub(other number) number { return number{new(big.Rat).Sub(n.value, other.value)} }
func (n number) mul(other number) number { return number{new(big.Rat).Mul(n.value, other.value)} }
func (n number) div(other number) number { return number{new(big.Rat).Quo(n.value, other.value)} }
func (n number) neg() number             { return number{new(big.Rat).Neg(n.value)} }
func (n number) abs() number             { return number{new(big.Rat).Abs(n.value)} }
func (n number) square() number          { return n.mul(n) }
func (n number) sign() int               { return n.value.Sign() }
func (n number) cmp(other number) int    { return n.value.Cmp(other.value) }

func (n number) pow(exponent int) number {
	if exponent < 0 {
		return one.div(n.pow(-exponent))
	}
	power := one
	for range exponent {
		power = power.mul(n)
	}
	return power
}

// round rounds halves away from zero.
func (n number) round(places int) number {
	rounded, _ := new(big.Rat).SetString(n.value.FloatString(places))
	return number{rounded}
}

func (n number) isDecimal() bool {
	places, isExact := n.value.FloatPrec()
	return isExact && places <= maxDecimalPlaces
}

// String returns the decimal form, such as "−1 250,5", or the fraction when there is none.
func (n number) String() string {
	if !n.isDecimal() {
		return n.formatFraction()
	}
	places, _ := n.value.FloatPrec()
	text, decimals, hasDecimals := strings.Cut(n.abs().value.FloatString(places), ".")
	for index := len(text) - groupLength; index > 0; index -= groupLength {
		text = text[:index] + groupSeparator + text[index:]
	}
	if hasDecimals {
		text += "," + decimals
	}
	if n.sign() < 0 {
		return minusSign + text
	}
	return text
}

// formatFraction returns the irreducible fraction, or the integer.
func (n number) formatFraction() string {
	return strings.ReplaceAll(n.value.RatString(), "-", minusSign)
}

// formatOperand puts a negative number in parentheses.
func (n number) formatOperand() string {
	if n.sign() < 0 {
		return fmt.Sprintf("(%v)", n)
	}
	return n.String()
}

// formatAddend returns "+ 3" or "− 3".
func (n number) formatAddend() string {
	if n.sign() < 0 {
		return fmt.Sprintf("%s %v", minusSign, n.abs())
	}
	return fmt.Sprintf("+ %v", n)
}

// formatPrice gives cents two digits.
func (n number) formatPrice() string {
	text := n.round(2).String()
	if _, cents, _ := strings.Cut(text, ","); len(cents) == 1 {
		text += "0"
	}
	return text + " €"
}

// drawInt returns an integer from low to high inclusive.
func drawInt(random *rand.Rand, low, high int) int { return low + random.IntN(high-low+1) }

func drawInteger(random *rand.Rand, low, high int) number {
	return newInteger(drawInt(random, low, high))
}

// drawSigned returns an integer of either sign whose absolute value is from low to high.
func drawSigned(random *rand.Rand, low, high int) number {
	return newInteger(drawInt(random, low, high) * drawItem(random, -1, 1))
}

// drawDecimal returns a number with one non-zero decimal, whose integer part is from low to high.
func drawDecimal(random *rand.Rand, low, high int) number {
	return newRatio(10*drawInt(random, low, high)+drawInt(random, 1, 9), 10)
}

// drawDistinct returns count different integers from low to high, in random order.
func drawDistinct(random *rand.Rand, count, low, high int) []number {
	values := make([]number, count)
	for index, offset := range random.Perm(high - low + 1)[:count] {
		values[index] = newInteger(low + offset)
	}
	return values
}

func drawItem[Item any](random *rand.Rand, items ...Item) Item {
	return items[random.IntN(len(items))]
}

func computeGCD(left, right int) int {
	for right != 0 {
		left, right = right, left%right
	}
	return left
}

// drawCoprime returns an integer from 1 to high that has no common factor with other.
func drawCoprime(random *rand.Rand, high, other int) int {
	for {
		if value := drawInt(random, 1, high); computeGCD(value, other) == 1 {
			return value
		}
	}
}
