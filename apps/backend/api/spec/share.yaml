paths:
  /shares:
    get:
      operationId: listShares
      responses:
        '200':
          description: The user's links, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createShare
      description: 'Error codes: premium_required, share_label_blank, share_limit_reached, invalid_cursor, sync_epoch_changed.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShareCreation' }
      responses:
        '201':
          description: The new link. No later response contains its URL.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreatedShare' }
        default: { $ref: '#/components/responses/Failure' }
  /shares/{id}:
    delete:
      operationId: revokeShare
      parameters: [{ name: id, in: path, required: true, schema: { type: string, format: uuid } }]
      responses:
        '204': { description: The user no longer has a link with this id. }
        default: { $ref: '#/components/responses/Failure' }
  /share-snapshot:
    put:
      operationId: saveShareSnapshot
      description: 'Error codes: invalid_cursor, sync_epoch_changed.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShareSnapshot' }
      responses:
        '204':
          description: Stored, unless the user has no link or the stored snapshot has a later cursor.
        default: { $ref: '#/components/responses/Failure' }
  /v/{token}:
    get:
      operationId: getViewerPage
      tags: [raw]
      security: []
      parameters: [{ name: token, in: path, required: true, schema: { type: string } }]
      responses:
        '200':
          description: The viewer page.
          content: { text/html: { schema: { type: string } } }
        '410':
          description: The token is unknown, revoked or paused.
          content: { text/html: { schema: { type: string } } }
        '500':
          description: An error page.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    Share:
      type: object
      required: [id, label, createdAt]
      properties:
        id: { type: string, format: uuid }
        label: { type: string }
        createdAt: { type: string, format: date-time }
    ShareList:
      type: object
      required: [shares, revokesAt]
      properties:
        shares: { type: array, items: { $ref: '#/components/schemas/Share' } }
        revokesAt:
          type: string
          format: date-time
          nullable: true
          description: Set while the links are paused because premium has ended.
    ShareCreation:
      type: object
      required: [label, snapshot]
      properties:
        label: { type: string, minLength: 1, maxLength: 40 }
        snapshot: { $ref: '#/components/schemas/ShareSnapshot' }
    CreatedShare:
      type: object
      required: [share, url]
      properties:
        share: { $ref: '#/components/schemas/Share' }
        url: { type: string }
    ShareSnapshot:
      type: object
      required: [syncCursor, timeZone, prediction]
      properties:
        syncCursor:
          type: string
          maxLength: 64
          description: The pull cursor of the records from which prediction was calculated.
        timeZone: { type: string, maxLength: 64, x-binding: timezone }
        prediction: { nullable: true, allOf: [$ref: '#/components/schemas/SharedPrediction'] }
    SharedPrediction:
      type: object
      required: [phaseRanges, nextPeriodStart, fertileWindow]
      properties:
        phaseRanges:
          type: array
          maxItems: 10
          items: { $ref: '#/components/schemas/SharedPhaseRange' }
        nextPeriodStart: { $ref: '#/components/schemas/LocalDate' }
        fertileWindow: { nullable: true, allOf: [$ref: '#/components/schemas/DateRange'] }
    SharedPhaseRange:
      type: object
      required: [phase, dates]
      properties:
        phase: { type: string, enum: [menstruation, follicular, fertile, ovulation, luteal, pms] }
        dates: { $ref: '#/components/schemas/DateRange' }
