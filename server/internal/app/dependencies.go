package app

import (
	"context"
	"time"

	"buvard/server/internal/config"
	"buvard/server/internal/generator"
	generatorbuiltin "buvard/server/internal/generator/builtin"
	generatormodel "buvard/server/internal/generator/modelserver"
	"buvard/server/internal/llm"
	"buvard/server/internal/mail"
	"buvard/server/internal/ocr"
	"buvard/server/internal/scan"
	scanbuiltin "buvard/server/internal/scan/builtin"
	scanmodel "buvard/server/internal/scan/modelserver"
)

// PageReader reads the lines of a photo of a lesson or of a past test.
type PageReader interface {
	ReadPage(ctx context.Context, photo []byte) ([]ocr.Line, error)
}

// Dependencies are the parts of a server that an entry point or a test may replace.
type Dependencies struct {
	Extractor  scan.Extractor
	Generator  generator.Generator
	PageReader PageReader
	// Mailer is nil when mail is disabled.
	Mailer mail.Mailer
	Now    func() time.Time
	// ResponseHeaders are added to every response, and exposed through CORS.
	ResponseHeaders map[string]string
}

// NewDependencies returns the production dependencies that settings select.
func NewDependencies(settings config.Config) (Dependencies, error) {
	reader, err := ocr.NewReader()
	if err != nil {
		return Dependencies{}, err
	}
	dependencies := Dependencies{
		Extractor:  scanbuiltin.NewExtractor(reader),
		Generator:  generatorbuiltin.NewGenerator(),
		PageReader: reader,
		Now:        time.Now,
	}
	if settings.LLM.BaseURL != "" {
		client, err := llm.NewClient(settings.LLM)
		if err != nil {
			return Dependencies{}, err
		}
		dependencies.Extractor = scanmodel.NewExtractor(client, dependencies.Extractor)
		dependencies.Generator = generatormodel.NewGenerator(client, dependencies.Generator)
	}
	dependencies.Extractor = scan.WithValidation(dependencies.Extractor)
	if settings.SMTP.Host != "" {
		mailer, err := mail.NewSMTPMailer(settings.SMTP)
		if err != nil {
			return Dependencies{}, err
		}
		dependencies.Mailer = mailer
	}
	return dependencies, nil
}
