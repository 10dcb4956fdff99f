package ocr

import (
	"image"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/raster"
)

func TestTesseractWordsGoToTheirCrop(t *testing.T) {
	crop := image.NewGray(image.Rect(0, 0, 200, 2*tesseractLineHeight))
	output := "level\tpage_num\tblock\tpar\tline\tword\tleft\ttop\twidth\theight\tconf\ttext\n" +
		"4\t2\t1\t1\t1\t0\t12\t0\t90\t40\t-1\t\n" +
		"5\t2\t1\t1\t1\t1\t22\t0\t40\t40\t90\tMaths\n"
	readings := parseTSV(output, []*image.Gray{crop, crop})
	assert.Empty(t, readings[0].Words)
	assert.Equal(t, []Word{{Text: "Maths", Confidence: 0.9, Left: 20, Right: 100}}, readings[1].Words)
}

func TestMisreadCapitalOfAnArticleIsLowered(t *testing.T) {
	for text, expected := range map[string]string{
		"est La plus petite":      "est la plus petite",
		"lire La Fontaine":        "lire La Fontaine",
		"du vivant. La membrane":  "du vivant. La membrane",
		"Les volcans et Les mers": "Les volcans et les mers",
	} {
		var words []Word
		for field := range strings.FieldsSeq(text) {
			words = append(words, Word{Text: field})
		}
		assert.Equal(t, expected, NewReading(lowerArticles(words), false).Text)
	}
}

func newFragment(left, right, centre, drop int) Fragment {
	return Fragment{Bounds: image.Rect(left, centre-15, right, centre+15), Centre: centre, Drop: drop, TextHeight: 12}
}

func TestRowFollowsASlopingLine(t *testing.T) {
	first, second, below := newFragment(0, 400, 100, 24), newFragment(440, 840, 126, 24), newFragment(0, 400, 140, 24)
	require.Equal(t, [][]Fragment{{first, second}, {below}}, GroupRows([]Fragment{below, second, first}))
}

func TestStackedFragmentsAreSeparateRows(t *testing.T) {
	require.Len(t, GroupRows([]Fragment{newFragment(0, 400, 100, 0), newFragment(10, 300, 114, 0)}), 2)
}

func TestPupilAnswerBesidePrintIsItsOwnLine(t *testing.T) {
	question, answer := newFragment(0, 400, 100, 0), newFragment(520, 800, 100, 0)
	question.Confidence, answer.IsHandwritten = 0.95, true
	require.Len(t, joinSameScript([]Fragment{question, answer}), 2)
}

func TestClutteredPhotoKeepsOnlyLongLinesOnPaper(t *testing.T) {
	writing := raster.TextLine{Bounds: image.Rect(0, 0, 400, 30)}
	blob := raster.TextLine{Bounds: image.Rect(0, 0, 60, 30)}
	grain := raster.TextLine{Bounds: image.Rect(0, 0, 900, 30), IsOnTexture: true}
	lines := append(slices.Repeat([]raster.TextLine{blob, grain}, maxLineCount), writing)
	require.Equal(t, []raster.TextLine{writing}, limitLines(lines))
}
