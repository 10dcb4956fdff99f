// Package rastertest draws pages and simulates photos of them, for tests.
package rastertest

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"
	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/goregular"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"
)

// The size of a Sheet and of its text, in pixels.
const (
	Width    = 700
	Height   = 900
	fontSize = 20
)

// Sheet is a page under construction.
type Sheet struct {
	*image.NRGBA
	face font.Face
}

// NewSheet returns a blank sheet.
func NewSheet(t testing.TB, paper color.Color) Sheet {
	t.Helper()
	parsed, err := opentype.Parse(goregular.TTF)
	require.NoError(t, err)
	face, err := opentype.NewFace(parsed, &opentype.FaceOptions{Size: fontSize, DPI: 72})
	require.NoError(t, err)
	return Sheet{NRGBA: imaging.New(Width, Height, paper), face: face}
}

// Write draws lines of text, the first with its baseline starting at (x, y), 30 pixels apart.
func (sheet Sheet) Write(x, y int, ink color.Color, lines ...string) {
	const linePitch = 30
	for index, line := range lines {
		drawer := font.Drawer{Dst: sheet.NRGBA, Src: image.NewUniform(ink), Face: sheet.face, Dot: fixed.P(x, y+index*linePitch)}
		drawer.DrawString(line)
	}
}

// Fill paints an area over what is already there.
func (sheet Sheet) Fill(area image.Rectangle, paint color.Color) {
	draw.Draw(sheet.NRGBA, area, image.NewUniform(paint), image.Point{}, draw.Over)
}

// Photograph lays the sheet on a dark desk, turned counter-clockwise by angle degrees.
func (sheet Sheet) Photograph(angle float64) image.Image {
	desk := color.NRGBA{R: 90, G: 60, B: 40, A: 255}
	return imaging.PasteCenter(imaging.New(Width+200, Height+200, desk), imaging.Rotate(sheet.NRGBA, angle, desk))
}

// EncodePNG returns photo as a PNG file.
func EncodePNG(t testing.TB, photo image.Image) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, (&png.Encoder{CompressionLevel: png.BestSpeed}).Encode(&encoded, photo))
	return encoded.Bytes()
}

// EncodeJPEG returns photo as a JPEG file with the given EXIF orientation, 1 to 8.
func EncodeJPEG(t testing.TB, photo image.Image, orientation byte) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, photo, &jpeg.Options{Quality: 95}))
	// An APP1 segment with one big-endian TIFF directory, whose only entry is the orientation.
	exif := []byte("\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00")
	exif = append(exif, orientation, 0, 0, 0, 0, 0, 0)
	const startMarkerLength = 2
	return bytes.Join([][]byte{encoded.Bytes()[:startMarkerLength], exif, encoded.Bytes()[startMarkerLength:]}, nil)
}
