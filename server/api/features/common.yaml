openapi: 3.0.3
info:
  title: Buvard API
  version: 1.0.0
  description: >-
    The contract between the Buvard app and its server. `x-roles` lists the roles that may call
    an operation; it is empty for a public one. Dates and instants lie in the years 2000 to 2100.
security:
  - bearerToken: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports whether the server reaches its database.
      security: []
      x-roles: []
      responses:
        '204': { description: The server is ready. }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    EditId:
      name: Edit-Id
      in: header
      description: Identifies a queued edit. A replay changes nothing and replies the current state.
      schema: { type: string, format: uuid }
    EditedAt:
      name: Edited-At
      in: header
      description: >-
        When the edit was made, clamped to the server's clock, which is also the default. The later
        edit of a field wins, and the later arrival wins a tie.
      schema: { type: string, format: date-time }
  responses:
    Error:
      description: >-
        Any operation may reply `invalid_request` (400), `unauthorized` (401), `forbidden` (403),
        `not_found` (404), `body_too_large` (413), `validation_failed` (422), `rate_limited` (429),
        `internal_error` (500) or `unavailable` (503). A queued edit may also get `id_conflict`
        (409), `limit_reached` (409) or `row_deleted` (410). Operations name their other codes.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: Selects the French text that the app shows. }
        message: { type: string, description: Technical English for logs. }
        field: { type: string, description: The path of the request field at fault. }
    Role:
      type: string
      enum: [student, parent, moderator]
    Grade:
      type: string
      enum: ['6e', '5e', '4e', '3e', '2nde', '1re', 'Tle']
    Subject:
      type: string
      minLength: 1
      maxLength: 60
      pattern: '\S'
    ClockTime:
      type: string
      description: A 24-hour wall-clock time.
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
      example: '18:00'
    MediaUrl:
      type: string
      description: Relative to the API's address. Reading it needs the bearer token.
      maxLength: 100
      example: /media/0b9e6c1e-6f0a-4f0b-9a55-3f6d1c2b7a10
    PointAward:
      type: object
      required: [points, capped, total_points, level, level_increased]
      properties:
        points: { type: integer, minimum: 0, description: What was earned after the daily cap. }
        capped: { type: boolean, description: Whether the daily cap cut the award (possibly to 0). }
        total_points: { type: integer }
        level: { type: integer }
        level_increased: { type: boolean }
