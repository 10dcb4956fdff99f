package raster

import (
	"encoding/binary"
	"image"
)

// dilateGray gives each pixel the brightest value within radiusX columns and radiusY rows.
func dilateGray(source *image.Gray, radiusX, radiusY int) *image.Gray {
	return filterMaximum(source, radiusX, radiusY, func(target, row []uint8) { copy(target, row) })
}

// erodeGray gives each pixel the darkest value within radiusX columns and radiusY rows.
func erodeGray(source *image.Gray, radiusX, radiusY int) *image.Gray {
	return filterMaximum(source, radiusX, radiusY, invertLevels)
}

// filterMaximum takes the maximum of each window. transfer copies a row into the filter, and back
// out of it.
func filterMaximum(source *image.Gray, radiusX, radiusY int, transfer func(target, row []uint8)) *image.Gray {
	width, height := source.Rect.Dx(), source.Rect.Dy()
	filtered := newGray(width, height+2*radiusY)
	paddedRow := make([]uint8, width+2*radiusX)
	for y := range height {
		clear(paddedRow)
		transfer(paddedRow[radiusX:], getRow(source, y))
		spreadMaximum(paddedRow, 2*radiusX+1, 1)
		copy(getRow(filtered, y+radiusY), paddedRow)
	}
	spreadMaximum(filtered.Pix, 2*radiusY+1, width)
	filtered.Rect, filtered.Pix = image.Rect(0, 0, width, height), filtered.Pix[:width*height]
	transfer(filtered.Pix, filtered.Pix)
	return filtered
}

// CloseGray erases the dark shapes in which the window does not fit.
func CloseGray(source *image.Gray, radiusX, radiusY int) *image.Gray {
	return erodeGray(dilateGray(source, radiusX, radiusY), radiusX, radiusY)
}

// openGray erases the light shapes in which the window does not fit.
func openGray(source *image.Gray, radiusX, radiusY int) *image.Gray {
	return dilateGray(erodeGray(source, radiusX, radiusY), radiusX, radiusY)
}

// spreadMaximum replaces each value with the maximum of the windowLength values that start there,
// step apart. The covered window doubles at each pass.
func spreadMaximum(values []uint8, windowLength, step int) {
	for covered := 1; covered < windowLength; {
		shift := min(covered, windowLength-covered)
		if shift*step < len(values) {
			keepMaximum(values, values[shift*step:])
		}
		covered += shift
	}
}

// keepMaximum sets target[i] to max(target[i], other[i]). It is the inner loop of every filter, so
// it uses vector instructions where it can, and else compares eight bytes in one 64-bit word.
func keepMaximum(target, other []uint8) {
	const highBits = 0x8080808080808080
	target = target[:len(other)]
	index := keepVectorMaximum(target, other)
	for ; index <= len(other)-8; index += 8 {
		targetWord := target[index : index+8 : index+8]
		left, right := binary.LittleEndian.Uint64(targetWord), binary.LittleEndian.Uint64(other[index:index+8:index+8])
		lowBitsComparison := (left | highBits) - (right &^ highBits)
		isLeftGreater := (left&^right | ^(left^right)&lowBitsComparison) & highBits
		leftMask := (isLeftGreater >> 7) * 0xff
		binary.LittleEndian.PutUint64(targetWord, left&leftMask|right&^leftMask)
	}
	for ; index < len(other); index++ {
		target[index] = max(target[index], other[index])
	}
}

// grid is a two-dimensional array of measurements.
type grid struct {
	width, height int
	values        []float32
}

func newGrid(width, height int) grid {
	return grid{width, height, make([]float32, width*height)}
}

// blur replaces each value with the mean of its window, counting the outside as zero.
func (g grid) blur(radiusX, radiusY int) {
	buffer := make([]float32, max(g.width, g.height)+1)
	for y := range g.height {
		blurSequence(g.values[y*g.width:], g.width, 1, radiusX, buffer)
	}
	for x := range g.width {
		blurSequence(g.values[x:], g.height, g.width, radiusY, buffer)
	}
}

func blurSequence(values []float32, length, step, radius int, prefixSums []float32) {
	for index := range length {
		prefixSums[index+1] = prefixSums[index] + values[index*step]
	}
	weight := 1 / float32(2*radius+1)
	for index := range length {
		values[index*step] = (prefixSums[min(index+radius+1, length)] - prefixSums[max(index-radius, 0)]) * weight
	}
}
