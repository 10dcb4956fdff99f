package library_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/librarytest"
	"buvard/server/internal/media"
	"buvard/server/internal/servertest"
)

type object = servertest.Object

func startCommunity(t *testing.T) librarytest.Community {
	t.Parallel()
	return librarytest.NewCommunity(servertest.Start(t))
}

func TestUnpublishedSheetLeaksThroughNoPath(t *testing.T) {
	community := startCommunity(t)
	rejected := librarytest.CreateSheet(community.Author, nil)
	librarytest.PostDecision(community.Moderator, rejected, "reject").RequireStatus(http.StatusNoContent)
	withdrawn := community.Publish(nil)
	commentPath := librarytest.CreateComment(community.Author, withdrawn)
	community.Author.Patch(librarytest.GetSheetPath(withdrawn), object{"submit": true}).RequireStatus(http.StatusOK)
	draft, pending := librarytest.CreateSheet(community.Author, object{"submit": false}), librarytest.CreateSheet(community.Author, nil)

	reader := community.Reader
	for _, sheet := range []apitypes.Sheet{draft, pending, rejected, withdrawn} {
		path := librarytest.GetSheetPath(sheet)
		reader.Get(path).RequireStatus(http.StatusNotFound)
		reader.Post(path+"/like", nil).RequireStatus(http.StatusNotFound)
		reader.Delete(path + "/like").RequireStatus(http.StatusNotFound)
		reader.Get("/comments?sheet_id=" + sheet.Summary.ID.String()).RequireStatus(http.StatusNotFound)
		librarytest.PostReport(reader, path).RequireStatus(http.StatusNotFound)
		librarytest.PostComment(reader, sheet, "Bravo").RequireStatus(http.StatusNotFound)
	}
	librarytest.PostReport(reader, commentPath).RequireStatus(http.StatusNotFound)
	assert.Empty(t, librarytest.SearchTitles(reader, ""))
	assert.Empty(t, librarytest.SearchTitles(reader, "q=pythagore"))
}

func TestModeratorReadsPendingSheetButNoDraft(t *testing.T) {
	community := startCommunity(t)
	pending := librarytest.CreateSheet(community.Author, nil)
	draft := librarytest.CreateSheet(community.Author, object{"submit": false})

	community.Moderator.Get(librarytest.GetSheetPath(pending)).RequireStatus(http.StatusOK)
	community.Moderator.Get(librarytest.GetSheetPath(draft)).RequireStatus(http.StatusNotFound)
}

func TestOwnSheetsAreListedWithTheirStatusLastSavedFirst(t *testing.T) {
	community := startCommunity(t)
	community.Publish(nil)
	community.Clock.Advance(time.Minute)
	librarytest.CreateSheet(community.Author, object{"submit": false})
	librarytest.CreateSheet(community.Reader, nil)

	sheets := servertest.Decode[apitypes.SheetList](community.Author.Get("/me/sheets"), http.StatusOK).Sheets

	require.Len(t, sheets, 2)
	assert.Equal(t, apitypes.SheetStatusDraft, sheets[0].Status)
	assert.Equal(t, apitypes.SheetStatusPublished, sheets[1].Status)
}

func TestOnlyTheAuthorEditsASheet(t *testing.T) {
	community := startCommunity(t)
	sheet := community.Publish(nil)
	path, patch := librarytest.GetSheetPath(sheet), object{"title": "Thalès", "submit": true}

	community.Reader.Patch(path, patch).RequireStatus(http.StatusNotFound)
	librarytest.PostSheet(community.Reader, object{"id": sheet.Summary.ID}).RequireError(http.StatusConflict, "id_conflict")
	edited := servertest.Decode[apitypes.Sheet](community.Author.Patch(path, patch), http.StatusOK)

	assert.Equal(t, "Thalès", edited.Summary.Title)
	assert.Equal(t, sheet.BodyHTML, edited.BodyHTML)
}

func TestOnlyTheAuthorDeletesASheet(t *testing.T) {
	community := startCommunity(t)
	path := librarytest.GetSheetPath(community.Publish(nil))

	community.Reader.Delete(path).RequireStatus(http.StatusNotFound)
	community.Author.Delete(path).RequireStatus(http.StatusNoContent)
	community.Author.Get(path).RequireStatus(http.StatusNotFound)
}

func TestRepeatedCreationMakesOneSheet(t *testing.T) {
	community := startCommunity(t)
	sheet := librarytest.CreateSheet(community.Author, nil)

	librarytest.CreateSheet(community.Author, object{"id": sheet.Summary.ID})

	assert.Equal(t, 1, community.CountRows("sheets", "true"))
}

func TestEmptySheetCanBeADraftButNotSubmitted(t *testing.T) {
	community := startCommunity(t)

	librarytest.PostSheet(community.Author, object{"body_html": "<p> </p>", "submit": false}).RequireStatus(http.StatusCreated)
	librarytest.PostSheet(community.Author, object{"body_html": "<p> </p>"}).RequireError(http.StatusUnprocessableEntity, "sheet_empty")
}

func TestBodyLengthIsCountedInCharacters(t *testing.T) {
	community := startCommunity(t)
	longestBody := strings.Repeat("é'", 10_000)

	librarytest.PostSheet(community.Author, object{"body_html": longestBody}).RequireStatus(http.StatusCreated)
	librarytest.PostSheet(community.Author, object{"body_html": longestBody + "é"}).RequireStatus(http.StatusUnprocessableEntity)
}

func TestSheetRefusesAnotherAccountsImage(t *testing.T) {
	community := startCommunity(t)

	response := librarytest.PostSheet(community.Author, object{"body_html": `<img src="` + community.Reader.UploadPhoto() + `">`})

	response.RequireError(http.StatusUnprocessableEntity, "media_not_found")
	assert.Zero(t, community.CountRows("sheets", "true"))
}

func TestImageIsServedOnlyToThoseWhoMayReadItsSheet(t *testing.T) {
	community := startCommunity(t)
	imageURL := community.Author.UploadPhoto()
	sheet := librarytest.CreateSheet(community.Author, object{"body_html": `<img src="` + imageURL + `">`})

	community.Reader.Get(imageURL).RequireStatus(http.StatusNotFound)
	community.Moderator.Get(imageURL).RequireStatus(http.StatusOK)
	librarytest.PostDecision(community.Moderator, sheet, "approve").RequireStatus(http.StatusNoContent)
	community.Reader.Get(imageURL).RequireStatus(http.StatusOK)
}

func TestSheetImageSurvivesTheMediaCleanup(t *testing.T) {
	community := startCommunity(t)
	imageURL := community.Author.UploadPhoto()
	librarytest.CreateSheet(community.Author, object{"body_html": `<img src="` + imageURL + `">`})

	community.Clock.Advance(48 * time.Hour)
	community.RunCronTask(media.CronDeleteUnused)

	community.Author.Get(imageURL).RequireStatus(http.StatusOK)
}

func TestConcurrentLikesCountOncePerAccount(t *testing.T) {
	community := startCommunity(t)
	sheet := community.Publish(nil)

	var requests sync.WaitGroup
	for range 10 {
		student := community.CreateStudent()
		for range 3 {
			requests.Go(func() { student.Post(librarytest.GetSheetPath(sheet)+"/like", nil) })
		}
	}
	requests.Wait()

	assert.Equal(t, 10, librarytest.GetSheet(community.Reader, sheet).Summary.Likes)
}

func TestUnlikeWithdrawsTheLike(t *testing.T) {
	community := startCommunity(t)
	path := librarytest.GetSheetPath(community.Publish(nil)) + "/like"
	community.Reader.Post(path, nil).RequireStatus(http.StatusOK)

	reply := servertest.Decode[apitypes.SheetLikes](community.Reader.Delete(path), http.StatusOK)

	assert.Equal(t, apitypes.SheetLikes{Likes: 0, Liked: false}, reply)
}

func TestAuthorCannotLikeOrReportTheirOwnSheet(t *testing.T) {
	community := startCommunity(t)
	path := librarytest.GetSheetPath(community.Publish(nil))

	community.Author.Post(path+"/like", nil).RequireStatus(http.StatusForbidden)
	librarytest.PostReport(community.Author, path).RequireStatus(http.StatusForbidden)
}

func TestRemovingAnAccountCorrectsTheLikeCount(t *testing.T) {
	community := startCommunity(t)
	sheet := community.Publish(nil)
	community.Reader.Post(librarytest.GetSheetPath(sheet)+"/like", nil).RequireStatus(http.StatusOK)

	require.NoError(t, community.DB.Delete(&community.Reader.Profile).Error)

	assert.Zero(t, librarytest.GetSheet(community.Author, sheet).Summary.Likes)
}

func TestDeletionRequestHidesSheetsAndCommentsAtOnce(t *testing.T) {
	community := startCommunity(t)
	community.Publish(object{"title": "Supprimée"})
	readerSheet := librarytest.PublishSheet(community.Reader, community.Moderator, object{"title": "Conservée"})
	librarytest.CreateComment(community.Author, readerSheet)

	require.NoError(t, community.DB.Model(&community.Author.Profile).Update("deletion_requested_at", community.Clock.Now()).Error)

	assert.Equal(t, []string{"Conservée"}, librarytest.SearchTitles(community.Reader, ""))
	assert.Empty(t, librarytest.ListComments(community.Reader, readerSheet))
}

func TestBlockedAuthorIsHiddenFromTheBlockerOnly(t *testing.T) {
	community := startCommunity(t)
	community.Publish(object{"title": "Bloquée"})
	readerSheet := librarytest.PublishSheet(community.Reader, community.Moderator, object{"title": "Conservée"})
	librarytest.CreateComment(community.Author, readerSheet)

	community.Reader.Send(http.MethodPut, "/me/blocks/"+community.Author.Profile.ID.String(), nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Conservée"}, librarytest.SearchTitles(community.Reader, ""))
	assert.Empty(t, librarytest.ListComments(community.Reader, readerSheet))
	assert.Len(t, librarytest.SearchTitles(community.CreateStudent(), ""), 2)
}

func TestBlockIsListedUntilItIsLifted(t *testing.T) {
	community := startCommunity(t)
	path := "/me/blocks/" + community.Author.Profile.ID.String()
	listAuthors := func() []apitypes.Author {
		return servertest.Decode[apitypes.AuthorList](community.Reader.Get("/me/blocks"), http.StatusOK).Authors
	}

	community.Reader.Send(http.MethodPut, path, nil).RequireStatus(http.StatusNoContent)
	assert.Equal(t, []apitypes.Author{{ID: community.Author.Profile.ID, DisplayName: community.Author.Profile.DisplayName}}, listAuthors())

	community.Reader.Delete(path).RequireStatus(http.StatusNoContent)
	assert.Empty(t, listAuthors())
}
