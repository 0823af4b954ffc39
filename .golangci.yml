version: '2'
linters:
  default: standard # errcheck, govet, ineffassign, staticcheck, unused
  enable:
    [bodyclose, depguard, errorlint, exhaustive, forbidigo, gosec, nilerr, noctx, sloglint, sqlclosecheck, unconvert]
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    forbidigo:
      analyze-types: true
      forbid:
        - { pattern: '^time\.Now$', msg: Use the injected clock. }
        - { pattern: '^gorm\.DB\.(Save|AutoMigrate)$', msg: 'Name the columns to update, and write a migration.' }
        - { pattern: '^decimal\.NewFromFloat', msg: Money and rates never pass through floating point. }
    depguard:
      rules:
        production:
          files: ['**/packages/server/**', '!$test', '!**/internal/apitest/**', '!**/*test/*.go']
          deny:
            - { pkg: porteira/server/internal/apitest, desc: Fakes and fixtures stay out of the production binary. }
        queue:
          files: ['$all', '!**/internal/worker/**']
          deny:
            - { pkg: github.com/hibiken/asynq, desc: Only the worker package knows the queue. }
    gosec:
      excludes: [G115] # Integer conversions are of validated lengths and counts.
  exclusions:
    presets: [std-error-handling]
    rules:
      # Tests and tools use weak random numbers, fixed secrets and paths from their arguments.
      - { path: '(_test\.go|dev/server/|internal/apitest/|internal/api/bundle/)', linters: [gosec] }
formatters:
  enable: [gofmt]
run:
  allow-parallel-runners: true
