paths:
  /auth/signup:
    post:
      operationId: signUp
      summary: Creates a student or parent account and signs it in.
      description: >-
        Error codes: `login_taken` (409); `login_invalid`, `password_too_long` and
        `display_name_not_allowed` (422).
      security: []
      x-roles: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201':
          description: The new account's token and profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthReply' }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: logIn
      summary: Starts a session, which expires after 180 days without use.
      description: 'Error codes: `invalid_credentials` (401), `password_too_long` (422).'
      security: []
      x-roles: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LogInRequest' }
      responses:
        '200':
          description: The account's token and profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthReply' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: logOut
      summary: Ends the caller's session.
      x-roles: [student, parent, moderator]
      responses:
        '204': { description: The token no longer works. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getProfile
      summary: Reads the caller's profile.
      x-roles: [student, parent, moderator]
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateProfile
      summary: Applies a queued edit to the caller's profile.
      description: >-
        A change of `time_zone` moves the planned review sessions so that they keep their wall-clock
        time. Error code: `display_name_not_allowed` (422).
      x-roles: [student, parent, moderator]
      parameters:
        - $ref: '#/components/parameters/EditId'
        - $ref: '#/components/parameters/EditedAt'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfilePatch' }
      responses:
        '200':
          description: The profile after the edit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    post:
      operationId: changePassword
      summary: Changes the password, and ends the account's other sessions.
      description: >-
        Error codes: `wrong_password` (403), `password_too_long` (422).
      x-roles: [student, parent, moderator]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChangeRequest' }
      responses:
        '204': { description: The password is changed. }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mails a reset code to the recovery address, or else to a login that is an address.
      description: >-
        The code has 8 digits, lasts 30 minutes and allows 5 attempts. Error code:
        `mail_unavailable` (409), when the server has no SMTP settings.
      security: []
      x-roles: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '202': { description: The reply is the same whether or not a mail is sent. }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Sets a new password with a mailed code, ends every session and signs in.
      description: >-
        Error codes: `reset_code_invalid` and `password_too_long` (422).
      security: []
      x-roles: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '200':
          description: The account's token and profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthReply' }
        default: { $ref: '#/components/responses/Error' }
  /me/export:
    get:
      operationId: exportData
      summary: Returns everything that the server stores about the caller.
      x-roles: [student, parent, moderator]
      responses:
        '200':
          description: A document for the app to save or share as it is.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DataExport' }
        default: { $ref: '#/components/responses/Error' }
  /me/deletion:
    post:
      operationId: requestDeletion
      summary: Closes the account at once. Its rows and files are purged within 25 hours.
      description: >-
        Error code: `wrong_password` (403).
      x-roles: [student, parent]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeletionRequest' }
      responses:
        '204': { description: Every session and parent link of the account has ended. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Login:
      type: string
      description: >-
        An e-mail address, or a username of 3 to 30 letters, digits, dots, hyphens and underscores.
        Letter case and surrounding spaces are ignored.
      minLength: 3
      maxLength: 254
    NewPassword:
      type: string
      description: At most 72 bytes of UTF-8.
      minLength: 8
    EmailAddress:
      type: string
      format: email
      maxLength: 254
      x-go-type: string
    DisplayName:
      type: string
      description: A nickname without insults or contact details.
      minLength: 2
      maxLength: 30
    TimeZone:
      type: string
      description: An IANA time zone name.
      minLength: 1
      maxLength: 64
      example: Europe/Paris
    SubjectList:
      type: array
      maxItems: 40
      items: { $ref: '#/components/schemas/Subject' }
    Holiday:
      type: object
      description: A date range without classes. Both bounds are included.
      required: [name, start_date, end_date]
      properties:
        name: { type: string, maxLength: 60 }
        start_date: { type: string, format: date }
        end_date: { type: string, format: date }
    HolidayList:
      type: array
      maxItems: 100
      items: { $ref: '#/components/schemas/Holiday' }
    SignUpRequest:
      type: object
      required: [role, login, password, display_name, time_zone]
      properties:
        role: { type: string, enum: [student, parent] }
        login: { $ref: '#/components/schemas/Login' }
        password: { $ref: '#/components/schemas/NewPassword' }
        recovery_email: { $ref: '#/components/schemas/EmailAddress' }
        display_name: { $ref: '#/components/schemas/DisplayName' }
        grade:
          description: Required for a student.
          allOf: [{ $ref: '#/components/schemas/Grade' }]
        subjects: { $ref: '#/components/schemas/SubjectList' }
        time_zone: { $ref: '#/components/schemas/TimeZone' }
    LogInRequest:
      type: object
      required: [login, password]
      properties:
        login: { type: string, minLength: 1, maxLength: 254 }
        password: { type: string, minLength: 1 }
    AuthReply:
      type: object
      required: [token, profile]
      properties:
        token: { type: string }
        profile: { $ref: '#/components/schemas/Profile' }
    Profile:
      type: object
      required:
        - id
        - role
        - login
        - recovery_email
        - display_name
        - grade
        - subjects
        - time_zone
        - points
        - level
        - review_time
        - reminders_enabled
        - visible_in_ranking
        - week_a_monday
        - holidays
        - suspended
      properties:
        id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        login: { type: string }
        recovery_email: { type: string, nullable: true }
        display_name: { type: string }
        grade:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Grade' }]
        subjects: { $ref: '#/components/schemas/SubjectList' }
        time_zone: { $ref: '#/components/schemas/TimeZone' }
        points: { type: integer }
        level: { type: integer }
        review_time: { $ref: '#/components/schemas/ClockTime' }
        reminders_enabled: { type: boolean }
        visible_in_ranking: { type: boolean }
        week_a_monday:
          type: string
          format: date
          nullable: true
          description: The Monday of any week A. Weeks alternate from it.
        holidays: { $ref: '#/components/schemas/HolidayList' }
        suspended:
          type: boolean
          description: Whether a moderator has barred the account from publishing and commenting.
    ProfilePatch:
      type: object
      properties:
        recovery_email:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/EmailAddress' }]
        display_name: { $ref: '#/components/schemas/DisplayName' }
        grade: { $ref: '#/components/schemas/Grade' }
        subjects: { $ref: '#/components/schemas/SubjectList' }
        time_zone: { $ref: '#/components/schemas/TimeZone' }
        review_time: { $ref: '#/components/schemas/ClockTime' }
        reminders_enabled: { type: boolean }
        visible_in_ranking: { type: boolean }
        week_a_monday: { type: string, format: date, nullable: true }
        holidays: { $ref: '#/components/schemas/HolidayList' }
    PasswordChangeRequest:
      type: object
      required: [current_password, new_password]
      properties:
        current_password: { type: string, minLength: 1 }
        new_password: { $ref: '#/components/schemas/NewPassword' }
    PasswordResetRequest:
      type: object
      required: [login]
      properties:
        login: { type: string, minLength: 1, maxLength: 254 }
    PasswordResetConfirmation:
      type: object
      required: [login, code, new_password]
      properties:
        login: { type: string, minLength: 1, maxLength: 254 }
        code: { type: string, minLength: 1, maxLength: 20, description: Spaces are ignored. }
        new_password: { $ref: '#/components/schemas/NewPassword' }
    DeletionRequest:
      type: object
      required: [password]
      properties:
        password: { type: string, minLength: 1 }
    DataExport:
      type: object
      required: [exported_at, profile, tables]
      properties:
        exported_at: { type: string, format: date-time }
        profile: { $ref: '#/components/schemas/Profile' }
        tables:
          type: object
          description: The account's rows, by table. The file of a `media` row is at `/media/{id}`.
          additionalProperties:
            type: array
            items: { type: object, additionalProperties: true }
