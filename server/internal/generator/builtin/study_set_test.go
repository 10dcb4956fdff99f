package builtin_test

import (
	"context"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/builtin"
	"buvard/server/internal/generator/grammar"
)

// proseLessonNames start with the lesson's subject.
var proseLessonNames = []string{
	"histoire-revolution", "geographie-metropoles", "ses-socialisation", "philosophie-liberte", "francais-romantisme",
}

func readLesson(t testing.TB, name string) generator.Lesson {
	t.Helper()
	text, err := os.ReadFile(filepath.Join("testdata", "lessons", name+".txt"))
	require.NoError(t, err)
	subject, title, _ := strings.Cut(name, "-")
	return generator.Lesson{Subject: subject, Grade: "3e", Title: title, Text: string(text), Seed: 1}
}

func generateStudySet(t testing.TB, lesson generator.Lesson) generator.StudySet {
	t.Helper()
	studySet, err := builtin.NewGenerator().GenerateStudySet(t.Context(), lesson)
	require.NoError(t, err)
	return studySet
}

func TestProseLessonGivesTenCardsTenQuestionsAndFourExercises(t *testing.T) {
	for _, name := range proseLessonNames {
		studySet := generateStudySet(t, readLesson(t, name))

		assert.GreaterOrEqual(t, len(studySet.Flashcards), 10, name)
		assert.GreaterOrEqual(t, len(studySet.QuizQuestions), 10, name)
		assert.GreaterOrEqual(t, len(studySet.Exercises), 4, name)
	}
}

func TestCardFrontDoesNotHoldItsBack(t *testing.T) {
	for _, name := range proseLessonNames {
		for _, card := range generateStudySet(t, readLesson(t, name)).Flashcards {
			assert.False(t, grammar.Mentions(card.Front, card.Back), card.Front)
		}
	}
}

func TestGapCardGivesTheInitialsOfItsAnswer(t *testing.T) {
	lesson := generator.Lesson{Text: "1789 : Prise de la Bastille\n1804 : Sacre de Napoléon\nLes paysans cultivent une terre appelée la garenne humide."}

	assert.Contains(t, generateStudySet(t, lesson).Flashcards, generator.Flashcard{
		Front: "Complète : « Les paysans cultivent une terre appelée la _____. »\nIndice : g… h…", Back: "garenne humide",
	})
}

func TestReserveFactGivesACardOnlyToAShortDeck(t *testing.T) {
	const exodusSentences = "L'exode rural vide les campagnes de leurs habitants, partis chercher du travail en ville.\n" +
		"Les villes gagnent chaque année des habitants venus des campagnes avec l'exode rural, faute de travail.\n"
	hasReserveCard := func(text string) bool {
		return slices.ContainsFunc(generateStudySet(t, generator.Lesson{Text: text}).Flashcards, func(card generator.Flashcard) bool {
			return card.Back == "exode rural"
		})
	}

	assert.True(t, hasReserveCard(exodusSentences+"1789 : Prise de la Bastille\n1804 : Sacre de Napoléon"))
	assert.False(t, hasReserveCard(exodusSentences+readLesson(t, "histoire-revolution").Text))
}

func TestCorrectOptionTakesEveryPosition(t *testing.T) {
	positions := map[int]bool{}
	for _, question := range generateStudySet(t, readLesson(t, "histoire-revolution")).QuizQuestions {
		positions[question.CorrectIndex] = true
	}

	assert.Len(t, positions, generator.OptionCount)
}

func TestSameLessonAndSeedGiveTheSameStudySet(t *testing.T) {
	lesson := readLesson(t, "histoire-revolution")

	assert.Equal(t, generateStudySet(t, lesson), generateStudySet(t, lesson))
}

func TestAnotherSeedKeepsTheCards(t *testing.T) {
	lesson := readLesson(t, "ses-socialisation")
	expected := generateStudySet(t, lesson).Flashcards
	lesson.Seed++

	assert.Equal(t, expected, generateStudySet(t, lesson).Flashcards)
}

func TestSpellingOfSpacesApostrophesAndAccentsChangesNothing(t *testing.T) {
	lesson := readLesson(t, "francais-romantisme")
	expected := generateStudySet(t, lesson)
	for name, text := range map[string]string{
		"CRLF":                strings.ReplaceAll(lesson.Text, "\n", "\r\n"),
		"non-breaking spaces": strings.NewReplacer(" :", "\u202f:", "e d", "e\u00a0d").Replace(lesson.Text),
		"curly apostrophes":   strings.ReplaceAll(lesson.Text, "'", "’"),
		"decomposed accents":  norm.NFD.String(lesson.Text),
		"byte order mark":     "\ufeff" + lesson.Text,
		"glued colons":        strings.ReplaceAll(lesson.Text, " :", ":"),
	} {
		variant := lesson
		variant.Text = text

		assert.Equal(t, expected, generateStudySet(t, variant), name)
	}
}

func TestHistoryLessonGivesAChronologyToOrder(t *testing.T) {
	exercises := generateStudySet(t, readLesson(t, "histoire-revolution")).Exercises

	index := slices.IndexFunc(exercises, func(exercise generator.Exercise) bool { return strings.Contains(exercise.Statement, "chronologique") })

	require.GreaterOrEqual(t, index, 0)
	assert.Regexp(t, `^1\. Le 5 mai 1789 : .*\n2\. Le 14 juillet 1789 : `, exercises[index].Answer)
}

func TestLessonWithDefinitionsGivesAMatchingExercise(t *testing.T) {
	exercises := generateStudySet(t, readLesson(t, "ses-socialisation")).Exercises

	assert.Regexp(t, `^Associe chaque définition à l'un de ces termes : .+ ; .+\na\) `, exercises[slices.IndexFunc(exercises, func(exercise generator.Exercise) bool {
		return strings.HasPrefix(exercise.Statement, "Associe")
	})].Statement)
}

func TestMathsLessonGivesComputedExercisesFirst(t *testing.T) {
	assert.Equal(t, "pythagoras", generateStudySet(t, readLesson(t, "maths-pythagore")).Exercises[0].Topic)
}

func TestVocabularyListKeepsEveryPairPastSixtyCards(t *testing.T) {
	var text strings.Builder
	for _, first := range "bcdfglmnpr" {
		for _, second := range "bcdfglmn" {
			text.WriteString("to " + string(first) + "a" + string(second) + " = " + string(first) + "o" + string(second) + "er\n")
		}
	}

	assert.Len(t, generateStudySet(t, generator.Lesson{Subject: "Anglais", Text: text.String()}).Flashcards, 80)
}

func TestLessonWithoutFactsIsTooThin(t *testing.T) {
	for _, text := range []string{"", "Apprendre la leçon pour mardi.", "Il fait beau. Elle arrive demain. C'est bien."} {
		_, err := builtin.NewGenerator().GenerateStudySet(t.Context(), generator.Lesson{Subject: "Histoire", Text: text})

		assert.ErrorIs(t, err, generator.ErrMaterialTooThin, text)
	}
}

func TestCancelledContextStopsGeneration(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := builtin.NewGenerator().GenerateStudySet(ctx, readLesson(t, "ses-socialisation"))

	assert.ErrorIs(t, err, context.Canceled)
}

// BenchmarkGenerateStudySet joins the prose lessons, about 2,000 words, once and then ten times.
func BenchmarkGenerateStudySet(b *testing.B) {
	var text strings.Builder
	for _, name := range proseLessonNames {
		text.WriteString(readLesson(b, name).Text + "\n")
	}
	for name, repetitionCount := range map[string]int{"once": 1, "ten times": 10} {
		lesson := generator.Lesson{Subject: "Histoire", Text: strings.Repeat(text.String(), repetitionCount)}
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				generateStudySet(b, lesson)
			}
		})
	}
}
