package grammar_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"buvard/server/internal/generator/grammar"
)

func TestSentencesEndAtFinalPunctuationOnly(t *testing.T) {
	sentences := []string{
		"Rome est fondée en 753 av. J.-C. par Romulus.",
		"John F. Kennedy répond (voir doc. 2. En bas).",
		"Il dit : « Venez. Entrez. »",
		"Le taux passe à 2.5 en 1990.",
	}

	assert.Equal(t, sentences, grammar.SplitSentences(strings.Join(sentences, " ")))
}

func TestSplittingSentencesLosesNoWord(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		words := rapid.SliceOf(rapid.SampledFrom([]string{"Le", "roi", "part.", "(", ")", "«", "»", "?", "M.", "1914."})).Draw(t, "words")
		paragraph := strings.Join(words, " ")

		assert.Equal(t, paragraph, strings.Join(grammar.SplitSentences(paragraph), " "))
	})
}

func TestClauseIsCutAroundItsMainVerb(t *testing.T) {
	clause, isParsed := grammar.ParseClause("En 1792, les sans-culottes, qui sont armés, ne s'arrêtent pas.")

	require.True(t, isParsed)
	assert.Equal(t, grammar.Clause{
		Lead: "En 1792", Subject: "les sans-culottes", Apposition: "qui sont armés", Clitics: "ne s'", Verb: "arrêtent", Complement: "pas",
	}, clause)
}

func TestNounSpeltLikeAVerbIsNotTheVerb(t *testing.T) {
	clause, _ := grammar.ParseClause("La grande réforme de la place marque la ville.")

	assert.Equal(t, "marque", clause.Verb)
}

func TestPhraseWithoutAVerbIsNoClause(t *testing.T) {
	for _, phrase := range []string{"La lutte contre la pauvreté", "Un texte écrit par le roi", "Camp où l'on enferme les opposants"} {
		_, isParsed := grammar.ParseClause(phrase)
		assert.False(t, isParsed, phrase)
	}
}

func TestQuestionRepeatsTheSubjectWithItsPronoun(t *testing.T) {
	for sentence, expected := range map[string]string{
		"Le roi quitte Paris.":            "Pourquoi le roi quitte-t-il Paris ?",
		"L'Allemagne perd la guerre.":     "Pourquoi l'Allemagne perd-elle la guerre ?",
		"Les métropoles se développent.":  "Pourquoi les métropoles se développent-elles ?",
		"Simone Veil défend la loi.":      "Pourquoi Simone Veil défend-elle la loi ?",
		"On ne divise pas par zéro.":      "Pourquoi ne divise-t-on pas par zéro ?",
		"Les cathares sont persécutés.":   "Pourquoi les cathares sont-ils persécutés ?",
		"Athènes domine la mer Égée.":     "Pourquoi est-ce qu'Athènes domine la mer Égée ?",
		"La France et le Japon négocient": "Pourquoi est-ce que la France et le Japon négocient ?",
	} {
		clause, isParsed := grammar.ParseClause(sentence)
		require.True(t, isParsed, sentence)
		assert.Equal(t, expected, clause.FormatQuestion("Pourquoi"))
	}
}

func TestComplementStopsBeforeASecondVerb(t *testing.T) {
	clause, _ := grammar.ParseClause("Pétain obtient les pleins pouvoirs et devient chef de l'État.")

	assert.Equal(t, "les pleins pouvoirs", clause.CutComplement())
}

func TestSentenceThatPointsOutsideItselfIsNotSelfContained(t *testing.T) {
	for _, sentence := range []string{
		"Il signe le traité", "Cette guerre ruine le pays", "En 1804, il devient empereur", "Son règne est long",
		"Le traité lui impose des réparations", "Il ne faut pas le confondre avec le fatalisme",
		"L'étude de ses os montre la bipédie", "Trois ans plus tard, la paix revient", "Voir le schéma ci-dessous",
	} {
		assert.False(t, grammar.IsSelfContained(sentence), sentence)
	}
}

func TestBoundAndImpersonalPronounsAreSelfContained(t *testing.T) {
	for _, sentence := range []string{
		"Le roi fuit car il craint la foule", "Il existe trois pouvoirs", "Le roi et ses ministres gouvernent",
		"Ce qui compte est la loi", "Descartes écrit « je pense »",
	} {
		assert.True(t, grammar.IsSelfContained(sentence), sentence)
	}
}

func TestDatesAreReadWithTheirPrecision(t *testing.T) {
	for text, expected := range map[string]grammar.Date{
		"en 1914":              {Text: "1914", Precision: grammar.YearPrecision, Year: 1914},
		"en août 1914":         {Text: "août 1914", Precision: grammar.MonthPrecision, Year: 1914, Month: 8},
		"le 1er mai 1890":      {Text: "1er mai 1890", Precision: grammar.DayPrecision, Year: 1890, Month: 5, Day: 1},
		"en 52 av. J.-C.":      {Text: "52 av. J.-C.", Precision: grammar.YearPrecision, Year: -52},
		"vers -10 000":         {Text: "-10 000", Precision: grammar.YearPrecision, Year: -10000},
		"au XIXe siècle":       {Text: "XIXe siècle", Precision: grammar.CenturyPrecision, Year: 1801},
		"entre 1939 et 1945":   {Text: "entre 1939 et 1945", Precision: grammar.RangePrecision, Year: 1939},
		"le 25 avril 1974 à 9": {Text: "25 avril 1974", Precision: grammar.DayPrecision, Year: 1974, Month: 4, Day: 25},
	} {
		dates := grammar.FindDates("Cela arrive " + text)
		require.Len(t, dates, 1, text)
		dates[0].Preposition, dates[0].Start, dates[0].End = "", 0, 0
		assert.Equal(t, expected, dates[0])
	}
}

func TestQuantityIsNoDate(t *testing.T) {
	assert.Empty(t, grammar.FindDates("Il parcourt 1500 pas en 300 jours, vers 2000 m, avec 1914 soldats."))
}

func TestPeopleAreFoundBySurnameFirstNameOrRegnalNumber(t *testing.T) {
	var names []string
	for _, person := range grammar.FindPeople("À Paris, Louis XIV, le général de Gaulle, Léon Bourgeois et Kant refusent le plan Schuman.") {
		names = append(names, person.Name)
	}

	assert.Equal(t, []string{"Louis XIV", "de Gaulle", "Léon Bourgeois", "Kant"}, names)
}

func TestPrependedWordElidesAndContracts(t *testing.T) {
	assert.Equal(t, "du roi", grammar.PrependWord("de", "le roi"))
	assert.Equal(t, "aux villes", grammar.PrependWord("à", "les villes"))
	assert.Equal(t, "qu'un homme", grammar.PrependWord("que", "un homme"))
	assert.Equal(t, "l'hétéronomie", grammar.PrependWord("la", "hétéronomie"))
	assert.Equal(t, "la hausse", grammar.PrependWord("la", "hausse"))
}

func TestConnectorThatGovernsANounIsKept(t *testing.T) {
	const sentence = "À l'inverse des villes, les campagnes se vident"

	assert.Equal(t, sentence, grammar.RemoveConnectors(sentence))
}

func TestAbbreviationThatIsAlsoAWordEndsASentence(t *testing.T) {
	assert.Len(t, grammar.SplitSentences("On parle d'art. À Paris, l'art. 3 s'applique."), 2)
}

func TestConnectorsAreRemoved(t *testing.T) {
	assert.Equal(t, "La ville est dense.", grammar.RemoveConnectors("Cependant, la ville est donc dense."))
}

func TestAsidesAreRemovedButNotFormulaParentheses(t *testing.T) {
	assert.Equal(t, "Le Code civil et f(x) = 2 × (x + 1)", grammar.RemoveAsides("Le Code civil (1804) et f(x) = 2 × (x + 1)"))
}
