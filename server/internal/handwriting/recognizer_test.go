package handwriting

import (
	"encoding/json"
	"image"
	"image/draw"
	"image/png"
	"math/rand/v2"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

// reference is what training/export.py computed for one test image.
type reference struct {
	File             string    `json:"file"`
	ColumnMeans      []float64 `json:"column_means"`
	MaxProbabilities []float64 `json:"max_probabilities"`
	GreedyText       string    `json:"greedy_text"`
}

func readReferences(t *testing.T) []reference {
	t.Helper()
	data, err := os.ReadFile("testdata/references.jsonl")
	require.NoError(t, err)
	var references []reference
	for line := range strings.Lines(string(data)) {
		var current reference
		require.NoError(t, json.Unmarshal([]byte(line), &current))
		references = append(references, current)
	}
	require.NotEmpty(t, references)
	return references
}

func readLine(t testing.TB, name string) *image.Gray {
	t.Helper()
	file, err := os.Open(filepath.Join("testdata", name))
	require.NoError(t, err)
	defer file.Close()
	decoded, err := png.Decode(file)
	require.NoError(t, err)
	return decoded.(*image.Gray)
}

func loadRecognizer(t testing.TB) *Recognizer {
	t.Helper()
	recognizer, err := Load()
	require.NoError(t, err)
	return recognizer
}

func recognizeFile(t *testing.T, name string) Result {
	t.Helper()
	return loadRecognizer(t).RecognizeLine(readLine(t, name))
}

func createPaper(bounds image.Rectangle) *image.Gray {
	paper := image.NewGray(bounds)
	draw.Draw(paper, bounds, image.White, image.Point{}, draw.Src)
	return paper
}

func TestNormalizationMatchesTheTrainingCode(t *testing.T) {
	for _, expected := range readReferences(t) {
		line, _ := normalizeLine(readLine(t, expected.File))
		means := make([]float64, line.width)
		for index, value := range line.values {
			means[index%line.width] += float64(value) / lineHeight
		}
		assert.InDeltaSlice(t, expected.ColumnMeans, means, 0.001, expected.File)
	}
}

func TestForwardPassMatchesTheTrainingCode(t *testing.T) {
	recognizer := loadRecognizer(t)
	for _, expected := range readReferences(t) {
		line, _ := normalizeLine(readLine(t, expected.File))
		var maxima []float64
		frames := recognizer.network.computeProbabilities(line.plane)
		for _, probabilities := range frames {
			maxima = append(maxima, slices.Max(probabilities))
		}
		assert.InDeltaSlice(t, expected.MaxProbabilities, maxima, 0.002, expected.File)
		assert.Equal(t, expected.GreedyText, recognizer.alphabet.formatText(decodeGreedily(frames)))
	}
}

func TestReadingKeepsCasePunctuationAndNumbers(t *testing.T) {
	assert.Equal(t, "Maths : exercices 27 et 48 page 153", recognizeFile(t, "script.png").Text)
}

func TestCursiveOnShadedRuledPaperIsReadWithItsAccents(t *testing.T) {
	assert.Equal(t, "Réviser la leçon pour le contrôle", recognizeFile(t, "cursive-ruled.png").Text)
}

func TestSteeplySlopedLineIsRead(t *testing.T) {
	assert.Equal(t, "apprendre la poésie et relire le chapitre", recognizeFile(t, "sloped.png").Text)
}

func TestWordOutsideTheLexiconSurvives(t *testing.T) {
	assert.Equal(t, "exposé sur Zorglub", recognizeFile(t, "unknown-word.png").Text)
}

func TestBlankPaperHasNoText(t *testing.T) {
	assert.Zero(t, loadRecognizer(t).RecognizeLine(createPaper(image.Rect(0, 0, 200, 40))))
}

func TestClearWritingIsConfident(t *testing.T) {
	assert.Greater(t, recognizeFile(t, "script.png").Confidence, 0.8)
}

func TestUpsideDownWritingIsNotConfident(t *testing.T) {
	line := readLine(t, "cursive-ruled.png")
	slices.Reverse(line.Pix)
	assert.Less(t, loadRecognizer(t).RecognizeLine(line).Confidence, 0.5)
}

func TestWordBoundsCropTheWord(t *testing.T) {
	recognizer, line := loadRecognizer(t), readLine(t, "script.png")
	word := recognizer.RecognizeLine(line).Words[2]
	crop := line.SubImage(image.Rect(word.Left, 0, word.Right, line.Rect.Dy())).(*image.Gray)
	assert.Equal(t, "exercices", recognizer.RecognizeLine(crop).Text)
}

func TestWordBoundsAreInTheCoordinatesOfTheImage(t *testing.T) {
	recognizer, line := loadRecognizer(t), readLine(t, "one-word.png")
	expected := recognizer.RecognizeLine(line).Words[0].Left + 300
	line.Rect = line.Rect.Add(image.Pt(300, 50))
	assert.Equal(t, expected, recognizer.RecognizeLine(line).Words[0].Left)
}

func TestScoreIgnoresCaseAccentsAndPunctuation(t *testing.T) {
	assert.Zero(t, recognizeFile(t, "cursive-ruled.png").ScoreText("REVISER la lecon, pour le controle !"))
}

func TestScoreRanksCandidatesByResemblance(t *testing.T) {
	result := recognizeFile(t, "one-word.png")
	assert.IsDecreasing(t, []float64{result.ScoreText("Anglais"), result.ScoreText("Anglet"), result.ScoreText("Musique")})
}

func TestSpanScoreAcceptsEachWordWithinItsBounds(t *testing.T) {
	result := recognizeFile(t, "script.png")
	for _, word := range result.Words {
		assert.InDelta(t, 0, result.ScoreSpan(word.Text, word.Left, word.Right), 0.5, word.Text)
	}
}

func TestSpanScoreRejectsAWordFromElsewhereInTheLine(t *testing.T) {
	result := recognizeFile(t, "script.png")
	assert.Less(t, result.ScoreSpan("page", result.Words[0].Left, result.Words[0].Right), -10.0)
}

func TestScoreOfAnImpossibleCandidateIsFinite(t *testing.T) {
	assert.InDelta(t, minLogLikelihood, recognizeFile(t, "one-word.png").ScoreText(strings.Repeat("ab", 200)), 10)
}

func TestConcurrentReadingsAgree(t *testing.T) {
	recognizer, line := loadRecognizer(t), readLine(t, "one-word.png")
	expected := recognizer.RecognizeLine(line)
	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.Equal(t, expected, recognizer.RecognizeLine(line)) })
	}
	group.Wait()
}

func TestNoiseOfAnyShapeGivesWordsWithinItsBoundsAndValidConfidences(t *testing.T) {
	recognizer := loadRecognizer(t)
	random := rand.New(rand.NewPCG(1, 0))
	for _, size := range []image.Point{{0, 0}, {0, 9}, {1, 1}, {1, 40}, {30, 1}, {2, 2}, {7, 30}, {30, 7}, {60, 40}} {
		line := createPaper(image.Rectangle{Max: size})
		for range len(line.Pix) / 3 {
			line.Pix[random.IntN(len(line.Pix))] = uint8(random.UintN(256))
		}
		for _, word := range recognizer.RecognizeLine(line).Words {
			assert.IsNonDecreasing(t, []int{0, word.Left, word.Right, line.Rect.Dx()})
			assert.True(t, word.Confidence >= 0 && word.Confidence <= 1, "confidence %v", word.Confidence)
		}
	}
}

func TestVeryLongLineIsSqueezedToTheWidthLimit(t *testing.T) {
	stripes := createPaper(image.Rect(0, 0, 4000, 4))
	for index := 0; index < len(stripes.Pix); index += 2 {
		stripes.Pix[index] = 0
	}
	line, _ := normalizeLine(stripes)
	assert.Equal(t, maxLineWidth+2*marginWidth, line.width)
}

func TestPlatformKernelMatchesThePortableOne(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		depth := rapid.IntRange(1, 20).Draw(t, "depth")
		// Products of small integers are exact, whatever the order of the operations.
		value := rapid.Map(rapid.IntRange(-9, 9), func(n int) float32 { return float32(n) })
		rows := rapid.SliceOfN(value, tileHeight*depth, tileHeight*depth).Draw(t, "rows")
		panel := rapid.SliceOfN(value, tileWidth*depth, tileWidth*depth).Draw(t, "panel")
		var expected, actual tile
		multiplyTilePortable(&expected, rows, panel, depth)
		multiplyTile(&actual, rows, panel, depth)
		assert.Equal(t, expected, actual)
	})
}

func TestTruncatedWeightsAreRefused(t *testing.T) {
	_, _, err := parseWeights(weightsFile[:len(weightsFile)-1])
	assert.ErrorContains(t, err, "remain")
}

func TestWeightsFitInFiveMegabytes(t *testing.T) {
	assert.LessOrEqual(t, len(weightsFile), 5_000_000)
}

func BenchmarkRecognizeLine(b *testing.B) {
	recognizer, line := loadRecognizer(b), readLine(b, "script.png")
	for b.Loop() {
		recognizer.RecognizeLine(line)
	}
}
