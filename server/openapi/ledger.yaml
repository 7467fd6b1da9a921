paths:
  transactions:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: listTransactions
      parameters:
        - {
            name: startDate,
            in: query,
            schema: { $ref: 'common.yaml#/schemas/Date' },
          }
        - {
            name: endDate,
            in: query,
            schema: { $ref: 'common.yaml#/schemas/Date' },
          }
        - $ref: 'common.yaml#/parameters/limit'
        - $ref: 'common.yaml#/parameters/cursor'
      responses:
        '200':
          description: A page of transactions, latest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    { type: array, items: { $ref: '#/schemas/Transaction' } }
                  nextCursor: { $ref: 'common.yaml#/schemas/Cursor' }
        default: { $ref: 'common.yaml#/responses/Error' }
    post:
      operationId: createTransaction
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/TransactionFields' }
            example:
              {
                date: '2027-01-11',
                direction: expense,
                category: rent,
                amount: '5250.00',
                vatAmount: '250.00',
              }
      responses:
        '201': { $ref: '#/responses/Transaction' }
        default: { $ref: 'common.yaml#/responses/Error' }
responses:
  Transaction:
    description: The transaction.
    content:
      application/json:
        schema: { $ref: '#/schemas/Transaction' }
schemas:
  Category:
    type: string
    enum:
      [
        revenue,
        cost_of_sales,
        salaries,
        rent,
        other_expense,
        asset,
        liability,
        equity,
      ]
  TransactionFields:
    type: object
    description: The amount includes its VAT.
    required: [date, direction, category, amount]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      version: { $ref: 'common.yaml#/schemas/Version' }
      date: { $ref: 'common.yaml#/schemas/Date' }
      direction: { type: string, enum: [income, expense] }
      category: { $ref: '#/schemas/Category' }
      amount: { $ref: 'common.yaml#/schemas/DecimalInput' }
      vatAmount: { $ref: 'common.yaml#/schemas/DecimalInput' }
      taxTreatment:
        type: string
        nullable: true
        enum:
          [
            zero_rated,
            exempt,
            out_of_scope,
            entertainment,
            fine_or_donation,
            reverse_charge,
            null,
          ]
      description: { $ref: 'common.yaml#/schemas/NullableText' }
      counterparty: { $ref: 'common.yaml#/schemas/NullableText' }
  Transaction:
    allOf:
      - $ref: '#/schemas/TransactionFields'
      - type: object
        required: [id, companyId, source, vatAmount, version]
        properties:
          companyId: { $ref: 'common.yaml#/schemas/Id' }
          source: { type: string, enum: [manual, payment, refund, tax_payment] }
          invoiceId: { $ref: 'common.yaml#/schemas/NullableText' }
          attachmentKey: { $ref: 'common.yaml#/schemas/NullableText' }
