package scan_test

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/app"
	"buvard/server/internal/config"
	"buvard/server/internal/model"
	"buvard/server/internal/scan"
	"buvard/server/internal/servertest"
)

type extractorFunc func(request scan.Request) ([]scan.Row, error)

func (extract extractorFunc) ExtractRows(_ context.Context, request scan.Request) ([]scan.Row, error) {
	return extract(request)
}

// startServer returns a server that reads one photo at a time, with extract.
func startServer(t *testing.T, extract extractorFunc) *servertest.Server {
	return servertest.Start(t, func(settings *config.Config, dependencies *app.Dependencies) {
		settings.ScanConcurrency = 1
		dependencies.Extractor = extract
	})
}

func extractOneRow(request scan.Request) ([]scan.Row, error) {
	if request.DocumentType == scan.DocumentTimetable {
		return []scan.Row{{Type: scan.RowSlot, Subject: new("Maths"), Day: new("mardi"), Time: new("08:00"), Confidence: 0.9}}, nil
	}
	return []scan.Row{{Type: scan.RowHomework, Confidence: 0.3}}, nil
}

func scanPhotos(student *servertest.Client, body servertest.Object) []apitypes.ScanRow {
	return servertest.Decode[apitypes.ScanReply](student.Post("/scan", body), http.StatusOK).Rows
}

func TestRowsComeInPhotoOrderAndNameTheirPhoto(t *testing.T) {
	t.Parallel()
	student := startServer(t, extractOneRow).CreateStudent()
	urls := []string{student.UploadPhoto(), student.UploadPhoto(), student.UploadPhoto()}

	rows := scanPhotos(student, servertest.Object{"timetable_url": urls[0], "homework_urls": urls[1:]})

	require.Len(t, rows, 3)
	assert.Equal(t, urls, []string{rows[0].MediaURL, rows[1].MediaURL, rows[2].MediaURL})
	assert.Equal(t, apitypes.ScanRowTypeSlot, rows[0].Type)
	assert.Equal(t, apitypes.ScanRowTypeHomework, rows[1].Type)
}

func TestScanSavesNothing(t *testing.T) {
	t.Parallel()
	server := startServer(t, extractOneRow)
	student := server.CreateStudent()

	scanPhotos(student, servertest.Object{"timetable_url": student.UploadPhoto(), "homework_urls": []string{student.UploadPhoto()}})

	assert.Zero(t, server.CountRows("timetable_slots", "true")+server.CountRows("planner_items", "true"))
}

func TestPhotoWithoutRowsIsASuccess(t *testing.T) {
	t.Parallel()
	student := startServer(t, func(scan.Request) ([]scan.Row, error) { return nil, nil }).CreateStudent()

	response := student.Post("/scan", servertest.Object{"homework_urls": []string{student.UploadPhoto()}})

	assert.JSONEq(t, `{"rows": []}`, string(response.Body))
}

func TestExtractorGetsTheStudentsOwnTodayAndSubjects(t *testing.T) {
	t.Parallel()
	var received scan.Request
	server := startServer(t, func(request scan.Request) ([]scan.Row, error) {
		received = request
		return nil, nil
	})
	student := server.CreateStudent(func(profile *model.Profile) {
		profile.TimeZone, profile.Subjects = "Pacific/Tahiti", []string{"Reo Tahiti"}
	})

	scanPhotos(student, servertest.Object{"homework_urls": []string{student.UploadPhoto()}})

	assert.Equal(t, "2027-01-10", received.ReferenceDate.Format(time.DateOnly))
	assert.Equal(t, []string{"Reo Tahiti"}, received.Subjects)
}

func TestScannedTimetableDatesTheHomeworkOfTheSameScan(t *testing.T) {
	t.Parallel()
	var classes []scan.UpcomingClass
	student := startServer(t, func(request scan.Request) ([]scan.Row, error) {
		classes = request.UpcomingClasses
		rows, err := extractOneRow(request)
		return append(rows, scan.Row{Type: scan.RowSlot, Subject: new("SVT"), Day: new("jeudi"), WeekRotation: new("A"), Confidence: 0.9}), err
	}).CreateStudent()

	scanPhotos(student, servertest.Object{"timetable_url": student.UploadPhoto(), "homework_urls": []string{student.UploadPhoto()}})

	assert.Equal(t, []scan.UpcomingClass{
		{Subject: "Maths", Date: time.Date(2027, time.January, 12, 0, 0, 0, 0, time.UTC)},
		{Subject: "Maths", Date: time.Date(2027, time.January, 19, 0, 0, 0, 0, time.UTC)},
	}, classes)
}

func TestScanAcceptsOnlyTheCallersOwnMediaURLs(t *testing.T) {
	t.Parallel()
	server := startServer(t, extractOneRow)
	student := server.CreateStudent()
	own := student.UploadPhoto()

	for _, url := range []string{server.CreateStudent().UploadPhoto(), "https://photos.invalid" + own, own + "/..", "/media/", ""} {
		student.Post("/scan", servertest.Object{"timetable_url": url}).RequireError(http.StatusUnprocessableEntity, "media_not_found")
	}
}

func TestScanNeedsAPhoto(t *testing.T) {
	t.Parallel()
	student := startServer(t, extractOneRow).CreateStudent()

	student.Post("/scan", servertest.Object{"homework_urls": []string{}}).RequireError(http.StatusUnprocessableEntity, "validation_failed")
}

func TestScanRefusesAPDF(t *testing.T) {
	t.Parallel()
	student := startServer(t, extractOneRow).CreateStudent()

	student.Post("/scan", servertest.Object{"timetable_url": student.UploadFile([]byte("%PDF-1.7\n"))}).
		RequireError(http.StatusUnsupportedMediaType, "media_unsupported")
}

func TestExtractorFailureOrPanicFailsOnlyItsScan(t *testing.T) {
	t.Parallel()
	student := startServer(t, func(request scan.Request) ([]scan.Row, error) {
		if request.DocumentType == scan.DocumentTimetable {
			return nil, errors.New("the reader crashed")
		}
		panic("index out of range")
	}).CreateStudent()
	url := student.UploadPhoto()

	student.Post("/scan", servertest.Object{"homework_urls": []string{url}}).RequireError(http.StatusBadGateway, "scan_failed")
	student.Post("/scan", servertest.Object{"timetable_url": url}).RequireError(http.StatusBadGateway, "scan_failed")
}

func TestScansBeyondTheQueueAreRefusedAndTheOthersRunOneAtATime(t *testing.T) {
	t.Parallel()
	const admittedCount = 16
	var runningCount atomic.Int32
	release := make(chan struct{})
	student := startServer(t, func(scan.Request) ([]scan.Row, error) {
		assert.EqualValues(t, 1, runningCount.Add(1))
		<-release
		runningCount.Add(-1)
		return nil, nil
	}).CreateStudent()
	body := servertest.Object{"timetable_url": student.UploadPhoto()}

	responses := make(chan *servertest.Response)
	var group sync.WaitGroup
	for range admittedCount + 1 {
		group.Go(func() { responses <- student.Post("/scan", body) })
	}
	refused := <-responses
	close(release)

	for range admittedCount {
		assert.Equal(t, http.StatusOK, (<-responses).Status)
	}
	group.Wait()
	refused.RequireError(http.StatusServiceUnavailable, "server_busy")
}

func TestScansAreLimitedForEachAccount(t *testing.T) {
	t.Parallel()
	server := startServer(t, extractOneRow)
	student, classmate := server.CreateStudent(), server.CreateStudent()
	body := servertest.Object{"timetable_url": student.UploadPhoto()}
	for range 60 {
		scanPhotos(student, body)
	}

	student.Post("/scan", body).RequireError(http.StatusTooManyRequests, "rate_limited")
	classmate.Post("/scan", servertest.Object{"timetable_url": classmate.UploadPhoto()}).RequireStatus(http.StatusOK)
}
