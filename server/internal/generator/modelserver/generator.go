// Package modelserver writes study material with the operator's own model server.
package modelserver

import (
	"context"
	"log/slog"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"buvard/server/internal/generator"
	"buvard/server/internal/llm"
)

const (
	// chunkLength, in runes, leaves room for the reply in a context of 4,096 tokens.
	chunkLength       = 3000
	maxStudySetTime   = 5 * time.Minute
	writingGuidelines = `
Write correct, natural French for the pupil's grade; foreign-language material keeps its language.
Use only what the lesson says. Write maths as Unicode text with decimal commas, never as LaTeX or Markdown.`
)

type modelGenerator struct {
	client   *llm.Client
	fallback generator.Generator
}

// NewGenerator returns a Generator whose output is validated. When the model fails, a study set
// comes from fallback, and a predictive test is an error.
func NewGenerator(client *llm.Client, fallback generator.Generator) generator.Generator {
	return generator.WithValidation(modelGenerator{client: client, fallback: fallback})
}

func (g modelGenerator) GenerateStudySet(ctx context.Context, lesson generator.Lesson) (generator.StudySet, error) {
	modelContext, cancel := llm.ReserveFallbackTime(ctx, maxStudySetTime)
	defer cancel()
	studySet, err := g.askForStudySet(modelContext, lesson)
	if err != nil {
		slog.Warn("study set falls back to the built-in generator", "error", err)
		return g.fallback.GenerateStudySet(ctx, lesson)
	}
	return studySet, nil
}

// splitChunks cuts text into parts of at most chunkLength runes, between lines where it can.
func splitChunks(text string) []string {
	var chunks []string
	for line := range strings.Lines(strings.TrimSpace(text)) {
		for part := range slices.Chunk([]rune(line), chunkLength) {
			if len(chunks) == 0 || utf8.RuneCountInString(chunks[len(chunks)-1])+len(part) > chunkLength {
				chunks = append(chunks, "")
			}
			chunks[len(chunks)-1] += string(part)
		}
	}
	return chunks
}

func describeLesson(lesson generator.Lesson, chunk string) map[string]any {
	return map[string]any{"subject": lesson.Subject, "grade": lesson.Grade, "title": lesson.Title, "lesson": chunk}
}
