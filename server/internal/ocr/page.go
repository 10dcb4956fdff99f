package ocr

import (
	"context"
	"image"
	"slices"
	"strings"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/raster"
)

const (
	// maxLineCount is twice the number of lines that a dense two-column page has.
	maxLineCount = 350
	// maxClutteredLineCount is the number of lines that are read on a photo over maxLineCount.
	maxClutteredLineCount = 60
)

// Line is one line of a page.
type Line struct {
	// Text is empty for a line of writing that could not be read at all.
	Text string
	// Confidence is between 0 and 1.
	Confidence    float64
	BoundingBox   raster.BoundingBox
	IsHandwritten bool
}

// Fragment is a run of words with no wide gap, such as a table cell's line or a note in a margin.
// Its lengths are in pixels of the page.
type Fragment struct {
	Reading
	Bounds image.Rectangle
	// Centre is the row through the middle of the lower-case letters.
	Centre int
	// Drop is how many rows lower the fragment ends than it starts.
	Drop int
	// TextHeight is about the height of a lower-case letter.
	TextHeight int
}

// ReadPage returns the lines of a JPEG or PNG photo in reading order, column by column. Print and
// handwriting on the same row are separate lines. It returns the errors of raster.Decode for a bad
// photo, and no line for a photo without writing.
func (reader *Reader) ReadPage(ctx context.Context, photo []byte) ([]Line, error) {
	page, fragments, err := reader.ReadFragments(ctx, photo)
	if err != nil {
		return nil, err
	}
	var lines []Line
	for _, column := range splitColumns(fragments) {
		for _, row := range GroupRows(column) {
			for _, joined := range joinSameScript(row) {
				lines = append(lines, Line{
					Text:          joined.Text,
					Confidence:    joined.Confidence,
					BoundingBox:   page.LocateInPhoto(joined.Bounds),
					IsHandwritten: joined.IsHandwritten,
				})
			}
		}
	}
	return lines, nil
}

// ReadFragments returns the page of a photo and its fragments from top to bottom, for callers that
// work out the layout themselves.
func (reader *Reader) ReadFragments(ctx context.Context, photo []byte) (*raster.Page, []Fragment, error) {
	page, lines, err := reader.findUprightLines(ctx, photo)
	if err != nil {
		return nil, nil, err
	}
	lines = slices.DeleteFunc(limitLines(lines), func(line raster.TextLine) bool {
		return isSpeck(line) || !raster.EraseStruckWords(page.Ink, line)
	})
	crops := make([]*image.Gray, len(lines))
	for index, line := range lines {
		crops[index] = line.Image
	}
	readings, err := reader.ReadLines(ctx, crops)
	if err != nil {
		return nil, nil, err
	}
	var fragments []Fragment
	for index, line := range lines {
		if !isStrayMark(line, readings[index]) {
			fragments = append(fragments, Fragment{
				Reading: readings[index], Bounds: line.Bounds, Centre: line.Centre, Drop: line.Drop, TextHeight: line.TextHeight,
			})
		}
	}
	slices.SortStableFunc(fragments, func(left, right Fragment) int { return left.Centre - right.Centre })
	return page, fragments, nil
}

// limitLines bounds the work on one photo. More lines than any page has come from gravel or fabric
// around it, so only the long ones on plain paper are kept.
func limitLines(lines []raster.TextLine) []raster.TextLine {
	const minElongation = 4
	if len(lines) <= maxLineCount {
		return lines
	}
	return keepWidest(slices.DeleteFunc(lines, func(line raster.TextLine) bool {
		return line.IsOnTexture || line.Bounds.Dx() < minElongation*line.Bounds.Dy()
	}), maxClutteredLineCount)
}

// keepWidest returns the lineCount widest lines, widest first.
func keepWidest(lines []raster.TextLine, lineCount int) []raster.TextLine {
	sorted := slices.Clone(lines)
	slices.SortStableFunc(sorted, func(left, right raster.TextLine) int { return right.Bounds.Dx() - left.Bounds.Dx() })
	return sorted[:min(len(sorted), lineCount)]
}

// isSpeck reports whether a line is too small to be read.
func isSpeck(line raster.TextLine) bool {
	const minHeight, minShortLineHeight = 13, 18
	width, height := line.Bounds.Dx(), line.Bounds.Dy()
	return height < minHeight || (height < minShortLineHeight && width < 2*height) || 4*width < height
}

// isStrayMark reports whether a line is a stain, an icon, the desk or the ghost of the other side.
func isStrayMark(line raster.TextLine, reading Reading) bool {
	const minCredibleConfidence, minFaintConfidence = 0.7, 0.35
	if line.IsOnTexture && reading.Confidence < minCredibleConfidence {
		return true
	}
	if !strings.ContainsFunc(reading.Text, frenchtext.IsWordCharacter) {
		return line.IsFaint || line.Bounds.Dx() < 2*line.Bounds.Dy()
	}
	isNarrow := 4*line.Bounds.Dx() < 3*line.Bounds.Dy()
	return (isNarrow && reading.Confidence < minCredibleConfidence) || (line.IsFaint && reading.Confidence < minFaintConfidence)
}

// JoinFragments returns one fragment with the words of all, in the given order. fragments must not
// be empty.
func JoinFragments(fragments []Fragment) Fragment {
	if len(fragments) == 1 {
		return fragments[0]
	}
	joined := slices.MaxFunc(fragments, func(left, right Fragment) int { return left.Bounds.Dx() - right.Bounds.Dx() })
	for _, fragment := range fragments {
		joined.Bounds = joined.Bounds.Union(fragment.Bounds)
	}
	var words []Word
	for _, fragment := range fragments {
		shift := fragment.Bounds.Min.X - joined.Bounds.Min.X
		for _, word := range fragment.Words {
			word.Left, word.Right = word.Left+shift, word.Right+shift
			words = append(words, word)
		}
	}
	joined.Reading = NewReading(words, joined.IsHandwritten)
	return joined
}

// joinSameScript joins the neighbours of a row that are both printed or both handwritten.
func joinSameScript(row []Fragment) []Fragment {
	var joined []Fragment
	start := 0
	for end := 1; end <= len(row); end++ {
		if end == len(row) || isScriptChange(row[end-1], row[end]) {
			joined = append(joined, JoinFragments(row[start:end]))
			start = end
		}
	}
	return joined
}

// isScriptChange reports whether print meets handwriting between two neighbours. A neat word that
// passed for print differs from the rest of its line neither by size nor by a gap.
func isScriptChange(left, right Fragment) bool {
	const maxGapHeights = 5
	lowHeight, highHeight := min(left.TextHeight, right.TextHeight), max(left.TextHeight, right.TextHeight)
	printed := left
	if left.IsHandwritten {
		printed = right
	}
	isApart := 2*highHeight > 3*lowHeight || right.Bounds.Min.X-left.Bounds.Max.X > maxGapHeights*highHeight
	return left.IsHandwritten != right.IsHandwritten && printed.Confidence >= printConfidence && (isApart || len(printed.Words) > 2)
}
