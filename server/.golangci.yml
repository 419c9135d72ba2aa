version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - gocritic
    - gosec
    - nilerr
    - noctx
    - nolintlint
    - revive
    - testifylint
    - thelper
    - unconvert
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        asynq:
          files: ['!**/internal/jobs/**']
          deny:
            - pkg: github.com/hibiken/asynq
              desc: use internal/jobs
    nolintlint:
      require-explanation: true
      require-specific: true
    thelper:
      tb:
        name: false
  exclusions:
    presets: [comments]
    rules:
      - path: _test\.go
        linters: [gosec]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [thenly/server]
