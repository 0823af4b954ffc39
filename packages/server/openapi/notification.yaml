paths:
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
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Error' }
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
                newestId: { type: string, format: uuid, description: The newest notification that the customer saw. }
            example: { newestId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9241 }
      responses:
        '204': { description: The notifications are read. }
        default: { $ref: '#/components/responses/Error' }
  /notification-preferences:
    get:
      operationId: listNotificationPreferences
      summary: List the preference for each category.
      responses:
        '200': &notificationPreferencesResponse
          description: One preference for each category.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPreferences' }
        default: { $ref: '#/components/responses/Error' }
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
                category: { $ref: '#/components/schemas/NotificationCategory' }
                isEnabled: { type: boolean }
            example: { category: investments, isEnabled: false }
      responses:
        '200': *notificationPreferencesResponse
        default: { $ref: '#/components/responses/Error' }
  /reminders:
    get:
      operationId: listReminders
      summary: List the next 60 reminders of the enabled categories, earliest first.
      responses:
        '200':
          description: The reminders that replace those scheduled on the phone.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Reminder' } }
              example:
                - id: instalment-019b9d7e-52c1-7a40-8f3e-6d1c0b7a9243
                  category: consortium
                  remindAt: '2027-01-14T12:00:00Z'
                  title: Instalment due tomorrow
                  body: An instalment of your cattle consortium is due on 15 Jan 2027.
                  link: quotas
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    NotificationCategory:
      type: string
      enum: [security, payments, consortium, investments, insurance, hedge, support]
    Reminder:
      type: object
      description: A local notification for the phone to schedule. Its texts hold no amount.
      required: [id, category, remindAt, title, body, link]
      properties:
        id: { type: string, description: Stable across requests. }
        category: { $ref: '#/components/schemas/NotificationCategory' }
        remindAt: { type: string, format: date-time }
        title: { type: string }
        body: { type: string }
        link: { type: string }
    Notification:
      type: object
      required: [id, category, title, body, link, createdAt, isRead]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/NotificationCategory' }
        title: { type: string }
        body: { type: string }
        link: { type: string, description: The app path of the subject. Empty when it has no screen. }
        createdAt: { type: string, format: date-time }
        isRead: { type: boolean }
    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true, x-go-type-skip-optional-pointer: false }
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
        category: { $ref: '#/components/schemas/NotificationCategory' }
        isEnabled: { type: boolean }
        isMandatory: { type: boolean, description: The category cannot be disabled. }
    NotificationPreferences:
      type: array
      items: { $ref: '#/components/schemas/NotificationPreference' }
      example:
        - { category: security, isEnabled: true, isMandatory: true }
        - { category: payments, isEnabled: true, isMandatory: false }
        - { category: consortium, isEnabled: true, isMandatory: false }
        - { category: investments, isEnabled: false, isMandatory: false }
        - { category: insurance, isEnabled: true, isMandatory: false }
        - { category: hedge, isEnabled: true, isMandatory: false }
        - { category: support, isEnabled: true, isMandatory: false }
