paths:
  /products:
    get:
      operationId: listInvestmentProducts
      summary: List the investment products that are open for purchase, lowest risk first.
      responses:
        '200':
          description: The whole catalogue.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvestmentCatalogue' }
        default: { $ref: '#/components/responses/Error' }
  /products/{id}:
    get:
      operationId: getInvestmentProduct
      summary: Get an investment product with its price history.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The product.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvestmentProductDetail' }
        default: { $ref: '#/components/responses/Error' }
  /portfolio:
    get:
      operationId: getPortfolio
      summary: Get the customer's positions, allocation, value history and unfinished orders.
      responses:
        '200':
          description: The portfolio.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Portfolio' }
        default: { $ref: '#/components/responses/Error' }
  /positions/{id}:
    get:
      operationId: getInvestmentPosition
      summary: Get a position with its lots.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The position. It has no lots once everything is sold.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvestmentPositionDetail' }
        default: { $ref: '#/components/responses/Error' }
  /orders/preview:
    post:
      operationId: previewOrder
      summary: Apply every order rule except the risk acknowledgement, without placing the order.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderRequest' }
      responses:
        '200':
          description: What the review shows.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderPreview' }
        default: { $ref: '#/components/responses/Error' }
  /orders:
    get:
      operationId: listOrders
      summary: List the customer's orders, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of orders.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: placeOrder
      summary: >-
        Buy or sell. Refusals include `investor_profile_required`, `risk_acknowledgement_required`,
        `order_below_minimum`, `position_insufficient` and `position_locked`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderRequest' }
      responses:
        '201':
          description: The order. Fixed income is already filled.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}:
    get:
      operationId: getOrder
      summary: Get one order, with everything that its receipt shows.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/cancel:
    post:
      operationId: cancelOrder
      summary: Cancel an order on the day it was placed, before its price is published. A buy is refunded.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      responses:
        '200':
          description: The cancelled order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    InvestmentType: { type: string, enum: [fixed_income, fund, stock] }
    InvestmentInstrument: { type: string, enum: [cdb, lca, fund, stock] }
    InvestmentTaxation:
      type: string
      description: How this customer's gains are taxed.
      enum: [withheld, exempt, self_assessed]
    InvestmentPeriod: { type: string, enum: [six_months, one_year, all] }
    InvestmentHistory:
      type: array
      description: One series per chart period, oldest point first and ending today.
      items: { $ref: '#/components/schemas/InvestmentSeries' }
    InvestmentSeries:
      type: object
      required: [period, points]
      properties:
        period: { $ref: '#/components/schemas/InvestmentPeriod' }
        points: { type: array, items: { $ref: '#/components/schemas/InvestmentPoint' } }
    InvestmentPoint:
      type: object
      description: A unit price or a market value at the end of a day, in reais.
      required: [date, value]
      properties:
        date: { type: string, format: date }
        value: { $ref: '#/components/schemas/Decimal' }
    InvestmentProduct:
      type: object
      required:
        [
          id,
          code,
          type,
          instrument,
          name,
          risk,
          minCents,
          liquidity,
          settlementDays,
          lockMonths,
          taxation,
          unitPrice,
          pricedAt,
          isOpen,
          exceedsProfile,
        ]
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        type: { $ref: '#/components/schemas/InvestmentType' }
        instrument: { $ref: '#/components/schemas/InvestmentInstrument' }
        name: { type: string }
        risk: { type: integer, minimum: 1, maximum: 5 }
        minCents: { $ref: '#/components/schemas/Cents' }
        liquidity: { type: string, description: A short label in the language of Accept-Language. }
        settlementDays: { type: integer, description: Business days from a sale to its payment. }
        lockMonths: { type: integer }
        taxation: { $ref: '#/components/schemas/InvestmentTaxation' }
        cdiPct: { $ref: '#/components/schemas/Decimal' }
        unitPrice: { $ref: '#/components/schemas/Decimal' }
        pricedAt: { type: string, format: date-time }
        yearReturnPct:
          description: Absent with less than a year of prices.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
          x-go-type-skip-optional-pointer: false
        isOpen: { type: boolean, description: A closed product can only be sold. }
        exceedsProfile: { type: boolean, description: False for a customer with no profile. }
      example: &investmentProduct
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9601
        code: FCAGRO
        type: fund
        instrument: fund
        name: Fundo Crédito Agro
        risk: 3
        minCents: 100000
        liquidity: D+30
        settlementDays: 30
        lockMonths: 0
        taxation: withheld
        unitPrice: '2.5'
        pricedAt: '2027-01-07T20:00:00Z'
        yearReturnPct: '15.21'
        isOpen: true
        exceedsProfile: false
    InvestmentCatalogue:
      type: object
      required: [products]
      properties:
        investorProfile: { $ref: '#/components/schemas/InvestorProfile' }
        products: { type: array, items: { $ref: '#/components/schemas/InvestmentProduct' } }
      example: { investorProfile: moderate, products: [*investmentProduct] }
    InvestmentProductDetail:
      type: object
      required: [product, history]
      properties:
        investorProfile: { $ref: '#/components/schemas/InvestorProfile' }
        product: { $ref: '#/components/schemas/InvestmentProduct' }
        history: { $ref: '#/components/schemas/InvestmentHistory' }
      example:
        investorProfile: moderate
        product: *investmentProduct
        history:
          - period: six_months
            points: [{ date: '2026-07-08', value: '2.33' }, { date: '2027-01-08', value: '2.5' }]
          - period: one_year
            points: &investmentPricePoints
              - { date: '2026-01-08', value: '2.17' }
              - { date: '2026-07-08', value: '2.33' }
              - { date: '2027-01-08', value: '2.5' }
          - { period: all, points: *investmentPricePoints }
    InvestmentPosition:
      type: object
      required: [id, customerId, productId, product, quantity, costCents, marketValueCents, gainCents]
      properties:
        id: { type: string, format: uuid }
        customerId: { type: string, format: uuid }
        productId: { type: string, format: uuid }
        product: { $ref: '#/components/schemas/InvestmentProduct' }
        quantity: { $ref: '#/components/schemas/Decimal' }
        costCents: { $ref: '#/components/schemas/Cents' }
        marketValueCents: { $ref: '#/components/schemas/Cents' }
        gainCents: { $ref: '#/components/schemas/Cents' }
      example: &investmentPosition
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9602
        customerId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9402
        productId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9601
        product: *investmentProduct
        quantity: '20000'
        costCents: 4660000
        marketValueCents: 5000000
        gainCents: 340000
    InvestmentLot:
      type: object
      description: What remains of one purchase.
      required: [id, purchasedAt, quantity, costCents, marketValueCents, isLocked]
      properties:
        id: { type: string, format: uuid }
        purchasedAt: { type: string, format: date-time }
        quantity: { $ref: '#/components/schemas/Decimal' }
        costCents: { $ref: '#/components/schemas/Cents' }
        marketValueCents: { $ref: '#/components/schemas/Cents' }
        releaseDate: { type: string, format: date }
        isLocked: { type: boolean }
    InvestmentPositionDetail:
      type: object
      description: '`availableCents` is the market value that is neither locked nor reserved by open sell orders.'
      required: [position, availableCents, reservedCents, lots, history]
      properties:
        position: { $ref: '#/components/schemas/InvestmentPosition' }
        availableCents: { $ref: '#/components/schemas/Cents' }
        reservedCents: { $ref: '#/components/schemas/Cents' }
        lots: { type: array, items: { $ref: '#/components/schemas/InvestmentLot' } }
        history: { $ref: '#/components/schemas/InvestmentHistory' }
      example:
        position: *investmentPosition
        availableCents: 5000000
        reservedCents: 0
        lots:
          - id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9603
            purchasedAt: '2026-07-08T20:00:00Z'
            quantity: '20000'
            costCents: 4660000
            marketValueCents: 5000000
            isLocked: false
        history: &investmentValueHistory
          - period: six_months
            points: &investmentValuePoints
              - { date: '2026-07-08', value: '46600' }
              - { date: '2026-10-08', value: '48120' }
              - { date: '2027-01-08', value: '50000' }
          - { period: one_year, points: *investmentValuePoints }
          - { period: all, points: *investmentValuePoints }
    OrderSide: { type: string, enum: [buy, sell] }
    OrderStatus: { type: string, enum: [placed, filled, rejected, cancelled] }
    OrderRequest:
      type: object
      additionalProperties: false
      required: [productId, side]
      properties:
        productId: { type: string, format: uuid }
        side: { $ref: '#/components/schemas/OrderSide' }
        amountCents: { $ref: '#/components/schemas/PositiveCents' }
        sellAll: { type: boolean, description: 'Sells everything available, in place of `amountCents`.' }
        riskAcknowledged: { type: boolean, description: Required to buy a product that exceeds the profile. }
      example: { productId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9601, side: buy, amountCents: 500000 }
    OrderProceeds:
      type: object
      description: The taxes and payment of a sale.
      required: [iofCents, incomeTaxCents, netCents, paymentDate, isPaid]
      properties:
        iofCents: { $ref: '#/components/schemas/Cents' }
        incomeTaxCents: { $ref: '#/components/schemas/Cents' }
        netCents: { $ref: '#/components/schemas/Cents' }
        paymentDate: { type: string, format: date }
        isPaid: { type: boolean }
    OrderExecution:
      type: object
      description: How an order filled or, with `isEstimate`, would fill at the last price before it.
      required: [isEstimate, quantity, unitPrice, refundCents]
      properties:
        isEstimate: { type: boolean }
        quantity: { $ref: '#/components/schemas/Decimal' }
        unitPrice: { $ref: '#/components/schemas/Decimal' }
        refundCents: { $ref: '#/components/schemas/Cents' }
        releaseDate: { type: string, format: date, description: When a locked purchase can be sold. }
        proceeds: { $ref: '#/components/schemas/OrderProceeds' }
      example: &orderExecution { isEstimate: true, quantity: '2000', unitPrice: '2.5', refundCents: 0 }
    OrderPreview:
      type: object
      required: [product, side, amountCents, execution, investorProfile, requiresAcknowledgement]
      properties:
        product: { $ref: '#/components/schemas/InvestmentProduct' }
        side: { $ref: '#/components/schemas/OrderSide' }
        amountCents: { $ref: '#/components/schemas/Cents' }
        execution: { $ref: '#/components/schemas/OrderExecution' }
        investorProfile: { $ref: '#/components/schemas/InvestorProfile' }
        requiresAcknowledgement: { type: boolean }
      example:
        product: *investmentProduct
        side: buy
        amountCents: 500000
        execution: *orderExecution
        investorProfile: moderate
        requiresAcknowledgement: false
    Order:
      type: object
      description: >-
        `amountCents` is the debit of a buy or the gross value of a sale. A rejected or cancelled order
        has no `execution`.
      required: [id, productId, product, side, amountCents, status, isCancellable, createdAt]
      properties:
        id: { type: string, format: uuid }
        productId: { type: string, format: uuid }
        product: { $ref: '#/components/schemas/InvestmentProduct' }
        side: { $ref: '#/components/schemas/OrderSide' }
        amountCents: { $ref: '#/components/schemas/Cents' }
        status: { $ref: '#/components/schemas/OrderStatus' }
        execution: { $ref: '#/components/schemas/OrderExecution' }
        isCancellable: { type: boolean }
        transactionId: { type: string, format: uuid, description: The debit of a buy or the credit of a paid sale. }
        createdAt: { type: string, format: date-time }
        filledAt: { type: string, format: date-time }
      example: &investmentOrder
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9604
        productId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9601
        product: *investmentProduct
        side: buy
        amountCents: 500000
        status: placed
        execution: *orderExecution
        isCancellable: true
        transactionId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9605
        createdAt: '2027-01-08T12:41:07Z'
    OrderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Order' } }
        nextCursor: { type: string, nullable: true, x-go-type-skip-optional-pointer: false }
      example: { items: [*investmentOrder], nextCursor: null }
    PortfolioAllocation:
      type: object
      required: [type, pct]
      properties:
        type: { $ref: '#/components/schemas/InvestmentType' }
        pct: { $ref: '#/components/schemas/Decimal' }
    Portfolio:
      type: object
      required: [marketValueCents, gainCents, positions, allocations, history, openOrders]
      properties:
        investorProfile: { $ref: '#/components/schemas/InvestorProfile' }
        marketValueCents: { $ref: '#/components/schemas/Cents' }
        gainCents: { $ref: '#/components/schemas/Cents' }
        positions: { type: array, items: { $ref: '#/components/schemas/InvestmentPosition' } }
        allocations:
          type: array
          description: Whole percentages that total 100.
          items: { $ref: '#/components/schemas/PortfolioAllocation' }
        history: { $ref: '#/components/schemas/InvestmentHistory' }
        openOrders:
          type: array
          description: Orders that wait for a price or for payment, newest first.
          items: { $ref: '#/components/schemas/Order' }
      example:
        investorProfile: moderate
        marketValueCents: 5000000
        gainCents: 340000
        positions: [*investmentPosition]
        allocations: [{ type: fund, pct: '100' }]
        history: *investmentValueHistory
        openOrders: [*investmentOrder]
