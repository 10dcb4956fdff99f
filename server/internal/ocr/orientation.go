package ocr

import (
	"context"
	"image"
	"slices"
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
	decoded, err := raster.Decode(photo)
	if err != nil {
		return nil, err
	}
	page := raster.NewPage(decoded)
	ink := raster.RemoveRules(page.Ink)
	if raster.IsSideways(ink) {
		page = page.Rotate(1)
		ink = raster.RemoveRules(page.Ink)
	}
	isUpsideDown, err := reader.isUpsideDown(ctx, raster.FindTextLines(ink))
	if err != nil {
		return nil, err
	}
	if isUpsideDown {
		page = page.Rotate(2)
	}
	return page, nil
}

func (reader *Reader) isUpsideDown(ctx context.Context, lines []raster.TextLine) (bool, error) {
	lines = slices.Clone(lines)
	slices.SortStableFunc(lines, func(left, right raster.TextLine) int { return right.Bounds.Dx() - left.Bounds.Dx() })
	var crops []*image.Gray
	for _, line := range lines[:min(len(lines), probeLineCount)] {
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
