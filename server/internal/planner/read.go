package planner

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/edit"
	"buvard/server/internal/model"
)

// selectItemsWithSessions starts the planner's read: one row for each visible session of the
// owner's items, and one for each item that has none. One statement sees one consistent state.
func selectItemsWithSessions(db *gorm.DB, ownerID uuid.UUID) *gorm.DB {
	return db.Table("planner_items AS item").
		Select(`item.id, type, subject, title, due_date, done, source, confidence, chapter_id,
			scanned_title, scanned_subject, scanned_due_date, session.id, scheduled_at, duration_min, status`).
		Joins(`LEFT JOIN review_sessions AS session
			ON session.test_id = item.id AND session.owner_id = item.owner_id AND status <> 'replaced'`).
		Where("item.owner_id = ?", ownerID).
		Order("due_date, created_at, item.id, scheduled_at, session.id")
}

// readItems runs a query from selectItemsWithSessions. It scans the rows itself, because this is
// the server's most frequent read and GORM's reflection would dominate it.
func readItems(query *gorm.DB) ([]apitypes.PlannerItem, error) {
	rows, err := query.Rows()
	if err != nil {
		return nil, fmt.Errorf("query items: %w", err)
	}
	defer rows.Close()

	items := []apitypes.PlannerItem{}
	var row itemRow
	destinations := row.listDestinations()
	for rows.Next() {
		if err := rows.Scan(destinations...); err != nil {
			return nil, fmt.Errorf("scan item: %w", err)
		}
		if len(items) == 0 || items[len(items)-1].ID != row.item.ID {
			items = append(items, convertItem(row.item))
		}
		if row.sessionID != nil {
			item := &items[len(items)-1]
			item.Sessions = append(item.Sessions, row.convertSession())
		}
	}
	return items, rows.Err()
}

// readItem returns one item, or says whether it is unknown or deleted.
func readItem(db *gorm.DB, ownerID, id uuid.UUID) (apitypes.PlannerItem, error) {
	items, err := readItems(selectItemsWithSessions(db, ownerID).Where("item.id = ?", id))
	if err != nil {
		return apitypes.PlannerItem{}, err
	}
	if len(items) == 0 {
		return apitypes.PlannerItem{}, edit.ExplainMissingRow(db, ownerID, id)
	}
	return items[0], nil
}

// itemRow is a row of selectItemsWithSessions. The session's fields are nil for an item without one.
type itemRow struct {
	item        model.PlannerItem
	sessionID   *uuid.UUID
	scheduledAt *time.Time
	durationMin *int
	status      *apitypes.ReviewSessionStatus
}

func (row *itemRow) listDestinations() []any {
	item := &row.item
	return []any{
		&item.ID, &item.Type, &item.Subject, &item.Title, &item.DueDate, &item.Done, &item.Source,
		&item.Confidence, &item.ChapterID, &item.ScannedTitle, &item.ScannedSubject, &item.ScannedDueDate,
		&row.sessionID, &row.scheduledAt, &row.durationMin, &row.status,
	}
}

func (row *itemRow) convertSession() apitypes.ReviewSession {
	return apitypes.ReviewSession{
		ID:          *row.sessionID,
		TestID:      row.item.ID,
		ScheduledAt: row.scheduledAt.UTC(),
		DurationMin: *row.durationMin,
		Status:      *row.status,
	}
}

func convertItem(item model.PlannerItem) apitypes.PlannerItem {
	return apitypes.PlannerItem{
		ID:             item.ID,
		Type:           item.Type,
		Subject:        item.Subject,
		Title:          item.Title,
		DueDate:        types.Date{Time: item.DueDate},
		Done:           item.Done,
		Source:         item.Source,
		Confidence:     apitypes.ToNullable(item.Confidence),
		ChapterID:      apitypes.ToNullable(item.ChapterID),
		ScannedTitle:   apitypes.ToNullable(item.ScannedTitle),
		ScannedSubject: apitypes.ToNullable(item.ScannedSubject),
		ScannedDueDate: apitypes.ToNullableDate(item.ScannedDueDate),
		Sessions:       []apitypes.ReviewSession{},
	}
}
