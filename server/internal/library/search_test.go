package library_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/librarytest"
	"buvard/server/internal/servertest"
)

func TestSearchMatchesAsStudentsType(t *testing.T) {
	community := startCommunity(t)
	const title = "Révolution française"
	community.Publish(object{"title": title, "subject": "Histoire", "body_html": "<p>1789-1799 : l'œuvre des <strong>états</strong> généraux, un droit national.</p>"})
	community.Publish(nil)

	for rule, query := range map[string]string{
		"accents and case are ignored":       "REVOLUTION",
		"a prefix matches":                   "révolutio",
		"a plural matches its singular":      "droits nationaux",
		"a singular matches its plural":      "état général",
		"a missing stop word is ignored":     "la révolution",
		"a ligature matches two letters":     "oeuvre",
		"a year matches inside a range":      "1799",
		"the subject matches":                "histoire",
		"operators are read as plain text":   "états & !(droit:* | '",
		"a stop word alone is used as typed": "des",
	} {
		assert.Equal(t, []string{title}, librarytest.SearchTitles(community.Reader, "q="+url.QueryEscape(query)), rule)
	}
}

func TestSearchRequiresEveryWord(t *testing.T) {
	community := startCommunity(t)
	community.Publish(nil)

	assert.Empty(t, librarytest.SearchTitles(community.Reader, "q=pythagore+volcan"))
}

func TestAnyQueryTextIsAccepted(t *testing.T) {
	community := startCommunity(t)
	queries := rapid.StringMatching(`[^\x00]{0,40}`)

	for seed := range 100 {
		community.Reader.Get("/sheets?q=" + url.QueryEscape(queries.Example(seed))).RequireStatus(http.StatusOK)
	}
}

func TestFiltersSelectTheGradeAndAnySpellingOfTheSubject(t *testing.T) {
	community := startCommunity(t)
	community.Publish(object{"title": "Attendue", "subject": "maths", "grade": "3e"})
	community.Publish(object{"subject": "maths", "grade": "4e"})
	community.Publish(object{"subject": "SVT", "grade": "3e"})

	titles := librarytest.SearchTitles(community.Reader, "grade=3e&subject="+url.QueryEscape("Mathématiques"))

	assert.Equal(t, []string{"Attendue"}, titles)
}

func TestSheetsSortByDateOrByLikes(t *testing.T) {
	community := startCommunity(t)
	liked := community.Publish(object{"title": "Aimée"})
	community.Clock.Advance(time.Hour)
	community.Publish(object{"title": "Récente"})
	community.Reader.Post(librarytest.GetSheetPath(liked)+"/like", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Récente", "Aimée"}, librarytest.SearchTitles(community.Reader, "sort=newest"))
	assert.Equal(t, []string{"Aimée", "Récente"}, librarytest.SearchTitles(community.Reader, "sort=most_liked"))
}

func TestPagesHoldEachMatchOnce(t *testing.T) {
	community := startCommunity(t)
	const sheetCount = 45
	for index := range sheetCount {
		community.Publish(object{"title": fmt.Sprint("Fiche ", index)})
	}

	for _, firstPath := range []string{"/sheets?sort=newest", "/sheets?sort=most_liked", "/sheets?q=fiche"} {
		var titles []string
		for path := firstPath; ; {
			page := servertest.Decode[apitypes.SheetPage](community.Reader.Get(path), http.StatusOK)
			for _, sheet := range page.Sheets {
				require.NotContains(t, titles, sheet.Title)
				titles = append(titles, sheet.Title)
			}
			if page.NextCursor.IsNull() {
				break
			}
			path = firstPath + "&cursor=" + page.NextCursor.MustGet()
		}
		assert.Len(t, titles, sheetCount, firstPath)
	}
}

func TestForeignCursorIsRefused(t *testing.T) {
	community := startCommunity(t)

	community.Reader.Get("/sheets?cursor=abc").RequireError(http.StatusBadRequest, "invalid_request")
}
