package chapter

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/edit"
	"buvard/server/internal/model"
	"buvard/server/internal/points"
	"buvard/server/internal/request"
)

func (h handlers) createFlashcards(c echo.Context) error {
	body, err := request.BindJSON[apitypes.FlashcardsCreate](c)
	if err != nil {
		return err
	}
	if err := h.Edits.Apply(c, func(e edit.Edit) error { return insertFlashcards(e, body) }); err != nil {
		return err
	}
	ids := convertAll(body.Flashcards, func(card apitypes.NewFlashcard) uuid.UUID { return card.ID })
	var cards []model.Flashcard
	if err := h.GetDB(c).Order("position").Find(&cards, "id IN ? AND owner_id = ?", ids, auth.GetCaller(c).ID).Error; err != nil {
		return err
	}
	return c.JSON(http.StatusCreated, apitypes.FlashcardList{Flashcards: convertAll(cards, convertFlashcard)})
}

func insertFlashcards(e edit.Edit, body apitypes.FlashcardsCreate) error {
	if _, err := findChapter(e, body.ChapterID); err != nil {
		return err
	}
	firstPosition, err := findNextPosition(e.Tx, &model.Flashcard{}, body.ChapterID)
	if err != nil {
		return err
	}
	cards := make([]model.Flashcard, len(body.Flashcards))
	for index, newCard := range body.Flashcards {
		cards[index] = model.Flashcard{
			ID:        newCard.ID,
			OwnerID:   e.Owner.ID,
			ChapterID: body.ChapterID,
			Position:  firstPosition + index,
			Front:     newCard.Front,
			Back:      newCard.Back,
			Box:       firstBox,
			NextDue:   body.NextDue.Time,
		}
	}
	// A card deleted before its list arrived stays deleted, and the others are still added.
	if _, err := edit.CreateRows(e, cards, func(card model.Flashcard) uuid.UUID { return card.ID }); err != nil {
		return err
	}
	cardCount, err := countFlashcards(e, body.ChapterID)
	if err != nil {
		return err
	}
	if cardCount > maxFlashcardCount {
		return apierror.LimitReached("flashcards in one chapter", maxFlashcardCount)
	}
	return incrementRevision(e.Tx, body.ChapterID)
}

func (h handlers) updateFlashcard(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	body, err := request.BindJSON[apitypes.FlashcardPatch](c)
	if err != nil {
		return err
	}
	changes := edit.Changes{}
	edit.Set(changes, "front", body.Front)
	edit.Set(changes, "back", body.Back)
	edit.Set(changes, "box", body.Box)
	edit.Set(changes, "next_due", body.NextDue)
	edit.SetNullable(changes, "last_answered_on", body.LastAnsweredOn)
	if changes.Has("front") || changes.Has("back") {
		changes["is_edited"] = true
	}

	err = h.Edits.Apply(c, func(e edit.Edit) error {
		var card model.Flashcard
		if _, err := e.UpdateRow(id, &card, changes); err != nil {
			return err
		}
		// Had this edit arrived before the generation, the card would not have been retired.
		if card.RetiredAt != nil && hasStudentWork(card) {
			if err := e.Tx.Model(&card).Update("retired_at", nil).Error; err != nil {
				return err
			}
		}
		return incrementRevision(e.Tx, card.ChapterID)
	})
	if err != nil {
		return err
	}
	return replyRow(c, h.GetDB(c), http.StatusOK, id, convertFlashcard)
}

func (h handlers) deleteFlashcard(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	err = h.Edits.Apply(c, func(e edit.Edit) error {
		var card model.Flashcard
		found := e.Tx.Limit(1).Find(&card, "id = ? AND owner_id = ?", id, e.Owner.ID)
		if found.Error != nil {
			return found.Error
		}
		if err := e.DeleteRow(id, &model.Flashcard{}); err != nil || found.RowsAffected == 0 {
			return err
		}
		if card.SourceKey != nil {
			if err := dismissSourceKey(e.Tx, card.ChapterID, *card.SourceKey); err != nil {
				return err
			}
		}
		return incrementRevision(e.Tx, card.ChapterID)
	})
	if err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

func (h handlers) completeFlashcardSession(c echo.Context) error {
	body, err := request.BindJSON[apitypes.FlashcardSessionCreate](c)
	if err != nil {
		return err
	}
	var award *apitypes.PointAward
	err = h.Edits.Apply(c, func(e edit.Edit) error {
		chapter, err := findChapter(e, body.ChapterID)
		if err != nil {
			return err
		}
		if cardCount, err := countFlashcards(e, chapter.ID); err != nil || cardCount == 0 {
			return err
		}
		award, err = points.AwardPoints(e.Tx, points.Work{
			OwnerID: e.Owner.ID,
			Kind:    model.PointFlashcardsDone,
			ItemID:  chapter.ID,
			Subject: chapter.Subject,
			DoneAt:  e.EditedAt,
		})
		return err
	})
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, apitypes.FlashcardSessionReply{Award: apitypes.ToNullable(award)})
}

func countFlashcards(e edit.Edit, chapterID uuid.UUID) (int64, error) {
	var cardCount int64
	err := e.Tx.Model(&model.Flashcard{}).Where("chapter_id = ? AND retired_at IS NULL", chapterID).Count(&cardCount).Error
	return cardCount, err
}
