package scan

import (
	"slices"
	"time"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/calendar"
	"buvard/server/internal/frenchtext"
)

const projectedDayCount = 2 * calendar.DaysPerWeek

func convertUpcomingClasses(classes *[]apitypes.UpcomingClass) []UpcomingClass {
	if classes == nil {
		return nil
	}
	converted := make([]UpcomingClass, len(*classes))
	for index, class := range *classes {
		converted[index] = UpcomingClass{Subject: class.Subject, Date: class.Date.Time}
	}
	slices.SortStableFunc(converted, func(first, second UpcomingClass) int { return first.Date.Compare(second.Date) })
	return converted
}

// projectClasses dates the classes of a timetable that was just read, over the two weeks after today.
// It leaves out a subject with a doubtful or an A/B slot, since its next class would be a guess.
func projectClasses(slots []replyRow, today time.Time) []UpcomingClass {
	slots = slices.DeleteFunc(slices.Clone(slots), func(slot replyRow) bool { return slot.Subject == nil })
	isUncertain := map[string]bool{}
	for _, slot := range slots {
		if slot.Day == nil || slot.WeekRotation != nil || slot.Confidence < FlagThreshold {
			isUncertain[*slot.Subject] = true
		}
	}

	var classes []UpcomingClass
	for offset := 1; offset <= projectedDayCount; offset++ {
		date := today.AddDate(0, 0, offset)
		for _, slot := range slots {
			if !isUncertain[*slot.Subject] && *slot.Day == frenchtext.FormatWeekday(date.Weekday()) {
				classes = append(classes, UpcomingClass{Subject: *slot.Subject, Date: date})
			}
		}
	}
	return classes
}
