package paper

// ScalePoints shares total between questions in proportion to their weights, in half points.
func ScalePoints(total float64, weights []float64) []float64 {
	shares := make([]share, len(weights))
	for index, weight := range weights {
		shares[index] = share{weight: weight, partCount: 1}
	}
	return splitPoints(total, shares, true)
}
