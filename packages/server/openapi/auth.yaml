paths:
  /auth/passkey/challenge:
    post:
      operationId: createSignInChallenge
      summary: Start a sign-in. The response is the same for known and unknown tax IDs.
      security: []
      x-rate-limit: strict
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [taxId]
              properties:
                taxId: { type: string, maxLength: 60 }
            example: { taxId: 123.456.789-09 }
      responses:
        '200':
          description: WebAuthn request options.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Challenge' }
        default: { $ref: '#/components/responses/Error' }
  /auth/passkey/verify:
    post:
      operationId: verifySignIn
      summary: Verify the assertion and create a session.
      security: []
      x-rate-limit: strict
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [challengeId, credential]
              properties:
                challengeId: { type: string, format: uuid }
                credential: { $ref: '#/components/schemas/WebAuthnJson' }
                deviceName: { type: string, maxLength: 80 }
            example: { challengeId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9401, credential: {} }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionToken' }
        default: { $ref: '#/components/responses/Error' }
  /auth/session/renew:
    post:
      operationId: renewSession
      summary: Exchange a valid token for a new one, up to 12 hours after the sign-in.
      x-customer-statuses: [pending_review, active, rejected, blocked]
      responses:
        '200':
          description: The renewed token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionToken' }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    get:
      operationId: getSessionCustomer
      summary: Get the signed-in customer's identity and status.
      x-customer-statuses: [pending_review, active, rejected, blocked]
      responses:
        '200':
          description: The session's customer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionCustomer' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteSession
      summary: Sign out.
      x-customer-statuses: [pending_review, active, rejected, blocked]
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /auth/confirmations:
    post:
      operationId: createConfirmation
      summary: Create a challenge that authorizes exactly one request.
      x-customer-statuses: [active, blocked]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [method, path, idempotencyKey, bodySha256]
              properties:
                method: { type: string, pattern: '^(POST|PUT|PATCH|DELETE)$' }
                path: { type: string, maxLength: 200, pattern: '^/\S*$' }
                idempotencyKey: { type: string, format: uuid }
                bodySha256:
                  type: string
                  pattern: '^[0-9a-fA-F]{64}$'
                  description: Hex digest of the exact body bytes.
            example:
              method: POST
              path: /transfers
              idempotencyKey: 7c9e6679-7425-40de-944b-e07fc1f90ae7
              bodySha256: e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855
      responses:
        '200':
          description: WebAuthn request options.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Challenge' }
        default: { $ref: '#/components/responses/Error' }
  /idempotency-keys/{key}:
    get:
      operationId: getIdempotencyKey
      summary: Read the outcome of a request whose response was lost.
      parameters:
        - { name: key, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The outcome.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Outcome' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    WebAuthnJson:
      type: object
      description: Options or a credential in the WebAuthn JSON serialization.
      additionalProperties: true
      x-go-type: json.RawMessage
    Challenge:
      type: object
      required: [challengeId, options]
      properties:
        challengeId: { type: string, format: uuid }
        options: { $ref: '#/components/schemas/WebAuthnJson' }
      example:
        challengeId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9401
        options:
          challenge: q0dGZ3pXh1m8yYk2nS7bVw4tLr5cEo9uAi6fJx3DPlM
          rpId: localhost
          timeout: 300000
          userVerification: required
    CustomerStatus: { type: string, enum: [pending_review, active, rejected, blocked] }
    CustomerKind: { type: string, enum: [individual, company] }
    SessionCustomer:
      type: object
      required: [id, taxId, kind, legalName, status]
      properties:
        id: { type: string, format: uuid }
        taxId: { type: string }
        kind: { $ref: '#/components/schemas/CustomerKind' }
        legalName: { type: string }
        status: { $ref: '#/components/schemas/CustomerStatus' }
      example: &sessionCustomer
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9402
        taxId: '12345678909'
        kind: individual
        legalName: Marta Albuquerque
        status: active
    SessionToken:
      type: object
      required: [token, customer]
      properties:
        token: { type: string, description: A JWT that lasts 15 minutes. }
        customer: { $ref: '#/components/schemas/SessionCustomer' }
      example: { token: header.claims.signature, customer: *sessionCustomer }
    Outcome:
      type: object
      required: [status]
      properties:
        status:
          type: string
          enum: [completed, refused, pending, not_executed]
          description: '`pending` lasts while a challenge for the key could still be used.'
        result:
          type: object
          description: The response body of a completed request.
          additionalProperties: true
          x-go-type: json.RawMessage
        error: { $ref: '#/components/schemas/ErrorBody' }
      example: { status: not_executed }
