package parentlink

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"buvard/server/internal/activity"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/model"
)

func (h handlers) listLinkedStudents(c echo.Context) error {
	var links []model.ParentLink
	err := h.GetDB(c).Order("linked_at, id").Find(&links, "parent_id = ? AND status = 'linked'", auth.GetCaller(c).ID).Error
	if err != nil {
		return err
	}
	students, err := h.readLinkedStudents(h.GetDB(c), links)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, apitypes.LinkedStudentList{Students: students})
}

func (h handlers) getOwnSummary(c echo.Context) error {
	student := auth.GetCaller(c)
	subjects, err := activity.ListSubjects(h.GetDB(c), h.Now(), student)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, buildSummary(student, subjects[student.ID]))
}

// readLinkedStudents returns the student of each link, in order, with a fixed number of queries.
func (h handlers) readLinkedStudents(db *gorm.DB, links []model.ParentLink) ([]apitypes.LinkedStudent, error) {
	studentIDs := make([]uuid.UUID, len(links))
	for index, link := range links {
		studentIDs[index] = link.StudentID
	}
	var profiles []model.Profile
	if err := db.Find(&profiles, "id IN ?", studentIDs).Error; err != nil {
		return nil, err
	}
	subjectsByStudent, err := activity.ListSubjects(db, h.Now(), profiles...)
	if err != nil {
		return nil, err
	}
	summaries := make(map[uuid.UUID]apitypes.StudentSummary, len(profiles))
	for _, profile := range profiles {
		summaries[profile.ID] = buildSummary(profile, subjectsByStudent[profile.ID])
	}

	students := make([]apitypes.LinkedStudent, len(links))
	for index, link := range links {
		students[index] = apitypes.LinkedStudent{LinkID: link.ID, Student: summaries[link.StudentID]}
	}
	return students, nil
}

// buildSummary is the only place that decides what a parent sees.
func buildSummary(student model.Profile, subjects []*activity.Subject) apitypes.StudentSummary {
	summary := apitypes.StudentSummary{DisplayName: student.DisplayName, Grade: *student.Grade, Subjects: []apitypes.SubjectSummary{}}
	for _, subject := range subjects {
		testDates := make([]types.Date, len(subject.UpcomingTestDates))
		for index, date := range subject.UpcomingTestDates {
			testDates[index] = types.Date{Time: date}
		}
		summary.Subjects = append(summary.Subjects, apitypes.SubjectSummary{
			Subject:               subject.Name,
			QuizAverage:           apitypes.ToNullable(subject.QuizAverage()),
			QuizCount:             subject.QuizCount,
			CompletedSessionCount: subject.CompletedSessionCount,
			UpcomingTestDates:     testDates,
		})
	}
	return summary
}
