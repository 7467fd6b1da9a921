paths:
  history:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: 'invoices.yaml#/parameters/invoiceId'
    get:
      operationId: getInvoiceHistory
      responses:
        '200':
          description: The invoice's events, oldest first. A draft has none.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    { type: array, items: { $ref: '#/schemas/InvoiceEvent' } }
              example:
                items:
                  - {
                      id: sent,
                      type: sent,
                      date: '2027-01-04',
                      amount: '210.00',
                      email: accounts@falcon.example,
                    }
        default: { $ref: 'common.yaml#/responses/Error' }
  payments:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: 'invoices.yaml#/parameters/invoiceId'
    post:
      operationId: recordPayment
      description: Records a bank or cash payment of at most the balance. `date` defaults to the date of `paidAt`, or the current date.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/schemas/CashMovementInput'
                - type: object
                  properties:
                    paidAt: { $ref: 'common.yaml#/schemas/Timestamp' }
                    shouldEmailReceipt: { type: boolean }
            example: { amount: '40.00', method: bank }
      responses:
        '201': { $ref: '#/responses/Payment' }
        default: { $ref: 'common.yaml#/responses/Error' }
  paymentReversal:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: 'invoices.yaml#/parameters/invoiceId'
      - {
          name: paymentId,
          in: path,
          required: true,
          schema: { $ref: 'common.yaml#/schemas/Id' },
        }
    post:
      operationId: reversePayment
      description: Cancels a manual payment as of its own date. Repeating it changes nothing.
      responses:
        '200': { $ref: '#/responses/Payment' }
        default: { $ref: 'common.yaml#/responses/Error' }
  creditNotes:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: 'invoices.yaml#/parameters/invoiceId'
    post:
      operationId: issueCreditNote
      description: Credits up to each line's remaining net. `date` defaults to the current date.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [reason, lines]
              properties:
                id: { $ref: 'common.yaml#/schemas/Id' }
                date: { $ref: 'common.yaml#/schemas/Date' }
                reason: { $ref: 'common.yaml#/schemas/Text' }
                lines:
                  type: array
                  maxItems: 200
                  items:
                    type: object
                    required: [invoiceLineId, lineNet]
                    properties:
                      invoiceLineId: { $ref: 'common.yaml#/schemas/Id' }
                      lineNet: { type: string, maxLength: 50, nullable: true }
            example:
              reason: One workshop was cancelled
              lines:
                - {
                    invoiceLineId: 5d1c2a9e-7f43-4b6a-8c21-3e9f0b7d4a65,
                    lineNet: '100.00',
                  }
      responses:
        '201':
          description: The credit note.
          content:
            application/json:
              schema: { $ref: '#/schemas/CreditNote' }
        default: { $ref: 'common.yaml#/responses/Error' }
  refunds:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: 'invoices.yaml#/parameters/invoiceId'
    post:
      operationId: recordRefund
      description: Records that customer credit was paid back. `date` defaults to the current date.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/CashMovementInput' }
            example: { amount: '40.00', method: bank }
      responses:
        '201':
          description: The refund.
          content:
            application/json:
              schema: { $ref: '#/schemas/CashMovement' }
        default: { $ref: 'common.yaml#/responses/Error' }
  void:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: 'invoices.yaml#/parameters/invoiceId'
    post:
      operationId: voidInvoice
      description: Reverses an invoice that has never had a payment; a tax invoice gets a credit note. Repeating it changes nothing.
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              properties:
                reason: { $ref: 'common.yaml#/schemas/NullableText' }
            example: { reason: Sent to the wrong customer }
      responses:
        '200': { $ref: 'invoices.yaml#/responses/Invoice' }
        default: { $ref: 'common.yaml#/responses/Error' }
responses:
  Payment:
    description: The payment.
    content:
      application/json:
        schema:
          allOf:
            - $ref: '#/schemas/CashMovement'
            - type: object
              required: [paidAt, reversedAt]
              properties:
                paidAt: { $ref: 'common.yaml#/schemas/Timestamp' }
                reversedAt: { type: string, format: date-time, nullable: true }
schemas:
  PaymentMethod: { type: string, enum: [card, bank, cash] }
  CashMovementInput:
    type: object
    required: [amount, method]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      amount: { $ref: 'common.yaml#/schemas/DecimalInput' }
      method: { $ref: '#/schemas/PaymentMethod' }
      date: { $ref: 'common.yaml#/schemas/Date' }
      externalRef: { $ref: 'common.yaml#/schemas/NullableText' }
  CashMovement:
    type: object
    required: [id, invoiceId, amount, method, date, externalRef]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      invoiceId: { $ref: 'common.yaml#/schemas/Id' }
      amount: { $ref: 'common.yaml#/schemas/Amount' }
      method: { $ref: '#/schemas/PaymentMethod' }
      date: { $ref: 'common.yaml#/schemas/Date' }
      externalRef: { $ref: 'common.yaml#/schemas/NullableText' }
  CreditNote:
    type: object
    required:
      [
        id,
        invoiceId,
        number,
        date,
        reason,
        subtotal,
        vatTotal,
        total,
        totalBefore,
        lines,
      ]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      invoiceId: { $ref: 'common.yaml#/schemas/Id' }
      number: { type: string }
      date: { $ref: 'common.yaml#/schemas/Date' }
      reason: { type: string }
      subtotal: { $ref: 'common.yaml#/schemas/Amount' }
      vatTotal: { $ref: 'common.yaml#/schemas/Amount' }
      total: { $ref: 'common.yaml#/schemas/Amount' }
      subtotalBefore: { $ref: 'common.yaml#/schemas/Amount' }
      vatTotalBefore: { $ref: 'common.yaml#/schemas/Amount' }
      totalBefore: { $ref: 'common.yaml#/schemas/Amount' }
      lines:
        type: array
        items:
          type: object
          required: [invoiceLineId, description, vatRate, lineNet, lineVat]
          properties:
            invoiceLineId: { $ref: 'common.yaml#/schemas/Id' }
            description: { type: string }
            vatRate: { $ref: 'invoices.yaml#/schemas/VatRate' }
            lineNet: { $ref: 'common.yaml#/schemas/Amount' }
            lineVat: { $ref: 'common.yaml#/schemas/Amount' }
  InvoiceEvent:
    type: object
    required: [id, type, date]
    properties:
      id: { type: string }
      type:
        type: string
        enum:
          [
            sent,
            resent,
            reminder,
            undeliverable,
            payment,
            credit_note,
            refund,
            void,
          ]
      date: { $ref: 'common.yaml#/schemas/Date' }
      amount: { $ref: 'common.yaml#/schemas/Amount' }
      method: { $ref: '#/schemas/PaymentMethod' }
      reference: { $ref: 'common.yaml#/schemas/NullableText' }
      reason: { type: string }
      email: { type: string }
      isReversed: { type: boolean }
