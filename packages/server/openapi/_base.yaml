openapi: 3.0.3
info:
  title: Porteira API
  version: 0.1.0
  description: >-
    Amounts are integer cents in BRL, decimals are strings, and dates are in America/Sao_Paulo.
    `x-customer-statuses` lists the customer statuses that may call an operation; the default is
    active and blocked for GET, and active for other methods. `x-rate-limit: strict` selects the
    lower rate limit. `x-long-running: true` raises the request timeout from 10 to 120 seconds.
security:
  - bearerAuth: []
paths: {}
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    ID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 100 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: A retry with the same key returns the first result.
      schema: { type: string, format: uuid }
    PasskeyConfirmation:
      name: Passkey-Confirmation
      in: header
      description: >-
        Unpadded base64url of the JSON `{challengeId, credential}`. Required unless the idempotency
        key already has a result.
      schema: { type: string, maxLength: 16384 }
  responses:
    Error:
      description: A refusal (4xx) or a failure (5xx).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
          example: { code: insufficient_balance, message: 'Insufficient balance. You have R$500.00 available.' }
  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string, description: In the language of Accept-Language. }
        fields:
          type: object
          description: A message for each invalid field.
          additionalProperties: { type: string }
    Cents: { type: integer, format: int64 }
    PositiveCents: { type: integer, format: int64, minimum: 1, maximum: 100000000000 }
    Decimal:
      type: string
      pattern: '^-?[0-9]{1,15}(\.[0-9]{1,16})?$'
      x-go-type: decimal.Decimal
      x-go-type-import: { path: github.com/shopspring/decimal }
