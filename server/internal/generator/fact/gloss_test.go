package fact_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"buvard/server/internal/generator/fact"
)

func TestNotionIsDefinedInPassing(t *testing.T) {
	assertCards(t, "SES", map[string]cardCase{
		"author's name for it": {
			"Durkheim appelle anomie l'affaiblissement des règles communes.", "Qu'est-ce que l'anomie ?", "l'affaiblissement des règles communes",
		},
		"name after its description": {
			"La hausse durable des prix porte le nom d'inflation.", "Qu'est-ce que l'inflation ?", "la hausse durable des prix",
		},
		"past naming": {"Durkheim a nommé anomie l'affaiblissement des règles communes.", "Qu'est-ce que l'anomie ?", "l'affaiblissement des règles communes"},
		"adjective":   {"Solvable : qui peut rembourser ses dettes.", "Que désigne le terme « Solvable » ?", "qui peut rembourser ses dettes"},
		"second verb": {
			"Le chômage est la situation des actifs sans emploi et ne touche pas tous les âges.",
			"Qu'est-ce que le chômage ?", "la situation des actifs sans emploi",
		},
	})
}

func TestAppositionOfAnUnlistedNameAsksForTheName(t *testing.T) {
	cards := listCards("Histoire", "Il sauve Deucalion, un homme juste qui construit une barque.")

	assert.Equal(t, "Deucalion", cards["De qui s'agit-il ? « Un homme juste qui construit une barque. »"])
}

func TestRelativeClauseIsRestatedAboutItsNotion(t *testing.T) {
	cards := listCards("Histoire", "Leur sort dépend du Code noir, qui est promulgué en 1685.")

	assert.Contains(t, cards, "Complète avec la date : « Le Code noir est promulgué en _____. »")
}

func TestClaimAboutAnEverydayWordIsNoDefinition(t *testing.T) {
	assert.Empty(t, listFacts("Philosophie", "Le créateur est un homme qui se réfugie dans l'imaginaire.", fact.Definition))
}

func TestWordsThatOnlyFollowATermDoNotDefineIt(t *testing.T) {
	for name, text := range map[string]string{
		"added attribute":     "La monnaie est aussi un instrument de réserve pour les ménages.",
		"example":             "Les aides ont un effet pervers : une banque qui se sait protégée prend des risques.",
		"absolute participle": "Les prix nourrissent l'inflation, la monnaie étant une mesure de la valeur.",
		"next item of a list": "L'État combat l'inflation, le chômage de longue durée et la pauvreté.",
		"word about a word":   "Le mot désigne une institution chargée d'appliquer les lois.",
		"second subject":      "Le déficit est un flux et la dette un stock.",
		"participle":          "La Sécurité sociale, créée par Ambroise Croizat en France, protège les salariés.",
		"section number":      "II : forme prise par les régimes de retraite.",
		"cut meaning":         "Dumping : vente à perte pratiquée par les",
	} {
		lessonDefinitions := slices.DeleteFunc(listFacts("SES", text, fact.Definition), func(found fact.Fact) bool { return found.IsReference })

		assert.Empty(t, lessonDefinitions, name)
	}
}

func TestPronounAfterANamedAuthorDoesNotStandForAThing(t *testing.T) {
	cards := listCards("Philosophie", "Aristote étudie la parole. Le logos convainc. Il suppose trois genres de discours.")

	assert.NotContains(t, cards, "Que suppose le logos ?")
}

func TestMeaningKeepsItsContrastedModifier(t *testing.T) {
	cards := listCards("Français", "Corneille écrit une tragi-comédie, c'est-à-dire une pièce aux personnages nobles, mais dont la fin est heureuse.")

	assert.Equal(t, "une pièce aux personnages nobles, mais dont la fin est heureuse", cards["Qu'est-ce qu'une tragi-comédie ?"])
}

func TestWhatIsSaidOfAVarietyIsNotSaidOfItsKind(t *testing.T) {
	assert.Empty(t, listFacts("Histoire", "Ils méprisent le bas clergé, qui prie et partage la misère des paysans.", fact.Gap))
}
