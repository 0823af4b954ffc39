paths:
  /properties:
    get:
      operationId: listFarmProperties
      summary: List the customer's rural properties, by code.
      responses:
        '200':
          description: Every property.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/FarmProperty' } }
              example: &farmProperties
                - &farmProperty { id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a0901, code: '001', name: Fazenda Santa Luzia }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createFarmProperty
      summary: Add a property. It takes the lowest free code.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody: &farmPropertyBody
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FarmPropertyRequest' }
      responses:
        '201': &farmPropertyResponse
          description: The property.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FarmProperty' }
        default: { $ref: '#/components/responses/Error' }
  /properties/{id}:
    put:
      operationId: renameFarmProperty
      summary: Rename a property.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody: *farmPropertyBody
      responses:
        '200': *farmPropertyResponse
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteFarmProperty
      summary: Delete a property. Its transactions keep their category.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /transactions/{id}/annotation:
    get:
      operationId: getTransactionAnnotation
      summary: Get a transaction's annotation, or a suggestion for it, with the properties to choose from.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses: &annotationResponses
        '200':
          description: The state of the annotation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnnotationDetail' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: setTransactionAnnotation
      summary: Create or replace a transaction's annotation. The ledger does not change.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Annotation' }
      responses: *annotationResponses
    delete:
      operationId: deleteTransactionAnnotation
      summary: Remove a transaction's annotation, if it has one.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses: *annotationResponses
  /cash-book:
    get:
      operationId: getCashBook
      summary: Total up to 366 days by month, category and property.
      parameters:
        - $ref: '#/components/parameters/CashBookFrom'
        - $ref: '#/components/parameters/CashBookTo'
      responses:
        '200':
          description: The totals.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CashBook' }
        default: { $ref: '#/components/responses/Error' }
  /cash-book/entries:
    get:
      operationId: listCashBookEntries
      summary: List the transactions of one category, newest first.
      parameters:
        - $ref: '#/components/parameters/CashBookFrom'
        - $ref: '#/components/parameters/CashBookTo'
        - name: category
          in: query
          required: true
          schema: { $ref: '#/components/schemas/CashBookCategory' }
          example: labour
        - { name: direction, in: query, schema: { $ref: '#/components/schemas/TransactionDirection' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of transactions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TransactionPage' }
        default: { $ref: '#/components/responses/Error' }
  /cash-book/unclassified:
    get:
      operationId: listUnclassifiedCounterparties
      summary: Group a period's unclassified transactions by counterparty and direction.
      parameters:
        - $ref: '#/components/parameters/CashBookFrom'
        - $ref: '#/components/parameters/CashBookTo'
      responses:
        '200':
          description: The 50 groups with the largest amounts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnclassifiedOverview' }
        default: { $ref: '#/components/responses/Error' }
  /cash-book/classifications:
    post:
      operationId: classifyCounterparty
      summary: Annotate a period's unclassified transactions that share one transaction's counterparty and direction.
      x-long-running: true
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CounterpartyClassificationRequest' }
      responses:
        '200':
          description: The number of transactions annotated.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CounterpartyClassificationResult' }
        default: { $ref: '#/components/responses/Error' }
  /cash-book/csv:
    get:
      operationId: exportCashBook
      summary: Stream the farm's completed transactions as a draft of LCDPR record Q100, by completion time.
      x-long-running: true
      parameters:
        - $ref: '#/components/parameters/CashBookFrom'
        - $ref: '#/components/parameters/CashBookTo'
      responses:
        '200':
          description: UTF-8 with a byte order mark, semicolons and decimal commas.
          content:
            text/csv:
              schema: { type: string, format: binary }
              example: |
                DATA;COD_IMOVEL;COD_CONTA;NUM_DOC;TIPO_DOC;HIST;ID_PARTIC;TIPO_LANC;VL_ENTRADA;VL_SAIDA;SLD_FIN;NAT_SLD_FIN
                07012027;001;001;4821;1;Venda de gado - Frigorífico Vale Azul;12345678000195;1;86400,00;0,00;86400,00;P
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    CashBookFrom:
      name: from
      in: query
      required: true
      description: Inclusive.
      schema: { type: string, format: date }
      example: '2026-07-01'
    CashBookTo:
      name: to
      in: query
      required: true
      description: Inclusive.
      schema: { type: string, format: date }
      example: '2027-06-30'
  schemas:
    FarmPropertyRequest:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { type: string, maxLength: 60 }
      example: { name: Fazenda Santa Luzia }
    FarmProperty:
      type: object
      required: [id, code, name]
      properties:
        id: { type: string, format: uuid }
        code: { type: string, description: COD_IMOVEL in the export. }
        name: { type: string }
      example: *farmProperty
    AnnotationCategory:
      type: string
      enum:
        [
          cattle_sale,
          grain_sale,
          feed,
          seed_fertilizer,
          veterinary,
          fuel,
          labour,
          machinery,
          lease,
          taxes,
          personal,
          own_transfer,
          other,
        ]
    CashBookCategory:
      type: string
      description: An AnnotationCategory, or one that the server derives from the transaction.
      enum:
        [
          cattle_sale,
          grain_sale,
          feed,
          seed_fertilizer,
          veterinary,
          fuel,
          labour,
          machinery,
          lease,
          taxes,
          personal,
          own_transfer,
          other,
          investment,
          consortium,
          hedge,
          reversal,
          unclassified,
        ]
    AnnotationDocumentType: { type: string, enum: [nota_fiscal, invoice, receipt, contract, payroll, other] }
    Annotation:
      type: object
      additionalProperties: false
      required: [category]
      properties:
        category: { $ref: '#/components/schemas/AnnotationCategory' }
        propertyId: { type: string, format: uuid }
        documentType: { $ref: '#/components/schemas/AnnotationDocumentType' }
        documentNumber: { type: string, maxLength: 60 }
        counterpartyTaxId:
          type: string
          maxLength: 40
          description: As typed. The export uses it when the transaction's own is masked or absent.
      example: &annotation
        category: labour
        propertyId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a0901
        documentType: receipt
        documentNumber: '118'
    AnnotationSuggestion:
      type: object
      description: From the latest annotation of the same counterparty and direction.
      required: [category]
      properties:
        category: { $ref: '#/components/schemas/AnnotationCategory' }
        propertyId: { type: string, format: uuid }
    AnnotationDetail:
      type: object
      required: [properties, isTaxIdMissing]
      properties:
        annotation: { $ref: '#/components/schemas/Annotation' }
        suggestion: { $ref: '#/components/schemas/AnnotationSuggestion' }
        properties: { type: array, items: { $ref: '#/components/schemas/FarmProperty' } }
        isTaxIdMissing: { type: boolean, description: The transaction's counterparty tax ID is masked or absent. }
      example: { annotation: *annotation, properties: *farmProperties, isTaxIdMissing: true }
    FarmResult:
      type: object
      required: [revenueCents, costCents, resultCents]
      properties:
        revenueCents: { $ref: '#/components/schemas/Cents' }
        costCents: { $ref: '#/components/schemas/Cents' }
        resultCents: { $ref: '#/components/schemas/Cents' }
    CashBookMonth:
      type: object
      required: [startDate, totals]
      properties:
        startDate: { type: string, format: date }
        totals: { $ref: '#/components/schemas/FarmResult' }
    CashBookProperty:
      type: object
      required: [totals]
      properties:
        name: { type: string, description: Absent for the transactions with no property. }
        totals: { $ref: '#/components/schemas/FarmResult' }
    CashBookCategoryTotals:
      type: object
      required: [category, isInResult, entryCount, inCount, inCents, outCents]
      properties:
        category: { $ref: '#/components/schemas/CashBookCategory' }
        isInResult: { type: boolean }
        entryCount: { type: integer }
        inCount: { type: integer, description: How many of the entries are credits. }
        inCents: { $ref: '#/components/schemas/Cents' }
        outCents: { $ref: '#/components/schemas/Cents' }
    CashBook:
      type: object
      description: '`categories` and `unclassified` add up to the totals of the statement.'
      required: [totals, months, categories, properties, unclassified]
      properties:
        totals: { $ref: '#/components/schemas/FarmResult' }
        months: { type: array, items: { $ref: '#/components/schemas/CashBookMonth' } }
        categories: { type: array, items: { $ref: '#/components/schemas/CashBookCategoryTotals' } }
        properties: { type: array, items: { $ref: '#/components/schemas/CashBookProperty' } }
        unclassified: { $ref: '#/components/schemas/CashBookCategoryTotals' }
      example:
        totals: &farmResult { revenueCents: 8640000, costCents: 1275000, resultCents: 7365000 }
        months:
          - { startDate: '2026-12-01', totals: { revenueCents: 0, costCents: 1275000, resultCents: -1275000 } }
          - { startDate: '2027-01-01', totals: { revenueCents: 8640000, costCents: 0, resultCents: 8640000 } }
        categories:
          - { category: cattle_sale, isInResult: true, entryCount: 1, inCount: 1, inCents: 8640000, outCents: 0 }
          - { category: feed, isInResult: true, entryCount: 1, inCount: 0, inCents: 0, outCents: 1275000 }
        properties: [{ name: Fazenda Santa Luzia, totals: *farmResult }]
        unclassified:
          { category: unclassified, isInResult: false, entryCount: 1, inCount: 0, inCents: 0, outCents: 280000 }
    UnclassifiedCounterparty:
      type: object
      required: [transactionId, name, description, entryCount, amountCents]
      properties:
        transactionId: { type: string, format: uuid, description: The group's latest transaction. }
        name: { type: string }
        description: { type: string, description: Of the latest transaction. }
        entryCount: { type: integer }
        amountCents: { $ref: '#/components/schemas/Cents' }
        suggestion: { $ref: '#/components/schemas/AnnotationSuggestion' }
    UnclassifiedOverview:
      type: object
      required: [entryCount, counterparties, properties]
      properties:
        entryCount: { type: integer, description: 'Of every group, listed or not.' }
        counterparties: { type: array, items: { $ref: '#/components/schemas/UnclassifiedCounterparty' } }
        properties: { type: array, items: { $ref: '#/components/schemas/FarmProperty' } }
      example:
        entryCount: 1
        counterparties:
          - transactionId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a94e2
            name: Jonas Ribeiro
            description: Conserto da cerca
            entryCount: 1
            amountCents: -280000
            suggestion: { category: labour }
        properties: *farmProperties
    CounterpartyClassificationRequest:
      type: object
      additionalProperties: false
      required: [transactionId, from, to, category]
      properties:
        transactionId: { type: string, format: uuid }
        from: { type: string, format: date }
        to: { type: string, format: date }
        category: { $ref: '#/components/schemas/AnnotationCategory' }
        propertyId: { type: string, format: uuid }
      example:
        { transactionId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a94e2, from: '2026-07-01', to: '2027-06-30', category: labour }
    CounterpartyClassificationResult:
      type: object
      required: [entryCount]
      properties:
        entryCount: { type: integer, format: int64 }
      example: { entryCount: 1 }
