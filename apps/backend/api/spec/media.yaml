paths:
  /tracks/{id}/file:
    get:
      operationId: getTrackFile
      tags: [raw]
      parameters: [{ name: id, in: path, required: true, schema: { type: string } }]
      responses:
        default: { $ref: '#/components/responses/Failure' }
