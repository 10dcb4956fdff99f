package chapter

import (
	"github.com/oapi-codegen/runtime/types"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/media"
	"buvard/server/internal/model"
)

// convertAll never returns nil, which would be encoded as null.
func convertAll[Row, Reply any](rows []Row, convert func(Row) Reply) []Reply {
	replies := make([]Reply, len(rows))
	for index, row := range rows {
		replies[index] = convert(row)
	}
	return replies
}

func convertChapter(chapter model.Chapter) apitypes.Chapter {
	return apitypes.Chapter{
		ID:          chapter.ID,
		Subject:     chapter.Subject,
		Title:       chapter.Title,
		Status:      chapter.Status,
		FailureCode: apitypes.ToNullable(chapter.FailureCode),
		IsArchived:  chapter.IsArchived,
		Revision:    chapter.Revision,
		CreatedAt:   chapter.CreatedAt.UTC(),
	}
}

func convertPage(page model.ChapterPage) apitypes.ChapterPage {
	var imageURL *string
	if page.MediaID != nil {
		imageURL = new(media.FormatURL(*page.MediaID))
	}
	return apitypes.ChapterPage{
		ID:             page.ID,
		ImageURL:       apitypes.ToNullable(imageURL),
		Text:           page.Text,
		IsRead:         page.Status != model.PageUnread,
		UncertainLines: page.UncertainLines,
	}
}

func convertFlashcard(card model.Flashcard) apitypes.Flashcard {
	var lastAnsweredOn *types.Date
	if card.LastAnsweredOn != nil {
		lastAnsweredOn = &types.Date{Time: *card.LastAnsweredOn}
	}
	return apitypes.Flashcard{
		ID:             card.ID,
		ChapterID:      card.ChapterID,
		Front:          card.Front,
		Back:           card.Back,
		Box:            card.Box,
		NextDue:        types.Date{Time: card.NextDue},
		LastAnsweredOn: apitypes.ToNullable(lastAnsweredOn),
	}
}

func convertQuestion(question model.QuizQuestion) apitypes.QuizQuestion {
	return apitypes.QuizQuestion{
		ID:           question.ID,
		ChapterID:    question.ChapterID,
		Prompt:       question.Prompt,
		Options:      question.Options,
		CorrectIndex: question.CorrectIndex,
		Explanation:  question.Explanation,
	}
}

// convertAttempt takes an attempt whose chapter still exists.
func convertAttempt(attempt model.QuizAttempt) apitypes.QuizAttempt {
	return apitypes.QuizAttempt{
		ID:        attempt.ID,
		ChapterID: *attempt.ChapterID,
		Score:     attempt.Score,
		Total:     attempt.Total,
		IsRetry:   attempt.IsRetry,
		Answers:   attempt.Answers,
		CreatedAt: attempt.CreatedAt.UTC(),
	}
}

func convertExercise(exercise model.Exercise) apitypes.Exercise {
	return apitypes.Exercise{
		ID:          exercise.ID,
		ChapterID:   exercise.ChapterID,
		Statement:   exercise.Statement,
		Answer:      exercise.Answer,
		HasVariants: exercise.Topic != "",
		Status:      exercise.Status,
	}
}
