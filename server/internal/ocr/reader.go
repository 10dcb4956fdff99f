// Package ocr reads the printed and handwritten French text of a photo.
package ocr

import (
	"context"
	"image"
	"strings"
	"unicode/utf8"

	"buvard/server/internal/handwriting"
)

// Reader reads photos and line crops. It is safe for concurrent use.
type Reader struct {
	recognizer *handwriting.Recognizer
}

// Word is one word of a Reading.
type Word struct {
	Text string
	// Confidence is between 0 and 1.
	Confidence float64
	// Left and Right are columns of the crop.
	Left, Right int
}

// Reading is the text of one line crop. An unreadable crop has no words and a confidence of 0.
type Reading struct {
	Text string
	// Confidence is between 0 and 1.
	Confidence    float64
	Words         []Word
	IsHandwritten bool
	// Handwriting is the handwriting recogniser's own result, with which callers can score the
	// candidates of a closed list. It is nil when Tesseract left no doubt.
	Handwriting *handwriting.Result
}

// NewReader returns a Reader. See CheckInstalled for what reading needs.
func NewReader() (*Reader, error) {
	recognizer, err := handwriting.Load()
	if err != nil {
		return nil, err
	}
	return &Reader{recognizer: recognizer}, nil
}

// ReadLines returns one Reading for each crop. A crop shows one line, dark on white, at any size.
func (reader *Reader) ReadLines(ctx context.Context, crops []*image.Gray) ([]Reading, error) {
	readings, err := reader.ReadPrint(ctx, crops)
	if err != nil {
		return nil, err
	}
	results, evidence, err := reader.recognizeHandwriting(ctx, crops, readings)
	if err != nil {
		return nil, err
	}
	for index, result := range results {
		if result != nil {
			readings[index] = chooseReading(readings[index], result, crops[index].Rect.Min.X, evidence >= clearEvidence)
		}
	}
	return readings, nil
}

// recognizeHandwriting reads again the lines that Tesseract is unsure of, and sums the evidence that
// they are handwritten. Tesseract is overconfident on a neat hand, so with any evidence it reads
// the other lines too. The result of a line that it skips is nil.
func (reader *Reader) recognizeHandwriting(
	ctx context.Context, crops []*image.Gray, printed []Reading,
) (results []*handwriting.Result, evidence int, err error) {
	results = make([]*handwriting.Result, len(crops))
	for _, certainty := range []bool{false, true} {
		for index, crop := range crops {
			if err := ctx.Err(); err != nil {
				return nil, 0, err
			}
			if isCertain(printed[index]) == certainty {
				results[index] = new(reader.recognizer.RecognizeLine(crop))
				evidence += weighHandwriting(printed[index], results[index])
			}
		}
		if evidence == 0 {
			break
		}
	}
	return results, evidence, nil
}

// NewReading joins words into a Reading whose confidence is their mean, weighted by their length.
func NewReading(words []Word, isHandwritten bool) Reading {
	texts := make([]string, len(words))
	confidenceSum, characterCount := 0.0, 0
	for index, word := range words {
		texts[index] = word.Text
		length := utf8.RuneCountInString(word.Text)
		confidenceSum += word.Confidence * float64(length)
		characterCount += length
	}
	confidence := confidenceSum / float64(max(characterCount, 1))
	return Reading{Text: strings.Join(texts, " "), Confidence: confidence, Words: words, IsHandwritten: isHandwritten}
}
