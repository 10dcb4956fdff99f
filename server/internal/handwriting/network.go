package handwriting

import (
	"math"
	"slices"
)

// featureMap is a tensor in (row, column, channel) order.
type featureMap struct {
	height, width, channelCount int
	values                      []float32
}

func newFeatureMap(height, width, channelCount int) featureMap {
	return featureMap{height, width, channelCount, make([]float32, height*width*channelCount)}
}

func (m featureMap) getChannels(y, x int) []float32 {
	return m.values[(y*m.width+x)*m.channelCount:][:m.channelCount]
}

// layer is a convolution with its batch normalisation folded in, then optional ReLU, max pooling
// and skip connection.
type layer struct {
	layerShape
	// Each panel holds the weights of tileWidth output channels, as multiplyTile reads them.
	panels [][]float32
	biases []float32
}

// network is the forward pass of training/network.py.
type network []layer

// computeProbabilities returns, for each frame of line, the probability of each class.
func (n network) computeProbabilities(line plane) [][]float64 {
	features := featureMap{line.height, line.width, 1, line.values}
	for _, current := range n {
		features = current.computeOutput(features)
	}
	frames := make([][]float64, features.width)
	for x := range frames {
		frames[x] = computeSoftmax(features.getChannels(0, x))
	}
	return frames
}

func computeSoftmax(logits []float32) []float64 {
	probabilities := make([]float64, len(logits))
	peak, sum := slices.Max(logits), 0.0
	for index, logit := range logits {
		probabilities[index] = math.Exp(float64(logit - peak))
		sum += probabilities[index]
	}
	for index := range probabilities {
		probabilities[index] /= sum
	}
	return probabilities
}

func (l layer) computeOutput(input featureMap) featureMap {
	output := l.convolve(input)
	if l.HasReLU != 0 {
		for index, value := range output.values {
			output.values[index] = max(value, 0)
		}
	}
	if l.PoolHeight*l.PoolWidth > 1 {
		output = poolMaximum(output, int(l.PoolHeight), int(l.PoolWidth))
	}
	if l.IsResidual != 0 {
		for index, value := range input.values {
			output.values[index] += value
		}
	}
	return output
}

// convolve multiplies the input patches of tileHeight positions at a time by the weights (im2col).
func (l layer) convolve(input featureMap) featureMap {
	stride, depth := int(l.Stride), l.getDepth()
	output := newFeatureMap(
		(input.height+int(2*l.PaddingY-l.KernelHeight))/stride+1,
		(input.width+int(2*l.PaddingX-l.Dilation*(l.KernelWidth-1)-1))/stride+1,
		len(l.biases),
	)
	patches := make([]float32, tileHeight*depth)
	var products tile
	for y := range output.height {
		for left := 0; left < output.width; left += tileHeight {
			positionCount := min(tileHeight, output.width-left)
			for offset := range positionCount {
				l.copyPatch(patches[offset*depth:], input, y*stride, (left+offset)*stride)
			}
			for panelIndex, panel := range l.panels {
				multiplyTile(&products, patches, panel, depth)
				first := panelIndex * tileWidth
				biases := l.biases[first:min(first+tileWidth, len(l.biases))]
				for offset := range positionCount {
					channels, sums := output.getChannels(y, left+offset)[first:], &products[offset]
					for index, bias := range biases {
						channels[index] = sums[index] + bias
					}
				}
			}
		}
	}
	return output
}

// copyPatch copies the kernel's window, whose corner is at (top, left) of the zero-padded input.
func (l layer) copyPatch(patch []float32, input featureMap, top, left int) {
	for kernelY := range int(l.KernelHeight) {
		y := top + kernelY - int(l.PaddingY)
		for kernelX := range int(l.KernelWidth) {
			x := left + kernelX*int(l.Dilation) - int(l.PaddingX)
			if y >= 0 && y < input.height && x >= 0 && x < input.width {
				copy(patch, input.getChannels(y, x))
			} else {
				clear(patch[:input.channelCount])
			}
			patch = patch[input.channelCount:]
		}
	}
}

// poolMaximum requires that input has no negative value.
func poolMaximum(input featureMap, poolHeight, poolWidth int) featureMap {
	output := newFeatureMap(input.height/poolHeight, input.width/poolWidth, input.channelCount)
	for y := range output.height * poolHeight {
		for x := range output.width * poolWidth {
			maxima := output.getChannels(y/poolHeight, x/poolWidth)
			for channel, value := range input.getChannels(y, x) {
				maxima[channel] = max(maxima[channel], value)
			}
		}
	}
	return output
}
