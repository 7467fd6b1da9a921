paths:
  unpaidTotals:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: getUnpaidTotals
      responses:
        '200':
          description: The balances of unpaid invoices.
          content:
            application/json:
              schema:
                type: object
                required: [unpaidTotal, overdueTotal, notDueTotal]
                properties:
                  unpaidTotal: { $ref: 'common.yaml#/schemas/Amount' }
                  overdueTotal: { $ref: 'common.yaml#/schemas/Amount' }
                  notDueTotal: { $ref: 'common.yaml#/schemas/Amount' }
              example:
                {
                  unpaidTotal: '48930.00',
                  overdueTotal: '12600.00',
                  notDueTotal: '36330.00',
                }
        default: { $ref: 'common.yaml#/responses/Error' }
  lineSuggestions:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: listLineSuggestions
      responses:
        '200':
          description: The distinct lines of the latest 100 invoices, latest first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required: [description, unitPrice, vatRate]
                      properties:
                        description: { type: string }
                        unitPrice: { $ref: 'common.yaml#/schemas/Amount' }
                        vatRate: { $ref: '#/schemas/VatRate' }
              example:
                items:
                  - {
                      description: Monthly design retainer,
                      unitPrice: '12000.00',
                      vatRate: '5',
                    }
        default: { $ref: 'common.yaml#/responses/Error' }
  invoices:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: listInvoices
      parameters:
        - {
            name: status,
            in: query,
            schema: { $ref: '#/schemas/InvoiceStatus' },
          }
        - {
            name: customerId,
            in: query,
            schema: { $ref: 'common.yaml#/schemas/Id' },
          }
        - $ref: 'common.yaml#/parameters/search'
        - $ref: 'common.yaml#/parameters/limit'
        - $ref: 'common.yaml#/parameters/cursor'
      responses:
        '200':
          description: A page of invoices, latest issue date first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    { type: array, items: { $ref: '#/schemas/InvoiceSummary' } }
                  nextCursor: { $ref: 'common.yaml#/schemas/Cursor' }
        default: { $ref: 'common.yaml#/responses/Error' }
    post:
      operationId: createInvoice
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/InvoiceInput' }
            example:
              customerId: 7b0f6f0e-3a51-4c0e-9a55-0d2c1f6a8e11
              issueDate: '2027-01-11'
              dueDate: '2027-02-10'
              lines:
                [
                  {
                    description: Brand workshop,
                    qty: '2',
                    unitPrice: '100.00',
                    vatRate: '5',
                  },
                ]
      responses:
        '201': { $ref: '#/responses/Invoice' }
        default: { $ref: 'common.yaml#/responses/Error' }
  invoice:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: '#/parameters/invoiceId'
    get:
      operationId: getInvoice
      responses:
        '200': { $ref: '#/responses/Invoice' }
        default: { $ref: 'common.yaml#/responses/Error' }
    put:
      operationId: updateInvoice
      description: Replaces a draft.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/schemas/InvoiceInput'
                - { type: object, required: [version] }
            example:
              version: 1
              customerId: 7b0f6f0e-3a51-4c0e-9a55-0d2c1f6a8e11
              issueDate: '2027-01-11'
              dueDate: '2027-02-10'
              lines: []
      responses:
        '200': { $ref: '#/responses/Invoice' }
        default: { $ref: 'common.yaml#/responses/Error' }
    delete:
      operationId: deleteInvoice
      parameters:
        - $ref: 'common.yaml#/parameters/version'
      responses:
        '204': { description: The draft is deleted. }
        default: { $ref: 'common.yaml#/responses/Error' }
  send:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: '#/parameters/invoiceId'
    post:
      operationId: sendInvoice
      description: Numbers, posts and e-mails a draft. Repeating it changes nothing. A stale `version` is a 409.
      parameters:
        - $ref: 'common.yaml#/parameters/version'
      responses:
        '200': { $ref: '#/responses/Invoice' }
        default: { $ref: 'common.yaml#/responses/Error' }
parameters:
  invoiceId:
    {
      name: invoiceId,
      in: path,
      required: true,
      schema: { $ref: 'common.yaml#/schemas/Id' },
    }
responses:
  Invoice:
    description: The invoice with its lines.
    content:
      application/json:
        schema: { $ref: '#/schemas/Invoice' }
schemas:
  InvoiceStatus:
    { type: string, enum: [draft, sent, partially_paid, paid, overdue, void] }
  VatRate: { type: string, enum: ['5', '0', exempt, none] }
  InvoiceInput:
    type: object
    required: [customerId, issueDate, dueDate, lines]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      version: { $ref: 'common.yaml#/schemas/Version' }
      customerId: { $ref: 'common.yaml#/schemas/Id' }
      issueDate: { $ref: 'common.yaml#/schemas/Date' }
      dueDate: { $ref: 'common.yaml#/schemas/Date' }
      supplyDate: { $ref: 'common.yaml#/schemas/NullableDate' }
      reference: { $ref: 'common.yaml#/schemas/NullableText' }
      note: { $ref: 'common.yaml#/schemas/NullableText' }
      lines:
        type: array
        maxItems: 200
        items:
          type: object
          required: [description, qty, unitPrice, vatRate]
          properties:
            description: { $ref: 'common.yaml#/schemas/Text' }
            qty: { $ref: 'common.yaml#/schemas/DecimalInput' }
            unitPrice: { $ref: 'common.yaml#/schemas/DecimalInput' }
            vatRate: { $ref: '#/schemas/VatRate' }
  InvoiceSummary:
    type: object
    required:
      [
        id,
        companyId,
        customerId,
        customerName,
        number,
        status,
        issueDate,
        dueDate,
        subtotal,
        vatTotal,
        total,
        amountPaid,
        balance,
        version,
      ]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      companyId: { $ref: 'common.yaml#/schemas/Id' }
      customerId: { $ref: 'common.yaml#/schemas/Id' }
      customerName: { type: string }
      number: { $ref: 'common.yaml#/schemas/NullableText' }
      status: { $ref: '#/schemas/InvoiceStatus' }
      issueDate: { $ref: 'common.yaml#/schemas/Date' }
      dueDate: { $ref: 'common.yaml#/schemas/Date' }
      subtotal: { $ref: 'common.yaml#/schemas/Amount' }
      vatTotal: { $ref: 'common.yaml#/schemas/Amount' }
      total: { $ref: 'common.yaml#/schemas/Amount' }
      amountPaid: { $ref: 'common.yaml#/schemas/Amount' }
      amountCredited: { $ref: 'common.yaml#/schemas/Amount' }
      amountRefunded: { $ref: 'common.yaml#/schemas/Amount' }
      balance: { $ref: 'common.yaml#/schemas/Amount' }
      lastPaymentDate: { $ref: 'common.yaml#/schemas/NullableDate' }
      version: { $ref: 'common.yaml#/schemas/Version' }
  Party:
    type: object
    nullable: true
    required: [name]
    properties:
      name: { type: string }
      address: { $ref: 'common.yaml#/schemas/NullableText' }
      trn: { $ref: 'common.yaml#/schemas/NullableText' }
      email: { $ref: 'common.yaml#/schemas/NullableText' }
      iban: { $ref: 'common.yaml#/schemas/NullableText' }
  Invoice:
    allOf:
      - $ref: '#/schemas/InvoiceSummary'
      - type: object
        required: [lines, recipient]
        properties:
          supplyDate: { $ref: 'common.yaml#/schemas/NullableDate' }
          reference: { $ref: 'common.yaml#/schemas/NullableText' }
          note: { $ref: 'common.yaml#/schemas/NullableText' }
          voidDate: { $ref: 'common.yaml#/schemas/NullableDate' }
          hasPayments:
            { type: boolean, description: Reversed payments count too. }
          isTaxInvoice: { type: boolean, nullable: true }
          supplier: { $ref: '#/schemas/Party' }
          recipient: { $ref: '#/schemas/Party' }
          payLinkId: { $ref: 'common.yaml#/schemas/NullableText' }
          payUrl: { $ref: 'common.yaml#/schemas/NullableText' }
          sentAt: { type: string, format: date-time, nullable: true }
          lines:
            type: array
            items:
              type: object
              required:
                [id, description, qty, unitPrice, vatRate, lineNet, lineVat]
              properties:
                id: { $ref: 'common.yaml#/schemas/Id' }
                description: { type: string }
                qty: { type: string }
                unitPrice: { $ref: 'common.yaml#/schemas/Amount' }
                vatRate: { $ref: '#/schemas/VatRate' }
                lineNet: { $ref: 'common.yaml#/schemas/Amount' }
                lineVat: { $ref: 'common.yaml#/schemas/Amount' }
                creditedNet: { $ref: 'common.yaml#/schemas/Amount' }
                creditedVat: { $ref: 'common.yaml#/schemas/Amount' }
