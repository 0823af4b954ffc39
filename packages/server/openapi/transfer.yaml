paths:
  /pix/resolve:
    post:
      operationId: resolvePix
      summary: Read a Pix key or a static BR Code as typed, and look up the holder of the key.
      x-rate-limit: strict
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [pixKeyOrBrCode]
              properties:
                pixKeyOrBrCode: { type: string, maxLength: 1024 }
            example: { pixKeyOrBrCode: (66) 99900-0142 }
      responses:
        '200':
          description: The key and, when it is held here, its holder.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PixResolution' }
        default: { $ref: '#/components/responses/Error' }
  /pix/recent-recipients:
    get:
      operationId: listRecentRecipients
      summary: List the keys that the customer paid most recently.
      responses:
        '200':
          description: At most 8 recipients, most recent first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/RecentRecipient' } }
              example: [{ name: Jonas Ribeiro, pixKey: '+5566999000142' }]
        default: { $ref: '#/components/responses/Error' }
  /transfers/preview:
    post:
      operationId: previewTransfer
      summary: Apply every transfer rule without moving money.
      x-rate-limit: strict
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TransferRequest' }
      responses:
        '200':
          description: What the review shows.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TransferPreview' }
        default: { $ref: '#/components/responses/Error' }
  /transfers:
    post:
      operationId: createTransfer
      summary: Send a Pix or a wire. Refusals include `night_limit` and `insufficient_balance`.
      description: Outside the wire window, a wire is debited now and stays `pending` until its `executeAt`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TransferRequest' }
      responses:
        '201':
          description: The payer's transaction.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transaction' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PixKeyType: { type: string, enum: [taxId, phone, email, random] }
    PixRecipient:
      type: object
      nullable: true
      description: Null for a key held at another institution.
      x-go-type-skip-optional-pointer: false
      required: [id, name, taxId, institution]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        taxId: { type: string, description: 'Formatted, with a CPF masked.' }
        institution: { type: string }
    PixResolution:
      type: object
      required: [keyType, pixKey, amountCents, recipient]
      properties:
        keyType: { $ref: '#/components/schemas/PixKeyType' }
        pixKey: { type: string, description: The stored form. }
        amountCents:
          type: integer
          format: int64
          nullable: true
          description: The amount that a BR Code sets.
          x-go-type-skip-optional-pointer: false
        recipient: { $ref: '#/components/schemas/PixRecipient' }
        recipientName: { type: string, description: 'The unverified name in a BR Code, when `recipient` is null.' }
        txid: { type: string, description: The charge identifier in a BR Code. }
        isFromBrCode: { type: boolean }
        description: { type: string, description: The message in a BR Code. }
      example:
        keyType: phone
        pixKey: '+5566999000142'
        amountCents: null
        recipient:
          id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9404
          name: Jonas Ribeiro
          taxId: '***.482.117-**'
          institution: Porteira
    RecentRecipient:
      type: object
      required: [name, pixKey]
      properties:
        name: { type: string }
        pixKey: { type: string }
    TransferRequest:
      type: object
      additionalProperties: false
      required: [type, amountCents]
      properties:
        type: { type: string, enum: [pix, ted] }
        amountCents: { $ref: '#/components/schemas/PositiveCents' }
        description: { type: string, maxLength: 140 }
        pixKey:
          type: string
          maxLength: 200
          description: Required for `pix`. Eleven bare digits that form a valid CPF are that CPF, as in the stored form.
        txid: { type: string, maxLength: 99 }
        isFromBrCode: { type: boolean, description: 'The payer did not type the key, so a CPF stays masked.' }
        recipientName: { type: string, maxLength: 140, description: Required for a key held elsewhere. }
        expectedRecipientId:
          type: string
          maxLength: 36
          description: The `recipient.id` that the payer reviewed, or `external`. A mismatch is refused.
        wireAccount: { $ref: '#/components/schemas/WireAccount' }
      example: { type: pix, pixKey: '+5566999000142', amountCents: 280000, description: Conserto da cerca }
    TransferPreview:
      type: object
      required: [balanceAfterCents, isFirstPayment]
      properties:
        balanceAfterCents: { $ref: '#/components/schemas/Cents' }
        isFirstPayment: { type: boolean, description: The customer has never paid this recipient. False with a txid. }
        executeAt: { type: string, format: date-time, description: Present when a wire would be scheduled. }
      example: { balanceAfterCents: 18152055, isFirstPayment: true }
