# Generated from api/spec by "npm run generate". DO NOT EDIT.
openapi: 3.0.3
info:
  title: Tidelle API
  version: 1.0.0
security:
  - bearerAuth: []
paths:
  /auth/email/code:
    post:
      operationId: requestEmailCode
      description: "Error codes: invalid_email, rate_limited, mail_unavailable."
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EmailCodeRequest"
      responses:
        "204":
          description: The code was sent.
        default:
          $ref: "#/components/responses/Failure"
  /auth/email/verify:
    post:
      operationId: signInWithEmail
      description: "Error codes: invalid_email, code_incorrect, code_expired, rate_limited."
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EmailCredentials"
      responses:
        "200":
          description: A new session. The first sign-in creates the account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Failure"
  /auth/session:
    delete:
      operationId: revokeSession
      responses:
        "204":
          description: The calling session is revoked.
        default:
          $ref: "#/components/responses/Failure"
  /auth/sessions:
    delete:
      operationId: revokeAllSessions
      responses:
        "204":
          description: Every session of the user is revoked.
        default:
          $ref: "#/components/responses/Failure"
  /account:
    get:
      operationId: getAccount
      responses:
        "200":
          description: The signed-in account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Account"
        default:
          $ref: "#/components/responses/Failure"
    patch:
      operationId: updateAccount
      description: "Error codes: display_name_invalid, display_name_reserved."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AccountUpdate"
      responses:
        "200":
          description: The updated account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Account"
        default:
          $ref: "#/components/responses/Failure"
    delete:
      operationId: deleteAccount
      description: Every token of the account then receives status 401 with code
        account_deleted.
      responses:
        "204":
          description: The account and all of its data are deleted.
        default:
          $ref: "#/components/responses/Failure"
  /account/email:
    put:
      operationId: addAccountEmail
      description: "Adds an address to an account without one. The code comes from
        requestEmailCode. Error codes: invalid_email, code_incorrect,
        code_expired, rate_limited, email_in_use, email_already_set."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EmailCredentials"
      responses:
        "200":
          description: The updated account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Account"
        default:
          $ref: "#/components/responses/Failure"
  /auth/apple/nonce:
    post:
      operationId: createAppleNonce
      description: "Error codes: apple_unavailable, rate_limited."
      security: []
      responses:
        "200":
          description: A nonce that is valid for one sign-in within 10 minutes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AppleNonce"
        default:
          $ref: "#/components/responses/Failure"
  /auth/apple:
    post:
      operationId: signInWithApple
      description: "Error codes: apple_credentials_invalid, apple_unavailable."
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AppleCredentials"
      responses:
        "200":
          description: A new session. The first sign-in creates the account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Failure"
  /calendar:
    get:
      operationId: getCalendarOverview
      description: "Error codes: invalid_date, invalid_time_zone."
      parameters:
        - name: date
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/LocalDate"
        - name: timeZone
          in: query
          required: true
          schema:
            type: string
      responses:
        "200":
          description: The connection status and the events from date on.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CalendarOverview"
        default:
          $ref: "#/components/responses/Failure"
  /calendar/authorization:
    post:
      operationId: startCalendarAuthorization
      description: "Error codes: calendar_unavailable."
      responses:
        "200":
          description: The addresses for the system browser.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CalendarAuthorization"
        default:
          $ref: "#/components/responses/Failure"
  /calendar/callback:
    get:
      operationId: handleCalendarCallback
      tags:
        - raw
      security: []
      parameters:
        - name: state
          in: query
          schema:
            type: string
        - name: code
          in: query
          schema:
            type: string
        - name: error
          in: query
          schema:
            type: string
      responses:
        "302":
          description: Forwards the parameters to the app. It stores nothing.
        default:
          $ref: "#/components/responses/Failure"
  /calendar/connection:
    post:
      operationId: connectCalendar
      description: "Error codes: calendar_authorization_invalid,
        calendar_scope_missing, google_unreachable."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CalendarAuthorizationResult"
      responses:
        "204":
          description: The calendar is connected.
        default:
          $ref: "#/components/responses/Failure"
    delete:
      operationId: disconnectCalendar
      responses:
        "204":
          description: The events are erased and the grant is revoked or queued for it.
        default:
          $ref: "#/components/responses/Failure"
  /support:
    get:
      operationId: getSupportContact
      security: []
      responses:
        "200":
          description: The operator's contact address.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SupportContact"
        default:
          $ref: "#/components/responses/Failure"
  /circle/membership:
    get:
      operationId: getCircleMembership
      responses:
        "200":
          description: The caller's rules acceptance and suspension.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CircleMembership"
        default:
          $ref: "#/components/responses/Failure"
    post:
      operationId: acceptCircleRules
      responses:
        "204":
          description: The community rules are accepted.
        default:
          $ref: "#/components/responses/Failure"
  /blocks:
    get:
      operationId: listBlocks
      responses:
        "200":
          description: The caller's blocks, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BlockList"
        default:
          $ref: "#/components/responses/Failure"
  /blocks/{id}:
    delete:
      operationId: deleteBlock
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The caller has no block with this id any longer.
        default:
          $ref: "#/components/responses/Failure"
  /ws:
    get:
      operationId: openFeedSocket
      description: A WebSocket. The client sends one FeedSubscription and then
        receives FeedEvent messages, starting with `subscribed`. A rejected
        subscription closes the socket with the error code as its reason.
      tags:
        - raw
      security: []
      responses:
        "101":
          description: The connection is upgraded.
        default:
          $ref: "#/components/responses/Failure"
  /moderation/posts:
    get:
      operationId: listReportedPosts
      description: "Error codes: moderator_required."
      parameters:
        - name: removed
          in: query
          description: Lists the posts that moderators hid instead of the queue.
          schema:
            type: boolean
      responses:
        "200":
          description: Up to 100 posts. The queue has hidden posts first, then the oldest.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReportedPostList"
        default:
          $ref: "#/components/responses/Failure"
  /moderation/posts/{id}/actions:
    post:
      operationId: moderatePost
      description: "Error codes: moderator_required, post_not_found."
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ModerationRequest"
      responses:
        "204":
          description: The action is applied and logged.
        default:
          $ref: "#/components/responses/Failure"
  /groups/{slug}/posts:
    get:
      operationId: listGroupPosts
      description: "Error codes: rules_not_accepted, group_not_found."
      parameters:
        - name: slug
          in: path
          required: true
          schema:
            $ref: "#/components/schemas/GroupSlug"
        - name: cursor
          in: query
          schema:
            type: integer
            format: int64
      responses:
        "200":
          description: Top-level posts, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PostPage"
        default:
          $ref: "#/components/responses/Failure"
  /posts:
    post:
      operationId: createPost
      description: "Error codes: rules_not_accepted, premium_required,
        circle_suspended, display_name_required, post_empty, post_blocked_term,
        post_not_found, invalid_parent, rate_limited."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NewPost"
      responses:
        "201":
          description: The new post, or the stored post for a repeated idempotencyKey.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Post"
        default:
          $ref: "#/components/responses/Failure"
  /posts/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getPost
      description: "Error codes: rules_not_accepted, post_not_found."
      responses:
        "200":
          description: A post or reply that the caller can read.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Post"
        default:
          $ref: "#/components/responses/Failure"
    delete:
      operationId: deletePost
      description: "Error codes: post_not_found."
      responses:
        "204":
          description: The body and author of the caller's post are erased.
        default:
          $ref: "#/components/responses/Failure"
  /posts/{id}/replies:
    get:
      operationId: listReplies
      description: "Error codes: rules_not_accepted, post_not_found."
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
        - name: cursor
          in: query
          schema:
            type: integer
            format: int64
      responses:
        "200":
          description: Replies, oldest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PostPage"
        default:
          $ref: "#/components/responses/Failure"
  /posts/{id}/report:
    post:
      operationId: reportPost
      description: "Error codes: rules_not_accepted, post_not_found, own_post,
        rate_limited."
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PostReport"
      responses:
        "204":
          description: The report is stored. A repeated report changes nothing.
        default:
          $ref: "#/components/responses/Failure"
  /posts/{id}/block:
    post:
      operationId: blockPostAuthor
      description: "Error codes: rules_not_accepted, post_not_found, own_post."
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The author's posts with the same anonymity are blocked.
        default:
          $ref: "#/components/responses/Failure"
  /account/posts:
    get:
      operationId: listOwnPosts
      responses:
        "200":
          description: Every post and reply of the caller, hidden ones included, oldest
            first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OwnPostList"
        default:
          $ref: "#/components/responses/Failure"
  /health/live:
    get:
      operationId: getLiveness
      security: []
      responses:
        "204":
          description: The process is running.
        default:
          $ref: "#/components/responses/Failure"
  /health/ready:
    get:
      operationId: getReadiness
      security: []
      responses:
        "204":
          description: PostgreSQL is reachable.
        default:
          $ref: "#/components/responses/Failure"
  /tracks:
    get:
      operationId: listTracks
      responses:
        "200":
          description: Every track in display order, premium ones included.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TrackList"
        default:
          $ref: "#/components/responses/Failure"
  /tracks/{id}/file:
    get:
      operationId: getTrackFile
      description: "Supports Range, If-Range and If-None-Match. Error codes:
        track_not_found, premium_required."
      tags:
        - raw
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
      responses:
        "200":
          description: The whole file.
          content:
            audio/*:
              schema:
                type: string
                format: binary
        "206":
          description: The requested byte range.
          content:
            audio/*:
              schema:
                type: string
                format: binary
        "304":
          description: If-None-Match contains the current ETag.
        "416":
          description: The requested range is outside the file.
        default:
          $ref: "#/components/responses/Failure"
  /shares:
    get:
      operationId: listShares
      responses:
        "200":
          description: The user's links, oldest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShareList"
        default:
          $ref: "#/components/responses/Failure"
    post:
      operationId: createShare
      description: "Error codes: premium_required, share_label_blank,
        share_limit_reached, invalid_cursor, sync_epoch_changed."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ShareCreation"
      responses:
        "201":
          description: The new link. No later response contains its URL.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CreatedShare"
        default:
          $ref: "#/components/responses/Failure"
  /shares/{id}:
    delete:
      operationId: revokeShare
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The user no longer has a link with this id.
        default:
          $ref: "#/components/responses/Failure"
  /share-snapshot:
    put:
      operationId: saveShareSnapshot
      description: "Error codes: invalid_cursor, sync_epoch_changed."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ShareSnapshot"
      responses:
        "204":
          description: Stored, unless the user has no link or the stored snapshot has a
            later cursor.
        default:
          $ref: "#/components/responses/Failure"
  /v/{token}:
    get:
      operationId: getViewerPage
      tags:
        - raw
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema:
            type: string
      responses:
        "200":
          description: The viewer page.
          content:
            text/html:
              schema:
                type: string
        "410":
          description: The token is unknown, revoked or paused.
          content:
            text/html:
              schema:
                type: string
        "500":
          description: An error page.
          content:
            text/html:
              schema:
                type: string
        default:
          $ref: "#/components/responses/Failure"
  /subscription:
    get:
      operationId: getSubscription
      description: "Error codes: store_unavailable."
      responses:
        "200":
          description: The subscription of the signed-in account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Subscription"
        default:
          $ref: "#/components/responses/Failure"
  /subscription/receipts:
    post:
      operationId: submitReceipt
      description: "Idempotent. Error codes: receipt_invalid, receipt_already_claimed,
        store_unavailable, rate_limited."
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReceiptSubmission"
      responses:
        "200":
          description: The subscription after the verified purchase is stored.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReceiptConfirmation"
        default:
          $ref: "#/components/responses/Failure"
  /sync/push:
    post:
      operationId: pushRecords
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PushBatch"
      responses:
        "200":
          description: One result per record, in request order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PushResults"
        default:
          $ref: "#/components/responses/Failure"
  /sync/pull:
    get:
      operationId: pullRecords
      description: "Error codes: invalid_cursor, sync_epoch_changed."
      parameters:
        - name: since
          in: query
          description: The cursor of the previous page. Omit it to start from the first
            record.
          schema:
            type: string
      responses:
        "200":
          description: Up to 500 records in revision order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PullPage"
        default:
          $ref: "#/components/responses/Failure"
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
  responses:
    Failure:
      description: Any 4xx or 5xx status.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/ErrorBody"
  schemas:
    EmailCodeRequest:
      type: object
      required:
        - email
      properties:
        email:
          type: string
          maxLength: 254
          x-oapi-codegen-extra-tags:
            binding: max=254,text
    EmailCredentials:
      type: object
      required:
        - email
        - code
      properties:
        email:
          type: string
          maxLength: 254
          x-oapi-codegen-extra-tags:
            binding: max=254,text
        code:
          type: string
          minLength: 8
          maxLength: 8
          x-oapi-codegen-extra-tags:
            binding: min=8,max=8,text
    Session:
      type: object
      required:
        - token
        - account
      properties:
        token:
          type: string
          x-oapi-codegen-extra-tags:
            binding: text
        account:
          $ref: "#/components/schemas/Account"
    Account:
      type: object
      required:
        - id
        - email
        - displayName
        - isModerator
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: required
        email:
          type: string
          nullable: true
          x-oapi-codegen-extra-tags:
            binding: omitnil,text
        displayName:
          type: string
          nullable: true
          x-oapi-codegen-extra-tags:
            binding: omitnil,text
        isModerator:
          type: boolean
    AccountUpdate:
      type: object
      required:
        - displayName
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 30
          x-oapi-codegen-extra-tags:
            binding: min=1,max=30,text
    AppleNonce:
      type: object
      required:
        - nonce
      properties:
        nonce:
          type: string
          description: Passed to Apple unchanged.
          x-oapi-codegen-extra-tags:
            binding: text
    AppleCredentials:
      type: object
      required:
        - identityToken
        - authorizationCode
      properties:
        identityToken:
          type: string
          minLength: 1
          maxLength: 8192
          x-oapi-codegen-extra-tags:
            binding: min=1,max=8192,text
        authorizationCode:
          type: string
          minLength: 1
          maxLength: 1024
          x-oapi-codegen-extra-tags:
            binding: min=1,max=1024,text
        givenName:
          type: string
          description: Becomes the display name if it is a valid one and the account has
            none.
          x-oapi-codegen-extra-tags:
            binding: omitnil,text
    CalendarAuthorization:
      type: object
      required:
        - url
        - returnUrl
      properties:
        url:
          type: string
          description: Google's consent page.
          x-oapi-codegen-extra-tags:
            binding: text
        returnUrl:
          type: string
          description: The app URL at which the browser session ends.
          x-oapi-codegen-extra-tags:
            binding: text
    CalendarAuthorizationResult:
      type: object
      required:
        - state
        - code
      properties:
        state:
          type: string
          minLength: 1
          maxLength: 64
          x-oapi-codegen-extra-tags:
            binding: min=1,max=64,text
        code:
          type: string
          minLength: 1
          maxLength: 2048
          x-oapi-codegen-extra-tags:
            binding: min=1,max=2048,text
    CalendarStatus:
      type: string
      description: unavailable means no Google credentials; disconnected means that
        Google ended the grant.
      enum:
        - unavailable
        - not_connected
        - connected
        - disconnected
    CalendarOverview:
      type: object
      required:
        - status
        - agenda
      properties:
        status:
          allOf:
            - $ref: "#/components/schemas/CalendarStatus"
          x-oapi-codegen-extra-tags:
            binding: oneof=unavailable not_connected connected disconnected
        agenda:
          description: Null unless connected, and when Google fails while nothing is cached.
          nullable: true
          allOf:
            - $ref: "#/components/schemas/Agenda"
    Agenda:
      type: object
      required:
        - fetchedAt
        - timeZone
        - days
      properties:
        fetchedAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            binding: required
        timeZone:
          type: string
          x-oapi-codegen-extra-tags:
            binding: text
        days:
          type: array
          items:
            $ref: "#/components/schemas/AgendaDay"
          x-oapi-codegen-extra-tags:
            binding: required,dive
    AgendaDay:
      type: object
      required:
        - date
        - events
      properties:
        date:
          allOf:
            - $ref: "#/components/schemas/LocalDate"
          x-oapi-codegen-extra-tags:
            binding: text,datetime=2006-01-02
        events:
          type: array
          items:
            $ref: "#/components/schemas/AgendaEvent"
          x-oapi-codegen-extra-tags:
            binding: required,dive
    AgendaEvent:
      type: object
      description: The part of an event on one day. Both times are null when it covers
        the day.
      required:
        - title
        - startTime
        - endTime
      properties:
        title:
          type: string
          description: Empty for an untitled event.
          x-oapi-codegen-extra-tags:
            binding: text
        startTime:
          type: string
          nullable: true
          description: HH:mm; null if on an earlier day.
          x-oapi-codegen-extra-tags:
            binding: omitnil,text
        endTime:
          type: string
          nullable: true
          description: HH:mm; null if on a later day.
          x-oapi-codegen-extra-tags:
            binding: omitnil,text
    GroupSlug:
      type: string
      enum:
        - relationships
        - pms_sos
        - mental_health
        - ttc
        - motherhood
        - venting
    SupportContact:
      type: object
      required:
        - email
      properties:
        email:
          type: string
          x-oapi-codegen-extra-tags:
            binding: text
    CircleMembership:
      type: object
      required:
        - rulesAccepted
        - suspendedUntil
      properties:
        rulesAccepted:
          type: boolean
        suspendedUntil:
          type: string
          format: date-time
          nullable: true
          x-oapi-codegen-extra-tags:
            binding: omitnil,required
    Block:
      type: object
      required:
        - id
        - authorName
        - group
        - createdAt
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: required
        authorName:
          type: string
          nullable: true
          description: Null when the block was made from an anonymous post.
          x-oapi-codegen-extra-tags:
            binding: omitnil,text
        group:
          allOf:
            - $ref: "#/components/schemas/GroupSlug"
          x-oapi-codegen-extra-tags:
            binding: oneof=relationships pms_sos mental_health ttc motherhood venting
        createdAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            binding: required
    BlockList:
      type: object
      required:
        - blocks
      properties:
        blocks:
          type: array
          items:
            $ref: "#/components/schemas/Block"
          x-oapi-codegen-extra-tags:
            binding: required,dive
    FeedSubscription:
      type: object
      required:
        - token
        - group
      properties:
        token:
          type: string
          x-oapi-codegen-extra-tags:
            binding: text
        group:
          allOf:
            - $ref: "#/components/schemas/GroupSlug"
          x-oapi-codegen-extra-tags:
            binding: oneof=relationships pms_sos mental_health ttc motherhood venting
    FeedEvent:
      type: object
      required:
        - type
        - group
      properties:
        type:
          type: string
          enum:
            - subscribed
            - post.created
            - post.hidden
          x-oapi-codegen-extra-tags:
            binding: oneof=subscribed post.created post.hidden
        group:
          allOf:
            - $ref: "#/components/schemas/GroupSlug"
          x-oapi-codegen-extra-tags:
            binding: oneof=relationships pms_sos mental_health ttc motherhood venting
        postId:
          type: string
          format: uuid
          description: Absent from `subscribed`.
          x-oapi-codegen-extra-tags:
            binding: omitnil,required
    ModerationAction:
      type: string
      description: "`suspend` hides the post and stops its author from posting for 30 days."
      enum:
        - hide
        - restore
        - suspend
    ModerationRequest:
      type: object
      required:
        - action
      properties:
        action:
          allOf:
            - $ref: "#/components/schemas/ModerationAction"
          x-oapi-codegen-extra-tags:
            binding: oneof=hide restore suspend
    ReportedPost:
      type: object
      additionalProperties: false
      required:
        - id
        - group
        - body
        - isReply
        - isHidden
        - reasons
        - createdAt
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: required
        group:
          allOf:
            - $ref: "#/components/schemas/GroupSlug"
          x-oapi-codegen-extra-tags:
            binding: oneof=relationships pms_sos mental_health ttc motherhood venting
        body:
          type: string
          x-oapi-codegen-extra-tags:
            binding: text
        isReply:
          type: boolean
        isHidden:
          type: boolean
        reasons:
          type: array
          description: One element per report.
          items:
            $ref: "#/components/schemas/ReportReason"
          x-oapi-codegen-extra-tags:
            binding: required,dive,oneof=harassment self_harm misinformation privacy spam
              other
        createdAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            binding: required
    ReportedPostList:
      type: object
      required:
        - posts
      properties:
        posts:
          type: array
          items:
            $ref: "#/components/schemas/ReportedPost"
          x-oapi-codegen-extra-tags:
            binding: required,dive
    Post:
      type: object
      additionalProperties: false
      required:
        - id
        - group
        - parentId
        - authorName
        - body
        - isMine
        - isDeleted
        - replyCount
        - createdAt
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: required
        group:
          allOf:
            - $ref: "#/components/schemas/GroupSlug"
          x-oapi-codegen-extra-tags:
            binding: oneof=relationships pms_sos mental_health ttc motherhood venting
        parentId:
          type: string
          format: uuid
          nullable: true
          x-oapi-codegen-extra-tags:
            binding: omitnil,required
        authorName:
          type: string
          nullable: true
          description: Null when anonymous or deleted.
          x-oapi-codegen-extra-tags:
            binding: omitnil,text
        body:
          type: string
          x-oapi-codegen-extra-tags:
            binding: text
        isMine:
          type: boolean
        isDeleted:
          type: boolean
          description: A placeholder with an empty body.
        replyCount:
          type: integer
        createdAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            binding: required
    PostPage:
      type: object
      required:
        - posts
        - nextCursor
      properties:
        posts:
          type: array
          items:
            $ref: "#/components/schemas/Post"
          x-oapi-codegen-extra-tags:
            binding: required,dive
        nextCursor:
          type: integer
          format: int64
          nullable: true
    NewPost:
      type: object
      required:
        - group
        - body
        - isAnonymous
        - idempotencyKey
      properties:
        group:
          allOf:
            - $ref: "#/components/schemas/GroupSlug"
          x-oapi-codegen-extra-tags:
            binding: oneof=relationships pms_sos mental_health ttc motherhood venting
        parentId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: omitnil,required
        body:
          type: string
          minLength: 1
          maxLength: 2000
          x-oapi-codegen-extra-tags:
            binding: min=1,max=2000,text
        isAnonymous:
          type: boolean
        idempotencyKey:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: required
    ReportReason:
      type: string
      enum:
        - harassment
        - self_harm
        - misinformation
        - privacy
        - spam
        - other
    PostReport:
      type: object
      required:
        - reason
      properties:
        reason:
          allOf:
            - $ref: "#/components/schemas/ReportReason"
          x-oapi-codegen-extra-tags:
            binding: oneof=harassment self_harm misinformation privacy spam other
    OwnPost:
      type: object
      required:
        - id
        - group
        - parentId
        - body
        - isAnonymous
        - isHidden
        - createdAt
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: required
        group:
          allOf:
            - $ref: "#/components/schemas/GroupSlug"
          x-oapi-codegen-extra-tags:
            binding: oneof=relationships pms_sos mental_health ttc motherhood venting
        parentId:
          type: string
          format: uuid
          nullable: true
          x-oapi-codegen-extra-tags:
            binding: omitnil,required
        body:
          type: string
          x-oapi-codegen-extra-tags:
            binding: text
        isAnonymous:
          type: boolean
        isHidden:
          type: boolean
        createdAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            binding: required
    OwnPostList:
      type: object
      required:
        - posts
      properties:
        posts:
          type: array
          items:
            $ref: "#/components/schemas/OwnPost"
          x-oapi-codegen-extra-tags:
            binding: required,dive
    ErrorBody:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          description: Stable identifier that clients branch on.
          x-oapi-codegen-extra-tags:
            binding: text
        message:
          type: string
          description: Technical description; never shown to users.
          x-oapi-codegen-extra-tags:
            binding: text
        retryAfterSeconds:
          type: integer
          description: Present with status 429.
    LocalDate:
      type: string
      format: date
      description: A calendar date without a time zone.
      x-go-type: string
      x-binding: datetime=2006-01-02
    TrackKind:
      type: string
      enum:
        - sound
        - frequency
    TrackCategory:
      type: string
      enum:
        - relax
        - sleep
        - focus
        - rest
    Track:
      type: object
      required:
        - id
        - title
        - description
        - kind
        - category
        - artwork
        - durationSec
        - premium
        - binaural
        - fileName
        - sizeBytes
      properties:
        id:
          type: string
          x-oapi-codegen-extra-tags:
            binding: text
        title:
          type: string
          x-oapi-codegen-extra-tags:
            binding: text
        description:
          type: string
          x-oapi-codegen-extra-tags:
            binding: text
        kind:
          allOf:
            - $ref: "#/components/schemas/TrackKind"
          x-oapi-codegen-extra-tags:
            binding: oneof=sound frequency
        category:
          allOf:
            - $ref: "#/components/schemas/TrackCategory"
          x-oapi-codegen-extra-tags:
            binding: oneof=relax sleep focus rest
        artwork:
          type: string
          description: Names an illustration in the app.
          x-oapi-codegen-extra-tags:
            binding: text
        durationSec:
          type: integer
          description: The file loops for this long.
        premium:
          type: boolean
        binaural:
          type: boolean
          description: Each ear receives a different frequency.
        fileName:
          type: string
          description: A name for a local copy. It changes with the audio.
          x-oapi-codegen-extra-tags:
            binding: text
        sizeBytes:
          type: integer
          format: int64
    TrackList:
      type: object
      required:
        - tracks
      properties:
        tracks:
          type: array
          items:
            $ref: "#/components/schemas/Track"
          x-oapi-codegen-extra-tags:
            binding: required,dive
    Share:
      type: object
      required:
        - id
        - label
        - createdAt
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: required
        label:
          type: string
          x-oapi-codegen-extra-tags:
            binding: text
        createdAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            binding: required
    ShareList:
      type: object
      required:
        - shares
        - revokesAt
      properties:
        shares:
          type: array
          items:
            $ref: "#/components/schemas/Share"
          x-oapi-codegen-extra-tags:
            binding: required,dive
        revokesAt:
          type: string
          format: date-time
          nullable: true
          description: Set while the links are paused because premium has ended.
          x-oapi-codegen-extra-tags:
            binding: omitnil,required
    ShareCreation:
      type: object
      required:
        - label
        - snapshot
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 40
          x-oapi-codegen-extra-tags:
            binding: min=1,max=40,text
        snapshot:
          $ref: "#/components/schemas/ShareSnapshot"
    CreatedShare:
      type: object
      required:
        - share
        - url
      properties:
        share:
          $ref: "#/components/schemas/Share"
        url:
          type: string
          x-oapi-codegen-extra-tags:
            binding: text
    ShareSnapshot:
      type: object
      required:
        - syncCursor
        - timeZone
        - prediction
      properties:
        syncCursor:
          type: string
          maxLength: 64
          description: The pull cursor of the records from which prediction was calculated.
          x-oapi-codegen-extra-tags:
            binding: max=64,text
        timeZone:
          type: string
          maxLength: 64
          x-binding: timezone
          x-oapi-codegen-extra-tags:
            binding: max=64,text,timezone
        prediction:
          nullable: true
          allOf:
            - $ref: "#/components/schemas/SharedPrediction"
    SharedPrediction:
      type: object
      required:
        - phaseRanges
        - nextPeriodStart
        - fertileWindow
      properties:
        phaseRanges:
          type: array
          maxItems: 10
          items:
            $ref: "#/components/schemas/SharedPhaseRange"
          x-oapi-codegen-extra-tags:
            binding: required,max=10,dive
        nextPeriodStart:
          allOf:
            - $ref: "#/components/schemas/LocalDate"
          x-oapi-codegen-extra-tags:
            binding: text,datetime=2006-01-02
        fertileWindow:
          nullable: true
          allOf:
            - $ref: "#/components/schemas/DateRange"
    SharedPhaseRange:
      type: object
      required:
        - phase
        - dates
      properties:
        phase:
          type: string
          enum:
            - menstruation
            - follicular
            - fertile
            - ovulation
            - luteal
            - pms
          x-oapi-codegen-extra-tags:
            binding: oneof=menstruation follicular fertile ovulation luteal pms
        dates:
          $ref: "#/components/schemas/DateRange"
    ReceiptSubmission:
      type: object
      required:
        - receipt
      properties:
        receipt:
          type: string
          minLength: 1
          maxLength: 16384
          x-oapi-codegen-extra-tags:
            binding: min=1,max=16384,text
    ReceiptConfirmation:
      allOf:
        - $ref: "#/components/schemas/Subscription"
        - type: object
          required:
            - receiptGrantsAccess
          properties:
            receiptGrantsAccess:
              type: boolean
              description: False for an ended purchase, even while another purchase grants
                access.
    PlanId:
      type: string
      enum:
        - monthly
        - yearly
    SubscriptionStatus:
      type: string
      enum:
        - free
        - active
        - canceled
        - grace_period
        - expired
        - refunded
    Subscription:
      type: object
      description: planId and premiumUntil are absent only with status free.
      required:
        - status
      properties:
        status:
          allOf:
            - $ref: "#/components/schemas/SubscriptionStatus"
          x-oapi-codegen-extra-tags:
            binding: oneof=free active canceled grace_period expired refunded
        planId:
          allOf:
            - $ref: "#/components/schemas/PlanId"
          x-oapi-codegen-extra-tags:
            binding: omitnil,oneof=monthly yearly
        premiumUntil:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            binding: omitnil,required
    SyncEntity:
      type: string
      enum:
        - profile
        - cycle
        - dayEntry
        - habit
        - habitCheck
        - achievement
    SyncRecord:
      type: object
      required:
        - entity
        - id
        - updatedAt
        - mutationId
      properties:
        entity:
          allOf:
            - $ref: "#/components/schemas/SyncEntity"
          x-oapi-codegen-extra-tags:
            binding: oneof=profile cycle dayEntry habit habitCheck achievement
        id:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags:
            binding: min=1,max=100,text
        updatedAt:
          type: integer
          description: Milliseconds since the Unix epoch, from the device's clock.
          minimum: 1
          maximum: 8640000000000000
          x-go-type: int64
          x-oapi-codegen-extra-tags:
            binding: min=1,max=8640000000000000
        mutationId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: required
        payload:
          description: Absent in a tombstone. Validated per record against the entity's
            schema.
          x-go-type: json.RawMessage
          x-go-type-skip-optional-pointer: true
          anyOf:
            - $ref: "#/components/schemas/ProfilePayload"
            - $ref: "#/components/schemas/CyclePayload"
            - $ref: "#/components/schemas/DayEntryPayload"
            - $ref: "#/components/schemas/HabitPayload"
            - $ref: "#/components/schemas/HabitCheckPayload"
            - $ref: "#/components/schemas/AchievementPayload"
    PushBatch:
      type: object
      required:
        - records
      properties:
        records:
          type: array
          maxItems: 200
          items:
            $ref: "#/components/schemas/SyncRecord"
          x-oapi-codegen-extra-tags:
            binding: required,max=200,dive
    PushResults:
      type: object
      required:
        - results
      properties:
        results:
          type: array
          items:
            $ref: "#/components/schemas/PushResult"
          x-oapi-codegen-extra-tags:
            binding: required,dive
    PushResult:
      type: object
      required:
        - status
      properties:
        status:
          type: string
          enum:
            - applied
            - superseded
            - rejected
          x-oapi-codegen-extra-tags:
            binding: oneof=applied superseded rejected
        winner:
          $ref: "#/components/schemas/SyncRecord"
        code:
          type: string
          description: invalid_payload, id_mismatch, future_date, end_before_start or
            duplicate_record.
          x-oapi-codegen-extra-tags:
            binding: omitnil,text
    PullPage:
      type: object
      required:
        - records
        - cursor
        - hasMore
      properties:
        records:
          type: array
          items:
            $ref: "#/components/schemas/SyncRecord"
          x-oapi-codegen-extra-tags:
            binding: required,dive
        cursor:
          type: string
          x-oapi-codegen-extra-tags:
            binding: text
        hasMore:
          type: boolean
    ProfilePayload:
      type: object
      description: The record id is "profile".
      required:
        - timeZone
        - typicalCycleLength
        - pausedSince
        - pauseReason
        - pastPauses
        - disclaimerVersion
        - disclaimerAcceptedAt
        - weekStart
        - hideFertileDays
        - lateNoticeEnabled
        - periodReminderDays
        - notificationDetailsEnabled
      properties:
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
          x-oapi-codegen-extra-tags:
            binding: min=1,max=64,text
        typicalCycleLength:
          type: integer
          nullable: true
          minimum: 18
          maximum: 90
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=18,max=90
        pausedSince:
          nullable: true
          allOf:
            - $ref: "#/components/schemas/LocalDate"
          x-oapi-codegen-extra-tags:
            binding: omitnil,text,datetime=2006-01-02
        pauseReason:
          type: string
          nullable: true
          enum:
            - pregnancy
            - breastfeeding
            - contraception
            - other
            - null
          x-oapi-codegen-extra-tags:
            binding: omitnil,oneof=pregnancy breastfeeding contraception other
        pastPauses:
          type: array
          maxItems: 500
          items:
            $ref: "#/components/schemas/DateRange"
          x-oapi-codegen-extra-tags:
            binding: required,max=500,dive
        disclaimerVersion:
          type: integer
          minimum: 0
          maximum: 10000
          x-oapi-codegen-extra-tags:
            binding: min=0,max=10000
        disclaimerAcceptedAt:
          type: string
          format: date-time
          nullable: true
          x-oapi-codegen-extra-tags:
            binding: omitnil,required
        weekStart:
          type: integer
          nullable: true
          minimum: 0
          maximum: 6
          description: 0 is Sunday.
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=0,max=6
        hideFertileDays:
          type: boolean
        lateNoticeEnabled:
          type: boolean
        periodReminderDays:
          type: integer
          nullable: true
          minimum: 1
          maximum: 5
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=1,max=5
        notificationDetailsEnabled:
          type: boolean
    DateRange:
      type: object
      description: Both dates are inclusive.
      required:
        - startDate
        - endDate
      properties:
        startDate:
          allOf:
            - $ref: "#/components/schemas/LocalDate"
          x-oapi-codegen-extra-tags:
            binding: text,datetime=2006-01-02
        endDate:
          allOf:
            - $ref: "#/components/schemas/LocalDate"
          x-oapi-codegen-extra-tags:
            binding: text,datetime=2006-01-02
    CyclePayload:
      type: object
      description: The record id is startDate.
      required:
        - startDate
        - endDate
        - excluded
        - lengthConfirmed
        - loggedOn
      properties:
        startDate:
          allOf:
            - $ref: "#/components/schemas/LocalDate"
          x-oapi-codegen-extra-tags:
            binding: text,datetime=2006-01-02
        endDate:
          nullable: true
          allOf:
            - $ref: "#/components/schemas/LocalDate"
          x-oapi-codegen-extra-tags:
            binding: omitnil,text,datetime=2006-01-02
        excluded:
          type: boolean
        lengthConfirmed:
          type: boolean
          description: The user confirmed that no period is missing from this cycle.
        loggedOn:
          allOf:
            - $ref: "#/components/schemas/LocalDate"
          x-oapi-codegen-extra-tags:
            binding: text,datetime=2006-01-02
    DayEntryPayload:
      type: object
      description: The record id is date.
      required:
        - date
        - flow
        - mood
        - symptoms
        - note
      properties:
        date:
          allOf:
            - $ref: "#/components/schemas/LocalDate"
          x-oapi-codegen-extra-tags:
            binding: text,datetime=2006-01-02
        flow:
          type: string
          nullable: true
          enum:
            - none
            - spotting
            - light
            - medium
            - heavy
            - null
          x-oapi-codegen-extra-tags:
            binding: omitnil,oneof=none spotting light medium heavy
        mood:
          type: string
          nullable: true
          enum:
            - happy
            - calm
            - energetic
            - sensitive
            - tired
            - anxious
            - irritable
            - sad
            - null
          x-oapi-codegen-extra-tags:
            binding: omitnil,oneof=happy calm energetic sensitive tired anxious irritable
              sad
        symptoms:
          type: array
          maxItems: 100
          items:
            type: string
            minLength: 1
            maxLength: 47
          x-oapi-codegen-extra-tags:
            binding: required,max=100,dive,min=1,max=47,text
        note:
          type: string
          nullable: true
          maxLength: 500
          x-oapi-codegen-extra-tags:
            binding: omitnil,max=500,text
    HabitPayload:
      type: object
      description: The record id is id.
      required:
        - id
        - name
        - emoji
        - color
        - reminderTime
        - createdAt
        - schedules
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: required
        name:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags:
            binding: min=1,max=60,text
        emoji:
          type: string
          minLength: 1
          maxLength: 16
          x-oapi-codegen-extra-tags:
            binding: min=1,max=16,text
        color:
          type: string
          x-binding: hexcolor
          x-oapi-codegen-extra-tags:
            binding: text,hexcolor
        reminderTime:
          type: string
          nullable: true
          minLength: 5
          x-binding: datetime=15:04
          x-oapi-codegen-extra-tags:
            binding: omitnil,min=5,text,datetime=15:04
        createdAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            binding: required
        schedules:
          type: array
          minItems: 1
          maxItems: 1000
          items:
            $ref: "#/components/schemas/HabitSchedulePayload"
          x-oapi-codegen-extra-tags:
            binding: required,min=1,max=1000,dive
    HabitSchedulePayload:
      type: object
      required:
        - effectiveFrom
        - weekdays
        - phases
        - steps
        - archived
      properties:
        effectiveFrom:
          allOf:
            - $ref: "#/components/schemas/LocalDate"
          x-oapi-codegen-extra-tags:
            binding: text,datetime=2006-01-02
        weekdays:
          type: array
          minItems: 1
          maxItems: 7
          items:
            type: integer
            minimum: 0
            maximum: 6
          x-oapi-codegen-extra-tags:
            binding: required,min=1,max=7,dive,min=0,max=6
        phases:
          type: array
          maxItems: 6
          items:
            type: string
            enum:
              - menstruation
              - follicular
              - fertile
              - ovulation
              - luteal
              - pms
          x-oapi-codegen-extra-tags:
            binding: required,max=6,dive,oneof=menstruation follicular fertile ovulation
              luteal pms
        steps:
          type: array
          maxItems: 10
          items:
            $ref: "#/components/schemas/HabitStepPayload"
          x-oapi-codegen-extra-tags:
            binding: required,max=10,dive
        archived:
          type: boolean
    HabitStepPayload:
      type: object
      required:
        - id
        - title
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: required
        title:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags:
            binding: min=1,max=60,text
    HabitCheckPayload:
      type: object
      description: The record id is "habitId:stepId:date".
      required:
        - habitId
        - stepId
        - date
        - done
      properties:
        habitId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            binding: required
        stepId:
          type: string
          description: A step id, "habit" or "skip".
          x-binding: uuid|eq=habit|eq=skip
          x-oapi-codegen-extra-tags:
            binding: text,uuid|eq=habit|eq=skip
        date:
          allOf:
            - $ref: "#/components/schemas/LocalDate"
          x-oapi-codegen-extra-tags:
            binding: text,datetime=2006-01-02
        done:
          type: boolean
    AchievementPayload:
      type: object
      description: The record id is code.
      required:
        - code
        - earnedAt
      properties:
        code:
          type: string
          enum:
            - first_log
            - streak_7
            - streak_30
            - cycles_3
            - checks_100
          x-oapi-codegen-extra-tags:
            binding: oneof=first_log streak_7 streak_30 cycles_3 checks_100
        earnedAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            binding: required
