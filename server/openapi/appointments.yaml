paths:
  advisorSlots:
    get:
      operationId: listAdvisorSlots
      description: The advisor's bookings from today and future open slots. The 90-day horizon bounds the one page.
      x-roles: [advisor]
      responses:
        '200':
          description: The slots, earliest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    { type: array, items: { $ref: '#/schemas/AdvisorSlot' } }
                  nextCursor: { $ref: 'common.yaml#/schemas/Cursor' }
              example: { items: [], nextCursor: null }
        default: { $ref: 'common.yaml#/responses/Error' }
    post:
      operationId: publishSlots
      description: Publishes back-to-back slots on each date, in UAE time. Past and overlapping slots are skipped.
      x-roles: [advisor]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [dates, startTime, endTime, durationMin]
              properties:
                dates:
                  {
                    type: array,
                    maxItems: 100,
                    items: { $ref: 'common.yaml#/schemas/Date' },
                  }
                startTime: { type: string, maxLength: 5 }
                endTime: { type: string, maxLength: 5 }
                durationMin: { type: integer }
                location: { $ref: 'common.yaml#/schemas/NullableText' }
            example:
              {
                dates: ['2027-06-03', '2027-06-04'],
                startTime: '09:00',
                endTime: '12:00',
                durationMin: 30,
              }
      responses:
        '201':
          description: How many slots were published and skipped.
          content:
            application/json:
              schema:
                type: object
                required: [publishedCount, skippedCount]
                properties:
                  publishedCount: { type: integer }
                  skippedCount: { type: integer }
              example: { publishedCount: 12, skippedCount: 0 }
        default: { $ref: 'common.yaml#/responses/Error' }
    delete:
      operationId: withdrawDaySlots
      x-roles: [advisor]
      parameters:
        - {
            name: date,
            in: query,
            required: true,
            example: '2027-06-03',
            schema: { $ref: 'common.yaml#/schemas/Date' },
          }
      responses:
        '204': { description: The open slots of the date are withdrawn. }
        default: { $ref: 'common.yaml#/responses/Error' }
  advisorSlot:
    parameters:
      - {
          name: slotId,
          in: path,
          required: true,
          schema: { $ref: 'common.yaml#/schemas/Id' },
        }
    delete:
      operationId: withdrawSlot
      description: A booked slot is refused with `slot_booked`.
      x-roles: [advisor]
      responses:
        '204': { description: The slot is withdrawn. }
        default: { $ref: 'common.yaml#/responses/Error' }
  caseSlots:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: '#/parameters/caseId'
    get:
      operationId: listOpenSlots
      description: The open slots of the case's advisor. The 90-day horizon bounds the one page.
      responses:
        '200':
          description: The slots, earliest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Slot' } }
                  nextCursor: { $ref: 'common.yaml#/schemas/Cursor' }
              example: { items: [], nextCursor: null }
        default: { $ref: 'common.yaml#/responses/Error' }
  caseAppointment:
    parameters:
      - $ref: 'common.yaml#/parameters/companyId'
      - $ref: '#/parameters/caseId'
    get:
      operationId: getAppointment
      responses:
        '200': { $ref: '#/responses/CaseAppointment' }
        default: { $ref: 'common.yaml#/responses/Error' }
    put:
      operationId: bookAppointment
      description: Books a slot, or moves the booking to it. A slot that is gone is refused with `slot_unavailable`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [slotId]
              properties:
                slotId: { $ref: 'common.yaml#/schemas/Id' }
            example: { slotId: 6f1c2d0e-8b5a-4c3e-9a7d-2e4f6a8b0c1d }
      responses:
        '200': { $ref: '#/responses/CaseAppointment' }
        default: { $ref: 'common.yaml#/responses/Error' }
    delete:
      operationId: cancelAppointment
      description: The client's cancellation reopens the slot; the advisor's withdraws it.
      x-roles: [client, advisor]
      responses:
        '204': { description: The case has no upcoming appointment. }
        default: { $ref: 'common.yaml#/responses/Error' }
parameters:
  caseId:
    {
      name: caseId,
      in: path,
      required: true,
      schema: { $ref: 'common.yaml#/schemas/Id' },
    }
responses:
  CaseAppointment:
    description: The case's appointment that has not ended, or null.
    content:
      application/json:
        schema:
          type: object
          required: [appointment]
          properties:
            appointment: { $ref: '#/schemas/Appointment' }
        example: { appointment: null }
schemas:
  Slot:
    type: object
    required: [id, startsAt, durationMin]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      startsAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      durationMin: { type: integer }
  AdvisorSlot:
    allOf:
      - $ref: '#/schemas/Slot'
      - type: object
        required: [status]
        properties:
          status: { type: string, enum: [open, booked] }
          location: { $ref: 'common.yaml#/schemas/NullableText' }
          caseId: { $ref: 'common.yaml#/schemas/NullableText' }
          caseType: { $ref: 'common.yaml#/schemas/NullableText' }
          companyId: { $ref: 'common.yaml#/schemas/NullableText' }
          companyName: { $ref: 'common.yaml#/schemas/NullableText' }
  Appointment:
    type: object
    nullable: true
    required:
      [id, caseId, advisorId, advisorName, startsAt, durationMin, status]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      caseId: { $ref: 'common.yaml#/schemas/Id' }
      advisorId: { $ref: 'common.yaml#/schemas/Id' }
      advisorName: { type: string }
      startsAt: { $ref: 'common.yaml#/schemas/Timestamp' }
      durationMin: { type: integer }
      location: { $ref: 'common.yaml#/schemas/NullableText' }
      status: { type: string, enum: [booked] }
