// Package activity sums a student's work by subject, for the student's progress and for parents.
package activity

import (
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"buvard/server/internal/calendar"
	"buvard/server/internal/frenchtext"
	"buvard/server/internal/model"
)

// Subject is a student's work in one subject.
type Subject struct {
	Name                  string
	Points                int
	QuizCount             int
	CorrectAnswerCount    int
	AnswerCount           int
	CompletedSessionCount int
	// UpcomingTestDates holds one calendar date for each test not yet done, soonest first.
	UpcomingTestDates []time.Time
}

// QuizAverage is the percentage of correct answers, or nil before the first quiz.
func (subject Subject) QuizAverage() *int {
	if subject.AnswerCount == 0 {
		return nil
	}
	return new(int(math.Round(100 * float64(subject.CorrectAnswerCount) / float64(subject.AnswerCount))))
}

// subjectRow is one source's share of a Subject.
type subjectRow struct {
	OwnerID               uuid.UUID
	Name                  string
	Points                int
	QuizCount             int
	CorrectAnswerCount    int
	AnswerCount           int
	CompletedSessionCount int
	TestDate              *time.Time
}

const subjectRowsQuery = `
	SELECT owner_id, subject AS name, sum(points) AS points, 0 AS quiz_count, 0 AS correct_answer_count,
		0 AS answer_count, 0 AS completed_session_count, NULL::date AS test_date
	FROM point_events WHERE owner_id IN @students GROUP BY owner_id, subject
	UNION ALL
	SELECT owner_id, subject, 0, count(*), sum(score), sum(total), 0, NULL
	FROM quiz_attempts WHERE owner_id IN @students AND NOT is_retry GROUP BY owner_id, subject
	UNION ALL
	SELECT test.owner_id, test.subject, 0, 0, 0, 0, count(*), NULL
	FROM review_sessions AS session JOIN planner_items AS test ON test.id = session.test_id
	WHERE session.owner_id IN @students AND test.owner_id IN @students AND session.status = 'done'
	GROUP BY test.owner_id, test.subject
	UNION ALL
	SELECT owner_id, subject, 0, 0, 0, 0, 0, due_date
	FROM planner_items WHERE owner_id IN @students AND type = 'test' AND NOT done AND due_date >= @earliest_today
	ORDER BY name`

// ListSubjects returns, for each student's id, the subjects of their own list and then the others
// that have activity. Spellings that differ only by case or accents count as one subject.
func ListSubjects(db *gorm.DB, now time.Time, students ...model.Profile) (map[uuid.UUID][]*Subject, error) {
	studentIDs := make([]uuid.UUID, len(students))
	for index, student := range students {
		studentIDs[index] = student.ID
	}
	// No time zone is a whole day behind UTC.
	earliestToday := calendar.ToDate(now, time.UTC).AddDate(0, 0, -1)
	var rows []subjectRow
	err := db.Raw(subjectRowsQuery, map[string]any{"students": studentIDs, "earliest_today": earliestToday}).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("sum activity by subject: %w", err)
	}

	subjectsByStudent := make(map[uuid.UUID][]*Subject, len(students))
	for _, student := range students {
		subjectsByStudent[student.ID] = groupRows(rows, student, student.LocalDate(now))
	}
	return subjectsByStudent, nil
}

func groupRows(rows []subjectRow, student model.Profile, today time.Time) []*Subject {
	var subjects []*Subject
	subjectsByKey := map[string]*Subject{}
	findOrAddSubject := func(name string) *Subject {
		key := frenchtext.Fold(name)
		if subjectsByKey[key] == nil {
			subjectsByKey[key] = &Subject{Name: name}
			subjects = append(subjects, subjectsByKey[key])
		}
		return subjectsByKey[key]
	}
	for _, name := range student.Subjects {
		findOrAddSubject(name)
	}
	for _, row := range rows {
		isPastTest := row.TestDate != nil && row.TestDate.Before(today)
		if row.OwnerID == student.ID && !isPastTest {
			findOrAddSubject(row.Name).addRow(row)
		}
	}
	for _, subject := range subjects {
		slices.SortFunc(subject.UpcomingTestDates, time.Time.Compare)
	}
	return subjects
}

func (subject *Subject) addRow(row subjectRow) {
	subject.Points += row.Points
	subject.QuizCount += row.QuizCount
	subject.CorrectAnswerCount += row.CorrectAnswerCount
	subject.AnswerCount += row.AnswerCount
	subject.CompletedSessionCount += row.CompletedSessionCount
	if row.TestDate != nil {
		subject.UpcomingTestDates = append(subject.UpcomingTestDates, *row.TestDate)
	}
}
