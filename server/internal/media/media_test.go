package media_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/jpeg"
	"image/png"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"buvard/server/internal/media"
	"buvard/server/internal/model"
	"buvard/server/internal/servertest"
)

func encodePNG(t *testing.T) []byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, 64, 48))))
	return encoded.Bytes()
}

// addExif inserts an EXIF segment that says "rotate by 90°", followed by comment.
func addExif(photo []byte, comment string) []byte {
	payload := []byte("Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00" + comment)
	header := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(payload)+2))
	return slices.Concat(photo[:2], header, payload, photo[2:])
}

// declareSide returns a PNG whose header claims side × side pixels.
func declareSide(encoded []byte, side uint32) []byte {
	binary.BigEndian.PutUint32(encoded[16:], side)
	binary.BigEndian.PutUint32(encoded[20:], side)
	binary.BigEndian.PutUint32(encoded[29:], crc32.ChecksumIEEE(encoded[12:29]))
	return encoded
}

func padPDF(byteCount int) []byte {
	content := make([]byte, byteCount)
	copy(content, "%PDF-1.7\n")
	return content
}

func TestPhotoIsStoredUprightAndWithoutExif(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()

	stored := student.Get(student.UploadFile(addExif(servertest.EncodeBlankPhoto(t), "48.8584N 2.2945E"))).Body

	assert.NotContains(t, string(stored), "Exif")
	assert.NotContains(t, string(stored), "48.8584N")
	size, err := jpeg.DecodeConfig(bytes.NewReader(stored))
	require.NoError(t, err)
	assert.Equal(t, image.Pt(48, 64), image.Pt(size.Width, size.Height))
}

func TestFileIsServedWithTheTypeOfItsBytes(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()

	for expected, content := range map[string][]byte{"image/jpeg": servertest.EncodeBlankPhoto(t), "image/png": encodePNG(t), "application/pdf": padPDF(media.MaxUploadBytes)} {
		assert.Equal(t, expected, student.Get(student.UploadFile(content)).Header.Get("Content-Type"))
	}
}

func TestBadUploadIsRefusedAndSavesNothing(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := server.CreateStudent()
	photo := servertest.EncodeBlankPhoto(t)

	student.PostFile([]byte("<html>")).RequireError(http.StatusUnsupportedMediaType, "media_unsupported")
	student.PostFile(nil).RequireError(http.StatusUnsupportedMediaType, "media_unsupported")
	student.PostFile(photo[:len(photo)-20]).RequireError(http.StatusUnprocessableEntity, "media_corrupt")
	student.PostFile(declareSide(encodePNG(t), 20_000)).RequireError(http.StatusUnprocessableEntity, "image_too_large")
	student.PostFile(padPDF(media.MaxUploadBytes+1)).RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
	student.PostFile(padPDF(2*media.MaxUploadBytes)).RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
	student.Post("/media", servertest.Object{"file": "photo"}).RequireError(http.StatusBadRequest, "invalid_request")

	assert.Zero(t, server.CountRows("media", "true"))
	assert.Empty(t, server.ListMediaFiles())
}

func TestMediaIsHiddenFromOtherAccounts(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	url := server.CreateStudent().UploadPhoto()

	server.CreateStudent().Get(url).RequireError(http.StatusNotFound, "not_found")
	server.CreateModerator().Get(url).RequireError(http.StatusNotFound, "not_found")
}

func TestReadRuleShowsMediaToAnotherAccount(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	url, reader := server.CreateStudent().UploadPhoto(), server.CreateStudent()

	server.Media.AddReadRule(func(_ *gorm.DB, profile model.Profile, mediaID uuid.UUID) (bool, error) {
		return profile.ID == reader.Profile.ID && media.FormatURL(mediaID) == url, nil
	})

	reader.Get(url).RequireStatus(http.StatusOK)
}

func TestUploadPastTheAccountsStorageIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := server.CreateStudent()
	stored := model.Media{ID: uuid.New(), OwnerID: student.Profile.ID, ContentType: media.ContentTypePDF, ByteCount: media.MaxAccountBytes - 100}
	require.NoError(t, server.DB.Create(&stored).Error)

	student.PostFile(padPDF(101)).RequireError(http.StatusConflict, "storage_full")
	student.PostFile(padPDF(100)).RequireStatus(http.StatusCreated)
}

func TestUploadsAreLimitedForEachAccount(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := server.CreateStudent()
	for range 300 {
		student.PostFile(nil).RequireStatus(http.StatusUnsupportedMediaType)
	}

	student.PostFile(servertest.EncodeBlankPhoto(t)).RequireError(http.StatusTooManyRequests, "rate_limited")
	server.CreateStudent().PostFile(servertest.EncodeBlankPhoto(t)).RequireStatus(http.StatusCreated)
}

func TestUnusedMediaIsDeletedAfterTwentyFourHours(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := server.CreateStudent()
	old := student.UploadPhoto()
	server.Clock.Advance(time.Second)
	recent := student.UploadPhoto()

	server.Clock.Advance(24*time.Hour - time.Second)
	server.RunCronTask(media.CronDeleteUnused)

	student.Get(old).RequireError(http.StatusNotFound, "not_found")
	student.Get(recent).RequireStatus(http.StatusOK)
	assert.Len(t, server.ListMediaFiles(), 1)
}

func TestOnlyTheCurrentReferencesKeepMedia(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := server.CreateStudent()
	require.NoError(t, server.DB.Exec("ALTER TABLE media_references ADD COLUMN album_id uuid").Error)
	urls := []string{student.UploadPhoto(), student.UploadPhoto()}
	photos, err := media.FindOwned(server.DB, student.Profile.ID, urls)
	require.NoError(t, err)
	album := media.Referrer{Column: "album_id", ID: uuid.New()}
	require.NoError(t, media.SetReferences(server.DB, album, photos))
	require.NoError(t, media.SetReferences(server.DB, album, photos[1:]))

	server.Clock.Advance(48 * time.Hour)
	server.RunCronTask(media.CronDeleteUnused)

	student.Get(urls[0]).RequireStatus(http.StatusNotFound)
	student.Get(urls[1]).RequireStatus(http.StatusOK)
}
