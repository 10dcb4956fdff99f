package raster

import (
	"image"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func drawGray(t *rapid.T, levels *rapid.Generator[uint8]) *image.Gray {
	source := newGray(rapid.IntRange(1, 24).Draw(t, "width"), rapid.IntRange(1, 12).Draw(t, "height"))
	source.Pix = rapid.SliceOfN(levels, len(source.Pix), len(source.Pix)).Draw(t, "pixels")
	return source
}

func TestDilationIsTheMaximumOfEachWindow(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		source := drawGray(t, rapid.Uint8())
		radiusX, radiusY := rapid.IntRange(0, 9).Draw(t, "radiusX"), rapid.IntRange(0, 9).Draw(t, "radiusY")
		expected := cloneGray(source)
		for index := range expected.Pix {
			x, y := index%source.Stride, index/source.Stride
			for row := y - radiusY; row <= y+radiusY; row++ {
				for column := x - radiusX; column <= x+radiusX; column++ {
					expected.Pix[index] = max(expected.Pix[index], source.GrayAt(column, row).Y)
				}
			}
		}
		require.Equal(t, expected.Pix, dilateGray(source, radiusX, radiusY).Pix)
	})
}

func TestErosionIsTheDilationOfTheNegative(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		source := drawGray(t, rapid.Uint8())
		require.Equal(t, InvertGray(dilateGray(InvertGray(source), 2, 1)).Pix, erodeGray(source, 2, 1).Pix)
	})
}

func TestComponentsHoldEveryBlackPixelOnce(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		binary := drawGray(t, rapid.SampledFrom([]uint8{0, white}))
		components, area := FindComponents(binary), 0
		for _, component := range components {
			area += component.Area
		}
		require.Equal(t, binary.Pix, InvertGray(drawMask(binary.Rect, components, 0)).Pix)
		require.Equal(t, computeHistogram(binary)[0], area)
	})
}

func TestComponentsConnectAtCorners(t *testing.T) {
	binary := &image.Gray{Stride: 4, Rect: image.Rect(0, 0, 4, 2), Pix: []uint8{
		0, white, white, 0,
		white, 0, white, 0,
	}}
	require.Len(t, FindComponents(binary), 2)
}
