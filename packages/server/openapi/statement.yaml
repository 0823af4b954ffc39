paths:
  /transactions:
    get:
      operationId: listTransactions
      summary: List the statement, newest first. A query covers at most 90 days; the default is the last 30.
      parameters:
        - { name: from, in: query, description: Inclusive., schema: { type: string, format: date } }
        - { name: to, in: query, description: Inclusive., schema: { type: string, format: date } }
        - { name: direction, in: query, schema: { $ref: '#/components/schemas/TransactionDirection' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of transactions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TransactionPage' }
        default: { $ref: '#/components/responses/Error' }
  /transactions/{id}:
    get:
      operationId: getTransaction
      summary: Get one transaction, with everything that its receipt shows.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The transaction.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transaction' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    TransactionDirection: { type: string, enum: [in, out] }
    TransactionKind:
      type: string
      enum: [pix_out, pix_in, ted_out, ted_in, bill, consortium, investment, insurance, fee, hedge]
    TransactionStatus: { type: string, enum: [pending, completed, failed, reversed] }
    Party:
      type: object
      required: [name]
      properties:
        name: { type: string }
        taxId: { type: string, description: Formatted. A CPF is masked unless the customer typed it. }
        institution: { type: string, description: Absent when another institution is not identified. }
    TransactionDetails:
      type: object
      description: The receipt fields that depend on the kind.
      properties:
        pixKey: { type: string }
        txid: { type: string }
        branch: { type: string }
        accountNumber: { type: string }
        digitableLine: { type: string }
        dueDate: { type: string, format: date }
        fineCents: { $ref: '#/components/schemas/Cents' }
        interestCents: { $ref: '#/components/schemas/Cents' }
        taxCents: { $ref: '#/components/schemas/Cents' }
        link: { type: string, description: 'The app path of the quota, order, proposal or hedge.' }
    Transaction:
      type: object
      required:
        [
          id,
          accountId,
          kind,
          amountCents,
          counterparty,
          description,
          status,
          idempotencyKey,
          createdAt,
          payer,
          recipient,
          details,
        ]
      properties:
        id: { type: string, format: uuid }
        accountId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/TransactionKind' }
        amountCents: { $ref: '#/components/schemas/Cents' }
        counterparty: { type: string }
        description: { type: string }
        status: { $ref: '#/components/schemas/TransactionStatus' }
        idempotencyKey: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        completedAt: { type: string, format: date-time }
        executeAt: { type: string, format: date-time, description: When a scheduled transfer is sent. }
        reversedTransactionId: { type: string, format: uuid, description: Present on a refund. }
        payer: { $ref: '#/components/schemas/Party' }
        recipient: { $ref: '#/components/schemas/Party' }
        details: { $ref: '#/components/schemas/TransactionDetails' }
      example: &transaction
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a94e2
        accountId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9403
        kind: pix_out
        amountCents: -280000
        counterparty: Jonas Ribeiro
        description: Conserto da cerca
        status: completed
        idempotencyKey: 7c9e6679-7425-40de-944b-e07fc1f90ae7
        createdAt: '2027-01-08T12:41:07Z'
        completedAt: '2027-01-08T12:41:07Z'
        payer: { name: Marta Albuquerque, taxId: '***.456.789-**', institution: Porteira }
        recipient: { name: Jonas Ribeiro, taxId: '***.482.117-**', institution: Porteira }
        details: { pixKey: '+5566999000142' }
    TransactionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Transaction' } }
        nextCursor: { type: string, nullable: true, x-go-type-skip-optional-pointer: false }
      example: { items: [*transaction], nextCursor: null }
