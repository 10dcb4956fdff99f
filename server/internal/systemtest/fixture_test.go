package systemtest

import (
	"context"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/app"
	"buvard/server/internal/config"
	"buvard/server/internal/generator"
	"buvard/server/internal/librarytest"
	"buvard/server/internal/model"
	"buvard/server/internal/ocr"
	"buvard/server/internal/scan"
	"buvard/server/internal/servertest"
)

type object = servertest.Object

// operation is one method of one path of the contract.
type operation struct {
	*openapi3.Operation
	method, path string
	// roles is empty for a public operation.
	roles []apitypes.Role
}

func listOperations(t testing.TB) []operation {
	contract, err := servertest.LoadContract()
	require.NoError(t, err)

	var operations []operation
	for _, path := range slices.Sorted(maps.Keys(contract.Paths.Map())) {
		byMethod := contract.Paths.Value(path).Operations()
		for _, method := range slices.Sorted(maps.Keys(byMethod)) {
			current := operation{Operation: byMethod[method], method: method, path: path}
			roles, isDeclared := current.Extensions["x-roles"].([]any)
			require.True(t, isDeclared, "%s has no x-roles", current)
			for _, role := range roles {
				current.roles = append(current.roles, apitypes.Role(role.(string)))
			}
			operations = append(operations, current)
		}
	}
	return operations
}

func (op operation) String() string { return op.method + " " + op.path }

// getBodySchema returns nil for an operation without a JSON body.
func (op operation) getBodySchema() *openapi3.Schema {
	if op.RequestBody == nil || op.RequestBody.Value.Content.Get("application/json") == nil {
		return nil
	}
	return op.RequestBody.Value.Content.Get("application/json").Schema.Value
}

// getCollection returns the path's segment before "{id}", or else its last one.
func (op operation) getCollection() string {
	prefix, _, _ := strings.Cut(op.path, "/{id}")
	return prefix[strings.LastIndex(prefix, "/")+1:]
}

// fixedReader stands in for reading and generation, which these tests do not judge.
type fixedReader struct{}

func (fixedReader) ExtractRows(context.Context, scan.Request) ([]scan.Row, error) { return nil, nil }

func (fixedReader) ReadPage(context.Context, []byte) ([]ocr.Line, error) {
	return []ocr.Line{{Text: "Une fraction est un quotient de deux entiers.", Confidence: 1}}, nil
}

func (fixedReader) GenerateStudySet(context.Context, generator.Lesson) (generator.StudySet, error) {
	return generator.StudySet{
		Flashcards:    []generator.Flashcard{{Front: "Qu’est-ce qu’une fraction ?", Back: "Un quotient"}},
		QuizQuestions: []generator.QuizQuestion{{Prompt: "1/2 + 1/2 ?", Options: []string{"1", "2", "3", "4"}, Explanation: "« Deux demis »"}},
		Exercises:     []generator.Exercise{{Statement: "Simplifie 2/4.", Answer: "1/2"}},
	}, nil
}

func (fixedReader) GeneratePredictiveTest(context.Context, generator.PredictiveTestRequest) (generator.PredictiveTest, error) {
	question := generator.PredictiveQuestion{Prompt: "Simplifie 2/4.", Points: 4, WorkedAnswer: "1/2", MarkingScheme: []string{"Résultat"}}
	return generator.PredictiveTest{Questions: slices.Repeat([]generator.PredictiveQuestion{question}, 5), TotalPoints: 20}, nil
}

func useFixedReader(settings *config.Config, dependencies *app.Dependencies) {
	settings.RateLimitMultiplier = 1000
	dependencies.Extractor, dependencies.PageReader, dependencies.Generator = fixedReader{}, fixedReader{}, fixedReader{}
}

// fixture is a server on which one student, the owner, has used every feature.
type fixture struct {
	*servertest.Server
	owner, classmate, parent, moderator *servertest.Client
	// classmateSheet is published, and the owner has liked, commented on and reported it.
	classmateSheet apitypes.Sheet
	mediaURL       string
	// ids holds the id of one of the owner's rows for each collection of the contract's paths.
	ids map[string]string
}

func createFixture(t *testing.T) *fixture {
	server := servertest.Start(t, useFixedReader)
	f := &fixture{
		Server:    server,
		owner:     server.CreateStudent(func(profile *model.Profile) { profile.RecoveryEmail = new("owner@family.test") }),
		classmate: server.CreateStudent(),
		parent:    server.CreateParent(),
		moderator: server.CreateModerator(),
	}
	f.mediaURL = f.owner.UploadPhoto()
	f.ids = map[string]string{
		"media":    strings.TrimPrefix(f.mediaURL, "/media/"),
		"accounts": f.owner.Profile.ID.String(),
		"blocks":   f.owner.Profile.ID.String(),
	}
	f.usePlanner(t)
	f.useWorkshops(t)
	f.useLibrary(t)
	f.useAccount(t)
	return f
}

// create posts body under a new id, which it records for the path's collection.
func (f *fixture) create(t *testing.T, collection string, body object) {
	f.ids[collection] = uuid.NewString()
	body["id"] = f.ids[collection]
	requireSuccess(t, f.owner.Post("/"+collection, body, servertest.WithEditID(uuid.New())))
}

func (f *fixture) usePlanner(t *testing.T) {
	f.create(t, "slots", object{"subject": "Maths", "weekday": 1, "start_time": "08:00", "end_time": "09:00"})
	f.create(t, "items", object{"type": "test", "subject": "Maths", "title": "Fractions", "due_date": "2027-01-18"})
	f.create(t, "review-sessions", object{"test_id": f.ids["items"], "scheduled_at": f.Now(), "duration_min": 30})
	requireSuccess(t, f.owner.Patch("/items/"+f.ids["items"], object{"title": "Thalès"}))
}

func (f *fixture) useWorkshops(t *testing.T) {
	f.create(t, "chapters", object{"subject": "Maths", "title": "Fractions", "pages": []object{{"id": uuid.New(), "image_url": f.mediaURL}}})
	f.WaitForJobs()
	set := servertest.Decode[apitypes.StudySet](f.owner.Get("/chapters/"+f.ids["chapters"]+"/study-set"), http.StatusOK)
	f.ids["chapter-pages"] = set.Pages[0].ID.String()
	f.ids["flashcards"] = set.Flashcards[0].ID.String()
	f.ids["quiz-questions"] = set.QuizQuestions[0].ID.String()
	f.ids["exercises"] = set.Exercises[0].ID.String()
	answer := object{"question_id": f.ids["quiz-questions"], "selected_index": 0}
	f.create(t, "quiz-attempts", object{"chapter_id": f.ids["chapters"], "is_retry": false, "answers": []object{answer}})
	f.create(t, "predictive-tests", object{"chapter_id": f.ids["chapters"], "past_test_urls": []string{f.mediaURL}})
	f.WaitForJobs()
}

func (f *fixture) useLibrary(t *testing.T) {
	published := librarytest.PublishSheet(f.owner, f.moderator, nil)
	requireSuccess(t, f.classmate.Post(librarytest.GetSheetPath(published)+"/like", nil))
	librarytest.CreateComment(f.classmate, published)
	// Only its author may know of a pending sheet.
	f.ids["sheets"] = librarytest.CreateSheet(f.owner, nil).Summary.ID.String()

	f.classmateSheet = librarytest.PublishSheet(f.classmate, f.moderator, nil)
	sheetPath := librarytest.GetSheetPath(f.classmateSheet)
	f.create(t, "comments", object{"sheet_id": f.classmateSheet.Summary.ID, "text": "Merci !"})
	requireSuccess(t, f.owner.Post(sheetPath+"/like", nil))
	requireSuccess(t, librarytest.PostReport(f.owner, sheetPath))

	blocked := f.CreateStudent()
	librarytest.PublishSheet(blocked, f.moderator, nil)
	requireSuccess(t, f.owner.Send(http.MethodPut, "/me/blocks/"+blocked.Profile.ID.String(), nil))
}

func (f *fixture) useAccount(t *testing.T) {
	linked := servertest.Decode[apitypes.ParentLink](f.owner.Post("/parent-links", nil), http.StatusCreated)
	requireSuccess(t, f.parent.Post("/parent-links/redeem", object{"code": linked.Code.MustGet()}))
	f.ids["parent-links"] = servertest.Decode[apitypes.ParentLink](f.owner.Post("/parent-links", nil), http.StatusCreated).ID.String()
	requireSuccess(t, f.NewClient("").Post("/auth/password-reset", object{"login": f.owner.Profile.Login}))
	f.WaitForJobs()
}

// getID fails the test when the contract has gained a collection that the fixture does not fill.
func (f *fixture) getID(t testing.TB, collection string) string {
	require.Contains(t, f.ids, collection, "createFixture must create a row of this collection")
	return f.ids[collection]
}

func exportTables(client *servertest.Client) map[string][]map[string]any {
	return servertest.Decode[apitypes.DataExport](client.Get("/me/export"), http.StatusOK).Tables
}

func requireSuccess(t testing.TB, response *servertest.Response) {
	t.Helper()
	require.Less(t, response.Status, http.StatusMultipleChoices, "response body: %s", response.Body)
}
