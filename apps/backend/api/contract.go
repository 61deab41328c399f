// Package api embeds the OpenAPI contract.
package api

import _ "embed"

// Contract is the bundled OpenAPI document.
//
//go:embed openapi.yaml
var Contract []byte
