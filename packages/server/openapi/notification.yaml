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
