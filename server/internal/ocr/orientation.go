package ocr

import (
	"context"
	"image"
	"math"
	"unicode/utf8"

	"buvard/server/internal/handwriting"
	"buvard/server/internal/raster"
)

const (
	// maxProbeLineCount is the number of lines that may be read both ways up.
	maxProbeLineCount = 10
	// decisiveLead is the difference in legible letters that settles which way is up.
	decisiveLead = 20
	// maxProbeElongation cuts a probe line to this many times its height.
	maxProbeElongation = 12
)

// PreparePage decodes a JPEG or PNG photo and returns its page, flat and upright. It returns the
// errors of raster.Decode for a bad photo.
func (reader *Reader) PreparePage(ctx context.Context, photo []byte) (*raster.Page, error) {
	page, _, err := reader.findUprightLines(ctx, photo)
	return page, err
}

func (reader *Reader) findUprightLines(ctx context.Context, photo []byte) (*raster.Page, []raster.TextLine, error) {
	decoded, err := raster.Decode(photo)
	if err != nil {
		return nil, nil, err
	}
	page := raster.NewPage(decoded)
	ink := raster.RemoveRules(page.Ink)
	if raster.IsSideways(ink) {
		page = page.Rotate(1)
		ink = raster.RemoveRules(page.Ink)
	}
	lines := raster.FindTextLines(ink)
	if err := ctx.Err(); err != nil {
		return nil, nil, err
	}
	if reader.isUpsideDown(lines) {
		page = page.Rotate(2)
		lines = raster.FindTextLines(raster.RemoveRules(page.Ink))
	}
	return page, lines, nil
}

// isUpsideDown reads the widest lines both ways up, until one way is clearly more legible. The
// handwriting recogniser reads print well enough for that, and starts no process.
func (reader *Reader) isUpsideDown(lines []raster.TextLine) bool {
	lead := 0.0
	for _, line := range keepWidest(lines, maxProbeLineCount) {
		height := line.Bounds.Dy()
		crop := line.Image.SubImage(image.Rect(0, 0, maxProbeElongation*height, height)).(*image.Gray)
		lead += scoreLegibility(reader.recognizer.RecognizeLine(raster.RotateHalfTurn(crop))) -
			scoreLegibility(reader.recognizer.RecognizeLine(crop))
		if math.Abs(lead) >= decisiveLead {
			break
		}
	}
	return lead > 0
}

// scoreLegibility counts the letters of the confident words. Short words do not count, since many
// read as well upside down.
func scoreLegibility(result handwriting.Result) float64 {
	const minWordLength = 3
	score := 0.0
	for _, word := range result.Words {
		if length := utf8.RuneCountInString(word.Text); length >= minWordLength {
			score += float64(length) * word.Confidence * word.Confidence
		}
	}
	return score
}
