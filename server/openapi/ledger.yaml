paths:
  transactions:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: listTransactions
      parameters:
        - $ref: '#/parameters/startDate'
        - $ref: '#/parameters/endDate'
        - $ref: '#/parameters/direction'
        - $ref: '#/parameters/category'
        - $ref: 'common.yaml#/parameters/search'
        - $ref: 'common.yaml#/parameters/limit'
        - $ref: 'common.yaml#/parameters/cursor'
      responses:
        '200':
          description: A page of transactions, latest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    { type: array, items: { $ref: '#/schemas/Transaction' } }
                  nextCursor: { $ref: 'common.yaml#/schemas/Cursor' }
        default: { $ref: 'common.yaml#/responses/Error' }
    post:
      operationId: createTransaction
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/TransactionFields' }
            example:
              {
                date: '2027-01-11',
                direction: expense,
                category: rent,
                amount: '5250.00',
                vatAmount: '250.00',
              }
      responses:
        '201': { $ref: '#/responses/Transaction' }
        default: { $ref: 'common.yaml#/responses/Error' }
  transaction:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: '#/parameters/transactionId'
    get:
      operationId: getTransaction
      responses:
        '200': { $ref: '#/responses/Transaction' }
        default: { $ref: 'common.yaml#/responses/Error' }
    put:
      operationId: updateTransaction
      description: Only for source `manual`. Reverses the journal entry on its own date and posts a new one.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/schemas/TransactionFields'
                - { type: object, required: [version] }
            example:
              {
                version: 1,
                date: '2027-01-11',
                direction: expense,
                category: rent,
                amount: '5000.00',
              }
      responses:
        '200': { $ref: '#/responses/Transaction' }
        default: { $ref: 'common.yaml#/responses/Error' }
    delete:
      operationId: deleteTransaction
      description: Only for source `manual`. Reverses the journal entry on its own date.
      parameters:
        - $ref: 'common.yaml#/parameters/version'
      responses:
        '204': { description: The transaction is deleted. }
        default: { $ref: 'common.yaml#/responses/Error' }
  receipt:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: '#/parameters/transactionId'
    get:
      operationId: downloadReceipt
      responses:
        '200': { $ref: 'common.yaml#/responses/File' }
        default: { $ref: 'common.yaml#/responses/Error' }
    post:
      operationId: attachReceipt
      description: Replaces any earlier receipt. The transaction's version does not change.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                id: { $ref: 'common.yaml#/schemas/Id' }
                file: { type: string, format: binary }
      responses:
        '200': { $ref: '#/responses/Transaction' }
        default: { $ref: 'common.yaml#/responses/Error' }
    delete:
      operationId: removeReceipt
      responses:
        '200': { $ref: '#/responses/Transaction' }
        default: { $ref: 'common.yaml#/responses/Error' }
parameters:
  transactionId:
    {
      name: transactionId,
      in: path,
      required: true,
      schema: { $ref: 'common.yaml#/schemas/Id' },
    }
  startDate:
    {
      name: startDate,
      in: query,
      schema: { $ref: 'common.yaml#/schemas/Date' },
    }
  endDate:
    { name: endDate, in: query, schema: { $ref: 'common.yaml#/schemas/Date' } }
  direction:
    {
      name: direction,
      in: query,
      schema: { type: string, enum: [income, expense] },
    }
  category:
    name: category
    in: query
    description: '`tax` selects tax payments and refunds, which no other value includes.'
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
          tax,
        ]
responses:
  EntryPage:
    description: A page of the journal lines behind a figure, latest first. All pages add up to the figure.
    content:
      application/json:
        schema:
          type: object
          required: [items, nextCursor]
          properties:
            items: { type: array, items: { $ref: '#/schemas/Entry' } }
            nextCursor: { $ref: 'common.yaml#/schemas/Cursor' }
        example:
          nextCursor: null
          items:
            - {
                id: '1',
                date: '2027-01-11',
                account: rent,
                treatment: none,
                amount: '400.00',
                source: manual,
                isReversal: false,
                direction: expense,
                category: rent,
                description: Studio rent,
              }
  Transaction:
    description: The transaction.
    content:
      application/json:
        schema: { $ref: '#/schemas/Transaction' }
schemas:
  Entry:
    type: object
    required: [id, date, account, treatment, amount, source, isReversal]
    properties:
      id: { type: string }
      date: { $ref: 'common.yaml#/schemas/Date' }
      account: { type: string }
      treatment: { type: string }
      netAmount:
        allOf: [{ $ref: 'common.yaml#/schemas/Amount' }]
        description: The value of a late entry that leaves the net VAT unchanged, whose amount is zero.
      amount: { $ref: 'common.yaml#/schemas/Amount' }
      source:
        {
          type: string,
          enum:
            [invoice, credit_note, void, payment, refund, manual, tax_payment],
        }
      isReversal: { type: boolean }
      invoiceId: { $ref: 'common.yaml#/schemas/NullableText' }
      invoiceNumber: { $ref: 'common.yaml#/schemas/NullableText' }
      transactionId:
        {
          type: string,
          nullable: true,
          description: Null once the transaction is deleted.,
        }
      direction: { $ref: 'common.yaml#/schemas/NullableText' }
      category: { $ref: 'common.yaml#/schemas/NullableText' }
      description: { $ref: 'common.yaml#/schemas/NullableText' }
      counterparty: { $ref: 'common.yaml#/schemas/NullableText' }
  Category:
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
      ]
  TransactionFields:
    type: object
    description: The amount includes its VAT.
    required: [date, direction, category, amount]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      version: { $ref: 'common.yaml#/schemas/Version' }
      date: { $ref: 'common.yaml#/schemas/Date' }
      direction: { type: string, enum: [income, expense] }
      category: { $ref: '#/schemas/Category' }
      amount: { $ref: 'common.yaml#/schemas/DecimalInput' }
      vatAmount: { $ref: 'common.yaml#/schemas/DecimalInput' }
      taxTreatment:
        type: string
        nullable: true
        enum:
          [
            zero_rated,
            exempt,
            out_of_scope,
            entertainment,
            fine_or_donation,
            reverse_charge,
            null,
          ]
      description: { $ref: 'common.yaml#/schemas/NullableText' }
      counterparty: { $ref: 'common.yaml#/schemas/NullableText' }
  Transaction:
    allOf:
      - $ref: '#/schemas/TransactionFields'
      - type: object
        required: [id, companyId, source, vatAmount, version]
        properties:
          companyId: { $ref: 'common.yaml#/schemas/Id' }
          source: { type: string, enum: [manual, payment, refund, tax_payment] }
          invoiceId: { $ref: 'common.yaml#/schemas/NullableText' }
          taxPeriodId: { $ref: 'common.yaml#/schemas/NullableText' }
          attachmentKey: { $ref: 'common.yaml#/schemas/NullableText' }
          receipt:
            type: object
            nullable: true
            required: [id, fileName, mime, sizeBytes]
            properties:
              id: { $ref: 'common.yaml#/schemas/Id' }
              fileName: { type: string }
              mime: { type: string }
              sizeBytes: { type: integer }
