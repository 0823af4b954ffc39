paths:
  /account:
    get:
      operationId: getAccount
      summary: Get the customer's account and balance.
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }
  /home:
    get:
      operationId: getHome
      summary: Get everything on Home in one round trip.
      responses:
        '200':
          description: The Home summary.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Home' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Account:
      type: object
      required: [id, customerId, branch, number, balanceCents, receivableCents, currency, updatedAt]
      properties:
        id: { type: string, format: uuid }
        customerId: { type: string, format: uuid }
        branch: { type: string }
        number: { type: string }
        balanceCents: { $ref: '#/components/schemas/Cents' }
        receivableCents: { $ref: '#/components/schemas/Cents' }
        currency: { type: string, enum: [BRL] }
        updatedAt: { type: string, format: date-time }
      example: &account
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9403
        customerId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9402
        branch: '0001'
        number: 100001-2
        balanceCents: 18432055
        receivableCents: 0
        currency: BRL
        updatedAt: '2027-01-08T12:41:07Z'
    ActionItem:
      type: object
      description: Something that waits for the customer. Its texts hold no amount, since Home can hide amounts.
      required: [category, tone, title, subtitle, link]
      properties:
        category: { $ref: '#/components/schemas/NotificationCategory' }
        tone: { type: string, enum: [accent, warning, negative] }
        title: { type: string }
        subtitle: { type: string }
        amountCents: { $ref: '#/components/schemas/Cents' }
        link: { type: string, description: The app path of the subject. }
    Home:
      type: object
      required: [customer, account, dailyBalancesCents, recentTransactions, actionItems, unreadNotificationCount]
      properties:
        customer: { $ref: '#/components/schemas/SessionCustomer' }
        account: { $ref: '#/components/schemas/Account' }
        dailyBalancesCents:
          type: array
          description: The closing balance of 31 days, oldest first, ending with the current balance.
          items: { $ref: '#/components/schemas/Cents' }
        recentTransactions: { type: array, items: { $ref: '#/components/schemas/Transaction' } }
        actionItems: { type: array, items: { $ref: '#/components/schemas/ActionItem' } }
        unreadNotificationCount: { type: integer }
      example:
        customer:
          id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9402
          taxId: '12345678909'
          kind: individual
          legalName: Marta Albuquerque
          status: active
        account: *account
        dailyBalancesCents: [12184055, 14250000, 13400000, 18712055, 18432055]
        recentTransactions:
          - id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a94e2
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
        actionItems: []
        unreadNotificationCount: 1
