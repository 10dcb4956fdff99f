package homework

import (
	"image"
	"image/color"
	"image/draw"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"buvard/server/internal/handwriting"
	"buvard/server/internal/ocr"
	"buvard/server/internal/raster/rastertest"
)

// misread returns a handwritten fragment whose ink shows written, but whose text is the doubtful
// read, which must have as many words.
func misread(t *testing.T, written, read string) ocr.Fragment {
	t.Helper()
	sheet := rastertest.NewSheet(t, color.White)
	sheet.Write(10, 24, color.Black, written)
	crop := image.NewGray(image.Rect(0, 0, 400, 36))
	draw.Draw(crop, crop.Rect, sheet, image.Point{}, draw.Src)
	recognizer, err := handwriting.Load()
	require.NoError(t, err)
	result := recognizer.RecognizeLine(crop)

	texts := strings.Fields(read)
	require.Len(t, result.Words, len(texts))
	words := make([]ocr.Word, len(texts))
	for index, word := range result.Words {
		words[index] = ocr.Word{Text: texts[index], Confidence: 0.3, Left: word.Left, Right: word.Right}
	}
	fragment := ocr.Fragment{Reading: ocr.NewReading(words, true), Bounds: crop.Rect, TextHeight: textHeight}
	fragment.Handwriting = &result
	return fragment
}

func TestMisreadHeadingBecomesTheDateThatTheInkShows(t *testing.T) {
	fragment := correctHeading(misread(t, "Vendredi 22 janvier", "Vendradi 72 jamrer"), monday)
	require.Equal(t, "vendredi 22 janvier", fragment.Text)
}

func TestMisreadKeywordBecomesTheAgendaWordThatTheInkShows(t *testing.T) {
	fragment := newSubjectFinder(nil).correctWords(misread(t, "grand contrôle", "grand cauliete"))
	require.Equal(t, "grand contrôle", fragment.Text)
}

func TestMisreadSubjectBecomesTheSubjectThatTheInkShows(t *testing.T) {
	found, _ := findLabel(newSubjectFinder(nil), newTextLine([]ocr.Fragment{misread(t, "Espagnol verbes", "Cquoque verbes")}))
	require.Equal(t, []string{"Espagnol", "verbes"}, []string{found.Name, found.rest})
}

func TestOrdinaryWordIsNotForcedIntoASubject(t *testing.T) {
	_, isFound := findLabel(newSubjectFinder(nil), newTextLine([]ocr.Fragment{misread(t, "nouvelle chanson", "nouvelle chanson")}))
	require.False(t, isFound)
}
