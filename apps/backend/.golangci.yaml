version: '2'
run:
  allow-parallel-runners: true
linters:
  enable: [depguard, errorlint, misspell, nilerr, unconvert, unparam]
  exclusions:
    presets: [std-error-handling]
  settings:
    depguard:
      rules:
        production:
          files: ['!$test', '!**/dev/**', '!**/internal/apitest/**']
          deny:
            - { pkg: tidelle/backend/dev, desc: production code must not import stand-ins }
        services:
          files:
            [
              '**/internal/**',
              '!$test',
              '!**/internal/httpapi/**',
              '!**/internal/app/**',
              '!**/internal/apitest/**',
            ]
          deny:
            - { pkg: github.com/gin-gonic/gin, desc: services are independent of HTTP }
            - { pkg: tidelle/backend/internal/httpapi, desc: services are independent of HTTP }
        handlers:
          files: ['**/internal/httpapi/**', '!$test']
          deny:
            - { pkg: github.com/jackc/pgx, desc: handlers run no SQL }
            - { pkg: tidelle/backend/internal/postgres/db, desc: handlers run no SQL }
formatters:
  enable: [gofmt]
