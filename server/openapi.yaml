openapi: 3.0.3
info:
  title: Thenly API
  version: 1.0.0
  description: >
    Sessions, sync and purchases. The hosted sign-in pages (`GET /auth/authorize`) and the change
    signal (`GET /sync/events`, a WebSocket that sends `ChangeSignal` messages) are not JSON routes,
    so they are described in docs/ instead. Text lengths count Unicode code points.
security:
  - bearerAuth: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Reports whether the server can reach its database.
      security: []
      responses:
        '204': { description: The server is ready. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/session:
    post:
      operationId: createSession
      summary: Exchanges an authorization code for tokens. The first exchange starts the trial.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the refresh token. Answers 401 when the session has ended.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '200':
          description: The new tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sign-out:
    post:
      operationId: endSession
      summary: Ends the refresh token's session and closes its sockets.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '204': { description: 'The session has ended, or had already ended.' }
        default: { $ref: '#/components/responses/Failure' }
  /account:
    delete:
      operationId: deleteAccount
      summary: Deletes the account with all of its data and sessions.
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /sync:
    get:
      operationId: pullChanges
      summary: Returns one page of the records whose version is above `since`.
      parameters:
        - name: since
          in: query
          required: true
          schema: { type: integer, format: int64, minimum: 0 }
        - name: limit
          in: query
          description: The most records and tombstones in the page.
          schema: { type: integer, minimum: 1, maximum: 1000, default: 1000 }
      responses:
        '200':
          description: The page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangePage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: pushEdits
      summary: Applies a batch of edits in order, all or none. The body is at most 1 MiB.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: Every edit was applied, now or by an earlier request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResult' }
        '422':
          description: Nothing was applied, because of the listed edits.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushRejection' }
        default: { $ref: '#/components/responses/Failure' }
  /purchases/verify:
    post:
      operationId: verifyPurchase
      summary: Verifies a store receipt and binds its purchase to the account.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PurchaseRequest' }
      responses:
        '200':
          description: The account, with `purchased` set.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
  /purchases/apple-notifications:
    post:
      operationId: receiveAppleNotification
      summary: Receives App Store Server Notifications (version 2), for refunds.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppleNotification' }
      responses:
        '204': { description: The notification is processed. }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
      description: The access token. Its `sub` claim is the user id.
  responses:
    Failure:
      description: The request failed. `code` determines the status.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
  schemas:
    ApiError:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: >
            400 `invalid_request`, `invalid_grant`; 401 `unauthorized`; 403 `trial_expired`;
            404 `not_found`; 409 `purchase_in_use`, `purchase_pending`; 413 `request_too_large`;
            422 `invalid_receipt`; 429 `rate_limited`; 500 `internal`; 503 `unavailable`.
          enum:
            - invalid_request
            - invalid_grant
            - unauthorized
            - trial_expired
            - not_found
            - purchase_in_use
            - purchase_pending
            - request_too_large
            - invalid_receipt
            - rate_limited
            - internal
            - unavailable
        message: { type: string }

    Id: { type: string, format: uuid }
    Instant: { type: string, format: date-time }
    Timestamp:
      type: integer
      format: int64
      minimum: 0
      description: Milliseconds since the Unix epoch.
    Color: { type: string, pattern: '^#[0-9A-Fa-f]{6}$' }

    SessionRequest:
      type: object
      required: [code, codeVerifier, redirectUri]
      properties:
        code: { type: string, maxLength: 256 }
        codeVerifier: { type: string, pattern: '^[A-Za-z0-9._~-]{43,128}$' }
        redirectUri: { type: string, maxLength: 2048 }
    RefreshTokenRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 2048 }
    Tokens:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
    Session:
      type: object
      required: [tokens, user, serverTime]
      properties:
        tokens: { $ref: '#/components/schemas/Tokens' }
        user: { $ref: '#/components/schemas/User' }
        serverTime: { $ref: '#/components/schemas/Timestamp' }

    PurchaseRequest:
      type: object
      required: [store, receipt]
      properties:
        store: { type: string, enum: [apple, google] }
        receipt:
          type: string
          minLength: 1
          maxLength: 32768
          description: Apple's signed transaction (JWS), or Google's purchase token.
    AppleNotification:
      type: object
      required: [signedPayload]
      properties:
        signedPayload: { type: string, maxLength: 131072 }

    EntityType:
      type: string
      enum: [user, project, task, dependency, tag, place]
    Edit:
      type: object
      required: [id, entityType, entityId, operation, fields, timestamp]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        entityType: { $ref: '#/components/schemas/EntityType' }
        entityId: { $ref: '#/components/schemas/Id' }
        operation: { type: string, enum: [create, update, delete] }
        fields:
          type: object
          additionalProperties: true
          description: >
            Checked per edit against the entity's schema, whose `readOnly` properties are refused.
            `create` carries every other property. `update` carries any of them, except those marked
            `x-create-only`. `delete` carries none. A user can only be updated.
        timestamp: { $ref: '#/components/schemas/Timestamp' }
    PushRequest:
      type: object
      required: [edits]
      properties:
        edits:
          type: array
          minItems: 1
          maxItems: 500
          items: { $ref: '#/components/schemas/Edit' }
    PushResult:
      type: object
      required: [version]
      properties:
        version:
          type: integer
          format: int64
          description: A cursor at or above this version has seen the effect of every edit.
    PushRejection:
      type: object
      required: [rejections]
      properties:
        rejections:
          type: array
          items: { $ref: '#/components/schemas/RejectedEdit' }
    RejectedEdit:
      type: object
      required: [editId, code, message]
      properties:
        editId: { $ref: '#/components/schemas/Id' }
        code:
          type: string
          enum: [invalid_field, invalid_operation, unknown_entity, dependency_cycle, limit_exceeded]
        message: { type: string, description: Written for the user. }
    ChangePage:
      type: object
      required:
        - cursor
        - hasMore
        - isReset
        - serverTime
        - user
        - projects
        - tasks
        - dependencies
        - tags
        - places
        - tombstones
      properties:
        cursor: { type: integer, format: int64, description: The `since` of the next request. }
        hasMore: { type: boolean }
        isReset:
          type: boolean
          description: >
            `since` was above the user's version, so this page starts from version 0 and the client
            discards its confirmed records.
        serverTime: { $ref: '#/components/schemas/Timestamp' }
        user: { $ref: '#/components/schemas/User' }
        projects: { type: array, items: { $ref: '#/components/schemas/Project' } }
        tasks: { type: array, items: { $ref: '#/components/schemas/Task' } }
        dependencies: { type: array, items: { $ref: '#/components/schemas/Dependency' } }
        tags: { type: array, items: { $ref: '#/components/schemas/Tag' } }
        places: { type: array, items: { $ref: '#/components/schemas/Place' } }
        tombstones: { type: array, items: { $ref: '#/components/schemas/Tombstone' } }
    Tombstone:
      type: object
      required: [entityType, entityId]
      properties:
        entityType: { $ref: '#/components/schemas/EntityType' }
        entityId: { $ref: '#/components/schemas/Id' }
    ChangeSignal:
      type: object
      description: Sent when the socket opens, and after every change to the user's data.
      required: [version]
      properties:
        version: { type: integer, format: int64 }

    User:
      type: object
      required: [id, email, createdAt, trialStartedAt, purchased, purchaseId, reminderLeadMinutes]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        email: { type: string, readOnly: true }
        createdAt: { type: string, format: date-time, readOnly: true }
        trialStartedAt: { type: string, format: date-time, readOnly: true }
        purchased: { type: boolean, readOnly: true }
        purchaseId: { type: string, nullable: true, readOnly: true }
        reminderLeadMinutes: { type: integer, minimum: 0, maximum: 10080 }
    Project:
      type: object
      required: [id, ownerId, name, color, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        ownerId: { type: string, format: uuid, readOnly: true }
        name: { type: string, minLength: 1, maxLength: 80 }
        color: { $ref: '#/components/schemas/Color' }
        createdAt: { type: string, format: date-time, x-create-only: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
    Task:
      type: object
      required:
        - id
        - projectId
        - title
        - notes
        - color
        - tagIds
        - dueAt
        - startAt
        - status
        - delegated
        - delegatedTo
        - placeId
        - recurrence
        - completedAt
        - position
        - sortIndex
        - createdAt
        - updatedAt
      properties:
        id: { type: string, format: uuid, readOnly: true }
        projectId: { type: string, format: uuid, x-create-only: true }
        title: { type: string, minLength: 1, maxLength: 200 }
        notes: { type: string, maxLength: 5000 }
        color: { type: string, pattern: '^#[0-9A-Fa-f]{6}$', nullable: true }
        tagIds:
          type: array
          maxItems: 100
          uniqueItems: true
          items: { $ref: '#/components/schemas/Id' }
        dueAt: { type: string, format: date-time, nullable: true }
        startAt: { type: string, format: date-time, nullable: true }
        status: { type: string, enum: [open, done] }
        delegated: { type: boolean }
        delegatedTo: { type: string, maxLength: 80, nullable: true }
        placeId: { type: string, format: uuid, nullable: true }
        recurrence: { $ref: '#/components/schemas/Recurrence' }
        completedAt: { type: string, format: date-time, nullable: true }
        position: { $ref: '#/components/schemas/Position' }
        sortIndex: { type: number, format: double }
        createdAt: { type: string, format: date-time, x-create-only: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
    Recurrence:
      type: object
      nullable: true
      additionalProperties: false
      required: [freq, interval, byWeekday, until, anchor]
      properties:
        freq: { type: string, enum: [daily, weekly, monthly, yearly] }
        interval: { type: integer, minimum: 1, maximum: 99 }
        byWeekday:
          type: array
          nullable: true
          description: ISO weekdays, where Monday is 1. Null unless `freq` is weekly.
          minItems: 1
          uniqueItems: true
          items: { type: integer, minimum: 1, maximum: 7 }
        until: { type: string, format: date, nullable: true, description: Inclusive. }
        anchor:
          type: string
          pattern: '^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d$'
          description: The first occurrence, as a local date and time without a zone.
        hideUntilDue:
          type: boolean
          description: Each completion sets `startAt` to the start of the next due day.
    Position:
      type: object
      nullable: true
      additionalProperties: false
      required: [x, 'y']
      properties:
        x: { type: number, format: double, minimum: -10000000, maximum: 10000000 }
        'y': { type: number, format: double, minimum: -10000000, maximum: 10000000 }
    Dependency:
      type: object
      required: [id, projectId, fromTaskId, toTaskId, createdAt]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        projectId: { type: string, format: uuid, x-create-only: true }
        fromTaskId: { type: string, format: uuid, x-create-only: true }
        toTaskId: { type: string, format: uuid, x-create-only: true }
        createdAt: { type: string, format: date-time, x-create-only: true }
    Tag:
      type: object
      required: [id, ownerId, name, color]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        ownerId: { type: string, format: uuid, readOnly: true }
        name: { type: string, minLength: 1, maxLength: 30 }
        color: { $ref: '#/components/schemas/Color' }
    Place:
      type: object
      required: [id, ownerId, name, lat, lng, radiusM]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        ownerId: { type: string, format: uuid, readOnly: true }
        name: { type: string, minLength: 1, maxLength: 80 }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        radiusM: { type: integer, minimum: 50, maximum: 1000 }
