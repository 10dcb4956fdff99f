package moderation_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/librarytest"
	"buvard/server/internal/servertest"
)

func startCommunity(t *testing.T) librarytest.Community {
	t.Parallel()
	return librarytest.NewCommunity(servertest.Start(t))
}

func getQueue(community librarytest.Community) apitypes.ModerationQueue {
	return servertest.Decode[apitypes.ModerationQueue](community.Moderator.Get("/moderation/queue"), http.StatusOK)
}

func resubmitSheet(community librarytest.Community, sheet apitypes.Sheet) apitypes.Sheet {
	response := community.Author.Patch(librarytest.GetSheetPath(sheet), servertest.Object{"body_html": "<p>Nouveau</p>", "submit": true})
	return servertest.Decode[apitypes.Sheet](response, http.StatusOK)
}

func TestApprovalPublishesTheSheetAndPaysTwentyPoints(t *testing.T) {
	community := startCommunity(t)
	sheet := librarytest.CreateSheet(community.Author, nil)

	librarytest.PostDecision(community.Moderator, sheet, "approve").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{sheet.Summary.Title}, librarytest.SearchTitles(community.Reader, ""))
	assert.Equal(t, 20, community.Author.LoadProfile().Points)
}

func TestStudentCannotApproveASheet(t *testing.T) {
	community := startCommunity(t)
	sheet := librarytest.CreateSheet(community.Author, nil)

	librarytest.PostDecision(community.Author, sheet, "approve").RequireStatus(http.StatusForbidden)
}

func TestConcurrentApprovalsMakeOneDecisionAndOneAward(t *testing.T) {
	community := startCommunity(t)
	sheet := librarytest.CreateSheet(community.Author, nil)

	var requests sync.WaitGroup
	for range 10 {
		requests.Go(func() { librarytest.PostDecision(community.Moderator, sheet, "approve") })
	}
	requests.Wait()

	assert.Equal(t, 1, community.CountRows("moderation_decisions", "true"))
	assert.Equal(t, 20, community.Author.LoadProfile().Points)
}

func TestSecondApprovalOfAnEditedSheetPaysNothing(t *testing.T) {
	community := startCommunity(t)
	edited := resubmitSheet(community, community.Publish(nil))

	librarytest.PostDecision(community.Moderator, edited, "approve").RequireStatus(http.StatusNoContent)

	assert.Equal(t, 20, community.Author.LoadProfile().Points)
}

func TestApprovalAppliesOnlyToTheVersionSeen(t *testing.T) {
	community := startCommunity(t)
	seen := librarytest.CreateSheet(community.Author, nil)
	resubmitSheet(community, seen)

	librarytest.PostDecision(community.Moderator, seen, "approve").RequireError(http.StatusConflict, "sheet_changed")

	assert.Empty(t, librarytest.SearchTitles(community.Reader, ""))
}

func TestRejectionRequiresAReason(t *testing.T) {
	community := startCommunity(t)
	sheet := librarytest.CreateSheet(community.Author, nil)

	response := community.Moderator.Post("/moderation"+librarytest.GetSheetPath(sheet)+"/reject", servertest.Object{"version": sheet.Version, "reason": " "})

	response.RequireStatus(http.StatusUnprocessableEntity)
}

func TestRejectedSheetShowsItsReasonUntilItIsResubmitted(t *testing.T) {
	community := startCommunity(t)
	sheet := librarytest.CreateSheet(community.Author, nil)

	librarytest.PostDecision(community.Moderator, sheet, "reject").RequireStatus(http.StatusNoContent)
	assert.Equal(t, "Il manque un exemple.", librarytest.GetSheet(community.Author, sheet).Summary.RejectReason.MustGet())

	resubmitted := resubmitSheet(community, sheet).Summary
	assert.Equal(t, apitypes.SheetStatusPending, resubmitted.Status)
	assert.True(t, resubmitted.RejectReason.IsNull())
}

func TestDecisionIsRecordedWithItsAuthor(t *testing.T) {
	community := startCommunity(t)
	sheet := librarytest.CreateSheet(community.Author, nil)

	librarytest.PostDecision(community.Moderator, sheet, "reject").RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, community.CountRows("moderation_decisions",
		"action = 'reject_sheet' AND moderator_id = ? AND target_id = ? AND reason IS NOT NULL", community.Moderator.Profile.ID, sheet.Summary.ID))
}

func TestQueueListsPendingSheetsOldestFirst(t *testing.T) {
	community := startCommunity(t)
	oldest := librarytest.CreateSheet(community.Author, nil)
	community.Clock.Advance(time.Hour)
	librarytest.CreateSheet(community.Reader, nil)
	librarytest.CreateSheet(community.Reader, servertest.Object{"submit": false})

	queue := getQueue(community)

	require.Len(t, queue.PendingSheets, 2)
	assert.Equal(t, 2, queue.PendingSheetCount)
	assert.Equal(t, oldest.Summary.ID, queue.PendingSheets[0].ID)
}

func TestReportedSheetLeavesTheQueueOnceDecided(t *testing.T) {
	community := startCommunity(t)

	for decision, expectedStatus := range map[string]int{"keep": http.StatusOK, "unpublish": http.StatusNotFound} {
		sheet := community.Publish(nil)
		librarytest.PostReport(community.Reader, librarytest.GetSheetPath(sheet)).RequireStatus(http.StatusNoContent)
		require.Equal(t, []apitypes.ReportReason{"spam"}, getQueue(community).ReportedSheets[0].ReportReasons)

		librarytest.PostDecision(community.Moderator, sheet, decision).RequireStatus(http.StatusNoContent)

		assert.Empty(t, getQueue(community).ReportedSheets)
		community.Reader.Get(librarytest.GetSheetPath(sheet)).RequireStatus(expectedStatus)
	}
}

func TestHidingMovesAReportedCommentToTheHiddenList(t *testing.T) {
	community := startCommunity(t)
	sheet := community.Publish(nil)
	path := librarytest.CreateComment(community.Reader, sheet)
	librarytest.PostReport(community.Author, path).RequireStatus(http.StatusNoContent)
	require.Len(t, getQueue(community).ReportedComments, 1)

	community.Moderator.Post("/moderation"+path+"/hide", nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, librarytest.ListComments(community.Author, sheet))
	assert.Empty(t, getQueue(community).ReportedComments)
	assert.Len(t, getQueue(community).HiddenComments, 1)
}

func TestRestoringShowsACommentAndClearsItsReports(t *testing.T) {
	community := startCommunity(t)
	sheet := community.Publish(nil)
	path := librarytest.CreateComment(community.Reader, sheet)
	for range 3 {
		librarytest.PostReport(community.CreateStudent(), path).RequireStatus(http.StatusNoContent)
	}

	community.Moderator.Post("/moderation"+path+"/restore", nil).RequireStatus(http.StatusNoContent)

	assert.Len(t, librarytest.ListComments(community.Author, sheet), 1)
	assert.Equal(t, 1, community.CountRows("comments", "reports = 0"))
}

func TestSuspendedAccountCannotPublishOrCommentUntilReinstated(t *testing.T) {
	community := startCommunity(t)
	sheet := community.Publish(nil)
	accountPath := "/moderation/accounts/" + community.Reader.Profile.ID.String()

	community.Moderator.Post(accountPath+"/suspend", nil).RequireStatus(http.StatusNoContent)
	require.Len(t, getQueue(community).SuspendedAccounts, 1)
	librarytest.PostSheet(community.Reader, nil).RequireError(http.StatusForbidden, "account_suspended")
	librarytest.PostComment(community.Reader, sheet, "Merci").RequireError(http.StatusForbidden, "account_suspended")

	community.Moderator.Post(accountPath+"/reinstate", nil).RequireStatus(http.StatusNoContent)
	librarytest.PostComment(community.Reader, sheet, "Merci").RequireStatus(http.StatusCreated)
}

func TestSuspensionTakesPendingSheetsOutOfTheQueue(t *testing.T) {
	community := startCommunity(t)
	librarytest.CreateSheet(community.Author, nil)

	community.Moderator.Post("/moderation/accounts/"+community.Author.Profile.ID.String()+"/suspend", nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, getQueue(community).PendingSheets)
}
