paths:
  /v/{token}:
    get:
      operationId: getViewerPage
      tags: [raw]
      security: []
      parameters: [{ name: token, in: path, required: true, schema: { type: string } }]
      responses:
        default: { $ref: '#/components/responses/Failure' }
