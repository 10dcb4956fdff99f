package computed

import (
	"fmt"
	"math/rand/v2"
)

func drawDecimalSum(random *rand.Rand) Exercise {
	left, right := drawDecimal(random, 11, 49), drawDecimal(random, 11, 89).div(ten)
	sum := left.add(right)
	return Exercise{
		Kind: Calculation, Verb: "calculer", Object: fmt.Sprintf("%v + %v", left, right),
		Steps: []string{
			fmt.Sprintf("On aligne les virgules, en écrivant %v0 à la place de %v.", left, left),
			fmt.Sprintf("%v0 + %v = %v", left, right, sum),
		},
	}.withQuantities("%v", sum, left.div(ten).add(right), left.add(right.mul(ten)), sum.sub(one))
}

func drawDecimalProduct(random *rand.Rand) Exercise {
	left, right := drawDecimal(random, 1, 12), drawDecimal(random, 0, 4)
	product := left.mul(right)
	return Exercise{
		Kind: Calculation, Verb: "calculer", Object: fmt.Sprintf("%v × %v", left, right),
		Steps: []string{
			fmt.Sprintf("On calcule sans les virgules : %v × %v = %v", left.mul(ten), right.mul(ten), product.mul(hundred)),
			"Les facteurs ont en tout deux chiffres après la virgule : on divise par 100.",
			fmt.Sprintf("%v ÷ 100 = %v", product.mul(hundred), product),
		},
	}.withQuantities("%v", product, product.mul(ten), product.mul(hundred), left.add(right))
}

func drawChangeProblem(random *rand.Rand) Exercise {
	count, price, banknote := drawInteger(random, 2, 5), drawDecimal(random, 1, 3), newInteger(drawItem(random, 20, 50))
	cost := count.mul(price)
	change := banknote.sub(cost)
	return Exercise{
		Kind: Problem,
		Context: fmt.Sprintf("Un client achète %v cahiers à %s l’un et paie avec un billet de %v €.",
			count, price.formatPrice(), banknote),
		Verb: "calculer", Object: "la monnaie rendue",
		Steps: []string{
			fmt.Sprintf("Prix des cahiers : %v × %v = %s", count, price, cost.formatPrice()),
			fmt.Sprintf("Monnaie rendue : %v − %v = %s", banknote, cost, change.formatPrice()),
		},
	}.withFormatted(number.formatPrice, change, cost, banknote.sub(price), change.add(one))
}

func drawFractionSimplification(random *rand.Rand) Exercise {
	denominator, factor := drawInt(random, 3, 11), drawInt(random, 2, 9)
	numerator := drawCoprime(random, 10, denominator)
	fraction := newRatio(numerator, denominator)
	return Exercise{
		Kind: Calculation, Verb: "simplifier",
		Object: fmt.Sprintf("le plus possible la fraction %d/%d", numerator*factor, denominator*factor),
		Steps: []string{
			fmt.Sprintf("Le numérateur et le dénominateur sont divisibles par %d.", factor),
			fmt.Sprintf("%d/%d = (%d × %d)/(%d × %d) = %s", numerator*factor, denominator*factor,
				numerator, factor, denominator, factor, fraction.formatFraction()),
		},
	}.withFormatted(number.formatFraction, fraction,
		one.div(fraction), newRatio(numerator, denominator*factor), newRatio(numerator+1, denominator+1))
}

func drawFractionOfQuantity(random *rand.Rand) Exercise {
	denominator := drawItem(random, 3, 4, 5, 7, 8, 9)
	numerator, part := drawCoprime(random, denominator-1, denominator), drawInt(random, 11, 30)
	total, read := part*denominator, part*numerator
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Un roman compte %d pages. Une élève en a lu les %d/%d.", total, numerator, denominator),
		Verb:    "calculer", Object: "le nombre de pages lues",
		Steps: []string{
			fmt.Sprintf("On partage en %d parts égales : %d ÷ %d = %d", denominator, total, denominator, part),
			fmt.Sprintf("On prend %d parts : %d × %d = %d", numerator, numerator, part, read),
		},
		// A numerator of 1 makes the first mistake equal the result, so such a draw is rejected.
	}.withQuantities("%v pages", newInteger(read), newInteger(part), newInteger(total-read), newInteger(total-numerator))
}

func drawFractionSum(random *rand.Rand) Exercise {
	denominator, factor := drawInt(random, 2, 7), drawInt(random, 2, 4)
	common := denominator * factor
	left, right := drawCoprime(random, 9, denominator), drawCoprime(random, 11, common)
	numerator := left*factor + right
	return Exercise{
		Kind: Calculation, Verb: "calculer",
		Object: fmt.Sprintf("%d/%d + %d/%d, en simplifiant le résultat si possible", left, denominator, right, common),
		Steps: []string{
			fmt.Sprintf("On met au même dénominateur : %d/%d = %d/%d", left, denominator, left*factor, common),
			fmt.Sprintf("On ajoute les numérateurs : %d/%d + %d/%d = %s", left*factor, common, right, common,
				formatReduction(numerator, common)),
		},
	}.withFormatted(number.formatFraction, newRatio(numerator, common),
		newRatio(left+right, denominator+common), newRatio(left+right, common), newRatio(numerator, 2*common))
}

func drawFractionQuotient(random *rand.Rand) Exercise {
	b, d := drawInt(random, 2, 9), drawInt(random, 2, 9)
	a, c := drawCoprime(random, 9, b), drawCoprime(random, 9, d)
	return Exercise{
		Kind: Calculation, Verb: "calculer",
		Object: fmt.Sprintf("(%d/%d) ÷ (%d/%d), en simplifiant le résultat si possible", a, b, c, d),
		Steps: []string{
			"Diviser par une fraction, c’est multiplier par son inverse.",
			fmt.Sprintf("%d/%d × %d/%d = (%d × %d)/(%d × %d) = %s", a, b, d, c, a, d, b, c, formatReduction(a*d, b*c)),
		},
	}.withFormatted(number.formatFraction, newRatio(a*d, b*c),
		newRatio(a*c, b*d), newRatio(b*c, a*d), newRatio(a+d, b+c))
}

// formatReduction returns "6/8 = 3/4", or the fraction alone when it is irreducible.
func formatReduction(numerator, denominator int) string {
	fraction := fmt.Sprintf("%d/%d", numerator, denominator)
	if reduced := newRatio(numerator, denominator).formatFraction(); reduced != fraction {
		return fraction + " = " + reduced
	}
	return fraction
}

func drawSignedSum(random *rand.Rand) Exercise {
	a, b, c := drawSigned(random, 2, 20), drawInteger(random, -20, -2), drawSigned(random, 2, 15)
	result := a.add(b).sub(c)
	return Exercise{
		Kind: Calculation, Verb: "calculer",
		Object: fmt.Sprintf("%s + %s − %s", a.formatOperand(), b.formatOperand(), c.formatOperand()),
		Steps: []string{
			fmt.Sprintf("On calcule de gauche à droite : %s + %s = %v", a.formatOperand(), b.formatOperand(), a.add(b)),
			fmt.Sprintf("Soustraire %v, c’est ajouter son opposé : %s + %s = %v",
				c, a.add(b).formatOperand(), c.neg().formatOperand(), result),
		},
	}.withNumbers("%v", result, a.add(b).add(c), a.sub(b).sub(c), result.neg())
}

func drawTemperatureProblem(random *rand.Rand) Exercise {
	morning, afternoon := drawInteger(random, -14, -2), drawInteger(random, 2, 12)
	rise := afternoon.sub(morning)
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Un jour d’hiver, il fait %v °C le matin et %v °C l’après-midi.", morning, afternoon),
		Verb:    "calculer", Object: "la variation de température entre le matin et l’après-midi",
		Steps: []string{
			"La variation est la température finale moins la température initiale.",
			fmt.Sprintf("%v − %s = %v + %v = %v", afternoon, morning.formatOperand(), afternoon, morning.neg(), rise),
		},
	}.withNumbers("%v °C", rise, afternoon.add(morning), rise.neg(), afternoon.add(morning).neg())
}

func drawSignedProduct(random *rand.Rand) Exercise {
	a, b, c := drawSigned(random, 2, 20), drawInteger(random, -9, -2), drawSigned(random, 2, 9)
	result := a.add(b.mul(c))
	return Exercise{
		Kind: Calculation, Verb: "calculer",
		Object: fmt.Sprintf("%v + %s × %s", a, b.formatOperand(), c.formatOperand()),
		Steps: []string{
			fmt.Sprintf("La multiplication est prioritaire : %s × %s = %v", b.formatOperand(), c.formatOperand(), b.mul(c)),
			fmt.Sprintf("%v + %s = %v", a, b.mul(c).formatOperand(), result),
		},
	}.withNumbers("%v", result, a.add(b).mul(c), a.sub(b.mul(c)), result.neg())
}
