package raster

import (
	"cmp"
	"image"
	"slices"
)

const (
	minSpeckArea     = 5
	minGlyphHeight   = 7
	maxGlyphHeight   = 260
	minBarLength     = 60
	minBarElongation = 9
	// maxComponentCount bounds the work on a photo of something else than a page, such as gravel.
	maxComponentCount = 20000
	// minGlyphScale is the height, in text scales, under which a component is a mark: a dot, an
	// accent or a dash.
	minGlyphScale = 1.4
)

// TextLine is a run of words on one baseline, with no wide gap.
type TextLine struct {
	// Bounds is in the coordinates of the page.
	Bounds image.Rectangle
	// Image shows Bounds with only this line's ink, at full contrast. Its origin is (0, 0).
	Image *image.Gray
	// Centre is the page row through the middle of the lower-case letters.
	Centre int
	// Drop is how many rows lower the line ends than it starts. It is negative for a rising line.
	Drop int
	// TextHeight is about the height of a lower-case letter, whatever the ascenders.
	TextHeight int
	// IsFaint is true for pale pencil, and also for writing that shows through from the other side.
	IsFaint bool
	// IsOnTexture is true when the ground around the line is mottled, as a desk is and paper is not.
	IsOnTexture bool
}

// glyph is a letter, or several joined letters.
type glyph struct {
	Component
	centre, scale float64
}

func newGlyph(component Component) glyph {
	centre, scale := measureRows(component)
	return glyph{Component: component, centre: centre, scale: scale}
}

// FindTextLines returns the lines of writing of ink, from top to bottom. ink should hold no rules
// (see RemoveRules), and may be a sub-image.
func FindTextLines(ink *image.Gray) []TextLine {
	components := FindComponents(Binarize(ink))
	if len(components) > maxComponentCount {
		return nil
	}
	components = removeRuleResidue(components, ink)
	allStrokes := drawMask(ink.Rect, components, edgeWidth)
	components = slices.DeleteFunc(removeDotLeaders(components), isClutter)
	scale := measureTextScale(components)
	if scale == 0 {
		return nil
	}
	components = slices.DeleteFunc(components, func(component Component) bool { return isVerticalBar(component, scale) })
	var numerals []glyph
	var letters, marks []Component
	for _, component := range components {
		switch {
		case isMark(component, scale):
			marks = append(marks, component)
		case isLargeNumeral(component, components):
			numerals = append(numerals, newGlyph(component))
		default:
			letters = append(letters, component)
		}
	}
	chains := chainGlyphs(separateLines(letters, ink.Rect, scale), scale)
	chains = mergeChains(chains, (*glyphChain).findLineOfWords)
	chains = mergeChains(chains, (*glyphChain).findLineOfAccent)
	for _, mark := range marks {
		attachMark(chains, mark)
	}
	var lines []TextLine
	for _, chain := range append(chains, chainGlyphs(numerals, scale)...) {
		lines = append(lines, chain.render(ink, allStrokes))
	}
	slices.SortStableFunc(lines, func(left, right TextLine) int { return left.Centre - right.Centre })
	return lines
}

// isClutter reports whether a component is a speck, a picture, a horizontal bar or an underline.
func isClutter(component Component) bool {
	width, height := component.Bounds.Dx(), component.Bounds.Dy()
	isBar := width > minBarLength && width > minBarElongation*height && isSolid(component)
	return component.Area < minSpeckArea || height > maxGlyphHeight || isBar || isFlatStroke(component)
}

// isVerticalBar reports whether a component is a piece of a margin or the coloured edge of a card.
func isVerticalBar(component Component, scale float64) bool {
	const maxAscenderScale = 9
	width, height := component.Bounds.Dx(), component.Bounds.Dy()
	return height > max(minBarLength, int(maxAscenderScale*scale)) && (height > minBarElongation*width || isSolid(component))
}

func isSolid(component Component) bool {
	return 4*component.Area > 3*component.Bounds.Dx()*component.Bounds.Dy()
}

// removeRuleResidue drops the slivers that are much fainter than the page's writing.
func removeRuleResidue(components []Component, ink *image.Gray) []Component {
	const maxSliverThickness, maxResiduePercent = 7, 40
	var peakAreas histogram
	for _, component := range components {
		if !isElongated(component) {
			peakAreas[measurePeakDarkness(component, ink)] += component.Area
		}
	}
	writingDarkness := peakAreas.findQuantile(0.5, white)
	return slices.DeleteFunc(components, func(component Component) bool {
		isSliver := min(component.Bounds.Dx(), component.Bounds.Dy()) <= maxSliverThickness
		return isSliver && 100*measurePeakDarkness(component, ink) < maxResiduePercent*writingDarkness
	})
}

func measurePeakDarkness(component Component, ink *image.Gray) int {
	darkest := uint8(white)
	for _, run := range component.Runs {
		darkest = min(darkest, slices.Min(ink.Pix[ink.PixOffset(run.Left, run.Y):][:run.Right-run.Left]))
	}
	return white - int(darkest)
}

// isFlatStroke reports whether a component is one long stroke, such as a wavy underline. A word in
// small cursive is as flat, but its runs are short.
func isFlatStroke(component Component) bool {
	const minLength, minElongation, minRunsPerThickness = 36, 5, 2
	width := component.Bounds.Dx()
	thickness, runLength := float64(component.Area)/float64(width), float64(component.Area)/float64(len(component.Runs))
	return width >= minLength && width >= minElongation*component.Bounds.Dy() &&
		thickness <= 2*maxRuleRadius && runLength >= minRunsPerThickness*thickness
}

func isMark(component Component, scale float64) bool {
	const smallPrintHeight = 11 // Small print stays text on a page of large handwriting.
	return float64(component.Bounds.Dy()) < max(minGlyphHeight, min(minGlyphScale*scale, smallPrintHeight))
}

// measureTextScale returns the median vertical deviation of the glyphs, weighted by their width,
// or 0 without any glyph.
func measureTextScale(components []Component) float64 {
	var glyphs []glyph
	totalWidth := 0
	for _, component := range components {
		if component.Bounds.Dy() >= minGlyphHeight {
			glyphs = append(glyphs, newGlyph(component))
			totalWidth += component.Bounds.Dx()
		}
	}
	slices.SortFunc(glyphs, func(left, right glyph) int { return cmp.Compare(left.scale, right.scale) })
	remainingWidth := totalWidth / 2
	for _, candidate := range glyphs {
		if remainingWidth -= candidate.Bounds.Dx(); remainingWidth < 0 {
			return candidate.scale
		}
	}
	return 0
}
