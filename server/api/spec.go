// Package api holds the OpenAPI contract and the types and server interface generated from it.
package api

import (
	_ "embed" // Required by go:embed.

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var specYAML []byte

// LoadSpec parses openapi.yaml.
func LoadSpec() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(specYAML)
}
