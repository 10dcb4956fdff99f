//go:build !amd64

package raster

// keepVectorMaximum leaves every byte to the portable loop of keepMaximum.
func keepVectorMaximum(_, _ []uint8) int {
	return 0
}
