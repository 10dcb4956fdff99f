package raster

// minNumeralHeight is the height of the large day number that heads many agenda pages.
const minNumeralHeight = 70

// isLargeNumeral reports whether a letter is a bold digit that stands beside much smaller text,
// as "12" does beside "lundi" over "janvier". Such a digit belongs to neither of those lines.
func isLargeNumeral(letter Component, letters []Component) bool {
	const maxHeightPerStroke, maxDigitCount = 9, 2
	height := letter.Bounds.Dy()
	meanRunLength := letter.Area / len(letter.Runs)
	if height < minNumeralHeight || letter.Bounds.Dx() > height || maxHeightPerStroke*meanRunLength < height {
		return false
	}
	digitCount, smallCount := 0, 0
	for _, other := range letters {
		isLevel := other.Bounds.Max.Y > letter.Bounds.Min.Y && other.Bounds.Min.Y < letter.Bounds.Max.Y
		switch {
		case !isLevel || measureGap(other.Bounds, letter.Bounds) > 2*height:
		case 100*other.Bounds.Dy() < 55*height:
			smallCount++
		default:
			digitCount++
		}
	}
	return digitCount <= maxDigitCount && smallCount > maxDigitCount
}
