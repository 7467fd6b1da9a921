paths:
  code:
    post:
      operationId: requestSignInCode
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { $ref: 'common.yaml#/schemas/Text' }
                language: { $ref: '#/schemas/Language' }
            example: { email: layla@example.com }
      responses:
        '204': { description: The code has been e-mailed. }
        default: { $ref: 'common.yaml#/responses/Error' }
  verify:
    post:
      operationId: verifySignInCode
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties:
                email: { $ref: 'common.yaml#/schemas/Text' }
                code: { $ref: 'common.yaml#/schemas/Text' }
                language: { $ref: '#/schemas/Language' }
            example: { email: layla@example.com, code: '004271' }
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema:
                type: object
                required: [token, user]
                properties:
                  token: { type: string }
                  user: { $ref: '#/schemas/User' }
        default: { $ref: 'common.yaml#/responses/Error' }
  signOut:
    post:
      operationId: signOut
      x-roles: [client, advisor]
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: 'common.yaml#/responses/Error' }
  me:
    get:
      operationId: getProfile
      responses:
        '200': { $ref: '#/responses/User' }
        default: { $ref: 'common.yaml#/responses/Error' }
    patch:
      operationId: updateProfile
      x-roles: [client, advisor]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name: { $ref: 'common.yaml#/schemas/Text' }
                language: { $ref: '#/schemas/Language' }
            example: { name: Layla Mansour }
      responses:
        '200': { $ref: '#/responses/User' }
        default: { $ref: 'common.yaml#/responses/Error' }
  close:
    post:
      operationId: closeAccount
      description: Ends every session and erases the personal data that tax law does not require.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { $ref: 'common.yaml#/schemas/Text' }
            example: { email: layla@example.com }
      responses:
        '204': { description: The account is closed. }
        default: { $ref: 'common.yaml#/responses/Error' }
responses:
  User:
    description: The signed-in user.
    content:
      application/json:
        schema: { $ref: '#/schemas/User' }
schemas:
  Language: { type: string, enum: [en, ar] }
  User:
    type: object
    required: [id, authId, email, role, name, language, createdAt]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      authId: { type: string }
      email: { type: string }
      role: { type: string, enum: [client, advisor] }
      name: { type: string }
      language: { $ref: '#/schemas/Language' }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
