package chapter_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/servertest"
)

func (f fixture) postVariant(exercise apitypes.Exercise) *servertest.Response {
	return f.student.Post(getPath("exercises", exercise.ID, "variants"), nil)
}

func TestVariantIsANewExerciseOfTheSameKind(t *testing.T) {
	f := startFixture(t)
	original := f.getStudySet(f.createChapter("topic: fractions")).Exercises[0]

	first := servertest.Decode[apitypes.Exercise](f.postVariant(original), http.StatusCreated)
	second := servertest.Decode[apitypes.Exercise](f.postVariant(first), http.StatusCreated)

	assert.NotEqual(t, first.Statement, second.Statement)
	assert.Equal(t, []apitypes.Exercise{original, first, second}, f.getStudySet(original.ChapterID).Exercises)
}

func TestVariantSurvivesARegeneration(t *testing.T) {
	f := startFixture(t)
	id := f.createChapter("topic: fractions")
	variant := servertest.Decode[apitypes.Exercise](f.postVariant(f.getStudySet(id).Exercises[0]), http.StatusCreated)

	f.regenerate(id)

	assert.Contains(t, f.getStudySet(id).Exercises, variant)
}

func TestExerciseWithoutAComputedTopicHasNoVariant(t *testing.T) {
	f := startFixture(t)
	exercise := f.getStudySet(f.createChapter("a: 1")).Exercises[0]

	assert.False(t, exercise.HasVariants)
	f.postVariant(exercise).RequireError(http.StatusUnprocessableEntity, "exercise_has_no_variants")
}

func TestChapterHoldsAHundredExercisesAtMost(t *testing.T) {
	f := startFixture(t)
	exercise := f.getStudySet(f.createChapter("topic: fractions\n" + buildLesson(99))).Exercises[0]

	f.postVariant(exercise).RequireError(http.StatusConflict, "too_many_exercises")
}
