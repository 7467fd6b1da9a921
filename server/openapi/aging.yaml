paths:
  invoiceAging:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: getInvoiceAging
      responses:
        '200':
          description: The balances of unpaid invoices by days overdue on the current date.
          content:
            application/json:
              schema:
                type: object
                required: [total, groups]
                properties:
                  total: { $ref: 'common.yaml#/schemas/Amount' }
                  groups:
                    type: array
                    items:
                      type: object
                      required: [amount, age, invoiceCount]
                      properties:
                        amount: { $ref: 'common.yaml#/schemas/Amount' }
                        age: { $ref: '#/schemas/Age' }
                        invoiceCount: { type: integer }
              example:
                total: '260.00'
                groups: [{ age: not_due, invoiceCount: 1, amount: '260.00' }]
        default: { $ref: 'common.yaml#/responses/Error' }
  unpaidInvoices:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: listUnpaidInvoices
      parameters:
        - $ref: '#/parameters/age'
        - $ref: 'common.yaml#/parameters/limit'
        - $ref: 'common.yaml#/parameters/cursor'
      responses:
        '200':
          description: A page of unpaid invoices, longest overdue first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        [
                          total,
                          balance,
                          id,
                          number,
                          customerName,
                          issueDate,
                          dueDate,
                          daysOverdue,
                        ]
                      properties:
                        total: { $ref: 'common.yaml#/schemas/Amount' }
                        balance: { $ref: 'common.yaml#/schemas/Amount' }
                        id: { $ref: 'common.yaml#/schemas/Id' }
                        number: { type: string }
                        customerName: { type: string }
                        issueDate: { $ref: 'common.yaml#/schemas/Date' }
                        dueDate: { $ref: 'common.yaml#/schemas/Date' }
                        daysOverdue: { type: integer }
                  nextCursor: { $ref: 'common.yaml#/schemas/Cursor' }
              example:
                items: []
                nextCursor: null
        default: { $ref: 'common.yaml#/responses/Error' }
parameters:
  age: { name: age, in: query, schema: { $ref: '#/schemas/Age' } }
schemas:
  Age: { type: string, enum: [not_due, up_to_30, up_to_60, up_to_90, over_90] }
