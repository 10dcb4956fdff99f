// Command dev runs the server for development. It creates and migrates its database, prints mail
// instead of sending it, and can replace reading and generation with fixed results.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"buvard/server/internal/app"
	"buvard/server/internal/config"
	"buvard/server/internal/database"
	"buvard/server/internal/ocr"
	"buvard/server/internal/pdf"
)

// defaultEnvironment applies wherever the process's environment is silent.
var defaultEnvironment = map[string]string{
	"DATABASE_URL":    "postgres://localhost:5432/buvard_dev?sslmode=disable",
	"JWT_SECRET":      "development-secret-that-protects-nothing",
	"MEDIA_DIRECTORY": "../dev/.data/media",
	"CORS_ORIGINS":    "*",
	"LOG_LEVEL":       "warn",
}

func main() {
	useFakeAI := flag.Bool("fake-ai", false, "reply fixed scan rows and a fixed predictive test")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runDevServer(ctx, *useFakeAI)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runDevServer(ctx context.Context, useFakeAI bool) error {
	environment := maps.Clone(defaultEnvironment)
	maps.Copy(environment, env.ToMap(os.Environ()))
	settings, err := config.Parse(environment)
	if err != nil {
		return err
	}
	slog.SetLogLoggerLevel(settings.LogLevel)

	if err := createDatabaseIfMissing(ctx, settings.Database.URL); err != nil {
		return err
	}
	if err := database.Migrate(ctx, settings.Database.URL); err != nil {
		return err
	}
	dependencies, err := app.NewDependencies(settings)
	if err != nil {
		return err
	}
	return app.RunServer(ctx, settings, addStandIns(dependencies, useFakeAI))
}

func addStandIns(dependencies app.Dependencies, useFakeAI bool) app.Dependencies {
	if dependencies.Mailer == nil {
		dependencies.Mailer = printingMailer{output: os.Stdout}
	}
	if err := pdf.CheckInstalled(); err != nil {
		fmt.Printf("PDF chapters will fail: %v\n", err)
	}

	ocrError := ocr.CheckInstalled()
	switch {
	case useFakeAI:
		fmt.Println("Demo mode: --fake-ai gives fixed scan rows and a fixed predictive test.")
		dependencies.Generator = fakeGenerator{Generator: dependencies.Generator}
	case ocrError != nil:
		fmt.Printf("Demo mode: scans give fixed rows, because %v\n", ocrError)
	default:
		return dependencies
	}
	dependencies.Extractor = fakeExtractor{}
	dependencies.ResponseHeaders = map[string]string{"X-Demo-Mode": "true"}
	return dependencies
}
