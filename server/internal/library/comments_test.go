package library_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/librarytest"
	"buvard/server/internal/servertest"
)

func TestCommentIsShownAsTypedWithItsAuthor(t *testing.T) {
	community := startCommunity(t)
	sheet := community.Publish(nil)
	const text = `<b>x < 3</b> & "l'autre"`

	librarytest.PostComment(community.Reader, sheet, text).RequireStatus(http.StatusCreated)

	comments := librarytest.ListComments(community.Author, sheet)
	require.Len(t, comments, 1)
	assert.Equal(t, text, comments[0].Text)
	assert.Equal(t, community.Reader.Profile.DisplayName, comments[0].Author.DisplayName)
}

func TestRepeatedCommentIDMakesOneComment(t *testing.T) {
	community := startCommunity(t)
	sheet := community.Publish(nil)
	body := object{"id": uuid.New(), "sheet_id": sheet.Summary.ID, "text": "Merci"}

	community.Reader.Post("/comments", body).RequireStatus(http.StatusCreated)
	community.Reader.Post("/comments", body).RequireStatus(http.StatusCreated)

	assert.Equal(t, 1, librarytest.GetSheet(community.Reader, sheet).Summary.CommentCount)
}

func TestUnsafeCommentIsRefusedWithTheReason(t *testing.T) {
	community := startCommunity(t)
	sheet := community.Publish(nil)

	for text, expectedCode := range map[string]string{
		"appelle le 06 12 34 56 78":  "comment_has_contact_details",
		"écris à plume@example.org":  "comment_has_contact_details",
		"va sur https://example.org": "comment_has_contact_details",
		"t'es un connard":            "comment_has_insult",
	} {
		librarytest.PostComment(community.Reader, sheet, text).RequireError(http.StatusUnprocessableEntity, expectedCode)
	}
	assert.Empty(t, librarytest.ListComments(community.Reader, sheet))
}

func TestCommentsAreRateLimited(t *testing.T) {
	community := startCommunity(t)
	sheet := community.Publish(nil)
	for range 10 {
		librarytest.CreateComment(community.Reader, sheet)
	}

	librarytest.PostComment(community.Reader, sheet, "Encore").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestCommentPagesHoldEachCommentOnce(t *testing.T) {
	community := startCommunity(t)
	sheet := community.Publish(nil)
	for range 31 {
		librarytest.CreateComment(community.Reader, sheet)
		community.Clock.Advance(time.Minute)
	}
	path := "/comments?sheet_id=" + sheet.Summary.ID.String()

	firstPage := servertest.Decode[apitypes.CommentPage](community.Author.Get(path), http.StatusOK)
	lastPage := servertest.Decode[apitypes.CommentPage](community.Author.Get(path+"&cursor="+firstPage.NextCursor.MustGet()), http.StatusOK)

	assert.Len(t, firstPage.Comments, 30)
	require.Len(t, lastPage.Comments, 1)
	assert.True(t, lastPage.Comments[0].CreatedAt.Equal(servertest.StartTime))
}

func TestOnlyTheAuthorEditsAComment(t *testing.T) {
	community := startCommunity(t)
	sheet := community.Publish(nil)
	path := librarytest.CreateComment(community.Reader, sheet)

	community.Author.Patch(path, object{"text": "Autre"}).RequireStatus(http.StatusNotFound)
	edited := servertest.Decode[apitypes.Comment](community.Reader.Patch(path, object{"text": "Corrigé"}), http.StatusOK)

	assert.Equal(t, "Corrigé", edited.Text)
	assert.Equal(t, "Corrigé", librarytest.ListComments(community.Author, sheet)[0].Text)
}

func TestReportedCommentKeepsItsText(t *testing.T) {
	community := startCommunity(t)
	path := librarytest.CreateComment(community.Reader, community.Publish(nil))
	librarytest.PostReport(community.Author, path).RequireStatus(http.StatusNoContent)

	community.Reader.Patch(path, object{"text": "Corrigé"}).RequireError(http.StatusConflict, "comment_reported")
}

func TestOnlyTheAuthorDeletesAComment(t *testing.T) {
	community := startCommunity(t)
	sheet := community.Publish(nil)
	path := librarytest.CreateComment(community.Reader, sheet)

	community.Author.Delete(path).RequireStatus(http.StatusNotFound)
	community.Reader.Delete(path).RequireStatus(http.StatusNoContent)

	assert.Empty(t, librarytest.ListComments(community.Author, sheet))
}

func TestThirdReportHidesAComment(t *testing.T) {
	community := startCommunity(t)
	sheet := community.Publish(nil)
	path := librarytest.CreateComment(community.Reader, sheet)

	for range 3 {
		require.Len(t, librarytest.ListComments(community.Author, sheet), 1)
		librarytest.PostReport(community.CreateStudent(), path).RequireStatus(http.StatusNoContent)
	}

	assert.Empty(t, librarytest.ListComments(community.Author, sheet))
}

func TestOneAccountReportingThreeTimesHidesNothing(t *testing.T) {
	community := startCommunity(t)
	sheet := community.Publish(nil)
	path := librarytest.CreateComment(community.Reader, sheet)

	for range 3 {
		librarytest.PostReport(community.Author, path).RequireStatus(http.StatusNoContent)
	}

	comments := librarytest.ListComments(community.Author, sheet)
	require.Len(t, comments, 1)
	assert.True(t, comments[0].Reported)
}

func TestConcurrentReportsAreCountedExactly(t *testing.T) {
	community := startCommunity(t)
	path := librarytest.CreateComment(community.Reader, community.Publish(nil))

	var requests sync.WaitGroup
	for range 8 {
		student := community.CreateStudent()
		for range 2 {
			requests.Go(func() { librarytest.PostReport(student, path) })
		}
	}
	requests.Wait()

	assert.Equal(t, 1, community.CountRows("comments", "hidden AND reports = 8"))
}

func TestAuthorCannotReportTheirOwnComment(t *testing.T) {
	community := startCommunity(t)
	path := librarytest.CreateComment(community.Reader, community.Publish(nil))

	librarytest.PostReport(community.Reader, path).RequireStatus(http.StatusForbidden)
}
