package raster

import (
	"image"
	"math"
	"slices"
)

// These lengths are multiples of the text scale: the vertical deviation of a glyph's ink.
const (
	// maxWordGap is the widest gap inside one line.
	maxWordGap = 7.0
	// maxCentreOffset is the largest vertical offset between neighbours on one line.
	maxCentreOffset = 1.5
	// maxMarkOffset is the largest vertical offset between a mark and its line.
	maxMarkOffset = 4.0
	// maxMarkGap is the widest gap between a mark and its line.
	maxMarkGap = 5.0
)

// glyphChain is a line under construction, from left to right.
type glyphChain struct {
	glyphs []glyph
	marks  []Component
	bounds image.Rectangle
	// centre is a running mean over the last glyphs, and scale over more of them.
	centre, scale float64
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
	chain.scale += max(smoothing/3, 1/float64(len(chain.glyphs))) * (next.scale - chain.scale)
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

// findHost returns the candidate on whose line the chain lies, or nil. It compares the two where
// they are nearest, since both may slope.
func (chain *glyphChain) findHost(candidates []*glyphChain, maxOffset, maxGap float64) *glyphChain {
	var host *glyphChain
	bestCost := math.Inf(1)
	for _, candidate := range candidates {
		if !candidate.bounds.Inset(-2 * candidate.bounds.Dy()).Overlaps(chain.bounds) {
			continue
		}
		centre, scale := candidate.measureNear(chain.bounds)
		ownCentre, _ := chain.measureNear(candidate.bounds)
		scale = max(scale, candidate.scale)
		offset, gap := math.Abs(ownCentre-centre), float64(measureGap(candidate.bounds, chain.bounds))
		if cost := offset + gap/2; offset <= maxOffset*scale && gap <= maxGap*scale && cost < bestCost {
			host, bestCost = candidate, cost
		}
	}
	return host
}

// mergeChains moves each chain into the longer one that findLine chooses for it, if any.
func mergeChains(chains []*glyphChain, findLine func(chain *glyphChain, longerChains []*glyphChain) *glyphChain) []*glyphChain {
	slices.SortStableFunc(chains, func(left, right *glyphChain) int { return right.bounds.Dx() - left.bounds.Dx() })
	var kept []*glyphChain
	for _, chain := range chains {
		if host := findLine(chain, kept); host == nil {
			kept = append(kept, chain)
		} else {
			host.glyphs = append(host.glyphs, chain.glyphs...)
			host.bounds = host.bounds.Union(chain.bounds)
		}
	}
	// A merged chain may be the bridge between two longer ones.
	if len(kept) < len(chains) {
		return mergeChains(kept, findLine)
	}
	return kept
}

// findLineOfWords returns the chain that these words continue, or nil.
func (chain *glyphChain) findLineOfWords(longerChains []*glyphChain) *glyphChain {
	host := chain.findHost(longerChains, maxCentreOffset, maxWordGap)
	if index := slices.IndexFunc(longerChains, chain.isBeside); host == nil && index >= 0 {
		host = longerChains[index]
	}
	if host == nil || chain.isStackedOn(host) {
		return nil
	}
	return host
}

// findLineOfAccent returns the chain of which this one is a large accent or a detached loop, or nil.
func (chain *glyphChain) findLineOfAccent(longerChains []*glyphChain) *glyphChain {
	const maxAccentGlyphCount = 2
	host := chain.findHost(longerChains, maxMarkOffset, maxMarkGap/2)
	if host != nil && len(chain.glyphs) > maxAccentGlyphCount && !chain.bounds.In(host.findGlyphsNear(chain.bounds)) {
		return nil
	}
	if host == nil || 3*chain.bounds.Dy() <= 2*host.bounds.Dy() {
		return host
	}
	// As tall as the line, it is a letter, and must lie nearer.
	return chain.findHost(longerChains, maxMarkOffset/2, maxMarkGap/2)
}

// isStackedOn reports whether many glyphs of the chain lie above or below those of another.
func (chain *glyphChain) isStackedOn(other *glyphChain) bool {
	const maxStackedShare, minStackedOffset = 0.3, 2.5
	stackedWidth := 0
	for _, neighbour := range other.glyphs {
		for _, member := range chain.glyphs {
			if math.Abs(member.centre-neighbour.centre) > minStackedOffset*max(chain.scale, other.scale) {
				stackedWidth += max(min(neighbour.Bounds.Max.X, member.Bounds.Max.X)-max(neighbour.Bounds.Min.X, member.Bounds.Min.X), 0)
			}
		}
	}
	return float64(stackedWidth) > maxStackedShare*float64(chain.bounds.Dx())
}

// isBeside reports whether the chain fills a hole of a longer one, or extends it, at the same
// height. That happens on a sloping line, and when capitals or digits have a ridge of their own.
func (chain *glyphChain) isBeside(longer *glyphChain) bool {
	const minOverlapShare, maxHeightRatio = 0.6, 2.5
	if !chain.bounds.Inset(-chain.bounds.Dy()).Overlaps(longer.bounds) {
		return false
	}
	own, neighbours := chain.findGlyphsNear(longer.bounds), longer.findGlyphsNear(chain.bounds)
	lowHeight, highHeight := float64(min(own.Dy(), neighbours.Dy())), float64(max(own.Dy(), neighbours.Dy()))
	overlap := min(neighbours.Max.Y, own.Max.Y) - max(neighbours.Min.Y, own.Min.Y)
	return float64(overlap) >= minOverlapShare*lowHeight && highHeight < maxHeightRatio*lowHeight &&
		float64(measureGap(own, neighbours)) <= highHeight
}

// findGlyphsNear returns the bounds of the chain's glyphs within about one word of an area.
func (chain *glyphChain) findGlyphsNear(area image.Rectangle) image.Rectangle {
	reach := measureGap(chain.bounds, area) + int(2*maxWordGap*chain.scale)
	var bounds image.Rectangle
	for _, member := range chain.glyphs {
		if measureGap(member.Bounds, area) <= reach {
			bounds = bounds.Union(member.Bounds)
		}
	}
	return bounds
}

func attachMark(chains []*glyphChain, mark Component) {
	lone := glyphChain{glyphs: []glyph{newGlyph(mark)}, bounds: mark.Bounds}
	if host := lone.findHost(chains, maxMarkOffset, maxMarkGap); host != nil {
		host.marks = append(host.marks, mark)
	}
}
