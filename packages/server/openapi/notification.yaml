components:
  schemas:
    NotificationCategory:
      type: string
      enum: [security, payments, consortium, investments, insurance, hedge, support]
