package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # The socket messages are not referenced by any route.
  skip-prune: true
  exclude-schemas: [ServerMessage]
