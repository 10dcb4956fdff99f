package chapter

import (
	"context"
	"errors"
	"net/http"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"buvard/server/internal/apierror"
	"buvard/server/internal/apitypes"
	"buvard/server/internal/auth"
	"buvard/server/internal/media"
	"buvard/server/internal/model"
	"buvard/server/internal/pdf"
	"buvard/server/internal/request"
)

func (h handlers) importPDF(c echo.Context) error {
	ctx, ownerID := c.Request().Context(), auth.GetCaller(c).ID
	body, err := request.BindJSON[apitypes.PdfImportCreate](c)
	if err != nil {
		return err
	}
	if err := h.pdfImportLimiter.Allow(ownerID.String()); err != nil {
		return err
	}
	documents, err := media.FindOwned(h.GetDB(c), ownerID, []string{body.URL})
	if err != nil {
		return err
	}
	pages, err := h.readPDF(ctx, documents[0])
	if err != nil {
		return explainPDFError(err)
	}

	images, err := h.media.SaveFiles(ctx, ownerID, media.ContentTypeJPEG, convertAll(pages, func(page pdf.Page) []byte { return page.Image })...)
	if err != nil {
		return err
	}

	newPages := make([]apitypes.NewChapterPage, len(pages))
	for index, page := range pages {
		newPages[index] = apitypes.NewChapterPage{ID: uuid.New(), ImageURL: new(media.FormatURL(images[index].ID))}
		if page.Text != "" {
			newPages[index].Text = &page.Text
		}
	}
	return c.JSON(http.StatusCreated, apitypes.PdfImport{Pages: newPages})
}

func (h handlers) readPDF(ctx context.Context, document model.Media) ([]pdf.Page, error) {
	if err := h.pdfImportSlots.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer h.pdfImportSlots.Release(1)

	content, err := h.media.ReadFile(document)
	if err != nil {
		return nil, err
	}
	pages, err := pdf.ReadPages(ctx, content)
	length := 0
	for _, page := range pages {
		length += utf8.RuneCountInString(page.Text)
	}
	if length > maxLessonLength {
		return nil, errLessonTooLong
	}
	return pages, err
}

func explainPDFError(err error) error {
	switch {
	case errors.Is(err, pdf.ErrEncrypted):
		return apierror.New(http.StatusUnprocessableEntity, "pdf_encrypted", "%v", pdf.ErrEncrypted)
	case errors.Is(err, pdf.ErrCorrupt):
		return apierror.New(http.StatusUnprocessableEntity, "pdf_corrupt", "%v", pdf.ErrCorrupt)
	case errors.Is(err, pdf.ErrTooManyPages):
		return errTooManyPages
	default:
		return err
	}
}
