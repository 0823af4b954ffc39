paths:
  /wires:
    get:
      operationId: getWireOverview
      summary: Get the scheduled wires, the recent wire recipients and the state of the wire window.
      responses:
        '200':
          description: The overview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WireOverview' }
        default: { $ref: '#/components/responses/Error' }
  /wires/resolve:
    post:
      operationId: resolveWireAccount
      summary: Validate a bank account as typed. An account here must belong to the tax ID.
      x-rate-limit: strict
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WireAccount' }
      responses:
        '200':
          description: The normalized account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WireRecipient' }
        default: { $ref: '#/components/responses/Error' }
  /wires/{id}/cancel:
    post:
      operationId: cancelWire
      summary: Cancel a scheduled wire, by its transaction ID, and refund it.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      responses:
        '200':
          description: The refund.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transaction' }
              example:
                id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9312
                accountId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9403
                kind: ted_out
                amountCents: 930000
                counterparty: Sementes Horizonte
                description: Scheduled wire cancelled
                status: completed
                idempotencyKey: 7c9e6679-7425-40de-944b-e07fc1f90312
                createdAt: '2027-01-08T21:20:00Z'
                completedAt: '2027-01-08T21:20:00Z'
                reversedTransactionId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9311
                payer:
                  &wireSupplier {
                    name: Sementes Horizonte,
                    taxId: 12.345.678/0001-95,
                    institution: Banco do Brasil S.A.,
                  }
                recipient: &wireCustomer { name: Marta Albuquerque, taxId: '***.456.789-**', institution: Porteira }
                details: { branch: '1492', accountNumber: 20871-4 }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    WireAccount:
      type: object
      description: A bank account and its holder. Required for a transfer of type `ted`.
      additionalProperties: false
      required: [name, taxId, bankCode, branch, accountNumber]
      properties:
        name: { type: string, maxLength: 140 }
        taxId: { type: string, maxLength: 40 }
        bankCode: { type: string, maxLength: 3, description: The COMPE code; 999 is Porteira. }
        branch: { type: string, maxLength: 10 }
        accountNumber: { type: string, maxLength: 30, description: Ends with the check digit. }
      example: &wireAccount
        name: Sementes Horizonte
        taxId: 12.345.678/0001-95
        bankCode: '001'
        branch: '1492'
        accountNumber: 20871-4
    WireRecipient:
      type: object
      required: [account, institution, isVerified]
      properties:
        account: { $ref: '#/components/schemas/WireAccount' }
        institution: { type: string }
        isVerified: { type: boolean, description: "The account is here, and the name is its holder's." }
      example: &wireRecipient { account: *wireAccount, institution: Banco do Brasil S.A., isVerified: false }
    WireOverview:
      type: object
      required: [scheduledWires, recentRecipients]
      properties:
        scheduledWires:
          type: array
          description: In execution order.
          items: { $ref: '#/components/schemas/Transaction' }
        recentRecipients: { type: array, items: { $ref: '#/components/schemas/WireRecipient' } }
        nextWindowAt: { type: string, format: date-time, description: Absent while the window is open. }
      example:
        scheduledWires:
          - id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9311
            accountId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9403
            kind: ted_out
            amountCents: -930000
            counterparty: Sementes Horizonte
            description: Semente de braquiária
            status: pending
            idempotencyKey: 7c9e6679-7425-40de-944b-e07fc1f90311
            createdAt: '2027-01-08T21:05:00Z'
            executeAt: '2027-01-11T09:30:00Z'
            payer: *wireCustomer
            recipient: *wireSupplier
            details: { branch: '1492', accountNumber: 20871-4 }
        recentRecipients: [*wireRecipient]
