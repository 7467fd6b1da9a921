paths:
  profitAndLoss:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: getProfitAndLoss
      description: Net of VAT. Both dates are inclusive.
      parameters:
        - $ref: '#/parameters/startDate'
        - $ref: '#/parameters/endDate'
      responses:
        '200':
          description: The report.
          content:
            application/json:
              schema:
                type: object
                required:
                  [
                    revenue,
                    costs,
                    totalCosts,
                    netProfit,
                    corporateTaxPaid,
                    months,
                  ]
                properties:
                  startDate: { $ref: 'common.yaml#/schemas/Date' }
                  endDate: { $ref: 'common.yaml#/schemas/Date' }
                  revenue: { $ref: 'common.yaml#/schemas/Amount' }
                  costs: { $ref: '#/schemas/AccountRows' }
                  totalCosts: { $ref: 'common.yaml#/schemas/Amount' }
                  netProfit: { $ref: 'common.yaml#/schemas/Amount' }
                  corporateTaxPaid: { $ref: 'common.yaml#/schemas/Amount' }
                  months:
                    type: array
                    items:
                      type: object
                      required: [month, revenue, totalCosts, netProfit]
                      properties:
                        month: { $ref: 'common.yaml#/schemas/Date' }
                        revenue: { $ref: 'common.yaml#/schemas/Amount' }
                        totalCosts: { $ref: 'common.yaml#/schemas/Amount' }
                        netProfit: { $ref: 'common.yaml#/schemas/Amount' }
              example:
                revenue: '1000.00'
                costs: [{ account: rent, amount: '400.00' }]
                totalCosts: '400.00'
                netProfit: '600.00'
                corporateTaxPaid: '0.00'
                months:
                  [
                    {
                      month: '2027-01-01',
                      revenue: '1000.00',
                      totalCosts: '400.00',
                      netProfit: '600.00',
                    },
                  ]
        default: { $ref: 'common.yaml#/responses/Error' }
  balanceSheet:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: getBalanceSheet
      parameters:
        - {
            name: asOfDate,
            in: query,
            required: true,
            example: '2027-01-31',
            schema: { $ref: 'common.yaml#/schemas/Date' },
          }
      responses:
        '200':
          description: The report. Equity includes retained profit.
          content:
            application/json:
              schema:
                type: object
                required:
                  [
                    assets,
                    liabilities,
                    equity,
                    totalAssets,
                    totalLiabilities,
                    totalEquity,
                  ]
                properties:
                  asOfDate: { $ref: 'common.yaml#/schemas/Date' }
                  assets: { $ref: '#/schemas/AccountRows' }
                  liabilities: { $ref: '#/schemas/AccountRows' }
                  equity: { $ref: '#/schemas/AccountRows' }
                  totalAssets: { $ref: 'common.yaml#/schemas/Amount' }
                  totalLiabilities: { $ref: 'common.yaml#/schemas/Amount' }
                  totalEquity: { $ref: 'common.yaml#/schemas/Amount' }
              example:
                assets: [{ account: cash, amount: '600.00' }]
                liabilities: []
                equity: [{ account: retained_profit, amount: '600.00' }]
                totalAssets: '600.00'
                totalLiabilities: '0.00'
                totalEquity: '600.00'
        default: { $ref: 'common.yaml#/responses/Error' }
  entries:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: listAccountEntries
      parameters:
        - $ref: '#/parameters/account'
        - $ref: '#/parameters/side'
        - $ref: 'ledger.yaml#/parameters/startDate'
        - $ref: '#/parameters/endDate'
        - $ref: 'common.yaml#/parameters/limit'
        - $ref: 'common.yaml#/parameters/cursor'
      responses:
        '200':
          description: A page of the entries behind a report row, latest first. All pages add up to `total`.
          content:
            application/json:
              schema:
                type: object
                required: [total, items, nextCursor]
                properties:
                  total: { $ref: 'common.yaml#/schemas/Amount' }
                  items:
                    {
                      type: array,
                      items: { $ref: 'ledger.yaml#/schemas/Entry' },
                    }
                  nextCursor: { $ref: 'common.yaml#/schemas/Cursor' }
              example:
                total: '-400.00'
                nextCursor: null
                items:
                  - {
                      id: '1',
                      date: '2027-01-11',
                      account: rent,
                      treatment: none,
                      amount: '-400.00',
                      source: manual,
                      isReversal: false,
                      direction: expense,
                      category: rent,
                      description: Studio rent,
                    }
        default: { $ref: 'common.yaml#/responses/Error' }
parameters:
  account:
    name: account
    in: query
    required: true
    example: rent
    schema:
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
          cash,
          receivables,
          customer_credit,
          vat,
          corporate_tax,
          net_profit,
          retained_profit,
        ]
  side:
    name: side
    in: query
    description: The side whose amounts are positive.
    schema: { type: string, enum: [debit, credit], default: debit }
  startDate:
    {
      name: startDate,
      in: query,
      required: true,
      example: '2027-01-01',
      schema: { $ref: 'common.yaml#/schemas/Date' },
    }
  endDate:
    {
      name: endDate,
      in: query,
      required: true,
      example: '2027-01-31',
      schema: { $ref: 'common.yaml#/schemas/Date' },
    }
schemas:
  AccountRows:
    type: array
    items:
      type: object
      required: [account, amount]
      properties:
        account: { type: string }
        amount: { $ref: 'common.yaml#/schemas/Amount' }
