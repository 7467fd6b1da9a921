paths:
  deadlines:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: listDeadlines
      responses:
        '200':
          description: Every deadline that is not met yet, earliest first, on one page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Deadline' } }
                  nextCursor: { $ref: 'common.yaml#/schemas/Cursor' }
              example:
                items:
                  - {
                      id: 'licence:2099-02-10',
                      kind: licence,
                      dueDate: '2099-02-10',
                      caseId: null,
                    }
                nextCursor: null
        default: { $ref: 'common.yaml#/responses/Error' }
schemas:
  Deadline:
    type: object
    required: [id, kind, dueDate, caseId]
    properties:
      id: { type: string }
      kind:
        type: string
        enum:
          [
            licence,
            visa,
            emirates_id,
            vat_return,
            ct_return,
            vat_payment,
            ct_payment,
            ct_registration,
            e_invoicing_provider,
            e_invoicing_start,
          ]
      dueDate: { $ref: 'common.yaml#/schemas/Date' }
      caseId:
        {
          type: string,
          nullable: true,
          description: The open case that deals with it.,
        }
      personId: { $ref: 'common.yaml#/schemas/Id' }
      personName: { type: string }
      taxPeriod:
        type: object
        required: [id, taxType, start, end]
        properties:
          id: { $ref: 'common.yaml#/schemas/Id' }
          taxType: { $ref: 'taxSchemas.yaml#/schemas/TaxType' }
          start: { $ref: 'common.yaml#/schemas/Date' }
          end: { $ref: 'common.yaml#/schemas/Date' }
