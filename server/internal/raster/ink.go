package raster

import (
	"image"
	"slices"
)

const (
	// strokeRadius is half of the thickest stroke that counts as ink and not as a fill.
	strokeRadius = 15
	// minBackground keeps sensor noise in black areas from turning into ink.
	minBackground = 48
)

// extractInk divides each pixel by its local background, which removes shadows and fills. Areas of
// light text on a dark ground are inverted first.
func extractInk(gray *image.Gray) *image.Gray {
	ink := DivideByBackground(gray)
	if isLight := findLightText(gray); slices.Contains(isLight.Pix, white) {
		lightInk := DivideByBackground(InvertGray(gray))
		for y := range ink.Rect.Dy() {
			row, lightRow := getRow(ink, y), getRow(lightInk, y)
			blocks := getRow(isLight, y/polarityBlockSide)
			for x := range row {
				if blocks[x/polarityBlockSide] != 0 {
					row[x] = lightRow[x]
				}
			}
		}
	}
	return ink
}

// DivideByBackground returns the dark strokes of gray on white, without its shadows and fills.
// gray must have contiguous rows, which a sub-image does not.
func DivideByBackground(gray *image.Gray) *image.Gray {
	var reciprocals [white + 1]int
	for level := range reciprocals {
		reciprocals[level] = white << 16 / max(level, minBackground)
	}
	ink := CloseGray(gray, strokeRadius, strokeRadius)
	for index, background := range ink.Pix {
		ink.Pix[index] = uint8(white - int(background-gray.Pix[index])*reciprocals[background]>>16)
	}
	// The background follows the peaks of the noise, so blank paper is slightly grey until stretched.
	paperLevel := max(computeHistogram(ink).findQuantile(0.35, white), white/2)
	stretchLevels(ink, 0, paperLevel)
	return ink
}

// stretchLevels maps blackLevel to black and whiteLevel to white, in place.
func stretchLevels(target *image.Gray, blackLevel, whiteLevel int) {
	var levels [white + 1]uint8
	for level := range levels {
		levels[level] = uint8(min(max((level-blackLevel)*white/(whiteLevel-blackLevel), 0), white))
	}
	for index, value := range target.Pix {
		target.Pix[index] = levels[value]
	}
}
