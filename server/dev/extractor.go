package main

import (
	"context"
	"time"

	"buvard/server/internal/scan"
)

// fakeExtractor replies the same rows for every photo. Due dates follow the reference date.
type fakeExtractor struct{}

func (fakeExtractor) ExtractRows(_ context.Context, request scan.Request) ([]scan.Row, error) {
	if request.DocumentType == scan.DocumentTimetable {
		return stackRows(
			newSlotRow("Maths", "mardi", "08:00", "09:00", "B12"),
			newSlotRow("Français", "mardi", "09:00", "10:00", "A04"),
			newSlotRow("Histoire-Géo", "jeudi", "10:15", "11:15", "C21"),
			newSlotRow("Anglais", "vendredi", "14:00", "15:00", "A11"),
		), nil
	}
	today := request.ReferenceDate
	return stackRows(
		newItemRow(scan.RowTest, "Maths", "Contrôle fractions", today.AddDate(0, 0, 7), 0.82),
		newItemRow(scan.RowHomework, "Français", "Lire le chapitre 3", today.AddDate(0, 0, 2), 0.91),
		newItemRow(scan.RowHomework, "Anglais", "Apprendre le vocabulaire", today.AddDate(0, 0, 3), 0.45),
	), nil
}

func newSlotRow(subject, day, startTime, endTime, room string) scan.Row {
	return scan.Row{Type: scan.RowSlot, Subject: &subject, Day: &day, Time: &startTime, EndTime: &endTime, Room: &room, Confidence: 0.95}
}

func newItemRow(rowType scan.RowType, subject, title string, dueDate time.Time, confidence float64) scan.Row {
	return scan.Row{Type: rowType, Subject: &subject, Title: &title, DueDate: new(dueDate.Format(time.DateOnly)), Confidence: confidence}
}

// stackRows gives each row an equal horizontal band of the photo.
func stackRows(rows ...scan.Row) []scan.Row {
	height := 1 / float64(len(rows))
	for index := range rows {
		rows[index].BoundingBox = scan.BoundingBox{Y: float64(index) * height, Width: 1, Height: height}
	}
	return rows
}
