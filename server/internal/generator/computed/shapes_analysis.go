package computed

import (
	"fmt"
	"math/rand/v2"
	"slices"
)

// listRootSteps solves ax² + bx + c = 0, whose roots are low and high, with a > 0.
func listRootSteps(a, b, c, low, high number) []string {
	root := a.mul(high.sub(low))
	return []string{
		fmt.Sprintf("Δ = b² − 4ac = %s² − 4 × %v × %s = %v", b.formatOperand(), a, c.formatOperand(), root.square()),
		fmt.Sprintf("Δ > 0, donc il y a deux solutions, et √Δ = %v.", root),
		fmt.Sprintf("x₁ = (%v − %v) ÷ %v = %v", b.neg(), root, two.mul(a), low),
		fmt.Sprintf("x₂ = (%v + %v) ÷ %v = %v", b.neg(), root, two.mul(a), high),
	}
}

func drawQuadraticEquation(random *rand.Rand) Exercise {
	a, low := drawInteger(random, 1, 3), drawSigned(random, 1, 6)
	high := low.add(drawInteger(random, 1, 8))
	b, c := a.mul(low.add(high)).neg(), a.mul(low).mul(high)
	return Exercise{
		Kind: Calculation, Verb: "résoudre", Object: fmt.Sprintf("dans ℝ l’équation %s = 0", formatPolynomial(a, b, c)),
		Steps: listRootSteps(a, b, c, low, high),
	}.withTexts(formatSolutions(low, high), formatSolutions(low.neg(), high.neg()),
		formatSolutions(two.mul(low), two.mul(high)), formatSolutions(low.neg(), high))
}

func drawParabolaVertex(random *rand.Rand) Exercise {
	a, alpha, c := drawSigned(random, 1, 3), drawSigned(random, 1, 5), drawSigned(random, 1, 9)
	b := two.mul(a).mul(alpha).neg()
	computeImage := func(x number) number { return a.mul(x.square()).add(b.mul(x)).add(c) }
	beta := computeImage(alpha)
	return Exercise{
		Kind: Calculation, Context: formatFunctionDefinition(formatPolynomial(a, b, c)),
		Verb: "déterminer", Object: "les coordonnées du sommet de sa parabole",
		Steps: []string{
			fmt.Sprintf("α = −b ÷ (2a) = %v ÷ %s = %v", b.neg(), two.mul(a).formatOperand(), alpha),
			fmt.Sprintf("β = f(%v) = %v × %s² %s × %s %s = %v",
				alpha, a, alpha.formatOperand(), b.formatAddend(), alpha.formatOperand(), c.formatAddend(), beta),
		},
	}.withTexts(formatPair(alpha, beta), formatPair(alpha.neg(), computeImage(alpha.neg())),
		formatPair(two.mul(alpha), c), formatPair(beta, alpha))
}

func drawGardenProblem(random *rand.Rand) Exercise {
	width, excess := drawInteger(random, 4, 15), drawInteger(random, 2, 9)
	length := width.add(excess)
	area := width.mul(length)
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Un jardin rectangulaire a une aire de %v m². Sa longueur dépasse sa largeur de %v m.", area, excess),
		Verb:    "déterminer", Object: "sa largeur",
		Steps: slices.Concat(
			[]string{
				fmt.Sprintf("On note x la largeur : x(x + %v) = %v", excess, area),
				fmt.Sprintf("On développe : %s = 0", formatPolynomial(one, excess, area.neg())),
			},
			listRootSteps(one, excess, area.neg(), length.neg(), width),
			[]string{"Une largeur est positive : on garde x₂."}),
	}.withQuantities("%v m", width, length, two.mul(width), area.div(excess))
}

func drawPolynomialDerivative(random *rand.Rand) Exercise {
	a, b, c, d := drawSigned(random, 1, 5), drawSigned(random, 2, 7), drawSigned(random, 2, 9), drawSigned(random, 1, 9)
	formatDerivative := func(coefficients ...number) string { return "f′(x) = " + formatPolynomial(coefficients...) }
	result := formatDerivative(three.mul(a), two.mul(b), c)
	return Exercise{
		Kind: Calculation, Context: formatFunctionDefinition(formatPolynomial(a, b, c, d)),
		Verb: "calculer", Object: "f′(x)",
		Steps: []string{
			"On dérive terme à terme : x³ donne 3x², x² donne 2x, x donne 1 et une constante donne 0.",
			fmt.Sprintf("f′(x) = %v × 3x² %s × 2x %s = %s", a, b.formatAddend(), c.formatAddend(), formatPolynomial(three.mul(a), two.mul(b), c)),
		},
	}.withTexts(result, formatDerivative(a, b, c), formatDerivative(three.mul(a), two.mul(b), c.add(d)),
		formatDerivative(three.mul(a), b, c))
}

func drawTangentLine(random *rand.Rand) Exercise {
	a, b, c, x := drawSigned(random, 1, 3), drawSigned(random, 1, 6), drawSigned(random, 1, 9), drawSigned(random, 1, 4)
	image, slope := a.mul(x.square()).add(b.mul(x)).add(c), two.mul(a).mul(x).add(b)
	formatLine := func(slope, intercept number) string { return "y = " + formatPolynomial(slope, intercept) }
	return Exercise{
		Kind: Calculation, Context: formatFunctionDefinition(formatPolynomial(a, b, c)),
		Verb: "déterminer", Object: fmt.Sprintf("l’équation réduite de la tangente à sa courbe au point d’abscisse %v", x),
		Steps: []string{
			fmt.Sprintf("f′(x) = %s, donc f′(%v) = %v.", formatPolynomial(two.mul(a), b), x, slope),
			fmt.Sprintf("f(%v) = %v", x, image),
			fmt.Sprintf("La tangente en a est la droite d’équation y = f′(a)(x − a) + f(a), soit y = %v(%s) + %s.",
				slope, formatPolynomial(one, x.neg()), image.formatOperand()),
		},
	}.withTexts(formatLine(slope, image.sub(slope.mul(x))), formatLine(slope, image),
		formatLine(slope, image.add(slope.mul(x))), formatLine(image, slope.sub(image.mul(x))))
}

func drawProfitProblem(random *rand.Rand) Exercise {
	a, optimum, fixedCost := drawInteger(random, 2, 5), newInteger(5*drawInt(random, 4, 12)), newInteger(50*drawInt(random, 2, 9))
	b := two.mul(a).mul(optimum)
	return Exercise{
		Kind: Problem,
		Context: fmt.Sprintf("Le bénéfice d’un atelier, en euros, pour x objets vendus est B(x) = %s.",
			formatPolynomial(a.neg(), b, fixedCost.neg())),
		Verb: "déterminer", Object: "le nombre d’objets pour lequel le bénéfice est maximal",
		Steps: []string{
			"B′(x) = " + formatPolynomial(two.mul(a).neg(), b),
			fmt.Sprintf("B′ s’annule pour x = %v ÷ %v = %v", b, two.mul(a), optimum),
			fmt.Sprintf("B′ est positive avant %v et négative après : B y atteint son maximum.", optimum),
		},
	}.withQuantities("%v objets", optimum, two.mul(optimum), b, a.mul(optimum.square()).sub(fixedCost))
}

func drawChainRule(random *rand.Rand) Exercise {
	a, b, exponent := drawInteger(random, 2, 6), drawSigned(random, 1, 9), drawInteger(random, 3, 6)
	inner := "(" + formatPolynomial(a, b) + ")"
	formatDerivative := func(factor, exponent number) string {
		return fmt.Sprintf("f′(x) = %v%s", factor, formatPower(inner, exponent))
	}
	lowered := exponent.sub(one)
	return Exercise{
		Kind: Calculation, Context: formatFunctionDefinition(formatPower(inner, exponent)),
		Verb: "calculer", Object: "f′(x)",
		Steps: []string{
			fmt.Sprintf("La dérivée de uⁿ est n × u′ × uⁿ⁻¹, avec ici u(x) = %s et u′(x) = %v.", formatPolynomial(a, b), a),
			fmt.Sprintf("f′(x) = %v × %v × %s", exponent, a, formatPower(inner, lowered)),
		},
	}.withTexts(formatDerivative(exponent.mul(a), lowered), formatDerivative(exponent, lowered),
		formatDerivative(a, lowered), formatDerivative(exponent.mul(a), exponent))
}

func drawArithmeticTerm(random *rand.Rand) Exercise {
	first, difference, index := drawSigned(random, 2, 20), drawSigned(random, 2, 9), drawInt(random, 8, 40)
	term := first.add(newInteger(index).mul(difference))
	return Exercise{
		Kind:    Calculation,
		Context: fmt.Sprintf("La suite (uₙ) est arithmétique, de premier terme u₀ = %v et de raison %v.", first, difference),
		Verb:    "calculer", Object: formatSequenceTerm(index),
		Steps: []string{
			"Pour une suite arithmétique de raison r, uₙ = u₀ + n × r.",
			fmt.Sprintf("%s = %v + %d × %s = %v", formatSequenceTerm(index), first, index, difference.formatOperand(), term),
		},
	}.withNumbers("%v", term, term.sub(difference), term.add(difference), term.sub(first))
}

func drawGeometricTerm(random *rand.Rand) Exercise {
	first, ratio, index := drawInteger(random, 2, 9), drawSigned(random, 2, 3), drawInt(random, 4, 7)
	term := first.mul(ratio.pow(index))
	return Exercise{
		Kind:    Calculation,
		Context: fmt.Sprintf("La suite (uₙ) est géométrique, de premier terme u₀ = %v et de raison %v.", first, ratio),
		Verb:    "calculer", Object: formatSequenceTerm(index),
		Steps: []string{
			"Pour une suite géométrique de raison q, uₙ = u₀ × qⁿ.",
			fmt.Sprintf("%s = %v × %s = %v", formatSequenceTerm(index), first, formatPower(ratio.formatOperand(), index), term),
		},
	}.withNumbers("%v", term, term.div(ratio), first.add(ratio.mul(newInteger(index))), term.mul(ratio))
}

func drawRecurrence(random *rand.Rand) Exercise {
	const lastIndex = 3
	a, b := drawInteger(random, 2, 4), drawSigned(random, 1, 7)
	terms := []number{drawInteger(random, 1, 6)}
	var steps []string
	for index := range lastIndex {
		terms = append(terms, a.mul(terms[index]).add(b))
		steps = append(steps, fmt.Sprintf("%s = %v × %s %s = %v",
			formatSequenceTerm(index+1), a, terms[index].formatOperand(), b.formatAddend(), terms[index+1]))
	}
	return Exercise{
		Kind:    Calculation,
		Context: fmt.Sprintf("La suite (uₙ) est définie par u₀ = %v et, pour tout entier naturel n, uₙ₊₁ = %vuₙ %s.", terms[0], a, b.formatAddend()),
		Verb:    "calculer", Object: formatSequenceTerm(lastIndex), Steps: steps,
	}.withNumbers("%v", terms[lastIndex], terms[lastIndex-1], a.mul(three).add(b), a.mul(terms[lastIndex]).add(b))
}

func drawTheaterProblem(random *rand.Rand) Exercise {
	rowCount, first, difference := newInteger(2*drawInt(random, 5, 12)), drawInteger(random, 12, 30), drawInteger(random, 2, 4)
	last := first.add(rowCount.sub(one).mul(difference))
	total := rowCount.mul(first.add(last)).div(two)
	return Exercise{
		Kind: Problem,
		Context: fmt.Sprintf("Un théâtre a %v rangs. Le premier compte %v places, et chaque rang en a %v de plus que le précédent.",
			rowCount, first, difference),
		Verb: "calculer", Object: "le nombre total de places",
		Steps: []string{
			fmt.Sprintf("Les nombres de places forment une suite arithmétique de raison %v.", difference),
			fmt.Sprintf("Dernier rang : %v + %v × %v = %v", first, rowCount.sub(one), difference, last),
			fmt.Sprintf("Somme : %v × (%v + %v) ÷ 2 = %v", rowCount, first, last, total),
		},
	}.withQuantities("%v places", total, two.mul(total), total.add(rowCount.mul(difference).div(two)), rowCount.mul(last))
}

func drawExponentialProduct(random *rand.Rand) Exercise {
	a, power, b := drawSigned(random, 2, 5), drawInteger(random, 2, 4), drawSigned(random, 2, 9)
	formatExponential := func(exponent number) string { return formatPower("e", exponent) }
	result := a.mul(power).add(b)
	return Exercise{
		Kind: Calculation, Verb: "exprimer",
		Object: fmt.Sprintf("%s × %s sous la forme d’une seule exponentielle", formatPower("("+formatExponential(a)+")", power), formatExponential(b)),
		Steps: []string{
			fmt.Sprintf("Pour une puissance, on multiplie les exposants : %v × %v = %v", a, power, a.mul(power)),
			fmt.Sprintf("Pour un produit, on les ajoute : %v + %s = %v", a.mul(power), b.formatOperand(), result),
		},
	}.withFormatted(formatExponential, result, a.add(power).add(b), a.mul(power).mul(b), a.mul(power).sub(b))
}

func drawExponentialEquation(random *rand.Rand) Exercise {
	a, b, x := drawInteger(random, 2, 5), drawSigned(random, 1, 9), drawSigned(random, 1, 6)
	c := a.mul(x).add(b)
	return Exercise{
		Kind: Calculation, Verb: "résoudre",
		Object: fmt.Sprintf("dans ℝ l’équation exp(%s) = exp(%v)", formatPolynomial(a, b), c),
		Steps: append(
			[]string{fmt.Sprintf("La fonction exponentielle est strictement croissante, donc l’équation équivaut à %s = %v", formatPolynomial(a, b), c)},
			listSolvingSteps(a, b, c)...),
	}.withNumbers("x = %v", x, listSolvingMistakes(a, b, c)...)
}

func drawExponentialDerivative(random *rand.Rand) Exercise {
	a, b := drawInteger(random, 2, 7), drawSigned(random, 1, 9)
	formatProduct := func(a, b number) string { return "(" + formatPolynomial(a, b) + ")eˣ" }
	return Exercise{
		Kind: Calculation, Context: formatFunctionDefinition(formatProduct(a, b)),
		Verb: "calculer", Object: "f′(x)",
		Steps: []string{
			fmt.Sprintf("La dérivée de uv est u′v + uv′, avec ici u(x) = %s et v(x) = eˣ.", formatPolynomial(a, b)),
			fmt.Sprintf("f′(x) = %veˣ + %s = %s", a, formatProduct(a, b), formatProduct(a, a.add(b))),
		},
	}.withTexts("f′(x) = "+formatProduct(a, a.add(b)), fmt.Sprintf("f′(x) = %veˣ", a),
		"f′(x) = "+formatProduct(a, b), "f′(x) = "+formatProduct(a, b.sub(a)))
}
