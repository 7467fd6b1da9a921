paths:
  vatThreshold:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: getVatThreshold
      responses:
        '200':
          description: Taxable turnover of the last 12 months, and the registration that it calls for.
          content:
            application/json:
              schema: { $ref: 'taxSchemas.yaml#/schemas/VatThreshold' }
              example:
                {
                  startDate: '2026-01-12',
                  endDate: '2027-01-11',
                  turnover: '212000.00',
                  requirement: voluntary,
                }
        default: { $ref: 'common.yaml#/responses/Error' }
  turnoverEntries:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: listTurnoverEntries
      parameters:
        - $ref: 'common.yaml#/parameters/limit'
        - $ref: 'common.yaml#/parameters/cursor'
      responses:
        '200':
          description: A page of the entries that add up to the taxable turnover, latest first.
          content: &entryPage
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: 'ledger.yaml#/schemas/Entry' }
                  nextCursor: { $ref: 'common.yaml#/schemas/Cursor' }
              example: { items: [], nextCursor: null }
        default: { $ref: 'common.yaml#/responses/Error' }
  periods:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: listTaxPeriods
      responses:
        '200':
          description: Every VAT period, then every corporate tax period, each oldest first, on one page.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    {
                      type: array,
                      items: { $ref: 'taxSchemas.yaml#/schemas/TaxPeriod' },
                    }
                  nextCursor: { $ref: 'common.yaml#/schemas/Cursor' }
              example:
                items:
                  - id: 7d1f0c52-3b1e-4c57-9a55-0f6f4f5f2a01
                    taxType: vat
                    start: '2026-10-01'
                    end: '2026-12-31'
                    dueDate: '2027-01-28'
                    status: open
                    caseId: null
                    isHistorical: false
                    disclosedVat: '0.00'
                    outstandingAmount: null
                    requiresDisclosure: false
                nextCursor: null
        default: { $ref: 'common.yaml#/responses/Error' }
  summary:
    parameters: &periodParameters
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: '#/parameters/taxPeriodId'
    get:
      operationId: getTaxSummary
      responses:
        '200':
          description: The period with its snapshot or, while it is open, its current figures.
          content:
            application/json:
              schema: { $ref: 'taxSchemas.yaml#/schemas/TaxSummary' }
              example:
                id: 7d1f0c52-3b1e-4c57-9a55-0f6f4f5f2a01
                taxType: vat
                start: '2026-10-01'
                end: '2026-12-31'
                dueDate: '2027-01-28'
                status: open
                caseId: null
                isHistorical: false
                outstandingAmount: null
                requiresDisclosure: false
                amountDue: '8425.00'
                checksum: 5c1f
                salesBox: 1b
                lateVat: null
                boxes:
                  1b: { net: '227000.00', vat: '11350.00' }
                  '3': { net: '0.00', vat: '0.00' }
                  '4': { net: '0.00', vat: '0.00' }
                  '5': { net: '0.00', vat: '0.00' }
                  '8': { net: '227000.00', vat: '11350.00' }
                  '9': { net: '58500.00', vat: '2925.00' }
                  '10': { net: '0.00', vat: '0.00' }
                  '11': { net: '58500.00', vat: '2925.00' }
                  '12': { net: '0.00', vat: '11350.00' }
                  '13': { net: '0.00', vat: '2925.00' }
                  '14': { net: '0.00', vat: '8425.00' }
                updatedFigures: null
                canConfirmFigures: true
                filingErrorCode: null
                warnings: [{ code: missing_receipts, count: 2 }]
                unreportedVat: null
                disclosedVat: '0.00'
                revisedTax: null
                inputs: {}
                payments: []
        default: { $ref: 'common.yaml#/responses/Error' }
  entries:
    parameters: *periodParameters
    get:
      operationId: listTaxEntries
      parameters:
        - {
            name: group,
            in: query,
            required: true,
            example: sales_vat,
            schema: { $ref: 'taxSchemas.yaml#/schemas/EntryGroup' },
          }
        - $ref: 'common.yaml#/parameters/limit'
        - $ref: 'common.yaml#/parameters/cursor'
      responses:
        '200':
          description: A page of the entries behind a box, a warning or a corporate tax step, latest first.
          content: *entryPage
        default: { $ref: 'common.yaml#/responses/Error' }
  inputs:
    parameters: *periodParameters
    put:
      operationId: setCorporateTaxInputs
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: 'taxSchemas.yaml#/schemas/CorporateTaxInputs' }
            example:
              {
                lossesBroughtForward: '25000',
                hasEarlierRevenueAboveLimit: false,
              }
      responses: &summaryResponses
        '200':
          description: The period's new summary.
          content:
            application/json:
              schema: { $ref: 'taxSchemas.yaml#/schemas/TaxSummary' }
        default: { $ref: 'common.yaml#/responses/Error' }
  filedElsewhere:
    parameters: *periodParameters
    put:
      operationId: markFiledElsewhere
      description: Needs an open period that has ended.
      responses: *summaryResponses
    delete:
      operationId: unmarkFiledElsewhere
      responses: *summaryResponses
  disclosures:
    parameters: *periodParameters
    post:
      operationId: recordDisclosure
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [amount]
              properties:
                amount: { $ref: 'common.yaml#/schemas/Amount' }
            example: { amount: '12000.00' }
      responses: *summaryResponses
  payments:
    parameters: *periodParameters
    post:
      operationId: recordTaxPayment
      description: Records a refund when the period's outstandingAmount is negative.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [date, amount]
              properties:
                id: { $ref: 'common.yaml#/schemas/Id' }
                date: { $ref: 'common.yaml#/schemas/Date' }
                amount: { $ref: 'common.yaml#/schemas/DecimalInput' }
            example: { date: '2027-01-25', amount: '8425.00' }
      responses: *summaryResponses
  payment:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: '#/parameters/taxPeriodId'
      - {
          name: taxPaymentId,
          in: path,
          required: true,
          schema: { $ref: 'common.yaml#/schemas/Id' },
        }
    delete:
      operationId: deleteTaxPayment
      responses: *summaryResponses
  snapshot:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - {
          name: caseId,
          in: path,
          required: true,
          schema: { $ref: 'common.yaml#/schemas/Id' },
        }
    put:
      operationId: updateFilingSnapshot
      description: >
        Confirms updated figures until the case is with the authority. The first confirmation creates
        the case: POST cases with type vat_return or ct_return and formData { taxPeriodId, checksum }.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [checksum]
              properties:
                checksum: { $ref: 'common.yaml#/schemas/Text' }
            example: { checksum: 5c1f }
      responses:
        '200': { $ref: 'cases.yaml#/responses/Case' }
        default: { $ref: 'common.yaml#/responses/Error' }
parameters:
  taxPeriodId:
    {
      name: taxPeriodId,
      in: path,
      required: true,
      schema: { $ref: 'common.yaml#/schemas/Id' },
    }
