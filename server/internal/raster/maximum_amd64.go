package raster

// keepVectorMaximum is keepMaximum for the leading blocks of 16 bytes, and returns their length.
// target must be at least as long as other.
//
//go:noescape
func keepVectorMaximum(target, other []uint8) int
