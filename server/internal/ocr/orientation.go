package ocr

import (
	"context"
	"image"
	"unicode"

	"buvard/server/internal/raster"
)

const (
	// probeLineCount is the number of lines that are read both ways up.
	probeLineCount = 5
	// maxProbeElongation cuts a probe line to this many times its height.
	maxProbeElongation = 9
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
	isUpsideDown, err := reader.isUpsideDown(ctx, lines)
	if err != nil {
		return nil, nil, err
	}
	if isUpsideDown {
		page = page.Rotate(2)
		lines = raster.FindTextLines(raster.RemoveRules(page.Ink))
	}
	return page, lines, nil
}

func (reader *Reader) isUpsideDown(ctx context.Context, lines []raster.TextLine) (bool, error) {
	var crops []*image.Gray
	for _, line := range keepWidest(lines, probeLineCount) {
		height := line.Bounds.Dy()
		crop := line.Image.SubImage(image.Rect(0, 0, maxProbeElongation*height, height)).(*image.Gray)
		crops = append(crops, crop, raster.RotateHalfTurn(crop))
	}
	readings, err := readPrint(ctx, crops)
	if err != nil {
		return false, err
	}
	var scores [2]float64
	for index, reading := range readings {
		scores[index%2] += scoreLegibility(reading)
	}
	return scores[1] > scores[0], nil
}

// scoreLegibility counts the letters of a reading, weighted to favour confident words.
func scoreLegibility(reading Reading) float64 {
	score := 0.0
	for _, word := range reading.Words {
		for _, character := range word.Text {
			if unicode.IsLetter(character) {
				score += word.Confidence * word.Confidence * word.Confidence
			}
		}
	}
	return score
}
