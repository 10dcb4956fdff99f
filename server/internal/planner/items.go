package planner

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/edit"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

func (h handlers) listItems(c echo.Context) error {
	parameters, err := request.BindQuery[apitypes.ListItemsParams](c)
	if err != nil {
		return err
	}
	query := selectItemsWithSessions(h.GetDB(c), auth.GetCaller(c).ID)
	if parameters.From != nil {
		query = query.Where("due_date >= ?", parameters.From.Time)
	}
	if parameters.To != nil {
		query = query.Where("due_date <= ?", parameters.To.Time)
	}
	items, err := readItems(query)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, itemListReply{Items: items})
}

func (h handlers) getItem(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	return h.replyItem(c, http.StatusOK, id)
}

func (h handlers) createItem(c echo.Context) error {
	body, err := request.BindJSON[apitypes.PlannerItemCreate](c)
	if err != nil {
		return err
	}
	err = h.Edits.Apply(c, func(e edit.Edit) error {
		return insertItems(e, []apitypes.PlannerItemCreate{body}, apitypes.PlannerItemSourceManual)
	})
	if err != nil {
		return err
	}
	return h.replyItem(c, http.StatusCreated, body.ID)
}

func (h handlers) updateItem(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	body, err := request.BindJSON[apitypes.PlannerItemPatch](c)
	if err != nil {
		return err
	}
	if err := h.Edits.Apply(c, func(e edit.Edit) error { return applyItemPatch(e, id, body) }); err != nil {
		return err
	}
	return h.replyItem(c, http.StatusOK, id)
}

func (h handlers) deleteItem(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	err = h.Edits.Apply(c, func(e edit.Edit) error {
		var sessionIDs []uuid.UUID
		err := e.Tx.Model(&model.ReviewSession{}).Where("owner_id = ? AND test_id = ?", e.Owner.ID, id).Pluck("id", &sessionIDs).Error
		if err != nil {
			return err
		}
		if err := e.DeleteRow(id, &model.PlannerItem{}); err != nil {
			return err
		}
		return e.AddTombstones(sessionIDs)
	})
	if err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

func (h handlers) replyItem(c echo.Context, status int, id uuid.UUID) error {
	item, err := readItem(h.GetDB(c), auth.GetCaller(c).ID, id)
	if err != nil {
		return err
	}
	return c.JSON(status, item)
}

func applyItemPatch(e edit.Edit, id uuid.UUID, body apitypes.PlannerItemPatch) error {
	chapters, err := lockLinkedChapters(e, body.ChapterID)
	if err != nil {
		return err
	}
	changes := edit.Changes{}
	edit.Set(changes, "type", body.Type)
	edit.Set(changes, "subject", body.Subject)
	edit.Set(changes, "title", body.Title)
	edit.Set(changes, "due_date", body.DueDate)
	edit.Set(changes, "done", body.Done)
	edit.SetNullable(changes, "chapter_id", chapters.resolveLink(body.ChapterID))

	var item model.PlannerItem
	winners, err := e.UpdateRow(id, &item, changes)
	if err != nil {
		return err
	}
	return updateSessionSet(e, item, body.PlannedSessions, winners)
}
