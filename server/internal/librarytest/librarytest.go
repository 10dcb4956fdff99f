// Package librarytest builds sheets and comments through the API, for tests.
package librarytest

import (
	"maps"
	"net/http"

	"github.com/google/uuid"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/servertest"
)

// PostSheet submits a sheet, with fields in place of the defaults.
func PostSheet(author *servertest.Client, fields servertest.Object) *servertest.Response {
	body := servertest.Object{
		"id":        uuid.New(),
		"title":     "Pythagore en trois étapes",
		"subject":   "Mathématiques",
		"grade":     "4e",
		"body_html": "<p>Repère l'hypoténuse.</p>",
		"submit":    true,
	}
	maps.Copy(body, fields)
	return author.Post("/sheets", body)
}

// CreateSheet returns a new pending sheet, unless fields says otherwise.
func CreateSheet(author *servertest.Client, fields servertest.Object) apitypes.Sheet {
	return servertest.Decode[apitypes.Sheet](PostSheet(author, fields), http.StatusCreated)
}

// PostDecision sends a decision, such as "approve" or "reject", on the given version of sheet.
func PostDecision(moderator *servertest.Client, sheet apitypes.Sheet, decision string) *servertest.Response {
	body := servertest.Object{"version": sheet.Version, "reason": "Il manque un exemple."}
	return moderator.Post("/moderation"+GetSheetPath(sheet)+"/"+decision, body)
}

// PublishSheet returns a new sheet that moderator has approved.
func PublishSheet(author, moderator *servertest.Client, fields servertest.Object) apitypes.Sheet {
	sheet := CreateSheet(author, fields)
	PostDecision(moderator, sheet, "approve").RequireStatus(http.StatusNoContent)
	return GetSheet(author, sheet)
}

// GetSheetPath returns "/sheets/<id>".
func GetSheetPath(sheet apitypes.Sheet) string {
	return "/sheets/" + sheet.Summary.ID.String()
}

// GetSheet reads sheet again, as reader sees it.
func GetSheet(reader *servertest.Client, sheet apitypes.Sheet) apitypes.Sheet {
	return servertest.Decode[apitypes.Sheet](reader.Get(GetSheetPath(sheet)), http.StatusOK)
}

// SearchTitles returns the titles on the first page of GET /sheets for a query string.
func SearchTitles(reader *servertest.Client, queryString string) []string {
	var titles []string
	for _, sheet := range servertest.Decode[apitypes.SheetPage](reader.Get("/sheets?"+queryString), http.StatusOK).Sheets {
		titles = append(titles, sheet.Title)
	}
	return titles
}

// PostComment comments on sheet.
func PostComment(author *servertest.Client, sheet apitypes.Sheet, text string) *servertest.Response {
	return author.Post("/comments", servertest.Object{"id": uuid.New(), "sheet_id": sheet.Summary.ID, "text": text})
}

// CreateComment comments on sheet, and returns "/comments/<id>".
func CreateComment(author *servertest.Client, sheet apitypes.Sheet) string {
	comment := servertest.Decode[apitypes.Comment](PostComment(author, sheet, "Merci !"), http.StatusCreated)
	return "/comments/" + comment.ID.String()
}

// ListComments returns the first page of the comments that reader sees on sheet.
func ListComments(reader *servertest.Client, sheet apitypes.Sheet) []apitypes.Comment {
	response := reader.Get("/comments?sheet_id=" + sheet.Summary.ID.String())
	return servertest.Decode[apitypes.CommentPage](response, http.StatusOK).Comments
}

// PostReport reports the sheet or the comment at path.
func PostReport(reporter *servertest.Client, path string) *servertest.Response {
	return reporter.Post(path+"/report", servertest.Object{"reason": "spam"})
}

// Community is a server with the three accounts that most library tests need.
type Community struct {
	*servertest.Server
	Author, Reader, Moderator *servertest.Client
}

// NewCommunity creates the accounts on server.
func NewCommunity(server *servertest.Server) Community {
	return Community{Server: server, Author: server.CreateStudent(), Reader: server.CreateStudent(), Moderator: server.CreateModerator()}
}

// Publish returns a new published sheet by the community's Author.
func (community Community) Publish(fields servertest.Object) apitypes.Sheet {
	return PublishSheet(community.Author, community.Moderator, fields)
}
