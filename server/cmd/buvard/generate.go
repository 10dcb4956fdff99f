package main

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"strings"

	"github.com/spf13/cobra"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"buvard/server/internal/generator"
	"buvard/server/internal/generator/builtin"
	"buvard/server/internal/ocr"
	"buvard/server/internal/pdf"
)

func init() {
	rootCommand.AddCommand(newGenerateCommand())
}

func newGenerateCommand() *cobra.Command {
	var lesson generator.Lesson
	command := &cobra.Command{
		Use:   "generate FILE",
		Short: "Print the study set of a lesson (UTF-8 text or PDF) as JSON",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			text, err := readLessonFile(command.Context(), arguments[0])
			if err != nil {
				return fmt.Errorf("read %s: %w", arguments[0], err)
			}
			lesson.Text = text
			return printStudySet(command, lesson)
		},
	}
	command.Flags().StringVar(&lesson.Subject, "subject", "", "subject of the lesson, such as Histoire or Maths")
	command.Flags().StringVar(&lesson.Grade, "grade", "", "grade: 6e, 5e, 4e, 3e, 2nde, 1re or Tle")
	command.Flags().StringVar(&lesson.Title, "title", "", "title of the chapter")
	command.Flags().Uint64Var(&lesson.Seed, "seed", 1, "seed of the shuffles and of the numbers in exercises")
	return command
}

func printStudySet(command *cobra.Command, lesson generator.Lesson) error {
	studySet, err := builtin.NewGenerator().GenerateStudySet(command.Context(), lesson)
	if err != nil {
		return err
	}
	encoder := json.NewEncoder(command.OutOrStdout())
	encoder.SetEscapeHTML(false)
	encoder.SetIndent("", "  ")
	return encoder.Encode(studySet)
}

// maxLessonTextByteCount is about 150,000 words.
const maxLessonTextByteCount = 1 << 20

func readLessonFile(ctx context.Context, path string) (string, error) {
	file, err := os.Open(path)
	if err != nil {
		return "", err
	}
	defer file.Close()
	// One byte past the limit is enough for the PDF reader to refuse the file.
	data, err := io.ReadAll(io.LimitReader(file, pdf.MaxByteCount+1))
	if err != nil {
		return "", err
	}
	if pdf.HasHeader(data) || strings.HasSuffix(strings.ToLower(path), ".pdf") {
		return readLessonPDF(ctx, data)
	}
	if len(data) > maxLessonTextByteCount {
		return "", fmt.Errorf("text is larger than %d bytes", maxLessonTextByteCount)
	}
	text, _, err := transform.Bytes(unicode.BOMOverride(encoding.UTF8Validator), data)
	if err != nil {
		return "", fmt.Errorf("text must be UTF-8, or UTF-16 with a byte order mark: %w", err)
	}
	return string(text), nil
}

func readLessonPDF(ctx context.Context, data []byte) (string, error) {
	texts, err := pdf.ReadPageTexts(ctx, data)
	if err != nil {
		return "", err
	}
	for pageIndex, text := range texts {
		if text != "" {
			continue
		}
		if texts[pageIndex], err = recognizePDFPage(ctx, data, pageIndex); err != nil {
			return "", fmt.Errorf("recognise scanned page %d: %w", pageIndex+1, err)
		}
	}
	return strings.Join(texts, "\n\n"), nil
}

// minLineConfidence leaves out the lines that the app would ask the student to correct.
const minLineConfidence = 0.6

func recognizePDFPage(ctx context.Context, data []byte, pageIndex int) (string, error) {
	reader, err := ocr.NewReader()
	if err != nil {
		return "", err
	}
	image, err := pdf.RenderPage(ctx, data, pageIndex)
	if err != nil {
		return "", err
	}
	lines, err := reader.ReadPage(ctx, image)
	if err != nil {
		return "", err
	}
	var text strings.Builder
	for _, line := range lines {
		if line.Confidence >= minLineConfidence {
			text.WriteString(line.Text)
		}
		text.WriteString("\n")
	}
	return text.String(), nil
}
