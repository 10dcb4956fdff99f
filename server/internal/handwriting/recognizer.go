// Package handwriting reads one line of French handwriting with a small convolutional CTC network
// and a word-list beam search. training/ produces the embedded weights and lexicon.
package handwriting

import (
	_ "embed"
	"fmt"
	"image"
	"sort"
	"strings"
	"sync"
)

var (
	//go:embed weights.bin
	weightsFile []byte
	//go:embed lexicon.txt
	lexiconFile string
)

// The network emits a character near its middle, so a word reaches this far past its outer frames.
const wordPaddingFrames = 1

// Recognizer reads lines of handwriting. It is safe for concurrent use.
type Recognizer struct {
	alphabet alphabet
	network  network
	model    *languageModel
}

// Result is the reading of one line. It is the zero value for a line without ink.
type Result struct {
	// Text is Words joined by single spaces, with accents, case and punctuation.
	Text string
	// Confidence is the mean confidence of Words, weighted by their lengths.
	Confidence float64
	Words      []Word

	foldedFrames [][]float64
	// frameColumns holds the image column at which each frame starts.
	frameColumns  []int
	logLikelihood float64
}

// Word is a run of characters between spaces.
type Word struct {
	Text string
	// Confidence estimates the probability that every letter and digit of Text is right.
	Confidence float64
	// Left and Right bound the word, in the coordinates of the line image. Right is exclusive.
	Left, Right int
}

var loadOnce = sync.OnceValues(func() (*Recognizer, error) {
	classes, layers, err := parseWeights(weightsFile)
	if err != nil {
		return nil, fmt.Errorf("parse handwriting weights: %w", err)
	}
	words, err := parseLexicon(lexiconFile)
	if err != nil {
		return nil, fmt.Errorf("parse handwriting lexicon: %w", err)
	}
	return &Recognizer{classes, layers, newLanguageModel(words)}, nil
})

// Load returns the recogniser. The first call parses the embedded files, and later calls share it.
func Load() (*Recognizer, error) {
	return loadOnce()
}

// RecognizeLine reads a crop of one line, in dark ink on light paper.
func (r *Recognizer) RecognizeLine(line *image.Gray) Result {
	normalized, hasInk := normalizeLine(line)
	if !hasInk {
		return Result{}
	}
	frames := r.network.computeProbabilities(normalized.plane)
	result := Result{foldedFrames: foldFrames(frames, r.alphabet)}
	for frame := range frames {
		result.frameColumns = append(result.frameColumns, normalized.getSourceColumn(frame))
	}
	var texts []string
	for _, span := range r.decodeWords(frames) {
		text := r.model.restoreAccents(r.alphabet.formatText(span.classIndices))
		texts = append(texts, text)
		result.Words = append(result.Words, Word{
			Text:       text,
			Confidence: r.measureEvidence(span.frames, span.classIndices).computeConfidence(),
			Left:       normalized.getSourceColumn(span.firstFrame - wordPaddingFrames),
			Right:      normalized.getSourceColumn(span.lastFrame + 1 + wordPaddingFrames),
		})
	}
	result.Text = strings.Join(texts, " ")
	result.Confidence = averageConfidence(result.Words)
	result.logLikelihood = computeLogLikelihood(result.foldedFrames, encodeFolded(result.Text))
	return result
}

// ScoreText returns the natural logarithm of how likely the image is to show candidate rather than
// Text, ignoring case, accents, punctuation and spaces. It is finite and at most 0, which Text
// scores. Callers use it to choose from a closed list.
func (r Result) ScoreText(candidate string) float64 {
	return min(computeLogLikelihood(r.foldedFrames, encodeFolded(candidate))-r.logLikelihood, 0)
}

// ScoreSpan is ScoreText for the part of the line between the image columns left and right, such
// as a Word's bounds. It is relative to the network's own reading of that part.
func (r Result) ScoreSpan(candidate string, left, right int) float64 {
	start, end := sort.SearchInts(r.frameColumns, left), sort.SearchInts(r.frameColumns, right+1)
	frames := r.foldedFrames[start:max(start, end)]
	return min(computeLogLikelihood(frames, encodeFolded(candidate))-computeLogLikelihood(frames, decodeGreedily(frames)), 0)
}

// wordSpan is a decoded word.
type wordSpan struct {
	classIndices []int
	// firstFrame and lastFrame emit the first and last characters.
	firstFrame, lastFrame int
	// frames reaches from the space before the word to the space after it.
	frames [][]float64
}

func (r *Recognizer) decodeWords(frames [][]float64) []wordSpan {
	classIndices := searchReadings(frames, r.alphabet, r.model)[0].listClasses()
	// The end of the line closes the last word, as a space would.
	classFrames := append(alignClasses(frames, classIndices), len(frames))
	var spans []wordSpan
	start, startFrame := 0, 0
	for end, endFrame := range classFrames {
		if end < len(classIndices) && r.alphabet[classIndices[end]].character != ' ' {
			continue
		}
		if start < end {
			spans = append(spans, wordSpan{
				classIndices: classIndices[start:end],
				firstFrame:   classFrames[start],
				lastFrame:    classFrames[end-1],
				frames:       frames[startFrame:endFrame],
			})
		}
		start, startFrame = end+1, endFrame
	}
	return spans
}
