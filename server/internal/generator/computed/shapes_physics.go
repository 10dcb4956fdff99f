package computed

import (
	"fmt"
	"math/rand/v2"
)

const ohmsLaw = "D’après la loi d’Ohm, U = R × I."

var (
	// gravity is in N/kg.
	gravity                      = newRatio(98, 10)
	kilometersPerHourPerBaseUnit = newRatio(36, 10)
)

func drawAverageSpeed(random *rand.Rand) Exercise {
	speed, hours := newInteger(5*drawInt(random, 12, 24)), drawInteger(random, 2, 5)
	distance := speed.mul(hours)
	return Exercise{
		Kind: Calculation, Verb: "calculer",
		Object: fmt.Sprintf("la vitesse moyenne d’une voiture qui parcourt %v km en %v h", distance, hours),
		Steps:  []string{"La vitesse moyenne est la distance divisée par la durée.", fmt.Sprintf("v = %v ÷ %v = %v km/h", distance, hours, speed)},
	}.withQuantities("%v km/h", speed, distance.mul(hours), distance.sub(hours), distance.div(hours.add(one)))
}

func drawDistanceProblem(random *rand.Rand) Exercise {
	speed, minutes := newInteger(2*drawInt(random, 6, 15)), newInteger(drawItem(random, 15, 30, 45, 90))
	hours := minutes.div(sixty)
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Une cycliste roule à la vitesse constante de %v km/h pendant %v minutes.", speed, minutes),
		Verb:    "calculer", Object: "la distance parcourue",
		Steps: []string{
			fmt.Sprintf("Durée en heures : %v ÷ 60 = %v h", minutes, hours),
			fmt.Sprintf("Vitesse × durée : %v × %v = %v km", speed, hours, speed.mul(hours)),
		},
	}.withQuantities("%v km", speed.mul(hours), speed.mul(minutes), speed.mul(minutes).div(hundred), speed.div(hours))
}

func drawDurationProblem(random *rand.Rand) Exercise {
	speed, hours := newInteger(20*drawInt(random, 4, 14)), newRatio(drawItem(random, 3, 5, 6, 7, 9, 10), 4)
	distance, minutes := speed.mul(hours), hours.mul(sixty)
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Un train parcourt %v km à la vitesse moyenne de %v km/h.", distance, speed),
		Verb:    "calculer", Object: "la durée du trajet, en minutes",
		Steps: []string{
			fmt.Sprintf("t = d ÷ v = %v ÷ %v = %v h", distance, speed, hours),
			fmt.Sprintf("En minutes : %v × 60 = %v min", hours, minutes),
		},
	}.withQuantities("%v min", minutes, hours.mul(hundred), sixty.div(hours), hours)
}

func drawSpeedConversion(random *rand.Rand) Exercise {
	speed := drawInteger(random, 4, 40)
	converted := speed.mul(kilometersPerHourPerBaseUnit)
	return Exercise{
		Kind: Calculation, Verb: "exprimer", Object: fmt.Sprintf("en km/h une vitesse de %v m/s", speed),
		Steps: []string{
			fmt.Sprintf("Distance parcourue en une heure : %v × %v = %v m", speed, sixty.square(), speed.mul(sixty.square())),
			fmt.Sprintf("En kilomètres : %v ÷ %v = %v km", speed.mul(sixty.square()), thousand, converted),
		},
	}.withQuantities("%v km/h", converted, speed.div(kilometersPerHourPerBaseUnit), speed.mul(sixty), converted.mul(ten))
}

// material has a density in g/cm³. Its name follows a noun, as in "un bloc de fer".
type material struct {
	name    string
	density number
}

var (
	metals = []material{
		{"d’aluminium", newRatio(27, 10)}, {"de fer", newRatio(79, 10)}, {"de zinc", newRatio(71, 10)},
		{"d’argent", newRatio(105, 10)}, {"de plomb", newRatio(113, 10)},
	}
	liquids = []material{{"d’huile", newRatio(92, 100)}, {"d’éthanol", newRatio(79, 100)}, {"de glycérine", newRatio(126, 100)}}
)

func drawDensity(random *rand.Rand) Exercise {
	metal, volume := drawItem(random, metals...), newInteger(5*drawInt(random, 3, 12))
	mass := metal.density.mul(volume)
	return Exercise{
		Kind:    Calculation,
		Context: fmt.Sprintf("Un bloc %s a une masse de %v g et un volume de %v cm³.", metal.name, mass, volume),
		Verb:    "calculer", Object: "sa masse volumique",
		Steps: []string{"La masse volumique est ρ = m ÷ V.", fmt.Sprintf("ρ = %v ÷ %v = %v g/cm³", mass, volume, metal.density)},
	}.withQuantities("%v g/cm³", metal.density, volume.div(mass), mass.mul(volume), mass.sub(volume))
}

func drawLiquidMassProblem(random *rand.Rand) Exercise {
	liquid, volume := drawItem(random, liquids...), newInteger(50*drawInt(random, 3, 15))
	mass := liquid.density.mul(volume)
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Un flacon contient %v mL %s, de masse volumique %v g/mL.", volume, liquid.name, liquid.density),
		Verb:    "calculer", Object: "la masse du liquide",
		Steps: []string{"ρ = m ÷ V, donc m = ρ × V.", fmt.Sprintf("m = %v × %v = %v g", liquid.density, volume, mass)},
	}.withQuantities("%v g", mass, volume.div(liquid.density), volume, mass.div(ten))
}

func drawMetalVolumeProblem(random *rand.Rand) Exercise {
	metal, volume := drawItem(random, metals...), drawInteger(random, 12, 40)
	mass := metal.density.mul(volume)
	return Exercise{
		Kind: Problem,
		Context: fmt.Sprintf("On immerge dans une éprouvette d’eau un morceau %s de %v g, de masse volumique %v g/cm³.",
			metal.name, mass, metal.density),
		Verb: "calculer", Object: "le volume d’eau déplacé",
		Steps: []string{
			"Le volume d’eau déplacé est celui du morceau : V = m ÷ ρ.",
			fmt.Sprintf("V = %v ÷ %v = %v cm³", mass, metal.density, volume),
		},
	}.withQuantities("%v cm³", volume, mass.mul(metal.density), metal.density.div(mass), mass)
}

// drawResistor returns a resistance in ohms, a current in amperes and their voltage.
func drawResistor(random *rand.Rand) (resistance, current, voltage number) {
	resistance, current = newInteger(drawItem(random, 47, 68, 100, 150, 220, 330)), newRatio(drawInt(random, 2, 8), 100)
	return resistance, current, resistance.mul(current)
}

func drawVoltage(random *rand.Rand) Exercise {
	resistance, current, voltage := drawResistor(random)
	return Exercise{
		Kind:    Calculation,
		Context: fmt.Sprintf("Un conducteur ohmique de résistance %v Ω est traversé par un courant d’intensité %v A.", resistance, current),
		Verb:    "calculer", Object: "la tension à ses bornes",
		Steps: []string{ohmsLaw, fmt.Sprintf("U = %v × %v = %v V", resistance, current, voltage)},
	}.withQuantities("%v V", voltage, resistance.div(current), voltage.mul(ten), resistance.add(current))
}

func drawResistanceProblem(random *rand.Rand) Exercise {
	resistance, current, voltage := drawResistor(random)
	milliamperes := current.mul(thousand)
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("En TP, on mesure %v V aux bornes d’un conducteur ohmique traversé par un courant de %v mA.", voltage, milliamperes),
		Verb:    "calculer", Object: "sa résistance",
		Steps: []string{
			fmt.Sprintf("On convertit l’intensité : %v mA = %v A", milliamperes, current), ohmsLaw,
			fmt.Sprintf("R = U ÷ I = %v ÷ %v = %v Ω", voltage, current, resistance),
		},
	}.withQuantities("%v Ω", resistance, voltage.div(milliamperes), voltage.mul(milliamperes), milliamperes.div(voltage))
}

func drawCurrent(random *rand.Rand) Exercise {
	resistance, current, voltage := drawResistor(random)
	milliamperes := current.mul(thousand)
	return Exercise{
		Kind:    Calculation,
		Context: fmt.Sprintf("On applique une tension de %v V à un conducteur ohmique de résistance %v Ω.", voltage, resistance),
		Verb:    "calculer", Object: "l’intensité du courant, en milliampères",
		Steps: []string{ohmsLaw, fmt.Sprintf("I = U ÷ R = %v ÷ %v = %v A, soit %v mA", voltage, resistance, current, milliamperes)},
	}.withQuantities("%v mA", milliamperes, current, voltage.mul(resistance), milliamperes.div(ten))
}

func drawWeight(random *rand.Rand) Exercise {
	mass := drawInteger(random, 3, 85)
	weight := mass.mul(gravity)
	return Exercise{
		Kind: Calculation, Verb: "calculer",
		Object: fmt.Sprintf("le poids d’un objet de %v kg sur la Terre, où g = %v N/kg", mass, gravity),
		Steps:  []string{"Le poids est P = m × g.", fmt.Sprintf("P = %v × %v = %v N", mass, gravity, weight)},
	}.withQuantities("%v N", weight, mass, mass.div(gravity), mass.add(gravity))
}

func drawDynamometerProblem(random *rand.Rand) Exercise {
	moonGravity, mass := newRatio(16, 10), drawInteger(random, 2, 25)
	weight := mass.mul(moonGravity)
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Sur la Lune, où g = %v N/kg, un dynamomètre auquel on suspend une roche indique %v N.", moonGravity, weight),
		Verb:    "calculer", Object: "la masse de la roche",
		Steps: []string{"P = m × g, donc m = P ÷ g.", fmt.Sprintf("m = %v ÷ %v = %v kg", weight, moonGravity, mass)},
	}.withQuantities("%v kg", mass, weight, weight.mul(moonGravity), weight.div(gravity))
}

func drawElectricPower(random *rand.Rand) Exercise {
	voltage, current := newInteger(drawItem(random, 12, 24, 230)), drawDecimal(random, 1, 8)
	power := voltage.mul(current)
	return Exercise{
		Kind:    Calculation,
		Context: fmt.Sprintf("Un appareil chauffant alimenté sous %v V est traversé par un courant de %v A.", voltage, current),
		Verb:    "calculer", Object: "sa puissance électrique",
		Steps: []string{"La puissance électrique est P = U × I.", fmt.Sprintf("P = %v × %v = %v W", voltage, current, power)},
	}.withQuantities("%v W", power, voltage.div(current), voltage.add(current), power.mul(ten))
}

func drawConsumptionProblem(random *rand.Rand) Exercise {
	power, minutes := newInteger(200*drawInt(random, 4, 14)), newInteger(drawItem(random, 30, 45, 90, 150))
	kilowatts, hours := power.div(thousand), minutes.div(sixty)
	energy := kilowatts.mul(hours)
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Un radiateur de %v W fonctionne pendant %v minutes.", power, minutes),
		Verb:    "calculer", Object: "l’énergie qu’il consomme, en kWh",
		Steps: []string{
			fmt.Sprintf("On convertit : la puissance vaut %v kW et la durée %v h.", kilowatts, hours),
			fmt.Sprintf("E = P × t = %v × %v = %v kWh", kilowatts, hours, energy),
		},
	}.withQuantities("%v kWh", energy, kilowatts.mul(minutes), power.mul(hours), kilowatts.div(hours))
}

func formatKineticStep(mass, speed number) string {
	return fmt.Sprintf("Ec = 0,5 × m × v² = 0,5 × %v × %v² = %v J", mass, speed, computeKineticEnergy(mass, speed))
}

func computeKineticEnergy(mass, speed number) number { return mass.mul(speed.square()).div(two) }

func drawKineticEnergy(random *rand.Rand) Exercise {
	mass, speed := drawInteger(random, 2, 12), drawInteger(random, 3, 15)
	energy := computeKineticEnergy(mass, speed)
	return Exercise{
		Kind: Calculation, Verb: "calculer",
		Object: fmt.Sprintf("l’énergie cinétique d’un objet de %v kg qui se déplace à %v m/s", mass, speed),
		Steps:  []string{"La masse est en kg et la vitesse en m/s : l’énergie sera en joules.", formatKineticStep(mass, speed)},
	}.withQuantities("%v J", energy, two.mul(energy), energy.div(speed), mass.mul(speed))
}

func drawScooterProblem(random *rand.Rand) Exercise {
	mass, speed := newInteger(10*drawInt(random, 14, 22)), newInteger(5*drawInt(random, 1, 3))
	displayedSpeed, energy := speed.mul(kilometersPerHourPerBaseUnit), computeKineticEnergy(mass, speed)
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Un scooter et son conducteur ont une masse totale de %v kg et roulent à %v km/h.", mass, displayedSpeed),
		Verb:    "calculer", Object: "leur énergie cinétique",
		Steps: []string{fmt.Sprintf("Vitesse en m/s : %v ÷ 3,6 = %v m/s", displayedSpeed, speed), formatKineticStep(mass, speed)},
	}.withQuantities("%v J", energy, computeKineticEnergy(mass, displayedSpeed), two.mul(energy), energy.div(speed))
}

func drawPotentialEnergy(random *rand.Rand) Exercise {
	mass, height := newInteger(5*drawInt(random, 10, 16)), drawInteger(random, 3, 25)
	energy := mass.mul(gravity).mul(height)
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Une grimpeuse de %v kg s’élève de %v m. On prend g = %v N/kg.", mass, height, gravity),
		Verb:    "calculer", Object: "l’énergie potentielle de pesanteur qu’elle gagne",
		Steps: []string{"ΔEpp = m × g × h", fmt.Sprintf("ΔEpp = %v × %v × %v = %v J", mass, gravity, height, energy)},
	}.withQuantities("%v J", energy, mass.mul(height), energy.div(two), mass.mul(gravity))
}
