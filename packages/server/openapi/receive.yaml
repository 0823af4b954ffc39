paths:
  /receiving:
    get:
      operationId: getReceivingOverview
      summary: Get the Pix keys, the latest charges and the account details for wires.
      responses:
        '200':
          description: Everything on the Receive screen.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReceivingOverview' }
        default: { $ref: '#/components/responses/Error' }
  /pix/keys:
    post:
      operationId: createPixKey
      summary: Register the customer's tax ID or phone number, a verified e-mail address, or a random key.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PixKeyRequest' }
      responses:
        '201':
          description: The new key.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PixKey' }
        default: { $ref: '#/components/responses/Error' }
  /pix/keys/{id}:
    delete:
      operationId: deletePixKey
      summary: Delete a key, which cancels its open charges.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      responses:
        '200':
          description: The deleted key.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PixKey' }
        default: { $ref: '#/components/responses/Error' }
  /pix/email-codes:
    post:
      operationId: sendPixEmailCode
      summary: Send the 6-digit code that proves an e-mail address. It lasts 10 minutes.
      x-rate-limit: strict
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email]
              properties:
                email: { type: string, maxLength: 200 }
            example: { email: marta@fazenda.example }
      responses:
        '201':
          description: The pending verification.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PixEmailCode' }
        default: { $ref: '#/components/responses/Error' }
  /pix/email-codes/{id}/verify:
    post:
      operationId: verifyPixEmailCode
      summary: Check a code as typed. A code allows 5 attempts.
      x-rate-limit: strict
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [code]
              properties:
                code: { type: string, maxLength: 20 }
            example: { code: '482913' }
      responses:
        '200':
          description: The address is verified until the code expires.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PixEmailCode' }
        default: { $ref: '#/components/responses/Error' }
  /pix/charges:
    get:
      operationId: listPixCharges
      summary: List the customer's charges, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of charges.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PixChargePage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPixCharge
      summary: Create a BR Code that can be paid once, for a set amount.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PixChargeRequest' }
      responses:
        '201':
          description: The open charge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PixCharge' }
        default: { $ref: '#/components/responses/Error' }
  /pix/charges/{id}:
    get:
      operationId: getPixCharge
      summary: Get a charge and its payment.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The charge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PixCharge' }
        default: { $ref: '#/components/responses/Error' }
  /pix/charges/{id}/cancel:
    post:
      operationId: cancelPixCharge
      summary: Cancel an unpaid charge. Repeating the call changes nothing.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The cancelled charge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PixCharge' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PixKey:
      type: object
      required: [id, accountId, type, value]
      properties:
        id: { type: string, format: uuid }
        accountId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/PixKeyType' }
        value: { type: string, description: The stored form. }
      example: &pixKey
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9321
        accountId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9403
        type: taxId
        value: '12345678909'
    PixKeyRequest:
      type: object
      additionalProperties: false
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/PixKeyType' }
        emailCodeId: { type: string, format: uuid, description: A verified code. Required for `email`. }
      example: { type: random }
    PixKeyOption:
      type: object
      description: Whether the customer can add a key of one type.
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/PixKeyType' }
        value: { type: string, description: "The customer's tax ID or phone number, in the stored form." }
        unavailableReason: { type: string, description: Absent when the key can be added. }
    PixEmailCode:
      type: object
      required: [id, email, expiresAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        expiresAt: { type: string, format: date-time }
      example:
        { id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9322, email: marta@fazenda.example, expiresAt: '2027-01-08T13:10:00Z' }
    PixChargeRequest:
      type: object
      additionalProperties: false
      required: [pixKeyId, amountCents]
      properties:
        pixKeyId: { type: string, format: uuid }
        amountCents: { $ref: '#/components/schemas/PositiveCents' }
        description: { type: string, maxLength: 140, description: The BR Code holds as much of it as fits. }
      example: { pixKeyId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9321, amountCents: 450000, description: Aluguel do pasto }
    PixChargeStatus: { type: string, enum: [open, paid, cancelled] }
    PixCharge:
      type: object
      required: [id, status, amountCents, description, pixKey, txid, brCode, createdAt]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/PixChargeStatus' }
        amountCents: { $ref: '#/components/schemas/Cents' }
        description: { type: string }
        pixKey: { type: string }
        txid: { type: string }
        brCode: { type: string }
        createdAt: { type: string, format: date-time }
        transaction: { $ref: '#/components/schemas/Transaction' }
      example: &pixCharge
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9323
        status: open
        amountCents: 450000
        description: Aluguel do pasto
        pixKey: '12345678909'
        txid: K7Q2MZ4XW6TB3HDN
        brCode: 00020126530014br.gov.bcb.pix0111123456789090216Aluguel do pasto52040000530398654074500.005802BR5917Marta Albuquerque6006BRASIL62200516K7Q2MZ4XW6TB3HDN6304B602
        createdAt: '2027-01-08T12:10:00Z'
    PixChargePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PixCharge' } }
        nextCursor: { type: string, nullable: true, x-go-type-skip-optional-pointer: false }
      example: { items: [*pixCharge], nextCursor: null }
    ReceivingOverview:
      type: object
      required: [keys, keyOptions, recentCharges, wireAccount]
      properties:
        keys: { type: array, items: { $ref: '#/components/schemas/PixKey' } }
        keyOptions: { type: array, items: { $ref: '#/components/schemas/PixKeyOption' } }
        recentCharges: { type: array, items: { $ref: '#/components/schemas/PixCharge' } }
        wireAccount: { $ref: '#/components/schemas/WireAccount' }
      example:
        keys: [*pixKey]
        keyOptions:
          - { type: taxId, value: '12345678909', unavailableReason: You already have this key. }
          - { type: phone, value: '+5566999000187' }
          - { type: email }
          - { type: random }
        recentCharges: [*pixCharge]
        wireAccount:
          { name: Marta Albuquerque, taxId: 123.456.789-09, bankCode: '999', branch: '0001', accountNumber: 100001-2 }
