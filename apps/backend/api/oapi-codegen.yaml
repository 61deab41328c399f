package: oapi
output: internal/httpapi/oapi/oapi.gen.go
generate:
  gin-server: true
  strict-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  # Operations tagged "raw" are ordinary Gin handlers: WebSocket, HTML and file responses.
  exclude-tags: [raw]
