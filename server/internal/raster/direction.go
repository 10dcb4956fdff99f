package raster

import (
	"image"
	"slices"
)

// IsSideways reports whether the lines of writing of ink run vertically. ink should hold no rules.
func IsSideways(ink *image.Gray) bool {
	const blockSide = 4
	size := ink.Rect.Size().Div(blockSide).Add(image.Pt(1, 1))
	upright, transposed := newGrid(size.X, size.Y), newGrid(size.Y, size.X)
	for _, component := range slices.DeleteFunc(FindComponents(Binarize(ink)), isElongated) {
		for _, run := range component.Runs {
			y := (run.Y - ink.Rect.Min.Y) / blockSide
			for column := run.Left; column < run.Right; column++ {
				x := (column - ink.Rect.Min.X) / blockSide
				upright.values[y*size.X+x]++
				transposed.values[x*size.Y+y]++
			}
		}
	}
	return measureStripes(transposed) > measureStripes(upright)
}

// isElongated reports whether a component is too long, in either direction, to be a word.
func isElongated(component Component) bool {
	const maxElongation, maxLength = 8, 2 * maxGlyphHeight
	width, height := component.Bounds.Dx(), component.Bounds.Dy()
	return max(width, height) > min(maxLength, maxElongation*min(width, height))
}

// measureStripes returns the energy of the horizontal bands of density, which it overwrites.
// Averaging along a line of writing keeps it distinct from its gaps, and averaging across does not.
func measureStripes(density grid) float64 {
	const alongRadius, strokeBlurRadius, acrossRadius = 16, 1, 8
	density.blur(alongRadius, strokeBlurRadius)
	surroundings := grid{density.width, density.height, slices.Clone(density.values)}
	surroundings.blur(0, acrossRadius)
	energy := 0.0
	for index, value := range density.values {
		contrast := float64(value - surroundings.values[index])
		energy += contrast * contrast
	}
	return energy
}
