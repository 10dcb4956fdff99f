package planner

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/edit"
	"buvard/server/internal/model"
)

// insertItems stores the new items of bodies and their sessions, in a fixed number of queries.
func insertItems(e edit.Edit, bodies []apitypes.PlannerItemCreate, source apitypes.PlannerItemSource) error {
	links := make([]nullable.Nullable[uuid.UUID], len(bodies))
	for index, body := range bodies {
		links[index] = body.ChapterID
	}
	chapters, err := lockLinkedChapters(e, links...)
	if err != nil {
		return err
	}
	items := make([]model.PlannerItem, len(bodies))
	sessionsByItem := make(map[uuid.UUID]apitypes.PlannedSessionList, len(bodies))
	for index, body := range bodies {
		body.ChapterID = chapters.resolveLink(body.ChapterID)
		items[index] = buildItem(e.Owner.ID, body, source)
		// The items of one day are listed by created_at, which must keep the order of bodies.
		items[index].CreatedAt = e.Tx.NowFunc().Add(time.Duration(index) * time.Microsecond)
		if body.PlannedSessions != nil {
			sessionsByItem[body.ID] = *body.PlannedSessions
		}
	}
	created, err := edit.CreateRows(e, items, func(item model.PlannerItem) uuid.UUID { return item.ID })
	if err != nil {
		return err
	}

	var sessions []model.ReviewSession
	for _, item := range created {
		sessions = append(sessions, buildSessionSet(item, sessionsByItem[item.ID], needsRevision(item))...)
	}
	if err := saveSessions(e, sessions); err != nil {
		return err
	}
	return e.CheckRowLimit(&model.PlannerItem{}, "items", maxItemCount)
}

func buildItem(ownerID uuid.UUID, body apitypes.PlannerItemCreate, source apitypes.PlannerItemSource) model.PlannerItem {
	item := model.PlannerItem{
		ID:             body.ID,
		OwnerID:        ownerID,
		Type:           body.Type,
		Subject:        body.Subject,
		Title:          body.Title,
		DueDate:        body.DueDate.Time,
		Done:           body.Done != nil && *body.Done,
		Source:         source,
		Confidence:     apitypes.ToPointer(body.Confidence),
		ChapterID:      apitypes.ToPointer(body.ChapterID),
		ScannedTitle:   apitypes.ToPointer(body.ScannedTitle),
		ScannedSubject: apitypes.ToPointer(body.ScannedSubject),
	}
	if date := apitypes.ToPointer(body.ScannedDueDate); date != nil {
		item.ScannedDueDate = &date.Time
	}
	return item
}
