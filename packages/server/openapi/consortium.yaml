paths:
  /groups:
    get:
      operationId: listGroups
      summary: List the consortium groups with an open slot.
      parameters:
        - { name: category, in: query, schema: { $ref: '#/components/schemas/ConsortiumCategory' } }
      responses:
        '200':
          description: The groups, by credit value.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsortiumGroupList' }
        default: { $ref: '#/components/responses/Error' }
  /groups/{id}:
    get:
      operationId: getGroup
      summary: Get a group with its costs, its past draws and the contract that joining accepts.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConsortiumGroupDetail' }
        default: { $ref: '#/components/responses/Error' }
  /quotas:
    get:
      operationId: listQuotas
      summary: List the customer's quotas.
      responses:
        '200':
          description: Running quotas first, each part oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuotaList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createQuota
      summary: Join a group and pay instalment 1. Refusals include `group_full` and `insufficient_balance`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuotaRequest' }
      responses:
        '201':
          description: The new quota.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quota' }
        default: { $ref: '#/components/responses/Error' }
  /quotas/{id}:
    get:
      operationId: getQuota
      summary: Get a quota with its bid limits, cancellation terms and the group's draws.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The quota.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuotaDetail' }
        default: { $ref: '#/components/responses/Error' }
  /quotas/{id}/contract:
    get:
      operationId: getQuotaContract
      summary: Get the contract as the member accepted it.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The contract.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuotaContract' }
        default: { $ref: '#/components/responses/Error' }
  /quotas/{id}/instalments:
    get:
      operationId: listInstalments
      summary: List a quota's schedule.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The instalments, by number.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InstalmentList' }
        default: { $ref: '#/components/responses/Error' }
  /quotas/{id}/payments:
    post:
      operationId: payInstalment
      summary: Pay the oldest unpaid instalment. Refusals include `instalment_already_paid` and `quota_amount_changed`.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InstalmentPaymentRequest' }
      responses:
        '201':
          description: The debit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transaction' }
        default: { $ref: '#/components/responses/Error' }
  /quotas/{id}/auto-debit:
    put:
      operationId: setAutoDebit
      summary: Authorize or stop the automatic debit of instalments.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AutoDebitRequest' }
      responses:
        '200':
          description: The quota.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quota' }
        default: { $ref: '#/components/responses/Error' }
  /quotas/{id}/cancellation:
    post:
      operationId: cancelQuota
      summary: Cancel an unawarded quota. `amountCents` is the refund that the member reviewed.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuotaAmountRequest' }
      responses:
        '200':
          description: The cancelled quota.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quota' }
        default: { $ref: '#/components/responses/Error' }
  /quotas/{id}/credit-letter:
    get:
      operationId: getCreditLetter
      summary: Get an awarded quota's credit letter and disbursements.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The credit letter.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreditLetter' }
        default: { $ref: '#/components/responses/Error' }
  /quotas/{id}/credit-letter/remainder:
    post:
      operationId: applyLetterRemainder
      summary: Apply the rest of the letter to the debt. `amountCents` is the available value that the member reviewed.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuotaAmountRequest' }
      responses:
        '200':
          description: The quota.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quota' }
        default: { $ref: '#/components/responses/Error' }
  /bids/preview:
    post:
      operationId: previewBid
      summary: Apply every bid rule and calculate what winning would change.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BidRequest' }
      responses:
        '200':
          description: What the review shows.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BidPreview' }
        default: { $ref: '#/components/responses/Error' }
  /bids:
    post:
      operationId: createBid
      summary: Place a bid for the next draw, replacing the quota's open bid. Refusals include `bid_pct_out_of_range`, `instalment_overdue` and `bid_cutoff_passed`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BidRequest' }
      responses:
        '201':
          description: The bid.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bid' }
        default: { $ref: '#/components/responses/Error' }
  /bids/{id}:
    delete:
      operationId: withdrawBid
      summary: Withdraw a bid before the cutoff. Repeating it changes nothing.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: The bid is withdrawn.
        default: { $ref: '#/components/responses/Error' }
  /draws/{id}:
    get:
      operationId: getDraw
      summary: Get the result of a held draw of one of the customer's groups.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DrawResult' }
        default: { $ref: '#/components/responses/Error' }
  /disbursements:
    post:
      operationId: createDisbursement
      summary: Ask for a seller to be paid from a credit letter. Refusals include `disbursement_exceeds_letter` and `seller_is_member`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DisbursementRequest' }
      responses:
        '201':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Disbursement' }
        default: { $ref: '#/components/responses/Error' }
  /disbursements/{id}:
    get:
      operationId: getDisbursement
      summary: Get a disbursement.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The disbursement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Disbursement' }
        default: { $ref: '#/components/responses/Error' }
  /disbursements/preview:
    post:
      operationId: previewDisbursement
      summary: Apply every disbursement rule without creating the request.
      x-rate-limit: strict
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DisbursementRequest' }
      responses:
        '200':
          description: What the review shows.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DisbursementPreview' }
        default: { $ref: '#/components/responses/Error' }
