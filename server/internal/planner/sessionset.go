package planner

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/edit"
	"buvard/server/internal/model"
)

// sessionSetField is the field of an item whose edit time decides between two sets of sessions.
const sessionSetField = "planned_sessions"

// needsRevision reports whether item may have planned sessions.
func needsRevision(item model.PlannerItem) bool {
	return item.Type == apitypes.PlannerItemTypeTest && !item.Done
}

// updateSessionSet brings the planned sessions of item in line with an edit. sessions is nil when
// the edit carries none, and winners are the edit's changes that were applied to item.
func updateSessionSet(e edit.Edit, item model.PlannerItem, sessions *apitypes.PlannedSessionList, winners edit.Changes) error {
	isSetWinning := false
	if sessions != nil {
		setWinners, err := e.SelectWinners(item.ID, edit.Changes{sessionSetField: sessions})
		if err != nil {
			return err
		}
		// The sessions computed for the winning due date beat a later set computed for the old one.
		isSetWinning = setWinners.Has(sessionSetField) || (winners.Has("due_date") && len(*sessions) > 0)
	}

	if isSetWinning || !needsRevision(item) {
		err := e.Tx.Model(&model.ReviewSession{}).
			Where("test_id = ? AND status = ?", item.ID, apitypes.ReviewSessionStatusPlanned).
			Update("status", model.ReviewSessionReplaced).Error
		if err != nil {
			return fmt.Errorf("replace the planned sessions: %w", err)
		}
	}
	if sessions == nil || len(*sessions) == 0 {
		return nil
	}
	if err := saveSessions(e, buildSessionSet(item, *sessions, isSetWinning && needsRevision(item))); err != nil {
		return err
	}
	return checkSessionLimit(e, item.ID)
}

// buildSessionSet returns sessions as planned if isCurrent, else as replaced: the phone that sent a
// losing set may have completed one of its sessions since.
func buildSessionSet(test model.PlannerItem, sessions apitypes.PlannedSessionList, isCurrent bool) []model.ReviewSession {
	status := model.ReviewSessionReplaced
	if isCurrent {
		status = apitypes.ReviewSessionStatusPlanned
	}
	rows := make([]model.ReviewSession, len(sessions))
	for index, session := range sessions {
		rows[index] = model.ReviewSession{
			ID:          session.ID,
			OwnerID:     test.OwnerID,
			TestID:      test.ID,
			ScheduledAt: session.ScheduledAt,
			DurationMin: session.DurationMin,
			Status:      status,
		}
	}
	return rows
}

// saveSessions stores the sessions of one or more tests. Done and missed sessions never change.
func saveSessions(e edit.Edit, sessions []model.ReviewSession) error {
	if len(sessions) == 0 {
		return nil
	}
	if err := checkSessionIDs(e, sessions); err != nil {
		return err
	}
	err := e.Tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"scheduled_at", "duration_min", "status"}),
		Where:     clause.Where{Exprs: []clause.Expression{clause.Eq{Column: "review_sessions.status", Value: model.ReviewSessionReplaced}}},
	}).Create(&sessions).Error
	if err != nil {
		return fmt.Errorf("save %d sessions: %w", len(sessions), err)
	}
	return nil
}

// checkSessionIDs refuses an id that is repeated, or that names a session of another test.
func checkSessionIDs(e edit.Edit, sessions []model.ReviewSession) error {
	testIDsBySession := make(map[uuid.UUID]uuid.UUID, len(sessions))
	for _, session := range sessions {
		if _, isRepeated := testIDsBySession[session.ID]; isRepeated {
			return apierror.Invalid(sessionSetField, "session id %s is repeated", session.ID)
		}
		testIDsBySession[session.ID] = session.TestID
	}
	var existing []model.ReviewSession
	if err := e.Tx.Find(&existing, "id IN ?", slices.Collect(maps.Keys(testIDsBySession))).Error; err != nil {
		return err
	}
	for _, session := range existing {
		if session.TestID != testIDsBySession[session.ID] {
			return edit.NewIDConflict(session.ID)
		}
	}
	return nil
}

func checkSessionLimit(e edit.Edit, testID uuid.UUID) error {
	var sessionCount int64
	if err := e.Tx.Model(&model.ReviewSession{}).Where("test_id = ?", testID).Count(&sessionCount).Error; err != nil {
		return fmt.Errorf("count the sessions of test %s: %w", testID, err)
	}
	if sessionCount > maxSessionCountPerTest {
		return apierror.LimitReached("sessions for one test", maxSessionCountPerTest)
	}
	return nil
}
