package systemtest

import (
	"cmp"
	"crypto/rand"
	"maps"
	"net/http"
	"os"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/librarytest"
	"buvard/server/internal/model"
	"buvard/server/internal/servertest"
)

// sample is one request that must succeed on a seeded server. It is the contract's example for its
// operation, after the operation's entry in sampleSetups.
type sample struct {
	exampleBuilder
	// caller replaces the account that the operation's roles select.
	caller *servertest.Client
	// fields replace those of the example's body, and body replaces all of it.
	fields  object
	body    any
	query   string
	options []servertest.RequestOption
}

// sampleSetups has an entry for each operation whose example needs some state, or is not typical.
var sampleSetups = map[string]func(*sample){
	"POST /auth/signup":                      (*sample).useNewCredentials,
	"POST /auth/login":                       (*sample).useOwnCredentials,
	"POST /auth/password-reset":              (*sample).useOwnCredentials,
	"POST /auth/password-reset/confirm":      (*sample).useResetCode,
	"POST /me/password":                      (*sample).useOwnCredentials,
	"POST /me/deletion":                      (*sample).useNewCaller,
	"PATCH /me":                              func(s *sample) { s.body = object{"review_time": "17:30"} },
	"POST /media":                            (*sample).useUploadBody,
	"GET /media/{id}":                        (*sample).useStoredPhoto,
	"POST /scan":                             (*sample).useStoredPhoto,
	"POST /items":                            (*sample).useTestType,
	"PATCH /items/{id}":                      (*sample).useTestType,
	"PATCH /review-sessions/{id}":            func(s *sample) { s.body = object{"status": "done"} },
	"POST /pdf-imports":                      (*sample).useStoredPDF,
	"POST /quiz-attempts":                    (*sample).useDistinctQuestions,
	"POST /predictive-tests":                 (*sample).useDistinctPhotos,
	"POST /predictive-tests/{id}/retry":      (*sample).useFailedPredictiveTest,
	"GET /past-tests":                        func(s *sample) { s.query = "subject=Math%C3%A9matiques" },
	"PATCH /sheets/{id}":                     (*sample).usePendingSheet,
	"DELETE /sheets/{id}":                    (*sample).usePublishedSheet,
	"POST /sheets/{id}/like":                 (*sample).useNewCaller,
	"POST /comments/{id}/report":             (*sample).useNewCaller,
	"PUT /me/blocks/{id}":                    (*sample).useNewAccount,
	"POST /moderation/sheets/{id}/approve":   (*sample).usePendingSheet,
	"POST /moderation/sheets/{id}/reject":    (*sample).usePendingSheet,
	"POST /moderation/sheets/{id}/keep":      (*sample).usePublishedSheet,
	"POST /moderation/sheets/{id}/unpublish": (*sample).usePublishedSheet,
	"POST /moderation/accounts/{id}/suspend": (*sample).useNewAccount,
	"GET /linked-students":                   (*sample).useParentCaller,
	"DELETE /parent-links/{id}":              (*sample).useOpenLink,
	"POST /parent-links/{id}/mail":           (*sample).useOpenLink,
	"POST /parent-links/redeem":              func(s *sample) { s.useOpenLink(); s.useParentCaller() },
}

// sendSample calls op as the next seeded student, with arrays of arrayLength in its body. It ends
// the test when the request fails, as it does for a new operation that lacks a setup.
func (server *seededServer) sendSample(t testing.TB, op operation, arrayLength int, options ...servertest.RequestOption) *servertest.Response {
	s := &sample{
		exampleBuilder: exampleBuilder{fixture: server.takeNextFixture(t), t: t, arrayLength: arrayLength},
		options:        slices.Concat(options, []servertest.RequestOption{servertest.WithEditID(uuid.New())}),
	}
	if setUp, hasSetup := sampleSetups[op.String()]; hasSetup {
		setUp(s)
	}
	caller := cmp.Or(s.caller, s.getCaller(op))
	target := s.buildPath(op) + "?" + cmp.Or(s.query, s.buildQuery(op).Encode())
	response := caller.Send(op.method, target, s.buildSampleBody(op), s.options...)
	require.Less(t, response.Status, http.StatusMultipleChoices, "%s needs an entry in sampleSetups: %s", op, response.Body)
	return response
}

func (s *sample) buildSampleBody(op operation) any {
	if s.body != nil {
		return s.body
	}
	body := s.buildBody(op)
	if properties, isObject := body.(object); isObject {
		maps.Copy(properties, s.fields)
	}
	return body
}

func (s *sample) useOwnCredentials() {
	password := servertest.Password
	s.fields = object{"login": s.owner.Profile.Login, "password": password, "current_password": password, "new_password": password}
}

func (s *sample) useNewCredentials() {
	s.fields = object{"login": strings.ToLower(rand.Text()), "password": servertest.Password, "display_name": "Renard"}
}

func (s *sample) useResetCode() {
	const code = "12345678"
	codeHash, err := bcrypt.GenerateFromPassword([]byte(code), s.Config.BcryptCost)
	require.NoError(s.t, err)
	reset := model.PasswordReset{ID: uuid.New(), OwnerID: s.owner.Profile.ID, CodeHash: string(codeHash), ExpiresAt: s.Now().Add(time.Hour)}
	require.NoError(s.t, s.DB.Create(&reset).Error)
	s.useOwnCredentials()
	s.fields["code"] = code
}

func (s *sample) useNewCaller() {
	s.useOwnCredentials()
	s.caller = s.CreateStudent()
}

func (s *sample) useNewAccount() {
	id := s.CreateStudent().Profile.ID.String()
	s.ids["accounts"], s.ids["blocks"] = id, id
}

func (s *sample) useParentCaller() {
	var parent model.Profile
	require.NoError(s.t, s.DB.Take(&parent, "id = (SELECT parent_id FROM parent_links WHERE student_id = ? AND status = 'linked')", s.owner.Profile.ID).Error)
	s.caller = s.SignIn(parent)
}

func (s *sample) useOpenLink() {
	link := servertest.Decode[apitypes.ParentLink](s.owner.Post("/parent-links", nil), http.StatusCreated)
	s.ids["parent-links"], s.fields = link.ID.String(), object{"code": link.Code.MustGet()}
}

func (s *sample) useUploadBody() {
	body, contentType := servertest.EncodeUpload(s.t, servertest.EncodeBlankPhoto(s.t))
	s.body, s.options = body, append(s.options, servertest.WithHeader(echo.HeaderContentType, contentType))
}

func (s *sample) useStoredPhoto() {
	s.mediaURL = s.owner.UploadPhoto()
	s.ids["media"] = strings.TrimPrefix(s.mediaURL, "/media/")
}

func (s *sample) useDistinctPhotos() {
	urls := make([]string, s.arrayLength)
	for index := range urls {
		urls[index] = s.owner.UploadPhoto()
	}
	s.fields = object{"past_test_urls": urls}
}

func (s *sample) useStoredPDF() {
	document, err := os.ReadFile("../pdf/testdata/text-then-scan.pdf")
	require.NoError(s.t, err)
	s.mediaURL = s.owner.UploadFile(document)
}

func (s *sample) useTestType() {
	s.fields = object{"type": apitypes.PlannerItemTypeTest}
}

func (s *sample) useDistinctQuestions() {
	var answers []apitypes.QuizSelection
	err := s.DB.Table("quiz_questions").Select("id AS question_id").Where("chapter_id = ?", s.ids["chapters"]).Limit(s.arrayLength).Scan(&answers).Error
	require.NoError(s.t, err)
	s.fields = object{"answers": answers}
}

func (s *sample) useFailedPredictiveTest() {
	require.NoError(s.t, s.DB.Exec("UPDATE predictive_tests SET status = 'failed', past_test_urls = jsonb_build_array(?::text) WHERE id = ?",
		s.owner.UploadPhoto(), s.ids["predictive-tests"]).Error)
}

func (s *sample) usePendingSheet() {
	s.useSheet(librarytest.CreateSheet(s.owner, nil))
}

func (s *sample) usePublishedSheet() {
	s.useSheet(librarytest.PublishSheet(s.owner, s.moderator, nil))
}

func (s *sample) useSheet(sheet apitypes.Sheet) {
	s.ids["sheets"], s.fields = sheet.Summary.ID.String(), object{"version": sheet.Version}
}
