package handwriting

// A matrix product is computed in tiles of this size, which fill 12 of the 16 AVX2 registers.
const (
	tileHeight = 6
	tileWidth  = 16
)

type tile [tileHeight][tileWidth]float32

// multiplyTilePortable sets output to rows × panel, where rows is tileHeight × depth and panel is
// depth × tileWidth, both row-major.
func multiplyTilePortable(output *tile, rows, panel []float32, depth int) {
	*output = tile{}
	for rowIndex := range output {
		sums := &output[rowIndex]
		for index, value := range rows[rowIndex*depth : (rowIndex+1)*depth] {
			// Most activations are zero after a ReLU.
			if value == 0 {
				continue
			}
			weights := (*[tileWidth]float32)(panel[index*tileWidth:])
			for column := range weights {
				sums[column] += value * weights[column]
			}
		}
	}
}
