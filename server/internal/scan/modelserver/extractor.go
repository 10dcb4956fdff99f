// Package modelserver reads timetables and agendas with the operator's own model server.
package modelserver

import (
	"bytes"
	"context"
	"image/jpeg"
	"log/slog"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"buvard/server/internal/frenchtext"
	"buvard/server/internal/llm"
	"buvard/server/internal/raster"
	"buvard/server/internal/scan"
	"buvard/server/internal/subject"
)

const (
	// maxModelTime keeps a scan within the time that the app waits for it.
	maxModelTime      = time.Minute
	certainConfidence = 0.8
	guessedConfidence = 0.4
)

const commonInstructions = ` Use "" for what is absent or unreadable, and never invent a value.
Set is_certain to false when any field is a guess. Reply no rows when the photo shows something else.`

var documentPrompts = map[scan.DocumentType]llm.Prompt{
	scan.DocumentTimetable: {
		Instructions: `List the lessons of this French school timetable, without lunch, permanence and étude.
day is "lundi" to "samedi". time and end_time are "HH:MM". week_rotation is "A", "B", or "" for every week.` + commonInstructions,
		Schema: newRowsSchema("subject", "day", "time", "end_time", "room", "week_rotation"),
	},
	scan.DocumentHomework: {
		Instructions: `List the entries of this page of a French pupil's agenda. type is "test" for a contrôle, an interro, a DS or an
évaluation, else "homework". title is the text as written, without the subject. due_date is "YYYY-MM-DD": the page's date,
unless the entry says "pour le…". Dates are day/month; take the one nearest to today.` + commonInstructions,
		Schema: newRowsSchema("type", "subject", "title", "due_date"),
	},
}

func newRowsSchema(textFields ...string) *openapi3.Schema {
	fields := llm.Fields{"is_certain": openapi3.NewBoolSchema()}
	for _, name := range textFields {
		fields[name] = openapi3.NewStringSchema()
	}
	return llm.NewObjectSchema(llm.Fields{"rows": llm.NewListSchema(llm.NewObjectSchema(fields))})
}

type modelRow struct {
	Type         scan.RowType `json:"type"`
	Subject      string       `json:"subject"`
	Day          string       `json:"day"`
	Time         string       `json:"time"`
	EndTime      string       `json:"end_time"`
	Room         string       `json:"room"`
	WeekRotation string       `json:"week_rotation"`
	Title        string       `json:"title"`
	DueDate      string       `json:"due_date"`
	IsCertain    bool         `json:"is_certain"`
}

type extractor struct {
	client   *llm.Client
	fallback scan.Extractor
}

// NewExtractor returns an Extractor that asks the model, and uses fallback whenever that fails.
func NewExtractor(client *llm.Client, fallback scan.Extractor) scan.Extractor {
	return extractor{client: client, fallback: fallback}
}

func (e extractor) ExtractRows(ctx context.Context, request scan.Request) ([]scan.Row, error) {
	modelRows, err := e.askModel(ctx, request)
	if err != nil {
		slog.Warn("scan falls back to the built-in extractor", "error", err)
		return e.fallback.ExtractRows(ctx, request)
	}
	matcher := subject.NewMatcher(request.Subjects)
	var rows []scan.Row
	for _, row := range modelRows {
		if match, isKnown := matcher.Match(row.Subject); isKnown {
			if !match.IsLesson && request.DocumentType == scan.DocumentTimetable {
				continue
			}
			row.Subject = match.Name
		}
		rows = append(rows, row.convert(request.DocumentType))
	}
	return rows, nil
}

func (e extractor) askModel(ctx context.Context, request scan.Request) ([]modelRow, error) {
	ctx, cancel := llm.ReserveFallbackTime(ctx, maxModelTime)
	defer cancel()

	photo, err := raster.Decode(request.Photo)
	if err != nil {
		return nil, err
	}
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, photo, nil); err != nil {
		return nil, err
	}
	prompt := documentPrompts[request.DocumentType]
	prompt.JPEG = encoded.Bytes()
	prompt.Data = map[string]any{
		"today":    frenchtext.FormatWeekday(request.ReferenceDate.Weekday()) + " " + request.ReferenceDate.Format(time.DateOnly),
		"subjects": request.Subjects,
	}
	var reply struct{ Rows []modelRow }
	err = e.client.Complete(ctx, prompt, &reply)
	return reply.Rows, err
}

// convert gives each row the whole photo as its box, since a model's coordinates are unreliable.
func (row modelRow) convert(documentType scan.DocumentType) scan.Row {
	converted := scan.Row{
		Type:         scan.RowHomework,
		Subject:      toOptional(row.Subject),
		Day:          toOptional(strings.ToLower(row.Day)),
		Time:         toOptional(row.Time),
		EndTime:      toOptional(row.EndTime),
		Room:         toOptional(row.Room),
		WeekRotation: toOptional(row.WeekRotation),
		Title:        toOptional(row.Title),
		DueDate:      toOptional(row.DueDate),
		Confidence:   guessedConfidence,
		BoundingBox:  scan.BoundingBox{Width: 1, Height: 1},
	}
	if documentType == scan.DocumentTimetable {
		converted.Type = scan.RowSlot
	} else if row.Type == scan.RowTest {
		converted.Type = scan.RowTest
	}
	if row.IsCertain {
		converted.Confidence = certainConfidence
	}
	return converted
}

func toOptional(text string) *string {
	if text = strings.TrimSpace(text); text != "" {
		return &text
	}
	return nil
}
