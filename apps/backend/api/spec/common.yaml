paths:
  /health/live:
    get:
      operationId: getLiveness
      security: []
      responses:
        '204': { description: The process is running. }
        default: { $ref: '#/components/responses/Failure' }
  /health/ready:
    get:
      operationId: getReadiness
      security: []
      responses:
        '204': { description: PostgreSQL is reachable. }
        default: { $ref: '#/components/responses/Failure' }
components:
  responses:
    Failure:
      description: Any 4xx or 5xx status.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: Stable identifier that clients branch on. }
        message: { type: string, description: Technical description; never shown to users. }
        retryAfterSeconds: { type: integer, description: Present with status 429. }
    LocalDate:
      type: string
      format: date
      description: A calendar date without a time zone.
      x-go-type: string
      x-binding: datetime=2006-01-02
