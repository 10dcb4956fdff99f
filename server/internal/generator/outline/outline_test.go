package outline_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"buvard/server/internal/generator/outline"
)

func listParagraphs(text string) []string {
	var paragraphs []string
	for _, section := range outline.Parse(text) {
		for _, block := range section.Blocks {
			if block.Paragraph != "" {
				paragraphs = append(paragraphs, block.Paragraph)
			}
		}
	}
	return paragraphs
}

func TestHeadingLosesItsNumbering(t *testing.T) {
	for _, heading := range []string{"II. Les causes", "B) Les causes", "2. Les causes", "## 2.1 Les causes", "Chapitre 3 : Les causes"} {
		assert.Equal(t, "Les causes", outline.Parse(heading + "\nLa guerre éclate.")[0].Heading, heading)
	}
}

func TestNumberedLineSetApartAfterAListIsAHeading(t *testing.T) {
	sections := outline.Parse("1. Le vassal s'agenouille.\n2. Le vassal jure.\n\n3. Devenir chevalier\n\nLe page apprend les armes.")

	assert.Equal(t, "Devenir chevalier", sections[len(sections)-1].Heading)
}

func TestBoxLabelBeforeADashIsRemoved(t *testing.T) {
	assert.Equal(t, []string{"La population augmente."}, listParagraphs("À retenir — La population augmente."))
}

func TestWrappedLinesAreRejoined(t *testing.T) {
	text := "Le romantisme est un mouvement qui se dévelop-\npe en Europe au début du siècle, autour de\nVictor Hugo et des poètes de sa génération\nqui refusent les règles.\nIl touche tous les arts."

	assert.Equal(t, []string{
		"Le romantisme est un mouvement qui se développe en Europe au début du siècle, autour de Victor Hugo et des poètes de sa génération qui refusent les règles.",
		"Il touche tous les arts.",
	}, listParagraphs(text))
}

func TestSentenceContinuesPastAPageNumberAndARunningHeader(t *testing.T) {
	text := "Lycée Colbert, Seconde\n\nLe marché met en relation les vendeurs et les\n\nPage 1\n\nLycée Colbert, Seconde\n\nacheteurs."

	assert.Equal(t, []string{"Le marché met en relation les vendeurs et les acheteurs."}, listParagraphs(text))
}

func TestMeaningOnTheNextLineJoinsItsLabel(t *testing.T) {
	assert.Equal(t, []string{"Le troc : échange sans monnaie."}, listParagraphs("Le troc :\néchange sans monnaie."))
}

func TestObjectivesAreLeftOut(t *testing.T) {
	sections := outline.Parse("Objectifs :\n- Savoir définir un marché.\nLe marché fixe un prix.")

	assert.Equal(t, []outline.Block{{Paragraph: "Le marché fixe un prix."}}, sections[0].Blocks)
}

func TestExampleEndsAtTheNextParagraph(t *testing.T) {
	text := "Exemple : le risque à Paris.\nAléa : faible\n\nLe risque dépend de l'aléa."

	assert.Equal(t, []string{"Le risque dépend de l'aléa."}, listParagraphs(text))
}

func TestProofIsLeftOutUpToTheNextHeading(t *testing.T) {
	text := "Preuve\nOn suppose que x est positif.\n\nOn a donc le résultat.\n\nII. Signe\nUn carré est positif."

	assert.Equal(t, []string{"Un carré est positif."}, listParagraphs(text))
}

func TestNumberedRunIsAListRatherThanHeadings(t *testing.T) {
	blocks := outline.Parse("La méthode\n1. Lire l'énoncé\n2. Poser le calcul")[0].Blocks

	assert.Equal(t, []outline.Block{{Items: []string{"Lire l'énoncé", "Poser le calcul"}, IsOrdered: true}}, blocks)
}

func TestTabsAndPipesBothMakeATable(t *testing.T) {
	expected := []outline.Block{{Rows: [][]string{{"Terme", "Sens"}, {"Agora", "Place publique"}}}}

	assert.Equal(t, expected, outline.Parse("Terme\tSens\nAgora\tPlace publique")[0].Blocks)
	assert.Equal(t, expected, outline.Parse("| Terme | Sens |\n|---|---|\n| **Agora** | Place publique |")[0].Blocks)
}

func TestLabelNamesTheTermOfItsBox(t *testing.T) {
	section := outline.Parse("Définition : Abscisse\nUn nombre repère chaque point.")[0]

	assert.Equal(t, "Abscisse", section.Heading)
	assert.Equal(t, outline.DefinitionRubric, section.Rubric)
}

func TestItalicsLoseTheirAsterisks(t *testing.T) {
	assert.Equal(t, []string{"Hobbes publie le Léviathan, et 2 * 3 * 4 vaut 24."}, listParagraphs("Hobbes publie le *Léviathan*, et 2 * 3 * 4 vaut 24."))
}

func TestLabelGluedToItsSentenceIsRemoved(t *testing.T) {
	assert.Equal(t, []string{"Un marché est un lieu d'échange."}, listParagraphs("Définition Un marché est un lieu d'échange."))
}
