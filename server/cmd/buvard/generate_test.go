package main

import (
	"bytes"
	"encoding/json"
	"io"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"buvard/server/internal/generator"
	"buvard/server/internal/pdf"
)

func runGenerateCommand(t *testing.T, fileName, content string) (output []byte, err error) {
	t.Helper()
	path := filepath.Join(t.TempDir(), fileName)
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	var stdout bytes.Buffer
	command := newGenerateCommand()
	command.SetArgs([]string{"--subject", "Anglais", path})
	command.SetOut(&stdout)
	command.SetErr(io.Discard)
	err = command.ExecuteContext(t.Context())
	return stdout.Bytes(), err
}

func TestGeneratePrintsTheStudySetAsJSON(t *testing.T) {
	output, err := runGenerateCommand(t, "lesson.txt", "dog = chien\ncat = chat\nbird = oiseau\n")

	require.NoError(t, err)
	var studySet generator.StudySet
	require.NoError(t, json.Unmarshal(output, &studySet))
	require.Len(t, studySet.Flashcards, 3)
}

func TestGenerateRefusesTextThatIsNotUnicode(t *testing.T) {
	_, err := runGenerateCommand(t, "lesson.txt", "summer = \xe9t\xe9\n")

	require.ErrorContains(t, err, "UTF-8")
}

func TestGenerateNamesACorruptPDF(t *testing.T) {
	_, err := runGenerateCommand(t, "lesson.pdf", "%PDF-1.7 truncated")

	require.ErrorIs(t, err, pdf.ErrCorrupt)
}
