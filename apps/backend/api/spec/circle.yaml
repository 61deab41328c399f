paths:
  /support:
    get:
      operationId: getSupportContact
      security: []
      responses:
        '200':
          description: The operator's contact address.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SupportContact' }
        default: { $ref: '#/components/responses/Failure' }
  /circle/membership:
    get:
      operationId: getCircleMembership
      responses:
        '200':
          description: The caller's rules acceptance and suspension.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CircleMembership' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: acceptCircleRules
      responses:
        '204': { description: The community rules are accepted. }
        default: { $ref: '#/components/responses/Failure' }
  /blocks:
    get:
      operationId: listBlocks
      responses:
        '200':
          description: The caller's blocks, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockList' }
        default: { $ref: '#/components/responses/Failure' }
  /blocks/{id}:
    delete:
      operationId: deleteBlock
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The caller has no block with this id any longer. }
        default: { $ref: '#/components/responses/Failure' }
  /ws:
    get:
      operationId: openFeedSocket
      description: >-
        A WebSocket. The client sends one FeedSubscription and then receives FeedEvent messages,
        starting with `subscribed`. A rejected subscription closes the socket with the error code as
        its reason.
      tags: [raw]
      security: []
      responses:
        '101': { description: The connection is upgraded. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    GroupSlug:
      type: string
      enum: [relationships, pms_sos, mental_health, ttc, motherhood, venting]
    SupportContact:
      type: object
      required: [email]
      properties:
        email: { type: string }
    CircleMembership:
      type: object
      required: [rulesAccepted, suspendedUntil]
      properties:
        rulesAccepted: { type: boolean }
        suspendedUntil: { type: string, format: date-time, nullable: true }
    Block:
      type: object
      required: [id, authorName, group, createdAt]
      properties:
        id: { type: string, format: uuid }
        authorName:
          type: string
          nullable: true
          description: Null when the block was made from an anonymous post.
        group: { $ref: '#/components/schemas/GroupSlug' }
        createdAt: { type: string, format: date-time }
    BlockList:
      type: object
      required: [blocks]
      properties:
        blocks: { type: array, items: { $ref: '#/components/schemas/Block' } }
    FeedSubscription:
      type: object
      required: [token, group]
      properties:
        token: { type: string }
        group: { $ref: '#/components/schemas/GroupSlug' }
    FeedEvent:
      type: object
      required: [type, group]
      properties:
        type: { type: string, enum: [subscribed, post.created, post.hidden] }
        group: { $ref: '#/components/schemas/GroupSlug' }
        postId: { type: string, format: uuid, description: Absent from `subscribed`. }
