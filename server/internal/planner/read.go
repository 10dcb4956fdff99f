package planner

import (
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"buvard/server/internal/edit"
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
func readItems(query *gorm.DB) ([]itemReply, error) {
	rows, err := query.Rows()
	if err != nil {
		return nil, fmt.Errorf("query items: %w", err)
	}
	defer rows.Close()

	items := []itemReply{}
	var row itemRow
	destinations := row.listDestinations()
	for rows.Next() {
		if err := rows.Scan(destinations...); err != nil {
			return nil, fmt.Errorf("scan item: %w", err)
		}
		if len(items) == 0 || items[len(items)-1].ID != row.item.ID {
			items = append(items, row.convertItem())
		}
		if row.sessionID.Valid {
			item := &items[len(items)-1]
			item.Sessions = append(item.Sessions, row.convertSession())
		}
	}
	return items, rows.Err()
}

// readItem returns one item, or says whether it is unknown or deleted.
func readItem(db *gorm.DB, ownerID, id uuid.UUID) (itemReply, error) {
	items, err := readItems(selectItemsWithSessions(db, ownerID).Where("item.id = ?", id))
	if err != nil {
		return itemReply{}, err
	}
	if len(items) == 0 {
		return itemReply{}, edit.ExplainMissingRow(db, ownerID, id)
	}
	return items[0], nil
}

// itemRow is a row of selectItemsWithSessions. The session's fields are null for an item without one.
type itemRow struct {
	item           itemReply
	dueDate        time.Time
	scannedDueDate sql.NullTime
	sessionID      sql.NullString
	scheduledAt    sql.NullTime
	durationMin    sql.NullInt64
	status         sql.NullString
}

func (row *itemRow) listDestinations() []any {
	item := &row.item
	return []any{
		&item.ID, &item.Type, &item.Subject, &item.Title, &row.dueDate, &item.Done, &item.Source,
		&item.Confidence, &item.ChapterID, &item.ScannedTitle, &item.ScannedSubject, &row.scannedDueDate,
		&row.sessionID, &row.scheduledAt, &row.durationMin, &row.status,
	}
}

func (row *itemRow) convertItem() itemReply {
	item := row.item
	item.DueDate, item.Sessions = row.dueDate.Format(time.DateOnly), []sessionReply{}
	if row.scannedDueDate.Valid {
		item.ScannedDueDate = new(row.scannedDueDate.Time.Format(time.DateOnly))
	}
	return item
}

func (row *itemRow) convertSession() sessionReply {
	return sessionReply{
		ID:          row.sessionID.String,
		TestID:      row.item.ID,
		ScheduledAt: row.scheduledAt.Time.UTC(),
		DurationMin: int(row.durationMin.Int64),
		Status:      row.status.String,
	}
}
