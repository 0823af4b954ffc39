paths:
  /insurance:
    get:
      operationId: getInsuranceOverview
      summary: Get everything on the Insurance screen in one round trip.
      responses:
        '200':
          description: The overview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InsuranceOverview' }
        default: { $ref: '#/components/responses/Error' }
  /insurance/proposals:
    get:
      operationId: listInsuranceProposals
      summary: List every proposal and policy, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InsuranceProposalPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createInsuranceProposal
      summary: Submit a proposal for a quote, or save it as a draft.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InsuranceProposalRequest' }
      responses:
        '201':
          description: The new proposal.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InsuranceProposal' }
        default: { $ref: '#/components/responses/Error' }
  /insurance/proposals/{id}:
    get:
      operationId: getInsuranceProposal
      summary: Get a proposal with its quote and, once issued, its policy and claim notices.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The proposal.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InsuranceProposal' }
              example: &quotedInsuranceProposal
                id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a8001
                type: crop
                status: quoted
                title: Soybeans · 420 ha
                subtitle: Sorriso, MT
                fields: &cropInsuranceFields { crop: soy, hectares: '420', municipalityCode: '5107925' }
                fieldRows: &cropInsuranceFieldRows
                  - { label: Crop, value: Soybeans }
                  - { label: Planted area, value: 420 ha }
                  - { label: Municipality, value: 'Sorriso, MT' }
                premiumCents: 9450000
                quote: &cropInsuranceQuote
                  id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a8002
                  insurer: Campo Firme Seguros
                  coverageCents: 189000000
                  deductibleCents: 18900000
                  startDate: '2027-01-08'
                  endDate: '2027-07-07'
                  coveredRisks: [Seca, Granizo, Geada, Chuva excessiva]
                  validUntil: '2027-01-18'
                  isExpired: false
                  createdAt: '2027-01-08T12:10:00Z'
                createdAt: '2027-01-07T17:20:00Z'
                submittedAt: '2027-01-07T17:20:00Z'
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateInsuranceDraft
      summary: Replace the fields of a draft, and submit it unless `isDraft` is true.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InsuranceDraftRequest' }
      responses:
        '200':
          description: The updated proposal.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InsuranceProposal' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteInsuranceDraft
      summary: Delete a draft.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': { description: The draft is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /insurance/proposals/{id}/accept:
    post:
      operationId: acceptInsuranceQuote
      summary: Accept the quote and pay its premium. Refusals include `insurance_quote_expired`.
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
              required: [quoteId]
              properties:
                quoteId:
                  type: string
                  format: uuid
                  description: The `quote.id` that the customer reviewed. A replaced quote is refused.
            example: { quoteId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a8002 }
      responses:
        '200':
          description: The accepted proposal.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InsuranceProposal' }
              example:
                id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a8001
                type: crop
                status: accepted
                title: Soybeans · 420 ha
                subtitle: Sorriso, MT
                fields: *cropInsuranceFields
                fieldRows: *cropInsuranceFieldRows
                premiumCents: 9450000
                quote: *cropInsuranceQuote
                transactionId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a8003
                createdAt: '2027-01-07T17:20:00Z'
                submittedAt: '2027-01-07T17:20:00Z'
                acceptedAt: '2027-01-08T13:00:00Z'
        default: { $ref: '#/components/responses/Error' }
  /insurance/proposals/{id}/withdraw:
    post:
      operationId: withdrawInsuranceProposal
      summary: Withdraw a submitted or quoted proposal.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The proposal, declined with no `declineReason`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InsuranceProposal' }
              example:
                id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a8001
                type: crop
                status: declined
                title: Soybeans · 420 ha
                subtitle: Sorriso, MT
                fields: *cropInsuranceFields
                fieldRows: *cropInsuranceFieldRows
                premiumCents: null
                createdAt: '2027-01-07T17:20:00Z'
                submittedAt: '2027-01-07T17:20:00Z'
                declinedAt: '2027-01-08T13:00:00Z'
        default: { $ref: '#/components/responses/Error' }
  /insurance/proposals/{id}/resubmit:
    post:
      operationId: resubmitInsuranceProposal
      summary: Ask for a new quote after the last one expired.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The proposal, submitted again.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InsuranceProposal' }
        default: { $ref: '#/components/responses/Error' }
  /insurance/proposals/{id}/claims:
    post:
      operationId: createInsuranceClaim
      summary: Give notice of a loss under an issued policy.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InsuranceClaimRequest' }
      responses:
        '201':
          description: The notice, with its protocol number.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InsuranceClaim' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    InsuranceType: { type: string, enum: [crop, livestock, transport, machinery, life] }
    InsuranceStatus: { type: string, enum: [draft, submitted, quoted, accepted, issued, declined] }
    InsuranceCrop:
      { type: string, enum: [soy, corn, coffee, cotton, sugarcane, wheat, rice, beans, sorghum, fruit, other] }
    InsuranceFields:
      type: object
      additionalProperties: false
      description: >-
        Crop takes `crop`, `hectares` and `municipalityCode`; livestock, `headCount` and
        `averageValueCents`; machinery, `model`, `year` and `valueCents`; transport,
        `cargoValueCents` and `route`; life, `insuredAmountCents`. Only a draft may omit any.
      properties:
        crop: { $ref: '#/components/schemas/InsuranceCrop' }
        hectares: { $ref: '#/components/schemas/Decimal' }
        municipalityCode: { type: string, pattern: '^[0-9]{7}$', description: The IBGE code. }
        headCount: { type: integer, minimum: 1, maximum: 1000000 }
        averageValueCents: { $ref: '#/components/schemas/PositiveCents' }
        model: { type: string, maxLength: 80 }
        year: { type: integer, minimum: 1, maximum: 9999, description: From 1950 to next year. }
        valueCents: { $ref: '#/components/schemas/PositiveCents' }
        cargoValueCents: { $ref: '#/components/schemas/PositiveCents' }
        route: { type: string, maxLength: 80 }
        insuredAmountCents: { $ref: '#/components/schemas/PositiveCents' }
    InsuranceProposalRequest:
      type: object
      additionalProperties: false
      required: [type, fields]
      properties:
        type: { $ref: '#/components/schemas/InsuranceType' }
        fields: { $ref: '#/components/schemas/InsuranceFields' }
        isDraft: { type: boolean }
        renewedProposalId: { type: string, format: uuid, description: The issued proposal that this one renews. }
      example: { type: crop, fields: *cropInsuranceFields }
    InsuranceDraftRequest:
      type: object
      additionalProperties: false
      required: [fields]
      properties:
        fields: { $ref: '#/components/schemas/InsuranceFields' }
        isDraft: { type: boolean }
      example: { fields: *cropInsuranceFields }
    InsuranceFieldRow:
      type: object
      description: A filled-in field, formatted in the language of Accept-Language.
      required: [label, value]
      properties:
        label: { type: string }
        value: { type: string }
    InsuranceQuote:
      type: object
      required:
        [
          id,
          insurer,
          coverageCents,
          deductibleCents,
          startDate,
          endDate,
          coveredRisks,
          validUntil,
          isExpired,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        insurer: { type: string }
        coverageCents: { $ref: '#/components/schemas/Cents' }
        deductibleCents: { $ref: '#/components/schemas/Cents' }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date, description: The last day of cover. }
        coveredRisks: { type: array, items: { type: string } }
        validUntil: { type: string, format: date, description: The last day on which it can be accepted. }
        isExpired: { type: boolean, description: The proposal is still quoted and `validUntil` has passed. }
        createdAt: { type: string, format: date-time }
    InsurancePolicy:
      type: object
      required: [number, status, isRenewalDue, claimEvents, claims]
      properties:
        number: { type: string }
        status:
          type: string
          enum: [upcoming, active, expiring, expired]
          description: An `expiring` policy is in force and due for renewal.
        isRenewalDue: { type: boolean }
        claimEvents: { type: array, items: { $ref: '#/components/schemas/InsuranceClaimEvent' } }
        claims: { type: array, description: Newest first., items: { $ref: '#/components/schemas/InsuranceClaim' } }
    InsuranceProposal:
      type: object
      required: [id, type, status, title, subtitle, fields, fieldRows, premiumCents, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/InsuranceType' }
        status: { $ref: '#/components/schemas/InsuranceStatus' }
        title: { type: string }
        subtitle: { type: string }
        fields: { $ref: '#/components/schemas/InsuranceFields' }
        fieldRows: { type: array, items: { $ref: '#/components/schemas/InsuranceFieldRow' } }
        premiumCents: { type: integer, format: int64, nullable: true, x-go-type-skip-optional-pointer: false }
        quote: { $ref: '#/components/schemas/InsuranceQuote' }
        policy: { $ref: '#/components/schemas/InsurancePolicy' }
        transactionId: { type: string, format: uuid, description: The payment of the premium. }
        declineReason: { type: string, description: Absent when the customer withdrew the proposal. }
        createdAt: { type: string, format: date-time }
        submittedAt: { type: string, format: date-time }
        acceptedAt: { type: string, format: date-time }
        issuedAt: { type: string, format: date-time }
        declinedAt: { type: string, format: date-time }
      example:
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a8001
        type: crop
        status: submitted
        title: Soybeans · 420 ha
        subtitle: Sorriso, MT
        fields: *cropInsuranceFields
        fieldRows: *cropInsuranceFieldRows
        premiumCents: null
        createdAt: '2027-01-08T13:00:00Z'
        submittedAt: '2027-01-08T13:00:00Z'
    InsuranceOverview:
      type: object
      required: [availableTypes, proposals, policies]
      properties:
        availableTypes: { type: array, items: { $ref: '#/components/schemas/InsuranceType' } }
        proposals:
          type: array
          description: Proposals in progress, and those declined in the last 7 days.
          items: { $ref: '#/components/schemas/InsuranceProposal' }
        policies:
          type: array
          description: Issued proposals, until 30 days after their cover ends.
          items: { $ref: '#/components/schemas/InsuranceProposal' }
      example:
        availableTypes: [crop, livestock, machinery, transport, life]
        proposals: [*quotedInsuranceProposal]
        policies:
          - &issuedInsuranceProposal
            id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a8004
            type: livestock
            status: issued
            title: Herd · 380 head
            subtitle: R$4,200.00 per head
            fields: { headCount: 380, averageValueCents: 420000 }
            fieldRows:
              - { label: Head count, value: '380' }
              - { label: Average value per head, value: 'R$4,200.00' }
            premiumCents: 2394000
            quote:
              id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a8005
              insurer: Invernada Seguradora
              coverageCents: 159600000
              deductibleCents: 3192000
              startDate: '2026-08-15'
              endDate: '2027-08-14'
              coveredRisks: [Morte por doença, Raio, Acidente]
              validUntil: '2026-08-23'
              isExpired: false
              createdAt: '2026-08-13T14:00:00Z'
            policy:
              number: 2026.0418.77310
              status: active
              isRenewalDue: false
              claimEvents: [disease, lightning, accident, poisoning, other]
              claims: []
            transactionId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a8006
            createdAt: '2026-08-12T12:00:00Z'
            submittedAt: '2026-08-12T12:00:00Z'
            acceptedAt: '2026-08-14T11:30:00Z'
            issuedAt: '2026-08-14T18:05:00Z'
    InsuranceProposalPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/InsuranceProposal' } }
        nextCursor: { type: string, nullable: true, x-go-type-skip-optional-pointer: false }
      example: { items: [*quotedInsuranceProposal, *issuedInsuranceProposal], nextCursor: null }
    InsuranceClaimEvent:
      type: string
      enum:
        - drought
        - hail
        - frost
        - excess_rain
        - windstorm
        - fire
        - disease
        - lightning
        - accident
        - poisoning
        - theft
        - electrical_damage
        - cargo_damage
        - death
        - disability
        - other
    InsuranceClaimRequest:
      type: object
      additionalProperties: false
      required: [event, eventDate, description]
      properties:
        event: { $ref: '#/components/schemas/InsuranceClaimEvent' }
        eventDate: { type: string, format: date }
        description: { type: string, maxLength: 1000 }
      example:
        { event: lightning, eventDate: '2027-01-07', description: Um raio matou quatro novilhas no pasto da sede. }
    InsuranceClaim:
      type: object
      required: [id, protocolNumber, event, eventDate, description, createdAt]
      properties:
        id: { type: string, format: uuid }
        protocolNumber: { type: string }
        event: { $ref: '#/components/schemas/InsuranceClaimEvent' }
        eventDate: { type: string, format: date }
        description: { type: string }
        insurerReference: { type: string, description: The insurer's claim number. }
        createdAt: { type: string, format: date-time }
        forwardedAt: { type: string, format: date-time, description: When an advisor passed it to the insurer. }
      example:
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a8007
        protocolNumber: 2027-000123
        event: lightning
        eventDate: '2027-01-07'
        description: Um raio matou quatro novilhas no pasto da sede.
        createdAt: '2027-01-08T13:00:00Z'
