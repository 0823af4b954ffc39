paths:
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
            Lists only the messages with a greater `sequenceNumber`. Numbers follow the commit order,
            so a poll that passes the greatest one it has seen skips no message.
          schema: { type: integer, minimum: 0, maximum: 2147483647 }
      responses:
        '200':
          description: One page of messages.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SupportMessagePage' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/SupportMessageRequest' }
      responses:
        '201':
          description: The customer's message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SupportMessage' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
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
        text: { type: string, maxLength: 2000 }
        isHandoffRequest: { type: boolean, description: Asks for a person whatever the text says. }
      example: { text: 'When is my next instalment?' }
    SupportMessage:
      type: object
      required: [id, customerId, sequenceNumber, author, text, isEvent, sentAt]
      properties:
        id: { type: string, format: uuid }
        customerId: { type: string, format: uuid }
        sequenceNumber: { type: integer, description: Counts the customer's thread from 1 with no gap. }
        author: { $ref: '#/components/schemas/SupportAuthor' }
        agentName: { type: string, description: The first name of an agent author. }
        text: { type: string, description: The bot's text is in the language of Accept-Language. }
        isEvent: { type: boolean, description: The text reports that an agent joined or closed the conversation. }
        link: { type: string, description: The app path of the subject of a bot message. }
        linkLabel: { type: string }
        idempotencyKey: { type: string, format: uuid, description: The key with which the customer sent it. }
        sentAt: { type: string, format: date-time }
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
        status: { $ref: '#/components/schemas/SupportStatus' }
        agentName: { type: string, description: The first name of the assigned agent. }
        suggestedQuestions:
          type: array
          description: Questions that the bot can answer for this customer. Empty while it is silent.
          items: { type: string }
    SupportMessagePage:
      type: object
      required: [conversation, items, nextCursor]
      properties:
        conversation: { $ref: '#/components/schemas/SupportConversation' }
        items: { type: array, items: { $ref: '#/components/schemas/SupportMessage' } }
        nextCursor: { type: string, nullable: true, x-go-type-skip-optional-pointer: false }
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
