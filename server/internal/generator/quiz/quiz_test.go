package quiz_test

import (
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/fact"
	"buvard/server/internal/generator/grammar"
	"buvard/server/internal/generator/quiz"
)

func createWriter(subject, text string) (*quiz.Writer, fact.Fact) {
	analysis := fact.Analyze(generator.Lesson{Subject: subject, Text: text})
	return quiz.NewWriter(analysis, rand.New(rand.NewPCG(1, 1))), analysis.Facts[0]
}

// writeFirstQuestion returns the best question on the first fact of text.
func writeFirstQuestion(t *testing.T, subject, text string) generator.QuizQuestion {
	t.Helper()
	writer, first := createWriter(subject, text)
	questions := writer.WriteQuestions(first)
	require.NotEmpty(t, questions)
	return questions[0]
}

// writeQuestions returns the questions on the first fact of text that is of the given kind.
func writeQuestions(subject, text string, kind fact.Kind) []generator.QuizQuestion {
	analysis := fact.Analyze(generator.Lesson{Subject: subject, Text: text})
	return quiz.NewWriter(analysis, rand.New(rand.NewPCG(1, 1))).WriteQuestions(analysis.FilterByKind(kind)[0])
}

func assertOptionsMatch(t *testing.T, question generator.QuizQuestion, pattern string) {
	t.Helper()
	for _, option := range question.Options {
		assert.Regexp(t, pattern, option)
	}
}

func TestWrongDatesHaveTheFormOfTheRightOne(t *testing.T) {
	question := writeFirstQuestion(t, "Histoire", "L'armistice est signé le 11 novembre 1918. La paix est signée en 1919.")

	assertOptionsMatch(t, question, `^11 novembre 19\d\d$`)
}

func TestTwoDayDateKeepsItsDays(t *testing.T) {
	question := writeFirstQuestion(t, "Histoire", "9-10 novembre 1938 : Nuit de cristal\n23 mars 1933 : Loi des pleins pouvoirs")

	assertOptionsMatch(t, question, `^9-10 novembre 19\d\d$`)
}

func TestWrongPrehistoricDatesAreRound(t *testing.T) {
	question := writeFirstQuestion(t, "Histoire", "-10 000 ans : Invention de l'agriculture")

	assertOptionsMatch(t, question, `^-\d{1,2} 000 ans$`)
}

func TestGapOptionsCarryTheirArticle(t *testing.T) {
	questions := writeQuestions("Français", "Colomb juge les peuples d'après ses coutumes, qu'il croit supérieures. Cette attitude se nomme l'ethnocentrisme.", fact.Gap)

	assertOptionsMatch(t, questions[0], `^(le |la |l')`)
}

func TestWrongTermsAreSiblingsOfTheRightOne(t *testing.T) {
	question := writeFirstQuestion(t, "SES", "Un oligopole est un marché dominé par quelques vendeurs.")

	assert.Subset(t, question.Options, []string{"Oligopole", "Monopole"})
}

func TestConditionIsAskedAsAQuestion(t *testing.T) {
	question := writeFirstQuestion(t, "SES", "On parle de monopole quand un seul vendeur fixe le prix.")

	assert.Equal(t, "De quoi parle-t-on quand un seul vendeur fixe le prix ?", question.Prompt)
}

func TestWrongDatesAreNotInTheFuture(t *testing.T) {
	question := writeFirstQuestion(t, "Histoire", "En 2023, l'Inde dépasse la Chine.")

	assertOptionsMatch(t, question, `^20(1\d|2[0-4])$`)
}

func TestWrongPercentagesStayUnderOneHundred(t *testing.T) {
	question := writeFirstQuestion(t, "Géographie", "Les villes regroupent 82 % des habitants du Brésil.")

	assertOptionsMatch(t, question, `^\d\d %$`)
}

func TestWrongFiguresBreakTheBoundOfTheirSentence(t *testing.T) {
	question := writeFirstQuestion(t, "Géographie", "L'aéroport d'Atlanta accueille plus de 100 millions de passagers par an.")

	assertOptionsMatch(t, question, `^[1-3]\d0 millions$`)
}

func TestWrongDatesAreFarFromAnApproximateOne(t *testing.T) {
	question := writeFirstQuestion(t, "Histoire", "Vers 1450, Gutenberg imprime une Bible.")

	assertOptionsMatch(t, question, `^(1450|1[0-35-9]\d\d)$`)
}

func TestWrongDatesAreFarFromAPrehistoricOne(t *testing.T) {
	question := writeFirstQuestion(t, "Histoire", "-400 000 : maîtrise du feu")

	assertOptionsMatch(t, question, `^-(400|50|[1-35-7][05]0) 000$`)
}

func TestWomanIsOfferedAmongWomen(t *testing.T) {
	questions := writeQuestions("Français", "George Sand écrit des romans champêtres, comme La Mare au diable.", fact.Biography)

	for _, option := range questions[0].Options {
		assert.Equal(t, grammar.Feminine, grammar.FindPeople(option)[0].Gender, option)
	}
}

func TestSurnameOfTwoPeopleIsNoOption(t *testing.T) {
	analysis := fact.Analyze(generator.Lesson{Subject: "SES", Text: "Amartya Sen inspire l'indice de développement humain. On lit aussi Becker."})

	for seed := range uint64(20) {
		questions := quiz.NewWriter(analysis, rand.New(rand.NewPCG(seed, 1))).WriteQuestions(analysis.FilterByKind(fact.Biography)[0])

		assert.NotContains(t, questions[0].Options, "Becker")
	}
}

func TestReferenceDefinitionIsOfferedWithThoseOfItsSiblings(t *testing.T) {
	analysis := fact.Analyze(generator.Lesson{Subject: "SES", Text: "Un oligopole réunit quelques vendeurs face à de nombreux acheteurs."})
	definition := analysis.FilterByKind(fact.Definition)[0]
	expected := []string{grammar.Capitalize(definition.Answer)}
	for _, sibling := range definition.ListedTerm.ListSiblings() {
		expected = append(expected, grammar.Capitalize(sibling.Definition))
	}

	questions := quiz.NewWriter(analysis, rand.New(rand.NewPCG(1, 1))).WriteQuestions(definition)

	index := slices.IndexFunc(questions, func(question generator.QuizQuestion) bool { return question.Prompt == definition.Question })
	assert.Subset(t, expected, questions[index].Options)
}

func TestPersonNamedInTheSentenceIsNoWrongOption(t *testing.T) {
	question := writeFirstQuestion(t, "Histoire", "Staline écarte Trotski de la direction du Parti communiste.")

	assert.NotContains(t, question.Options, "Léon Trotski")
}

func TestUnlistedNameThatDoesNothingIsNoWrongOption(t *testing.T) {
	question := writeFirstQuestion(t, "Histoire", "Lénine proclame le pouvoir des soviets. Son vrai nom est Vladimir Oulianov.")

	assert.NotContains(t, question.Options, "Vladimir Oulianov")
}

func TestCorrectIndexPointsAtTheAnswer(t *testing.T) {
	question := writeFirstQuestion(t, "Philo", "Selon Hobbes, la peur fonde l'État.")

	assert.Equal(t, "Thomas Hobbes", question.Options[question.CorrectIndex])
}

func TestExplanationQuotesTheLesson(t *testing.T) {
	question := writeFirstQuestion(t, "Philo", "Selon Hobbes, la peur fonde l'État.")

	assert.Equal(t, "« Selon Hobbes, la peur fonde l'État. »", question.Explanation)
}

func TestTranslationThatIsAlsoRightIsNoWrongOption(t *testing.T) {
	question := writeFirstQuestion(t, "Anglais", "hi = salut\nhello = bonjour / salut\ndog = chien\ncat = chat\nbird = oiseau")

	assert.ElementsMatch(t, []string{"salut", "chien", "chat", "oiseau"}, question.Options)
}

func TestFormulaIsOfferedWithOtherOperators(t *testing.T) {
	question := writeFirstQuestion(t, "Physique", "U = R × I")

	assert.ElementsMatch(t, []string{"U = R × I", "U = R + I", "U = R - I", "U = R ÷ I"}, question.Options)
}

func TestUnlistedTermWithoutThreePeersGivesNoQuestion(t *testing.T) {
	writer, first := createWriter("SES", "Tontine : association de personnes qui épargnent ensemble.\nPourboire : somme laissée à un serveur.")

	assert.Empty(t, writer.WriteQuestions(first))
}

func TestClaimsDifferByTheAnswerAlone(t *testing.T) {
	writer, first := createWriter("Philo", "Selon Hobbes, la peur fonde l'État.")

	trueClaim, falseClaim, isWritten := writer.WriteClaims(first)

	require.True(t, isWritten)
	assert.Equal(t, "Selon Thomas Hobbes, la peur fonde l'État.", trueClaim)
	assert.Regexp(t, `^Selon .+, la peur fonde l'État\.$`, falseClaim)
	assert.NotContains(t, falseClaim, "Hobbes")
}

func TestDefinitionClaimIsAPlainSentence(t *testing.T) {
	writer, first := createWriter("SVT", "Une faille est une cassure profonde des roches. Un sismographe est un appareil qui enregistre les ondes.")

	trueClaim, falseClaim, _ := writer.WriteClaims(first)

	assert.Equal(t, "Une faille est une cassure profonde des roches.", trueClaim)
	assert.Equal(t, "Une faille est un appareil qui enregistre les ondes.", falseClaim)
}
