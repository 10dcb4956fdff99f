package timetable

import (
	"cmp"
	"context"
	"image"
	"image/draw"
	"slices"

	xdraw "golang.org/x/image/draw"

	"buvard/server/internal/ocr"
	"buvard/server/internal/raster"
	"buvard/server/internal/subject"
)

const (
	// maxRereadCount bounds the cost of a blurred photo, on which every line is doubtful.
	maxRereadCount = 24
	// A reading is doubtful when rateReading gives less than minSureRating.
	minSureRating = 0.75
	// minSureTimeConfidence is higher, because one wrong label shifts a whole row of lessons.
	minSureTimeConfidence = 0.85
	meaningBonus          = 0.6
	agreementBonus        = 0.3
)

// rereadDoubtfulLines reads the doubtful printed lines again from altered crops, and keeps the best
// reading of each. Tesseract's errors on short, small text change with the slightest alteration.
func rereadDoubtfulLines(ctx context.Context, reader *ocr.Reader, lines []line, matcher *subject.Matcher) error {
	var doubtful []*line
	for index := range lines {
		if isDoubtful(lines[index], matcher) {
			doubtful = append(doubtful, &lines[index])
		}
	}
	// Short lines come first: they are the times and marks, and cost the least.
	slices.SortStableFunc(doubtful, func(left, right *line) int { return left.Bounds.Dx() - right.Bounds.Dx() })
	doubtful = doubtful[:min(len(doubtful), maxRereadCount)]
	var crops []*image.Gray
	for _, written := range doubtful {
		thinned := thinStrokes(written.Image)
		crops = append(crops, widenCrop(thinned), padCrop(thinned))
	}
	readings, err := reader.ReadLines(ctx, crops)
	if err != nil {
		return err
	}
	for index, written := range doubtful {
		written.Reading = chooseReading(*written, readings[2*index:][:2], matcher)
	}
	return nil
}

func isDoubtful(written line, matcher *subject.Matcher) bool {
	if written.IsHandwritten || teacherPattern.MatchString(written.Text) {
		return false
	}
	if len(parseTimeLabel(written.Text)) > 0 && parseRoom(written.Text) == "" {
		return written.Confidence < minSureTimeConfidence
	}
	return rateReading(written, matcher) < minSureRating
}

func chooseReading(written line, alternatives []ocr.Reading, matcher *subject.Matcher) ocr.Reading {
	readings := append([]ocr.Reading{written.Reading}, alternatives...)
	rate := func(reading ocr.Reading) float64 {
		written.Reading = reading
		rating, times := rateReading(written, matcher), parseTimeLabel(reading.Text)
		for _, other := range readings {
			if other.Text == reading.Text && other.Text != "" || len(times) > 0 && slices.Equal(times, parseTimeLabel(other.Text)) {
				rating += agreementBonus
			}
		}
		return rating
	}
	return slices.MaxFunc(readings, func(left, right ocr.Reading) int { return cmp.Compare(rate(left), rate(right)) })
}

// rateReading adds to a reading's confidence a bonus for meaning something in a timetable.
func rateReading(written line, matcher *subject.Matcher) float64 {
	parsed := parsePhrase(written)
	match, _ := matcher.MatchWhole(parsed.rest)
	meaning := match.Score
	times := parseTimeLabel(written.Text)
	isRoundTime := len(times) > 0 && !slices.ContainsFunc(times, func(time clockTime) bool { return time%timeStep != 0 })
	if written.IsCornerMark && parsed.week == "" {
		return 0
	}
	if _, isHeader := readWeekday(written); isHeader || isRoundTime || parsed.week != "" || parsed.hasGroup {
		meaning = 1
	} else if parseRoom(parsed.rest) != "" {
		meaning = 0.5
	}
	return written.Confidence + meaningBonus*meaning
}

// thinStrokes lightens the grey fringe of the strokes, which fills the loops of blurred letters.
func thinStrokes(crop *image.Gray) *image.Gray {
	thinned := raster.InvertGray(crop)
	for index, darkness := range thinned.Pix {
		thinned.Pix[index] = ^uint8(int(darkness) * int(darkness) / 0xff)
	}
	return thinned
}

func widenCrop(crop *image.Gray) *image.Gray {
	widened := image.NewGray(image.Rect(0, 0, crop.Rect.Dx()*5/2, crop.Rect.Dy()*2))
	xdraw.CatmullRom.Scale(widened, widened.Rect, crop, crop.Rect, draw.Src, nil)
	return widened
}

func padCrop(crop *image.Gray) *image.Gray {
	margin := crop.Rect.Dy() / 5
	padded := raster.NewBlankImage(image.Rect(0, 0, crop.Rect.Dx()+2*margin, crop.Rect.Dy()+2*margin))
	draw.Draw(padded, padded.Rect.Inset(margin), crop, crop.Rect.Min, draw.Src)
	return padded
}
