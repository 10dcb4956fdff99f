package planner

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/edit"
	"buvard/server/internal/frenchtext"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

// slotKey is equal for two slots that are the same class, whatever their rooms.
type slotKey struct {
	subject, startTime, endTime string
	weekday                     int
	weekRotation                apitypes.WeekRotation
}

func (h handlers) confirmScan(c echo.Context) error {
	ownerID := auth.GetCaller(c).ID
	body, err := request.BindJSON[apitypes.ScanConfirmRequest](c)
	if err != nil {
		return err
	}
	err = h.Edits.ApplyWithID(c, body.ID, func(e edit.Edit) error {
		if err := saveScannedSlots(e, body.Slots, body.TimetableMode); err != nil {
			return err
		}
		return insertItems(e, body.Items, apitypes.PlannerItemSourceScan)
	})
	if err != nil {
		return err
	}

	slots, err := readSlots(h.GetDB(c), ownerID)
	if err != nil {
		return err
	}
	itemIDs := make([]uuid.UUID, len(body.Items))
	for index, item := range body.Items {
		itemIDs[index] = item.ID
	}
	items, err := readItems(selectItemsWithSessions(h.GetDB(c), ownerID).Where("item.id IN ?", itemIDs))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, scanConfirmReply{Slots: slots, Items: items})
}

func saveScannedSlots(e edit.Edit, scanned []apitypes.TimetableSlotCreate, mode apitypes.ScanConfirmRequestTimetableMode) error {
	if len(scanned) == 0 {
		return nil
	}
	if mode == apitypes.ScanConfirmRequestTimetableModeReplace {
		if err := deleteOtherSlots(e, scanned); err != nil {
			return err
		}
	}
	var kept []model.TimetableSlot
	if err := e.Tx.Find(&kept, "owner_id = ?", e.Owner.ID).Error; err != nil {
		return err
	}
	isKept := make(map[slotKey]bool, len(kept))
	for _, slot := range kept {
		isKept[getSlotKey(slot)] = true
	}

	var newSlots []model.TimetableSlot
	for index, body := range scanned {
		slot := buildSlot(e.Owner.ID, body)
		if err := checkSlotTimes(slot, fmt.Sprintf("slots[%d].end_time", index)); err != nil {
			return err
		}
		if !isKept[getSlotKey(slot)] {
			newSlots = append(newSlots, slot)
		}
	}
	if _, err := edit.CreateRows(e, newSlots, func(slot model.TimetableSlot) uuid.UUID { return slot.ID }); err != nil {
		return err
	}
	return checkSlotLimit(e)
}

// deleteOtherSlots spares the scanned slots, in case an earlier confirm of this scan saved them.
func deleteOtherSlots(e edit.Edit, scanned []apitypes.TimetableSlotCreate) error {
	scannedIDs := make([]uuid.UUID, len(scanned))
	for index, slot := range scanned {
		scannedIDs[index] = slot.ID
	}
	var deletedIDs []uuid.UUID
	err := e.Tx.Raw("DELETE FROM timetable_slots WHERE owner_id = ? AND id NOT IN ? RETURNING id", e.Owner.ID, scannedIDs).Scan(&deletedIDs).Error
	if err != nil {
		return fmt.Errorf("delete the old timetable: %w", err)
	}
	return e.AddTombstones(deletedIDs)
}

func getSlotKey(slot model.TimetableSlot) slotKey {
	key := slotKey{subject: frenchtext.Fold(slot.Subject), startTime: slot.StartTime, endTime: slot.EndTime, weekday: slot.Weekday}
	if slot.WeekRotation != nil {
		key.weekRotation = *slot.WeekRotation
	}
	return key
}
