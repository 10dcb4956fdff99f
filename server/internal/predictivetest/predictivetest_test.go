package predictivetest_test

import (
	"context"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/app"
	"buvard/server/internal/config"
	"buvard/server/internal/llm/llmtest"
	"buvard/server/internal/media"
	"buvard/server/internal/ocr"
	"buvard/server/internal/predictivetest"
	"buvard/server/internal/servertest"
)

type object = servertest.Object

const (
	lessonText = `Un séisme est une secousse brutale du sol due à une rupture des roches.
Le foyer est le lieu de la rupture des roches en profondeur.
L'épicentre est le point de la surface situé à la verticale du foyer.
Une faille est une cassure des roches le long de laquelle deux blocs se déplacent.
La magnitude est la mesure de l'énergie libérée par un séisme.
Un sismographe est un appareil qui enregistre les vibrations du sol.
Un tsunami est une vague géante provoquée par un séisme sous-marin.
L'aléa est la probabilité qu'un phénomène naturel se produise dans une région.`
	pastTestText = `Contrôle de SVT - Durée : 45 minutes - Note : /20
Exercice 1 (8 points)
1. Définis la respiration.
2. Définis un organe.
Exercice 2 (12 points)
1. Explique le rôle des poumons.
2. Cite deux organes.
3. Explique le trajet de l'air.`
)

// textReader reads the same printed text on every photo.
type textReader string

func (reader textReader) ReadPage(context.Context, []byte) ([]ocr.Line, error) {
	var lines []ocr.Line
	for text := range strings.SplitSeq(string(reader), "\n") {
		lines = append(lines, ocr.Line{Text: text, Confidence: 1})
	}
	return lines, nil
}

func readPhotosAs(text string) servertest.Option {
	return func(_ *config.Config, dependencies *app.Dependencies) { dependencies.PageReader = textReader(text) }
}

type fixture struct {
	*servertest.Server
	student   *servertest.Client
	chapterID uuid.UUID
	photoURL  string
}

func createFixture(t *testing.T, lesson string, options ...servertest.Option) fixture {
	t.Parallel()
	server := servertest.Start(t, append([]servertest.Option{readPhotosAs(pastTestText)}, options...)...)
	f := fixture{Server: server, student: server.CreateStudent(), chapterID: uuid.New()}
	f.photoURL = f.student.UploadPhoto()
	chapter := object{"id": f.chapterID, "subject": "SVT", "title": "Les séismes", "pages": []object{{"id": uuid.New(), "text": lesson}}}
	f.student.Post("/chapters", chapter).RequireStatus(http.StatusAccepted)
	return f
}

func (f fixture) postTest(id uuid.UUID, photoURLs ...string) *servertest.Response {
	return f.student.Post("/predictive-tests", object{"id": id, "chapter_id": f.chapterID, "past_test_urls": append([]string{}, photoURLs...)})
}

func (f fixture) readTest(id uuid.UUID) apitypes.PredictiveTest {
	return servertest.Decode[apitypes.PredictiveTest](f.student.Get("/predictive-tests/"+id.String()), http.StatusOK)
}

func (f fixture) generateTest() apitypes.PredictiveTest {
	id := uuid.New()
	f.postTest(id, f.photoURL).RequireStatus(http.StatusAccepted)
	f.WaitForJobs()
	return f.readTest(id)
}

func (f fixture) patchMark(test apitypes.PredictiveTest, mark object, options ...servertest.RequestOption) apitypes.PredictiveTestReply {
	return servertest.Decode[apitypes.PredictiveTestReply](f.student.Patch("/predictive-tests/"+test.ID.String(), mark, options...), http.StatusOK)
}

func TestPaperHasFiveToTwelveAnsweredQuestionsWorthTheTeachersTotal(t *testing.T) {
	test := createFixture(t, lessonText).generateTest()

	require.Equal(t, apitypes.PredictiveTestStatusReady, test.Status)
	assert.GreaterOrEqual(t, len(test.Questions), 5)
	assert.LessOrEqual(t, len(test.Questions), 12)
	totalPoints := 0.0
	for index, question := range test.Questions {
		totalPoints += question.Points
		assert.NotEmpty(t, test.Answers[index].WorkedAnswer)
	}
	assert.Equal(t, 20.0, totalPoints)
}

func TestOneToFivePhotosAreRequired(t *testing.T) {
	f := createFixture(t, lessonText)
	var sixURLs []string
	for range 6 {
		sixURLs = append(sixURLs, f.student.UploadPhoto())
	}

	f.postTest(uuid.New()).RequireStatus(http.StatusUnprocessableEntity)
	f.postTest(uuid.New(), sixURLs...).RequireStatus(http.StatusUnprocessableEntity)
	assert.Zero(t, f.CountRows("predictive_tests", "true"))
}

func TestDoubleTapMakesOneRecordAndOneJob(t *testing.T) {
	f := createFixture(t, lessonText)
	id := uuid.New()

	var requests sync.WaitGroup
	for range 5 {
		requests.Go(func() { assert.Equal(t, http.StatusAccepted, f.postTest(id, f.photoURL).Status) })
	}
	requests.Wait()

	assert.Equal(t, 1, f.CountRows("predictive_tests", "true"))
	assert.Equal(t, 1, f.CountRows("river_job", "kind = 'generate_predictive_test'"))
}

func TestUnreadablePhotosFailWithTheReason(t *testing.T) {
	test := createFixture(t, lessonText, readPhotosAs("")).generateTest()

	assert.Equal(t, "past_tests_unreadable", test.FailureCode.MustGet())
	assert.Empty(t, test.Questions)
}

func TestRetryReusesTheRecordOnceTheLessonIsLongEnough(t *testing.T) {
	f := createFixture(t, "Les séismes.")
	test := f.generateTest()
	require.Equal(t, "lesson_too_short", test.FailureCode.MustGet())
	pages := object{"pages": []object{{"id": uuid.New(), "text": lessonText}}}
	f.student.Post("/chapters/"+f.chapterID.String()+"/pages", pages).RequireStatus(http.StatusAccepted)

	f.student.Post("/predictive-tests/"+test.ID.String()+"/retry", nil).RequireStatus(http.StatusAccepted)
	f.WaitForJobs()

	assert.Equal(t, apitypes.PredictiveTestStatusReady, f.readTest(test.ID).Status)
	assert.Equal(t, 1, f.CountRows("predictive_tests", "true"))
}

func TestEachModelServerFailureEndsAsFailed(t *testing.T) {
	t.Parallel()
	for name, handler := range llmtest.Failures {
		t.Run(name, func(t *testing.T) {
			f := createFixture(t, lessonText, func(settings *config.Config, dependencies *app.Dependencies) {
				settings.LLM = llmtest.StartServer(t, handler, llmtest.FailureTimeout)
				withModel, err := app.NewDependencies(*settings)
				require.NoError(t, err)
				dependencies.Generator = withModel.Generator
			})

			assert.Equal(t, "paper_generation_failed", f.generateTest().FailureCode.MustGet())
			assert.Equal(t, 1, f.CountRows("chapters", "status = 'ready'"))
		})
	}
}

func TestGenerationWhoseWorkerDiedOnItsLastAttemptEndsAsFailed(t *testing.T) {
	f := createFixture(t, lessonText)
	test := f.generateTest()
	require.NoError(t, f.DB.Exec("UPDATE predictive_tests SET status = 'generating'").Error)

	f.Clock.Advance(2 * time.Hour)
	f.RunCronTask(predictivetest.CronFailStalled)

	assert.Equal(t, apitypes.PredictiveTestStatusFailed, f.readTest(test.ID).Status)
}

func TestFifteenPointsArePaidOnceWhenTheLastAnswerIsRevealed(t *testing.T) {
	f := createFixture(t, lessonText)
	test := f.generateTest()

	for number := 2; number <= len(test.Questions); number++ {
		require.True(t, f.patchMark(test, object{"n": number}).Award.IsNull())
	}
	assert.Equal(t, 15, f.patchMark(test, object{"n": 1}).Award.MustGet().Points)
	f.patchMark(test, object{"n": 1, "points": 0.5})

	assert.Equal(t, 15, f.student.LoadProfile().Points)
}

func TestLaterMarkWinsAndARevealErasesNone(t *testing.T) {
	f := createFixture(t, lessonText)
	test := f.generateTest()

	f.patchMark(test, object{"n": 1, "points": 0.5})
	f.patchMark(test, object{"n": 1, "points": 0}, servertest.WithEditedAt(f.Clock.Now().Add(-time.Hour)))
	reply := f.patchMark(test, object{"n": 1})

	assert.Equal(t, []apitypes.PredictiveMark{{N: 1, Points: new(0.5)}}, reply.PredictiveTest.Marks)
}

func TestMarkAboveTheQuestionsPointsIsRefused(t *testing.T) {
	f := createFixture(t, lessonText)

	f.student.Patch("/predictive-tests/"+f.generateTest().ID.String(), object{"n": 1, "points": 20}).RequireStatus(http.StatusUnprocessableEntity)
}

func TestEarlierPhotosAreOfferedAgainForTheSameSubjectOnly(t *testing.T) {
	f := createFixture(t, lessonText)
	f.generateTest()
	f.generateTest()
	f.Clock.Advance(48 * time.Hour)
	f.RunCronTask(media.CronDeleteUnused)
	listURLs := func(subject string) []string {
		return servertest.Decode[apitypes.PastTestList](f.student.Get("/past-tests?subject="+subject), http.StatusOK).Urls
	}

	assert.Equal(t, []string{f.photoURL}, listURLs("SVT"))
	assert.Empty(t, listURLs("Anglais"))
	f.student.Get(f.photoURL).RequireStatus(http.StatusOK)
}
