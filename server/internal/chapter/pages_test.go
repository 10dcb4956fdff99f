package chapter_test

import (
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/media"
	"buvard/server/internal/ocr"
	"buvard/server/internal/raster"
	"buvard/server/internal/servertest"
)

var (
	certainLine   = ocr.Line{Text: "foyer: rupture", Confidence: 0.6}
	uncertainLine = ocr.Line{Text: "fai11e: cassurc", Confidence: 0.59, BoundingBox: raster.BoundingBox{X: 0.1, Y: 0.2, Width: 0.7, Height: 0.05}}
)

func (f fixture) postCorrections(id uuid.UUID, corrections ...object) {
	body := object{"corrections": append([]object{}, corrections...)}
	f.student.Post(getPath("chapters", id, "corrections"), body).RequireStatus(http.StatusAccepted)
	f.WaitForJobs()
}

func (f fixture) buildCorrection(id uuid.UUID, text string) object {
	page := f.getStudySet(id).Pages[0]
	return object{"page_id": page.ID, "index": page.UncertainLines[0].Index, "text": text}
}

func (f fixture) importPDF(t *testing.T, content []byte) *servertest.Response {
	t.Helper()
	return f.student.Post("/pdf-imports", object{"url": f.student.UploadFile(content)})
}

func readPDFSample(t *testing.T, name string) []byte {
	t.Helper()
	content, err := os.ReadFile("../pdf/testdata/" + name)
	require.NoError(t, err)
	return content
}

func TestClearPhotoBecomesCardsWithoutCorrection(t *testing.T) {
	f := startFixture(t, certainLine)

	id := f.createChapterWithPages(f.buildPhotoPage())

	assert.Equal(t, []string{"foyer: rupture"}, f.listCardTexts(id))
}

func TestUncertainLineIsShownWithItsCropBeforeAnyCard(t *testing.T) {
	f := startFixture(t, certainLine, uncertainLine)

	id := f.createChapterWithPages(f.buildPhotoPage())

	studySet := f.getStudySet(id)
	assert.Equal(t, apitypes.ChapterStatusNeedsCorrection, f.getChapter(id).Status)
	assert.Empty(t, studySet.Flashcards)
	assert.Equal(t, []apitypes.UncertainLine{
		{Index: 1, Text: "fai11e: cassurc", BoundingBox: apitypes.BoundingBox{X: 0.1, Y: 0.2, Width: 0.7, Height: 0.05}},
	}, studySet.Pages[0].UncertainLines)
}

func TestCorrectedLineBecomesACard(t *testing.T) {
	f := startFixture(t, certainLine, uncertainLine)
	id := f.createChapterWithPages(f.buildPhotoPage())

	f.postCorrections(id, f.buildCorrection(id, "faille: cassure"))

	assert.Equal(t, []string{"foyer: rupture", "faille: cassure"}, f.listCardTexts(id))
	assert.Empty(t, f.getStudySet(id).Pages[0].UncertainLines)
}

func TestUncorrectedLineNeverBecomesACard(t *testing.T) {
	f := startFixture(t, certainLine, uncertainLine)
	id := f.createChapterWithPages(f.buildPhotoPage())

	f.postCorrections(id)
	f.regenerate(id)

	assert.Equal(t, []string{"foyer: rupture"}, f.listCardTexts(id))
	assert.Len(t, f.getStudySet(id).Pages[0].UncertainLines, 1)
}

func TestCorrectionOfACertainLineIsSkipped(t *testing.T) {
	f := startFixture(t, certainLine, uncertainLine)
	id := f.createChapterWithPages(f.buildPhotoPage())
	pageID := f.getStudySet(id).Pages[0].ID

	f.postCorrections(id, object{"page_id": pageID, "index": 0, "text": "a: 1"}, object{"page_id": pageID, "index": 99, "text": "b: 2"})

	assert.Equal(t, []string{"foyer: rupture"}, f.listCardTexts(id))
}

func TestPageWithATextLayerIsNotRead(t *testing.T) {
	f := startFixture(t, uncertainLine)
	page := f.buildPhotoPage()
	page["text"] = "a: 1"

	assert.Equal(t, []string{"a: 1"}, f.listCardTexts(f.createChapterWithPages(page)))
}

func TestPhotosHoldingTooMuchTextFailWithTheirCause(t *testing.T) {
	f := startFixture(t, ocr.Line{Text: strings.Repeat("a", 60_001), Confidence: 1})

	id := f.createChapterWithPages(f.buildPhotoPage())

	assert.Equal(t, "lesson_too_long", f.getChapter(id).FailureCode.MustGet())
}

func TestAddedPageAddsItsCardsOnce(t *testing.T) {
	f := startFixture(t)
	id := f.createChapter("a: 1")
	body := object{"pages": []object{buildTextPage("b: 2")}}

	for range 2 {
		f.student.Post(getPath("chapters", id, "pages"), body).RequireStatus(http.StatusAccepted)
	}
	f.WaitForJobs()

	assert.Len(t, f.getStudySet(id).Pages, 2)
	assert.Equal(t, []string{"a: 1", "b: 2"}, f.listCardTexts(id))
}

func TestThirtyFirstPageIsRefused(t *testing.T) {
	f := startFixture(t)
	var pages []object
	for range 30 {
		pages = append(pages, buildTextPage("a: 1"))
	}
	id := f.createChapterWithPages(pages...)

	response := f.student.Post(getPath("chapters", id, "pages"), object{"pages": []object{buildTextPage("b: 2")}})

	response.RequireError(http.StatusUnprocessableEntity, "too_many_pages")
}

func TestDeletedPageTakesItsCardsAway(t *testing.T) {
	f := startFixture(t)
	id := f.createChapterWithPages(buildTextPage("a: 1"), buildTextPage("b: 2"))

	f.student.Delete(getPath("chapter-pages", f.getStudySet(id).Pages[0].ID)).RequireStatus(http.StatusAccepted)
	f.WaitForJobs()

	assert.Equal(t, []string{"b: 2"}, f.listCardTexts(id))
}

func TestPhotoIsKeptUntilItsChapterIsDeleted(t *testing.T) {
	f := startFixture(t, certainLine)
	id := f.createChapterWithPages(f.buildPhotoPage())
	url := f.getStudySet(id).Pages[0].ImageURL.MustGet()
	f.Clock.Advance(25 * time.Hour)

	f.RunCronTask(media.CronDeleteUnused)
	f.student.Get(url).RequireStatus(http.StatusOK)
	f.student.Delete(getPath("chapters", id)).RequireStatus(http.StatusNoContent)
	f.RunCronTask(media.CronDeleteUnused)

	f.student.Get(url).RequireError(http.StatusNotFound, "not_found")
}

func TestPDFGivesItsTextLayerAndAnImageOfEachPage(t *testing.T) {
	f := startFixture(t)

	pages := servertest.Decode[apitypes.PdfImport](f.importPDF(t, readPDFSample(t, "text-then-scan.pdf")), http.StatusCreated).Pages

	require.Len(t, pages, 2)
	assert.NotNil(t, pages[0].Text)
	assert.Nil(t, pages[1].Text)
	f.student.Get(*pages[1].ImageURL).RequireStatus(http.StatusOK)
}

func TestRefusedPDFNamesTheCause(t *testing.T) {
	f := startFixture(t)
	contentByCode := map[string][]byte{
		"pdf_encrypted":  readPDFSample(t, "encrypted.pdf"),
		"too_many_pages": readPDFSample(t, "thirty-one-pages.pdf"),
		"pdf_corrupt":    []byte("%PDF-1.7\ntruncated"),
	}

	for expectedCode, content := range contentByCode {
		f.importPDF(t, content).RequireError(http.StatusUnprocessableEntity, expectedCode)
	}
}
