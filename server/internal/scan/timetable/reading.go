package timetable

import (
	"cmp"
	"context"
	"image"
	"runtime"
	"slices"

	"golang.org/x/sync/errgroup"

	"buvard/server/internal/handwriting"
	"buvard/server/internal/ocr"
	"buvard/server/internal/scan/timetable/grid"
	"buvard/server/internal/subject"
)

const (
	// maxRereadCount bounds the cost of a blurred photo, on which every line is doubtful.
	maxRereadCount = 20
	// minSureConfidence is the confidence from which a meaningful reading is not checked.
	minSureConfidence = 0.85
	// maxSmallPrintHeight, in page pixels, is lower than a line written with a pen.
	maxSmallPrintHeight = 20

	// These adjust the rating of a reading, which starts at its confidence.
	meaningBonus      = 0.6
	agreementBonus    = 0.3
	smallPrintPenalty = 0.4
	// minSureRating is reached by a meaningful reading with a fair confidence, and by no other.
	minSureRating = 1.25
	minFairRating = 0.95
)

// lineReader reads lines with Tesseract and the handwriting recogniser, and keeps the reading that
// makes most sense in a timetable.
type lineReader struct {
	reader     *ocr.Reader
	recognizer *handwriting.Recognizer
	matcher    *subject.Matcher
}

func (r lineReader) readLines(ctx context.Context, found []grid.Line) ([]line, error) {
	crops := make([]*image.Gray, len(found))
	for index, foundLine := range found {
		crops[index] = trimTicks(foundLine.Image)
		if foundLine.IsCornerMark {
			crops[index] = repeatCrop(foundLine.Image)
		}
	}
	readings, err := r.reader.ReadPrint(ctx, crops)
	if err != nil {
		return nil, err
	}
	lines := make([]line, len(found))
	var unsettled []*line
	for index, foundLine := range found {
		lines[index] = line{Line: foundLine, Reading: readings[index], area: foundLine.Bounds}
		if !r.isSettled(lines[index]) {
			unsettled = append(unsettled, &lines[index])
		}
	}
	// Large writing is likelier to be by hand, and small writing to be printed.
	if err := r.addHandwriting(ctx, unsettled, func(written line) bool { return !written.isSmall() }); err != nil {
		return nil, err
	}
	unsettled = slices.DeleteFunc(unsettled, func(written *line) bool {
		return written.IsHandwritten && written.Confidence >= minSureProbability ||
			r.rateLine(*written) >= minSureRating && !written.isSmall()
	})
	if err := r.rereadLines(ctx, unsettled); err != nil {
		return nil, err
	}
	return lines, r.addHandwriting(ctx, unsettled, func(written line) bool {
		return written.Handwriting == nil && r.rateLine(written) < minFairRating
	})
}

// addHandwriting runs the recogniser on the selected lines, and keeps the better reading of each.
func (r lineReader) addHandwriting(ctx context.Context, lines []*line, isSelected func(line) bool) error {
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for _, written := range lines {
		group.Go(func() error {
			if ctx.Err() == nil && !written.IsCornerMark && isSelected(*written) {
				written.Handwriting = new(r.recognizer.RecognizeLine(trimTicks(written.Image)))
				*written = r.chooseLine([]line{*written, written.withHandwriting()})
			}
			return ctx.Err()
		})
	}
	return group.Wait()
}

// isSettled reports whether Tesseract's first reading is good enough, or matters too little.
func (r lineReader) isSettled(written line) bool {
	const minWordLength, maxLessonLineWidth = 5, 360
	isSure := written.Confidence >= minSureConfidence
	switch {
	case written.IsCornerMark:
		return parseCornerMark(written) != ""
	case written.isSmall() && (teacherPattern.MatchString(written.Text) || groupPattern.MatchString(written.Text)):
		return true
	case written.isSmall() && written.Confidence >= minSureProbability && parseRoom(written.Text) != "" &&
		len(parseTimeLabel(written.Text)) == 0:
		return true
	case isSure && countLetters(written.Text) >= minWordLength && (written.isSmall() || teacherPattern.MatchString(written.Text)):
		return true
	case written.isSmall() && countLetters(written.Text) >= minWordLength:
		return r.measureMeaning(written) >= minLaterSubjectScore || written.Bounds.Dx() > maxLessonLineWidth
	default:
		meaning := r.measureMeaning(written)
		return isSure && (meaning == 1 || meaning > 0 && (written.isSmall() || parseRoom(written.Text) != ""))
	}
}

// rereadLines reads lines again from altered crops, since Tesseract's errors on short, small text
// change with the slightest alteration, and gives each line its best reading.
func (r lineReader) rereadLines(ctx context.Context, lines []*line) error {
	// The margins come first: one wrong time label shifts a whole row of lessons.
	slices.SortStableFunc(lines, func(left, right *line) int { return rankForRereading(*left) - rankForRereading(*right) })
	var crops []*image.Gray
	variantCounts := make([]int, len(lines))
	for index, written := range lines[:min(len(lines), maxRereadCount)] {
		variants := listVariants(trimTicks(written.Image))
		crops, variantCounts[index] = append(crops, variants...), len(variants)
	}
	readings, err := r.reader.ReadRawPrint(ctx, crops)
	if err != nil {
		return err
	}
	for index, written := range lines {
		candidates, count := []line{*written}, variantCounts[index]
		for _, reading := range readings[:count] {
			candidate := *written
			candidate.Reading, candidate.Handwriting = reading, written.Handwriting
			candidates = append(candidates, candidate)
		}
		*written, readings = r.chooseLine(candidates), readings[count:]
	}
	return nil
}

// rankForRereading orders lines by their distance from the left or the top of the page, marks first.
func rankForRereading(written line) int {
	if written.IsCornerMark {
		return 0
	}
	return min(written.Bounds.Min.X, written.Bounds.Min.Y)
}

// chooseLine returns the best rated of several readings of one line. Readings that agree gain.
func (r lineReader) chooseLine(candidates []line) line {
	rate := func(candidate line) float64 {
		rating, times := r.rateLine(candidate), parseTimeLabel(candidate.Text)
		for _, other := range candidates {
			if other.Text == candidate.Text && other.Text != "" || len(times) > 0 && slices.Equal(times, parseTimeLabel(other.Text)) {
				rating += agreementBonus
			}
		}
		return rating
	}
	return slices.MaxFunc(candidates, func(left, right line) int { return cmp.Compare(rate(left), rate(right)) })
}

func (r lineReader) rateLine(written line) float64 {
	rating := written.Confidence + meaningBonus*r.measureMeaning(written)
	if written.IsHandwritten && written.isSmall() {
		rating -= smallPrintPenalty
	}
	return rating
}

// measureMeaning rates, from 0 to 1, how surely a line's text is something that timetables hold.
func (r lineReader) measureMeaning(written line) float64 {
	const roomMeaning = 0.7
	parsed := parseMarks(written)
	if written.IsCornerMark && parsed.week == "" {
		return 0
	}
	times := parseTimeLabel(written.Text)
	isRoundTime := len(times) > 0 && !slices.ContainsFunc(times, func(time clockTime) bool { return time%timeStep != 0 })
	isLoneLetter := len(written.Text) == 1 && !written.IsCornerMark
	if _, isHeader := readPrintedWeekday(written.Text); isHeader || isRoundTime || parsed.hasGroup || parsed.week != "" && !isLoneLetter {
		return 1
	}
	if parseRoom(parsed.rest) != "" {
		return roomMeaning
	}
	match, _ := r.matcher.MatchWhole(parsed.rest)
	return match.Score
}
