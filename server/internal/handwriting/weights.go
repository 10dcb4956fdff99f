package handwriting

import (
	"bytes"
	"encoding/binary"
	"errors"
	"fmt"
	"math"
)

const float32Size = 4

// layerShape is the header of a layer in the weights file, which training/export.py writes.
type layerShape struct {
	InputChannels, OutputChannels int32
	KernelHeight, KernelWidth     int32
	Stride, Dilation              int32
	PaddingY, PaddingX            int32
	PoolHeight, PoolWidth         int32
	HasReLU, IsResidual           int32
}

// getDepth returns the number of inputs of one output value.
func (s layerShape) getDepth() int {
	return int(s.KernelHeight * s.KernelWidth * s.InputChannels)
}

// parseWeights reads the alphabet, a newline, then each layer's shape, weights and biases.
func parseWeights(data []byte) (alphabet, network, error) {
	characters, data, _ := bytes.Cut(data, []byte("\n"))
	var layers network
	for buffer := bytes.NewBuffer(data); buffer.Len() > 0; {
		parsed, err := parseLayer(buffer)
		if err != nil {
			return nil, nil, fmt.Errorf("layer %d: %w", len(layers), err)
		}
		layers = append(layers, parsed)
	}
	classes := newAlphabet(string(characters))
	if len(layers) == 0 || int(layers[len(layers)-1].OutputChannels) != len(classes) {
		return nil, nil, errors.New("the last layer does not have one output channel per class")
	}
	return classes, layers, nil
}

func parseLayer(buffer *bytes.Buffer) (layer, error) {
	var shape layerShape
	if err := binary.Read(buffer, binary.LittleEndian, &shape); err != nil {
		return layer{}, fmt.Errorf("read shape: %w", err)
	}
	depth, channelCount := shape.getDepth(), int(shape.OutputChannels)
	size := (depth + 1) * channelCount * float32Size
	if size <= 0 || size > buffer.Len() {
		return layer{}, fmt.Errorf("shape needs %d bytes, %d remain", size, buffer.Len())
	}
	data := buffer.Next(size)
	getValue := func(index int) float32 {
		return math.Float32frombits(binary.LittleEndian.Uint32(data[index*float32Size:]))
	}
	parsed := layer{layerShape: shape, biases: make([]float32, channelCount)}
	for channel := range channelCount {
		if channel%tileWidth == 0 {
			parsed.panels = append(parsed.panels, make([]float32, depth*tileWidth))
		}
		panel := parsed.panels[channel/tileWidth]
		for index := range depth {
			panel[index*tileWidth+channel%tileWidth] = getValue(channel*depth + index)
		}
		parsed.biases[channel] = getValue(channelCount*depth + channel)
	}
	return parsed, nil
}
