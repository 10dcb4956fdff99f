package raster

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/gif"
	"testing"

	"github.com/stretchr/testify/require"

	"buvard/server/internal/raster/rastertest"
)

func TestDecodeAppliesTheExifOrientation(t *testing.T) {
	const rotatedClockwise = 6
	decoded, err := Decode(rastertest.EncodeJPEG(t, newGray(40, 20), rotatedClockwise))
	require.NoError(t, err)
	require.Equal(t, image.Pt(20, 40), decoded.Bounds().Size())
}

func TestDecodeRefusesAFileThatIsNoImage(t *testing.T) {
	_, err := Decode([]byte("%PDF-1.7"))
	require.ErrorIs(t, err, ErrUnsupportedFormat)
}

func TestDecodeRefusesOtherImageFormats(t *testing.T) {
	var encoded bytes.Buffer
	require.NoError(t, gif.Encode(&encoded, newGray(8, 8), nil))
	_, err := Decode(encoded.Bytes())
	require.ErrorIs(t, err, ErrUnsupportedFormat)
}

func TestDecodeRefusesATruncatedImage(t *testing.T) {
	encoded := rastertest.EncodePNG(t, newGray(400, 400))
	_, err := Decode(encoded[:len(encoded)/2])
	require.ErrorIs(t, err, ErrCorruptImage)
}

func TestDecodeRefusesTooManyPixelsFromTheHeaderAlone(t *testing.T) {
	const chunkStart, widthOffset, heightOffset, checksumOffset = 12, 16, 20, 29
	encoded := rastertest.EncodePNG(t, newGray(1, 1))
	binary.BigEndian.PutUint32(encoded[widthOffset:], 6000)
	binary.BigEndian.PutUint32(encoded[heightOffset:], 5000)
	binary.BigEndian.PutUint32(encoded[checksumOffset:], crc32.ChecksumIEEE(encoded[chunkStart:checksumOffset]))
	_, err := Decode(encoded)
	require.ErrorIs(t, err, ErrTooManyPixels)
}
