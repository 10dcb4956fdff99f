package timetable

import (
	"image"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestLessonTakesItsDayAndTheLabelsOnItsEdges(t *testing.T) {
	page := newWeekPage()
	page.addBox(locateCell(1, 1, 1, 1), "MATHEMATIQUES", "DURAND P.", "Salle 204")
	assert.Equal(t, []string{"Tuesday 08:55-10:10 Mathématiques 204"}, page.readLessons())
}

func TestMergedCellIsOneLesson(t *testing.T) {
	page := newWeekPage()
	page.addBox(locateCell(0, 0, 1, 2), "ED.PHYSIQUE &", "SPORT.")
	assert.Equal(t, []string{"Monday 08:00-10:10 EPS"}, page.readLessons())
}

func TestRangeLabelsNameTheirRows(t *testing.T) {
	page := newTestPage([]string{"Lundi", "Mardi"})
	page.addBox(locateCell(-0.5, 0, 0.5, 1), "8h - 8h55")
	page.addBox(locateCell(-0.5, 1, 0.5, 1), "9h05", "10h")
	page.addBox(locateCell(0, 0, 1, 1), "Latin")
	page.addBox(locateCell(0, 1, 1, 1), "SVT")
	assert.Equal(t, []string{"Monday 08:00-08:55 Latin", "Monday 09:05-10:00 SVT"}, page.readLessons())
}

func TestTimesPrintedInACellNeedNoAxis(t *testing.T) {
	page := newTestPage([]string{"lun. 11", "mar. 12"})
	page.addBox(locateCell(1, 1, 1, 1), "09:10 - 10:05", "ANGLAIS LV1")
	assert.Equal(t, []string{"Tuesday 09:10-10:05 Anglais"}, page.readLessons())
}

func TestTimeOfAMisreadLabelIsFlagged(t *testing.T) {
	page := newTestPage([]string{"lundi", "mardi"}, "8h00", "8h55", "19h10", "11h05", "12h00")
	page.addBox(locateCell(0, 1, 1, 1), "Latin")
	assert.Equal(t, []string{"Monday 08:55-10:00 Latin ?"}, page.readLessons())
}

func TestDaysMayBeRows(t *testing.T) {
	page := newTestPage([]string{"8h-9h", "9h-10h"})
	page.addBox(locateCell(-0.5, 0, 0.5, 1), "Lundi")
	page.addBox(locateCell(-0.5, 1, 0.5, 1), "Mardi")
	page.addBox(locateCell(0, 0, 1, 1), "Latin")
	page.addBox(locateCell(1, 1, 1, 1), "SVT")
	assert.Equal(t, []string{"Monday 08:00-09:00 Latin", "Tuesday 09:00-10:00 SVT"}, page.readLessons())
}

func TestUnreadableHeaderFollowsFromItsNeighbours(t *testing.T) {
	page := newTestPage([]string{"lundi", "#~", "mercredi"}, "8h", "9h")
	page.addBox(locateCell(1, 0, 1, 1), "Latin")
	assert.Equal(t, []string{"Tuesday 08:00-09:00 Latin"}, page.readLessons())
}

func TestMarkedHalvesAreOneLessonAWeek(t *testing.T) {
	page := newWeekPage()
	page.addBox(locateCell(0, 0, 0.5, 1), "Latin", "Q1")
	page.addBox(locateCell(0.5, 0, 0.5, 1), "SVT", "Q2")
	assert.Equal(t, []string{"Monday 08:00-08:55 Latin A", "Monday 08:00-08:55 SVT B"}, page.readLessons())
}

func TestTwoWeeksMayShareOneCell(t *testing.T) {
	page := newWeekPage()
	page.addBox(locateCell(0, 0, 1, 1), "Sem. A : Latin", "Sem. B : SVT")
	assert.Equal(t, []string{"Monday 08:00-08:55 Latin A", "Monday 08:00-08:55 SVT B"}, page.readLessons())
}

func TestThreeCellsAcrossAreGroups(t *testing.T) {
	page := newWeekPage()
	for index, name := range []string{"Latin", "Italien", "Allemand"} {
		page.addBox(locateCell(float64(index)/3, 0, 1.0/3, 1), name)
	}
	expected := []string{"Monday 08:00-08:55 Latin", "Monday 08:00-08:55 Italien", "Monday 08:00-08:55 Allemand"}
	assert.Equal(t, expected, page.readLessons())
}

func TestUnmarkedHalvesAreFlaggedWithoutAWeek(t *testing.T) {
	page := newWeekPage()
	page.addBox(locateCell(0, 0, 0.5, 1), "Latin")
	page.addBox(locateCell(0.5, 0, 0.5, 1), "SVT")
	assert.Equal(t, []string{"Monday 08:00-08:55 Latin ?", "Monday 08:00-08:55 SVT ?"}, page.readLessons())
}

func TestOneTableForEachWeekIsMerged(t *testing.T) {
	page := newTestPage([]string{"lundi", "mardi", "mercredi"}, "8h", "9h", "", "", "8h", "9h")
	page.addText(image.Pt(500, 50), "Semaine A")
	page.addText(image.Pt(500, 520), "Semaine B")
	for index, name := range []string{"lundi", "mardi", "mercredi"} {
		page.addBox(locateCell(float64(index), 3.65, 1, 0.35), name)
	}
	page.addBox(locateCell(0, 0, 1, 1), "Latin")
	page.addBox(locateCell(0, 4, 1, 1), "Latin")
	page.addBox(locateCell(1, 4, 1, 1), "SVT")
	assert.Equal(t, []string{"Monday 08:00-09:00 Latin", "Tuesday 08:00-09:00 SVT B"}, page.readLessons())
}

func TestDayListTakesTheTimesBesideEachLesson(t *testing.T) {
	page := newTestPage([]string{"jeudi 14 janvier"})
	for index, texts := range [][]string{{"08:00", "08:55", "Latin"}, {"13:30", "15:20", "SVT"}} {
		y := 200 + 100*index
		page.addText(image.Pt(60, y), texts[0])
		page.addText(image.Pt(60, y+testLineHeight), texts[1])
		page.addText(image.Pt(250, y), texts[2])
		page.addText(image.Pt(250, y+testLineHeight), "B12")
	}
	assert.Equal(t, []string{"Thursday 08:00-08:55 Latin B12", "Thursday 13:30-15:20 SVT B12"}, page.readLessons())
}

func TestLunchPermanenceAndStudyAreNotSlots(t *testing.T) {
	page := newWeekPage()
	for index, text := range []string{"Repas", "PERMANENCE", "Étude", "Latin"} {
		page.addBox(locateCell(float64(index), 0, 1, 1), text)
	}
	assert.Equal(t, []string{"Thursday 08:00-08:55 Latin"}, page.readLessons())
}

func TestStudentSpellingNamesTheSubject(t *testing.T) {
	page := newWeekPage()
	page.addBox(locateCell(0, 0, 1, 1), "MATHEMATIQUES")
	assert.Equal(t, []string{"Monday 08:00-08:55 Maths"}, page.readLessons("Maths"))
}

func TestUnknownSubjectIsKeptAsText(t *testing.T) {
	page := newWeekPage()
	page.addBox(locateCell(0, 0, 1, 1), "Latin")
	page.addBox(locateCell(1, 0, 1, 1), "ATELIER CINEMA", "DURAND P.")
	assert.Contains(t, page.readLessons(), "Tuesday 08:00-08:55 Atelier cinema")
}

func TestUnreadableLessonIsFlaggedAndKept(t *testing.T) {
	page := newWeekPage()
	page.addBox(locateCell(0, 0, 1, 1), "Latin")
	page.addBox(locateCell(1, 0, 1, 1), "")
	assert.Contains(t, page.readLessons(), "Tuesday 08:00-08:55 ?")
}

func TestUnreadableSubjectIsGuessedFromItsTeacherAndFlagged(t *testing.T) {
	page := newWeekPage()
	page.addBox(locateCell(0, 0, 1, 1), "Latin", "DURAND P.")
	page.addBox(locateCell(1, 0, 1, 1), "", "DURAND P.")
	assert.Contains(t, page.readLessons(), "Tuesday 08:00-08:55 Latin ?")
}

func TestRoomNamedAfterASubjectIsNotASecondLesson(t *testing.T) {
	page := newWeekPage()
	page.addBox(locateCell(0, 0, 1, 1), "ANGLAIS LV1", "DURAND P.", "Techno 2")
	assert.Equal(t, []string{"Monday 08:00-08:55 Anglais Techno 2"}, page.readLessons())
}

func TestStruckThroughLessonIsFlagged(t *testing.T) {
	page := newWeekPage()
	page.addBox(locateCell(0, 0, 1, 1), "Latin")
	page.lines[len(page.lines)-1].IsStruckThrough = true
	assert.Equal(t, []string{"Monday 08:00-08:55 Latin ?"}, page.readLessons())
}

func TestNoticeBannerBelongsToTheLessonBelow(t *testing.T) {
	page := newWeekPage()
	page.addBox(locateCell(0, 0, 1, 0.25), "Prof. absent")
	page.addBox(locateCell(0, 0.25, 1, 0.75), "Latin")
	assert.Equal(t, []string{"Monday 08:00-08:55 Latin"}, page.readLessons())
}

func TestWeeklyMenuIsNotATimetable(t *testing.T) {
	page := newWeekPage()
	for index, dish := range []string{"Gratin", "Poisson pané", "Lasagnes"} {
		page.addBox(locateCell(float64(index), 0, 1, 1), dish)
	}
	assert.Empty(t, page.readLessons())
}

func TestLessonThatRunsThroughLunchIsFlagged(t *testing.T) {
	page := newTestPage([]string{"lundi", "mardi"}, "11h00", "12h00", "13h30")
	page.addBox(locateCell(0, 0, 1, 2), "Latin")
	assert.Equal(t, []string{"Monday 11:00-13:30 Latin ?"}, page.readLessons())
}

func TestIllegibleLineAloneInACellIsFlaggedAndNotAWeekMark(t *testing.T) {
	page := newWeekPage()
	page.addBox(locateCell(0, 0, 1, 1), "Latin")
	page.addBox(locateCell(1, 0, 1, 1), "sem A")
	illegible := &page.lines[len(page.lines)-1]
	illegible.IsHandwritten, illegible.Confidence = true, 0.2
	assert.Equal(t, []string{"Monday 08:00-08:55 Latin", "Tuesday 08:00-08:55 ?"}, page.readLessons())
}
