package pdf

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"os/exec"
)

const (
	textProgram  = "pdftotext"
	imageProgram = "pdftoppm"
)

// CheckInstalled returns an error that names the first Poppler program missing from PATH.
func CheckInstalled() error {
	for _, program := range []string{textProgram, imageProgram} {
		if _, err := exec.LookPath(program); err != nil {
			return fmt.Errorf("find Poppler's %s: %w", program, err)
		}
	}
	return nil
}

// runPoppler runs program with data on its standard input and returns its standard output.
func runPoppler(ctx context.Context, data []byte, program string, arguments ...string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, readTimeout)
	defer cancel()
	command := exec.CommandContext(ctx, program, arguments...)
	command.Stdin = bytes.NewReader(data)
	output, err := command.Output()
	if err == nil {
		return output, nil
	}
	if ctx.Err() != nil {
		return nil, fmt.Errorf("run %s: %w", program, ctx.Err())
	}
	var exitError *exec.ExitError
	if !errors.As(err, &exitError) {
		return nil, fmt.Errorf("run %s: %w", program, err)
	}
	// Poppler exits with the same status for a missing password and for a damaged file.
	if bytes.Contains(exitError.Stderr, []byte("Incorrect password")) {
		return nil, ErrEncrypted
	}
	return nil, ErrCorrupt
}
