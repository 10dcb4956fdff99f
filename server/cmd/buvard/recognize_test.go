package main

import (
	"bytes"
	"image/color"
	"path/filepath"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/spf13/cobra"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const oneWordImagePath = "../../internal/handwriting/testdata/one-word.png"

func TestRecognizePrintsOneLinePerImageEvenABlankOne(t *testing.T) {
	blankPath := filepath.Join(t.TempDir(), "blank.png")
	require.NoError(t, imaging.Save(imaging.New(80, 30, color.White), blankPath))
	var output bytes.Buffer
	command := &cobra.Command{}
	command.SetOut(&output)

	require.NoError(t, runRecognize(command, []string{blankPath, oneWordImagePath}))

	assert.Equal(t, "\nAnglais\n", output.String())
}

func TestRecognizeNamesAFileThatIsNotAnImage(t *testing.T) {
	assert.ErrorContains(t, runRecognize(&cobra.Command{}, []string{"recognize.go"}), "recognize.go")
}
