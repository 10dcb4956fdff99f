package raster

import (
	"image"
	"math"
)

const (
	// minEdgeStrength, in grey levels, is above wood grain and sensor noise.
	minEdgeStrength = 14
	// maxEdgeWeight keeps one strong edge, such as a pen on the desk, from outvoting the text.
	maxEdgeWeight = 40
	// maxSlope is the steepest tilt searched, about 35°.
	maxSlope = 0.7
	// maxShear is how far from a right angle the two axes of a page may look, as a slope.
	maxShear = 0.2
	// maxSlopeChange bounds the change of slope between the centre of the photo and its border.
	maxSlopeChange = 0.2
	// distortionPenalty is the share of its score that the most distorted candidate loses.
	distortionPenalty = 0.3
	// minSecondaryGain is the score, relative to a plain rotation, that justifies a shear.
	minSecondaryGain = 1.5

	coarseStep       = 0.0125
	coarseBinSize    = 3
	coarsePointCount = 3000
	finePointCount   = 12000
	finestStep       = 0.0004
)

// pencil is a family of roughly horizontal lines that meet at one vanishing point. In coordinates
// centred on the photo and divided by half of its long side, the line through (0, y) has the slope
// slope + slopeChange × y.
type pencil struct {
	slope, slopeChange float64
}

// edgePoint is a pixel of a roughly horizontal edge, in the coordinates of a pencil. The sign of
// its weight tells a top edge from a bottom edge.
type edgePoint struct {
	x, y, weight float32
}

// edgeSet holds the edges of one direction and scores pencils against them.
type edgeSet struct {
	points []edgePoint
	// radius is half of the image's long side, in pixels.
	radius float64
}

// estimatePerspective returns the homography from a flat page to the photo, both in the
// coordinates of a pencil. It fits the vanishing points of every long edge (text lines, rules and
// page borders), so it needs no visible page corner.
func estimatePerspective(thumbnail *image.Gray) homography {
	rowEdges, columnEdges := findEdges(thumbnail), findEdges(TransposeGray(thumbnail))
	rows, rowScore := rowEdges.fitPrimaryPencil()
	columns, columnScore := columnEdges.fitPrimaryPencil()
	if rowScore >= columnScore {
		columns = columnEdges.fitSecondaryPencil(columns, rows)
	} else {
		rows = rowEdges.fitSecondaryPencil(rows, columns)
	}
	rowNorm, columnNorm := math.Hypot(1, rows.slope), math.Hypot(1, columns.slope)
	return homography{
		{1 / rowNorm, columns.slope / columnNorm, 0},
		{rows.slope / rowNorm, 1 / columnNorm, 0},
		{-rows.slopeChange / rowNorm, -columns.slopeChange / columnNorm, 1},
	}
}

func findEdges(source *image.Gray) edgeSet {
	width, height := source.Rect.Dx(), source.Rect.Dy()
	edges := edgeSet{radius: float64(max(width, height)) / 2}
	measureGradient := func(index, along, across int) int {
		before, after := index-across, index+across
		return (int(source.Pix[after-along]) + 2*int(source.Pix[after]) + int(source.Pix[after+along]) -
			int(source.Pix[before-along]) - 2*int(source.Pix[before]) - int(source.Pix[before+along])) / 4
	}
	for y := 2; y < height-2; y++ {
		for x := 1; x < width-1; x++ {
			index := y*width + x
			gradient := measureGradient(index, 1, width)
			strength := abs(gradient)
			if strength < minEdgeStrength || strength < abs(measureGradient(index, width, 1)) {
				continue
			}
			sign := gradient / strength
			above, below := sign*measureGradient(index-width, 1, width), sign*measureGradient(index+width, 1, width)
			if strength <= above || strength < below {
				continue
			}
			// A sub-pixel position keeps the pixel grid from favouring a slope of zero.
			offset := float64(below-above) / float64(2*(2*strength-above-below))
			edges.points = append(edges.points, edgePoint{
				x:      float32((float64(x) + 0.5 - float64(width)/2) / edges.radius),
				y:      float32((float64(y) + 0.5 + offset - float64(height)/2) / edges.radius),
				weight: float32(sign * min(strength, maxEdgeWeight)),
			})
		}
	}
	return edges.sample(finePointCount)
}

// sample keeps at most pointCount points, evenly spread.
func (edges edgeSet) sample(pointCount int) edgeSet {
	if len(edges.points) <= pointCount {
		return edges
	}
	sampled := edgeSet{points: make([]edgePoint, pointCount), radius: edges.radius}
	for index := range sampled.points {
		sampled.points[index] = edges.points[index*len(edges.points)/pointCount]
	}
	return sampled
}

// fitPrimaryPencil searches every tilt, and returns the best pencil with its score.
func (edges edgeSet) fitPrimaryPencil() (pencil, float64) {
	best := edges.fitPencil(0, maxSlope)
	return best, edges.scorePencil(best, 1)
}

// fitSecondaryPencil keeps best if it is near the perpendicular of primary, and else searches
// there. Without clear evidence, such as on a cropped page of text, it returns that perpendicular.
func (edges edgeSet) fitSecondaryPencil(best, primary pencil) pencil {
	perpendicular := pencil{slope: -primary.slope}
	if math.Abs(best.slope-perpendicular.slope) > maxShear/2 {
		best = edges.fitPencil(perpendicular.slope, maxShear)
	}
	if edges.scorePencil(best, 1) <= minSecondaryGain*edges.scorePencil(perpendicular, 1) {
		return perpendicular
	}
	return best
}

func (edges edgeSet) fitPencil(expectedSlope, slopeRange float64) pencil {
	weighDistortion := func(candidate pencil) float64 {
		tilt, change := (candidate.slope-expectedSlope)/slopeRange, candidate.slopeChange/maxSlopeChange
		if math.Abs(tilt) > 1 || math.Abs(change) > 1 {
			return 0
		}
		return 1 - distortionPenalty*(tilt*tilt+change*change)/2
	}
	sampled := edges.sample(coarsePointCount)
	best := searchPencils(pencil{slope: expectedSlope}, coarseStep, slopeRange, maxSlopeChange, func(candidate pencil) float64 {
		return sampled.scorePencil(candidate, coarseBinSize) * weighDistortion(candidate)
	})
	for step := coarseStep / 2; step > finestStep; step /= 2 {
		binSize := max(1, coarseBinSize*step/coarseStep)
		best = searchPencils(best, step, 2*step, 4*step, func(candidate pencil) float64 {
			return edges.scorePencil(candidate, binSize) * weighDistortion(candidate)
		})
	}
	return best
}

// searchPencils returns the best pencil of a grid around centre. The slope changes half as fast
// with slopeChange over a typical page, so that axis takes double steps.
func searchPencils(centre pencil, step, slopeRange, changeRange float64, score func(pencil) float64) pencil {
	best, bestScore := centre, score(centre)
	slopeSteps, changeSteps := int(math.Round(slopeRange/step)), int(math.Round(changeRange/(2*step)))
	for slopeIndex := -slopeSteps; slopeIndex <= slopeSteps; slopeIndex++ {
		for changeIndex := -changeSteps; changeIndex <= changeSteps; changeIndex++ {
			candidate := pencil{centre.slope + float64(slopeIndex)*step, centre.slopeChange + float64(changeIndex)*2*step}
			if candidateScore := score(candidate); candidateScore > bestScore {
				best, bestScore = candidate, candidateScore
			}
		}
	}
	return best
}

// scorePencil projects the edges along the pencil's lines and returns the energy of the profile,
// which peaks when the edges lie on those lines. binSize is in pixels.
func (edges edgeSet) scorePencil(candidate pencil, binSize float64) float64 {
	const extent = 2.5 // The projections of all points lie within ±extent.
	scale := float32(edges.radius / binSize)
	profile := make([]float32, int(2*extent*scale)+2)
	slope, slopeChange := float32(candidate.slope), float32(candidate.slopeChange)
	for _, point := range edges.points {
		position := ((point.y-slope*point.x)/(1+slopeChange*point.x) + extent) * scale
		bin := int(position)
		share := (position - float32(bin)) * point.weight
		profile[bin] += point.weight - share
		profile[bin+1] += share
	}
	energy := 0.0
	for _, value := range profile {
		energy += float64(value * value)
	}
	return energy
}

func abs(value int) int {
	return max(value, -value)
}
