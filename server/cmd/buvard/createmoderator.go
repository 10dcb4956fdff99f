package main

import (
	"bufio"
	"cmp"
	"errors"
	"fmt"
	"time"

	"github.com/spf13/cobra"
	"golang.org/x/crypto/bcrypt"

	"buvard/server/internal/account"
	"buvard/server/internal/config"
	"buvard/server/internal/database"
)

func init() {
	var moderator account.NewModerator
	command := &cobra.Command{
		Use:   "create-moderator",
		Short: "Create a moderator in the database at DATABASE_URL, with the password on standard input",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return runCreateModerator(command, moderator) },
	}
	command.Flags().StringVar(&moderator.Login, "login", "", "an e-mail address or a username")
	command.Flags().StringVar(&moderator.DisplayName, "display-name", "Modération", "the name that the app shows")
	cobra.CheckErr(command.MarkFlagRequired("login"))
	rootCommand.AddCommand(command)
}

func runCreateModerator(command *cobra.Command, moderator account.NewModerator) error {
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	input := bufio.NewScanner(command.InOrStdin())
	if !input.Scan() {
		return cmp.Or(input.Err(), errors.New("standard input is empty, expected the password"))
	}
	moderator.Password = input.Text()

	db, pool, err := database.Open(command.Context(), settings, time.Now)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := account.CreateModerator(db.WithContext(command.Context()), moderator, bcrypt.DefaultCost); err != nil {
		return err
	}
	_, err = fmt.Fprintf(command.OutOrStdout(), "Created moderator %s.\n", moderator.Login)
	return err
}
