package computed

import (
	"fmt"
	"math/rand/v2"
)

func drawSubstitution(random *rand.Rand) Exercise {
	a, b, x := drawInteger(random, 2, 9), drawInteger(random, 1, 15), drawInteger(random, 2, 9)
	result := a.mul(x).add(b)
	return Exercise{
		Kind: Calculation, Verb: "calculer", Object: fmt.Sprintf("la valeur de %s pour x = %v", formatPolynomial(a, b), x),
		Steps: []string{
			fmt.Sprintf("%vx signifie %v × x. On remplace x par %v.", a, a, x),
			fmt.Sprintf("%v × %v + %v = %v + %v = %v", a, x, b, a.mul(x), b, result),
		},
	}.withNumbers("%v", result, a.mul(ten).add(x).add(b), a.add(x).add(b), a.mul(x.add(b)))
}

func drawCalculationProgram(random *rand.Rand) Exercise {
	addend, factor := drawInteger(random, 2, 12), drawInteger(random, 2, 9)
	result := fmt.Sprintf("%v(x + %v)", factor, addend)
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Un programme de calcul ajoute %v à un nombre x, puis multiplie la somme par %v.", addend, factor),
		Verb:    "exprimer", Object: "le résultat en fonction de x",
		Steps: []string{
			fmt.Sprintf("Après l’addition, on obtient x + %v.", addend),
			fmt.Sprintf("Toute la somme est multipliée, d’où les parenthèses : %s.", result),
		},
	}.withTexts(result, formatPolynomial(factor, addend),
		fmt.Sprintf("x + %v × %v", addend, factor), fmt.Sprintf("%v(x + %v)", addend, factor))
}

func drawSimpleExpansion(random *rand.Rand) Exercise {
	k, a, b := drawSigned(random, 2, 9), drawInteger(random, 2, 7), drawSigned(random, 2, 9)
	expression, result := fmt.Sprintf("%v(%s)", k, formatPolynomial(a, b)), formatPolynomial(k.mul(a), k.mul(b))
	return Exercise{
		Kind: Calculation, Verb: "développer", Object: expression,
		Steps: []string{
			fmt.Sprintf("On multiplie chaque terme de la parenthèse par %v.", k),
			fmt.Sprintf("%s = %v × %vx + %s × %s = %s", expression, k, a, k.formatOperand(), b.formatOperand(), result),
		},
	}.withTexts(result, formatPolynomial(k.mul(a), b), formatPolynomial(k.mul(a), k.mul(b).neg()),
		formatPolynomial(k.add(a), k.add(b)))
}

func drawDoubleExpansion(random *rand.Rand) Exercise {
	a, b, c, d := drawInteger(random, 1, 5), drawSigned(random, 1, 7), drawInteger(random, 1, 4), drawSigned(random, 1, 7)
	expression := fmt.Sprintf("(%s)(%s)", formatPolynomial(a, b), formatPolynomial(c, d))
	zero, middle := newInteger(0), a.mul(d).add(b.mul(c))
	result := formatPolynomial(a.mul(c), middle, b.mul(d))
	return Exercise{
		Kind: Calculation, Verb: "donner", Object: "la forme développée et réduite de " + expression,
		Steps: []string{
			fmt.Sprintf("Double distributivité : %s = %s + (%s)", expression,
				formatPolynomial(a.mul(c), a.mul(d), zero), formatPolynomial(b.mul(c), b.mul(d))),
			fmt.Sprintf("On regroupe les termes en x : %s = %s", expression, result),
		},
	}.withTexts(result, formatPolynomial(a.mul(c), zero, b.mul(d)), formatPolynomial(a.mul(c), middle, b.mul(d).neg()),
		formatPolynomial(a.mul(c), a.mul(d).sub(b.mul(c)), b.mul(d)))
}

// listSolvingSteps solves ax + b = c, where a is not 0 or 1 and b is not 0.
func listSolvingSteps(a, b, c number) []string {
	operation := fmt.Sprintf("On soustrait %v", b)
	if b.sign() < 0 {
		operation = fmt.Sprintf("On ajoute %v", b.neg())
	}
	return []string{
		fmt.Sprintf("%s aux deux membres : %s = %v", operation, formatLinearTerm(a), c.sub(b)),
		fmt.Sprintf("On divise par %v : x = %v ÷ %s = %v", a, c.sub(b), a.formatOperand(), c.sub(b).div(a)),
	}
}

// listSolvingMistakes returns the usual wrong solutions of ax + b = c.
func listSolvingMistakes(a, b, c number) []number {
	return []number{c.add(b).div(a), c.sub(b).sub(a), c.sub(b).div(a).neg(), c.sub(b)}
}

func drawLinearEquation(random *rand.Rand) Exercise {
	a, b, x := drawInteger(random, 2, 9), drawSigned(random, 1, 20), drawSigned(random, 2, 12)
	c := a.mul(x).add(b)
	return Exercise{
		Kind: Calculation, Verb: "résoudre", Object: fmt.Sprintf("l’équation %s = %v", formatPolynomial(a, b), c),
		Steps: listSolvingSteps(a, b, c),
	}.withNumbers("x = %v", x, listSolvingMistakes(a, b, c)...)
}

func drawTicketProblem(random *rand.Rand) Exercise {
	count, fee, price := drawInteger(random, 3, 8), drawInteger(random, 2, 6), drawInteger(random, 9, 35)
	total := count.mul(price).add(fee)
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Une commande de %v places de concert au même prix, avec %v € de frais de dossier, coûte %v € en tout.", count, fee, total),
		Verb:    "déterminer", Object: "le prix d’une place à l’aide d’une équation",
		Steps: append(
			[]string{fmt.Sprintf("On note x le prix d’une place : %s = %v", formatPolynomial(count, fee), total)},
			listSolvingSteps(count, fee, total)...),
	}.withFormatted(number.formatPrice, price, total.div(count), total.add(fee).div(count), total.div(count).sub(fee))
}

func drawTwoSidedEquation(random *rand.Rand) Exercise {
	difference, c, b, x := drawInteger(random, 2, 6), drawInteger(random, 2, 5), drawSigned(random, 1, 15), drawSigned(random, 2, 9)
	d := difference.mul(x).add(b)
	return Exercise{
		Kind: Calculation, Verb: "résoudre",
		Object: fmt.Sprintf("l’équation %s = %s", formatPolynomial(c.add(difference), b), formatPolynomial(c, d)),
		Steps: append(
			[]string{fmt.Sprintf("On soustrait %vx aux deux membres : %s = %v", c, formatPolynomial(difference, b), d)},
			listSolvingSteps(difference, b, d)...),
	}.withNumbers("x = %v", x, listSolvingMistakes(difference, b, d)...)
}

func drawProductEquation(random *rand.Rand) Exercise {
	first, second, a := drawSigned(random, 1, 4), drawSigned(random, 5, 9), drawInteger(random, 2, 5)
	left, right := formatPolynomial(a, a.mul(first).neg()), formatPolynomial(one, second.neg())
	return Exercise{
		Kind: Calculation, Verb: "résoudre", Object: fmt.Sprintf("l’équation (%s)(%s) = 0", left, right),
		Steps: []string{
			"Un produit est nul si et seulement si l’un de ses facteurs est nul.",
			fmt.Sprintf("%s = 0 donne x = %v", left, first),
			fmt.Sprintf("%s = 0 donne x = %v", right, second),
		},
	}.withTexts(formatSolutions(first, second), formatSolutions(first.neg(), second.neg()),
		formatSolutions(first.neg(), second), formatSolutions(first, second.neg()))
}

func drawAffineImage(random *rand.Rand) Exercise {
	a, b, x := drawSigned(random, 2, 7), drawSigned(random, 1, 12), drawSigned(random, 2, 9)
	image := a.mul(x).add(b)
	return Exercise{
		Kind: Calculation, Context: formatFunctionDefinition(formatPolynomial(a, b)),
		Verb: "calculer", Object: fmt.Sprintf("l’image de %v par f", x),
		Steps: []string{
			fmt.Sprintf("On remplace x par %v dans l’expression de f.", x),
			fmt.Sprintf("f(%v) = %v × %s %s = %v", x, a, x.formatOperand(), b.formatAddend(), image),
		},
	}.withNumbers("%v", image, b.sub(a.mul(x)), a.mul(x).sub(b), a.add(x).add(b))
}

func drawAffinePreimage(random *rand.Rand) Exercise {
	a, b, x := drawSigned(random, 2, 5), drawSigned(random, 1, 12), drawSigned(random, 2, 9)
	image := a.mul(x).add(b)
	return Exercise{
		Kind: Calculation, Context: formatFunctionDefinition(formatPolynomial(a, b)),
		Verb: "déterminer", Object: fmt.Sprintf("l’antécédent de %v par f", image),
		Steps: append(
			[]string{fmt.Sprintf("On résout l’équation %s = %v", formatPolynomial(a, b), image)},
			listSolvingSteps(a, b, image)...),
	}.withNumbers("%v", x, append([]number{a.mul(image).add(b)}, listSolvingMistakes(a, b, image)...)...)
}

func drawTaxiProblem(random *rand.Rand) Exercise {
	fee, rate := drawInteger(random, 3, 8), drawDecimal(random, 1, 2)
	formatFunction := func(a, b number) string { return "f(x) = " + formatPolynomial(a, b) }
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Un taxi facture %v € de prise en charge, puis %s par kilomètre.", fee, rate.formatPrice()),
		Verb:    "exprimer", Object: "le prix f(x), en euros, d’une course de x kilomètres",
		Steps: []string{
			fmt.Sprintf("Les x kilomètres coûtent %v × x euros.", rate),
			fmt.Sprintf("On ajoute la prise en charge, payée une seule fois : %s", formatFunction(rate, fee)),
		},
	}.withTexts(formatFunction(rate, fee), formatFunction(fee, rate),
		formatFunction(rate.add(fee), newInteger(0)), formatFunction(rate, fee.neg()))
}

func drawAffineExpression(random *rand.Rand) Exercise {
	a, b, x1 := drawSigned(random, 2, 6), drawSigned(random, 1, 9), drawSigned(random, 1, 4)
	x2 := x1.add(drawInteger(random, 2, 5))
	y1, y2 := a.mul(x1).add(b), a.mul(x2).add(b)
	formatFunction := func(a, b number) string { return "f(x) = " + formatPolynomial(a, b) }
	return Exercise{
		Kind:    Calculation,
		Context: fmt.Sprintf("La fonction affine f vérifie f(%v) = %v et f(%v) = %v.", x1, y1, x2, y2),
		Verb:    "déterminer", Object: "l’expression de f",
		Steps: []string{
			"On cherche a et b tels que f(x) = ax + b.",
			fmt.Sprintf("a = (%v − %s) ÷ (%v − %s) = %v", y2, y1.formatOperand(), x2, x1.formatOperand(), a),
			fmt.Sprintf("b = %v − %s × %s = %v", y1, a.formatOperand(), x1.formatOperand(), b),
		},
	}.withTexts(formatFunction(a, b), formatFunction(a, y1), formatFunction(a.neg(), y1.add(a.mul(x1))), formatFunction(b, a))
}

func formatFunctionDefinition(expression string) string {
	return "La fonction f est définie par f(x) = " + expression + "."
}
