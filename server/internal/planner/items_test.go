package planner_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/servertest"
)

func TestNewStudentHasAnEmptyPlanner(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()

	assert.Empty(t, listItems(student, ""))
	assert.Empty(t, listSlots(student))
}

func TestCreatedTestIsListedWithItsSessionsSoonestFirst(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()

	created := createTest(student, 17, 13, 15)

	assert.Equal(t, []string{"13 planned", "15 planned", "17 planned"}, describeSessions(created))
	assert.Equal(t, apitypes.PlannerItemSourceManual, created.Source)
	assert.Equal(t, []apitypes.PlannerItem{created}, listItems(student, ""))
}

func TestItemListIncludesBothBounds(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	for _, dueDate := range []string{"2027-01-18", "2027-01-17", "2027-01-11", "2027-01-10"} {
		createItem(student, object{"due_date": dueDate})
	}

	items := listItems(student, "?from=2027-01-11&to=2027-01-17")

	require.Len(t, items, 2)
	assert.Equal(t, "2027-01-11", items[0].DueDate.String())
	assert.Equal(t, "2027-01-17", items[1].DueDate.String())
}

func TestItemListHoldsOnlyTheCallersItems(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	createItem(server.CreateStudent(), nil)

	assert.Empty(t, listItems(server.CreateStudent(), ""))
}

func TestUntickingAnItemIsSaved(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	item := createItem(student, object{"done": true})

	assert.False(t, patchItem(student, item.ID, object{"done": false}).Done)
}

func TestTitleLimitCountsCharactersNotBytes(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()

	student.Post("/items", buildItem(object{"title": strings.Repeat("é", 120)})).RequireStatus(http.StatusCreated)
	student.Post("/items", buildItem(object{"title": strings.Repeat("é", 121)})).RequireError(http.StatusUnprocessableEntity, "validation_failed")
}

func TestCreatingAnItemTwiceKeepsItsLaterEdits(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	body := object{"id": uuid.New(), "planned_sessions": buildSessions(13)}
	item := createItem(student, body)
	edited := patchItem(student, item.ID, object{"title": "Thalès", "planned_sessions": buildSessions(15)})

	assert.Equal(t, edited, createItem(student, body))
}

func TestCreatingAnItemWithAnotherAccountsIDIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	item := createItem(server.CreateStudent(), nil)

	server.CreateStudent().Post("/items", buildItem(object{"id": item.ID})).RequireError(http.StatusConflict, "id_conflict")
}

func TestDeletingATestDeletesItsSessionsAndKeepsItsPoints(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := server.CreateStudent()
	test := createTest(student, 11, 13)
	completeSession(student, test.Sessions[0].ID)

	student.Delete("/items/" + test.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Zero(t, server.CountRows("review_sessions", "true"))
	assert.Equal(t, 10, student.LoadProfile().Points)
}

func TestAccountHoldsAtMostTwentyThousandItems(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := server.CreateStudent()
	require.NoError(t, server.DB.Exec(`
		INSERT INTO planner_items (id, owner_id, type, subject, title, due_date, done, source, created_at)
		SELECT gen_random_uuid(), ?, 'homework', 'Maths', 'Exercice', '2027-01-12', false, 'manual', '2027-01-01'
		FROM generate_series(1, 19999)`, student.Profile.ID).Error)

	student.Post("/items", buildItem(nil)).RequireStatus(http.StatusCreated)
	student.Post("/items", buildItem(nil)).RequireError(http.StatusConflict, "limit_reached")
}

func createChapter(student *servertest.Client) uuid.UUID {
	id := uuid.New()
	student.Post("/chapters", object{"id": id, "subject": "Maths", "title": "Fractions", "pages": []object{}}).RequireStatus(http.StatusAccepted)
	return id
}

func TestDeletingAChapterUnlinksItsTests(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	chapterID := createChapter(student)
	test := createItem(student, object{"chapter_id": chapterID})
	require.Equal(t, chapterID, test.ChapterID.MustGet())

	student.Delete("/chapters/" + chapterID.String()).RequireStatus(http.StatusNoContent)

	assert.True(t, getItem(student, test.ID).ChapterID.IsNull())
}

func TestLinkToAChapterDeletedMeanwhileKeepsTheRestOfTheEdit(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	chapterID := createChapter(student)
	student.Delete("/chapters/" + chapterID.String()).RequireStatus(http.StatusNoContent)

	edited := patchItem(student, createItem(student, nil).ID, object{"chapter_id": chapterID, "title": "Thalès"})

	assert.True(t, edited.ChapterID.IsNull())
	assert.Equal(t, "Thalès", edited.Title)
}
