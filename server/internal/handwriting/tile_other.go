//go:build !amd64

package handwriting

func multiplyTile(output *tile, rows, panel []float32, depth int) {
	multiplyTilePortable(output, rows, panel, depth)
}
