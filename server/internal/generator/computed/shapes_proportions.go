package computed

import (
	"fmt"
	"math/rand/v2"
)

func drawUnitPriceProblem(random *rand.Rand) Exercise {
	counts, unitPrice := drawDistinct(random, 2, 2, 9), drawDecimal(random, 1, 4)
	known, asked := counts[0], counts[1]
	price, result := known.mul(unitPrice), asked.mul(unitPrice)
	fruit := drawItem(random, "pommes", "poires", "tomates", "clémentines")
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Au marché, %v kg de %s coûtent %s. Le prix est proportionnel à la masse.", known, fruit, price.formatPrice()),
		Verb:    "calculer", Object: fmt.Sprintf("le prix de %v kg de %s", asked, fruit),
		Steps: []string{
			fmt.Sprintf("Prix d’un kilogramme : %v ÷ %v = %s", price, known, unitPrice.formatPrice()),
			fmt.Sprintf("Prix de %v kg : %v × %v = %s", asked, asked, unitPrice, result.formatPrice()),
		},
	}.withFormatted(number.formatPrice, result, price.add(asked).sub(known), price.mul(asked), unitPrice)
}

func drawProportionTable(random *rand.Rand) Exercise {
	values, coefficient := drawDistinct(random, 2, 2, 12), newRatio(drawInt(random, 3, 16), 2)
	known, asked := values[0], values[1]
	image, result := known.mul(coefficient), asked.mul(coefficient)
	return Exercise{
		Kind:    Calculation,
		Context: fmt.Sprintf("Dans un tableau de proportionnalité, à %v correspond %v.", known, image),
		Verb:    "calculer", Object: fmt.Sprintf("le nombre qui correspond à %v", asked),
		Steps: []string{
			fmt.Sprintf("Coefficient de proportionnalité : %v ÷ %v = %v", image, known, coefficient),
			fmt.Sprintf("%v × %v = %v", asked, coefficient, result),
		},
	}.withQuantities("%v", result, image.add(asked).sub(known), asked.mul(image), asked.add(coefficient))
}

func drawMapScaleProblem(random *rand.Rand) Exercise {
	const centimetersPerKilometer = 100_000
	scale, length := newInteger(drawItem(random, 20_000, 25_000, 50_000, 200_000)), drawInteger(random, 3, 18)
	distance := length.mul(scale).div(newInteger(centimetersPerKilometer))
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Sur une carte à l’échelle 1/%v, deux villages sont à %v cm l’un de l’autre.", scale, length),
		Verb:    "calculer", Object: "leur distance réelle, en kilomètres",
		Steps: []string{
			fmt.Sprintf("1 cm sur la carte représente %v cm en réalité.", scale),
			fmt.Sprintf("%v × %v = %v cm, soit %v km", length, scale, length.mul(scale), distance),
		},
	}.withQuantities("%v km", distance, distance.mul(ten), distance.div(ten), distance.mul(hundred))
}

func drawPercentageOfQuantity(random *rand.Rand) Exercise {
	rate, total := newInteger(5*drawInt(random, 1, 15)), newInteger(20*drawInt(random, 2, 20))
	part := total.mul(rate).div(hundred)
	return Exercise{
		Kind: Calculation, Verb: "calculer", Object: fmt.Sprintf("%v %% de %v", rate, total),
		Steps: []string{
			fmt.Sprintf("Prendre %v %% d’un nombre, c’est le multiplier par %v/100.", rate, rate),
			fmt.Sprintf("%v × %v ÷ 100 = %v", total, rate, part),
		},
	}.withQuantities("%v", part, total.sub(part), total.div(rate), part.mul(ten))
}

func drawDiscountProblem(random *rand.Rand) Exercise {
	price, rate := newInteger(5*drawInt(random, 10, 30)), newInteger(drawItem(random, 10, 20, 25, 30, 40))
	discount := price.mul(rate).div(hundred)
	result := price.sub(discount)
	return Exercise{
		Kind: Problem,
		Context: fmt.Sprintf("%s coûte %v €. Pendant les soldes, son prix baisse de %v %%.",
			drawItem(random, "Un manteau", "Un casque audio", "Une paire de baskets"), price, rate),
		Verb: "calculer", Object: "le prix soldé",
		Steps: []string{
			fmt.Sprintf("Montant de la remise : %v × %v ÷ 100 = %s", price, rate, discount.formatPrice()),
			fmt.Sprintf("Prix soldé : %v − %v = %s", price, discount, result.formatPrice()),
		},
	}.withFormatted(number.formatPrice, result, discount, price.sub(rate), price.add(discount))
}

func drawShareProblem(random *rand.Rand) Exercise {
	total, rate := newInteger(20*drawInt(random, 2, 12)), newInteger(5*drawInt(random, 2, 17))
	part := total.mul(rate).div(hundred)
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Un club compte %v membres, dont %v font de la compétition.", total, part),
		Verb:    "calculer", Object: "le pourcentage de membres qui font de la compétition",
		Steps: []string{
			fmt.Sprintf("Proportion : %v ÷ %v = %v", part, total, rate.div(hundred)),
			fmt.Sprintf("%v × 100 = %v, soit %v %%", rate.div(hundred), rate, rate),
		},
	}.withQuantities("%v %%", rate, hundred.sub(rate), rate.div(hundred), total.div(part))
}

func drawSuccessiveChanges(random *rand.Rand) Exercise {
	rise, fall := newInteger(10*drawInt(random, 1, 6)), newInteger(5*drawInt(random, 1, 8))
	riseFactor, fallFactor := one.add(rise.div(hundred)), one.sub(fall.div(hundred))
	factor := riseFactor.mul(fallFactor)
	rate := factor.sub(one).mul(hundred)
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Un prix augmente de %v %%, puis baisse de %v %%.", rise, fall),
		Verb:    "calculer", Object: "le taux d’évolution global",
		Steps: []string{
			fmt.Sprintf("Les coefficients multiplicateurs sont %v et %v.", riseFactor, fallFactor),
			fmt.Sprintf("Coefficient global : %v × %v = %v", riseFactor, fallFactor, factor),
			fmt.Sprintf("Taux global : %v − 1 = %v, soit %v %%", factor, factor.sub(one), rate),
		},
	}.withNumbers("%v %%", rate, rise.sub(fall), rate.neg(), factor.mul(hundred))
}
