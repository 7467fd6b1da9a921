paths:
  advisors:
    get:
      operationId: listAdvisors
      x-roles: [advisor]
      parameters:
        - $ref: 'common.yaml#/parameters/limit'
        - $ref: 'common.yaml#/parameters/cursor'
      responses:
        '200':
          description: A page of advisors, by name.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Advisor' } }
                  nextCursor: { $ref: 'common.yaml#/schemas/Cursor' }
        default: { $ref: 'common.yaml#/responses/Error' }
  queueCases:
    get:
      operationId: listQueueCases
      x-roles: [advisor]
      parameters:
        - name: queue
          in: query
          description: Omit it to search every queue.
          schema:
            {
              type: string,
              enum: [my_turn, with_client, with_authority, closed],
            }
        - $ref: 'common.yaml#/parameters/search'
        - $ref: 'common.yaml#/parameters/limit'
        - $ref: 'common.yaml#/parameters/cursor'
      responses:
        '200':
          description: A page of the advisor's cases, oldest first; the closed queue is newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/QueueCase' } }
                  nextCursor: { $ref: 'common.yaml#/schemas/Cursor' }
        default: { $ref: 'common.yaml#/responses/Error' }
  queueCounts:
    get:
      operationId: getQueueCounts
      x-roles: [advisor]
      responses:
        '200':
          description: The number of cases per open queue, and of unassigned companies.
          content:
            application/json:
              schema: { $ref: '#/schemas/QueueCounts' }
              example:
                { myTurn: 4, withClient: 6, withAuthority: 3, unassigned: 0 }
        default: { $ref: 'common.yaml#/responses/Error' }
  unassignedCompanies:
    get:
      operationId: listUnassignedCompanies
      x-roles: [advisor]
      parameters:
        - $ref: 'common.yaml#/parameters/limit'
        - $ref: 'common.yaml#/parameters/cursor'
      responses:
        '200':
          description: A page of companies without an advisor, oldest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    {
                      type: array,
                      items: { $ref: '#/schemas/UnassignedCompany' },
                    }
                  nextCursor: { $ref: 'common.yaml#/schemas/Cursor' }
        default: { $ref: 'common.yaml#/responses/Error' }
  claims:
    post:
      operationId: claimCompany
      description: Assigns an unassigned company and its cases to the caller.
      x-roles: [advisor]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [companyId]
              properties:
                companyId: { $ref: 'common.yaml#/schemas/Id' }
            example: { companyId: 5f0c1d9e-7b52-4c0a-9a44-2f6f3c1b8e10 }
      responses:
        '200': { $ref: 'companies.yaml#/responses/Company' }
        default: { $ref: 'common.yaml#/responses/Error' }
  handOver:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    post:
      operationId: handOverCompany
      x-roles: [advisor]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [advisorId]
              properties:
                advisorId: { $ref: 'common.yaml#/schemas/Id' }
            example: { advisorId: 5f0c1d9e-7b52-4c0a-9a44-2f6f3c1b8e10 }
      responses:
        '204':
          {
            description: The company and its cases belong to the other advisor.,
          }
        default: { $ref: 'common.yaml#/responses/Error' }
schemas:
  Advisor:
    type: object
    required: [id, name, openCaseCount]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      name: { type: string }
      openCaseCount: { type: integer }
  QueueCase:
    allOf:
      - $ref: 'cases.yaml#/schemas/CaseSummary'
      - type: object
        required: [companyName]
        properties:
          companyName: { type: string }
          unreadMessageCount: { type: integer }
  QueueCounts:
    type: object
    required: [myTurn, withClient, withAuthority, unassigned]
    properties:
      myTurn: { type: integer }
      withClient: { type: integer }
      withAuthority: { type: integer }
      unassigned: { type: integer }
  UnassignedCompany:
    type: object
    additionalProperties: false
    required:
      [id, legalName, jurisdictionType, jurisdiction, openCaseTypes, createdAt]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      legalName: { type: string }
      jurisdictionType: { type: string }
      jurisdiction: { type: string }
      otherZoneName: { $ref: 'common.yaml#/schemas/NullableText' }
      otherZoneEmirate: { $ref: 'common.yaml#/schemas/NullableText' }
      openCaseTypes:
        { type: array, items: { $ref: 'cases.yaml#/schemas/CaseType' } }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
