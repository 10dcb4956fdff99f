package media

import (
	"bytes"
	"errors"
	"image/jpeg"
	"image/png"
	"net/http"

	"buvard/server/internal/apierror"
	"buvard/server/internal/pdf"
	"buvard/server/internal/raster"
)

// jpegQuality is high because the stored photo is what the scan reads.
const jpegQuality = 95

// sanitizeUpload identifies upload by its bytes. It encodes an image again, which leaves it upright
// and without metadata, such as where it was taken. A PDF is kept as it is.
func sanitizeUpload(upload []byte) (contentType string, content []byte, err error) {
	contentType = http.DetectContentType(upload)
	if contentType != ContentTypeJPEG && contentType != ContentTypePNG {
		if pdf.HasHeader(upload) {
			return ContentTypePDF, upload, nil
		}
		return "", nil, newUnsupportedError("the file is %s, expected JPEG, PNG or PDF", contentType)
	}

	decoded, err := raster.Decode(upload)
	if errors.Is(err, raster.ErrTooManyPixels) {
		return "", nil, apierror.New(http.StatusUnprocessableEntity, "image_too_large", "the image exceeds %d pixels", raster.MaxPixelCount)
	}
	if err != nil {
		return "", nil, apierror.New(http.StatusUnprocessableEntity, "media_corrupt", "%v", err)
	}

	var encoded bytes.Buffer
	if contentType == ContentTypePNG {
		err = png.Encode(&encoded, decoded)
	} else {
		err = jpeg.Encode(&encoded, decoded, &jpeg.Options{Quality: jpegQuality})
	}
	return contentType, encoded.Bytes(), err
}
