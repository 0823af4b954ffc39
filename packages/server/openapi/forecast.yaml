paths:
  /forecast:
    get:
      operationId: getForecast
      summary: Project the balance from today, with every known future movement and planned entry.
      parameters:
        - {
            name: monthCount,
            in: query,
            required: true,
            schema: { type: integer, minimum: 1, maximum: 12 },
            example: 6,
          }
      responses:
        '200':
          description: The projection.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Forecast' }
        default: { $ref: '#/components/responses/Error' }
  /forecast/preview:
    get:
      operationId: previewForecast
      summary: Find the first negative period that the next 12 months would have with a new quota or a locked investment.
      parameters:
        - name: groupId
          in: query
          description: Adds every instalment of a quota bought today.
          schema: { type: string, format: uuid }
        - name: debitCents
          in: query
          description: Adds a debit today.
          schema: { $ref: '#/components/schemas/PositiveCents' }
        - name: untilDate
          in: query
          description: The day on which the debit is available again. Only earlier days are examined.
          schema: { type: string, format: date }
      responses:
        '200':
          description: The result. Nothing is stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ForecastPreview' }
        default: { $ref: '#/components/responses/Error' }
  /planned-entries:
    post:
      operationId: createPlannedEntry
      summary: Add a planned entry to the forecast. It never moves money.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody: &plannedEntryBody
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlannedEntryRequest' }
      responses:
        '201': &plannedEntryResponse
          description: The planned entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlannedEntry' }
        default: { $ref: '#/components/responses/Error' }
  /planned-entries/{id}:
    put:
      operationId: updatePlannedEntry
      summary: Replace a planned entry.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody: *plannedEntryBody
      responses:
        '200': *plannedEntryResponse
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePlannedEntry
      summary: Delete a planned entry.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PlannedEntryRequest:
      type: object
      additionalProperties: false
      required: [description, direction, amountCents, startDate]
      properties:
        description: { type: string, maxLength: 60 }
        direction: { $ref: '#/components/schemas/TransactionDirection' }
        amountCents: { $ref: '#/components/schemas/PositiveCents' }
        startDate: { type: string, format: date, description: The first or only occurrence. }
        isMonthly: { type: boolean }
        endDate: { type: string, format: date, description: 'Inclusive. Optional, and used only with isMonthly.' }
      example: { description: Adubo da safrinha, direction: out, amountCents: 9450000, startDate: '2027-02-02' }
    PlannedEntry:
      type: object
      required: [id, description, direction, amountCents, startDate, isMonthly]
      properties:
        id: { type: string, format: uuid }
        description: { type: string }
        direction: { $ref: '#/components/schemas/TransactionDirection' }
        amountCents: { $ref: '#/components/schemas/PositiveCents' }
        startDate: { type: string, format: date }
        isMonthly: { type: boolean }
        endDate: { type: string, format: date }
        nextDate: { type: string, format: date, description: Absent when every occurrence is in the past. }
      example: &plannedEntry
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a0911
        description: Adubo da safrinha
        direction: out
        amountCents: 9450000
        startDate: '2027-01-12'
        isMonthly: false
        nextDate: '2027-01-12'
    ForecastMovementKind: { type: string, enum: [instalment, quota_refund, sale_proceeds, hedge, receivable, planned] }
    ForecastMovement:
      type: object
      required: [kind, date, amountCents, title, isEstimate]
      properties:
        kind: { $ref: '#/components/schemas/ForecastMovementKind' }
        date: { type: string, format: date, description: Today for a movement that is late. }
        amountCents: { $ref: '#/components/schemas/Cents' }
        title: { type: string }
        detail: { type: string }
        isEstimate: { type: boolean }
        link: { type: string, description: 'The app path of the quota, order or hedge.' }
        plannedEntryId: { type: string, format: uuid }
    ForecastNegativePeriod:
      type: object
      required: [startDate, lowestBalanceCents]
      properties:
        startDate: { type: string, format: date }
        lowestBalanceCents: { $ref: '#/components/schemas/Cents' }
        recoveryDate:
          { type: string, format: date, description: 'The first day that is not negative, if there is one.' }
    Forecast:
      type: object
      required:
        [
          startDate,
          endDate,
          balanceCents,
          dailyBalancesCents,
          lowestBalanceCents,
          lowestBalanceDate,
          negativePeriods,
          movements,
          plannedEntries,
        ]
      properties:
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        balanceCents: { $ref: '#/components/schemas/Cents' }
        dailyBalancesCents:
          type: array
          description: The balance at the end of each day from startDate to endDate.
          items: { $ref: '#/components/schemas/Cents' }
        lowestBalanceCents: { $ref: '#/components/schemas/Cents' }
        lowestBalanceDate: { type: string, format: date }
        negativePeriods: { type: array, items: { $ref: '#/components/schemas/ForecastNegativePeriod' } }
        movements: { type: array, items: { $ref: '#/components/schemas/ForecastMovement' } }
        plannedEntries:
          type: array
          description: Every planned entry, also those with no occurrence before endDate.
          items: { $ref: '#/components/schemas/PlannedEntry' }
      example:
        startDate: '2027-01-08'
        endDate: '2027-01-16'
        balanceCents: 18152055
        dailyBalancesCents: [18152055, 18152055, 18152055, 18152055, 8702055, 8702055, 8702055, 8585055, 8585055]
        lowestBalanceCents: 8585055
        lowestBalanceDate: '2027-01-15'
        negativePeriods: []
        movements:
          - kind: planned
            date: '2027-01-12'
            amountCents: -9450000
            title: Adubo da safrinha
            isEstimate: false
            plannedEntryId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a0911
          - kind: instalment
            date: '2027-01-15'
            amountCents: -117000
            title: Gado 100
            detail: Parcela 19 de 100, cota 7
            isEstimate: false
            link: quotas/019b9d7e-52c1-7a40-8f3e-6d1c0b7a0912
        plannedEntries: [*plannedEntry]
    ForecastPreview:
      type: object
      properties:
        negativePeriod: { $ref: '#/components/schemas/ForecastNegativePeriod' }
      example: { negativePeriod: { startDate: '2027-04-10', lowestBalanceCents: -2368945, recoveryDate: '2027-05-31' } }
