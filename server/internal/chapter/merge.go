package chapter

import (
	"errors"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/edit"
	"buvard/server/internal/generator"
	"buvard/server/internal/model"
)

const (
	firstBox        = 1
	upsertBatchSize = 200
)

// saveStudySet merges a generation into the chapter, and keeps all that the student has done.
func saveStudySet(e edit.Edit, chapter model.Chapter, generated generator.StudySet) error {
	var (
		oldCards     []model.Flashcard
		oldQuestions []model.QuizQuestion
		oldExercises []model.Exercise
	)
	err := errors.Join(
		e.Tx.Find(&oldCards, "chapter_id = ? AND source_key IS NOT NULL", chapter.ID).Error,
		e.Tx.Find(&oldQuestions, "chapter_id = ? AND retired_at IS NULL", chapter.ID).Error,
		e.Tx.Find(&oldExercises, "chapter_id = ? AND NOT is_variant", chapter.ID).Error,
	)
	if err != nil {
		return err
	}

	m := merger{chapter: chapter, now: e.EditedAt, today: e.Owner.LocalDate(e.EditedAt)}
	exercises, staleExerciseIDs := m.mergeExercises(oldExercises, generated.Exercises)
	return errors.Join(
		upsertRows(e.Tx, m.mergeFlashcards(oldCards, generated.Flashcards)),
		upsertRows(e.Tx, m.mergeQuestions(oldQuestions, generated.QuizQuestions)),
		upsertRows(e.Tx, exercises),
		e.Tx.Delete(&model.Exercise{}, "id IN ?", staleExerciseIDs).Error,
		e.AddTombstones(staleExerciseIDs),
	)
}

func upsertRows[Row any](tx *gorm.DB, rows []Row) error {
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(rows, upsertBatchSize).Error
}

// merger computes the rows that a generation must save.
type merger struct {
	chapter model.Chapter
	now     time.Time
	today   time.Time
}

// mergeFlashcards matches cards by their generated front. A card that is no longer generated is
// retired, unless the student has invested in it.
func (m merger) mergeFlashcards(oldCards []model.Flashcard, generated []generator.Flashcard) []model.Flashcard {
	unmatched := map[string]model.Flashcard{}
	for _, card := range oldCards {
		unmatched[*card.SourceKey] = card
	}
	var rows []model.Flashcard
	skippedKeys := slices.Clone(m.chapter.DismissedSourceKeys)
	for position, newCard := range generated {
		key := newCard.Front
		if slices.Contains(skippedKeys, key) {
			continue
		}
		skippedKeys = append(skippedKeys, key)

		card, exists := unmatched[key]
		delete(unmatched, key)
		if !exists {
			card = model.Flashcard{
				ID: uuid.New(), OwnerID: m.chapter.OwnerID, ChapterID: m.chapter.ID,
				SourceKey: &key, Box: firstBox, NextDue: m.today,
			}
		}
		if !card.IsEdited {
			card.Front, card.Back = newCard.Front, newCard.Back
		}
		card.Position, card.RetiredAt = position, nil
		rows = append(rows, card)
	}
	for _, card := range unmatched {
		if card.RetiredAt == nil && !hasStudentWork(card) {
			card.RetiredAt = &m.now
			rows = append(rows, card)
		}
	}
	return rows
}

func hasStudentWork(card model.Flashcard) bool {
	return card.IsEdited || card.Box > firstBox
}

// mergeQuestions matches questions by their generated prompt and correct option. It never rewrites
// a question, because a phone may hold answers to its options: it retires it and adds another.
func (m merger) mergeQuestions(oldQuestions []model.QuizQuestion, generated []generator.QuizQuestion) []model.QuizQuestion {
	unmatched := map[uuid.UUID]model.QuizQuestion{}
	for _, question := range oldQuestions {
		unmatched[question.ID] = question
	}
	var rows []model.QuizQuestion
	skippedKeys := slices.Clone(m.chapter.DismissedSourceKeys)
	for position, newQuestion := range generated {
		key := newQuestion.Prompt + "\n" + newQuestion.Options[newQuestion.CorrectIndex]
		if slices.Contains(skippedKeys, key) {
			continue
		}
		skippedKeys = append(skippedKeys, key)

		question := model.QuizQuestion{
			ID: uuid.New(), OwnerID: m.chapter.OwnerID, ChapterID: m.chapter.ID, SourceKey: key,
			Prompt: newQuestion.Prompt, Options: newQuestion.Options,
			CorrectIndex: newQuestion.CorrectIndex, Explanation: newQuestion.Explanation,
		}
		if index := slices.IndexFunc(oldQuestions, func(old model.QuizQuestion) bool { return supersedes(old, question) }); index >= 0 {
			question = oldQuestions[index]
			delete(unmatched, question.ID)
		}
		question.Position = position
		rows = append(rows, question)
	}
	for _, question := range unmatched {
		if !question.IsEdited {
			question.RetiredAt = &m.now
			rows = append(rows, question)
		}
	}
	return rows
}

// supersedes reports whether old is the student's version of generated, or the same but for the
// order of its options.
func supersedes(old, generated model.QuizQuestion) bool {
	if old.SourceKey != generated.SourceKey {
		return false
	}
	hasSameOptions := slices.Equal(slices.Sorted(slices.Values(old.Options)), slices.Sorted(slices.Values(generated.Options)))
	return old.IsEdited || hasSameOptions && old.Explanation == generated.Explanation
}

// mergeExercises matches exercises by their statement, which keeps their status.
func (m merger) mergeExercises(oldExercises []model.Exercise, generated []generator.Exercise) (rows []model.Exercise, staleIDs []uuid.UUID) {
	unmatched := map[uuid.UUID]model.Exercise{}
	for _, exercise := range oldExercises {
		unmatched[exercise.ID] = exercise
	}
	for position, newExercise := range generated {
		exercise := buildExercise(m.chapter.OwnerID, m.chapter.ID, position, newExercise)
		for _, old := range unmatched {
			if old.Statement == exercise.Statement {
				exercise.ID, exercise.Status = old.ID, old.Status
				delete(unmatched, old.ID)
				break
			}
		}
		rows = append(rows, exercise)
	}
	return rows, slices.Collect(maps.Keys(unmatched))
}

func buildExercise(ownerID, chapterID uuid.UUID, position int, generated generator.Exercise) model.Exercise {
	return model.Exercise{
		ID:        uuid.New(),
		OwnerID:   ownerID,
		ChapterID: chapterID,
		Position:  position,
		Statement: generated.Statement,
		Answer:    generated.Answer,
		Topic:     generated.Topic,
		Status:    apitypes.ExerciseStatusTodo,
	}
}
