package main

import (
	"github.com/spf13/cobra"

	"buvard/server/internal/config"
	"buvard/server/internal/database"
)

func init() {
	rootCommand.AddCommand(&cobra.Command{
		Use:   "migrate",
		Short: "Bring the schema of the database at DATABASE_URL up to date",
		Args:  cobra.NoArgs,
		RunE:  runMigrate,
	})
}

func runMigrate(command *cobra.Command, _ []string) error {
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	return database.Migrate(command.Context(), settings.URL)
}
