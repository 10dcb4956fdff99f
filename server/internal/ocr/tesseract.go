package ocr

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/png"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/image/draw"

	"buvard/server/internal/raster"
)

const (
	tesseractProgram  = "tesseract"
	tesseractLanguage = "fra"
	// Crops are scaled to this height, near the one that Tesseract's network reads, then padded.
	tesseractLineHeight = 40
	tesseractMargin     = 12
	maxTesseractWidth   = 4000
)

// Tesseract's page segmentation modes.
const (
	singleLineMode = "7"
	rawLineMode    = "13"
)

// The columns of Tesseract's TSV output.
const (
	columnPage       = 1
	columnLeft       = 6
	columnWidth      = 8
	columnConfidence = 10
	columnText       = 11
)

// CheckInstalled returns an error that names what is missing when Tesseract or its French data is
// not installed.
func CheckInstalled() error {
	output, err := exec.Command(tesseractProgram, "--list-langs").Output()
	if err != nil {
		return fmt.Errorf("program %q is required (package tesseract-ocr): %w", tesseractProgram, err)
	}
	if !slices.Contains(strings.Fields(string(output)), tesseractLanguage) {
		return fmt.Errorf("tesseract language %q is required (package tesseract-ocr-fra)", tesseractLanguage)
	}
	return nil
}

// ReadPrint reads each crop as one printed line, with Tesseract alone.
func (reader *Reader) ReadPrint(ctx context.Context, crops []*image.Gray) ([]Reading, error) {
	return runTesseract(ctx, crops, singleLineMode)
}

// ReadRawPrint is ReadPrint without Tesseract's search for the line in the crop. It is less accurate
// overall, but it reads the short crops on which that search fails.
func (reader *Reader) ReadRawPrint(ctx context.Context, crops []*image.Gray) ([]Reading, error) {
	return runTesseract(ctx, crops, rawLineMode)
}

// runTesseract reads all the crops with one process, because loading the language data costs more
// than reading several lines.
func runTesseract(ctx context.Context, crops []*image.Gray, segmentationMode string) ([]Reading, error) {
	if len(crops) == 0 {
		return nil, nil
	}
	directory, err := os.MkdirTemp("", "buvard-ocr-")
	if err != nil {
		return nil, fmt.Errorf("create crop directory: %w", err)
	}
	defer os.RemoveAll(directory)

	paths := make([]string, len(crops))
	for index, crop := range crops {
		paths[index] = filepath.Join(directory, strconv.Itoa(index)+".png")
		if err := writeCrop(paths[index], crop); err != nil {
			return nil, fmt.Errorf("write crop %d: %w", index, err)
		}
	}
	command := exec.CommandContext(ctx, tesseractProgram, "stdin", "stdout", "-l", tesseractLanguage, "--psm", segmentationMode,
		"-c", "tessedit_create_tsv=1", "-c", "tessedit_do_invert=0")
	command.Env = append(os.Environ(), "OMP_THREAD_LIMIT=1")
	command.Stdin = strings.NewReader(strings.Join(paths, "\n") + "\n")
	output, err := command.Output()
	if ctx.Err() != nil {
		return nil, ctx.Err()
	}
	if err != nil {
		return nil, fmt.Errorf("run %s on %d crops: %w", tesseractProgram, len(crops), err)
	}
	return parseTSV(string(output), crops), nil
}

func computeCropScale(crop *image.Gray) float64 {
	return min(tesseractLineHeight/float64(max(crop.Rect.Dy(), 1)), maxTesseractWidth/float64(max(crop.Rect.Dx(), 1)))
}

func writeCrop(path string, crop *image.Gray) error {
	scale := computeCropScale(crop)
	text := image.Rect(0, 0, int(scale*float64(crop.Rect.Dx())), int(scale*float64(crop.Rect.Dy())))
	padded := image.NewRGBA(text.Inset(-tesseractMargin))
	draw.Draw(padded, padded.Rect, image.White, image.Point{}, draw.Src)
	draw.CatmullRom.Scale(padded, text, crop, crop.Rect, draw.Src, nil)
	gray := raster.NewBlankImage(padded.Rect)
	for index := range gray.Pix {
		gray.Pix[index] = padded.Pix[4*index]
	}
	var encoded bytes.Buffer
	if err := (&png.Encoder{CompressionLevel: png.NoCompression}).Encode(&encoded, gray); err != nil {
		return err
	}
	return os.WriteFile(path, encoded.Bytes(), 0o600)
}

// parseTSV returns one reading for each crop. Tesseract numbers the crops as pages, from 1.
func parseTSV(output string, crops []*image.Gray) []Reading {
	words := make([][]Word, len(crops))
	for line := range strings.Lines(output) {
		fields := strings.Split(line, "\t")
		if len(fields) <= columnText || strings.TrimSpace(fields[columnText]) == "" {
			continue
		}
		page, err := strconv.Atoi(fields[columnPage])
		if err != nil || page < 1 || page > len(crops) {
			continue
		}
		parseNumber := func(column int) float64 {
			number, _ := strconv.ParseFloat(fields[column], 64) // A malformed number counts as 0.
			return number
		}
		scale := computeCropScale(crops[page-1])
		left := parseNumber(columnLeft) - tesseractMargin
		words[page-1] = append(words[page-1], Word{
			Text:       strings.TrimSpace(fields[columnText]),
			Confidence: min(max(parseNumber(columnConfidence)/100, 0), 1),
			Left:       int(left / scale),
			Right:      int((left + parseNumber(columnWidth)) / scale),
		})
	}
	readings := make([]Reading, len(crops))
	for index := range readings {
		readings[index] = NewReading(lowerArticles(words[index]), false)
	}
	return readings
}

// lowerArticles corrects, in place, "Le", "La" and "Les" between two lower-case words. Tesseract
// takes the hooked "l" of rounded typefaces for a capital.
func lowerArticles(words []Word) []Word {
	for index := 1; index < len(words)-1; index++ {
		before, _ := utf8.DecodeLastRuneInString(words[index-1].Text)
		after, _ := utf8.DecodeRuneInString(words[index+1].Text)
		if unicode.IsLower(before) && unicode.IsLower(after) && slices.Contains([]string{"Le", "La", "Les"}, words[index].Text) {
			words[index].Text = strings.ToLower(words[index].Text)
		}
	}
	return words
}
