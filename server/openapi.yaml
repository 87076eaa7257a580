openapi: 3.0.3
info:
  title: Gotjang API
  version: 1.0.0
  description: |
    Geocoding, accounts, pairing and the encrypted relay.

    Every error body is an `Error`. Besides the listed responses, any route can answer
    400 `invalid_request`, 413 `body_too_large` (over 16 KiB), 429 `rate_limited` and
    500 `internal_error`. Every 429 carries `Retry-After` and `retryAfterSeconds`.
security:
  - sessionToken: []

paths:
  /healthz:
    get:
      operationId: checkHealth
      security: []
      responses:
        "200":
          description: The database answers.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Health" }
        "503":
          description: "`database_unavailable`"
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        default: { $ref: "#/components/responses/Error" }

  /geocode/streets:
    post:
      operationId: findStreets
      description: |
        Returns every address point of a street, so that the building number stays on the phone.

        Short, former and current province and district names match. A lot street is looked up as
        written, then as the legal dong of an administrative dong. The response uses the names of
        the imported data. Two villages (ri) of one name in one district are two entries.

        With `approximateLocation`, the result is the streets within 50 km, nearest first, and never
        fewer than the nearest two. A single entry therefore means that the name is unique in the
        requested region. At most 24 streets are returned; without `approximateLocation`, a name
        with more matches returns none.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/StreetQuery" }
      responses:
        "200":
          description: The matching streets; empty when there is none.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StreetList" }
        default: { $ref: "#/components/responses/Error" }

  /auth/google:
    post:
      operationId: signIn
      description: |
        Exchanges a Google ID token for a session token that is valid for 90 days. Signing in again
        with the same `device.id` revokes that device's earlier tokens. It keeps the pairing and
        the pending jobs unless `device.publicKey` changed. An account keeps at most 20 devices;
        the least recently used unpaired ones are signed out.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SignInRequest" }
      responses:
        "200":
          description: Signed in.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        "401":
          description: "`invalid_id_token`"
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        default: { $ref: "#/components/responses/Error" }

  /auth/session:
    post:
      operationId: renewSession
      description: |
        Returns a token for the same session that is valid for another 90 days. The presented token
        stays valid. A phone that renews daily never sees its session expire during a shift.
      responses:
        "200":
          description: Renewed.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Session" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: signOut
      description: Deletes the device with its pairing and pending jobs, and closes its sockets.
      responses:
        "204": { description: Signed out. }
        "401": { $ref: "#/components/responses/Unauthorized" }
        default: { $ref: "#/components/responses/Error" }

  /account:
    delete:
      operationId: deleteAccount
      description: Deletes the account, its entitlement and all its devices, and closes their sockets.
      responses:
        "204": { description: Deleted. }
        "401": { $ref: "#/components/responses/Unauthorized" }
        default: { $ref: "#/components/responses/Error" }

  /entitlement:
    get:
      operationId: getEntitlement
      responses:
        "200":
          description: The account's entitlement.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Entitlement" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        default: { $ref: "#/components/responses/Error" }

  /pairing:
    get:
      operationId: getPairing
      responses:
        "200":
          description: The current partner, or null.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Pairing" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deletePairing
      description: Unpairs both devices and deletes their pending jobs. Idempotent.
      responses:
        "204": { description: Unpaired. }
        "401": { $ref: "#/components/responses/Unauthorized" }
        default: { $ref: "#/components/responses/Error" }

  /pairing/code:
    post:
      operationId: createPairingCode
      description: |
        Issues a single-use code that is valid for five minutes and replaces the device's earlier
        code. The device that issues the code becomes the delivery phone.
      responses:
        "200":
          description: The code.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PairingCode" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "402": { $ref: "#/components/responses/PremiumRequired" }
        default: { $ref: "#/components/responses/Error" }

  /pairing/join:
    post:
      operationId: joinPairing
      description: |
        Pairs this device, as the navigation phone, with the device that issued the code. Earlier
        pairings of both devices end. Each 403 and 422 counts as a failed attempt of the account and
        carries `remainingAttemptCount`. The fifth also carries `retryAfterSeconds` and locks entry
        for ten minutes. The count resets on success and ten minutes after the last failure.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/JoinRequest" }
      responses:
        "200":
          description: Paired.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Pairing" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "402": { $ref: "#/components/responses/PremiumRequired" }
        "403":
          description: "`different_account`: the code belongs to another account and stays valid."
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "422":
          description: "`invalid_code`: wrong, expired, already used, or issued by this device."
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "429":
          description: "`pairing_locked`, also for a correct code."
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        default: { $ref: "#/components/responses/Error" }

  /relay/jobs:
    post:
      operationId: pushJob
      description: |
        Stores a job for the partner and answers after the commit. Repeating an `id` within 30
        minutes stores and delivers nothing, even after the acknowledgement.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PushRequest" }
      responses:
        "200":
          description: Stored, now or earlier.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PushResult" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "402": { $ref: "#/components/responses/PremiumRequired" }
        "409":
          description: "`not_paired`"
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "429":
          description: "`queue_full`: the partner has 200 unacknowledged jobs."
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        default: { $ref: "#/components/responses/Error" }
    get:
      operationId: listJobs
      description: |
        Returns this device's unacknowledged jobs of the last 30 minutes, oldest first. A job never
        becomes visible before one with a lower `sequenceNumber`.
      parameters:
        - name: since
          in: query
          description: Only jobs with a greater `sequenceNumber` are returned.
          schema: { type: integer, format: int64, minimum: 0 }
      responses:
        "200":
          description: The pending jobs; empty for an unpaired device.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/JobList" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "402": { $ref: "#/components/responses/PremiumRequired" }
        default: { $ref: "#/components/responses/Error" }

  /relay/jobs/{id}:
    delete:
      operationId: acknowledgeJob
      description: |
        Deletes a job that is addressed to this device and sends `delivered` to its sender. Any
        other `id` changes nothing and also answers 204.
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        "204": { description: Acknowledged. }
        "401": { $ref: "#/components/responses/Unauthorized" }
        default: { $ref: "#/components/responses/Error" }

  /relay/socket:
    get:
      operationId: openSocket
      description: |
        A WebSocket of JSON text frames: `ClientMessage` in, `ServerMessage` out.

        The client sends `authenticate` within 10 seconds. The server answers `ready`, then
        `pairing` with the current partner, then `delivered` for the device's most recently
        acknowledged job, if any, then each pending `job` in order. After that it sends changes as
        they happen. A `job` repeats on each new socket until it is acknowledged, and `delivered`
        can repeat.

        The server sends a ping frame every 25 seconds and closes a socket that is silent for 60.
        Clients that cannot observe ping frames send `ping` and expect `pong`.

        | Close code | Meaning |
        |---|---|
        | 4401 | The token is invalid, expired or revoked. Sign in again. |
        | 4400 | A message was malformed, or `authenticate` did not arrive in time. |
        | 4409 | The device opened more than four sockets and this was the oldest. |
        | Any other | Reconnect. |
      security: []
      responses:
        "101": { description: Switching to the WebSocket protocol. }
        default: { $ref: "#/components/responses/Error" }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }

  responses:
    Error:
      description: An error.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    Unauthorized:
      description: "`unauthorized`: the session token is missing, invalid, expired or revoked."
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    PremiumRequired:
      description: "`premium_required`"
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }

  schemas:
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_id_token
        - unauthorized
        - premium_required
        - different_account
        - not_found
        - not_paired
        - body_too_large
        - invalid_code
        - pairing_locked
        - queue_full
        - rate_limited
        - internal_error
        - database_unavailable
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: "#/components/schemas/ErrorCode" }
        message: { type: string, description: For developers. It never repeats a request value. }
        retryAfterSeconds: { type: integer }
        remainingAttemptCount: { type: integer }

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }

    Name:
      type: string
      minLength: 1
      maxLength: 100
      pattern: "^[^\\x00-\\x1F]*$"
    RegionName:
      type: string
      nullable: true
      maxLength: 100
    Location:
      type: object
      description: Rounded to 0.1 degree by the phone.
      nullable: true
      required: [lat, lng]
      additionalProperties: false
      properties:
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
    StreetType:
      type: string
      enum: [road, lot]
    StreetQuery:
      type: object
      required: [type, street]
      additionalProperties: false
      properties:
        type: { $ref: "#/components/schemas/StreetType" }
        street: { $ref: "#/components/schemas/Name" }
        province: { $ref: "#/components/schemas/RegionName" }
        district: { $ref: "#/components/schemas/RegionName" }
        approximateLocation: { $ref: "#/components/schemas/Location" }
    AddressPoint:
      type: object
      required: [mainNumber, subNumber, isUnderground, isMountain, lat, lng]
      properties:
        mainNumber: { type: integer }
        subNumber: { type: integer, description: 0 when the address has none. }
        isUnderground: { type: boolean }
        isMountain: { type: boolean }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
    Street:
      type: object
      required: [province, district, street, addressPoints]
      properties:
        province: { type: string, example: 서울특별시 }
        district: { type: string, description: Empty in Sejong., example: 성남시 분당구 }
        township: { type: string, description: "The eup or myeon, present only for a ri." }
        street: { type: string }
        addressPoints:
          type: array
          items: { $ref: "#/components/schemas/AddressPoint" }
    StreetList:
      type: object
      required: [streets]
      properties:
        streets:
          type: array
          items: { $ref: "#/components/schemas/Street" }

    PublicKey:
      type: string
      description: A 32-byte X25519 public key in padded base64.
      pattern: "^[A-Za-z0-9+/]{43}=$"
    Device:
      type: object
      required: [id, name, publicKey]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: "#/components/schemas/Name" }
        publicKey: { $ref: "#/components/schemas/PublicKey" }
    SignInRequest:
      type: object
      required: [idToken, device]
      properties:
        idToken: { type: string, minLength: 1, maxLength: 8192 }
        device: { $ref: "#/components/schemas/Device" }
    Session:
      type: object
      required: [token, accountId]
      properties:
        token: { type: string }
        accountId: { type: string, format: uuid }
    Entitlement:
      type: object
      required: [premium, expiresAt]
      properties:
        premium: { type: boolean }
        expiresAt:
          type: string
          format: date-time
          nullable: true
          description: In the past after premium has lapsed; null if the account never had it.

    PairingCode:
      type: object
      required: [code, expiresAt]
      properties:
        code: { type: string, pattern: "^[0-9]{6}$" }
        expiresAt: { type: string, format: date-time }
    JoinRequest:
      type: object
      required: [code]
      properties:
        code: { type: string, pattern: "^[0-9]{6}$" }
    Partner:
      type: object
      nullable: true
      required: [id, name, publicKey, role, isConnected]
      properties:
        id: { type: string, format: uuid, description: The partner's `device.id`. }
        name: { type: string }
        publicKey: { $ref: "#/components/schemas/PublicKey" }
        role: { type: string, enum: [delivery, nav], description: The partner's role. }
        isConnected: { type: boolean, description: The partner has an open socket. }
    Pairing:
      type: object
      required: [partner]
      properties:
        partner: { $ref: "#/components/schemas/Partner" }

    Ciphertext:
      type: string
      format: byte
      description: Padded base64.
      minLength: 4
      maxLength: 4096
    PushRequest:
      type: object
      required: [id, ciphertext]
      additionalProperties: false
      properties:
        id: { type: string, format: uuid }
        ciphertext: { $ref: "#/components/schemas/Ciphertext" }
    PushResult:
      type: object
      required: [id, sequenceNumber, isDelivered]
      properties:
        id: { type: string, format: uuid }
        sequenceNumber: { type: integer, format: int64 }
        isDelivered: { type: boolean, description: The partner already acknowledged this `id`. }
    Job:
      type: object
      required: [id, sequenceNumber, ciphertext, createdAt]
      properties:
        id: { type: string, format: uuid }
        sequenceNumber:
          type: integer
          format: int64
          description: Increases with gaps, also across pairings and sign-ins.
        ciphertext: { $ref: "#/components/schemas/Ciphertext" }
        createdAt: { type: string, format: date-time }
    JobList:
      type: object
      required: [jobs]
      properties:
        jobs:
          type: array
          items: { $ref: "#/components/schemas/Job" }

    ClientMessage:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [authenticate, ping] }
        token: { type: string, description: "The session token, with `authenticate`." }
    ServerMessage:
      oneOf:
        - $ref: "#/components/schemas/SignalMessage"
        - $ref: "#/components/schemas/PairingMessage"
        - $ref: "#/components/schemas/JobMessage"
        - $ref: "#/components/schemas/DeliveredMessage"
    SignalMessage:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [ready, pong] }
    PairingMessage:
      type: object
      description: Sent when the partner, its name or its connection state changes.
      required: [type, partner]
      properties:
        type: { type: string, enum: [pairing] }
        partner: { $ref: "#/components/schemas/Partner" }
    JobMessage:
      type: object
      required: [type, job]
      properties:
        type: { type: string, enum: [job] }
        job: { $ref: "#/components/schemas/Job" }
    DeliveredMessage:
      type: object
      required: [type, id]
      properties:
        type: { type: string, enum: [delivered] }
        id: { type: string, format: uuid }
