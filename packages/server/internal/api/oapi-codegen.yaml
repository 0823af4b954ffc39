package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
additional-imports:
  - package: porteira/server/internal/calendar
output-options:
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer: true
  prefer-skip-optional-pointer-with-omitzero: true
  type-mapping:
    string:
      formats:
        date: { type: calendar.Date }
