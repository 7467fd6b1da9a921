paths:
  caseDocuments:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: 'cases.yaml#/parameters/caseId'
    post:
      operationId: requestDocument
      description: Adds an item to the case's checklist.
      x-roles: [advisor]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [kind]
              properties:
                id: { $ref: 'common.yaml#/schemas/Id' }
                kind: { $ref: 'common.yaml#/schemas/Text' }
                label: { $ref: 'common.yaml#/schemas/NullableText' }
                note: { $ref: 'common.yaml#/schemas/NullableText' }
            example: { kind: passport, label: Layla Mansour }
      responses:
        '201': { $ref: 'cases.yaml#/responses/Case' }
        default: { $ref: 'common.yaml#/responses/Error' }
  caseFiles:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: 'cases.yaml#/parameters/caseId'
    post:
      operationId: addCaseFile
      description: Adds the advisor's output file, or a client's file outside the checklist.
      x-roles: [client, advisor]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                id: { $ref: 'common.yaml#/schemas/Id' }
                kind: { type: string, maxLength: 50 }
                file: { type: string, format: binary }
            example: { kind: other }
      responses:
        '201': { $ref: 'cases.yaml#/responses/Case' }
        default: { $ref: 'common.yaml#/responses/Error' }
  documents:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: listDocuments
      description: The files of all of a company's cases, without rejected ones.
      parameters:
        - {
            name: status,
            in: query,
            schema: { type: string, enum: [uploaded, accepted] },
          }
        - { name: kind, in: query, schema: { type: string, maxLength: 50 } }
        - $ref: 'common.yaml#/parameters/limit'
        - $ref: 'common.yaml#/parameters/cursor'
      responses:
        '200':
          description: A page of documents, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    {
                      type: array,
                      items: { $ref: '#/schemas/CompanyDocument' },
                    }
                  nextCursor: { $ref: 'common.yaml#/schemas/Cursor' }
        default: { $ref: 'common.yaml#/responses/Error' }
  document:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: '#/parameters/documentId'
    delete:
      operationId: withdrawDocument
      description: Removes a checklist item or an output file from an open case.
      x-roles: [advisor]
      responses:
        '200': { $ref: 'cases.yaml#/responses/Case' }
        default: { $ref: 'common.yaml#/responses/Error' }
  file:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: '#/parameters/documentId'
    get:
      operationId: downloadDocumentFile
      responses:
        '200': { $ref: 'common.yaml#/responses/File' }
        default: { $ref: 'common.yaml#/responses/Error' }
    post:
      operationId: uploadDocumentFile
      description: Sets or replaces the file of a checklist item that is not accepted.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '200': { $ref: 'cases.yaml#/responses/Case' }
        default: { $ref: 'common.yaml#/responses/Error' }
  reuse:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: '#/parameters/documentId'
    post:
      operationId: reuseDocumentFile
      description: Gives a checklist item the file of an accepted document of the same company.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [sourceDocumentId]
              properties:
                sourceDocumentId: { $ref: 'common.yaml#/schemas/Id' }
            example: { sourceDocumentId: 5f0c1d9e-7b52-4c0a-9a44-2f6f3c1b8e10 }
      responses:
        '200': { $ref: 'cases.yaml#/responses/Case' }
        default: { $ref: 'common.yaml#/responses/Error' }
  review:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: '#/parameters/documentId'
    post:
      operationId: reviewDocument
      description: Status "rejected" needs a note. Status "requested" discards the file and asks again.
      x-roles: [advisor]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [status]
              properties:
                status: { type: string, enum: [accepted, rejected, requested] }
                note: { $ref: 'common.yaml#/schemas/NullableText' }
                uploadedAt:
                  type: string
                  format: date-time
                  nullable: true
                  description: The upload time of the reviewed file. A replaced file is refused.
            example: { status: accepted }
      responses:
        '200': { $ref: 'cases.yaml#/responses/Case' }
        default: { $ref: 'common.yaml#/responses/Error' }
parameters:
  documentId:
    {
      name: documentId,
      in: path,
      required: true,
      schema: { $ref: 'common.yaml#/schemas/Id' },
    }
schemas:
  Document:
    type: object
    required: [id, caseId, kind, isOutput, status]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      caseId: { $ref: 'common.yaml#/schemas/Id' }
      kind: { type: string }
      label: { $ref: 'common.yaml#/schemas/NullableText' }
      isOutput: { type: boolean }
      status: { type: string, enum: [requested, uploaded, accepted, rejected] }
      note: { $ref: 'common.yaml#/schemas/NullableText' }
      fileName: { $ref: 'common.yaml#/schemas/NullableText' }
      mime: { $ref: 'common.yaml#/schemas/NullableText' }
      sizeBytes: { type: integer, nullable: true }
      uploadedAt: { type: string, format: date-time, nullable: true }
  CompanyDocument:
    allOf:
      - $ref: '#/schemas/Document'
      - type: object
        required: [caseType, caseNumber]
        properties:
          caseType: { $ref: 'cases.yaml#/schemas/CaseType' }
          caseNumber: { type: integer }
          personName: { $ref: 'common.yaml#/schemas/NullableText' }
