package raster

import (
	"image"
	"image/draw"
	"slices"
)

// IsSideways reports whether the lines of writing of ink run vertically. Letters lie nearer to
// their neighbours along a line than across lines, so closing the gaps along the true direction
// makes longer shapes.
func IsSideways(ink *image.Gray) bool {
	const shrinkFactor = 2
	glyphs := newGray(ink.Rect.Dx()/shrinkFactor+1, ink.Rect.Dy()/shrinkFactor+1)
	components := slices.DeleteFunc(FindComponents(Binarize(ink)), func(component Component) bool {
		const maxElongation = 8
		width, height := component.Bounds.Dx(), component.Bounds.Dy()
		return max(width, height) < minGlyphHeight || max(width, height) > min(maxGlyphHeight, maxElongation*min(width, height))
	})
	var sizes []int
	for _, component := range components {
		sizes = append(sizes, min(component.Bounds.Dx(), component.Bounds.Dy()))
		bounds := component.Bounds.Sub(ink.Rect.Min)
		draw.Draw(glyphs, image.Rectangle{Min: bounds.Min.Div(shrinkFactor), Max: bounds.Max.Div(shrinkFactor)}, image.White, image.Point{}, draw.Src)
	}
	if len(sizes) == 0 {
		return false
	}
	slices.Sort(sizes)
	gapRadius := max(1, sizes[len(sizes)/2]/(3*shrinkFactor))
	return measureElongation(TransposeGray(glyphs), gapRadius) > measureElongation(glyphs, gapRadius)
}

// measureElongation joins the white boxes of glyphs across horizontal gaps, and returns the total
// width of the resulting shapes that are as flat as a word.
func measureElongation(glyphs *image.Gray, gapRadius int) int {
	const minWordElongation = 2
	total := 0
	for _, word := range FindComponents(InvertGray(dilateGray(glyphs, gapRadius, 0))) {
		if width := word.Bounds.Dx() - 2*gapRadius; width >= minWordElongation*word.Bounds.Dy() {
			total += width
		}
	}
	return total
}
