package fact_test

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/fact"
)

// listCards returns the answer of each question that would become a card.
func listCards(subject, text string) map[string]string {
	cards := map[string]string{}
	for _, current := range fact.Analyze(generator.Lesson{Subject: subject, Text: text}).Facts {
		if current.Priority > fact.QuizOnlyPriority {
			cards[current.Question] = current.Answer
		}
	}
	return cards
}

type cardCase struct{ text, question, answer string }

func assertCards(t *testing.T, subject string, testCases map[string]cardCase) {
	t.Helper()
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Subset(t, listCards(subject, testCase.text), map[string]string{testCase.question: testCase.answer})
		})
	}
}

func TestDefinitionsAreFoundInEveryForm(t *testing.T) {
	assertCards(t, "SES", map[string]cardCase{
		"copula":                    {"Une norme est une règle de conduite imposée par un groupe.", "Qu'est-ce qu'une norme ?", "une règle de conduite imposée par un groupe"},
		"verb":                      {"L'épargne désigne la part du revenu non consommée.", "Qu'est-ce que l'épargne ?", "la part du revenu non consommée"},
		"word":                      {"Le mot inflation désigne la hausse durable des prix.", "Qu'est-ce que l'inflation ?", "la hausse durable des prix"},
		"restatement":               {"Investir, c'est acheter des biens durables.", "Que signifie « investir » ?", "acheter des biens durables"},
		"name first":                {"On appelle inflation la hausse durable des prix.", "Qu'est-ce que l'inflation ?", "la hausse durable des prix"},
		"name last":                 {"Les magasins vendent des vêtements sans étiquette : c'est ce qu'on appelle le dégriffage.", "Qu'appelle-t-on le dégriffage ?", "les magasins vendent des vêtements sans étiquette"},
		"name in the next sentence": {"Les usines ferment des ateliers pendant l'été. On parle de désaisonnement.", "Qu'appelle-t-on le désaisonnement ?", "les usines ferment des ateliers pendant l'été"},
		"condition":                 {"On parle de monopole quand un seul vendeur fixe le prix.", "Quand parle-t-on de monopole ?", "quand un seul vendeur fixe le prix"},
		"entry":                     {"Troc : échange de biens sans monnaie.", "Qu'est-ce que le troc ?", "échange de biens sans monnaie"},
		"table row":                 {"Terme\tDéfinition\nSalaire\tRevenu du travail", "Qu'est-ce que le salaire ?", "Revenu du travail"},
		"gloss":                     {"L'État verse des subventions, c'est-à-dire des aides financières sans contrepartie.", "Que sont les subventions ?", "des aides financières sans contrepartie"},
		"parenthesis": {
			"L'école renforce la reproduction sociale (tendance des enfants à garder la position des parents).",
			"Qu'est-ce que la reproduction sociale ?", "tendance des enfants à garder la position des parents",
		},
		"demonstrative and name": {"Les usines ferment des ateliers pendant l'été : ce phénomène est appelé désaisonnement.", "Qu'appelle-t-on le désaisonnement ?", "les usines ferment des ateliers pendant l'été"},
		"pronoun and name": {
			"Des salariés traversent chaque jour une frontière. On les appelle les frontaliers.",
			"Qu'appelle-t-on les frontaliers ?", "des salariés traversent chaque jour une frontière",
		},
		"after a comment":    {"Les syndicats jouent un rôle central : ce sont des organisations qui défendent les salariés.", "Qu'appelle-t-on les syndicats ?", "des organisations qui défendent les salariés"},
		"relative":           {"Le revenu est ce que je reçois pour mon travail.", "Qu'est-ce que le revenu ?", "ce que je reçois pour mon travail"},
		"quoted term":        {"On cite des facteurs « push » (qui poussent à partir).", "Que sont les facteurs push ?", "facteurs qui poussent à partir"},
		"in quotation marks": {"Un ménage désigne « les personnes qui partagent un logement ».", "Qu'est-ce qu'un ménage ?", "les personnes qui partagent un logement"},
		"deity":              {"Athéna : déesse de la sagesse et de la guerre.", "Qui est Athéna ?", "déesse de la sagesse et de la guerre"},
		"paraphrase":         {"Les côtes profitent beaucoup à l'héliotropisme (attrait pour le soleil et la mer).", "Qu'est-ce que l'héliotropisme ?", "attrait pour le soleil et la mer"},
		"after a colon": {
			"Certains espaces deviennent des enclaves touristiques : des complexes fermés où les touristes restent entre eux.",
			"Que sont les enclaves touristiques ?", "des complexes fermés où les touristes restent entre eux",
		},
		"in the next sentence": {
			"Chaque village rédige un cahier de doléances. C'est un document où les habitants écrivent leurs plaintes.",
			"Qu'est-ce qu'un cahier de doléances ?", "un document où les habitants écrivent leurs plaintes",
		},
		"unhyphenated gloss": {"L'État verse des subventions, c'est à dire des aides financières sans contrepartie.", "Que sont les subventions ?", "des aides financières sans contrepartie"},
		"very":               {"Une métropole est une très grande ville qui concentre les fonctions.", "Qu'est-ce qu'une métropole ?", "une très grande ville qui concentre les fonctions"},
		"described noun":     {"Les icônes (images sacrées représentant le Christ) ornent les églises.", "Que sont les icônes ?", "images sacrées représentant le Christ"},
		"footnote":           {"[2] Vitalisme : doctrine qui suppose un principe vital.", "Qu'est-ce que le vitalisme ?", "doctrine qui suppose un principe vital"},
		"acronym":            {"Le produit intérieur brut (PIB) augmente.", "Que signifie le sigle PIB ?", "produit intérieur brut"},
		"heading":            {"La laïcité\n\nDéfinition\nPrincipe qui sépare l'État des religions.", "Qu'est-ce que la laïcité ?", "Principe qui sépare l'État des religions"},
	})
}

func TestHistoryGivesDatesPeopleAndCauses(t *testing.T) {
	assertCards(t, "Histoire", map[string]cardCase{
		"opening date": {"En 1685, Louis XIV révoque l'édit de Nantes.", "En quelle année Louis XIV révoque-t-il l'édit de Nantes ?", "en 1685"},
		"inner date":   {"L'armistice est signé le 11 novembre 1918.", "À quelle date l'armistice est-il signé ?", "le 11 novembre 1918"},
		"date of a participle": {
			"Staline dirige un pays créé en 1922.", "Complète avec la date : « Staline dirige un pays créé en _____. »", "1922",
		},
		"abbreviated century":    {"XIe s. : Première croisade", "De quand date la première croisade ?", "XIe siècle"},
		"gender of a participle": {"Les Omeyyades sont renversés en 750.", "En quelle année les Omeyyades sont-ils renversés ?", "en 750"},
		"lead that refers back":  {"Face à cette crise, Louis XVI convoque Necker en 1788.", "En quelle année Louis XVI convoque-t-il Necker ?", "en 1788"},
		"appointment":            {"Le 30 janvier 1933, Hitler est nommé chancelier.", "À quelle date Hitler est-il nommé chancelier ?", "le 30 janvier 1933"},
		"qualification":          {"Les Égyptiens sont polythéistes : ils croient en plusieurs dieux.", "Que veut dire « les Égyptiens sont polythéistes » ?", "ils croient en plusieurs dieux"},
		"approximate year":       {"~2500 av. J.-C. : Construction des pyramides", "De quand date la construction des pyramides ?", "vers 2500 av. J.-C."},
		"record":                 {"La France est la première destination touristique mondiale.", "Quelle est la première destination touristique mondiale ?", "la France"},
		"holder of a record":     {"Le premier animal domestiqué par les chasseurs est le chien.", "Quel est le premier animal domestiqué par les chasseurs ?", "le chien"},
		"timeline":               {"313 : Édit de Milan", "De quand date l'édit de Milan ?", "313"},
		"parenthesis date":       {"La France gagne la bataille de Verdun (1916).", "De quand date la bataille de Verdun ?", "1916"},
		"actor":                  {"Jean Moulin unifie les mouvements de résistance.", "Qui unifie les mouvements de résistance ?", "Jean Moulin"},
		"cause":                  {"La Vendée se révolte car le pain est trop cher.", "Pourquoi la Vendée se révolte-t-elle ?", "parce que le pain est trop cher"},
		"aim":                    {"Louis XIV lève un impôt pour financer ses guerres.", "Dans quel but Louis XIV lève-t-il un impôt ?", "pour financer ses guerres"},
		"aim after a participle": {"Ruiné par les guerres, Louis XIV lève un impôt pour payer ses dettes.", "Dans quel but Louis XIV lève-t-il un impôt ?", "pour payer ses dettes"},
		"relation":               {"La féodalité repose sur des liens de fidélité.", "Sur quoi repose la féodalité ?", "sur des liens de fidélité"},
		"figure": {
			"Les paysans forment 80 % de la population du royaume.",
			"Complète avec le bon chiffre : « Les paysans forment _____ de la population du royaume. »", "80 %",
		},
		"inline list":           {"La société compte trois ordres : le clergé, la noblesse et le tiers état.", "La société compte trois ordres. Lesquels ?", "le clergé, la noblesse et le tiers état"},
		"bullet list":           {"Il existe deux types de suffrage :\n- censitaire ;\n- universel.", "Quels sont les deux types de suffrage ?", "• censitaire\n• universel"},
		"prehistoric date":      {"-10 000 ans : Invention de l'agriculture", "De quand date l'invention de l'agriculture ?", "-10 000 ans"},
		"event rather than age": {"Clovis devient roi en 481, à l'âge de 15 ans.", "En quelle année Clovis devient-il roi à l'âge de 15 ans ?", "en 481"},
	})
}

func TestPhilosophyGivesThesesAndQuotations(t *testing.T) {
	assertCards(t, "Philo", map[string]cardCase{
		"attribution":       {"Selon Hobbes, la peur fonde l'État.", "Que dit Hobbes à propos de la peur ?", "la peur fonde l'État"},
		"after a connector": {"Pour Hobbes, au contraire, la peur fonde l'État.", "Que dit Hobbes à propos de la peur ?", "la peur fonde l'État"},
		"work":              {"Hobbes, dans le Léviathan (1651), décrit la guerre.", "Qui a écrit « Le Léviathan » (1651) ?", "Hobbes"},
		"work in an aside":  {"Pour Spinoza (Éthique, livre I, 1677), tout a une cause.", "Qui a écrit « Éthique » (1677) ?", "Spinoza"},
		"paired terms": {
			"Foi / savoir : la foi est une adhésion sans preuve ; le savoir est une certitude démontrée.",
			"Qu'est-ce que la foi ?", "une adhésion sans preuve",
		},
		"reporting": {"Hume montre que l'habitude guide nos croyances.", "Que dit Hume à propos de l'habitude ?", "l'habitude guide nos croyances"},
		"quotation": {"« L'homme est un roseau pensant » (Pascal)", "De qui est la citation « L'homme est un roseau pensant » ?", "Pascal"},
	})
}

func TestMathematicsGivesPropertiesAndFormulas(t *testing.T) {
	assertCards(t, "Maths", map[string]cardCase{
		"implication": {
			"Si un quadrilatère est un losange, alors ses diagonales sont perpendiculaires.",
			"Complète : « Si un quadrilatère est un losange, alors _____. »", "ses diagonales sont perpendiculaires",
		},
		"condition": {"Un nombre est pair s'il est divisible par deux.", "À quelle condition un nombre est-il pair ?", "s'il est divisible par deux"},
		"method":    {"Pour diviser par une fraction, on multiplie par son inverse.", "Comment diviser par une fraction ?", "on multiplie par son inverse"},
		"formula":   {"La vitesse\nv = d / t", "La vitesse : quelle formule donne « v » ?", "v = d / t"},
		"theorem": {
			"Théorème de Pythagore\nDans un triangle rectangle, le carré de l'hypoténuse vaut la somme des carrés des autres côtés.",
			"Que dit le théorème de Pythagore ?", "Dans un triangle rectangle, le carré de l'hypoténuse vaut la somme des carrés des autres côtés",
		},
		"hypothesis": {
			"Soit f la fonction définie par f(x) = ax + b.\n- Si a > 0, la fonction f est croissante.",
			"Soit f la fonction définie par f(x) = ax + b. Complète : « Si a > 0, _____. »", "la fonction f est croissante",
		},
	})
}

func TestLanguageLessonKeepsItsLanguage(t *testing.T) {
	assertCards(t, "Anglais", map[string]cardCase{
		"table":        {"Français\tEnglish\nchien\tdog", "Que signifie « dog » en français ?", "chien"},
		"line":         {"to swim = nager", "Que signifie « to swim » en français ?", "nager"},
		"French first": {"la fenêtre : the window", "Que signifie « the window » en français ?", "la fenêtre"},
		"prose":        {"The Pilgrims sailed to the New World in 1620.", "Complète : « The Pilgrims sailed to the _____ in 1620. »", "New World"},
	})
}

func TestSubjectPronounIsReplacedByItsOnlyAntecedent(t *testing.T) {
	assertCards(t, "Histoire", map[string]cardCase{
		"person":        {"Colbert dirige les finances. Il crée des manufactures royales.", "Qui crée des manufactures royales ?", "Colbert"},
		"demonstrative": {"La loi Ferry est votée. Cette loi impose l'instruction obligatoire.", "Qu'impose la loi Ferry ?", "l'instruction obligatoire"},
		"author":        {"Marx étudie les usines. Selon lui, le travail aliène les ouvriers.", "Que dit Marx à propos du travail ?", "le travail aliène les ouvriers"},
	})
}

func TestSentenceThatCannotStandAloneGivesNoCard(t *testing.T) {
	for name, text := range map[string]string{
		"dangling pronoun":          "Il signe le traité de Versailles en 1919.",
		"dangling demonstrative":    "Cette crise provoque la chute du Second Empire.",
		"instruction":               "Relevez les causes de la Révolution française en 1789.",
		"example":                   "Par exemple, Zola publie Germinal en 1885.",
		"announcement":              "Nous allons voir que la Révolution française éclate en 1789.",
		"question":                  "Pourquoi la Révolution française éclate-t-elle en 1789 ?",
		"anecdote":                  "Le savais-tu ? Louis XIV achète un éléphant en 1668.",
		"announced answer":          "Les idées se diffusent grâce à différents moyens.",
		"figure of some":            "Certaines régions agricoles dépassent largement 1 000 habitants.",
		"nested adjective":          "circulant : ensemble des biens détruits par la production.",
		"etymon":                    "Le nom vient du latin villanus (habitant d'un domaine rural).",
		"dangling object":           "Staline parvient à le chasser du parti communiste.",
		"numbers":                   "100 → 120",
		"lasting state":             "En 1788, le budget est en déficit.",
		"end of a range":            "Constantinople est, du VIe au XIIIe siècle, très riche.",
		"unnamed subject":           "En 2018, l'entreprise inaugure une usine à Toulouse.",
		"dialogue":                  "Claude Lévi-Strauss - On a longtemps pensé que l'outil faisait l'homme.",
		"example data":              "id_client\tnom\n12\tDurand\n13\tMartin",
		"comparison":                "À la même époque, Richelieu fait cesser les duels de la noblesse.",
		"omitted noun":              "En 1908, la plus déterminée renverse une urne électorale.",
		"omitted unit":              "À lui seul, le Nigeria dépasse largement les 200 millions.",
		"unnamed successor":         "John Locke donne au nouveau régime sa justification.",
		"unnamed pair":              "En 1494, les deux couronnes signent une paix durable.",
		"anaphoric noun":            "Kennedy isole l'île avec une flotte de guerre.",
		"unsituated cause":          "Les impôts augmentent car les guerres coûtent cher.",
		"unnamed crisis":            "La crise débouche en 1949 sur la naissance de la RFA.",
		"count of an unnamed event": "Près de 250 000 personnes sont devenues libres aux Antilles.",
		"loose possessive":          "Les Américains contestent sa hausse en 1992.",
		"reported pronoun":          "Descartes affirme qu'il se connaît sans preuve.",
		"supposition":               "Paris aurait compté un million d'habitants en 1850.",
		"syllabus line":             "Objet d'étude : le roman du Moyen Âge au XXIe siècle.",
		"imperfect":                 "Vers 1750, les familles vivaient dans de petites fermes.",
	} {
		assert.Empty(t, listCards("Histoire", text), name)
	}
}

func TestWordsThatOnlyLookLikeADefinitionGiveNone(t *testing.T) {
	for name, text := range map[string]string{
		"list without bullets": "Les entreprises\n\nIl existe deux statuts.\n\nLes entreprises publiques\nLes entreprises privées\n\nElles vendent des biens.",
		"consequence":          "Renchérir l'acier importé, c'est pénaliser les constructeurs automobiles.",
	} {
		assert.Empty(t, listFacts("SES", text, fact.Definition), name)
	}
}

func TestPronounWithTwoAntecedentsIsNotResolved(t *testing.T) {
	cards := listCards("Histoire", "La Prusse attaque la France. Elle impose un tribut très lourd.")

	assert.NotContains(t, cards, "Qu'impose la Prusse ?")
}

func TestJudgementIsNoDefinition(t *testing.T) {
	analysis := fact.Analyze(generator.Lesson{Text: "L'eau est un enjeu majeur pour les villes du Sud. La France est un pays très visité par les touristes."})

	assert.Empty(t, analysis.FilterByKind(fact.Definition))
}

func TestLabelThatItsSentenceRepeatsIsNoDefinition(t *testing.T) {
	analysis := fact.Analyze(generator.Lesson{Text: "L'agriculture : les régions où l'agriculture est possible ont attiré les hommes."})

	assert.Empty(t, analysis.FilterByKind(fact.Definition))
}

func TestListIsNoDefinition(t *testing.T) {
	analysis := fact.Analyze(generator.Lesson{Text: "Canada : gaz de schiste, charbon, pétrole."})

	assert.Empty(t, analysis.FilterByKind(fact.Definition))
}

func TestHeadingIsNotDefinedByAnEntryUnderIt(t *testing.T) {
	cards := listCards("Histoire", "I) Une société transformée\nExode rural = départ des habitants vers les villes")

	assert.Equal(t, map[string]string{"Qu'est-ce que l'exode rural ?": "départ des habitants vers les villes"}, cards)
}

func TestThemeSentencesNameTheirSubject(t *testing.T) {
	text := "I. Les finances\nColbert dirige les finances du royaume. Il crée des manufactures royales. Enfin, Vauban fortifie les frontières du Nord."

	themes := fact.Analyze(generator.Lesson{Text: text}).ListThemes()

	require.Len(t, themes, 1)
	assert.Equal(t, []string{"Colbert crée des manufactures royales.", "Vauban fortifie les frontières du Nord."}, themes[0].Sentences[1:])
}

func TestFullAnswerToACauseIsASentence(t *testing.T) {
	cause := listFacts("Histoire", "Enfin, la Vendée se révolte car le pain est trop cher.", fact.Cause)[0]

	assert.Equal(t, "La Vendée se révolte car le pain est trop cher.", cause.FormatFullAnswer())
}

func TestCalculationIsNoFact(t *testing.T) {
	assert.Empty(t, listCards("Maths", "AB = 6,4 - 1,5 = 4,9\nL'abscisse du point A est 2 et son ordonnée 1."))
}

func TestEventsOfOneYearAreNotOrderedWithoutAMonth(t *testing.T) {
	text := "1789 : Prise de la Bastille\n26 août 1789 : Déclaration des droits\n1715 : Mort de Louis XIV"

	events := fact.SortDistinctEvents(fact.Analyze(generator.Lesson{Text: text}).Facts)

	require.Len(t, events, 2)
	assert.Equal(t, "Mort de Louis XIV", events[0].Term)
}

func FuzzAnalyze(f *testing.F) {
	for _, seed := range []string{
		"I. Le roi\nEn 1789, Louis XVI (1754-1793), qui règne, convoque les « états » : c'est la crise. Il perd 30 % car il hésite.",
		"Définition :\n- a : b\n1. Lire\n2. Écrire\nA\tB\tC\n1\t2\n\t\nSoit f la fonction f. Si a > 0, f est nulle.\nv = d / t",
		"to go = aller, to be = être\nSelon Kant, « il faut \" oser » (Kant) ; on parle de (ONU) l'aide, c'est-à-dire le don.",
	} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		for _, subject := range []string{"Histoire", "Maths", "Anglais"} {
			for _, current := range fact.Analyze(generator.Lesson{Subject: subject, Text: text}).Facts {
				require.NotEmpty(t, strings.TrimSpace(current.Question))
				require.NotEmpty(t, current.Answer)
				require.NotEmpty(t, current.Source)
				require.True(t, utf8.ValidString(current.Question+current.Answer))
			}
		}
	})
}
