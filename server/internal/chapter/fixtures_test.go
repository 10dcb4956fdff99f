package chapter_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/app"
	"buvard/server/internal/config"
	"buvard/server/internal/generator"
	"buvard/server/internal/ocr"
	"buvard/server/internal/servertest"
)

type object = servertest.Object

// lineGenerator makes a card, a question and an exercise of each "term: meaning" line. The first
// option is the correct one, and an exercise's topic is the meaning when the term is "topic".
type lineGenerator struct {
	generator.Generator
	mutex sync.Mutex
	// beforeGeneration may block a generation or fail it.
	beforeGeneration func(lesson generator.Lesson) error
	// distractor is the last option of every question.
	distractor string
}

func (fake *lineGenerator) configure(change func()) {
	fake.mutex.Lock()
	defer fake.mutex.Unlock()
	change()
}

func (fake *lineGenerator) GenerateStudySet(_ context.Context, lesson generator.Lesson) (generator.StudySet, error) {
	fake.mutex.Lock()
	beforeGeneration, distractor := fake.beforeGeneration, fake.distractor
	fake.mutex.Unlock()
	if beforeGeneration != nil {
		if err := beforeGeneration(lesson); err != nil {
			return generator.StudySet{}, err
		}
	}

	var studySet generator.StudySet
	for line := range strings.Lines(lesson.Text) {
		term, meaning, isFact := strings.Cut(strings.TrimSpace(line), ": ")
		if !isFact {
			continue
		}
		exercise := generator.Exercise{Statement: "Define " + term, Answer: meaning}
		if term == "topic" {
			exercise.Topic = meaning
		}
		studySet.Flashcards = append(studySet.Flashcards, generator.Flashcard{Front: term, Back: meaning})
		studySet.Exercises = append(studySet.Exercises, exercise)
		studySet.QuizQuestions = append(studySet.QuizQuestions, generator.QuizQuestion{
			Prompt: term, Options: []string{meaning, "x", "y", distractor}, Explanation: line,
		})
	}
	if len(studySet.Flashcards) == 0 {
		return studySet, generator.ErrMaterialTooThin
	}
	return studySet, nil
}

// fixedReader reads the same lines on every photo.
type fixedReader []ocr.Line

func (lines fixedReader) ReadPage(context.Context, []byte) ([]ocr.Line, error) {
	return lines, nil
}

// fixture is a server with one signed-in student.
type fixture struct {
	*servertest.Server
	student   *servertest.Client
	generator *lineGenerator
}

func startFixture(t *testing.T, photoLines ...ocr.Line) fixture {
	t.Helper()
	t.Parallel()
	fake := &lineGenerator{distractor: "z"}
	server := servertest.Start(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Generator, dependencies.PageReader = fake, fixedReader(photoLines)
	})
	return fixture{Server: server, student: server.CreateStudent(), generator: fake}
}

func buildTextPage(text string) object {
	return object{"id": uuid.New(), "text": text}
}

func buildChapter(pages ...object) object {
	return object{"id": uuid.New(), "subject": "SVT", "title": "Séismes", "pages": append([]object{}, pages...)}
}

// buildLesson returns a text of factCount facts.
func buildLesson(factCount int) string {
	var lesson strings.Builder
	for index := range factCount {
		fmt.Fprintf(&lesson, "term %d: meaning %d\n", index, index)
	}
	return lesson.String()
}

func (f fixture) buildPhotoPage() object {
	return object{"id": uuid.New(), "image_url": f.student.UploadPhoto()}
}

// createChapterWithPages returns the id of a chapter whose job has ended.
func (f fixture) createChapterWithPages(pages ...object) uuid.UUID {
	chapter := servertest.Decode[apitypes.Chapter](f.student.Post("/chapters", buildChapter(pages...)), http.StatusAccepted)
	f.WaitForJobs()
	return chapter.ID
}

func (f fixture) createChapter(text string) uuid.UUID {
	return f.createChapterWithPages(buildTextPage(text))
}

func getPath(collection string, id uuid.UUID, suffixes ...string) string {
	return strings.Join(append([]string{"", collection, id.String()}, suffixes...), "/")
}

func (f fixture) getChapter(id uuid.UUID) apitypes.Chapter {
	return servertest.Decode[apitypes.Chapter](f.student.Get(getPath("chapters", id)), http.StatusOK)
}

func (f fixture) getStudySet(id uuid.UUID) apitypes.StudySet {
	return servertest.Decode[apitypes.StudySet](f.student.Get(getPath("chapters", id, "study-set")), http.StatusOK)
}

// listCardTexts returns "front: back" for each card.
func (f fixture) listCardTexts(id uuid.UUID) []string {
	var texts []string
	for _, card := range f.getStudySet(id).Flashcards {
		texts = append(texts, card.Front+": "+card.Back)
	}
	return texts
}

func (f fixture) regenerate(id uuid.UUID) {
	f.student.Post(getPath("chapters", id, "generations"), nil).RequireStatus(http.StatusAccepted)
	f.WaitForJobs()
}

// replaceLesson replaces the text of the first page, and waits for the generation.
func (f fixture) replaceLesson(id uuid.UUID, text string) {
	path := getPath("chapter-pages", f.getStudySet(id).Pages[0].ID)
	f.student.Send(http.MethodPut, path, object{"text": text}).RequireStatus(http.StatusAccepted)
	f.WaitForJobs()
}

func (f fixture) failGenerations() {
	f.generator.configure(func() {
		f.generator.beforeGeneration = func(generator.Lesson) error { return errors.New("generator is down") }
	})
}

func buildCards(chapterID uuid.UUID, fronts ...string) object {
	cards := []object{}
	for _, front := range fronts {
		cards = append(cards, object{"id": uuid.New(), "front": front, "back": "mine"})
	}
	return object{"chapter_id": chapterID, "next_due": "2027-01-11", "flashcards": cards}
}

// buildAttempt answers the first correctCount questions correctly, and the others wrongly.
func buildAttempt(questions []apitypes.QuizQuestion, correctCount int) object {
	var answers []object
	for index, question := range questions {
		selectedIndex := question.CorrectIndex
		if index >= correctCount {
			selectedIndex = (selectedIndex + 1) % len(question.Options)
		}
		answers = append(answers, object{"question_id": question.ID, "selected_index": selectedIndex})
	}
	return object{"id": uuid.New(), "chapter_id": questions[0].ChapterID, "is_retry": false, "answers": answers}
}

func (f fixture) postAttempt(attempt object, options ...servertest.RequestOption) apitypes.QuizAttemptReply {
	return servertest.Decode[apitypes.QuizAttemptReply](f.student.Post("/quiz-attempts", attempt, options...), http.StatusCreated)
}
