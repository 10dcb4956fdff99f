package handwriting

import (
	"image"
	"slices"
)

// plane is a single-channel image in row-major order.
type plane struct {
	width, height int
	values        []float32
}

func newPlane(width, height int) plane {
	return plane{width, height, make([]float32, width*height)}
}

func convertToPlane(source *image.Gray) plane {
	output := newPlane(source.Rect.Dx(), source.Rect.Dy())
	for y := range output.height {
		pixels, row := source.Pix[y*source.Stride:], output.getRow(y)
		for x := range row {
			row[x] = float32(pixels[x])
		}
	}
	return output
}

func (p plane) getRow(y int) []float32 {
	return p.values[y*p.width : (y+1)*p.width]
}

func (p plane) transpose() plane {
	output := newPlane(p.height, p.width)
	for y := range p.height {
		for x, value := range p.getRow(y) {
			output.values[x*p.height+y] = value
		}
	}
	return output
}

// rowFilter writes a function of the window of each input element to output.
type rowFilter func(output, input []float32, radius int)

// filterRows applies each filter in turn to every row.
func (p plane) filterRows(radius int, filters ...rowFilter) plane {
	output := plane{p.width, p.height, slices.Clone(p.values)}
	input := make([]float32, p.width)
	for y := range p.height {
		for _, filter := range filters {
			copy(input, output.getRow(y))
			filter(output.getRow(y), input, radius)
		}
	}
	return output
}

func filterMaximum(output, input []float32, radius int) {
	// The window is scanned again only when its maximum leaves it.
	best := -1
	for index := range output {
		first, last := max(index-radius, 0), min(index+radius, len(input)-1)
		if best < first {
			best = first
		} else {
			first = last
		}
		for candidate := first; candidate <= last; candidate++ {
			if input[candidate] >= input[best] {
				best = candidate
			}
		}
		output[index] = input[best]
	}
}

func filterMinimum(output, input []float32, radius int) {
	negateValues(input)
	filterMaximum(output, input, radius)
	negateValues(output)
}

func negateValues(values []float32) {
	for index := range values {
		values[index] = -values[index]
	}
}

// filterMean repeats the first and last elements beyond the ends of input.
func filterMean(output, input []float32, radius int) {
	getClamped := func(index int) float64 { return float64(input[min(max(index, 0), len(input)-1)]) }
	sum := 0.0
	for index := -radius; index < radius; index++ {
		sum += getClamped(index)
	}
	for index := range output {
		sum += getClamped(index + radius)
		output[index] = float32(sum / float64(2*radius+1))
		sum -= getClamped(index - radius)
	}
}

// filterSum counts zeros beyond the ends of input.
func filterSum(output, input []float32, radius int) {
	sum := 0.0
	for index := -radius; index < len(input); index++ {
		if entering := index + radius; entering < len(input) {
			sum += float64(input[entering])
		}
		if leaving := index - radius - 1; leaving >= 0 {
			sum -= float64(input[leaving])
		}
		if index >= 0 {
			output[index] = float32(sum)
		}
	}
}

// resampleArea sets output[i] to the mean of input over [start+i*step, start+(i+1)*step), with
// zeros beyond the ends of input.
func resampleArea(output, input []float32, start, step float64) {
	for index := range output {
		from := start + float64(index)*step
		to := from + step
		sum := 0.0
		for source := max(int(from), 0); source < len(input) && float64(source) < to; source++ {
			sum += float64(input[source]) * (min(to, float64(source+1)) - max(from, float64(source)))
		}
		output[index] = float32(sum / step)
	}
}
