// Package pdf reads the text and the page images of a PDF with Poppler's command-line tools.
package pdf

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"
	"unicode"
)

// Limits on one document.
const (
	MaxPageCount = 30
	MaxByteCount = 20 << 20
	readTimeout  = 60 * time.Second
)

const (
	imageLongSidePixels = 1600
	// minTextLayerLetterCount separates a text layer from the page number or watermark of a scan.
	minTextLayerLetterCount = 40
	// headerSearchByteCount is how far into a file the PDF specification lets the header start.
	headerSearchByteCount = 1024
)

// Causes for which a document is refused.
var (
	ErrEncrypted    = errors.New("PDF is encrypted with a password")
	ErrCorrupt      = errors.New("PDF is corrupt or is not a PDF")
	ErrTooManyPages = fmt.Errorf("PDF has more than %d pages", MaxPageCount)
	ErrTooLarge     = fmt.Errorf("PDF is larger than %d bytes", MaxByteCount)
)

// Page is one page of a document.
type Page struct {
	// Text is the text layer. It is empty on a scanned page.
	Text string
	// Image is a JPEG whose longer side is 1600 pixels.
	Image []byte
}

// HasHeader reports whether data starts like a PDF.
func HasHeader(data []byte) bool {
	return bytes.Contains(data[:min(len(data), headerSearchByteCount)], []byte("%PDF-"))
}

// ReadPages returns the text layer and the image of every page.
func ReadPages(ctx context.Context, data []byte) ([]Page, error) {
	ctx, cancel := context.WithTimeout(ctx, readTimeout)
	defer cancel()
	texts, err := ReadPageTexts(ctx, data)
	if err != nil {
		return nil, err
	}
	pages := make([]Page, len(texts))
	for index, text := range texts {
		image, err := RenderPage(ctx, data, index)
		if err != nil {
			return nil, err
		}
		pages[index] = Page{Text: text, Image: image}
	}
	return pages, nil
}

// ReadPageTexts returns the text layer of every page, with an empty string for a scanned page.
func ReadPageTexts(ctx context.Context, data []byte) ([]string, error) {
	if len(data) > MaxByteCount {
		return nil, ErrTooLarge
	}
	// One page past the limit is enough to detect an oversized document.
	output, err := runPoppler(ctx, data, textProgram, "-enc", "UTF-8", "-l", strconv.Itoa(MaxPageCount+1), "-", "-")
	if err != nil {
		return nil, err
	}
	// pdftotext ends every page with a form feed.
	texts := strings.Split(string(output), "\f")
	texts = texts[:len(texts)-1]
	if len(texts) == 0 {
		return nil, ErrCorrupt
	}
	if len(texts) > MaxPageCount {
		return nil, ErrTooManyPages
	}
	for index, text := range texts {
		texts[index] = cleanTextLayer(text)
	}
	return texts, nil
}

// RenderPage returns the page at the zero-based pageIndex as a JPEG.
func RenderPage(ctx context.Context, data []byte, pageIndex int) ([]byte, error) {
	pageNumber := strconv.Itoa(pageIndex + 1)
	return runPoppler(ctx, data, imageProgram,
		"-jpeg", "-scale-to", strconv.Itoa(imageLongSidePixels), "-f", pageNumber, "-l", pageNumber, "-")
}

func cleanTextLayer(text string) string {
	letterCount := 0
	for _, character := range text {
		if unicode.IsLetter(character) {
			letterCount++
		}
	}
	if letterCount < minTextLayerLetterCount {
		return ""
	}
	return strings.TrimSpace(strings.ReplaceAll(strings.ToValidUTF8(text, ""), "\x00", ""))
}
