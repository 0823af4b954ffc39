paths:
  /bills/preview:
    post:
      operationId: previewBill
      summary: Read a bill's line or barcode as typed, and calculate what paying it today costs.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BillPreviewRequest' }
      responses:
        '200':
          description: What the review shows.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BillPreview' }
        default: { $ref: '#/components/responses/Error' }
  /bills/pay:
    post:
      operationId: payBill
      summary: Pay a bill. Refusals include `bill_already_paid`, `bill_total_changed` and `insufficient_balance`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BillPaymentRequest' }
      responses:
        '201':
          description: The payer's transaction.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transaction' }
              example:
                id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a94b1
                accountId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9403
                kind: bill
                amountCents: -117000
                counterparty: Nutrição Campo Bom
                description: Sal mineral
                status: completed
                idempotencyKey: 2f1c7a52-0d5e-4b0b-9a57-8c4f0f6e31d4
                createdAt: '2027-01-08T12:52:30Z'
                completedAt: '2027-01-08T12:52:30Z'
                payer: { name: Marta Albuquerque, taxId: '***.456.789-**', institution: Porteira }
                recipient: &billPayee
                  name: Nutrição Campo Bom
                  taxId: 12.ABC.345/01DE-35
                  institution: Banco Cooperativo Sicredi S.A.
                details:
                  digitableLine: &billLine 74891.23450 00000.678904 00000.010108 1 16850000117000
                  dueDate: '2027-01-08'
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    BillPreviewRequest:
      type: object
      additionalProperties: false
      required: [digitableLine]
      properties:
        digitableLine: { type: string, maxLength: 1024, description: 'A line or barcode, as typed.' }
        amountCents: { $ref: '#/components/schemas/PositiveCents' }
      description: '`amountCents` is read only for a bill that has no amount of its own.'
      example: { digitableLine: *billLine }
    BillPreview:
      type: object
      description: '`refusal` is present when paying now would be refused, as for an insufficient balance.'
      required:
        [
          barcode,
          digitableLine,
          amountCents,
          dueDate,
          fineCents,
          interestCents,
          totalCents,
          payee,
          isRegistered,
          daysLate,
          finePct,
          monthlyInterestPct,
          balanceAfterCents,
        ]
      properties:
        barcode: { type: string, description: 44 digits. }
        digitableLine: { type: string, description: Punctuated as on the printed bill. }
        amountCents: &nullableBillCents
          type: integer
          format: int64
          nullable: true
          description: Null until the payer supplies the amount of a bill that has none.
          x-go-type-skip-optional-pointer: false
        dueDate: { type: string, format: date, nullable: true, x-go-type-skip-optional-pointer: false }
        fineCents: { $ref: '#/components/schemas/Cents' }
        interestCents: { $ref: '#/components/schemas/Cents' }
        totalCents: *nullableBillCents
        payee: { $ref: '#/components/schemas/Party' }
        isRegistered:
          type: boolean
          description: When false, `payee` is only the issuing bank or the segment, and the late terms are the standard ones.
        daysLate: { type: integer }
        finePct: { $ref: '#/components/schemas/Decimal' }
        monthlyInterestPct: { $ref: '#/components/schemas/Decimal' }
        balanceAfterCents: *nullableBillCents
        refusal: { $ref: '#/components/schemas/ErrorBody' }
      example:
        barcode: '74891168500001170001234500000678900000001010'
        digitableLine: *billLine
        amountCents: 117000
        dueDate: '2027-01-08'
        fineCents: 0
        interestCents: 0
        totalCents: 117000
        payee: *billPayee
        isRegistered: true
        daysLate: 0
        finePct: '2'
        monthlyInterestPct: '1'
        balanceAfterCents: 18315055
    BillPaymentRequest:
      type: object
      additionalProperties: false
      description: '`totalCents` is the total that the payer reviewed. `amountCents` is required for a bill that has none.'
      required: [digitableLine, totalCents]
      properties:
        digitableLine: { type: string, maxLength: 1024 }
        amountCents: { $ref: '#/components/schemas/PositiveCents' }
        totalCents: { $ref: '#/components/schemas/PositiveCents' }
        description: { type: string, maxLength: 140 }
      example: { digitableLine: *billLine, totalCents: 117000, description: Sal mineral }
