paths:
  /groups/{slug}/posts:
    get:
      operationId: listGroupPosts
      description: 'Error codes: rules_not_accepted, group_not_found.'
      parameters:
        - name: slug
          in: path
          required: true
          schema: { $ref: '#/components/schemas/GroupSlug' }
        - { name: cursor, in: query, schema: { type: integer, format: int64 } }
      responses:
        '200':
          description: Top-level posts, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostPage' }
        default: { $ref: '#/components/responses/Failure' }
  /posts:
    post:
      operationId: createPost
      description: >-
        Error codes: rules_not_accepted, premium_required, circle_suspended, display_name_required,
        post_empty, post_blocked_term, post_not_found, invalid_parent, rate_limited.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewPost' }
      responses:
        '201':
          description: The new post, or the stored post for a repeated idempotencyKey.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Failure' }
  /posts/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: getPost
      description: 'Error codes: rules_not_accepted, post_not_found.'
      responses:
        '200':
          description: A post or reply that the caller can read.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deletePost
      description: 'Error codes: post_not_found.'
      responses:
        '204': { description: The body and author of the caller's post are erased. }
        default: { $ref: '#/components/responses/Failure' }
  /posts/{id}/replies:
    get:
      operationId: listReplies
      description: 'Error codes: rules_not_accepted, post_not_found.'
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
        - { name: cursor, in: query, schema: { type: integer, format: int64 } }
      responses:
        '200':
          description: Replies, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostPage' }
        default: { $ref: '#/components/responses/Failure' }
  /posts/{id}/report:
    post:
      operationId: reportPost
      description: 'Error codes: rules_not_accepted, post_not_found, own_post, rate_limited.'
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PostReport' }
      responses:
        '204': { description: The report is stored. A repeated report changes nothing. }
        default: { $ref: '#/components/responses/Failure' }
  /posts/{id}/block:
    post:
      operationId: blockPostAuthor
      description: 'Error codes: rules_not_accepted, post_not_found, own_post.'
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The author's posts with the same anonymity are blocked. }
        default: { $ref: '#/components/responses/Failure' }
  /account/posts:
    get:
      operationId: listOwnPosts
      responses:
        '200':
          description: Every post and reply of the caller, hidden ones included, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnPostList' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    Post:
      type: object
      additionalProperties: false
      required: [id, group, parentId, authorName, body, isMine, isDeleted, replyCount, createdAt]
      properties:
        id: { type: string, format: uuid }
        group: { $ref: '#/components/schemas/GroupSlug' }
        parentId: { type: string, format: uuid, nullable: true }
        authorName: { type: string, nullable: true, description: Null when anonymous or deleted. }
        body: { type: string }
        isMine: { type: boolean }
        isDeleted: { type: boolean, description: A placeholder with an empty body. }
        replyCount: { type: integer }
        createdAt: { type: string, format: date-time }
    PostPage:
      type: object
      required: [posts, nextCursor]
      properties:
        posts: { type: array, items: { $ref: '#/components/schemas/Post' } }
        nextCursor: { type: integer, format: int64, nullable: true }
    NewPost:
      type: object
      required: [group, body, isAnonymous, idempotencyKey]
      properties:
        group: { $ref: '#/components/schemas/GroupSlug' }
        parentId: { type: string, format: uuid }
        body: { type: string, minLength: 1, maxLength: 2000 }
        isAnonymous: { type: boolean }
        idempotencyKey: { type: string, format: uuid }
    ReportReason:
      type: string
      enum: [harassment, self_harm, misinformation, privacy, spam, other]
    PostReport:
      type: object
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/ReportReason' }
    OwnPost:
      type: object
      required: [id, group, parentId, body, isAnonymous, isHidden, createdAt]
      properties:
        id: { type: string, format: uuid }
        group: { $ref: '#/components/schemas/GroupSlug' }
        parentId: { type: string, format: uuid, nullable: true }
        body: { type: string }
        isAnonymous: { type: boolean }
        isHidden: { type: boolean }
        createdAt: { type: string, format: date-time }
    OwnPostList:
      type: object
      required: [posts]
      properties:
        posts: { type: array, items: { $ref: '#/components/schemas/OwnPost' } }
