paths:
  /moderation/posts:
    get:
      operationId: listReportedPosts
      description: 'Error codes: moderator_required.'
      parameters:
        - name: removed
          in: query
          description: Lists the posts that moderators hid instead of the queue.
          schema: { type: boolean }
      responses:
        '200':
          description: Up to 100 posts. The queue has hidden posts first, then the oldest.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportedPostList' }
        default: { $ref: '#/components/responses/Failure' }
  /moderation/posts/{id}/actions:
    post:
      operationId: moderatePost
      description: 'Error codes: moderator_required, post_not_found.'
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ModerationRequest' }
      responses:
        '204': { description: The action is applied and logged. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ModerationAction:
      type: string
      description: '`suspend` hides the post and stops its author from posting for 30 days.'
      enum: [hide, restore, suspend]
    ModerationRequest:
      type: object
      required: [action]
      properties:
        action: { $ref: '#/components/schemas/ModerationAction' }
    ReportedPost:
      type: object
      additionalProperties: false
      required: [id, group, body, isReply, isHidden, reasons, createdAt]
      properties:
        id: { type: string, format: uuid }
        group: { $ref: '#/components/schemas/GroupSlug' }
        body: { type: string }
        isReply: { type: boolean }
        isHidden: { type: boolean }
        reasons:
          type: array
          description: One element per report.
          items: { $ref: '#/components/schemas/ReportReason' }
        createdAt: { type: string, format: date-time }
    ReportedPostList:
      type: object
      required: [posts]
      properties:
        posts: { type: array, items: { $ref: '#/components/schemas/ReportedPost' } }
