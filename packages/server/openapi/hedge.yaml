paths:
  /hedge-overview:
    get:
      operationId: getHedgeOverview
      summary: Get everything on Hedge & FX in one round trip.
      responses:
        '200':
          description: Reference prices and the customer's open requests and contracts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HedgeOverview' }
        default: { $ref: '#/components/responses/Error' }
  /hedge-maturities:
    get:
      operationId: getHedgeMaturities
      summary: Get the maturities and target months that a request made today can have.
      responses:
        '200':
          description: The allowed maturities.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HedgeMaturities' }
        default: { $ref: '#/components/responses/Error' }
  /hedges/preview:
    post:
      operationId: previewHedge
      summary: Apply every rule of a request, and calculate its quantity and maturity, without storing it.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HedgeInput' }
      responses:
        '200':
          description: What the review shows.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HedgePreview' }
        default: { $ref: '#/components/responses/Error' }
  /hedges:
    get:
      operationId: listHedges
      summary: List all of the customer's requests and contracts, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HedgePage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createHedge
      summary: Ask an advisor for a quote. Refusals include `hedge_receivable_outstanding`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HedgeInput' }
      responses:
        '201':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HedgeRequest' }
              example: &requestedHedge
                id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9701
                kind: commodity
                underlying: cattle
                quantity: '3300'
                unit: arroba
                direction: sell
                maturity: '2027-05-31'
                fixingDate: '2027-05-28'
                status: requested
                requestedAt: '2027-01-08T12:50:00Z'
        default: { $ref: '#/components/responses/Error' }
  /hedges/{id}:
    get:
      operationId: getHedge
      summary: Get a request with its current quote and its result. The app polls it.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HedgeRequest' }
              example: &quotedHedge
                <<: *requestedHedge
                status: quoted
                quote:
                  id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9702
                  hedgeRequestId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9701
                  price: '330'
                  lockedPrice: '330'
                  lockedValueCents: 108900000
                  createdAt: '2027-01-08T12:57:00Z'
                  expiresAt: '2027-01-08T13:12:00Z'
                  scenarios:
                    - { changePct: '-20', marketPrice: '264', marketValueCents: 87120000, resultCents: 21780000 }
                    - { changePct: '-10', marketPrice: '297', marketValueCents: 98010000, resultCents: 10890000 }
                    - { changePct: '10', marketPrice: '363', marketValueCents: 119790000, resultCents: -10890000 }
                    - { changePct: '20', marketPrice: '396', marketValueCents: 130680000, resultCents: -21780000 }
        default: { $ref: '#/components/responses/Error' }
  /hedges/{id}/cancel:
    post:
      operationId: cancelHedge
      summary: Cancel a request that has not been accepted.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The cancelled request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HedgeRequest' }
              example: { <<: *requestedHedge, status: cancelled, closedAt: '2027-01-08T13:00:00Z' }
        default: { $ref: '#/components/responses/Error' }
  /hedges/{id}/requote:
    post:
      operationId: requoteHedge
      summary: Return an expired request to the advisors' queue.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The request, waiting for a new quote.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HedgeRequest' }
              example: *requestedHedge
        default: { $ref: '#/components/responses/Error' }
  /quotes/{id}/accept:
    post:
      operationId: acceptHedgeQuote
      summary: Accept a quote strictly before `expiresAt`. Refusals include `quote_expired` and `quote_replaced`.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                isRiskAcknowledged: { type: boolean, description: Must be true. }
            example: { isRiskAcknowledged: true }
      responses:
        '200':
          description: The contract.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HedgeRequest' }
              example:
                <<: *quotedHedge
                status: accepted
                acceptedAt: '2027-01-08T13:00:00Z'
                result: { marketPrice: '322.5', date: '2027-01-07', amountCents: 2475000 }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    HedgeKind: { type: string, enum: [commodity, ndf, swap] }
    HedgeUnderlying: { type: string, enum: [cattle, soy, corn, coffee, USD] }
    HedgeUnit: { type: string, enum: [arroba, bag, USD], description: An arroba is 15 kg and a bag is 60 kg. }
    HedgeDirection: { type: string, enum: [sell, buy] }
    HedgeStatus: { type: string, enum: [requested, quoted, accepted, expired, settled, cancelled] }
    HedgeInput:
      type: object
      description: >-
        Give `quantity` or, for a commodity, `productionSize` (head or hectares), `productionYield`
        (arrobas per head or bags per hectare) and `sharePct`. Give `maturity` or `targetMonth`.
        `unit` follows from `underlying`, and is checked when present.
      additionalProperties: false
      required: [kind, underlying, direction]
      properties:
        kind: { $ref: '#/components/schemas/HedgeKind' }
        underlying: { $ref: '#/components/schemas/HedgeUnderlying' }
        direction: { $ref: '#/components/schemas/HedgeDirection' }
        quantity: { $ref: '#/components/schemas/Decimal' }
        unit: { $ref: '#/components/schemas/HedgeUnit' }
        productionSize: { $ref: '#/components/schemas/Decimal' }
        productionYield: { $ref: '#/components/schemas/Decimal' }
        sharePct: { $ref: '#/components/schemas/Decimal' }
        maturity: { type: string, format: date }
        targetMonth: { type: string, maxLength: 7, description: YYYY-MM. It matures on its last business day. }
      example:
        { kind: commodity, underlying: cattle, direction: sell, quantity: '3300', unit: arroba, targetMonth: 2027-05 }
    HedgePreview:
      type: object
      required: [kind, underlying, quantity, unit, direction, maturity, fixingDate]
      properties:
        kind: { $ref: '#/components/schemas/HedgeKind' }
        underlying: { $ref: '#/components/schemas/HedgeUnderlying' }
        quantity: { $ref: '#/components/schemas/Decimal' }
        unit: { $ref: '#/components/schemas/HedgeUnit' }
        direction: { $ref: '#/components/schemas/HedgeDirection' }
        maturity: { type: string, format: date }
        fixingDate: { type: string, format: date }
        referenceValueCents:
          type: integer
          format: int64
          description: The quantity at the last reference price. Absent when none is stored.
      example:
        kind: commodity
        underlying: cattle
        quantity: '3300'
        unit: arroba
        direction: sell
        maturity: '2027-05-31'
        fixingDate: '2027-05-28'
        referenceValueCents: 106425000
    HedgeScenario:
      type: object
      description: The outcome if the fixing is `changePct` away from the locked price.
      required: [changePct, marketPrice, marketValueCents, resultCents]
      properties:
        changePct: { $ref: '#/components/schemas/Decimal' }
        marketPrice: { $ref: '#/components/schemas/Decimal' }
        marketValueCents: { $ref: '#/components/schemas/Cents' }
        resultCents: { $ref: '#/components/schemas/Cents' }
    HedgeQuote:
      type: object
      description: >-
        `price` is BRL per unit or, for a swap, a fixed percentage a year. `lockedPrice` is the fixing at
        which the result is zero. Only a swap has `initialPtax` and `businessDayCount`.
      required: [id, hedgeRequestId, price, lockedPrice, lockedValueCents, createdAt, expiresAt, scenarios]
      properties:
        id: { type: string, format: uuid }
        hedgeRequestId: { type: string, format: uuid }
        price: { $ref: '#/components/schemas/Decimal' }
        lockedPrice: { $ref: '#/components/schemas/Decimal' }
        lockedValueCents: { $ref: '#/components/schemas/Cents' }
        initialPtax: { $ref: '#/components/schemas/Decimal' }
        businessDayCount: { type: integer }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
        scenarios: { type: array, items: { $ref: '#/components/schemas/HedgeScenario' } }
    HedgeResult:
      type: object
      description: >-
        A contract's result before tax: at the last reference price while it is accepted, and at the
        fixing once it is settled. A positive amount credits the customer.
      required: [marketPrice, date, amountCents]
      properties:
        marketPrice: { $ref: '#/components/schemas/Decimal' }
        date: { type: string, format: date }
        amountCents: { $ref: '#/components/schemas/Cents' }
    HedgeRequest:
      type: object
      required: [id, kind, underlying, quantity, unit, direction, maturity, fixingDate, status, requestedAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/HedgeKind' }
        underlying: { $ref: '#/components/schemas/HedgeUnderlying' }
        quantity: { $ref: '#/components/schemas/Decimal' }
        unit: { $ref: '#/components/schemas/HedgeUnit' }
        direction: { $ref: '#/components/schemas/HedgeDirection' }
        maturity: { type: string, format: date }
        fixingDate: { type: string, format: date, description: The date of the price that settles the contract. }
        status: { $ref: '#/components/schemas/HedgeStatus' }
        requestedAt: { type: string, format: date-time }
        acceptedAt: { type: string, format: date-time }
        closedAt: { type: string, format: date-time, description: When it was settled or cancelled. }
        declineReason: { type: string, description: Present when an advisor cancelled it. }
        quote: { $ref: '#/components/schemas/HedgeQuote' }
        result: { $ref: '#/components/schemas/HedgeResult' }
        transactionId: { type: string, format: uuid, description: 'The settlement, if it moved money.' }
        receivableCents:
          type: integer
          format: int64
          description: The part of a loss that the balance did not cover at settlement.
    HedgePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HedgeRequest' } }
        nextCursor: { type: string, nullable: true, x-go-type-skip-optional-pointer: false }
      example: { items: [*quotedHedge], nextCursor: null }
    HedgeOverview:
      type: object
      required: [referencePrices, dollarHistory, openHedges, receivableCents]
      properties:
        referencePrices: { type: array, items: { $ref: '#/components/schemas/ReferencePrice' } }
        dollarHistory:
          type: array
          description: The 30 days that end at the last stored rate, newest first.
          items: { $ref: '#/components/schemas/FxRate' }
        openHedges: { type: array, items: { $ref: '#/components/schemas/HedgeRequest' } }
        receivableCents: { $ref: '#/components/schemas/Cents' }
      example:
        referencePrices:
          - { symbol: USD, price: '5.412', date: '2027-01-07', changePct: '0.42', isOutdated: false }
          - { symbol: EUR, price: '6.3048', date: '2027-01-07', changePct: '-0.18', isOutdated: false }
          - { symbol: cattle, price: '322.5', date: '2027-01-07', changePct: '0.8', isOutdated: false }
          - { symbol: soy, price: '131.4', date: '2027-01-07', changePct: '-0.3', isOutdated: false }
          - { symbol: corn, price: '68.9', date: '2027-01-07', changePct: '1.1', isOutdated: false }
          - { symbol: coffee, price: '1985', date: '2027-01-07', changePct: '-1.4', isOutdated: false }
        dollarHistory:
          - { base: USD, quote: BRL, rate: '5.412', date: '2027-01-07' }
          - { base: USD, quote: BRL, rate: '5.3894', date: '2027-01-06' }
          - { base: USD, quote: BRL, rate: '5.3971', date: '2027-01-05' }
          - { base: USD, quote: BRL, rate: '5.3655', date: '2027-01-04' }
        openHedges: [*quotedHedge]
        receivableCents: 0
    HedgeTargetMonth:
      type: object
      required: [month, maturity]
      properties:
        month: { type: string, description: YYYY-MM. }
        maturity: { type: string, format: date }
    HedgeMaturities:
      type: object
      required: [earliest, latest, targetMonths]
      properties:
        earliest: { type: string, format: date }
        latest: { type: string, format: date }
        targetMonths: { type: array, items: { $ref: '#/components/schemas/HedgeTargetMonth' } }
      example:
        earliest: '2027-01-12'
        latest: '2029-01-31'
        targetMonths:
          - { month: 2027-04, maturity: '2027-04-30' }
          - { month: 2027-05, maturity: '2027-05-31' }
