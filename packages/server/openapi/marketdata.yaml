paths:
  /fx-rates:
    get:
      operationId: listFxRates
      summary: List the stored PTAX selling rates of the dollar and the euro. The rate source is never called.
      responses:
        '200':
          description: The 30 days that end at each currency's last stored rate, newest first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/FxRate' } }
              example:
                - { base: USD, quote: BRL, rate: '5.412', date: '2027-01-07' }
                - { base: EUR, quote: BRL, rate: '6.3048', date: '2027-01-07' }
                - { base: USD, quote: BRL, rate: '5.3894', date: '2027-01-06' }
                - { base: EUR, quote: BRL, rate: '6.3162', date: '2027-01-06' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    MarketSymbol: { type: string, enum: [USD, EUR, cattle, soy, corn, coffee] }
    FxRate:
      type: object
      required: [base, quote, rate, date]
      properties:
        base: { type: string }
        quote: { type: string }
        rate: { $ref: '#/components/schemas/Decimal' }
        date: { type: string, format: date }
    ReferencePrice:
      type: object
      description: The last stored price of a symbol in BRL per unit, and its change from the one before.
      required: [symbol, price, date, changePct, isOutdated]
      properties:
        symbol: { $ref: '#/components/schemas/MarketSymbol' }
        price: { $ref: '#/components/schemas/Decimal' }
        date: { type: string, format: date }
        changePct: { $ref: '#/components/schemas/Decimal' }
        isOutdated: { type: boolean, description: The price is older than the previous business day. }
