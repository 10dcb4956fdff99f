package scan

import (
	"context"
	"slices"
	"strings"
	"time"
)

// Limits on the output of every Extractor. Lengths are in runes, as the planner accepts them.
const (
	maxRowCount      = 200
	maxSubjectLength = 60
	maxRoomLength    = 40
	maxTitleLength   = 120
	// doubtfulConfidence is the most that a row keeps once one of its fields is dropped or cut.
	doubtfulConfidence = FlagThreshold / 2
)

var weekdays = []string{"lundi", "mardi", "mercredi", "jeudi", "vendredi", "samedi", "dimanche"}

// WithValidation returns an Extractor whose rows fit the contract, whatever inner returns. A
// malformed field is dropped and an oversized one is cut, and either flags its row.
func WithValidation(inner Extractor) Extractor {
	return validatingExtractor{inner: inner}
}

type validatingExtractor struct {
	inner Extractor
}

func (validating validatingExtractor) ExtractRows(ctx context.Context, request Request) ([]Row, error) {
	rows, err := validating.inner.ExtractRows(ctx, request)
	validRows := make([]Row, min(len(rows), maxRowCount))
	for index := range validRows {
		validRows[index] = validateRow(rows[index])
	}
	return validRows, err
}

func validateRow(row Row) Row {
	wereValid := []bool{
		dropUnless(&row.Day, func(day string) bool { return slices.Contains(weekdays, day) }),
		dropUnless(&row.Time, hasLayout("15:04")),
		dropUnless(&row.EndTime, hasLayout("15:04")),
		dropUnless(&row.DueDate, hasLayout(time.DateOnly)),
		dropUnless(&row.WeekRotation, func(week string) bool { return week == "A" || week == "B" }),
		cutText(&row.Subject, maxSubjectLength),
		cutText(&row.Room, maxRoomLength),
		cutText(&row.Title, maxTitleLength),
	}
	if slices.Contains(wereValid, false) || !hasRequiredFields(row) {
		row.Confidence = min(row.Confidence, doubtfulConfidence)
	}
	return row
}

func hasRequiredFields(row Row) bool {
	if row.Type == RowSlot {
		return row.Subject != nil && row.Day != nil && row.Time != nil && row.EndTime != nil && *row.Time < *row.EndTime
	}
	return row.Subject != nil && row.Title != nil && row.DueDate != nil
}

func hasLayout(layout string) func(string) bool {
	return func(text string) bool {
		parsed, err := time.Parse(layout, text)
		return err == nil && parsed.Format(layout) == text
	}
}

// dropUnless reports whether the field was absent or valid.
func dropUnless(field **string, isValid func(string) bool) bool {
	if *field == nil || isValid(**field) {
		return true
	}
	*field = nil
	return false
}

// cutText reports whether the field was within maxLength.
func cutText(field **string, maxLength int) bool {
	if *field == nil || len([]rune(**field)) <= maxLength {
		return true
	}
	*field = new(strings.TrimSpace(string([]rune(**field)[:maxLength])))
	return false
}
