package media

import (
	"context"
	"errors"
	"io"
	"net/http"
	"os"
	"time"

	"github.com/labstack/echo/v4"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/feature"
	"buvard/server/internal/model"
	"buvard/server/internal/ratelimit"
	"buvard/server/internal/request"
)

const (
	// MaxUploadBytes bounds one uploaded file.
	MaxUploadBytes = 10 << 20
	// CronDeleteUnused names the cron task that deletes unused media.
	CronDeleteUnused = "delete_unused_media"

	uploadField            = "file"
	multipartOverheadBytes = 64 << 10
	// decodeConcurrency bounds memory: the largest accepted image takes about 200 MB once decoded.
	decodeConcurrency = 2
)

var uploadRule = ratelimit.Rule{Count: 300, Window: time.Hour}

type handlers struct {
	feature.Environment
	store           *Store
	uploadLimiter   *ratelimit.Limiter
	decodeSemaphore *semaphore.Weighted
}

// Mount adds the media routes and the cleanup task.
func Mount(environment feature.Environment, store *Store) {
	h := handlers{
		Environment:     environment,
		store:           store,
		uploadLimiter:   environment.Limits.NewLimiter(uploadRule),
		decodeSemaphore: semaphore.NewWeighted(decodeConcurrency),
	}
	h.Router.POST("/media", h.uploadMedia, h.Auth.RequireRole(apitypes.RoleStudent))
	h.Router.GET("/media/:id", h.getMedia, h.Auth.RequireRole(apitypes.RoleStudent, apitypes.RoleModerator))
	h.Jobs.AddCronTask(CronDeleteUnused, "20 * * * *", func(ctx context.Context) error {
		return store.deleteUnused(ctx, h.Now().Add(-unusedLifetime))
	})
}

func (h handlers) uploadMedia(c echo.Context) error {
	ctx, owner := c.Request().Context(), auth.GetCaller(c)
	if err := h.uploadLimiter.Allow(owner.ID.String()); err != nil {
		return err
	}
	upload, err := readUpload(c)
	if err != nil {
		return err
	}
	contentType, content, err := h.sanitizeBounded(ctx, upload)
	if err != nil {
		return err
	}
	saved, err := h.store.SaveFiles(ctx, owner.ID, contentType, content)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusCreated, apitypes.UploadedMedia{URL: FormatURL(saved[0].ID)})
}

func (h handlers) sanitizeBounded(ctx context.Context, upload []byte) (contentType string, content []byte, err error) {
	if err := h.decodeSemaphore.Acquire(ctx, 1); err != nil {
		return "", nil, err
	}
	defer h.decodeSemaphore.Release(1)
	return sanitizeUpload(upload)
}

func readUpload(c echo.Context) ([]byte, error) {
	c.Request().Body = http.MaxBytesReader(c.Response(), c.Request().Body, MaxUploadBytes+multipartOverheadBytes)
	header, err := c.FormFile(uploadField)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge || (err == nil && header.Size > MaxUploadBytes) {
		return nil, apierror.TooLarge(MaxUploadBytes)
	}
	if err != nil {
		return nil, apierror.Malformed("read the multipart file: %v", err).WithField(uploadField)
	}
	file, err := header.Open()
	if err != nil {
		return nil, err
	}
	defer file.Close()
	return io.ReadAll(file)
}

func (h handlers) getMedia(c echo.Context) error {
	id, err := request.ParseID(c, "id")
	if err != nil {
		return err
	}
	var media model.Media
	if err := h.GetDB(c).Take(&media, "id = ?", id).Error; err != nil {
		return err
	}
	if err := h.store.checkReadable(h.GetDB(c), auth.GetCaller(c), media); err != nil {
		return err
	}
	file, err := os.Open(h.store.getPath(media))
	if err != nil {
		return err
	}
	defer file.Close()

	header := c.Response().Header()
	header.Set(echo.HeaderContentType, media.ContentType)
	// The bytes of an id never change. Vary keeps a sibling's account from reading them in a cache.
	header.Set(echo.HeaderCacheControl, "private, max-age=86400")
	header.Add(echo.HeaderVary, echo.HeaderAuthorization)
	http.ServeContent(c.Response(), c.Request(), "", media.CreatedAt, file)
	return nil
}

// checkReadable refuses with the error of a missing row, so that a refusal reveals nothing.
func (store *Store) checkReadable(db *gorm.DB, reader model.Profile, media model.Media) error {
	if media.OwnerID == reader.ID {
		return nil
	}
	for _, rule := range store.readRules {
		if isAllowed, err := rule(db, reader, media.ID); isAllowed || err != nil {
			return err
		}
	}
	return gorm.ErrRecordNotFound
}
