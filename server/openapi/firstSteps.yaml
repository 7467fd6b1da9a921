paths:
  firstSteps:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: listFirstSteps
      responses:
        '200':
          description: The checklist of a new company, in order. It is empty once dismissed.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/FirstStep' } }
              example: { items: [{ name: first_invoice, isDone: true }] }
        default: { $ref: 'common.yaml#/responses/Error' }
    delete:
      operationId: dismissFirstSteps
      responses:
        '204': { description: The checklist is dismissed on every device. }
        default: { $ref: 'common.yaml#/responses/Error' }
schemas:
  FirstStep:
    type: object
    required: [name, isDone]
    properties:
      name:
        type: string
        enum:
          [
            invoice_details,
            opening_balance,
            first_invoice,
            ct_registration,
            people,
          ]
      isDone: { type: boolean }
