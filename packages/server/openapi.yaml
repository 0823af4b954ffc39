# Bundled from openapi/*.yaml by `go generate ./...`. Edit those files.
openapi: 3.0.3
info:
  title: Porteira API
  version: 0.1.0
  description: >-
    Amounts are integer cents in BRL, decimals are strings, and dates are in America/Sao_Paulo. `x-customer-statuses` lists the customer statuses that may call an operation; the default is active and blocked for GET, and active for other methods. `x-rate-limit: strict` selects the lower rate limit. `x-long-running: true` raises the request timeout from 10 to 120 seconds.
security:
  - bearerAuth: []
paths:
  /auth/passkey/challenge:
    post:
      operationId: createSignInChallenge
      summary: Start a sign-in. The response is the same for known and unknown tax IDs.
      security: []
      x-rate-limit: strict
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [taxId]
              properties:
                taxId: {type: string, maxLength: 60}
            example: {taxId: 123.456.789-09}
      responses:
        '200':
          description: WebAuthn request options.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Challenge'}
        default: {$ref: '#/components/responses/Error'}
  /auth/passkey/verify:
    post:
      operationId: verifySignIn
      summary: Verify the assertion and create a session.
      security: []
      x-rate-limit: strict
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [challengeId, credential]
              properties:
                challengeId: {type: string, format: uuid}
                credential: {$ref: '#/components/schemas/WebAuthnJson'}
                deviceName: {type: string, maxLength: 80}
            example: {challengeId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9401, credential: {}}
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SessionToken'}
        default: {$ref: '#/components/responses/Error'}
  /auth/session/renew:
    post:
      operationId: renewSession
      summary: Exchange a valid token for a new one, up to 12 hours after the sign-in.
      x-customer-statuses: [pending_review, active, rejected, blocked]
      responses:
        '200':
          description: The renewed token.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SessionToken'}
        default: {$ref: '#/components/responses/Error'}
  /auth/session:
    get:
      operationId: getSessionCustomer
      summary: Get the signed-in customer's identity and status.
      x-customer-statuses: [pending_review, active, rejected, blocked]
      responses:
        '200':
          description: The session's customer.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SessionCustomer'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteSession
      summary: Sign out.
      x-customer-statuses: [pending_review, active, rejected, blocked]
      responses:
        '204': {description: The session is revoked.}
        default: {$ref: '#/components/responses/Error'}
  /auth/confirmations:
    post:
      operationId: createConfirmation
      summary: Create a challenge that authorizes exactly one request.
      x-customer-statuses: [active, blocked]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [method, path, idempotencyKey, bodySha256]
              properties:
                method: {type: string, pattern: '^(POST|PUT|PATCH|DELETE)$'}
                path: {type: string, maxLength: 200, pattern: '^/\S*$'}
                idempotencyKey: {type: string, format: uuid}
                bodySha256:
                  type: string
                  pattern: '^[0-9a-fA-F]{64}$'
                  description: Hex digest of the exact body bytes.
            example:
              method: POST
              path: /transfers
              idempotencyKey: 7c9e6679-7425-40de-944b-e07fc1f90ae7
              bodySha256: e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855
      responses:
        '200':
          description: WebAuthn request options.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Challenge'}
        default: {$ref: '#/components/responses/Error'}
  /idempotency-keys/{key}:
    get:
      operationId: getIdempotencyKey
      summary: Read the outcome of a request whose response was lost.
      parameters:
        - {name: key, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The outcome.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Outcome'}
        default: {$ref: '#/components/responses/Error'}
  /bills/preview:
    post:
      operationId: previewBill
      summary: Read a bill's line or barcode as typed, and calculate what paying it today costs.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/BillPreviewRequest'}
      responses:
        '200':
          description: What the review shows.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BillPreview'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/BillPaymentRequest'}
      responses:
        '201':
          description: The payer's transaction.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Transaction'}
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
                payer: {name: Marta Albuquerque, taxId: '***.456.789-**', institution: Porteira}
                recipient: &billPayee
                  name: Nutrição Campo Bom
                  taxId: 12.ABC.345/01DE-35
                  institution: Banco Cooperativo Sicredi S.A.
                details:
                  digitableLine: &billLine 74891.23450 00000.678904 00000.010108 1 16850000117000
                  dueDate: '2027-01-08'
        default: {$ref: '#/components/responses/Error'}
  /properties:
    get:
      operationId: listFarmProperties
      summary: List the customer's rural properties, by code.
      responses:
        '200':
          description: Every property.
          content:
            application/json:
              schema: {type: array, items: {$ref: '#/components/schemas/FarmProperty'}}
              example: &farmProperties
                - &farmProperty {id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a0901, code: '001', name: Fazenda Santa Luzia}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createFarmProperty
      summary: Add a property. It takes the lowest free code.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody: &farmPropertyBody
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FarmPropertyRequest'}
      responses:
        '201': &farmPropertyResponse
          description: The property.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FarmProperty'}
        default: {$ref: '#/components/responses/Error'}
  /properties/{id}:
    put:
      operationId: renameFarmProperty
      summary: Rename a property.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody: *farmPropertyBody
      responses:
        '200': *farmPropertyResponse
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteFarmProperty
      summary: Delete a property. Its transactions keep their category.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/AnnotationDetail'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: setTransactionAnnotation
      summary: Create or replace a transaction's annotation. The ledger does not change.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Annotation'}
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
              schema: {$ref: '#/components/schemas/CashBook'}
        default: {$ref: '#/components/responses/Error'}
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
          schema: {$ref: '#/components/schemas/CashBookCategory'}
          example: labour
        - {name: direction, in: query, schema: {$ref: '#/components/schemas/TransactionDirection'}}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of transactions.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TransactionPage'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/UnclassifiedOverview'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/CounterpartyClassificationRequest'}
      responses:
        '200':
          description: The number of transactions annotated.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CounterpartyClassificationResult'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {type: string, format: binary}
              example: |
                DATA;COD_IMOVEL;COD_CONTA;NUM_DOC;TIPO_DOC;HIST;ID_PARTIC;TIPO_LANC;VL_ENTRADA;VL_SAIDA;SLD_FIN;NAT_SLD_FIN
                07012027;001;001;4821;1;Venda de gado - Frigorífico Vale Azul;12345678000195;1;86400,00;0,00;86400,00;P
        default: {$ref: '#/components/responses/Error'}
  /groups:
    get:
      operationId: listGroups
      summary: List the consortium groups with an open slot.
      parameters:
        - {name: category, in: query, schema: {$ref: '#/components/schemas/ConsortiumCategory'}}
      responses:
        '200':
          description: The groups, by credit value.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ConsortiumGroupList'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/ConsortiumGroupDetail'}
        default: {$ref: '#/components/responses/Error'}
  /quotas:
    get:
      operationId: listQuotas
      summary: List the customer's quotas.
      responses:
        '200':
          description: Running quotas first, each part oldest first.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/QuotaList'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/QuotaRequest'}
      responses:
        '201':
          description: The new quota.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Quota'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/QuotaDetail'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/QuotaContract'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/InstalmentList'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/InstalmentPaymentRequest'}
      responses:
        '201':
          description: The debit.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Transaction'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/AutoDebitRequest'}
      responses:
        '200':
          description: The quota.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Quota'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/QuotaAmountRequest'}
      responses:
        '200':
          description: The cancelled quota.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Quota'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/CreditLetter'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/QuotaAmountRequest'}
      responses:
        '200':
          description: The quota.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Quota'}
        default: {$ref: '#/components/responses/Error'}
  /bids/preview:
    post:
      operationId: previewBid
      summary: Apply every bid rule and calculate what winning would change.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/BidRequest'}
      responses:
        '200':
          description: What the review shows.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BidPreview'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/BidRequest'}
      responses:
        '201':
          description: The bid.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Bid'}
        default: {$ref: '#/components/responses/Error'}
  /bids/{id}:
    delete:
      operationId: withdrawBid
      summary: Withdraw a bid before the cutoff. Repeating it changes nothing.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: The bid is withdrawn.
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/DrawResult'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/DisbursementRequest'}
      responses:
        '201':
          description: The request.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Disbursement'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/Disbursement'}
        default: {$ref: '#/components/responses/Error'}
  /disbursements/preview:
    post:
      operationId: previewDisbursement
      summary: Apply every disbursement rule without creating the request.
      x-rate-limit: strict
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DisbursementRequest'}
      responses:
        '200':
          description: What the review shows.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DisbursementPreview'}
        default: {$ref: '#/components/responses/Error'}
  /auth/passkey/enrolment:
    post:
      operationId: createEnrolmentChallenge
      summary: Start the creation of a passkey for an application or a recovery. The challenge lasts 30 minutes.
      security: []
      x-rate-limit: strict
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [taxId]
              properties:
                taxId: {type: string, maxLength: 60}
            example: {taxId: 123.456.789-09}
      responses:
        '200':
          description: WebAuthn creation options.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Challenge'}
              example:
                challengeId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9411
                options:
                  challenge: q0dGZ3pXh1m8yYk2nS7bVw4tLr5cEo9uAi6fJx3DPlM
                  rp: {id: localhost, name: Porteira}
                  user: {id: dXNlci1oYW5kbGU, name: 123.456.789-09, displayName: 123.456.789-09}
                  pubKeyCredParams: [{type: public-key, alg: -7}]
        default: {$ref: '#/components/responses/Error'}
  /customers/preview:
    post:
      operationId: previewApplicantIdentity
      summary: Check an applicant's name, tax ID and date. It never looks the tax ID up.
      security: []
      x-rate-limit: strict
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ApplicantIdentity'}
      responses:
        '204': {description: The values are acceptable.}
        default: {$ref: '#/components/responses/Error'}
  /customers:
    post:
      operationId: createCustomer
      summary: Apply for an account, register the first passkey and sign in.
      description: >-
        A repeat of a stored application is `application_already_submitted`; the applicant then signs in with the passkey. An expired challenge is `passkey_enrolment_failed`.
      security: []
      x-rate-limit: strict
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [taxId, legalName, birthDate, phone, activity, document, challengeId, credential]
              properties:
                taxId: {type: string, maxLength: 60}
                legalName: {type: string, maxLength: 140}
                birthDate: {type: string, format: date, description: A company's founding date.}
                phone: {type: string, maxLength: 60}
                activity: {$ref: '#/components/schemas/Activity'}
                document: {$ref: '#/components/schemas/DocumentPhoto'}
                challengeId: {type: string, format: uuid}
                credential: {$ref: '#/components/schemas/WebAuthnJson'}
                deviceName: {type: string, maxLength: 80}
            example:
              taxId: 123.456.789-09
              legalName: Marta Albuquerque
              birthDate: '1978-05-14'
              phone: (66) 99900-0187
              activity: cattle
              document: The bytes of a JPEG
              challengeId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9411
              credential: {}
      responses:
        '201':
          description: The session of the new customer, whose status is `pending_review`.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SessionToken'}
              example:
                token: header.claims.signature
                customer: &pendingCustomer
                  id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9402
                  taxId: '12345678909'
                  kind: individual
                  legalName: Marta Albuquerque
                  status: pending_review
        default: {$ref: '#/components/responses/Error'}
  /application:
    get:
      operationId: getAccountApplication
      summary: Get the customer's application and the result of its review.
      x-customer-statuses: [pending_review, active, rejected, blocked]
      responses:
        '200':
          description: The latest submission.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AccountApplication'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: resubmitAccountApplication
      summary: Correct a rejected application. The tax ID cannot change.
      description: Open to `pending_review` so that a retry gets its stored result.
      x-customer-statuses: [pending_review, rejected]
      x-rate-limit: strict
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [legalName, birthDate, phone, activity, document]
              properties:
                legalName: {type: string, maxLength: 140}
                birthDate: {type: string, format: date}
                phone: {type: string, maxLength: 60}
                activity: {$ref: '#/components/schemas/Activity'}
                document: {$ref: '#/components/schemas/DocumentPhoto'}
            example:
              legalName: Marta Albuquerque
              birthDate: '1978-05-14'
              phone: (66) 99900-0187
              activity: cattle
              document: The bytes of a JPEG
      responses:
        '200':
          description: The application, waiting for review again.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AccountApplication'}
        default: {$ref: '#/components/responses/Error'}
  /forecast:
    get:
      operationId: getForecast
      summary: Project the balance from today, with every known future movement and planned entry.
      parameters:
        - {name: monthCount, in: query, required: true, schema: {type: integer, minimum: 1, maximum: 12}, example: 6}
      responses:
        '200':
          description: The projection.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Forecast'}
        default: {$ref: '#/components/responses/Error'}
  /forecast/preview:
    get:
      operationId: previewForecast
      summary: Find the first negative period that the next 12 months would have with a new quota or a locked investment.
      parameters:
        - name: groupId
          in: query
          description: Adds every instalment of a quota bought today.
          schema: {type: string, format: uuid}
        - name: debitCents
          in: query
          description: Adds a debit today.
          schema: {$ref: '#/components/schemas/PositiveCents'}
        - name: untilDate
          in: query
          description: The day on which the debit is available again. Only earlier days are examined.
          schema: {type: string, format: date}
      responses:
        '200':
          description: The result. Nothing is stored.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ForecastPreview'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/PlannedEntryRequest'}
      responses:
        '201': &plannedEntryResponse
          description: The planned entry.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlannedEntry'}
        default: {$ref: '#/components/responses/Error'}
  /planned-entries/{id}:
    put:
      operationId: updatePlannedEntry
      summary: Replace a planned entry.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody: *plannedEntryBody
      responses:
        '200': *plannedEntryResponse
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deletePlannedEntry
      summary: Delete a planned entry.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Error'}
  /hedge-overview:
    get:
      operationId: getHedgeOverview
      summary: Get everything on Hedge & FX in one round trip.
      responses:
        '200':
          description: Reference prices and the customer's open requests and contracts.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HedgeOverview'}
        default: {$ref: '#/components/responses/Error'}
  /hedge-maturities:
    get:
      operationId: getHedgeMaturities
      summary: Get the maturities and target months that a request made today can have.
      responses:
        '200':
          description: The allowed maturities.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HedgeMaturities'}
        default: {$ref: '#/components/responses/Error'}
  /hedges/preview:
    post:
      operationId: previewHedge
      summary: Apply every rule of a request, and calculate its quantity and maturity, without storing it.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/HedgeInput'}
      responses:
        '200':
          description: What the review shows.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HedgePreview'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/HedgePage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createHedge
      summary: Ask an advisor for a quote. Refusals include `hedge_receivable_outstanding`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/HedgeInput'}
      responses:
        '201':
          description: The request.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HedgeRequest'}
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
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/HedgeRequest'}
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
                    - {changePct: '-20', marketPrice: '264', marketValueCents: 87120000, resultCents: 21780000}
                    - {changePct: '-10', marketPrice: '297', marketValueCents: 98010000, resultCents: 10890000}
                    - {changePct: '10', marketPrice: '363', marketValueCents: 119790000, resultCents: -10890000}
                    - {changePct: '20', marketPrice: '396', marketValueCents: 130680000, resultCents: -21780000}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/HedgeRequest'}
              example: {<<: *requestedHedge, status: cancelled, closedAt: '2027-01-08T13:00:00Z'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/HedgeRequest'}
              example: *requestedHedge
        default: {$ref: '#/components/responses/Error'}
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
                isRiskAcknowledged: {type: boolean, description: Must be true.}
            example: {isRiskAcknowledged: true}
      responses:
        '200':
          description: The contract.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/HedgeRequest'}
              example:
                <<: *quotedHedge
                status: accepted
                acceptedAt: '2027-01-08T13:00:00Z'
                result: {marketPrice: '322.5', date: '2027-01-07', amountCents: 2475000}
        default: {$ref: '#/components/responses/Error'}
  /account:
    get:
      operationId: getAccount
      summary: Get the customer's account and balance.
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Account'}
        default: {$ref: '#/components/responses/Error'}
  /home:
    get:
      operationId: getHome
      summary: Get everything on Home in one round trip.
      responses:
        '200':
          description: The Home summary.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Home'}
        default: {$ref: '#/components/responses/Error'}
  /insurance:
    get:
      operationId: getInsuranceOverview
      summary: Get everything on the Insurance screen in one round trip.
      responses:
        '200':
          description: The overview.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InsuranceOverview'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/InsuranceProposalPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createInsuranceProposal
      summary: Submit a proposal for a quote, or save it as a draft.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InsuranceProposalRequest'}
      responses:
        '201':
          description: The new proposal.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InsuranceProposal'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/InsuranceProposal'}
              example: &quotedInsuranceProposal
                id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a8001
                type: crop
                status: quoted
                title: Soybeans · 420 ha
                subtitle: Sorriso, MT
                fields: &cropInsuranceFields {crop: soy, hectares: '420', municipalityCode: '5107925'}
                fieldRows: &cropInsuranceFieldRows
                  - {label: Crop, value: Soybeans}
                  - {label: Planted area, value: 420 ha}
                  - {label: Municipality, value: 'Sorriso, MT'}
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
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/InsuranceDraftRequest'}
      responses:
        '200':
          description: The updated proposal.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InsuranceProposal'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteInsuranceDraft
      summary: Delete a draft.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204': {description: The draft is deleted.}
        default: {$ref: '#/components/responses/Error'}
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
            example: {quoteId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a8002}
      responses:
        '200':
          description: The accepted proposal.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InsuranceProposal'}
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
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/InsuranceProposal'}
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
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/InsuranceProposal'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/InsuranceClaimRequest'}
      responses:
        '201':
          description: The notice, with its protocol number.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InsuranceClaim'}
        default: {$ref: '#/components/responses/Error'}
  /products:
    get:
      operationId: listInvestmentProducts
      summary: List the investment products that are open for purchase, lowest risk first.
      responses:
        '200':
          description: The whole catalogue.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InvestmentCatalogue'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/InvestmentProductDetail'}
        default: {$ref: '#/components/responses/Error'}
  /portfolio:
    get:
      operationId: getPortfolio
      summary: Get the customer's positions, allocation, value history and unfinished orders.
      responses:
        '200':
          description: The portfolio.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Portfolio'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/InvestmentPositionDetail'}
        default: {$ref: '#/components/responses/Error'}
  /orders/preview:
    post:
      operationId: previewOrder
      summary: Apply every order rule except the risk acknowledgement, without placing the order.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OrderRequest'}
      responses:
        '200':
          description: What the review shows.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OrderPreview'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/OrderPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: placeOrder
      summary: >-
        Buy or sell. Refusals include `investor_profile_required`, `risk_acknowledgement_required`, `order_below_minimum`, `position_insufficient` and `position_locked`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OrderRequest'}
      responses:
        '201':
          description: The order. Fixed income is already filled.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Error'}
  /investor-profile:
    get:
      operationId: getInvestorSuitability
      summary: Get the customer's investor profile and how it was determined.
      responses:
        '200':
          description: The profile. Every field is absent until the questionnaire is answered.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InvestorSuitability'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: submitInvestorAnswers
      summary: Store the questionnaire's answers and set the investor profile.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [answers]
              properties:
                answers:
                  type: array
                  description: In question order.
                  minItems: 8
                  maxItems: 8
                  items: {$ref: '#/components/schemas/InvestorAnswer'}
            example: {answers: [b, b, b, b, b, b, b, b]}
      responses:
        '201':
          description: The new profile.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InvestorSuitability'}
        default: {$ref: '#/components/responses/Error'}
  /fx-rates:
    get:
      operationId: listFxRates
      summary: List the stored PTAX selling rates of the dollar and the euro. The rate source is never called.
      responses:
        '200':
          description: The 30 days that end at each currency's last stored rate, newest first.
          content:
            application/json:
              schema: {type: array, items: {$ref: '#/components/schemas/FxRate'}}
              example:
                - {base: USD, quote: BRL, rate: '5.412', date: '2027-01-07'}
                - {base: EUR, quote: BRL, rate: '6.3048', date: '2027-01-07'}
                - {base: USD, quote: BRL, rate: '5.3894', date: '2027-01-06'}
                - {base: EUR, quote: BRL, rate: '6.3162', date: '2027-01-06'}
        default: {$ref: '#/components/responses/Error'}
  /notifications:
    get:
      operationId: listNotifications
      summary: List the notifications of the enabled categories, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of notifications.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationPage'}
        default: {$ref: '#/components/responses/Error'}
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark a notification and every older one as read.
      x-customer-statuses: [active, blocked]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [newestId]
              properties:
                newestId: {type: string, format: uuid, description: The newest notification that the customer saw.}
            example: {newestId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9241}
      responses:
        '204': {description: The notifications are read.}
        default: {$ref: '#/components/responses/Error'}
  /notification-preferences:
    get:
      operationId: listNotificationPreferences
      summary: List the preference for each category.
      responses:
        '200': &notificationPreferencesResponse
          description: One preference for each category.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationPreferences'}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateNotificationPreference
      summary: Enable or disable one category. Security notices cannot be disabled.
      x-customer-statuses: [active, blocked]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [category, isEnabled]
              properties:
                category: {$ref: '#/components/schemas/NotificationCategory'}
                isEnabled: {type: boolean}
            example: {category: investments, isEnabled: false}
      responses:
        '200': *notificationPreferencesResponse
        default: {$ref: '#/components/responses/Error'}
  /reminders:
    get:
      operationId: listReminders
      summary: List the next 60 reminders of the enabled categories, earliest first.
      responses:
        '200':
          description: The reminders that replace those scheduled on the phone.
          content:
            application/json:
              schema: {type: array, items: {$ref: '#/components/schemas/Reminder'}}
              example:
                - id: instalment-019b9d7e-52c1-7a40-8f3e-6d1c0b7a9243
                  category: consortium
                  remindAt: '2027-01-14T12:00:00Z'
                  title: Instalment due tomorrow
                  body: An instalment of your cattle consortium is due on 15 Jan 2027.
                  link: quotas
        default: {$ref: '#/components/responses/Error'}
  /partners:
    get:
      operationId: listPartners
      summary: List the active partner auction houses and associations.
      x-customer-statuses: [pending_review, active, rejected, blocked]
      parameters:
        - {name: kind, in: query, schema: {$ref: '#/components/schemas/PartnerKind'}}
        - name: region
          in: query
          description: Matched without accents or letter case.
          schema: {type: string, maxLength: 60}
      responses:
        '200':
          description: The partners, ordered by name.
          content:
            application/json:
              schema: {type: array, items: {$ref: '#/components/schemas/Partner'}}
              example:
                - id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a4502
                  kind: association
                  name: Associação dos Criadores do Vale Dourado
                  region: Goiás
                  websiteUrl: https://valedourado.example.com
                - id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a4501
                  kind: auction_house
                  name: Leilões Três Porteiras
                  region: Mato Grosso
                  websiteUrl: https://tresporteiras.example.com
        default: {$ref: '#/components/responses/Error'}
  /profile:
    get:
      operationId: getProfile
      summary: Get the customer's personal data, account details and security settings.
      responses: &profileResponses
        '200':
          description: The current profile.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Profile'}
        default: {$ref: '#/components/responses/Error'}
  /profile/activity:
    put:
      operationId: updateProfileActivity
      summary: Change the farm activity.
      parameters: &profileChangeParameters
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [activity]
              properties:
                activity: {$ref: '#/components/schemas/Activity'}
            example: {activity: mixed}
      responses: *profileResponses
  /profile/phone-change:
    post:
      operationId: requestPhoneChange
      summary: Ask an operator to review a new phone number. It replaces a pending request.
      parameters: *profileChangeParameters
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [phone]
              properties:
                phone: {type: string, maxLength: 40, description: 'A Brazilian mobile number, as typed.'}
            example: {phone: (65) 99900-0311}
      responses: *profileResponses
    delete:
      operationId: cancelPhoneChange
      summary: Cancel the pending phone change.
      parameters: *profileChangeParameters
      responses: *profileResponses
  /profile/night-limit-change:
    post:
      operationId: requestNightLimitChange
      summary: Schedule a new night limit for 24 hours from now. It replaces a pending change.
      parameters: *profileChangeParameters
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [limitCents]
              properties:
                limitCents: {$ref: '#/components/schemas/PositiveCents'}
            example: {limitCents: 500000}
      responses: *profileResponses
    delete:
      operationId: cancelNightLimitChange
      summary: Cancel a night limit change that has not taken effect.
      parameters: *profileChangeParameters
      responses: *profileResponses
  /profile/passkey-challenges:
    post:
      operationId: createProfilePasskeyChallenge
      summary: Start the creation of another passkey.
      responses:
        '200':
          description: WebAuthn creation options.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Challenge'}
              example:
                challengeId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9201
                options:
                  challenge: q0dGZ3pXh1m8yYk2nS7bVw4tLr5cEo9uAi6fJx3DPlM
                  rp: {id: localhost, name: Porteira}
                  user: {id: UEFTU0tFWVVTRVJIQU5ETEU, name: Marta Albuquerque, displayName: Marta Albuquerque}
                  pubKeyCredParams: [{type: public-key, alg: -7}]
                  authenticatorSelection: {residentKey: required, userVerification: required}
        default: {$ref: '#/components/responses/Error'}
  /profile/passkeys:
    post:
      operationId: addProfilePasskey
      summary: Register a new passkey. An existing passkey confirms the request.
      parameters: *profileChangeParameters
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [challengeId, credential, name]
              properties:
                challengeId: {type: string, format: uuid}
                credential: {$ref: '#/components/schemas/WebAuthnJson'}
                name: {type: string, maxLength: 80}
            example: {challengeId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9201, credential: {}, name: Tablet do escritório}
      responses: *profileResponses
  /profile/passkeys/{id}:
    delete:
      operationId: removeProfilePasskey
      summary: Remove a passkey and end its sessions. The last passkey cannot be removed.
      parameters: &profileRemovalParameters
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      responses: *profileResponses
  /profile/devices/{id}:
    delete:
      operationId: signOutDevice
      summary: End the session of a device.
      x-customer-statuses: [active, blocked]
      parameters: *profileRemovalParameters
      responses: *profileResponses
  /receiving:
    get:
      operationId: getReceivingOverview
      summary: Get the Pix keys, the latest charges and the account details for wires.
      responses:
        '200':
          description: Everything on the Receive screen.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReceivingOverview'}
        default: {$ref: '#/components/responses/Error'}
  /pix/keys:
    post:
      operationId: createPixKey
      summary: Register the customer's tax ID or phone number, a verified e-mail address, or a random key.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PixKeyRequest'}
      responses:
        '201':
          description: The new key.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PixKey'}
        default: {$ref: '#/components/responses/Error'}
  /pix/keys/{id}:
    delete:
      operationId: deletePixKey
      summary: Delete a key, which cancels its open charges.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      responses:
        '200':
          description: The deleted key.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PixKey'}
        default: {$ref: '#/components/responses/Error'}
  /pix/email-codes:
    post:
      operationId: sendPixEmailCode
      summary: Send the 6-digit code that proves an e-mail address. It lasts 10 minutes.
      x-rate-limit: strict
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email]
              properties:
                email: {type: string, maxLength: 200}
            example: {email: marta@fazenda.example}
      responses:
        '201':
          description: The pending verification.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PixEmailCode'}
        default: {$ref: '#/components/responses/Error'}
  /pix/email-codes/{id}/verify:
    post:
      operationId: verifyPixEmailCode
      summary: Check a code as typed. A code allows 5 attempts.
      x-rate-limit: strict
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [code]
              properties:
                code: {type: string, maxLength: 20}
            example: {code: '482913'}
      responses:
        '200':
          description: The address is verified until the code expires.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PixEmailCode'}
        default: {$ref: '#/components/responses/Error'}
  /pix/charges:
    get:
      operationId: listPixCharges
      summary: List the customer's charges, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of charges.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PixChargePage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createPixCharge
      summary: Create a BR Code that can be paid once, for a set amount.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PixChargeRequest'}
      responses:
        '201':
          description: The open charge.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PixCharge'}
        default: {$ref: '#/components/responses/Error'}
  /pix/charges/{id}:
    get:
      operationId: getPixCharge
      summary: Get a charge and its payment.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The charge.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PixCharge'}
        default: {$ref: '#/components/responses/Error'}
  /pix/charges/{id}/cancel:
    post:
      operationId: cancelPixCharge
      summary: Cancel an unpaid charge. Repeating the call changes nothing.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The cancelled charge.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PixCharge'}
        default: {$ref: '#/components/responses/Error'}
  /recoveries:
    post:
      operationId: createRecovery
      summary: Ask for access from a new phone. The response is the same for known and unknown tax IDs.
      description: A repeat with the same `requestToken` returns the first request.
      security: []
      x-rate-limit: strict
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [taxId, phone, document, requestToken, challengeId, credential]
              properties:
                taxId: {type: string, maxLength: 60}
                phone: {type: string, maxLength: 60, description: Where the requester can be reached.}
                document: {$ref: '#/components/schemas/DocumentPhoto'}
                requestToken: {$ref: '#/components/schemas/RecoveryToken'}
                challengeId: {type: string, format: uuid}
                credential: {$ref: '#/components/schemas/WebAuthnJson'}
                deviceName: {type: string, maxLength: 80}
            example:
              taxId: 123.456.789-09
              phone: (66) 99900-0187
              document: The bytes of a JPEG
              requestToken: 5b0f3c1e-8a47-4d29-b6e3-92c4d7a1f058
              challengeId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9411
              credential: {}
      responses:
        '201':
          description: The request, with the code to tell the operator.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RecoveryProgress'}
        default: {$ref: '#/components/responses/Error'}
    get:
      operationId: listPendingRecoveries
      summary: List the pending requests for access to the customer's account.
      responses:
        '200':
          description: At most 50 requests, newest first.
          content:
            application/json:
              schema: {type: array, items: {$ref: '#/components/schemas/PendingRecovery'}}
              example: [{id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9412, createdAt: '2027-01-08T12:41:07Z'}]
        default: {$ref: '#/components/responses/Error'}
  /recoveries/progress:
    post:
      operationId: getRecoveryProgress
      summary: Read a request from the phone that made it. It is a POST to keep the token out of URLs.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [requestToken]
              properties:
                requestToken: {$ref: '#/components/schemas/RecoveryToken'}
            example: {requestToken: 5b0f3c1e-8a47-4d29-b6e3-92c4d7a1f058}
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RecoveryProgress'}
        default: {$ref: '#/components/responses/Error'}
  /recoveries/cancel:
    post:
      operationId: cancelRecoveries
      summary: Cancel every pending request for access to the customer's account.
      x-customer-statuses: [active, blocked]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      responses:
        '200':
          description: How many requests were cancelled.
          content:
            application/json:
              schema:
                type: object
                required: [cancelledCount]
                properties:
                  cancelledCount: {type: integer}
              example: {cancelledCount: 1}
        default: {$ref: '#/components/responses/Error'}
  /transactions:
    get:
      operationId: listTransactions
      summary: List the statement, newest first. A query covers at most 90 days; the default is the last 30.
      parameters:
        - $ref: '#/components/parameters/StatementFrom'
        - $ref: '#/components/parameters/StatementTo'
        - {name: direction, in: query, schema: {$ref: '#/components/schemas/TransactionDirection'}}
        - name: search
          in: query
          description: An amount, or words of the counterparty, description or kind. Accents and letter case are ignored.
          schema: {type: string, maxLength: 140}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of transactions.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TransactionPage'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/Transaction'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {type: string, format: binary}
              example: |
                Data;Hora;Tipo;Nome;CPF ou CNPJ;Descrição;Situação;Valor;Saldo;ID da transação
                08/01/2027;09:41:07;Pix;Jonas Ribeiro;***.482.117-**;Conserto da cerca;Concluída;-2800,00;181520,55;019b9d7e-52c1-7a40-8f3e-6d1c0b7a94e2
        default: {$ref: '#/components/responses/Error'}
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
              schema: {type: string, format: binary}
              example: |
                OFXHEADER:100
                DATA:OFXSGML
                VERSION:102

                <OFX><BANKMSGSRSV1><STMTTRNRS><STMTRS><CURDEF>BRL</CURDEF><BANKTRANLIST>
                <STMTTRN><TRNTYPE>DEBIT</TRNTYPE><DTPOSTED>20270108094107[-3:BRT]</DTPOSTED><TRNAMT>-2800.00</TRNAMT>
                <FITID>019b9d7e-52c1-7a40-8f3e-6d1c0b7a94e2</FITID><MEMO>Pix - Jonas Ribeiro</MEMO></STMTTRN>
                </BANKTRANLIST></STMTRS></STMTTRNRS></BANKMSGSRSV1></OFX>
        default: {$ref: '#/components/responses/Error'}
  /messages:
    get:
      operationId: listMessages
      summary: List the support messages, newest first, with the state of the conversation.
      x-customer-statuses: [pending_review, active, rejected, blocked]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - name: after
          in: query
          description: >-
            Lists only the messages with a greater `sequenceNumber`. Numbers follow the commit order, so a poll that passes the greatest one it has seen skips no message.
          schema: {type: integer, minimum: 0, maximum: 2147483647}
      responses:
        '200':
          description: One page of messages.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SupportMessagePage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createMessage
      summary: Send a message to support. Any reply of the bot is stored with it.
      x-customer-statuses: [pending_review, active, rejected, blocked]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SupportMessageRequest'}
      responses:
        '201':
          description: The customer's message.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SupportMessage'}
        default: {$ref: '#/components/responses/Error'}
  /pix/resolve:
    post:
      operationId: resolvePix
      summary: Read a Pix key or a static BR Code as typed, and look up the holder of the key.
      x-rate-limit: strict
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [pixKeyOrBrCode]
              properties:
                pixKeyOrBrCode: {type: string, maxLength: 1024}
            example: {pixKeyOrBrCode: (66) 99900-0142}
      responses:
        '200':
          description: The key and, when it is held here, its holder.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PixResolution'}
        default: {$ref: '#/components/responses/Error'}
  /pix/recent-recipients:
    get:
      operationId: listRecentRecipients
      summary: List the keys that the customer paid most recently.
      responses:
        '200':
          description: At most 8 recipients, most recent first.
          content:
            application/json:
              schema: {type: array, items: {$ref: '#/components/schemas/RecentRecipient'}}
              example: [{name: Jonas Ribeiro, pixKey: '+5566999000142'}]
        default: {$ref: '#/components/responses/Error'}
  /transfers/preview:
    post:
      operationId: previewTransfer
      summary: Apply every transfer rule without moving money.
      x-rate-limit: strict
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TransferRequest'}
      responses:
        '200':
          description: What the review shows.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TransferPreview'}
        default: {$ref: '#/components/responses/Error'}
  /transfers:
    post:
      operationId: createTransfer
      summary: Send a Pix or a wire. Refusals include `night_limit` and `insufficient_balance`.
      description: Outside the wire window, a wire is debited now and stays `pending` until its `executeAt`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TransferRequest'}
      responses:
        '201':
          description: The payer's transaction.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Transaction'}
        default: {$ref: '#/components/responses/Error'}
  /wires:
    get:
      operationId: getWireOverview
      summary: Get the scheduled wires, the recent wire recipients and the state of the wire window.
      responses:
        '200':
          description: The overview.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WireOverview'}
        default: {$ref: '#/components/responses/Error'}
  /wires/resolve:
    post:
      operationId: resolveWireAccount
      summary: Validate a bank account as typed. An account here must belong to the tax ID.
      x-rate-limit: strict
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/WireAccount'}
      responses:
        '200':
          description: The normalized account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WireRecipient'}
        default: {$ref: '#/components/responses/Error'}
  /wires/{id}/cancel:
    post:
      operationId: cancelWire
      summary: Cancel a scheduled wire, by its transaction ID, and refund it.
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/PasskeyConfirmation'
      responses:
        '200':
          description: The refund.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Transaction'}
              example:
                id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9312
                accountId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9403
                kind: ted_out
                amountCents: 930000
                counterparty: Sementes Horizonte
                description: Scheduled wire cancelled
                status: completed
                idempotencyKey: 7c9e6679-7425-40de-944b-e07fc1f90312
                createdAt: '2027-01-08T21:20:00Z'
                completedAt: '2027-01-08T21:20:00Z'
                reversedTransactionId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9311
                payer: &wireSupplier {name: Sementes Horizonte, taxId: 12.345.678/0001-95, institution: Banco do Brasil S.A.}
                recipient: &wireCustomer {name: Marta Albuquerque, taxId: '***.456.789-**', institution: Porteira}
                details: {branch: '1492', accountNumber: 20871-4}
        default: {$ref: '#/components/responses/Error'}
components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}
  parameters:
    ID: {name: id, in: path, required: true, schema: {type: string, format: uuid}}
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: {type: string, maxLength: 100}
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: A retry with the same key returns the first result.
      schema: {type: string, format: uuid}
    PasskeyConfirmation:
      name: Passkey-Confirmation
      in: header
      description: >-
        Unpadded base64url of the JSON `{challengeId, credential}`. Required unless the idempotency key already has a result.
      schema: {type: string, maxLength: 16384}
    CashBookFrom:
      name: from
      in: query
      required: true
      description: Inclusive.
      schema: {type: string, format: date}
      example: '2026-07-01'
    CashBookTo:
      name: to
      in: query
      required: true
      description: Inclusive.
      schema: {type: string, format: date}
      example: '2027-06-30'
    StatementFrom: {name: from, in: query, description: Inclusive., schema: {type: string, format: date}}
    StatementTo: {name: to, in: query, description: Inclusive., schema: {type: string, format: date}}
  responses:
    Error:
      description: A refusal (4xx) or a failure (5xx).
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ErrorBody'}
          example: {code: insufficient_balance, message: 'Insufficient balance. You have R$500.00 available.'}
  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: {type: string}
        message: {type: string, description: In the language of Accept-Language.}
        fields:
          type: object
          description: A message for each invalid field.
          additionalProperties: {type: string}
    Cents: {type: integer, format: int64}
    PositiveCents: {type: integer, format: int64, minimum: 1, maximum: 100000000000}
    Decimal:
      type: string
      pattern: '^-?[0-9]{1,15}(\.[0-9]{1,16})?$'
      x-go-type: decimal.Decimal
      x-go-type-import: {path: github.com/shopspring/decimal}
    WebAuthnJson:
      type: object
      description: Options or a credential in the WebAuthn JSON serialization.
      additionalProperties: true
      x-go-type: json.RawMessage
    Challenge:
      type: object
      required: [challengeId, options]
      properties:
        challengeId: {type: string, format: uuid}
        options: {$ref: '#/components/schemas/WebAuthnJson'}
      example:
        challengeId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9401
        options:
          challenge: q0dGZ3pXh1m8yYk2nS7bVw4tLr5cEo9uAi6fJx3DPlM
          rpId: localhost
          timeout: 300000
          userVerification: required
    CustomerStatus: {type: string, enum: [pending_review, active, rejected, blocked]}
    CustomerKind: {type: string, enum: [individual, company]}
    SessionCustomer:
      type: object
      required: [id, taxId, kind, legalName, status]
      properties:
        id: {type: string, format: uuid}
        taxId: {type: string}
        kind: {$ref: '#/components/schemas/CustomerKind'}
        legalName: {type: string}
        status: {$ref: '#/components/schemas/CustomerStatus'}
      example: &sessionCustomer
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9402
        taxId: '12345678909'
        kind: individual
        legalName: Marta Albuquerque
        status: active
    SessionToken:
      type: object
      required: [token, customer]
      properties:
        token: {type: string, description: A JWT that lasts 15 minutes.}
        customer: {$ref: '#/components/schemas/SessionCustomer'}
      example: {token: header.claims.signature, customer: *sessionCustomer}
    Outcome:
      type: object
      required: [status]
      properties:
        status:
          type: string
          enum: [completed, refused, pending, not_executed]
          description: '`pending` lasts while a challenge for the key could still be used.'
        result:
          type: object
          description: The response body of a completed request.
          additionalProperties: true
          x-go-type: json.RawMessage
        error: {$ref: '#/components/schemas/ErrorBody'}
      example: {status: not_executed}
    BillPreviewRequest:
      type: object
      additionalProperties: false
      required: [digitableLine]
      properties:
        digitableLine: {type: string, maxLength: 1024, description: 'A line or barcode, as typed.'}
        amountCents: {$ref: '#/components/schemas/PositiveCents'}
      description: '`amountCents` is read only for a bill that has no amount of its own.'
      example: {digitableLine: *billLine}
    BillPreview:
      type: object
      description: '`refusal` is present when paying now would be refused, as for an insufficient balance.'
      required: [barcode, digitableLine, amountCents, dueDate, fineCents, interestCents, totalCents, payee, isRegistered, daysLate, finePct, monthlyInterestPct, balanceAfterCents]
      properties:
        barcode: {type: string, description: 44 digits.}
        digitableLine: {type: string, description: Punctuated as on the printed bill.}
        amountCents: &nullableBillCents
          type: integer
          format: int64
          nullable: true
          description: Null until the payer supplies the amount of a bill that has none.
          x-go-type-skip-optional-pointer: false
        dueDate: {type: string, format: date, nullable: true, x-go-type-skip-optional-pointer: false}
        fineCents: {$ref: '#/components/schemas/Cents'}
        interestCents: {$ref: '#/components/schemas/Cents'}
        totalCents: *nullableBillCents
        payee: {$ref: '#/components/schemas/Party'}
        isRegistered:
          type: boolean
          description: When false, `payee` is only the issuing bank or the segment, and the late terms are the standard ones.
        daysLate: {type: integer}
        finePct: {$ref: '#/components/schemas/Decimal'}
        monthlyInterestPct: {$ref: '#/components/schemas/Decimal'}
        balanceAfterCents: *nullableBillCents
        refusal: {$ref: '#/components/schemas/ErrorBody'}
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
        digitableLine: {type: string, maxLength: 1024}
        amountCents: {$ref: '#/components/schemas/PositiveCents'}
        totalCents: {$ref: '#/components/schemas/PositiveCents'}
        description: {type: string, maxLength: 140}
      example: {digitableLine: *billLine, totalCents: 117000, description: Sal mineral}
    FarmPropertyRequest:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: {type: string, maxLength: 60}
      example: {name: Fazenda Santa Luzia}
    FarmProperty:
      type: object
      required: [id, code, name]
      properties:
        id: {type: string, format: uuid}
        code: {type: string, description: COD_IMOVEL in the export.}
        name: {type: string}
      example: *farmProperty
    AnnotationCategory:
      type: string
      enum: [cattle_sale, grain_sale, feed, seed_fertilizer, veterinary, fuel, labour, machinery, lease, taxes, personal, own_transfer, other]
    CashBookCategory:
      type: string
      description: An AnnotationCategory, or one that the server derives from the transaction.
      enum: [cattle_sale, grain_sale, feed, seed_fertilizer, veterinary, fuel, labour, machinery, lease, taxes, personal, own_transfer, other, investment, consortium, hedge, reversal, unclassified]
    AnnotationDocumentType: {type: string, enum: [nota_fiscal, invoice, receipt, contract, payroll, other]}
    Annotation:
      type: object
      additionalProperties: false
      required: [category]
      properties:
        category: {$ref: '#/components/schemas/AnnotationCategory'}
        propertyId: {type: string, format: uuid}
        documentType: {$ref: '#/components/schemas/AnnotationDocumentType'}
        documentNumber: {type: string, maxLength: 60}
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
        category: {$ref: '#/components/schemas/AnnotationCategory'}
        propertyId: {type: string, format: uuid}
    AnnotationDetail:
      type: object
      required: [properties, isTaxIdMissing]
      properties:
        annotation: {$ref: '#/components/schemas/Annotation'}
        suggestion: {$ref: '#/components/schemas/AnnotationSuggestion'}
        properties: {type: array, items: {$ref: '#/components/schemas/FarmProperty'}}
        isTaxIdMissing: {type: boolean, description: The transaction's counterparty tax ID is masked or absent.}
      example: {annotation: *annotation, properties: *farmProperties, isTaxIdMissing: true}
    FarmResult:
      type: object
      required: [revenueCents, costCents, resultCents]
      properties:
        revenueCents: {$ref: '#/components/schemas/Cents'}
        costCents: {$ref: '#/components/schemas/Cents'}
        resultCents: {$ref: '#/components/schemas/Cents'}
    CashBookMonth:
      type: object
      required: [startDate, totals]
      properties:
        startDate: {type: string, format: date}
        totals: {$ref: '#/components/schemas/FarmResult'}
    CashBookProperty:
      type: object
      required: [totals]
      properties:
        name: {type: string, description: Absent for the transactions with no property.}
        totals: {$ref: '#/components/schemas/FarmResult'}
    CashBookCategoryTotals:
      type: object
      required: [category, isInResult, entryCount, inCount, inCents, outCents]
      properties:
        category: {$ref: '#/components/schemas/CashBookCategory'}
        isInResult: {type: boolean}
        entryCount: {type: integer}
        inCount: {type: integer, description: How many of the entries are credits.}
        inCents: {$ref: '#/components/schemas/Cents'}
        outCents: {$ref: '#/components/schemas/Cents'}
    CashBook:
      type: object
      description: '`categories` and `unclassified` add up to the totals of the statement.'
      required: [totals, months, categories, properties, unclassified]
      properties:
        totals: {$ref: '#/components/schemas/FarmResult'}
        months: {type: array, items: {$ref: '#/components/schemas/CashBookMonth'}}
        categories: {type: array, items: {$ref: '#/components/schemas/CashBookCategoryTotals'}}
        properties: {type: array, items: {$ref: '#/components/schemas/CashBookProperty'}}
        unclassified: {$ref: '#/components/schemas/CashBookCategoryTotals'}
      example:
        totals: &farmResult {revenueCents: 8640000, costCents: 1275000, resultCents: 7365000}
        months:
          - {startDate: '2026-12-01', totals: {revenueCents: 0, costCents: 1275000, resultCents: -1275000}}
          - {startDate: '2027-01-01', totals: {revenueCents: 8640000, costCents: 0, resultCents: 8640000}}
        categories:
          - {category: cattle_sale, isInResult: true, entryCount: 1, inCount: 1, inCents: 8640000, outCents: 0}
          - {category: feed, isInResult: true, entryCount: 1, inCount: 0, inCents: 0, outCents: 1275000}
        properties: [{name: Fazenda Santa Luzia, totals: *farmResult}]
        unclassified: {category: unclassified, isInResult: false, entryCount: 1, inCount: 0, inCents: 0, outCents: 280000}
    UnclassifiedCounterparty:
      type: object
      required: [transactionId, name, description, entryCount, amountCents]
      properties:
        transactionId: {type: string, format: uuid, description: The group's latest transaction.}
        name: {type: string}
        description: {type: string, description: Of the latest transaction.}
        entryCount: {type: integer}
        amountCents: {$ref: '#/components/schemas/Cents'}
        suggestion: {$ref: '#/components/schemas/AnnotationSuggestion'}
    UnclassifiedOverview:
      type: object
      required: [entryCount, counterparties, properties]
      properties:
        entryCount: {type: integer, description: 'Of every group, listed or not.'}
        counterparties: {type: array, items: {$ref: '#/components/schemas/UnclassifiedCounterparty'}}
        properties: {type: array, items: {$ref: '#/components/schemas/FarmProperty'}}
      example:
        entryCount: 1
        counterparties:
          - transactionId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a94e2
            name: Jonas Ribeiro
            description: Conserto da cerca
            entryCount: 1
            amountCents: -280000
            suggestion: {category: labour}
        properties: *farmProperties
    CounterpartyClassificationRequest:
      type: object
      additionalProperties: false
      required: [transactionId, from, to, category]
      properties:
        transactionId: {type: string, format: uuid}
        from: {type: string, format: date}
        to: {type: string, format: date}
        category: {$ref: '#/components/schemas/AnnotationCategory'}
        propertyId: {type: string, format: uuid}
      example: {transactionId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a94e2, from: '2026-07-01', to: '2027-06-30', category: labour}
    CounterpartyClassificationResult:
      type: object
      required: [entryCount]
      properties:
        entryCount: {type: integer, format: int64}
      example: {entryCount: 1}
    ConsortiumCategory: {type: string, enum: [cattle, tractor, vehicle, property]}
    QuotaStatus: {type: string, enum: [active, awarded, letter_used, cancelled, defaulted]}
    BidStatus: {type: string, enum: [placed, won, lost, withdrawn]}
    BidLossReason: {type: string, enum: [outbid, insufficient_balance, not_eligible, paid_off]}
    DrawAwardKind: {type: string, enum: [bid, lottery, paid_off]}
    DisbursementStatus: {type: string, enum: [requested, approved, paid, refused]}
    SellerKind: {type: string, enum: [partner, dealer, other]}
    ConsortiumGroup:
      type: object
      required: [id, name, category, creditValueCents, termMonths, adminFeePct, reserveFundPct, instalmentCents, slotsTotal, slotsOpen, nextDrawAt, bidCutoffAt]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        category: {$ref: '#/components/schemas/ConsortiumCategory'}
        creditValueCents: {$ref: '#/components/schemas/Cents'}
        termMonths: {type: integer}
        adminFeePct: {$ref: '#/components/schemas/Decimal'}
        reserveFundPct: {$ref: '#/components/schemas/Decimal'}
        instalmentCents: {$ref: '#/components/schemas/Cents'}
        slotsTotal: {type: integer}
        slotsOpen: {type: integer}
        nextDrawAt: {type: string, format: date-time}
        bidCutoffAt: {type: string, format: date-time}
      example: &consortiumGroup
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9501
        name: Gado 100
        category: cattle
        creditValueCents: 10000000
        termMonths: 100
        adminFeePct: '15'
        reserveFundPct: '2'
        instalmentCents: 117000
        slotsTotal: 100
        slotsOpen: 38
        nextDrawAt: '2027-01-20T22:00:00Z'
        bidCutoffAt: '2027-01-19T21:00:00Z'
    ConsortiumGroupList:
      type: array
      items: {$ref: '#/components/schemas/ConsortiumGroup'}
      example: [*consortiumGroup]
    ConsortiumPaymentSplit:
      type: object
      required: [commonFundCents, adminFeeCents, reserveFundCents]
      properties:
        commonFundCents: {$ref: '#/components/schemas/Cents'}
        adminFeeCents: {$ref: '#/components/schemas/Cents'}
        reserveFundCents: {$ref: '#/components/schemas/Cents'}
    QuotaContractClause:
      type: object
      required: [title, text]
      properties:
        title: {type: string}
        text: {type: string}
      example: &quotaContractClause
        title: Crédito
        text: Esta cota do grupo Gado 100 dá direito a uma carta de crédito de R$ 100.000,00.
    DrawSummary:
      type: object
      required: [id, drawAt, awardCount]
      properties:
        id: {type: string, format: uuid}
        drawAt: {type: string, format: date-time}
        awardCount: {type: integer}
        winningBidPct: {$ref: '#/components/schemas/Decimal'}
      example: &drawSummary
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9504
        drawAt: '2026-12-20T22:00:00Z'
        awardCount: 1
        winningBidPct: '25'
    ConsortiumGroupDetail:
      type: object
      required: [group, instalmentSplit, totalCents, costPct, secondDueDate, lastDueDate, draws, contractClauses]
      properties:
        group: {$ref: '#/components/schemas/ConsortiumGroup'}
        instalmentSplit: {$ref: '#/components/schemas/ConsortiumPaymentSplit'}
        totalCents: {$ref: '#/components/schemas/Cents'}
        costPct: {$ref: '#/components/schemas/Decimal'}
        secondDueDate: {type: string, format: date}
        lastDueDate: {type: string, format: date}
        draws: {type: array, description: 'The last 12, newest first.', items: {$ref: '#/components/schemas/DrawSummary'}}
        contractClauses: {type: array, items: {$ref: '#/components/schemas/QuotaContractClause'}}
      example:
        group: *consortiumGroup
        instalmentSplit: {commonFundCents: 100000, adminFeeCents: 15000, reserveFundCents: 2000}
        totalCents: 11700000
        costPct: '17'
        secondDueDate: '2027-02-15'
        lastDueDate: '2035-04-15'
        draws: [*drawSummary]
        contractClauses: [*quotaContractClause]
    Instalment:
      type: object
      required: [number, dueDate, status, amountCents, fineCents, interestCents, totalCents]
      properties:
        number: {type: integer}
        dueDate: {type: string, format: date}
        status:
          type: string
          description: A prepaid instalment was paid by a winning bid or by the rest of the letter.
          enum: [paid, prepaid, due, overdue]
        amountCents: {$ref: '#/components/schemas/Cents'}
        fineCents: {$ref: '#/components/schemas/Cents'}
        interestCents: {$ref: '#/components/schemas/Cents'}
        totalCents: {$ref: '#/components/schemas/Cents'}
        transactionId: {type: string, format: uuid}
      example: &instalment
        number: 11
        dueDate: '2027-01-15'
        status: due
        amountCents: 117000
        fineCents: 0
        interestCents: 0
        totalCents: 117000
    InstalmentList:
      type: array
      items: {$ref: '#/components/schemas/Instalment'}
      example: [*instalment]
    InstalmentPaymentRequest:
      type: object
      additionalProperties: false
      required: [number, totalCents]
      properties:
        number: {type: integer, minimum: 1, maximum: 240}
        totalCents: {$ref: '#/components/schemas/PositiveCents'}
      example: {number: 11, totalCents: 117000}
    QuotaRefund:
      type: object
      required: [amountCents, date, isPaid]
      properties:
        amountCents: {$ref: '#/components/schemas/Cents'}
        date: {type: string, format: date}
        isPaid: {type: boolean, description: 'In cancellation terms, whether it is paid at once.'}
    Quota:
      description: '`bid` is the open bid. `bidRefusal` says why no bid can be placed now.'
      type: object
      required: [id, groupId, customerId, number, status, group, instalmentCents, paidCount, dueCount, overdueCount, debtCents, isAutoDebitEnabled, letterValueCents, letterAvailableCents]
      properties:
        id: {type: string, format: uuid}
        groupId: {type: string, format: uuid}
        customerId: {type: string, format: uuid}
        number: {type: integer}
        status: {$ref: '#/components/schemas/QuotaStatus'}
        group: {$ref: '#/components/schemas/ConsortiumGroup'}
        instalmentCents: {$ref: '#/components/schemas/Cents'}
        paidCount: {type: integer}
        dueCount: {type: integer, description: Unpaid instalments.}
        overdueCount: {type: integer}
        debtCents: {$ref: '#/components/schemas/Cents'}
        isAutoDebitEnabled: {type: boolean}
        letterValueCents: {$ref: '#/components/schemas/Cents'}
        letterAvailableCents: {$ref: '#/components/schemas/Cents'}
        nextInstalment: {$ref: '#/components/schemas/Instalment'}
        bid: {$ref: '#/components/schemas/Bid'}
        bidRefusal: {$ref: '#/components/schemas/ErrorBody'}
        refund: {$ref: '#/components/schemas/QuotaRefund'}
        transactionId: {type: string, format: uuid, description: The transaction that this request created.}
      example: &quota
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9502
        groupId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9501
        customerId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9402
        number: 42
        status: active
        group: *consortiumGroup
        instalmentCents: 117000
        paidCount: 10
        dueCount: 90
        overdueCount: 0
        debtCents: 10530000
        isAutoDebitEnabled: false
        letterValueCents: 0
        letterAvailableCents: 0
        nextInstalment: *instalment
    QuotaList:
      type: array
      items: {$ref: '#/components/schemas/Quota'}
      example:
        - *quota
        - &awardedQuota
          id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9503
          groupId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9501
          customerId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9402
          number: 7
          status: awarded
          group: *consortiumGroup
          instalmentCents: 117000
          paidCount: 31
          dueCount: 69
          overdueCount: 0
          debtCents: 8030000
          isAutoDebitEnabled: true
          letterValueCents: 7500000
          letterAvailableCents: 3300000
          nextInstalment: *instalment
    QuotaRequest:
      type: object
      additionalProperties: false
      required: [groupId]
      properties:
        groupId: {type: string, format: uuid}
        isAutoDebitEnabled: {type: boolean}
      example: {groupId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9501, isAutoDebitEnabled: true}
    AutoDebitRequest:
      type: object
      additionalProperties: false
      required: [isEnabled]
      properties:
        isEnabled: {type: boolean}
      example: {isEnabled: true}
    QuotaAmountRequest:
      type: object
      additionalProperties: false
      required: [amountCents]
      properties:
        amountCents: {$ref: '#/components/schemas/PositiveCents'}
      example: {amountCents: 1000000}
    QuotaDetail:
      description: '`cancellationRefund` is what cancelling now would refund; only an active quota has it.'
      type: object
      required: [quota, maxFreeBidPct, maxEmbeddedBidPct, nextDrawCommitment, draws]
      properties:
        quota: {$ref: '#/components/schemas/Quota'}
        maxFreeBidPct: {$ref: '#/components/schemas/Decimal'}
        maxEmbeddedBidPct: {$ref: '#/components/schemas/Decimal'}
        nextDrawCommitment: {type: string, description: The hexadecimal SHA-256 of the next draw's seed.}
        draws: {type: array, description: 'The last 12, newest first.', items: {$ref: '#/components/schemas/DrawSummary'}}
        cancellationRefund: {$ref: '#/components/schemas/QuotaRefund'}
      example:
        quota: *quota
        maxFreeBidPct: '50'
        maxEmbeddedBidPct: '30'
        nextDrawCommitment: 3e23e8160039594a33894f6564e1b1348bbd7a0088d42c4acb73eeaed59c009d
        draws: [*drawSummary]
        cancellationRefund: {amountCents: 1000000, date: '2034-06-15', isPaid: false}
    QuotaContract:
      type: object
      required: [quotaNumber, groupName, creditValueCents, memberName, memberTaxId, acceptedAt, clauses]
      properties:
        quotaNumber: {type: integer}
        groupName: {type: string}
        creditValueCents: {$ref: '#/components/schemas/Cents'}
        memberName: {type: string}
        memberTaxId: {type: string}
        acceptedAt: {type: string, format: date-time}
        clauses: {type: array, items: {$ref: '#/components/schemas/QuotaContractClause'}}
      example:
        quotaNumber: 42
        groupName: Gado 100
        creditValueCents: 10000000
        memberName: Marta Albuquerque
        memberTaxId: 123.456.789-09
        acceptedAt: '2026-03-05T13:12:00Z'
        clauses: [*quotaContractClause]
    BidRequest:
      type: object
      additionalProperties: false
      required: [quotaId, pct, embedded]
      properties:
        quotaId: {type: string, format: uuid}
        pct: {$ref: '#/components/schemas/Decimal'}
        embedded: {type: boolean}
      example: {quotaId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9502, pct: '30', embedded: true}
    BidPreview:
      description: The quota as it would be if the bid won today.
      type: object
      required: [amountCents, accountDebitCents, letterValueCents, dueCount, lastInstalmentCents, totalPaidCents, effectiveCostPct, isCoveredByBalance]
      properties:
        amountCents: {$ref: '#/components/schemas/Cents'}
        accountDebitCents: {$ref: '#/components/schemas/Cents'}
        letterValueCents: {$ref: '#/components/schemas/Cents'}
        dueCount: {type: integer}
        lastInstalmentCents: {$ref: '#/components/schemas/Cents'}
        totalPaidCents: {$ref: '#/components/schemas/Cents'}
        effectiveCostPct: {$ref: '#/components/schemas/Decimal'}
        isCoveredByBalance: {type: boolean}
      example:
        amountCents: 3000000
        accountDebitCents: 0
        letterValueCents: 7000000
        dueCount: 65
        lastInstalmentCents: 42000
        totalPaidCents: 8700000
        effectiveCostPct: '24.3'
        isCoveredByBalance: true
    Bid:
      type: object
      required: [id, quotaId, pct, embedded, drawAt, status, amountCents, letterValueCents]
      properties:
        id: {type: string, format: uuid}
        quotaId: {type: string, format: uuid}
        pct: {$ref: '#/components/schemas/Decimal'}
        embedded: {type: boolean}
        drawAt: {type: string, format: date-time}
        status: {$ref: '#/components/schemas/BidStatus'}
        amountCents: {$ref: '#/components/schemas/Cents'}
        letterValueCents: {$ref: '#/components/schemas/Cents'}
        lossReason: {$ref: '#/components/schemas/BidLossReason'}
      example:
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9505
        quotaId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9502
        pct: '30'
        embedded: true
        drawAt: '2027-01-20T22:00:00Z'
        status: placed
        amountCents: 3000000
        letterValueCents: 7000000
    DrawAward:
      type: object
      required: [quotaNumber, kind]
      properties:
        quotaNumber: {type: integer}
        kind: {$ref: '#/components/schemas/DrawAwardKind'}
    DrawOwnQuota:
      type: object
      required: [id, number]
      properties:
        id: {type: string, format: uuid}
        number: {type: integer}
        bid: {$ref: '#/components/schemas/Bid'}
    DrawResult:
      type: object
      required: [id, groupName, drawAt, commitment, seed, lotteryOrder, awards, ownQuotas]
      properties:
        id: {type: string, format: uuid}
        groupName: {type: string}
        drawAt: {type: string, format: date-time}
        commitment: {type: string, description: The hexadecimal SHA-256 of the seed.}
        seed: {type: string}
        lotteryOrder:
          type: array
          description: Every eligible quota number, by ascending SHA-256 of `<seed>:<quota number>`.
          items: {type: integer}
        awards: {type: array, items: {$ref: '#/components/schemas/DrawAward'}}
        ownQuotas: {type: array, items: {$ref: '#/components/schemas/DrawOwnQuota'}}
        winningBidPct: {$ref: '#/components/schemas/Decimal'}
      example:
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9504
        groupName: Gado 100
        drawAt: '2026-12-20T22:00:00Z'
        commitment: 9ff807771f08be9d21caa4716f260a22ea414fe2b2d2bb249bb0e9c87d83821e
        seed: ca978112ca1bbdcafac231b39a23dc4d
        lotteryOrder: [7, 3, 25, 18, 42]
        awards: [{quotaNumber: 7, kind: bid}]
        ownQuotas:
          - {id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9503, number: 7}
          - {id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9502, number: 42}
        winningBidPct: '25'
    DisbursementRequest:
      description: A partner needs `partnerId`. Any other seller needs `seller`, `taxId`, and a Pix key or a bank account.
      type: object
      additionalProperties: false
      required: [quotaId, sellerKind, invoiceNumber, invoiceCents]
      properties:
        quotaId: {type: string, format: uuid}
        sellerKind: {$ref: '#/components/schemas/SellerKind'}
        invoiceNumber: {type: string, maxLength: 60}
        invoiceCents: {$ref: '#/components/schemas/PositiveCents'}
        partnerId: {type: string, format: uuid}
        seller: {type: string, maxLength: 140}
        taxId: {type: string, maxLength: 40}
        pixKey: {type: string, maxLength: 200}
        bankCode: {type: string, maxLength: 10}
        branch: {type: string, maxLength: 20}
        accountNumber: {type: string, maxLength: 40}
      example:
        quotaId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9503
        sellerKind: other
        seller: Fazenda Santa Luzia
        taxId: 12.345.678/0001-95
        pixKey: vendas@santaluzia.example
        invoiceNumber: '4821'
        invoiceCents: 4200000
    Disbursement:
      type: object
      required: [id, quotaId, seller, sellerTaxId, invoiceNumber, invoiceCents, status, createdAt, updatedAt]
      properties:
        id: {type: string, format: uuid}
        quotaId: {type: string, format: uuid}
        seller: {type: string}
        sellerTaxId: {type: string}
        invoiceNumber: {type: string}
        invoiceCents: {$ref: '#/components/schemas/Cents'}
        status: {$ref: '#/components/schemas/DisbursementStatus'}
        createdAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time, description: When the status last changed.}
        refusalReason: {type: string}
      example: &disbursement
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9506
        quotaId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9503
        seller: Fazenda Santa Luzia
        sellerTaxId: 12.345.678/0001-95
        invoiceNumber: '4821'
        invoiceCents: 4200000
        status: requested
        createdAt: '2027-01-08T12:10:00Z'
        updatedAt: '2027-01-08T12:10:00Z'
    DisbursementPreview:
      description: The seller in normalized form, and what would be left of the letter.
      type: object
      required: [seller, sellerTaxId, availableAfterCents]
      properties:
        seller: {type: string}
        sellerTaxId: {type: string}
        availableAfterCents: {$ref: '#/components/schemas/Cents'}
        pixKey: {type: string}
        bankCode: {type: string}
        branch: {type: string}
        accountNumber: {type: string}
      example:
        seller: Fazenda Santa Luzia
        sellerTaxId: 12.345.678/0001-95
        pixKey: vendas@santaluzia.example
        availableAfterCents: 3300000
    CreditLetter:
      description: Applying the available value would pay `remainderToDebtCents` and credit `remainderToAccountCents`.
      type: object
      required: [quota, appliedCents, remainderToDebtCents, remainderToAccountCents, dueCountAfterRemainder, disbursements]
      properties:
        quota: {$ref: '#/components/schemas/Quota'}
        appliedCents: {$ref: '#/components/schemas/Cents'}
        remainderToDebtCents: {$ref: '#/components/schemas/Cents'}
        remainderToAccountCents: {$ref: '#/components/schemas/Cents'}
        dueCountAfterRemainder: {type: integer}
        disbursements: {type: array, description: Newest first., items: {$ref: '#/components/schemas/Disbursement'}}
      example:
        quota: *awardedQuota
        appliedCents: 0
        remainderToDebtCents: 3300000
        remainderToAccountCents: 0
        dueCountAfterRemainder: 41
        disbursements: [*disbursement]
    Activity: {type: string, enum: [crops, cattle, mixed, agro_industry]}
    InvestorProfile: {type: string, enum: [conservative, moderate, aggressive]}
    DocumentPhoto:
      type: string
      format: binary
      description: A JPEG or PNG of at most 10 MiB and 50 megapixels.
    ApplicantIdentity:
      type: object
      additionalProperties: false
      required: [taxId, legalName, birthDate]
      properties:
        taxId: {type: string, maxLength: 60}
        legalName: {type: string, maxLength: 140}
        birthDate: {type: string, format: date, description: A company's founding date.}
      example: {taxId: 123.456.789-09, legalName: Marta Albuquerque, birthDate: '1978-05-14'}
    AccountApplication:
      type: object
      required: [customer, birthDate, phone, activity, submittedAt]
      properties:
        customer: {$ref: '#/components/schemas/SessionCustomer'}
        birthDate: {type: string, format: date}
        phone: {type: string}
        activity: {$ref: '#/components/schemas/Activity'}
        submittedAt: {type: string, format: date-time}
        rejectionReason: {type: string, description: Present while the status is `rejected`.}
      example:
        customer: *pendingCustomer
        birthDate: '1978-05-14'
        phone: '+5566999000187'
        activity: cattle
        submittedAt: '2027-01-08T12:41:07Z'
    PlannedEntryRequest:
      type: object
      additionalProperties: false
      required: [description, direction, amountCents, startDate]
      properties:
        description: {type: string, maxLength: 60}
        direction: {$ref: '#/components/schemas/TransactionDirection'}
        amountCents: {$ref: '#/components/schemas/PositiveCents'}
        startDate: {type: string, format: date, description: The first or only occurrence.}
        isMonthly: {type: boolean}
        endDate: {type: string, format: date, description: 'Inclusive. Optional, and used only with isMonthly.'}
      example: {description: Adubo da safrinha, direction: out, amountCents: 9450000, startDate: '2027-02-02'}
    PlannedEntry:
      type: object
      required: [id, description, direction, amountCents, startDate, isMonthly]
      properties:
        id: {type: string, format: uuid}
        description: {type: string}
        direction: {$ref: '#/components/schemas/TransactionDirection'}
        amountCents: {$ref: '#/components/schemas/PositiveCents'}
        startDate: {type: string, format: date}
        isMonthly: {type: boolean}
        endDate: {type: string, format: date}
        nextDate: {type: string, format: date, description: Absent when every occurrence is in the past.}
      example: &plannedEntry
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a0911
        description: Adubo da safrinha
        direction: out
        amountCents: 9450000
        startDate: '2027-01-12'
        isMonthly: false
        nextDate: '2027-01-12'
    ForecastMovementKind: {type: string, enum: [instalment, quota_refund, sale_proceeds, hedge, receivable, planned]}
    ForecastMovement:
      type: object
      required: [kind, date, amountCents, title, isEstimate]
      properties:
        kind: {$ref: '#/components/schemas/ForecastMovementKind'}
        date: {type: string, format: date, description: Today for a movement that is late.}
        amountCents: {$ref: '#/components/schemas/Cents'}
        title: {type: string}
        detail: {type: string}
        isEstimate: {type: boolean}
        link: {type: string, description: 'The app path of the quota, order or hedge.'}
        plannedEntryId: {type: string, format: uuid}
    ForecastNegativePeriod:
      type: object
      required: [startDate, lowestBalanceCents]
      properties:
        startDate: {type: string, format: date}
        lowestBalanceCents: {$ref: '#/components/schemas/Cents'}
        recoveryDate: {type: string, format: date, description: 'The first day that is not negative, if there is one.'}
    Forecast:
      type: object
      required: [startDate, endDate, balanceCents, dailyBalancesCents, lowestBalanceCents, lowestBalanceDate, negativePeriods, movements, plannedEntries]
      properties:
        startDate: {type: string, format: date}
        endDate: {type: string, format: date}
        balanceCents: {$ref: '#/components/schemas/Cents'}
        dailyBalancesCents:
          type: array
          description: The balance at the end of each day from startDate to endDate.
          items: {$ref: '#/components/schemas/Cents'}
        lowestBalanceCents: {$ref: '#/components/schemas/Cents'}
        lowestBalanceDate: {type: string, format: date}
        negativePeriods: {type: array, items: {$ref: '#/components/schemas/ForecastNegativePeriod'}}
        movements: {type: array, items: {$ref: '#/components/schemas/ForecastMovement'}}
        plannedEntries:
          type: array
          description: Every planned entry, also those with no occurrence before endDate.
          items: {$ref: '#/components/schemas/PlannedEntry'}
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
        negativePeriod: {$ref: '#/components/schemas/ForecastNegativePeriod'}
      example: {negativePeriod: {startDate: '2027-04-10', lowestBalanceCents: -2368945, recoveryDate: '2027-05-31'}}
    HedgeKind: {type: string, enum: [commodity, ndf, swap]}
    HedgeUnderlying: {type: string, enum: [cattle, soy, corn, coffee, USD]}
    HedgeUnit: {type: string, enum: [arroba, bag, USD], description: An arroba is 15 kg and a bag is 60 kg.}
    HedgeDirection: {type: string, enum: [sell, buy]}
    HedgeStatus: {type: string, enum: [requested, quoted, accepted, expired, settled, cancelled]}
    HedgeInput:
      type: object
      description: >-
        Give `quantity` or, for a commodity, `productionSize` (head or hectares), `productionYield` (arrobas per head or bags per hectare) and `sharePct`. Give `maturity` or `targetMonth`. `unit` follows from `underlying`, and is checked when present.
      additionalProperties: false
      required: [kind, underlying, direction]
      properties:
        kind: {$ref: '#/components/schemas/HedgeKind'}
        underlying: {$ref: '#/components/schemas/HedgeUnderlying'}
        direction: {$ref: '#/components/schemas/HedgeDirection'}
        quantity: {$ref: '#/components/schemas/Decimal'}
        unit: {$ref: '#/components/schemas/HedgeUnit'}
        productionSize: {$ref: '#/components/schemas/Decimal'}
        productionYield: {$ref: '#/components/schemas/Decimal'}
        sharePct: {$ref: '#/components/schemas/Decimal'}
        maturity: {type: string, format: date}
        targetMonth: {type: string, maxLength: 7, description: YYYY-MM. It matures on its last business day.}
      example: {kind: commodity, underlying: cattle, direction: sell, quantity: '3300', unit: arroba, targetMonth: 2027-05}
    HedgePreview:
      type: object
      required: [kind, underlying, quantity, unit, direction, maturity, fixingDate]
      properties:
        kind: {$ref: '#/components/schemas/HedgeKind'}
        underlying: {$ref: '#/components/schemas/HedgeUnderlying'}
        quantity: {$ref: '#/components/schemas/Decimal'}
        unit: {$ref: '#/components/schemas/HedgeUnit'}
        direction: {$ref: '#/components/schemas/HedgeDirection'}
        maturity: {type: string, format: date}
        fixingDate: {type: string, format: date}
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
        changePct: {$ref: '#/components/schemas/Decimal'}
        marketPrice: {$ref: '#/components/schemas/Decimal'}
        marketValueCents: {$ref: '#/components/schemas/Cents'}
        resultCents: {$ref: '#/components/schemas/Cents'}
    HedgeQuote:
      type: object
      description: >-
        `price` is BRL per unit or, for a swap, a fixed percentage a year. `lockedPrice` is the fixing at which the result is zero. Only a swap has `initialPtax` and `businessDayCount`.
      required: [id, hedgeRequestId, price, lockedPrice, lockedValueCents, createdAt, expiresAt, scenarios]
      properties:
        id: {type: string, format: uuid}
        hedgeRequestId: {type: string, format: uuid}
        price: {$ref: '#/components/schemas/Decimal'}
        lockedPrice: {$ref: '#/components/schemas/Decimal'}
        lockedValueCents: {$ref: '#/components/schemas/Cents'}
        initialPtax: {$ref: '#/components/schemas/Decimal'}
        businessDayCount: {type: integer}
        createdAt: {type: string, format: date-time}
        expiresAt: {type: string, format: date-time}
        scenarios: {type: array, items: {$ref: '#/components/schemas/HedgeScenario'}}
    HedgeResult:
      type: object
      description: >-
        A contract's result before tax: at the last reference price while it is accepted, and at the fixing once it is settled. A positive amount credits the customer.
      required: [marketPrice, date, amountCents]
      properties:
        marketPrice: {$ref: '#/components/schemas/Decimal'}
        date: {type: string, format: date}
        amountCents: {$ref: '#/components/schemas/Cents'}
    HedgeRequest:
      type: object
      required: [id, kind, underlying, quantity, unit, direction, maturity, fixingDate, status, requestedAt]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/HedgeKind'}
        underlying: {$ref: '#/components/schemas/HedgeUnderlying'}
        quantity: {$ref: '#/components/schemas/Decimal'}
        unit: {$ref: '#/components/schemas/HedgeUnit'}
        direction: {$ref: '#/components/schemas/HedgeDirection'}
        maturity: {type: string, format: date}
        fixingDate: {type: string, format: date, description: The date of the price that settles the contract.}
        status: {$ref: '#/components/schemas/HedgeStatus'}
        requestedAt: {type: string, format: date-time}
        acceptedAt: {type: string, format: date-time}
        closedAt: {type: string, format: date-time, description: When it was settled or cancelled.}
        declineReason: {type: string, description: Present when an advisor cancelled it.}
        quote: {$ref: '#/components/schemas/HedgeQuote'}
        result: {$ref: '#/components/schemas/HedgeResult'}
        transactionId: {type: string, format: uuid, description: 'The settlement, if it moved money.'}
        receivableCents:
          type: integer
          format: int64
          description: The part of a loss that the balance did not cover at settlement.
    HedgePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/HedgeRequest'}}
        nextCursor: {type: string, nullable: true, x-go-type-skip-optional-pointer: false}
      example: {items: [*quotedHedge], nextCursor: null}
    HedgeOverview:
      type: object
      required: [referencePrices, dollarHistory, openHedges, receivableCents]
      properties:
        referencePrices: {type: array, items: {$ref: '#/components/schemas/ReferencePrice'}}
        dollarHistory:
          type: array
          description: The 30 days that end at the last stored rate, newest first.
          items: {$ref: '#/components/schemas/FxRate'}
        openHedges: {type: array, items: {$ref: '#/components/schemas/HedgeRequest'}}
        receivableCents: {$ref: '#/components/schemas/Cents'}
      example:
        referencePrices:
          - {symbol: USD, price: '5.412', date: '2027-01-07', changePct: '0.42', isOutdated: false}
          - {symbol: EUR, price: '6.3048', date: '2027-01-07', changePct: '-0.18', isOutdated: false}
          - {symbol: cattle, price: '322.5', date: '2027-01-07', changePct: '0.8', isOutdated: false}
          - {symbol: soy, price: '131.4', date: '2027-01-07', changePct: '-0.3', isOutdated: false}
          - {symbol: corn, price: '68.9', date: '2027-01-07', changePct: '1.1', isOutdated: false}
          - {symbol: coffee, price: '1985', date: '2027-01-07', changePct: '-1.4', isOutdated: false}
        dollarHistory:
          - {base: USD, quote: BRL, rate: '5.412', date: '2027-01-07'}
          - {base: USD, quote: BRL, rate: '5.3894', date: '2027-01-06'}
          - {base: USD, quote: BRL, rate: '5.3971', date: '2027-01-05'}
          - {base: USD, quote: BRL, rate: '5.3655', date: '2027-01-04'}
        openHedges: [*quotedHedge]
        receivableCents: 0
    HedgeTargetMonth:
      type: object
      required: [month, maturity]
      properties:
        month: {type: string, description: YYYY-MM.}
        maturity: {type: string, format: date}
    HedgeMaturities:
      type: object
      required: [earliest, latest, targetMonths]
      properties:
        earliest: {type: string, format: date}
        latest: {type: string, format: date}
        targetMonths: {type: array, items: {$ref: '#/components/schemas/HedgeTargetMonth'}}
      example:
        earliest: '2027-01-12'
        latest: '2029-01-31'
        targetMonths:
          - {month: 2027-04, maturity: '2027-04-30'}
          - {month: 2027-05, maturity: '2027-05-31'}
    Account:
      type: object
      required: [id, customerId, branch, number, balanceCents, receivableCents, currency, updatedAt]
      properties:
        id: {type: string, format: uuid}
        customerId: {type: string, format: uuid}
        branch: {type: string}
        number: {type: string}
        balanceCents: {$ref: '#/components/schemas/Cents'}
        receivableCents: {$ref: '#/components/schemas/Cents'}
        currency: {type: string, enum: [BRL]}
        updatedAt: {type: string, format: date-time}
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
        category: {$ref: '#/components/schemas/NotificationCategory'}
        tone: {type: string, enum: [accent, warning, negative]}
        title: {type: string}
        subtitle: {type: string}
        amountCents: {$ref: '#/components/schemas/Cents'}
        link: {type: string, description: The app path of the subject.}
    Home:
      type: object
      required: [customer, account, dailyBalancesCents, recentTransactions, actionItems, unreadNotificationCount]
      properties:
        customer: {$ref: '#/components/schemas/SessionCustomer'}
        account: {$ref: '#/components/schemas/Account'}
        dailyBalancesCents:
          type: array
          description: The closing balance of 31 days, oldest first, ending with the current balance.
          items: {$ref: '#/components/schemas/Cents'}
        recentTransactions: {type: array, items: {$ref: '#/components/schemas/Transaction'}}
        actionItems: {type: array, items: {$ref: '#/components/schemas/ActionItem'}}
        unreadNotificationCount: {type: integer}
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
            payer: {name: Marta Albuquerque, taxId: '***.456.789-**', institution: Porteira}
            recipient: {name: Jonas Ribeiro, taxId: '***.482.117-**', institution: Porteira}
            details: {pixKey: '+5566999000142'}
        actionItems: []
        unreadNotificationCount: 1
    InsuranceType: {type: string, enum: [crop, livestock, transport, machinery, life]}
    InsuranceStatus: {type: string, enum: [draft, submitted, quoted, accepted, issued, declined]}
    InsuranceCrop: {type: string, enum: [soy, corn, coffee, cotton, sugarcane, wheat, rice, beans, sorghum, fruit, other]}
    InsuranceFields:
      type: object
      additionalProperties: false
      description: >-
        Crop takes `crop`, `hectares` and `municipalityCode`; livestock, `headCount` and `averageValueCents`; machinery, `model`, `year` and `valueCents`; transport, `cargoValueCents` and `route`; life, `insuredAmountCents`. Only a draft may omit any.
      properties:
        crop: {$ref: '#/components/schemas/InsuranceCrop'}
        hectares: {$ref: '#/components/schemas/Decimal'}
        municipalityCode: {type: string, pattern: '^[0-9]{7}$', description: The IBGE code.}
        headCount: {type: integer, minimum: 1, maximum: 1000000}
        averageValueCents: {$ref: '#/components/schemas/PositiveCents'}
        model: {type: string, maxLength: 80}
        year: {type: integer, minimum: 1, maximum: 9999, description: From 1950 to next year.}
        valueCents: {$ref: '#/components/schemas/PositiveCents'}
        cargoValueCents: {$ref: '#/components/schemas/PositiveCents'}
        route: {type: string, maxLength: 80}
        insuredAmountCents: {$ref: '#/components/schemas/PositiveCents'}
    InsuranceProposalRequest:
      type: object
      additionalProperties: false
      required: [type, fields]
      properties:
        type: {$ref: '#/components/schemas/InsuranceType'}
        fields: {$ref: '#/components/schemas/InsuranceFields'}
        isDraft: {type: boolean}
        renewedProposalId: {type: string, format: uuid, description: The issued proposal that this one renews.}
      example: {type: crop, fields: *cropInsuranceFields}
    InsuranceDraftRequest:
      type: object
      additionalProperties: false
      required: [fields]
      properties:
        fields: {$ref: '#/components/schemas/InsuranceFields'}
        isDraft: {type: boolean}
      example: {fields: *cropInsuranceFields}
    InsuranceFieldRow:
      type: object
      description: A filled-in field, formatted in the language of Accept-Language.
      required: [label, value]
      properties:
        label: {type: string}
        value: {type: string}
    InsuranceQuote:
      type: object
      required: [id, insurer, coverageCents, deductibleCents, startDate, endDate, coveredRisks, validUntil, isExpired, createdAt]
      properties:
        id: {type: string, format: uuid}
        insurer: {type: string}
        coverageCents: {$ref: '#/components/schemas/Cents'}
        deductibleCents: {$ref: '#/components/schemas/Cents'}
        startDate: {type: string, format: date}
        endDate: {type: string, format: date, description: The last day of cover.}
        coveredRisks: {type: array, items: {type: string}}
        validUntil: {type: string, format: date, description: The last day on which it can be accepted.}
        isExpired: {type: boolean, description: The proposal is still quoted and `validUntil` has passed.}
        createdAt: {type: string, format: date-time}
    InsurancePolicy:
      type: object
      required: [number, status, isRenewalDue, claimEvents, claims]
      properties:
        number: {type: string}
        status:
          type: string
          enum: [upcoming, active, expiring, expired]
          description: An `expiring` policy is in force and due for renewal.
        isRenewalDue: {type: boolean}
        claimEvents: {type: array, items: {$ref: '#/components/schemas/InsuranceClaimEvent'}}
        claims: {type: array, description: Newest first., items: {$ref: '#/components/schemas/InsuranceClaim'}}
    InsuranceProposal:
      type: object
      required: [id, type, status, title, subtitle, fields, fieldRows, premiumCents, createdAt]
      properties:
        id: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/InsuranceType'}
        status: {$ref: '#/components/schemas/InsuranceStatus'}
        title: {type: string}
        subtitle: {type: string}
        fields: {$ref: '#/components/schemas/InsuranceFields'}
        fieldRows: {type: array, items: {$ref: '#/components/schemas/InsuranceFieldRow'}}
        premiumCents: {type: integer, format: int64, nullable: true, x-go-type-skip-optional-pointer: false}
        quote: {$ref: '#/components/schemas/InsuranceQuote'}
        policy: {$ref: '#/components/schemas/InsurancePolicy'}
        transactionId: {type: string, format: uuid, description: The payment of the premium.}
        declineReason: {type: string, description: Absent when the customer withdrew the proposal.}
        createdAt: {type: string, format: date-time}
        submittedAt: {type: string, format: date-time}
        acceptedAt: {type: string, format: date-time}
        issuedAt: {type: string, format: date-time}
        declinedAt: {type: string, format: date-time}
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
        availableTypes: {type: array, items: {$ref: '#/components/schemas/InsuranceType'}}
        proposals:
          type: array
          description: Proposals in progress, and those declined in the last 7 days.
          items: {$ref: '#/components/schemas/InsuranceProposal'}
        policies:
          type: array
          description: Issued proposals, until 30 days after their cover ends.
          items: {$ref: '#/components/schemas/InsuranceProposal'}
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
            fields: {headCount: 380, averageValueCents: 420000}
            fieldRows:
              - {label: Head count, value: '380'}
              - {label: Average value per head, value: 'R$4,200.00'}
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
        items: {type: array, items: {$ref: '#/components/schemas/InsuranceProposal'}}
        nextCursor: {type: string, nullable: true, x-go-type-skip-optional-pointer: false}
      example: {items: [*quotedInsuranceProposal, *issuedInsuranceProposal], nextCursor: null}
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
        event: {$ref: '#/components/schemas/InsuranceClaimEvent'}
        eventDate: {type: string, format: date}
        description: {type: string, maxLength: 1000}
      example: {event: lightning, eventDate: '2027-01-07', description: Um raio matou quatro novilhas no pasto da sede.}
    InsuranceClaim:
      type: object
      required: [id, protocolNumber, event, eventDate, description, createdAt]
      properties:
        id: {type: string, format: uuid}
        protocolNumber: {type: string}
        event: {$ref: '#/components/schemas/InsuranceClaimEvent'}
        eventDate: {type: string, format: date}
        description: {type: string}
        insurerReference: {type: string, description: The insurer's claim number.}
        createdAt: {type: string, format: date-time}
        forwardedAt: {type: string, format: date-time, description: When an advisor passed it to the insurer.}
      example:
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a8007
        protocolNumber: 2027-000123
        event: lightning
        eventDate: '2027-01-07'
        description: Um raio matou quatro novilhas no pasto da sede.
        createdAt: '2027-01-08T13:00:00Z'
    InvestmentType: {type: string, enum: [fixed_income, fund, stock]}
    InvestmentInstrument: {type: string, enum: [cdb, lca, fund, stock]}
    InvestmentTaxation:
      type: string
      description: How this customer's gains are taxed.
      enum: [withheld, exempt, self_assessed]
    InvestmentPeriod: {type: string, enum: [six_months, one_year, all]}
    InvestmentHistory:
      type: array
      description: One series per chart period, oldest point first and ending today.
      items: {$ref: '#/components/schemas/InvestmentSeries'}
    InvestmentSeries:
      type: object
      required: [period, points]
      properties:
        period: {$ref: '#/components/schemas/InvestmentPeriod'}
        points: {type: array, items: {$ref: '#/components/schemas/InvestmentPoint'}}
    InvestmentPoint:
      type: object
      description: A unit price or a market value at the end of a day, in reais.
      required: [date, value]
      properties:
        date: {type: string, format: date}
        value: {$ref: '#/components/schemas/Decimal'}
    InvestmentProduct:
      type: object
      required: [id, code, type, instrument, name, risk, minCents, liquidity, settlementDays, lockMonths, taxation, unitPrice, pricedAt, isOpen, exceedsProfile]
      properties:
        id: {type: string, format: uuid}
        code: {type: string}
        type: {$ref: '#/components/schemas/InvestmentType'}
        instrument: {$ref: '#/components/schemas/InvestmentInstrument'}
        name: {type: string}
        risk: {type: integer, minimum: 1, maximum: 5}
        minCents: {$ref: '#/components/schemas/Cents'}
        liquidity: {type: string, description: A short label in the language of Accept-Language.}
        settlementDays: {type: integer, description: Business days from a sale to its payment.}
        lockMonths: {type: integer}
        taxation: {$ref: '#/components/schemas/InvestmentTaxation'}
        cdiPct: {$ref: '#/components/schemas/Decimal'}
        unitPrice: {$ref: '#/components/schemas/Decimal'}
        pricedAt: {type: string, format: date-time}
        yearReturnPct:
          description: Absent with less than a year of prices.
          allOf: [{$ref: '#/components/schemas/Decimal'}]
          x-go-type-skip-optional-pointer: false
        isOpen: {type: boolean, description: A closed product can only be sold.}
        exceedsProfile: {type: boolean, description: False for a customer with no profile.}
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
        investorProfile: {$ref: '#/components/schemas/InvestorProfile'}
        products: {type: array, items: {$ref: '#/components/schemas/InvestmentProduct'}}
      example: {investorProfile: moderate, products: [*investmentProduct]}
    InvestmentProductDetail:
      type: object
      required: [product, history]
      properties:
        investorProfile: {$ref: '#/components/schemas/InvestorProfile'}
        product: {$ref: '#/components/schemas/InvestmentProduct'}
        history: {$ref: '#/components/schemas/InvestmentHistory'}
      example:
        investorProfile: moderate
        product: *investmentProduct
        history:
          - period: six_months
            points: [{date: '2026-07-08', value: '2.33'}, {date: '2027-01-08', value: '2.5'}]
          - period: one_year
            points: &investmentPricePoints
              - {date: '2026-01-08', value: '2.17'}
              - {date: '2026-07-08', value: '2.33'}
              - {date: '2027-01-08', value: '2.5'}
          - {period: all, points: *investmentPricePoints}
    InvestmentPosition:
      type: object
      required: [id, customerId, productId, product, quantity, costCents, marketValueCents, gainCents]
      properties:
        id: {type: string, format: uuid}
        customerId: {type: string, format: uuid}
        productId: {type: string, format: uuid}
        product: {$ref: '#/components/schemas/InvestmentProduct'}
        quantity: {$ref: '#/components/schemas/Decimal'}
        costCents: {$ref: '#/components/schemas/Cents'}
        marketValueCents: {$ref: '#/components/schemas/Cents'}
        gainCents: {$ref: '#/components/schemas/Cents'}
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
        id: {type: string, format: uuid}
        purchasedAt: {type: string, format: date-time}
        quantity: {$ref: '#/components/schemas/Decimal'}
        costCents: {$ref: '#/components/schemas/Cents'}
        marketValueCents: {$ref: '#/components/schemas/Cents'}
        releaseDate: {type: string, format: date}
        isLocked: {type: boolean}
    InvestmentPositionDetail:
      type: object
      description: '`availableCents` is the market value that is neither locked nor reserved by open sell orders.'
      required: [position, availableCents, reservedCents, lots, history]
      properties:
        position: {$ref: '#/components/schemas/InvestmentPosition'}
        availableCents: {$ref: '#/components/schemas/Cents'}
        reservedCents: {$ref: '#/components/schemas/Cents'}
        lots: {type: array, items: {$ref: '#/components/schemas/InvestmentLot'}}
        history: {$ref: '#/components/schemas/InvestmentHistory'}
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
              - {date: '2026-07-08', value: '46600'}
              - {date: '2026-10-08', value: '48120'}
              - {date: '2027-01-08', value: '50000'}
          - {period: one_year, points: *investmentValuePoints}
          - {period: all, points: *investmentValuePoints}
    OrderSide: {type: string, enum: [buy, sell]}
    OrderStatus: {type: string, enum: [placed, filled, rejected, cancelled]}
    OrderRequest:
      type: object
      additionalProperties: false
      required: [productId, side]
      properties:
        productId: {type: string, format: uuid}
        side: {$ref: '#/components/schemas/OrderSide'}
        amountCents: {$ref: '#/components/schemas/PositiveCents'}
        sellAll: {type: boolean, description: 'Sells everything available, in place of `amountCents`.'}
        riskAcknowledged: {type: boolean, description: Required to buy a product that exceeds the profile.}
      example: {productId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9601, side: buy, amountCents: 500000}
    OrderProceeds:
      type: object
      description: The taxes and payment of a sale.
      required: [iofCents, incomeTaxCents, netCents, paymentDate, isPaid]
      properties:
        iofCents: {$ref: '#/components/schemas/Cents'}
        incomeTaxCents: {$ref: '#/components/schemas/Cents'}
        netCents: {$ref: '#/components/schemas/Cents'}
        paymentDate: {type: string, format: date}
        isPaid: {type: boolean}
    OrderExecution:
      type: object
      description: How an order filled or, with `isEstimate`, would fill at the last price before it.
      required: [isEstimate, quantity, unitPrice, refundCents]
      properties:
        isEstimate: {type: boolean}
        quantity: {$ref: '#/components/schemas/Decimal'}
        unitPrice: {$ref: '#/components/schemas/Decimal'}
        refundCents: {$ref: '#/components/schemas/Cents'}
        releaseDate: {type: string, format: date, description: When a locked purchase can be sold.}
        proceeds: {$ref: '#/components/schemas/OrderProceeds'}
      example: &orderExecution {isEstimate: true, quantity: '2000', unitPrice: '2.5', refundCents: 0}
    OrderPreview:
      type: object
      required: [product, side, amountCents, execution, investorProfile, requiresAcknowledgement]
      properties:
        product: {$ref: '#/components/schemas/InvestmentProduct'}
        side: {$ref: '#/components/schemas/OrderSide'}
        amountCents: {$ref: '#/components/schemas/Cents'}
        execution: {$ref: '#/components/schemas/OrderExecution'}
        investorProfile: {$ref: '#/components/schemas/InvestorProfile'}
        requiresAcknowledgement: {type: boolean}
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
        `amountCents` is the debit of a buy or the gross value of a sale. A rejected or cancelled order has no `execution`.
      required: [id, productId, product, side, amountCents, status, isCancellable, createdAt]
      properties:
        id: {type: string, format: uuid}
        productId: {type: string, format: uuid}
        product: {$ref: '#/components/schemas/InvestmentProduct'}
        side: {$ref: '#/components/schemas/OrderSide'}
        amountCents: {$ref: '#/components/schemas/Cents'}
        status: {$ref: '#/components/schemas/OrderStatus'}
        execution: {$ref: '#/components/schemas/OrderExecution'}
        isCancellable: {type: boolean}
        transactionId: {type: string, format: uuid, description: The debit of a buy or the credit of a paid sale.}
        createdAt: {type: string, format: date-time}
        filledAt: {type: string, format: date-time}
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
        items: {type: array, items: {$ref: '#/components/schemas/Order'}}
        nextCursor: {type: string, nullable: true, x-go-type-skip-optional-pointer: false}
      example: {items: [*investmentOrder], nextCursor: null}
    PortfolioAllocation:
      type: object
      required: [type, pct]
      properties:
        type: {$ref: '#/components/schemas/InvestmentType'}
        pct: {$ref: '#/components/schemas/Decimal'}
    Portfolio:
      type: object
      required: [marketValueCents, gainCents, positions, allocations, history, openOrders]
      properties:
        investorProfile: {$ref: '#/components/schemas/InvestorProfile'}
        marketValueCents: {$ref: '#/components/schemas/Cents'}
        gainCents: {$ref: '#/components/schemas/Cents'}
        positions: {type: array, items: {$ref: '#/components/schemas/InvestmentPosition'}}
        allocations:
          type: array
          description: Whole percentages that total 100.
          items: {$ref: '#/components/schemas/PortfolioAllocation'}
        history: {$ref: '#/components/schemas/InvestmentHistory'}
        openOrders:
          type: array
          description: Orders that wait for a price or for payment, newest first.
          items: {$ref: '#/components/schemas/Order'}
      example:
        investorProfile: moderate
        marketValueCents: 5000000
        gainCents: 340000
        positions: [*investmentPosition]
        allocations: [{type: fund, pct: '100'}]
        history: *investmentValueHistory
        openOrders: [*investmentOrder]
    InvestorAnswer: {type: string, enum: [a, b, c]}
    InvestorCapReason:
      type: string
      description: The answer that held the profile below what the score gives.
      enum: [no_loss_tolerance, short_term_need, partial_loss_tolerance, no_experience]
    InvestorAssessment:
      type: object
      required: [score, maxScore, answeredAt]
      properties:
        score: {type: integer}
        maxScore: {type: integer}
        capReason: {$ref: '#/components/schemas/InvestorCapReason'}
        answeredAt: {type: string, format: date-time}
    InvestorSuitability:
      type: object
      properties:
        investorProfile: {$ref: '#/components/schemas/InvestorProfile'}
        maxRisk: {type: integer, description: The highest product risk that needs no acknowledgement.}
        assessment: {$ref: '#/components/schemas/InvestorAssessment'}
      example:
        investorProfile: moderate
        maxRisk: 3
        assessment: {score: 9, maxScore: 18, answeredAt: '2027-01-08T12:30:00Z'}
    MarketSymbol: {type: string, enum: [USD, EUR, cattle, soy, corn, coffee]}
    FxRate:
      type: object
      required: [base, quote, rate, date]
      properties:
        base: {type: string}
        quote: {type: string}
        rate: {$ref: '#/components/schemas/Decimal'}
        date: {type: string, format: date}
    ReferencePrice:
      type: object
      description: The last stored price of a symbol in BRL per unit, and its change from the one before.
      required: [symbol, price, date, changePct, isOutdated]
      properties:
        symbol: {$ref: '#/components/schemas/MarketSymbol'}
        price: {$ref: '#/components/schemas/Decimal'}
        date: {type: string, format: date}
        changePct: {$ref: '#/components/schemas/Decimal'}
        isOutdated: {type: boolean, description: The price is older than the previous business day.}
    NotificationCategory:
      type: string
      enum: [security, payments, consortium, investments, insurance, hedge, support]
    Reminder:
      type: object
      description: A local notification for the phone to schedule. Its texts hold no amount.
      required: [id, category, remindAt, title, body, link]
      properties:
        id: {type: string, description: Stable across requests.}
        category: {$ref: '#/components/schemas/NotificationCategory'}
        remindAt: {type: string, format: date-time}
        title: {type: string}
        body: {type: string}
        link: {type: string}
    Notification:
      type: object
      required: [id, category, title, body, link, createdAt, isRead]
      properties:
        id: {type: string, format: uuid}
        category: {$ref: '#/components/schemas/NotificationCategory'}
        title: {type: string}
        body: {type: string}
        link: {type: string, description: The app path of the subject. Empty when it has no screen.}
        createdAt: {type: string, format: date-time}
        isRead: {type: boolean}
    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Notification'}}
        nextCursor: {type: string, nullable: true, x-go-type-skip-optional-pointer: false}
      example:
        items:
          - id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9241
            category: security
            title: New passkey
            body: The passkey “Tablet do escritório” was added. If it was not you, remove it and contact support.
            link: profile/passkeys
            createdAt: '2027-01-07T18:20:00Z'
            isRead: false
        nextCursor: null
    NotificationPreference:
      type: object
      required: [category, isEnabled, isMandatory]
      properties:
        category: {$ref: '#/components/schemas/NotificationCategory'}
        isEnabled: {type: boolean}
        isMandatory: {type: boolean, description: The category cannot be disabled.}
    NotificationPreferences:
      type: array
      items: {$ref: '#/components/schemas/NotificationPreference'}
      example:
        - {category: security, isEnabled: true, isMandatory: true}
        - {category: payments, isEnabled: true, isMandatory: false}
        - {category: consortium, isEnabled: true, isMandatory: false}
        - {category: investments, isEnabled: false, isMandatory: false}
        - {category: insurance, isEnabled: true, isMandatory: false}
        - {category: hedge, isEnabled: true, isMandatory: false}
        - {category: support, isEnabled: true, isMandatory: false}
    PartnerKind: {type: string, enum: [auction_house, association]}
    Partner:
      type: object
      required: [id, kind, name, region]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/PartnerKind'}
        name: {type: string}
        region: {type: string, description: The name of the state that the partner serves.}
        websiteUrl: {type: string, pattern: '^https://'}
    PhoneChangeStatus: {type: string, enum: [pending, approved, rejected, cancelled]}
    PhoneChange:
      type: object
      description: The customer's latest request for a new phone number.
      required: [phone, status, createdAt]
      properties:
        phone: {type: string}
        status: {$ref: '#/components/schemas/PhoneChangeStatus'}
        rejectionReason: {type: string}
        createdAt: {type: string, format: date-time}
    NightLimitChange:
      type: object
      description: A change that has not taken effect.
      required: [limitCents, effectiveAt]
      properties:
        limitCents: {$ref: '#/components/schemas/Cents'}
        effectiveAt: {type: string, format: date-time}
    ProfilePasskey:
      type: object
      required: [id, name, createdAt, isCurrent, isRemovable]
      properties:
        id: {type: string, format: uuid}
        name: {type: string, description: Empty when the device reported no name.}
        createdAt: {type: string, format: date-time}
        isCurrent: {type: boolean, description: It signed the caller's session in.}
        isRemovable: {type: boolean}
    SignedInDevice:
      type: object
      required: [id, name, passkeyName, signedInAt, lastActiveAt, isCurrent]
      properties:
        id: {type: string, format: uuid, description: The ID of the session.}
        name: {type: string, description: Empty when the device reported no name.}
        passkeyName: {type: string}
        signedInAt: {type: string, format: date-time}
        lastActiveAt: {type: string, format: date-time}
        isCurrent: {type: boolean}
    Profile:
      type: object
      required: [legalName, taxId, kind, birthDate, phone, activity, createdAt, branch, accountNumber, nightLimitCents, passkeys, devices]
      properties:
        legalName: {type: string}
        taxId: {type: string}
        kind: {$ref: '#/components/schemas/CustomerKind'}
        birthDate: {type: string, format: date, description: A company's founding date.}
        phone: {type: string}
        phoneChange: {$ref: '#/components/schemas/PhoneChange'}
        activity: {$ref: '#/components/schemas/Activity'}
        investorProfile: {$ref: '#/components/schemas/InvestorProfile'}
        createdAt: {type: string, format: date-time}
        branch: {type: string}
        accountNumber: {type: string}
        nightLimitCents: {$ref: '#/components/schemas/Cents'}
        nightLimitChange: {$ref: '#/components/schemas/NightLimitChange'}
        passkeys: {type: array, items: {$ref: '#/components/schemas/ProfilePasskey'}}
        devices: {type: array, items: {$ref: '#/components/schemas/SignedInDevice'}}
      example:
        legalName: Marta Albuquerque
        taxId: '12345678909'
        kind: individual
        birthDate: '1978-05-14'
        phone: '+5566999000187'
        activity: mixed
        investorProfile: moderate
        createdAt: '2025-12-04T11:00:00Z'
        branch: '0001'
        accountNumber: 100001-2
        nightLimitCents: 100000
        nightLimitChange: {limitCents: 500000, effectiveAt: '2027-01-09T12:30:00Z'}
        passkeys:
          - id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9202
            name: Moto G
            createdAt: '2025-12-04T11:00:00Z'
            isCurrent: true
            isRemovable: true
          - id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9203
            name: Tablet do escritório
            createdAt: '2027-01-07T18:20:00Z'
            isCurrent: false
            isRemovable: true
        devices:
          - id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9204
            name: Moto G
            passkeyName: Moto G
            signedInAt: '2027-01-08T11:05:00Z'
            lastActiveAt: '2027-01-08T12:58:00Z'
            isCurrent: true
    PixKey:
      type: object
      required: [id, accountId, type, value]
      properties:
        id: {type: string, format: uuid}
        accountId: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/PixKeyType'}
        value: {type: string, description: The stored form.}
      example: &pixKey
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9321
        accountId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9403
        type: taxId
        value: '12345678909'
    PixKeyRequest:
      type: object
      additionalProperties: false
      required: [type]
      properties:
        type: {$ref: '#/components/schemas/PixKeyType'}
        emailCodeId: {type: string, format: uuid, description: A verified code. Required for `email`.}
      example: {type: random}
    PixKeyOption:
      type: object
      description: Whether the customer can add a key of one type.
      required: [type]
      properties:
        type: {$ref: '#/components/schemas/PixKeyType'}
        value: {type: string, description: "The customer's tax ID or phone number, in the stored form."}
        unavailableReason: {type: string, description: Absent when the key can be added.}
    PixEmailCode:
      type: object
      required: [id, email, expiresAt]
      properties:
        id: {type: string, format: uuid}
        email: {type: string}
        expiresAt: {type: string, format: date-time}
      example: {id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9322, email: marta@fazenda.example, expiresAt: '2027-01-08T13:10:00Z'}
    PixChargeRequest:
      type: object
      additionalProperties: false
      required: [pixKeyId, amountCents]
      properties:
        pixKeyId: {type: string, format: uuid}
        amountCents: {$ref: '#/components/schemas/PositiveCents'}
        description: {type: string, maxLength: 140, description: The BR Code holds as much of it as fits.}
      example: {pixKeyId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9321, amountCents: 450000, description: Aluguel do pasto}
    PixChargeStatus: {type: string, enum: [open, paid, cancelled]}
    PixCharge:
      type: object
      required: [id, status, amountCents, description, pixKey, txid, brCode, createdAt]
      properties:
        id: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/PixChargeStatus'}
        amountCents: {$ref: '#/components/schemas/Cents'}
        description: {type: string}
        pixKey: {type: string}
        txid: {type: string}
        brCode: {type: string}
        createdAt: {type: string, format: date-time}
        transaction: {$ref: '#/components/schemas/Transaction'}
      example: &pixCharge
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9323
        status: open
        amountCents: 450000
        description: Aluguel do pasto
        pixKey: '12345678909'
        txid: K7Q2MZ4XW6TB3HDN
        brCode: 00020126530014br.gov.bcb.pix0111123456789090216Aluguel do pasto52040000530398654074500.005802BR5917Marta Albuquerque6006BRASIL62200516K7Q2MZ4XW6TB3HDN6304B602
        createdAt: '2027-01-08T12:10:00Z'
    PixChargePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/PixCharge'}}
        nextCursor: {type: string, nullable: true, x-go-type-skip-optional-pointer: false}
      example: {items: [*pixCharge], nextCursor: null}
    ReceivingOverview:
      type: object
      required: [keys, keyOptions, recentCharges, wireAccount]
      properties:
        keys: {type: array, items: {$ref: '#/components/schemas/PixKey'}}
        keyOptions: {type: array, items: {$ref: '#/components/schemas/PixKeyOption'}}
        recentCharges: {type: array, items: {$ref: '#/components/schemas/PixCharge'}}
        wireAccount: {$ref: '#/components/schemas/WireAccount'}
      example:
        keys: [*pixKey]
        keyOptions:
          - {type: taxId, value: '12345678909', unavailableReason: You already have this key.}
          - {type: phone, value: '+5566999000187'}
          - {type: email}
          - {type: random}
        recentCharges: [*pixCharge]
        wireAccount: {name: Marta Albuquerque, taxId: 123.456.789-09, bankCode: '999', branch: '0001', accountNumber: 100001-2}
    RecoveryToken:
      type: string
      format: uuid
      description: A random UUID that the requesting phone generates and keeps secret.
    RecoveryProgress:
      type: object
      required: [status, code, createdAt, expiresAt]
      properties:
        status:
          type: string
          enum: [pending, approved, expired]
          description: A rejected or cancelled request reads `pending` until it expires, as one for an unknown tax ID does.
        code: {type: string, description: Six digits.}
        createdAt: {type: string, format: date-time}
        expiresAt: {type: string, format: date-time}
      example: {status: pending, code: '482913', createdAt: '2027-01-08T12:41:07Z', expiresAt: '2027-01-11T12:41:07Z'}
    PendingRecovery:
      type: object
      description: It holds no text from the requester, who may be an impostor.
      required: [id, createdAt]
      properties:
        id: {type: string, format: uuid}
        createdAt: {type: string, format: date-time}
    TransactionDirection: {type: string, enum: [in, out]}
    TransactionKind:
      type: string
      enum: [pix_out, pix_in, ted_out, ted_in, bill, consortium, investment, insurance, fee, hedge]
    TransactionStatus: {type: string, enum: [pending, completed, failed, reversed]}
    Party:
      type: object
      required: [name]
      properties:
        name: {type: string}
        taxId: {type: string, description: Formatted. A CPF is masked unless the customer typed it.}
        institution: {type: string, description: Absent when another institution is not identified.}
    TransactionDetails:
      type: object
      description: The receipt fields that depend on the kind.
      properties:
        pixKey: {type: string}
        txid: {type: string}
        branch: {type: string}
        accountNumber: {type: string}
        digitableLine: {type: string}
        dueDate: {type: string, format: date}
        fineCents: {$ref: '#/components/schemas/Cents'}
        interestCents: {$ref: '#/components/schemas/Cents'}
        taxCents: {$ref: '#/components/schemas/Cents'}
        link: {type: string, description: 'The app path of the quota, order, proposal, hedge or scheduled wire.'}
    Transaction:
      type: object
      required: [id, accountId, kind, amountCents, counterparty, description, status, idempotencyKey, createdAt, payer, recipient, details]
      properties:
        id: {type: string, format: uuid}
        accountId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/TransactionKind'}
        amountCents: {$ref: '#/components/schemas/Cents'}
        counterparty: {type: string}
        description: {type: string}
        status: {$ref: '#/components/schemas/TransactionStatus'}
        idempotencyKey: {type: string, format: uuid}
        createdAt: {type: string, format: date-time}
        completedAt: {type: string, format: date-time}
        executeAt: {type: string, format: date-time, description: When a scheduled transfer is sent.}
        reversedTransactionId: {type: string, format: uuid, description: Present on a refund.}
        payer: {$ref: '#/components/schemas/Party'}
        recipient: {$ref: '#/components/schemas/Party'}
        details: {$ref: '#/components/schemas/TransactionDetails'}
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
        payer: {name: Marta Albuquerque, taxId: '***.456.789-**', institution: Porteira}
        recipient: {name: Jonas Ribeiro, taxId: '***.482.117-**', institution: Porteira}
        details: {pixKey: '+5566999000142'}
    TransactionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Transaction'}}
        nextCursor: {type: string, nullable: true, x-go-type-skip-optional-pointer: false}
        totals: {$ref: '#/components/schemas/StatementTotals'}
        isAccountEmpty: {type: boolean, description: The account has no transaction in any period.}
      example: {items: [*transaction], nextCursor: null, totals: {inCents: 0, outCents: 280000}}
    StatementTotals:
      type: object
      description: The whole period in both directions. Present on the first page of a query with no search.
      x-go-type-skip-optional-pointer: false
      required: [inCents, outCents]
      properties:
        inCents: {$ref: '#/components/schemas/Cents'}
        outCents: {$ref: '#/components/schemas/Cents'}
    SupportAuthor:
      type: string
      enum: [customer, bot, agent]
    SupportStatus:
      type: string
      description: Who answers. The bot is silent unless the status is `bot`.
      enum: [bot, waiting, with_agent]
    SupportMessageRequest:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        text: {type: string, maxLength: 2000}
        isHandoffRequest: {type: boolean, description: Asks for a person whatever the text says.}
      example: {text: 'When is my next instalment?'}
    SupportMessage:
      type: object
      required: [id, customerId, sequenceNumber, author, text, isEvent, sentAt]
      properties:
        id: {type: string, format: uuid}
        customerId: {type: string, format: uuid}
        sequenceNumber: {type: integer, description: Counts the customer's thread from 1 with no gap.}
        author: {$ref: '#/components/schemas/SupportAuthor'}
        agentName: {type: string, description: The first name of an agent author.}
        text: {type: string, description: The bot's text is in the language of Accept-Language.}
        isEvent: {type: boolean, description: The text reports that an agent joined or closed the conversation.}
        link: {type: string, description: The app path of the subject of a bot message.}
        linkLabel: {type: string}
        idempotencyKey: {type: string, format: uuid, description: The key with which the customer sent it.}
        sentAt: {type: string, format: date-time}
      example: &supportCustomerMessage
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9851
        customerId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9850
        sequenceNumber: 1
        author: customer
        text: When is my next instalment?
        isEvent: false
        idempotencyKey: 5f0c7c1e-3b7a-4d52-9a41-7e2d8c6b1f85
        sentAt: '2027-01-08T12:40:00Z'
    SupportConversation:
      type: object
      required: [status, suggestedQuestions]
      properties:
        status: {$ref: '#/components/schemas/SupportStatus'}
        agentName: {type: string, description: The first name of the assigned agent.}
        suggestedQuestions:
          type: array
          description: Questions that the bot can answer for this customer. Empty while it is silent.
          items: {type: string}
    SupportMessagePage:
      type: object
      required: [conversation, items, nextCursor]
      properties:
        conversation: {$ref: '#/components/schemas/SupportConversation'}
        items: {type: array, items: {$ref: '#/components/schemas/SupportMessage'}}
        nextCursor: {type: string, nullable: true, x-go-type-skip-optional-pointer: false}
      example:
        conversation:
          status: bot
          suggestedQuestions: ['What is my balance?', 'When is the next draw?']
        items:
          - id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9852
            customerId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9850
            sequenceNumber: 2
            author: bot
            text: 'Instalment 11 of Gado 100 is due on 15 Jan 2027: R$1,170.00.'
            isEvent: false
            link: quotas
            linkLabel: Pay instalment
            sentAt: '2027-01-08T12:40:00Z'
          - *supportCustomerMessage
        nextCursor: null
    PixKeyType: {type: string, enum: [taxId, phone, email, random]}
    PixRecipient:
      type: object
      nullable: true
      description: Null for a key held at another institution.
      x-go-type-skip-optional-pointer: false
      required: [id, name, taxId, institution]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        taxId: {type: string, description: 'Formatted, with a CPF masked.'}
        institution: {type: string}
    PixResolution:
      type: object
      required: [keyType, pixKey, amountCents, recipient]
      properties:
        keyType: {$ref: '#/components/schemas/PixKeyType'}
        pixKey: {type: string, description: The stored form.}
        amountCents:
          type: integer
          format: int64
          nullable: true
          description: The amount that a BR Code sets.
          x-go-type-skip-optional-pointer: false
        recipient: {$ref: '#/components/schemas/PixRecipient'}
        recipientName: {type: string, description: 'The unverified name in a BR Code, when `recipient` is null.'}
        txid: {type: string, description: The charge identifier in a BR Code.}
        isFromBrCode: {type: boolean}
        description: {type: string, description: The message in a BR Code.}
      example:
        keyType: phone
        pixKey: '+5566999000142'
        amountCents: null
        recipient:
          id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9404
          name: Jonas Ribeiro
          taxId: '***.482.117-**'
          institution: Porteira
    RecentRecipient:
      type: object
      required: [name, pixKey]
      properties:
        name: {type: string}
        pixKey: {type: string}
    TransferRequest:
      type: object
      additionalProperties: false
      required: [type, amountCents]
      properties:
        type: {type: string, enum: [pix, ted]}
        amountCents: {$ref: '#/components/schemas/PositiveCents'}
        description: {type: string, maxLength: 140}
        pixKey:
          type: string
          maxLength: 200
          description: Required for `pix`. Eleven bare digits that form a valid CPF are that CPF, as in the stored form.
        txid: {type: string, maxLength: 99}
        isFromBrCode: {type: boolean, description: 'The payer did not type the key, so a CPF stays masked.'}
        recipientName: {type: string, maxLength: 140, description: Required for a key held elsewhere.}
        expectedRecipientId:
          type: string
          maxLength: 36
          description: The `recipient.id` that the payer reviewed, or `external`. A mismatch is refused.
        wireAccount: {$ref: '#/components/schemas/WireAccount'}
      example: {type: pix, pixKey: '+5566999000142', amountCents: 280000, description: Conserto da cerca}
    TransferPreview:
      type: object
      required: [balanceAfterCents, isFirstPayment]
      properties:
        balanceAfterCents: {$ref: '#/components/schemas/Cents'}
        isFirstPayment: {type: boolean, description: The customer has never paid this recipient. False with a txid.}
        executeAt: {type: string, format: date-time, description: Present when a wire would be scheduled.}
      example: {balanceAfterCents: 18152055, isFirstPayment: true}
    WireAccount:
      type: object
      description: A bank account and its holder. Required for a transfer of type `ted`.
      additionalProperties: false
      required: [name, taxId, bankCode, branch, accountNumber]
      properties:
        name: {type: string, maxLength: 140}
        taxId: {type: string, maxLength: 40}
        bankCode: {type: string, maxLength: 3, description: The COMPE code; 999 is Porteira.}
        branch: {type: string, maxLength: 10}
        accountNumber: {type: string, maxLength: 30, description: Ends with the check digit.}
      example: &wireAccount
        name: Sementes Horizonte
        taxId: 12.345.678/0001-95
        bankCode: '001'
        branch: '1492'
        accountNumber: 20871-4
    WireRecipient:
      type: object
      required: [account, institution, isVerified]
      properties:
        account: {$ref: '#/components/schemas/WireAccount'}
        institution: {type: string}
        isVerified: {type: boolean, description: "The account is here, and the name is its holder's."}
      example: &wireRecipient {account: *wireAccount, institution: Banco do Brasil S.A., isVerified: false}
    WireOverview:
      type: object
      required: [scheduledWires, recentRecipients]
      properties:
        scheduledWires:
          type: array
          description: In execution order.
          items: {$ref: '#/components/schemas/Transaction'}
        recentRecipients: {type: array, items: {$ref: '#/components/schemas/WireRecipient'}}
        nextWindowAt: {type: string, format: date-time, description: Absent while the window is open.}
      example:
        scheduledWires:
          - id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9311
            accountId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9403
            kind: ted_out
            amountCents: -930000
            counterparty: Sementes Horizonte
            description: Semente de braquiária
            status: pending
            idempotencyKey: 7c9e6679-7425-40de-944b-e07fc1f90311
            createdAt: '2027-01-08T21:05:00Z'
            executeAt: '2027-01-11T09:30:00Z'
            payer: *wireCustomer
            recipient: *wireSupplier
            details: {branch: '1492', accountNumber: 20871-4}
        recentRecipients: [*wireRecipient]
