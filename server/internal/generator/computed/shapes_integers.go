package computed

import (
	"fmt"
	"math/rand/v2"
	"slices"
)

func drawPowerValue(random *rand.Rand) Exercise {
	base, exponent := drawSigned(random, 2, 6), drawInt(random, 3, 4)
	power, expression := base.pow(exponent), formatPower(base.formatOperand(), exponent)
	factors := slices.Repeat([]string{base.formatOperand()}, exponent)
	return Exercise{
		Kind: Calculation, Verb: "calculer", Object: expression,
		Steps: []string{
			fmt.Sprintf("C’est le produit de %d facteurs égaux à %v.", exponent, base),
			fmt.Sprintf("%s = %s = %v", expression, joinValues(factors, " × "), power),
		},
	}.withNumbers("%v", power, base.mul(newInteger(exponent)), power.neg(), base.pow(exponent-1))
}

func drawScientificNotation(random *rand.Rand) Exercise {
	mantissa, exponent := drawDecimal(random, 10, 99).div(ten), drawInt(random, 2, 6)*drawItem(random, -1, 1)
	value := mantissa.mul(ten.pow(exponent))
	formatNotation := func(exponent int) string { return fmt.Sprintf("%v × %s", mantissa, formatPower(10, exponent)) }
	return Exercise{
		Kind: Calculation, Verb: "donner", Object: fmt.Sprintf("l’écriture scientifique de %v", value),
		Steps: []string{
			fmt.Sprintf("On garde un seul chiffre non nul avant la virgule : %v.", mantissa),
			fmt.Sprintf("%v = %v × %v = %s", value, mantissa, ten.pow(exponent), formatNotation(exponent)),
		},
	}.withTexts(formatNotation(exponent), formatNotation(-exponent), formatNotation(exponent+1), formatNotation(exponent-1))
}

func drawBacteriaProblem(random *rand.Rand) Exercise {
	initial, hours := newInteger(50*drawInt(random, 2, 12)), drawInt(random, 3, 8)
	result := initial.mul(two.pow(hours))
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Une culture contient %v bactéries. Leur nombre double toutes les heures.", initial),
		Verb:    "calculer", Object: fmt.Sprintf("le nombre de bactéries au bout de %d heures", hours),
		Steps: []string{
			fmt.Sprintf("Le nombre double %d fois : il est multiplié par %s.", hours, formatPower(2, hours)),
			fmt.Sprintf("%v × %s = %v × %v = %v", initial, formatPower(2, hours), initial, two.pow(hours), result),
		},
	}.withQuantities("%v bactéries", result, initial.mul(newInteger(2*hours)), result.div(two), result.mul(two))
}

func drawPowerRules(random *rand.Rand) Exercise {
	base := drawItem(random, 2, 3, 5, 7, 10)
	a, b, c := drawInteger(random, 2, 9), drawSigned(random, 2, 7), drawSigned(random, 2, 6)
	formatExponent := func(exponent number) string { return formatPower(base, exponent) }
	result := a.add(b).sub(c)
	return Exercise{
		Kind: Calculation, Verb: "exprimer",
		Object: fmt.Sprintf("%s × %s ÷ %s sous la forme d’une seule puissance de %d",
			formatExponent(a), formatExponent(b), formatExponent(c), base),
		Steps: []string{
			fmt.Sprintf("Pour un produit, on ajoute les exposants : %v + %s = %v", a, b.formatOperand(), a.add(b)),
			fmt.Sprintf("Pour un quotient, on les soustrait : %v − %s = %v", a.add(b), c.formatOperand(), result),
		},
	}.withFormatted(formatExponent, result, a.add(b).add(c), a.mul(b).sub(c), a.sub(b).sub(c))
}

func drawEuclideanDivision(random *rand.Rand) Exercise {
	divisor, quotient := drawInt(random, 6, 15), drawInt(random, 16, 60)
	remainder := drawInt(random, 1, divisor-1)
	dividend := divisor*quotient + remainder
	formatDivision := func(quotient, remainder int) string { return fmt.Sprintf("quotient %d, reste %d", quotient, remainder) }
	return Exercise{
		Kind: Calculation, Verb: "effectuer", Object: fmt.Sprintf("la division euclidienne de %d par %d", dividend, divisor),
		Steps: []string{
			fmt.Sprintf("Plus grand multiple de %d qui ne dépasse pas %d : %d × %d = %d", divisor, dividend, divisor, quotient, divisor*quotient),
			fmt.Sprintf("Reste : %d − %d = %d", dividend, divisor*quotient, remainder),
		},
	}.withTexts(formatDivision(quotient, remainder), formatDivision(quotient-1, remainder+divisor),
		formatDivision(quotient+1, divisor-remainder), formatDivision(quotient, divisor-remainder))
}

func drawCoachProblem(random *rand.Rand) Exercise {
	seats, fullCount, remainder := 5*drawInt(random, 8, 11), drawInt(random, 3, 8), drawInt(random, 2, 25)
	total := seats*fullCount + remainder
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Pour une sortie, %d personnes voyagent dans des cars de %d places.", total, seats),
		Verb:    "calculer", Object: "le nombre de cars nécessaires",
		Steps: []string{
			fmt.Sprintf("Division euclidienne : %d = %d × %d + %d", total, seats, fullCount, remainder),
			fmt.Sprintf("%d cars sont pleins, et il en faut un de plus pour les %d personnes restantes.", fullCount, remainder),
		},
	}.withQuantities("%v cars", newInteger(fullCount+1), newInteger(fullCount), newInteger(remainder), newInteger(fullCount+2))
}

func drawPrimeFactorization(random *rand.Rand) Exercise {
	primes := []int{drawItem(random, 2, 3), drawItem(random, 2, 3), drawItem(random, 2, 3, 5), drawItem(random, 5, 7, 11, 13)}
	slices.Sort(primes)
	value := primes[0] * primes[1] * primes[2] * primes[3]
	var steps []string
	remaining := value
	for _, prime := range primes[:3] {
		steps = append(steps, fmt.Sprintf("%d = %d × %d", remaining, prime, remaining/prime))
		remaining /= prime
	}
	formatProduct := func(factors ...int) string { return joinValues(factors, " × ") }
	return Exercise{
		Kind: Calculation, Verb: "décomposer", Object: fmt.Sprintf("%d en produit de facteurs premiers", value),
		Steps: append(steps, fmt.Sprintf("%d est premier : la décomposition est terminée.", remaining)),
	}.withTexts(formatProduct(primes...), formatProduct(primes[0]*primes[1], primes[2], primes[3]),
		formatProduct(primes[1:]...), formatProduct(slices.Insert(slices.Clone(primes), 0, 2)...))
}

func drawBouquetProblem(random *rand.Rand) Exercise {
	divisor, tulipShare := drawItem(random, 6, 12, 14, 18, 20, 24, 28), drawInt(random, 5, 9)
	roseShare := tulipShare + drawCoprime(random, 4, tulipShare)
	roses, tulips := divisor*roseShare, divisor*tulipShare
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Un fleuriste a %d roses et %d tulipes. Il compose des bouquets identiques en utilisant toutes les fleurs.", roses, tulips),
		Verb:    "déterminer", Object: "le plus grand nombre de bouquets possible",
		Steps: []string{
			fmt.Sprintf("Le nombre de bouquets doit diviser %d et %d.", roses, tulips),
			fmt.Sprintf("%d = %d × %d", roses, divisor, roseShare),
			fmt.Sprintf("%d = %d × %d", tulips, divisor, tulipShare),
			fmt.Sprintf("Le seul diviseur commun à %d et %d est 1, donc le plus grand diviseur commun à %d et %d est %d.",
				roseShare, tulipShare, roses, tulips, divisor),
		},
	}.withQuantities("%v bouquets", newInteger(divisor), newInteger(divisor/2), newInteger(roseShare+tulipShare), newInteger(2*divisor))
}
