package pdf_test

import (
	"bytes"
	"context"
	"image/jpeg"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"buvard/server/internal/pdf"
)

func readFixture(t *testing.T, name string) []byte {
	t.Helper()
	data, err := os.ReadFile(filepath.Join("testdata", name))
	require.NoError(t, err)
	return data
}

func TestTextLayerIsReadAndAScannedPageHasNone(t *testing.T) {
	texts, err := pdf.ReadPageTexts(t.Context(), readFixture(t, "text-then-scan.pdf"))

	require.NoError(t, err)
	require.Equal(t, []string{"Une ville est un espace dense qui concentre des habitants et des emplois.", ""}, texts)
}

func TestEveryPageIsRenderedAsA1600PixelJPEG(t *testing.T) {
	pages, err := pdf.ReadPages(t.Context(), readFixture(t, "text-then-scan.pdf"))

	require.NoError(t, err)
	require.Len(t, pages, 2)
	for _, page := range pages {
		config, err := jpeg.DecodeConfig(bytes.NewReader(page.Image))
		require.NoError(t, err)
		require.Equal(t, 1600, config.Height)
	}
}

func TestRefusalNamesItsCause(t *testing.T) {
	testCases := map[string]struct {
		data     []byte
		expected error
	}{
		"password":       {readFixture(t, "encrypted.pdf"), pdf.ErrEncrypted},
		"truncated":      {readFixture(t, "text-then-scan.pdf")[:200], pdf.ErrCorrupt},
		"empty":          {nil, pdf.ErrCorrupt},
		"not a PDF":      {[]byte("bonjour"), pdf.ErrCorrupt},
		"too many pages": {readFixture(t, "thirty-one-pages.pdf"), pdf.ErrTooManyPages},
		"too many bytes": {make([]byte, pdf.MaxByteCount+1), pdf.ErrTooLarge},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := pdf.ReadPages(t.Context(), testCase.data)

			require.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestCancellationIsNotReportedAsCorruption(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := pdf.ReadPages(ctx, readFixture(t, "text-then-scan.pdf"))

	require.ErrorIs(t, err, context.Canceled)
}

func TestCheckInstalledNamesTheMissingProgram(t *testing.T) {
	t.Setenv("PATH", t.TempDir())

	require.ErrorContains(t, pdf.CheckInstalled(), "pdftotext")
}
