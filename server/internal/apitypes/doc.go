// Package apitypes holds the request and reply types generated from api/openapi.yaml.
package apitypes
