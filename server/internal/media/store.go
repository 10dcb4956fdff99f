// Package media stores uploaded photos and PDFs, and serves them to those who may read them.
package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"buvard/server/internal/apierror"
	"buvard/server/internal/model"
)

// The content types of stored media.
const (
	ContentTypeJPEG = "image/jpeg"
	ContentTypePNG  = "image/png"
	ContentTypePDF  = "application/pdf"
)

const (
	// MaxAccountBytes bounds the media that one account stores.
	MaxAccountBytes = 2 << 30

	urlPrefix     = "/media/"
	directoryMode = 0o700
	fileMode      = 0o600
)

// ReadRule reports whether reader may read media that another account owns.
type ReadRule func(db *gorm.DB, reader model.Profile, mediaID uuid.UUID) (bool, error)

// Store keeps each file at <directory>/<owner id>/<media id>, and describes it in the media table.
type Store struct {
	db        *gorm.DB
	directory string
	readRules []ReadRule
}

// NewStore creates directory if it is missing.
func NewStore(db *gorm.DB, directory string) (*Store, error) {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	return &Store{db: db, directory: directory}, nil
}

// AddReadRule lets other accounts than the owner read the media that rule accepts. Call it while
// mounting a feature.
func (store *Store) AddReadRule(rule ReadRule) {
	store.readRules = append(store.readRules, rule)
}

// FormatURL returns the URL that serves the media with that id.
func FormatURL(id uuid.UUID) string {
	return urlPrefix + id.String()
}

// FindOwned returns the media that urls name, in the same order. Any URL that is not this
// server's, or not the owner's, is a media_not_found API error.
func FindOwned(db *gorm.DB, ownerID uuid.UUID, urls []string) ([]model.Media, error) {
	ids := make([]uuid.UUID, len(urls))
	for index, url := range urls {
		id, err := uuid.Parse(strings.TrimPrefix(url, urlPrefix))
		if err != nil || url != FormatURL(id) {
			return nil, newNotFoundError(url)
		}
		ids[index] = id
	}
	var owned []model.Media
	if err := db.Find(&owned, "owner_id = ? AND id IN ?", ownerID, ids).Error; err != nil {
		return nil, fmt.Errorf("load media: %w", err)
	}
	ownedByID := make(map[uuid.UUID]model.Media, len(owned))
	for _, media := range owned {
		ownedByID[media.ID] = media
	}

	ordered := make([]model.Media, len(ids))
	for index, id := range ids {
		media, isOwned := ownedByID[id]
		if !isOwned {
			return nil, newNotFoundError(urls[index])
		}
		ordered[index] = media
	}
	return ordered, nil
}

// FindOwnedImages is FindOwned, with a media_unsupported API error for a PDF.
func FindOwnedImages(db *gorm.DB, ownerID uuid.UUID, urls []string) ([]model.Media, error) {
	images, err := FindOwned(db, ownerID, urls)
	for _, media := range images {
		if media.ContentType == ContentTypePDF {
			return nil, newUnsupportedError("%s is a PDF, expected an image", FormatURL(media.ID))
		}
	}
	return images, err
}

// ReadFile returns the bytes of media.
func (store *Store) ReadFile(media model.Media) ([]byte, error) {
	return os.ReadFile(store.getPath(media))
}

// SaveFiles stores each of contents as it is, for the owner. Unless a reference marks a file as in use,
// it is deleted after 24 hours. It uses a connection of its own, so call it outside any transaction.
func (store *Store) SaveFiles(ctx context.Context, ownerID uuid.UUID, contentType string, contents ...[]byte) ([]model.Media, error) {
	saved := make([]model.Media, len(contents))
	var addedBytes int64
	for index, content := range contents {
		saved[index] = model.Media{ID: uuid.New(), OwnerID: ownerID, ContentType: contentType, ByteCount: int64(len(content))}
		addedBytes += int64(len(content))
	}
	// The rows commit first: the cleanup finds a row without a file, but not a file without a row.
	err := store.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := checkQuota(tx, ownerID, addedBytes); err != nil {
			return err
		}
		return tx.Create(&saved).Error
	})
	if err != nil {
		return nil, err
	}
	for index, media := range saved {
		if err := writeDurably(store.getPath(media), contents[index]); err != nil {
			return nil, fmt.Errorf("write media %s: %w", media.ID, err)
		}
	}
	return saved, nil
}

// DeleteAccountFiles removes every file of an account. Their rows go with its profile.
func (store *Store) DeleteAccountFiles(ownerID uuid.UUID) error {
	return os.RemoveAll(filepath.Join(store.directory, ownerID.String()))
}

func (store *Store) deleteFile(media model.Media) error {
	if err := os.Remove(store.getPath(media)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

func (store *Store) getPath(media model.Media) string {
	return filepath.Join(store.directory, media.OwnerID.String(), media.ID.String())
}

func checkQuota(tx *gorm.DB, ownerID uuid.UUID, addedBytes int64) error {
	if _, err := model.LockProfile(tx, ownerID); err != nil {
		return err
	}
	var storedBytes int64
	err := tx.Model(&model.Media{}).Select("coalesce(sum(byte_count), 0)").
		Where("owner_id = ?", ownerID).Scan(&storedBytes).Error
	if err != nil {
		return fmt.Errorf("sum stored bytes: %w", err)
	}
	if storedBytes+addedBytes > MaxAccountBytes {
		return apierror.New(http.StatusConflict, "storage_full", "the account's media would exceed %d bytes", int64(MaxAccountBytes))
	}
	return nil
}

func writeDurably(path string, content []byte) error {
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return err
	}
	return errors.Join(os.WriteFile(path, content, fileMode), syncPath(path), syncPath(filepath.Dir(path)))
}

func syncPath(path string) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(file.Sync(), file.Close())
}

func newNotFoundError(url string) error {
	return apierror.New(http.StatusUnprocessableEntity, "media_not_found", "%q is not a media URL of this account", url)
}

func newUnsupportedError(format string, arguments ...any) error {
	return apierror.New(http.StatusUnsupportedMediaType, "media_unsupported", format, arguments...)
}
