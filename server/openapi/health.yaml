paths:
  health:
    get:
      operationId: getHealth
      security: []
      responses:
        '200':
          description: The database answers.
          content:
            application/json:
              schema:
                {
                  type: object,
                  required: [status],
                  properties: { status: { type: string } },
                }
              example: { status: ok }
        default: { $ref: 'common.yaml#/responses/Error' }
