paths:
  /subscription:
    get:
      operationId: getSubscription
      description: 'Error codes: store_unavailable.'
      responses:
        '200':
          description: The subscription of the signed-in account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subscription' }
        default: { $ref: '#/components/responses/Failure' }
  /subscription/receipts:
    post:
      operationId: submitReceipt
      description: 'Idempotent. Error codes: receipt_invalid, receipt_already_claimed, store_unavailable, rate_limited.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReceiptSubmission' }
      responses:
        '200':
          description: The subscription after the verified purchase is stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReceiptConfirmation' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ReceiptSubmission:
      type: object
      required: [receipt]
      properties:
        receipt: { type: string, minLength: 1, maxLength: 16384 }
    ReceiptConfirmation:
      allOf:
        - $ref: '#/components/schemas/Subscription'
        - type: object
          required: [receiptGrantsAccess]
          properties:
            receiptGrantsAccess:
              type: boolean
              description: False for an ended purchase, even while another purchase grants access.
    PlanId:
      type: string
      enum: [monthly, yearly]
    SubscriptionStatus:
      type: string
      enum: [free, active, canceled, grace_period, expired, refunded]
    Subscription:
      type: object
      description: planId and premiumUntil are absent only with status free.
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/SubscriptionStatus' }
        planId: { $ref: '#/components/schemas/PlanId' }
        premiumUntil: { type: string, format: date-time }
