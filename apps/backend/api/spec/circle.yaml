paths:
  /ws:
    get:
      operationId: openFeedSocket
      tags: [raw]
      security: []
      responses:
        default: { $ref: '#/components/responses/Failure' }
