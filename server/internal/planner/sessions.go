package planner

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/edit"
	"buvard/server/internal/model"
	"buvard/server/internal/points"
	"buvard/server/internal/request"
)

const (
	// missedAfter is how long after its time a planned session becomes missed.
	missedAfter = 24 * time.Hour
	// replacedRetention is how long after its time an offline phone may still complete a replaced session.
	replacedRetention = 180 * 24 * time.Hour
)

func (h handlers) createReviewSession(c echo.Context) error {
	body, err := request.BindJSON[apitypes.ReviewSessionCreate](c)
	if err != nil {
		return err
	}
	var award *apitypes.PointAward
	err = h.Edits.Apply(c, func(e edit.Edit) (err error) {
		award, err = insertSession(e, body)
		return err
	})
	if err != nil {
		return err
	}
	return h.replySession(c, http.StatusCreated, body.ID, award)
}

func (h handlers) updateReviewSession(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	body, err := request.BindJSON[apitypes.ReviewSessionPatch](c)
	if err != nil {
		return err
	}
	var award *apitypes.PointAward
	err = h.Edits.Apply(c, func(e edit.Edit) (err error) {
		award, err = applySessionPatch(e, id, body)
		return err
	})
	if err != nil {
		return err
	}
	return h.replySession(c, http.StatusOK, id, award)
}

func (h handlers) replySession(c echo.Context, status int, id uuid.UUID, award *apitypes.PointAward) error {
	ownerID := auth.GetCaller(c).ID
	var session model.ReviewSession
	if err := edit.FindRow(h.GetDB(c), ownerID, id, &session); err != nil {
		return err
	}
	item, err := readItem(h.GetDB(c), ownerID, session.TestID)
	if err != nil {
		return err
	}
	return c.JSON(status, sessionEditReply{Item: item, Award: apitypes.ToNullable(award)})
}

func insertSession(e edit.Edit, body apitypes.ReviewSessionCreate) (*apitypes.PointAward, error) {
	var test model.PlannerItem
	if err := edit.FindRow(e.Tx, e.Owner.ID, body.TestID, &test); err != nil {
		return nil, err
	}
	session := model.ReviewSession{
		ID:          body.ID,
		OwnerID:     e.Owner.ID,
		TestID:      test.ID,
		ScheduledAt: body.ScheduledAt,
		DurationMin: body.DurationMin,
		Status:      getPendingStatus(test),
	}
	isCreated, err := e.CreateRow(session.ID, &session)
	if err != nil || !isCreated {
		return nil, err
	}
	if err := checkSessionLimit(e, test.ID); err != nil {
		return nil, err
	}
	if body.Status == nil || *body.Status != apitypes.ReviewSessionCreateStatusDone {
		return nil, nil
	}
	return completeSession(e, session, test)
}

func applySessionPatch(e edit.Edit, id uuid.UUID, body apitypes.ReviewSessionPatch) (*apitypes.PointAward, error) {
	var session model.ReviewSession
	if err := edit.FindRow(e.Tx, e.Owner.ID, id, &session); err != nil {
		return nil, err
	}
	// Completion is final, whatever another phone did before it learnt of it.
	if session.Status == apitypes.ReviewSessionStatusDone {
		return nil, nil
	}
	var test model.PlannerItem
	if err := edit.FindRow(e.Tx, e.Owner.ID, session.TestID, &test); err != nil {
		return nil, err
	}

	changes := edit.Changes{}
	edit.Set(changes, "scheduled_at", body.ScheduledAt)
	winners, err := e.UpdateRow(id, &session, changes)
	switch {
	case err != nil:
		return nil, err
	case body.Status != nil && *body.Status == apitypes.ReviewSessionPatchStatusDone:
		return completeSession(e, session, test)
	case winners.Has("scheduled_at") && session.Status == apitypes.ReviewSessionStatusMissed:
		return nil, e.Tx.Model(&session).Update("status", getPendingStatus(test)).Error
	default:
		return nil, nil
	}
}

// getPendingStatus returns the status of a session of test that is still to be done.
func getPendingStatus(test model.PlannerItem) apitypes.ReviewSessionStatus {
	if needsRevision(test) {
		return apitypes.ReviewSessionStatusPlanned
	}
	return model.ReviewSessionReplaced
}

// completeSession marks session as done. It earns nothing when it is done before its day.
func completeSession(e edit.Edit, session model.ReviewSession, test model.PlannerItem) (*apitypes.PointAward, error) {
	if err := e.Tx.Model(&session).Update("status", apitypes.ReviewSessionStatusDone).Error; err != nil {
		return nil, err
	}
	if e.Owner.LocalDate(e.EditedAt).Before(e.Owner.LocalDate(session.ScheduledAt)) {
		return nil, nil
	}
	return points.AwardPoints(e.Tx, points.Work{
		OwnerID: e.Owner.ID,
		Kind:    model.PointSessionDone,
		ItemID:  session.ID,
		Subject: test.Subject,
		DoneAt:  e.EditedAt,
	})
}

// markMissedSessions records no edit time, so that a move or a completion made offline still wins.
// It skips the rows that an edit holds; the next run takes them.
func (h handlers) markMissedSessions(ctx context.Context) error {
	return h.DB.WithContext(ctx).Exec(`
		UPDATE review_sessions SET status = 'missed' WHERE id IN (
			SELECT id FROM review_sessions WHERE status = 'planned' AND scheduled_at <= ? FOR UPDATE SKIP LOCKED)`,
		h.Now().Add(-missedAfter)).Error
}

func (h handlers) deleteReplacedSessions(ctx context.Context) error {
	return h.DB.WithContext(ctx).
		Delete(&model.ReviewSession{}, "status = ? AND scheduled_at < ?", model.ReviewSessionReplaced, h.Now().Add(-replacedRetention)).Error
}
