package chapter

import (
	"slices"
	"strings"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/model"
	"buvard/server/internal/ocr"
)

const (
	// minLineConfidence is the confidence under which a line waits for the student's correction.
	minLineConfidence = 0.6
	// paragraphSpacingRatio is how many times the usual line spacing separates two paragraphs.
	paragraphSpacingRatio = 1.5
)

// applyReading returns page with the text of lines. An uncertain line is set aside and leaves an
// empty line, so that the sentences around it are not joined into one that the lesson never held.
func applyReading(page model.ChapterPage, lines []ocr.Line) model.ChapterPage {
	page.Status, page.UncertainLines = model.PageReady, []apitypes.UncertainLine{}
	paragraphSpacing := paragraphSpacingRatio * measureLineSpacing(lines)
	var texts []string
	for index, line := range lines {
		if index > 0 && line.BoundingBox.Y-lines[index-1].BoundingBox.Y > paragraphSpacing {
			texts = append(texts, "")
		}
		text := collapseSpaces(line.Text)
		if line.Confidence < minLineConfidence || text == "" {
			box := line.BoundingBox
			page.Status = model.PageNeedsCorrection
			page.UncertainLines = append(page.UncertainLines, apitypes.UncertainLine{
				Index:       len(texts),
				Text:        text,
				BoundingBox: apitypes.BoundingBox{X: box.X, Y: box.Y, Width: box.Width, Height: box.Height},
			})
			text = ""
		}
		texts = append(texts, text)
	}
	page.Text = strings.Join(texts, "\n")
	return page
}

// applyCorrections returns page with its corrections in its text. The other uncertain lines stay
// aside, and no longer hold the generation back.
func applyCorrections(page model.ChapterPage, corrections []apitypes.LineCorrection) model.ChapterPage {
	correctedTexts := map[int]string{}
	for _, correction := range corrections {
		if correction.PageID == page.ID {
			correctedTexts[correction.Index] = correction.Text
		}
	}
	texts := strings.Split(page.Text, "\n")
	remainingLines := []apitypes.UncertainLine{}
	for _, line := range page.UncertainLines {
		if text, isCorrected := correctedTexts[line.Index]; isCorrected {
			texts[line.Index] = collapseSpaces(text)
		} else {
			remainingLines = append(remainingLines, line)
		}
	}
	page.Status, page.Text, page.UncertainLines = model.PageReady, strings.Join(texts, "\n"), remainingLines
	return page
}

// measureLineSpacing returns the median distance from one line down to the next.
func measureLineSpacing(lines []ocr.Line) float64 {
	var spacings []float64
	for index := 1; index < len(lines); index++ {
		previous := lines[index-1].BoundingBox
		// Cells of one row, and the top of a second column, say nothing about the spacing.
		if spacing := lines[index].BoundingBox.Y - previous.Y; spacing > previous.Height/2 {
			spacings = append(spacings, spacing)
		}
	}
	if len(spacings) == 0 {
		return 1
	}
	slices.Sort(spacings)
	return spacings[len(spacings)/2]
}

// collapseSpaces keeps text on one line, which the indices of the uncertain lines rely on.
func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
