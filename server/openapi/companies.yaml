paths:
  companies:
    get:
      operationId: listCompanies
      description: A client's own companies, or an advisor's assigned companies.
      parameters:
        - $ref: 'common.yaml#/parameters/limit'
        - $ref: 'common.yaml#/parameters/cursor'
      responses:
        '200':
          description: A page of companies, by name.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Company' } }
                  nextCursor: { $ref: 'common.yaml#/schemas/Cursor' }
        default: { $ref: 'common.yaml#/responses/Error' }
    post:
      operationId: createCompany
      description: Adds a company that already has a licence.
      requestBody: { $ref: '#/requestBodies/Company' }
      responses:
        '201': { $ref: '#/responses/Company' }
        default: { $ref: 'common.yaml#/responses/Error' }
  company:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: getCompany
      responses:
        '200': { $ref: '#/responses/Company' }
        default: { $ref: 'common.yaml#/responses/Error' }
    patch:
      operationId: updateCompany
      description: Omitted fields keep their value.
      requestBody: { $ref: '#/requestBodies/Company' }
      responses:
        '200': { $ref: '#/responses/Company' }
        default: { $ref: 'common.yaml#/responses/Error' }
requestBodies:
  Company:
    required: true
    content:
      application/json:
        schema: { $ref: '#/schemas/CompanyFields' }
        example:
          legalName: Palm Studio FZCO
          jurisdictionType: freezone
          jurisdiction: ifza
          licenceNo: IFZA-48213
          licenceExpiry: '2028-02-10'
responses:
  Company:
    description: The company.
    content:
      application/json:
        schema: { $ref: '#/schemas/Company' }
schemas:
  CompanyFields:
    type: object
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      legalName: { $ref: 'common.yaml#/schemas/Text' }
      jurisdictionType: { type: string, enum: [freezone, mainland] }
      jurisdiction:
        {
          type: string,
          maxLength: 50,
          description: 'A free zone id, "other", or an emirate id.',
        }
      otherZoneName: { $ref: 'common.yaml#/schemas/NullableText' }
      otherZoneEmirate: { $ref: 'common.yaml#/schemas/NullableText' }
      licenceNo: { $ref: 'common.yaml#/schemas/NullableText' }
      licenceIssueDate: { $ref: 'common.yaml#/schemas/NullableDate' }
      licenceExpiry: { $ref: 'common.yaml#/schemas/NullableDate' }
      financialYearEnd: { $ref: 'common.yaml#/schemas/Date' }
      vatRegistered: { type: boolean }
      trn: { $ref: 'common.yaml#/schemas/NullableText' }
      vatRegistrationDate: { $ref: 'common.yaml#/schemas/NullableDate' }
      vatPeriodEnd: { $ref: 'common.yaml#/schemas/NullableDate' }
      ctRegistered: { type: boolean }
      ctTrn: { $ref: 'common.yaml#/schemas/NullableText' }
      address: { $ref: 'common.yaml#/schemas/NullableText' }
      iban: { $ref: 'common.yaml#/schemas/NullableText' }
      sendsReminders:
        type: boolean
        description: E-mails a reminder 1, 7, 14 and 30 days after an unpaid invoice's due date.
  Company:
    allOf:
      - $ref: '#/schemas/CompanyFields'
      - type: object
        required:
          [
            id,
            ownerId,
            status,
            legalName,
            jurisdictionType,
            jurisdiction,
            baseCurrency,
          ]
        properties:
          ownerId: { $ref: 'common.yaml#/schemas/Id' }
          ownerName: { $ref: 'common.yaml#/schemas/NullableText' }
          ownerEmail: { $ref: 'common.yaml#/schemas/NullableText' }
          advisorId: { $ref: 'common.yaml#/schemas/NullableText' }
          logoId: { $ref: 'common.yaml#/schemas/NullableText' }
          advisorName: { $ref: 'common.yaml#/schemas/NullableText' }
          status: { type: string, enum: [in_formation, licensed] }
          baseCurrency: { type: string, enum: [AED] }
          createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
