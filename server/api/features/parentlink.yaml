paths:
  /parent-links:
    get:
      operationId: listParentLinks
      summary: Lists the caller's unexpired codes and linked parents, oldest first.
      x-roles: [student]
      responses:
        '200':
          description: The links.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ParentLinkList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createParentLink
      summary: Creates a code that one parent can redeem within 48 hours.
      description: >-
        A student has at most 6 open and linked links; the next gets `limit_reached` (409).
      x-roles: [student]
      responses:
        '201':
          description: The open link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ParentLink' }
        default: { $ref: '#/components/responses/Error' }
  /parent-links/{id}:
    delete:
      operationId: revokeParentLink
      summary: Cancels a code, or ends a link from either side.
      x-roles: [student, parent]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The link is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /parent-links/{id}/mail:
    post:
      operationId: mailParentLink
      summary: Mails an open code to a parent.
      description: >-
        Error codes: `mail_unavailable` (409), `parent_code_invalid` (422).
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ParentLinkMailRequest' }
      responses:
        '202': { description: The mail is queued. }
        default: { $ref: '#/components/responses/Error' }
  /parent-links/redeem:
    post:
      operationId: redeemParentLink
      summary: Links the caller to the student who made a code.
      description: >-
        An unknown, used, revoked or expired code gets `parent_code_invalid` (422).
      x-roles: [parent]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ParentLinkRedemption' }
      responses:
        '200':
          description: The student.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkedStudent' }
        default: { $ref: '#/components/responses/Error' }
  /linked-students:
    get:
      operationId: listLinkedStudents
      summary: Lists the caller's students with their aggregates, oldest link first.
      x-roles: [parent]
      responses:
        '200':
          description: The students.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkedStudentList' }
        default: { $ref: '#/components/responses/Error' }
  /me/parent-summary:
    get:
      operationId: getParentSummary
      summary: Shows a student exactly what a linked parent sees.
      x-roles: [student]
      responses:
        '200':
          description: The aggregates.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StudentSummary' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ParentLinkStatus:
      type: string
      enum: [open, linked, revoked]
    ParentLink:
      type: object
      required: [id, status, code, expires_at, parent_name, linked_at]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ParentLinkStatus' }
        code:
          type: string
          nullable: true
          description: 8 capitals and digits without look-alikes. Null once it is redeemed.
        expires_at:
          {
            type: string,
            format: date-time,
            description: When the code expires. A link never does.,
          }
        parent_name: { type: string, nullable: true }
        linked_at: { type: string, format: date-time, nullable: true }
    ParentLinkList:
      type: object
      required: [links]
      properties:
        links:
          type: array
          items: { $ref: '#/components/schemas/ParentLink' }
    ParentLinkMailRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
    ParentLinkRedemption:
      type: object
      required: [code]
      properties:
        code:
          type: string
          description: Letter case, spaces and hyphens are ignored.
          minLength: 1
          maxLength: 40
    LinkedStudent:
      type: object
      required: [link_id, student]
      properties:
        link_id: { type: string, format: uuid }
        student: { $ref: '#/components/schemas/StudentSummary' }
    LinkedStudentList:
      type: object
      required: [students]
      properties:
        students:
          type: array
          items: { $ref: '#/components/schemas/LinkedStudent' }
    StudentSummary:
      type: object
      additionalProperties: false
      required: [display_name, grade, subjects]
      properties:
        display_name: { type: string }
        grade: { $ref: '#/components/schemas/Grade' }
        subjects:
          type: array
          description: The student's own list, then any other subject with activity.
          items: { $ref: '#/components/schemas/SubjectSummary' }
    SubjectSummary:
      type: object
      additionalProperties: false
      required: [subject, quiz_average, quiz_count, completed_session_count, upcoming_test_dates]
      properties:
        subject: { type: string }
        quiz_average:
          description: Null before the first quiz.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/QuizAverage' }]
        quiz_count: { type: integer }
        completed_session_count: { type: integer }
        upcoming_test_dates:
          type: array
          description: From the student's today, soonest first.
          items: { type: string, format: date }
