package fact_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/fact"
)

func listFacts(subject, text string, kind fact.Kind) []fact.Fact {
	return fact.Analyze(generator.Lesson{Subject: subject, Text: text}).FilterByKind(kind)
}

func TestTermThatALessonExplainsGetsItsReferenceDefinitionAboveTheQuotedSentence(t *testing.T) {
	for name, testCase := range map[string]struct{ subject, text, expectedTerm string }{
		"subject":         {"SES", "Un oligopole réunit quelques vendeurs face à de nombreux acheteurs.", "un oligopole"},
		"apposition":      {"Histoire", "Il se fait aider par un vizir, sorte de ministre qui dirige l'administration.", "un vizir"},
		"relative clause": {"Géographie", "Plus loin commence la haute mer, qui n'appartient à aucun État.", "la haute mer"},
		"name last":       {"Géographie", "Les migrants envoient de l'argent à leur famille : ce sont les remises.", "les remises"},
		"name in the next sentence": {
			"SES", "Les usines partent vers des pays à bas salaires. On parle de délocalisation.", "la délocalisation",
		},
		"name after a comma":        {"SES", "Les riches habitent loin des pauvres, c'est la ségrégation.", "la ségrégation"},
		"remark":                    {"Français", "Relevez les modalisateurs, par lesquels le narrateur indique son degré de certitude.", "un modalisateur"},
		"inside an everyday phrase": {"Histoire", "Laval mène une politique de déflation : il réduit les salaires et les dépenses publiques.", "la déflation"},
		"faulty definition":         {"Philosophie", "Il y a aliénation lorsqu'une personne devient étrangère à sa propre activité.", "l'aliénation"},
		"bare kind":                 {"SES", "La politique monétaire est un arbitrage : la banque centrale relève ses taux contre l'inflation.", "la politique monétaire"},
		"terse meaning":             {"Géographie", "Les maquiladoras sont des usines d'assemblage.", "une maquiladora"},
	} {
		t.Run(name, func(t *testing.T) {
			found := listFacts(testCase.subject, testCase.text, fact.Definition)[0]

			assert.Equal(t, testCase.expectedTerm, found.Term)
			assert.Equal(t, found.ListedTerm.Definition, found.Answer)
			assert.Equal(t, "Dans le cours : « "+testCase.text+" »", found.Detail)
		})
	}
}

func TestTeacherDefinitionIsKeptOverTheReferenceOne(t *testing.T) {
	definitions := listFacts("SES", "L'inflation est la hausse durable du niveau des prix. L'inflation réduit le pouvoir d'achat de la monnaie.", fact.Definition)

	assert.Equal(t, "la hausse durable du niveau des prix", definitions[0].Answer)
}

func TestGlossaryEntryIsKeptHoweverFarFromTheReferenceDefinition(t *testing.T) {
	assert.Equal(t, "phénomène qui ronge les économies", listFacts("SES", "Inflation : phénomène qui ronge les économies.", fact.Definition)[0].Answer)
}

func TestTermThatIsNotTaughtInItsListedSenseGetsNoReferenceDefinition(t *testing.T) {
	for name, testCase := range map[string]struct{ subject, text string }{
		"only cited":     {"SES", "On reparlera plus tard de la titrisation."},
		"another sense":  {"Géographie", "Les échanges se resserrent à l'intérieur de grands ensembles régionaux."},
		"part of a name": {"Français", "Olympe de Gouges demeure célèbre."},
		"absent author":  {"Philosophie", "Descartes se donne quelques maximes pour agir."},
	} {
		assert.Empty(t, listFacts(testCase.subject, testCase.text, fact.Definition), name)
	}
}

func TestTermThatALessonBarelyExplainsIsKeptInReserve(t *testing.T) {
	definitions := listFacts("Français", "Le spectateur entend le récit de la bataille dans une longue tirade.", fact.Definition)

	assert.Equal(t, fact.ReservePriority, definitions[0].Priority)
}

func TestSentenceThatAReferenceDefinitionQuotesGivesNoSecondCard(t *testing.T) {
	assert.Empty(t, listFacts("Géographie", "Le tourisme mémoriel consiste en la visite de lieux liés aux guerres.", fact.Relation))
}

func TestSynonymsGetOneCard(t *testing.T) {
	definitions := listFacts("Géographie", "L'IDH combine le revenu et l'espérance de vie. L'indice de développement humain mesure aussi l'éducation.", fact.Definition)

	assert.Len(t, definitions, 1)
}

func TestFaultySentenceIsNotQuoted(t *testing.T) {
	definitions := listFacts("SES", "Un oligopole réunit quelques vendeurs face à des acheteur nombreux.", fact.Definition)

	assert.Empty(t, definitions[0].Detail)
}

func TestLineInCapitalsIsNotQuoted(t *testing.T) {
	definitions := listFacts("Français", "LA NOUVELLE FANTASTIQUE EST UN RÉCIT BREF QUI LAISSE LE LECTEUR DANS LE DOUTE.", fact.Definition)

	assert.Empty(t, definitions[0].Detail)
}

func TestPersonWhomALessonPresentsGetsABiography(t *testing.T) {
	biographies := listFacts("Histoire", "Gutenberg met au point l'imprimerie à caractères mobiles.", fact.Biography)

	require.Len(t, biographies, 1)
	assert.Equal(t, "Qui est Johannes Gutenberg ?", biographies[0].Question)
}

func TestNamesakeIsChosenByTheWordsOfTheSentence(t *testing.T) {
	biographies := listFacts("SES", "Pour Becker, la déviance résulte d'un étiquetage.", fact.Biography)

	assert.Equal(t, "Howard Becker", biographies[0].Term)
}

func TestPersonWhoIsOnlyCitedGetsNoBiography(t *testing.T) {
	assert.Empty(t, listFacts("Histoire", "On vend des portraits de Gutenberg.", fact.Biography))
}
