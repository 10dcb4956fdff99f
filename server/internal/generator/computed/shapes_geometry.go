package computed

import (
	"fmt"
	"math"
	"math/big"
	"math/rand/v2"
)

var pythagoreanTriples = [][3]int{{3, 4, 5}, {5, 12, 13}, {8, 15, 17}, {7, 24, 25}, {20, 21, 29}}

// rightTriangle names its sides after its vertices. The right angle is at the first vertex.
type rightTriangle struct {
	description string
	// angleVertex is between the sides adjacentName and hypotenuseName.
	angleVertex                                string
	adjacentName, oppositeName, hypotenuseName string
	opposite, adjacent, hypotenuse             number
}

func drawRightTriangle(random *rand.Rand) rightTriangle {
	name, triple := drawItem(random, "ABC", "DEF", "RST", "IJK", "MNP"), drawItem(random, pythagoreanTriples...)
	scale := drawItem(random, newRatio(1, 2), one, two, three)
	return rightTriangle{
		description:  fmt.Sprintf("Le triangle %s est rectangle en %s", name, name[:1]),
		angleVertex:  name[1:2],
		adjacentName: name[:2], oppositeName: name[:1] + name[2:], hypotenuseName: name[1:],
		opposite: newInteger(triple[0]).mul(scale), adjacent: newInteger(triple[1]).mul(scale),
		hypotenuse: newInteger(triple[2]).mul(scale),
	}
}

func (t rightTriangle) formatTheorem() string {
	return fmt.Sprintf("%s. D’après le théorème de Pythagore, %s² = %s² + %s².", t.description, t.hypotenuseName, t.adjacentName, t.oppositeName)
}

// listHypotenuseSteps computes the hypotenuse, which the steps call name.
func (t rightTriangle) listHypotenuseSteps(name string) []string {
	return []string{
		fmt.Sprintf("%s² = %v² + %v² = %v + %v = %v", name, t.adjacent, t.opposite, t.adjacent.square(), t.opposite.square(), t.hypotenuse.square()),
		fmt.Sprintf("%s = √%v = %v", name, t.hypotenuse.square(), t.hypotenuse),
	}
}

func (t rightTriangle) listHypotenuseMistakes() []number {
	return []number{t.adjacent.add(t.opposite), t.hypotenuse.square(), t.hypotenuse.square().div(two)}
}

func drawHypotenuse(random *rand.Rand) Exercise {
	t := drawRightTriangle(random)
	return Exercise{
		Kind:    Calculation,
		Context: fmt.Sprintf("%s, avec %s = %v cm et %s = %v cm.", t.description, t.adjacentName, t.adjacent, t.oppositeName, t.opposite),
		Verb:    "calculer", Object: "la longueur " + t.hypotenuseName,
		Steps: append([]string{t.formatTheorem()}, t.listHypotenuseSteps(t.hypotenuseName)...),
	}.withQuantities("%v cm", t.hypotenuse, t.listHypotenuseMistakes()...)
}

func drawRightTriangleLeg(random *rand.Rand) Exercise {
	t := drawRightTriangle(random)
	return Exercise{
		Kind:    Calculation,
		Context: fmt.Sprintf("%s, avec %s = %v cm et %s = %v cm.", t.description, t.hypotenuseName, t.hypotenuse, t.adjacentName, t.adjacent),
		Verb:    "calculer", Object: "la longueur " + t.oppositeName,
		Steps: []string{
			t.formatTheorem(),
			fmt.Sprintf("%s² = %v² − %v² = %v", t.oppositeName, t.hypotenuse, t.adjacent, t.opposite.square()),
			fmt.Sprintf("%s = √%v = %v", t.oppositeName, t.opposite.square(), t.opposite),
		},
	}.withQuantities("%v cm", t.opposite, t.hypotenuse.sub(t.adjacent), t.opposite.square(), t.hypotenuse.add(t.adjacent))
}

func drawDiagonalProblem(random *rand.Rand) Exercise {
	t := drawRightTriangle(random)
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Un terrain rectangulaire mesure %v m sur %v m. On tend une corde le long d’une diagonale.", t.adjacent, t.opposite),
		Verb:    "calculer", Object: "la longueur de la corde",
		Steps: append(
			[]string{"La diagonale, de longueur d, est l’hypoténuse d’un triangle rectangle : on applique le théorème de Pythagore."},
			t.listHypotenuseSteps("d")...),
	}.withQuantities("%v m", t.hypotenuse, t.listHypotenuseMistakes()...)
}

// drawThalesExercise completes a configuration in which AMN is a reduction of ABC.
func drawThalesExercise(random *rand.Rand, configuration string) Exercise {
	am, ratio := drawInteger(random, 2, 8), newRatio(drawInt(random, 3, 8), 2)
	mn := am.add(drawSigned(random, 1, 1).div(two))
	ab, bc := am.mul(ratio), mn.mul(ratio)
	return Exercise{
		Kind: Calculation,
		Context: fmt.Sprintf("%s Les droites (MN) et (BC) sont parallèles. On donne AM = %v cm, AB = %v cm et MN = %v cm.",
			configuration, am, ab, mn),
		Verb: "calculer", Object: "la longueur BC",
		Steps: []string{
			"Les droites (BM) et (CN) se coupent en A, et (MN) est parallèle à (BC).",
			fmt.Sprintf("D’après le théorème de Thalès, AM/AB = MN/BC, soit %v/%v = %v/BC.", am, ab, mn),
			fmt.Sprintf("BC = %v × %v ÷ %v = %v cm", ab, mn, am, bc),
		},
	}.withQuantities("%v cm", bc, mn.div(ratio), mn.add(ab).sub(am), am.mul(ab).div(mn))
}

func drawNestedTriangles(random *rand.Rand) Exercise {
	return drawThalesExercise(random, "Dans un triangle ABC, M est un point de [AB] et N un point de [AC].")
}

func drawCrossedTriangles(random *rand.Rand) Exercise {
	return drawThalesExercise(random, "Les segments [BM] et [CN] se coupent en A.")
}

func drawShadowProblem(random *rand.Rand) Exercise {
	stick, stickShadow, ratio := drawDecimal(random, 1, 1), drawInteger(random, 2, 3), drawInteger(random, 4, 9)
	treeShadow, tree := stickShadow.mul(ratio), stick.mul(ratio)
	return Exercise{
		Kind: Problem,
		Context: fmt.Sprintf("Sur un sol horizontal, un piquet vertical de %v m a une ombre de %v m. Au même moment, l’ombre d’un arbre vertical mesure %v m. Les deux ombres finissent au même point.",
			stick, stickShadow, treeShadow),
		Verb: "calculer", Object: "la hauteur h de l’arbre",
		Steps: []string{
			"Le piquet et l’arbre sont verticaux, donc parallèles.",
			fmt.Sprintf("D’après le théorème de Thalès, %v/%v = %v/h.", stickShadow, treeShadow, stick),
			fmt.Sprintf("h = %v × %v ÷ %v = %v m", stick, treeShadow, stickShadow, tree),
		},
	}.withQuantities("%v m", tree, stick.mul(treeShadow), treeShadow.mul(stickShadow).div(stick), treeShadow.sub(stickShadow).add(stick))
}

func drawCosine(random *rand.Rand) Exercise {
	t := drawRightTriangle(random)
	cosine := t.adjacent.div(t.hypotenuse)
	return Exercise{
		Kind: Calculation,
		Context: fmt.Sprintf("%s, avec %s = %v cm, %s = %v cm et %s = %v cm.",
			t.description, t.adjacentName, t.adjacent, t.oppositeName, t.opposite, t.hypotenuseName, t.hypotenuse),
		Verb: "calculer", Object: fmt.Sprintf("le cosinus de l’angle de sommet %s, sous la forme d’une fraction irréductible", t.angleVertex),
		Steps: []string{
			fmt.Sprintf("Le côté adjacent à cet angle est [%s] et l’hypoténuse est [%s].", t.adjacentName, t.hypotenuseName),
			fmt.Sprintf("Côté adjacent ÷ hypoténuse : %v ÷ %v = %s", t.adjacent, t.hypotenuse, cosine.formatFraction()),
		},
	}.withFormatted(number.formatFraction, cosine, t.opposite.div(t.hypotenuse), t.opposite.div(t.adjacent), one.div(cosine))
}

// computeSine is accurate to about 15 digits, far beyond the tenth that exercises round to.
func computeSine(degrees int) number {
	return number{new(big.Rat).SetFloat64(math.Sin(float64(degrees) * math.Pi / 180))}
}

func computeCosine(degrees int) number { return computeSine(90 - degrees) }

func drawLadderProblem(random *rand.Rand) Exercise {
	length, angle := drawInteger(random, 3, 8), drawInt(random, 62, 76)
	distance := length.mul(computeCosine(angle)).round(1)
	return Exercise{
		Kind:    Problem,
		Context: fmt.Sprintf("Une échelle de %v m est posée contre un mur vertical. Elle forme un angle de %d° avec le sol horizontal.", length, angle),
		Verb:    "calculer", Object: "la distance d entre son pied et le mur, arrondie au dixième de mètre",
		Steps: []string{
			fmt.Sprintf("L’échelle est l’hypoténuse, et d est le côté adjacent à l’angle : cos(%d°) = d/%v.", angle, length),
			fmt.Sprintf("d = %v × cos(%d°) ≈ %v m", length, angle, distance),
		},
	}.withQuantities("environ %v m", distance, length.mul(computeSine(angle)).round(1),
		length.div(computeCosine(angle)).round(1), computeCosine(angle).round(1))
}

func drawOppositeSide(random *rand.Rand) Exercise {
	t, angle := drawRightTriangle(random), drawInt(random, 20, 65)
	tangent := computeSine(angle).div(computeCosine(angle))
	opposite := t.adjacent.mul(tangent).round(1)
	return Exercise{
		Kind:    Calculation,
		Context: fmt.Sprintf("%s, avec %s = %v cm. Son angle de sommet %s mesure %d°.", t.description, t.adjacentName, t.adjacent, t.angleVertex, angle),
		Verb:    "calculer", Object: fmt.Sprintf("la longueur %s, arrondie au dixième de centimètre", t.oppositeName),
		Steps: []string{
			fmt.Sprintf("On connaît le côté adjacent et on cherche le côté opposé : tan(%d°) = %s/%s.", angle, t.oppositeName, t.adjacentName),
			fmt.Sprintf("%s = %v × tan(%d°) ≈ %v cm", t.oppositeName, t.adjacent, angle, opposite),
		},
	}.withQuantities("environ %v cm", opposite, t.adjacent.div(tangent).round(1),
		t.adjacent.mul(computeSine(angle)).round(1), t.adjacent.mul(computeCosine(angle)).round(1))
}

func drawVectorCoordinates(random *rand.Rand) Exercise {
	xA, yA, xB, yB := drawSigned(random, 1, 9), drawSigned(random, 1, 9), drawSigned(random, 1, 9), drawSigned(random, 1, 9)
	x, y := xB.sub(xA), yB.sub(yA)
	return Exercise{
		Kind:    Calculation,
		Context: fmt.Sprintf("Dans un repère, on donne les points A%s et B%s.", formatPair(xA, yA), formatPair(xB, yB)),
		Verb:    "calculer", Object: "les coordonnées du vecteur AB",
		Steps: []string{
			fmt.Sprintf("Abscisse de B moins abscisse de A : %v − %s = %v", xB, xA.formatOperand(), x),
			fmt.Sprintf("Ordonnée de B moins ordonnée de A : %v − %s = %v", yB, yA.formatOperand(), y),
		},
	}.withTexts(formatPair(x, y), formatPair(x.neg(), y.neg()), formatPair(xA.add(xB), yA.add(yB)), formatPair(y, x))
}

func drawVectorNorm(random *rand.Rand) Exercise {
	t := drawRightTriangle(random)
	x, y := t.adjacent.mul(drawSigned(random, 1, 1)), t.opposite.mul(drawSigned(random, 1, 1))
	return Exercise{
		Kind:    Calculation,
		Context: fmt.Sprintf("Dans un repère orthonormé, le vecteur u a pour coordonnées %s.", formatPair(x, y)),
		Verb:    "calculer", Object: "sa norme",
		Steps: []string{
			"La norme d’un vecteur de coordonnées (x ; y) est √(x² + y²).",
			fmt.Sprintf("√(%s² + %s²) = √%v = %v", x.formatOperand(), y.formatOperand(), t.hypotenuse.square(), t.hypotenuse),
		},
	}.withQuantities("%v", t.hypotenuse, t.listHypotenuseMistakes()...)
}

func drawDotProduct(random *rand.Rand) Exercise {
	xU, yU, xV, yV := drawSigned(random, 1, 7), drawSigned(random, 1, 7), drawSigned(random, 1, 7), drawSigned(random, 1, 7)
	product := xU.mul(xV).add(yU.mul(yV))
	return Exercise{
		Kind:    Calculation,
		Context: fmt.Sprintf("Dans un repère orthonormé, on donne les vecteurs u%s et v%s.", formatPair(xU, yU), formatPair(xV, yV)),
		Verb:    "calculer", Object: "leur produit scalaire",
		Steps: []string{
			"Le produit scalaire de (x ; y) et (x′ ; y′) est xx′ + yy′.",
			fmt.Sprintf("%v × %s + %s × %s = %v", xU, xV.formatOperand(), yU.formatOperand(), yV.formatOperand(), product),
		},
	}.withNumbers("%v", product, xU.mul(xV).sub(yU.mul(yV)), xU.mul(yV).sub(yU.mul(xV)), xU.mul(yU).add(xV.mul(yV)))
}
