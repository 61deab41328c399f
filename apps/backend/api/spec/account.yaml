paths:
  /auth/email/code:
    post:
      operationId: requestEmailCode
      description: 'Error codes: invalid_email, rate_limited, mail_unavailable.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailCodeRequest' }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/email/verify:
    post:
      operationId: signInWithEmail
      description: 'Error codes: invalid_email, code_incorrect, code_expired, rate_limited.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailCredentials' }
      responses:
        '200':
          description: A new session. The first sign-in creates the account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/session:
    delete:
      operationId: revokeSession
      responses:
        '204': { description: The calling session is revoked. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sessions:
    delete:
      operationId: revokeAllSessions
      responses:
        '204': { description: Every session of the user is revoked. }
        default: { $ref: '#/components/responses/Failure' }
  /account:
    get:
      operationId: getAccount
      responses:
        '200':
          description: The signed-in account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateAccount
      description: 'Error codes: display_name_invalid, display_name_reserved.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountUpdate' }
      responses:
        '200':
          description: The updated account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      description: Every token of the account then receives status 401 with code account_deleted.
      responses:
        '204': { description: The account and all of its data are deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /account/email:
    put:
      operationId: addAccountEmail
      description: >-
        Adds an address to an account without one. The code comes from requestEmailCode. Error
        codes: invalid_email, code_incorrect, code_expired, rate_limited, email_in_use,
        email_already_set.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailCredentials' }
      responses:
        '200':
          description: The updated account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    EmailCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
    EmailCredentials:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 254 }
        code: { type: string, minLength: 8, maxLength: 8 }
    Session:
      type: object
      required: [token, account]
      properties:
        token: { type: string }
        account: { $ref: '#/components/schemas/Account' }
    Account:
      type: object
      required: [id, email, displayName, isModerator]
      properties:
        id: { type: string, format: uuid }
        email: { type: string, nullable: true }
        displayName: { type: string, nullable: true }
        isModerator: { type: boolean }
    AccountUpdate:
      type: object
      required: [displayName]
      properties:
        displayName: { type: string, minLength: 1, maxLength: 30 }
