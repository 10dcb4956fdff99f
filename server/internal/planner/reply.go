package planner

import (
	"time"

	"github.com/oapi-codegen/nullable"

	"buvard/server/internal/apitypes"
)

// itemReply is the contract's PlannerItem in plain types. The generated type has a map for each
// nullable field and a marshaler for each id and date, which double the cost of the planner's read.
// The tests check every reply against the contract.
type itemReply struct {
	ID             string         `json:"id"`
	Type           string         `json:"type"`
	Subject        string         `json:"subject"`
	Title          string         `json:"title"`
	DueDate        string         `json:"due_date"`
	Done           bool           `json:"done"`
	Source         string         `json:"source"`
	Confidence     *float64       `json:"confidence"`
	ChapterID      *string        `json:"chapter_id"`
	ScannedTitle   *string        `json:"scanned_title"`
	ScannedSubject *string        `json:"scanned_subject"`
	ScannedDueDate *string        `json:"scanned_due_date"`
	Sessions       []sessionReply `json:"sessions"`
}

// sessionReply is the contract's ReviewSession.
type sessionReply struct {
	ID          string    `json:"id"`
	TestID      string    `json:"test_id"`
	ScheduledAt time.Time `json:"scheduled_at"`
	DurationMin int       `json:"duration_min"`
	Status      string    `json:"status"`
}

// itemListReply is the contract's PlannerItemList.
type itemListReply struct {
	Items []itemReply `json:"items"`
}

// sessionEditReply is the contract's ReviewSessionReply.
type sessionEditReply struct {
	Item  itemReply                              `json:"item"`
	Award nullable.Nullable[apitypes.PointAward] `json:"award"`
}

// scanConfirmReply is the contract's ScanConfirmReply.
type scanConfirmReply struct {
	Slots []apitypes.TimetableSlot `json:"slots"`
	Items []itemReply              `json:"items"`
}
