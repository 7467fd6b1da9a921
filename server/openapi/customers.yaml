paths:
  customers:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: listCustomers
      parameters:
        - $ref: 'common.yaml#/parameters/search'
        - $ref: 'common.yaml#/parameters/limit'
        - $ref: 'common.yaml#/parameters/cursor'
      responses:
        '200':
          description: A page of customers, by name.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Customer' } }
                  nextCursor: { $ref: 'common.yaml#/schemas/Cursor' }
        default: { $ref: 'common.yaml#/responses/Error' }
    post:
      operationId: createCustomer
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/CustomerFields' }
            example:
              {
                name: Falcon Events,
                email: accounts@falcon.example,
                address: 'Al Quoz, Dubai',
              }
      responses:
        '201': { $ref: '#/responses/Customer' }
        default: { $ref: 'common.yaml#/responses/Error' }
  customer:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - {
          name: customerId,
          in: path,
          required: true,
          schema: { $ref: 'common.yaml#/schemas/Id' },
        }
    get:
      operationId: getCustomer
      responses:
        '200': { $ref: '#/responses/Customer' }
        default: { $ref: 'common.yaml#/responses/Error' }
    put:
      operationId: updateCustomer
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/schemas/CustomerFields'
                - { type: object, required: [version] }
            example:
              {
                version: 1,
                name: Falcon Events,
                email: finance@falcon.example,
                address: 'Al Quoz, Dubai',
              }
      responses:
        '200': { $ref: '#/responses/Customer' }
        default: { $ref: 'common.yaml#/responses/Error' }
    delete:
      operationId: deleteCustomer
      parameters:
        - $ref: 'common.yaml#/parameters/version'
      responses:
        '204': { description: The customer is deleted. }
        default: { $ref: 'common.yaml#/responses/Error' }
  balance:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - {
          name: customerId,
          in: path,
          required: true,
          schema: { $ref: 'common.yaml#/schemas/Id' },
        }
    get:
      operationId: getCustomerBalance
      responses:
        '200':
          description: The totals of the customer's sent invoices. `invoicedTotal` is net of credit notes.
          content:
            application/json:
              schema:
                type: object
                required:
                  [unpaidTotal, overdueTotal, creditTotal, invoicedTotal]
                properties:
                  unpaidTotal: { $ref: 'common.yaml#/schemas/Amount' }
                  overdueTotal: { $ref: 'common.yaml#/schemas/Amount' }
                  creditTotal: { $ref: 'common.yaml#/schemas/Amount' }
                  invoicedTotal: { $ref: 'common.yaml#/schemas/Amount' }
              example:
                {
                  unpaidTotal: '26250.00',
                  overdueTotal: '0.00',
                  creditTotal: '0.00',
                  invoicedTotal: '78750.00',
                }
        default: { $ref: 'common.yaml#/responses/Error' }
responses:
  Customer:
    description: The customer.
    content:
      application/json:
        schema: { $ref: '#/schemas/Customer' }
schemas:
  CustomerFields:
    type: object
    required: [name, email, address]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      version: { $ref: 'common.yaml#/schemas/Version' }
      name: { $ref: 'common.yaml#/schemas/Text' }
      email: { $ref: 'common.yaml#/schemas/Text' }
      trn: { $ref: 'common.yaml#/schemas/NullableText' }
      address: { $ref: 'common.yaml#/schemas/Text' }
  Customer:
    allOf:
      - $ref: '#/schemas/CustomerFields'
      - type: object
        required: [id, companyId, version]
        properties:
          companyId: { $ref: 'common.yaml#/schemas/Id' }
