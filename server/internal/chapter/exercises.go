package chapter

import (
	"math/rand/v2"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/edit"
	"buvard/server/internal/generator"
	"buvard/server/internal/generator/computed"
	"buvard/server/internal/generator/quiz"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

// maxVariantDrawCount bounds the search for a statement that the chapter does not have yet.
const maxVariantDrawCount = 20

func (h handlers) updateExercise(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	body, err := request.BindJSON[apitypes.ExercisePatch](c)
	if err != nil {
		return err
	}
	err = h.Edits.Apply(c, func(e edit.Edit) error {
		var exercise model.Exercise
		if _, err := e.UpdateRow(id, &exercise, edit.Changes{"status": body.Status}); err != nil {
			return err
		}
		return incrementRevision(e.Tx, exercise.ChapterID)
	})
	if err != nil {
		return err
	}
	return replyRow(c, h.GetDB(c), http.StatusOK, id, convertExercise)
}

func (h handlers) createExerciseVariant(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	var variant model.Exercise
	err = h.Edits.ApplyWithID(c, uuid.Nil, func(e edit.Edit) (err error) {
		variant, err = insertVariant(e, id)
		return err
	})
	if err != nil {
		return err
	}
	return c.JSON(http.StatusCreated, convertExercise(variant))
}

func insertVariant(e edit.Edit, originalID uuid.UUID) (model.Exercise, error) {
	var original model.Exercise
	if err := edit.FindRow(e.Tx, e.Owner.ID, originalID, &original); err != nil {
		return model.Exercise{}, err
	}
	topic, isComputed := computed.ParseTopic(original.Topic)
	if !isComputed {
		return model.Exercise{}, apierror.New(http.StatusUnprocessableEntity, "exercise_has_no_variants", "exercise %s has no computed topic", originalID)
	}
	var statements []string
	if err := e.Tx.Model(&model.Exercise{}).Where("chapter_id = ?", original.ChapterID).Pluck("statement", &statements).Error; err != nil {
		return model.Exercise{}, err
	}
	if len(statements) >= maxExerciseCount {
		return model.Exercise{}, apierror.New(http.StatusConflict, "too_many_exercises", "a chapter has at most %d exercises", maxExerciseCount)
	}
	position, err := findNextPosition(e.Tx, &model.Exercise{}, original.ChapterID)
	if err != nil {
		return model.Exercise{}, err
	}

	variant := buildExercise(e.Owner.ID, original.ChapterID, position, drawVariant(topic, string(*e.Owner.Grade), statements))
	variant.IsVariant = true
	if err := e.Tx.Create(&variant).Error; err != nil {
		return model.Exercise{}, err
	}
	return variant, incrementRevision(e.Tx, original.ChapterID)
}

func drawVariant(topic computed.Topic, grade string, usedStatements []string) generator.Exercise {
	random := rand.New(rand.NewPCG(rand.Uint64(), rand.Uint64()))
	var variant generator.Exercise
	for range maxVariantDrawCount {
		drawn := computed.GenerateExercise(topic, grade, random)
		variant = typesetExercise(generator.Exercise{Statement: drawn.Statement(), Answer: quiz.FormatSolution(drawn), Topic: string(topic)})
		if !slices.Contains(usedStatements, variant.Statement) {
			break
		}
	}
	return variant
}
