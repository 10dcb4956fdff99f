package main

import (
	"bytes"
	"image/color"
	"io"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"buvard/server/internal/raster/rastertest"
)

// scanText runs the scan command on a page that shows lines, and returns its output.
func scanText(t *testing.T, lines []string, flags ...string) (string, error) {
	t.Helper()
	sheet := rastertest.NewSheet(t, color.White)
	sheet.Write(80, 200, color.Black, lines...)
	path := filepath.Join(t.TempDir(), "page.png")
	require.NoError(t, os.WriteFile(path, rastertest.EncodePNG(t, sheet), 0o600))

	var output bytes.Buffer
	command := newScanCommand()
	command.SetArgs(append(flags, path))
	command.SetOut(&output)
	command.SetErr(io.Discard)
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}

func TestScanDatesRowsFromTheReferenceDate(t *testing.T) {
	output, err := scanText(t, []string{"Pour demain", "Anglais : apprendre la leçon"}, "--document-type=homework", "--reference-date=2027-01-11")
	require.NoError(t, err)
	require.Contains(t, output, `"due_date": "2027-01-12"`)
}

func TestScanOfABlankPageIsAnEmptyList(t *testing.T) {
	output, err := scanText(t, nil, "--document-type=timetable")
	require.NoError(t, err)
	require.JSONEq(t, `{"rows": []}`, output)
}

func TestScanNamesAnInvalidDocumentType(t *testing.T) {
	_, err := scanText(t, nil, "--document-type=receipt")
	require.ErrorContains(t, err, "--document-type")
}

func TestScanNamesAnInvalidReferenceDate(t *testing.T) {
	_, err := scanText(t, nil, "--document-type=homework", "--reference-date=11/01/2027")
	require.ErrorContains(t, err, "--reference-date")
}
