package computed

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

const pythagorasLesson = `Dans un triangle rectangle, l’hypoténuse est le côté opposé à l’angle droit.
D’après le théorème de Pythagore, le carré de l’hypoténuse est la somme des carrés des autres côtés.`

func TestTitleNamesTheTopic(t *testing.T) {
	for _, chapter := range []struct {
		subject, grade, title string
		expected              Topic
	}{
		{"Mathématiques", "6e", "Les nombres décimaux", "decimals"},
		{"Maths", "5e", "Additionner des fractions", "fractions"},
		{"Maths", "5e", "NOMBRES RELATIFS", "signed-numbers"},
		{"Maths", "6e", "La proportionnalité", "proportionality"},
		{"Maths", "5e", "Pourcentages", "percentages"},
		{"Maths", "4e", "Les puissances de 10", "powers"},
		{"Maths", "3e", "Arithmétique", "arithmetic"},
		{"Maths", "4e", "Calcul littéral", "algebraic-expressions"},
		{"Maths", "3e", "Equations", "equations"},
		{"Maths", "4e", "Le théorème de Pythagore", "pythagoras"},
		{"Maths", "3e", "Théorème de Thales", "thales"},
		{"Maths", "3e", "Trigonométrie dans le triangle rectangle", "trigonometry"},
		{"Maths", "4e", "Cosinus d’un angle aigu", "trigonometry"},
		{"Maths", "5e", "Aires et volumes", "areas-volumes"},
		{"Maths", "2nde", "Statistiques descriptives", "statistics"},
		{"Maths", "1re", "Probabilités conditionnelles", "probability"},
		{"Maths", "2nde", "Fonctions affines", "affine-functions"},
		{"Spé maths", "1re", "Équations du second degré", "quadratics"},
		{"Maths", "Tle", "Compléments sur la dérivation", "derivatives"},
		{"Maths", "1re", "Suites arithmétiques", "sequences"},
		{"Physique-Chimie", "4e", "Mouvement et vitesse", "speed"},
		{"PC", "4e", "La masse volumique", "density"},
		{"Sciences physiques", "3e", "La loi d’Ohm", "ohms-law"},
		{"Physique", "3e", "Puissance et énergie électriques", "electric-power"},
		{"Chimie", "2nde", "La quantité de matière", "amount-of-substance"},
	} {
		assert.Equal(t, []Topic{chapter.expected}, DetectTopics(chapter.subject, chapter.grade, chapter.title, ""), chapter.title)
	}
}

func TestVocabularyNamesTheTopicOfAnUntitledChapter(t *testing.T) {
	assert.Equal(t, []Topic{"pythagoras"}, DetectTopics("Maths", "4e", "Chapitre 3", pythagorasLesson))
}

func TestTextRanksTheTopicsOfTheTitle(t *testing.T) {
	topics := DetectTopics("Maths", "3e", "Pythagore et Thalès", "Le théorème de Thalès demande deux droites parallèles.")
	assert.Equal(t, []Topic{"thales", "pythagoras"}, topics)
}

func TestOtherSubjectsHaveNoTopic(t *testing.T) {
	for _, subject := range []string{"Histoire", "Éducation physique et sportive", "ED.PHYSIQUE", "SVT", ""} {
		assert.Empty(t, DetectTopics(subject, "3e", "Puissance et vitesse", ""), subject)
	}
}

func TestPassingMentionIsNotATopic(t *testing.T) {
	text := pythagorasLesson + strings.Repeat(" On construit la figure à la règle et au compas.", 80)
	assert.Empty(t, DetectTopics("Maths", "4e", "Constructions", text))
}

func TestUncoveredChapterDoesNotBorrowAnotherTopic(t *testing.T) {
	text := "Pour résoudre cette équation, on cherche une solution. Toute solution de l’équation est une fonction inconnue."
	assert.Empty(t, DetectTopics("Maths", "1re", "Équations différentielles", text))
}

func TestTopicFarBelowTheGradeIsNotOffered(t *testing.T) {
	assert.Empty(t, DetectTopics("Maths", "Tle", "Calculs d’aires", ""))
}
