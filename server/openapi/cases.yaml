paths:
  formations:
    post:
      operationId: startCompany
      description: Creates a company in formation and its setup case.
      requestBody: { $ref: '#/requestBodies/Case' }
      responses:
        '201': { $ref: '#/responses/Case' }
        default: { $ref: 'common.yaml#/responses/Error' }
  cases:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: listCases
      parameters:
        - { name: isOpen, in: query, schema: { type: boolean } }
        - $ref: 'common.yaml#/parameters/limit'
        - $ref: 'common.yaml#/parameters/cursor'
      responses:
        '200':
          description: A page of cases, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    { type: array, items: { $ref: '#/schemas/CaseSummary' } }
                  nextCursor: { $ref: 'common.yaml#/schemas/Cursor' }
        default: { $ref: 'common.yaml#/responses/Error' }
    post:
      operationId: createCase
      requestBody: { $ref: '#/requestBodies/Case' }
      responses:
        '201': { $ref: '#/responses/Case' }
        default: { $ref: 'common.yaml#/responses/Error' }
  case:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - {
          name: caseId,
          in: path,
          required: true,
          schema: { $ref: 'common.yaml#/schemas/Id' },
        }
    get:
      operationId: getCase
      responses:
        '200': { $ref: '#/responses/Case' }
        default: { $ref: 'common.yaml#/responses/Error' }
requestBodies:
  Case:
    required: true
    content:
      application/json:
        schema:
          type: object
          required: [type, formData]
          properties:
            id: { $ref: 'common.yaml#/schemas/Id' }
            type: { $ref: '#/schemas/CaseType' }
            formData: { type: object, additionalProperties: true }
        example:
          type: free_zone_setup
          formData:
            jurisdiction: dmcc
            legalForm: fzco
            tradeNames: [Sandline Labs, Sandline Works, Dune Signal]
            activities: [software_development]
            shareholders:
              - { fullName: Layla Mansour, nationality: JO, share: '60' }
              - { fullName: Arjun Mehta, nationality: IN, share: '40' }
responses:
  Case:
    description: The case with its stage history.
    content:
      application/json:
        schema: { $ref: '#/schemas/Case' }
schemas:
  CaseType: { type: string, enum: [free_zone_setup] }
  CaseStage:
    type: string
    enum:
      [
        submitted,
        in_review,
        awaiting_documents,
        with_authority,
        approved,
        completed,
        rejected,
        cancelled,
      ]
  CaseSummary:
    type: object
    required:
      [id, number, companyId, type, stage, formData, createdAt, updatedAt]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      number: { type: integer }
      companyId: { $ref: 'common.yaml#/schemas/Id' }
      type: { $ref: '#/schemas/CaseType' }
      stage: { $ref: '#/schemas/CaseStage' }
      assignedAdvisorId: { $ref: 'common.yaml#/schemas/NullableText' }
      advisorName: { $ref: 'common.yaml#/schemas/NullableText' }
      formData: { type: object, additionalProperties: true }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      updatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
  Case:
    allOf:
      - $ref: '#/schemas/CaseSummary'
      - type: object
        required: [events]
        properties:
          events:
            type: array
            items:
              type: object
              required: [stage, authorName, createdAt]
              properties:
                stage: { $ref: '#/schemas/CaseStage' }
                authorName: { type: string }
                note: { $ref: 'common.yaml#/schemas/NullableText' }
                createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
