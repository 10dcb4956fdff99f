package main

import (
	"errors"
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"buvard/server/internal/app"
	"buvard/server/internal/config"
	"buvard/server/internal/ocr"
	"buvard/server/internal/pdf"
)

func init() {
	rootCommand.AddCommand(&cobra.Command{
		Use:   "serve",
		Short: "Serve the API and work the job queue, with settings from the environment",
		Args:  cobra.NoArgs,
		RunE:  runServe,
	})
}

func runServe(command *cobra.Command, _ []string) error {
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err := errors.Join(err, ocr.CheckInstalled(), pdf.CheckInstalled()); err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})))

	dependencies, err := app.NewDependencies(settings)
	if err != nil {
		return err
	}
	return app.RunServer(command.Context(), settings, dependencies)
}
