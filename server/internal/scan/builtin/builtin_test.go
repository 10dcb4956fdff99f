package builtin

import (
	"image"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/ocr"
	"buvard/server/internal/raster"
	"buvard/server/internal/raster/rastertest"
	"buvard/server/internal/scan"
)

// minTitleSimilarity allows the handwriting recogniser one wrong character in ten.
const minTitleSimilarity = 0.9

// homeworkRow is the part of a scan.Row that does not depend on the photo's geometry.
type homeworkRow struct {
	dueDate, subject string
	rowType          scan.RowType
	title            string
}

func readPhoto(t *testing.T, name string) []byte {
	t.Helper()
	photo, err := os.ReadFile("testdata/" + name)
	require.NoError(t, err)
	return photo
}

func decodePhoto(t *testing.T, name string) image.Image {
	t.Helper()
	decoded, err := raster.Decode(readPhoto(t, name))
	require.NoError(t, err)
	return decoded
}

func extractRows(t *testing.T, documentType scan.DocumentType, photo []byte) ([]scan.Row, error) {
	t.Helper()
	reader, err := ocr.NewReader()
	require.NoError(t, err)
	referenceDate := time.Date(2027, time.January, 11, 0, 0, 0, 0, time.UTC)
	return NewExtractor(reader).ExtractRows(t.Context(), scan.Request{Photo: photo, DocumentType: documentType, ReferenceDate: referenceDate})
}

func extractHomework(t *testing.T, photo []byte) []homeworkRow {
	t.Helper()
	rows, err := extractRows(t, scan.DocumentHomework, photo)
	require.NoError(t, err)
	var homework []homeworkRow
	for _, row := range rows {
		require.True(t, row.DueDate != nil && row.Subject != nil && row.Title != nil, "incomplete row %+v", row)
		homework = append(homework, homeworkRow{*row.DueDate, *row.Subject, row.Type, *row.Title})
	}
	return homework
}

func requireHomework(t *testing.T, expected, actual []homeworkRow) {
	t.Helper()
	require.Len(t, actual, len(expected))
	foldTitle := func(row homeworkRow) string { return strings.Join(frenchtext.FoldWords(row.title), " ") }
	for index, row := range actual {
		if frenchtext.ComputeSimilarity(foldTitle(row), foldTitle(expected[index])) >= minTitleSimilarity {
			row.title = expected[index].title
		}
		assert.Equal(t, expected[index], row)
	}
}

func TestPrintedListIsRead(t *testing.T) {
	t.Parallel()
	requireHomework(t, []homeworkRow{
		{"2027-01-18", "Éducation musicale", scan.RowTest, "Évaluation chapitre 4 : revoir le cours et les exercices corrigés en classe."},
		{"2027-01-18", "EPS", scan.RowHomework, "tenue de sport"},
		{"2027-01-18", "Français", scan.RowTest, "Contrôle sur Molière."},
		{"2027-01-20", "SVT", scan.RowHomework, "Faire signer le contrôle."},
		{"2027-01-20", "Histoire-Géographie", scan.RowHomework, "Exercices 42 et 43 page 117"},
		{"2027-01-20", "EPS", scan.RowHomework, "affaires de piscine"},
		{"2027-01-22", "Histoire-Géographie", scan.RowHomework, "DM n°6 à rendre sur copie double."},
		{"2027-01-22", "EPS", scan.RowHomework, "affaires de piscine"},
	}, extractHomework(t, readPhoto(t, "printed-list.jpg")))
}

func TestHandwrittenDayIsRead(t *testing.T) {
	t.Parallel()
	requireHomework(t, []homeworkRow{
		{"2027-01-21", "Français", scan.RowHomework, "DM à rendre"},
		{"2027-01-21", "Histoire-Géographie", scan.RowHomework, "ex 23 et 24 p 104"},
		{"2027-01-21", "Allemand", scan.RowHomework, "apprendre la leçon sur le datif + ex 14 p 150"},
		{"2027-01-21", "Mathématiques", scan.RowHomework, "corriger l'éval"},
	}, extractHomework(t, readPhoto(t, "agenda-day.jpg")))
}

func TestHandwrittenWeekGivesEachEntryItsDay(t *testing.T) {
	t.Parallel()
	subjectsByDate := map[string][]string{}
	for _, row := range extractHomework(t, readPhoto(t, "agenda-week.jpg")) {
		subjectsByDate[row.dueDate] = append(subjectsByDate[row.dueDate], row.subject)
	}
	require.Equal(t, map[string][]string{
		"2027-01-18": {"Anglais", "Français", "EPS"},
		"2027-01-19": {"Allemand"},
		"2027-01-20": {"Mathématiques"},
		"2027-01-21": {"EMC"},
		"2027-01-22": {"Allemand", "Mathématiques", "EPS"},
	}, subjectsByDate)
}

func TestQuarterTurnSavedAsPNGGivesTheSameRows(t *testing.T) {
	t.Parallel()
	turned := imaging.Rotate90(decodePhoto(t, "agenda-day.jpg"))
	require.Equal(t, extractHomework(t, readPhoto(t, "agenda-day.jpg")), extractHomework(t, rastertest.EncodePNG(t, turned)))
}

func TestExifOrientationGivesTheSameRows(t *testing.T) {
	t.Parallel()
	const rotatedClockwise = 6
	stored := imaging.Rotate90(decodePhoto(t, "agenda-day.jpg"))
	requireHomework(t, extractHomework(t, readPhoto(t, "agenda-day.jpg")), extractHomework(t, rastertest.EncodeJPEG(t, stored, rotatedClockwise)))
}

func TestBadPhotoIsRefusedForEitherDocument(t *testing.T) {
	t.Parallel()
	for _, documentType := range []scan.DocumentType{scan.DocumentHomework, scan.DocumentTimetable} {
		_, err := extractRows(t, documentType, readPhoto(t, "agenda-day.jpg")[:5000])
		assert.ErrorIs(t, err, raster.ErrCorruptImage, documentType)
	}
}

func TestUnknownDocumentTypeIsRefused(t *testing.T) {
	t.Parallel()
	_, err := extractRows(t, "receipt", nil)
	require.ErrorContains(t, err, `"receipt"`)
}
