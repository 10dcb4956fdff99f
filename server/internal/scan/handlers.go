package scan

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"slices"
	"time"

	"github.com/labstack/echo/v4"
	"golang.org/x/sync/errgroup"
	"golang.org/x/sync/semaphore"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/feature"
	"buvard/server/internal/media"
	"buvard/server/internal/model"
	"buvard/server/internal/ratelimit"
	"buvard/server/internal/request"
)

const (
	// admittedScansPerWorker bounds the scans that run or wait, so that no student waits for minutes.
	admittedScansPerWorker = 16
	busyRetryAfter         = 15 * time.Second
	scanTimeout            = 5 * time.Minute
)

var scanRule = ratelimit.Rule{Count: 60, Window: time.Hour}

// Options holds what the scan feature needs besides the shared environment.
type Options struct {
	Extractor Extractor
	Media     *media.Store
	// Concurrency is how many photos are read at once, for all students together.
	Concurrency int
}

type handlers struct {
	feature.Environment
	Options
	limiter        *ratelimit.Limiter
	scanSemaphore  *semaphore.Weighted
	photoSemaphore *semaphore.Weighted
}

// photo is one image of a scan, and what it shows.
type photo struct {
	media        model.Media
	documentType DocumentType
}

// replyRow is the contract's ScanRow.
type replyRow struct {
	Row
	MediaURL string `json:"media_url"`
}

// Mount adds POST /scan. The planner saves the confirmed rows.
func Mount(environment feature.Environment, options Options) {
	h := handlers{
		Environment:    environment,
		Options:        options,
		limiter:        environment.Limits.NewLimiter(scanRule),
		scanSemaphore:  semaphore.NewWeighted(int64(options.Concurrency * admittedScansPerWorker)),
		photoSemaphore: semaphore.NewWeighted(int64(options.Concurrency)),
	}
	h.Router.POST("/scan", h.scanPhotos, h.Auth.RequireRole(apitypes.RoleStudent))
}

func (h handlers) scanPhotos(c echo.Context) error {
	student := auth.GetCaller(c)
	body, err := request.BindJSON[apitypes.ScanRequest](c)
	if err != nil {
		return err
	}
	photos, err := h.findPhotos(c, body)
	if err != nil {
		return err
	}
	if !h.scanSemaphore.TryAcquire(1) {
		busy := apierror.New(http.StatusServiceUnavailable, "server_busy", "too many scans are waiting")
		busy.RetryAfter = busyRetryAfter
		return busy
	}
	defer h.scanSemaphore.Release(1)
	if err := h.limiter.Allow(student.ID.String()); err != nil {
		return err
	}

	rows, err := h.extractPhotos(c.Request().Context(), photos, Request{
		ReferenceDate:   student.LocalDate(h.Now()),
		Subjects:        student.Subjects,
		UpcomingClasses: convertUpcomingClasses(body.UpcomingClasses),
	})
	if err != nil {
		if c.Request().Context().Err() == nil {
			slog.Warn("scan failed", "error", err)
		}
		return apierror.New(http.StatusBadGateway, "scan_failed", "the photos could not be read")
	}
	return c.JSON(http.StatusOK, map[string][]replyRow{"rows": rows})
}

func (h handlers) findPhotos(c echo.Context, body apitypes.ScanRequest) ([]photo, error) {
	var urls []string
	if body.TimetableURL != nil {
		urls = append(urls, *body.TimetableURL)
	}
	if body.HomeworkUrls != nil {
		urls = append(urls, *body.HomeworkUrls...)
	}
	if len(urls) == 0 {
		return nil, apierror.Invalid("homework_urls", "timetable_url or homework_urls must name a photo")
	}
	images, err := media.FindOwnedImages(h.GetDB(c), auth.GetCaller(c).ID, urls)
	if err != nil {
		return nil, err
	}

	photos := make([]photo, len(images))
	for index, image := range images {
		photos[index] = photo{media: image, documentType: DocumentHomework}
	}
	if body.TimetableURL != nil {
		photos[0].documentType = DocumentTimetable
	}
	return photos, nil
}

// extractPhotos returns the rows of every photo, in order. template holds what the photos share.
func (h handlers) extractPhotos(ctx context.Context, photos []photo, template Request) ([]replyRow, error) {
	ctx, cancel := context.WithTimeout(ctx, scanTimeout)
	defer cancel()

	rows := []replyRow{}
	// A student without a saved timetable has only the scanned one to date "pour le prochain cours".
	if photos[0].documentType == DocumentTimetable && len(template.UpcomingClasses) == 0 {
		slots, err := h.extractPhoto(ctx, photos[0], template)
		if err != nil {
			return nil, err
		}
		template.UpcomingClasses = projectClasses(slots, template.ReferenceDate)
		rows, photos = append(rows, slots...), photos[1:]
	}

	rowsByPhoto := make([][]replyRow, len(photos))
	group, ctx := errgroup.WithContext(ctx)
	// A scan of many pages queues only a few at a time, so that other students' scans go in between.
	group.SetLimit(h.Concurrency)
	for index, photo := range photos {
		group.Go(func() (err error) {
			rowsByPhoto[index], err = h.extractPhoto(ctx, photo, template)
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return append(rows, slices.Concat(rowsByPhoto...)...), nil
}

func (h handlers) extractPhoto(ctx context.Context, photo photo, extraction Request) (rows []replyRow, err error) {
	if err := h.photoSemaphore.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer h.photoSemaphore.Release(1)
	// The router's recovery does not cover this goroutine, and one odd photo must not end the server.
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("extractor panicked: %v\n%s", cause, debug.Stack())
		}
	}()

	extraction.DocumentType = photo.documentType
	if extraction.Photo, err = h.Media.ReadFile(photo.media); err != nil {
		return nil, err
	}
	extracted, err := h.Extractor.ExtractRows(ctx, extraction)
	for _, row := range extracted {
		rows = append(rows, replyRow{Row: row, MediaURL: media.FormatURL(photo.media.ID)})
	}
	return rows, err
}
