paths:
  /calendar/callback:
    get:
      operationId: handleCalendarCallback
      tags: [raw]
      security: []
      responses:
        default: { $ref: '#/components/responses/Failure' }
