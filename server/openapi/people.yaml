paths:
  people:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: listPeople
      parameters:
        - $ref: 'common.yaml#/parameters/limit'
        - $ref: 'common.yaml#/parameters/cursor'
      responses:
        '200':
          description: A page of people, by name.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Person' } }
                  nextCursor: { $ref: 'common.yaml#/schemas/Cursor' }
        default: { $ref: 'common.yaml#/responses/Error' }
    post:
      operationId: createPerson
      requestBody: { $ref: '#/requestBodies/Person' }
      responses:
        '201': { $ref: '#/responses/Person' }
        default: { $ref: 'common.yaml#/responses/Error' }
  person:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - {
          name: personId,
          in: path,
          required: true,
          schema: { $ref: 'common.yaml#/schemas/Id' },
        }
    get:
      operationId: getPerson
      responses:
        '200': { $ref: '#/responses/Person' }
        default: { $ref: 'common.yaml#/responses/Error' }
    put:
      operationId: updatePerson
      requestBody: { $ref: '#/requestBodies/Person' }
      responses:
        '200': { $ref: '#/responses/Person' }
        default: { $ref: 'common.yaml#/responses/Error' }
    delete:
      operationId: removePerson
      description: Refused while the person has an open case. Closed cases keep the name.
      responses:
        '204': { description: The person is removed. }
        default: { $ref: 'common.yaml#/responses/Error' }
requestBodies:
  Person:
    required: true
    content:
      application/json:
        schema: { $ref: '#/schemas/PersonFields' }
        example: { fullName: Omar Haddad, passportNo: N4471902 }
responses:
  Person:
    description: The person.
    content:
      application/json:
        schema: { $ref: '#/schemas/Person' }
schemas:
  PersonFields:
    type: object
    required: [fullName, passportNo]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      fullName: { $ref: 'common.yaml#/schemas/Text' }
      passportNo: { $ref: 'common.yaml#/schemas/NullableText' }
      visaExpiry: { $ref: 'common.yaml#/schemas/NullableDate' }
      eidExpiry: { $ref: 'common.yaml#/schemas/NullableDate' }
  Person:
    allOf:
      - $ref: '#/schemas/PersonFields'
      - type: object
        required: [id, companyId, visaStatus, eidStatus]
        properties:
          companyId: { $ref: 'common.yaml#/schemas/Id' }
          visaStatus:
            { type: string, enum: [none, in_progress, issued, expired] }
          eidStatus: { type: string, enum: [none, in_progress, issued] }
          isRemoved:
            description: A removed person is not listed and has no passport number.
            type: boolean
          caseId:
            description: The person's newest open case, or else their newest case.
            type: string
            nullable: true
