package planner

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/edit"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

func (h handlers) listSlots(c echo.Context) error {
	slots, err := readSlots(h.GetDB(c), auth.GetCaller(c).ID)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, apitypes.TimetableSlotList{Slots: slots})
}

func (h handlers) createSlot(c echo.Context) error {
	body, err := request.BindJSON[apitypes.TimetableSlotCreate](c)
	if err != nil {
		return err
	}
	slot := buildSlot(auth.GetCaller(c).ID, body)
	if err := checkSlotTimes(slot, "end_time"); err != nil {
		return err
	}
	err = h.Edits.Apply(c, func(e edit.Edit) error {
		if _, err := e.CreateRow(slot.ID, &slot); err != nil {
			return err
		}
		return checkSlotLimit(e)
	})
	if err != nil {
		return err
	}
	return h.replySlot(c, http.StatusCreated, slot.ID)
}

func (h handlers) updateSlot(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	body, err := request.BindJSON[apitypes.TimetableSlotPatch](c)
	if err != nil {
		return err
	}
	changes := edit.Changes{}
	edit.Set(changes, "subject", body.Subject)
	edit.Set(changes, "weekday", body.Weekday)
	edit.Set(changes, "start_time", body.StartTime)
	edit.Set(changes, "end_time", body.EndTime)
	edit.SetNullable(changes, "room", body.Room)
	edit.SetNullable(changes, "week_rotation", body.WeekRotation)

	err = h.Edits.Apply(c, func(e edit.Edit) error {
		var slot model.TimetableSlot
		if _, err := e.UpdateRow(id, &slot, changes); err != nil {
			return err
		}
		return checkSlotTimes(slot, "end_time")
	})
	if err != nil {
		return err
	}
	return h.replySlot(c, http.StatusOK, id)
}

func (h handlers) deleteSlot(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	if err := h.Edits.Apply(c, func(e edit.Edit) error { return e.DeleteRow(id, &model.TimetableSlot{}) }); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

func (h handlers) replySlot(c echo.Context, status int, id uuid.UUID) error {
	var slot model.TimetableSlot
	if err := edit.FindRow(h.GetDB(c), auth.GetCaller(c).ID, id, &slot); err != nil {
		return err
	}
	return c.JSON(status, convertSlot(slot))
}

func readSlots(db *gorm.DB, ownerID uuid.UUID) ([]apitypes.TimetableSlot, error) {
	var rows []model.TimetableSlot
	if err := db.Order("weekday, start_time, week_rotation, id").Find(&rows, "owner_id = ?", ownerID).Error; err != nil {
		return nil, err
	}
	slots := make([]apitypes.TimetableSlot, len(rows))
	for index, row := range rows {
		slots[index] = convertSlot(row)
	}
	return slots, nil
}

func checkSlotTimes(slot model.TimetableSlot, field string) error {
	if slot.EndTime <= slot.StartTime {
		return apierror.Invalid(field, "end_time %s is not after start_time %s", slot.EndTime, slot.StartTime)
	}
	return nil
}

func checkSlotLimit(e edit.Edit) error {
	return e.CheckRowLimit(&model.TimetableSlot{}, "slots", maxSlotCount)
}

func buildSlot(ownerID uuid.UUID, body apitypes.TimetableSlotCreate) model.TimetableSlot {
	return model.TimetableSlot{
		ID:           body.ID,
		OwnerID:      ownerID,
		Subject:      body.Subject,
		Weekday:      body.Weekday,
		StartTime:    body.StartTime,
		EndTime:      body.EndTime,
		Room:         apitypes.ToPointer(body.Room),
		WeekRotation: apitypes.ToPointer(body.WeekRotation),
	}
}

func convertSlot(slot model.TimetableSlot) apitypes.TimetableSlot {
	return apitypes.TimetableSlot{
		ID:           slot.ID,
		Subject:      slot.Subject,
		Weekday:      slot.Weekday,
		StartTime:    slot.StartTime,
		EndTime:      slot.EndTime,
		Room:         apitypes.ToNullable(slot.Room),
		WeekRotation: apitypes.ToNullable(slot.WeekRotation),
	}
}
