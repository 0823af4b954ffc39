paths:
  /partners:
    get:
      operationId: listPartners
      summary: List the active partner auction houses and associations.
      x-customer-statuses: [pending_review, active, rejected, blocked]
      parameters:
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/PartnerKind' } }
        - name: region
          in: query
          description: Matched without accents or letter case.
          schema: { type: string, maxLength: 60 }
      responses:
        '200':
          description: The partners, ordered by name.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Partner' } }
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
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PartnerKind: { type: string, enum: [auction_house, association] }
    Partner:
      type: object
      required: [id, kind, name, region]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/PartnerKind' }
        name: { type: string }
        region: { type: string, description: The name of the state that the partner serves. }
        websiteUrl: { type: string, pattern: '^https://' }
