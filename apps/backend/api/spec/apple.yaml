paths:
  /auth/apple/nonce:
    post:
      operationId: createAppleNonce
      description: 'Error codes: apple_unavailable, rate_limited.'
      security: []
      responses:
        '200':
          description: A nonce that is valid for one sign-in within 10 minutes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppleNonce' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/apple:
    post:
      operationId: signInWithApple
      description: 'Error codes: apple_credentials_invalid, apple_unavailable.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppleCredentials' }
      responses:
        '200':
          description: A new session. The first sign-in creates the account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    AppleNonce:
      type: object
      required: [nonce]
      properties:
        nonce: { type: string, description: Passed to Apple unchanged. }
    AppleCredentials:
      type: object
      required: [identityToken, authorizationCode]
      properties:
        identityToken: { type: string, minLength: 1, maxLength: 8192 }
        authorizationCode: { type: string, minLength: 1, maxLength: 1024 }
        givenName:
          type: string
          description: Becomes the display name if it is a valid one and the account has none.
