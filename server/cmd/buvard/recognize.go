package main

import (
	"fmt"
	"image"
	"image/draw"

	"github.com/disintegration/imaging"
	"github.com/spf13/cobra"

	"buvard/server/internal/handwriting"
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
	decoded, err := imaging.Open(path, imaging.AutoOrientation(true))
	if err != nil {
		return nil, err
	}
	line := image.NewGray(decoded.Bounds())
	draw.Draw(line, line.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(line, line.Rect, decoded, line.Rect.Min, draw.Over)
	return line, nil
}
