package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/app"
	"buvard/server/internal/config"
	"buvard/server/internal/generator"
	"buvard/server/internal/servertest"
)

func startDemoServer(t *testing.T) *servertest.Server {
	return servertest.Start(t, func(settings *config.Config, dependencies *app.Dependencies) {
		settings.CORSOrigins = []string{"*"}
		*dependencies = addStandIns(*dependencies, true)
	})
}

func TestFakeScanRepliesFixedRowsDatedFromToday(t *testing.T) {
	student := startDemoServer(t).CreateStudent()

	response := student.Post("/scan", servertest.Object{"homework_urls": []string{student.UploadPhoto()}})

	first := servertest.Decode[apitypes.ScanReply](response, http.StatusOK).Rows[0]
	assert.Equal(t, "Contrôle fractions", first.Title.MustGet())
	assert.Equal(t, "2027-01-18", first.DueDate.MustGet().String())
}

func TestDemoModeIsAnnouncedToTheBrowserPreview(t *testing.T) {
	response := startDemoServer(t).NewClient("").Get("/healthz", servertest.WithHeader("Origin", "http://localhost:8081"))

	assert.Equal(t, "true", response.Header.Get("X-Demo-Mode"))
	assert.Contains(t, response.Header.Get("Access-Control-Expose-Headers"), "X-Demo-Mode")
}

func TestFakePredictiveTestIsAValidPaperOfFiveQuestions(t *testing.T) {
	paper, err := generator.WithValidation(fakeGenerator{}).GeneratePredictiveTest(t.Context(), generator.PredictiveTestRequest{})

	require.NoError(t, err)
	assert.Len(t, paper.Questions, 5)
}
