package examformat_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/examformat"
)

func readPages(t testing.TB, names ...string) []string {
	t.Helper()
	var pages []string
	for _, name := range names {
		page, err := os.ReadFile(filepath.Join("testdata", name+".txt"))
		require.NoError(t, err)
		pages = append(pages, string(page))
	}
	return pages
}

func readFormat(t *testing.T, names ...string) examformat.ExamFormat {
	t.Helper()
	format, err := examformat.Read(readPages(t, names...))
	require.NoError(t, err)
	return format
}

type kindCounts = map[examformat.Kind]int

var pastTests = []struct {
	pageNames       []string
	exercisePoints  []float64
	totalPoints     float64
	durationMinutes int
	mood            examformat.Mood
	kindCounts      kindCounts
}{
	{
		[]string{"maths-infinitive"}, []float64{6, 5.5, 8.5}, 20, 55, examformat.Infinitive,
		kindCounts{examformat.Calculation: 5, examformat.Problem: 2},
	},
	{
		[]string{"maths-quiz-tu"}, []float64{4, 3, 3}, 10, 15, examformat.TuImperative,
		kindCounts{examformat.MultipleChoice: 4, examformat.TrueOrFalse: 3, examformat.Calculation: 1},
	},
	{
		[]string{"svt-noisy"}, []float64{7.5, 4.5, 8}, 20, 60, examformat.TuImperative,
		kindCounts{examformat.CourseQuestion: 3, examformat.GapFill: 1, examformat.TrueOrFalse: 3, examformat.WrittenAnswer: 1},
	},
	{
		[]string{"histoire-vous-page-1", "histoire-vous-page-2"}, []float64{10, 12, 18}, 40, 120, examformat.VousImperative,
		kindCounts{examformat.CourseQuestion: 3, examformat.Explanation: 1, examformat.Ordering: 1, examformat.WrittenAnswer: 1},
	},
	{
		[]string{"francais-no-scale"}, []float64{0}, 20, 0, examformat.NoMood,
		kindCounts{examformat.CourseQuestion: 6},
	},
	{
		[]string{"physique-slash-scale"}, []float64{4, 5, 6}, 15, 0, examformat.Infinitive,
		kindCounts{examformat.CourseQuestion: 2, examformat.Calculation: 2, examformat.Problem: 2},
	},
	{
		[]string{"philosophie-essay"}, []float64{0}, 20, 240, examformat.NoMood,
		kindCounts{examformat.WrittenAnswer: 1},
	},
}

func TestExercisesAndTheirPointsAreRead(t *testing.T) {
	for _, pastTest := range pastTests {
		var points []float64
		for _, exercise := range readFormat(t, pastTest.pageNames...).Exercises {
			points = append(points, exercise.Points)
		}
		require.Equal(t, pastTest.exercisePoints, points, pastTest.pageNames)
	}
}

func TestTotalIsStatedOrSummedOrTwenty(t *testing.T) {
	for _, pastTest := range pastTests {
		require.Equal(t, pastTest.totalPoints, readFormat(t, pastTest.pageNames...).TotalPoints, pastTest.pageNames)
	}
}

func TestDurationIsReadInTheHeaderOnly(t *testing.T) {
	for _, pastTest := range pastTests {
		require.Equal(t, pastTest.durationMinutes, readFormat(t, pastTest.pageNames...).DurationMinutes, pastTest.pageNames)
	}
}

func TestMoodFollowsTheInstructions(t *testing.T) {
	for _, pastTest := range pastTests {
		require.Equal(t, pastTest.mood, readFormat(t, pastTest.pageNames...).Mood, pastTest.pageNames)
	}
}

func TestEachQuestionGetsItsKind(t *testing.T) {
	for _, pastTest := range pastTests {
		require.Equal(t, pastTest.kindCounts, readFormat(t, pastTest.pageNames...).KindCounts, pastTest.pageNames)
	}
}

func TestBonusIsNoticedAndLeftOutOfTheExercises(t *testing.T) {
	format := readFormat(t, "maths-infinitive")

	require.True(t, format.HasBonus)
	require.Len(t, format.Exercises, 3)
}

func TestHalfPointsAreNoticed(t *testing.T) {
	require.True(t, readFormat(t, "svt-noisy").UsesHalfPoints)
	require.False(t, readFormat(t, "maths-quiz-tu").UsesHalfPoints)
}

func TestMisreadVerbIsRecognised(t *testing.T) {
	require.Contains(t, readFormat(t, "svt-noisy").Verbs, "définir")
}

func TestSecondPageContinuesItsPaper(t *testing.T) {
	require.Equal(t, 1, readFormat(t, "histoire-vous-page-1", "histoire-vous-page-2").PaperCount)
}

func TestTwoPapersDoNotAddUpTheirPoints(t *testing.T) {
	format := readFormat(t, "maths-infinitive", "maths-infinitive")

	require.Equal(t, 2, format.PaperCount)
	require.Len(t, format.Exercises, 3)
}

func TestUnreadablePhotoBesideAReadableOneIsIgnored(t *testing.T) {
	format, err := examformat.Read(append([]string{"~~ ,; lll"}, readPages(t, "maths-quiz-tu")...))

	require.NoError(t, err)
	require.Equal(t, readFormat(t, "maths-quiz-tu"), format)
}

func TestPageThatIsNoTestIsUnreadable(t *testing.T) {
	for name, page := range map[string]string{
		"blank":     "",
		"noise":     "~~ ,; lll\nae rt 4 ;",
		"timetable": "Lundi Mardi\n8h Maths Anglais\n9h SVT Français",
		"agenda":    "Mardi 12/10\nMaths : exercice 3 p. 45\nHistoire : contrôle",
		"lesson":    "I. Les causes\nComment la guerre éclate-t-elle ?\nLa guerre commence en 1914.\n1. Les alliances\n2. L'attentat",
	} {
		_, err := examformat.Read([]string{page})

		require.ErrorIs(t, err, generator.ErrPastTestsUnreadable, name)
	}
}

func TestInstructionsAreConjugated(t *testing.T) {
	require.Equal(t, "Résous", examformat.TuImperative.Conjugate("résoudre"))
	require.Equal(t, "Calculez", examformat.VousImperative.Conjugate("calculer"))
	require.Equal(t, "Définir", examformat.Infinitive.Conjugate("définir"))
}

func TestDamagedPageGivesABelievableFormatOrIsUnreadable(t *testing.T) {
	pages := readPages(t, "maths-infinitive", "svt-noisy", "physique-slash-scale")
	rapid.Check(t, func(t *rapid.T) {
		page := []rune(rapid.SampledFrom(pages).Draw(t, "page"))
		for _, index := range rapid.SliceOfN(rapid.IntRange(0, len(page)-1), 0, 80).Draw(t, "indexes") {
			page[index] = rapid.SampledFrom([]rune("l10/(), \n9é")).Draw(t, "misreading")
		}

		format, err := examformat.Read([]string{string(page)})

		if err == nil {
			require.NotEmpty(t, format.Exercises)
			require.True(t, format.TotalPoints >= 5 && format.TotalPoints <= 100, format.TotalPoints)
		}
	})
}
