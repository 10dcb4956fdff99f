// Package scan turns photos of a timetable or a paper agenda into planner rows.
package scan

import (
	"context"
	"time"
)

// DocumentType names what a photo shows.
type DocumentType string

// The document types that an Extractor reads.
const (
	DocumentTimetable DocumentType = "timetable"
	DocumentHomework  DocumentType = "homework"
)

// RowType names what a Row becomes once it is confirmed.
type RowType string

// The row types.
const (
	RowSlot     RowType = "slot"
	RowHomework RowType = "homework"
	RowTest     RowType = "test"
)

// FlagThreshold is the confidence below which the app asks the student to check a row.
const FlagThreshold = 0.6

// Extractor reads the rows of one photo. A photo without rows is a success with no rows.
type Extractor interface {
	ExtractRows(ctx context.Context, request Request) ([]Row, error)
}

// Request is one photo and what is known about the student who took it.
type Request struct {
	// Photo is an encoded JPEG or PNG image.
	Photo        []byte
	DocumentType DocumentType
	// ReferenceDate is the student's local calendar date, at midnight UTC.
	ReferenceDate time.Time
	// Subjects is the student's subject list, in their own spelling. It may be empty.
	Subjects []string
	// UpcomingClasses lists the classes after ReferenceDate, soonest first. It may be empty.
	UpcomingClasses []UpcomingClass
}

// UpcomingClass is one dated occurrence of a timetable slot.
type UpcomingClass struct {
	Subject string
	Date    time.Time
}

// Row is one extracted class, homework or test. A nil field was absent or unreadable.
type Row struct {
	Type    RowType `json:"type"`
	Subject *string `json:"subject"`
	// Day is a lower-case French weekday, "lundi" to "dimanche".
	Day *string `json:"day"`
	// Time and EndTime are wall-clock times, "HH:MM".
	Time    *string `json:"time"`
	EndTime *string `json:"end_time"`
	Room    *string `json:"room"`
	// WeekRotation is "A", "B", or nil for every week.
	WeekRotation *string `json:"week_rotation"`
	// DueDate is a calendar date, "YYYY-MM-DD".
	DueDate     *string     `json:"due_date"`
	Title       *string     `json:"title"`
	Confidence  float64     `json:"confidence"`
	BoundingBox BoundingBox `json:"bounding_box"`
}

// BoundingBox locates a row in the uploaded photo, in fractions (0 to 1) of its width and height.
type BoundingBox struct {
	X      float64 `json:"x"`
	Y      float64 `json:"y"`
	Width  float64 `json:"width"`
	Height float64 `json:"height"`
}
