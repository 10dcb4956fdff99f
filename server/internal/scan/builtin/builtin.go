// Package builtin is the default scan.Extractor. It needs Tesseract and no other service.
package builtin

import (
	"context"
	"fmt"

	"buvard/server/internal/ocr"
	"buvard/server/internal/scan"
	"buvard/server/internal/scan/homework"
	"buvard/server/internal/scan/timetable"
)

// Extractor reads timetables and homework with image geometry and an ocr.Reader. It is safe for
// concurrent use.
type Extractor struct {
	reader *ocr.Reader
}

// NewExtractor returns an Extractor that reads text with reader.
func NewExtractor(reader *ocr.Reader) *Extractor {
	return &Extractor{reader: reader}
}

// ExtractRows implements scan.Extractor. It returns the errors of raster.Decode for a bad photo.
func (extractor *Extractor) ExtractRows(ctx context.Context, request scan.Request) ([]scan.Row, error) {
	switch request.DocumentType {
	case scan.DocumentTimetable:
		return timetable.ExtractRows(ctx, extractor.reader, request)
	case scan.DocumentHomework:
		return homework.ExtractRows(ctx, extractor.reader, request)
	default:
		return nil, fmt.Errorf("unsupported document type %q", request.DocumentType)
	}
}
