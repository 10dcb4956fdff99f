package homework

import (
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/scan"
)

func TestDateInTheLineOverridesTheHeading(t *testing.T) {
	requireRows(t, "Mardi 12 janvier\n~Maths : DM pour le 22/01", "2027-01-22|Mathématiques|homework|DM")
}

func TestNextClassComesFromTheTimetable(t *testing.T) {
	classes := []scan.UpcomingClass{{Subject: "Anglais", Date: monday.AddDate(0, 0, 1)}, {Subject: "Maths", Date: monday.AddDate(0, 0, 3)}}
	rows := parsePage("~Maths : ex 3 pour le prochain cours", scan.Request{UpcomingClasses: classes})
	require.Equal(t, []string{"2027-01-14|Mathématiques|homework|ex 3"}, formatRows(rows))
}

func TestNextClassWithoutATimetableIsFlaggedAndNotInvented(t *testing.T) {
	requireRows(t, "~Maths : ex 3 pour le prochain cours", "-|Mathématiques|homework|ex 3 ?")
}

func TestSubjectTakesTheStudentSpelling(t *testing.T) {
	rows := parsePage("Pour demain\nMathématiques : ex 3", scan.Request{Subjects: []string{"Maths"}})
	require.Equal(t, []string{"2027-01-12|Maths|homework|ex 3"}, formatRows(rows))
}

func TestUnknownSubjectIsKeptAsTextAndFlagged(t *testing.T) {
	requireRows(t, "Pour demain\nBreton : apprendre la chanson", "2027-01-12|Breton|homework|apprendre la chanson ?")
}

func TestSubjectMayBeNamedInsideTheTask(t *testing.T) {
	requireRows(t, "Jeudi 14\n~contrôle de maths", "2027-01-14|Mathématiques|test|contrôle de maths")
}

func TestEntryWithoutADateIsFlagged(t *testing.T) {
	requireRows(t, "~Maths : ex 3 p 12", "-|Mathématiques|homework|ex 3 p 12 ?")
}

func TestDoubtfulNumberFlagsTheRow(t *testing.T) {
	requireRows(t, "Jeudi 14\n~Maths : faire les exercices de la page ¿12", "2027-01-14|Mathématiques|homework|faire les exercices de la page 12 ?")
}

func TestUnreadableLineIsAFlaggedRowWithItsBox(t *testing.T) {
	rows := parsePage("Jeudi 14\n~¿vrm ¿ncw ¿oie", scan.Request{})
	require.Equal(t, []string{"2027-01-14|-|homework|vrm ncw oie ?"}, formatRows(rows))
	assert.Equal(t, scan.BoundingBox{Y: 2*linePitch - textHeight, Height: 2 * textHeight}, rows[0].BoundingBox)
}

func TestLongTitleIsCutAfterAWord(t *testing.T) {
	title := *parsePage("Jeudi 14\nMaths : "+strings.Repeat("lire ", 40), scan.Request{})[0].Title
	assert.LessOrEqual(t, utf8.RuneCountInString(title), maxTitleLength)
	assert.True(t, strings.HasSuffix(title, " lire…"))
}

func TestUnrelatedPagesHaveNoRows(t *testing.T) {
	for name, page := range map[string]string{
		"prose":        "Le marché du village\nChaque samedi, on y entend parler\nfrançais et italien.",
		"history":      "L'histoire de ce marché est longue. Un contrôle des poids avait lieu chaque lundi.",
		"menu":         "Lundi 11 janvier\nEntrée : carottes râpées\nPlat : poulet",
		"lesson":       "Histoire : la Révolution\nEn 1789, le royaume est en crise.",
		"blank agenda": "Mardi 19 janvier          Marius\n\n« Le savoir est une richesse. »",
		"timetable":    "Lundi\nMATHS\nPERROT J.\nANGLAIS\nTESSON N.\nSVT\nAUBRY L.\nLATIN\nROSSI J.\nEPS\nNOIROT P.",
	} {
		assert.Empty(t, formatRows(parsePage(page, scan.Request{})), name)
	}
}

func TestTitlesThatAnnounceATest(t *testing.T) {
	for _, title := range []string{
		"Contrôle fractions", "CONTROLE", "éval chap 3", "Evaluation", "interro", "Interrogation écrite", "DS n°3", "dst", "D.S.T. chap 2",
		"IE verbes", "bilan", "devoir surveillé", "brevet blanc", "Bac blanc", "réviser la leçon pour le contrôle",
		"finir la fiche pour l'éval", "ex 3 p 12 + interro", "contrôle, apporter le compas", "cantrôle", "réviser le test",
	} {
		assert.Equal(t, scan.RowTest, classifyTitle(title), title)
	}
}

func TestTitlesThatAreHomework(t *testing.T) {
	for _, title := range []string{
		"DM", "DM bilan", "devoir maison", "corriger le contrôle", "faire signer l'éval", "contrôle à faire signer", "pas d'interro",
		"contrôle annulé", "apprendre le bilan", "lire le texte sur le contrôle des naissances", "leçon sur l'évolution", "ex 3 p 12",
	} {
		assert.Equal(t, scan.RowHomework, classifyTitle(title), title)
	}
}

func FuzzParseRows(f *testing.F) {
	f.Add("Mardi 19 janvier\n~Maths : ex 3 p 12\n  ~+ interro pour le 22/01")
	f.Add("Date   Matière   Devoirs\n\n14/01   SVT   Chapitre 2")
	f.Add("Semaine du 25 au 29 janvier\nLundi      Jeudi\n- FRANCAIS\n~¿ex ¿")
	f.Fuzz(func(t *testing.T, page string) {
		const maxPageLength = 600
		if len(page) > maxPageLength || !utf8.ValidString(page) {
			return
		}
		for _, row := range parsePage(page, scan.Request{}) {
			require.True(t, row.Confidence >= 0 && row.Confidence <= 1, "confidence %v", row.Confidence)
			if row.Subject == nil || row.Title == nil || row.DueDate == nil {
				require.Less(t, row.Confidence, scan.FlagThreshold)
				continue
			}
			require.True(t, utf8.ValidString(*row.Title) && utf8.RuneCountInString(*row.Title) <= maxTitleLength, "title %q", *row.Title)
			_, err := time.Parse(time.DateOnly, *row.DueDate)
			require.NoError(t, err)
		}
	})
}

func TestExerciseNumberIsNotASubject(t *testing.T) {
	requireRows(t, "Jeudi 14\nHISTOIRE\nN°51 page 147", "2027-01-14|Histoire-Géographie|homework|N°51 page 147")
}

func TestPageNumberIsEnoughOfAnInstruction(t *testing.T) {
	requireRows(t, "~Maths : 12 et 13 p. 45", "-|Mathématiques|homework|12 et 13 p. 45 ?")
}
