// Package raster turns a photo of a document into a flat page of dark ink on white, and finds its
// lines of writing. It knows nothing about what the writing says.
package raster

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the JPEG decoder.
	_ "image/png"  // Registers the PNG decoder.

	"github.com/disintegration/imaging"
)

// MaxPixelCount is the largest image that Decode accepts. A 24-megapixel phone photo fits.
const MaxPixelCount = 25_000_000

// The errors that Decode wraps.
var (
	ErrUnsupportedFormat = errors.New("image is neither JPEG nor PNG")
	ErrCorruptImage      = errors.New("image is truncated or corrupt")
	ErrTooManyPixels     = errors.New("image has too many pixels")
)

// Decode decodes a JPEG or PNG image and applies its EXIF orientation. It checks the pixel count
// before it allocates any pixel.
func Decode(encoded []byte) (image.Image, error) {
	config, format, err := image.DecodeConfig(bytes.NewReader(encoded))
	if errors.Is(err, image.ErrFormat) || (format != "jpeg" && format != "png") {
		return nil, ErrUnsupportedFormat
	}
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrCorruptImage, err)
	}
	if config.Width == 0 || config.Height == 0 {
		return nil, fmt.Errorf("%w: size is %dx%d", ErrCorruptImage, config.Width, config.Height)
	}
	if config.Width > MaxPixelCount/config.Height {
		return nil, fmt.Errorf("%w: %dx%d exceeds %d", ErrTooManyPixels, config.Width, config.Height, MaxPixelCount)
	}
	decoded, err := imaging.Decode(bytes.NewReader(encoded), imaging.AutoOrientation(true))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrCorruptImage, err)
	}
	return decoded, nil
}
