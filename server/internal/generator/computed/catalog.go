package computed

// uncoveredNames name chapters that have no shapes here but share words with a topic that has.
const uncoveredNames = `nombre complexe, logarithme, intégrale, intégration, primitive, matrice, limite,
	équation différentielle, équation de droite, équation cartésienne, système d'équations, inéquation,
	fonction trigonométrique, cercle trigonométrique, angle orienté, symétrie, homothétie, rotation,
	algorithme, congruence, dénombrement, convexité, loi binomiale, variable aléatoire, position relative,
	vecteur de l'espace, oxydoréduction, vitesse de réaction, vitesse volumique, cinétique chimique,
	titrage, radioactivité, lentille, énergie de liaison, niveau d'énergie, énergie interne`

var mathsTopics = []topicDefinition{
	{
		topic: "decimals",
		names: "nombre décimal, décimaux, écriture décimale",
		terms: "virgule, dixième, centième, millième, partie entière, partie décimale, fraction décimale",
		shapes: []shape{
			{sixieme, drawDecimalSum}, {sixieme, drawDecimalProduct}, {sixieme, drawChangeProblem},
		},
	},
	{
		topic: "fractions",
		names: "fraction, fractionnaire, nombre rationnel",
		terms: "numérateur, dénominateur, irréductible, simplifier",
		shapes: []shape{
			{sixieme, drawFractionSimplification}, {sixieme, drawFractionOfQuantity},
			{cinquieme, drawFractionSum}, {quatrieme, drawFractionQuotient},
		},
	},
	{
		topic: "signed-numbers",
		names: "relatif, nombre négatif",
		terms: "opposé, distance à zéro, règle des signes, nombre positif, droite graduée",
		shapes: []shape{
			{cinquieme, drawSignedSum}, {cinquieme, drawTemperatureProblem}, {quatrieme, drawSignedProduct},
		},
	},
	{
		topic: "proportionality",
		names: "proportionnalité, proportionnelle, échelle, règle de trois",
		terms: "proportionnel, produit en croix, passage à l'unité, coefficient de proportionnalité",
		shapes: []shape{
			{sixieme, drawUnitPriceProblem}, {sixieme, drawProportionTable}, {cinquieme, drawMapScaleProblem},
		},
	},
	{
		topic: "percentages",
		names: "pourcentage, taux d'évolution, information chiffrée, évolution successive",
		terms: "coefficient multiplicateur, remise, augmentation, diminution, pour cent, proportion",
		shapes: []shape{
			{sixieme, drawPercentageOfQuantity}, {sixieme, drawDiscountProblem},
			{cinquieme, drawShareProblem}, {seconde, drawSuccessiveChanges},
		},
	},
	{
		topic: "powers",
		names: "puissance, notation scientifique, écriture scientifique",
		terms: "exposant, puissance de 10, puissance de dix, ordre de grandeur",
		shapes: []shape{
			{quatrieme, drawPowerValue}, {quatrieme, drawScientificNotation},
			{quatrieme, drawBacteriaProblem}, {troisieme, drawPowerRules},
		},
	},
	{
		topic: "arithmetic",
		names: "arithmétique, nombre premier, divisibilité, diviseur, division euclidienne, PGCD",
		terms: "multiple, divisible, facteur premier, décomposition, dividende",
		shapes: []shape{
			{sixieme, drawEuclideanDivision}, {sixieme, drawCoachProblem},
			{cinquieme, drawPrimeFactorization}, {troisieme, drawBouquetProblem},
		},
	},
	{
		topic: "algebraic-expressions",
		names: "calcul littéral, expression littérale, distributivité, identité remarquable, factorisation, factoriser, développer",
		terms: "réduire, facteur commun, développement",
		shapes: []shape{
			{cinquieme, drawSubstitution}, {cinquieme, drawCalculationProgram},
			{quatrieme, drawSimpleExpansion}, {troisieme, drawDoubleExpansion},
		},
	},
	{
		topic: "equations",
		names: "équation",
		terms: "inconnue, membre, résoudre, produit nul, solution",
		shapes: []shape{
			{quatrieme, drawLinearEquation}, {quatrieme, drawTicketProblem},
			{troisieme, drawTwoSidedEquation}, {troisieme, drawProductEquation},
		},
	},
	{
		topic:  "perimeters",
		names:  "périmètre, longueur du cercle, longueur d'un cercle",
		terms:  "contour, circonférence, diamètre",
		shapes: []shape{{sixieme, drawFenceProblem}, {sixieme, drawCircumference}},
	},
	{
		topic: "angles",
		names: "angle",
		terms: "rapporteur, aigu, obtus, supplémentaire, complémentaire, bissectrice",
		shapes: []shape{
			{sixieme, drawSupplementaryAngle}, {sixieme, drawThirdAngle}, {cinquieme, drawRoofProblem},
		},
	},
	{
		topic: "areas-volumes",
		names: "aire, volume",
		terms: "pavé droit, cylindre, cône, pyramide, prisme, disque, surface",
		shapes: []shape{
			{sixieme, drawTriangleArea}, {sixieme, drawAquariumProblem},
			{cinquieme, drawCylinderVolume}, {quatrieme, drawPyramidVolume},
		},
	},
	{
		topic: "pythagoras",
		names: "Pythagore",
		terms: "hypoténuse, triangle rectangle, racine carrée, angle droit",
		shapes: []shape{
			{quatrieme, drawHypotenuse}, {quatrieme, drawRightTriangleLeg}, {quatrieme, drawDiagonalProblem},
		},
	},
	{
		topic: "thales",
		names: "Thalès",
		terms: "parallèle, sécante, alignés, triangles emboîtés, papillon",
		shapes: []shape{
			{quatrieme, drawNestedTriangles}, {quatrieme, drawShadowProblem}, {troisieme, drawCrossedTriangles},
		},
	},
	{
		topic: "trigonometry",
		names: "trigonométrie, cosinus, sinus, cosinus d'un angle",
		terms: "côté adjacent, côté opposé, cos, sin, tan",
		shapes: []shape{
			{quatrieme, drawCosine}, {quatrieme, drawLadderProblem}, {troisieme, drawOppositeSide},
		},
	},
	{
		topic: "statistics",
		names: "statistique, moyenne",
		terms: "médiane, effectif, étendue, fréquence, quartile, série",
		shapes: []shape{
			{cinquieme, drawMean}, {cinquieme, drawWeightedMeanProblem}, {quatrieme, drawMedian},
		},
	},
	{
		topic: "probability",
		names: "probabilité, expérience aléatoire",
		terms: "issue, événement, hasard, équiprobabilité, univers",
		shapes: []shape{
			{cinquieme, drawUrnProblem}, {cinquieme, drawDieProblem},
			{seconde, drawUnionProbability}, {premiere, drawTotalProbability},
		},
	},
	{
		topic: "affine-functions",
		names: "affine, fonction linéaire",
		terms: "coefficient directeur, ordonnée à l'origine, antécédent",
		shapes: []shape{
			{troisieme, drawAffineImage}, {troisieme, drawAffinePreimage},
			{troisieme, drawTaxiProblem}, {seconde, drawAffineExpression},
		},
	},
	{
		topic: "vectors",
		names: "vecteur, vectoriel, produit scalaire",
		terms: "colinéaire, Chasles, norme, translation",
		shapes: []shape{
			{seconde, drawVectorCoordinates}, {seconde, drawVectorNorm}, {premiere, drawDotProduct},
		},
	},
	{
		topic: "quadratics",
		names: "second degré, équation du second degré, trinôme, degré 2, discriminant",
		terms: "parabole, forme canonique, racine, sommet",
		shapes: []shape{
			{premiere, drawQuadraticEquation}, {premiere, drawParabolaVertex}, {premiere, drawGardenProblem},
		},
	},
	{
		topic: "derivatives",
		names: "dérivée, dérivation",
		terms: "dérivable, tangente, taux d'accroissement, taux de variation",
		shapes: []shape{
			{premiere, drawPolynomialDerivative}, {premiere, drawTangentLine},
			{premiere, drawProfitProblem}, {terminale, drawChainRule},
		},
	},
	{
		topic: "sequences",
		names: "suite, suite arithmétique, suite géométrique, suites arithmétiques et géométriques",
		terms: "raison, premier terme, terme général, récurrence, rang",
		shapes: []shape{
			{premiere, drawArithmeticTerm}, {premiere, drawGeometricTerm},
			{premiere, drawRecurrence}, {premiere, drawTheaterProblem},
		},
	},
	{
		topic: "exponential",
		names: "exponentielle",
		terms: "exp, nombre e, relation fonctionnelle",
		shapes: []shape{
			{premiere, drawExponentialProduct}, {premiere, drawExponentialEquation},
			{premiere, drawExponentialDerivative},
		},
	},
	speedTopic,
}

// speedTopic is taught in both subjects.
var speedTopic = topicDefinition{
	topic: "speed",
	names: "vitesse, vitesse moyenne, mouvement",
	terms: "trajectoire, distance parcourue, km/h, m/s, uniforme",
	shapes: []shape{
		{sixieme, drawAverageSpeed}, {sixieme, drawDistanceProblem},
		{quatrieme, drawDurationProblem}, {troisieme, drawSpeedConversion},
	},
}

var physicsTopics = []topicDefinition{
	speedTopic,
	{
		topic: "density",
		names: "masse volumique, densité, masse et volume",
		terms: "éprouvette, flotte, g/cm3, kg/m3, g/mL",
		shapes: []shape{
			{quatrieme, drawDensity}, {quatrieme, drawLiquidMassProblem}, {troisieme, drawMetalVolumeProblem},
		},
	},
	{
		topic: "ohms-law",
		names: "Ohm, résistance",
		terms: "ohmique, ohmmètre, tension, intensité, résistor",
		shapes: []shape{
			{quatrieme, drawVoltage}, {quatrieme, drawResistanceProblem}, {troisieme, drawCurrent},
		},
	},
	{
		topic:  "weight",
		names:  "poids, pesanteur, gravitation",
		terms:  "newton, dynamomètre, N/kg, gravitationnelle",
		shapes: []shape{{troisieme, drawWeight}, {troisieme, drawDynamometerProblem}},
	},
	{
		topic:  "electric-power",
		names:  "puissance, énergie électrique, puissance électrique",
		terms:  "watt, kWh, kilowattheure, consommation",
		shapes: []shape{{troisieme, drawElectricPower}, {troisieme, drawConsumptionProblem}},
	},
	{
		topic:  "mechanical-energy",
		names:  "énergie cinétique, énergie mécanique, énergie potentielle, énergie potentielle de pesanteur",
		terms:  "joule, altitude, freinage, Ec",
		shapes: []shape{{troisieme, drawKineticEnergy}, {troisieme, drawScooterProblem}, {premiere, drawPotentialEnergy}},
	},
	{
		topic: "concentration",
		names: "concentration, dilution, solution aqueuse",
		terms: "soluté, solvant, dissolution, fiole jaugée, solution mère",
		shapes: []shape{
			{seconde, drawMassConcentration}, {seconde, drawSoluteMassProblem}, {seconde, drawDilutionProblem},
		},
	},
	{
		topic: "amount-of-substance",
		names: "quantité de matière, mole, masse molaire",
		terms: "Avogadro, mol, entité, volume molaire",
		shapes: []shape{
			{seconde, drawEntityCount}, {seconde, drawAmountFromEntities},
			{premiere, drawAmountFromMass}, {premiere, drawWeighingProblem},
		},
	},
}
