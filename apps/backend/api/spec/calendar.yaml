paths:
  /calendar:
    get:
      operationId: getCalendarOverview
      description: 'Error codes: invalid_date, invalid_time_zone.'
      parameters:
        - name: date
          in: query
          required: true
          schema: { $ref: '#/components/schemas/LocalDate' }
        - { name: timeZone, in: query, required: true, schema: { type: string } }
      responses:
        '200':
          description: The connection status and the events from date on.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarOverview' }
        default: { $ref: '#/components/responses/Failure' }
  /calendar/authorization:
    post:
      operationId: startCalendarAuthorization
      description: 'Error codes: calendar_unavailable.'
      responses:
        '200':
          description: The addresses for the system browser.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarAuthorization' }
        default: { $ref: '#/components/responses/Failure' }
  /calendar/callback:
    get:
      operationId: handleCalendarCallback
      tags: [raw]
      security: []
      parameters:
        - { name: state, in: query, schema: { type: string } }
        - { name: code, in: query, schema: { type: string } }
        - { name: error, in: query, schema: { type: string } }
      responses:
        '302': { description: Forwards the parameters to the app. It stores nothing. }
        default: { $ref: '#/components/responses/Failure' }
  /calendar/connection:
    post:
      operationId: connectCalendar
      description: 'Error codes: calendar_authorization_invalid, calendar_scope_missing, google_unreachable.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CalendarAuthorizationResult' }
      responses:
        '204': { description: The calendar is connected. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: disconnectCalendar
      responses:
        '204': { description: The events are erased and the grant is revoked or queued for it. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    CalendarAuthorization:
      type: object
      required: [url, returnUrl]
      properties:
        url: { type: string, description: Google's consent page. }
        returnUrl: { type: string, description: The app URL at which the browser session ends. }
    CalendarAuthorizationResult:
      type: object
      required: [state, code]
      properties:
        state: { type: string, minLength: 1, maxLength: 64 }
        code: { type: string, minLength: 1, maxLength: 2048 }
    CalendarStatus:
      type: string
      description: unavailable means no Google credentials; disconnected means that Google ended the grant.
      enum: [unavailable, not_connected, connected, disconnected]
    CalendarOverview:
      type: object
      required: [status, agenda]
      properties:
        status: { $ref: '#/components/schemas/CalendarStatus' }
        agenda:
          description: Null unless connected, and when Google fails while nothing is cached.
          nullable: true
          allOf: [$ref: '#/components/schemas/Agenda']
    Agenda:
      type: object
      required: [fetchedAt, timeZone, days]
      properties:
        fetchedAt: { type: string, format: date-time }
        timeZone: { type: string }
        days: { type: array, items: { $ref: '#/components/schemas/AgendaDay' } }
    AgendaDay:
      type: object
      required: [date, events]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        events: { type: array, items: { $ref: '#/components/schemas/AgendaEvent' } }
    AgendaEvent:
      type: object
      description: The part of an event on one day. Both times are null when it covers the day.
      required: [title, startTime, endTime]
      properties:
        title: { type: string, description: Empty for an untitled event. }
        startTime:
          { type: string, nullable: true, description: 'HH:mm; null if on an earlier day.' }
        endTime: { type: string, nullable: true, description: 'HH:mm; null if on a later day.' }
