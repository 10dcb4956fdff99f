package homework

import (
	"fmt"
	"image"
	"regexp"
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"buvard/server/internal/ocr"
	"buvard/server/internal/scan"
)

// monday is the reference date of the tests.
var monday = time.Date(2027, time.January, 11, 0, 0, 0, 0, time.UTC)

const (
	characterWidth = 12
	linePitch      = 36
	textHeight     = 12
	pageWidth      = 70 * characterWidth
)

var (
	fragmentPattern = regexp.MustCompile(`\S+( \S+)*`)
	wordPattern     = regexp.MustCompile(`\S+`)
)

// layOut turns a drawing of a page into fragments. Two spaces or more separate fragments. One that
// starts with "~" is handwritten, and a word that holds "¿" is read with a low confidence.
func layOut(page string) []ocr.Fragment {
	var fragments []ocr.Fragment
	for lineIndex, line := range strings.Split(page, "\n") {
		getColumn := func(offset int) int { return characterWidth * utf8.RuneCountInString(line[:offset]) }
		for _, bounds := range fragmentPattern.FindAllStringIndex(line, -1) {
			left, centre := getColumn(bounds[0]), (lineIndex+1)*linePitch
			var words []ocr.Word
			for _, span := range wordPattern.FindAllStringIndex(line[bounds[0]:bounds[1]], -1) {
				start, end := bounds[0]+span[0], bounds[0]+span[1]
				word := ocr.Word{Text: strings.Trim(line[start:end], "~¿"), Confidence: 0.95, Left: getColumn(start) - left, Right: getColumn(end) - left}
				if strings.Contains(line[start:end], "¿") {
					word.Confidence = 0.2
				}
				words = append(words, word)
			}
			fragments = append(fragments, ocr.Fragment{
				Reading:    ocr.NewReading(words, line[bounds[0]] == '~'),
				Bounds:     image.Rect(left, centre-textHeight, getColumn(bounds[1]), centre+textHeight),
				Centre:     centre,
				TextHeight: textHeight,
			})
		}
	}
	return fragments
}

func parsePage(page string, request scan.Request) []scan.Row {
	request.ReferenceDate = monday
	return parseRows(layOut(page), pageWidth, request, func(area image.Rectangle) scan.BoundingBox {
		return scan.BoundingBox{Y: float64(area.Min.Y), Height: float64(area.Dy())}
	})
}

// formatRows writes each row as "date|subject|type|title", followed by " ?" when it is flagged.
func formatRows(rows []scan.Row) []string {
	format := func(field *string) string {
		if field == nil {
			return "-"
		}
		return *field
	}
	var lines []string
	for _, row := range rows {
		line := fmt.Sprintf("%s|%s|%s|%s", format(row.DueDate), format(row.Subject), row.Type, format(row.Title))
		if row.Confidence < scan.FlagThreshold {
			line += " ?"
		}
		lines = append(lines, line)
	}
	return lines
}

func requireRows(t *testing.T, page string, expected ...string) {
	t.Helper()
	require.Equal(t, expected, formatRows(parsePage(page, scan.Request{})))
}

func TestPageHeadingIsTheDueDate(t *testing.T) {
	requireRows(t, `
Mardi 19 janvier                                        Marius
                                                     Semaine 3
~Maths : ex 3 p 12
~Angl : interro de vocabulaire`,
		"2027-01-19|Mathématiques|homework|ex 3 p 12",
		"2027-01-19|Anglais|test|interro de vocabulaire")
}

func TestSubjectMayStandInTheMargin(t *testing.T) {
	requireRows(t, `
Jeudi 4 février
~SVT        ~apprendre la leçon sur la cellule +
            ~ex 33 p 158
~HG         ~carte à finir`,
		"2027-02-04|SVT|homework|apprendre la leçon sur la cellule + ex 33 p 158",
		"2027-02-04|Histoire-Géographie|homework|carte à finir")
}

func TestSubjectAloneOnItsLineCoversEachBullet(t *testing.T) {
	requireRows(t, `
Jeudi 14 janvier
~Français :
  ~- lire le chapitre 2
  ~- contrôle de conjugaison`,
		"2027-01-14|Français|homework|lire le chapitre 2",
		"2027-01-14|Français|test|contrôle de conjugaison")
}

func TestWrappedWordIsNotASubject(t *testing.T) {
	requireRows(t, `
Jeudi 14 janvier
~EPS : apporter une gourde et la tenue de
~sport`,
		"2027-01-14|EPS|homework|apporter une gourde et la tenue de sport")
}

func TestWrappedDateIsNotAHeading(t *testing.T) {
	requireRows(t, `
Jeudi 14 janvier
Français : rédaction à préparer au propre pour le
mardi 19 janvier
SVT : lire la page 12`,
		"2027-01-19|Français|homework|rédaction à préparer au propre",
		"2027-01-14|SVT|homework|lire la page 12")
}

func TestWeekOverTwoPagesIsReadPageByPage(t *testing.T) {
	requireRows(t, `
Mars 2027
Lundi 29                  Gladys    Jeudi 1                   Hugues
~Fr : DM à rendre                   ~EMC : éval chap 4

Mardi 30                            Vendredi 2
~Maths : ex 4 p 8                   ~PC : finir le TP`,
		"2027-03-29|Français|homework|DM à rendre",
		"2027-03-30|Mathématiques|homework|ex 4 p 8",
		"2027-04-01|EMC|test|éval chap 4",
		"2027-04-02|Physique-Chimie|homework|finir le TP")
}

func TestHeadingMayBeSplitIntoParts(t *testing.T) {
	requireRows(t, `
      VENDREDI
22    janvier

~Maths : ex 3`,
		"2027-01-22|Mathématiques|homework|ex 3")
}

func TestWeekTitleDatesBareWeekdays(t *testing.T) {
	requireRows(t, `
Semaine du 25 au 29 janvier
Lundi
Maths : ex 3`,
		"2027-01-25|Mathématiques|homework|ex 3")
}

func TestLabelsOfSchoolSoftwareAreIgnored(t *testing.T) {
	requireRows(t, `
18:42
Travail à faire                                Vue chronologique
Pour mardi 12 janvier
  ED.PHYSIQUE & SPORT.                                Non Fait D
  Donné le 06/01 [6 Jours]
  affaires de piscine
  ANGLAIS LV1 - Mme ROUX                            J'ai terminé
  Évaluation chapitre 4 : revoir le cours.
  fiche-revision.pdf
Accueil      Notes      Devoirs      Messagerie`,
		"2027-01-12|EPS|homework|affaires de piscine",
		"2027-01-12|Anglais|test|Évaluation chapitre 4 : revoir le cours.")
}

func TestTableWithCentredCellsIsReadByRow(t *testing.T) {
	requireRows(t, `
Matière       Travail à faire                 Pour le

              Lire le document page 12 et
Histoire      répondre aux questions en       15/01
              faisant des phrases.

Maths         Contrôle                        18/01`,
		"2027-01-15|Histoire-Géographie|homework|Lire le document page 12 et répondre aux questions en faisant des phrases.",
		"2027-01-18|Mathématiques|test|Contrôle")
}

func TestMergedDateCellCoversTheRowsBelowIt(t *testing.T) {
	requireRows(t, `
Date         Matière      Devoirs        Type

Jeudi 14     SVT          Chapitre 2     Contrôle

             Latin        Version 4      Exercice`,
		"2027-01-14|SVT|test|Chapitre 2",
		"2027-01-14|Latin|homework|Version 4")
}

func TestListBySubjectDatesEachTask(t *testing.T) {
	requireRows(t, `
Espagnol
- Pour le 14/01 : apprendre les verbes
- Pour le 21/01 : évaluation

Bon courage à tous !`,
		"2027-01-14|Espagnol|homework|apprendre les verbes",
		"2027-01-21|Espagnol|test|évaluation")
}

func TestDateUnderAnEntryBelongsToIt(t *testing.T) {
	requireRows(t, `
~Maths : ex 3 p 12
   ~pour jeudi
~SVT : lire p 40
   ~pour demain`,
		"2027-01-14|Mathématiques|homework|ex 3 p 12",
		"2027-01-12|SVT|homework|lire p 40")
}

func TestShortCellUnderACentredHeaderStaysInItsColumn(t *testing.T) {
	requireRows(t, `
       Matière           Date                  Devoirs

SES                     15/01     Ex 3`,
		"2027-01-15|SES|homework|Ex 3")
}

func TestPageMonthWinsOverTheNextWithTheSameWeekday(t *testing.T) {
	requireRows(t, "Février 2027\nLundi 1\n~Maths : ex 3", "2027-02-01|Mathématiques|homework|ex 3")
}

func TestClosingWordsAreNotPartOfTheLastBullet(t *testing.T) {
	requireRows(t, `
Jeudi 14
Espagnol
- apprendre les verbes irréguliers du passé simple
- DST
Bon courage !`,
		"2027-01-14|Espagnol|homework|apprendre les verbes irréguliers du passé simple",
		"2027-01-14|Espagnol|test|DST")
}

func TestLowerCaseSubjectOpensAnEntry(t *testing.T) {
	requireRows(t, `
Jeudi 14
~Allemand :
~relire le cours
~techno :
~ex 50
~fr faire signer le mot`,
		"2027-01-14|Allemand|homework|relire le cours",
		"2027-01-14|Technologie|homework|ex 50",
		"2027-01-14|Français|homework|faire signer le mot")
}

func TestBadgeBesideTheSubjectOpensItsDescription(t *testing.T) {
	requireRows(t, `
Jeudi 14
FRANÇAIS        Interrogation
Les accords du participe`,
		"2027-01-14|Français|test|Interrogation Les accords du participe")
}

func TestHoursInTheMarginAreIgnored(t *testing.T) {
	requireRows(t, `
Jeudi 14
8h-9h   ~Maths   ~ex 3 p 12
10h     ~SVT     ~contrôle`,
		"2027-01-14|Mathématiques|homework|ex 3 p 12",
		"2027-01-14|SVT|test|contrôle")
}

func TestNothingToDoIsNoRow(t *testing.T) {
	requireRows(t, "Jeudi 14\n~Maths : ex 3\n~SVT : rien", "2027-01-14|Mathématiques|homework|ex 3")
}
