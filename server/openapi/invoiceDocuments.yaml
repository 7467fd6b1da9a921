paths:
  logo:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    post:
      operationId: uploadLogo
      description: >
        Replaces the logo with a PNG or JPEG of at most 2 MB. Sent invoices keep their logo.
        GET /logos/{logoId} serves the image without a session.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
            example: {}
      responses:
        '200': { $ref: 'companies.yaml#/responses/Company' }
        default: { $ref: 'common.yaml#/responses/Error' }
    delete:
      operationId: removeLogo
      responses:
        '200': { $ref: 'companies.yaml#/responses/Company' }
        default: { $ref: 'common.yaml#/responses/Error' }
  invoicePdf:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: 'invoices.yaml#/parameters/invoiceId'
    get:
      operationId: getInvoicePdf
      description: The invoice as it was sent. A draft is rendered on demand and marked as a draft.
      responses:
        '200': { $ref: 'common.yaml#/responses/File' }
        default: { $ref: 'common.yaml#/responses/Error' }
  creditNotePdf:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: 'invoices.yaml#/parameters/invoiceId'
      - {
          name: creditNoteId,
          in: path,
          required: true,
          schema: { $ref: 'common.yaml#/schemas/Id' },
        }
    get:
      operationId: getCreditNotePdf
      responses:
        '200': { $ref: 'common.yaml#/responses/File' }
        default: { $ref: 'common.yaml#/responses/Error' }
  emails:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: 'invoices.yaml#/parameters/invoiceId'
    post:
      operationId: sendInvoiceEmail
      description: >
        Queues the invoice again, or a reminder, to the customer's current address. A reminder needs
        an overdue invoice, and goes once a day. A company can send 500 invoice e-mails a day.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [kind]
              properties:
                id: { $ref: 'common.yaml#/schemas/Id' }
                kind: { type: string, enum: [invoice, reminder] }
            example: { kind: invoice }
      responses:
        '201':
          description: The queued e-mail.
          content:
            application/json:
              schema: { $ref: '#/schemas/InvoiceEmail' }
        default: { $ref: 'common.yaml#/responses/Error' }
schemas:
  InvoiceEmail:
    type: object
    required: [id, kind, recipientEmail, isAutomatic, status, createdAt]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      kind: { type: string, enum: [invoice, reminder, receipt, credit_note] }
      recipientEmail: { type: string }
      isAutomatic: { type: boolean }
      status: { type: string, enum: [queued, sent, undeliverable, cancelled] }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      sentAt: { type: string, format: date-time, nullable: true }
