package homework

import (
	"fmt"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"buvard/server/internal/frenchtext"
)

func resolveHeading(t require.TestingT, text string, today time.Time) dueDate {
	parsed, isHeading := parseHeading(text)
	require.True(t, isHeading, text)
	return calendar{today: today}.resolve(parsed.date, "")
}

func assertHeadingDates(t *testing.T, expected map[string]string) {
	t.Helper()
	for text, date := range expected {
		due := resolveHeading(t, text, monday)
		assert.Equal(t, date, due.date.Format(time.DateOnly), text)
		assert.False(t, due.isGuessed, text)
	}
}

func TestHeadingsAsPeopleWriteThem(t *testing.T) {
	assertHeadingDates(t, map[string]string{
		"Pour mardi 12 janvier":        "2027-01-12",
		"LUNDI 1er FEVRIER 2027":       "2027-02-01",
		"mar. 19 janv.":                "2027-01-19",
		"Devoirs pour le 15/01/27":     "2027-01-15",
		"22 vendredi janvier":          "2027-01-22",
		"mar. T9 janv.":                "2027-01-19",
		"Jeudi 28":                     "2027-01-28",
		"pr le 20":                     "2027-01-20",
		"Mercreoi 13 janvler":          "2027-01-13",
		"Pour demain":                  "2027-01-12",
		"Pour après-demain":            "2027-01-13",
		"Aujourd'hui":                  "2027-01-11",
		"Travail à faire pour le 2.03": "2027-03-02",
	})
}

func TestNumericDatesAreDayThenMonth(t *testing.T) {
	assertHeadingDates(t, map[string]string{"02/03": "2027-03-02"})
}

func TestDateWithoutAYearIsTheNearest(t *testing.T) {
	assertHeadingDates(t, map[string]string{"18 décembre": "2026-12-18", "3 février": "2027-02-03"})
}

func TestBareWeekdayIsItsNextOccurrence(t *testing.T) {
	assertHeadingDates(t, map[string]string{"Mardi": "2027-01-12", "pour lundi": "2027-01-18"})
}

func TestWeekdayThatContradictsTheNumberIsAGuess(t *testing.T) {
	require.True(t, resolveHeading(t, "Mardi 13 janvier", monday).isGuessed)
}

func TestHeadingWhoseNumberWasNotReadIsAGuess(t *testing.T) {
	require.True(t, resolveHeading(t, "Vendredi février", monday).isGuessed)
}

func TestImpossibleDateIsMissing(t *testing.T) {
	require.Zero(t, resolveHeading(t, "31 février", monday))
}

func TestPagesAndExercisesAreNotHeadings(t *testing.T) {
	for _, text := range []string{"p 12/03", "ex 3/4", "à 4 sur le cahier", "12", "jeu", "mais aussi", "3.4", "12-13"} {
		_, isHeading := parseHeading(text)
		assert.False(t, isHeading, text)
	}
}

func TestDueDateIsCutFromTheTitle(t *testing.T) {
	for text, expected := range map[string]string{
		"ex 3 pour le 15/01":               "ex 3",
		"ex 3 (pour jeudi).":               "ex 3.",
		"pour demain : ex 3":               "ex 3",
		"DM à rendre le 15 janvier":        "DM à rendre",
		"contrôle jeudi sur les fractions": "contrôle sur les fractions",
		"interro le 18/01":                 "interro",
	} {
		_, rest, isFound := cutDueDate(text)
		assert.True(t, isFound, text)
		assert.Equal(t, expected, rest)
	}
}

func TestDateOfATopicIsNotADueDate(t *testing.T) {
	for _, text := range []string{
		"réviser pour le contrôle", "contrôle sur le 14 juillet 1789", "lire Vendredi ou la vie sauvage", "corriger le contrôle de lundi", "interro ex 3/4",
	} {
		_, _, isFound := cutDueDate(text)
		assert.False(t, isFound, text)
	}
}

func TestEveryNearDateSurvivesEveryFormat(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		today := monday.AddDate(0, 0, rapid.IntRange(0, 800).Draw(t, "todayOffset"))
		date := today.AddDate(0, 0, rapid.IntRange(-10, 40).Draw(t, "dueOffset"))
		weekday := frenchtext.FormatWeekday(date.Weekday())
		text := rapid.SampledFrom([]string{
			date.Format("02/01"), date.Format("pour le 2/1/2006"), weekday + date.Format(" 02.01"),
			fmt.Sprintf("%s %d %s", weekday, date.Day(), monthNames[date.Month()-1]),
			fmt.Sprintf("%s. %d %s", weekday[:3], date.Day(), monthNames[date.Month()-1]),
		}).Draw(t, "text")
		require.Equal(t, dueDate{date: date}, resolveHeading(t, text, today))
	})
}

func FuzzDateParsers(f *testing.F) {
	for _, seed := range []string{"Pour mardi 12 janvier 2027", "ex 3 (pour le 31/02/27)", "Semaine du 28 au 1er janvier", "contrôle après-demain"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		dates := calendar{today: monday}
		dates.readPageTitle(text)
		parsed, _ := parseHeading(text)
		written, rest, _ := cutDueDate(text)
		require.True(t, !utf8.ValidString(text) || (utf8.ValidString(rest) && utf8.ValidString(parsed.rest)))
		for _, date := range []writtenDate{parsed.date, written} {
			if due := dates.resolve(date, ""); date.day != 0 && !due.date.IsZero() {
				require.Equal(t, date.day, due.date.Day())
			}
		}
	})
}
