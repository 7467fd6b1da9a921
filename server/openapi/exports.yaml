paths:
  transactions:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: exportTransactions
      parameters:
        - $ref: 'ledger.yaml#/parameters/startDate'
        - $ref: 'ledger.yaml#/parameters/endDate'
        - $ref: 'ledger.yaml#/parameters/direction'
        - $ref: 'ledger.yaml#/parameters/category'
        - $ref: 'common.yaml#/parameters/search'
      description: The ledger, with the filters of listTransactions. Expenses are negative.
      responses:
        '200': { $ref: '#/responses/Csv' }
        default: { $ref: 'common.yaml#/responses/Error' }
  invoices:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: exportInvoices
      parameters:
        - $ref: '#/parameters/status'
        - $ref: 'common.yaml#/parameters/search'
      description: The invoice list, with the filters of listInvoices.
      responses:
        '200': { $ref: '#/responses/Csv' }
        default: { $ref: 'common.yaml#/responses/Error' }
  unpaidInvoices:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: exportUnpaidInvoices
      description: Every unpaid invoice with its days overdue.
      responses:
        '200': { $ref: '#/responses/Csv' }
        default: { $ref: 'common.yaml#/responses/Error' }
  profitAndLoss:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: exportProfitAndLoss
      parameters:
        - $ref: 'reports.yaml#/parameters/startDate'
        - $ref: 'reports.yaml#/parameters/endDate'
      description: The report beside its previous period, then its months.
      responses:
        '200': { $ref: '#/responses/Csv' }
        default: { $ref: 'common.yaml#/responses/Error' }
  balanceSheet:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: exportBalanceSheet
      parameters:
        - $ref: '#/parameters/asOfDate'
        - $ref: '#/parameters/previousDate'
      description: The report, beside that of `previousDate` when given.
      responses:
        '200': { $ref: '#/responses/Csv' }
        default: { $ref: 'common.yaml#/responses/Error' }
  cashFlow:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: exportCashFlow
      parameters:
        - $ref: 'reports.yaml#/parameters/startDate'
        - $ref: 'reports.yaml#/parameters/endDate'
      description: The report beside its previous period, then its months.
      responses:
        '200': { $ref: '#/responses/Csv' }
        default: { $ref: 'common.yaml#/responses/Error' }
  taxReturn:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: 'tax.yaml#/parameters/taxPeriodId'
    get:
      operationId: exportTaxReturn
      description: A VAT return box by box, or a corporate tax estimate step by step.
      responses:
        '200': { $ref: '#/responses/Csv' }
        default: { $ref: 'common.yaml#/responses/Error' }
parameters:
  status:
    {
      name: status,
      in: query,
      schema:
        {
          type: string,
          enum: [draft, sent, partially_paid, paid, overdue, void],
        },
    }
  asOfDate:
    {
      name: asOfDate,
      in: query,
      required: true,
      example: '2027-01-31',
      schema: { $ref: 'common.yaml#/schemas/Date' },
    }
  previousDate:
    {
      name: previousDate,
      in: query,
      schema: { $ref: 'common.yaml#/schemas/Date' },
    }
responses:
  Csv:
    description: UTF-8 with a byte order mark, streamed, with headers in the user's language.
    content:
      text/csv: { schema: { type: string } }
