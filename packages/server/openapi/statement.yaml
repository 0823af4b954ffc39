paths:
  /transactions:
    get:
      operationId: listTransactions
      summary: List the statement, newest first. A query covers at most 90 days; the default is the last 30.
      parameters:
        - $ref: '#/components/parameters/StatementFrom'
        - $ref: '#/components/parameters/StatementTo'
        - { name: direction, in: query, schema: { $ref: '#/components/schemas/TransactionDirection' } }
        - name: search
          in: query
          description: An amount, or words of the counterparty, description or kind. Accents and letter case are ignored.
          schema: { type: string, maxLength: 140 }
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
  /statement/csv:
    get:
      operationId: exportStatementCsv
      summary: Stream up to 366 days as CSV for Brazilian Excel, oldest first. A failure midway breaks the connection.
      x-long-running: true
      parameters:
        - $ref: '#/components/parameters/StatementFrom'
        - $ref: '#/components/parameters/StatementTo'
      responses:
        '200':
          description: UTF-8 with a byte order mark, semicolons and decimal commas.
          content:
            text/csv:
              schema: { type: string, format: binary }
              example: |
                Data;Hora;Tipo;Nome;CPF ou CNPJ;Descrição;Situação;Valor;Saldo;ID da transação
                08/01/2027;09:41:07;Pix;Jonas Ribeiro;***.482.117-**;Conserto da cerca;Concluída;-2800,00;181520,55;019b9d7e-52c1-7a40-8f3e-6d1c0b7a94e2
        default: { $ref: '#/components/responses/Error' }
  /statement/ofx:
    get:
      operationId: exportStatementOfx
      summary: Stream up to 366 days as OFX, oldest first. A failure midway breaks the connection.
      x-long-running: true
      parameters:
        - $ref: '#/components/parameters/StatementFrom'
        - $ref: '#/components/parameters/StatementTo'
      responses:
        '200':
          description: OFX 1.0.2 in ASCII. FITID is the transaction ID.
          content:
            application/x-ofx:
              schema: { type: string, format: binary }
              example: |
                OFXHEADER:100
                DATA:OFXSGML
                VERSION:102

                <OFX><BANKMSGSRSV1><STMTTRNRS><STMTRS><CURDEF>BRL</CURDEF><BANKTRANLIST>
                <STMTTRN><TRNTYPE>DEBIT</TRNTYPE><DTPOSTED>20270108094107[-3:BRT]</DTPOSTED><TRNAMT>-2800.00</TRNAMT>
                <FITID>019b9d7e-52c1-7a40-8f3e-6d1c0b7a94e2</FITID><MEMO>Pix - Jonas Ribeiro</MEMO></STMTTRN>
                </BANKTRANLIST></STMTRS></STMTTRNRS></BANKMSGSRSV1></OFX>
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    StatementFrom: { name: from, in: query, description: Inclusive., schema: { type: string, format: date } }
    StatementTo: { name: to, in: query, description: Inclusive., schema: { type: string, format: date } }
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
        link: { type: string, description: 'The app path of the quota, order, proposal, hedge or scheduled wire.' }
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
        totals: { $ref: '#/components/schemas/StatementTotals' }
        isAccountEmpty: { type: boolean, description: The account has no transaction in any period. }
      example: { items: [*transaction], nextCursor: null, totals: { inCents: 0, outCents: 280000 } }
    StatementTotals:
      type: object
      description: The whole period in both directions. Present on the first page of a query with no search.
      x-go-type-skip-optional-pointer: false
      required: [inCents, outCents]
      properties:
        inCents: { $ref: '#/components/schemas/Cents' }
        outCents: { $ref: '#/components/schemas/Cents' }
