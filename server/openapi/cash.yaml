paths:
  cashFlow:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: getCashFlow
      parameters:
        - $ref: 'reports.yaml#/parameters/startDate'
        - $ref: 'reports.yaml#/parameters/endDate'
      responses:
        '200':
          description: Money in and out, including VAT, by category and by month.
          content:
            application/json:
              schema:
                type: object
                required:
                  [
                    openingCash,
                    totalIncome,
                    totalExpense,
                    netCashFlow,
                    closingCash,
                    income,
                    expense,
                    months,
                  ]
                properties:
                  openingCash: { $ref: 'common.yaml#/schemas/Amount' }
                  totalIncome: { $ref: 'common.yaml#/schemas/Amount' }
                  totalExpense: { $ref: 'common.yaml#/schemas/Amount' }
                  netCashFlow: { $ref: 'common.yaml#/schemas/Amount' }
                  closingCash: { $ref: 'common.yaml#/schemas/Amount' }
                  income: { $ref: '#/schemas/CategoryRows' }
                  expense: { $ref: '#/schemas/CategoryRows' }
                  months:
                    type: array
                    items:
                      type: object
                      required: [totalIncome, totalExpense, netCashFlow, month]
                      properties:
                        totalIncome: { $ref: 'common.yaml#/schemas/Amount' }
                        totalExpense: { $ref: 'common.yaml#/schemas/Amount' }
                        netCashFlow: { $ref: 'common.yaml#/schemas/Amount' }
                        month: { $ref: 'common.yaml#/schemas/Date' }
              example:
                openingCash: '0.00'
                totalIncome: '1000.00'
                totalExpense: '400.00'
                netCashFlow: '600.00'
                closingCash: '600.00'
                income: [{ category: revenue, amount: '1000.00' }]
                expense: [{ category: rent, amount: '400.00' }]
                months:
                  [
                    {
                      month: '2027-01-01',
                      totalIncome: '1000.00',
                      totalExpense: '400.00',
                      netCashFlow: '600.00',
                    },
                  ]
        default: { $ref: 'common.yaml#/responses/Error' }
  cashPosition:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: getCashPosition
      responses:
        '200':
          description: Cash on the current date. Available cash is cash less the other three amounts.
          content:
            application/json:
              schema:
                type: object
                required:
                  [
                    cash,
                    vatOwed,
                    customerCredit,
                    unpaidCorporateTax,
                    availableCash,
                  ]
                properties:
                  cash: { $ref: 'common.yaml#/schemas/Amount' }
                  vatOwed: { $ref: 'common.yaml#/schemas/Amount' }
                  customerCredit: { $ref: 'common.yaml#/schemas/Amount' }
                  unpaidCorporateTax: { $ref: 'common.yaml#/schemas/Amount' }
                  availableCash: { $ref: 'common.yaml#/schemas/Amount' }
              example:
                cash: '600.00'
                vatOwed: '50.00'
                customerCredit: '0.00'
                unpaidCorporateTax: '0.00'
                availableCash: '550.00'
        default: { $ref: 'common.yaml#/responses/Error' }
schemas:
  CategoryRows:
    type: array
    items:
      type: object
      required: [amount, category]
      properties:
        amount: { $ref: 'common.yaml#/schemas/Amount' }
        category: { type: string }
