paths:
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
                taxId: { type: string, maxLength: 60 }
            example: { taxId: 123.456.789-09 }
      responses:
        '200':
          description: WebAuthn creation options.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Challenge' }
              example:
                challengeId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9411
                options:
                  challenge: q0dGZ3pXh1m8yYk2nS7bVw4tLr5cEo9uAi6fJx3DPlM
                  rp: { id: localhost, name: Porteira }
                  user: { id: dXNlci1oYW5kbGU, name: 123.456.789-09, displayName: 123.456.789-09 }
                  pubKeyCredParams: [{ type: public-key, alg: -7 }]
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/ApplicantIdentity' }
      responses:
        '204': { description: The values are acceptable. }
        default: { $ref: '#/components/responses/Error' }
  /customers:
    post:
      operationId: createCustomer
      summary: Apply for an account, register the first passkey and sign in.
      description: >-
        A repeat of a stored application is `application_already_submitted`; the applicant then signs
        in with the passkey. An expired challenge is `passkey_enrolment_failed`.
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
                taxId: { type: string, maxLength: 60 }
                legalName: { type: string, maxLength: 140 }
                birthDate: { type: string, format: date, description: A company's founding date. }
                phone: { type: string, maxLength: 60 }
                activity: { $ref: '#/components/schemas/Activity' }
                document: { $ref: '#/components/schemas/DocumentPhoto' }
                challengeId: { type: string, format: uuid }
                credential: { $ref: '#/components/schemas/WebAuthnJson' }
                deviceName: { type: string, maxLength: 80 }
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
              schema: { $ref: '#/components/schemas/SessionToken' }
              example:
                token: header.claims.signature
                customer: &pendingCustomer
                  id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9402
                  taxId: '12345678909'
                  kind: individual
                  legalName: Marta Albuquerque
                  status: pending_review
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/AccountApplication' }
        default: { $ref: '#/components/responses/Error' }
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
                legalName: { type: string, maxLength: 140 }
                birthDate: { type: string, format: date }
                phone: { type: string, maxLength: 60 }
                activity: { $ref: '#/components/schemas/Activity' }
                document: { $ref: '#/components/schemas/DocumentPhoto' }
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
              schema: { $ref: '#/components/schemas/AccountApplication' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Activity: { type: string, enum: [crops, cattle, mixed, agro_industry] }
    InvestorProfile: { type: string, enum: [conservative, moderate, aggressive] }
    DocumentPhoto:
      type: string
      format: binary
      description: A JPEG or PNG of at most 10 MiB and 50 megapixels.
    ApplicantIdentity:
      type: object
      additionalProperties: false
      required: [taxId, legalName, birthDate]
      properties:
        taxId: { type: string, maxLength: 60 }
        legalName: { type: string, maxLength: 140 }
        birthDate: { type: string, format: date, description: A company's founding date. }
      example: { taxId: 123.456.789-09, legalName: Marta Albuquerque, birthDate: '1978-05-14' }
    AccountApplication:
      type: object
      required: [customer, birthDate, phone, activity, submittedAt]
      properties:
        customer: { $ref: '#/components/schemas/SessionCustomer' }
        birthDate: { type: string, format: date }
        phone: { type: string }
        activity: { $ref: '#/components/schemas/Activity' }
        submittedAt: { type: string, format: date-time }
        rejectionReason: { type: string, description: Present while the status is `rejected`. }
      example:
        customer: *pendingCustomer
        birthDate: '1978-05-14'
        phone: '+5566999000187'
        activity: cattle
        submittedAt: '2027-01-08T12:41:07Z'
