paths:
  advisorThreads:
    get:
      operationId: listAdvisorThreads
      x-roles: [advisor]
      parameters:
        - $ref: 'common.yaml#/parameters/limit'
        - $ref: 'common.yaml#/parameters/cursor'
      responses:
        '200': { $ref: '#/responses/ThreadPage' }
        default: { $ref: 'common.yaml#/responses/Error' }
  unreadThreads:
    get:
      operationId: listUnreadThreads
      responses:
        '200':
          description: Every thread with messages that the user has not read, across companies.
          content:
            application/json:
              schema:
                type: object
                required: [threads]
                properties:
                  threads:
                    type: array
                    items:
                      type: object
                      required: [threadId, companyId, unreadCount]
                      properties:
                        threadId: { $ref: 'common.yaml#/schemas/Id' }
                        companyId: { $ref: 'common.yaml#/schemas/Id' }
                        unreadCount: { type: integer }
              example: { threads: [] }
        default: { $ref: 'common.yaml#/responses/Error' }
  threads:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
    get:
      operationId: listThreads
      parameters:
        - $ref: 'common.yaml#/parameters/limit'
        - $ref: 'common.yaml#/parameters/cursor'
      responses:
        '200': { $ref: '#/responses/ThreadPage' }
        default: { $ref: 'common.yaml#/responses/Error' }
  thread:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: '#/parameters/threadId'
    get:
      operationId: getThread
      responses:
        '200':
          description: The thread.
          content:
            application/json:
              schema: { $ref: '#/schemas/Thread' }
        default: { $ref: 'common.yaml#/responses/Error' }
  messages:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: '#/parameters/threadId'
    get:
      operationId: listMessages
      parameters:
        - $ref: 'common.yaml#/parameters/limit'
        - $ref: 'common.yaml#/parameters/cursor'
      responses:
        '200':
          description: A page of messages, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Message' } }
                  nextCursor: { $ref: 'common.yaml#/schemas/Cursor' }
        default: { $ref: 'common.yaml#/responses/Error' }
    post:
      operationId: sendMessage
      description: A `threadId` that is not in use starts a new thread.
      x-roles: [client, advisor]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [body]
              properties:
                id: { $ref: 'common.yaml#/schemas/Id' }
                body: { type: string, description: 'At most 4,000 characters.' }
            example: { body: Can I claim the VAT on a client dinner? }
      responses:
        '201': { $ref: '#/responses/Message' }
        default: { $ref: 'common.yaml#/responses/Error' }
  attachments:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: '#/parameters/threadId'
    post:
      operationId: sendAttachment
      description: Sends a message with a file. Its text is optional.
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
                body: { type: string }
                file: { type: string, format: binary }
            example: { body: Here is the receipt. }
      responses:
        '201': { $ref: '#/responses/Message' }
        default: { $ref: 'common.yaml#/responses/Error' }
  file:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: '#/parameters/threadId'
      - $ref: '#/parameters/messageId'
    get:
      operationId: downloadAttachment
      responses:
        '200': { $ref: 'common.yaml#/responses/File' }
        default: { $ref: 'common.yaml#/responses/Error' }
  read:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: '#/parameters/threadId'
      - $ref: '#/parameters/messageId'
    post:
      operationId: markMessagesRead
      description: Marks the other party's messages as read, up to and including this one.
      x-roles: [client, advisor]
      responses:
        '204': { description: The messages are read. }
        default: { $ref: 'common.yaml#/responses/Error' }
parameters:
  threadId:
    name: threadId
    in: path
    required: true
    description: A case's thread has the id of that case.
    schema: { $ref: 'common.yaml#/schemas/Id' }
  messageId:
    name: messageId
    in: path
    required: true
    schema: { $ref: 'common.yaml#/schemas/Id' }
responses:
  Message:
    description: The message.
    content:
      application/json:
        schema: { $ref: '#/schemas/Message' }
  ThreadPage:
    description: A page of threads, the most recently active first.
    content:
      application/json:
        schema:
          type: object
          required: [items, nextCursor]
          properties:
            items: { type: array, items: { $ref: '#/schemas/ThreadSummary' } }
            nextCursor: { $ref: 'common.yaml#/schemas/Cursor' }
schemas:
  Thread:
    type: object
    required:
      [id, companyId, companyName, ownerName, advisorName, topic, caseType]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      companyId: { $ref: 'common.yaml#/schemas/Id' }
      companyName: { type: string }
      ownerName: { type: string }
      advisorName: { type: string, nullable: true }
      topic:
        {
          type: string,
          nullable: true,
          description: The start of the first message.,
        }
      caseType: { type: string, nullable: true }
  ThreadSummary:
    allOf:
      - $ref: '#/schemas/Thread'
      - type: object
        required: [lastText, lastSenderRole, lastSentAt]
        properties:
          lastText: { type: string }
          lastSenderRole: { type: string, enum: [client, advisor] }
          lastSentAt: { $ref: 'common.yaml#/schemas/Timestamp' }
  Message:
    type: object
    required:
      [
        id,
        threadId,
        senderId,
        senderRole,
        senderName,
        body,
        attachment,
        sentAt,
        readAt,
      ]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      threadId: { $ref: 'common.yaml#/schemas/Id' }
      senderId: { $ref: 'common.yaml#/schemas/Id' }
      senderRole: { type: string, enum: [client, advisor] }
      senderName: { type: string }
      body: { type: string }
      attachmentKey: { type: string, nullable: true }
      attachment:
        type: object
        nullable: true
        required: [fileName, mime, sizeBytes]
        properties:
          fileName: { type: string }
          mime: { type: string }
          sizeBytes: { type: integer }
      sentAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      readAt: { type: string, format: date-time, nullable: true }
