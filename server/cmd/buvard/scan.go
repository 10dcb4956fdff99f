package main

import (
	"encoding/json"
	"fmt"
	"os"
	"time"

	"github.com/spf13/cobra"

	"buvard/server/internal/ocr"
	"buvard/server/internal/scan"
	"buvard/server/internal/scan/builtin"
)

type scanOptions struct {
	documentType  string
	referenceDate string
	subjects      []string
}

func init() {
	rootCommand.AddCommand(newScanCommand())
}

func newScanCommand() *cobra.Command {
	var options scanOptions
	command := &cobra.Command{
		Use:   "scan --document-type timetable|homework [--reference-date YYYY-MM-DD] PHOTO",
		Short: "Print the rows of a JPEG or PNG photo as JSON, with no database",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return runScan(command, options, arguments[0])
		},
	}
	flags := command.Flags()
	flags.StringVar(&options.documentType, "document-type", "", "what the photo shows: timetable or homework")
	flags.StringVar(&options.referenceDate, "reference-date", time.Now().Format(time.DateOnly), "the student's date today")
	flags.StringSliceVar(&options.subjects, "subjects", nil, "the student's subjects, separated by commas")
	return command
}

func runScan(command *cobra.Command, options scanOptions, photoPath string) error {
	request, err := buildScanRequest(options, photoPath)
	if err != nil {
		return err
	}
	if err := ocr.CheckInstalled(); err != nil {
		return err
	}
	reader, err := ocr.NewReader()
	if err != nil {
		return err
	}
	rows, err := scan.WithValidation(builtin.NewExtractor(reader)).ExtractRows(command.Context(), request)
	if err != nil {
		return fmt.Errorf("scan %s: %w", photoPath, err)
	}
	encoder := json.NewEncoder(command.OutOrStdout())
	encoder.SetIndent("", "  ")
	encoder.SetEscapeHTML(false)
	return encoder.Encode(map[string][]scan.Row{"rows": append([]scan.Row{}, rows...)})
}

func buildScanRequest(options scanOptions, photoPath string) (scan.Request, error) {
	documentType := scan.DocumentType(options.documentType)
	if documentType != scan.DocumentTimetable && documentType != scan.DocumentHomework {
		return scan.Request{}, fmt.Errorf("--document-type must be %s or %s, got %q", scan.DocumentTimetable, scan.DocumentHomework, documentType)
	}
	referenceDate, err := time.Parse(time.DateOnly, options.referenceDate)
	if err != nil {
		return scan.Request{}, fmt.Errorf("--reference-date must be YYYY-MM-DD, got %q", options.referenceDate)
	}
	photo, err := os.ReadFile(photoPath)
	if err != nil {
		return scan.Request{}, err
	}
	return scan.Request{Photo: photo, DocumentType: documentType, ReferenceDate: referenceDate, Subjects: options.subjects}, nil
}
