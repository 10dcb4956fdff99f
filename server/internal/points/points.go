// Package points awards points for work, once for each item and within the daily cap.
package points

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/calendar"
	"buvard/server/internal/model"
)

// DailyCap is the most points that a student earns on one local day.
const DailyCap = 150

var basePoints = map[model.PointKind]int{
	model.PointSessionDone:    10,
	model.PointQuizDone:       5,
	model.PointFlashcardsDone: 5,
	model.PointPredictiveDone: 15,
	model.PointSheetPublished: 20,
}

// Work is something that a student has completed.
type Work struct {
	OwnerID uuid.UUID
	Kind    model.PointKind
	// ItemID is the review session, the predictive test or the sheet. For a quiz and for flashcards
	// it is the chapter, which pays once on each local day.
	ItemID  uuid.UUID
	Subject string
	// CorrectAnswerCount adds one point each. It is for a quiz only.
	CorrectAnswerCount int
	// DoneAt selects the local day that the work counts on. A future instant counts as now.
	DoneAt time.Time
}

// AwardPoints pays work in the transaction tx. It returns nil when the item was already paid.
// It locks the owner's profile, so concurrent awards can neither pass the cap nor pay twice.
func AwardPoints(tx *gorm.DB, work Work) (*apitypes.PointAward, error) {
	profile, err := model.LockProfile(tx, work.OwnerID)
	if err != nil {
		return nil, fmt.Errorf("lock profile %s: %w", work.OwnerID, err)
	}
	if now := tx.NowFunc(); work.DoneAt.After(now) {
		work.DoneAt = now
	}
	earnedOn := profile.LocalDate(work.DoneAt)

	var dayPoints int
	err = tx.Model(&model.PointEvent{}).Select("coalesce(sum(points), 0)").
		Where("owner_id = ? AND earned_on = ?", profile.ID, earnedOn).Scan(&dayPoints).Error
	if err != nil {
		return nil, fmt.Errorf("sum the day's points: %w", err)
	}

	fullPoints := basePoints[work.Kind] + work.CorrectAnswerCount
	event := model.PointEvent{
		ID:       uuid.New(),
		OwnerID:  profile.ID,
		Kind:     work.Kind,
		Item:     formatItem(work, earnedOn),
		Subject:  work.Subject,
		Points:   min(fullPoints, DailyCap-dayPoints),
		EarnedOn: earnedOn,
	}
	inserted := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&event)
	if inserted.Error != nil || inserted.RowsAffected == 0 {
		return nil, inserted.Error
	}

	previousLevel := profile.Level()
	profile.Points += event.Points
	if err := saveTotals(tx, profile, event); err != nil {
		return nil, fmt.Errorf("save point totals: %w", err)
	}
	return &apitypes.PointAward{
		Points:         event.Points,
		Capped:         event.Points < fullPoints,
		TotalPoints:    profile.Points,
		Level:          profile.Level(),
		LevelIncreased: profile.Level() > previousLevel,
	}, nil
}

func formatItem(work Work, earnedOn time.Time) string {
	if work.Kind == model.PointQuizDone || work.Kind == model.PointFlashcardsDone {
		return work.ItemID.String() + "/" + earnedOn.Format(time.DateOnly)
	}
	return work.ItemID.String()
}

func saveTotals(tx *gorm.DB, profile model.Profile, event model.PointEvent) error {
	if event.Points == 0 {
		return nil
	}
	if err := tx.Model(&model.Profile{}).Where("id = ?", profile.ID).Update("points", profile.Points).Error; err != nil {
		return err
	}
	return tx.Exec(`
		INSERT INTO weekly_totals (owner_id, week_start, grade, points, is_ranked)
		SELECT id, ?, grade, ?, is_ranked FROM profiles WHERE id = ?
		ON CONFLICT (owner_id, week_start) DO UPDATE SET points = weekly_totals.points + excluded.points`,
		calendar.FindMonday(event.EarnedOn), event.Points, profile.ID).Error
}
