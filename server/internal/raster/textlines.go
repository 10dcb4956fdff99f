package raster

import (
	"cmp"
	"image"
	"slices"
)

const (
	minSpeckArea   = 5
	minGlyphHeight = 7
	maxGlyphHeight = 260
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
	// TextHeight is about the height of a lower-case letter, whatever the ascenders.
	TextHeight int
	// IsFaint is true for pale pencil, and also for writing that shows through from the other side.
	IsFaint bool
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
	components = removeRuleResidue(slices.DeleteFunc(components, isClutter), ink)
	scale := measureTextScale(components)
	if scale == 0 || len(components) > maxComponentCount {
		return nil
	}
	var letters, marks []Component
	for _, component := range components {
		if isMark(component, scale) {
			marks = append(marks, component)
		} else {
			letters = append(letters, component)
		}
	}
	chains := chainGlyphs(traceRidges(letters, ink.Rect, scale).cutTouchingLines(letters), scale)
	chains = absorbFragments(chains)
	for _, mark := range marks {
		attachMark(chains, mark)
	}
	lines := make([]TextLine, 0, len(chains))
	for _, chain := range chains {
		lines = append(lines, chain.render(ink))
	}
	slices.SortStableFunc(lines, func(left, right TextLine) int { return left.Centre - right.Centre })
	return lines
}

// isClutter reports whether a component is a speck, a picture or what is left of a rule.
func isClutter(component Component) bool {
	const maxStrokeElongation, minRuleLength = 9, 60
	width, height := component.Bounds.Dx(), component.Bounds.Dy()
	isSolid := 4*component.Area > 3*width*height
	isVerticalRule := height > minRuleLength && (height > maxStrokeElongation*width || isSolid)
	isBar := width > minRuleLength && width > maxStrokeElongation*height && isSolid
	return component.Area < minSpeckArea || isBar || height > maxGlyphHeight || isVerticalRule || isFlatStroke(component)
}

// removeRuleResidue drops the slivers that are much fainter than the page's writing.
func removeRuleResidue(components []Component, ink *image.Gray) []Component {
	const maxSliverThickness, maxResiduePercent = 7, 40
	var peakAreas histogram
	for _, component := range components {
		peakAreas[measurePeakDarkness(component, ink)] += component.Area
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

// isFlatStroke reports whether a component is one long stroke, such as a wavy underline.
func isFlatStroke(component Component) bool {
	const minLength, minElongation, maxThickness = 36, 5, 6
	width := component.Bounds.Dx()
	return width >= minLength && width >= minElongation*component.Bounds.Dy() && component.Area <= maxThickness*width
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

// render copies the chain's strokes from ink, with their soft edges, and stretches their contrast.
func (chain *glyphChain) render(ink *image.Gray) TextLine {
	const edgeWidth, heightPerScale, maxFaintDarkness = 2, 3, 64
	components, bounds := chain.marks, chain.bounds
	for _, mark := range chain.marks {
		bounds = bounds.Union(mark.Bounds)
	}
	var centreSum, scaleSum, totalArea float64
	for _, member := range chain.glyphs {
		components = append(components, member.Component)
		area := float64(member.Area)
		centreSum, scaleSum, totalArea = centreSum+area*member.centre, scaleSum+area*member.scale, totalArea+area
	}
	bounds = bounds.Inset(-edgeWidth).Intersect(ink.Rect)
	rendered := NewBlankImage(bounds)
	for _, component := range components {
		for _, run := range component.Runs {
			// The wider horizontal reach recovers the hairlines that fell under the threshold.
			area := image.Rect(run.Left-edgeWidth, run.Y, run.Right+edgeWidth, run.Y+1).Inset(-edgeWidth).Intersect(bounds)
			for y := area.Min.Y; y < area.Max.Y; y++ {
				copy(rendered.Pix[rendered.PixOffset(area.Min.X, y):][:area.Dx()], ink.Pix[ink.PixOffset(area.Min.X, y):])
			}
		}
	}
	rendered.Rect = bounds.Sub(bounds.Min)
	darkestLevel := computeHistogram(rendered).findQuantile(0.05, white-minInkDarkness)
	stretchLevels(rendered, darkestLevel, white)
	return TextLine{
		Bounds:     bounds,
		Image:      rendered,
		Centre:     int(centreSum / totalArea),
		TextHeight: int(heightPerScale * scaleSum / totalArea),
		IsFaint:    white-darkestLevel < maxFaintDarkness,
	}
}
