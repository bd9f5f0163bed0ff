version: "2"

linters:
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - modernize
    - nilerr
    - nilnil
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usetesting

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes: [enedra/server]
