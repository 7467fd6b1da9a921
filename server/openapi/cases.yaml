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
        - { name: type, in: query, schema: { $ref: '#/schemas/CaseType' } }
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
      - $ref: '#/parameters/caseId'
    get:
      operationId: getCase
      responses:
        '200': { $ref: '#/responses/Case' }
        default: { $ref: 'common.yaml#/responses/Error' }
  stage:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: '#/parameters/caseId'
    post:
      operationId: changeCaseStage
      description: >
        The client can cancel a submitted case; the advisor makes every other legal move. Stage
        "rejected" needs a note. Stage "completed" needs the type's result and output file.
        A repeated `id` returns the case unchanged.
      x-roles: [client, advisor]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [stage]
              properties:
                id: { $ref: 'common.yaml#/schemas/Id' }
                stage: { $ref: '#/schemas/CaseStage' }
                note: { $ref: 'common.yaml#/schemas/NullableText' }
                result: { type: object, additionalProperties: true }
            example: { stage: in_review }
      responses:
        '200': { $ref: '#/responses/Case' }
        default: { $ref: 'common.yaml#/responses/Error' }
  steps:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: '#/parameters/caseId'
    post:
      operationId: setVisaStep
      x-roles: [advisor]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [step, isDone]
              properties:
                step: { $ref: '#/schemas/VisaStep' }
                isDone: { type: boolean }
            example: { step: entry_permit, isDone: true }
      responses:
        '200': { $ref: '#/responses/Case' }
        default: { $ref: 'common.yaml#/responses/Error' }
parameters:
  caseId:
    {
      name: caseId,
      in: path,
      required: true,
      schema: { $ref: 'common.yaml#/schemas/Id' },
    }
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
    description: The case with its stage history and documents.
    content:
      application/json:
        schema: { $ref: '#/schemas/Case' }
schemas:
  CaseType:
    {
      type: string,
      enum:
        [
          free_zone_setup,
          mainland_setup,
          licence_renewal,
          visa,
          emirates_id,
          ct_registration,
          vat_registration,
          ct_return,
          vat_return,
        ],
    }
  VisaStep:
    { type: string, enum: [entry_permit, medical_test, biometrics, residence] }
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
      personId: { $ref: 'common.yaml#/schemas/NullableText' }
      personName: { $ref: 'common.yaml#/schemas/NullableText' }
      dueDate: { $ref: 'common.yaml#/schemas/NullableDate' }
      completedSteps: { type: array, items: { $ref: '#/schemas/VisaStep' } }
      missingDocumentCount: { type: integer }
      unreviewedDocumentCount: { type: integer }
      result: { type: object, additionalProperties: true, nullable: true }
      formData: { type: object, additionalProperties: true }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      updatedAt: { $ref: 'common.yaml#/schemas/Timestamp' }
  Case:
    allOf:
      - $ref: '#/schemas/CaseSummary'
      - type: object
        required: [events, documents]
        properties:
          documents:
            { type: array, items: { $ref: 'documents.yaml#/schemas/Document' } }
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
