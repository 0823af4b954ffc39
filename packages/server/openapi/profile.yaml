paths:
  /profile:
    get:
      operationId: getProfile
      summary: Get the customer's personal data, account details and security settings.
      responses: &profileResponses
        '200':
          description: The current profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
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
                activity: { $ref: '#/components/schemas/Activity' }
            example: { activity: mixed }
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
                phone: { type: string, maxLength: 40, description: 'A Brazilian mobile number, as typed.' }
            example: { phone: (65) 99900-0311 }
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
                limitCents: { $ref: '#/components/schemas/PositiveCents' }
            example: { limitCents: 500000 }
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
              schema: { $ref: '#/components/schemas/Challenge' }
              example:
                challengeId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9201
                options:
                  challenge: q0dGZ3pXh1m8yYk2nS7bVw4tLr5cEo9uAi6fJx3DPlM
                  rp: { id: localhost, name: Porteira }
                  user: { id: UEFTU0tFWVVTRVJIQU5ETEU, name: Marta Albuquerque, displayName: Marta Albuquerque }
                  pubKeyCredParams: [{ type: public-key, alg: -7 }]
                  authenticatorSelection: { residentKey: required, userVerification: required }
        default: { $ref: '#/components/responses/Error' }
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
                challengeId: { type: string, format: uuid }
                credential: { $ref: '#/components/schemas/WebAuthnJson' }
                name: { type: string, maxLength: 80 }
            example: { challengeId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9201, credential: {}, name: Tablet do escritório }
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
components:
  schemas:
    PhoneChangeStatus: { type: string, enum: [pending, approved, rejected, cancelled] }
    PhoneChange:
      type: object
      description: The customer's latest request for a new phone number.
      required: [phone, status, createdAt]
      properties:
        phone: { type: string }
        status: { $ref: '#/components/schemas/PhoneChangeStatus' }
        rejectionReason: { type: string }
        createdAt: { type: string, format: date-time }
    NightLimitChange:
      type: object
      description: A change that has not taken effect.
      required: [limitCents, effectiveAt]
      properties:
        limitCents: { $ref: '#/components/schemas/Cents' }
        effectiveAt: { type: string, format: date-time }
    ProfilePasskey:
      type: object
      required: [id, name, createdAt, isCurrent, isRemovable]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, description: Empty when the device reported no name. }
        createdAt: { type: string, format: date-time }
        isCurrent: { type: boolean, description: It signed the caller's session in. }
        isRemovable: { type: boolean }
    SignedInDevice:
      type: object
      required: [id, name, passkeyName, signedInAt, lastActiveAt, isCurrent]
      properties:
        id: { type: string, format: uuid, description: The ID of the session. }
        name: { type: string, description: Empty when the device reported no name. }
        passkeyName: { type: string }
        signedInAt: { type: string, format: date-time }
        lastActiveAt: { type: string, format: date-time }
        isCurrent: { type: boolean }
    Profile:
      type: object
      required:
        [
          legalName,
          taxId,
          kind,
          birthDate,
          phone,
          activity,
          createdAt,
          branch,
          accountNumber,
          nightLimitCents,
          passkeys,
          devices,
        ]
      properties:
        legalName: { type: string }
        taxId: { type: string }
        kind: { $ref: '#/components/schemas/CustomerKind' }
        birthDate: { type: string, format: date, description: A company's founding date. }
        phone: { type: string }
        phoneChange: { $ref: '#/components/schemas/PhoneChange' }
        activity: { $ref: '#/components/schemas/Activity' }
        investorProfile: { $ref: '#/components/schemas/InvestorProfile' }
        createdAt: { type: string, format: date-time }
        branch: { type: string }
        accountNumber: { type: string }
        nightLimitCents: { $ref: '#/components/schemas/Cents' }
        nightLimitChange: { $ref: '#/components/schemas/NightLimitChange' }
        passkeys: { type: array, items: { $ref: '#/components/schemas/ProfilePasskey' } }
        devices: { type: array, items: { $ref: '#/components/schemas/SignedInDevice' } }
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
        nightLimitChange: { limitCents: 500000, effectiveAt: '2027-01-09T12:30:00Z' }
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
