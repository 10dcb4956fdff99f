package chapter

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/model"
	"buvard/server/internal/ocr"
	"buvard/server/internal/raster"
)

func buildLine(text string, top, confidence float64) ocr.Line {
	return ocr.Line{Text: text, Confidence: confidence, BoundingBox: raster.BoundingBox{Y: top, Height: 0.02}}
}

func TestWideSpacingStartsAParagraph(t *testing.T) {
	lines := []ocr.Line{buildLine("a", 0.1, 1), buildLine("b", 0.15, 1), buildLine("c", 0.25, 1), buildLine("d", 0.3, 1)}

	assert.Equal(t, "a\nb\n\nc\nd", applyReading(model.ChapterPage{}, lines).Text)
}

func TestUncertainLineSeparatesItsNeighbours(t *testing.T) {
	lines := []ocr.Line{buildLine("a", 0.1, 1), buildLine("b", 0.15, 0.3), buildLine("c", 0.2, 1)}

	assert.Equal(t, "a\n\nc", applyReading(model.ChapterPage{}, lines).Text)
}

func TestUnreadableLineIsKeptForCorrection(t *testing.T) {
	page := applyReading(model.ChapterPage{}, []ocr.Line{buildLine("", 0.1, 1)})

	assert.Len(t, page.UncertainLines, 1)
}

func TestCorrectingEveryLineInAnyOrderGivesTheWholePage(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		var lines []ocr.Line
		var expectedWords []string
		for index := range rapid.IntRange(1, 20).Draw(t, "lineCount") {
			word := fmt.Sprint("word", index)
			lines = append(lines, buildLine(word, rapid.Float64Range(0, 1).Draw(t, "top"), rapid.Float64Range(0, 1).Draw(t, "confidence")))
			expectedWords = append(expectedWords, word)
		}
		page := applyReading(model.ChapterPage{}, lines)

		for _, line := range rapid.Permutation(page.UncertainLines).Draw(t, "order") {
			assert.NotContains(t, strings.Fields(page.Text), line.Text)
			page = applyCorrections(page, []apitypes.LineCorrection{{Index: line.Index, Text: "\n" + line.Text + "\n"}})
		}

		assert.Equal(t, expectedWords, strings.Fields(page.Text))
	})
}
