package handwriting

import "golang.org/x/sys/cpu"

//go:noescape
func multiplyTileAVX2(output *tile, rows, panel *float32, depth int)

// multiplyTile has the contract of multiplyTilePortable. depth must be positive.
func multiplyTile(output *tile, rows, panel []float32, depth int) {
	if !cpu.X86.HasAVX2 || !cpu.X86.HasFMA {
		multiplyTilePortable(output, rows, panel, depth)
		return
	}
	// The assembly does no bounds check of its own.
	_, _ = rows[tileHeight*depth-1], panel[tileWidth*depth-1]
	multiplyTileAVX2(output, &rows[0], &panel[0], depth)
}
