// Package api holds the HTTP contract. Edit the files in features/, then run "go generate ./api".
package api

import _ "embed" // Enables the go:embed directive below.

//go:generate go run ./generate

// Specification is the joined OpenAPI document.
//
//go:embed openapi.yaml
var Specification []byte
