paths:
  /investor-profile:
    get:
      operationId: getInvestorSuitability
      summary: Get the customer's investor profile and how it was determined.
      responses:
        '200':
          description: The profile. Every field is absent until the questionnaire is answered.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvestorSuitability' }
        default: { $ref: '#/components/responses/Error' }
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
                  items: { $ref: '#/components/schemas/InvestorAnswer' }
            example: { answers: [b, b, b, b, b, b, b, b] }
      responses:
        '201':
          description: The new profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvestorSuitability' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    InvestorAnswer: { type: string, enum: [a, b, c] }
    InvestorCapReason:
      type: string
      description: The answer that held the profile below what the score gives.
      enum: [no_loss_tolerance, short_term_need, partial_loss_tolerance, no_experience]
    InvestorAssessment:
      type: object
      required: [score, maxScore, answeredAt]
      properties:
        score: { type: integer }
        maxScore: { type: integer }
        capReason: { $ref: '#/components/schemas/InvestorCapReason' }
        answeredAt: { type: string, format: date-time }
    InvestorSuitability:
      type: object
      properties:
        investorProfile: { $ref: '#/components/schemas/InvestorProfile' }
        maxRisk: { type: integer, description: The highest product risk that needs no acknowledgement. }
        assessment: { $ref: '#/components/schemas/InvestorAssessment' }
      example:
        investorProfile: moderate
        maxRisk: 3
        assessment: { score: 9, maxScore: 18, answeredAt: '2027-01-08T12:30:00Z' }
