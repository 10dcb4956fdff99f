package main

import (
	"fmt"
	"image"
	"image/draw"
	"os"

	"github.com/spf13/cobra"

	"buvard/server/internal/handwriting"
	"buvard/server/internal/raster"
)

func init() {
	rootCommand.AddCommand(&cobra.Command{
		Use:   "recognize IMAGE...",
		Short: "Print one line of text for each image of a handwritten line",
		Args:  cobra.MinimumNArgs(1),
		RunE:  runRecognize,
	})
}

func runRecognize(command *cobra.Command, paths []string) error {
	recognizer, err := handwriting.Load()
	if err != nil {
		return err
	}
	for _, path := range paths {
		line, err := readLineImage(path)
		if err != nil {
			return fmt.Errorf("read %s: %w", path, err)
		}
		if _, err := fmt.Fprintln(command.OutOrStdout(), recognizer.RecognizeLine(line).Text); err != nil {
			return err
		}
	}
	return nil
}

// readLineImage decodes an image to grey, with transparent pixels as white paper.
func readLineImage(path string) (*image.Gray, error) {
	encoded, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	decoded, err := raster.Decode(encoded)
	if err != nil {
		return nil, err
	}
	line := raster.NewBlankImage(decoded.Bounds())
	draw.Draw(line, line.Rect, decoded, line.Rect.Min, draw.Over)
	return line, nil
}
