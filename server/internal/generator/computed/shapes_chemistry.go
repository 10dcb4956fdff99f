package computed

import (
	"fmt"
	"math/rand/v2"
)

// Entity counts are written as a multiple of 10²³, in which the Avogadro constant is 6,02.
var avogadroMantissa = newRatio(602, 100)

const avogadroGiven = "Une mole contient 6,02 × 10²³ entités."

// species has a molar mass in g/mol. Its name follows a quantity, as in "2 g de glucose".
type species struct {
	name      string
	molarMass number
}

var solutes = []species{
	{"de glucose", newInteger(180)}, {"de saccharose", newInteger(342)},
	{"de chlorure de sodium", newRatio(585, 10)}, {"de vitamine C", newInteger(176)},
}

// drawSolution returns a mass concentration in g/L, a volume in mL and the mass of solute in g.
func drawSolution(random *rand.Rand) (concentration, volume, mass number) {
	concentration, volume = newInteger(2*drawInt(random, 2, 30)), newInteger(drawItem(random, 50, 100, 200, 250, 500))
	return concentration, volume, concentration.mul(volume).div(thousand)
}

func formatVolumeConversion(milliliters number) string {
	return fmt.Sprintf("On convertit le volume : %v mL = %v L", milliliters, milliliters.div(thousand))
}

func drawMassConcentration(random *rand.Rand) Exercise {
	concentration, volume, mass := drawSolution(random)
	liters := volume.div(thousand)
	return Exercise{
		Kind:    Calculation,
		Context: fmt.Sprintf("On dissout %v g %s pour obtenir %v mL de solution.", mass, drawItem(random, solutes...).name, volume),
		Verb:    "calculer", Object: "la concentration en masse de la solution",
		Steps: []string{formatVolumeConversion(volume), fmt.Sprintf("Cm = m ÷ V = %v ÷ %v = %v g/L", mass, liters, concentration)},
	}.withQuantities("%v g/L", concentration, mass.div(volume), mass.mul(liters), volume.div(mass))
}

func drawSoluteMassProblem(random *rand.Rand) Exercise {
	concentration, volume, mass := drawSolution(random)
	liters := volume.div(thousand)
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("On veut préparer %v mL d’une solution %s à %v g/L.", volume, drawItem(random, solutes...).name, concentration),
		Verb:    "calculer", Object: "la masse de soluté à peser",
		Steps: []string{formatVolumeConversion(volume), fmt.Sprintf("m = Cm × V = %v × %v = %v g", concentration, liters, mass)},
	}.withQuantities("%v g", mass, concentration.mul(volume), concentration.div(liters), mass.mul(ten))
}

func drawDilutionProblem(random *rand.Rand) Exercise {
	factor, diluted := newInteger(drawItem(random, 4, 5, 10, 20)), drawInteger(random, 2, 6)
	volume, stock := newInteger(drawItem(random, 100, 200, 500)), diluted.mul(factor)
	sample := volume.div(factor)
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("À partir d’une solution mère à %v g/L, on prépare %v mL de solution fille à %v g/L.", stock, volume, diluted),
		Verb:    "calculer", Object: "le volume de solution mère à prélever",
		Steps: []string{
			fmt.Sprintf("Facteur de dilution : %v ÷ %v = %v", stock, diluted, factor),
			fmt.Sprintf("Volume à prélever : %v ÷ %v = %v mL", volume, factor, sample),
		},
	}.withQuantities("%v mL", sample, volume.mul(factor), volume.sub(sample), volume.div(diluted))
}

// formatEntityCount writes mantissa × 10²³ in scientific notation.
func formatEntityCount(mantissa number) string {
	exponent := 23
	for ; mantissa.cmp(ten) >= 0; exponent++ {
		mantissa = mantissa.div(ten)
	}
	for ; mantissa.cmp(one) < 0; exponent-- {
		mantissa = mantissa.mul(ten)
	}
	return fmt.Sprintf("%v × %s", mantissa.round(3), formatPower(10, exponent))
}

// drawAmount returns an amount in moles with one significant digit.
func drawAmount(random *rand.Rand) number {
	return newRatio(drawInt(random, 2, 9), drawItem(random, 1, 10, 100))
}

func drawEntityCount(random *rand.Rand) Exercise {
	amount := drawAmount(random)
	count := amount.mul(avogadroMantissa)
	return Exercise{
		Kind: Calculation, Context: avogadroGiven,
		Verb: "calculer", Object: fmt.Sprintf("le nombre de molécules dans %v mol d’eau", amount),
		Steps: []string{
			"On multiplie la quantité de matière par le nombre d’entités d’une mole.",
			fmt.Sprintf("N = %v × 6,02 × 10²³ = %s", amount, formatEntityCount(count)),
		},
	}.withFormatted(formatEntityCount, count, avogadroMantissa.div(amount), count.mul(ten), count.div(ten))
}

func drawAmountFromEntities(random *rand.Rand) Exercise {
	amount := drawAmount(random)
	count := formatEntityCount(amount.mul(avogadroMantissa))
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Un objet en fer contient %s atomes. %s", count, avogadroGiven),
		Verb:    "calculer", Object: "la quantité de matière de fer dans cet objet",
		Steps: []string{
			"On divise le nombre d’atomes par le nombre d’entités d’une mole.",
			fmt.Sprintf("n = (%s) ÷ (6,02 × 10²³) = %v mol", count, amount),
		},
	}.withQuantities("%v mol", amount, one.div(amount), amount.mul(ten), amount.mul(avogadroMantissa))
}

func drawAmountFromMass(random *rand.Rand) Exercise {
	solute, amount := drawItem(random, solutes...), newRatio(drawInt(random, 2, 18), 20)
	mass := amount.mul(solute.molarMass)
	return Exercise{
		Kind: Calculation, Verb: "calculer",
		Object: fmt.Sprintf("la quantité de matière dans %v g %s, de masse molaire %v g/mol", mass, solute.name, solute.molarMass),
		Steps:  []string{"La quantité de matière est n = m ÷ M.", fmt.Sprintf("n = %v ÷ %v = %v mol", mass, solute.molarMass, amount)},
	}.withQuantities("%v mol", amount, one.div(amount), mass.mul(solute.molarMass), amount.mul(ten))
}

func drawWeighingProblem(random *rand.Rand) Exercise {
	solute, amount := drawItem(random, solutes...), newRatio(drawInt(random, 2, 25), 100)
	mass := amount.mul(solute.molarMass)
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Une expérience demande %v mol %s, de masse molaire %v g/mol.", amount, solute.name, solute.molarMass),
		Verb:    "calculer", Object: "la masse à peser",
		Steps: []string{"n = m ÷ M, donc m = n × M.", fmt.Sprintf("m = %v × %v = %v g", amount, solute.molarMass, mass)},
	}.withQuantities("%v g", mass, solute.molarMass.div(amount), mass.mul(ten), solute.molarMass)
}
