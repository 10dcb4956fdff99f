package computed

import (
	"fmt"
	"math/rand/v2"
)

var (
	rightAngle    = newInteger(90)
	straightAngle = newInteger(180)
	fullAngle     = newInteger(360)
)

func drawFenceProblem(random *rand.Rand) Exercise {
	length, width := drawDecimal(random, 12, 30), drawInteger(random, 4, 11)
	perimeter := two.mul(length.add(width))
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Un potager rectangulaire mesure %v m de long et %v m de large.", length, width),
		Verb:    "calculer", Object: "la longueur de grillage nécessaire pour l’entourer",
		Steps: []string{
			"Le périmètre d’un rectangle est 2 × (longueur + largeur).",
			fmt.Sprintf("2 × (%v + %v) = %v m", length, width, perimeter),
		},
	}.withQuantities("%v m", perimeter, length.add(width), length.mul(width), two.mul(length).add(width))
}

func drawCircumference(random *rand.Rand) Exercise {
	pi, radius := newRatio(314, 100), drawInteger(random, 3, 25)
	circumference := two.mul(pi).mul(radius)
	return Exercise{
		Kind: Calculation, Verb: "calculer",
		Object: fmt.Sprintf("le périmètre d’un cercle de rayon %v cm, en prenant %v pour π", radius, pi),
		Steps: []string{
			"Le périmètre d’un cercle est 2 × π × rayon.",
			fmt.Sprintf("2 × %v × %v = %v cm", pi, radius, circumference),
		},
	}.withQuantities("environ %v cm", circumference, pi.mul(radius), pi.mul(radius.square()), two.mul(circumference))
}

func drawSupplementaryAngle(random *rand.Rand) Exercise {
	angle := drawInteger(random, 15, 85)
	result := straightAngle.sub(angle)
	return Exercise{
		Kind:    Calculation,
		Context: fmt.Sprintf("Les points A, O et B sont alignés dans cet ordre, et l’angle AOC mesure %v°.", angle),
		Verb:    "calculer", Object: "la mesure de l’angle COB",
		Steps: []string{"L’angle AOB est plat : il mesure 180°.", fmt.Sprintf("180 − %v = %v", angle, result)},
	}.withQuantities("%v°", result, rightAngle.sub(angle), angle, fullAngle.sub(angle))
}

const triangleAngleRule = "La somme des angles d’un triangle vaut 180°."

func drawThirdAngle(random *rand.Rand) Exercise {
	first, second := drawInteger(random, 25, 80), drawInteger(random, 25, 80)
	sum := first.add(second)
	return Exercise{
		Kind:    Calculation,
		Context: fmt.Sprintf("Deux angles d’un triangle mesurent %v° et %v°.", first, second),
		Verb:    "calculer", Object: "la mesure du troisième angle",
		Steps: []string{triangleAngleRule, fmt.Sprintf("180 − (%v + %v) = %v", first, second, straightAngle.sub(sum))},
	}.withQuantities("%v°", straightAngle.sub(sum), sum, fullAngle.sub(sum), straightAngle.sub(first))
}

func drawRoofProblem(random *rand.Rand) Exercise {
	apex := newInteger(2 * drawInt(random, 35, 65))
	remainder := straightAngle.sub(apex)
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Le pignon d’un toit est un triangle isocèle dont l’angle au sommet principal mesure %v°.", apex),
		Verb:    "calculer", Object: "la mesure de chaque angle à la base",
		Steps: []string{
			triangleAngleRule,
			fmt.Sprintf("Les deux angles à la base sont égaux : (180 − %v) ÷ 2 = %v", apex, remainder.div(two)),
		},
	}.withQuantities("%v°", remainder.div(two), remainder, apex.div(two), apex)
}

func drawTriangleArea(random *rand.Rand) Exercise {
	base, height := drawInteger(random, 4, 16), drawInteger(random, 3, 12)
	area := base.mul(height).div(two)
	return Exercise{
		Kind: Calculation, Verb: "calculer",
		Object: fmt.Sprintf("l’aire d’un triangle rectangle dont les côtés de l’angle droit mesurent %v cm et %v cm", base, height),
		Steps:  []string{"Un triangle rectangle est la moitié d’un rectangle.", fmt.Sprintf("%v × %v ÷ 2 = %v cm²", base, height, area)},
	}.withQuantities("%v cm²", area, base.mul(height), base.add(height), two.mul(base.add(height)))
}

func drawAquariumProblem(random *rand.Rand) Exercise {
	length, width, height := newInteger(10*drawInt(random, 5, 12)), newInteger(10*drawInt(random, 2, 4)), newInteger(5*drawInt(random, 5, 10))
	volume := length.mul(width).mul(height)
	liters := volume.div(thousand)
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Un aquarium est un pavé droit de %v cm de long, %v cm de large et %v cm de haut.", length, width, height),
		Verb:    "calculer", Object: "son volume, en litres",
		Steps: []string{
			fmt.Sprintf("Longueur × largeur × hauteur : %v × %v × %v = %v cm³", length, width, height, volume),
			fmt.Sprintf("Un litre vaut %v cm³ : %v ÷ %v = %v L", thousand, volume, thousand, liters),
		},
	}.withQuantities("%v L", liters, liters.mul(ten), liters.div(ten), length.add(width).add(height))
}

func drawCylinderVolume(random *rand.Rand) Exercise {
	radius, height := drawInteger(random, 3, 9), drawInteger(random, 4, 15)
	factor := radius.square().mul(height)
	return Exercise{
		Kind: Calculation, Verb: "calculer",
		Object: fmt.Sprintf("le volume exact d’un cylindre de rayon %v cm et de hauteur %v cm", radius, height),
		Steps: []string{
			fmt.Sprintf("Aire de la base : π × %v² = %vπ cm²", radius, radius.square()),
			fmt.Sprintf("Aire de la base × hauteur : %vπ × %v = %vπ cm³", radius.square(), height, factor),
		},
	}.withQuantities("%vπ cm³", factor, two.mul(radius).mul(height), radius.mul(height), four.mul(factor))
}

func drawPyramidVolume(random *rand.Rand) Exercise {
	side, height := drawInteger(random, 3, 12), newInteger(3*drawInt(random, 2, 6))
	prism := side.square().mul(height)
	return Exercise{
		Kind: Calculation, Verb: "calculer",
		Object: fmt.Sprintf("le volume d’une pyramide de hauteur %v cm dont la base est un carré de côté %v cm", height, side),
		Steps: []string{
			fmt.Sprintf("Aire de la base : %v² = %v cm²", side, side.square()),
			fmt.Sprintf("Aire de la base × hauteur ÷ 3 : %v × %v ÷ 3 = %v cm³", side.square(), height, prism.div(three)),
		},
	}.withQuantities("%v cm³", prism.div(three), prism, prism.div(two), side.mul(height).div(three))
}
