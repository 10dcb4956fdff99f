package computed

import (
	"fmt"
	"strings"
)

var (
	superscriptReplacer = strings.NewReplacer(
		"0", "⁰", "1", "¹", "2", "²", "3", "³", "4", "⁴", "5", "⁵", "6", "⁶", "7", "⁷", "8", "⁸", "9", "⁹",
		"-", "⁻", minusSign, "⁻",
	)
	subscriptReplacer = strings.NewReplacer(
		"0", "₀", "1", "₁", "2", "₂", "3", "₃", "4", "₄", "5", "₅", "6", "₆", "7", "₇", "8", "₈", "9", "₉",
	)
)

func formatPower(base, exponent any) string {
	return fmt.Sprint(base) + superscriptReplacer.Replace(fmt.Sprint(exponent))
}

// formatSequenceTerm returns "u₅" for index 5.
func formatSequenceTerm(index int) string {
	return "u" + subscriptReplacer.Replace(fmt.Sprint(index))
}

// formatPolynomial writes a polynomial in x from its coefficients, the highest degree first.
func formatPolynomial(coefficients ...number) string {
	var text strings.Builder
	for index, coefficient := range coefficients {
		if coefficient.sign() == 0 {
			continue
		}
		switch {
		case text.Len() > 0 && coefficient.sign() > 0:
			text.WriteString(" + ")
		case text.Len() > 0:
			text.WriteString(" " + minusSign + " ")
		case coefficient.sign() < 0:
			text.WriteString(minusSign)
		}
		text.WriteString(formatMonomial(coefficient.abs(), len(coefficients)-1-index))
	}
	if text.Len() == 0 {
		return "0"
	}
	return text.String()
}

func formatMonomial(coefficient number, degree int) string {
	if degree == 0 {
		return coefficient.String()
	}
	variable := "x"
	if degree > 1 {
		variable = formatPower("x", degree)
	}
	if coefficient.cmp(one) == 0 {
		return variable
	}
	return coefficient.String() + variable
}

// formatLinearTerm returns "3x" for coefficient 3.
func formatLinearTerm(coefficient number) string {
	return formatPolynomial(coefficient, newInteger(0))
}

func joinValues[Value any](values []Value, separator string) string {
	texts := make([]string, len(values))
	for index, value := range values {
		texts[index] = fmt.Sprint(value)
	}
	return strings.Join(texts, separator)
}

func formatPair(first, second number) string { return fmt.Sprintf("(%v ; %v)", first, second) }

// formatSolutions lists two solutions in increasing order.
func formatSolutions(first, second number) string {
	if first.cmp(second) > 0 {
		first, second = second, first
	}
	return fmt.Sprintf("x = %v ou x = %v", first, second)
}
