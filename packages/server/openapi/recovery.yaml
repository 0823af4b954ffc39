paths:
  /recoveries:
    post:
      operationId: createRecovery
      summary: Ask for access from a new phone. The response is the same for known and unknown tax IDs.
      description: A repeat with the same `requestToken` returns the first request.
      security: []
      x-rate-limit: strict
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [taxId, phone, document, requestToken, challengeId, credential]
              properties:
                taxId: { type: string, maxLength: 60 }
                phone: { type: string, maxLength: 60, description: Where the requester can be reached. }
                document: { $ref: '#/components/schemas/DocumentPhoto' }
                requestToken: { $ref: '#/components/schemas/RecoveryToken' }
                challengeId: { type: string, format: uuid }
                credential: { $ref: '#/components/schemas/WebAuthnJson' }
                deviceName: { type: string, maxLength: 80 }
            example:
              taxId: 123.456.789-09
              phone: (66) 99900-0187
              document: The bytes of a JPEG
              requestToken: 5b0f3c1e-8a47-4d29-b6e3-92c4d7a1f058
              challengeId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9411
              credential: {}
      responses:
        '201':
          description: The request, with the code to tell the operator.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecoveryProgress' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listPendingRecoveries
      summary: List the pending requests for access to the customer's account.
      responses:
        '200':
          description: At most 50 requests, newest first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/PendingRecovery' } }
              example: [{ id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9412, createdAt: '2027-01-08T12:41:07Z' }]
        default: { $ref: '#/components/responses/Error' }
  /recoveries/progress:
    post:
      operationId: getRecoveryProgress
      summary: Read a request from the phone that made it. It is a POST to keep the token out of URLs.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [requestToken]
              properties:
                requestToken: { $ref: '#/components/schemas/RecoveryToken' }
            example: { requestToken: 5b0f3c1e-8a47-4d29-b6e3-92c4d7a1f058 }
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecoveryProgress' }
        default: { $ref: '#/components/responses/Error' }
  /recoveries/cancel:
    post:
      operationId: cancelRecoveries
      summary: Cancel every pending request for access to the customer's account.
      x-customer-statuses: [active, blocked]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      responses:
        '200':
          description: How many requests were cancelled.
          content:
            application/json:
              schema:
                type: object
                required: [cancelledCount]
                properties:
                  cancelledCount: { type: integer }
              example: { cancelledCount: 1 }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    RecoveryToken:
      type: string
      format: uuid
      description: A random UUID that the requesting phone generates and keeps secret.
    RecoveryProgress:
      type: object
      required: [status, code, createdAt, expiresAt]
      properties:
        status:
          type: string
          enum: [pending, approved, expired]
          description: A rejected or cancelled request reads `pending` until it expires, as one for an unknown tax ID does.
        code: { type: string, description: Six digits. }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
      example: { status: pending, code: '482913', createdAt: '2027-01-08T12:41:07Z', expiresAt: '2027-01-11T12:41:07Z' }
    PendingRecovery:
      type: object
      description: It holds no text from the requester, who may be an impostor.
      required: [id, createdAt]
      properties:
        id: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
