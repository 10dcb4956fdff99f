package paper

import (
	"math"
	"strconv"
	"strings"

	"buvard/server/internal/generator"
)

// share is a claim on some points. It must get at least one unit for each of its parts.
type share struct {
	weight    float64
	partCount int
}

// splitPoints shares total in proportion to the weights: in whole points when total allows it and
// allowsHalves is false, in half points otherwise. total must cover half a point for each part.
func splitPoints(total float64, shares []share, allowsHalves bool) []float64 {
	totalWeight, partCount := 0.0, 0
	for _, current := range shares {
		totalWeight += current.weight
		partCount += current.partCount
	}
	unit := generator.PointStep
	if !allowsHalves && total == math.Trunc(total) && total >= float64(partCount) {
		unit = 1
	}
	points := make([]float64, len(shares))
	remaining := total
	for index, current := range shares {
		points[index] = unit * float64(current.partCount)
		remaining -= points[index]
	}
	// Each further unit goes to the share that is furthest below its exact proportion.
	for ; remaining > 0; remaining -= unit {
		neediestIndex, largestDeficit := 0, math.Inf(-1)
		for index, current := range shares {
			if deficit := total*current.weight/totalWeight - points[index]; deficit > largestDeficit {
				neediestIndex, largestDeficit = index, deficit
			}
		}
		points[neediestIndex] += unit
	}
	return points
}

// writeMarkingScheme gives each criterion its part of points, and drops those that would get less than the smallest mark.
func writeMarkingScheme(criteria []string, points float64) []string {
	criteria = criteria[:min(len(criteria), int(points/generator.PointStep))]
	shares := make([]share, len(criteria))
	for index := range shares {
		shares[index] = share{weight: 1, partCount: 1}
	}
	scheme := make([]string, len(criteria))
	for index, criterionPoints := range splitPoints(points, shares, true) {
		scheme[index] = criteria[index] + " (" + formatPoints(criterionPoints) + ")"
	}
	return scheme
}

func formatPoints(points float64) string {
	const pluralThreshold = 2
	number := strings.Replace(strconv.FormatFloat(points, 'f', -1, 64), ".", ",", 1)
	if points >= pluralThreshold {
		return number + " points"
	}
	return number + " point"
}
