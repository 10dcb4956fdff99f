package account

import (
	"fmt"
	"net/http"
	"time"

	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/calendar"
	"buvard/server/internal/edit"
	"buvard/server/internal/model"
	"buvard/server/internal/request"
)

func (h handlers) getProfile(c echo.Context) error {
	return c.JSON(http.StatusOK, convertProfile(auth.GetCaller(c)))
}

func (h handlers) updateProfile(c echo.Context) error {
	caller := auth.GetCaller(c)
	body, err := request.BindJSON[apitypes.ProfilePatch](c)
	if err != nil {
		return err
	}
	changes, err := listProfileChanges(body, caller.Role)
	if err != nil {
		return err
	}
	if err := h.Edits.Apply(c, func(e edit.Edit) error { return h.applyProfileChanges(e, changes) }); err != nil {
		return err
	}

	var profile model.Profile
	if err := h.GetDB(c).Take(&profile, "id = ?", caller.ID).Error; err != nil {
		return err
	}
	return c.JSON(http.StatusOK, convertProfile(profile))
}

func listProfileChanges(body apitypes.ProfilePatch, role apitypes.Role) (edit.Changes, error) {
	if err := checkProfilePatch(body, role); err != nil {
		return nil, err
	}
	changes := edit.Changes{}
	if body.DisplayName != nil {
		displayName, err := cleanDisplayName(*body.DisplayName)
		if err != nil {
			return nil, err
		}
		changes["display_name"] = displayName
	}
	edit.SetNullable(changes, "recovery_email", body.RecoveryEmail)
	edit.Set(changes, "grade", body.Grade)
	edit.SetJSON(changes, "subjects", body.Subjects)
	edit.Set(changes, "time_zone", body.TimeZone)
	edit.Set(changes, "review_time", body.ReviewTime)
	edit.Set(changes, "reminders_enabled", body.RemindersEnabled)
	edit.Set(changes, "visible_in_ranking", body.VisibleInRanking)
	edit.SetNullable(changes, "week_a_monday", body.WeekAMonday)
	edit.SetJSON(changes, "holidays", body.Holidays)
	return changes, nil
}

// checkProfilePatch applies the rules that the contract cannot express.
func checkProfilePatch(body apitypes.ProfilePatch, role apitypes.Role) error {
	if body.Grade != nil && role != apitypes.RoleStudent {
		return apierror.Invalid("grade", "role %s has no grade", role)
	}
	if monday := apitypes.ToPointer(body.WeekAMonday); monday != nil && monday.Weekday() != time.Monday {
		return apierror.Invalid("week_a_monday", "week_a_monday is a %s", monday.Weekday())
	}
	if body.Holidays != nil {
		for index, holiday := range *body.Holidays {
			if holiday.EndDate.Before(holiday.StartDate.Time) {
				return apierror.Invalid(fmt.Sprintf("holidays[%d].end_date", index), "end_date is before start_date")
			}
		}
	}
	if body.TimeZone != nil {
		return checkTimeZone(*body.TimeZone)
	}
	return nil
}

func (h handlers) applyProfileChanges(e edit.Edit, changes edit.Changes) error {
	winners, err := e.SelectWinners(e.Owner.ID, changes)
	if err != nil || len(winners) == 0 {
		return err
	}
	if err := e.Tx.Model(&model.Profile{}).Where("id = ?", e.Owner.ID).Updates(map[string]any(winners)).Error; err != nil {
		return err
	}
	if grade, isSet := winners["grade"]; isSet {
		// This week's points follow the student to the new grade's ranking. Past weeks stay.
		err := e.Tx.Model(&model.WeeklyTotal{}).
			Where("owner_id = ? AND week_start >= ?", e.Owner.ID, calendar.FindMonday(e.Owner.LocalDate(h.Now()))).
			Update("grade", grade).Error
		if err != nil {
			return err
		}
	}
	if timeZone, isSet := winners["time_zone"].(string); isSet {
		return movePlannedSessions(e.Tx, e.Owner, timeZone)
	}
	return nil
}

// movePlannedSessions keeps the wall-clock time of the planned sessions of a profile that leaves
// its time zone for timeZone.
func movePlannedSessions(tx *gorm.DB, profile model.Profile, timeZone string) error {
	target, err := calendar.LoadLocation(timeZone)
	if err != nil {
		return err
	}
	var sessions []model.ReviewSession
	if err := tx.Find(&sessions, "owner_id = ? AND status = ?", profile.ID, apitypes.ReviewSessionStatusPlanned).Error; err != nil {
		return err
	}
	if len(sessions) == 0 {
		return nil
	}
	for index, session := range sessions {
		sessions[index].ScheduledAt = calendar.KeepWallClock(session.ScheduledAt, profile.Location(), target)
	}
	const batchSize = 1000
	return tx.Session(&gorm.Session{CreateBatchSize: batchSize}).Save(&sessions).Error
}

func checkTimeZone(name string) error {
	if _, err := calendar.LoadLocation(name); err != nil {
		return apierror.Invalid("time_zone", "%q is not an IANA time zone", name)
	}
	return nil
}

func convertProfile(profile model.Profile) apitypes.Profile {
	return apitypes.Profile{
		ID:               profile.ID,
		Role:             profile.Role,
		Login:            profile.Login,
		RecoveryEmail:    apitypes.ToNullable(profile.RecoveryEmail),
		DisplayName:      profile.DisplayName,
		Grade:            apitypes.ToNullable(profile.Grade),
		Subjects:         profile.Subjects,
		TimeZone:         profile.TimeZone,
		Points:           profile.Points,
		Level:            profile.Level(),
		ReviewTime:       profile.ReviewTime,
		RemindersEnabled: profile.RemindersEnabled,
		VisibleInRanking: profile.VisibleInRanking,
		WeekAMonday:      apitypes.ToNullableDate(profile.WeekAMonday),
		Holidays:         profile.Holidays,
		Suspended:        profile.Suspended,
	}
}
