paths:
  /sync/push:
    post:
      operationId: pushRecords
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushBatch' }
      responses:
        '200':
          description: One result per record, in request order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResults' }
        default: { $ref: '#/components/responses/Failure' }
  /sync/pull:
    get:
      operationId: pullRecords
      description: 'Error codes: invalid_cursor, sync_epoch_changed.'
      parameters:
        - name: since
          in: query
          description: The cursor of the previous page. Omit it to start from the first record.
          schema: { type: string }
      responses:
        '200':
          description: Up to 500 records in revision order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullPage' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    SyncEntity:
      type: string
      enum: [profile, cycle, dayEntry, habit, habitCheck, achievement]
    SyncRecord:
      type: object
      required: [entity, id, updatedAt, mutationId]
      properties:
        entity: { $ref: '#/components/schemas/SyncEntity' }
        id: { type: string, minLength: 1, maxLength: 100 }
        updatedAt:
          type: integer
          description: Milliseconds since the Unix epoch, from the device's clock.
          minimum: 1
          maximum: 8640000000000000
          x-go-type: int64
        mutationId: { type: string, format: uuid }
        payload:
          description: Absent in a tombstone. Validated per record against the entity's schema.
          x-go-type: json.RawMessage
          x-go-type-skip-optional-pointer: true
          anyOf:
            - $ref: '#/components/schemas/ProfilePayload'
            - $ref: '#/components/schemas/CyclePayload'
            - $ref: '#/components/schemas/DayEntryPayload'
            - $ref: '#/components/schemas/HabitPayload'
            - $ref: '#/components/schemas/HabitCheckPayload'
            - $ref: '#/components/schemas/AchievementPayload'
    PushBatch:
      type: object
      required: [records]
      properties:
        records: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/SyncRecord' } }
    PushResults:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/PushResult' } }
    PushResult:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [applied, superseded, rejected] }
        winner: { $ref: '#/components/schemas/SyncRecord' }
        code:
          type: string
          description: invalid_payload, id_mismatch, future_date, end_before_start or duplicate_record.
    PullPage:
      type: object
      required: [records, cursor, hasMore]
      properties:
        records: { type: array, items: { $ref: '#/components/schemas/SyncRecord' } }
        cursor: { type: string }
        hasMore: { type: boolean }
