paths:
  notifications:
    get:
      operationId: listNotifications
      parameters:
        - $ref: 'common.yaml#/parameters/limit'
        - $ref: 'common.yaml#/parameters/cursor'
      responses:
        '200':
          description: A page of the user's notifications across companies, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    { type: array, items: { $ref: '#/schemas/Notification' } }
                  nextCursor: { $ref: 'common.yaml#/schemas/Cursor' }
        default: { $ref: 'common.yaml#/responses/Error' }
  unreadCount:
    get:
      operationId: countUnreadNotifications
      responses:
        '200':
          description: The number of unread notifications.
          content:
            application/json:
              schema:
                type: object
                required: [count]
                properties:
                  count: { type: integer }
              example: { count: 0 }
        default: { $ref: 'common.yaml#/responses/Error' }
  read:
    post:
      operationId: markNotificationsRead
      description: Marks the user's notification with `id`, those about `caseId`, or all of them without either.
      x-roles: [client, advisor]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                id: { $ref: 'common.yaml#/schemas/Id' }
                caseId: { $ref: 'common.yaml#/schemas/Id' }
            example: {}
      responses:
        '204': { description: The notifications are read. }
        default: { $ref: 'common.yaml#/responses/Error' }
schemas:
  Notification:
    type: object
    required:
      [id, companyId, companyName, type, params, subject, isRead, createdAt]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      companyId: { $ref: 'common.yaml#/schemas/Id' }
      companyName: { type: string }
      type: { type: string }
      params: { type: object, additionalProperties: true }
      subject:
        type: object
        required: [type, id]
        properties:
          type: { type: string }
          id: { type: string, format: uuid, nullable: true }
      isRead: { type: boolean }
      createdAt: { $ref: 'common.yaml#/schemas/Timestamp' }
