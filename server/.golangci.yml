version: '2'

run:
  build-tags:
    - faults

linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - revive
    - rowserrcheck
    - sqlclosecheck
    - unconvert
    - unparam
    - usestdlibvars
  exclusions:
    presets:
      - std-error-handling

formatters:
  enable:
    - gofmt
