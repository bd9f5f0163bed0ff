package: api
output: api.gen.go
generate:
  models: true
  fiber-v3-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
  # Generates allOf as struct embedding, so a base schema is converted in one function.
  schema-merging-behavior: v1
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  nullable-type: true
  skip-prune: true
  # Operations with this tag are plain Fiber handlers.
  exclude-tags: [non-json]
