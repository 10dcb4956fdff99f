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
	if sessions == nil {
		return nil
	}
	return saveSessionSet(e, item, *sessions, isSetWinning && needsRevision(item))
}

// saveSessionSet stores sessions as planned if isCurrent, else as replaced: the phone that sent a
// losing set may have completed one of its sessions since. Done and missed sessions never change.
func saveSessionSet(e edit.Edit, test model.PlannerItem, sessions apitypes.PlannedSessionList, isCurrent bool) error {
	if len(sessions) == 0 {
		return nil
	}
	status := model.ReviewSessionReplaced
	if isCurrent {
		status = apitypes.ReviewSessionStatusPlanned
	}
	rows := make([]model.ReviewSession, len(sessions))
	ids := make(map[uuid.UUID]bool, len(sessions))
	for index, session := range sessions {
		if ids[session.ID] {
			return apierror.Invalid(sessionSetField, "session id %s is repeated", session.ID)
		}
		ids[session.ID] = true
		rows[index] = model.ReviewSession{
			ID:          session.ID,
			OwnerID:     e.Owner.ID,
			TestID:      test.ID,
			ScheduledAt: session.ScheduledAt,
			DurationMin: session.DurationMin,
			Status:      status,
		}
	}

	var foreign []model.ReviewSession
	if err := e.Tx.Find(&foreign, "id IN ? AND test_id <> ?", slices.Collect(maps.Keys(ids)), test.ID).Error; err != nil {
		return err
	}
	if len(foreign) > 0 {
		return edit.NewIDConflict(foreign[0].ID)
	}
	err := e.Tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"scheduled_at", "duration_min", "status"}),
		Where:     clause.Where{Exprs: []clause.Expression{clause.Eq{Column: "review_sessions.status", Value: model.ReviewSessionReplaced}}},
	}).Create(&rows).Error
	if err != nil {
		return fmt.Errorf("save the sessions of test %s: %w", test.ID, err)
	}
	return checkSessionLimit(e, test.ID)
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
