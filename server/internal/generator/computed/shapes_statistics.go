package computed

import (
	"fmt"
	"math/rand/v2"
	"slices"
)

func sumNumbers(values []number) number {
	sum := newInteger(0)
	for _, value := range values {
		sum = sum.add(value)
	}
	return sum
}

func drawMean(random *rand.Rand) Exercise {
	values := drawDistinct(random, drawInt(random, 4, 5), 3, 20)
	count, sum := newInteger(len(values)), sumNumbers(values)
	extremes := slices.MinFunc(values, number.cmp).add(slices.MaxFunc(values, number.cmp))
	return Exercise{
		Kind: Calculation, Verb: "calculer", Object: "la moyenne de la série " + joinValues(values, " ; "),
		Steps: []string{
			fmt.Sprintf("Somme des valeurs : %s = %v", joinValues(values, " + "), sum),
			fmt.Sprintf("On divise par le nombre de valeurs : %v ÷ %v = %v", sum, count, sum.div(count)),
		},
	}.withQuantities("%v", sum.div(count), extremes.div(two), sum.div(count.sub(one)), sum.div(count.add(one)))
}

func drawWeightedMeanProblem(random *rand.Rand) Exercise {
	marks := drawDistinct(random, 3, 7, 18)
	slices.SortFunc(marks, number.cmp)
	total := newInteger(drawItem(random, 20, 25))
	counts := []number{drawInteger(random, 3, 8), drawInteger(random, 5, 10)}
	counts = append(counts, total.sub(sumNumbers(counts)))
	sum, products := newInteger(0), make([]string, len(marks))
	for index, mark := range marks {
		sum = sum.add(counts[index].mul(mark))
		products[index] = fmt.Sprintf("%v × %v", counts[index], mark)
	}
	return Exercise{
		Kind: Problem,
		Context: fmt.Sprintf("À un contrôle, %v élèves ont eu %v ; %v élèves ont eu %v et les %v autres ont eu %v.",
			counts[0], marks[0], counts[1], marks[1], counts[2], marks[2]),
		Verb: "calculer", Object: "la moyenne de la classe",
		Steps: []string{
			fmt.Sprintf("Total des points : %s = %v", joinValues(products, " + "), sum),
			fmt.Sprintf("Effectif total : %s = %v", joinValues(counts, " + "), total),
			fmt.Sprintf("Moyenne : %v ÷ %v = %v", sum, total, sum.div(total)),
		},
	}.withQuantities("%v", sum.div(total), sumNumbers(marks).div(three), marks[1], marks[0].add(marks[2]).div(two))
}

func drawMedian(random *rand.Rand) Exercise {
	const count, middle = 7, 3
	values := drawDistinct(random, count, 2, 40)
	sorted := slices.SortedFunc(slices.Values(values), number.cmp)
	return Exercise{
		Kind: Calculation, Verb: "déterminer", Object: "la médiane de la série " + joinValues(values, " ; "),
		Steps: []string{
			"On range les valeurs dans l’ordre croissant : " + joinValues(sorted, " ; ") + ".",
			fmt.Sprintf("Il y a %d valeurs : la médiane est la %dᵉ, soit %v.", count, middle+1, sorted[middle]),
		},
	}.withQuantities("%v", sorted[middle], values[middle], sorted[count-1].sub(sorted[0]), sorted[middle-1], sorted[middle+1])
}

func drawUrnProblem(random *rand.Rand) Exercise {
	red, green, blue := drawInt(random, 2, 7), drawInt(random, 4, 9), drawInt(random, 4, 9)
	total := red + green + blue
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Un sac contient %d boules rouges, %d vertes et %d bleues, indiscernables au toucher. On en tire une au hasard.", red, green, blue),
		Verb:    "calculer", Object: "la probabilité qu’elle soit rouge",
		Steps: []string{
			fmt.Sprintf("Nombre de boules : %d + %d + %d = %d", red, green, blue, total),
			"Cas favorables sur cas possibles : " + formatReduction(red, total),
		},
	}.withFormatted(number.formatFraction, newRatio(red, total), newRatio(red, green+blue), newRatio(1, 3), newRatio(green+blue, total))
}

func drawDieProblem(random *rand.Rand) Exercise {
	faceCount, divisor := drawItem(random, 10, 12, 20), drawInt(random, 3, 5)
	var multiples []int
	for multiple := divisor; multiple <= faceCount; multiple += divisor {
		multiples = append(multiples, multiple)
	}
	probability := newRatio(len(multiples), faceCount)
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("On lance un dé équilibré dont les faces sont numérotées de 1 à %d.", faceCount),
		Verb:    "calculer", Object: fmt.Sprintf("la probabilité d’obtenir un multiple de %d", divisor),
		Steps: []string{
			"Les issues favorables sont " + joinValues(multiples, " ; ") + ".",
			"Cas favorables sur cas possibles : " + formatReduction(len(multiples), faceCount),
		},
	}.withFormatted(number.formatFraction, probability,
		newRatio(1, faceCount), one.sub(probability), newRatio(divisor, faceCount), newRatio(len(multiples)+1, faceCount))
}

func drawUnionProbability(random *rand.Rand) Exercise {
	both := newRatio(drawInt(random, 1, 3), 20)
	a, b := both.add(newRatio(drawInt(random, 1, 6), 20)), both.add(newRatio(drawInt(random, 1, 5), 20))
	union := a.add(b).sub(both)
	return Exercise{
		Kind:    Calculation,
		Context: fmt.Sprintf("Deux événements A et B vérifient P(A) = %v, P(B) = %v et P(A ∩ B) = %v.", a, b, both),
		Verb:    "calculer", Object: "P(A ∪ B)",
		Steps: []string{"P(A ∪ B) = P(A) + P(B) − P(A ∩ B)", fmt.Sprintf("P(A ∪ B) = %v + %v − %v = %v", a, b, both, union)},
	}.withQuantities("%v", union, a.add(b), a.add(b).add(both), a.mul(b))
}

func drawTotalProbability(random *rand.Rand) Exercise {
	share, rates := newRatio(drawInt(random, 2, 8), 10), drawDistinct(random, 2, 2, 9)
	rateA, rateB := rates[0].div(hundred), rates[1].div(hundred)
	fromA, fromB := share.mul(rateA), one.sub(share).mul(rateB)
	return Exercise{
		Kind: Problem,
		Context: fmt.Sprintf("La machine A fabrique %v %% des pièces d’une usine et la machine B le reste. %v %% des pièces de A et %v %% des pièces de B ont un défaut.",
			share.mul(hundred), rates[0], rates[1]),
		Verb: "calculer", Object: "la probabilité qu’une pièce prise au hasard ait un défaut",
		Steps: []string{
			fmt.Sprintf("Pièce de A avec un défaut : %v × %v = %v", share, rateA, fromA),
			fmt.Sprintf("Pièce de B avec un défaut : %v × %v = %v", one.sub(share), rateB, fromB),
			fmt.Sprintf("Formule des probabilités totales : %v + %v = %v", fromA, fromB, fromA.add(fromB)),
		},
	}.withQuantities("%v", fromA.add(fromB), rateA.add(rateB), fromA, rateA.add(rateB).div(two))
}
