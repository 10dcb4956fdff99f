package raster

import (
	"image"
	"slices"
)

const (
	// edgeWidth is the soft edge of a stroke, which lies outside its binarised shape.
	edgeWidth = 2
	// heightPerScale converts the vertical deviation of a glyph to the height of a lower-case letter.
	heightPerScale = 3
	// maxFaintDarkness is the darkness under which a line is faint.
	maxFaintDarkness = 64
	// maxPaperDarkness is above the noise of paper in a shadow.
	maxPaperDarkness = 8
)

// drawMask returns an image of bounds that is white on the components and within radius of them.
func drawMask(bounds image.Rectangle, components []Component, radius int) *image.Gray {
	mask := image.NewGray(bounds)
	for _, component := range components {
		for _, run := range component.Runs {
			fillWhite(mask, image.Rect(run.Left, run.Y, run.Right, run.Y+1))
		}
	}
	mask = dilateGray(mask, radius, radius)
	mask.Rect = bounds
	return mask
}

// render copies the chain's strokes from ink, with the hairlines around them that fell under the
// threshold. allStrokes masks the strokes of the whole page, so that those of others stay out.
func (chain *glyphChain) render(ink, allStrokes *image.Gray) TextLine {
	components, bounds := slices.Clone(chain.marks), chain.bounds
	for _, mark := range chain.marks {
		bounds = bounds.Union(mark.Bounds)
	}
	var centreSum, scaleSum, totalArea float64
	for _, member := range chain.glyphs {
		components = append(components, member.Component)
		area := float64(member.Area)
		centreSum, scaleSum, totalArea = centreSum+area*member.centre, scaleSum+area*member.scale, totalArea+area
	}
	line := TextLine{Centre: int(centreSum / totalArea), TextHeight: int(heightPerScale * scaleSum / totalArea)}
	line.Drop = chain.measureDrop()
	line.Bounds = bounds.Inset(-edgeWidth).Intersect(ink.Rect)
	line.Image = cloneGray(ink.SubImage(line.Bounds).(*image.Gray))

	ground := computeHistogram(ink.SubImage(line.Bounds.Inset(-line.TextHeight)).(*image.Gray))
	line.IsOnTexture = white-ground.findQuantile(0.6, white) > maxPaperDarkness

	strokes := drawMask(line.Bounds, components, edgeWidth)
	surroundings := dilateGray(strokes, line.TextHeight/2, line.TextHeight/3)
	others := cloneGray(allStrokes.SubImage(line.Bounds).(*image.Gray))
	for index, isStroke := range strokes.Pix {
		if isStroke == 0 && (surroundings.Pix[index] == 0 || others.Pix[index] != 0) {
			line.Image.Pix[index] = white
		}
	}
	strokeLevel := computeHistogram(line.Image).findQuantile(0.05, white-minInkDarkness)
	line.IsFaint = white-strokeLevel < maxFaintDarkness
	equalizeContrast(line.Image, strokeLevel, 2*line.TextHeight)
	return line
}

// measureDrop compares the centres of the two halves of the chain. Few glyphs show no slope.
func (chain *glyphChain) measureDrop() int {
	const minElongation = 4
	var centreSums, areas [2]float64
	for _, member := range chain.glyphs {
		half := min(1, (member.Bounds.Min.X+member.Bounds.Max.X-2*chain.bounds.Min.X)/chain.bounds.Dx())
		centreSums[half] += member.centre * float64(member.Area)
		areas[half] += float64(member.Area)
	}
	if min(areas[0], areas[1]) == 0 || chain.bounds.Dx() < minElongation*chain.bounds.Dy() {
		return 0
	}
	return int(2 * (centreSums[1]/areas[1] - centreSums[0]/areas[0]))
}

// equalizeContrast darkens the strokes of a line to black, word by word, so that a subject in
// pencil reads as well as the task in pen beside it. lineLevel is the level of its dark strokes.
func equalizeContrast(line *image.Gray, lineLevel, wordRadius int) {
	const maxRelativeGain = 4
	columnLevels := NewBlankImage(image.Rect(0, 0, line.Rect.Dx(), 1))
	for y := range line.Rect.Dy() {
		for x, level := range getRow(line, y) {
			columnLevels.Pix[x] = min(columnLevels.Pix[x], level)
		}
	}
	wordLevels := openGray(erodeGray(columnLevels, 2, 0), wordRadius, 0).Pix
	lineDarkness := white - lineLevel
	for y := range line.Rect.Dy() {
		row := getRow(line, y)
		for x, level := range row {
			wordDarkness := min(max(white-int(wordLevels[x]), lineDarkness/maxRelativeGain), lineDarkness)
			row[x] = uint8(white - min((white-int(level))*white/wordDarkness, white))
		}
	}
}
