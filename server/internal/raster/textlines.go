package raster

import (
	"cmp"
	"image"
	"math"
	"slices"
)

const (
	minSpeckArea   = 5
	minGlyphHeight = 7
	maxGlyphHeight = 260
	// maxComponentCount bounds the work on a photo of something else than a page, such as gravel.
	maxComponentCount = 20000

	// These lengths are multiples of the text scale: the vertical deviation of a glyph's ink.

	// minGlyphScale is the height under which a component is a mark: a dot, an accent or a dash.
	minGlyphScale = 1.4
	// maxWordGap is the widest gap inside one line.
	maxWordGap = 7.0
	// maxCentreOffset is the largest vertical offset between neighbours on one line.
	maxCentreOffset = 1.5
	// maxMarkOffset is the largest vertical offset between a mark and its line.
	maxMarkOffset = 4.0
	// maxMarkGap is the widest gap between a mark and its line.
	maxMarkGap = 5.0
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

// glyphChain is a line under construction, from left to right.
type glyphChain struct {
	glyphs []glyph
	marks  []Component
	bounds image.Rectangle
	// centre and scale are running means over the last glyphs.
	centre, scale float64
}

// FindTextLines returns the lines of writing of ink, from top to bottom. ink should hold no rules
// (see RemoveRules), and may be a sub-image.
func FindTextLines(ink *image.Gray) []TextLine {
	components := FindComponents(Binarize(ink))
	components = slices.DeleteFunc(components, isClutter)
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
	return component.Area < minSpeckArea || height > maxGlyphHeight || isVerticalRule || isFlatStroke(component)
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

// chainGlyphs appends each glyph, from left to right, to the line that it continues best.
func chainGlyphs(glyphs []glyph, pageScale float64) []*glyphChain {
	slices.SortStableFunc(glyphs, func(left, right glyph) int { return left.Bounds.Min.X - right.Bounds.Min.X })
	var chains []*glyphChain
	for _, next := range glyphs {
		var best *glyphChain
		bestCost := math.Inf(1)
		for _, chain := range chains {
			scale := max(min(chain.scale, next.scale), min(pageScale, max(chain.scale, next.scale)))
			gap := float64(next.Bounds.Min.X-chain.bounds.Max.X) / max(scale, chain.scale)
			offset := math.Abs(next.centre-chain.centre) / scale
			cost := offset/maxCentreOffset + max(gap, 0)/maxWordGap
			if gap <= maxWordGap && offset <= maxCentreOffset && cost < bestCost {
				best, bestCost = chain, cost
			}
		}
		if best == nil {
			best = &glyphChain{centre: next.centre, scale: next.scale}
			chains = append(chains, best)
		}
		best.append(next)
	}
	return chains
}

func (chain *glyphChain) append(next glyph) {
	const smoothing = 0.35
	chain.glyphs = append(chain.glyphs, next)
	chain.bounds = chain.bounds.Union(next.Bounds)
	chain.centre += smoothing * (next.centre - chain.centre)
	chain.scale += smoothing * (next.scale - chain.scale)
}

// measureNear returns the centre and the scale of the chain's glyphs nearest to an area.
func (chain *glyphChain) measureNear(area image.Rectangle) (centre, scale float64) {
	totalWeight := 0.0
	for _, member := range chain.glyphs {
		distance := float64(measureGap(member.Bounds, area) + member.Bounds.Dy())
		weight := float64(member.Area) / (distance * distance)
		centre, scale, totalWeight = centre+weight*member.centre, scale+weight*member.scale, totalWeight+weight
	}
	return centre / totalWeight, scale / totalWeight
}

// measureGap returns the horizontal distance between two rectangles, 0 when they share a column.
func measureGap(first, second image.Rectangle) int {
	return max(first.Min.X-second.Max.X, second.Min.X-first.Max.X, 0)
}

// findHost returns the chain on whose line a piece of ink lies, or nil.
func findHost(chains []*glyphChain, area image.Rectangle, row, maxOffset, maxGap float64) *glyphChain {
	var host *glyphChain
	bestCost := math.Inf(1)
	for _, chain := range chains {
		if !chain.bounds.Inset(-2 * chain.bounds.Dy()).Overlaps(area) {
			continue
		}
		centre, scale := chain.measureNear(area)
		offset, gap := math.Abs(row-centre), float64(measureGap(chain.bounds, area))
		if cost := offset + gap/2; offset <= maxOffset*scale && gap <= maxGap*scale && cost < bestCost {
			host, bestCost = chain, cost
		}
	}
	return host
}

// absorbFragments merges into its line each chain that is only a part of it: a large accent, a
// detached loop, or words that chainGlyphs left apart.
func absorbFragments(chains []*glyphChain) []*glyphChain {
	const maxAccentGlyphCount = 2
	slices.SortStableFunc(chains, func(left, right *glyphChain) int { return right.bounds.Dx() - left.bounds.Dx() })
	var kept []*glyphChain
	for _, chain := range chains {
		centre, _ := chain.measureNear(chain.bounds)
		host := findHost(kept, chain.bounds, centre, maxCentreOffset, maxWordGap)
		if host == nil && len(chain.glyphs) <= maxAccentGlyphCount {
			host = findHost(kept, chain.bounds, centre, maxMarkOffset, maxMarkGap/2)
			if host != nil && 3*chain.bounds.Dy() > 2*host.bounds.Dy() && !host.bounds.Overlaps(chain.bounds) {
				host = nil
			}
		}
		if host == nil {
			kept = append(kept, chain)
			continue
		}
		host.glyphs = append(host.glyphs, chain.glyphs...)
		host.bounds = host.bounds.Union(chain.bounds)
	}
	return kept
}

func attachMark(chains []*glyphChain, mark Component) {
	row, _ := measureRows(mark)
	if host := findHost(chains, mark.Bounds, row, maxMarkOffset, maxMarkGap); host != nil {
		host.marks = append(host.marks, mark)
	}
}

// render copies the chain's strokes from ink, with their soft edges, and stretches their contrast.
func (chain *glyphChain) render(ink *image.Gray) TextLine {
	const edgeWidth, heightPerScale = 2, 3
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
			area := image.Rect(run.Left, run.Y, run.Right, run.Y+1).Inset(-edgeWidth).Intersect(bounds)
			for y := area.Min.Y; y < area.Max.Y; y++ {
				copy(rendered.Pix[rendered.PixOffset(area.Min.X, y):][:area.Dx()], ink.Pix[ink.PixOffset(area.Min.X, y):])
			}
		}
	}
	rendered.Rect = bounds.Sub(bounds.Min)
	stretchLevels(rendered, computeHistogram(rendered).findQuantile(0.05, white-minInkDarkness), white)
	return TextLine{Bounds: bounds, Image: rendered, Centre: int(centreSum / totalArea), TextHeight: int(heightPerScale * scaleSum / totalArea)}
}
